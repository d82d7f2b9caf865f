import { mean } from 'es-toolkit';
import { comparableLaps } from './bests.ts';
import type { Lap } from './lap.ts';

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
