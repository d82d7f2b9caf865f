import { isEqual, maxBy, pick, pickBy } from 'es-toolkit';
import { deleting, entering, fieldByField, type EntryChange } from '../../database/entry.ts';
import type { Driver } from '../../garage/drivers.ts';
import { enteringRules, ruleChanges, rulesAt, type SessionRules } from '../../race/sessionRules.ts';
import { driverBefore } from '../../race/stints.ts';
import { editedStops, stopEdits, type CrewsWord } from '../../race/stops/edits.ts';
import { isDuring, overlapMs, runningStop, type PitStop, type Sighting } from '../../race/stops/stop.ts';
import { chosenTrack, driverChanges, lapEdits, type LapEdit } from '../../timing/laps/edits.ts';
import { holdsMoment, type Lap } from '../../timing/laps/lap.ts';
import type { Track } from '../../tracks/track.ts';
import { judgeSession, type Results, type SessionRecord } from '../results.ts';
import { withChanges } from '../sessionEntries.ts';

/** The entries that a correction makes, given the session as it stands. `nowMs` is its present, or its end. */
export type Correction = (record: SessionRecord, nowMs: number) => EntryChange[];

export const editingLap =
  (lap: Lap, fields: Omit<LapEdit, 'atMs'>): Correction =>
  ({ entries }) =>
    fieldByField(fields).flatMap((field) => {
      const [name] = Object.keys(field);
      const replaced = entries.lapEdits.filter((edit) => name in edit && holdsMoment(lap, edit.atMs));
      return [
        ...replaced.map((edit) => deleting(lapEdits, edit)),
        entering(lapEdits, { atMs: lap.halfwayMs, ...field }),
      ];
    });

export const choosingTrack =
  (track: Track | undefined): Correction =>
  ({ entries }) =>
    track ? [entering(chosenTrack, track)] : entries.chosenTrack.map((chosen) => deleting(chosenTrack, chosen));

function saying(stop: Sighting, said: CrewsWord, nowMs: number): EntryChange[] {
  const { endMs, ...outline } = pick({ ...stop, ...said }, ['id', 'startMs', 'endMs', 'stationaryMs', 'confirmed']);
  const of = { ...outline, endMs: endMs ?? nowMs };
  return fieldByField(said).map((field) => entering(stopEdits, { of, ...field }));
}

const droppingChangesAt = (stop: Sighting, { entries }: SessionRecord) =>
  entries.driverChanges
    .filter(({ atMs }) => atMs > stop.startMs && isDuring(stop, atMs))
    .map((change) => deleting(driverChanges, change));

/** A search since it was shown has given it another id. */
function stopShown(shown: PitStop, stops: readonly PitStop[]) {
  const overlapping = shown.isByHand ? [] : stops.filter((stop) => overlapMs(stop, shown) > 0);
  return stops.find(({ id }) => id === shown.id) ?? maxBy(overlapping, (stop) => overlapMs(stop, shown));
}

/** A stop that is not there, having been missed, is added. If who goes out is who came in, their stint goes on. */
export const correctingStop =
  (shown: PitStop, { goesOut, ...fields }: CrewsWord): Correction =>
  (record, nowMs) => {
    const known = stopShown(shown, record.results.stops);
    const stop = known ?? shown;
    const said: CrewsWord = known
      ? pickBy(fields, (value, field) => !isEqual(value, known[field as keyof PitStop]))
      : { ...pick(shown, ['startMs', 'stationaryMs', 'confirmed']), endMs: shown.endMs ?? nowMs, ...fields };
    const isRetimed = (said.startMs ?? said.endMs ?? said.isRemoved) !== undefined;
    if (isRetimed && stop.endMs === null && record.entries.stopEdits.some(({ countdown }) => countdown))
      said.countdown = null;
    if (goesOut === undefined) return saying(stop, said, nowMs);
    const cameIn = driverBefore(record.results.changes, Math.min(stop.startMs, said.startMs ?? Infinity));
    const isSame = goesOut === 'sameDriver' || goesOut?.id === cameIn?.id;
    return [
      ...droppingChangesAt(stop, record),
      ...saying(stop, { ...said, goesOut: isSame ? 'sameDriver' : goesOut }, nowMs),
    ];
  };

/** Goes with entries that come late. Whoever made them could not see this countdown, so they may only lengthen it. */
export const holdingCountdown: Correction = ({ results }, nowMs) => {
  const stop = runningStop(results.stops);
  if (!stop?.confirmed || stop.targetMs === null || stop.startMs + stop.targetMs <= nowMs) return [];
  return saying(stop, { countdown: { dueMs: stop.startMs + stop.targetMs, allowanceMs: stop.allowanceMs } }, nowMs);
};

/** Renames whoever was in the car at this moment, back to when they got in. */
export const namingDriverAt =
  (atMs: number, driver: Driver | null): Correction =>
  ({ entries, results }, nowMs) => {
    const seatedMs = results.changes.findLast((change) => change.atMs <= atMs)?.atMs;
    const seatedAt = editedStops(results.sightings, entries.stopEdits).find(({ stop }) => stop.startMs === seatedMs);
    return seatedAt && !seatedAt.said.isRemoved
      ? saying(seatedAt.stop, { goesOut: driver }, nowMs)
      : [entering(driverChanges, { atMs: seatedMs ?? atMs, driver })];
  };

/** Today's way of finding stops, from the start. Targets stay as they were, and so does a tank that was known. */
export const takingPitRules =
  (today: SessionRules): Correction =>
  ({ entries: { rules } }) => {
    const { race } = rulesAt(rules);
    const lastMs = Math.max(0, ...rules.flatMap((change) => (change.race ? change.atMs : [])));
    return [
      ...rules.flatMap(({ atMs, pit }) =>
        pit ? entering(ruleChanges, { atMs, pit: { ...today.pit, enabled: true, targetStopS: pit.targetStopS } }) : [],
      ),
      ...enteringRules(lastMs, { race: { ...race, tankL: race.tankL ?? today.race.tankL } }),
    ];
  };

/**
 * Each proposed driver follows from the one before, so that correcting one stop would rename every later stint. These
 * entries keep the drivers who had been proposed.
 */
export function keepingDrivers(before: Results, after: SessionRecord): EntryChange[] {
  const changeAt = ({ changes }: Results, stop?: Sighting) => changes.find(({ atMs }) => atMs === stop?.startMs);
  for (const { stop, said } of editedStops(after.results.sightings, after.entries.stopEdits)) {
    if (said.goesOut !== undefined || said.proposed !== undefined) continue;
    const earlier = before.stops.find((other) => other.confirmed && !other.isDriverChosen && overlapMs(other, stop));
    const [was, is] = [changeAt(before, earlier), changeAt(after.results, stop)];
    if (!was || !is || was.driver?.id === is.driver?.id) continue;
    const kept = saying(stop, { proposed: was.driver }, stop.startMs);
    const entries = withChanges(after.entries, kept);
    return [...kept, ...keepingDrivers(before, { entries, results: judgeSession(after.results, entries) })];
  }
  return [];
}
