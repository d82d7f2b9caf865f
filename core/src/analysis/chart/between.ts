import { concat } from '../../channels/blocks.ts';
import type { Channel } from '../../channels/channel.ts';
import type { Range } from '../../channels/scale.ts';
import type { SampleReader } from '../../sessions/session.ts';
import { cut, valueAt, type Series } from '../series.ts';
import { readFigures, summarised, summaryOf } from '../statistics.ts';
import { readSignals, type Stretch } from '../stretch.ts';

/** A channel from one cursor to the other. No figure is finite where it has no values. */
export interface Between {
  first: number;
  last: number;
  min: number;
  /** Weighted by time. */
  mean: number;
  max: number;
}

/** Of a series against time. */
export function betweenOf(series: Series, during: Range): Between {
  const part = cut(series, during);
  const [first, last] = [valueAt(series, during.from), valueAt(series, during.to)];
  // A value is held until the next. The one at the end is given twice, so that it is held for no time.
  const { min, mean, max } = summaryOf({
    x: concat([part.x, part.x.subarray(-1)]),
    y: concat([part.y, part.y.subarray(-1)]),
  });
  return { first, last, min, mean: during.to > during.from ? mean : first, max };
}

/** The same for each channel of a session that is too long to hold, in the channel's own units. */
export async function readBetween(
  reader: SampleReader,
  whole: Stretch,
  channels: readonly Channel[],
  during: Range,
  signal?: AbortSignal,
): Promise<Between[]> {
  const names = channels.map(({ name }) => name);
  const [fromMs, toMs] = [whole.startMs + during.from, whole.startMs + during.to];
  const readAt = (startMs: number) => readSignals(reader, { ...whole, startMs, endMs: startMs + 1, timeMs: 1 }, names);
  const [firsts, lasts] = [await readAt(fromMs), await readAt(toMs)];
  const figures = await readFigures(reader, whole.sessionId, { fromMs, toMs }, channels, { signal });
  return names.map((_, index) => ({
    first: firsts[index]?.y[0] ?? NaN,
    last: lasts[index]?.y[0] ?? NaN,
    ...summarised(figures[index]),
  }));
}
