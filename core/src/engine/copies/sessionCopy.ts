import { z } from 'zod';
import { defineCollection, type Collection, type DocumentRow } from '../../database/documents.ts';
import { entryKey, newerEntries, type Entry } from '../../database/entry.ts';
import { itemsOf } from '../../database/shelf.ts';
import { sessionLegs } from '../../outings/leg.ts';
import { sessionOutings, sessionRestingLaps } from '../../outings/outing.ts';
import { sessionSightings } from '../../race/stops/stop.ts';
import { runsLacking } from '../../sessions/copies/mergeSamples.ts';
import { runsOf } from '../../sessions/copies/runs.ts';
import type { PackedBlock } from '../../sessions/packing/packedBlock.ts';
import type { Session } from '../../sessions/session.ts';
import type { Storage } from '../../storage/storage.ts';
import { sessionLaps, sessionTrack } from '../../timing/laps/stored.ts';
import type { Measured } from '../results.ts';
import type { SessionEntries } from '../sessionEntries.ts';

/** All of a copy but its samples. Its documents hold its results and its gaps. */
export interface CopiedRecord {
  session: Session;
  entries: Entry[];
  documents: DocumentRow[];
}

/** A session as another device, a file or the server has it. */
export interface SessionCopy {
  id: string;
  /** In time order. Those that we are known to have may be left out. */
  samples: AsyncIterable<PackedBlock>;
  /** Asked for after the samples. */
  record(): Promise<CopiedRecord>;
}

export interface SessionGain {
  session: Session;
  isNew: boolean;
  gainsSamples: boolean;
  gainsEdits: boolean;
}

/** What a copy means for a session's entries and results, once its samples are in. */
export interface RecordNews {
  /** Its entries were made a moment ago, by somebody who could see the car's present. */
  isPrompt?: boolean;
  entries: readonly Entry[];
  /** The copy's results, where it goes on for longer than ours did. */
  theirs?: { measured: Measured; madeFrom: SessionEntries };
  /** There are now samples that those results, or else ours, may not have been made from. */
  isOutdated?: boolean;
}

/** Marks a session from before it gains samples until its results have followed, in case the app is killed between. */
export const outdatedResults = defineCollection('outdatedResults', z.literal(true), () => 'results');

export const itemsIn = <T>({ documents }: CopiedRecord, kind: Collection<T>) =>
  itemsOf(
    kind,
    documents.filter(({ collection }) => collection === kind.name),
  );

export const resultsIn = (record: CopiedRecord) => ({
  timedTrack: itemsIn(record, sessionTrack).at(0) ?? null,
  laps: itemsIn(record, sessionLaps),
  sightings: itemsIn(record, sessionSightings),
  legs: itemsIn(record, sessionLegs),
  outings: itemsIn(record, sessionOutings),
  restingLaps: itemsIn(record, sessionRestingLaps),
});

/** Only the recorder adds to the end of a running session. */
export async function* samplesLacking(
  { clock, sessions }: Storage,
  ours: Session,
  samples: AsyncIterable<PackedBlock>,
) {
  for await (const run of runsLacking(sessions.asSent.packed(ours.id), runsOf(samples), { clock })) {
    if (ours.status !== 'recording' || run.toMs < ours.endMs) yield run;
  }
}

export async function entriesLacking({ entries }: Storage, id: string, theirs: readonly Entry[]) {
  const ours = await entries.all(id);
  const [newer, said] = [newerEntries(ours, theirs), new Map(ours.map((entry) => [entryKey(entry), entry.json]))];
  return { newer, gainsEdits: newer.some((entry) => entry.json !== (said.get(entryKey(entry)) ?? null)) };
}

/** What taking in the copy would bring, if anything. */
export async function gainFrom(storage: Storage, copy: SessionCopy): Promise<SessionGain | undefined> {
  const ours = await storage.sessions.get(copy.id);
  if (!ours || ours.status === 'importing') return wholeGain((await copy.record()).session);
  const gainsSamples = !(await samplesLacking(storage, ours, copy.samples).next()).done;
  const { gainsEdits } = await entriesLacking(storage, copy.id, (await copy.record()).entries);
  return gainsSamples || gainsEdits ? { session: ours, isNew: false, gainsSamples, gainsEdits } : undefined;
}

export const wholeGain = (session: Session): SessionGain => ({
  session: { ...session, status: 'complete' },
  isNew: true,
  gainsSamples: true,
  gainsEdits: true,
});
