import { range, sortBy } from 'es-toolkit';
import { createLiveMerge } from '../liveMerge.ts';

export const channel = (name, more = {}) => ({ name, units: '', precision: 0, min: 0, max: 0, rateHz: 10, ...more });

const SOURCE_IDS = ['logger', 'receiver', 'phone', 'dongle'];

/**
 * What one source sends from `fromMs` to `toMs`. Its one channel has its name, and holds the true time of each frame.
 * `clock`, `delay` and `lag` are functions of that time.
 */
export function framesOf(id, { hz, fromMs = 0, toMs = 60_000, clock = (ms) => ms + 777_000, delay = () => 0, lag }) {
  const channels = [channel(id, { rateHz: hz })];
  let atMs = 0;
  return range(fromMs, toMs, 1000 / hz).map((trueMs) => ({
    id,
    atMs: (atMs = Math.max(atMs, trueMs + delay(trueMs))),
    frame: { channels, values: Float64Array.of(trueMs), clockMs: clock?.(trueMs), lagMs: lag?.(trueMs) },
  }));
}

export const dropOf = (id, atMs) => [{ id, atMs }];

/** Delays of up to `mostMs` that are the same on every run. The frame at 0 has none. */
export const jitter = (mostMs) => (trueMs) => Math.floor((Math.abs(Math.sin(trueMs) * 10_000) % 1) * mostMs);
export const bursts = (everyMs) => (trueMs) => Math.ceil(trueMs / everyMs) * everyMs - trueMs;
export const stall = (fromMs, toMs) => (trueMs) => (trueMs > fromMs && trueMs < toMs ? toMs - trueMs : 0);

/** Plays the arrivals through a merge whose session clock starts on true time. Ticks go on for 5 s after the last. */
export function merged(arrivals, { sourceIds = SOURCE_IDS, isTicking = (_atMs) => true } = {}) {
  const events = sortBy(arrivals.flat(), ['atMs']);
  const ticks = range(0, (events.at(-1)?.atMs ?? 0) + 5000, 200).filter(isTicking);
  const [samples, gaps] = [[], []];
  let nowMs = 0;
  const merge = createLiveMerge({
    sourceIds,
    originMs: 0,
    startedMs: 0,
    onSample: (sample) => samples.push({ ...sample, outMs: nowMs }),
    onGap: (gap) => gaps.push(gap),
  });
  for (const { id, atMs, frame } of sortBy([...ticks.map((atMs) => ({ atMs })), ...events], ['atMs'])) {
    nowMs = atMs;
    if (frame) merge.take(sourceIds.indexOf(id), frame, atMs);
    else if (id) merge.linkDropped(sourceIds.indexOf(id));
    else merge.tick(atMs);
  }

  /** That source's frames as they came out: how far from their true time, and how long after it. */
  const of = (id) =>
    samples.flatMap(({ tMs, outMs, channels, values }) => {
      const trueMs = values[channels.findIndex(({ name }) => name === id)];
      return trueMs >= 0 ? [{ trueMs, tMs, errorMs: Math.abs(tMs - trueMs), ageMs: outMs - trueMs }] : [];
    });
  return { samples, gaps, of, tooLate: (id) => merge.framesTooLate[sourceIds.indexOf(id)] };
}

export const most = (frames, key) => Math.max(...frames.map((frame) => frame[key]));
