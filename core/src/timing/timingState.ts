import type { Track } from '../tracks/track.ts';
import type { Lap } from './laps/lap.ts';
import type { TimedTrack } from './stored.ts';

export type LapUnderWay = Pick<Lap, 'number' | 'startMs' | 'trackId' | 'direction'> & {
  /** The sectors completed so far. */
  sectorMs: number[];
};

/** The lap that the delta is measured against. */
export type ReferenceInfo = Pick<Lap, 'number' | 'timeMs' | 'sectorMs' | 'driver'> & {
  sessionId: string;
  utcMs: number;
  isPinned: boolean;
};

export interface TimingState {
  /** Whose laps these are. They stay after the session ends, until the next begins. */
  sessionId: string | null;
  track: Track | null;
  trackSource: TimedTrack['source'] | null;
  laps: readonly Lap[];
  currentLap: LapUnderWay | null;
  /** Standing at the start of a point-to-point course. */
  isArmed: boolean;
  driver: string | null;
  reference: ReferenceInfo | null;
}

export const NO_TIMING: TimingState = {
  sessionId: null,
  track: null,
  trackSource: null,
  laps: [],
  currentLap: null,
  isArmed: false,
  driver: null,
  reference: null,
};
