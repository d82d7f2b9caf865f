import type { SqlValue } from '@rtd/core/database/database';
import type { Connection } from '@rtd/core/storage/disk';
import type { SQLiteDatabase } from 'expo-sqlite';

/** A browser posts values to a worker, and a view takes the whole of its buffer along. */
const alone = (value: SqlValue) =>
  value instanceof Uint8Array && value.length < value.buffer.byteLength ? value.slice() : value;

export function expoSqlite(database: SQLiteDatabase): Connection {
  return {
    exec: (statements) => database.execAsync(statements),
    run: async (statement, ...values) => void (await database.runAsync(statement, values.map(alone))),
    all: (query, ...values) => database.getAllAsync(query, values),
    close: () => database.closeAsync(),
  };
}
