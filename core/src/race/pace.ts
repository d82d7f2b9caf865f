import { clamp, medianBy, sumBy } from 'es-toolkit';
import type { Lap } from '../timing/laps/lap.ts';
import { overlapMs, type PitStop } from './stops/stop.ts';
import { typicalLaps } from './tracker/racingLine.ts';

const LAPS_AVERAGED = 10;

interface Guesses {
  /** Stands until there is a clean lap. */
  expectedLapMs?: number | null;
  /** For a car that is out of reach: laps that nobody has heard of are counted from its last, or else from here. */
  unheardFromMs?: number;
}

/** How the race is getting on, in laps. `lapMs` is NaN while there is nothing to go by. */
export function paceOf(
  laps: readonly Lap[],
  stops: readonly PitStop[],
  { expectedLapMs, unheardFromMs }: Guesses = {},
) {
  const lapMs = medianBy(typicalLaps(laps, LAPS_AVERAGED), ({ timeMs }) => timeMs) || (expectedLapMs ?? NaN);
  return {
    lapMs,
    /** Laps driven by this moment, with a fraction. The out-lap runs up to 0. */
    lapsAt(atMs: number) {
      const done = laps.findLastIndex(({ endMs }) => endMs <= atMs) + 1;
      const lap = { startMs: laps[done - 1]?.endMs ?? laps[0]?.startMs ?? unheardFromMs ?? atMs, endMs: atMs };
      const drivingMs = atMs - lap.startMs - sumBy(stops, (stop) => overlapMs(stop, lap));
      return done + clamp(drivingMs / lapMs || 0, -1, unheardFromMs === undefined ? 0.99 : Infinity);
    },
  };
}

export type Pace = ReturnType<typeof paceOf>;
