import type { Channel } from '../channels/channel.ts';
import { displayOf, UNIT_SYSTEMS } from '../channels/display.ts';
import type { Readings } from '../channels/readings.ts';
import { TIMING_CHANNELS } from './channels.ts';

const { delta, predicted, best } = TIMING_CHANNELS;

/** What an event that bans timing forbids. Pit, stint and race clocks are not lap timing. */
export const isLapTiming = (channel: Channel) =>
  channel.shownAs !== 'clock' && displayOf(channel, UNIT_SYSTEMS.metric).isTime;

/** A gap that reads 0.00 is neither. */
export const gapTone = (gapMs: number) => (gapMs <= -5 ? 'good' : gapMs >= 5 ? 'bad' : 'text');

export function timeTone(channelName: string, readings: Pick<Readings, 'value'>): 'good' | 'bad' | 'best' | 'text' {
  if (channelName === delta.name || channelName === predicted.name) return gapTone(readings.value(delta.name));
  return channelName === best.name ? 'best' : 'text';
}
