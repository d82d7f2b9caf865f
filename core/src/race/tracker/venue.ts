import type { Fix } from '../../timing/fixes/fix.ts';
import type { Track } from '../../tracks/track.ts';
import { pitLaneOf, type LearnedLane, type PitLane } from './pitLane.ts';
import { racingLineOf, usualLapOf, type RacingLine, type UsualLap } from './racingLine.ts';

/** What the tracker is told of where the car is racing. */
export interface Venue {
  track?: Track | null;
  /** The fixes of `typicalLaps`. */
  laps: Fix[][];
  isReversed?: boolean;
  learned?: LearnedLane;
}

/** A venue on which the car can be placed. */
export interface Circuit {
  track: Track;
  line: RacingLine;
  lane?: PitLane;
  usualLap?: UsualLap;
}

export function circuitOf({ track, laps, learned, isReversed = false }: Venue): Circuit | undefined {
  if (!track) return undefined;
  const line = racingLineOf(laps, track.outline);
  const lap = laps.findLast((fixes) => fixes.length > 1);
  return line && { track, line, lane: pitLaneOf(track, learned, isReversed), usualLap: lap && usualLapOf(lap) };
}

/** A point-to-point course has none. */
export const hasPits = ({ track }: Venue) => !track?.finish;
