import type { FastifyBaseLogger } from 'fastify';
import type { Database } from '../database.ts';
import type { Limits } from '../limits.ts';
import type { Relay } from './relay.ts';

/** What every part of the pit wall's server is handed. */
export interface Wall {
  database: Database;
  relay: Relay;
  limits: Limits;
  joinCode?: string;
  log: FastifyBaseLogger;
}
