import { chunk, isEqual, sumBy } from 'es-toolkit';
import { DateTime } from 'luxon';
import type { Job } from '../base/errors.ts';
import type { OutputFile } from '../base/files.ts';
import { paced } from '../base/giveWay.ts';
import type { Channel } from '../channels/channel.ts';
import { requireStorage } from '../database/database.ts';
import { isCached, selectDocumentRows, type DocumentRow } from '../database/documents.ts';
import { GARAGE } from '../database/entries.ts';
import { cars } from '../garage/cars.ts';
import { sessionGaps } from '../sessions/gaps.ts';
import type { Storage } from '../storage/storage.ts';
import { travels } from './garage/merge.ts';
import { packParts, type Part } from './parts.ts';

const ROWS_PER_PART = 100;

const isGap = ({ collection }: DocumentRow) => collection === sessionGaps.name;

/** All that the user has made. The database holds no secrets. A running session is taken as far as it has got. */
export function backupOf(storage: Storage, job: Job = {}): OutputFile {
  return {
    name: `race-telemetry-${DateTime.fromMillis(storage.clock.utcMs()).toISODate()}.rtdbackup`,
    mimeType: 'application/octet-stream',
    content: packParts(paced(partsOf(storage, job), { ...job, clock: storage.clock })),
  };
}

async function* partsOf({ database, entries, sessions }: Storage, { onProgress }: Job): AsyncIterable<Part> {
  const documentsOf = (sessionId: string) => selectDocumentRows(database, sessionId);
  const inParts = (all: DocumentRow[]) => chunk(all, ROWS_PER_PART).map((rows): Part => ({ kind: 'documents', rows }));
  async function* entriesOf(owner: string): AsyncIterable<Part> {
    for (const rows of chunk(await entries.all(owner), ROWS_PER_PART)) yield { kind: 'entries', owner, rows };
  }

  await requireStorage(database);
  yield* inParts((await documentsOf('')).filter(travels));
  yield* entriesOf(GARAGE);
  for (const { id } of await entries.of(cars).all()) yield* entriesOf(id);
  const all = await sessions.list();
  const totalMs = sumBy(all, ({ startMs, endMs }) => endMs - startMs) || 1;
  let doneMs = 0;
  for (const { id } of all) {
    // Read before the session's end is, so that a running one holds no lap beyond its samples.
    const documents = await documentsOf(id);
    const session = await sessions.get(id);
    if (!session) continue;
    yield { kind: 'session', session };
    yield* entriesOf(id);
    yield* inParts(documents.filter((row) => !isGap(row) && !isCached(row)));
    let channels: readonly Channel[] | undefined;
    for await (const block of sessions.asSent.packed(id, { toMs: session.endMs })) {
      if (!isEqual(channels, block.channels)) yield { kind: 'channels', channels: [...(channels = block.channels)] };
      yield { kind: 'samples', bytes: block.bytes };
      onProgress?.((doneMs + block.tMs[block.tMs.length - 1] - session.startMs) / totalMs);
    }
    // Reading the samples may have found damage.
    yield* inParts((await documentsOf(id)).filter(isGap));
    doneMs += session.endMs - session.startMs;
  }
  yield { kind: 'end' };
}
