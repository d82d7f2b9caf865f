import { UserError } from '@rtd/core/base/errors';
import type { Disk, DiskFile } from '@rtd/core/storage/disk';
import { retry } from 'es-toolkit';
import type * as Sqlite from 'expo-sqlite';
import { expoSqlite } from './expoSqlite';

// expo-sqlite can neither list its files nor read one that is damaged. It keeps each in this folder of the origin's
// private file system, under a random name, after a header that starts with its real one.
const FOLDER = 'expo-sqlite';
const HEADER_BYTES = 4096;

export function browserDisk(sqlite: Pick<typeof Sqlite, 'openDatabaseAsync' | 'deleteDatabaseAsync'>): Disk {
  async function fileOf(folder: FileSystemDirectoryHandle, handle: FileSystemFileHandle): Promise<DiskFile> {
    const file = await handle.getFile();
    const [, name = ''] = /^\/([^\0]+)\0/.exec(await file.slice(0, HEADER_BYTES).text()) ?? [];
    return {
      name,
      sizeBytes: Math.max(0, file.size - HEADER_BYTES),
      read: async (at, length) =>
        new Uint8Array(
          await file
            .slice(HEADER_BYTES + at)
            .slice(0, length)
            .arrayBuffer(),
        ),
      // Once SQLite has started it holds every file, and only it can let one go.
      remove: () => folder.removeEntry(handle.name).catch(() => sqlite.deleteDatabaseAsync(name)),
    };
  }

  return {
    journal: 'rollback',
    open: (name) => sqlite.openDatabaseAsync(name).then(expoSqlite),
    async list() {
      if (!isSecureContext) throw new UserError('A browser stores sessions only for an https:// address or localhost.');
      const root = await navigator.storage.getDirectory();
      if (!(await Array.fromAsync(root.keys())).includes(FOLDER)) return [];
      const folder = await root.getDirectoryHandle(FOLDER);
      // A file that is written to while its name is being read must be asked for again.
      const files = await Array.fromAsync(folder.values(), (handle) =>
        retry(() => fileOf(folder, handle as FileSystemFileHandle), { retries: 20, delay: 20 }),
      );
      return files.filter(({ name }) => name);
    },
    async freeBytes() {
      const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
  };
}
