import { intersection, union, uniq } from 'es-toolkit';
import { isRealDate } from '../../base/dates.ts';
import { perChannelList, sentNameOf, type Channel } from '../../channels/channel.ts';
import { indexOfMeaning, meaningOf, plainName, type Meaning } from '../../channels/meanings.ts';
import type { SampleBlock } from '../../channels/sample.ts';
import type { Gap } from '../../sessions/gaps.ts';

/** The liveliest first. After these comes any channel that has one name in both. */
const TELLING: Meaning[] = ['rpm', 'speed', 'throttle', 'steering', 'brake', 'lateralG', 'longitudinalG'];
const MOST_COMPARED = 5;
const FINEST_MS = { compared: 20, place: 200, clock: 1000 };
const LONGEST_HOLE_MS = 2500;

export interface Series {
  tMs: number[];
  values: number[];
}

/** As much of a file or a session as it takes to line it up with another. */
export interface Outline {
  startMs: number;
  endMs: number;
  gaps: readonly Gap[];
  channels: readonly Channel[];
  /** Each is that clock's reading less the outline's own. The first is empty without satellite time. */
  satellite: Series;
  interval: Series;
  lat: Series;
  lon: Series;
  compared: Map<string, Series & { name: string }>;
}

const keyOf = (channel: Channel) => {
  const meaning = meaningOf(channel);
  return meaning ? TELLING.find((telling) => telling === meaning) : plainName(sentNameOf(channel));
};

/** What to compare, of the channels that two or more of these lists have. */
export function sharedKeys(lists: readonly (readonly Channel[])[]) {
  const keys = lists.flatMap((channels) => uniq(channels.flatMap((channel) => keyOf(channel) || [])));
  const seen = new Set<string>();
  const shared = keys.filter((key) => seen.has(key) || !seen.add(key));
  return union(intersection<string>(TELLING, shared), shared).slice(0, MOST_COMPARED);
}

export const emptySeries = (): Series => ({ tMs: [], values: [] });

function extend(series: Series, tMs: Float64Array, everyMs: number, valueAt: (row: number) => number) {
  let dueMs = (series.tMs.at(-1) ?? -Infinity) + everyMs;
  for (let row = 0; row < tMs.length; row++) {
    const value = tMs[row] >= dueMs ? valueAt(row) : NaN;
    if (Number.isNaN(value)) continue;
    series.tMs.push(tMs[row]);
    series.values.push(value);
    dueMs = tMs[row] + everyMs;
  }
}

/** `zeroUtcMs` is the satellite time at 0 on the blocks' clock, for a format that has no channel for it. */
export async function outlineOf(blocks: AsyncIterable<SampleBlock>, keys: readonly string[], zeroUtcMs = () => NaN) {
  const outline: Outline = {
    ...{ startMs: NaN, endMs: NaN, gaps: [], channels: [], compared: new Map() },
    ...{ satellite: emptySeries(), interval: emptySeries(), lat: emptySeries(), lon: emptySeries() },
  };
  const columnsOf = perChannelList((channels) =>
    keys.map((key) =>
      TELLING.includes(key as Meaning)
        ? indexOfMeaning(channels, key as Meaning)
        : channels.findIndex((channel) => keyOf(channel) === key),
    ),
  );
  for await (const { channels, tMs, columns } of blocks) {
    if (Number.isNaN(outline.startMs)) outline.startMs = tMs[0];
    Object.assign(outline, { channels, endMs: tMs[tMs.length - 1] });
    const [utc, interval, lat, lon] = (['utc', 'interval', 'latitude', 'longitude'] as const).map(
      (meaning) => columns[indexOfMeaning(channels, meaning)] as Float64Array | undefined,
    );
    const zeroMs = zeroUtcMs();
    extend(outline.satellite, tMs, FINEST_MS.clock, (row) =>
      utc && isRealDate(utc[row]) ? utc[row] - tMs[row] : utc ? NaN : zeroMs,
    );
    if (interval) extend(outline.interval, tMs, FINEST_MS.clock, (row) => interval[row] - tMs[row]);
    if (lat && lon) {
      const isFix = (row: number) => Math.abs(lat[row]) + Math.abs(lon[row]) > 0;
      extend(outline.lat, tMs, FINEST_MS.place, (row) => (isFix(row) ? lat[row] : NaN));
      extend(outline.lon, tMs, FINEST_MS.place, (row) => (isFix(row) ? lon[row] : NaN));
    }
    columnsOf(channels).forEach((column, index) => {
      if (column < 0) return;
      const series = outline.compared.get(keys[index]) ?? { ...emptySeries(), name: channels[column].name };
      outline.compared.set(keys[index], series);
      extend(series, tMs, FINEST_MS.compared, (row) => columns[column][row]);
    });
  }
  return outline;
}

/** The index of the first at or after the moment, or of the last. */
export function indexAt(timesMs: readonly number[], atMs: number) {
  let [low, high] = [0, timesMs.length - 1];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (timesMs[middle] < atMs) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** NaN outside the series, and in a hole. */
export function valueAt({ tMs, values }: Series, atMs: number) {
  const to = indexAt(tMs, atMs);
  if (tMs[to] === atMs) return values[to];
  const stepMs = tMs[to] - tMs[to - 1];
  if (!(stepMs <= LONGEST_HOLE_MS) || atMs > tMs[to]) return NaN;
  return values[to] - ((values[to] - values[to - 1]) * (tMs[to] - atMs)) / stepMs;
}
