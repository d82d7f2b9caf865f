import { messageOf, UserError } from '../base/errors.ts';
import { takingTurns, type Database, type Sql } from '../database/database.ts';
import { MIGRATIONS } from './migrations/index.ts';

/** Brings the database up to date in one transaction, so a failed step leaves the old data whole. */
export async function openDatabase(connection: Sql, migrations = MIGRATIONS): Promise<Database> {
  const [{ user_version: version }] = await connection.all<{ user_version: number }>('PRAGMA user_version');
  if (version > migrations.length) {
    throw new UserError(
      'Your data was saved by a newer version of the app. It is untouched: update the app to open it.',
    );
  }
  // Both take effect only before the first table exists.
  if (version === 0) await connection.exec('PRAGMA page_size = 32768; PRAGMA auto_vacuum = INCREMENTAL');
  await connection.exec('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON');

  const database = takingTurns(connection);
  if (version === migrations.length) return database;
  try {
    await database.transaction(async (sql) => {
      for (const step of migrations.slice(version)) await (typeof step === 'string' ? sql.exec(step) : step(sql));
      await sql.exec(`PRAGMA user_version = ${migrations.length}`);
    });
  } catch (error) {
    throw new UserError(`Your data could not be upgraded, and is as it was (${messageOf(error)}).`);
  }
  return database;
}
