import type { Clock } from '../base/clock.ts';
import { createFaults, type Faults } from '../base/faults.ts';
import type { Database, MakingRoom, Sql } from '../database/database.ts';
import { createDocuments } from '../database/documents.ts';
import { createEntries } from '../database/entries.ts';
import { loadPreferences } from '../database/preferences.ts';
import { openGarage, startingCarId } from '../garage/garage.ts';
import { openSessionStore } from '../sessions/store/sessionStore.ts';
import { openTrackLibrary } from '../tracks/library.ts';
import { openDatabase } from './migrate.ts';
import { withPlainErrors } from './problems.ts';

interface Ground {
  clock: Clock;
  faults: Faults;
  database: Database;
  makingRoom: MakingRoom;
}

/** Everything that the app keeps. */
export async function storageOn(ground: Ground) {
  const { clock, faults, database } = ground;
  const documents = createDocuments(database, faults, clock);
  const entries = createEntries(database, clock, faults);
  const carId = await startingCarId(entries, faults);
  const preferences = await loadPreferences({ entries, carId, makingRoom: ground.makingRoom });
  const garage = await openGarage({ entries, preferences, faults });
  const sessions = await openSessionStore({ ...ground, documents, entries, preferences, garage });
  const tracks = openTrackLibrary({ clock, documents, entries });
  return { clock, faults, database, documents, entries, garage, preferences, sessions, tracks };
}

export type Storage = Awaited<ReturnType<typeof storageOn>>;

/** On one connection, which is taken as it is. The app's own goes through `keeper.ts`. */
export async function openStorage(sql: Sql, clock: Clock) {
  const database = await openDatabase(withPlainErrors(sql));
  return storageOn({ clock, faults: createFaults(clock), database, makingRoom: (work) => work(database) });
}
