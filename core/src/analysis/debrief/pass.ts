import { sumBy } from 'es-toolkit';
import { elapsedAt, type AlignedLap } from '../alignment.ts';
import { countBelow, cut, highestOf, lowestOf, valueAt, type Series } from '../series.ts';
import { around, bottomOf, steadied } from './apex.ts';
import type { Corner } from './corners.ts';
import { brakingFromMs, fullThrottleFromMs, liftsIn, type Pedals } from './pedals.ts';

/** With no pedal, braking is a loss of speed at least this large and this sudden. */
const BRAKING = { dropMps: 3, mps2: 2 };
const LONGEST_BLIND_MS = 2500;
/** A lap is slowest within this long of where the reference was. */
const NEAR_APEX_S = 2;

/** How one lap took one corner. Places are in metres along the reference, and NaN where the thing was not done. */
export interface CornerPass {
  arrivalMps: number;
  brakeM: number;
  wayInMps: number;
  apexM: number;
  apexMps: number;
  fullThrottleM: number;
  /** For how far it came off full throttle again, short of the next corner. */
  liftM: number;
  exitMps: number;
  /** At the end of the straight after it. */
  leavingMps: number;
  /** Going by speed, from the start of the corner's stretch to its end. */
  drivenM: number;
  timeMs: number;
}

export const timeThrough = (aligned: AlignedLap, fromM: number, toM: number) =>
  elapsedAt(aligned, toM) - elapsedAt(aligned, fromM);

/** The most that moving a pedal's point can be worth: so many metres at the apex's speed, in place of the straight's. */
export const worthMs = (metres: number, apexMps: number, straightMps: number) =>
  1000 * metres * (1 / apexMps - 1 / straightMps);

/** False where the car left the reference's path, or its GPS dropped out. */
export function isSeenThrough({ elapsed: { x, y } }: AlignedLap, { startM, endM }: Corner): boolean {
  const timesMs = y.subarray(Math.max(0, countBelow(x, startM) - 1), countBelow(x, endM) + 1);
  return timesMs.every((atMs, index) => index === 0 || atMs - timesMs[index - 1] <= LONGEST_BLIND_MS);
}

/** One for each corner. */
export function passesOf(
  aligned: AlignedLap,
  { brake, fullThrottle }: Pedals,
  corners: readonly Corner[],
): CornerPass[] {
  const speed = steadied(aligned.speed);
  const placeAt = (atMs: number) => valueAt(aligned.distance, atMs);
  return corners.map(({ taken, startM, wayInM, entryM, apexM, exitM, endM }, index) => {
    const near = cut(speed, around(speed, apexM, NEAR_APEX_S, entryM, exitM));
    const slowest = lowestOf(near).index;
    const hasDip = taken === 'slow' && slowest > 0 && slowest < near.x.length - 1;
    const apex = hasDip ? bottomOf(near) : { atM: apexM, mps: valueAt(speed, apexM) };
    const [startMs, apexMs, exitMs, endMs] = [startM, apex.atM, exitM, endM].map((atM) => elapsedAt(aligned, atM));
    const lifts = fullThrottle && liftsIn(fullThrottle, { from: taken === 'flat' ? startMs : apexMs, to: endMs });
    return {
      arrivalMps: valueAt(speed, startM),
      brakeM: brake
        ? placeAt(brakingFromMs(brake, { from: startMs, to: apexMs }))
        : slowingFromM(cut(aligned.speed, { from: corners[index - 1]?.apexM ?? 0, to: apex.atM })),
      wayInMps: valueAt(speed, wayInM),
      apexM: apex.atM,
      apexMps: apex.mps,
      fullThrottleM: placeAt(fullThrottleFromMs(fullThrottle ?? [], { from: startMs, to: endMs }, apexMs, exitMs)),
      liftM: lifts ? sumBy(lifts, ({ from, to }) => placeAt(to) - placeAt(from)) : NaN,
      exitMps: valueAt(speed, exitM),
      leavingMps: valueAt(speed, endM),
      drivenM: valueAt(aligned.odometer, endM) - valueAt(aligned.odometer, startM),
      timeMs: endMs - startMs,
    };
  });
}

/** A braking point from a pedal comes sooner than one from speed, so laps that are compared must be measured alike. */
export function passesAlike(laps: readonly AlignedLap[], pedals: readonly Pedals[], corners: readonly Corner[]) {
  const haveBrakes = pedals.every(({ brake }) => brake);
  return laps.map((lap, at) => passesOf(lap, haveBrakes ? pedals[at] : { ...pedals[at], brake: undefined }, corners));
}

/** The top of a speed trace is too flat to place, so the slope after it is carried back up to the top speed. */
function slowingFromM(speed: Series) {
  const { x, y } = speed;
  const top = highestOf(speed);
  const [earlyM, lateM] = [BRAKING.dropMps / 3, BRAKING.dropMps].map((dropMps) => {
    // The last time, since a gear change or a lift also loses a little speed.
    const at = y.findLastIndex((mps) => mps >= top.y - dropMps);
    return x[at] + ((x[at + 1] - x[at]) * (y[at] - top.y + dropMps)) / (y[at] - y[at + 1]);
  });
  const mps2 = ((2 / 3) * BRAKING.dropMps * top.y) / (lateM - earlyM);
  const wasSlowingAlready = earlyM - x[0] < lateM - earlyM;
  return mps2 >= BRAKING.mps2 && !wasSlowingAlready ? earlyM - (lateM - earlyM) / 2 : NaN;
}
