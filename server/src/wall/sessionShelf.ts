import type { Channel } from '@rtd/core/channels/channel';
import type { Span } from '@rtd/core/channels/sample';
import { MOST_ADDED_LOGS, type AddedLog } from '@rtd/core/sessions/addedLogs';
import type { Batch, StoredBatches } from '@rtd/core/wall/wire/batch';
import { SHELVES, type Card } from '@rtd/core/wall/wire/listing';
import { isWallPage, PAGED_NAMES, type AnyPage, type AnyPageHead, type Page } from '@rtd/core/wall/wire/record';
import type { Holdings, Spans } from '@rtd/core/wall/wire/spans';
import { Declined, type SessionOnWire } from '@rtd/core/wall/wire/uplink';
import { uniq } from 'es-toolkit';
import { hash } from 'node:crypto';
import type { QueryResultRow } from 'pg';
import type { Queries } from '../database.ts';

const BYTES_AT_A_TIME = 500_000;
/** A smaller batch counts as this much, which bounds the rows that a read goes through. */
const LEAST_BATCH_BYTES = 250;

/** Every query names the team as well as the id, so no team can reach or block another's session. */
export interface SessionKey {
  teamId: string;
  sessionId: string;
}

export const THE_SESSION = 'team_id = $1 AND id = $2';
export const OF_SESSION = 'team_id = $1 AND session_id = $2';
/** Of a row of `sessions`. No link reaches any other. One that is deleted for the team stays while it is being driven. */
export const IS_ON_WALL = `car_id IS NOT NULL
  AND (deleted_at IS NULL OR updated_at > greatest(deleted_at, now() - interval '1 minute'))`;

const SPAN = `multirange(int8range($3, $4, '[]'))`;
const spansIn = (column: string) =>
  `array(SELECT json_build_array(lower(span), upper(span) - 1) FROM unnest(${column}) AS span)`;

/** Gives a way to run queries in which $1 and $2 are the key. */
export const queriesOn =
  (database: Queries, { teamId, sessionId }: SessionKey) =>
  async <Row extends QueryResultRow>(text: string, values: unknown[] = []) =>
    (await database.query<Row>({ name: hash('sha1', text), text, values: [teamId, sessionId, ...values] })).rows;

export const channelListIdOf = (channels: Channel[]) =>
  hash('sha256', JSON.stringify(channels), 'base64url').slice(0, 12);

/** Marks a list of math channels, which are no part of what was recorded. */
const MATH = 'math:';
export const mathListIdOf = (channels: Channel[]) => MATH + channelListIdOf(channels);

/** Deletes these sessions, but leaves the library those that it has: no link may change that. */
export async function takeOffWall(database: Queries, condition: string, values: unknown[]) {
  await database.query(`DELETE FROM sessions WHERE ${condition} AND NOT in_library`, values);
  await database.query(`UPDATE sessions SET car_id = NULL WHERE ${condition}`, values);
}

