import { UserError } from '@rtd/core/base/errors';
import type { InputFile } from '@rtd/core/base/files';
import { createEditor } from '@rtd/core/engine/editing/editor';
import { loadRecord } from '@rtd/core/engine/storedRecord';
import type { Imported } from '@rtd/core/logs/importLogs';
import type { ChooseTime } from '@rtd/core/logs/reading/timeChoice';
import { addToSession, matchSession } from '@rtd/core/logs/sameDrive/addToSession';
import { sessionGaps } from '@rtd/core/sessions/gaps';
import { openSessionFile } from '@rtd/core/sharing/file/openFile';
import type { Storage } from '@rtd/core/storage/storage';
import { bareTrack, type Lines } from '@rtd/core/tracks/track';

const FORMAT = { id: 'session', name: 'Session file', open: () => undefined };

/** Copies of one session merge, and logs of its drive are added, as in the app. */
export async function openSessionFiles(
  storage: Storage,
  given: readonly InputFile[],
  logs: readonly InputFile[],
  lines?: Lines,
  chooseTime?: ChooseTime,
): Promise<Imported> {
  const { documents, sessions } = storage;
  const opened = await Array.fromAsync(given, (file) => openSessionFile(storage, file));
  const { id } = opened[0].session;
  if (opened.some(({ session }) => session.id !== id))
    throw new UserError('These files hold different sessions. Name one.');
  const editor = createEditor(storage);
  const fits: Imported['fits'] = [];
  for (const log of logs) {
    const match = await matchSession(storage, (await sessions.get(id))!, log, { chooseTime });
    await addToSession({ ...storage, editor }, match);
    fits.push(match.report);
  }
  if (lines) await editor.retime(id, bareTrack('line', lines));
  const nothingSkipped = { skippedRows: 0, firstSkipped: [], textColumns: [], remarks: [] };
  return {
    ...(await loadRecord(storage, id)).results,
    session: (await sessions.get(id))!,
    channels: await sessions.channels(id),
    files: [
      { name: given[0].name, format: FORMAT, fingerprint: id, rows: await sessions.rowCount(id), ...nothingSkipped },
    ],
    copies: [],
    fits,
    gaps: await documents.of(sessionGaps, id).all(),
  };
}
