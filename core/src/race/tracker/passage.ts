import type { Fix } from '../../timing/fixes/fix.ts';
import { drivenOver } from '../../timing/laps/gate.ts';
import type { Approach } from './drift.ts';
import type { Look } from './lookout.ts';
import { PIT_LINE_REACH_M, type PitLane } from './pitLane.ts';
import { ASIDE_M, CLEAR_OF_CIRCUIT_M, type RacingLine } from './racingLine.ts';
import { FASTEST_LANE_MPS } from './recentDrive.ts';

/** Of the speed at which laps pass the same place. */
const LANE_SPEED_SHARE = 0.75;

/**
 * The drive from the pit entry line to the pit exit line. Both may reach across the circuit, so that every lap makes
 * one: it is the way between them that tells the lane from the straight.
 */
export type Passage = Readonly<{
  lane: PitLane;
  /** At the line, or where the car came down to a pit lane's speed if that was later. */
  entry: Fix;
  /** On the odometer. A car that gets further has missed the line. */
  exitDueByM: number;
  /** How far the car has seemed to be in the lane, and how much of that was clear of the circuit. */
  asideM: number;
  clearM: number;
}>;

/** Follows a car that is not known to be in the pits from one fix to the next. */
export function stepPassage(before: Passage | undefined, lane: PitLane, from: Fix, to: Fix): Passage | undefined {
  const entry = drivenOver(lane.entry, from, to, PIT_LINE_REACH_M);
  const passage = entry ? passageFrom(entry, lane) : before;
  if (!passage || to.odometerM > passage.exitDueByM || drivenOver(lane.exit, from, to, PIT_LINE_REACH_M))
    return undefined;
  return to.speedMps > FASTEST_LANE_MPS ? { ...passage, entry: to } : passage;
}

function passageFrom(entry: Fix, lane: PitLane): Passage {
  return { lane, entry, exitDueByM: entry.odometerM + 2 * lane.spanM + 100, asideM: 0, clearM: 0 };
}

export function measured(passage: Passage, look: Look, approach: Approach, line: RacingLine): Passage {
  if (!seemsInLane(look, passage.lane) || approach.mayBeDrift(look.fix, passage.entry, line)) return passage;
  const clearM = look.awayM >= CLEAR_OF_CIRCUIT_M ? look.drivenM : 0;
  return { ...passage, asideM: passage.asideM + look.drivenM, clearM: passage.clearM + clearM };
}

/** Beside the circuit, well below the speed of a lap, and no nearer to it than to the lane as that was driven before. */
function seemsInLane({ fix, awayM, usualMps }: Look, lane: PitLane) {
  if (awayM < ASIDE_M || fix.speedMps >= LANE_SPEED_SHARE * usualMps) return false;
  const fromLaneM = lane.awayM(fix);
  return fromLaneM === undefined || fromLaneM <= awayM;
}
