import { chunk, isEqual, sumBy } from 'es-toolkit';
import { DateTime } from 'luxon';
import { throwIfCancelled, type Job } from '../base/errors.ts';
import type { OutputFile } from '../base/files.ts';
import type { Channel } from '../channels/channel.ts';
import { selectDocumentRows } from '../database/documents.ts';
import { GARAGE } from '../database/entries.ts';
import { cars } from '../garage/cars.ts';
import { encodeBlock } from '../sessions/packing/blockCodec.ts';
import type { Storage } from '../storage/storage.ts';
import { isWorthKeeping, packParts, type Part } from './parts.ts';

const ROWS_PER_PART = 100;

/** All that the user has made. The database holds no secrets. A running session is taken as far as it has got. */
export function backupOf(storage: Storage, job: Job = {}): OutputFile {
  return {
    name: `race-telemetry-${DateTime.fromMillis(storage.clock.utcMs()).toISODate()}.rtdbackup`,
    mimeType: 'application/octet-stream',
    content: packParts(partsOf(storage, job)),
  };
}

async function* partsOf({ database, entries, sessions }: Storage, { signal, onProgress }: Job): AsyncIterable<Part> {
  async function* documentsOf(sessionId: string): AsyncIterable<Part> {
    const worthKeeping = (await selectDocumentRows(database, sessionId)).filter(isWorthKeeping);
    for (const rows of chunk(worthKeeping, ROWS_PER_PART)) yield { kind: 'documents', rows };
  }
  async function* entriesOf(owner: string): AsyncIterable<Part> {
    for (const rows of chunk(await entries.all(owner), ROWS_PER_PART)) yield { kind: 'entries', owner, rows };
  }

  yield* documentsOf('');
  yield* entriesOf(GARAGE);
  for (const { id } of await entries.of(cars).all()) yield* entriesOf(id);
  const all = await sessions.list();
  const totalMs = sumBy(all, ({ startMs, endMs }) => endMs - startMs) || 1;
  let doneMs = 0;
  for (const session of all) {
    yield { kind: 'session', session };
    yield* entriesOf(session.id);
    yield* documentsOf(session.id);
    let channels: readonly Channel[] | undefined;
    for await (const block of sessions.asSent.blocks(session.id, { toMs: session.endMs })) {
      if (!isEqual(channels, block.channels)) yield { kind: 'channels', channels: [...(channels = block.channels)] };
      yield { kind: 'samples', bytes: encodeBlock(block) };
      onProgress?.((doneMs + block.tMs[block.tMs.length - 1] - session.startMs) / totalMs);
      throwIfCancelled(signal);
    }
    doneMs += session.endMs - session.startMs;
  }
  yield { kind: 'end' };
}
