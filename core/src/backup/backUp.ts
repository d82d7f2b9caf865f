import { sumBy } from 'es-toolkit';
import { DateTime } from 'luxon';
import type { Job } from '../base/errors.ts';
import type { OutputFile } from '../base/files.ts';
import { paced } from '../base/giveWay.ts';
import { requireStorage } from '../database/database.ts';
import { selectDocumentRows } from '../database/documents.ts';
import { GARAGE } from '../database/entries.ts';
import { carsIn } from '../garage/cars.ts';
import type { Storage } from '../storage/storage.ts';
import { travels } from './garage/merge.ts';
import { BACKUP, packParts, type Part } from './parts.ts';
import { documentParts, entryParts, sessionParts, wholeSession } from './sessionParts.ts';

/** All that the user has made. The database holds no secrets. */
export function backupOf(storage: Storage, job: Job = {}): OutputFile {
  return {
    name: `race-telemetry-${DateTime.fromMillis(storage.clock.utcMs()).toISODate()}.rtdbackup`,
    mimeType: 'application/octet-stream',
    content: packParts(paced(partsOf(storage, job), { ...job, clock: storage.clock }), BACKUP),
  };
}

async function* partsOf(storage: Storage, { onProgress }: Job): AsyncIterable<Part> {
  const { database, entries, sessions } = storage;
  await requireStorage(database);
  yield* documentParts((await selectDocumentRows(database, '')).filter(travels));
  yield* entryParts(GARAGE, await entries.all(GARAGE));
  for (const { id } of carsIn(await entries.all(GARAGE))) yield* entryParts(id, await entries.all(id));
  const all = await sessions.list();
  const totalMs = sumBy(all, ({ startMs, endMs }) => endMs - startMs) || 1;
  let doneMs = 0;
  for (const { id } of all) {
    const outgoing = await wholeSession(storage, id);
    if (!outgoing) continue;
    yield* sessionParts(outgoing, (elapsedMs) => onProgress?.((doneMs + elapsedMs) / totalMs));
    doneMs += outgoing.session.endMs - outgoing.session.startMs;
  }
  yield { kind: 'end' };
}
