import { sortBy, without } from 'es-toolkit';
import { UserError } from '../../base/errors.ts';
import { selectDocumentRows, type Collection } from '../../database/documents.ts';
import { sessionGaps } from '../../sessions/gaps.ts';
import { PLACEHOLDER_JSON } from '../../storage/rescue/outcome.ts';
import type { Storage } from '../../storage/storage.ts';
import { sessionTrack } from '../../timing/laps/stored.ts';
import { loadRecord, NO_RESULTS, RESULT_COLLECTIONS, saveResults } from '../storedRecord.ts';
import type { Editor } from './editor.ts';

/** After a rescue. Results that came through whole stay, and so do laps whose samples may be gone. Rejects if some stay lost. */
export async function deriveLostResults(storage: Storage, editor: Editor, sessionId: string) {
  const { database, documents, sessions } = storage;
  const { entries, stored } = await loadRecord(storage, sessionId);
  const isMarked = (await selectDocumentRows(database, sessionId)).some(
    ({ collection, json }) => json === PLACEHOLDER_JSON && RESULT_COLLECTIONS.some(({ name }) => name === collection),
  );
  const lapCount = (await sessions.get(sessionId))?.lapCount ?? 0;
  const lacksSome = isMarked || !stored.timedTrack || stored.laps.length < lapCount;
  const lacksSamples = (await documents.of(sessionGaps, sessionId).all()).some(({ cause }) => cause === 'damaged');
  if (stored.laps.length === 0 || (lacksSome && !lacksSamples)) {
    await editor.retime(sessionId, entries.chosenTrack[0] ?? null);
    // Those that were missing have been stored last.
    await database.transaction(async (within) => {
      for (const collection of without(RESULT_COLLECTIONS, sessionTrack) as Collection<{ startMs: number }>[]) {
        const shelf = documents.of(collection, sessionId, within);
        await shelf.replaceAll(sortBy(await shelf.all(), ['startMs']));
      }
    });
    return 'timedAgain';
  }
  await database.transaction((within) =>
    saveResults(storage, within, sessionId, { results: stored, stored: NO_RESULTS }),
  );
  if (lacksSome) throw new UserError('Some of its samples are lost too.');
  return 'kept';
}
