import { mergeChannelLists } from '@rtd/core/channels/blocks';
import type { Channel } from '@rtd/core/channels/channel';
import type { ArchivedSession, BatchPage } from '@rtd/core/wall/wire/downlink';
import type { Page } from '@rtd/core/wall/wire/records';
import { uniq } from 'es-toolkit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { Refusal } from '../refusal.ts';
import { requireBearer } from './access.ts';
import type { Wall } from './context.ts';
import { idParams } from './teams.ts';

const PAGE_BATCHES = 2000;
const PAGE_BYTES = 1_000_000;

const spanQuery = z.object({
  fromMs: z.coerce.number().int().default(Number.MIN_SAFE_INTEGER),
  toMs: z.coerce.number().int().default(Number.MAX_SAFE_INTEGER),
});

/** A team's stored sessions, for its crew and viewers. */
export function serveArchive(app: FastifyInstance, wall: Wall) {
  const { database } = wall;

  /** Another team's session is answered exactly like one that does not exist. */
  async function requireSession(request: FastifyRequest) {
    const { teamId } = await requireBearer(wall, request, 'crew', 'viewer');
    const { id } = idParams.parse(request.params);
    const { rowCount } = await database.query(
      'SELECT FROM sessions JOIN cars ON cars.id = car_id WHERE sessions.id = $1 AND team_id = $2',
      [id, teamId],
    );
    if (!rowCount) throw new Refusal(404, 'The team has no such session.');
    return id;
  }

  app.get('/api/sessions', async (request) => {
    const { teamId } = await requireBearer(wall, request, 'crew', 'viewer');
    const { rows } = await database.query<ArchivedSession>(
      `SELECT sessions.id, car_id AS "carId", started_utc_ms AS "startedUtcMs", start_ms::float8 AS "startMs",
         greatest(upper(held) - 1, start_ms)::float8 AS "endMs"
       FROM sessions JOIN cars ON cars.id = car_id WHERE team_id = $1 ORDER BY started_utc_ms DESC`,
      [teamId],
    );
    return rows;
  });

  app.get('/api/sessions/:id/pages', async (request) => {
    const { rows } = await database.query<Page>('SELECT name, index, items FROM pages WHERE session_id = $1', [
      await requireSession(request),
    ]);
    return rows;
  });

  app.get('/api/sessions/:id/channels', async (request) => {
    const { rows } = await database.query<{ channels: Channel[] }>(
      'SELECT channels FROM layouts WHERE session_id = $1 ORDER BY ordinal',
      [await requireSession(request)],
    );
    return mergeChannelLists(rows.map(({ channels }) => channels));
  });

  app.get('/api/sessions/:id/batches', async (request): Promise<BatchPage> => {
    const sessionId = await requireSession(request);
    const { fromMs, toMs } = spanQuery.parse(request.query);
    const { rows } = await database.query<{ layout: string; data: Buffer; toMs: number }>(
      `SELECT layout, data, to_ms::float8 AS "toMs" FROM (
         SELECT *, sum(length(data)) OVER (ORDER BY from_ms) - length(data) AS bytes_before FROM batches
         WHERE session_id = $1 AND from_ms <= $3 AND to_ms >= $2
           AND from_ms >= coalesce((SELECT max(from_ms) FROM batches WHERE session_id = $1 AND from_ms <= $2), $2)
         ORDER BY from_ms LIMIT $4
       ) AS page WHERE bytes_before < $5 ORDER BY from_ms`,
      [sessionId, fromMs, toMs, PAGE_BATCHES, PAGE_BYTES],
    );
    const layouts = await database.query(
      'SELECT json_object_agg(digest, channels) AS all FROM layouts WHERE session_id = $1 AND digest = ANY($2)',
      [sessionId, uniq(rows.map(({ layout }) => layout))],
    );
    const lastMs = rows.at(-1)?.toMs ?? toMs;
    return {
      layouts: layouts.rows[0].all ?? {},
      batches: rows.map(({ layout, data }) => ({ layout, data: data.toString('base64') })),
      nextMs: lastMs < toMs ? lastMs + 1 : null,
    };
  });
}
