import { median } from 'es-toolkit';
import { isStanding, type Fix } from '../../timing/fixes/fix.ts';
import { Approach } from './drift.ts';
import { ASIDE_M, type RacingLine } from './racingLine.ts';
import type { EndedVisit } from './visit.ts';

/** Together, far enough to have been driven in several directions. */
const FIX_EVERY_M = 50;
const ENOUGH_FIXES = 24;
/** A car that leaves the pits keeps to one side for about so many. */
const MERGING_FIXES = 4;
/** After that, an out lap is this far from the racing line for less of its way. */
const ASTRAY = { awayM: 4, share: 0.25 };

/** The drive away from a confirmed stop. A pit lane has rejoined the circuit, but drift carries the car off still. */
export class Departure {
  readonly stop: EndedVisit;
  /** From the start of the stop to its end. */
  readonly path: readonly Fix[];
  private readonly fixes: Fix[] = [];

  constructor(stop: EndedVisit, path: readonly Fix[]) {
    this.stop = stop;
    this.path = path;
  }

  add(fix: Fix) {
    if (fix.odometerM - (this.fixes.at(-1)?.odometerM ?? -Infinity) >= FIX_EVERY_M) this.fixes.push(fix);
  }

  get isLongEnough() {
    return this.fixes.length >= ENOUGH_FIXES;
  }

  /** The car still seems to be in a pit lane. Or it is often astray, and one shift puts both it and the stop back. */
  showsDrift(line: RacingLine) {
    const box = this.path.findLast(isStanding) ?? this.path.at(this.path.length / 2);
    const merged = this.fixes.slice(MERGING_FIXES);
    const awayM = merged.map((fix) => line(fix).awayM);
    if (!box || awayM.filter((metres) => metres >= ASTRAY.awayM).length <= ASTRAY.share * merged.length) return false;
    const [usualM, boxM] = [median(awayM), line(box).awayM];
    if (Math.max(ASIDE_M, boxM / 2) <= usualM && usualM <= boxM) return true;
    const driven = new Approach();
    for (const fix of merged) driven.add(fix);
    return driven.mayBeDrift(box, merged[merged.length - 1], line);
  }
}
