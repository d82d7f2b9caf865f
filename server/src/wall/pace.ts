import { setTimeout as sleep } from 'node:timers/promises';

const BURST_MS = 1000;

/** Holds back a socket that is over its rates. What a message unpacks to or sends on counts as well as its own size. */
export function createPace(messagesPerSecond: number, bytesPerSecond: number) {
  let paidUntilMs = 0;
  const spend = (seconds: number) =>
    (paidUntilMs = Math.max(paidUntilMs, performance.now() - BURST_MS) + 1000 * seconds);
  return {
    charge: (bytes: number) => void spend(bytes / bytesPerSecond),
    async waitForTurn() {
      const waitMs = spend(1 / messagesPerSecond) - performance.now();
      if (waitMs > 0) await sleep(waitMs, undefined, { ref: false });
    },
  };
}
