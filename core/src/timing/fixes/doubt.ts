import type { Range } from '../../channels/scale.ts';
import type { Fix } from './fix.ts';

/** A smaller stray is lost in the receiver's usual error. */
const STRAYED_FROM_M = 2.5;
/** Doubtful stretches that lie closer than this are one. */
const SAME_STRETCH_MS = 1000;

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
