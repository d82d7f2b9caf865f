import { uniq } from 'es-toolkit';
import type { Clock } from '../base/clock.ts';
import type { Faults } from '../base/faults.ts';
import { createListeners, type Subscribe } from '../base/listeners.ts';
import type { Database, Sql } from './database.ts';
import {
  deleting,
  entering,
  entryKey,
  newerEntries,
  revised,
  type Entry,
  type EntryChange,
  type EntryKind,
} from './entry.ts';
import { itemsOf, type Shelf } from './shelf.ts';

/** Owns what belongs to no one session or car: the cars themselves, drivers, tracks, presets and preferences. */
export const GARAGE = '';
/** Owns the settings that never leave this device, and that nothing from outside can change. */
export const DEVICE = 'device';

/** What people said or chose. An entry's owner is a session's id, a car's id, the garage or the device. */
export interface Entries {
  /** The one changed longest ago comes first. */
  of<T>(kind: EntryKind<T>, owner?: string): Shelf<T>;
  /** Deletions too. */
  all(owner: string): Promise<Entry[]>;
  /** What somebody has just said on this device, stored whole or not at all. Saying the same again changes nothing. */
  change(owner: string, changes: readonly EntryChange[], within?: Database): Promise<void>;
  /** Takes in another copy's entries. */
  merge(owner: string, theirs: readonly Entry[], within?: Database): Promise<void>;
  onChange: Subscribe<{ kind: string; owner: string }>;
  /** Gives those of another copy's entries that were newer. */
  onMerge: Subscribe<{ owner: string; taken: readonly Entry[] }>;
}

const SELECT = 'SELECT kind, id, json, revision FROM entries WHERE owner = ?';

export function putEntries(sql: Sql, owner: string, entries: readonly Entry[]) {
  return sql.run(
    `REPLACE INTO entries (owner, kind, id, json, revision)
     SELECT ?, value ->> 'kind', value ->> 'id', value ->> 'json', value ->> 'revision' FROM json_each(?)`,
    owner,
    JSON.stringify(entries),
  );
}

export function createEntries(database: Database, clock: Clock, faults: Faults): Entries {
  const listeners = createListeners<{ kind: string; owner: string }>(faults.in('following an entry'));
  const merges = createListeners<{ owner: string; taken: readonly Entry[] }>(faults.in('following a merge'));

  /** `decide` is given the stored entries that the offered ones would replace. */
  async function write(
    owner: string,
    offered: readonly EntryChange[],
    decide: (held: Entry[]) => Entry[],
    on: Database,
  ) {
    if (offered.length === 0) return [];
    return on.transaction(async (within) => {
      const query = `${SELECT} AND (kind, id) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))`;
      const taken = decide(await within.all<Entry>(query, owner, `[${offered.map(entryKey).join()}]`));
      if (taken.length > 0) await putEntries(within, owner, taken);
      within.afterCommit(() => uniq(taken.map(({ kind }) => kind)).forEach((kind) => listeners.emit({ kind, owner })));
      return taken;
    });
  }

  async function change(owner: string, changes: readonly EntryChange[], within = database) {
    const lastOfEach = new Map(changes.map((each) => [entryKey(each), each]));
    const saidByPeople = new Set(changes.filter(({ isSuggested }) => !isSuggested).map(entryKey));
    function withRevisions(held: Entry[]) {
      const before = new Map(held.map((entry) => [entryKey(entry), entry]));
      return [...lastOfEach]
        .filter(([key, { json }]) => json !== (before.get(key)?.json ?? null))
        .map(([key, each]) =>
          revised({ ...each, isSuggested: !saidByPeople.has(key) }, before.get(key), clock.utcMs()),
        );
    }
    await write(owner, changes, withRevisions, within);
  }

  async function merge(owner: string, theirs: readonly Entry[], on = database) {
    if (owner === DEVICE) return;
    const taken = await write(owner, theirs, (held) => newerEntries(held, theirs), on);
    if (taken.length > 0) on.afterCommit(() => merges.emit({ owner, taken }));
  }

  function of<T>(kind: EntryKind<T>, owner = GARAGE): Shelf<T> {
    const select = async (clause: string, ...values: string[]) =>
      itemsOf(kind, await database.all<Entry>(`${SELECT} AND kind = ? ${clause}`, owner, kind.name, ...values), faults);
    const all = () => select('ORDER BY revision, id');
    const entered = (items: readonly T[]) => items.map((item) => entering(kind, item));
    return {
      all,
      get: async (id) => (await select('AND id = ?', id))[0],
      put: async (...items) => change(owner, entered(items)),
      remove: (id) => change(owner, [{ kind: kind.name, id, json: null }]),
      replaceAll: async (items) =>
        change(owner, [...(await all()).map((item) => deleting(kind, item)), ...entered(items)]),
    };
  }

  return {
    of,
    change,
    all: (owner) => database.all<Entry>(SELECT, owner),
    merge,
    onChange: listeners.subscribe,
    onMerge: merges.subscribe,
  };
}
