import { clamp, mapValues, range } from 'es-toolkit';
import { sizeOf, type Range } from '../../channels/scale.ts';
import type { Fix } from '../../timing/fixes/fix.ts';
import type { LatLon } from '../../tracks/geo.ts';
import { brokenAtGaps, extentOf, valueAt, type Series } from '../series.ts';

const MOST_POINTS = 6000;
const LONGEST_EVEN_MS = 60 * 60_000;
const CELLS_ACROSS = 150;
/** Time gained or lost at a place is the change in delta over this long. */
const TREND_MS = 2000;

/** Where the car was, against milliseconds into its stretch. */
export type DrivenLine = Record<keyof LatLon, Series>;

/** Takes as many of the places as there are times. */
export function lineThrough(tMs: Float64Array, places: Record<keyof LatLon, Float64Array>): DrivenLine {
  return mapValues(places, (values) => brokenAtGaps({ tMs, values: values.subarray(0, tMs.length) }));
}

export function drivenLineOf(fixes: readonly Fix[], elapsedOf: (fix: Fix) => number): DrivenLine {
  const along = (read: (fix: Fix) => number) => Float64Array.from(fixes, read);
  return lineThrough(along(elapsedOf), { lat: along(({ lat }) => lat), lon: along(({ lon }) => lon) });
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
  const cellAlong = ({ y }: Series, index: number) => Math.round((y[index] - y[0]) / cellDeg) + CELLS_ACROSS;
  const side = 2 * CELLS_ACROSS + 1;
  const cellOf = (index: number) => cellAlong(lat, index) * side + cellAlong(lon, index);
  const steps = new Map<number, Step>();
  for (let from = 0, to = 1; to < lat.x.length; to++) {
    if (cellOf(to) === cellOf(from)) continue;
    const between = cellOf(from) * side ** 2 + cellOf(to);
    if (!steps.has(between)) steps.set(between, [from, to]);
    from = to;
  }
  return [...steps.values()];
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
