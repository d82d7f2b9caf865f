import { median } from 'es-toolkit';
import type { AlignedLap } from '../alignment.ts';
import { usualStep, valueAt } from '../series.ts';
import type { Corner } from './corners.ts';
import { isSeenThrough, timeThrough } from './pass.ts';

const LOGGER = { errorM: 0.8, speedMps: 0.5 };
/** Only phones give fewer than four fixes a second, and theirs are also the least exact. */
const PHONE = { errorM: 3, speedMps: 1.1, fromPeriodS: 0.25 };
/** Racing lines differ in length by less. More in one corner is a detour; in most of them, GPS wandering. */
const LINES_DIFFER_M = 3;
const SLOWEST_MPS = 10;

/** How much further a lap went through the corner than its rival, going by their speeds. */
export function longerBy(lap: AlignedLap, rival: AlignedLap, { startM, endM }: Corner): number {
  const [own, other] = [lap, rival].map(({ odometer }) => valueAt(odometer, endM) - valueAt(odometer, startM));
  return own - other;
}

/** The smallest differences between two laps that are more than their GPS's own error. */
export function resolutionOf(lap: AlignedLap, rival: AlignedLap, corners: Corner[]) {
  const periodS = Math.max(usualStep(lap.elapsed.y), usualStep(rival.elapsed.y)) / 1000;
  const usual = periodS > PHONE.fromPeriodS ? PHONE : LOGGER;
  const seen = corners.filter((corner) => isSeenThrough(lap, corner) && isSeenThrough(rival, corner));
  const scatterM = median(seen.map((corner) => Math.abs(longerBy(lap, rival, corner))));
  const wanders = scatterM > LINES_DIFFER_M;
  const errorM = wanders ? scatterM : usual.errorM;

  function resolves(lostMs: number, corner: Corner) {
    const { startM, endM } = corner;
    const edgesS = [startM, endM].map((atM) => errorM / Math.max(valueAt(rival.speed, atM), SLOWEST_MPS));
    const byDistanceMs = (longerBy(lap, rival, corner) * timeThrough(rival, startM, endM)) / (endM - startM);
    // Where positions wander, speed must account for at least half of the time.
    return Math.abs(lostMs) >= 1000 * Math.hypot(...edgesS) && !(wanders && byDistanceMs / lostMs > 0.5);
  }
  const placeM = (atMps: number) => Math.max(4 * errorM, 1.5 * periodS * atMps);
  return { wanders, resolves, placeM, speedMps: usual.speedMps };
}

export type Resolution = ReturnType<typeof resolutionOf>;
