import type { Clock } from '../base/clock.ts';
import type { Stop } from '../base/listeners.ts';
import { untilAborted, within } from './signals.ts';
import type { SearchingTransport } from './transport.ts';

const QUICK_RETRY_MS = 5000;
const QUICK_FOR_MS = 60_000;
const SLOW_RETRY_MS = 30_000;

/** Tries begin every 5 s for a minute, then every 30 s. */
export function createRetrySchedule(clock: Clock) {
  const holds = new Set<symbol>();
  let quickUntilMs = 0;
  const restart = () => void (quickUntilMs = clock.monotonicMs() + QUICK_FOR_MS);
  return {
    restart,
    holdQuick(): Stop {
      const hold = Symbol();
      holds.add(hold);
      return () => holds.delete(hold) && restart();
    },
    /** iOS suspends the app about 10 s after it was last woken, and only a try that has begun can wake it again. */
    async waitAfter(triedMs: number, { waitsForDevice }: SearchingTransport, signal: AbortSignal) {
      for (let dueMs = triedMs + QUICK_RETRY_MS; !signal.aborted; dueMs += QUICK_RETRY_MS) {
        if (dueMs > clock.monotonicMs()) await within(clock, dueMs - clock.monotonicMs(), signal, untilAborted);
        if (waitsForDevice || holds.size > 0) return;
        if (dueMs <= quickUntilMs || Math.round(dueMs - triedMs) >= SLOW_RETRY_MS) return;
      }
    },
  };
}
