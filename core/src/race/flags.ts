/** What is known of flags. A car alone can tell one only as a slow spell on the circuit. */
import type { MeasuredLap } from '../timing/laps/lap.ts';
import { overlapMs, type PitStop } from './stops/stop.ts';

/** A field under a flag speeds up and slows again. */
const STILL_YELLOW_MS = 30_000;

export interface FlagFacts {
  stops: readonly PitStop[];
}

const wasSlowDuring = (spell: Pick<MeasuredLap, 'startMs' | 'endMs'>, { stops }: FlagFacts) =>
  stops.some((stop) => !stop.confirmed && overlapMs(stop, spell) > 0);

export const wasUnderFlag = (lap: MeasuredLap, facts: FlagFacts) => wasSlowDuring(lap, facts);

export const isYellowNow = (nowMs: number, facts: FlagFacts) =>
  wasSlowDuring({ startMs: nowMs - STILL_YELLOW_MS, endMs: nowMs }, facts);
