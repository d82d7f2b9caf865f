import type { Direction } from '../../tracks/direction.ts';
import { M_PER_DEG, planeAt, RAD_PER_DEG, type LatLon } from '../../tracks/geo.ts';
import type { Line } from '../../tracks/track.ts';
import { fixBetween, type Fix } from '../fixes/fix.ts';

/** A crossing this near the middle of a line always counts. */
export const SURE_WITHIN_M = 15;
/** Pit lanes and drifting receivers pass this far out. Such a crossing counts only where one is due. */
export const WIDEST_M = 60;

interface GateCrossing {
  /** Of the way from the first place to the second. */
  share: number;
  /** Positive to the right of the line's heading. */
  offsetM: number;
  direction: Direction;
}

/** A directed line. */
export interface Gate {
  /** Along its heading: below zero before the line. */
  beyondM(place: LatLon): number;
  offsetM(place: LatLon): number;
  crossing(from: LatLon, to: LatLon): GateCrossing | undefined;
}

const OUT_OF_REACH: Gate = { beyondM: () => -Infinity, offsetM: () => Infinity, crossing: () => undefined };

/** A line without a heading is never reached. */
export function gateOf(line: Line): Gate {
  if (line.headingDeg === undefined) return OUT_OF_REACH;
  const { toPoint } = planeAt(line);
  const [southmost, northmost] = [-1, 1].map((side) => line.lat + (side * WIDEST_M) / M_PER_DEG);
  const heading = line.headingDeg * RAD_PER_DEG;
  const [east, north] = [Math.sin(heading), Math.cos(heading)];

  function beyondM(place: LatLon) {
    const { x, y } = toPoint(place);
    return x * east + y * north;
  }

  function offsetM(place: LatLon) {
    const { x, y } = toPoint(place);
    return x * north - y * east;
  }

  function crossing(from: LatLon, to: LatLon): GateCrossing | undefined {
    if (from.lat > northmost ? to.lat > northmost : from.lat < southmost && to.lat < southmost) return undefined;
    const before = beyondM(from);
    const after = beyondM(to);
    if (before < 0 === after < 0) return undefined;
    const share = before / (before - after);
    const sideM = offsetM(from) + share * (offsetM(to) - offsetM(from));
    if (Math.abs(sideM) > WIDEST_M) return undefined;
    return { share, offsetM: sideM, direction: before < 0 ? 'forward' : 'reverse' };
  }

  return { beyondM, offsetM, crossing };
}

/** Where and when the car drove forwards over the line, within this reach of its middle. A leap is no drive. */
export function drivenOver(gate: Gate, from: Fix, to: Fix, reachM: number): Fix | undefined {
  const crossing = to.follows === 'jump' ? undefined : gate.crossing(from, to);
  const counts = crossing?.direction === 'forward' && Math.abs(crossing.offsetM) <= reachM;
  return counts ? fixBetween(from, to, crossing.share) : undefined;
}
