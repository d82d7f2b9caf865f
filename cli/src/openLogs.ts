import { UserError } from '@rtd/core/base/errors';
import { importLogs } from '@rtd/core/logs/importLogs';
import { isSessionFile } from '@rtd/core/sharing/file/format';
import type { Lines } from '@rtd/core/tracks/track';
import { filesAt, scratchStorage } from './inputs.ts';

/** Imports the files just as the app does, as one timed session, into storage that lasts for this command. */
export async function openLogs(paths: readonly string[], lines?: Lines) {
  const files = await filesAt(paths);
  const storage = await scratchStorage();
  const areSessions = await Promise.all(files.map(isSessionFile));
  if (areSessions.includes(true)) {
    if (areSessions.includes(false)) throw new UserError('A session file cannot be joined to a log.');
    const { openSessionFiles } = await import('./openSessionFiles.ts');
    return { ...storage, ...(await openSessionFiles(storage, files, lines)) };
  }
  return { ...storage, ...(await importLogs(storage, files, { lines })) };
}

export type OpenedLogs = Awaited<ReturnType<typeof openLogs>>;
