import type { Channel } from '../../channels/channel.ts';
import type { BatchOnWire } from './batch.ts';
import type { SentOrder } from './orders.ts';
import type { Page } from './record.ts';
import type { CarStatus } from './status.ts';
import type { LinkRole } from './team.ts';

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
  | { type: 'snapshot'; role: LinkRole; teamName: string; cars: CarOnWire[]; orders: SentOrder[] }
  | { type: 'run'; carId: string; run: Run }
  | ({ type: 'batch'; carId: string; deltaMs: number | null; lateS: number } & BatchOnWire)
  | { type: 'report'; carId: string; report: Report }
  | { type: 'page'; sessionId: string; page: Page }
  | { type: 'filled'; sessionId: string; toMs: number }
  | { type: 'order'; sent: SentOrder }
  | { type: 'pulse' };

export interface ArchivedSession {
  id: string;
  carId: string;
  startedUtcMs: number;
  startMs: number;
  endMs: number;
  /** Rises, across the team, with each change to a session's entries. */
  lastEdit: number;
}
