import { mapValues, sum } from 'es-toolkit';
import { memoizeLast } from '../base/memoizeLast.ts';
import type { Watched } from '../base/watched.ts';
import type { Readings } from '../channels/readings.ts';
import type { Sample } from '../channels/sample.ts';
import { rivalLaps } from '../sessions/rivals.ts';
import type { Feed, FeedState } from '../sources/feed.ts';
import { createGlide, createStopwatch } from './betweenFixes.ts';
import { TIMING_CHANNELS as CHANNELS } from './channels.ts';
import type { Prediction } from './delta/predictor.ts';
import { bestLap, theoreticalBest } from './laps/bests.ts';
import { isInTenths, scoredMs, type Precise } from './laps/lap.ts';
import type { TimingState } from './timingState.ts';

interface Needs {
  readings: Readings;
  feed: Pick<Feed, 'state' | 'nowMs'>;
  timing: { state: Watched<TimingState>; prediction(): Prediction };
}

const RUNNING_CLOCKS = ['lapTime', 'sectorTime', 'delta', 'predicted'] as const;
/** A new source's first fixes correct what the last one had wrong. */
const SETTLING_MS = 1000;
const IN_TENTHS = mapValues(CHANNELS, (channel) => ({ ...channel, shownPrecision: 1 }));
const channelsFor = (laps: readonly (Precise | null | undefined)[]) => (isInTenths(laps) ? IN_TENTHS : CHANNELS);

/** The delta is no finer than the fixes of this lap, or of the reference. */
export const isDeltaInTenths = ({ isGpsSlow }: FeedState, { reference }: TimingState) =>
  isGpsSlow || isInTenths([reference]);

/** Puts the lap timing on gauges and in alarms. */
export function createTimingBoard({ readings: { publish, publishMoving }, feed, timing }: Needs) {
  const running = () => (isDeltaInTenths(feed.state.get(), timing.state.get()) ? IN_TENTHS : CHANNELS);
  const betweenFixes = memoizeLast((startMs: number) => ({
    stopwatch: createStopwatch(startMs, feed.nowMs),
    delta: createGlide(feed.nowMs),
  }));
  let inUse = { source: feed.state.get().gpsSource, sinceMs: -Infinity };

  function blankClocks() {
    for (const key of RUNNING_CLOCKS) publish(running()[key], NaN);
  }

  function publishResults({ laps, currentLap, driverId, reference }: TimingState) {
    const last = laps.at(-1);
    const driven = last ? rivalLaps({ ...(currentLap ?? last), driverId }, laps) : [];
    const best = bestLap(driven);
    publish(channelsFor([best]).best, best ? scoredMs(best) : NaN);
    publish(channelsFor([last]).last, last && !last.didNotFinish ? scoredMs(last) : NaN);
    publish(channelsFor([reference]).reference, reference?.timeMs ?? NaN);
    publish(channelsFor(driven).theoreticalBest, theoreticalBest(driven)?.timeMs ?? NaN);
    publish(CHANNELS.lapNumber, currentLap?.number ?? laps.length);
    publish(CHANNELS.sector, currentLap ? currentLap.sectorMs.length + 1 : NaN);
    if (!currentLap) blankClocks();
  }

  function take({ tMs }: Sample) {
    const { currentLap } = timing.state.get();
    if (!currentLap) return;
    const { deltaMs, predictedMs } = timing.prediction();
    const [channels, { gpsSource, isGpsSlow }, splitMs] = [running(), feed.state.get(), sum(currentLap.sectorMs)];
    if (gpsSource && gpsSource !== inUse.source) inUse = { source: gpsSource, sinceMs: inUse.source ? tMs : -Infinity };
    const { stopwatch, delta } = betweenFixes(currentLap.startMs);
    const lapMs = isGpsSlow ? stopwatch : () => tMs - currentLap.startMs;
    delta.follow(deltaMs, isGpsSlow || tMs - inUse.sinceMs < SETTLING_MS);
    publishMoving(channels.lapTime, lapMs);
    publishMoving(channels.sectorTime, () => Math.max(0, lapMs() - splitMs));
    publishMoving(channels.delta, delta.read);
    publishMoving(channels.predicted, () => predictedMs + (delta.read() - deltaMs));
  }

  function tick() {
    if (!feed.state.get().isFresh) blankClocks();
  }

  publishResults(timing.state.get());
  return { take, tick, stop: timing.state.subscribe(publishResults) };
}
