import { attemptAsync, inRange } from 'es-toolkit';
import type { Clock } from '../base/clock.ts';
import { takingTurns, type Database, type Sql } from '../database/database.ts';
import { checkBeforeUpgrade } from './checks.ts';
import { databaseName, listDatabases, removeDatabases, type Connection, type Disk } from './disk.ts';
import { configure, openDatabase, versionOf } from './migrate.ts';
import { MIGRATIONS } from './migrations/index.ts';
import { problemOf, StorageError, throwPlainly, withPlainErrors } from './problems.ts';
import { copyRecords } from './rescue/copyRecords.ts';
import { spendReserve } from './room.ts';

/** A browser whose SQLite fails to load never answers. */
const OPENS_WITHIN_MS = 15_000;

export interface DatabaseFile {
  database: Database;
  /** Never rejects. */
  close(): Promise<void>;
}

/** If `ready` fails, the file is closed again. */
async function connect(disk: Disk, clock: Clock, number: number, ready: (sql: Sql) => Promise<Database>) {
  const connection = await new Promise<Connection>((resolve, reject) => {
    const stopWaiting = clock.after(OPENS_WITHIN_MS, () =>
      reject(new StorageError('failing', 'SQLite did not start.')),
    );
    disk.open(databaseName(number)).then(resolve, reject).finally(stopWaiting);
  });
  const close = async () => void (await attemptAsync(async () => connection.close()));
  try {
    const database = await ready(withPlainErrors(connection));
    // Scratch files would need room too.
    await database.exec('PRAGMA temp_store = MEMORY');
    return { database, close };
  } catch (error) {
    await close();
    throw error;
  }
}

/** On a full disk, even reading needs a little room, and SQLite calls the lack of it an I/O error. */
async function onReserveIfNeeded(disk: Disk, open: () => Promise<DatabaseFile>) {
  try {
    return await open().catch(throwPlainly);
  } catch (error) {
    const mayLackRoom = problemOf(error) === 'full' || problemOf(error) === 'failing';
    if (!mayLackRoom || !(await spendReserve(disk).catch(() => false))) throw error;
    return open().catch(throwPlainly);
  }
}

class NeverFilled extends Error {}

/** Opens the newest database, upgraded, or makes the first. */
export function openNewest(disk: Disk, clock: Clock) {
  return onReserveIfNeeded(disk, async function open(): Promise<DatabaseFile> {
    const [{ number = 1, main = undefined } = {}, damaged] = await listDatabases(disk);
    try {
      return await connect(disk, clock, number, async (sql) => {
        if (damaged && (await sql.all('SELECT 1 FROM sqlite_schema')).length === 0) throw new NeverFilled();
        const isOlder = inRange(await versionOf(sql), 1, MIGRATIONS.length);
        if (isOlder && main && (await disk.freeBytes()) > main.sizeBytes) await checkBeforeUpgrade(sql);
        return openDatabase(sql, MIGRATIONS, disk.journal);
      });
    } catch (error) {
      if (!(error instanceof NeverFilled)) throw error;
      await removeDatabases(disk, (each) => each === number);
      return open();
    }
  });
}

/** Starts a sound database with the records of the newest, which nothing may write to meanwhile. */
export function replaceNewest(disk: Disk, clock: Clock) {
  return onReserveIfNeeded(disk, async () => {
    const [damaged] = await listDatabases(disk);
    try {
      return await connect(disk, clock, damaged.number + 1, async (sql) => {
        await configure(sql, disk.journal);
        const database = takingTurns(sql);
        await copyRecords(damaged, database, clock);
        return database;
      });
    } catch (error) {
      await removeDatabases(disk, (number) => number > damaged.number);
      throw error;
    }
  });
}
