import { mapValues, sortBy } from 'es-toolkit';
import { z } from 'zod';
import { throwIfCancelled } from '../base/errors.ts';
import type { Channel } from '../channels/channel.ts';
import type { Span } from '../channels/sample.ts';
import type { SampleReader } from '../sessions/session.ts';
import { inPieces } from './longStretch.ts';
import { brokenAtGaps, type Series } from './series.ts';
import { forEachHeld } from './spread.ts';

interface About {
  /** For a column's heading. */
  short: string;
  title: string;
  /** A `level` is a value of the channel, and a `difference` lies between two of them. */
  kind: 'level' | 'difference' | 'seconds';
  /** It needs the time spent at each value, which takes longer to count. */
  share?: number;
}

/** The keys are stored in users' reports. All are weighted by time. */
export const STATISTICS = {
  min: { short: 'min', title: 'Lowest', kind: 'level' },
  low: { short: '5%', title: 'Below this for 5% of the time', kind: 'level', share: 0.05 },
  mean: { short: 'mean', title: 'Mean', kind: 'level' },
  median: { short: 'median', title: 'Median', kind: 'level', share: 0.5 },
  high: { short: '95%', title: 'Below this for 95% of the time', kind: 'level', share: 0.95 },
  max: { short: 'max', title: 'Highest', kind: 'level' },
  range: { short: 'range', title: 'From lowest to highest', kind: 'difference' },
  deviation: { short: 'st dev', title: 'Standard deviation', kind: 'difference' },
  start: { short: 'start', title: 'First value', kind: 'level' },
  end: { short: 'end', title: 'Last value', kind: 'level' },
  change: { short: 'change', title: 'From first to last', kind: 'difference' },
  time: { short: 'time s', title: 'Time with a value, or within the limit', kind: 'seconds' },
} satisfies Record<string, About>;

export type Statistic = keyof typeof STATISTICS;
export const STATISTIC_NAMES = Object.keys(STATISTICS) as Statistic[];
export const statisticSchema = z.enum(STATISTIC_NAMES);

export const isPercentile = (statistic: Statistic) => 'share' in STATISTICS[statistic];

/** In the channel's own units, with the moment that shows it. */
export interface Figure {
  value: number;
  atMs: number;
}

export type Figures = Record<Statistic, Figure>;

const FINEST_DECIMALS = 4;

/** Takes a series against time in pieces. Percentiles are NaN unless it is told to how many decimals to count them. */
function createTally(decimals?: number) {
  const [lowest, highest] = [Infinity, -Infinity].map((value) => ({ value, atMs: NaN }));
  const [first, last] = [NaN, NaN].map((value) => ({ value, atMs: NaN }));
  const scale = 10 ** Math.min(decimals ?? NaN, FINEST_DECIMALS);
  const spentMs = new Map<number, number>();
  let [totalMs, area, squares] = [0, 0, 0];

  function note(value: number, heldMs: number, atMs: number) {
    if (Number.isNaN(first.value)) Object.assign(first, { value, atMs });
    if (value < lowest.value) Object.assign(lowest, { value, atMs });
    if (value > highest.value) Object.assign(highest, { value, atMs });
    last.value = value;
    last.atMs = atMs;
    // Counted from the first value, or the squares of a large one would swallow its spread.
    const offset = value - first.value;
    totalMs += heldMs;
    area += offset * heldMs;
    squares += offset * offset * heldMs;
    if (decimals === undefined) return;
    const step = Math.round(value * scale);
    spentMs.set(step, (spentMs.get(step) ?? 0) + heldMs);
  }

  function figures(): Figures | null {
    if (Number.isNaN(first.value)) return null;
    const inOrder = sortBy([...spentMs], [([step]) => step]);
    function below(share: number) {
      let leftMs = share * totalMs;
      return (inOrder.find(([, heldMs]) => (leftMs -= heldMs) <= 0)?.[0] ?? NaN) / scale;
    }
    const ofAll = {
      mean: first.value + area / totalMs,
      deviation: Math.sqrt(Math.max(0, squares / totalMs - (area / totalMs) ** 2)),
      low: below(STATISTICS.low.share),
      median: below(STATISTICS.median.share),
      high: below(STATISTICS.high.share),
      range: highest.value - lowest.value,
      change: last.value - first.value,
      time: totalMs / 1000,
    };
    const fromStart = mapValues(ofAll, (value) => ({ value, atMs: first.atMs }));
    return { ...fromStart, min: lowest, max: highest, start: first, end: last };
  }

  return { add: (piece: Series) => forEachHeld(piece, note), figures };
}

/** No figure is finite where there were no values. */
export function summarised(figures: Figures | null) {
  return {
    min: figures?.min.value ?? Infinity,
    mean: figures?.mean.value ?? NaN,
    max: figures?.max.value ?? -Infinity,
  };
}

export function summaryOf(series: Series) {
  const tally = createTally();
  tally.add(series);
  return summarised(tally.figures());
}

interface Counting {
  withPercentiles?: boolean;
  signal?: AbortSignal;
}

/** Each channel's, through a span of any length and in bounded memory. Null for one that has no values there. */
export async function readFigures(
  reader: SampleReader,
  sessionId: string,
  span: Required<Span>,
  channels: readonly Channel[],
  { withPercentiles, signal }: Counting = {},
) {
  const tallies = new Map(
    channels.map(({ name, precision }) => [name, createTally(withPercentiles ? precision : undefined)]),
  );
  for await (const pieces of inPieces(reader, sessionId, [...tallies.keys()], span)) {
    throwIfCancelled(signal);
    for (const piece of pieces) tallies.get(piece.channel.name)!.add(brokenAtGaps(piece));
  }
  return channels.map(({ name }) => tallies.get(name)!.figures());
}
