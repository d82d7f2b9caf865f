import { range } from 'es-toolkit';
import type { Steps } from '../../base/steps.ts';
import { markWithHindsight } from './doubt.ts';
import { extendTrail, fixBetween, FIXES_PER_STEP, type Fix } from './fix.ts';

const FIELDS = 11;
const PAGE_FIXES = 2048;
const FOLLOWS: Fix['follows'][] = ['fix', 'gap', 'jump'];

/** A class for the same reason as `PlanePoint`. */
class LoggedFix implements Fix {
  tMs: number;
  trueMs: number;
  lat: number;
  lon: number;
  speedMps: number;
  odometerM: number;
  follows: Fix['follows'];
  doubtM: number;
  speedDoubtMps: number;
  strayM: number;
  receiver: number;

  constructor(page: Float64Array, at: number) {
    this.tMs = page[at];
    this.trueMs = page[at + 1];
    this.lat = page[at + 2];
    this.lon = page[at + 3];
    this.speedMps = page[at + 4];
    this.odometerM = page[at + 5];
    this.follows = FOLLOWS[page[at + 6]];
    this.doubtM = page[at + 7];
    this.speedDoubtMps = page[at + 8];
    this.strayM = page[at + 9];
    this.receiver = page[at + 10];
  }
}

function write(page: Float64Array, at: number, fix: Fix) {
  page[at] = fix.tMs;
  page[at + 1] = fix.trueMs;
  page[at + 2] = fix.lat;
  page[at + 3] = fix.lon;
  page[at + 4] = fix.speedMps;
  page[at + 5] = fix.odometerM;
  page[at + 6] = fix.follows === 'fix' ? 0 : FOLLOWS.indexOf(fix.follows);
  page[at + 7] = fix.doubtM;
  page[at + 8] = fix.speedDoubtMps;
  page[at + 9] = fix.strayM;
  page[at + 10] = fix.receiver;
}

/** Fixes in time order, packed so that a day of them is a few tens of megabytes. */
export class FixLog {
  length = 0;
  private pages: Float64Array[] = [];

  push(fix: Fix) {
    const at = (this.length++ % PAGE_FIXES) * FIELDS;
    if (at === 0) this.pages.push(new Float64Array(PAGE_FIXES * FIELDS));
    write(this.pages[this.pages.length - 1], at, fix);
  }

  /** Puts a run of fixes in the place of those with the same times. The odometer stays as it was at both ends. */
  revise(fixes: readonly Fix[]) {
    const first = this.indexAfter(fixes[0].tMs) - 1;
    if (first < 0) return;
    const [fromM, toM] = [0, fixes.length - 1].map(
      (index) => this.at(first + index).odometerM - fixes[index].odometerM,
    );
    const lengthM = fixes[fixes.length - 1].odometerM - fixes[0].odometerM;
    fixes.forEach((fix, index) => {
      const odometerM = fix.odometerM + fromM + ((toM - fromM) * (fix.odometerM - fixes[0].odometerM)) / lengthM;
      const at = first + index;
      write(this.pages[Math.floor(at / PAGE_FIXES)], (at % PAGE_FIXES) * FIELDS, { ...fix, odometerM });
    });
  }

  at(index: number): Fix {
    return new LoggedFix(this.pages[Math.floor(index / PAGE_FIXES)], (index % PAGE_FIXES) * FIELDS);
  }

  /** The first and last are interpolated onto the lines, where the log reaches past them. */
  ofLap({ startMs, endMs }: { startMs: number; endMs: number }): Fix[] {
    const [first, end] = [this.indexAfter(startMs), this.indexAfter(endMs)];
    const inside = range(first, end).map((index) => this.at(index));
    const fixes = [
      ...this.around(first, startMs),
      ...inside.filter(({ tMs }) => tMs < endMs),
      ...this.around(end, endMs),
    ];
    markWithHindsight(fixes);
    return fixes;
  }

  /** The drive from this fix on, for this far at most. */
  *trail(first = 0, lengthM = Infinity): Steps<Fix[]> {
    const trail: Fix[] = [];
    let previous: Fix | undefined;
    for (let index = first; index < this.length; index++) {
      const fix = this.at(index);
      extendTrail(trail, previous, fix);
      previous = fix;
      if (fix.odometerM - trail[0].odometerM >= lengthM) break;
      if (index % FIXES_PER_STEP === 0) yield;
    }
    return previous && previous !== trail.at(-1) ? [...trail, previous] : trail;
  }

  reachesBackTo(tMs: number) {
    return this.length > 0 && this.at(0).tMs <= tMs;
  }

  /** Frees memory. Some earlier fixes may stay. */
  forgetBefore(tMs: number) {
    while (this.pages.length > 1 && this.pages[1][0] <= tMs) {
      this.pages.shift();
      this.length -= PAGE_FIXES;
    }
  }

  indexAfter(tMs: number) {
    let [low, high] = [0, this.length];
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (this.pages[Math.floor(middle / PAGE_FIXES)][(middle % PAGE_FIXES) * FIELDS] <= tMs) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  private around(after: number, tMs: number): Fix[] {
    if (after === 0) return [];
    const from = this.at(after - 1);
    if (after === this.length) return from.tMs === tMs ? [from] : [];
    const to = this.at(after);
    const share = (tMs - from.tMs) / (to.tMs - from.tMs);
    const gain = (to.speedMps - from.speedMps) / (to.speedMps + from.speedMps) || 0;
    return [fixBetween(from, to, share * (1 - gain * (1 - share)), share)];
  }
}
