import { isEqual, partition } from 'es-toolkit';
import { withRestingLaps, divideIntoOutings, holdsRest, numberedInTurn } from '../outings/divide.ts';
import type { Leg } from '../outings/leg.ts';
import type { Outing } from '../outings/outing.ts';
import { cautionsOf, flagSpellsOf, isFlaggedLap } from '../race/flags.ts';
import { listDriverChanges, listStops } from '../race/judgeStops.ts';
import { rulesAt } from '../race/sessionRules.ts';
import { editedStops } from '../race/stops/edits.ts';
import { stopsMade, type PitStop, type Sighting } from '../race/stops/stop.ts';
import type { DriverChange } from '../timing/laps/edits.ts';
import { judgeLaps } from '../timing/laps/judge.ts';
import type { Lap, MeasuredLap } from '../timing/laps/lap.ts';
import type { TimedSession } from '../timing/laps/stored.ts';
import type { MeasuredLaps } from '../timing/survey/lapFinder.ts';
import { coursesOf } from '../tracks/timedTrack.ts';
import type { SessionEntries } from './sessionEntries.ts';

/** What the samples show. */
export interface Measured extends MeasuredLaps {
  sightings: readonly Sighting[];
  legs: readonly Leg[];
  /** Any that an earlier judgement took out of `laps`. */
  restingLaps: readonly MeasuredLap[];
}

/** What is derived from a session's samples and entries. It can be judged again without the samples. */
export interface Results extends TimedSession, Omit<Measured, 'laps'> {
  outings: readonly Outing[];
  stops: readonly PitStop[];
  changes: readonly DriverChange[];
}

/** A session, but for its samples. */
export interface SessionRecord {
  entries: SessionEntries;
  results: Results;
}

/** Applies what people said to what was measured. Whatever is as it was `before` stays the same object. */
export function judgeSession(
  measured: Measured,
  entries: SessionEntries,
  before?: Pick<Results, 'laps' | 'stops' | 'outings'>,
): Results {
  const { timedTrack, sightings, legs = [] } = measured;
  const edited = editedStops(sightings, entries.stopEdits);
  const timed = withRestingLaps(measured).laps;
  const stopsAmong = (laps: readonly MeasuredLap[]) => listStops(edited, { timedTrack, laps }, entries.rules);
  const outings = divideIntoOutings(legs, { ...entries, laps: timed, stops: stopsAmong([]) });
  const [restingLaps, driven] = partition(timed, (lap) => holdsRest(lap, outings));
  const stops = stopsAmong(driven).map((stop): PitStop =>
    holdsRest(stop, outings) ? { ...stop, isRest: true } : stop,
  );
  const seated = measured.laps.flatMap(({ halfwayMs: atMs, inWhole: { driver } = {} }) =>
    driver === undefined ? [] : { atMs, driver },
  );
  // A rest is no race's stop, so nobody takes over there unless that has been said.
  const handovers = edited.filter(
    ({ stop, said }) => said.goesOut !== undefined || said.proposed !== undefined || !holdsRest(stop, outings),
  );
  const changes = listDriverChanges(handovers, [...seated, ...entries.driverChanges], entries.rules);
  const cautions = cautionsOf(flagSpellsOf(entries.flagChanges));
  const laps = judgeLaps(restingLaps.length > 0 ? numberedInTurn(driven) : driven, {
    tracks: coursesOf(timedTrack),
    changes,
    edits: entries.lapEdits,
    pitVisits: stopsMade(stops),
    isFlagged: (lap) => isFlaggedLap(lap, cautions),
    conePenaltyMs: 1000 * rulesAt(entries.rules).conePenaltyS,
  });
  return {
    timedTrack,
    sightings,
    legs,
    restingLaps,
    changes,
    outings: keepingUnchanged(outings, before?.outings, isEqual),
    laps: keepingUnchanged(laps, before?.laps, isSameLap),
    stops: keepingUnchanged(stops, before?.stops, isEqual),
  };
}

function keepingUnchanged<T>(items: T[], before: readonly T[] = [], isSame: (one: T, other: T) => boolean) {
  const kept = items.map((item, index) =>
    index < before.length && isSame(item, before[index]) ? before[index] : item,
  );
  return kept.length === before.length && kept.every((item, index) => item === before[index]) ? before : kept;
}

const VERDICTS = [
  'number',
  'isBest',
  'courseName',
  'hasShortCut',
  'driver',
  'driverId',
  'excluded',
  'cones',
  'penaltyMs',
  'didNotFinish',
] as const;

/** Quick enough to ask of 2,000 laps on the line. A lap that was measured again has a new `sectorMs`. */
const isSameLap = (lap: Lap, before: Lap) =>
  lap.sectorMs === before.sectorMs &&
  lap.tags.join() === before.tags.join() &&
  VERDICTS.every((key) => lap[key] === before[key]);
