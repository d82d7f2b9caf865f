import { fileInMemory, type InputFile } from '@rtd/core/base/files';
import type { Channel } from '@rtd/core/channels/channel';
import { indexOfMeaning } from '@rtd/core/channels/meanings';
import type { SampleBlock } from '@rtd/core/channels/sample';
import { openLog } from '@rtd/core/logs/openLog';
import type { Logger } from '../logger.ts';
import { asSent, type Sampler, type Source } from './source.ts';

/** From the first stream to the first row. */
const LEAD_IN_MS = 100;
const MOST_DECIMALS = 9;
const IN_EVERY_ROW = ['Interval', 'Utc', 'ElapsedTime'];

/** Every channel of any part of the log, as last described. */
function channelsIn(blocks: SampleBlock[]): Channel[] {
  const byName = new Map(blocks.flatMap(({ channels }) => channels.map((channel) => [channel.name, channel])));
  return [...byName.values()].map((channel) => ({ ...channel, precision: Math.min(channel.precision, MOST_DECIMALS) }));
}

function* rowsAfter(fromMs: number, blocks: SampleBlock[], channels: Channel[]) {
  for (const { channels: own, columns, tMs } of blocks) {
    const ordered = channels.map(({ name }) => columns[own.findIndex((channel) => channel.name === name)]);
    for (let row = 0; row < tMs.length; row++) {
      const driveMs = LEAD_IN_MS + tMs[row];
      if (driveMs > fromMs) yield { driveMs, values: new Float64Array(ordered.map((column) => column?.[row] ?? NaN)) };
    }
  }
}

function replayInto(logger: Logger, blocks: SampleBlock[], channels: Channel[]): Sampler {
  const { time } = logger.device;
  const [latitude, interval] = [indexOfMeaning(channels, 'latitude'), indexOfMeaning(channels, 'interval')];
  // The lowest stream rate that carries every value of each channel.
  const keptFromHz = channels.map(({ name, rateHz }, index) =>
    index === latitude ? 0 : IN_EVERY_ROW.includes(name) ? Infinity : rateHz,
  );
  const rows = rowsAfter(logger.driveMs, blocks, channels);
  let next = rows.next().value;
  let lastMs = -Infinity;
  return {
    channels: channels.map(asSent),
    nextMs: () => time.driveStartMs - logger.bootWorldMs + (next?.driveMs ?? Infinity),
    take() {
      const { driveMs, values } = next!;
      const beforeMs = lastMs;
      [next, lastMs] = [rows.next().value, driveMs];
      // The log's own clock stands, unless the power was cut during the replay.
      if (interval >= 0 && logger.bootWorldMs > time.driveStartMs) values[interval] = logger.uptimeMs;
      const isDue = (periodMs: number) =>
        Math.floor(driveMs / periodMs) > Math.floor(beforeMs / periodMs) ||
        values.some((value, index) => !Number.isNaN(value) && keptFromHz[index] <= 1000 / periodMs);
      return { values, isDue };
    },
  };
}

/**
 * Plays a log once, with its own channels whatever the settings say, and then sends no more frames.
 * Rows that come faster than a stream's rate are thinned, but never one with a position.
 */
export async function replay(log: InputFile | string): Promise<Source & { durationMs: number }> {
  const opened = await openLog(typeof log === 'string' ? fileInMemory('The log', Buffer.from(log)) : log);
  const blocks = await Array.fromAsync(opened.blocks());
  const channels = channelsIn(blocks);
  return {
    durationMs: LEAD_IN_MS + (blocks.at(-1)?.tMs.at(-1) ?? 0),
    attach: (logger) => replayInto(logger, blocks, channels),
  };
}
