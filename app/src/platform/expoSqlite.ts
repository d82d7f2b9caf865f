import type { Sql, SqlValue } from '@rtd/core/database/database';
import type { openDatabaseAsync } from 'expo-sqlite';

/** A browser posts values to a worker, and a view takes the whole of its buffer along. */
const alone = (value: SqlValue) =>
  value instanceof Uint8Array && value.length < value.buffer.byteLength ? value.slice() : value;

export async function expoSqlite(open: typeof openDatabaseAsync): Promise<Sql> {
  const database = await open('race-telemetry.db');
  return {
    exec: (statements) => database.execAsync(statements),
    run: async (statement, ...values) => void (await database.runAsync(statement, values.map(alone))),
    all: (query, ...values) => database.getAllAsync(query, values),
  };
}
