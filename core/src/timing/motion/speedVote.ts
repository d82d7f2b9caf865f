import type { Car } from './car.ts';
import { Driveline, type Expected } from './driveline.ts';
import { MissWatch } from './missWatch.ts';
import type { SensorLog } from './sensorLog.ts';

/** How long a trend remembers, and how long it can be carried on with no gear, with an accelerometer and without. */
const FELT = { memoryS: 1.2, coastS: 2 };
const UNFELT = { memoryS: 0.2, coastS: 0.5 };
/** A shaft is in no gear when it is further than this from its trend. */
const GEAR_REACH = { deviations: 5, mps: 0.7, share: 0.08 };
/** GPS and the shaft are in dispute once they are this far apart, and until they have agreed for this long. */
const DISPUTE = { deviations: 3, endsAfterS: 1.2, undecidedS: 2.5, longestS: 20, furthestM: 30 };
/**
 * The squared misses of GPS count against it, and those of the shaft for it. Where both are wild the shaft loses, as it
 * has more ways to go wrong. GPS is overruled more and more between `from` and `sure`.
 */
const EVIDENCE = { mostFromGps: 12, mostFromShaft: 16, eachSecond: 2, from: 1, sure: 4, most: 12, lost: -3 };
const FORGOTTEN_OVER_S = { agreeing: 0.4, inDispute: 2 };
/** A shaft has a say once it has agreed with a calm receiver for this long. */
const VOUCHED_AFTER_S = 0.8;
/** It must also have kept with GPS for this share of the recent drive. */
const REPUTATION = { least: 0.6, overS: 15 };
/** With no accelerometer, a shaft that is only late needs time to show that. */
const WAIT_S = { speedingUp: 0.4, slowing: 1.2 };
const STEADY_WITHIN_DEVIATIONS = 3;
const LONGEST_SHIFT_S = 0.8;
/** A stray upsets the trend of GPS for this long after it. */
const FORGOTTEN_STRAY_S = 6;
const BORNE_OUT_AFTER_S = 1;
/** Of the usual miss. */
const GOOD_ACCELEROMETER_MPS = 0.45;
/** While they agree, the shaft takes out some of the receiver's slow error. Its own noise is quick, and is left out. */
const BLEND = { most: 0.8, overS: 0.3 };

/** A speed, and how it has lately been changing beyond what the accelerometer accounts for. */
class Trend {
  mps = NaN;
  driftMps2 = 0;

  /** Gives how far the reading was from what was expected. */
  follow(readMps: number, seconds: number, memoryS: number) {
    const kept = memoryS / (memoryS + seconds);
    const missMps = readMps - this.mps;
    this.mps += (1 - kept * kept) * missMps;
    this.driftMps2 += ((1 - kept) * (1 - kept) * missMps) / seconds;
    return missMps;
  }
}

/**
 * Where GPS and a shaft part, the one at fault is the one that did what the accelerometer did not feel. With no
 * accelerometer, it is the one that left its trend. Whatever cannot be decided goes to GPS.
 */
export class SpeedVote {
  /** The best speed if GPS is sound. */
  soundMps = NaN;
  /** The best if it is not. */
  ownMps = NaN;
  /** From 0 to 1: how sure it is that GPS is not. */
  blame = 0;
  /** The shaft's share in `soundMps`. */
  blend = 0;
  /** `conceded` lasts for one fix: the dispute was the shaft's fault after all. */
  phase: 'agreed' | 'disputed' | 'conceded' = 'agreed';
  /** Falls from 1 to 0 as a dispute draws to its end. */
  openness = 0;
  /** GPS speed has done this much that nothing else felt, and no shaft has the say to settle it. */
  unfeltMps = 0;
  readonly driveline = new Driveline();

  private readonly gps = new Trend();
  private readonly own = new Trend();
  private readonly misses = new MissWatch({ least: 0.14, deviations: 6, quietS: 1.2 });
  private readonly expected: Expected = { trendMps: 0, reachMps: 0, likelyMps: 0, accelerationMps2: 0 };
  private gpsVariance = 0;
  private mode = UNFELT;
  private evidence = 0;
  private blendedMps = 0;
  private disputedS = 0;
  private agreedS = Infinity;
  private togetherS = 0;
  private borneOutS = 0;
  private vouchedS = 0;
  private reputation = 1;
  private isFarApart = false;
  private apartM = 0;
  private outOfGearS = 0;

  learn({ gearings, gpsSpreadMps }: Car) {
    this.driveline.learn(gearings);
    this.gpsVariance = gpsSpreadMps * gpsSpreadMps;
  }

