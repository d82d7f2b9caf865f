import { bearingDeg, isSameWay, stepM } from '../../tracks/geo.ts';
import type { Fix } from '../fixes/fix.ts';

const LONGEST_LAG_MS = 15_000;
/** A receiver that lags shows less than this share of the way driven. A speed that reads high does not. */
const LAGGING_SHARE = 0.8;
const SAME_PLACE_M = 10;

/**
 * A phone's position may fall behind the car for some seconds, and then leap to where the car's speed has taken it.
 * Gives the moment from which it lagged, if the leap to this fix made up just that ground.
 */
export function lagMadeUpBy(trail: readonly Fix[], leapt: Fix): number | undefined {
  const recent = trail.filter(({ tMs }) => tMs < leapt.tMs && leapt.tMs - tMs <= LONGEST_LAG_MS);
  const [before, last] = recent.slice(-2);
  if (!last || !isSameWay(bearingDeg(before, last), bearingDeg(last, leapt))) return undefined;
  const gainedM = stepM(last, leapt) - (leapt.odometerM - last.odometerM);
  let groundM = 0;
  for (let at = recent.length - 2; at >= 0 && recent[at + 1].follows === 'fix'; at--) {
    groundM += stepM(recent[at], recent[at + 1]);
    const drivenM = last.odometerM - recent[at].odometerM;
    if (groundM < LAGGING_SHARE * drivenM && Math.abs(drivenM - groundM - gainedM) < SAME_PLACE_M)
      return recent[at].tMs;
  }
  return undefined;
}
