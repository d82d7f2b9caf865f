/** What confirms a stop: a drive down the pit lane, or a halt in the pits. The crew's word is in byHand.ts. */
import { clamp } from 'es-toolkit';
import { newId } from '../../base/ids.ts';
import { trailOf, type Fix } from '../../timing/fixes/fix.ts';
import { stepM } from '../../tracks/geo.ts';
import { withAllowance } from './allowance.ts';
import type { Evidence } from './evidence.ts';
import { SILENT_AFTER_MS } from './moment.ts';
import type { Passage } from './passage.ts';
import { PITS_WITHIN_M } from './pitLane.ts';
import { ASIDE_M, CLEAR_OF_CIRCUIT_M, ON_CIRCUIT_M } from './racingLine.ts';
import { edgeMs } from './recentDrive.ts';
import type { Circuit } from './venue.ts';
import { visitFrom, type Proof, type Visit } from './visit.ts';

/** A wide line and a drifting receiver together put a car aside for a hundred metres, but never clear. */
const IN_LANE_AFTER_M = { clear: 50, aside: 125 };
const DRIVE_THROUGH_SHARE = 0.4;

/** A shorter halt proves nothing. */
const SHORTEST_HALT_MS = 1000;
/** A car that pulls over or spins is off the road for less. */
const LANE_DRIVE_M = 60;
const LANE_DRIVE_MS = 6000;
const SLIDING_FROM_MPS = 50 / 3.6;
const LONGEST_ESCAPE_ROAD_M = 200;
/** A way through the pits is longer than this much of their lane, or of a lap where the lane is not known. */
const SHORTEST_WAY_THROUGH = { ofLane: 0.6, ofLap: 0.05 };
const PADDOCK_WITHIN_M = 100;
/** A way aside that begins further out than a slip road did not begin on the circuit. */
const SLIP_ROAD_WITHIN_M = 60;

/** A drive down the lane is not: it may yet be borne out by a halt, or disproved. */
export const isBeyondDoubt = ({ proof }: Visit) => proof === 'halt' || proof === 'hand';

/** A lane whose limit is above the entry speed makes a visit where there was no slow spell. */
export function confirmedByLane(visit: Visit | undefined, { lane, entry, asideM, clearM }: Passage) {
  const { clear, aside } = IN_LANE_AFTER_M;
  const isInLane = clearM >= clear || asideM >= clamp(DRIVE_THROUGH_SHARE * lane.spanM, clear, aside);
  return isInLane && !visit?.proof ? confirmed(visit ?? visitFrom(entry.tMs), 'lane', startingAt(entry)) : visit;
}

/** Asked as the car leaves: too little of its way from pit entry was in the lane for that to have been so. */
export function isDisproved({ proof }: Visit, passage: Passage | undefined, at: Fix) {
  if (proof !== 'lane' || !passage) return false;
  return passage.asideM < DRIVE_THROUGH_SHARE * (at.odometerM - passage.entry.odometerM);
}

/** Asked as the car leaves: it was seen all the way, and was off the circuit too briefly to have gone through the pits. */
export function wasEscapeRoad(
  { proof, startMs, isStartSeen, unseenEnd }: Visit,
  at: Fix,
  { circuit, drive }: Evidence,
) {
  if (proof !== 'halt' || !circuit || !isStartSeen || unseenEnd) return false;
  const { track, line, lane } = circuit;
  const path = trailOf(drive.between(startMs, at.tMs));
  const aside = path.filter((fix) => line(fix).awayM >= ON_CIRCUIT_M);
  if (aside.length === 0 || path.some(({ follows }) => follows !== 'fix')) return false;
  const { ofLane, ofLap } = SHORTEST_WAY_THROUGH;
  const throughM = lane ? ofLane * lane.spanM : ofLap * (track.lengthM ?? 0);
  return aside[aside.length - 1].odometerM - aside[0].odometerM < Math.min(throughM, LONGEST_ESCAPE_ROAD_M);
}

export const hasStoodLongEnough = (sinceMs: number, nowMs: number) => nowMs - sinceMs >= SHORTEST_HALT_MS;

