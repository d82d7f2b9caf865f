import { entryKey, newerEntries, type Entry } from '@rtd/core/database/entry';
import { digestedEntry } from '@rtd/core/wall/wire/record';
import type { Digested } from '@rtd/core/wall/wire/summary';
import { Declined } from '@rtd/core/wall/wire/uplink';
import { inTransaction } from '../database.ts';
import type { Wall } from './context.ts';
import { OF_SESSION, queriesOn, THE_SESSION, type SessionKey } from './sessionShelf.ts';

const SELECT = `SELECT kind, id, json, revision::float8 FROM entries WHERE ${OF_SESSION}`;

/** One session's entries. The server does not look inside them, so it also keeps the kinds of a newer app. */
export function entryShelf({ database, limits }: Wall, key: SessionKey) {
  const query = queriesOn(database, key);

  return {
    ofKinds: (kinds: readonly string[]) => query<Entry>(`${SELECT} AND kind = ANY($3)`, [kinds]),
    withDigests: (digests: readonly number[]) => query<Entry>(`${SELECT} AND digest = ANY($3)`, [digests]),

    async digests(): Promise<Digested[]> {
      const rows = await query<Entry & { digest: number }>(`SELECT kind, id, digest FROM entries WHERE ${OF_SESSION}`);
      return rows.map((row) => ({ key: entryKey(row), digest: row.digest }));
    },

    /** Takes in another copy's entries, all or none. */
    merge: (theirs: readonly Entry[]) =>
      inTransaction(database, async (transaction) => {
        const within = queriesOn(transaction, key);
        // A team's merges take turns, so that none overwrites a newer entry, and `last_edit` rises in the order of commits.
        await transaction.query('SELECT FROM teams WHERE id = $1 FOR NO KEY UPDATE', [key.teamId]);
        const ours = await within<Entry>(`${SELECT} AND (kind, id) IN (SELECT * FROM unnest($3::text[], $4::text[]))`, [
          theirs.map(({ kind }) => kind),
          theirs.map(({ id }) => id),
        ]);
        const newer = newerEntries(ours, theirs).map((entry) => ({ ...entry, digest: digestedEntry(entry).digest }));
        if (newer.length === 0) return;

        await within(
          `INSERT INTO entries SELECT $1, $2, kind, id, json, revision, digest
           FROM json_populate_recordset(NULL::entries, $3) ON CONFLICT (team_id, session_id, kind, id)
           DO UPDATE SET json = excluded.json, revision = excluded.revision, digest = excluded.digest`,
          [JSON.stringify(newer)],
        );
        const [{ isOver }] = await within<{ isOver: boolean }>(
          `SELECT count(*) > $3 OR sum(octet_length(json)) > $4 AS "isOver" FROM entries WHERE ${OF_SESSION}`,
          [limits.entriesPerSession, limits.entryBytesPerSession],
        );
        if (isOver) throw new Declined('This session has as many edits as the server keeps.');

        // It keeps up with the date, so that no number comes a second time after the server is restored from a backup.
        await within(
          `WITH team AS (
             UPDATE teams SET last_edit = greatest(last_edit + 1, extract(epoch FROM now()) * 1000)
             WHERE id = $1 RETURNING last_edit)
           UPDATE sessions SET last_edit = team.last_edit, updated_at = now() FROM team WHERE ${THE_SESSION}`,
        );
      }),
  };
}
