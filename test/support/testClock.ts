import { clockOf } from '@rtd/core/base/clock';
import { createClock } from '@sinonjs/fake-timers';

/** A Clock that moves only when told to. `advance` also lets promises settle between timers. */
export function testClock(startUtcMs = Date.UTC(2027, 4, 1, 12)) {
  const timers = createClock(startUtcMs, Infinity);
  return {
    ...clockOf(timers),
    advance: (ms: number) => timers.tickAsync(ms),
    setUtc: (utcMs: number) => timers.setSystemTime(utcMs),
  };
}
