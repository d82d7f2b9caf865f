import { omit } from 'es-toolkit';
import { UserError } from '../../base/errors.ts';
import { newId } from '../../base/ids.ts';
import { inBulk } from '../../database/database.ts';
import { putDocumentRows } from '../../database/documents.ts';
import { DEVICE, GARAGE, putEntries } from '../../database/entries.ts';
import { cars } from '../../garage/cars.ts';
import { batchesOf, runsOf, type BlockRun } from '../../sessions/copies/runs.ts';
import type { Session } from '../../sessions/session.ts';
import { patchSession } from '../../sessions/store/sessionRows.ts';
import type { Storage } from '../../storage/storage.ts';
import { summaryOf } from '../storedRecord.ts';
import { fillSession, type Filling } from './fillSession.ts';
import {
  entriesLacking,
  resultsIn,
  samplesLacking,
  wholeGain,
  type RecordNews,
  type SessionCopy,
  type SessionGain,
} from './sessionCopy.ts';

export interface Intake {
  storage: Storage;
  mergeRecord(sessionId: string, news: RecordNews): Promise<void>;
  /** Runs once every copy has been read, and before anything shows. If it throws, nothing does. */
  onRead?(gains: SessionGain[]): Promise<void>;
}

interface Merge {
  id: string;
  entries: RecordNews['entries'];
  filling?: Filling;
}

/**
 * Adds the sessions that are new, and merges the others. Their samples wait in hidden sessions until the last copy has
 * been read, so that damage, Cancel or a kill before then changes nothing.
 */
export async function takeInCopies({ storage, mergeRecord, onRead }: Intake, copies: AsyncIterable<SessionCopy>) {
  const { database, entries, faults, sessions } = storage;
  const otherOwners = [GARAGE, DEVICE, ...(await entries.of(cars).all()).map(({ id }) => id)];
  const hidden = new Set<string>();
  const undeleted: string[] = [];
  const merges: Merge[] = [];

  async function hide(id: string) {
    if (hidden.has(id)) return;
    await sessions.create({ id, source: 'imported', status: 'importing', startedUtcMs: 0, startMs: 0, carId: '' });
    hidden.add(id);
  }

  async function keepHidden(id: string, runs: AsyncIterable<BlockRun>) {
    for await (const batch of batchesOf(runs)) {
      await hide(id);
      await sessions.fill(id, batch);
    }
  }

  async function receiveNew({ id, samples, record }: SessionCopy) {
    await hide(id);
    await keepHidden(id, runsOf(samples));
    const theirs = await record();
    await database.transaction(async (within) => {
      await patchSession(within, id, { ...omit(theirs.session, ['id', 'status']), ...summaryOf(resultsIn(theirs)) });
      await putEntries(within, id, theirs.entries);
      await putDocumentRows(within, id, theirs.documents);
    });
    return wholeGain(theirs.session);
  }

  async function receiveKnown(ours: Session, copy: SessionCopy): Promise<SessionGain> {
    const spareId = newId();
    let rowCount = 0;
    async function* counted() {
      for await (const block of copy.samples) {
        rowCount += block.tMs.length;
        yield block;
      }
    }
    await keepHidden(spareId, samplesLacking(storage, ours, counted()));
    const theirs = await copy.record();
    const { newer, gainsEdits } = await entriesLacking(storage, ours.id, theirs.entries);
    const gainsSamples = hidden.has(spareId);
    const filling = gainsSamples ? { ...theirs, spareId, rowCount } : undefined;
    if (filling || newer.length > 0) merges.push({ id: ours.id, entries: newer, filling });
    return { session: ours, isNew: false, gainsSamples, gainsEdits };
  }

  async function merge({ id, entries: newer, filling }: Merge) {
    const ours = await sessions.get(id);
    if (!ours) return;
    await mergeRecord(id, { entries: newer, ...(filling && (await fillSession(storage, ours, filling))) });
  }

  async function receive(copy: SessionCopy): Promise<SessionGain> {
    if (otherOwners.includes(copy.id)) throw new UserError('It holds a session whose id is that of something else.');
    // It may have been deleted a moment ago and still be waiting for an undo.
    const wasDeleted = await sessions.restore(copy.id);
    if (wasDeleted) undeleted.push(copy.id);
    const ours = await sessions.get(copy.id);
    if (ours && ours.status !== 'importing') return { ...(await receiveKnown(ours, copy)), isNew: wasDeleted };
    if (ours) await sessions.purge(copy.id);
    hidden.delete(copy.id);
    return receiveNew(copy);
  }

  try {
    const received: SessionGain[] = [];
    await inBulk(database, async () => {
      for await (const copy of copies) received.push(await receive(copy));
    });
    const gains = received.filter(({ isNew, gainsSamples, gainsEdits }) => isNew || gainsSamples || gainsEdits);
    await onRead?.(gains);

    const added = gains.map(({ session }) => session.id).filter((id) => hidden.has(id));
    await sessions.reveal(added);
    for (const id of added) hidden.delete(id);
    undeleted.length = 0;
    for (const each of merges) await merge(each);
    return gains;
  } finally {
    for (const id of hidden) await sessions.purge(id).catch(faults.in('clearing up after a copy'));
    for (const id of undeleted) await sessions.remove(id).catch(faults.in('clearing up after a copy'));
  }
}
