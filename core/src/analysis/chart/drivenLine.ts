import { clamp, range } from 'es-toolkit';
import type { Fix } from '../../timing/fix.ts';
import type { Plane, Point } from '../../tracks/geo.ts';
import { brokenAtGaps, cut, extentOf, valueAt, type Range, type Series } from '../series.ts';
import { sizeOf } from './scale.ts';
import { pathPoint } from './thinning.ts';

const MOST_POINTS = 6000;
const SMALLEST_VIEW_M = 80;
const SHORTEST_STEP_PX = 2;
/** Time gained or lost at a place is the change in delta over this long. */
const TREND_MS = 2000;

/** A driven line: metres east and north, against milliseconds into its stretch. */
export interface DrivenLine {
  east: Series;
  north: Series;
}

export type Projection = (point: Point) => Point;

export function drivenLineOf(fixes: readonly Fix[], plane: Plane, elapsedOf: (fix: Fix) => number): DrivenLine {
  const tMs = Float64Array.from(fixes, elapsedOf);
  const points = fixes.map(plane.toPoint);
  const along = (axis: keyof Point) => brokenAtGaps({ tMs, values: Float64Array.from(points, (point) => point[axis]) });
  return { east: along('x'), north: along('y') };
}

export const pointOn = ({ east, north }: DrivenLine, elapsedMs: number): Point => {
  const atMs = clamp(elapsedMs, east.x[0], east.x[east.x.length - 1]);
  return { x: valueAt(east, atMs), y: valueAt(north, atMs) };
};

/** To pixels, north up and in proportion, so that the part driven `during` fills the box. */
export function projectionOf(line: DrivenLine, during: Range, box: { width: number; height: number; margin: number }) {
  const [east, north] = [line.east, line.north].map((series) => {
    const part = extentOf(cut(series, during).y);
    return part.from <= part.to ? part : extentOf(series.y);
  });
  const fit = (pixels: number, metres: Range) => (pixels - 2 * box.margin) / Math.max(sizeOf(metres), SMALLEST_VIEW_M);
  const scale = Math.min(fit(box.width, east), fit(box.height, north));
  return ({ x, y }: Point): Point => ({
    x: box.width / 2 + (x - (east.from + east.to) / 2) * scale,
    y: box.height / 2 - (y - (north.from + north.to) / 2) * scale,
  });
}

/** Path data for each of `count` shades. `shadeAt` gives 0 to 1, or NaN to leave that piece out. */
export function shadedPaths(
  { east, north }: DrivenLine,
  project: Projection,
  count = 1,
  shadeAt = (_elapsedMs: number) => 0,
) {
  const paths = range(count).map(() => '');
  const stride = Math.ceil(east.x.length / MOST_POINTS);
  let last = { x: NaN, y: NaN };
  let lastShade = NaN;
  for (let index = 0; index < east.x.length; index += stride) {
    const next = project({ x: east.y[index], y: north.y[index] });
    const stepPx = Math.hypot(next.x - last.x, next.y - last.y);
    if (stepPx < SHORTEST_STEP_PX) continue;
    const shade = stepPx > 0 ? clamp(Math.floor(shadeAt(east.x[index]) * count), 0, count - 1) : NaN;
    if (shade >= 0)
      paths[shade] += (shade === lastShade ? '' : `M${pathPoint(last.x, last.y)}L`) + pathPoint(next.x, next.y);
    [last, lastShade] = [next, shade];
  }
  return paths;
}

/** Seconds lost for each second driven. */
export function trendOf(delta: Series): Series {
  const deltaAt = (atMs: number) => valueAt(delta, clamp(atMs, 0, delta.x[delta.x.length - 1]));
  return {
    x: delta.x,
    y: delta.x.map((atMs) => (deltaAt(atMs + TREND_MS / 2) - deltaAt(atMs - TREND_MS / 2)) / TREND_MS),
  };
}
