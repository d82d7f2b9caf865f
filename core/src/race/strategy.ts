import { range } from 'es-toolkit';
import type { Driver } from '../garage/drivers.ts';
import type { Pace } from './pace.ts';
import type { RaceClock, RaceStatus, Stint } from './raceStatus.ts';
import { driverAfter } from './stints.ts';

/** Lengths of driving time. Infinity where there is no such limit, or none is known. */
interface Reach {
  fuelMs: number;
  stintMs: number;
}

export interface Situation {
  nowMs: number;
  pace: Pace;
  race: RaceClock | null;
  /** From now, and from leaving the pits with a full tank and a fresh driver. */
  left: Reach;
  fresh: Reach;
  stopMs: number;
  stint: { number: number; driver: Driver | null };
  drivers: readonly Driver[];
}

/** More than this comes from a slip in the settings. */
const MOST_STOPS = 200;

/** The fewest stops that reach the flag, and the laps between which the next one keeps to that. */
export function strategyOf(situation: Situation): Pick<RaceStatus, 'nextStop' | 'stopsToGo' | 'plan'> {
  const { nowMs, pace, race, left, fresh, stopMs } = situation;
  const closesMs = nowMs + Math.max(0, Math.min(left.fuelMs, left.stintMs));
  const cycleMs = stopMs + Math.min(fresh.fuelMs, fresh.stintMs);
  const shortMs = (race?.endMs ?? NaN) - closesMs;
  if (closesMs === Infinity) return { nextStop: null, stopsToGo: null, plan: [] };
  if (shortMs <= 0) return { nextStop: null, stopsToGo: 0, plan: [] };

  const count = Math.ceil(shortMs / cycleMs);
  const isTankUnknown = left.fuelMs < Infinity && fresh.fuelMs === Infinity;
  const isPlanned = race !== null && count >= 1 && count <= MOST_STOPS && !isTankUnknown;

  const lapsNow = pace.lapsAt(nowMs);
  const edgeAt = (atMs: number, toWhole: (laps: number) => number) => ({
    atMs: Math.round(atMs),
    lap: Math.max(Math.floor(lapsNow) + 1, toWhole(lapsNow + (atMs - nowMs) / pace.lapMs)),
  });
  const closes = edgeAt(closesMs, Math.floor);
  const earliest = isPlanned ? edgeAt(race.endMs - count * cycleMs, Math.ceil) : null;
  const opens = earliest && { ...earliest, lap: Math.min(earliest.lap, closes.lap) };
  return {
    nextStop: pace.lapMs > 0 ? { opens, closes, reason: left.fuelMs < left.stintMs ? 'fuel' : 'stint' } : null,
    stopsToGo: isPlanned ? count : null,
    plan: isPlanned
      ? plannedStints(
          situation,
          range(count).map((index) => closesMs + index * cycleMs),
          race.endMs,
        )
      : [],
  };
}

function plannedStints({ stint, drivers, stopMs }: Situation, stopsAtMs: number[], flagMs: number): Stint[] {
  let { driver } = stint;
  return stopsAtMs.map((atMs, index) => ({
    number: stint.number + index + 1,
    driver: (driver = driverAfter(drivers, driver))?.name ?? null,
    startMs: Math.round(Math.min(atMs + stopMs, flagMs)),
    endMs: Math.round(stopsAtMs[index + 1] ?? flagMs),
  }));
}
