import { clamp, range, uniqBy } from 'es-toolkit';
import { sizeOf, type Range } from '../../channels/scale.ts';
import type { LatLon } from '../../tracks/geo.ts';
import { brokenAtGaps, extentOf, valueAt, type Series } from '../series.ts';

const MOST_POINTS = 6000;
const LONGEST_EVEN_MS = 60 * 60_000;
const CELLS_ACROSS = 150;
/** Time gained or lost at a place is the change in delta over this long. */
const TREND_MS = 2000;

/** Where the car was, against milliseconds into its stretch. */
export type DrivenLine = Record<keyof LatLon, Series>;

export function drivenLineOf<T extends LatLon>(fixes: readonly T[], elapsedOf: (fix: T) => number): DrivenLine {
  const tMs = Float64Array.from(fixes, elapsedOf);
  const along = (axis: keyof LatLon) => brokenAtGaps({ tMs, values: Float64Array.from(fixes, (fix) => fix[axis]) });
  return { lat: along('lat'), lon: along('lon') };
}

/** NaN in a gap. */
export function placeOn({ lat, lon }: DrivenLine, elapsedMs: number): LatLon {
  const atMs = clamp(elapsedMs, lat.x[0], lat.x[lat.x.length - 1]);
  return { lat: valueAt(lat, atMs), lon: valueAt(lon, atMs) };
}

export function placesDuring(line: DrivenLine, { from, to }: Range, count: number): LatLon[] {
  const places = range(count + 1).map((step) => placeOn(line, from + ((to - from) * step) / count));
  return places.filter(({ lat }) => !Number.isNaN(lat));
}

type Step = [fromIndex: number, toIndex: number];

function evenSteps({ lat: { x } }: DrivenLine): Step[] {
  const stride = Math.ceil(x.length / MOST_POINTS);
  return range(stride, x.length, stride).map((index) => [index - stride, index]);
}

/** Only those that reach new ground. Even steps through hours of laps would cut across the infield. */
function firstVisits({ lat, lon }: DrivenLine): Step[] {
  const cellDeg = Math.max(sizeOf(extentOf(lat.y)), sizeOf(extentOf(lon.y))) / CELLS_ACROSS;
  const cellOf = (index: number) => `${Math.round(lat.y[index] / cellDeg)} ${Math.round(lon.y[index] / cellDeg)}`;
  const cells = range(lat.x.length).map(cellOf);
  const entries = range(cells.length).filter((index) => cells[index] !== cells[index - 1]);
  const steps = entries.slice(1).map((index, before): Step => [entries[before], index]);
  return uniqBy(steps, ([from, to]) => `${cells[from]} ${cells[to]}`);
}

/** The line in pieces of one colour each. Gaps, and moments with no colour, are left out. */
export function colouredPieces(line: DrivenLine, colourAt: (elapsedMs: number) => string | undefined) {
  const { lat, lon } = line;
  const pieces: { colour: string; places: LatLon[] }[] = [];
  let drawnTo = -1;
  for (const step of lat.x[lat.x.length - 1] > LONGEST_EVEN_MS ? firstVisits(line) : evenSteps(line)) {
    const [from, to] = step.map((index) => ({ lat: lat.y[index], lon: lon.y[index] }));
    const colour = !Number.isNaN(from.lat + to.lat) && colourAt(lat.x[step[1]]);
    if (!colour) continue;
    if (step[0] !== drawnTo || colour !== pieces.at(-1)?.colour) pieces.push({ colour, places: [from] });
    pieces[pieces.length - 1].places.push(to);
    drawnTo = step[1];
  }
  return pieces;
}

/** Seconds lost for each second driven. */
export function trendOf(delta: Series): Series {
  const deltaAt = (atMs: number) => valueAt(delta, clamp(atMs, 0, delta.x[delta.x.length - 1]));
  const y = delta.x.map((atMs) => (deltaAt(atMs + TREND_MS / 2) - deltaAt(atMs - TREND_MS / 2)) / TREND_MS);
  return { x: delta.x, y };
}