/** Asked after a silence: a car that has stood, and is rolling again, made its halt with the logger off. */
export const haltedUnheard = ({ halt, stationaryMs }: Visit) => halt.phase === 'none' && stationaryMs > SILENT_AFTER_MS;

/** Without position, any halt confirms a stop. With position but no known circuit, none does. */
export function confirmedByHalt(visit: Visit, halt: Fix | undefined, evidence: Evidence): Visit {
  const { circuit, passage, drive, approach, hasHadPosition } = evidence;
  if (!visit.proof && (!halt || !hasHadPosition)) return confirmed(visit, 'halt', visit);
  if (!halt || !circuit) return visit;

  const way = drive.wayIn(halt, circuit.line);
  const cameByLane = visit.proof === 'lane';
  if (!isHaltInPits(way, circuit, cameByLane || passage !== undefined)) return visit;
  if (cameByLane) return withAllowance(confirmed(visit, 'halt', visit), halt, evidence);

  const turnOff = passage?.entry ?? way[way.length - 1];
  if (approach.mayBeDrift(halt, turnOff, circuit.line)) return visit;
  const start = startingAt(turnOff, passage?.entry.tMs ?? edgeMs(way, visit.startMs));
  return withAllowance(confirmed(visit, 'halt', start), halt, evidence);
}

/** Whether a car that halted at the start of this way, which runs back to the circuit, is in the pits or paddock. */
function isHaltInPits(way: readonly Fix[], circuit: Circuit, hasPassedEntry: boolean) {
  if (way.length === 0) return false;
  const { line, lane } = circuit;
  const [halt, turnOff] = [way[0], way[way.length - 1]];
  const { awayM } = line(halt);

  const fromLaneM = lane?.awayM(halt);
  const isOnDrivenLane = fromLaneM !== undefined && awayM >= ON_CIRCUIT_M && fromLaneM < awayM / 2;
  if (hasPassedEntry && isOnDrivenLane) return true;
  if (awayM < ASIDE_M || line(turnOff).awayM > SLIP_ROAD_WITHIN_M) return false;
  if (!hasPassedEntry && !leadsToPits(way, circuit)) return false;

  const isSudden = halt.tMs - turnOff.tMs < LANE_DRIVE_MS;
  const hasSpun = isSudden && turnOff.speedMps > SLIDING_FROM_MPS;
  const isOnPitSide = hasPassedEntry && lane !== undefined && lane.besideM(halt) < awayM;
  if (hasSpun && !isOnPitSide) return false;

  const droveBesideCircuit = !isSudden && halt.odometerM - turnOff.odometerM >= LANE_DRIVE_M;
  return awayM >= CLEAR_OF_CIRCUIT_M || (droveBesideCircuit && (hasPassedEntry || !lane));
}

/** For a way off the circuit that did not cross pit entry. Any other is an escape road, a lay-by or the grass. */
function leadsToPits(way: readonly Fix[], { track, lane }: Circuit) {
  const [halt, turnOff] = [way[0], way[way.length - 1]];
  const isByTheLine = way.some((fix) => stepM(fix, track.startFinish) <= PITS_WITHIN_M);
  const isLong = halt.odometerM - turnOff.odometerM > LONGEST_ESCAPE_ROAD_M;
  if (!lane) return isByTheLine || isLong;
  return lane.besideM(halt) <= PADDOCK_WITHIN_M || (isByTheLine && isLong);
}

type Start = Pick<Visit, 'startMs' | 'isStartSeen'>;

const startingAt = (turnOff: Fix, startMs = turnOff.tMs): Start => ({
  startMs,
  isStartSeen: turnOff.follows === 'fix',
});

const confirmed = (visit: Visit, proof: Proof, { startMs, isStartSeen }: Start): Visit => ({
  ...visit,
  proof,
  startMs,
  isStartSeen,
  // Whatever came before, such as a yellow flag or a halt on the circuit, is no part of the stop.
  stationaryMs: startMs > visit.startMs ? 0 : visit.stationaryMs,
  // The box may lie beyond a mapped exit.
  end: null,
  unseenEnd: null,
  // What the crew dismissed stays dismissed, so this is another stop.
  id: visit.isDismissed ? newId() : visit.id,
  isDismissed: false,
});
