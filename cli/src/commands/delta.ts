import { UserError } from '@rtd/core/base/errors';
import { atOnce } from '@rtd/core/base/steps';
import { gpsColumnsOf } from '@rtd/core/channels/gps';
import { formatDelta, formatLapTime } from '@rtd/core/channels/numbers';
import { forEachSample } from '@rtd/core/channels/sample';
import { createEngine } from '@rtd/core/engine/engine';
import { sessionEntriesOf } from '@rtd/core/engine/sessionEntries';
import { choosingLines } from '@rtd/core/timing/laps/edits';
import { once } from 'node:events';
import { parseArgs } from 'node:util';
import { LINE_OPTIONS, LINE_USAGE, linesOf } from '../lineOptions.ts';
import { openDrive, type Drive } from '../openDrive.ts';
import { TIME_OPTIONS, TIME_USAGE, timeOf } from '../timeOptions.ts';

export const usage = `delta FILE ${LINE_USAGE} ${TIME_USAGE} [--json]\n  The delta and predicted lap that the dash showed at each row with a position.`;

type Shown = { tMs: number; lap: number; deltaMs: number; predictedMs: number };

const jsonMs = (ms: number) => (Number.isFinite(ms) ? Math.round(ms) : null);

const asJson = ({ tMs, lap, deltaMs, predictedMs }: Shown) =>
  `{"tMs":${tMs},"lap":${lap},"deltaMs":${jsonMs(deltaMs)},"predictedMs":${jsonMs(predictedMs)}}`;

const inColumns = (...cells: string[]) => cells.map((cell) => cell.padStart(11)).join('');

const asText = ({ tMs, lap, deltaMs, predictedMs }: Shown) =>
  inColumns(formatLapTime(tMs, 2), `${lap}`, formatDelta(deltaMs), formatLapTime(predictedMs, 2));

export async function run(args: string[]) {
  const options = { ...LINE_OPTIONS, ...TIME_OPTIONS, json: { type: 'boolean' } } as const;
  const { values, positionals } = parseArgs({ args, allowPositionals: true, options });
  const drive = await openDrive(positionals, linesOf(values), timeOf(values));
  if (!drive.hasPositions) throw new UserError(`${drive.name} has no GPS positions, so it has no delta.`);
  const session = { id: 'replay', startMs: drive.startMs, startedUtcMs: 0 };
  const engine = createEngine({ session, ...(await knownBeforehand(drive)) });
  const spell = values.json ? asJson : asText;

  if (!values.json) console.log(inColumns('Time', 'Lap', 'Delta', 'Predicted'));
  for await (const block of drive.blocks) {
    const { latitude, longitude } = gpsColumnsOf(block.channels);
    let text = '';
    forEachSample(block, (sample) => {
      engine.take(sample);
      if (Number.isNaN(sample.values[latitude] + sample.values[longitude])) return;
      const { deltaMs, predictedMs } = engine.prediction();
      const lap = engine.timing().currentLap?.number ?? 0;
      text += `${spell({ tMs: sample.tMs - session.startMs, lap, deltaMs, predictedMs })}\n`;
    });
    if (!process.stdout.write(text)) await once(process.stdout, 'drain');
  }
}

/** What the dash would have had as the drive began: the library, an own track, and any line that was set. */
async function knownBeforehand({ tracks, ownTracks, fixes, lines }: Drive) {
  const candidates = lines ? [] : [...ownTracks, ...(await tracks.near(atOnce(fixes.trail())))];
  return { entries: sessionEntriesOf(choosingLines(lines)), around: { candidates } };
}
