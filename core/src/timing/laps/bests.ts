import { minBy, sumBy } from 'es-toolkit';
import { rivalLaps } from '../../sessions/rivals.ts';
import { isClean, isSameCourse, scoredMs, type Lap, type OnCourse } from './lap.ts';

/** The clean laps of one course and direction: by default, those of the latest lap. */
export function comparableLaps(laps: readonly Lap[], like: OnCourse | undefined = laps.at(-1)): Lap[] {
  return laps.filter((lap) => isClean(lap) && like && isSameCourse(lap, like));
}

export const bestLap = (laps: readonly Lap[], like?: OnCourse): Lap | undefined =>
  minBy(comparableLaps(laps, like), scoredMs);

export const isDriversBest = (lap: Lap, laps: readonly Lap[]) =>
  lap.isBest || bestLap(rivalLaps(lap, laps))?.number === lap.number;

/** The lap to hold this one against: the best by another driver, or else the best of the rest. */
export function rivalOf(lap: Lap, laps: readonly Lap[]): Lap | undefined {
  const rest = laps.filter(({ number }) => number !== lap.number);
  const byOthers = rest.filter(({ driver }) => driver !== lap.driver);
  return bestLap(byOthers, lap) ?? bestLap(rest, lap);
}

interface TheoreticalBest {
  timeMs: number;
  sectors: { timeMs: number; lapNumber: number }[];
}

/** The fastest time through each sector, and the lap that set it. Hitting a cone may have been the faster way. */
export function theoreticalBest(laps: readonly Lap[], like?: OnCourse): TheoreticalBest | undefined {
  const split = comparableLaps(laps, like).filter((lap) => lap.sectorMs.length > 0 && lap.cones === 0);
  const sectors = split[0]?.sectorMs.map((_, sector) => {
    const fastest = minBy(split, (lap) => lap.sectorMs[sector] + (sector === 0 ? (lap.entry?.doubtMs ?? 0) : 0))!;
    return { timeMs: fastest.sectorMs[sector], lapNumber: fastest.number };
  });
  return sectors && { timeMs: sumBy(sectors, ({ timeMs }) => timeMs), sectors };
}
