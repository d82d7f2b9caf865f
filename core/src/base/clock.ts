import type { Stop } from './listeners.ts';

export interface Clock {
  /** Never steps back, whatever happens to the date. Only differences mean anything. */
  monotonicMs(): number;
  utcMs(): number;
  after(delayMs: number, action: () => void): Stop;
  every(periodMs: number, action: () => void): Stop;
  /** Once all that is waiting for the thread has had it. */
  inNextTurn(action: () => void): void;
}

interface Timers<Id> {
  performance: { now(): number };
  Date: { now(): number };
  setTimeout(action: () => void, ms: number): Id;
  clearTimeout(id: Id): void;
  setInterval(action: () => void, ms: number): Id;
  clearInterval(id: Id): void;
}

/** Entry points pass `globalThis`. */
export function clockOf<Id>(host: Timers<Id>): Clock {
  return {
    monotonicMs: () => host.performance.now(),
    utcMs: () => host.Date.now(),
    after(delayMs, action) {
      const id = host.setTimeout(action, delayMs);
      return () => host.clearTimeout(id);
    },
    every(periodMs, action) {
      const id = host.setInterval(action, periodMs);
      return () => host.clearInterval(id);
    },
    inNextTurn: (action) => host.setTimeout(action, 0),
  };
}

export const pause = (clock: Clock, ms: number) => new Promise<void>((resolve) => clock.after(ms, resolve));
