import { MB } from '../base/files.ts';
import { createTurns } from '../base/turns.ts';
import type { Database, MakingRoom } from '../database/database.ts';
import type { Disk } from './disk.ts';
import { JOURNALS } from './migrate.ts';
import { problemOf, throwPlainly } from './problems.ts';

// Deleting is a write too, and SQLite notes each write in a journal first. On a full disk that needs room of its own.

const RESERVE = 'reserve.db';
/** Twice what a write-ahead log holds, all of which must reach the database before the log can be used again. */
const RESERVE_BYTES = 8 * MB;

const findReserve = async (disk: Disk) => (await disk.list()).find(({ name }) => name === RESERVE);

/** Tells whether there was one. */
export async function spendReserve(disk: Disk) {
  const reserve = await findReserve(disk);
  await reserve?.remove();
  return reserve !== undefined;
}

/** Takes as much of it as fits. A rollback journal needs none: it keeps its size between writes. */
export async function keepReserve(disk: Disk) {
  if (disk.journal !== 'writeAhead' || ((await findReserve(disk))?.sizeBytes ?? 0) >= RESERVE_BYTES) return;
  await spendReserve(disk);
  const reserve = await disk.open(RESERVE);
  await reserve
    .exec(`PRAGMA journal_mode = OFF; CREATE TABLE reserve AS SELECT zeroblob(${RESERVE_BYTES})`)
    .finally(() => reserve.close());
}

export function createMakingRoom(disk: Disk, database: Database): MakingRoom {
  const inTurn = createTurns();
  const ifFull =
    <T>(next: () => Promise<T>) =>
    (error: unknown) =>
      problemOf(error) === 'full' ? next() : Promise.reject(error);

  const onReserve: MakingRoom = async (work) => {
    await spendReserve(disk).catch(throwPlainly);
    return database
      .exec('PRAGMA wal_checkpoint(TRUNCATE)')
      .catch(ifFull(async () => {}))
      .then(() => work(database))
      .catch(ifFull(() => withJournalInMemory(work)))
      .finally(() => keepReserve(disk).catch(() => {}));
  };

  /** The last resort, as a kill in the middle of a write would leave the database to be rescued. */
  const withJournalInMemory: MakingRoom = async (work) => {
    await database.exec('PRAGMA journal_mode = MEMORY');
    return work(database).finally(() => database.exec(JOURNALS[disk.journal]));
  };

  return (work) => work(database).catch(ifFull(() => inTurn(() => onReserve(work))));
}
