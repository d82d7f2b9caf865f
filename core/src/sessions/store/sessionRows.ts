import { omit, orderBy } from 'es-toolkit';
import type { Sql, SqlValue } from '../../database/database.ts';
import { DETAILS, DETAILS_KIND, detailsFrom } from '../details.ts';
import { sessionSchema, type Session } from '../session.ts';
import { mendSession, parsedOrNot } from './mending.ts';

/** The values of `is_removed`. */
export const [KEPT, REMOVED, ASIDE] = [0, 1, 2];

interface SessionRow {
  id: string;
  json: string;
  details: string;
  tail_ms: number | null;
  tail_utc_ms: number | null;
}

const DETAILS_AS_JSON = `
  SELECT json_group_object(entries.id, json(entries.json)) FROM entries
  WHERE owner = sessions.id AND kind = '${DETAILS_KIND}' AND json_valid(entries.json)`;

const rowSchema = sessionSchema.omit({ id: true });

/** Nothing, if the row's JSON is damaged. */
export const soundSession = (json: unknown) => parsedOrNot(rowSchema, json);

/** A small append leaves the session's own row alone, so its end is read from the tail where there is one. */
export async function selectSessions(sql: Sql, condition: string, ...values: SqlValue[]): Promise<Session[]> {
  const rows = await sql.all<SessionRow>(
    `SELECT id, json, tail_ms, tail_utc_ms, (${DETAILS_AS_JSON}) AS details FROM sessions
     LEFT JOIN (
       SELECT session_id, max(to_ms) AS tail_ms, written_utc_ms AS tail_utc_ms FROM tail_chunks GROUP BY session_id
     ) ON session_id = id
     WHERE NOT is_removed AND ${condition}`,
    ...values,
  );
  const sessions: Session[] = [];
  for (const { id, json, details, tail_ms: endMs, tail_utc_ms: updatedUtcMs } of rows) {
    const row = soundSession(json) ?? (await mendSession(sql, id, json));
    sessions.push({
      ...row,
      ...detailsFrom(JSON.parse(details), row),
      id,
      ...(endMs !== null && updatedUtcMs !== null && { endMs, updatedUtcMs }),
    });
  }
  return orderBy(sessions, ['startedUtcMs', 'updatedUtcMs'], ['desc']);
}

export function insertSession(sql: Sql, { id, ...fields }: Session) {
  return sql.run('INSERT INTO sessions (id, json) VALUES (?, ?)', id, JSON.stringify(omit(fields, DETAILS)));
}

/** A null takes the field out, and the schema's default puts it back. A damaged row is left to be mended. */
export function patchSession(sql: Sql, id: string, fields: Partial<Session>) {
  return sql.run(
    'UPDATE sessions SET json = json_patch(json, ?) WHERE id = ? AND json_valid(json)',
    JSON.stringify(omit(fields, DETAILS)),
    id,
  );
}

export const extendSession = (sql: Sql, id: string, toMs: number) =>
  sql.run(
    `UPDATE sessions SET json = json_set(json, '$.endMs', ?2) WHERE id = ?1 AND iif(json_valid(json), json ->> 'endMs' < ?2, false)`,
    id,
    toMs,
  );

export const completeSessions = (sql: Sql, ids: readonly string[]) =>
  sql.run(
    `UPDATE sessions SET json = json_set(json, '$.status', 'complete') WHERE id IN (SELECT value FROM json_each(?))`,
    JSON.stringify(ids),
  );
