import { UserError } from '@rtd/core/base/errors';
import type { InputFile } from '@rtd/core/base/files';
import { filesIn, type Folder } from '@rtd/core/logs/bundles/folders';
import { gather } from '@rtd/core/logs/bundles/gather';
import { companionNameOf } from '@rtd/core/logs/companions';
import { refuseNonLog } from '@rtd/core/logs/openLog';
import { isSessionFile } from '@rtd/core/sharing/file/format';
import { openStorage } from '@rtd/core/storage/storage';
import { existsSync, statSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { basename, join, resolve } from 'node:path';
import { diskFile } from './diskFile.ts';
import { nodeClock } from './nodeClock.ts';
import { nodeSqlite } from './nodeSqlite.ts';

export async function filesAt(paths: readonly string[]) {
  if (paths.length === 0) throw new UserError('Name a log file to read.');
  const companionPaths = paths.map(companionNameOf);
  const named = paths.filter((path) => !companionPaths.includes(path));
  const found = await Promise.all(
    named.map((path) => (isFolder(path) ? filesIn(folderAt(path)) : withOwnCompanion(path))),
  );
  const { files: gathered, isBundle, troubles } = await gather(found.flat());
  const files: InputFile[] = [];
  for (const file of gathered) {
    try {
      if (isBundle && !(await isSessionFile(file))) await refuseNonLog(file);
      files.push(file);
    } catch (error) {
      if (!(error instanceof UserError)) throw error;
      troubles.push(error.message);
    }
  }
  if (files.length === 0) throw new UserError(troubles.join(' '));
  for (const trouble of troubles) console.error(trouble);
  return files;
}

const isFolder = (path: string) => existsSync(path) && statSync(path).isDirectory();

function folderAt(path: string): Folder {
  async function list() {
    const found: (Folder | InputFile)[] = [];
    for (const entry of await readdir(path, { withFileTypes: true })) {
      if (entry.isDirectory()) found.push(folderAt(join(path, entry.name)));
      else if (entry.isFile()) found.push(await diskFile(join(path, entry.name)));
    }
    return found;
  }
  return { name: basename(resolve(path)), list };
}

/** An .ldx that lies beside its log need not be named. */
async function withOwnCompanion(path: string) {
  const [file, beside] = [await diskFile(path), companionNameOf(path)];
  return beside && existsSync(beside) ? { ...file, companion: await diskFile(beside) } : file;
}

/** With no name, SQLite spills a large database into a file that it removes itself. */
export const scratchStorage = () => openStorage(nodeSqlite(''), nodeClock());
