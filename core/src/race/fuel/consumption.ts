import { mean, sumBy, windowed } from 'es-toolkit';
import type { Lap } from '../../timing/laps/lap.ts';
import { typicalLaps } from '../tracker/racingLine.ts';
import type { FuelLog } from './fuelLog.ts';

/** Fuel used in a lap at racing pace, and how far out that may be either way. */
export interface Consumption {
  perLap: number;
  doubt: number;
}

const LAPS_AVERAGED = 12;
const FEWEST_LAPS = 3;
/** Traffic and drivers differ by this much, however steady the last laps were. */
const LEAST_DOUBT = 0.03;
/** A float rests against the top of a full tank, and shows no use until it comes off. */
const FLOAT_FREE_BELOW = 0.95;
const HOUR_MS = 3_600_000;

/** Undefined unless the laps agree well enough to say. */
function agreedOn(amounts: number[]): Consumption | undefined {
  const latest = amounts.slice(-LAPS_AVERAGED);
  const perLap = mean(latest);
  const error = Math.sqrt(sumBy(latest, (amount) => (amount - perLap) ** 2) / (latest.length - 1) / latest.length);
  const doubt = Math.max(error, LEAST_DOUBT * perLap);
  return latest.length >= FEWEST_LAPS && perLap > 2 * doubt ? { perLap, doubt } : undefined;
}

/** Nothing is counted for the time that the sensor was silent. */
export function burnt({ litresPerHour }: FuelLog, fromMs: number, toMs: number) {
  const { mean, heardShare } = litresPerHour.over(fromMs, toMs);
  return { litres: (mean * heardShare * (toMs - fromMs)) / HOUR_MS || 0, heardShare };
}

export function levelOver({ level, isPercent }: FuelLog, fromMs: number, toMs: number, tankL: number) {
  const { mean, heardShare } = level.over(fromMs, toMs);
  return { litres: isPercent ? (mean * tankL) / 100 : mean, heardShare };
}

export function byFlow(log: FuelLog, laps: readonly Lap[]) {
  const burns = typicalLaps(laps, LAPS_AVERAGED).map(({ startMs, endMs }) => burnt(log, startMs, endMs));
  return agreedOn(burns.flatMap(({ litres, heardShare }) => (heardShare > 0.9 ? litres / heardShare : [])));
}

/** Fuel sloshes the same way on every lap, so the averages of two laps in a row differ only by what was used. */
export function byLevel(log: FuelLog, laps: readonly Lap[], tankL: number) {
  const levels = typicalLaps(laps, 5 * LAPS_AVERAGED)
    .map(({ number, startMs, endMs }) => ({ number, ...levelOver(log, startMs, endMs, tankL) }))
    .filter(({ heardShare }) => heardShare > 0.9);
  const freeBelow = FLOAT_FREE_BELOW * Math.max(...levels.map((lap) => lap.litres));
  const pairs = windowed(levels, 2).filter(([one, next]) => next.number === one.number + 1 && next.litres < freeBelow);
  return agreedOn(pairs.map(([one, next]) => one.litres - next.litres));
}
