import { sumBy } from 'es-toolkit';
import type { Channel } from './channel.ts';
import type { SampleBlock, Span, Trace } from './sample.ts';
import { converter } from './units.ts';

/** Those that exist, in the order of `names`. */
export function channelsNamed(channels: readonly Channel[], names: readonly string[]): Channel[] {
  return names.flatMap((name) => channels.find((channel) => channel.name === name) ?? []);
}

/** One channel for each name, in the units that it first had and the finest precision and rate that it ever had. */
export function mergeChannelLists(lists: Iterable<readonly Channel[]>): Channel[] {
  const merged = new Map<string, Channel>();
  for (const list of lists) {
    for (const channel of list) {
      const known = merged.get(channel.name) ?? channel;
      merged.set(channel.name, {
        ...known,
        precision: Math.max(known.precision, channel.precision),
        ...(channel.shownPrecision !== undefined && { shownPrecision: channel.shownPrecision }),
        rateHz: Math.max(known.rateHz, channel.rateHz),
      });
    }
  }
  return [...merged.values()];
}

/** The block's values for one of the session's channels, converted if the block has them in other units. */
export function columnFor({ channels, columns }: SampleBlock, { name, units }: Channel): Float64Array | undefined {
  const index = channels.findIndex((channel) => channel.name === name);
  const convert = index >= 0 && channels[index].units !== units && converter(channels[index].units, units);
  return convert ? columns[index].map(convert) : columns[index];
}

/** Shares the block's memory. */
export function sliceBlock({ channels, tMs, columns }: SampleBlock, fromRow: number, toRow?: number): SampleBlock {
  const cut = (values: Float64Array) => values.subarray(fromRow, toRow);
  return { channels, tMs: cut(tMs), columns: columns.map(cut) };
}

export function blockWithin(block: SampleBlock, { fromMs = -Infinity, toMs = Infinity }: Span): SampleBlock {
  let [from, to] = [0, block.tMs.length];
  while (from < to && block.tMs[from] < fromMs) from++;
  while (from < to && block.tMs[to - 1] > toMs) to--;
  return sliceBlock(block, from, to);
}

/** The blocks must share one channel list. */
export function joinBlocks(blocks: readonly SampleBlock[]): SampleBlock {
  if (blocks.length === 1) return blocks[0];
  const { channels } = blocks[0];
  return {
    channels,
    tMs: concat(blocks.map(({ tMs }) => tMs)),
    columns: channels.map((_, index) => concat(blocks.map(({ columns }) => columns[index]))),
  };
}

function withoutBlanks(rowsMs: Float64Array, column: Float64Array) {
  let count = 0;
  for (let row = 0; row < column.length; row++) if (!Number.isNaN(column[row])) count++;
  if (count === column.length) return [rowsMs, column];
  const [tMs, values] = [new Float64Array(count), new Float64Array(count)];
  for (let row = 0, at = 0; at < count; row++) {
    if (Number.isNaN(column[row])) continue;
    tMs[at] = rowsMs[row];
    values[at++] = column[row];
  }
  return [tMs, values];
}

export async function tracesOf(
  blocks: AsyncIterable<SampleBlock> | Iterable<SampleBlock>,
  channels: readonly Channel[],
): Promise<Trace[]> {
  const parts = channels.map((channel) => ({ channel, tMs: [] as Float64Array[], values: [] as Float64Array[] }));
  for await (const block of blocks) {
    for (const part of parts) {
      const column = columnFor(block, part.channel);
      if (!column) continue;
      const [tMs, values] = withoutBlanks(block.tMs, column);
      part.tMs.push(tMs);
      part.values.push(values);
    }
  }
  return parts.map(({ channel, tMs, values }) => ({ channel, tMs: concat(tMs), values: concat(values) }));
}

/** A lone part is not copied. */
export function concat(parts: readonly Float64Array[]): Float64Array {
  if (parts.length === 1) return parts[0];
  const whole = new Float64Array(sumBy(parts, ({ length }) => length));
  let at = 0;
  for (const part of parts) {
    whole.set(part, at);
    at += part.length;
  }
  return whole;
}
