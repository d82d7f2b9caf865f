import { omit } from 'es-toolkit';
import { throwIfCancelled, type Job } from '../base/errors.ts';
import type { InputFile } from '../base/files.ts';
import { blockWithin } from '../channels/blocks.ts';
import { addDocumentRows } from '../database/documents.ts';
import { storedSession } from '../engine/editing/storedSession.ts';
import { RESULT_COLLECTIONS } from '../engine/storedRecord.ts';
import { DETAILS } from '../sessions/details.ts';
import { patchSession } from '../sessions/store/sessionRows.ts';
import type { Storage } from '../storage/storage.ts';
import { contentsOf, type Content } from './contents.ts';
import { mergeGarage } from './mergeGarage.ts';

type SessionCopy = Extract<Content, { kind: 'session' }>;

/**
 * Merges a backup into what is here: entry by entry, and with the samples that we lack. Nothing shows until the whole
 * file has been read. The app must restart afterwards.
 */
export async function restoreBackup(file: InputFile, storage: Storage, job: Job = {}) {
  const { database, entries, sessions, carId } = storage;
  const added: string[] = [];
  const alreadyHere: (SessionCopy & { isLonger: boolean })[] = [];
  let lacking: { id: string; fromMs: number } | undefined;

  async function take(copy: SessionCopy) {
    const { id, endMs } = copy.session;
    const ours = await sessions.get(id);
    if (ours) {
      const isLonger = endMs > ours.endMs;
      alreadyHere.push({ ...copy, documents: isLonger ? copy.documents : [], isLonger });
      return isLonger ? { id, fromMs: ours.endMs + 1 } : undefined;
    }
    // It may have been deleted a moment ago, and still be waiting for an undo.
    if ((await database.all('SELECT 1 FROM sessions WHERE id = ?', id)).length > 0) await sessions.purge(id);
    await sessions.create({ ...omit(copy.session, DETAILS), carId: '', status: 'importing' });
    added.push(id);
    await entries.merge(id, copy.entries);
    await addDocumentRows(database, id, copy.documents);
    return { id, fromMs: -Infinity };
  }

  async function mergeInto({ session, entries: theirs, documents, isLonger }: (typeof alreadyHere)[number]) {
    if (isLonger) {
      await database.transaction(async (within) => {
        for (const collection of RESULT_COLLECTIONS)
          await storage.documents.of(collection, session.id, within).replaceAll([]);
        await addDocumentRows(within, session.id, documents);
        await sessions.update(session.id, omit(session, ['id', 'status', ...DETAILS]), within);
      });
    }
    await storedSession(storage, session.id).merge(theirs, isLonger ? theirs : undefined);
  }

  async function finish(garage: Extract<Content, { kind: 'garage' }>) {
    throwIfCancelled(job.signal);
    for (const copy of alreadyHere) await mergeInto(copy);
    await mergeGarage(storage, garage.entriesByOwner);
    await database.transaction(async (within) => {
      await addDocumentRows(within, '', garage.documents);
      for (const id of added) await patchSession(within, id, { status: 'complete' });
    });
  }

  try {
    for await (const content of contentsOf(file, carId, job)) {
      if (content.kind === 'session') lacking = await take(content);
      else if (content.kind === 'garage') await finish(content);
      else if (lacking) await sessions.append(lacking.id, blockWithin(content.unpack(), lacking));
    }
  } catch (error) {
    for (const id of added) await sessions.purge(id);
    throw error;
  }
}
