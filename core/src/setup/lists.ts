import { isEqual } from 'es-toolkit';
import { overlay, patchBetween, type JsonObject } from './json.ts';

/** For each item, the one before that it was, if any. Each test has its turn at all that the earlier ones left. */
export function pairUp<T>(before: T[], after: T[], tests: ((old: T, item: T) => boolean)[]) {
  const unpaired = [...before];
  const olds: (T | undefined)[] = after.map(() => undefined);
  for (const isSame of tests) {
    after.forEach((item, at) => {
      const index = olds[at] ? -1 : unpaired.findIndex((old) => isSame(old, item));
      if (index >= 0) [olds[at]] = unpaired.splice(index, 1);
    });
  }
  return olds;
}

/** What an entry is known by as it moves in a list: its name, then what it reads. One of them may have been edited. */
export type EntryIds = [name: string, content: string];

export const sameEntryTests = <T>(idsOf: (item: T) => EntryIds) => [
  (one: T, other: T) => isEqual(idsOf(one), idsOf(other)),
  ...[0, 1].map((id) => (one: T, other: T) => idsOf(one)[id] === idsOf(other)[id]),
];

interface Versions {
  /** The list that the edits were made on. */
  base: JsonObject[];
  edited: JsonObject[];
  /** What has become of the base meanwhile. */
  latest: JsonObject[];
}

/** Makes the same additions, removals and changes to the latest list, so that its other entries stay as they are. */
export function mergeList(versions: Versions, idsOf: (entry: JsonObject) => EntryIds): JsonObject[] {
  if (isEqual(versions.base, versions.latest)) return versions.edited;
  const [base, edited, latest] = [versions.base, versions.edited, versions.latest].map((list) =>
    list.map((entry) => ({ entry, ids: idsOf(entry) })),
  );
  const tests = sameEntryTests<(typeof base)[0]>(({ ids }) => ids);
  const [editedFrom, latestFrom] = [edited, latest].map((list) => pairUp(base, list, tests));

  // An entry that was edited here and removed there comes back, for the review to show.
  const added = edited.filter(({ entry }, at) => {
    const origin = editedFrom[at];
    return !origin || (!latestFrom.includes(origin) && !isEqual(entry, origin.entry));
  });
  const addedThere = latest.filter((_, at) => !latestFrom[at]);
  const twins = pairUp(added, addedThere, tests.slice(0, 1));

  const kept = latest.flatMap((item, at): JsonObject[] => {
    const origin = latestFrom[at];
    if (!origin) return [(twins[addedThere.indexOf(item)] ?? item).entry];
    const own = edited[editedFrom.indexOf(origin)];
    return own ? [overlay(item.entry, patchBetween(origin.entry, own.entry))] : [];
  });
  return [...kept, ...added.filter((item) => !twins.includes(item)).map(({ entry }) => entry)];
}
