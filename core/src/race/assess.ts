import { pick, round } from 'es-toolkit';
import type { Driver } from '../garage/drivers.ts';
import { isGuessed, type GuessedSpell } from '../sessions/gaps.ts';
import type { SessionStart } from '../sessions/session.ts';
import type { Lap } from '../timing/laps/lap.ts';
import type { RaceEvents } from './events.ts';
import type { Consumption } from './fuel/consumption.ts';
import { NO_SENSORS, type FuelLog } from './fuel/fuelLog.ts';
import { fuelOutlook } from './fuel/outlook.ts';
import { finishOf, raceStops } from './greenToFlag.ts';
import { paceOf } from './pace.ts';
import { afterStop, seatAt, situationOf, type Basis } from './plan/basis.ts';
import type { PlanSettings } from './plan/wishes.ts';
import { NO_RACE, type RaceState } from './raceStatus.ts';
import type { SessionRules } from './sessionRules.ts';
import { driverAfter, stintsOf } from './stints.ts';
import { leaveAtMs, lengthMs, runningStop, stopsMade } from './stops/stop.ts';
import { strategyOf } from './strategy.ts';

export interface RaceFacts {
  rules: SessionRules;
  plan: PlanSettings;
  driver: Driver | null;
  /** There is none between sessions. */
  drive?: { session: Pick<SessionStart, 'id' | 'startMs'>; laps: readonly Lap[]; events: RaceEvents };
}

interface Present {
  nowMs: number;
  guessed: readonly GuessedSpell[];
  /** On a pit wall: the car is taken to be lapping as usual. */
  isUnheard?: boolean;
  reportedUse?: Consumption;
}

/** Stops that run this far over the required time were repairs. */
const LONGEST_OVERRUN_MS = 120_000;

/** Of two, the shorter. */
function usualStopMs(madeMs: number[], targetMs: number) {
  const usual = madeMs
    .filter((ms) => !targetMs || ms <= targetMs + LONGEST_OVERRUN_MS)
    .sort((one, other) => one - other);
  return Math.round(Math.max(targetMs, usual[Math.ceil(usual.length / 2) - 1] ?? 0));
}

/** How the race stands. */
export function assessRace(
  { rules, plan, driver, drive }: RaceFacts,
  sensed: FuelLog,
  { nowMs, guessed, isUnheard, reportedUse }: Present,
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
  const unheardFromMs = isUnheard ? (race?.startMs ?? sessionStartMs) : undefined;
  const pace = paceOf(laps, stops, { expectedLapMs: plan.lapMs, unheardFromMs });
  const log = settings.usesFuelSensors ? sensed : NO_SENSORS;
  const { fuel, rangeMs, fullTankMs } = fuelOutlook({
    sessionStartMs,
    nowMs,
    laps,
    events,
    log,
    pace,
    settings,
    reportedUse,
  });
  const finishMs = finishOf(events, laps, nowMs);
  const stints = stintsOf({ startMs: sessionStartMs, endMs: null }, events, finishMs);

  const halts = stopsMade(raceStops(stops, { race, finishMs })).filter(({ stationaryMs }) => stationaryMs > 0);
  const stopMs = usualStopMs(
    halts.map((made) => lengthMs(made)),
    1000 * (rules.pit.targetStopS ?? 0),
  );
  const onTrack: Basis = {
    ...{ fromMs: nowMs, drivenToMs: nowMs, fuelMs: rangeMs && Math.round(rangeMs), tankMs: fullTankMs, stopMs },
    laps: round(pace.lapsAt(nowMs), 2),
    lapMs: pace.lapMs || null,
    seat: seatAt(nowMs, stints, driver?.name ?? null),
  };
  const basis = stop?.confirmed ? afterStop(onTrack, stop, { stints, stintLimitMs }, plan) : onTrack;
  const flagMs = race && (nowMs >= race.endMs || settings.tankL === null || basis.fuelMs !== null) ? race.endMs : null;
  const { goesOut, ...strategy } = strategyOf(situationOf(basis, { stints, stintLimitMs }, plan), flagMs, pace);

  return {
    ...crew,
    ...strategy,
    nextDriver: driver && (stop?.confirmed && !basis.seat.isOpen ? driver.name : (goesOut ?? crew.nextDriver)),
    session: pick(drive.session, ['id', 'startMs']),
    basis: race || settings.lengthMin ? basis : null,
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
