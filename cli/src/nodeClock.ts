import { clockOf, type Clock } from '@rtd/core/base/clock';

/** A timer in Node takes a millisecond at least, which would leave long work idle for a fifth of its time. */
export const nodeClock = (): Clock => ({ ...clockOf(globalThis), inNextTurn: (action) => setImmediate(action) });
