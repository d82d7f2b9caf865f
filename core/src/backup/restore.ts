import { throwIfCancelled, type Job } from '../base/errors.ts';
import type { InputFile } from '../base/files.ts';
import { blockWithin } from '../channels/blocks.ts';
import type { Channel } from '../channels/channel.ts';
import { putDocumentRows, type DocumentRow } from '../database/documents.ts';
import { decodeBlock } from '../sessions/packing/blockCodec.ts';
import type { Session } from '../sessions/session.ts';
import { patchSession } from '../sessions/store/sessionRows.ts';
import type { Storage } from '../storage/storage.ts';
import { unpackEntries } from './entries.ts';

/**
 * Adds a backup's sessions, and lays its other records over ours. Nothing shows until the whole file has been read.
 * A session that is here already is left alone, unless the backup has more of it. The app must restart afterwards.
 */
export async function restoreBackup(file: InputFile, { database, sessions }: Storage, job: Job = {}) {
  const appDocuments: DocumentRow[] = [];
  const taken: Session[] = [];
  const createdIds: string[] = [];
  let target: { id: string; fromMs: number } | 'skipped' | 'app' = 'app';
  let channels: Channel[] = [];

  async function take(session: Session) {
    const { id } = session;
    const ours = await sessions.get(id);
    if (ours && ours.endMs >= session.endMs) return 'skipped';
    if (!ours) {
      // It may have been deleted a moment ago, and still be waiting for an undo.
      if ((await database.all('SELECT 1 FROM sessions WHERE id = ?', id)).length > 0) await sessions.purge(id);
      await sessions.create({ ...session, status: 'importing' });
      createdIds.push(id);
    }
    taken.push(session);
    return { id, fromMs: ours ? ours.endMs + 1 : -Infinity };
  }

  try {
    for await (const entry of unpackEntries(withProgress(file, job), file.name)) {
      if (entry.kind === 'session') target = await take(entry.session);
      else if (target === 'skipped') continue;
      else if (entry.kind === 'channels') channels = entry.channels;
      else if (entry.kind === 'documents') {
        if (target === 'app') appDocuments.push(...entry.rows);
        else await putDocumentRows(database, target.id, entry.rows);
      } else if (entry.kind === 'samples' && target !== 'app') {
        await sessions.append(target.id, blockWithin(decodeBlock(entry.bytes, channels), target));
      }
    }
    throwIfCancelled(job.signal);
    await database.transaction(async (sql) => {
      await putDocumentRows(sql, '', appDocuments);
      for (const { id, ...fields } of taken) await patchSession(sql, id, { ...fields, status: 'complete' });
    });
  } catch (error) {
    for (const id of createdIds) await sessions.purge(id);
    throw error;
  }
}

async function* withProgress(file: InputFile, { signal, onProgress }: Job) {
  let readBytes = 0;
  for await (const piece of file.read()) {
    throwIfCancelled(signal);
    yield piece;
    onProgress?.((readBytes += piece.length) / file.sizeBytes);
  }
}
