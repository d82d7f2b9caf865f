import { sortBy, sumBy, uniq } from 'es-toolkit';
import { UserError } from '../../base/errors.ts';
import { inSteps, type Pacing } from '../../base/giveWay.ts';
import type { SampleReader } from '../../sessions/session.ts';
import { courseOf, isClean } from '../../timing/laps/lap.ts';
import { alignLap, elapsedAt, readDrivenLap, type AlignedLap } from '../alignment.ts';
import type { Comparison } from '../comparison.ts';
import type { SessionLap } from '../stretch.ts';
import { cornersOn, type Corner } from './corners.ts';
import { isSeenThrough, passOf, timeThrough, type CornerPass } from './pass.ts';
import { readPedals, type Pedals } from './pedals.ts';
import { findingFor, type Finding } from './reasons.ts';
import { resolutionOf } from './resolution.ts';

/** The best pass through a corner is looked for in this many of the driver's fastest laps. */
const MOST_RIVALS = 50;
const COSTLIEST = 3;

export interface CornerLoss {
  corner: Corner;
  /** Whole milliseconds. Below zero is a gain. */
  lostMs: number;
  against: SessionLap;
  own: CornerPass;
  other: CornerPass;
  finding: Finding;
}

export interface Debrief {
  /** The sum of the losses. */
  gapMs: number;
  /** In track order, from line to line. */
  losses: CornerLoss[];
}

/** The chosen lap against its reference or, given its session's laps, against its driver's best pass at each corner. */
export async function debriefOf(
  reader: SampleReader,
  { aligned: [lap, reference = lap], corners, cornerMap, circuitCorners = [] }: Comparison,
  bestPassesAmong?: readonly SessionLap[],
  pacing?: Pacing,
): Promise<Debrief> {
  if (!cornerMap) throw new UserError('These laps have no GPS positions, so their corners cannot be found.');
  if (!bestPassesAmong)
    return lossesOf(
      reader,
      lap,
      corners,
      corners.map(() => reference),
    );
  // Measured along the lap itself, the result is the same whichever lap is drawn beside it.
  const own = await inSteps(alignLap(lap, lap), pacing);
  const ownCorners = cornersOn(own, cornerMap, circuitCorners);
  return lossesOf(reader, own, ownCorners, await bestPassesOf(reader, own, ownCorners, bestPassesAmong, pacing));
}

async function bestPassesOf(
  reader: SampleReader,
  own: AlignedLap,
  corners: Corner[],
  laps: readonly SessionLap[],
  pacing?: Pacing,
) {
  const isRival = (lap: SessionLap) =>
    isClean(lap) && lap.cones === 0 && lap.driver === own.lap.driver && courseOf(lap) === courseOf(own.lap);
  let holders = corners.map(() => own);
  const rivals = sortBy(laps.filter(isRival), ['timeMs']).slice(0, MOST_RIVALS);
  for (const [done, lap] of rivals.entries()) {
    pacing?.onProgress?.(done / rivals.length);
    const driven = await readDrivenLap(reader, lap);
    if (driven.fixes.length === 0) continue;
    const rival = await inSteps(alignLap(driven, own), pacing);
    const { wanders, resolves } = resolutionOf(own, rival, corners);
    holders = corners.map((corner, index) => {
      const timeOf = (contender: AlignedLap) => timeThrough(contender, corner.startM, corner.endM);
      const isSound = isSeenThrough(rival, corner) && (!wanders || resolves(timeOf(own) - timeOf(rival), corner));
      return isSound && timeOf(rival) < timeOf(holders[index]) ? rival : holders[index];
    });
  }
  return holders;
}

async function lossesOf(reader: SampleReader, lap: AlignedLap, corners: Corner[], rivals: AlignedLap[]) {
  const pedals = new Map<AlignedLap, Pedals>();
  for (const each of uniq([lap, ...rivals])) {
    if (each.lap.didNotFinish)
      throw new UserError(`Run ${each.lap.number} did not finish, so there is no gap to explain.`);
    pedals.set(each, await readPedals(reader, each));
  }
  const losses = corners.map((corner, index) => {
    const rival = rivals[index];
    // A braking point from a pedal comes sooner than one from speed, so both laps are measured the same way.
    const hasBrakes = pedals.get(lap)?.brake && pedals.get(rival)?.brake;
    const [own, other] = [lap, rival].map((each) => {
      const { brake, throttle } = pedals.get(each)!;
      return passOf(each, { brake: hasBrakes && brake, throttle }, corner, corners[index - 1]);
    });
    // Rounding the delta, not each loss, keeps the sum exact.
    const behindMs = (atM: number) => Math.round(elapsedAt(lap, atM)) - Math.round(elapsedAt(rival, atM));
    const lostMs = behindMs(corner.endM) - behindMs(corner.startM);
    const finding = findingFor({
      corner,
      lap,
      rival,
      own,
      other,
      lostMs,
      resolution: resolutionOf(lap, rival, corners),
    });
    return { corner, own, other, against: rival.lap, lostMs, finding };
  });
  return { gapMs: sumBy(losses, ({ lostMs }) => lostMs), losses };
}

/** Up to three, the worst first, and none that could be GPS error. */
export function costliestOf({ losses }: Debrief): CornerLoss[] {
  const real = losses.filter(({ lostMs, finding }) => lostMs > 0 && finding.kind !== 'level');
  return sortBy(real, [({ lostMs }) => -lostMs]).slice(0, COSTLIEST);
}
