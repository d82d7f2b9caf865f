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
  limits: Limits;
  joinCode?: string;
  log: FastifyBaseLogger;
}
