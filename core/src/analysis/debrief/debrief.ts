import { sortBy, sumBy, uniq } from 'es-toolkit';
import { UserError } from '../../base/errors.ts';
import { inSteps, type Pacing } from '../../base/giveWay.ts';
import type { SampleReader } from '../../sessions/session.ts';
import { alignLap, elapsedAt, type AlignedLap } from '../alignment.ts';
import type { Comparison } from '../comparison.ts';
import type { SessionLap } from '../stretch.ts';
import { bestPassesOf } from './bestPasses.ts';
import { cornersOn, type Corner } from './corners.ts';
import { passesAlike, type CornerPass } from './pass.ts';
import { readPedals } from './pedals.ts';
import { findingFor, type Finding } from './reasons.ts';
import { resolutionOf } from './resolution.ts';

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
  if (!bestPassesAmong) return lossesOf(reader, lap, corners, { rivals: corners.map(() => reference), tried: 1 });
  // Measured along the lap itself, the result is the same whichever lap is drawn beside it.
  const own = await inSteps(alignLap(lap, lap), pacing);
  const ownCorners = cornersOn(own, cornerMap, circuitCorners);
  return lossesOf(reader, own, ownCorners, await bestPassesOf(reader, own, ownCorners, bestPassesAmong, pacing));
}

/** A lap for each corner. The more that were `tried`, the likelier it is that noise alone favoured one. */
type Against = { rivals: AlignedLap[]; tried: number };

async function lossesOf(reader: SampleReader, lap: AlignedLap, corners: Corner[], { rivals, tried }: Against) {
  const unfinished = [lap, ...rivals].find((each) => each.lap.didNotFinish);
  if (unfinished) throw new UserError(`Run ${unfinished.lap.number} did not finish, so there is no gap to explain.`);
  const pedals = await readPedals(reader, lap);
  const losses: CornerLoss[] = [];
  for (const rival of uniq(rivals)) {
    const passes = passesAlike([lap, rival], [pedals, await readPedals(reader, rival)], corners);
    const resolution = resolutionOf(lap, rival, corners, tried);
    // Rounding the delta, not each loss, keeps the sum exact.
    const behindMs = (atM: number) => Math.round(elapsedAt(lap, atM)) - Math.round(elapsedAt(rival, atM));
    corners.forEach((corner, index) => {
      if (rivals[index] !== rival) return;
      const [own, other] = passes.map((all) => all[index]);
      const lostMs = behindMs(corner.endM) - behindMs(corner.startM);
      const finding = findingFor({ corner, lap, rival, own, other, lostMs, resolution });
      losses[index] = { corner, own, other, against: rival.lap, lostMs, finding };
    });
  }
  return { gapMs: sumBy(losses, ({ lostMs }) => lostMs), losses };
}

/** Up to three, the worst first, and only those that can say what happened. */
export function costliestOf({ losses }: Debrief): CornerLoss[] {
  const real = losses.filter(({ lostMs, finding }) => lostMs > 0 && ['measured', 'unseen'].includes(finding.kind));
  return sortBy(real, [({ lostMs }) => -lostMs]).slice(0, COSTLIEST);
}
