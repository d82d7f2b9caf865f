import { groupBy, mapValues, mean } from 'es-toolkit';
import type { DriversPace } from '../../sessions/figures.ts';
import { comparableLaps } from './bests.ts';
import { courseOf, type Lap } from './lap.ts';

/** A slower lap met traffic or a flag, and says nothing about the driver. */
const STEADY_WITHIN = 1.07;
const FEWEST_LAPS = 3;

/** The standard deviation of the clean laps at racing pace. */
export function consistencyOf(laps: readonly Lap[]) {
  const allMs = comparableLaps(laps).map(({ timeMs }) => timeMs);
  const slowestMs = Math.min(...allMs) * STEADY_WITHIN;
  const timesMs = allMs.filter((ms) => ms <= slowestMs);
  if (timesMs.length < FEWEST_LAPS) return undefined;
  const meanMs = mean(timesMs);
  return { count: timesMs.length, meanMs, deviationMs: Math.sqrt(mean(timesMs.map((ms) => (ms - meanMs) ** 2))) };
}

/** For each driver and course with enough such laps. */
export function pacesOf(laps: readonly Lap[]): DriversPace[] {
  return Object.values(groupBy(laps, (lap) => `${courseOf(lap)} ${JSON.stringify(lap.driverId)}`)).flatMap((driven) => {
    const [{ trackId, direction, driverId }, steady] = [driven[0], consistencyOf(driven)];
    return steady ? { trackId, direction, driverId, ...mapValues(steady, Math.round) } : [];
  });
}
