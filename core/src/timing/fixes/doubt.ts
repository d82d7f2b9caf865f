import type { Range } from '../../channels/scale.ts';
import type { Fix } from './fix.ts';

/** A smaller stray is lost in the receiver's usual error. */
export const STRAYED_FROM_M = 2.5;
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

/** Takes fixes in turn, and lists the times on the session clock in which the receiver had strayed or was out. */
export function createDoubtList() {
  const stretches: Range[] = [];
  let beforeMs: number | undefined;

  function take(fix: Fix) {
    if (beforeMs !== undefined && (fix.follows !== 'fix' || hasStrayed(fix))) {
      const last = stretches.at(-1);
      if (last && beforeMs - last.to < SAME_STRETCH_MS) last.to = fix.tMs;
      else stretches.push({ from: beforeMs, to: fix.tMs });
    }
    beforeMs = fix.tMs;
  }

  return { stretches, take };
}

export function doubtfulStretches(fixes: readonly Fix[]): Range[] {
  const { stretches, take } = createDoubtList();
  fixes.forEach(take);
  return stretches;
}
