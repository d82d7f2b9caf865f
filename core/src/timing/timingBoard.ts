import { sum } from 'es-toolkit';
import type { Watched } from '../base/watched.ts';
import type { Readings } from '../channels/readings.ts';
import type { Sample } from '../channels/sample.ts';
import { rivalLaps } from '../sessions/rivals.ts';
import type { Feed } from '../sources/feed.ts';
import { TIMING_CHANNELS as CHANNELS } from './channels.ts';
import type { Prediction } from './delta/predictor.ts';
import { bestLap, theoreticalBest } from './laps/bests.ts';
import { scoredMs } from './laps/lap.ts';
import type { TimingState } from './timingState.ts';

interface Needs {
  readings: Readings;
  feed: Pick<Feed, 'state'>;
  timing: { state: Watched<TimingState>; prediction(): Prediction };
}

const RUNNING_CLOCKS = [CHANNELS.lapTime, CHANNELS.sectorTime, CHANNELS.delta, CHANNELS.predicted];

/** Puts the lap timing on gauges and in alarms. */
export function createTimingBoard({ readings: { publish }, feed, timing }: Needs) {
  function blankClocks() {
    for (const channel of RUNNING_CLOCKS) publish(channel, NaN);
  }

  function publishResults({ laps, currentLap, driverId, reference }: TimingState) {
    const last = laps.at(-1);
    const driven = last ? rivalLaps({ ...(currentLap ?? last), driverId }, laps) : [];
    const best = bestLap(driven);
    publish(CHANNELS.best, best ? scoredMs(best) : NaN);
    publish(CHANNELS.last, last && !last.didNotFinish ? scoredMs(last) : NaN);
    publish(CHANNELS.reference, reference?.timeMs ?? NaN);
    publish(CHANNELS.theoreticalBest, theoreticalBest(driven)?.timeMs ?? NaN);
    publish(CHANNELS.lapNumber, currentLap?.number ?? laps.length);
    publish(CHANNELS.sector, currentLap ? currentLap.sectorMs.length + 1 : NaN);
    if (!currentLap) blankClocks();
  }

  function take({ tMs }: Sample) {
    const { currentLap } = timing.state.get();
    if (!currentLap) return;
    const { deltaMs, predictedMs } = timing.prediction();
    const lapMs = tMs - currentLap.startMs;
    publish(CHANNELS.lapTime, lapMs);
    publish(CHANNELS.sectorTime, Math.max(0, lapMs - sum(currentLap.sectorMs)));
    publish(CHANNELS.delta, deltaMs);
    publish(CHANNELS.predicted, predictedMs);
  }

  function tick() {
    if (!feed.state.get().isFresh) blankClocks();
  }

  publishResults(timing.state.get());
  return { take, tick, stop: timing.state.subscribe(publishResults) };
}
