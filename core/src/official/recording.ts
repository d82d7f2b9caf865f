import { UserError } from '../base/errors.ts';
import { refuseOversize, type InputFile } from '../base/files.ts';
import { createRecordReader } from './records.ts';
import { createScoreboard } from './scoreboard.ts';

/** A day of the wordiest feed is 130 MB. */
const MOST_RECORDING_MB = 500;

/** A timing feed that was saved as text. */
export async function readRecording(file: InputFile) {
  refuseOversize(file, MOST_RECORDING_MB);
  const scoreboard = createScoreboard();
  const reader = createRecordReader(scoreboard.take);
  for await (const piece of file.read()) reader.take(piece);
  reader.endLine();
  scoreboard.settle();
  if (scoreboard.scores.runs.every(({ entrants, heartbeat }) => entrants.length === 0 && !heartbeat)) {
    throw new UserError(`${file.name} is not an RMonitor timing feed. If it is compressed, unpack it first.`);
  }
  return { runs: scoreboard.scores.runs, damagedLines: reader.counts.damaged };
}
