import { clamp, range, sumBy } from 'es-toolkit';
import type { Channel } from '../../../channels/channel.ts';
import { meaningOf } from '../../../channels/meanings.ts';
import type { SampleBlock, Span } from '../../../channels/sample.ts';
import { POSITION_DECIMALS } from '../../native/floats.ts';

/** How a channel is written: whole numbers of this size, at an even rate. */
export interface LdColumn {
  channel: Channel;
  rateHz: number;
  size: 2 | 4;
  decimals: number;
}

/** The format has no empty cell, so a longer pause begins another file. */
const LONGEST_HELD_MS = 60_000;
/** Between one channel's samples. A longer step says nothing of its rate. */
const LONGEST_STEP_MS = 2000;
const MOST_HZ = 1000;
const MOST_DECIMALS = 9;

interface Seen {
  largest: number;
  lastMs: number;
  steps: number;
  steppedMs: number;
}

function note(seen: Seen, tMs: Float64Array, values: Float64Array) {
  for (let row = 0; row < tMs.length; row++) {
    if (!Number.isFinite(values[row])) continue;
    seen.largest = Math.max(seen.largest, Math.abs(values[row]));
    if (tMs[row] - seen.lastMs <= LONGEST_STEP_MS) {
      seen.steps++;
      seen.steppedMs += tMs[row] - seen.lastMs;
    }
    seen.lastMs = tMs[row];
  }
}

function columnOf(channel: Channel, { largest, steps, steppedMs }: Seen): LdColumn {
  const meaning = meaningOf(channel);
  const isPosition = meaning === 'latitude' || meaning === 'longitude';
  let decimals = Math.min(channel.precision, isPosition ? POSITION_DECIMALS : MOST_DECIMALS);
  while (largest * 10 ** decimals >= 2 ** 31 - 1) decimals--;
  // A recording over a link has fewer samples than its channel states, and a file's first rows may have had fewer.
  const seenHz = (1000 * steps) / steppedMs || 0;
  const rateHz = Math.abs(seenHz / channel.rateHz - 1) < 0.1 ? channel.rateHz : seenHz;
  const size = largest * 10 ** decimals < 2 ** 15 - 1 ? 2 : 4;
  return { channel, rateHz: clamp(Math.round(rateHz), 1, MOST_HZ), size, decimals };
}

const isClock = (channel: Channel) => meaningOf(channel) === 'utc' || meaningOf(channel) === 'interval';

/** A stretch of time with no long pause in it. */
interface Unbroken extends Required<Span> {
  seen: Seen[];
}

async function findUnbroken(blocks: AsyncIterable<SampleBlock>) {
  const found: Unbroken[] = [];
  for await (const { tMs, columns } of blocks) {
    for (let from = 0, to = 1; from < tMs.length; from = to++) {
      while (to < tMs.length && tMs[to] - tMs[to - 1] <= LONGEST_HELD_MS) to++;
      if (tMs[from] - (found.at(-1)?.toMs ?? -Infinity) > LONGEST_HELD_MS) {
        const seen = columns.map(() => ({ largest: 0, lastMs: -Infinity, steps: 0, steppedMs: 0 }));
        found.push({ fromMs: tMs[from], toMs: NaN, seen });
      }
      const last = found.at(-1)!;
      last.toMs = tMs[to - 1];
      columns.forEach((values, index) => note(last.seen[index], tMs.subarray(from, to), values.subarray(from, to)));
    }
  }
  return found;
}

/** From one look at all the samples: the stretch of time that each file holds, and the channels with values in it. */
export async function planLd(
  channels: readonly Channel[],
  blocksBySpan: AsyncIterable<SampleBlock>[],
  mostBytes: number,
) {
  const unbroken: Unbroken[] = [];
  for (const blocks of blocksBySpan) unbroken.push(...(await findUnbroken(blocks)));
  return unbroken.flatMap(({ fromMs, toMs, seen }) => {
    const columns = channels.flatMap((channel, index) =>
      seen[index].lastMs === -Infinity || isClock(channel) ? [] : columnOf(channel, seen[index]),
    );
    if (columns.length === 0) return [];
    const longestMs =
      1000 * Math.max(1, Math.floor(mostBytes / sumBy(columns, ({ rateHz, size }) => rateHz * size)) - 1);
    const spanFrom = (atMs: number) => ({ fromMs: atMs, toMs: Math.min(toMs, atMs + longestMs - 1) });
    return range(fromMs, toMs + 1, longestMs).map((atMs) => ({ span: spanFrom(atMs), columns }));
  });
}

export const countIn = ({ rateHz }: LdColumn, { fromMs, toMs }: Required<Span>) =>
  Math.floor(((toMs - fromMs + 0.5) * rateHz) / 1000) + 1;
