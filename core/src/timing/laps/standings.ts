import { decimalsOf } from '@rtd/core/timing/laps/lap';
import { groupBy, mapValues } from 'es-toolkit';
import { bestLap, theoreticalBest } from './bests.ts';
import { courseOf, isClean, scoredMs, type Lap, type OnCourse } from './lap.ts';

/** What the timing colours mean: fastest of all, that driver's fastest, nothing special, or not a lap at speed. */
export type Rank = 'overall' | 'driver' | 'plain' | 'slow';

/** The margin by which a car fails to qualify. */
const SLOW_ABOVE = 1.07;

type Entrant = OnCourse & Pick<Lap, 'driver'>;

const driverKey = (entrant: Entrant) => `${courseOf(entrant)} ${entrant.driver}`;

/** Each lap and sector against the others of its course and direction. */
export function standingsOf(laps: readonly Lap[]) {
  const bestsBy = (keyOf: (lap: Lap) => string) =>
    mapValues(groupBy(laps, keyOf), (group) => ({ lap: bestLap(group), sectors: theoreticalBest(group)?.sectors }));
  const [overall, drivers] = [bestsBy(courseOf), bestsBy(driverKey)];

  /** Also of a lap under way. */
  function sectorRanks(entrant: Entrant & Pick<Lap, 'sectorMs'>): Rank[] {
    const [ofAll, ofDriver] = [overall[courseOf(entrant)]?.sectors, drivers[driverKey(entrant)]?.sectors];
    return entrant.sectorMs.map((ms, sector) =>
      ms <= (ofAll?.[sector]?.timeMs ?? 0) ? 'overall' : ms <= (ofDriver?.[sector]?.timeMs ?? 0) ? 'driver' : 'plain',
    );
  }

  /** `gapMs` is NaN where there is nothing to compare. */
  function of(lap: Lap): { gapMs: number; gapDecimals: number; rank: Rank; sectors: Rank[] } {
    const best = overall[courseOf(lap)].lap;
    const bestMs = best ? scoredMs(best) : NaN;
    const gapMs = lap.didNotFinish ? NaN : scoredMs(lap) - bestMs;
    const gapDecimals = decimalsOf([lap, best], 2);
    if (!isClean(lap)) return { gapMs, gapDecimals, rank: 'slow', sectors: lap.sectorMs.map(() => 'slow') };
    const pace = scoredMs(lap) > SLOW_ABOVE * bestMs ? 'slow' : 'plain';
    const rank = lap === best ? 'overall' : lap === drivers[driverKey(lap)].lap ? 'driver' : pace;
    return {
      gapMs,
      gapDecimals,
      rank,
      sectors: sectorRanks(lap).map((each) => (each === 'plain' || lap.cones ? pace : each)),
    };
  }

  return { of, sectorRanks };
}

export type Standing = ReturnType<ReturnType<typeof standingsOf>['of']>;

/** Sectors of 20, 25 and 30 s as a stage timer gives them: 20, 45 and 75 s. */
export function cumulativeMs(sectorMs: readonly number[]): number[] {
  let totalMs = 0;
  return sectorMs.map((ms) => (totalMs += ms));
}
