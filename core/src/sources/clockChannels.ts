import { perChannelList } from '../channels/channel.ts';
import { channelThatMeans } from '../channels/meanings.ts';
import type { Clocks, Frame } from './source.ts';

/**
 * Reads a source's clocks from its channels: `Interval` counts from power-on, and `Utc` is 0 until the first fix.
 * `source` is as its channels have it, so none for the logger and for a frame that is not yet merged.
 */
export function createClockReader(source?: string) {
  const columnsIn = perChannelList((channels) => {
    const own = channels.filter((channel) => channel.source === source);
    const [interval, utc] = [channelThatMeans(own, 'interval'), channelThatMeans(own, 'utc')];
    return { interval: interval ? channels.indexOf(interval) : -1, utc: utc ? channels.indexOf(utc) : -1 };
  });
  return ({ channels, values }: Pick<Frame, 'channels' | 'values'>): Clocks => {
    const { interval, utc } = columnsIn(channels);
    return {
      clockMs: Number.isFinite(values[interval]) ? values[interval] : undefined,
      gpsMs: values[utc] > 0 ? values[utc] : undefined,
    };
  };
}
