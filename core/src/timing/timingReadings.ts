import { sum } from 'es-toolkit';
import type { Readings } from '../channels/readings.ts';
import { TIMING_CHANNELS as CHANNELS } from './channels.ts';
import { NO_PREDICTION } from './delta/predictor.ts';
import { bestLap, theoreticalBest } from './laps/bests.ts';
import { scoredMs } from './laps/lap.ts';
import type { TimingState } from './timingState.ts';

/** The values that change only when a lap or sector ends. */
export function publishResults({ publish }: Readings, { laps, currentLap, reference }: TimingState) {
  const [best, last] = [bestLap(laps, currentLap ?? undefined), laps.at(-1)];
  publish(CHANNELS.best, best ? scoredMs(best) : NaN);
  publish(CHANNELS.last, last && !last.didNotFinish ? scoredMs(last) : NaN);
  publish(CHANNELS.reference, reference?.timeMs ?? NaN);
  publish(CHANNELS.theoreticalBest, theoreticalBest(laps, currentLap ?? undefined)?.timeMs ?? NaN);
  publish(CHANNELS.lapNumber, currentLap?.number ?? laps.length);
  publish(CHANNELS.sector, currentLap ? currentLap.sectorMs.length + 1 : NaN);
}

/** The running clocks. `nowMs` is NaN while the data is stale. */
export function publishProgress(
  { publish }: Readings,
  { currentLap }: TimingState,
  nowMs: number,
  prediction = NO_PREDICTION,
) {
  const lapMs = nowMs - (currentLap?.startMs ?? NaN);
  publish(CHANNELS.lapTime, lapMs);
  publish(CHANNELS.sectorTime, Math.max(0, lapMs - sum(currentLap?.sectorMs ?? [])));
  publish(CHANNELS.delta, prediction.deltaMs);
  publish(CHANNELS.predicted, prediction.predictedMs);
}
