import { mergeChannelLists } from '@rtd/core/channels/blocks';
import { WALL_ENTRY_KINDS } from '@rtd/core/wall/uplink/sendRecord';
import type { ArchivedSession } from '@rtd/core/wall/wire/downlink';
import { sessionIdSchema } from '@rtd/core/wall/wire/record';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { Refusal } from '../refusal.ts';
import { requireBearer } from './access.ts';
import type { Wall } from './context.ts';
import { entryShelf } from './entryShelf.ts';
import { sessionShelf, type SessionKey } from './sessionShelf.ts';

const wholeOr = (fallback: number) => z.coerce.number().int().default(fallback);
const sessionParams = z.object({ sessionId: sessionIdSchema });
const listQuery = z.object({ editedAfter: wholeOr(-1) });
const spanQuery = z.object({ fromMs: wholeOr(Number.MIN_SAFE_INTEGER), toMs: wholeOr(Number.MAX_SAFE_INTEGER) });

/** A team's stored sessions, for its crew and viewers. */
export function serveArchive(app: FastifyInstance, wall: Wall) {
  const { database } = wall;

  async function requireSession(request: FastifyRequest): Promise<SessionKey> {
    const { teamId } = await requireBearer(wall, request, 'crew', 'viewer');
    const key = { teamId, ...sessionParams.parse(request.params) };
    if (!(await sessionShelf(database, key).exists())) throw new Refusal(404, 'The team has no such session.');
    return key;
  }
  const shelfFor = async (request: FastifyRequest) => sessionShelf(database, await requireSession(request));

  app.get('/api/sessions', async (request) => {
    const { teamId } = await requireBearer(wall, request, 'crew', 'viewer');
    const { rows } = await database.query<ArchivedSession>(
      `SELECT id, car_id AS "carId", started_utc_ms AS "startedUtcMs", start_ms::float8 AS "startMs",
         greatest(upper(held) - 1, start_ms)::float8 AS "endMs", last_edit::float8 AS "lastEdit"
       FROM sessions WHERE team_id = $1 AND last_edit > $2 ORDER BY started_utc_ms DESC`,
      [teamId, listQuery.parse(request.query).editedAfter],
    );
    return rows;
  });

  app.get('/api/sessions/:sessionId/pages', async (request) => (await shelfFor(request)).pages());

  app.get('/api/sessions/:sessionId/entries', async (request) =>
    entryShelf(wall, await requireSession(request)).ofKinds(WALL_ENTRY_KINDS),
  );

  app.get('/api/sessions/:sessionId/channels', async (request) => {
    const lists = await (await shelfFor(request)).channelLists();
    return mergeChannelLists(lists.map(({ channels }) => channels));
  });

  app.get('/api/sessions/:sessionId/batches', async (request) =>
    (await shelfFor(request)).batches(spanQuery.parse(request.query)),
  );
}
