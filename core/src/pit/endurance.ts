import { watched } from '../base/watched.ts';
import type { LiveTiming } from '../timing/liveTiming.ts';
import type { Readings } from '../channels/readings.ts';
import { PIT_CHANNELS } from './channels.ts';
import { NO_RACE } from './raceStatus.ts';

export function createEndurance({ timing, readings }: { timing: LiveTiming; readings: Readings }) {
  const state = watched(NO_RACE);
  for (const channel of Object.values(PIT_CHANNELS)) readings.publish(channel, NaN);
  return {
    state,
    setDriver: timing.setDriver,
    setFuel: async (litres: number) => state.patch({ fuel: { ...state.get().fuel, litres } }),
    stop() {},
  };
}
