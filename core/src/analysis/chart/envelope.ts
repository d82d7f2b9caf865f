import { range, sortBy } from 'es-toolkit';
import type { Point } from '../../tracks/geo.ts';
import { seriesOf, valueAt, type Series } from '../series.ts';

const DIRECTIONS = 48;
/** Of the samples, how many may lie beyond the envelope in any one direction: kerbs and bumps. */
const BEYOND = 0.01;
const FEWEST_POINTS = 20;

/**
 * The grip that was used, as a closed line round the g-g diagram. Each of its sides lies as far out as all but a
 * hundredth of the samples. Undefined where there are too few.
 */
export function envelopeOf(lateral: Series, longitudinal: Series): Series | undefined {
  const all = Array.from(lateral.x, (atMs, index) => ({ x: lateral.y[index], y: valueAt(longitudinal, atMs) }));
  const points = all.filter(({ x, y }) => !Number.isNaN(x + y));
  if (points.length < FEWEST_POINTS) return undefined;
  const sides = range(DIRECTIONS).map((step) => {
    const [x, y] = [Math.cos, Math.sin].map((part) => part((2 * Math.PI * step) / DIRECTIONS));
    const reaches = Float64Array.from(points, (point) => point.x * x + point.y * y).sort();
    return { x, y, reach: reaches[Math.floor((1 - BEYOND) * (reaches.length - 1))] };
  });
  const far = 2 * Math.max(...sides.map(({ reach }) => Math.abs(reach)));
  const square = [-far, far].flatMap((x) => [x, -x].map((y) => ({ x, y })));
  const corners = sides.reduce(clipped, sortBy(square, [({ x, y }) => Math.atan2(y, x)]));
  const closed = [...corners, ...corners.slice(0, 1)];
  return seriesOf(
    closed.map(({ x }) => x),
    closed.map(({ y }) => y),
  );
}

/** What is left of a convex shape within `reach` in that direction. */
function clipped(corners: Point[], side: Point & { reach: number }): Point[] {
  const beyond = ({ x, y }: Point) => x * side.x + y * side.y - side.reach;
  return corners.flatMap((from, index) => {
    const to = corners[(index + 1) % corners.length];
    const share = beyond(from) / (beyond(from) - beyond(to));
    const crossing = { x: from.x + share * (to.x - from.x), y: from.y + share * (to.y - from.y) };
    return [...(beyond(from) <= 0 ? [from] : []), ...(beyond(from) * beyond(to) < 0 ? [crossing] : [])];
  });
}
