import { chunk, isEqual, sumBy } from 'es-toolkit';
import { DateTime } from 'luxon';
import { throwIfCancelled, type Job } from '../base/errors.ts';
import type { OutputFile } from '../base/files.ts';
import type { Channel } from '../channels/channel.ts';
import type { DocumentRow } from '../database/documents.ts';
import { encodeBlock } from '../sessions/packing/blockCodec.ts';
import type { Storage } from '../storage/storage.ts';
import { packEntries, type Entry } from './entries.ts';

const DOCUMENTS_PER_ENTRY = 100;

/** Everything in the database, which holds no secrets. A running session is taken as far as it has got. */
export function backupOf(storage: Storage, job: Job = {}): OutputFile {
  return {
    name: `race-telemetry-${DateTime.fromMillis(storage.clock.utcMs()).toISODate()}.rtdbackup`,
    mimeType: 'application/octet-stream',
    content: packEntries(entriesOf(storage, job)),
  };
}

async function* entriesOf({ database, sessions }: Storage, { signal, onProgress }: Job): AsyncIterable<Entry> {
  async function* documentsOf(sessionId: string): AsyncIterable<Entry> {
    const query = 'SELECT collection, id, json FROM documents WHERE session_id = ? ORDER BY rowid';
    for (const rows of chunk(await database.all<DocumentRow>(query, sessionId), DOCUMENTS_PER_ENTRY)) {
      yield { kind: 'documents', rows };
    }
  }

  yield* documentsOf('');
  const all = await sessions.list();
  const totalMs = sumBy(all, ({ startMs, endMs }) => endMs - startMs) || 1;
  let doneMs = 0;
  for (const session of all) {
    yield { kind: 'session', session };
    yield* documentsOf(session.id);
    let channels: readonly Channel[] | undefined;
    for await (const block of sessions.blocks(session.id, { toMs: session.endMs })) {
      if (!isEqual(channels, block.channels)) yield { kind: 'channels', channels: [...(channels = block.channels)] };
      yield { kind: 'samples', bytes: encodeBlock(block) };
      onProgress?.((doneMs + block.tMs[block.tMs.length - 1] - session.startMs) / totalMs);
      throwIfCancelled(signal);
    }
    doneMs += session.endMs - session.startMs;
  }
  yield { kind: 'end' };
}
