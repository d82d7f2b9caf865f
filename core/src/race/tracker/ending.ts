/** What ends a visit, and the moment at which it is taken to have ended. */
import type { Fix } from '../../timing/fixes/fix.ts';
import type { PitRules } from '../rules.ts';
import { withAllowance } from './allowance.ts';
import type { Evidence } from './evidence.ts';
import type { Moment } from './moment.ts';
import { hasSlowed, isFast, movedOff, slowUntilMs } from './motion.ts';
import type { Passage } from './passage.ts';
import { edgeMs, FASTEST_LANE_MPS } from './recentDrive.ts';
import type { EndedVisit, Visit } from './visit.ts';

/** One wild reading ends nothing. */
const FAST_FOR_MS = 900;
const FAST_WITHIN_MINIMUM_FOR_MS = 10_000;
/** How far the car drives on the circuit before a visit is over. */
const REJOINED_AFTER_M = { atSpeed: 30, slowly: 150, beforeExit: 400 };
const PADDOCK_M = 30;
/** No box or paddock lies further beyond pit exit, so a car that still seems to be aside has drifted there. */
const GONE_AFTER_M = 800;

/** Whether the car is racing again. Pit exit alone does not say so. */
export function isOver(visit: Visit, now: Moment, { minStopS }: PitRules, passage: Passage | undefined) {
  const { proof, startMs, end, progress, detour } = visit;
  const isYetToComeIn = proof === 'hand' && !hasSlowed(progress) && !end;
  if (isYetToComeIn) return false;
  if (end?.by === 'pitExit' && now.fix && now.fix.odometerM - end.odometerM > GONE_AFTER_M) return true;

  const fastMs = now.tMs - slowUntilMs(progress, now.tMs);
  const isAtSpeed = fastMs >= FAST_FOR_MS;
  const mayBeInPits = proof !== null && now.speedMps <= FASTEST_LANE_MPS && detour.phase !== 'leftTheVenue';
  if (!mayBeInPits) return isAtSpeed;

  // A lane's limit may be above the exit speed, so position decides wherever it can.
  if (now.fix && detour.phase === 'aside') return false;
  if (now.fix && detour.phase === 'rejoining') {
    return detour.onCircuitM >= REJOINED_AFTER_M[passage ? 'beforeExit' : isAtSpeed ? 'atSpeed' : 'slowly'];
  }
  const isWithinMinimum = now.tMs - startMs < 1000 * minStopS;
  return isWithinMinimum ? fastMs >= FAST_WITHIN_MINIMUM_FOR_MS : isAtSpeed;
}

/** The clock of a confirmed stop stops at the line. */
export const endedAtPitExit = (visit: Visit, { tMs: atMs, odometerM }: Fix): Visit =>
  atMs > visit.startMs ? { ...movedOff(visit, atMs), end: { by: 'pitExit', atMs, odometerM }, unseenEnd: null } : visit;

/** The gate to the paddock may lie beyond pit exit, and a halt in there takes the end back. */
export function haltedAgain(visit: Visit, halt: Fix | undefined, evidence: Evidence): Visit {
  if (!halt || !evidence.circuit) return visit;
  const isStaying = !visit.end || evidence.circuit.line(halt).awayM > PADDOCK_M;
  return isStaying ? withAllowance({ ...visit, end: null }, halt, evidence) : visit;
}

/** It ended at pit exit, else where the way out shows the speed limit to end, else at the exit speed. */
export function endedByDrivingOn(visit: Visit, nowMs: number, evidence: Evidence): EndedVisit {
  if (visit.unseenEnd) {
    const { atMs, stationaryMs } = visit.unseenEnd;
    return { ...visit, stationaryMs, end: { by: 'drivingOn', atMs } };
  }
  return { ...movedOff(visit, nowMs), end: visit.end ?? { by: 'drivingOn', atMs: leftAtMs(visit, nowMs, evidence) } };
}

function leftAtMs({ proof, startMs, progress }: Visit, nowMs: number, { circuit, drive }: Evidence) {
  const wayOut = proof && circuit ? drive.wayOut(startMs, circuit.line) : [];
  return Math.max(startMs, edgeMs(wayOut, slowUntilMs(progress, nowMs)));
}

/** A car that is not on its way out when the drive ends had only parked. */
export const isOnItsWayOut = ({ end, unseenEnd, progress }: Visit) => (end ?? unseenEnd) !== null || isFast(progress);

export function endedByParking(visit: Visit, atMs: number): EndedVisit {
  return { ...movedOff(visit, atMs), end: { by: 'parking', atMs }, unseenEnd: null };
}
