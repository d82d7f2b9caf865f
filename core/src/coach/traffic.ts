/** What is no habit: a pass that was held up or went wrong once, and a lap that was slow everywhere. */
import { median } from 'es-toolkit';
import { valueAt } from '../analysis/series.ts';
import type { Range } from '../channels/scale.ts';
import { middleOf, scatterOf } from './statistics.ts';
import { lostThrough, type StudiedLap, type Study } from './study.ts';

/** Whatever happens on this share of the laps is a habit, however much it costs. */
export const HABIT_SHARE = 0.4;
const HELD_UP = { ms: 400, share: 0.05, deviations: 3, arrivalShare: 0.9 };
/** Cold tyres, a cool-down lap, a flag or a car in front. */
const OFF_THE_PACE = 0.03;
/** With fewer, a lap's pace cannot be told from what it did in one of them. */
const FEWEST_CORNERS_FOR_PACE = 5;

export const usualMsThrough = ({ usualElapsed }: Study, { from, to }: Range) =>
  valueAt(usualElapsed, to) - valueAt(usualElapsed, from);

export interface SiftedLap extends StudiedLap {
  /** By what share it was slower than its group in most corners. */
  slowness: number;
  /** For each corner, whether the pass says something of how the driver takes it. */
  counts: boolean[];
}

/** Judges each lap of a group by the others. */
export function sift(study: Study, laps: readonly StudiedLap[]): SiftedLap[] {
  const stretches = study.corners.map(({ startM, endM }, at) => {
    const range = { from: startM, to: endM };
    const lostMs = laps.map((lap) => lostThrough(lap, range)).sort((a, b) => b - a);
    const usualMs = usualMsThrough(study, range);
    const habitMs = lostMs[Math.ceil(HABIT_SHARE * laps.length) - 1];
    const marginMs = Math.max(HELD_UP.ms, HELD_UP.share * usualMs, HELD_UP.deviations * scatterOf(lostMs) || 0);
    const arrivalMps = middleOf(laps.map(({ passes }) => passes[at]?.arrivalMps ?? NaN));
    return { range, usualMs, middleMs: median(lostMs), mostMs: habitMs + marginMs, arrivalMps };
  });
  return laps.map((lap) => {
    const shares = stretches.map(({ range, middleMs, usualMs }) => (lostThrough(lap, range) - middleMs) / usualMs);
    const slowness = shares.length >= FEWEST_CORNERS_FOR_PACE ? middleOf(shares) : 0;
    const counts = stretches.map(({ range, mostMs, arrivalMps }, at) => {
      const pass = lap.passes[at];
      const wasHeldUp =
        !pass || lostThrough(lap, range) > mostMs || pass.arrivalMps < HELD_UP.arrivalShare * arrivalMps;
      return !wasHeldUp && slowness < OFF_THE_PACE;
    });
    return { ...lap, slowness, counts };
  });
}
