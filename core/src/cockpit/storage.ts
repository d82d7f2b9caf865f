import type { Clock } from '../base/clock.ts';
import { createFaults } from '../base/faults.ts';
import { openSessionStore } from '../recording/store/sessionStore.ts';
import type { Sql } from '../storage/database.ts';
import { createDocuments } from '../storage/documents.ts';
import { openDatabase } from '../storage/migrate.ts';
import { loadPreferences } from '../storage/preferences.ts';

/** Everything that the app keeps, on one SQLite connection. */
export async function openStorage(sql: Sql, clock: Clock) {
  const database = await openDatabase(sql);
  const faults = createFaults(clock);
  const documents = createDocuments(database, faults);
  const base = { clock, faults, database, documents };
  return { ...base, preferences: await loadPreferences(documents), sessions: await openSessionStore(base) };
}

export type Storage = Awaited<ReturnType<typeof openStorage>>;
