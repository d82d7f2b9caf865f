import { perChannelList, type Channel } from '../channels/channel.ts';
import { channelThatMeans } from '../channels/meanings.ts';
import { STALE_AFTER_MS } from '../channels/readings.ts';
import { createClockReader } from '../sources/clockChannels.ts';
import type { Frame } from '../sources/source.ts';
import type { LinkCounts } from './counts.ts';
import { IN_EVERY_FRAME, STREAM_HZ } from './frame.ts';

const LOWER_RATES_HZ = [25, 10];
const FIXES_TO_KEEP_HZ = 10;
const JUDGE_EVERY_MS = 10_000;
/** Of the steps between frames. A spell out of range is one step, however long, and a lower rate would not help it. */
const MOST_SKIPS = 0.1;
const TRY_FULL_RATE_AFTER_MS = { first: 60_000, longest: 16 * 60_000 };

/** A value is sent only when its channel's period and the stream's coincide: their greatest common divisor. */
const sentHz = (channelHz: number, streamHz: number): number =>
  streamHz === 0 ? channelHz : sentHz(streamHz, channelHz % streamHz);

const ownRatesOf = (channels: readonly Channel[]) =>
  channels.filter(({ name, rateHz }) => rateHz > 0 && !IN_EVERY_FRAME.includes(name)).map(({ rateHz }) => rateHz);

/** Laps are timed from the fixes, so no rate is taken that thins them too far: 25 would leave 5 of a 10 Hz GPS. */
function rateBelow(streamHz: number, channels: readonly Channel[]) {
  const gpsHz = channelThatMeans(channels, 'latitude')?.rateHz ?? 0;
  const keepsFixes = (lowerHz: number) => sentHz(gpsHz, lowerHz) >= Math.min(gpsHz, FIXES_TO_KEEP_HZ);
  return LOWER_RATES_HZ.find((lowerHz) => lowerHz < streamHz && keepsFixes(lowerHz)) ?? streamHz;
}

/**
 * The firmware drops any frame that its Wi-Fi module is too busy for, with the fix or the slow channels in it. This
 * picks a rate at which it keeps up. It goes by the logger's clock, so a phone that is slow to read changes nothing.
 */
export function createPace(counts: LinkCounts, onRate: (rateHz: number) => void) {
  const clocksOf = createClockReader();
  const streamAt = (rateHz: number) => ({
    rateHz,
    soundForMs: 0,
    periodMsOf: perChannelList((all) => 1000 / Math.max(0, ...ownRatesOf(all).map((hz) => sentHz(hz, rateHz)))),
  });
  let stream = streamAt(STREAM_HZ);
  let waitMs = TRY_FULL_RATE_AFTER_MS.first;
  let last: { channels: readonly Channel[]; clockMs: number } | undefined;
  let spell = { ms: 0, steps: 0, skips: 0 };

  function judge(channels: readonly Channel[]) {
    const isSkipping = spell.skips > MOST_SKIPS * spell.steps;
    stream.soundForMs = isSkipping ? 0 : stream.soundForMs + spell.ms;
    if (isSkipping) return rateBelow(stream.rateHz, channels);
    if (stream.rateHz === STREAM_HZ || stream.soundForMs < waitMs) return stream.rateHz;
    waitMs = Math.min(2 * waitMs, TRY_FULL_RATE_AFTER_MS.longest);
    return STREAM_HZ;
  }

  function take(frame: Frame) {
    const { channels } = frame;
    const { clockMs } = clocksOf(frame);
    if (clockMs === undefined) return;
    const stepMs = last?.channels === channels ? clockMs - last.clockMs : 0;
    last = { channels, clockMs };
    // A pause, as for a write, says nothing of the load.
    if (stepMs <= 0 || stepMs > STALE_AFTER_MS) return;

    const skips = Number(stepMs > 1.5 * stream.periodMsOf(channels));
    counts.skips += skips;
    spell = { ms: spell.ms + stepMs, steps: spell.steps + 1, skips: spell.skips + skips };
    if (spell.ms < JUDGE_EVERY_MS) return;
    const rateHz = judge(channels);
    spell = { ms: 0, steps: 0, skips: 0 };
    if (rateHz === stream.rateHz) return;
    stream = streamAt(rateHz);
    onRate(rateHz);
  }

  return { take, rateHz: () => stream.rateHz, isSlowed: () => stream.rateHz < STREAM_HZ };
}