  start(gpsMps: number) {
    this.soundMps = this.ownMps = this.gps.mps = gpsMps;
    this.gps.driftMps2 = this.blendedMps = 0;
    this.misses.calm();
    this.vouchedS = 0;
    this.concede();
  }

  /** `feltMps` is the accelerometer's gain of speed, or NaN. */
  take(log: SensorLog, row: number, seconds: number, feltMps: number) {
    const { gps, own, driveline, misses, expected } = this;
    const gpsMps = log.gpsMps[row];
    const mode = Number.isNaN(feltMps) ? UNFELT : FELT;
    if (mode !== this.mode) gps.driftMps2 = own.driftMps2 = 0;
    this.mode = mode;
    const gainMps = feltMps || 0;
    gps.mps += gainMps + gps.driftMps2 * seconds;
    own.mps += gainMps + own.driftMps2 * seconds;

    expected.trendMps = own.mps;
    expected.reachMps = this.reachMps;
    expected.likelyMps = gpsMps + this.blame * (own.mps - gpsMps);
    expected.accelerationMps2 = gainMps / seconds + own.driftMps2;
    driveline.take(log, row, seconds, expected);
    const isInGear = Math.abs(driveline.mps - own.mps) < expected.reachMps;
    this.outOfGearS = isInGear ? 0 : this.outOfGearS + seconds;
    const gpsMissMps = gps.follow(gpsMps, seconds, mode.memoryS);
    const ownMissMps = isInGear ? own.follow(driveline.mps, seconds, mode.memoryS) : NaN;
    misses.learn(isInGear ? ownMissMps : gpsMissMps, seconds);
    misses.watch(gpsMissMps, seconds);

    this.dispute(gpsMps, seconds);
    this.keepScore(gpsMps, seconds);
    this.weigh(gpsMissMps / misses.usual, ownMissMps / misses.usual, seconds);
    this.blame = this.judge(gpsMps, ownMissMps / misses.usual);
    if (this.hasLost || this.isInWrongGear(gpsMps)) this.concede();
    this.ownMps = isInGear && this.phase !== 'conceded' ? driveline.mps : own.mps;
    this.unfeltMps = mode === FELT && this.blame === 0 ? this.suspicionOf(gpsMps) : 0;
    this.blendIn(gpsMps, seconds);
  }

  private get reachMps() {
    const betweenGearsMps = GEAR_REACH.share * this.own.mps;
    const usualMps = this.mode === FELT ? GEAR_REACH.deviations * this.misses.usual : Infinity;
    return GEAR_REACH.mps + Math.min(usualMps, betweenGearsMps);
  }

  private get toleranceMps() {
    const { usual } = this.misses;
    return DISPUTE.deviations * Math.sqrt(this.driveline.variance + 4 * usual * usual * this.outOfGearS);
  }

  private dispute(gpsMps: number, seconds: number) {
    const tolerances = Math.abs(gpsMps - this.own.mps) / this.toleranceMps;
    this.isFarApart = tolerances > 2;
    this.agreedS = tolerances > 1 ? 0 : this.agreedS + seconds;
    const leftS = DISPUTE.endsAfterS - this.agreedS;
    this.phase = leftS > 0 ? 'disputed' : 'agreed';
    this.disputedS = leftS > 0 ? this.disputedS + seconds : 0;
    this.apartM = leftS > 0 ? this.apartM + (gpsMps - this.own.mps) * seconds : 0;
    this.openness = leftS > 0 ? Math.min(1, (2 * leftS) / DISPUTE.endsAfterS) : 0;
  }

  private keepScore(gpsMps: number, seconds: number) {
    const { driveline, blame, outOfGearS } = this;
    if (driveline.isShifting || outOfGearS > 0) this.borneOutS = 0;
    else if (this.phase === 'agreed') this.borneOutS += seconds;
    const isSound = outOfGearS === 0 && (this.phase === 'agreed' || blame > 0);
    this.reputation += (((isSound ? 1 : 0) - this.reputation) * seconds) / REPUTATION.overS;
    this.togetherS = Math.abs(driveline.mps - gpsMps) < GEAR_REACH.share * gpsMps ? this.togetherS + seconds : 0;
    // Where GPS and the shaft have left the trend together, the accelerometer is wrong, and no verdict can rest on it.
    const isFeltWrong =
      this.mode === FELT && outOfGearS > 0 && this.misses.peak > 0 && this.togetherS > FORGOTTEN_STRAY_S;
    if (isFeltWrong) this.reputation = Math.max(0, this.reputation - seconds);
  }

