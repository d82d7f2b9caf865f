import type { Channel } from '@rtd/core/channels/channel';
import type { Span } from '@rtd/core/channels/sample';
import type { Batch, StoredBatches } from '@rtd/core/wall/wire/batch';
import type { Page, PageHead } from '@rtd/core/wall/wire/record';
import type { Holdings, SessionOnWire, Spans } from '@rtd/core/wall/wire/uplink';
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

/** One session's samples and pages. */
export function sessionShelf(database: Queries, key: SessionKey) {
  const query = queriesOn(database, key);

  return {
    exists: async () => (await query(`SELECT FROM sessions WHERE ${THE_SESSION}`)).length > 0,

    async open({ startMs, startedUtcMs }: SessionOnWire, carId: string) {
      await query(
        `INSERT INTO sessions (team_id, id, car_id, start_ms, started_utc_ms) VALUES ($1, $2, $3, $4, $5)
         ON CONFLICT DO NOTHING`,
        [carId, startMs, startedUtcMs],
      );
    },

    /** For a phone that joins again under another number in mid-session. */
    async moveTo(carId: string) {
      await query(`UPDATE sessions SET car_id = $3 WHERE ${THE_SESSION} AND car_id <> $3`, [carId]);
    },

    async addChannelList(channels: Channel[]) {
      await query('INSERT INTO channel_lists VALUES ($1, $2, $3, $4) ON CONFLICT DO NOTHING', [
        channelListIdOf(channels),
        JSON.stringify(channels),
      ]);
    },

    /** In the order that they came. */
    channelLists: (ids: string[] | null = null) =>
      query<{ id: string; channels: Channel[] }>(
        `SELECT id, channels FROM channel_lists WHERE ${OF_SESSION} AND coalesce(id = ANY($3), true) ORDER BY ordinal`,
        [ids],
      ),

    /**
     * Claims the span and stores its samples in one statement, or does neither if any of the span is already held.
     * So no sample is stored twice, however sockets and processes race. The car sends what is then still missing.
     */
    async addBatch({ fromMs, toMs, channelListId, data }: Batch, lacksPosition: boolean) {
      await query(
        `WITH claimed AS (
           UPDATE sessions SET held = held + ${SPAN}, updated_at = now(),
             without_position = CASE WHEN $7 THEN without_position + ${SPAN} ELSE without_position END
           WHERE ${THE_SESSION} AND NOT held && ${SPAN} RETURNING team_id, id)
         INSERT INTO batches SELECT team_id, id, $3, $4, $5, $6 FROM claimed WHERE length($6::bytea) > 0`,
        [fromMs, toMs, channelListId, data, lacksPosition],
      );
    },

    async replaceBatches(batches: readonly Batch[]) {
      await query(
        `UPDATE batches SET data = new.data FROM unnest($3::bigint[], $4::bytea[]) AS new (from_ms, data)
         WHERE ${OF_SESSION} AND batches.from_ms = ANY($3) AND batches.from_ms = new.from_ms`,
        [batches.map(({ fromMs }) => fromMs), batches.map(({ data }) => data)],
      );
    },

    async notePositionWhole({ fromMs, toMs }: Required<Span>) {
      await query(`UPDATE sessions SET without_position = without_position - ${SPAN} WHERE ${THE_SESSION}`, [
        fromMs,
        toMs,
      ]);
    },

    /** The first of those that overlap the span. */
    async batches(
      { fromMs, toMs }: Required<Span>,
      { except = [] as Spans, mostBytes = BYTES_AT_A_TIME } = {},
    ): Promise<StoredBatches<Batch>> {
      const batches = await query<Batch>(
        `SELECT from_ms::float8 AS "fromMs", to_ms::float8 AS "toMs", channel_list_id AS "channelListId", data FROM (
           SELECT *, sum(length(data)) OVER (ORDER BY from_ms) - length(data) AS bytes_before FROM batches
           WHERE ${OF_SESSION} AND from_ms <= $4 AND to_ms >= $3 AND NOT int8range(from_ms, to_ms, '[]') <@ $5::int8multirange
             AND from_ms >= coalesce((SELECT max(from_ms) FROM batches WHERE ${OF_SESSION} AND from_ms <= $3), $3)
           ORDER BY from_ms LIMIT $6::int / ${LEAST_BATCH_BYTES}
         ) AS first WHERE bytes_before < $6 ORDER BY from_ms`,
        [fromMs, toMs, `{${except.map((span) => `[${span}]`)}}`, mostBytes],
      );
      const lists = await this.channelLists(uniq(batches.map(({ channelListId }) => channelListId)));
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

    async putPage({ name, index, digest, items }: Page) {
      await query(
        `INSERT INTO pages VALUES ($1, $2, $3, $4, $5, $6)
         ON CONFLICT (team_id, session_id, name, index) DO UPDATE SET digest = excluded.digest, items = excluded.items`,
        [name, index, digest, JSON.stringify(items)],
      );
    },

    pages: () => query<Page>(`SELECT name, index, digest, items FROM pages WHERE ${OF_SESSION}`),
    pagesAt: (heads: readonly PageHead[]) =>
      query<Page>(
        `SELECT name, index, digest, items FROM pages JOIN unnest($3::text[], $4::int[]) AS wanted (name, index)
         USING (name, index) WHERE ${OF_SESSION}`,
        [heads.map(({ name }) => name), heads.map(({ index }) => index)],
      ),
    pageHeads: () => query<PageHead>(`SELECT name, index, digest FROM pages WHERE ${OF_SESSION} ORDER BY index`),
  };
}

export type SessionShelf = ReturnType<typeof sessionShelf>;
