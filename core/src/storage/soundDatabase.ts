import type { Clock } from '../base/clock.ts';
import type { Faults } from '../base/faults.ts';
import { createTurns } from '../base/turns.ts';
import { watched } from '../base/watched.ts';
import { takingTurns, type Database } from '../database/database.ts';
import { openNewest, replaceNewest, type DatabaseFile } from './databaseFile.ts';
import { listDatabases, removeDatabases, type Disk } from './disk.ts';
import { UpgradeFailed } from './migrate.ts';
import { plainError, problemOf, StorageError, throwPlainly, type StorageProblem } from './problems.ts';
import { RETRY_AFTER_MS } from './rescue/rescuer.ts';

/** A disk that spoils every copy is not filled with them. */
const MOST_REPLACEMENTS = 3;

export type StorageState =
  | {
      phase: 'open';
      /** Why the last statement that failed did. */
      lastProblem: StorageProblem | null;
      /** Set while a damaged database is still in use: the room that a sound copy of it needs. */
      repairNeedsBytes: number | null;
    }
  | { phase: 'absent'; reason: string };

const REASONS: Partial<Record<StorageProblem, string>> = {
  full: 'This device is too full for the app to open its storage.',
  damaged: 'Stored data is damaged, and could not be rescued yet.',
  failing: 'Storage could not be opened.',
};

const OPEN: StorageState = { phase: 'open', lastProblem: null, repairNeedsBytes: null };

const refuse = () => Promise.reject(new StorageError('absent'));
const NO_FILE: DatabaseFile = {
  database: takingTurns({ exec: refuse, run: refuse, all: async () => [] }),
  close: async () => {},
};

interface Needs {
  disk: Disk;
  clock: Clock;
  faults: Faults;
  /** Whether a read that meets damage is reason enough to leave the file, where a whole copy would not fit. */
  areReadsVital(): boolean;
  /** Before any other statement reaches a file that has just been opened or made. */
  onFile(database: Database): Promise<void>;
}

/** One database for the app, whatever file is behind it, or none. A statement that meets damage is run again on a sound copy. */
export function createSoundDatabase({ disk, clock, faults, areReadsVital, onFile }: Needs) {
  const state = watched<StorageState>(OPEN);
  const inTurn = createTurns();
  let file = NO_FILE;
  let replacements = 0;
  let failedAtMs = -Infinity;
  let stopRetrying = () => {};

  async function switchTo(next: DatabaseFile) {
    await file.close();
    file = next;
    stopRetrying();
    if (next === NO_FILE) return;
    state.set(OPEN);
    await onFile(next.database);
  }

  /** Tells whether it did. */
  async function replace(isVital: boolean) {
    if (replacements >= MOST_REPLACEMENTS || clock.monotonicMs() - failedAtMs < RETRY_AFTER_MS) return false;
    let repairNeedsBytes = 0;
    try {
      repairNeedsBytes = (await listDatabases(disk))[0].main.sizeBytes;
      if (isVital || (await disk.freeBytes()) > repairNeedsBytes) {
        await switchTo(await replaceNewest(disk, clock));
        replacements++;
        return true;
      }
    } catch (error) {
      faults.in('replacing a damaged database')(error);
      failedAtMs = clock.monotonicMs();
    }
    state.patch({ repairNeedsBytes });
    stopRetrying();
    stopRetrying = clock.after(RETRY_AFTER_MS, () => inTurn(() => replace(isVital)));
    return false;
  }

  const perform = <T>(isWrite: boolean, work: (database: Database) => Promise<T>) =>
    inTurn(async () => {
      try {
        return await work(file.database);
      } catch (error) {
        if (!(error instanceof StorageError) || file === NO_FILE) throw error;
        if (error.problem !== 'full') faults.in('using the database')(error.cause);
        if (error.problem === 'damaged' && (await replace(isWrite || areReadsVital()))) return work(file.database);
        state.patch({ lastProblem: error.problem });
        throw error;
      }
    });

  const database: Database = {
    exec: (statements) => perform(true, (on) => on.exec(statements)),
    run: (statement, ...values) => perform(true, (on) => on.run(statement, ...values)),
    all: (query, ...values) => perform(query.includes('RETURNING'), (on) => on.all(query, ...values)),
    transaction: (work) => perform(true, (on) => on.transaction(work)),
    afterCommit: (action) => action(),
  };

  async function open() {
    try {
      await switchTo(await openNewest(disk, clock));
    } catch (error) {
      if (problemOf(error) !== 'damaged' && !(error instanceof UpgradeFailed)) throw error;
      faults.in('opening the database')((error as Error).cause);
      await switchTo(await replaceNewest(disk, clock));
    }
  }

  async function doWithout(cause: unknown) {
    await switchTo(NO_FILE);
    const error = plainError(cause);
    faults.in('opening the database')(error.cause ?? error);
    state.set({ phase: 'absent', reason: REASONS[problemOf(error) ?? 'absent'] ?? error.message });
  }

  return {
    state,
    database,
    open: () => inTurn(() => open().catch(doWithout)),
    doWithout: (cause: unknown) => inTurn(() => doWithout(cause)),
    /** The check throws if it finds damage. It is not repeated on the copy. */
    check(isVital: boolean, inspect: (database: Database) => Promise<void>) {
      const checked = file;
      return perform(isVital, async (on) => (file === checked && file !== NO_FILE ? inspect(on) : undefined));
    },
    /** Removing files needs no room, and no sound database. If it fails, what is left is opened again. */
    erase: () =>
      inTurn(async () => {
        const wasOpen = file !== NO_FILE;
        await switchTo(NO_FILE);
        await removeDatabases(disk, () => true).catch(async (error) => {
          if (wasOpen) await open().catch(doWithout);
          throwPlainly(error);
        });
      }),
  };
}
