import { mean, sumBy, windowed } from 'es-toolkit';
import type { Lap } from '../../timing/laps/lap.ts';
import { typicalLaps } from '../tracker/racingLine.ts';
import type { FuelLog } from './fuelLog.ts';
import { burnt, levelOver } from './sensors.ts';

/** Fuel used in a lap at racing pace, and how far out that may be either way. */
export interface Consumption {
  perLap: number;
  doubt: number;
}

const LAPS_AVERAGED = 12;
const FEWEST_LAPS = 3;
/** A lap counts if its sensor was heard for more of it than this. */
const LEAST_HEARD_SHARE = 0.9;
/** Traffic and drivers differ by this much, however steady the last laps were. */
const LEAST_DOUBT = 0.03;
const PLANNED_DOUBT = 0.1;
/** A float rests against the top of a full tank, and shows no use until it comes off. */
const FLOAT_FREE_BELOW = 0.95;

/** Undefined unless the laps agree well enough to say. */
function agreedOn(amounts: number[]): Consumption | undefined {
  const latest = amounts.slice(-LAPS_AVERAGED);
  if (latest.length < FEWEST_LAPS) return undefined;
  const perLap = mean(latest);
  const error = Math.sqrt(sumBy(latest, (amount) => (amount - perLap) ** 2) / (latest.length - 1) / latest.length);
  const doubt = Math.max(error, LEAST_DOUBT * perLap);
  return perLap > 2 * doubt ? { perLap, doubt } : undefined;
}

export function byFlow(log: FuelLog, laps: readonly Lap[]) {
  const burns = typicalLaps(laps, LAPS_AVERAGED).map(({ startMs, endMs }) => burnt(log, startMs, endMs));
  const heard = burns.filter(({ heardShare }) => heardShare > LEAST_HEARD_SHARE);
  return agreedOn(heard.map(({ amount, heardShare }) => amount / heardShare));
}

/** Fuel sloshes the same way on every lap, so the averages of two laps in a row differ only by what was used. */
export function byLevel(log: FuelLog, laps: readonly Lap[], tankSize: number | null) {
  const levels = typicalLaps(laps, 5 * LAPS_AVERAGED).flatMap(({ number, startMs, endMs }) => {
    const level = levelOver(log, startMs, endMs, tankSize);
    return level && level.heardShare > LEAST_HEARD_SHARE ? { number, amount: level.amount } : [];
  });
  const freeBelow = FLOAT_FREE_BELOW * Math.max(...levels.map(({ amount }) => amount));
  const pairs = windowed(levels, 2).filter(([one, next]) => next.number === one.number + 1 && next.amount < freeBelow);
  return agreedOn(pairs.map(([one, next]) => one.amount - next.amount));
}

export const byPlan = (perLapL: number | null): Consumption | undefined =>
  perLapL === null ? undefined : { perLap: perLapL, doubt: PLANNED_DOUBT * perLapL };
