import { minBy, pick } from 'es-toolkit';
import { documentsLacking } from '../../database/documents.ts';
import { addedLogs, gapsAfter, logsLacking } from '../../sessions/addedLogs.ts';
import { mergeGaps } from '../../sessions/copies/mergeGaps.ts';
import { batchesOf, runsOf } from '../../sessions/copies/runs.ts';
import { isUndated } from '../../sessions/dating.ts';
import { isLeftOut, sessionGaps } from '../../sessions/gaps.ts';
import type { Session } from '../../sessions/session.ts';
import type { Storage } from '../../storage/storage.ts';
import { joinChosenLaps } from '../chosenLaps.ts';
import { sessionEntriesOf } from '../sessionEntries.ts';
import { loadResults, RESULT_COLLECTIONS } from '../storedRecord.ts';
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

  const [ourGaps, theirGaps] = [await documents.of(sessionGaps, id).all(), itemsIn(theirs, sessionGaps)];
  const [wasChosenLaps, isChosenLaps] = [ourGaps.some(isLeftOut), theirGaps.some(isLeftOut)];
  const [ourLogs, theirLogs] = [await documents.of(addedLogs, id).all(), itemsIn(theirs, addedLogs)];
  const [gainsLogs, lacksLogs] = [logsLacking(ourLogs, theirLogs), logsLacking(theirLogs, ourLogs)].map(
    (logs) => logs.length > 0,
  );
  const lacksRows = theirs.rowCount < (await sessions.rowCount(id));
  const isFuller = !isRunning && !isChosenLaps && (wasChosenLaps || !lacksRows || theirs.session.endMs > ours.endMs);
  const first = minBy([ours, theirs.session], ({ startMs }) => startMs);
  const mergedApart = [...RESULT_COLLECTIONS, sessionGaps].map(({ name }) => name);
  const noticed = theirs.documents.filter(({ collection }) => !mergedApart.includes(collection));
  await database.transaction(async (within) => {
    const gaps = documents.of(sessionGaps, id, within);
    const held = { ...ours, gaps: await gaps.all(), ...(isRunning && { endMs: Infinity }) };
    await gaps.replaceAll(theirLogs.reduce(gapsAfter, mergeGaps(held, { ...theirs.session, gaps: theirGaps })));
    if (isRunning) return;
    await documents.putRows(id, isFuller ? noticed : await documentsLacking(within, id, noticed), within);
    const timingVersion = Math.min(ours.timingVersion, theirs.session.timingVersion);
    const rewritten = gainsLogs && { updatedUtcMs: storage.clock.utcMs(), hasDate: !isUndated(ours) };
    await sessions.update(id, { ...pick(first, ['startMs', 'startedUtcMs']), timingVersion, ...rewritten }, within);
  });

  const madeFrom = sessionEntriesOf(theirs.entries);
  if (isFuller)
    return { theirs: { measured: resultsIn(theirs), madeFrom }, isOutdated: lacksRows || gainsLogs || lacksLogs };
  const joined = wasChosenLaps && isChosenLaps && joinChosenLaps(await loadResults(storage, id), resultsIn(theirs));
  return joined ? { theirs: { measured: joined, madeFrom } } : { isOutdated: true };
}
