import type { Sql } from '@rtd/core/database/database';
import type { openDatabaseAsync } from 'expo-sqlite';

export async function expoSqlite(open: typeof openDatabaseAsync): Promise<Sql> {
  const database = await open('race-telemetry.db');
  return {
    exec: (statements) => database.execAsync(statements),
    run: async (statement, ...values) => void (await database.runAsync(statement, values)),
    all: (query, ...values) => database.getAllAsync(query, values),
  };
}
