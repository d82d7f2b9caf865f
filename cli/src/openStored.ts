import { restoreBackup } from '@rtd/core/backup/restore';
import { messageOf, UserError } from '@rtd/core/base/errors';
import { createEditor } from '@rtd/core/engine/editing/editor';
import { deriveLostResults } from '@rtd/core/engine/editing/lostResults';
import { isSessionFile } from '@rtd/core/sharing/file/format';
import { openSessionFile } from '@rtd/core/sharing/file/openFile';
import { databaseName } from '@rtd/core/storage/disk';
import { readAllThatIsLeft } from '@rtd/core/storage/readAllThatIsLeft';
import { holdsOurRows } from '@rtd/core/storage/rescue/foundRecords';
import type { Outcome } from '@rtd/core/storage/rescue/outcome';
import { openStorage, type Storage } from '@rtd/core/storage/storage';
import { constants, existsSync, mkdtempSync } from 'node:fs';
import { chmod, copyFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { diskFile, removeOnExit } from './diskFile.ts';
import { nodeClock } from './nodeClock.ts';
import { fileOnDisk, nodeDisk } from './nodeDisk.ts';
import { nodeSqlite } from './nodeSqlite.ts';

const SQLITE_MARK = 'SQLite format 3\0';

export interface Stored {
  storage: Storage;
  /** Null unless the file is damaged. */
  losses: readonly Outcome[] | null;
}

/** Reads a backup, a session file or the app's database, of any version. It works on a copy, which lasts for this command. */
export async function readStored<T>(path: string, read: (stored: Stored) => Promise<T>): Promise<T> {
  const file = await diskFile(path);
  try {
    if (await isDatabase(path)) return await read(await openCopyOfDatabase(path));
    const storage = await openStorage(nodeSqlite(''), nodeClock());
    await ((await isSessionFile(file)) ? openSessionFile(storage, file) : restoreBackup(file, storage));
    return await read({ storage, losses: null });
  } catch (error) {
    throw error instanceof UserError ? error : new UserError(`${path} cannot be read: ${messageOf(error)}.`);
  }
}

async function isDatabase(path: string) {
  const main = fileOnDisk(path);
  return Buffer.from(SQLITE_MARK).equals(await main.read(0, SQLITE_MARK.length)) || holdsOurRows({ main });
}

async function openCopyOfDatabase(path: string): Promise<Stored> {
  const folder = mkdtempSync(join(tmpdir(), 'race-telemetry-'));
  removeOnExit(folder);
  const copy = join(folder, databaseName(1));
  // After a kill, the latest writes are in the log beside the database.
  for (const ending of ['', '-wal'].filter((each) => existsSync(path + each))) {
    await copyFile(path + ending, copy + ending, constants.COPYFILE_FICLONE);
    await chmod(copy + ending, 0o600);
  }
  const sql = nodeSqlite(copy);
  const ours = await sql
    .all("SELECT 1 FROM sqlite_schema WHERE name IN ('documents', 'tail_chunks')")
    .catch(() => null);
  sql.close();
  if (ours && ours.length < 2) throw new UserError(`${path} is a database, but not this app's.`);

  const stored = await readAllThatIsLeft(nodeDisk(folder), nodeClock(), (storage, sessionId) =>
    deriveLostResults(storage, createEditor(storage), sessionId),
  );
  if (stored.losses && (await stored.storage.sessions.list()).length === 0) {
    throw new UserError(`${path} is malformed, and no session in it can be read.`);
  }
  return stored;
}
