import { wrapDeg, type LatLon } from '../../tracks/geo.ts';

/** One believable position. Repeats, 0,0 and stray points never become fixes. */
export interface Fix extends LatLon {
  /** When the receiver took it, on the session clock. */
  tMs: number;
  /** The same, corrected where the logger's clock drifts from GPS time. Durations come from this. */
  trueMs: number;
  speedMps: number;
  /** From speed, so that a wandering position adds nothing. */
  odometerM: number;
  /** What lies between the fix before and this one: nothing, missing fixes, or a move that no car could make. */
  follows: 'fix' | 'gap' | 'jump';
  /** The number of the source that gave it: see `sourceNumberOf`. Each has errors of its own. */
  receiver: number;
  /** One standard deviation of the position in any direction: its source's accuracy, and more where it has strayed. */
  doubtM: number;
  /** One standard deviation of the speed. */
  speedDoubtMps: number;
  /** How far the receiver had strayed, going by the car's own sensors. As much as is sure has been taken out. */
  strayM: number;
}

export const STANDING_BELOW_MPS = 5 / 3.6;
const TRAIL_STEP_M = 5;
/** Long work can be put down after this many. */
export const FIXES_PER_STEP = 250;

export function standingAt({ lat, lon }: LatLon): Fix {
  const still = { tMs: 0, trueMs: 0, lat, lon, speedMps: 0, odometerM: 0 };
  return { ...still, follows: 'fix', receiver: 0, doubtM: 0, speedDoubtMps: 0, strayM: 0 };
}

export const isStanding = (fix: Fix) => fix.speedMps < STANDING_BELOW_MPS;

/** The share of a step's time that a share of its distance takes, at a steady acceleration. */
export function timeShare(from: Fix, to: Fix, distanceShare: number): number {
  const [first, last] = [from.speedMps, to.speedMps];
  const reached = Math.sqrt(first * first + distanceShare * (last * last - first * first));
  return first + reached > 0 ? (distanceShare * (first + last)) / (first + reached) : distanceShare;
}

export function fixBetween(from: Fix, to: Fix, distanceShare: number, share = timeShare(from, to, distanceShare)): Fix {
  return {
    tMs: from.tMs + share * (to.tMs - from.tMs),
    trueMs: from.trueMs + share * (to.trueMs - from.trueMs),
    lat: from.lat + distanceShare * (to.lat - from.lat),
    lon: from.lon + distanceShare * wrapDeg(to.lon - from.lon),
    speedMps: from.speedMps + share * (to.speedMps - from.speedMps),
    odometerM: from.odometerM + distanceShare * (to.odometerM - from.odometerM),
    follows: to.follows,
    receiver: to.receiver,
    doubtM: from.doubtM + share * (to.doubtM - from.doubtM),
    speedDoubtMps: Math.max(from.speedDoubtMps, to.speedDoubtMps),
    strayM: from.strayM + share * (to.strayM - from.strayM),
  };
}

/** A trail is a drive thinned to a fix every few metres. It keeps both sides of every gap, halt and launch. */
export function extendTrail(trail: Fix[], previous: Fix | undefined, fix: Fix) {
  const last = trail[trail.length - 1];
  const isBreak = previous && (fix.follows !== 'fix' || isStanding(fix) !== isStanding(previous));
  if (isBreak && previous.tMs > last.tMs) trail.push(previous);
  if (isBreak || !last || fix.odometerM - last.odometerM >= TRAIL_STEP_M + fix.speedMps / 4) trail.push(fix);
}

/** It ends on the last fix. */
export function trailOf(fixes: readonly Fix[]): Fix[] {
  const trail: Fix[] = [];
  fixes.slice(0, -1).forEach((fix, index) => extendTrail(trail, fixes[index - 1], fix));
  return [...trail, ...fixes.slice(-1)];
}
