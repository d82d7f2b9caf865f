import { setTimeout as sleep } from 'node:timers/promises';
import type { Limits } from '../limits.ts';

const BURST_MS = 1000;

/** Holds back a car that is over its rates. What a message unpacks to or sends on counts as well as its own size. */
export function createPace({ carMessagesPerSecond, carBytesPerSecond }: Limits) {
  let paidUntilMs = 0;
  const spend = (seconds: number) =>
    (paidUntilMs = Math.max(paidUntilMs, performance.now() - BURST_MS) + 1000 * seconds);
  return {
    charge: (bytes: number) => void spend(bytes / carBytesPerSecond),
    async waitForTurn() {
      const waitMs = spend(1 / carMessagesPerSecond) - performance.now();
      if (waitMs > 0) await sleep(waitMs, undefined, { ref: false });
    },
  };
}
