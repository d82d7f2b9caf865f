import { UserError } from '@rtd/core/base/errors';
import { openStorage } from '@rtd/core/storage/storage';
import { diskFile } from './diskFile.ts';
import { nodeClock } from './nodeClock.ts';
import { nodeSqlite } from './nodeSqlite.ts';

export async function filesAt(paths: readonly string[]) {
  if (paths.length === 0) throw new UserError('Name a log file to read.');
  return Promise.all(paths.map(diskFile));
}

/** With no name, SQLite spills a large database into a file that it removes itself. */
export const scratchStorage = () => openStorage(nodeSqlite(''), nodeClock());
