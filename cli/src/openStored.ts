import { restoreBackup } from '@rtd/core/backup/restore';
import { clockOf } from '@rtd/core/base/clock';
import { messageOf, UserError } from '@rtd/core/base/errors';
import type { InputFile } from '@rtd/core/base/files';
import { openStorage, type Storage } from '@rtd/core/storage/storage';
import { constants, existsSync, mkdtempSync } from 'node:fs';
import { chmod, copyFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { diskFile, removeOnExit } from './diskFile.ts';
import { nodeSqlite } from './nodeSqlite.ts';

const SQLITE_MARK = 'SQLite format 3\0';

/** Reads a backup, or the app's database, of any version. It works on a copy, which lasts for this command. */
export async function readStored<T>(path: string, read: (storage: Storage) => Promise<T>): Promise<T> {
  const file = await diskFile(path);
  const isDatabase = await startsWith(file, SQLITE_MARK);
  try {
    const storage = await openStorage(isDatabase ? await copyOfDatabase(path) : nodeSqlite(''), clockOf(globalThis));
    if (!isDatabase) await restoreBackup(file, storage);
    return await read(storage);
  } catch (error) {
    throw error instanceof UserError ? error : new UserError(`${path} cannot be read: ${messageOf(error)}.`);
  }
}

async function startsWith(file: InputFile, text: string) {
  for await (const piece of file.read()) return Buffer.from(text).equals(piece.subarray(0, text.length));
  return false;
}

async function copyOfDatabase(path: string) {
  const folder = mkdtempSync(join(tmpdir(), 'race-telemetry-'));
  removeOnExit(folder);
  const copy = join(folder, 'copy.db');
  // After a kill, the latest writes are in the log beside the database.
  for (const ending of ['', '-wal'].filter((each) => existsSync(path + each))) {
    await copyFile(path + ending, copy + ending, constants.COPYFILE_FICLONE);
    await chmod(copy + ending, 0o600);
  }
  const sql = nodeSqlite(copy);
  const ours = await sql.all("SELECT 1 FROM sqlite_schema WHERE name IN ('documents', 'tail_chunks')");
  if (ours.length < 2) throw new UserError(`${path} is a database, but not this app's.`);
  return sql;
}
