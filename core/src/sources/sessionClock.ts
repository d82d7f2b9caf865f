import type { Clock } from '../base/clock.ts';

/** How far the logger's clock may differ from ours across a break, and still be believed. */
const SLACK_MS = 2000;
/** A longer step is checked against our own clock, since one wrong digit in `Interval` would look like hours. */
const LONGEST_TRUSTED_STEP_MS = 60_000;

/**
 * One clock for a whole session. It follows the logger's `Interval`, so frames that arrive in a burst keep their true
 * spacing, and bridges with the phone's monotonic clock wherever the logger restarted or is silent.
 */
export function createSessionClock(clock: Clock, originMs: number) {
  let last = { tMs: originMs, intervalMs: NaN, heardMs: clock.monotonicMs() };
  let isNewLink = true;

  return {
    nowMs: () => Math.round(last.tMs + clock.monotonicMs() - last.heardMs),

    linkDropped() {
      isNewLink = true;
    },

    /** `intervalMs` is NaN for a frame without one. */
    stamp(intervalMs: number): { tMs: number; restarted: boolean } {
      const heardMs = clock.monotonicMs();
      const oursMs = heardMs - last.heardMs;
      const loggersMs = intervalMs - last.intervalMs;
      const restarted = loggersMs < (isNewLink ? Math.max(0, oursMs * 0.99 - SLACK_MS) : 0);
      const believed = !restarted && loggersMs <= Math.max(LONGEST_TRUSTED_STEP_MS, oursMs * 1.01 + SLACK_MS);
      last = { tMs: last.tMs + (believed ? loggersMs : oursMs), intervalMs, heardMs };
      isNewLink = false;
      return { tMs: Math.round(last.tMs), restarted };
    },
  };
}
