import { medianBy } from 'es-toolkit';
import type { Driver } from '../garage/drivers.ts';
import { isGuessed, type GuessedSpell } from '../sessions/gaps.ts';
import type { SessionStart } from '../sessions/session.ts';
import type { Lap } from '../timing/laps/lap.ts';
import type { RaceEvents } from './events.ts';
import { NO_SENSORS, type FuelLog } from './fuel/fuelLog.ts';
import { fuelOutlook } from './fuel/outlook.ts';
import { finishOf, raceStops } from './greenToFlag.ts';
import { paceOf } from './pace.ts';
import { NO_RACE, type RaceState } from './raceStatus.ts';
import type { SessionRules } from './sessionRules.ts';
import { driverAfter, stintsOf, stintUnderWay } from './stints.ts';
import { leaveAtMs, lengthMs, runningStop, stopsMade } from './stops/stop.ts';
import { strategyOf } from './strategy.ts';

export interface RaceFacts {
  rules: SessionRules;
  driver: Driver | null;
  /** There is none between sessions. */
  drive?: { session: SessionStart; laps: readonly Lap[]; events: RaceEvents };
}

interface Present {
  nowMs: number;
  guessed: readonly GuessedSpell[];
}

/** How the race stands. */
export function assessRace(
  { rules, driver, drive }: RaceFacts,
  sensed: FuelLog,
  { nowMs, guessed }: Present,
): RaceState {
  const { race: settings, driverOrder: drivers } = rules;
  const stintLimitMs = settings.stintLimitMin && settings.stintLimitMin * 60_000;
  const stop = drive && runningStop(drive.events.stops);
  const nextDriver = stop?.isDriverChosen ? driver : driverAfter(drivers, driver);
  const crew = {
    drivers: drivers.map(({ name }) => name),
    stintLimitMs,
    stintWarningMs: Math.round(settings.stintWarningMin * 60_000),
    nextDriver: nextDriver?.name ?? null,
  };
  if (!drive) return { ...NO_RACE, ...crew };

  const { laps, events } = drive;
  const sessionStartMs = drive.session.startMs;
  const { stops, flags, race } = events;
  const pace = paceOf(laps, stops);
  const log = settings.usesFuelSensors ? sensed : NO_SENSORS;
  const { fuel, rangeMs, fullTankMs } = fuelOutlook({ sessionStartMs, nowMs, laps, events, log, pace, settings });
  const finishMs = finishOf(events, laps, nowMs);
  const stints = stintsOf({ startMs: sessionStartMs, endMs: null }, events, finishMs);

  // A car in the pits is taken to go out full, with the next driver.
  const stint = stop?.confirmed ? undefined : stintUnderWay(stints);
  const fresh = { fuelMs: fullTankMs ?? Infinity, stintMs: stintLimitMs ?? Infinity };
  const targetMs = 1000 * (rules.pit.targetStopS ?? 0);
  const strategy = strategyOf({
    ...{ nowMs, pace, race, fresh, drivers },
    left: stint ? { fuelMs: rangeMs ?? Infinity, stintMs: fresh.stintMs - lengthMs(stint, nowMs) } : fresh,
    stopMs: targetMs || medianBy(stopsMade(raceStops(stops, { race, finishMs })), (made) => lengthMs(made)) || 0,
    stint: stint ? { number: stint.number, driver } : { number: stints.length + 1, driver: nextDriver },
  });
  // Once a tank is given, a count of stops that leaves out fuel would be a guess.
  const awaitsFuel = settings.tankL !== null && rangeMs === null;

  return {
    ...crew,
    ...strategy,
    ...(awaitsFuel && {
      stopsToGo: null,
      plan: [],
      nextStop: strategy.nextStop && { ...strategy.nextStop, opens: null },
    }),
    ...{ stops, flags, race, finishMs, stints, fuel },
    isClockGuessed: race !== null && isGuessed(race, guessed),
    stop: stop
      ? {
          id: stop.id,
          startMs: stop.startMs,
          confirmed: stop.confirmed,
          accuracy: stop.accuracy,
          targetMs: stop.targetMs,
          leaveAtMs: leaveAtMs(stop),
        }
      : null,
  };
}
