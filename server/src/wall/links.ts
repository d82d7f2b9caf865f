import type { Report } from '@rtd/core/wall/wire/downlink';
import { LINK_DAYS, linkRequestSchema, linkRoleSchema, type Link, type MadeLink } from '@rtd/core/wall/wire/team';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { Refusal } from '../refusal.ts';
import { hashOf, IS_GOOD, newToken, requireBearer, utcMsOf } from './access.ts';
import type { Wall } from './context.ts';

/** A link lasts this long after the team last raced, which covers a night's break, a repair or a dead signal. */
const AFTER_RACING = '1 day';
/** So that a team which is at a track every day does not keep a link for ever. */
const LONGEST_DELAY = '7 days';
const PUT_OFF_IN_STEPS_OF_MS = 60_000;

const LINK = `id, role, name, ${utcMsOf('made_at')} AS "madeUtcMs", ${utcMsOf('ends_at')} AS "endsUtcMs"`;
const OF_TEAM = `team_id = $1 AND role IN ('crew', 'viewer') AND ${IS_GOOD}`;

const linkParams = z.object({ role: linkRoleSchema, id: z.uuid().optional() });

export function manageLinks(app: FastifyInstance, wall: Wall) {
  const { database, limits } = wall;

  /** A crew link cannot make another, or whoever held one could outlast its end. */
  app.post('/api/links/:role', async (request): Promise<MadeLink> => {
    const { role } = linkParams.parse(request.params);
    const { known, ...asked } = linkRequestSchema.parse(request.body);
    const maker = await requireBearer(wall, request, 'car', role === 'viewer' ? 'crew' : 'car');
    const { name, days } = maker.role === 'car' ? asked : { name: 'Shared from the pit wall', days: LINK_DAYS };

    if (known) {
      const { rows } = await database.query<Link>(
        `SELECT ${LINK} FROM tokens WHERE ${OF_TEAM} AND role = $2 AND hash = $3`,
        [maker.teamId, role, hashOf(known)],
      );
      if (rows[0]) return { ...rows[0], token: known };
    }
    const token = newToken();
    const { rows } = await database.query<Link>(
      `INSERT INTO tokens (team_id, role, hash, name, made_at, due_at, ends_at)
       SELECT $1, $2, $3, $4, now(), due, due FROM (SELECT now() + make_interval(days => $5) AS due) AS dates
       WHERE (SELECT count(*) FROM tokens WHERE ${OF_TEAM}) < $6 RETURNING ${LINK}`,
      [maker.teamId, role, hashOf(token), name, days, limits.linksPerTeam],
    );
    if (!rows[0]) throw new Refusal(409, `A team can have ${limits.linksPerTeam} links. Revoke the old ones first.`);
    return { ...rows[0], token };
  });

  app.get('/api/links', async (request) => {
    const { teamId } = await requireBearer(wall, request, 'car');
    const query = `SELECT ${LINK} FROM tokens WHERE ${OF_TEAM} ORDER BY made_at DESC NULLS LAST, id`;
    return (await database.query<Link>(query, [teamId])).rows;
  });

  app.delete('/api/links/:role/:id?', async (request) => {
    const { role, id } = linkParams.parse(request.params);
    const { teamId } = await requireBearer(wall, request, 'car');
    await database.query('DELETE FROM tokens WHERE team_id = $1 AND role = $2 AND id = coalesce($3, id)', [
      teamId,
      role,
      id,
    ]);
    return {};
  });
}

/** Gives a function that takes each of a car's reports, and keeps the team's links from ending while it races. */
export function keepLinksThroughRaces({ database }: Wall, teamId: string) {
  let coveredUntilMs = -Infinity;
  return async function follow({ status, nowMs }: Report) {
    const toGoMs = Math.max(0, (status.race?.endMs ?? nowMs) - nowMs);
    const isRacing = toGoMs > 0 || (!status.isPositionHeldBack && (status.isMoving || status.stop));
    if (!isRacing || performance.now() + toGoMs < coveredUntilMs + PUT_OFF_IN_STEPS_OF_MS) return;
    await database.query(
      `UPDATE tokens SET ends_at = least(until, due_at + $4::interval)
       FROM (SELECT now() + make_interval(secs => least($2::float8, 1e7)) + $3::interval AS until) AS race
       WHERE ${OF_TEAM} AND ends_at < until`,
      [teamId, Math.ceil(toGoMs / 1000), AFTER_RACING, LONGEST_DELAY],
    );
    coveredUntilMs = performance.now() + toGoMs;
  };
}
