import { uniqBy } from 'es-toolkit';
import { throwIfCancelled } from '../base/errors.ts';
import { concat, tracesOf } from '../channels/blocks.ts';
import { isMath, type Channel } from '../channels/channel.ts';
import type { SampleBlock, Span, Trace } from '../channels/sample.ts';
import { sizeOf, type Range } from '../channels/scale.ts';
import { isLimited } from '../math/limit.ts';
import type { SampleReader } from '../sessions/session.ts';
import { countBelow, longestStepOf, seriesOf, type Series } from './series.ts';
import type { Signal, Stretch } from './stretch.ts';

/** A channel with more samples than this is never held whole. */
const MOST_POINTS = 150_000;
const USUAL_RATE_HZ = 50;
const PIECE_MS = 5 * 60_000;
/** Enough to tell a channel's period from a gap: this long, or this many samples of each. */
const SHORTEST_PIECE_MS = 45_000;
const FEWEST_IN_PIECE = 100;
const BUCKETS = 32_768;
/** Buckets in view that still leave one to each pixel. */
const FEWEST_IN_VIEW = 2048;
const MOMENTS = 100_000;
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;
const AROUND_CURSOR_MS = 30_000;

export function isLong({ isWhole, timeMs }: Stretch, channels: readonly Channel[]): boolean {
  const rateHz = Math.max(USUAL_RATE_HZ, ...channels.map((channel) => channel.rateHz));
  return Boolean(isWhole) && (rateHz * timeMs) / 1000 > MOST_POINTS;
}

/** The span's traces a few minutes at a time. No sample comes twice. */
export async function* inPieces(reader: SampleReader, sessionId: string, names: string[], span: Required<Span>) {
  for (let fromMs = Math.ceil(span.fromMs); fromMs <= span.toMs; fromMs += PIECE_MS) {
    yield await reader.traces(sessionId, names, { fromMs, toMs: Math.min(span.toMs, fromMs + PIECE_MS - 1) });
  }
}

/** The same with far less copying, for recorded channels. A block cannot tell a math channel's gaps from its pauses. */
async function* recordedPieces(reader: SampleReader, sessionId: string, channels: readonly Channel[], span: Span) {
  let blocks: SampleBlock[] = [];
  for await (const block of reader.blocks(
    sessionId,
    span,
    channels.map(({ name }) => name),
  )) {
    blocks.push(block);
    const alone = blocks.length === 1 ? await tracesOf(blocks, channels) : undefined;
    const isDense = alone?.every(({ tMs }) => tMs.length >= FEWEST_IN_PIECE);
    if (!isDense && block.tMs[block.tMs.length - 1] - blocks[0].tMs[0] < SHORTEST_PIECE_MS) continue;
    yield alone ?? (await tracesOf(blocks, channels));
    blocks = [];
  }
  yield await tracesOf(blocks, channels);
}

/** Boils one channel's pieces down to a series against time into the stretch. */
type Reducer = (part: Range, startMs: number) => { add(piece: Trace): void; finish(): Series };

/** For drawing: each bucket's first, lowest, highest and last sample, and its gaps. With room, that is every sample. */
export const outlining: Reducer = (part, startMs) => {
  const bucketMs = sizeOf(part) / BUCKETS;
  const pieces: Series[] = [];
  let lastMs = NaN;

  function add({ tMs, values }: Trace) {
    const longestStepMs = longestStepOf(tMs);
    const [x, y]: number[][] = [[], []];
    function keep(atMs: number, value: number) {
      x.push(atMs - startMs);
      y.push(value);
    }
    for (let first = 0, end = 0; first < tMs.length; first = end) {
      if (tMs[first] - lastMs > longestStepMs) keep((tMs[first] + lastMs) / 2, NaN);
      do end++;
      while (end < tMs.length && tMs[end] < tMs[first] + bucketMs && tMs[end] - tMs[end - 1] <= longestStepMs);
      for (const index of tellingIndexes(values, first, end)) keep(tMs[index], values[index]);
      lastMs = tMs[end - 1];
    }
    pieces.push(seriesOf(x, y));
  }

  return { add, finish: () => ({ x: concat(pieces.map(({ x }) => x)), y: concat(pieces.map(({ y }) => y)) }) };
};

