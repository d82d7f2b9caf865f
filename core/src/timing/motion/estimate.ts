import { clamp } from 'es-toolkit';
import { M_PER_DEG, RAD_PER_DEG, wrapDeg } from '../../tracks/geo.ts';
import { markStray } from '../fixes/doubt.ts';
import { STANDING_BELOW_MPS, standingAt, type Fix } from '../fixes/fix.ts';
import { Felt } from './accelerometer.ts';
import type { Car } from './car.ts';
import { AddedDistance } from './odometer.ts';
import { Reckoning, type Step } from './reckoning.ts';
import { LONGEST_STEP_MS, type SensorLog } from './sensorLog.ts';
import { SpeedVote } from './speedVote.ts';

/** An error of speed lasts about this long, which tells how far it takes the position. */
const SPEED_ERROR_LASTS_S = 1.5;
/** A shaft that has its full share still leaves this much of the variance of GPS speed. */
const LEFT_BY_BLEND = 0.2;
/** A change of mind moves the car by no more of each step than this, so that it never runs backwards. */
const MOST_OF_STEP = 0.5;
/** An accelerometer that is at odds with GPS for more of the time than this is itself at fault. */
const AT_ODDS = { share: 0.35, untilShare: 0.03, overS: 20 };

/** How the car really moved, a fix at a time and never looking ahead. Until it has learned a car, that is GPS alone. */
export class Estimate {
  readonly vote = new SpeedVote();
  private known?: { log: SensorLog; car: Car };
  private readonly felt = new Felt();
  private readonly reckoning = new Reckoning();
  private readonly added = new AddedDistance();
  private readonly step: Step = { seconds: 0, eastM: 0, northM: 0, drivenM: 0, leftMps: 0 };
  private readonly fix = standingAt({ lat: 0, lon: 0 });
  /** The receiver's last fix, if the sensors were read at it. */
  private last?: Fix;
  private mPerDegLon = 0;
  private strayM = 0;
  private backM = 0;
  private atOdds = 0;
  private isFeltTrusted = true;

  /** With the same log, it carries on from that log's last row. */
  learn(log: SensorLog, car: Car | undefined) {
    if (log !== this.known?.log) this.last = undefined;
    this.known = car && { log, car };
    if (!car) return;
    this.vote.learn(car);
    this.felt.take(log, log.length - 1, 0, car.accelerometer);
  }

  /** Takes the receiver's fix and its row in the log, or −1. What it gives is only good until the next. */
  take(raw: Fix, row: number): Fix {
    const { known, last, felt, vote, reckoning, step } = this;
    this.last = known && row >= 0 ? raw : undefined;
    if (!known || row < 0) return this.added.totalM === 0 ? raw : this.copyOf(raw);

    const follows = last && raw.follows === 'fix' && raw.tMs - last.tMs <= LONGEST_STEP_MS;
    const seconds = follows ? (raw.trueMs - last.trueMs) / 1000 : 0;
    felt.take(known.log, row, seconds, known.car.accelerometer);
    if (!follows) return this.startAt(raw);

    const beforeMps = vote.ownMps;
    vote.take(known.log, row, seconds, felt.forwardMps);
    this.added.take(vote, raw.speedMps, raw.odometerM - last.odometerM, seconds);
    step.seconds = seconds;
    step.eastM = wrapDeg(raw.lon - last.lon) * this.mPerDegLon;
    step.northM = (raw.lat - last.lat) * M_PER_DEG;
    step.drivenM = Math.max(STANDING_BELOW_MPS, (beforeMps + vote.ownMps) / 2) * seconds;
    step.leftMps = felt.leftMps;
    reckoning.take(step, vote.phase === 'disputed');
    if (vote.phase === 'conceded') reckoning.catchUp();

    const fix = this.copyOf(raw);
    fix.speedMps = vote.soundMps;
    fix.speedDoubtMps *= Math.sqrt(1 - (1 - LEFT_BY_BLEND) * vote.blend);
    const strayM = Math.max(this.doubt(fix, known.car, seconds), vote.blame > 0 ? this.overrule(fix) : 0);
    this.strayM = strayM > 0 ? Math.max(this.strayM, strayM) : 0;
    markStray(fix, this.strayM);
    if (vote.blame > 0 || this.backM !== 0) this.moveBack(fix);
    return fix;
  }

  private startAt(raw: Fix) {
    this.vote.start(raw.speedMps);
    this.reckoning.start();
    this.added.start();
    this.strayM = this.backM = 0;
    this.mPerDegLon = M_PER_DEG * Math.cos(raw.lat * RAD_PER_DEG);
    return this.copyOf(raw);
  }

  /** One word against another moves nothing: the accelerometer alone only casts doubt. Gives the stray that it suspects. */
  private doubt(fix: Fix, car: Car, seconds: number) {
    const { unfeltMps, blame } = this.vote;
    const strayM = Math.max(this.reckoning.asideM, SPEED_ERROR_LASTS_S * unfeltMps);
    this.atOdds += (((strayM > 0 && blame === 0 ? 1 : 0) - this.atOdds) * seconds) / AT_ODDS.overS;
    this.isFeltTrusted = this.atOdds < (this.isFeltTrusted ? AT_ODDS.share : AT_ODDS.untilShare);
    if (!this.isFeltTrusted || (car.gearings.length > 0 && !this.vote.isReputable)) return 0;
    fix.speedDoubtMps += unfeltMps;
    return strayM;
  }

  /** Takes the stray out of the speed, and gives its size. */
  private overrule(fix: Fix) {
    const { soundMps, ownMps, blame, driveline } = this.vote;
    const offMps = ownMps - soundMps;
    fix.speedMps = Math.max(0, soundMps + blame * offMps);
    fix.speedDoubtMps = Math.sqrt(driveline.variance + blame * (1 - blame) * offMps * offMps);
    return blame * Math.max(Math.abs(this.reckoning.aheadM), SPEED_ERROR_LASTS_S * Math.abs(offMps));
  }

  /** Takes it out of the place along the path. How far it went to the side is less sure, so that stays. */
  private moveBack(fix: Fix) {
    const { aheadM, heading } = this.reckoning;
    const mostM = MOST_OF_STEP * this.step.drivenM;
    const wantedM = this.vote.blame * this.vote.openness * aheadM;
    this.backM = Number.isNaN(heading) ? 0 : clamp(wantedM, this.backM - mostM, this.backM + mostM);
    if (this.backM === 0) return;
    fix.lat -= (this.backM * Math.sin(heading)) / M_PER_DEG;
    fix.lon = wrapDeg(fix.lon - (this.backM * Math.cos(heading)) / this.mPerDegLon);
    markStray(fix, Math.abs(this.backM));
  }

  private copyOf(raw: Fix) {
    const { fix } = this;
    fix.tMs = raw.tMs;
    fix.trueMs = raw.trueMs;
    fix.lat = raw.lat;
    fix.lon = raw.lon;
    fix.speedMps = raw.speedMps;
    fix.odometerM = raw.odometerM + this.added.totalM;
    fix.follows = raw.follows;
    fix.receiver = raw.receiver;
    fix.doubtM = raw.doubtM;
    fix.speedDoubtMps = raw.speedDoubtMps;
    fix.strayM = 0;
    return fix;
  }
}
