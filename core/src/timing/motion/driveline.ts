import type { Gear, Gearing } from './gearing.ts';
import { readingAt, type SensorLog } from './sensorLog.ts';

/** A shaft and GPS may be out of step by this much, and by this share of the lead between them. */
const SLACK = { seconds: 0.02, ofLead: 0.1 };
/** A shaft that changes this much more than the car may be between two gears. */
const JUMP = { mps: 0.4, mps2: 5 };
/** It takes this long, and so can hide between slow fixes. */
const SHIFT_S = 0.7;
/** Tyres grow, wear and get changed. */
const RESIZE_OVER_S = 40;

export interface Expected {
  trendMps: number;
  reachMps: number;
  likelyMps: number;
  accelerationMps2: number;
}

/** The car's speed by the most exact shaft that is turning. */
export class Driveline {
  /** NaN where none is. */
  mps = NaN;
  /** Of its usual difference from GPS speed. */
  variance = 1;
  isShifting = false;
  private gearings: readonly Gearing[] = [];
  private gears: readonly Gear[] = [];
  private turns = NaN;
  private sinceJumpS = 0;
  private gear?: Gear;
  private shiftedFrom?: Gear;
  private size = 1;

  learn(gearings: readonly Gearing[]) {
    [this.gearings, this.gear, this.size] = [gearings, undefined, 1];
  }

  take(log: SensorLog, row: number, seconds: number, expected: Expected) {
    const { gearings } = this;
    this.mps = NaN;
    for (let index = 0; index < gearings.length; index++) {
      const gearing = gearings[index];
      const turns = this.size * readingAt(log.shafts[gearing.shaft], log.placeBefore(row, gearing.leadMs));
      if (turns > 0) return this.read(gearing, turns, seconds, expected);
    }
  }

  /** Whether another gear than the one that it is in would give about this speed. */
  hasOtherGearAt(mps: number, withinMps: number) {
    if (Number.isNaN(this.mps)) return false;
    const gear = nearestOf(this.gears, mps / this.turns);
    return gear !== this.gear && Math.abs(this.turns * gear.mps - mps) < withinMps;
  }

  resizeTo(gpsMps: number, seconds: number) {
    this.size *= 1 + ((1 - this.mps / gpsMps) * seconds) / RESIZE_OVER_S;
  }

  private read({ gears, leadMs, earlyS, slipS2pm }: Gearing, turns: number, seconds: number, expected: Expected) {
    const { trendMps, reachMps, likelyMps, accelerationMps2 } = expected;
    const held = gears === this.gears ? this.gear : undefined;
    const jumpMps = held ? (turns - this.turns) * held.mps - accelerationMps2 * seconds : 0;
    const hasJumped = seconds > SHIFT_S || Math.abs(jumpMps) > JUMP.mps + JUMP.mps2 * seconds;
    if (this.sinceJumpS > SHIFT_S) this.shiftedFrom = held;
    this.sinceJumpS = hasJumped ? 0 : this.sinceJumpS + seconds;

    // It goes by its trend if that keeps a steady shaft in its gear, or finds a new gear for one that has jumped.
    const highMps = accelerationMps2 * (earlyS + slipS2pm * trendMps);
    const isSteady = this.sinceJumpS > SHIFT_S;
    const byTrend = isSteady ? held : nearestOf(gears, (trendMps + highMps) / turns);
    const isLikely = isSteady || (byTrend !== this.shiftedFrom && seconds <= SHIFT_S);
    const fits = byTrend && isLikely && Math.abs(turns * byTrend.mps - highMps - trendMps) < reachMps;
    const gear = fits ? byTrend : nearestOf(gears, (likelyMps + highMps) / turns);

    const slackMps = accelerationMps2 * (SLACK.seconds + SLACK.ofLead * (leadMs / 1000 + Math.abs(earlyS)));
    this.isShifting = hasJumped || (this.gear !== undefined && gear !== this.gear);
    this.gears = gears;
    this.turns = turns;
    this.gear = gear;
    this.mps = turns * gear.mps - highMps;
    this.variance = gear.spreadMps * gear.spreadMps + slackMps * slackMps;
  }
}

function nearestOf(gears: readonly Gear[], mps: number) {
  let nearest = gears[0];
  for (let index = 0, least = Infinity; index < gears.length; index++) {
    const off = gears[index].mps - mps;
    if (off * off >= least) continue;
    nearest = gears[index];
    least = off * off;
  }
  return nearest;
}
