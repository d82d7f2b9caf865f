import { minBy, range } from 'es-toolkit';
import { countBelow, cut, highestOf, lowestOf, valueAt, type Series } from '../series.ts';

/** The lowest of many noisy readings is too low, so speed is first averaged over this long to each side. */
const STEADIED_OVER_S = 0.25;
const LOWEST_WITHIN_S = 1;
const SLOWS_BY_MPS = 1;
const STILL_AT_BOTTOM_MPS = 0.2;

/** Where the turning begins and ends, after an approach from `startM`. */
type Turning = Record<'startM' | 'entryM' | 'exitM', number>;

export interface Apex {
  /** A bend that is taken `flat`, or while `slowing` for the next, has no slowest point of its own. */
  taken: 'slow' | 'slowing' | 'flat';
  /** Its slowest point, or without one, the middle of the bend. */
  apexM: number;
}

/** Speed against distance, without the flicker from one fix to the next. */
export function steadied({ x, y }: Series): Series {
  const average = (mps: number, at: number) => {
    let [total, reach] = [mps, 1];
    for (; x[at + reach] - x[at - reach] < 2 * STEADIED_OVER_S * mps; reach++) total += y[at - reach] + y[at + reach];
    return total / (2 * reach - 1);
  };
  return { x, y: y.map(average) };
}

/** The metres that are covered in this long to each side of a place. */
export function around(speed: Series, atM: number, seconds: number, fromM = 0, toM = speed.x[speed.x.length - 1]) {
  const reachM = seconds * valueAt(speed, atM);
  return { from: Math.max(fromM, atM - reachM), to: Math.min(toM, atM + reachM) };
}

/** The bottom of a speed trace is too flat to place, so this is its middle. */
export function bottomOf(speed: Series, index = lowestOf(speed).index) {
  const mps = speed.y[index];
  let [first, last] = [index, index];
  while (speed.y[first - 1] < mps + STILL_AT_BOTTOM_MPS) first--;
  while (speed.y[last + 1] < mps + STILL_AT_BOTTOM_MPS) last++;
  return { atM: (speed.x[first] + speed.x[last]) / 2, mps };
}

/** From here the car slows further, without having picked up again. */
const isPause = (after: Series) =>
  after.y[0] - after.y[after.y.length - 1] >= SLOWS_BY_MPS && highestOf(after).y - after.y[0] < SLOWS_BY_MPS;

export function apexOf(speed: Series, { startM, entryM, exitM }: Turning): Apex {
  const { x, y } = speed;
  const isDip = (at: number) =>
    y[at] <= Math.min(y[at - 1], y[at + 1]) &&
    y[at] <= lowestOf(cut(speed, around(speed, x[at], LOWEST_WITHIN_S))).y &&
    highestOf(cut(speed, { from: startM, to: x[at] })).y - y[at] >= SLOWS_BY_MPS &&
    !isPause(cut(speed, { from: x[at], to: exitM }));
  const deepest = minBy(range(countBelow(x, entryM), countBelow(x, exitM)).filter(isDip), (at) => y[at]);
  if (deepest !== undefined) {
    const turning = cut(speed, { from: entryM, to: exitM });
    return { taken: 'slow', apexM: bottomOf(turning, countBelow(turning.x, x[deepest])).atM };
  }
  const isSlowing = valueAt(speed, entryM) - valueAt(speed, exitM) >= SLOWS_BY_MPS;
  return { taken: isSlowing ? 'slowing' : 'flat', apexM: (entryM + exitM) / 2 };
}
