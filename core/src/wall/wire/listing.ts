import { z } from 'zod';
import { defineEntries } from '../../database/entry.ts';
import { addedLogSchema } from '../../sessions/addedLogs.ts';

// How a member of a team learns what has changed. Each change takes the team's next number, its `lastEdit`.

/**
 * Holds entries that belong to no session. `wall` is the settings of the car that asks, which its crew may change. The
 * others are the library's.
 */
export const shelfNameSchema = z.string().regex(/^(wall|garage|deletions|car:[\w-]{1,64})$/);

export const SHELVES = { wall: 'wall', garage: 'garage', deletions: 'deletions', car: (id: string) => `car:${id}` };

const deletionSchema = z.object({ sessionId: z.string(), isErased: z.boolean() });

/** A session that has been deleted for the whole team. Removing the entry undoes that. */
export const teamDeletions = defineEntries('teamDeletions', deletionSchema, ({ sessionId }) => sessionId);

/** The server keeps a deleted session this long, unless it is erased. */
export const DELETED_DAYS = 30;

export const LONGEST_CARD = 50_000;

/** What a list shows of a session. The server does not look inside it. */
export const cardSchema = z.object({
  /** Those of its fields that are not entries. */
  fields: z.record(z.string(), z.unknown()),
  /** A digest of the entries under which its laps and stops were searched for. */
  searchedUnder: z.int32(),
});

export type Card = z.infer<typeof cardSchema>;

export const listedSessionSchema = z.object({
  id: z.string(),
  lastEdit: z.number(),
  startedUtcMs: z.number(),
  startMs: z.number(),
  endMs: z.number(),
  /** Null unless it is on the pit wall. */
  carNumber: z.string().nullable(),
  /** Null if it is only there. */
  card: cardSchema.nullable(),
  /** The id and JSON of its shorter details, such as its name. */
  details: z.array(z.tuple([z.string(), z.string()])),
  /** Of the digests of its entries. */
  entriesSum: z.number(),
  heldMs: z.number(),
  /** How often position that was held back has been added. */
  positionsAdded: z.number(),
  addedLogs: z.array(addedLogSchema).default([]),
  /** Its sender has no more samples to send. */
  isWhole: z.boolean(),
  bytes: z.number(),
});

export type ListedSession = z.infer<typeof listedSessionSchema>;

export const TALLY_MODULUS = 1_000_000_007;

/** Two lists of sessions with the same tally have the same sessions, at the same edits. */
export const tallyOf = (sessions: readonly { lastEdit: number }[]) =>
  sessions.reduce((tally, { lastEdit }) => tally + (lastEdit % TALLY_MODULUS), 0);

export interface Changes<Each> {
  /** Oldest change first. */
  sessions: Each[];
  shelves: string[];
  /** To ask from next time. */
  lastEdit: number;
  hasMore: boolean;
  /** Of all the team's sessions. It shows those that have gone, and a server that was restored from a backup. */
  tally: number;
}
