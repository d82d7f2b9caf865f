import type { Connection } from '@rtd/core/storage/disk';
import type { openDatabaseAsync } from 'expo-sqlite';
import { expoSqlite } from './expoSqlite';

export async function connectTo(open: typeof openDatabaseAsync, name: string): Promise<Connection> {
  const database = await open(name);
  return { ...(await expoSqlite(async () => database)), close: () => database.closeAsync() };
}
