import { mergeChannelLists } from '@rtd/core/channels/blocks';
import { batchOnWire, type StoredBatches } from '@rtd/core/wall/wire/batch';
import type { Run } from '@rtd/core/wall/wire/downlink';
import { sessionIdSchema } from '@rtd/core/wall/wire/record';
import type { Role } from '@rtd/core/wall/wire/team';
import { WALL_ENTRY_KINDS } from '@rtd/core/wall/wire/wallEntries';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { Refusal } from '../refusal.ts';
import { requireBearer } from './access.ts';
import { sessionsOnWall } from './changes.ts';
import type { Wall } from './context.ts';
import { entryShelf } from './entryShelf.ts';
import { rosterTopic } from './relay.ts';
import { sessionShelf, takeOffWall, THE_SESSION, type SessionKey } from './sessionShelf.ts';

const wholeOr = (fallback: number) => z.coerce.number().int().default(fallback);
const sessionParams = z.object({ sessionId: sessionIdSchema });
const listQuery = z.object({ editedAfter: wholeOr(-1) });
const spanQuery = z.object({ fromMs: wholeOr(Number.MIN_SAFE_INTEGER), toMs: wholeOr(Number.MAX_SAFE_INTEGER) });

/** A team's stored sessions, for its crew and viewers. */
export function serveArchive(app: FastifyInstance, wall: Wall) {
  const { database } = wall;

  async function requireSession(request: FastifyRequest, roles: Role[] = ['crew', 'viewer']): Promise<SessionKey> {
    const { teamId } = await requireBearer(wall, request, ...roles);
    const key = { teamId, ...sessionParams.parse(request.params) };
    if (!(await sessionShelf(database, key).isOnWall())) throw new Refusal(404, 'The team has no such session.');
    return key;
  }
  const shelfFor = async (request: FastifyRequest) => sessionShelf(database, await requireSession(request));

  app.get('/api/sessions', async (request) => {
    const { teamId } = await requireBearer(wall, request, 'crew', 'viewer');
    return sessionsOnWall(database, teamId, listQuery.parse(request.query).editedAfter);
  });

  app.get('/api/sessions/:sessionId/pages', async (request) => (await shelfFor(request)).pages());

  app.get('/api/sessions/:sessionId/entries', async (request) =>
    entryShelf(wall, await requireSession(request), WALL_ENTRY_KINDS).all(),
  );

  app.get('/api/sessions/:sessionId/channels', async (request) => {
    const lists = await (await shelfFor(request)).channelLists();
    return mergeChannelLists(lists.map(({ channels }) => channels));
  });

  app.get('/api/sessions/:sessionId/batches', async (request): Promise<StoredBatches> => {
    const stored = await (await shelfFor(request)).batches(spanQuery.parse(request.query));
    return { ...stored, batches: stored.batches.map(batchOnWire) };
  });

  app.delete('/api/sessions/:sessionId', async (request) => {
    const { teamId, sessionId } = await requireSession(request, ['crew']);
    const { rows: cars } = await database.query<{ run: Run | null }>(
      `SELECT run FROM cars WHERE team_id = $1 AND reported_at > now() - interval '1 minute'`,
      [teamId],
    );
    if (cars.some(({ run }) => run?.sessionId === sessionId))
      throw new Refusal(409, 'The car is still on the wall with that session. Delete an earlier one.');
    await takeOffWall(database, THE_SESSION, [teamId, sessionId]);
    await wall.relay.publish(rosterTopic(teamId), null);
    return {};
  });
}
