import type { Channel } from '../channels/channel.ts';
import type { Sample } from '../channels/sample.ts';
import { createChannelList } from './channelList.ts';

export interface MergeOptions {
  /** The best first. A source is then known by its place here, its rank. */
  sourceIds: readonly string[];
  /** What the session already holds, so that each source keeps its names. */
  earlierChannels?: readonly Channel[];
  onSample(sample: Sample): void;
}

interface Part {
  rank: number;
  sample: Sample;
}

/**
 * Makes one run of samples, in order and under one channel list, from those of several sources that are already on the
 * session clock. Those of the same millisecond become one sample.
 */
export function createMerge({ sourceIds, earlierChannels = [], onSample }: MergeOptions) {
  const list = createChannelList(sourceIds, earlierChannels);
  const sources = sourceIds.map((_, rank) => ({ rank, queue: [] as Sample[], lastMs: -Infinity }));
  let releasedMs = -Infinity;

  function spread(parts: Part[]) {
    const values = new Float64Array(list.channels().length).fill(NaN);
    for (const { rank, sample } of parts) values.set(sample.values, list.firstColumnOf(rank));
    return values;
  }

  function join(parts: Part[]): Sample {
    for (const { rank, sample } of parts) list.take(rank, sample.channels);
    const channels = list.channels();
    const [{ sample: first }] = parts;
    return { tMs: first.tMs, channels, values: first.values.length === channels.length ? first.values : spread(parts) };
  }

  function handOn(parts: Part[]) {
    releasedMs = parts[0].sample.tMs;
    onSample(join(parts));
  }

  function earliestMs(rank: number) {
    const { lastMs } = sources[rank];
    return releasedMs > lastMs ? releasedMs + 1 : lastMs;
  }

  const nextMs = () => Math.min(...sources.map(({ queue }) => queue[0]?.tMs ?? Infinity));

  return {
    /** The first moment at which this source can still add a sample. */
    earliestMs,
    nameAfresh: list.nameAfresh,

    /** One source's sample under the whole channel list, outside the run. */
    widen: (rank: number, sample: Sample) => join([{ rank, sample }]),

    /** The same of its latest, if that is waiting and brings no new channels. */
    latestWaiting(rank: number) {
      const sample = sources[rank].queue.at(-1);
      return sample && list.holds(rank, sample.channels) ? join([{ rank, sample }]) : undefined;
    },

    /** For a source that is alone, with nothing waiting. */
    pass(rank: number, sample: Sample) {
      sources[rank].lastMs = sample.tMs;
      handOn([{ rank, sample }]);
    },

    add(rank: number, sample: Sample) {
      if (sample.tMs < earliestMs(rank)) throw new RangeError('Samples must be merged in time order.');
      sources[rank].lastMs = sample.tMs;
      sources[rank].queue.push(sample);
    },

    /** Hands on every sample up to this moment, which is included. */
    release(untilMs: number) {
      for (let tMs = nextMs(); tMs <= untilMs && tMs < Infinity; tMs = nextMs()) {
        const due = sources.filter(({ queue }) => queue[0]?.tMs === tMs);
        handOn(due.map(({ rank, queue }) => ({ rank, sample: queue.shift()! })));
      }
    },
  };
}
