import { UserError, type Job } from '../../base/errors.ts';
import type { EntryChange } from '../../database/entry.ts';
import type { Storage } from '../../storage/storage.ts';
import { deriveAgain } from '../finishedDrive.ts';
import { judgeSession, type Measured } from '../results.ts';
import { undoing, withChanges, type SessionEntries } from '../sessionEntries.ts';
import { loadRecord, saveResults } from '../storedRecord.ts';
import { keepingDrivers, type Correction } from './corrections.ts';

/** Has the samples gone through again: for the stops alone, or for the track and laps too. */
export interface Search extends Job {
  of: 'stops' | 'everything';
}

export interface EditableSession {
  /** Resolves once the entries and their results are stored, with the entries that would undo it. */
  correct(correction: Correction, search?: Search): Promise<EntryChange[]>;
}

/** A session that has ended. Its entries and results change together, or not at all. */
export function storedSession(storage: Storage, sessionId: string) {
  const { database, entries: store, sessions } = storage;

  async function open() {
    const session = await sessions.get(sessionId);
    if (!session) throw new UserError('That session has been deleted.');
    const record = await loadRecord(storage, sessionId);
    const measure = async (entries: SessionEntries, search?: Search): Promise<Measured> =>
      search
        ? deriveAgain(storage, session, entries, {
            ...search,
            asTimed: search.of === 'stops' ? record.stored : undefined,
          })
        : record.stored;
    return { session, record, measure };
  }

  async function correct(correction: Correction, search?: Search) {
    const { session, record, measure } = await open();
    const changes = correction(record, session.endMs);
    const entries = withChanges(record.entries, changes);
    const measured = await measure(entries, search);
    const kept = keepingDrivers(record.results, { entries, results: judgeSession(measured, entries) });
    const results = judgeSession(measured, withChanges(entries, kept), record.stored);
    await database.transaction(async (within) => {
      await store.change(sessionId, [...changes, ...kept], within);
      await saveResults(storage, within, sessionId, { results, stored: record.stored });
    });
    return undoing(record.entries, changes);
  }

  return { correct };
}
