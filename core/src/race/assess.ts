import { medianBy } from 'es-toolkit';
import type { Preferences } from '../database/preferences.ts';
import type { Lap } from '../timing/laps/lap.ts';
import { driverNamesPreference } from '../timing/preferences.ts';
import { createFuelLog, type FuelLog } from './fuel/fuelLog.ts';
import { fuelOutlook } from './fuel/outlook.ts';
import { paceOf } from './pace.ts';
import { NO_RACE, type EnduranceState } from './raceStatus.ts';
import type { RaceRecords } from './records.ts';
import { pitRulesPreference, racePreference } from './rules.ts';
import { driverAfter, stintsOf, stintUnderWay } from './stints.ts';
import { leaveAtMs, lengthMs, runningStop, stopsMade } from './stops/stop.ts';
import { strategyOf } from './strategy.ts';

interface Drive {
  sessionStartMs: number;
  nowMs: number;
  laps: readonly Lap[];
  records: RaceRecords;
  log: FuelLog;
}

const NO_SENSORS = createFuelLog(0);

/** How the race stands. There is no drive between sessions. */
export function assessRace(preferences: Preferences, driver: string | null, drive?: Drive): EnduranceState {
  const [settings, drivers] = [preferences.get(racePreference), preferences.get(driverNamesPreference)];
  const stintLimitMs = settings.stintLimitMin && settings.stintLimitMin * 60_000;
  const stop = drive && runningStop(drive.records.stops);
  const crew = { drivers, stintLimitMs, nextDriver: stop?.isDriverChosen ? driver : driverAfter(drivers, driver) };
  if (!drive) return { ...NO_RACE, ...crew };

  const { sessionStartMs, nowMs, laps, records } = drive;
  const { stops, race } = records;
  const pace = paceOf(laps, stops);
  const log = settings.usesFuelSensors ? drive.log : NO_SENSORS;
  const { fuel, rangeMs, fullTankMs } = fuelOutlook({ ...drive, log, pace, settings });
  const stints = stintsOf({ startMs: sessionStartMs, endMs: null }, records);

  // A car in the pits is taken to go out full, with the next driver.
  const stint = stop?.confirmed ? undefined : stintUnderWay(stints);
  const fresh = { fuelMs: fullTankMs ?? Infinity, stintMs: stintLimitMs ?? Infinity };
  const targetMs = 1000 * (preferences.get(pitRulesPreference).targetStopS ?? 0);
  const strategy = strategyOf({
    ...{ nowMs, pace, race, fresh, drivers },
    left: stint ? { fuelMs: rangeMs ?? Infinity, stintMs: fresh.stintMs - lengthMs(stint, nowMs) } : fresh,
    stopMs: targetMs || medianBy(stopsMade(stops), (made) => lengthMs(made)) || 0,
    stint: stint ?? { number: stints.length + 1, driver: crew.nextDriver },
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
    ...{ stops, race, stints, fuel },
    stop: stop
      ? {
          id: stop.id,
          startMs: stop.startMs,
          confirmed: stop.confirmed,
          targetMs: stop.targetMs,
          leaveAtMs: leaveAtMs(stop),
        }
      : null,
  };
}
