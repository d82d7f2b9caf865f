import type { Channel } from './channel.ts';

/** The channels that had a new value at one moment. */
export interface Sample {
  /** Whole milliseconds on the session clock, which never steps back. A session starts at its own `startMs`. */
  tMs: number;
  /** The same array until the channel list changes. */
  channels: readonly Channel[];
  /** One per channel; NaN where there is no new value. */
  values: Float64Array;
  /** Set where corrections have been laid over it. */
  sent?: Sample;
  /** Set where one position and speed have been chosen: the same, corrected, with each source's own. */
  apart?: Sample;
}

/** What is recorded and streamed. */
export const asSent = (sample: Sample) => sample.sent ?? sample;

/** Consecutive samples of one channel list, by column. */
export interface SampleBlock {
  channels: readonly Channel[];
  tMs: Float64Array;
  /** One per channel, as long as `tMs`; NaN where there is no new value. */
  columns: Float64Array[];
}

/** One channel's values, at the times it had them. */
export interface Trace {
  channel: Channel;
  tMs: Float64Array;
  values: Float64Array;
}

/** Both ends are included, and either may be left open. */
export interface Span {
  fromMs?: number;
  toMs?: number;
}

/** The samples must share one channel list. */
export function blockOf(samples: readonly Sample[]): SampleBlock {
  const { channels } = samples[0];
  const tMs = new Float64Array(samples.length);
  const columns = channels.map(() => new Float64Array(samples.length));
  samples.forEach(({ tMs: atMs, values }, row) => {
    tMs[row] = atMs;
    for (let column = 0; column < columns.length; column++) columns[column][row] = values[column];
  });
  return { channels, tMs, columns };
}

/** One block for each run of samples with the same channel list. */
export function blocksOf(samples: readonly Sample[]): SampleBlock[] {
  const blocks: SampleBlock[] = [];
  for (let from = 0, to = 1; from < samples.length; to++) {
    if (samples[to]?.channels === samples[from].channels) continue;
    blocks.push(blockOf(samples.slice(from, to)));
    from = to;
  }
  return blocks;
}

/** Hands over the same object each time: copy whatever you keep. */
export function forEachSample({ channels, tMs, columns }: SampleBlock, visit: (sample: Sample) => void) {
  const values = new Float64Array(channels.length);
  const sample: Sample = { tMs: 0, channels, values };
  for (let row = 0; row < tMs.length; row++) {
    sample.tMs = tMs[row];
    for (let column = 0; column < columns.length; column++) values[column] = columns[column][row];
    visit(sample);
  }
}
