import { compact, groupBy, mapValues } from 'es-toolkit';
import { shortWhen, titleOf } from '../analysis/sessionList.ts';
import type { SessionGain } from '../engine/copies/sessionCopy.ts';

/** A `filled` session gains samples. What is `kept` is in the backup, but has since been changed or deleted here. */
export const FATES = ['added', 'filled', 'updated', 'removed', 'kept'] as const;
export type Fate = (typeof FATES)[number];

/** What a restore does to one thing, in the user's words. */
export interface Change {
  subject: string;
  name: string;
  fate: Fate;
}

export interface Changes {
  subject: string;
  names: Partial<Record<Fate, string[]>>;
}

export const bySubject = (all: readonly Change[]): Changes[] =>
  Object.entries(groupBy(all, ({ subject }) => subject)).map(([subject, changes]) => ({
    subject,
    names: mapValues(
      groupBy(changes, ({ fate }) => fate),
      (alike) => alike.map(({ name }) => name),
    ),
  }));

export const changesAnything = (changes: readonly Changes[]) =>
  changes.some(({ names }) => Object.keys(names).some((fate) => fate !== 'kept'));

export function sessionChanges({ session, isNew, gainsSamples, gainsEdits }: SessionGain): Change[] {
  const fates: Fate[] = isNew ? ['added'] : compact([gainsSamples && 'filled', gainsEdits && 'updated']);
  return fates.map((fate) => ({ subject: 'Sessions', name: `${titleOf(session)} (${shortWhen(session)})`, fate }));
}
