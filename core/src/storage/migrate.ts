import { UserError } from '../base/errors.ts';
import { takingTurns, type Database, type Sql } from '../database/database.ts';
import type { Disk } from './disk.ts';
import { MIGRATIONS } from './migrations/index.ts';
import { problemOf, StorageError } from './problems.ts';

/** A stored format: a rescue counts on it, and on the map of pages that `auto_vacuum` keeps. */
export const PAGE_BYTES = 32_768;
const JOURNAL_PAGES = 128;

export const JOURNALS: Record<Disk['journal'], string> = {
  writeAhead: `PRAGMA journal_mode = WAL; PRAGMA wal_autocheckpoint = ${JOURNAL_PAGES}`,
  // Both keep the journal's file, so that on a full disk the room that it had is still its own.
  rollback: 'PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = PERSIST',
};

export const versionOf = async (sql: Sql) =>
  (await sql.all<{ user_version: number }>('PRAGMA user_version'))[0].user_version;

/** Readies a connection for writing, and gives the version of what it holds. */
export async function configure(connection: Sql, journal: Disk['journal'], latest = MIGRATIONS.length) {
  const version = await versionOf(connection);
  if (version > latest) throw new StorageError('newer');
  // Both take effect only before the first table exists.
  if (version === 0) await connection.exec(`PRAGMA page_size = ${PAGE_BYTES}; PRAGMA auto_vacuum = INCREMENTAL`);
  // Without secure_delete, old copies of rows stay in a page, where a rescue could take them for the rows themselves.
  await connection.exec(`
    ${JOURNALS[journal]}; PRAGMA journal_size_limit = ${JOURNAL_PAGES * PAGE_BYTES};
    PRAGMA foreign_keys = ON; PRAGMA cell_size_check = ON; PRAGMA secure_delete = FAST`);
  return version;
}

export async function migrate(sql: Sql, from: number, migrations = MIGRATIONS) {
  for (const step of migrations.slice(from)) await (typeof step === 'string' ? sql.exec(step) : step(sql));
  await sql.exec(`PRAGMA user_version = ${migrations.length}`);
}

/** Brings the database up to date in one transaction, so a failed step leaves the old data whole. */
export async function openDatabase(
  connection: Sql,
  migrations = MIGRATIONS,
  journal: Disk['journal'] = 'writeAhead',
): Promise<Database> {
  const version = await configure(connection, journal, migrations.length);
  const database = takingTurns(connection);
  if (version === migrations.length) return database;
  await database
    .transaction((sql) => migrate(sql, version, migrations))
    .catch((cause) => {
      if (problemOf(cause) === 'full') throw cause;
      throw new UpgradeFailed('Your data could not be upgraded, and is as it was.', { cause });
    });
  return database;
}

export class UpgradeFailed extends UserError {}