  private suspicionOf(gpsMps: number) {
    const enough = this.agreedS === 0 && this.isVouchedFor ? 0 : EVIDENCE.sure;
    if (this.phase === 'disputed' && this.evidence > enough) return Math.abs(gpsMps - this.own.mps);
    // A trend takes up about half of an error.
    return this.outOfGearS > 0 ? 2 * this.misses.peak : 0;
  }

  /** Both misses are in deviations. */
  private weigh(gpsMiss: number, ownMiss: number, seconds: number) {
    const isDisputed = this.phase === 'disputed';
    this.evidence /= 1 + seconds / (isDisputed ? FORGOTTEN_OVER_S.inDispute : FORGOTTEN_OVER_S.agreeing);
    if (this.outOfGearS > 0) return;
    const againstGps = Math.min(gpsMiss * gpsMiss, EVIDENCE.mostFromGps);
    const againstShaft = Math.min(ownMiss * ownMiss, EVIDENCE.mostFromShaft);
    const added = (againstGps - againstShaft) * Math.min(1, seconds * EVIDENCE.eachSecond);
    const most = this.driveline.isShifting && this.blame === 0 ? 0 : EVIDENCE.most;
    this.evidence = Math.max(Math.min(this.evidence + added, most), isDisputed ? -Infinity : EVIDENCE.lost / 2);
    if (!isDisputed && againstGps < EVIDENCE.mostFromGps) this.vouchedS += seconds;
    if (this.isFarApart && this.evidence < -EVIDENCE.from) this.vouchedS = 0;
  }

  private judge(gpsMps: number, ownMiss: number) {
    const { evidence, blame, mode } = this;
    // With no accelerometer, only a shaft that just keeps on as it was can be told from one that has let go.
    if (mode === UNFELT) {
      const mayBeCoasting = this.isFarApart && gpsMps < this.own.mps && this.own.driftMps2 < 0;
      const isSteady = !this.driveline.isShifting && Math.abs(ownMiss) < STEADY_WITHIN_DEVIATIONS;
      if (mayBeCoasting || !isSteady) this.vouchedS = 0;
    }
    if (this.phase !== 'disputed' || evidence <= EVIDENCE.from) return 0;
    const waitS = mode === FELT || blame > 0 ? 0 : gpsMps < this.own.mps ? WAIT_S.slowing : WAIT_S.speedingUp;
    if (!this.isVouchedFor || this.disputedS <= waitS) return 0;
    return Math.min(this.outOfGearS > 0 ? blame : 1, (evidence - EVIDENCE.from) / (EVIDENCE.sure - EVIDENCE.from));
  }

  get isReputable() {
    return this.reputation > REPUTATION.least;
  }

  private get isVouchedFor() {
    return this.vouchedS > VOUCHED_AFTER_S && this.isReputable;
  }

  private get hasLost() {
    const { disputedS, outOfGearS } = this;
    if (this.blame > 0)
      return outOfGearS > this.mode.coastS || disputedS > DISPUTE.longestS || Math.abs(this.apartM) > DISPUTE.furthestM;
    return (
      outOfGearS > LONGEST_SHIFT_S || disputedS > DISPUTE.undecidedS || (disputedS > 0 && this.evidence < EVIDENCE.lost)
    );
  }

  /** Only a good accelerometer can vouch for a new gear that GPS has not yet borne out. */
  private isInWrongGear(gpsMps: number) {
    if (!this.isFarApart || this.borneOutS > BORNE_OUT_AFTER_S) return false;
    const isSure = this.mode === FELT && this.misses.usual < GOOD_ACCELEROMETER_MPS;
    return !isSure && this.driveline.hasOtherGearAt(gpsMps, this.toleranceMps);
  }

  private concede() {
    this.own.mps = this.gps.mps;
    this.own.driftMps2 = this.gps.driftMps2;
    this.evidence = this.blame = this.disputedS = 0;
    if (this.isFarApart || this.outOfGearS > 0) this.vouchedS = 0;
    this.agreedS = Infinity;
    this.phase = 'conceded';
  }

  private blendIn(gpsMps: number, seconds: number) {
    const { driveline } = this;
    const isSound =
      this.outOfGearS === 0 && this.isVouchedFor && this.evidence > -EVIDENCE.from && this.phase === 'agreed';
    this.blend = isSound && !driveline.isShifting ? Math.min(BLEND.most, this.gpsVariance / driveline.variance) : 0;
    if (isSound) driveline.resizeTo(gpsMps, seconds);
    const wantedMps = this.blend * (this.ownMps - gpsMps);
    this.blendedMps += (wantedMps - this.blendedMps) * (seconds < BLEND.overS ? seconds / BLEND.overS : 1);
    this.soundMps = gpsMps + this.blendedMps;
  }
}
