import type { Role } from '@rtd/core/wall/wire/team';
import type { FastifyRequest } from 'fastify';
import { hash, randomBytes } from 'node:crypto';
import { z } from 'zod';
import { Refusal } from '../refusal.ts';
import type { Wall } from './context.ts';

export interface Access {
  tokenId: string;
  teamId: string;
  role: Role;
  /** Null unless the role is `car`. */
  carId: string | null;
}

export const idParams = z.object({ id: z.uuid() });

/** A token is 192 random bits, so a fast hash with no salt is enough. */
export const hashOf = (token: string) => hash('sha256', token);
export const newToken = () => randomBytes(24).toString('base64url');

/** Of a row of `tokens`. One that has ended is deleted within a minute, which closes its sockets. */
export const IS_GOOD = 'coalesce(ends_at > now(), true)';

export const utcMsOf = (column: string) => `round(extract(epoch FROM ${column}) * 1000)::float8`;

type Tokens = Pick<Wall, 'database'>;

async function findAccess({ database }: Tokens, token: string): Promise<Access | undefined> {
  const { rows } = await database.query(
    `SELECT id AS "tokenId", team_id AS "teamId", role, car_id AS "carId" FROM tokens WHERE hash = $1 AND ${IS_GOOD}`,
    [hashOf(token)],
  );
  return rows[0];
}

export async function requireToken(wall: Tokens, token: string, roles: readonly Role[]): Promise<Access> {
  const access = await findAccess(wall, token);
  if (!access) throw new Refusal(401, 'This link has been revoked or used, or has ended. Ask the team for a new one.');
  if (!roles.includes(access.role)) throw new Refusal(403, `This ${access.role} link does not allow that.`);
  return access;
}

export const bearerOf = ({ headers }: FastifyRequest) => headers.authorization?.replace(/^Bearer /, '') ?? '';

export const requireBearer = (wall: Tokens, request: FastifyRequest, ...roles: Role[]) =>
  requireToken(wall, bearerOf(request), roles);