/** One session's samples and pages. */
export function sessionShelf(database: Queries, key: SessionKey) {
  const query = queriesOn(database, key);
  const is = async (condition: string) =>
    (await query(`SELECT FROM sessions WHERE ${THE_SESSION} AND ${condition}`)).length > 0;
  /** Makes a change that the library's lists show, unless it has been made. */
  const announce = async (change: string, unlessMade: string, values: unknown[] = []) =>
    void (await query(
      `UPDATE sessions SET ${change}, last_edit = next_edit($1) WHERE ${THE_SESSION} AND NOT (${unlessMade})`,
      values,
    ));
  const everyPageHead = () =>
    query<AnyPageHead>(`SELECT name, index, digest FROM pages WHERE ${OF_SESSION} ORDER BY index`);

  return {
    exists: () => is('true'),
    hasCar: () => is('car_id IS NOT NULL'),
    isOnWall: () => is(IS_ON_WALL),

    /**
     * Puts it on the pit wall under this car, or with none in the library. A car brings one of the library's to the wall
     * only if it has that very session, and the library takes none again that has been deleted for the team.
     */
    async open({ startMs, startedUtcMs }: SessionOnWire, carId: string | null) {
      if (await is(carId ? 'car_id IS NOT NULL' : 'in_library')) return;
      const opened = await query(
        `INSERT INTO sessions (team_id, id, car_id, in_library, start_ms, started_utc_ms, last_edit)
         SELECT $1, $2, $3, $3::uuid IS NULL, $4, $5, next_edit($1) WHERE $3 IS NOT NULL OR NOT EXISTS (
           SELECT FROM shelf_entries WHERE ${THE_SESSION} AND shelf_id = '${SHELVES.deletions}' AND json IS NOT NULL)
         ON CONFLICT (team_id, id) DO UPDATE SET car_id = coalesce(sessions.car_id, $3),
           in_library = sessions.in_library OR excluded.in_library, last_edit = excluded.last_edit
         WHERE excluded.in_library OR sessions.car_id IS NOT NULL OR sessions.started_utc_ms = $5 RETURNING id`,
        [carId, startMs, startedUtcMs],
      );
      if (opened.length === 0) throw new Declined('The team has deleted that session, or has another under its id.');
    },

    putCard: (card: Card) =>
      announce('card = $3::text::json', 'card::text IS NOT DISTINCT FROM $3', [JSON.stringify(card)]),
    noteWhole: () => announce('is_whole = true', 'is_whole'),
    noteAdded: (log: AddedLog) =>
      announce(
        'added_logs = added_logs || jsonb_build_object($3::text, $4::jsonb)',
        `added_logs ? $3 OR (SELECT count(*) FROM jsonb_each(added_logs)) >= ${MOST_ADDED_LOGS}`,
        [log.fingerprint, JSON.stringify(log)],
      ),
    announceGrowth: () => announce('listed_bytes = stored_bytes', 'listed_bytes = stored_bytes'),

    /** For a phone that joins again under another number in mid-session. */
    async moveTo(carId: string) {
      await query(`UPDATE sessions SET car_id = $3 WHERE ${THE_SESSION} AND car_id <> $3`, [carId]);
    },

    async addChannelList(channels: Channel[], id = channelListIdOf(channels)) {
      await query('INSERT INTO channel_lists VALUES ($1, $2, $3, $4) ON CONFLICT DO NOTHING', [
        id,
        JSON.stringify(channels),
      ]);
    },

    /** In the order that they came. Without ids, those of what was recorded. */
    channelLists: (ids: string[] | null = null) =>
      query<{ id: string; channels: Channel[] }>(
        `SELECT id, channels FROM channel_lists WHERE ${OF_SESSION} 
         AND coalesce(id = ANY($3), id NOT LIKE '${MATH}%') ORDER BY ordinal`,
        [ids],
      ),

    /**
     * Claims the span and stores its samples in one statement, or does neither if any of the span is already held.
     * So no sample is stored twice, however sockets and processes race. The car sends what is then still missing.
     */
    async addBatch({ fromMs, toMs, channelListId, data, math }: Batch, lacksPosition: boolean) {
      await query(
        `WITH claimed AS (
           UPDATE sessions SET held = held + ${SPAN}, updated_at = now(),
             without_position = CASE WHEN $7 THEN without_position + ${SPAN} ELSE without_position END
           WHERE ${THE_SESSION} AND NOT held && ${SPAN} RETURNING team_id, id)
         INSERT INTO batches SELECT team_id, id, $3, $4, $5, $6, $8, decode($9, 'base64') FROM claimed
         WHERE length($6::bytea) > 0`,
        [fromMs, toMs, channelListId, data, lacksPosition, math?.channelListId, math?.data],
      );
    },

    /** Whether or not some of it is held. In a transaction, that makes others who write to the session wait. */
    async claim({ fromMs, toMs }: Required<Span>, lacksPosition: boolean) {
      const claimed = await query(
        `UPDATE sessions SET held = held + ${SPAN},
           without_position = CASE WHEN $5 THEN without_position + (${SPAN} - held) ELSE without_position END
         WHERE ${THE_SESSION} RETURNING id`,
        [fromMs, toMs, lacksPosition],
      );
      if (claimed.length === 0) throw new Declined('The server no longer has that session.');
    },

    async removeBatches(startsMs: readonly number[]) {
      await query(
        `WITH gone AS (DELETE FROM batches WHERE ${OF_SESSION} AND from_ms = ANY($3) RETURNING bytes_of(batches) AS bytes)
         UPDATE sessions SET stored_bytes = greatest(0, stored_bytes - (SELECT coalesce(sum(bytes), 0) FROM gone))
         WHERE ${THE_SESSION}`,
        [startsMs],
      );
    },

    async putBatch({ fromMs, toMs, channelListId, data }: Batch) {
      await query('INSERT INTO batches VALUES ($1, $2, $3, $4, $5, $6)', [fromMs, toMs, channelListId, data]);
    },

    async replaceBatches(batches: readonly Batch[]) {
      await query(
        `UPDATE batches SET data = new.data FROM unnest($3::bigint[], $4::bytea[]) AS new (from_ms, data)
         WHERE ${OF_SESSION} AND batches.from_ms = ANY($3) AND batches.from_ms = new.from_ms`,
        [batches.map(({ fromMs }) => fromMs), batches.map(({ data }) => data)],
      );
    },

    async notePosition({ fromMs, toMs }: Required<Span>, lacksSome: boolean) {
      await query(
        `UPDATE sessions SET positions_added = positions_added + 1, last_edit = next_edit($1),
           without_position = CASE WHEN $5 THEN without_position ELSE without_position - ${SPAN} END
         WHERE ${THE_SESSION}`,
        [fromMs, toMs, lacksSome],
      );
    },

    /** The first of those that overlap the span. */
    async batches(
      { fromMs, toMs }: Required<Span>,
      { except = [] as Spans, mostBytes = BYTES_AT_A_TIME, withMath = false } = {},
    ): Promise<StoredBatches<Batch>> {
      const rows = await query<Batch & { mathListId: string; mathData: Buffer | null }>(
        `SELECT from_ms::float8 AS "fromMs", to_ms::float8 AS "toMs", channel_list_id AS "channelListId", data,
           math_list_id AS "mathListId", CASE WHEN $7 THEN math END AS "mathData" FROM (
           SELECT *, sum(bytes) OVER (ORDER BY from_ms) - bytes AS bytes_before
           FROM batches, LATERAL (SELECT length(data) + coalesce(length(math), 0) AS bytes) AS size
           WHERE ${OF_SESSION} AND from_ms <= $4 AND to_ms >= $3 AND NOT int8range(from_ms, to_ms, '[]') <@ $5::int8multirange
             AND from_ms >= coalesce((SELECT max(from_ms) FROM batches WHERE ${OF_SESSION} AND from_ms <= $3), $3)
           ORDER BY from_ms LIMIT $6::int / ${LEAST_BATCH_BYTES}
         ) AS first WHERE bytes_before < $6 ORDER BY from_ms`,
        [fromMs, toMs, `{${except.map((span) => `[${span}]`)}}`, mostBytes, withMath],
      );
      const batches = rows.map(({ mathListId, mathData, ...batch }): Batch => {
        return mathData ? { ...batch, math: { channelListId: mathListId, data: mathData.toString('base64') } } : batch;
      });
      const ids = batches.flatMap(({ channelListId, math }) => [channelListId, math?.channelListId ?? channelListId]);
      const lists = await this.channelLists(uniq(ids));
      const lastMs = batches.at(-1)?.toMs ?? toMs;
      return {
        channelLists: Object.fromEntries(lists.map(({ id, channels }) => [id, channels])),
        batches,
        nextMs: lastMs < toMs ? lastMs + 1 : null,
      };
    },

    async holdings(): Promise<Holdings> {
      const [holdings] = await query<Holdings>(
        `SELECT ${spansIn('held')} AS spans, ${spansIn('without_position')} AS "withoutPosition"
         FROM sessions WHERE ${THE_SESSION}`,
      );
      return holdings ?? { spans: [], withoutPosition: [] };
    },

    async endMs() {
      const [session] = await query(`SELECT (upper(held) - 1)::float8 AS "endMs" FROM sessions WHERE ${THE_SESSION}`);
      return Number(session?.endMs ?? 0);
    },

    async putPage({ name, index, digest, items }: AnyPage) {
      await query(
        `INSERT INTO pages VALUES ($1, $2, $3, $4, $5, $6)
         ON CONFLICT (team_id, session_id, name, index) DO UPDATE SET digest = excluded.digest, items = excluded.items`,
        [name, index, digest, JSON.stringify(items)],
      );
    },

    /** These two give the pit wall's pages. The library has more. */
    pages: () =>
      query<Page>(`SELECT name, index, digest, items FROM pages WHERE ${OF_SESSION} AND name = ANY($3)`, [PAGED_NAMES]),
    pageHeads: async () => (await everyPageHead()).filter(isWallPage),
    everyPageHead,
    pagesAt: <Head extends AnyPageHead>(heads: readonly Head[]) =>
      query<Head & AnyPage>(
        `SELECT name, index, digest, items FROM pages JOIN unnest($3::text[], $4::int[]) AS wanted (name, index)
         USING (name, index) WHERE ${OF_SESSION}`,
        [heads.map(({ name }) => name), heads.map(({ index }) => index)],
      ),
  };
}

export type SessionShelf = ReturnType<typeof sessionShelf>;
