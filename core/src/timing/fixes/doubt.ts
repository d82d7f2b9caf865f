import type { Range } from '../../channels/scale.ts';
import type { Fix } from './fix.ts';

/** A smaller stray is lost in the receiver's usual error. */
const STRAYED_FROM_M = 2.5;
/** Doubtful stretches that lie closer than this are one. */
const SAME_STRETCH_MS = 1000;
/** Of a stray, about this much is left in the estimate. */
const LEFT_OF_STRAY = 0.4;
/** A stray began about this long before it showed. */
const UNNOTICED_MS = 1500;

/** Raises a fix's stray to this, and its doubt with it. */
export function markStray(fix: Fix, strayM: number) {
  if (strayM <= fix.strayM) return;
  fix.doubtM += LEFT_OF_STRAY * (strayM - fix.strayM);
  fix.strayM = strayM;
}

/** A fix's doubt if its receiver had not strayed. */
export const accuracyOf = (fix: Fix) => fix.doubtM - LEFT_OF_STRAY * fix.strayM;

/** Once a stray is over, it is known how far it went and that it began earlier. Marks the fixes with both. */
export function markWithHindsight(fixes: readonly Fix[]) {
  let [peakM, noticedMs] = [0, Infinity];
  for (let index = fixes.length - 1; index >= 0; index--) {
    const fix = fixes[index];
    if (noticedMs - fix.tMs > UNNOTICED_MS) peakM = 0;
    if (fix.strayM > 0) [peakM, noticedMs] = [Math.max(peakM, fix.strayM), fix.tMs];
    markStray(fix, peakM);
  }
}

export const hasStrayed = (fix: Fix) => fix.strayM >= STRAYED_FROM_M;

/** Where the receiver had strayed or was out, on whatever axis `placeOf` gives. */
export function doubtfulStretches(fixes: readonly Fix[], placeOf: (fix: Fix, index: number) => number): Range[] {
  const stretches: Range[] = [];
  let untilMs = -Infinity;
  fixes.forEach((fix, index) => {
    if (index === 0 || (fix.follows === 'fix' && !hasStrayed(fix))) return;
    const before = fixes[index - 1];
    const from = before.tMs - untilMs < SAME_STRETCH_MS ? stretches.pop()!.from : placeOf(before, index - 1);
    stretches.push({ from, to: placeOf(fix, index) });
    untilMs = fix.tMs;
  });
  return stretches;
}
