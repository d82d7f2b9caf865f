import { elapsedAt, type AlignedLap } from '../alignment.ts';
import { countBelow, cut, highestOf, lowestOf, valueAt, type Series } from '../series.ts';
import type { Corner } from './corners.ts';
import type { Pedals } from './pedals.ts';

const BRAKE = { on: 0.1, firm: 0.2 };
const THROTTLE = { lifted: 0.7, full: 0.9 };
/** With no pedal, braking is a loss of speed at least this large and this sudden. */
const BRAKING = { dropMps: 3, mps2: 2 };
const LONGEST_BLIND_MS = 2500;

/** How one lap took one corner. Places are in metres along the reference, and NaN where the thing was not done. */
export interface CornerPass {
  arrivalMps: number;
  brakeM: number;
  slowestM: number;
  slowestMps: number;
  fullThrottleM: number;
  exitMps: number;
}

export const timeThrough = (aligned: AlignedLap, fromM: number, toM: number) =>
  elapsedAt(aligned, toM) - elapsedAt(aligned, fromM);

/** False where the car left the reference's path, or its GPS dropped out. */
export function isSeenThrough({ elapsed: { x, y } }: AlignedLap, { startM, endM }: Corner): boolean {
  const timesMs = y.subarray(Math.max(0, countBelow(x, startM) - 1), countBelow(x, endM) + 1);
  return timesMs.every((atMs, index) => index === 0 || atMs - timesMs[index - 1] <= LONGEST_BLIND_MS);
}

export function passOf(
  { speed }: AlignedLap,
  { brake, throttle }: Pedals,
  corner: Corner,
  before?: Corner,
): CornerPass {
  const slowest = lowestOf(cut(speed, { from: corner.entryM, to: corner.exitM }));
  const approach = { from: before ? (before.entryM + before.exitM) / 2 : 0, to: slowest.x };
  return {
    arrivalMps: valueAt(speed, corner.startM),
    brakeM: brake ? brakeOnset(cut(brake, approach), corner.startM) : slowingOnset(cut(speed, approach)),
    slowestM: slowest.x,
    slowestMps: slowest.y,
    fullThrottleM: throttle
      ? fullThrottleOnset(cut(throttle, { from: corner.startM, to: corner.endM }), slowest.x)
      : NaN,
    exitMps: valueAt(speed, corner.exitM),
  };
}

/** Going back from a point, where the series was last on the other side of the level. */
function crossingBefore({ x, y }: Series, index: number, level: number): number {
  let at = index;
  while (at > 0 && y[at - 1] >= level === y[index] >= level) at--;
  return at <= 0 ? NaN : x[at - 1] + ((x[at] - x[at - 1]) * (level - y[at - 1])) / (y[at] - y[at - 1]);
}

function brakeOnset(brake: Series, startM: number) {
  const first = countBelow(brake.x, startM);
  const hardest = highestOf({ x: brake.x.subarray(first), y: brake.y.subarray(first) });
  return hardest.y >= BRAKE.firm ? crossingBefore(brake, first + hardest.index, BRAKE.on) : NaN;
}

/** The top of a speed trace is too flat to place, so the slope after it is carried back up to the top speed. */
function slowingOnset(speed: Series) {
  const top = highestOf(speed);
  const [earlyM, lateM] = [BRAKING.dropMps / 3, BRAKING.dropMps].map((dropMps) => {
    const level = top.y - dropMps;
    return crossingBefore(
      speed,
      speed.y.findIndex((mps, index) => index > top.index && mps < level),
      level,
    );
  });
  const mps2 = ((2 / 3) * BRAKING.dropMps * top.y) / (lateM - earlyM);
  const wasSlowingAlready = earlyM - speed.x[0] < lateM - earlyM;
  return mps2 >= BRAKING.mps2 && !wasSlowingAlready ? earlyM - (lateM - earlyM) / 2 : NaN;
}

/** Looks from the slowest point on, since a blip for a downshift is not going back to power. */
function fullThrottleOnset(throttle: Series, slowestM: number) {
  const full = throttle.y.findIndex((travel, index) => throttle.x[index] >= slowestM && travel >= THROTTLE.full);
  const hasLifted = throttle.y.subarray(0, full).some((travel) => travel < THROTTLE.lifted);
  return hasLifted ? crossingBefore(throttle, full, THROTTLE.full) : NaN;
}
