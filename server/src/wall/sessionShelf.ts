import type { Channel } from '@rtd/core/channels/channel';
import type { Span } from '@rtd/core/channels/sample';
import type { Page } from '@rtd/core/wall/wire/records';
import type { Holdings, SessionOnWire } from '@rtd/core/wall/wire/uplink';
import { hash } from 'node:crypto';
import type { Database } from '../database.ts';

export const layoutOf = (channels: Channel[]) => hash('sha256', JSON.stringify(channels), 'base64url').slice(0, 12);

/** Writes one car's sessions. */
export function createSessionShelf(database: Database, carId: string) {
  return {
    /** Gives the server's own id for the session. A phone's ids mean something only within its car. */
    async open({ id, startMs, startedUtcMs }: SessionOnWire): Promise<string> {
      const { rows } = await database.query(
        `INSERT INTO sessions (car_id, id_on_phone, start_ms, started_utc_ms) VALUES ($1, $2, $3, $4)
         ON CONFLICT (car_id, id_on_phone) DO UPDATE SET start_ms = excluded.start_ms RETURNING id`,
        [carId, id, startMs, startedUtcMs],
      );
      return rows[0].id;
    },

    async addLayout(sessionId: string, channels: Channel[]) {
      const layout = layoutOf(channels);
      await database.query(
        'INSERT INTO layouts (session_id, digest, channels) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING',
        [sessionId, layout, JSON.stringify(channels)],
      );
      return layout;
    },

    /**
     * Claims the span and stores its samples in one statement, or does neither if any of the span is already held.
     * So no sample is stored twice, however sockets and processes race. The car sends what is then still missing.
     */
    async addBatch(sessionId: string, { fromMs, toMs }: Required<Span>, layout: string, data: Uint8Array) {
      await database.query({
        name: 'addBatch',
        text: `WITH claimed AS (
                 UPDATE sessions SET held = held + multirange(int8range($2, $3, '[]')), updated_at = now()
                 WHERE id = $1 AND NOT held && int8range($2, $3, '[]') RETURNING id)
               INSERT INTO batches SELECT id, $2, $3, $4, $5 FROM claimed WHERE length($5::bytea) > 0`,
        values: [sessionId, fromMs, toMs, layout, data],
      });
    },

    async putPage(sessionId: string, { name, index, items }: Page, digest: number) {
      await database.query(
        `INSERT INTO pages VALUES ($1, $2, $3, $4, $5)
         ON CONFLICT (session_id, name, index) DO UPDATE SET digest = excluded.digest, items = excluded.items`,
        [sessionId, name, index, digest, JSON.stringify(items)],
      );
    },

    async holdings(sessionId: string): Promise<Holdings> {
      const { rows } = await database.query(
        `SELECT array(SELECT json_build_array(lower(span), upper(span) - 1) FROM unnest(held) AS span) AS spans,
                array(SELECT json_build_array(name, index, digest) FROM pages WHERE session_id = $1) AS pages
         FROM sessions WHERE id = $1`,
        [sessionId],
      );
      return rows[0];
    },
  };
}
