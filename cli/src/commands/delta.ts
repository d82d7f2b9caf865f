import { UserError } from '@rtd/core/base/errors';
import { atOnce } from '@rtd/core/base/steps';
import { gpsColumnsOf } from '@rtd/core/channels/gps';
import { formatDelta, formatLapTime } from '@rtd/core/channels/numbers';
import { forEachSample } from '@rtd/core/channels/sample';
import { createEngine } from '@rtd/core/engine/engine';
import { sessionEntriesOf } from '@rtd/core/engine/sessionEntries';
import { readFixes } from '@rtd/core/timing/fixes/fixReader';
import { choosingLines } from '@rtd/core/timing/laps/edits';
import { motionBlocks } from '@rtd/core/timing/motion/sensedFixes';
import { isOwnTrack, type Lines } from '@rtd/core/tracks/track';
import { pick } from 'es-toolkit';
import { once } from 'node:events';
import { parseArgs } from 'node:util';
import { LINE_OPTIONS, LINE_USAGE, linesOf } from '../lineOptions.ts';
import { openLogs, type OpenedLogs } from '../openLogs.ts';

export const usage = `delta FILE ${LINE_USAGE} [--json]\n  The delta and predicted lap that the dash showed at each row with a position.`;

type Shown = { tMs: number; lap: number; deltaMs: number; predictedMs: number };

// JSON spells NaN as null.
const asJson = ({ tMs, lap, deltaMs, predictedMs }: Shown) =>
  JSON.stringify({ tMs, lap, deltaMs: Math.round(deltaMs), predictedMs: Math.round(predictedMs) });

const inColumns = (...cells: string[]) => cells.map((cell) => cell.padStart(11)).join('');

const asText = ({ tMs, lap, deltaMs, predictedMs }: Shown) =>
  inColumns(formatLapTime(tMs, 2), `${lap}`, formatDelta(deltaMs), formatLapTime(predictedMs, 2));

export async function run(args: string[]) {
  const options = { ...LINE_OPTIONS, json: { type: 'boolean' } } as const;
  const { values, positionals } = parseArgs({ args, allowPositionals: true, options });
  const lines = linesOf(values);
  const opened = await openLogs(positionals, lines);
  const engine = createEngine({ session: opened.session, ...(await knownBeforehand(opened, lines)) });
  const spell = values.json ? asJson : asText;

  if (!values.json) console.log(inColumns('Time', 'Lap', 'Delta', 'Predicted'));
  for await (const block of motionBlocks(opened.sessions, opened.session.id)) {
    const { latitude, longitude } = gpsColumnsOf(block.channels);
    let text = '';
    forEachSample(block, (sample) => {
      engine.take(sample);
      if (Number.isNaN(sample.values[latitude] + sample.values[longitude])) return;
      text += `${spell({ tMs: sample.tMs - opened.session.startMs, lap: engine.timing().currentLap?.number ?? 0, ...engine.prediction() })}\n`;
    });
    if (!process.stdout.write(text)) await once(process.stdout, 'drain');
  }
}

/** What the dash would have had as the drive began: the library, an own track, and any line that was set. */
async function knownBeforehand({ sessions, tracks, session, files, timedTrack }: OpenedLogs, lines?: Lines) {
  const hasPositions = gpsColumnsOf(await sessions.channels(session.id)).latitude >= 0;
  if (!hasPositions)
    throw new UserError(`${session.fileName ?? files[0].name} has no GPS positions, so it has no delta.`);
  const isInFile = timedTrack?.source === 'file' || timedTrack?.source === 'chosen';
  const set = lines ?? (isInFile ? pick(timedTrack.track, ['startFinish', 'finish', 'clockStart']) : undefined);
  const candidates = set ? [] : await tracks.near(atOnce((await readFixes(sessions, session.id)).trail()));
  const own = timedTrack && !set && isOwnTrack(timedTrack.track) ? [timedTrack.track] : [];
  return { entries: sessionEntriesOf(choosingLines(set)), around: { candidates: [...own, ...candidates] } };
}
