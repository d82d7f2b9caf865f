import { sumBy } from 'es-toolkit';
import { throwIfCancelled, type Job } from '../base/errors.ts';
import type { InputFile } from '../base/files.ts';
import { giveWay, pacedFile, stageOf, type Pacing } from '../base/giveWay.ts';
import type { Channel } from '../channels/channel.ts';
import { correctionsPreference, createCorrector } from '../channels/corrections.ts';
import type { SampleBlock } from '../channels/sample.ts';
import { entering } from '../database/entry.ts';
import { noteTimedWith } from '../engine/editing/timedWith.ts';
import { createEngine } from '../engine/engine.ts';
import { workThrough } from '../engine/finishedDrive.ts';
import type { Results } from '../engine/results.ts';
import { sessionEntriesOf } from '../engine/sessionEntries.ts';
import { NO_RESULTS, saveResults } from '../engine/storedRecord.ts';
import { driverNamed, type Driver } from '../garage/drivers.ts';
import { enteringRules, todaysRules, type SessionRules } from '../race/sessionRules.ts';
import { sessionGaps } from '../sessions/gaps.ts';
import { partsOf } from '../sessions/packing/packedBlock.ts';
import type { Session } from '../sessions/session.ts';
import type { Storage } from '../storage/storage.ts';
import { choosingLines, driverChanges } from '../timing/laps/edits.ts';
import { sessionHints } from '../timing/survey/wholeDrive.ts';
import type { Lines } from '../tracks/track.ts';
import { importedFiles, importedInto } from './importedFiles.ts';
import type { Joined } from './joinLogs.ts';
import { openLog, type Log } from './openLog.ts';
import { refuseOversizeLog } from './oversize.ts';
import { readHead } from './reading/head.ts';
import { discardBlock } from './reading/rowBuffer.ts';
import type { ChooseTime } from './reading/timeChoice.ts';
import { mergeLogs } from './sameDrive/mergeLogs.ts';

export interface Imported extends Results, Pick<Joined, 'files' | 'copies' | 'fits' | 'gaps'> {
  session: Session;
  channels: Channel[];
}

interface ImportOptions extends Job {
  /** Overrides the detection of the track. */
  lines?: Lines;
  chooseTime?: ChooseTime;
}

/** The rest is timing the laps. */
const READING_SHARE = 0.85;
/** Of several files, which are first read through to see whether they ran at once. */
const LINING_UP_SHARE = 0.25;
const TIMED_IN_A_STEP = { cells: Infinity, rows: 2000 };

/** The session that already holds this file, whatever the file is called now. */
export const findImported = async (storage: Storage, file: InputFile) => (await lookUp(storage, file)).importedAs;

/** The same, with what tells copies of a file that is new. */
export async function lookUp({ documents, sessions }: Storage, file: InputFile) {
  const { fingerprint } = await readHead(file);
  const known = await documents.of(importedFiles).get(fingerprint);
  const bringsItsLaps = file.companion && !known?.hadCompanion;
  return { fingerprint, importedAs: known && !bringsItsLaps ? await sessions.get(known.sessionId) : undefined };
}

/** Joins the files into one stored, timed session. If it fails or is cancelled, nothing of it is left. */
export async function importLogs(
  storage: Storage,
  files: readonly InputFile[],
  options: ImportOptions = {},
): Promise<Imported> {
  const { clock, database, faults, sessions } = storage;
  for (const file of files) await refuseOversizeLog(file);
  const started = await sessions.create({
    source: 'imported',
    status: 'importing',
    startedUtcMs: clock.utcMs(),
    startMs: 0,
  });
  try {
    // Waiting for the disk after each chunk would slow a long import. A kill still loses nothing of a recording.
    await database.exec('PRAGMA synchronous = NORMAL');
    return await fillSession(storage, started, files, options);
  } catch (error) {
    await sessions.purge(started.id).catch(faults.in('clearing a failed import'));
    throw error;
  } finally {
    await database.exec('PRAGMA synchronous = FULL');
  }
}

