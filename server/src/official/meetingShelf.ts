import type { Backlog, Latest } from '@rtd/core/official/follower';
import type { Meeting, News } from '@rtd/core/official/meeting';
import type { Queries } from '../database.ts';

/** Longer than any night, and shorter than the time between two race weekends. */
const MEETING_DAYS = 3;
const LATEST = `count, (extract(epoch FROM now() - heard_at) * 1000)::float8 AS "ageMs"`;
const NOTHING: Latest = { count: 0, ageMs: null };

/** One team's official timing in the database. Each call is one statement, so no reader sees half of a change. */
export function meetingShelf(database: Queries, teamId: string) {
  return {
    async latest(): Promise<Latest> {
      const { rows } = await database.query(`SELECT ${LATEST} FROM meetings WHERE team_id = $1`, [teamId]);
      return rows[0] ?? NOTHING;
    },

    async after(count: number): Promise<Backlog> {
      const { rows } = await database.query(
        `SELECT ${LATEST}, afresh, CASE WHEN afresh THEN saved END AS start,
           (SELECT coalesce(json_agg(news ORDER BY count), '[]') FROM meeting_news
            WHERE team_id = $1 AND count > CASE WHEN afresh THEN saved_count ELSE $2 END) AS news
         FROM meetings, LATERAL (SELECT $2 NOT BETWEEN saved_count AND count AS afresh) AS asked WHERE team_id = $1`,
        [teamId, count],
      );
      const { afresh, start, ...rest } = rows[0] ?? { ...NOTHING, afresh: true, start: null, news: [] };
      return afresh ? { ...rest, start } : rest;
    },

    /** Undefined if somebody else has added news since `count`. `ageMs` is that of a heartbeat in it. */
    async add(count: number, news: News, ageMs?: number): Promise<Latest | undefined> {
      const { rows } = await database.query(
        `WITH moved AS (
           INSERT INTO meetings (team_id, count, heard_at, updated_at)
           VALUES ($1, 1, now() - make_interval(secs => $4::float8 / 1000), now())
           ON CONFLICT (team_id) DO UPDATE
           SET count = $2 + 1, heard_at = coalesce(excluded.heard_at, meetings.heard_at), updated_at = now()
           WHERE meetings.count = $2 RETURNING ${LATEST}
         ), added AS (INSERT INTO meeting_news SELECT $1, count, $3 FROM moved)
         SELECT * FROM moved`,
        [teamId, count, JSON.stringify(news), ageMs],
      );
      return rows[0];
    },

    /** It takes the place of the news that made it. */
    async save(count: number, meeting: Meeting) {
      await database.query(
        `WITH kept AS (UPDATE meetings SET saved = $3, saved_count = $2 WHERE team_id = $1 AND saved_count < $2)
         DELETE FROM meeting_news WHERE team_id = $1 AND count <= $2`,
        [teamId, count, JSON.stringify(meeting)],
      );
    },
  };
}

export async function forgetOldMeetings(database: Queries, retentionDays: number) {
  await database.query(
    `WITH old AS (
       UPDATE meetings SET count = count + 1, saved_count = count + 1, saved = NULL, heard_at = NULL, updated_at = NULL
       WHERE updated_at < now() - make_interval(days => $1) RETURNING team_id)
     DELETE FROM meeting_news WHERE team_id IN (SELECT team_id FROM old)`,
    [Math.min(MEETING_DAYS, retentionDays)],
  );
}
