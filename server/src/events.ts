import { usageEventSchema } from '@rtd/core/usage/usage';
import type { FastifyInstance } from 'fastify';
import type { Database } from './database.ts';
import { perMinute, type Limits } from './limits.ts';

export function countEvents(app: FastifyInstance, database: Database, limits: Limits) {
  app.post('/events', perMinute(limits.eventsPerMinute), async ({ body }, reply) => {
    const { name, ...fields } = usageEventSchema.parse(body);
    await database.query(
      `INSERT INTO events (name, fields) VALUES ($1, $2)
       ON CONFLICT (day, name, fields) DO UPDATE SET count = events.count + 1`,
      [name, fields],
    );
    return reply.code(204).send();
  });
}
