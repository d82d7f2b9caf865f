import { importLogs } from '@rtd/core/logs/importLogs';
import type { ChooseTime } from '@rtd/core/logs/reading/timeChoice';
import { isSessionFile } from '@rtd/core/sharing/file/format';
import type { Lines } from '@rtd/core/tracks/track';
import { filesAt, scratchStorage } from './inputs.ts';

/** Imports the files just as the app does, as one timed session, into storage that lasts for this command. */
export async function openLogs(paths: readonly string[], lines?: Lines, chooseTime?: ChooseTime) {
  const files = await filesAt(paths);
  const storage = await scratchStorage();
  const areSessions = await Promise.all(files.map(isSessionFile));
  if (areSessions.includes(true)) {
    const { openSessionFiles } = await import('./openSessionFiles.ts');
    const [copies, logs] = [true, false].map((wanted) => files.filter((_, index) => areSessions[index] === wanted));
    return { ...storage, ...(await openSessionFiles(storage, copies, logs, lines, chooseTime)) };
  }
  return { ...storage, ...(await importLogs(storage, files, { lines, chooseTime })) };
}

export type OpenedLogs = Awaited<ReturnType<typeof openLogs>>;
