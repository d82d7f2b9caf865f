import type { InputFile } from '@rtd/core/base/files';
import { perChannelList } from '@rtd/core/channels/channel';
import { indexOfMeaning } from '@rtd/core/channels/meanings';
import type { SampleBlock } from '@rtd/core/channels/sample';
import { openLog, type Log } from '@rtd/core/logs/openLog';
import { refuseOversizeLog } from '@rtd/core/logs/oversize';
import { discardBlock } from '@rtd/core/logs/reading/rowBuffer';
import type { ChooseTime } from '@rtd/core/logs/reading/timeChoice';
import { mergeLogs } from '@rtd/core/logs/sameDrive/mergeLogs';
import { isSessionFile } from '@rtd/core/sharing/file/format';
import type { Storage } from '@rtd/core/storage/storage';
import { FixLog } from '@rtd/core/timing/fixes/fixLog';
import { createFixReader, fixNamesOf, readFixes } from '@rtd/core/timing/fixes/fixReader';
import { motionBlocks } from '@rtd/core/timing/motion/sensedFixes';
import { sensorNamesOf } from '@rtd/core/timing/motion/sensors';
import { surveyWholeDrive } from '@rtd/core/timing/survey/wholeDrive';
import type { LatLon } from '@rtd/core/tracks/geo';
import type { TimedTrack } from '@rtd/core/tracks/timedTrack';
import { isOwnTrack, type Lines, type Track } from '@rtd/core/tracks/track';
import { pick } from 'es-toolkit';
import { filesAt, scratchStorage } from './inputs.ts';

/** A drive to be replayed, and what could have been known of it beforehand. */
export interface Drive extends Pick<Storage, 'tracks'> {
  /** With only the channels that tell how the car moved. */
  blocks: AsyncIterable<SampleBlock> | SampleBlock[];
  name: string;
  startMs: number;
  hasPositions: boolean;
  /** What a session file brought. */
  ownTracks: Track[];
  fixes: FixLog;
  /** Those given, or else the file's own where no listed track fits. */
  lines?: Lines;
}

const linesInFile = (timed: TimedTrack | null) =>
  timed?.source === 'file' || timed?.source === 'chosen'
    ? pick(timed.track, ['startFinish', 'finish', 'clockStart'])
    : undefined;

/** A replay times the drive itself, so a log is not stored or timed first. */
export async function openDrive(paths: readonly string[], lines?: Lines, chooseTime?: ChooseTime): Promise<Drive> {
  const files = await filesAt(paths);
  const hasSessionFile = (await Promise.all(files.map(isSessionFile))).includes(true);
  const unstored = !hasSessionFile && (await readLogs(files, lines, chooseTime));
  if (unstored) return unstored;
  const { openLogs } = await import('./openLogs.ts');
  const { tracks, sessions, session, timedTrack } = await openLogs(paths, lines, chooseTime);
  return {
    name: session.fileName ?? files[0].name,
    startMs: session.startMs,
    tracks,
    ownTracks: timedTrack && isOwnTrack(timedTrack.track) ? [timedTrack.track] : [],
    blocks: motionBlocks(sessions, session.id),
    hasPositions: indexOfMeaning(await sessions.channels(session.id), 'latitude') >= 0,
    fixes: await readFixes(sessions, session.id),
    lines: lines ?? linesInFile(timedTrack),
  };
}

/** Undefined for files that run alongside each other, since only the store chooses among sources. */
async function readLogs(
  files: readonly InputFile[],
  given?: Lines,
  chooseTime?: ChooseTime,
): Promise<Drive | undefined> {
  const { tracks, clock } = await scratchStorage();
  const logs: Log[] = [];
  for (const file of files) await refuseOversizeLog(file);
  for (const file of files) logs.push(await openLog(file, undefined, undefined, chooseTime));
  const keptOf = perChannelList((all) => {
    const names = [...fixNamesOf(all), ...sensorNamesOf(all)];
    return all.filter(({ name }) => names.includes(name));
  });
  const [fixes, blocks] = [new FixLog(), [] as SampleBlock[]];
  const reader = createFixReader((fix) => fixes.push(fix));
  const { hints, fits } = await mergeLogs(logs, undefined, async (block) => {
    const channels = keptOf(block.channels);
    const columns = channels.map((channel) => block.columns[block.channels.indexOf(channel)].slice());
    blocks.push({ channels, tMs: block.tMs.slice(), columns });
    reader.add(block);
    discardBlock(block);
  });

  if (fits.length > 0) return undefined;
  const tracksAround = async (places: readonly LatLon[]) => ({ candidates: await tracks.near(places) });
  const lines =
    given ??
    logs.find((log) => log.chosenLines)?.chosenLines ??
    linesInFile((await surveyWholeDrive(fixes, { tracksAround, hints }, { clock })).timedTrack);
  const hasPositions = blocks.some(({ channels }) => indexOfMeaning(channels, 'latitude') >= 0);
  return { name: files[0].name, startMs: 0, tracks, ownTracks: [], blocks, hasPositions, fixes, lines };
}
