import { createTurns } from '../../base/turns.ts';
import type { EntryChange } from '../../database/entry.ts';
import type { Storage } from '../../storage/storage.ts';
import { saveResults, type StoredResults } from '../storedRecord.ts';

interface Start {
  sessionId: string;
  stored: StoredResults;
  /** The session itself is on disk once this has settled. */
  created: Promise<unknown>;
  resultsNow(): StoredResults;
}

/** Keeps a running session's entries and results on disk. What a write fails to store goes with the next. */
export function createRecordWriter(storage: Storage, { sessionId, stored, created, resultsNow }: Start) {
  const inTurn = createTurns();
  const unsaved: EntryChange[] = [];
  const isBehind = () => unsaved.length > 0 || resultsNow() !== stored;

  async function write() {
    await created;
    if (!isBehind()) return;
    const [changes, results] = [[...unsaved], resultsNow()];
    await storage.database.transaction(async (within) => {
      await storage.entries.change(sessionId, changes, within);
      await saveResults(storage, within, sessionId, { results, stored });
    });
    unsaved.splice(0, changes.length);
    stored = results;
  }

  return {
    add: (changes: readonly EntryChange[]) => void unsaved.push(...changes),
    isBehind,
    save: () => inTurn(write),
  };
}
