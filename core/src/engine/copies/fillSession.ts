import { minBy, pick } from 'es-toolkit';
import { documentsLacking } from '../../database/documents.ts';
import { mergeGaps } from '../../sessions/copies/mergeGaps.ts';
import { batchesOf, runsOf } from '../../sessions/copies/runs.ts';
import { sessionGaps } from '../../sessions/gaps.ts';
import type { Session } from '../../sessions/session.ts';
import type { Storage } from '../../storage/storage.ts';
import { sessionEntriesOf } from '../sessionEntries.ts';
import { RESULT_COLLECTIONS } from '../storedRecord.ts';
import { itemsIn, outdatedResults, resultsIn, type CopiedRecord, type RecordNews } from './sessionCopy.ts';

export interface Filling extends CopiedRecord {
  /** The hidden session that holds what we lack of the copy's samples. */
  spareId: string;
  rowCount: number;
}

/** Moves the samples into our session, with all that was noticed among them. Tells whose results now hold. */
export async function fillSession(
  storage: Storage,
  ours: Session,
  theirs: Filling,
): Promise<Omit<RecordNews, 'entries'>> {
  const { database, documents, sessions } = storage;
  const { id } = ours;
  const isRunning = ours.status === 'recording';

  await documents.of(outdatedResults, id).put(true);
  for await (const batch of batchesOf(runsOf(sessions.asSent.packed(theirs.spareId)))) await sessions.fill(id, batch);

  const isLater = !isRunning && theirs.session.endMs > ours.endMs;
  const first = minBy([ours, theirs.session], ({ startMs }) => startMs);
  const mergedApart = [...RESULT_COLLECTIONS, sessionGaps].map(({ name }) => name);
  const noticed = theirs.documents.filter(({ collection }) => !mergedApart.includes(collection));
  await database.transaction(async (within) => {
    const gaps = documents.of(sessionGaps, id, within);
    const held = { ...ours, gaps: await gaps.all(), ...(isRunning && { endMs: Infinity }) };
    await gaps.replaceAll(mergeGaps(held, { ...theirs.session, gaps: itemsIn(theirs, sessionGaps) }));
    if (isRunning) return;
    await documents.putRows(id, isLater ? noticed : await documentsLacking(within, id, noticed), within);
    const timingVersion = Math.min(ours.timingVersion, theirs.session.timingVersion);
    await sessions.update(id, { ...pick(first, ['startMs', 'startedUtcMs']), timingVersion }, within);
  });

  if (!isLater) return { isOutdated: true };
  return {
    theirs: { measured: resultsIn(theirs), madeFrom: sessionEntriesOf(theirs.entries) },
    isOutdated: theirs.rowCount < (await sessions.rowCount(id)),
  };
}
