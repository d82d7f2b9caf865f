import { UserError } from '@rtd/core/base/errors';
import {
  deviceRequestSchema,
  INVITATION_HOURS,
  type Admission,
  type LibraryDevice,
  type LibraryRoster,
} from '@rtd/core/wall/wire/library';
import type { FastifyInstance } from 'fastify';
import { inTransaction, type Queries } from '../database.ts';
import { perMinute } from '../limits.ts';
import { Refusal } from '../refusal.ts';
import { hashOf, idParams, IS_GOOD, newToken, requireBearer, utcMsOf, type Access } from './access.ts';
import type { Wall } from './context.ts';
import { spaceUsed } from './quota.ts';

const DEVICES = "tokens WHERE team_id = $1 AND role = 'device'";
const INVITATIONS = "tokens WHERE team_id = $1 AND role = 'invitation'";

/** Who is in a team's library. What they share goes over the same socket as a car's sessions. */
export function manageLibrary(app: FastifyInstance, wall: Wall) {
  const { database, limits } = wall;

  /** So that the device can ask its user first. It does not use the invitation up. */
  app.get('/api/library/invitation', perMinute(limits.joinsPerMinute), async (request) => {
    const { teamId } = await requireBearer(wall, request, 'invitation');
    return (await database.query('SELECT name AS "teamName" FROM teams WHERE id = $1', [teamId])).rows[0];
  });

  app.post('/api/library/devices', perMinute(limits.joinsPerMinute), async (request): Promise<Admission> => {
    const { name } = deviceRequestSchema.parse(request.body);
    const asker = await requireBearer(wall, request, 'invitation', 'car');
    const [{ teamId }, token] = [asker, newToken()];
    return inTransaction(database, async (transaction) => {
      const teams = await transaction.query('SELECT name FROM teams WHERE id = $1 FOR NO KEY UPDATE', [teamId]);
      await (asker.role === 'car' ? openLibrary : spendInvitation)(transaction, asker);
      const { rows } = await transaction.query(
        `INSERT INTO tokens (team_id, role, hash, name, made_at) SELECT $1, 'device', $2, $3, now()
         WHERE (SELECT count(*) FROM ${DEVICES}) < $4 RETURNING id`,
        [teamId, hashOf(token), name, limits.devicesPerTeam],
      );
      if (!rows[0]) throw new Refusal(409, `A library can have ${limits.devicesPerTeam} devices. Remove an old one.`);
      return { teamId, teamName: teams.rows[0].name, deviceId: rows[0].id, token };
    });
  });

  app.get('/api/library', async (request): Promise<LibraryRoster> => {
    const { teamId } = await requireBearer(wall, request, 'device');
    const { rows: devices } = await database.query<LibraryDevice>(
      `SELECT id, name, ${utcMsOf('made_at')} AS "joinedUtcMs" FROM ${DEVICES} ORDER BY made_at`,
      [teamId],
    );
    return { devices, usedBytes: (await spaceUsed(wall, teamId)).bytes, quotaBytes: limits.bytesPerTeam };
  });

  app.post('/api/library/invitations', async (request) => {
    const { teamId } = await requireBearer(wall, request, 'device');
    const { rowCount } = await database.query(`SELECT FROM ${INVITATIONS} AND ${IS_GOOD}`, [teamId]);
    if (rowCount! >= limits.devicesPerTeam) throw new Refusal(409, 'Too many links are unused. Try again tomorrow.');
    return { token: await invite(database, teamId) };
  });

  app.delete('/api/library/devices/:id', async (request) => {
    const { id } = idParams.parse(request.params);
    const { teamId, tokenId } = await requireBearer(wall, request, 'device');
    await database.query(`DELETE FROM ${DEVICES} AND id = $2`, [teamId, id]);
    // Whoever has that device may have made one, to come back with.
    if (id !== tokenId) await database.query(`DELETE FROM ${INVITATIONS}`, [teamId]);
    return {};
  });
}

/** Gives the token of a link that lets one device in. */
async function invite(database: Queries, teamId: string) {
  const token = newToken();
  await database.query(
    `INSERT INTO tokens (team_id, role, hash, made_at, ends_at)
     VALUES ($1, 'invitation', $2, now(), now() + make_interval(hours => $3))`,
    [teamId, hashOf(token), INVITATION_HOURS],
  );
  return token;
}

/** The team is given by its name, or by its id where two share a name. */
export async function inviteAsKeeper(database: Queries, team: string) {
  const { rows } = await database.query<{ id: string; cars: string | null }>(
    `SELECT id, (SELECT string_agg(number, ', ') FROM cars WHERE team_id = teams.id) AS cars
     FROM teams WHERE name = $1 OR id::text = $1`,
    [team],
  );
  if (rows.length === 0) throw new UserError(`No team is called "${team}".`);
  const choices = rows.map(({ id, cars }) => `${id} (cars: ${cars ?? 'none'})`).join('; ');
  if (rows.length > 1) throw new UserError(`Several teams have that name. Give one of these ids: ${choices}.`);
  return invite(database, rows[0].id);
}

async function spendInvitation(transaction: Queries, { tokenId }: Access) {
  const { rowCount } = await transaction.query('DELETE FROM tokens WHERE id = $1', [tokenId]);
  if (!rowCount) throw new Refusal(401, 'This link has been used. Ask the team for a new one.');
}

/**
 * A crew link can put a car on the wall, so being a car gets nobody into a library that is open already. The phone that
 * opened it can come back once every device has left.
 */
async function openLibrary(transaction: Queries, { teamId, tokenId }: Access) {
  const { rowCount } = await transaction.query(
    `UPDATE teams SET library_opener = $2
     WHERE id = $1 AND coalesce(library_opener, $2) = $2 AND NOT EXISTS (SELECT FROM ${DEVICES})`,
    [teamId, tokenId],
  );
  if (!rowCount) throw new Refusal(409, 'The team already has a library. Ask for a link from a device that is in it.');
}

/** For the same reason, only that phone can delete a library from under its devices. */
export async function requireOpener(database: Queries, { teamId, tokenId }: Access) {
  const { rowCount } = await database.query(
    `SELECT FROM ${DEVICES} AND $2 IS DISTINCT FROM (SELECT library_opener FROM teams WHERE id = $1)`,
    [teamId, tokenId],
  );
  if (rowCount) throw new Refusal(409, 'The team’s library is still in use. Sign its devices out first.');
}
