import { median } from 'es-toolkit';
import type { Fix } from '../../timing/fixes/fix.ts';
import { stepM } from '../../tracks/geo.ts';
import type { Track } from '../../tracks/track.ts';
import type { PitLane } from './pitLane.ts';
import { ASIDE_M, CLEAR_OF_CIRCUIT_M, ON_CIRCUIT_M, thinned, type RacingLine } from './racingLine.ts';

export interface Circuit {
  track: Track;
  line: RacingLine;
  lane?: PitLane;
}

/** A car that pulls over or spins is off the road for less. */
const LANE_DRIVE_M = 60;
const LANE_DRIVE_MS = 6000;
const SLIDING_FROM_MPS = 50 / 3.6;
const PITS_WITHIN_M = 300;
/** A way aside that begins further out than a slip road did not begin on the circuit. */
const SLIP_ROAD_WITHIN_M = 60;

/** Whether a car that halted at the start of this way, which runs back to the circuit, is in the pits or paddock. */
export function isHaltInPits(way: readonly Fix[], { track, line, lane }: Circuit, hasPassedEntry: boolean): boolean {
  if (way.length === 0) return false;
  const [halt, turnOff] = [way[0], way[way.length - 1]];
  const { awayM } = line(halt);
  if (hasPassedEntry && awayM >= ON_CIRCUIT_M && lane && lane.awayM(halt) < awayM / 2) return true;
  if (awayM < ASIDE_M || line(turnOff).awayM > SLIP_ROAD_WITHIN_M) return false;

  const isSudden = halt.tMs - turnOff.tMs < LANE_DRIVE_MS;
  if (!isSudden && halt.odometerM - turnOff.odometerM >= LANE_DRIVE_M) {
    return hasPassedEntry || !lane || awayM >= CLEAR_OF_CIRCUIT_M;
  }
  const isNearPits = hasPassedEntry || stepM(halt, track.startFinish) <= PITS_WITHIN_M;
  const hasSpun = isSudden && turnOff.speedMps > SLIDING_FROM_MPS;
  return awayM >= CLEAR_OF_CIRCUIT_M && (isNearPits || (!lane && !hasSpun));
}

/** Covers GPS error at both lines. Getting up to speed adds a second or two more. */
const LATE_BY_MS = 400;

/** How long before the target a car may leave the end of this drive from pit entry, and not reach pit exit early. */
export function allowanceMs(startMs: number, drive: readonly Fix[], lane: PitLane, limitMps: number): number | null {
  const path = thinned(drive);
  const toExitM = lane.toExitM(path);
  if (toExitM === undefined) return null;
  // A car that came in faster than the limit that was set will leave as fast.
  const laneMps = Math.max(limitMps, median(path.map(({ speedMps }) => speedMps)));
  // A mapped entry may lie on the slip road, ahead of the line at which the officials start their clock.
  const wasTooFast = drive[0].speedMps > 1.1 * laneMps;
  const atLimitMs = wasTooFast ? (drive.find(({ speedMps }) => speedMps <= 1.03 * laneMps)?.tMs ?? startMs) : startMs;
  return Math.round((1000 * toExitM) / laneMps - (atLimitMs - startMs) - LATE_BY_MS);
}
