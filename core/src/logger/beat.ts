import { perChannelList, type Channel } from '../channels/channel.ts';
import type { Frame } from '../sources/source.ts';
import { IN_EVERY_FRAME, rateLeaders, STREAM_HZ } from './frame.ts';

/** Real loggers stamp a sample up to 2 ms late. */
const JITTER_MS = 3;
/** A busy one also misses ticks, and so falls behind its own clock by up to 1%. */
const DRIFT = 0.015;
/** Longer than the slowest channel's period, and shorter than the stall that follows a write. */
const STEADY_AFTER_MS = 1200;

const periodsOf = (channels: readonly Channel[]) =>
  [...new Set(rateLeaders(channels))].map((column) => {
    const { name, rateHz } = channels[column];
    return { column, periodMs: 1000 / (IN_EVERY_FRAME.includes(name) ? STREAM_HZ : Math.min(rateHz, STREAM_HZ)) };
  });

/**
 * Any write restarts the logger's sampling, so that channels come off their beat. Over classic Bluetooth that may be the
 * only sign of another client's write.
 */
export function watchBeat() {
  const layoutOf = perChannelList((channels) => ({
    clockColumn: channels.findIndex(({ name }) => name === 'Interval'),
    periods: periodsOf(channels),
  }));
  const lastMs = new Map<object, number>();
  let sinceMs: number | undefined;
  let beat: 'unknown' | 'steady' | 'broken' = 'unknown';

  /** Tells whether a run of writes has just begun, or just ended. */
  function take({ channels, values }: Frame) {
    const { clockColumn, periods } = layoutOf(channels);
    const clockMs = values[clockColumn];
    if (!Number.isFinite(clockMs)) return false;
    const due = periods.filter(({ column }) => !Number.isNaN(values[column]));
    const isOffBeat = due.some((rate) => {
      const [gapMs, { periodMs }] = [clockMs - (lastMs.get(rate) ?? clockMs), rate];
      return Math.abs(gapMs - Math.round(gapMs / periodMs) * periodMs) > JITTER_MS + DRIFT * gapMs;
    });
    if (isOffBeat || sinceMs === undefined || clockMs < sinceMs) {
      lastMs.clear();
      sinceMs = clockMs;
    }
    for (const rate of due) lastMs.set(rate, clockMs);

    const was = beat;
    if (isOffBeat && beat === 'steady') beat = 'broken';
    if (clockMs - sinceMs >= STEADY_AFTER_MS) beat = 'steady';
    return was !== 'unknown' && beat !== was;
  }

  /** After a write that is known of already. */
  function startAgain() {
    [sinceMs, beat] = [undefined, 'unknown'];
  }

  return { take, startAgain };
}
