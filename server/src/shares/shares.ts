import { unpackParts } from '@rtd/core/backup/parts';
import { messageOf } from '@rtd/core/base/errors';
import { fileInMemory } from '@rtd/core/base/files';
import { SESSION_FILE } from '@rtd/core/sharing/file/format';
import { lapLinkRequestSchema, MOST_BASE64_LENGTH, type LapLink, type MadeLapLink } from '@rtd/core/sharing/link/wire';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { setImmediate } from 'node:timers/promises';
import { inTransaction } from '../database.ts';
import { perMinute } from '../limits.ts';
import { Refusal } from '../refusal.ts';
import { bearerOf, hashOf, idParams, newToken, requireBearer, utcMsOf } from '../wall/access.ts';
import type { Wall } from '../wall/context.ts';
import { hasRoomFor } from '../wall/quota.ts';

interface Needs extends Pick<Wall, 'database' | 'limits'> {
  retentionDays: number;
}

/** Both take the days of retention as $1. */
const ENDS_AT = 'made_at + make_interval(days => $1)';
const LISTED = `id, title, length(file) AS "sizeBytes", ${utcMsOf('made_at')} AS "madeUtcMs", ${utcMsOf(ENDS_AT)} AS "endsUtcMs"`;

/** Links to laps. Each is a session file of its own, and its token is good for nothing but fetching that. */
export function serveShares(app: FastifyInstance, needs: Needs) {
  const { database, limits, retentionDays } = needs;
  const teamOf = async (request: FastifyRequest) => (await requireBearer(needs, request, 'car', 'device')).teamId;

  const upload = {
    ...perMinute(limits.sharesPerMinute),
    bodyLimit: MOST_BASE64_LENGTH + limits.requestBytes,
    // So that a stranger's upload is not even read.
    preParsing: async (request: FastifyRequest) => void (await teamOf(request)),
  };
  app.post('/api/shares', upload, async (request) => {
    const { title, file } = lapLinkRequestSchema.parse(request.body);
    return addShare(needs, await teamOf(request), title, Buffer.from(file, 'base64'));
  });

  app.get('/api/shares', async (request): Promise<LapLink[]> => {
    const query = `SELECT ${LISTED} FROM shares WHERE team_id = $2 AND ${ENDS_AT} > now() ORDER BY made_at DESC`;
    return (await database.query(query, [retentionDays, await teamOf(request)])).rows;
  });

  app.delete('/api/shares/:id', async (request) => {
    const teamId = await teamOf(request);
    await database.query('DELETE FROM shares WHERE team_id = $1 AND id = $2', [
      teamId,
      idParams.parse(request.params).id,
    ]);
    return {};
  });

  app.get('/api/shared', perMinute(limits.visitsPerMinute), async (request) => {
    const query = `SELECT file FROM shares WHERE hash = $2 AND ${ENDS_AT} > now()`;
    const [share] = (await database.query(query, [retentionDays, hashOf(bearerOf(request))])).rows;
    if (!share) throw new Refusal(404, 'This link has been revoked, or has ended. Ask for a new one.');
    return { file: share.file.toString('base64') };
  });
}

async function refuseUnsound(file: Buffer) {
  const parts = unpackParts(fileInMemory('', file).read(), 'The upload', SESSION_FILE);
  try {
    while (!(await parts.next()).done) await setImmediate();
  } catch (error) {
    throw new Refusal(400, messageOf(error));
  }
}

async function addShare({ database, limits, retentionDays }: Needs, teamId: string, title: string, file: Buffer) {
  await refuseUnsound(file);
  const token = newToken();
  return inTransaction(database, async (within): Promise<MadeLapLink> => {
    // Uploads of one team take turns, or several at once could each find the same room.
    await within.query('SELECT FROM teams WHERE id = $1 FOR NO KEY UPDATE', [teamId]);
    const held = await within.query('SELECT FROM shares WHERE team_id = $1', [teamId]);
    if (held.rows.length >= limits.sharesPerTeam)
      throw new Refusal(409, `A team can have ${limits.sharesPerTeam} links to laps. Revoke one first.`);
    if (!(await hasRoomFor({ database: within, limits }, teamId, file.length)))
      throw new Refusal(
        409,
        'The team’s space on the server is full. Revoke a link or delete a session there, or send a file.',
      );
    const { rows } = await within.query(
      `INSERT INTO shares (team_id, hash, title, file) VALUES ($2, $3, $4, $5) RETURNING ${LISTED}`,
      [retentionDays, teamId, hashOf(token), title, file],
    );
    return { ...rows[0], token };
  });
}
