import { clamp } from 'es-toolkit';
import sortedIndex from 'es-toolkit/compat/sortedIndex';
import { bearingDeg, planeAt, type LatLon } from './geo.ts';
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

  const nearest = (place: LatLon) => nearestBetween(place, 0, lengthM);

  function nearestBetween(place: LatLon, fromM: number, toM: number): Nearest {
    const { x, y } = plane.toPoint(place);
    const first = fromM > 0 ? sortedIndex(alongM, fromM) - 1 : 0;
    let best = { squared: (points[first].x - x) ** 2 + (points[first].y - y) ** 2, index: first, share: 0 };
    for (let index = first; index < points.length - 1 && alongM[index] <= toM; index++) {
      const from = points[index];
      const dx = points[index + 1].x - from.x;
      const dy = points[index + 1].y - from.y;
      const reach = ((x - from.x) * dx + (y - from.y) * dy) / (dx * dx + dy * dy || 1);
      const share = reach < 0 ? 0 : reach > 1 ? 1 : reach;
      const missX = from.x + share * dx - x;
      const missY = from.y + share * dy - y;
      const squared = missX * missX + missY * missY;
      if (squared < best.squared) best = { squared, index, share };
    }
    const { squared, index, share } = best;
    const stepM = share && share * (alongM[index + 1] - alongM[index]);
    return { alongM: alongM[index] + stepM, awayM: Math.sqrt(squared), index, share };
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
