import type { Disk, DiskFile } from '@rtd/core/storage/disk';
import { closeSync, openSync, readdirSync, readSync, rmSync, statfsSync, statSync } from 'node:fs';
import { basename, join } from 'node:path';
import { nodeSqlite } from './nodeSqlite.ts';

export function fileOnDisk(path: string): DiskFile {
  return {
    name: basename(path),
    sizeBytes: statSync(path).size,
    async read(at, length) {
      const [descriptor, bytes] = [openSync(path, 'r'), new Uint8Array(length)];
      try {
        return bytes.subarray(0, readSync(descriptor, bytes, 0, length, at));
      } finally {
        closeSync(descriptor);
      }
    },
    remove: async () => rmSync(path, { force: true }),
  };
}

export function nodeDisk(folder: string): Disk {
  return {
    journal: 'writeAhead',
    open: async (name) => nodeSqlite(name === ':memory:' ? name : join(folder, name)),
    list: async () => readdirSync(folder).map((name) => fileOnDisk(join(folder, name))),
    async freeBytes() {
      const { bavail, bsize } = statfsSync(folder);
      return bavail * bsize;
    },
  };
}
