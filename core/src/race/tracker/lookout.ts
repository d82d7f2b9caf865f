import type { Fix } from '../../timing/fixes/fix.ts';
import { isMove } from './moment.ts';
import type { Bearings, RacingLine } from './racingLine.ts';

const LOOK_EVERY_MS = 500;

/** One look at where the car is, and the drive since the look before. */
export interface Look extends Bearings {
  fix: Fix;
  drivenM: number;
  drivenMs: number;
}

/** Finding the racing line is the costly part of tracking, so it is done only now and then. */
export class Lookout {
  private looked?: Fix;

  /** Undefined until the next look is due. */
  look(fix: Fix, line: RacingLine): Look | undefined {
    const { looked } = this;
    if (looked && (fix.tMs - looked.tMs < LOOK_EVERY_MS || !isMove(looked, fix))) return undefined;
    this.looked = fix;
    const from = looked ?? fix;
    return { ...line(fix), fix, drivenM: fix.odometerM - from.odometerM, drivenMs: fix.tMs - from.tMs };
  }

  /** What is driven from here until the next look counts for nothing. */
  rest() {
    this.looked = undefined;
  }
}
