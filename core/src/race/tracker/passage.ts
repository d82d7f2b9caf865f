import { clamp } from 'es-toolkit';
import type { Fix } from '../../timing/fixes/fix.ts';
import type { PitLane } from './pitLane.ts';
import { ASIDE_M, CLEAR_OF_CIRCUIT_M } from './racingLine.ts';
import type { Look } from './visit.ts';

/** A wide line and a drifting receiver together put a car aside for a hundred metres, but never clear. */
const IN_LANE_AFTER_M = { clear: 50, aside: 125 };
const DRIVE_THROUGH_SHARE = 0.4;

/**
 * The drive from the pit entry line to the pit exit line. Both may reach across the circuit, so that every lap makes
 * one: it is the way between them that tells the lane from the straight.
 */
export class Passage {
  /** At the line, or where the car came down to a pit lane's speed if that was later. */
  entry: Fix;
  private readonly lane: PitLane;
  private readonly dueByM: number;
  private inLaneM = 0;
  private clearM = 0;

  constructor(lane: PitLane, entry: Fix) {
    this.lane = lane;
    this.entry = entry;
    this.dueByM = entry.odometerM + 2 * lane.spanM + 100;
  }

  see(fix: Fix, look: Look) {
    const isNearerCircuit = look.awayM < this.lane.awayM(fix);
    if (look.awayM < ASIDE_M || isNearerCircuit || !(look.speedMps < 0.75 * look.usualMps)) return;
    this.inLaneM += look.drivenM;
    if (look.awayM >= CLEAR_OF_CIRCUIT_M) this.clearM += look.drivenM;
  }

  get isInLane() {
    const { clear, aside } = IN_LANE_AFTER_M;
    return this.clearM >= clear || this.inLaneM >= clamp(DRIVE_THROUGH_SHARE * this.lane.spanM, clear, aside);
  }

  wasMostlyInLane = ({ odometerM }: Fix) => this.inLaneM >= DRIVE_THROUGH_SHARE * (odometerM - this.entry.odometerM);

  hasMissedExit = ({ odometerM }: Fix) => odometerM > this.dueByM;
}
