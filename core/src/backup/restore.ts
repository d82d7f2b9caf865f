import { throwIfCancelled, type Job } from '../base/errors.ts';
import type { InputFile } from '../base/files.ts';
import { requireStorage } from '../database/database.ts';
import { gainFrom, type SessionGain } from '../engine/copies/sessionCopy.ts';
import { createEditor, type Editor } from '../engine/editing/editor.ts';
import type { Storage } from '../storage/storage.ts';
import { bySubject, sessionChanges, type Change, type Changes } from './changes.ts';
import { openBackup } from './contents.ts';
import { garageChanges } from './garage/describe.ts';
import { mergeGarage, planGarage } from './garage/merge.ts';

/** Reads and checks the whole file, and changes nothing. */
export async function previewRestore(file: InputFile, storage: Storage, job: Job = {}): Promise<Changes[]> {
  await requireStorage(storage.database);
  const backup = await openBackup(file, storage, job);
  const sessions: SessionGain[] = [];
  for await (const copy of backup.sessions) {
    const gain = await gainFrom(storage, copy);
    if (gain) sessions.push(gain);
  }
  const plan = await planGarage(storage, backup.garage(), sessions);
  return bySubject([...sessions.flatMap(sessionChanges), ...garageChanges(plan)]);
}

/**
 * Merges a backup into what is here. Nothing changes until the whole file has been read. Where a cockpit is running,
 * give that in place of its storage.
 */
export async function restoreBackup(
  file: InputFile,
  storage: Storage & { editor?: Editor },
  job: Job = {},
): Promise<Changes[]> {
  const { editor = createEditor(storage) } = storage;
  const backup = await openBackup(file, storage, job);
  let garage: Change[] = [];
  // The garage goes first, since sessions name its cars, and are timed through their channel corrections.
  const sessions = await editor.takeInCopies(backup.sessions, async (gains) => {
    const plan = await planGarage(storage, backup.garage(), gains);
    throwIfCancelled(job.signal);
    await mergeGarage(storage, plan);
    garage = garageChanges(plan);
  });
  return bySubject([...sessions.flatMap(sessionChanges), ...garage]);
}
