import { sumBy } from 'es-toolkit';
import { z } from 'zod';
import { throwIfCancelled, type Job } from '../base/errors.ts';
import { refuseOversize, type InputFile } from '../base/files.ts';
import { pacedFile, startTurn } from '../base/giveWay.ts';
import type { Channel } from '../channels/channel.ts';
import { defineCollection } from '../database/documents.ts';
import { importStops } from '../race/findStops.ts';
import type { PitStop } from '../race/stops/stop.ts';
import { sessionGaps } from '../sessions/gaps.ts';
import type { Session } from '../sessions/session.ts';
import type { Storage } from '../storage/storage.ts';
import { createGpsLog } from '../timing/fixes/fixReader.ts';
import { saveTiming } from '../timing/saveTiming.ts';
import { timeWholeSession, type TimedSession } from '../timing/survey/wholeDrive.ts';
import { openTrackLibrary } from '../tracks/library.ts';
import type { Lines } from '../tracks/track.ts';
import { joinLogs, type Joined } from './joinLogs.ts';
import { MOST_FILE_MB } from './limits.ts';
import { openLog, type Log } from './openLog.ts';
import { readHead } from './reading/head.ts';
import { discardBlock } from './reading/rowBuffer.ts';

export interface Imported extends TimedSession, Pick<Joined, 'files' | 'copies' | 'gaps'> {
  session: Session;
  channels: Channel[];
  stops: PitStop[];
}

interface ImportOptions extends Job {
  /** Overrides the detection of the track. */
  lines?: Lines;
}

const importedFiles = defineCollection(
  'importedFiles',
  z.object({ fingerprint: z.string(), sessionId: z.string() }),
  ({ fingerprint }) => fingerprint,
);

/** The rest is timing the laps. */
const READING_SHARE = 0.95;

/** The session that already holds this file, whatever the file is called now. */
export async function findImported({ documents, sessions }: Storage, file: InputFile): Promise<Session | undefined> {
  const known = await documents.of(importedFiles).get((await readHead(file)).fingerprint);
  return known && sessions.get(known.sessionId);
}

/** Joins the files into one stored, timed session. If it fails or is cancelled, nothing of it is left. */
export async function importLogs(
  storage: Storage,
  files: readonly InputFile[],
  options: ImportOptions = {},
): Promise<Imported> {
  const { clock, database, faults, sessions } = storage;
  for (const file of files) refuseOversize(file, MOST_FILE_MB);
  const { id } = await sessions.create({
    source: 'imported',
    status: 'importing',
    startedUtcMs: clock.utcMs(),
    startMs: 0,
  });
  try {
    // Waiting for the disk after each chunk would slow a long import. A kill still loses nothing of a recording.
    await database.exec('PRAGMA synchronous = NORMAL');
    return await fillSession(storage, id, files, options);
  } catch (error) {
    await sessions.purge(id).catch(faults.in('clearing a failed import'));
    throw error;
  } finally {
    await database.exec('PRAGMA synchronous = FULL');
  }
}

async function fillSession(storage: Storage, id: string, given: readonly InputFile[], options: ImportOptions) {
  const { clock, documents, sessions } = storage;
  const { fixes, files, copies, gaps, hints, startedUtcMs, chosenLines } = await storeSamples(
    storage,
    id,
    given,
    options,
  );
  const giveWay = startTurn({ clock, signal: options.signal });
  const timed = await timeWholeSession(fixes, {
    tracks: openTrackLibrary(documents),
    hints,
    lines: options.lines ?? chosenLines,
    giveWay,
  });
  const { stops, laps } = await importStops(storage, { ...timed, fixes, session: (await sessions.get(id))! });
  await saveTiming(storage, id, { ...timed, laps });
  await documents.of(sessionGaps, id).replaceAll(gaps);

  throwIfCancelled(options.signal);
  await documents.of(importedFiles).put(...files.map(({ fingerprint }) => ({ fingerprint, sessionId: id })));
  const fileName = files.length > 1 ? `${files[0].name} and ${files.length - 1} more` : files[0].name;
  await sessions.update(id, { status: 'complete', fileName, startedUtcMs });
  const [session, channels] = [(await sessions.get(id))!, await sessions.channels(id)];
  return { ...timed, laps, stops, session, channels, files, copies, gaps };
}

async function storeSamples(
  { clock, sessions }: Storage,
  id: string,
  files: readonly InputFile[],
  { signal, onProgress }: Job,
) {
  const totalBytes = sumBy(files, ({ sizeBytes }) => sizeBytes);
  // Counting starts with the first block, after the looks ahead that tell each file's format and date.
  let readBytes = NaN;
  const logs: Log[] = [];
  const onBytes = (count: number) => (readBytes += count);
  for (const file of files) logs.push(await openLog(pacedFile(file, { clock, signal }, onBytes)));

  const gps = createGpsLog();
  const joined = await joinLogs(logs, async (block) => {
    readBytes ||= 0;
    onProgress?.((READING_SHARE * readBytes) / totalBytes);
    gps.add(block);
    await sessions.append(id, block);
    discardBlock(block);
  });
  return { ...joined, fixes: gps.fixes, chosenLines: logs.find((log) => log.chosenLines)?.chosenLines };
}
