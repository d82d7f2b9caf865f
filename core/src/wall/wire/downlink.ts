import { z } from 'zod';
import type { Channel } from '../../channels/channel.ts';
import type { Announcement, Latest } from '../../official/follower.ts';
import type { BatchOnWire, StoredBatches } from './batch.ts';
import type { SentOrder } from './orders.ts';
import { raceHeldSchema, type RaceNews } from './raceEdits.ts';
import { sessionIdSchema, type Page } from './record.ts';
import type { CarStatus } from './status.ts';
import { summarySchema } from './summary.ts';
import type { LinkRole } from './team.ts';
import { momentSchema } from './uplink.ts';

/** What a car is sending now. */
export interface Run {
  sessionId: string | null;
  /** A digest of `channels`, which each batch repeats. */
  channelListId: string;
  channels: Channel[];
}

export interface Report {
  status: CarStatus;
  /** The car's session clock. */
  nowMs: number;
  /** Null if the logger has not been heard. */
  sampleAgeMs: number | null;
}

export interface CarOnWire {
  id: string;
  number: string;
  run: Run | null;
  report: Report | null;
  reportAgeMs: number | null;
  latestSessionId: string | null;
}

/** From the server to a pit wall. A snapshot comes first, and again whenever the team's cars change. */
export type WallEvent =
  | {
      type: 'snapshot';
      role: LinkRole;
      teamName: string;
      cars: CarOnWire[];
      orders: SentOrder[];
      isFull: boolean;
      official: Latest;
    }
  | { type: 'run'; carId: string; run: Run }
  | ({ type: 'batch'; carId: string; deltaMs: number | null; lateS: number } & BatchOnWire)
  | { type: 'report'; carId: string; report: Report }
  | { type: 'pages'; sessionId: string; pages: Page[] }
  | ({ type: 'traces'; sessionId: string } & Omit<StoredBatches, 'nextMs'>)
  | { type: 'raceEdited'; carId: string }
  | ({ type: 'race'; carId: string } & RaceNews)
  | { type: 'quota'; isFull: boolean }
  | { type: 'order'; sent: SentOrder }
  | ({ type: 'official' } & Announcement)
  | { type: 'pulse' };

/** How far back a wall's traces reach. */
export const TRACED_MS = 10 * 60_000;
export const MOST_TRACED_SPANS = 500;

/** All that a wall says on its socket: what it holds, so that the server sends the rest. */
export const catchUpSchema = z.object({
  pages: z.array(z.object({ sessionId: sessionIdSchema, summary: summarySchema })).max(100),
  /** Of the cars that have been shown. */
  races: z.array(raceHeldSchema).max(100).optional(),
  /** Of the car on show. The server keeps them whole until the wall names another session. */
  traces: z
    .object({
      sessionId: sessionIdSchema,
      spans: z.array(z.tuple([momentSchema, momentSchema]).refine(([from, to]) => from <= to)).max(MOST_TRACED_SPANS),
    })
    .optional(),
});

export type CatchUp = z.infer<typeof catchUpSchema>;

export interface ArchivedSession {
  id: string;
  carId: string;
  startedUtcMs: number;
  startMs: number;
  endMs: number;
  /** Rises, across the team, with each change to a session's entries. */
  lastEdit: number;
}
