import { chunk, differenceBy, uniq } from 'es-toolkit';
import { z } from 'zod';
import type { Clock } from '../base/clock.ts';
import type { Faults } from '../base/faults.ts';
import { giveWay } from '../base/giveWay.ts';
import { createListeners, type Subscribe } from '../base/listeners.ts';
import type { Database, Sql } from './database.ts';
import { itemsOf, jsonOf, type ItemKind, type Shelf } from './shelf.ts';

export interface Collection<T> extends ItemKind<T> {
  keptIn: 'documents';
}

export function defineCollection<T>(name: string, schema: z.ZodType<T>, idOf: (item: T) => string): Collection<T> {
  return { keptIn: 'documents', name, schema, idOf };
}

const CACHE = 'cache:';

/** Saves going through a session's samples again. It is left out of backups, and dropped when a hole is filled. */
export const defineCache: typeof defineCollection = (name, ...rest) => defineCollection(CACHE + name, ...rest);

export const isCached = ({ collection }: DocumentRow) => collection.startsWith(CACHE);

export const dropCaches = (sql: Sql, sessionId: string) =>
  sql.run(`DELETE FROM documents WHERE session_id = ? AND collection LIKE '${CACHE}%'`, sessionId);

/** What the app itself has worked out, noticed or fetched: laps, stops, gaps, snapshots. What people say is `Entries`. */
export interface Documents {
  /** In the order first stored. With a session's id, the items belong to that session and are deleted with it. */
  of<T>(collection: Collection<T>, sessionId?: string, within?: Database): Shelf<T>;
  /** Of any collections, and unchecked. */
  putRows(sessionId: string, rows: readonly DocumentRow[], within: Database): Promise<void>;
  onChange: Subscribe<{ collection: string; sessionId: string }>;
}

export const documentRowSchema = z.object({ collection: z.string(), id: z.string(), json: z.string() });
export type DocumentRow = z.infer<typeof documentRowSchema>;

export const selectDocumentRows = (sql: Sql, sessionId: string) =>
  sql.all<DocumentRow>('SELECT collection, id, json FROM documents WHERE session_id = ? ORDER BY rowid', sessionId);

export const putDocumentRows = (sql: Sql, sessionId: string, rows: readonly DocumentRow[]) =>
  sql.run(
    `INSERT INTO documents (session_id, collection, id, json)
     SELECT ?, value ->> 'collection', value ->> 'id', value ->> 'json' FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET json = excluded.json`,
    sessionId,
    JSON.stringify(rows),
  );

type RowName = Omit<DocumentRow, 'json'>;

/** Those of the rows whose ids are not in use. */
export async function documentsLacking(sql: Sql, sessionId: string, rows: readonly DocumentRow[]) {
  const held = await sql.all<RowName>('SELECT collection, id FROM documents WHERE session_id = ?', sessionId);
  return differenceBy(rows, held, ({ collection, id }) => JSON.stringify([collection, id]));
}

export async function sessionsHolding(sql: Sql, { name }: Collection<unknown>) {
  const query = 'SELECT DISTINCT session_id AS id FROM documents WHERE collection = ?';
  return (await sql.all<{ id: string }>(query, name)).map(({ id }) => id);
}

/** A long race has thousands of laps, and each is checked on its way in or out. */
const ITEMS_PER_STEP = 100;

export function createDocuments(database: Database, faults: Faults, clock: Clock): Documents {
  const changes = createListeners<{ collection: string; sessionId: string }>();

  function of<T>(collection: Collection<T>, sessionId = '', within = database): Shelf<T> {
    const { name, idOf } = collection;
    const shelf = 'documents WHERE collection = ? AND session_id = ?';
    async function select(clause: string, ...values: string[]) {
      const query = `SELECT json FROM ${shelf} ${clause}`;
      const rows = await within.all<{ json: string }>(query, name, sessionId, ...values);
      const items: T[] = [];
      for (const some of chunk(rows, ITEMS_PER_STEP)) {
        if (rows.length > ITEMS_PER_STEP) await giveWay({ clock });
        items.push(...itemsOf(collection, some, faults));
      }
      return items;
    }
    const rowOf = (item: T) => ({ collection: name, id: idOf(item), json: jsonOf(collection, item) });
    function upsert(on: Database, items: readonly T[]) {
      if (items.length <= ITEMS_PER_STEP) return putDocumentRows(on, sessionId, items.map(rowOf));
      return on.transaction(async (sql) => {
        for (const some of chunk(items, ITEMS_PER_STEP)) {
          await giveWay({ clock });
          await putDocumentRows(sql, sessionId, some.map(rowOf));
        }
      });
    }
    async function change(write: () => Promise<void>) {
      await write();
      within.afterCommit(() => changes.emit({ collection: name, sessionId }));
    }
    return {
      all: () => select('ORDER BY rowid'),
      get: async (id) => (await select('AND id = ?', id))[0],
      put: (...items) => change(() => upsert(within, items)),
      remove: (id) => change(() => within.run(`DELETE FROM ${shelf} AND id = ?`, name, sessionId, id)),
      replaceAll: (items) =>
        change(() =>
          within.transaction(async (sql) => {
            await sql.run(`DELETE FROM ${shelf}`, name, sessionId);
            await upsert(sql, items);
          }),
        ),
    };
  }

  async function putRows(sessionId: string, rows: readonly DocumentRow[], within: Database) {
    await putDocumentRows(within, sessionId, rows);
    const collections = uniq(rows.map(({ collection }) => collection));
    within.afterCommit(() => collections.forEach((collection) => changes.emit({ collection, sessionId })));
  }

  return { of, putRows, onChange: changes.subscribe };
}
