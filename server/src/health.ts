import { withTimeout } from 'es-toolkit';
import type { FastifyInstance } from 'fastify';
import type { Database } from './database.ts';
import type { Limits } from './limits.ts';

export function serveHealth(app: FastifyInstance, database: Database, { healthWithinMs }: Limits) {
  // The query's own limit frees its connection. The outer one also covers the wait for a connection.
  const check = { text: 'SELECT true AS ok', query_timeout: healthWithinMs };
  app.get('/health', async () => (await withTimeout(() => database.query({ ...check }), healthWithinMs)).rows[0]);
}
