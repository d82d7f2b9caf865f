import { DETAILS_KIND } from '@rtd/core/sessions/details';
import type { ArchivedSession } from '@rtd/core/wall/wire/downlink';
import { SHELVES, TALLY_MODULUS, type Changes, type ListedSession } from '@rtd/core/wall/wire/listing';
import type { Queries } from '../database.ts';
import type { Access } from './access.ts';
import { IS_ON_WALL } from './sessionShelf.ts';

/** About 50 kB. */
const SESSIONS_AT_A_TIME = 50;
/** A name, and the start of no notes. */
const LONGEST_DETAIL = 300;

const SPAN = `id, started_utc_ms AS "startedUtcMs", start_ms::float8 AS "startMs",
  greatest(upper(held) - 1, start_ms)::float8 AS "endMs", last_edit::float8 AS "lastEdit"`;
const ITS_ENTRIES = 'FROM entries WHERE team_id = $1 AND session_id = sessions.id';
const LISTED = `${SPAN}, card, is_whole AS "isWhole", positions_added AS "positionsAdded", stored_bytes AS bytes,
  array(SELECT value FROM jsonb_each(added_logs)) AS "addedLogs",
  (SELECT number FROM cars WHERE id = car_id) AS "carNumber",
  (SELECT coalesce(sum(upper(span) - lower(span)), 0) FROM unnest(held) AS span) AS "heldMs",
  (SELECT coalesce(sum(digest), 0) ${ITS_ENTRIES}) AS "entriesSum",
  array(SELECT json_build_array(id, json) ${ITS_ENTRIES} AND kind = '${DETAILS_KIND}'
    AND length(json) <= ${LONGEST_DETAIL} ORDER BY id LIMIT 20) AS details`;

const EDITED = 'team_id = $1 AND last_edit > $2';

/** The sessions that a link can read, newest first. */
export async function sessionsOnWall(database: Queries, teamId: string, editedAfter: number) {
  const { rows } = await database.query<ArchivedSession>(
    `SELECT ${SPAN}, car_id AS "carId" FROM sessions WHERE ${EDITED} AND ${IS_ON_WALL} ORDER BY started_utc_ms DESC`,
    [teamId, editedAfter],
  );
  return rows;
}

/** A car is told of its own sessions and settings, and a device of the whole library. One statement, so that all agrees. */
export async function changesFor(
  database: Queries,
  { teamId, carId }: Pick<Access, 'teamId' | 'carId'>,
  editedAfter: number,
): Promise<Changes<ListedSession>> {
  const { rows } = await database.query<Omit<Changes<ListedSession>, 'hasMore'>>(
    `SELECT last_edit::float8 AS "lastEdit",
       array(SELECT row_to_json(edited) FROM (
         SELECT ${carId ? 'id, last_edit AS "lastEdit"' : LISTED} FROM sessions
         WHERE ${EDITED} AND ($3::uuid IS NULL OR car_id = $3) ORDER BY last_edit LIMIT ${SESSIONS_AT_A_TIME}
       ) AS edited) AS sessions,
       array(SELECT CASE WHEN car_id IS NULL THEN id ELSE '${SHELVES.wall}' END FROM shelves
         WHERE ${EDITED} AND car_id IS NOT DISTINCT FROM $3) AS shelves,
       (SELECT coalesce(sum(last_edit % ${TALLY_MODULUS}), 0)::float8 FROM sessions
         WHERE team_id = $1 AND $3 IS NULL) AS tally
     FROM teams WHERE id = $1`,
    [teamId, editedAfter, carId],
  );
  const [changes] = rows;
  const last = changes.sessions.at(SESSIONS_AT_A_TIME - 1);
  return { ...changes, hasMore: Boolean(last), lastEdit: (last ?? changes).lastEdit };
}

export async function lastEditsOf(database: Queries, teamId: string) {
  const text = 'SELECT id, last_edit::float8 FROM sessions WHERE team_id = $1';
  return (await database.query<[string, number]>({ text, values: [teamId], rowMode: 'array' })).rows;
}
