import { mean, minBy, sum, sumBy, uniq } from 'es-toolkit';
import { comparableLaps } from '../timing/laps/bests.ts';
import { consistencyOf } from '../timing/laps/consistency.ts';
import { decimalsOf, isClean, type Lap } from '../timing/laps/lap.ts';
import { raceEventsOf, type RaceRecord } from './events.ts';
import { byFlow, byLevel } from './fuel/consumption.ts';
import { NO_SENSORS, type FuelLog } from './fuel/fuelLog.ts';
import { finishOf, raceLaps, raceStops } from './greenToFlag.ts';
import type { Stint } from './raceStatus.ts';
import { rulesAt } from './sessionRules.ts';
import { drivenMs, lapsIn, stintsOf } from './stints.ts';
import { accuracyOfSum } from './stops/accuracy.ts';
import { isDuring, lengthMs, stopsMade, type PitStop } from './stops/stop.ts';

/** A logger that ran for longer before the first lap had nobody in the car. */
const LONGEST_WAIT_MS = 30 * 60_000;

/** On the clean laps of the course driven last. NaN where there are too few to say. */
function paceOn(laps: readonly Lap[]) {
  const clean = comparableLaps(laps.filter(isClean));
  const steady = consistencyOf(clean);
  return {
    laps: laps.length,
    cleanLaps: clean.length,
    bestMs: minBy(clean, ({ timeMs }) => timeMs)?.timeMs ?? NaN,
    meanMs: steady?.meanMs ?? mean(clean.map(({ timeMs }) => timeMs)),
    deviationMs: steady?.deviationMs ?? NaN,
    decimals: decimalsOf(clean, 2),
  };
}

/** What went in during and after a stint that began and ended with a full tank. */
function refilledL(stint: Stint, stops: readonly PitStop[]) {
  const before = stops.findLast(({ startMs }) => startMs < stint.startMs);
  const fills = stops.filter(({ startMs }) => isDuring(stint, startMs)).map(({ fuel }) => fuel);
  const isBrimToBrim = (!before || before.fuel?.isFull) && fills.at(-1)?.isFull;
  return isBrimToBrim ? sumBy(fills, (fill) => fill?.addedL ?? NaN) : NaN;
}

/** Of the race alone, under the rules that the session ran under. */
export function raceReport(session: { startMs: number; endMs: number }, record: RaceRecord, sensed: FuelLog) {
  const events = raceEventsOf(record);
  const isOver = events.race !== null && session.endMs >= events.race.endMs;
  const span = { race: events.race, finishMs: isOver ? finishOf(events, record.results.laps, Infinity) : null };
  const laps = raceLaps(record.results.laps, span);
  const { tankL, usesFuelSensors } = rulesAt(record.entries.rules).race;
  const log = usesFuelSensors ? sensed : NO_SENSORS;
  const stops = stopsMade(raceStops(events.stops, span));
  const startMs = laps[0]?.startMs - session.startMs > LONGEST_WAIT_MS ? laps[0].startMs : session.startMs;
  const stints = stintsOf({ ...session, startMs }, events, span.finishMs).map((stint) => {
    const driven = lapsIn(stint, laps);
    const measured = byFlow(log, driven) ?? byLevel(log, driven, tankL);
    return { ...stint, ...paceOn(driven), fuelPerLapL: measured?.perLap ?? refilledL(stint, stops) / driven.length };
  });
  const drivers = uniq([...stints, ...laps].map(({ driver }) => driver)).map((driver) => {
    const fuelled = stints.filter((stint) => stint.driver === driver && Number.isFinite(stint.fuelPerLapL));
    return {
      driver,
      drivenMs: drivenMs(stints, driver),
      ...paceOn(laps.filter((lap) => lap.driver === driver)),
      fuelPerLapL: sumBy(fuelled, (stint) => stint.fuelPerLapL * stint.laps) / sumBy(fuelled, (stint) => stint.laps),
    };
  });
  const addedL = stops.flatMap(({ fuel }) => fuel?.addedL ?? []);
  return {
    span,
    stints,
    drivers,
    stops,
    pitMs: sumBy(stops, (stop) => lengthMs(stop)),
    pitAccuracy: accuracyOfSum(stops.map(({ accuracy }) => accuracy)),
    stationaryMs: sumBy(stops, (stop) => stop.stationaryMs),
    fuelAddedL: addedL.length > 0 ? sum(addedL) : NaN,
  };
}

export type RaceReport = ReturnType<typeof raceReport>;
