import { clamp, range } from 'es-toolkit';
import type { Fix } from '../../timing/fix.ts';
import type { LatLon } from '../../tracks/geo.ts';
import { brokenAtGaps, valueAt, type Range, type Series } from '../series.ts';

const MOST_POINTS = 6000;
/** Time gained or lost at a place is the change in delta over this long. */
const TREND_MS = 2000;

/** Where the car was, against milliseconds into its stretch. */
export type DrivenLine = Record<keyof LatLon, Series>;

export function drivenLineOf(fixes: readonly Fix[], elapsedOf: (fix: Fix) => number): DrivenLine {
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

/** The line in pieces of one colour each. Gaps, and moments with no colour, are left out. */
export function colouredPieces({ lat, lon }: DrivenLine, colourAt: (elapsedMs: number) => string | undefined) {
  const pieces: { colour: string; places: LatLon[] }[] = [];
  let last: LatLon = { lat: NaN, lon: NaN };
  let lastColour: string | undefined;
  for (const index of range(0, lat.x.length, Math.ceil(lat.x.length / MOST_POINTS))) {
    const place = { lat: lat.y[index], lon: lon.y[index] };
    const colour = Number.isNaN(place.lat + last.lat) ? undefined : colourAt(lat.x[index]);
    if (colour && colour !== lastColour) pieces.push({ colour, places: [last] });
    if (colour) pieces[pieces.length - 1].places.push(place);
    [last, lastColour] = [place, colour];
  }
  return pieces;
}

/** Seconds lost for each second driven. */
export function trendOf(delta: Series): Series {
  const deltaAt = (atMs: number) => valueAt(delta, clamp(atMs, 0, delta.x[delta.x.length - 1]));
  const y = delta.x.map((atMs) => (deltaAt(atMs + TREND_MS / 2) - deltaAt(atMs - TREND_MS / 2)) / TREND_MS);
  return { x: delta.x, y };
}
