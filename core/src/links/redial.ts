import type { Clock } from '../base/clock.ts';

/** Says when to try a lost link again. It sets no timer, since a phone may stop those in the background. */
export function createRedial(clock: Clock, { firstMs, longestMs }: { firstMs: number; longestMs: number }) {
  let dueMs = -Infinity;
  let failures = 0;
  return {
    isDue: () => clock.monotonicMs() >= dueMs,
    failed() {
      dueMs = clock.monotonicMs() + Math.min(longestMs, firstMs * 2 ** failures++);
    },
    reset() {
      dueMs = -Infinity;
      failures = 0;
    },
  };
}
