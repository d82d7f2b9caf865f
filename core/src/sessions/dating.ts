import type { Session } from './session.ts';

const LONGEST_IMPORT_MS = 10 * 60_000;

/** Its `startedUtcMs` is only when it was imported, which orders a list but must never be shown or counted as its date. */
export function isUndated({ hasDate, source, startedUtcMs, updatedUtcMs, startMs, endMs }: Session) {
  if (hasDate !== undefined) return !hasDate;
  // An import from before this was noted gives itself away: it was stored sooner after its start than it can have been driven.
  const storedAfterMs = updatedUtcMs - startedUtcMs;
  return source === 'imported' && storedAfterMs >= 0 && storedAfterMs < Math.min(endMs - startMs, LONGEST_IMPORT_MS);
}

/** When its first sample was taken, if that is known. */
export const dateOf = (session: Session) => (isUndated(session) ? null : session.startedUtcMs);
