import { MissWatch } from './missWatch.ts';

/** How quickly a course gives way to GPS. Where turns are not felt, it can only follow. */
const STEER_OVER_S = { unfelt: 0.3, watching: 1, sound: 1.5, inTrouble: 10 };
/** An accelerometer that usually misses by more is steered by for less. */
const GOOD_MISS_M = 0.3;
const CATCH_UP_OVER_S = 1;
/** A course that follows GPS sees only a little of a stray. A swerve that barely shows cannot have been a large one. */
const STRAY_FOR_EACH_SWERVE = 8;
const HALVED_AT_RAD = 0.6;
const LOST_BEYOND_M = 20;

/** One step from fix to fix. */
export interface Step {
  seconds: number;
  /** By GPS. */
  eastM: number;
  northM: number;
  /** By the car's own sensors. */
  drivenM: number;
  /** NaN where turns are not felt. */
  leftMps: number;
}

/** Dead reckoning that is drawn towards GPS, and where GPS lies from it. */
class Course {
  aheadM = 0;
  leftM = 0;
  /** Radians anticlockwise from east. NaN until the first step. */
  heading = NaN;
  /** What the turning has lately had over what was felt. */
  private driftMps2 = 0;

  copy({ aheadM, leftM, heading, driftMps2 }: Course) {
    this.aheadM = aheadM;
    this.leftM = leftM;
    this.heading = heading;
    this.driftMps2 = driftMps2;
  }

  /** Gives how far to the left GPS then lies. */
  advance({ seconds, eastM, northM, drivenM, leftMps }: Step) {
    if (Number.isNaN(this.heading)) {
      this.heading = Math.atan2(northM, eastM);
      return (this.aheadM = this.leftM = this.driftMps2 = 0);
    }
    const turn = (((leftMps || 0) + this.driftMps2 * seconds) * seconds) / drivenM;
    const east = Math.cos(this.heading + turn / 2);
    const north = Math.sin(this.heading + turn / 2);
    const chordM = drivenM * (1 - (turn * turn) / 24);
    this.heading += turn;
    this.aheadM += eastM * east + northM * north - chordM + turn * this.leftM;
    return (this.leftM += northM * east - eastM * north - turn * this.aheadM);
  }

  /** Draws the line, but not the place along it, towards GPS with this time constant. */
  steer({ seconds, drivenM }: Step, overS: number) {
    const kept = overS / (overS + seconds);
    const pull = (1 - kept) * (1 - kept) * this.leftM;
    this.heading += (1.5 * (1 + kept) * pull) / drivenM;
    this.driftMps2 += ((1 - kept) * pull) / (seconds * seconds);
    this.leftM *= kept * kept * kept;
  }
}

/** How far GPS has gone from where the car's own sensors have taken the car since they last agreed. */
export class Reckoning {
  /** This one always follows GPS, to tell when that swerves in a way that was not felt. */
  private readonly gps = new Course();
  private readonly own = new Course();
  private readonly swerves = new MissWatch({ least: 0.2, deviations: 4, quietS: 1.5 });
  private isInTrouble = false;
  private soundHeading = 0;

  get heading() {
    return this.own.heading;
  }

  /** In a bend, a stray to the side that went unnoticed turns into one along the path. So less of it is believed. */
  get aheadM() {
    const turned = this.own.heading - this.soundHeading;
    return this.own.aheadM / (1 + (turned / HALVED_AT_RAD) ** 2) || 0;
  }

  /** 0 unless GPS has swerved. */
  get asideM() {
    return Math.min(Math.abs(this.own.leftM), STRAY_FOR_EACH_SWERVE * this.swerves.peak);
  }

  start() {
    this.gps.heading = this.own.heading = NaN;
    this.swerves.calm();
  }

  /** The distances that it was given were wrong. */
  catchUp() {
    this.own.aheadM = 0;
  }

  take(step: Step, isSpeedDisputed: boolean) {
    const { gps, own, swerves } = this;
    const isFelt = !Number.isNaN(step.leftMps);
    const missM = gps.advance(step);
    if (!(missM < LOST_BEYOND_M && -missM < LOST_BEYOND_M)) return this.start();
    gps.steer(step, isFelt ? STEER_OVER_S.watching : STEER_OVER_S.unfelt);
    gps.aheadM = 0;
    if (isFelt) swerves.learn(missM, step.seconds);
    swerves.watch(isFelt ? missM : 0, step.seconds);

    const wasInTrouble = this.isInTrouble;
    this.isInTrouble = isSpeedDisputed || swerves.peak > 0;
    const troubleS = this.isInTrouble && STEER_OVER_S.inTrouble * Math.min(1, GOOD_MISS_M / swerves.usual);
    own.advance(step);
    own.steer(step, isFelt ? troubleS || STEER_OVER_S.sound : STEER_OVER_S.unfelt);
    if (this.isInTrouble) return;
    if (wasInTrouble) own.copy(gps);
    own.aheadM /= 1 + step.seconds / CATCH_UP_OVER_S;
    this.soundHeading = own.heading;
  }
}
