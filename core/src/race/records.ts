import { sortBy } from 'es-toolkit';
import { z } from 'zod';
import { defineCollection, type Documents } from '../database/documents.ts';
import { sessionMarks } from '../timing/stored.ts';
import { raceClockSchema, type RaceClock } from './raceStatus.ts';
import { litresSchema, sessionStops, type PitStop } from './stops/stop.ts';

const dipSchema = z.object({ atMs: z.number(), litres: litresSchema });

/** The crew's word on what the tank holds. */
export type Dip = z.infer<typeof dipSchema>;

/** Per session. */
export const sessionDips = defineCollection('fuelDips', dipSchema, ({ atMs }) => String(atMs));
export const sessionRace = defineCollection('raceClock', raceClockSchema, () => 'race');

export interface DriverChange {
  atMs: number;
  driver: string | null;
}

/** What is stored of a session's race. Lists are in time order. Stints and fuel are worked out from it. */
export interface RaceRecords {
  stops: readonly PitStop[];
  changes: readonly DriverChange[];
  dips: readonly Dip[];
  race: RaceClock | null;
}

/** They are timing's own marks, so laps and stints cannot disagree on who drove. */
export async function loadChanges(documents: Documents, sessionId: string): Promise<DriverChange[]> {
  const marks = await documents.of(sessionMarks, sessionId).all();
  return sortBy(marks, ['atMs']).filter((mark) => mark.kind === 'driver');
}

export async function loadRecords(documents: Documents, sessionId: string): Promise<RaceRecords> {
  const [stops, changes, dips, [race = null]] = await Promise.all([
    documents.of(sessionStops, sessionId).all(),
    loadChanges(documents, sessionId),
    documents.of(sessionDips, sessionId).all(),
    documents.of(sessionRace, sessionId).all(),
  ]);
  return { stops: sortBy(stops, ['startMs']), changes, dips, race };
}