function tellingIndexes(values: Float64Array, first: number, end: number) {
  let [low, high, gap] = [first, first, first];
  for (let index = first + 1; index < end; index++) {
    if (Number.isNaN(values[index])) {
      gap = index;
      continue;
    }
    if (!(values[index] >= values[low])) low = index;
    if (!(values[index] <= values[high])) high = index;
  }
  return [first, low, high, gap, end - 1].sort((a, b) => a - b).filter((index, at, all) => index !== all[at - 1]);
}

/**
 * For counting and pairing, which an outline's extremes would bias: what the channel read at a spread of moments. They
 * are the same for every channel, and uneven, so that they fall into step with no lap or vibration.
 */
export const sampling: Reducer = (part, startMs) => {
  const stepMs = sizeOf(part) / MOMENTS;
  const x = new Float64Array(MOMENTS).map((_, at) => part.from + stepMs * (at + ((at * GOLDEN_RATIO) % 1)));
  const y = new Float64Array(MOMENTS).fill(NaN);

  function add({ tMs, values }: Trace) {
    const longestStepMs = longestStepOf(tMs);
    const untilMs = tMs[tMs.length - 1] + longestStepMs - startMs;
    for (let moment = countBelow(x, tMs[0] - startMs), index = 0; moment < MOMENTS && x[moment] <= untilMs; moment++) {
      while (index + 1 < tMs.length && tMs[index + 1] - startMs <= x[moment]) index++;
      y[moment] = x[moment] + startMs - tMs[index] <= longestStepMs ? values[index] : NaN;
    }
  }

  return { add, finish: () => ({ x, y }) };
};

export interface Reduction {
  reducer: Reducer;
  /** In time into the stretch. All of it by default. */
  part?: Range;
  signal?: AbortSignal;
}

/** These channels of a whole session, in memory that does not grow with its length. */
export async function readReduced(
  reader: SampleReader,
  { sessionId, startMs, timeMs }: Stretch,
  channels: readonly Channel[],
  { reducer, part = { from: 0, to: timeMs }, signal }: Reduction,
): Promise<Signal[]> {
  const reducers = new Map(channels.map(({ name }) => [name, reducer(part, startMs)]));
  const span = { fromMs: startMs + part.from, toMs: startMs + Math.min(part.to, timeMs) };
  const all =
    channels.some(isMath) || isLimited(reader)
      ? inPieces(reader, sessionId, [...reducers.keys()], span)
      : recordedPieces(
          reader,
          sessionId,
          uniqBy(channels, ({ name }) => name),
          span,
        );
  for await (const pieces of all) {
    throwIfCancelled(signal);
    for (const piece of pieces) reducers.get(piece.channel.name)!.add(piece);
  }
  return channels.map((channel) => ({ channel, ...reducers.get(channel.name)!.finish() }));
}

/** What to read more finely for this view, with room to pan. Undefined while the whole outline is fine enough. */
export function partInView({ timeMs }: Stretch, window: Range): Range | undefined {
  if (sizeOf(window) * BUCKETS >= FEWEST_IN_VIEW) return undefined;
  const stepMs = timeMs * 2 ** Math.ceil(Math.log2(sizeOf(window)));
  const first = Math.floor((window.from * timeMs) / stepMs);
  return { from: Math.max(0, first - 0.5) * stepMs, to: (first + 2.5) * stepMs };
}

/** What to read for exact values at the cursor, with room to play on. */
export function partAtCursor(elapsedMs: number): Range {
  const step = Math.floor(elapsedMs / AROUND_CURSOR_MS);
  return { from: Math.max(0, step - 1) * AROUND_CURSOR_MS, to: (step + 2) * AROUND_CURSOR_MS };
}
