import { z } from 'zod';
import type { Subscribe } from '../base/listeners.ts';
import type { Channel } from '../channels/channel.ts';
import type { SampleBlock, Span, Trace } from '../channels/sample.ts';
import type { Database } from '../database/database.ts';
import type { Settings } from '../database/preferences.ts';
import { driverSchema } from '../garage/drivers.ts';
import type { BlockRun } from './copies/runs.ts';
import { conditionsSchema, whoseSchema } from './details.ts';
import { figuresSchema } from './figures.ts';
import type { PackedBlock } from './packing/packedBlock.ts';
import { timedCourseSchema } from './timedCourse.ts';

/** Raised whenever the same samples would give other laps or outings, so that stored sessions are timed again. */
export const TIMING_VERSION = 4;

/** A stored format: new fields need defaults. */
export const sessionSchema = z.object({
  id: z.string(),
  /** The sample is `simulated`: it is never the user's own, and never goes to the team. */
  source: z.enum(['live', 'imported', 'simulated']),
  /** It came in a session file, from a car of this name that was not in the garage. True only of this device. */
  guestCar: z.string().optional(),
  /** A session left `recording` by a crash is taken up again. One left `importing` is removed. */
  status: z.enum(['recording', 'importing', 'complete']),
  /** The user's own; blank until given. */
  name: z.string().default(''),
  notes: z.string().default(''),
  /** It counts for nothing while the session is someone else's: ask `ownCarOf`. */
  carId: z.string().default(''),
  /** What someone else drove, or what its file says was driven. */
  theirCar: z.string().default(''),
  conditions: conditionsSchema.default('dry'),
  whose: whoseSchema.default('unclaimed'),
  fileName: z.string().nullable().default(null),
  /** The date of the first sample, or of the import if the file states none: ask `dateOf`. */
  startedUtcMs: z.number(),
  hasDate: z.boolean().optional(),
  /** When samples were last written. */
  updatedUtcMs: z.number(),
  /** The first and last sample, on the session clock. */
  startMs: z.number(),
  endMs: z.number(),
  /** Kept up by the engine, so that the list of sessions reads no laps. */
  trackId: z.string().nullable().default(null),
  trackName: z.string().nullable().default(null),
  lapCount: z.number().default(0),
  /** Those who are named on a lap, in the order in which they first drove. */
  drivers: z.array(driverSchema).default([]),
  courses: z.array(timedCourseSchema).default([]),
  ...figuresSchema.shape,
  timingVersion: z.number().default(1),
});

export type Session = z.infer<typeof sessionSchema>;

/** What is known of a session from its first moment. */
export type SessionStart = Pick<Session, 'id' | 'startMs' | 'startedUtcMs'>;

export type NewSession = Pick<Session, 'source' | 'status' | 'startedUtcMs' | 'startMs'> & Partial<Session>;

/** Where analysis gets samples: this phone's store, or the server behind a pit wall. */
export interface SampleReader {
  /** Every channel that the session ever had. */
  channels(sessionId: string): Promise<Channel[]>;
  /** In time order and bounded memory. With `names`, a block has only those of them in its channel list, in that order. */
  blocks(sessionId: string, span?: Span, names?: readonly string[]): AsyncIterable<SampleBlock>;
  /** One for each name that the session has, in the order asked. */
  traces(sessionId: string, names: readonly string[], span?: Span): Promise<Trace[]>;
}

/** It reads each session's channels as its own car corrects them. */
export interface SessionStore extends SampleReader {
  /** For whatever copies a session. */
  asSent: SampleReader & { packed(sessionId: string, span?: Span): AsyncIterable<PackedBlock> };
  /** Newest first, without those being imported or deleted. */
  list(): Promise<Session[]>;
  get(sessionId: string): Promise<Session | undefined>;
  /** With its own car's, whichever is current. */
  settingsOf(sessionId: string): Promise<Settings>;
  /** How many samples it has. */
  rowCount(sessionId: string): Promise<number>;
  /** One that is `importing` stays hidden. */
  create(session: NewSession): Promise<Session>;
  /** Makes hidden sessions complete, all at once. */
  reveal(sessionIds: readonly string[]): Promise<void>;
  update(sessionId: string, fields: Partial<Omit<Session, 'id'>>, within?: Database): Promise<void>;
  /** On disk, whole or not at all, when it resolves. Blocks of any size and channel list, in time order. Moves `endMs`. */
  append(sessionId: string, block: SampleBlock): Promise<void>;
  /** Merges in samples from any part of the session, whole or not at all. They replace the damaged chunks that they meet. */
  fill(sessionId: string, runs: readonly BlockRun[]): Promise<void>;
  /** Hides the session at once. `restore` brings it back until `purge`, which also runs at start-up. */
  remove(sessionId: string): Promise<void>;
  /** The same, but only `purge` erases it. */
  setAside(sessionId: string): Promise<void>;
  /** Tells whether there was one to bring back. */
  restore(sessionId: string): Promise<boolean>;
  /** Erases a session that is removed or hidden. One that has come back stays. */
  purge(sessionId: string): Promise<void>;
  /** After damage: writes whatever is still in memory of the sessions that are being written. */
  storeAgain(): Promise<void>;
  /** Gives the id of a session that was created, updated or removed. Appending is no such change. */
  onChange: Subscribe<string>;
  /** Gives the id of one that may now be read with another car's settings. */
  onMoved: Subscribe<string>;
}
