import { clamp, minBy, range } from 'es-toolkit';
import sortedIndex from 'es-toolkit/compat/sortedIndex';
import { bearingDeg, planeAt, type LatLon, type Point } from './geo.ts';
import type { Line } from './track.ts';

/** Headings are taken over this much to each side, which evens out GPS noise and the corners of an outline. */
const HEADING_SPAN_M = 6;

export interface Nearest {
  alongM: number;
  awayM: number;
  /** The point before, and the share of the way to the next. */
  index: number;
  share: number;
}

/** More than any error in the arithmetic. */
const ROUNDING_M = 0.001;
const STRIDE = 16;

function metresApart(one: Point, other: Point) {
  const east = one.x - other.x;
  const north = one.y - other.y;
  return Math.sqrt(east * east + north * north);
}

/** On the step from this point of a path to the next, if there is one. */
function nearestOnStep({ x, y }: Point, points: readonly Point[], index: number) {
  const { x: fromX, y: fromY } = points[index];
  const to = points[index + 1] ?? points[index];
  const dx = to.x - fromX;
  const dy = to.y - fromY;
  const reach = ((x - fromX) * dx + (y - fromY) * dy) / (dx * dx + dy * dy || 1);
  const share = reach < 0 ? 0 : reach > 1 ? 1 : reach;
  const missX = fromX + share * dx - x;
  const missY = fromY + share * dy - y;
  return { squared: missX * missX + missY * missY, index, share };
}

type OnStep = ReturnType<typeof nearestOnStep>;

/** Of two as near, the earlier. */
const nearerOf = (one: OnStep, other: OnStep) =>
  other.squared < one.squared || (other.squared === one.squared && other.index < one.index) ? other : one;

/** An outline or a driven path, measured along its length. It needs at least one point. */
export function routeOf(places: readonly LatLon[]) {
  const plane = planeAt(places[0]);
  const points = places.map(plane.toPoint);
  const alongM = [0];
  for (let index = 1; index < points.length; index++) {
    const [from, to] = [points[index - 1], points[index]];
    alongM.push(alongM[index - 1] + Math.hypot(to.x - from.x, to.y - from.y));
  }
  const lengthM = alongM[alongM.length - 1];

  const landmarks = range(0, points.length - 1, Math.ceil(Math.sqrt(points.length)));

  function nearest(place: LatLon): Nearest {
    const point = plane.toPoint(place);
    const guess = minBy(landmarks, (index) => metresApart(point, points[index]));
    return nearestBetween(place, 0, points.length - 1, guess);
  }

  /** Between these two points of the route. A good guess at the point before the answer only makes it quicker. */
  function nearestBetween(place: LatLon, first: number, last: number, guess = first): Nearest {
    const point = plane.toPoint(place);
    let best = nearestOnStep(point, points, guess);
    let awayM = Math.sqrt(best.squared);
    // No path comes nearer faster than it runs, so each end of the search can leap by what it has to make up.
    for (let index = first; index < guess;) {
      const hopelessToM = alongM[index] + metresApart(point, points[index]) - awayM - ROUNDING_M;
      if (alongM[guess] < hopelessToM) break;
      if (alongM[index + 1] < hopelessToM) {
        while (index + STRIDE < guess && alongM[index + STRIDE] < hopelessToM) index += STRIDE;
        while (alongM[index + 1] < hopelessToM) index++;
      } else awayM = Math.sqrt((best = nearerOf(best, nearestOnStep(point, points, index++))).squared);
    }
    for (let index = last; index > guess + 1;) {
      const hopelessFromM = alongM[index] - metresApart(point, points[index]) + awayM + ROUNDING_M;
      if (alongM[guess + 1] > hopelessFromM) break;
      if (alongM[index - 1] > hopelessFromM) {
        while (index - STRIDE > guess && alongM[index - STRIDE] > hopelessFromM) index -= STRIDE;
        while (alongM[index - 1] > hopelessFromM) index--;
      } else awayM = Math.sqrt((best = nearerOf(best, nearestOnStep(point, points, --index))).squared);
    }
    const { index, share } = best;
    const stepM = share && share * (alongM[index + 1] - alongM[index]);
    return { alongM: alongM[index] + stepM, awayM, index, share };
  }

  function placeAt(metres: number): LatLon {
    const wantedM = clamp(metres, 0, lengthM);
    const next = sortedIndex(alongM, wantedM);
    if (next === 0) return plane.toLatLon(points[0]);
    const [from, to] = [points[next - 1], points[next]];
    const share = (wantedM - alongM[next - 1]) / (alongM[next] - alongM[next - 1]);
    return plane.toLatLon({ x: from.x + share * (to.x - from.x), y: from.y + share * (to.y - from.y) });
  }

  /** A line square across the route. */
  const lineAt = (metres: number): Required<Line> => ({
    ...placeAt(metres),
    headingDeg: bearingDeg(placeAt(metres - HEADING_SPAN_M), placeAt(metres + HEADING_SPAN_M)),
  });

  /** Evenly spaced places, both ends included. */
  const spread = (count: number) => Array.from({ length: count }, (_, step) => placeAt((lengthM * step) / (count - 1)));

  return { lengthM, alongM, nearest, nearestBetween, placeAt, lineAt, spread };
}

export type Route = ReturnType<typeof routeOf>;

/** Half a road's width and ordinary GPS error. */
const ON_ROUTE_M = 6;
const FAR_OFF_M = 100;

/** How far these places lie off the route, on average: 0 when all are on it. */
export function strayM(places: readonly LatLon[], route: Route): number {
  const total = places.reduce((sum, place) => sum + clamp(route.nearest(place).awayM - ON_ROUTE_M, 0, FAR_OFF_M), 0);
  return total / places.length;
}

/** How unlike two routes are. Each is held against the other, since a short layout lies wholly on a long one. */
export const misfitM = (one: Route, other: Route) =>
  (strayM(one.spread(120), other) + strayM(other.spread(120), one)) / 2;
