import { clockOf, type Clock } from '@rtd/core/base/clock';
import { unstable_NormalPriority as NORMAL_PRIORITY, unstable_scheduleCallback as schedule } from 'scheduler';

/** Long work queues with React's own. A timer would do, but a hidden tab slows those, and a phone may stop them. */
export const appClock = (): Clock => ({
  ...clockOf(globalThis),
  inNextTurn: (action) => schedule(NORMAL_PRIORITY, () => void action()),
});
