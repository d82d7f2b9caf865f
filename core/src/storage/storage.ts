import type { Clock } from '../base/clock.ts';
import { createFaults } from '../base/faults.ts';
import type { Sql } from '../database/database.ts';
import { createDocuments } from '../database/documents.ts';
import { createEntries } from '../database/entries.ts';
import { loadPreferences } from '../database/preferences.ts';
import { firstCar } from '../garage/cars.ts';
import { openSessionStore } from '../sessions/store/sessionStore.ts';
import { openTrackLibrary } from '../tracks/library.ts';
import { openDatabase } from './migrate.ts';

/** Everything that the app keeps, on one SQLite connection. */
export async function openStorage(sql: Sql, clock: Clock) {
  const database = await openDatabase(sql);
  const faults = createFaults(clock);
  const documents = createDocuments(database, faults);
  const entries = createEntries(database, clock, faults);
  const { id: carId } = await firstCar(entries);
  const preferences = await loadPreferences({ entries, carId });
  const sessions = await openSessionStore({ clock, faults, database, documents, entries, preferences, carId });
  const tracks = openTrackLibrary({ documents, entries });
  return { clock, faults, database, documents, entries, carId, preferences, sessions, tracks };
}

export type Storage = Awaited<ReturnType<typeof openStorage>>;
