/** A visit that ended while nothing was heard from the car. */
import type { Fix } from '../../timing/fixes/fix.ts';
import { drivenOver } from '../../timing/laps/gate.ts';
import { stepM } from '../../tracks/geo.ts';
import type { Evidence } from './evidence.ts';
import { isSilence, type Moment } from './moment.ts';
import { isFast } from './motion.ts';
import { PIT_LINE_REACH_M, PITS_WITHIN_M, type PitLane } from './pitLane.ts';
import { ON_CIRCUIT_M } from './racingLine.ts';
import { FASTEST_LANE_MPS } from './recentDrive.ts';
import { isOddlySlow } from './slowSpell.ts';
import type { Circuit } from './venue.ts';
import type { UnseenEnd, Visit } from './visit.ts';

/** What getting up to speed costs, against a flying lap. */
const PULLING_AWAY_MS = 2000;
/** From the box to a pit exit that is not known. */
const USUAL_WAY_OUT_M = 150;
const SLOW_LANE_MPS = 35 / 3.6;
/** The drive may be this much too long for the silence, and still be what happened. */
const LEEWAY_MS = 5000;

function isOutAgain({ proof }: Visit, before: Moment, now: Moment, { rules, circuit }: Evidence) {
  const isAtSpeed = now.speedMps > rules.exitSpeedKmh / 3.6;
  if (!proof || !before.fix || !now.fix || !circuit) return isAtSpeed;
  if (now.speedMps > FASTEST_LANE_MPS) return true;
  if (circuit.lane && drivenOver(circuit.lane.exit, before.fix, now.fix, PIT_LINE_REACH_M)) return true;
  return circuit.line(now.fix).awayM < ON_CIRCUIT_M && (isAtSpeed || stepM(before.fix, now.fix) > PITS_WITHIN_M);
}

/** At racing pace, from pit exit if the car left by a known one, and else from where it was lost. */
function sinceLeavingMs(lost: Fix, found: Fix, { usualLap }: Circuit, lane: PitLane | undefined) {
  if (!usualLap) return undefined;
  const toExitMs = lane ? usualLap.msBetween(lost, lane.exitPlace) : 0;
  const isExitAhead = toExitMs < usualLap.timeMs / 2;
  const drivenMs = Math.max(0, usualLap.msBetween(lost, found) - (isExitAhead ? toExitMs : 0));
  return drivenMs + Math.min(drivenMs, PULLING_AWAY_MS);
}

function wayOutM({ proof }: Visit, { fix }: Moment, lane: PitLane | undefined) {
  if (!proof || !fix) return 0;
  return lane ? stepM(fix, lane.exitPlace) : USUAL_WAY_OUT_M;
}

/** Works the end back from where the car has got to. Null unless it left between these two moments. */
export function unseenEnd(visit: Visit, before: Moment, now: Moment, evidence: Evidence): UnseenEnd | null {
  const { proof, progress, halt } = visit;
  const { circuit, rules } = evidence;
  const hadLeft = visit.end !== null || (isFast(progress) && !(proof && before.fix));
  if (hadLeft || progress.phase === 'unheard' || !isOutAgain(visit, before, now, evidence)) return null;

  const lane = proof ? circuit?.lane : undefined;
  const sinceMs = before.fix && now.fix && circuit && sinceLeavingMs(before.fix, now.fix, circuit, lane);
  const outM = wayOutM(visit, before, lane);
  // A car whose logger was off stood at least until that was switched on.
  const thereMs = now.coldStartMs ?? before.tMs;
  const [earliestMs, latestMs] = [thereMs + (3600 * outM) / rules.laneLimitKmh, now.tMs - (sinceMs ?? 0)];
  const atMs = Math.min(now.tMs, Math.max(earliestMs, latestMs, visit.startMs));

  const isAtPace = now.fix && circuit && sinceMs !== undefined && !isOddlySlow(now.fix, circuit.line(now.fix));
  const mayHaveLapped = latestMs - earliestMs > (circuit?.usualLap?.timeMs ?? 0) - LEEWAY_MS;
  const isWorkedOut = isAtPace && !mayHaveLapped && latestMs > earliestMs - LEEWAY_MS;

  // Standing that is in doubt is not counted, since it may change the driver.
  const movedOffMs = Math.max(thereMs, atMs - (1000 * outM) / SLOW_LANE_MPS);
  const hadHalted = halt.phase !== 'none' || now.coldStartMs !== undefined;
  const stoodUntilMs = isWorkedOut && hadHalted ? movedOffMs : thereMs;
  const stoodMs = Math.max(0, stoodUntilMs - (halt.phase === 'none' ? before.tMs : halt.sinceMs));
  return { atMs, stationaryMs: visit.stationaryMs + stoodMs, accuracy: isWorkedOut ? 'about' : 'atMost' };
}

/** A receiver that has lost its fix repeats the last one, and then leaps. */
export const wasUnseen = (before: Moment, now: Moment) => isSilence(before, now) || now.fix?.follows === 'jump';
