import { entryKey, newerEntries, type Entry, type EntryChange } from '@rtd/core/database/entry';
import { itemsOf } from '@rtd/core/database/shelf';
import { SHELVES, teamDeletions } from '@rtd/core/wall/wire/listing';
import { digestedEntry } from '@rtd/core/wall/wire/record';
import type { Digested } from '@rtd/core/wall/wire/summary';
import { Declined } from '@rtd/core/wall/wire/uplink';
import { inTransaction, type Queries } from '../database.ts';
import type { Wall } from './context.ts';
import { logEdit } from './race/editLog.ts';
import { editTopic } from './relay.ts';
import { queriesOn, type SessionKey } from './sessionShelf.ts';

/** Whose entries: a session's, those of a car on the pit wall, or those on one of the library's shelves. */
export type EntryOwner = SessionKey | { teamId: string; carId: string } | { teamId: string; shelf: string };

const OF_SESSIONS = { table: 'entries', column: 'session_id', owners: 'sessions', onEdit: 'updated_at = now()' };
const OF_SHELVES = {
  table: 'shelf_entries',
  column: 'shelf_id',
  owners: 'shelves',
  onEdit:
    'stored_bytes = (SELECT sum(bytes_of(shelf_entries)) FROM shelf_entries WHERE team_id = $1 AND shelf_id = $2)',
};

/** One owner's entries, or only those of some kinds. The server also keeps the kinds of a newer app. */
export function entryShelf(
  { database, relay, limits }: Wall,
  owner: EntryOwner,
  kinds: readonly string[] | null = null,
) {
  const { teamId } = owner;
  const { table, column, owners, onEdit } = 'sessionId' in owner ? OF_SESSIONS : OF_SHELVES;
  const ownerId = 'sessionId' in owner ? owner.sessionId : 'carId' in owner ? owner.carId : owner.shelf;
  const on = (queries: Queries) => queriesOn(queries, { teamId, sessionId: ownerId });
  const OWN = `FROM ${table} WHERE team_id = $1 AND ${column} = $2`;
  const IN_REACH = `${OWN} AND coalesce(kind = ANY($3), true)`;
  const SELECT = 'SELECT kind, id, json, revision::float8';

  async function openShelf(transaction: Queries) {
    const opened = await on(transaction)(
      `INSERT INTO shelves (team_id, id, car_id) SELECT $1, $2, $3
       WHERE (SELECT count(*) FROM shelves WHERE team_id = $1 AND id <> $2) < $4
       ON CONFLICT (team_id, id) DO UPDATE SET id = excluded.id RETURNING id`,
      ['carId' in owner ? owner.carId : null, limits.shelvesPerTeam],
    );
    if (opened.length === 0) throw new Declined('The team has as many cars as the server keeps.');
  }

  /** `decide` is given the entries that theirs would replace. `carId` is the car on the wall that it concerns, if any. */
  async function store(transaction: Queries, theirs: readonly EntryChange[], decide: (ours: Entry[]) => Entry[]) {
    const within = on(transaction);
    // A team's merges take turns, so that none overwrites a newer entry.
    await transaction.query('SELECT FROM teams WHERE id = $1 FOR NO KEY UPDATE', [teamId]);
    const ours = await within<Entry>(
      `${SELECT} ${OWN} AND (kind, id) IN (SELECT * FROM unnest($3::text[], $4::text[]))`,
      [theirs.map(({ kind }) => kind), theirs.map(({ id }) => id)],
    );
    const newer = decide(ours);
    if (newer.length === 0) return undefined;

    if (!('sessionId' in owner)) await openShelf(transaction);
    await within(
      `INSERT INTO ${table} SELECT $1, $2, kind, id, json, revision, digest
       FROM json_populate_recordset(NULL::entries, $3) ON CONFLICT (team_id, ${column}, kind, id)
       DO UPDATE SET json = excluded.json, revision = excluded.revision, digest = excluded.digest`,
      [JSON.stringify(newer.map((entry) => ({ ...entry, digest: digestedEntry(entry).digest })))],
    );
    const [{ isOver }] = await within<{ isOver: boolean }>(
      `SELECT count(*) > $3 OR sum(octet_length(json)) > $4 AS "isOver" ${OWN}`,
      [limits.entriesPerSession, limits.entryBytesPerSession],
    );
    if (isOver) throw new Declined('It has as many edits as the server keeps.');
    if ('shelf' in owner && owner.shelf === SHELVES.deletions) await applyDeletions(transaction, teamId, newer);

    const [{ carId, number }] = await within<{ carId: string | null; number: number }>(
      `UPDATE ${owners} SET last_edit = next_edit($1), ${onEdit} WHERE team_id = $1 AND id = $2
       RETURNING car_id AS "carId", last_edit::float8 AS number`,
    );
    const before = new Map(ours.map((entry) => [entryKey(entry), entry.json]));
    const changes = newer.map(({ kind, id, json }) => ({
      kind,
      id,
      json,
      before: before.get(entryKey({ kind, id })) ?? null,
    }));
    return { carId, number, newer, changes };
  }

  async function announce(carId: string, sentByCarId: string | null = null) {
    if (carId !== sentByCarId) await relay.publish(editTopic(carId), null);
    await relay.publish(teamId, { type: 'raceEdited', carId });
  }

  return {
    store,
    announce,
    all: () => on(database)<Entry>(`${SELECT} ${IN_REACH}`, [kinds]),
    withDigests: (digests: readonly number[]) =>
      on(database)<Entry>(`${SELECT} ${IN_REACH} AND digest = ANY($4)`, [kinds, digests]),

    async digests(): Promise<Digested[]> {
      const rows = await on(database)<Entry & { digest: number }>(`SELECT kind, id, digest ${IN_REACH}`, [kinds]);
      return rows.map((row) => ({ key: entryKey(row), digest: row.digest }));
    },

    /** Takes in another copy's entries, all or none. Their car hears of it, unless it is the one that sent them. */
    async merge(theirs: readonly Entry[], sentByCarId: string | null = null) {
      const offered = theirs.filter(({ kind }) => kinds?.includes(kind) ?? true);
      const carId = await inTransaction(database, async (transaction) => {
        const stored = await store(transaction, offered, (ours) => newerEntries(ours, offered));
        if (!stored?.carId) return undefined;
        const { carId, number, changes } = stored;
        const changed = 'sessionId' in owner ? { sessionId: ownerId, entries: changes } : { settings: changes };
        await logEdit(transaction, {
          teamId,
          carId,
          number,
          author: { role: sentByCarId ? 'car' : 'device' },
          ...changed,
        });
        return carId;
      });
      if (carId) await announce(carId, sentByCarId);
    },
  };
}

/** The one kind of entry that the server reads, since it must hide the session and in the end free its space. */
async function applyDeletions(transaction: Queries, teamId: string, entries: readonly Entry[]) {
  for (const entry of entries.filter(({ kind }) => kind === teamDeletions.name)) {
    const deletion = itemsOf(teamDeletions, [entry]).at(0);
    const change = deletion?.isErased
      ? 'DELETE FROM sessions'
      : `UPDATE sessions SET updated_at = now(), deleted_at = ${deletion ? 'now()' : 'NULL'}`;
    await transaction.query(`${change} WHERE team_id = $1 AND id = $2`, [teamId, entry.id]);
  }
}
