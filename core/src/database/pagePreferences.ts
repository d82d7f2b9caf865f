import { attempt, noop, uniqBy } from 'es-toolkit';
import { z } from 'zod';
import { entryKey, type EntryChange } from './entry.ts';
import { loadPreferences } from './preferences.ts';

/** A browser's `localStorage`. Either may throw. */
export interface PageStorage {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
}

const keptSchema = z.array(z.object({ kind: z.string(), id: z.string(), json: z.string().nullable() })).catch([]);

/** For a page that has no database. Only what its viewer chose is kept, and tabs do not undo each other's choices. */
export function loadPagePreferences(storage: PageStorage, page: string) {
  const kept = (owner: string): EntryChange[] =>
    keptSchema.parse(attempt(() => JSON.parse(storage.getItem(`${page} ${owner}`) ?? ''))[1]);

  async function change(owner: string, changes: readonly EntryChange[]) {
    const chosen = changes.filter(({ isSuggested }) => !isSuggested).reverse();
    if (chosen.length > 0)
      storage.setItem(`${page} ${owner}`, JSON.stringify(uniqBy([...chosen, ...kept(owner)], entryKey)));
  }

  return loadPreferences({
    entries: { all: async (owner) => kept(owner), change, onMerge: () => noop },
    carId: 'car',
    makingRoom: (save) => save(),
  });
}
