import { sortBy } from 'es-toolkit';
import type { Sql } from '../database/database.ts';

export interface Connection extends Sql {
  close(): Promise<void> | void;
}

export interface DiskFile {
  name: string;
  sizeBytes: number;
  /** Gives fewer bytes at the end of the file. */
  read(at: number, length: number): Promise<Uint8Array>;
  remove(): Promise<void>;
}

/** The folder that SQLite keeps its files in. */
export interface Disk {
  /** A browser cannot share the memory that a write-ahead log needs. */
  journal: 'writeAhead' | 'rollback';
  /** Makes the file if it is not there. */
  open(name: string): Promise<Connection>;
  /** Journals too. It works where SQLite does not. */
  list(): Promise<DiskFile[]>;
  freeBytes(): Promise<number>;
}

// A browser cannot rename a database. So a rescue starts the next number, and all below the highest are damaged files.
export const databaseName = (number: number) => (number === 1 ? 'race-telemetry.db' : `race-telemetry-${number}.db`);

const NUMBERED = /^race-telemetry(?:-(\d+))?\.db(-\w+)?$/;

/** A database, and the log that may hold its latest writes. */
export interface DatabaseFiles {
  main: Pick<DiskFile, 'name' | 'sizeBytes' | 'read'>;
  log?: Pick<DiskFile, 'sizeBytes' | 'read'>;
}

/** Oldest first, and each database after its journals. */
async function numberedFiles(disk: Disk) {
  const files = (await disk.list()).flatMap((file) => {
    const [isOurs, number = 1, ending] = NUMBERED.exec(file.name) ?? [];
    return isOurs ? { file, number: Number(number), isMain: !ending } : [];
  });
  return sortBy(files, ['number', ({ isMain }) => Number(isMain)]);
}

/** Newest first. */
export async function listDatabases(disk: Disk): Promise<(DatabaseFiles & { number: number })[]> {
  const files = (await numberedFiles(disk)).reverse();
  const named = (name: string) => files.find(({ file }) => file.name === name)?.file;
  return files.flatMap(({ file, number, isMain }) =>
    isMain ? { number, main: file, log: named(`${file.name}-wal`) } : [],
  );
}

/** In an order that, cut short, leaves neither a damaged file as the newest nor a journal without its database. */
export async function removeDatabases(disk: Disk, isGoing: (number: number) => boolean) {
  for (const { file, number } of await numberedFiles(disk)) if (isGoing(number)) await file.remove();
}
