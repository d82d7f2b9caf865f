import type { Disk, DiskFile } from '@rtd/core/storage/disk';
import type * as FileSystem from 'expo-file-system';
import type * as Sqlite from 'expo-sqlite';
import { expoSqlite } from './expoSqlite';

interface Libraries {
  sqlite: Pick<typeof Sqlite, 'openDatabaseAsync' | 'defaultDatabaseDirectory'>;
  fileSystem: Pick<typeof FileSystem, 'Directory' | 'File' | 'FileMode' | 'Paths'>;
}

export function phoneDisk({ sqlite, fileSystem }: Libraries): Disk {
  const fileOf = (file: FileSystem.File): DiskFile => ({
    name: file.name,
    sizeBytes: file.size,
    async read(at, length) {
      const handle = file.open(fileSystem.FileMode.ReadOnly);
      try {
        handle.offset = at;
        return await handle.readBytes(length);
      } finally {
        handle.close();
      }
    },
    remove: async () => file.delete(),
  });

  return {
    journal: 'writeAhead',
    open: (name) => sqlite.openDatabaseAsync(name).then(expoSqlite),
    async list() {
      const folder = new fileSystem.Directory(`file://${sqlite.defaultDatabaseDirectory}`);
      return (folder.exists ? folder.list() : []).filter((each) => each instanceof fileSystem.File).map(fileOf);
    },
    freeBytes: async () => fileSystem.Paths.availableDiskSpace,
  };
}
