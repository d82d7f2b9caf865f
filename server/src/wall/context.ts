import type { FastifyBaseLogger } from 'fastify';
import type { Database } from '../database.ts';
import type { Limits } from '../limits.ts';
import type { Meetings } from '../official/meetings.ts';
import type { Relay } from './relay.ts';

/** What every part of the pit wall's server is handed. */
export interface Wall {
  database: Database;
  relay: Relay;
  meetingOf: Meetings;
  /** One piece of a trend is worked out at a time, whoever asks. */
  inThinningTurn<T>(work: () => Promise<T>): Promise<T>;
  limits: Limits;
  joinCode?: string;
  log: FastifyBaseLogger;
}
