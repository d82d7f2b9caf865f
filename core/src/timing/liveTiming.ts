import { createListeners } from '../base/listeners.ts';
import { watched } from '../base/watched.ts';
import type { Lap } from './lap.ts';
import { NO_TIMING } from './timingState.ts';

export type TimingPorts = object;

export function createLiveTiming(_needs: object) {
  return { state: watched(NO_TIMING), onLap: createListeners<Lap>().subscribe, stop() {} };
}
