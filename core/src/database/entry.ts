import { attempt } from 'es-toolkit';
import { z } from 'zod';
import { jsonOf, type ItemKind } from './shelf.ts';

/** One thing that somebody said or chose. It has this one shape on a phone, in a backup and on the server. */
export const entrySchema = z.object({
  kind: z.string(),
  id: z.string(),
  /** Null marks a deletion, so that an older copy cannot bring the entry back. */
  json: z.string().nullable(),
  revision: z
    .int()
    .min(0)
    .max(2 ** 52),
});

export type Entry = z.infer<typeof entrySchema>;

/** An entry that has yet to be given its revision. */
export interface EntryChange extends Omit<Entry, 'revision'> {
  /** The app made it by itself. */
  isSuggested?: boolean;
}

export interface EntryKind<T> extends ItemKind<T> {
  keptIn: 'entries';
  mayLeaveTeam?: true;
}

export function defineEntries<T>(name: string, schema: z.ZodType<T>, idOf: (item: T) => string): EntryKind<T> {
  return { keptIn: 'entries', name, schema, idOf };
}

/** Of a session's entries, only these go to someone outside the team unasked. `sharing/outsiders.ts` lists them. */
export const defineOpenEntries: typeof defineEntries = (...parts) => ({
  ...defineEntries(...parts),
  mayLeaveTeam: true,
});

export const entering = <T>(kind: EntryKind<T>, item: NoInfer<T>): EntryChange => ({
  kind: kind.name,
  id: kind.idOf(item),
  json: jsonOf(kind, item),
});

export const deleting = <T>(kind: EntryKind<T>, item: NoInfer<T>): EntryChange => ({
  kind: kind.name,
  id: kind.idOf(item),
  json: null,
});

/** Where each range of revisions begins. Version 1 kept no dates, so its edits rank below all that have one. */
export const RANKS = { suggested: 0, undatedInBackup: 2 ** 32, undatedOnDevice: 2 ** 33, dated: 2 ** 34 };

/** The app made it by itself, and nobody has changed it. */
export const isUntouched = ({ revision }: Entry) => revision < RANKS.undatedInBackup;

/**
 * An edit always beats the one that it replaced, whatever the date. The date only orders people's edits that were made
 * apart. Deleting a suggestion has none, since it says nothing against what somebody made elsewhere.
 */
export function revised({ isSuggested, ...change }: EntryChange, replaced: Entry | undefined, utcMs: number): Entry {
  const isDismissal = change.json === null && replaced && isUntouched(replaced);
  const least = isSuggested || isDismissal ? RANKS.suggested : Math.max(RANKS.dated, Math.round(utcMs));
  return { ...change, revision: Math.max(least, (replaced?.revision ?? 0) + 1) };
}

export const entryKey = ({ kind, id }: Pick<Entry, 'kind' | 'id'>) => JSON.stringify([kind, id]);

const isDamaged = ({ json }: Entry) => attempt(() => JSON.parse(json ?? 'null'))[0] !== null;

function supersedes(one: Entry, other: Entry) {
  if (one.revision !== other.revision) return one.revision > other.revision;
  if (one.json === other.json) return false;
  return isDamaged(one) === isDamaged(other) ? (one.json ?? '') > (other.json ?? '') : isDamaged(other);
}

/** The one merge: those of their entries that replace or add to ours. Copies agree in whatever order they meet. */
export function newerEntries(ours: readonly Entry[], theirs: readonly Entry[]): Entry[] {
  const held = new Map(ours.map((entry) => [entryKey(entry), entry]));
  const newer = new Map<string, Entry>();
  for (const entry of theirs) {
    const key = entryKey(entry);
    const rival = newer.get(key) ?? held.get(key);
    if (!rival || supersedes(entry, rival)) newer.set(key, entry);
  }
  return [...newer.values()];
}

/** One object for each field that is given, so that edits to different fields of one thing do not overwrite each other. */
export const fieldByField = <T extends object>(fields: T) =>
  Object.entries(fields).flatMap(([name, value]) => (value === undefined ? [] : ({ [name]: value } as Partial<T>)));
