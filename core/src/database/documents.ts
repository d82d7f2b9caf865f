import type { z } from 'zod';
import type { Faults } from '../base/faults.ts';
import { createListeners, type Subscribe } from '../base/listeners.ts';
import type { Database, Sql } from './database.ts';

/** A kind of small record. Its name and schema are a stored format: new fields need defaults. */
export interface Collection<T> {
  name: string;
  schema: z.ZodType<T>;
  idOf(item: T): string;
}

export function defineCollection<T>(name: string, schema: z.ZodType<T>, idOf: (item: T) => string): Collection<T> {
  return { name, schema, idOf };
}

export interface Shelf<T> {
  /** In the order first stored. */
  all(): Promise<T[]>;
  get(id: string): Promise<T | undefined>;
  put(...items: T[]): Promise<void>;
  remove(id: string): Promise<void>;
  replaceAll(items: readonly T[]): Promise<void>;
}

/** Everything stored that is not samples: laps, stops, tracks, snapshots, preferences. */
export interface Documents {
  /** With a session's id, the items belong to that session and are deleted with it. */
  of<T>(collection: Collection<T>, sessionId?: string): Shelf<T>;
  onChange: Subscribe<{ collection: string; sessionId: string }>;
}

export interface DocumentRow {
  collection: string;
  id: string;
  json: string;
}

export function putDocumentRows(sql: Sql, sessionId: string, rows: readonly DocumentRow[]) {
  return sql.run(
    `INSERT INTO documents (session_id, collection, id, json)
     SELECT ?, value ->> 'collection', value ->> 'id', value ->> 'json' FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET json = excluded.json`,
    sessionId,
    JSON.stringify(rows),
  );
}

export function createDocuments(database: Database, faults: Faults): Documents {
  const changes = createListeners<{ collection: string; sessionId: string }>();

  function of<T>({ name, schema, idOf }: Collection<T>, sessionId = ''): Shelf<T> {
    const shelf = 'documents WHERE collection = ? AND session_id = ?';
    async function select(clause: string, ...values: string[]) {
      const rows = await database.all<{ json: string }>(
        `SELECT json FROM ${shelf} ${clause}`,
        name,
        sessionId,
        ...values,
      );
      return rows.flatMap(({ json }) => {
        try {
          return [schema.parse(JSON.parse(json))];
        } catch {
          // One damaged record must not keep the app from starting.
          faults.in(`reading ${name}`)('A damaged record was passed over.');
          return [];
        }
      });
    }
    // Checked on the way in too, so that nothing is stored that could not be read again.
    const rowOf = (item: T) => ({ collection: name, id: idOf(item), json: JSON.stringify(schema.parse(item)) });
    const upsert = (sql: Sql, items: readonly T[]) => putDocumentRows(sql, sessionId, items.map(rowOf));
    async function change(write: () => Promise<void>) {
      await write();
      changes.emit({ collection: name, sessionId });
    }
    return {
      all: () => select('ORDER BY rowid'),
      get: async (id) => (await select('AND id = ?', id))[0],
      put: (...items) => change(() => upsert(database, items)),
      remove: (id) => change(() => database.run(`DELETE FROM ${shelf} AND id = ?`, name, sessionId, id)),
      replaceAll: (items) =>
        change(() =>
          database.transaction(async (sql) => {
            await sql.run(`DELETE FROM ${shelf}`, name, sessionId);
            await upsert(sql, items);
          }),
        ),
    };
  }

  return { of, onChange: changes.subscribe };
}
