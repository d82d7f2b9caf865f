import { UserError } from '../../base/errors.ts';
import type { InputFile } from '../../base/files.ts';
import { giveWay, type Pacing } from '../../base/giveWay.ts';
import { MOST_CELLS, MOST_HELD_SAMPLES, refuseTooManyChannels } from '../limits.ts';
import type { Column } from '../reading/rowBuffer.ts';
import { Spread } from './floats.ts';
import type { NativeFormat, NativeNotes, Run, Stream } from './reader.ts';

/** What must be known of a whole file before its first row can be made. */
export interface Survey {
  /** In the order of their first runs. */
  columns: (Column & { precision: number })[];
  notes: NativeNotes;
  /** For each batch, the time before which no later batch has a sample. */
  wholeBeforeMs: number[];
  fromMs: number;
  toMs: number;
  /** Of a file that is small enough to need no second reading. */
  batches?: Run[][];
}

interface Tally {
  count: number;
  fromMs: number;
  toMs: number;
  spread: Spread;
}

export async function surveyFile(format: NativeFormat, file: InputFile, pacing?: Pacing): Promise<Survey> {
  const notes: NativeNotes = { crossingsMs: [], remarks: [] };
  const tallies = new Map<Stream, Tally>();
  const earliestMs: number[] = [];
  let batches: Run[][] | undefined = [];
  let [samples, mostInOne, toMs] = [0, 0, -Infinity];

  for await (const batch of format.read(file, notes, pacing)) {
    for (const { stream, tMs, values } of batch) {
      const tally = tallies.get(stream) ?? { count: 0, fromMs: tMs[0], toMs: 0, spread: new Spread() };
      tallies.set(stream, tally);
      tally.count += tMs.length;
      tally.toMs = tMs[tMs.length - 1];
      if (stream.floatDigits) tally.spread.add(values);
      [samples, mostInOne, toMs] = [samples + tMs.length, Math.max(mostInOne, tally.count), Math.max(toMs, tally.toMs)];
      if (pacing) await giveWay(pacing);
    }
    refuseTooManyChannels(tallies.size);
    if (mostInOne * tallies.size > MOST_CELLS) throw new UserError('It has more samples than a session can hold.');
    earliestMs.push(Math.min(...batch.map(({ tMs }) => tMs[0])));
    if (samples > MOST_HELD_SAMPLES) batches = undefined;
    batches?.push(batch);
  }
  if (samples === 0) throw new UserError('It holds no samples.');

  let fromMs = Infinity;
  const wholeBeforeMs = earliestMs.map(() => 0);
  for (let index = earliestMs.length - 1; index >= 0; index--) {
    wholeBeforeMs[index] = fromMs;
    fromMs = Math.min(fromMs, earliestMs[index]);
  }
  return { columns: [...tallies].map(columnOf), notes, wholeBeforeMs, fromMs, toMs, batches };
}

function columnOf([stream, { count, fromMs, toMs, spread }]: [Stream, Tally]) {
  const { name, units, floatDigits, precision = 0 } = stream;
  const meanHz = (1000 * (count - 1)) / (toMs - fromMs) || 0;
  const rateHz = stream.rateHz || (meanHz >= 1 ? Math.round(meanHz) : Number(meanHz.toPrecision(2)));
  return { name, units, rateHz, precision: floatDigits ? spread.decimalsFor(stream) : precision };
}
