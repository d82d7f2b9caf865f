import { z } from 'zod';
import type { Channel } from '../../channels/channel.ts';
import type { Announcement, Latest } from '../../official/follower.ts';
import type { BatchOnWire, StoredBatches } from './batch.ts';
import type { SentOrder } from './orders.ts';
import { raceHeldSchema, type RaceNews } from './raceEdits.ts';
import { sessionIdSchema, type Page } from './record.ts';
import type { Spans } from './spans.ts';
import type { CarStatus } from './status.ts';
import { summarySchema } from './summary.ts';
import type { LinkRole } from './team.ts';
import { momentSchema, type MathOnWire } from './uplink.ts';

/** What a car is sending now. */
export interface Run {
  sessionId: string | null;
  /** A digest of `channels`, which each batch repeats. */
  channelListId: string;
  channels: Channel[];
  math?: MathOnWire & { channelListId: string };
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
  /** The latest alarms that the crew has acknowledged. */
  acknowledged: string[];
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
  /** Older than the traces, and thinned to each channel's extremes. They stand for every sample in `spans`. */
  | ({ type: 'trends'; sessionId: string; spans: Spans } & Omit<StoredBatches, 'nextMs'>)
  | { type: 'acknowledged'; carId: string; alarmIds: string[] }
  | { type: 'pulse' };

/** How far back a wall's traces reach. */
export const TRACED_MS = 10 * 60_000;
export const MOST_TRACED_SPANS = 500;
export const MOST_TRACED_CARS = 2;
/** Before that, the lowest and highest value in each such step are kept, as far back as the longest race. */
export const TREND = { stepMs: 20_000, longestMs: 48 * 3_600_000 };

export const ACKNOWLEDGED_AT_A_TIME = 50;
export const acknowledgementSchema = z.object({
  alarmIds: z.array(z.string().regex(/^[\w-]{1,64}$/)).max(ACKNOWLEDGED_AT_A_TIME),
});

/** All that a wall says on its socket: what it holds, so that the server sends the rest. */
export const catchUpSchema = z.object({
  pages: z.array(z.object({ sessionId: sessionIdSchema, summary: summarySchema })).max(100),
  /** Of the cars that have been shown. */
  races: z.array(raceHeldSchema).max(100).optional(),
  /** Of the cars on show. The server keeps them whole until the wall names others. */
  traces: z
    .object({
      sessionId: sessionIdSchema,
      spans: z.array(z.tuple([momentSchema, momentSchema]).refine(([from, to]) => from <= to)).max(MOST_TRACED_SPANS),
    })
    .array()
    .max(MOST_TRACED_CARS)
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
