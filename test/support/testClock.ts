import { clockOf } from '@rtd/core/base/clock';
import { createClock } from '@sinonjs/fake-timers';

/** A Clock that moves only when told to. `advance` also lets promises settle between timers. */
export function testClock(startUtcMs = Date.UTC(2027, 4, 1, 12)) {
  const timers = createClock(startUtcMs, Infinity);
  let sleptMs = 0;
  return {
    ...clockOf(timers),
    advance: (ms: number) => timers.tickAsync(ms),
    setUtc: (utcMs: number) => timers.setSystemTime(utcMs),
    /** As a locked iPhone: no timer runs and the date goes on, but the monotonic clock stops after `awakeMs`. */
    sleep(ms: number, awakeMs = 10_000) {
      sleptMs += ms - awakeMs;
      timers.setSystemTime(timers.now + ms - awakeMs);
      timers.jump(awakeMs);
    },
    /** The time that has really passed, whatever the phone makes of it. */
    trueMs: () => timers.performance.now() + sleptMs,
  };
}
