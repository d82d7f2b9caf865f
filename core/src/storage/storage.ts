import type { Clock } from '../base/clock.ts';
import { createFaults } from '../base/faults.ts';
import type { Sql } from '../database/database.ts';
import { createDocuments } from '../database/documents.ts';
import { loadPreferences } from '../database/preferences.ts';
import { openSessionStore } from '../sessions/store/sessionStore.ts';
import { openDatabase } from './migrate.ts';

/** Everything that the app keeps, on one SQLite connection. */
export async function openStorage(sql: Sql, clock: Clock) {
  const database = await openDatabase(sql);
  const faults = createFaults(clock);
  const documents = createDocuments(database, faults);
  const base = { clock, faults, database, documents };
  return { ...base, preferences: await loadPreferences(documents), sessions: await openSessionStore(base) };
}

export type Storage = Awaited<ReturnType<typeof openStorage>>;
