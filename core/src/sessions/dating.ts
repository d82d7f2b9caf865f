import type { Session } from './session.ts';

type Dated = Pick<Session, 'startedUtcMs' | 'startMs' | 'endMs'> & Partial<Session>;

const LONGEST_IMPORT_MS = 10 * 60_000;

/** Its `startedUtcMs` is only when it was imported, which orders a list but must never be shown or counted as its date. */
export function isUndated({ hasDate, source, startedUtcMs, updatedUtcMs = Infinity, startMs, endMs }: Dated) {
  if (hasDate !== undefined) return !hasDate;
  // An import from before this was noted gives itself away: it was stored sooner after its start than it can have been driven.
  const storedAfterMs = updatedUtcMs - startedUtcMs;
  return source === 'imported' && storedAfterMs >= 0 && storedAfterMs < Math.min(endMs - startMs, LONGEST_IMPORT_MS);
}

/** When its first sample was taken, if that is known. */
export const dateOf = (session: Dated) => (isUndated(session) ? null : session.startedUtcMs);

export const isoDateOf = (session: Dated) => (isUndated(session) ? null : new Date(session.startedUtcMs).toISOString());
