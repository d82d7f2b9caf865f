/** What makes a slow spell a stop, and what takes that back. */
import type { Fix } from '../../timing/fixes/fix.ts';
import type { PitRules } from '../rules.ts';
import { isSilence, passedMs, type Moment } from './moment.ts';
import { moved, slowUntilMs } from './motion.ts';
import type { Bearings, RacingLine } from './racingLine.ts';
import type { Circuit } from './venue.ts';
import { visitFrom, type EndedVisit, type Visit } from './visit.ts';

const SHORTEST_STOP_MS = 5000;
/** Where the pit lane is known, a shorter spell outside it is a flag or traffic. */
const SHORTEST_BESIDE_KNOWN_LANE_MS = 30_000;
/** Of the speed at which laps pass the same place. */
const ODDLY_SLOW_SHARE = 0.6;
const ODDLY_SLOW_FOR_MS = 3000;

export const isSlow = ({ speedMps }: Moment, { entrySpeedKmh }: PitRules) => speedMps < entrySpeedKmh / 3.6;

export const isOddlySlow = ({ speedMps }: Fix, { usualMps }: Bearings) => speedMps < ODDLY_SLOW_SHARE * usualMps;

/** It begins where the car came down through the entry speed. */
export function slowSpellBetween(before: Moment, now: Moment, rules: PitRules) {
  const visit = visitFrom(passedMs(before, now, rules.entrySpeedKmh / 3.6));
  return moved({ ...visit, isStartSeen: !isSilence(before, now) }, now, now, rules);
}

/** Whether it has lasted long enough to be listed, and is more than a slow corner. */
export function hasBecomeStop(visit: Visit, nowMs: number, circuit: Circuit | undefined) {
  if (visit.proof) return nowMs - visit.startMs >= SHORTEST_STOP_MS;

  const slowMs = slowUntilMs(visit.progress, nowMs) - visit.startMs;
  if (visit.detour.phase === 'unknown') return slowMs >= SHORTEST_STOP_MS;

  const isMoreThanCorner = visit.halt.phase === 'judged' || visit.oddlySlowMs >= ODDLY_SLOW_FOR_MS;
  return isMoreThanCorner && slowMs >= (circuit?.lane ? SHORTEST_BESIDE_KNOWN_LANE_MS : SHORTEST_STOP_MS);
}

/** Time that passes unheard makes no slow corner into a stop. */
export const outlastsSilence = ({ kind, proof, halt }: Visit) =>
  kind === 'stop' || proof !== null || halt.phase !== 'none';

/** A confirmed stop stands even if it fell short of the minimum. */
export const wasTooShort = ({ proof, startMs, end }: EndedVisit, { minStopS }: PitRules) =>
  !proof && end.atMs - startMs < 1000 * minStopS;

/** Such a stop, if listed before there was a lap to compare it with, is put to `wasCorner` once there is one. */
export const mayBeCorner = ({ proof, stationaryMs }: EndedVisit) => !proof && stationaryMs === 0;

export const wasCorner = (path: readonly Fix[], line: RacingLine) =>
  path.filter((fix) => isOddlySlow(fix, line(fix))).length < path.length / 3;
