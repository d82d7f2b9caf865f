import type { Clock } from '@rtd/core/base/clock';

/** On a computer that slept, or cannot keep up, emulated time slips instead of piling up frames. */
export const LONGEST_BATCH_MS = 600_000;

/** The emulated world's time, in whole milliseconds since the emulator was made, at any multiple of the clock's. */
export class WorldTime {
  readonly clock: Clock;
  readonly startUtcMs: number;
  /** When a client first streamed. The car, log or script waits for that, so that nothing is missed. */
  driveStartMs = Infinity;
  #pace: { speed: number; fromClockMs: number; fromWorldMs: number };

  constructor(clock: Clock, speed: number) {
    this.clock = clock;
    this.startUtcMs = clock.utcMs();
    this.#pace = { speed, fromClockMs: clock.monotonicMs(), fromWorldMs: 0 };
  }

  nowMs() {
    const { speed, fromClockMs, fromWorldMs } = this.#pace;
    return fromWorldMs + Math.floor((this.clock.monotonicMs() - fromClockMs) * speed);
  }

  setSpeed(speed: number) {
    this.#pace = { speed, fromWorldMs: this.nowMs(), fromClockMs: this.clock.monotonicMs() };
  }

  holdBackTo(latestMs: number) {
    this.#pace.fromWorldMs -= Math.max(0, this.nowMs() - latestMs);
  }

  beginDrive() {
    this.driveStartMs = Math.min(this.driveStartMs, this.nowMs());
  }

  driveMsAt(worldMs: number) {
    return Math.max(0, worldMs - this.driveStartMs);
  }
}
