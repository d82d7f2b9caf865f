import { attempt } from 'es-toolkit';
import { throwIfCancelled, type Job } from '../../base/errors.ts';
import type { InputFile } from '../../base/files.ts';
import { requireStorage } from '../../database/database.ts';
import type { Entry } from '../../database/entry.ts';
import type { CopiedRecord, SessionGain } from '../../engine/copies/sessionCopy.ts';
import { createEditor, type Editor } from '../../engine/editing/editor.ts';
import { carWithId } from '../../garage/cars.ts';
import { ownCarOf } from '../../sessions/cars.ts';
import { DETAILS_KIND, detailsFrom, type Details } from '../../sessions/details.ts';
import type { Storage } from '../../storage/storage.ts';
import { readSessionFile, type SessionFile } from './readFile.ts';

/**
 * Adds the file's session, or merges it with the copy that is here. Nothing changes until the whole file has been read.
 * Where a cockpit is running, give that in place of its storage.
 */
export async function openSessionFile(
  storage: Storage & { editor?: Editor },
  file: InputFile,
  job: Job = {},
): Promise<SessionGain> {
  const { clock, database, sessions, editor = createEditor(storage) } = storage;
  await requireStorage(database);
  const opened = await readSessionFile(file, { ...job, clock });

  async function* copies() {
    yield { ...opened, record: async () => asReceived(storage, opened, await opened.record()) };
  }
  const gains = await editor.takeInCopies(copies(), async () => throwIfCancelled(job.signal)).finally(opened.close);
  return {
    isNew: false,
    gainsSamples: false,
    gainsEdits: false,
    ...gains.at(0),
    session: (await sessions.get(opened.id))!,
  };
}

/** What a copy's entries say of it. */
export function detailsIn({ session, entries }: CopiedRecord): Details {
  const said = entries.flatMap(({ kind, id, json }) =>
    kind === DETAILS_KIND && json ? [[id, attempt(() => JSON.parse(json))[1]]] : [],
  );
  return detailsFrom(Object.fromEntries(said), session);
}

const without = (entries: readonly Entry[], details: (keyof Details)[]) =>
  entries.filter(({ kind, id }) => kind !== DETAILS_KIND || !details.some((field) => field === id));

/**
 * Only a file from a car of this garage is believed on whose session it is. Any other comes as a guest, with its car's
 * settings among its own entries, and cannot take away a session that is here already.
 */
async function asReceived(
  { garage, sessions }: Storage,
  file: SessionFile,
  record: CopiedRecord,
): Promise<CopiedRecord> {
  const { all } = garage.state.get();
  const said = detailsIn(record);
  const held = await sessions.get(file.id);
  const ours = held?.status === 'importing' ? undefined : held;
  const entries = [...record.entries, ...(ownCarOf(ours ?? said, all) ? [] : file.carried)];
  if (carWithId(all, said.carId)) return { ...record, entries };
  return {
    ...record,
    session: { ...record.session, guestCar: file.carName },
    entries: without(entries, ours ? ['whose', 'carId', 'theirCar'] : ['whose']),
  };
}
