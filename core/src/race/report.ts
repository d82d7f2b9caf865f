import { mean, minBy, sum, sumBy, uniq } from 'es-toolkit';
import { comparableLaps } from '../timing/laps/bests.ts';
import { consistencyOf } from '../timing/laps/consistency.ts';
import { decimalsOf, isClean, type Lap } from '../timing/laps/lap.ts';
import { raceEventsOf, type RaceRecord } from './events.ts';
import { isFlaggedLap, type FlagSpell } from './flags.ts';
import { byFlow, byLevel } from './fuel/consumption.ts';
import { NO_SENSORS, type FuelLog } from './fuel/fuelLog.ts';
import { finishOf, raceLaps, raceStops, type RaceSpan } from './greenToFlag.ts';
import { checkLaps, longestRunOf, type OfficialLap } from './officialLaps.ts';
import type { Stint } from './raceStatus.ts';
import { rulesAt } from './sessionRules.ts';
import { drivenMs, lapsIn, stintsOf } from './stints.ts';
import { accuracyOfSum } from './stops/accuracy.ts';
import { isDuring, lengthMs, overlapMs, stopsMade, type PitStop } from './stops/stop.ts';

/** A logger that ran for longer before the first lap had nobody in the car. */
const LONGEST_WAIT_MS = 30 * 60_000;
/** The timekeeper's line may be some way from ours. */
const OFFICIAL_DOUBT_MS = 15_000;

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

/** Each is cut to the race, and counts our laps under it. */
const flagsWithin = (whole: { startMs: number; endMs: number }, flags: readonly FlagSpell[], laps: readonly Lap[]) =>
  flags
    .filter((spell) => overlapMs(spell, whole) > 0)
    .map((spell) => ({
      ...spell,
      startMs: Math.max(spell.startMs, whole.startMs),
      endMs: Math.min(spell.endMs ?? Infinity, whole.endMs),
      laps: laps.filter((lap) => isFlaggedLap(lap, [spell])).length,
    }));

const isOfRace = ({ atMs }: OfficialLap, { race, finishMs }: RaceSpan) =>
  atMs >= (race?.startMs ?? -Infinity) - OFFICIAL_DOUBT_MS && atMs <= (finishMs ?? Infinity) + OFFICIAL_DOUBT_MS;

type ReportedRecord = RaceRecord & { entries: { officialLaps: readonly OfficialLap[] } };

/** Of the race alone, under the rules that the session ran under. */
export function raceReport(session: { startMs: number; endMs: number }, record: ReportedRecord, sensed: FuelLog) {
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
    return {
      ...stint,
      ...paceOn(driven),
      fuelPerLapL: measured?.perLap ?? refilledL(stint, stopsMade(events.stops)) / driven.length,
    };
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
  const whole = { startMs: span.race?.startMs ?? startMs, endMs: span.finishMs ?? session.endMs };
  const officialLaps = longestRunOf(record.entries.officialLaps.filter((lap) => isOfRace(lap, span)));
  return {
    span,
    official: {
      ...whole,
      flags: flagsWithin(whole, events.flags, laps),
      laps: officialLaps,
      check: checkLaps(officialLaps, laps),
    },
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
