import { z } from 'zod';
import type { Entry, EntryChange } from '../../database/entry.ts';
import { defineDeviceSetting } from '../../database/preferences.ts';
import { entryOnWireSchema, sessionIdSchema } from './record.ts';
import { summarySchema, type Difference } from './summary.ts';
import { lineOfText } from './team.ts';

export const LONGEST_CREW_NAME = 30;
const crewNameSchema = lineOfText(LONGEST_CREW_NAME, 'Enter a name.');
export const crewNamePreference = defineDeviceSetting('crewName', crewNameSchema.or(z.literal('')), '');

/** Of one entry's text. The longest in use is a driving order of twenty. */
export const LONGEST_RACE_ENTRY = 4000;
const MOST_CHANGES = 250;

const changesSchema = z
  .array(
    entryOnWireSchema
      .omit({ revision: true })
      .refine(({ json }) => (json?.length ?? 0) <= LONGEST_RACE_ENTRY, 'That is too long.'),
  )
  .max(MOST_CHANGES);

/** What one act of the crew changes, in the car's settings and in one of its sessions. The server dates it. */
export const raceEditSchema = z
  .object({
    sessionId: sessionIdSchema.nullable(),
    settings: changesSchema,
    entries: changesSchema,
    /** As they typed it. The link's own name goes with it. */
    name: crewNameSchema.optional(),
    undoes: z.uuid().optional(),
  })
  .refine(({ sessionId, entries }) => sessionId !== null || entries.length === 0, 'Name the session.');

export type RaceEdit = z.infer<typeof raceEditSchema>;

/** The same entries, as the server now holds them. */
export type StoredEdit = Record<'settings' | 'entries', Entry[]>;

export type LoggedChange = Pick<EntryChange, 'kind' | 'id' | 'json'> & { before: string | null };

export type Author = { role: 'crew'; name?: string; link: string } | { role: 'car' | 'device' };

export interface LoggedEdit extends Record<'settings' | 'entries', LoggedChange[]> {
  id: string;
  sessionId: string | null;
  author: Author;
  utcMs: number;
  isInCar: boolean;
  isUndo: boolean;
  isUndone: boolean;
}

/** What a wall holds of one car's race. */
export const raceHeldSchema = z.object({
  carId: z.uuid(),
  sessionId: sessionIdSchema.nullable(),
  settings: summarySchema,
  entries: summarySchema,
});

export type RaceHeld = z.infer<typeof raceHeldSchema>;

export interface RaceNews extends Record<'settings' | 'entries', Difference<Entry>> {
  ofSessionId: string | null;
  /** How many of the team's edits the car has yet to take in. */
  waiting: number;
  /** The server's date. */
  utcMs: number;
}
