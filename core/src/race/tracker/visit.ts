import { newId } from '../../base/ids.ts';
import { STANDING_BELOW_MPS, type Fix } from '../../timing/fixes/fix.ts';
import { stepM } from '../../tracks/geo.ts';
import type { PitRules } from '../rules.ts';
import type { Sighting } from '../stops/stop.ts';
import { ASIDE_M, ON_CIRCUIT_M, type Bearings } from './racingLine.ts';
import { FASTEST_LANE_MPS } from './recentDrive.ts';

/** A believable speed, with the place if that is known. */
export interface Moment {
  tMs: number;
  speedMps: number;
  fix?: Fix;
}

/** One look at where the car is, and the drive since the look before. */
export interface Look extends Bearings {
  speedMps: number;
  drivenM: number;
  drivenMs: number;
}

/** What confirmed a stop: a drive down the pit lane, a halt in the pits, or the user. */
type Proof = 'lane' | 'halt' | 'hand';

export const SILENT_AFTER_MS = 4000;
const SHORTEST_STOP_MS = 5000;
const SHORTEST_BESIDE_KNOWN_LANE_MS = 30_000;
const ODDLY_SLOW_FOR_MS = 3000;
/** One wild reading ends nothing. */
const FAST_FOR_MS = 900;
const FAST_WITHIN_MINIMUM_FOR_MS = 10_000;
const LEFT_THE_VENUE_M = 500;
/** How far the car drives on the circuit before a visit is over. */
const REJOINED_AFTER_M = { atSpeed: 30, slowly: 150, beforeExit: 400 };

export const isOddlySlow = (speedMps: number, { usualMps }: Bearings) => speedMps < 0.6 * usualMps;

/** When the speed passed this one. Across a silence, nothing is assumed. */
export function passedMs(before: Moment, after: Moment, speedMps: number) {
  const share = (speedMps - before.speedMps) / (after.speedMps - before.speedMps);
  const isBetween = share >= 0 && share <= 1 && after.tMs - before.tMs <= SILENT_AFTER_MS;
  return isBetween ? before.tMs + share * (after.tMs - before.tMs) : after.tMs;
}

/** A slow spell, from its first moment until the car is racing again. It may turn out to be a stop. */
export class Visit {
  id = newId();
  startMs: number;
  /** Set at pit exit, and taken back if the car then turns out to be staying. */
  endMs: number | null = null;
  stationaryMs = 0;
  haltedAtMs: number | null = null;
  allowanceMs: number | null = null;
  proof?: Proof;
  isListed = false;
  /** The user ended or removed it. */
  isDismissed = false;
  isHaltJudged = false;
  /** When the speed last rose above the exit speed, while it stays there. */
  fastSinceMs?: number;
  hasSlowed = false;

  private oddlySlowMs = 0;
  private awayM = NaN;
  private wasAside = false;
  private rejoinedM = 0;

  constructor(startMs: number) {
    this.startMs = startMs;
  }

  adopt({ id, startMs, stationaryMs, haltedAtMs, allowanceMs, confirmed }: Sighting) {
    const isNewlyConfirmed = id === this.id && confirmed && !this.proof;
    Object.assign(this, { id, startMs, stationaryMs, haltedAtMs, allowanceMs, isListed: true, isDismissed: false });
    this.isHaltJudged = haltedAtMs !== null && !isNewlyConfirmed;
    if (confirmed && this.proof !== 'halt') this.proof = 'hand';
  }

  move(before: Moment, now: Moment, { exitSpeedKmh }: PitRules) {
    const spanMs = now.tMs - before.tMs;
    const stoodUnheard =
      spanMs > SILENT_AFTER_MS &&
      before.fix &&
      now.fix &&
      (1000 * stepM(before.fix, now.fix)) / spanMs < STANDING_BELOW_MPS;
    if (stoodUnheard) this.haltedAtMs ??= before.tMs;

    if (now.speedMps < STANDING_BELOW_MPS) this.haltedAtMs ??= passedMs(before, now, STANDING_BELOW_MPS);
    else this.moveOff(passedMs(before, now, STANDING_BELOW_MPS));

    if (now.speedMps > exitSpeedKmh / 3.6) this.fastSinceMs ??= passedMs(before, now, exitSpeedKmh / 3.6);
    else [this.fastSinceMs, this.hasSlowed] = [undefined, true];
  }

  moveOff(atMs: number) {
    if (this.haltedAtMs === null) return;
    if (this.endMs === null) this.stationaryMs += Math.max(0, atMs - this.haltedAtMs);
    [this.haltedAtMs, this.isHaltJudged] = [null, false];
  }

  /** Whatever came before, such as a yellow flag or a halt on the circuit, is no part of the stop. */
  prove(proof: Proof, startMs: number) {
    if (this.isDismissed) [this.id, this.isDismissed] = [newId(), false];
    if (startMs > this.startMs) this.stationaryMs = 0;
    [this.proof, this.startMs] = [proof, startMs];
  }

  see(look: Look) {
    if (isOddlySlow(look.speedMps, look)) this.oddlySlowMs += look.drivenMs;
    this.awayM = look.awayM;
    this.wasAside ||= look.awayM >= ASIDE_M;
    this.rejoinedM = look.awayM >= ASIDE_M ? 0 : this.rejoinedM + (look.awayM < ON_CIRCUIT_M ? look.drivenM : 0);
  }

  /** Whether it has lasted long enough to be shown, and is more than a slow corner. */
  isStopAt(nowMs: number, isLaneKnown: boolean) {
    const lastedMs = (this.proof ? nowMs : (this.fastSinceMs ?? nowMs)) - this.startMs;
    if (this.proof) return lastedMs >= SHORTEST_STOP_MS;
    const isPlaced = !Number.isNaN(this.awayM);
    const isOdd = !isPlaced || this.isHaltJudged || this.oddlySlowMs >= ODDLY_SLOW_FOR_MS;
    return isOdd && lastedMs >= (isPlaced && isLaneKnown ? SHORTEST_BESIDE_KNOWN_LANE_MS : SHORTEST_STOP_MS);
  }

  isOver(now: Moment, { minStopS }: PitRules, isBeforeExit: boolean) {
    const fastMs = now.tMs - (this.fastSinceMs ?? Infinity);
    const isFast = fastMs >= FAST_FOR_MS;
    if (this.proof === 'hand' && !this.hasSlowed && this.endMs === null) return false;
    if (!this.proof || now.speedMps > FASTEST_LANE_MPS || this.awayM > LEFT_THE_VENUE_M) return isFast;
    if (now.fix && this.wasAside) {
      return this.rejoinedM >= REJOINED_AFTER_M[isBeforeExit ? 'beforeExit' : isFast ? 'atSpeed' : 'slowly'];
    }
    return now.tMs - this.startMs >= 1000 * minStopS ? isFast : fastMs >= FAST_WITHIN_MINIMUM_FOR_MS;
  }

  sighting(isFinal = false): Sighting {
    const { id, endMs, haltedAtMs, allowanceMs } = this;
    return {
      id,
      startMs: Math.round(this.startMs),
      endMs: endMs && Math.round(endMs),
      stationaryMs: Math.round(this.stationaryMs),
      haltedAtMs: endMs === null ? haltedAtMs && Math.round(haltedAtMs) : null,
      allowanceMs,
      confirmed: this.proof !== undefined && !isFinal,
      isFinal,
    };
  }
}
