import type { Clock } from '../../base/clock.ts';
import { Cancelled } from '../../base/errors.ts';
import type { Faults } from '../../base/faults.ts';
import { Declined } from '../wire/uplink.ts';

const PAUSE_AFTER_FAULT_MS = 5000;
const PAUSE_WHEN_DECLINED_MS = 60_000;

/** Work that runs once after any number of wakes, never beside itself, and again if it fails. */
export function createErrand({ clock, faults }: { clock: Clock; faults: Faults }, doing: string) {
  let isDue = true;
  let isRunning = false;
  let pausedUntilMs = -Infinity;

  function onFailure(error: unknown) {
    isDue = true;
    if (error instanceof Cancelled) return;
    faults.in(doing)(error);
    pausedUntilMs = clock.monotonicMs() + (error instanceof Declined ? PAUSE_WHEN_DECLINED_MS : PAUSE_AFTER_FAULT_MS);
  }

  return {
    wake: () => void (isDue = true),
    endPause: () => void (pausedUntilMs = -Infinity),
    runIfDue(work: () => Promise<void>) {
      if (!isDue || isRunning || clock.monotonicMs() < pausedUntilMs) return;
      [isDue, isRunning] = [false, true];
      void work()
        .catch(onFailure)
        .finally(() => (isRunning = false));
    },
    isRunning: () => isRunning,
    isIdle: () => !isDue && !isRunning,
  };
}

/** A step that the server declines holds up none of the others. */
export async function tryEach(steps: (() => Promise<unknown>)[]) {
  const declined: Declined[] = [];
  for (const step of steps) {
    await step().catch((error) => (error instanceof Declined ? declined.push(error) : Promise.reject(error)));
  }
  if (declined.length > 0) throw declined[0];
}
