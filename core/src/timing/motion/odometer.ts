import { clamp } from 'es-toolkit';
import type { SpeedVote } from './speedVote.ts';

/** A dispute began about this long before it showed. */
const UNNOTICED_S = 0.3;
/** The odometer never runs back, nor leaps, so a large change is spread over several steps. */
const MOST_OF_STEP = 0.4;

/** What the estimate adds to the distance by GPS speed. What a dispute adds can be taken back until it is over. */
export class AddedDistance {
  totalM = 0;
  private soundMps = 0;
  private disputedMps = 0;
  private disputedM = 0;
  /** Of `disputedM`, how much should be in the total, and how much is. */
  private wantedM = 0;
  private countedM = 0;

  start() {
    this.soundMps = this.disputedMps = this.disputedM = this.wantedM = this.countedM = 0;
  }

  take({ soundMps, ownMps, blame, phase }: SpeedVote, gpsMps: number, gpsM: number, seconds: number) {
    const soundM = ((this.soundMps + soundMps - gpsMps) / 2) * seconds;
    this.disputedM += ((this.disputedMps + ownMps - soundMps) / 2) * seconds;
    this.soundMps = soundMps - gpsMps;
    this.disputedMps = ownMps - soundMps;
    if (phase === 'conceded') this.disputedM = 0;
    if (phase === 'agreed') {
      this.countedM -= this.wantedM;
      this.disputedM = this.wantedM === 0 ? this.disputedM / (1 + seconds / UNNOTICED_S) : 0;
    }
    this.wantedM = blame * this.disputedM;
    const addedM = clamp(soundM + this.wantedM - this.countedM, -MOST_OF_STEP * gpsM, MOST_OF_STEP * gpsM);
    this.countedM += addedM - soundM;
    this.totalM += addedM;
  }
}