async function fillSession(storage: Storage, started: Session, given: readonly InputFile[], options: ImportOptions) {
  const { database, documents, entries, preferences, sessions } = storage;
  const { id } = started;
  const pacing = { clock: storage.clock, signal: options.signal };
  const engine = createEngine({ session: started, entries: sessionEntriesOf([]) });
  const corrected = createCorrector(preferences.get(correctionsPreference)).block;
  const joined = await storeSamples(storage, id, given, {
    ...options,
    onBlock: (block) => engine.add(corrected(block)),
  });
  const { files, copies, fits, gaps, hints, startedUtcMs } = joined;
  // Only the store reads several sources with one position and one speed.
  if (fits.length > 0) for await (const block of sessions.blocks(id)) await inParts(block, pacing, engine.add);
  await documents.of(sessionHints, id).put(hints);
  await noteTimedWith(storage, id, await sessions.asSent.channels(id));

  const driver = joined.driver ? driverNamed(preferences, joined.driver) : undefined;
  const said = openingEntries(todaysRules(preferences), options.lines ?? joined.chosenLines, driver);
  engine.setEntries(sessionEntriesOf(said));
  const results = await workThrough(storage, (await sessions.get(id))!, engine, stageOf(options, READING_SHARE, 1));
  await database.transaction(async (within) => {
    await entries.change(id, said, within);
    await saveResults(storage, within, id, { results, stored: NO_RESULTS });
  });
  await documents.of(sessionGaps, id).replaceAll(gaps);

  throwIfCancelled(options.signal);
  await documents.of(importedFiles).put(...joined.logs.map((log) => importedInto(id, log)));
  const fileName = files.length > 1 ? `${files[0].name} and ${files.length - 1} more` : files[0].name;
  await sessions.update(id, {
    status: 'complete',
    fileName,
    startedUtcMs,
    hasDate: startedUtcMs !== undefined,
    theirCar: joined.car,
  });
  const [session, channels] = [(await sessions.get(id))!, await sessions.channels(id)];
  return { ...results, session, channels, files, copies, fits, gaps };
}

/** A log's stops are found even with the dash's pit timer off. Nothing is known of its targets or driving order. */
function openingEntries(today: SessionRules, lines: Lines | undefined, driver: Driver | undefined) {
  const rules = { ...today, pit: { ...today.pit, enabled: true, targetStopS: null }, driverOrder: undefined };
  return [
    ...enteringRules(0, rules),
    ...choosingLines(lines),
    ...(driver ? [entering(driverChanges, { atMs: 0, driver })] : []),
  ];
}

async function inParts(block: SampleBlock, pacing: Pacing, take: (part: SampleBlock) => void) {
  for (const part of partsOf(block, TIMED_IN_A_STEP)) {
    await giveWay(pacing);
    take(part);
  }
}

async function storeSamples(
  { clock, sessions }: Storage,
  id: string,
  files: readonly InputFile[],
  { signal, onProgress, onBlock, chooseTime }: ImportOptions & { onBlock(block: SampleBlock): void },
) {
  const pacing = { clock, signal };
  const totalBytes = sumBy(files, ({ sizeBytes }) => sizeBytes);
  const linedUpAt = files.length > 1 ? LINING_UP_SHARE : 0;
  const logs: Log[] = [];
  // Counting starts again with the first block, after the looks ahead that tell each file's format, date and fit.
  let [readBytes, isStoring] = [0, false];
  const shareRead = () => Math.min(1, readBytes / totalBytes);
  function onBytes(count: number) {
    readBytes += count;
    if (!isStoring) onProgress?.(linedUpAt * shareRead());
  }
  for (const file of files) logs.push(await openLog(pacedFile(file, pacing, onBytes), pacing, onBytes, chooseTime));

  const joined = await mergeLogs(logs, pacing, async (block, isMerged) => {
    if (!isStoring) [readBytes, isStoring] = [0, true];
    onProgress?.(linedUpAt + (READING_SHARE - linedUpAt) * shareRead());
    if (!isMerged) await inParts(block, pacing, onBlock);
    await sessions.append(id, block);
    discardBlock(block);
  });
  return { ...joined, logs, chosenLines: logs.find((log) => log.chosenLines)?.chosenLines };
}
