import type { FuelLog } from './fuelLog.ts';

const HOUR_MS = 3_600_000;

/** `heardShare` is of the time that was asked about. */
interface Sensed {
  amount: number;
  heardShare: number;
}

/** In litres. Nothing is counted for the time that the sensor was silent. */
export function burnt({ litresPerHour }: FuelLog, fromMs: number, toMs: number): Sensed {
  const { mean, heardShare } = litresPerHour.over(fromMs, toMs);
  return { amount: heardShare > 0 ? (mean * heardShare * (toMs - fromMs)) / HOUR_MS : 0, heardShare };
}

/** The average level. Undefined if the sensor was silent throughout, or reads in percent of a tank of unknown size. */
export function levelOver(log: FuelLog, fromMs: number, toMs: number, tankSize: number | null): Sensed | undefined {
  const { mean, heardShare } = log.level.over(fromMs, toMs);
  const wasHeard = heardShare > 0;
  if (!wasHeard) return undefined;
  if (!log.isPercent) return { amount: mean, heardShare };
  return tankSize === null ? undefined : { amount: (mean * tankSize) / 100, heardShare };
}
