import { UserError } from '@rtd/core/base/errors';
import { companionNameOf } from '@rtd/core/logs/companions';
import { openStorage } from '@rtd/core/storage/storage';
import { existsSync } from 'node:fs';
import { diskFile } from './diskFile.ts';
import { nodeClock } from './nodeClock.ts';
import { nodeSqlite } from './nodeSqlite.ts';

export async function filesAt(paths: readonly string[]) {
  if (paths.length === 0) throw new UserError('Name a log file to read.');
  const files = await Promise.all(paths.map(withOwnCompanion));
  const companionPaths = paths.map(companionNameOf);
  return files.filter((_, index) => !companionPaths.includes(paths[index]));
}

/** An .ldx that lies beside its log need not be named. */
async function withOwnCompanion(path: string) {
  const [file, beside] = [await diskFile(path), companionNameOf(path)];
  return beside && existsSync(beside) ? { ...file, companion: await diskFile(beside) } : file;
}

/** With no name, SQLite spills a large database into a file that it removes itself. */
export const scratchStorage = () => openStorage(nodeSqlite(''), nodeClock());
