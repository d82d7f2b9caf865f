import { STALE_AFTER_MS } from '../channels/readings.ts';
import type { LinkCounts } from './counts.ts';

export const CHECK_EVERY_MS = 200;
const CHECKS_TO_STALE = STALE_AFTER_MS / CHECK_EVERY_MS;

export type LinkHealth = 'flowing' | 'silent' | 'mismatch' | 'unreadable' | 'noSamples';

type Totals = LinkCounts & { messages: number };

/**
 * Judges a link by its last three seconds. It counts checks, not time: after the app itself has been frozen, the
 * data that is waiting must get its turn before the link is blamed.
 */
export function createWatchdog() {
  const history: Totals[] = [];
  return function check(now: Totals): LinkHealth {
    history.push(now);
    if (history.length <= CHECKS_TO_STALE) return 'flowing';
    const before = history.shift()!;
    const grew = (total: keyof Totals) => now[total] > before[total];
    if (grew('frames')) return 'flowing';
    if (!grew('bytes')) return 'silent';
    if (grew('unmatchedFrames')) return 'mismatch';
    return grew('unreadableLines') || !grew('messages') ? 'unreadable' : 'noSamples';
  };
}
