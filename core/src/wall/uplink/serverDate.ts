import type { Clock } from '../../base/clock.ts';
import type { Entry } from '../../database/entry.ts';
import type { Asking } from './serverLink.ts';

/** An edit that took longer to reach the car is late. */
const PROMPT_WITHIN_MS = 10_000;

/** The server dates the crew's edits, so the car goes by its date, however wrong its own. */
export function followServerDate(clock: Clock) {
  let aheadMs = 0;
  return {
    utcMs: () => clock.utcMs() + aheadMs,
    /** Whether they were all made a moment ago, while the crew could hear the car. */
    async arePrompt(link: Asking, entries: readonly Entry[]) {
      const { utcMs, linkedUtcMs } = await link.ask({ type: 'date' });
      aheadMs = utcMs - clock.utcMs();
      return entries.every(
        ({ revision }) => Math.max(linkedUtcMs, utcMs - PROMPT_WITHIN_MS) <= revision && revision <= utcMs,
      );
    },
  };
}
