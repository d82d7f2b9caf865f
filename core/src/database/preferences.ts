import { attempt, differenceBy, sortBy } from 'es-toolkit';
import { z } from 'zod';
import { createListeners, type Subscribe } from '../base/listeners.ts';
import { GARAGE, type Entries } from './entries.ts';
import { entryKey, type EntryChange } from './entry.ts';

/** One stored setting, declared beside the feature that it belongs to. Key and schema are a stored format. */
export interface Preference<T> {
  key: string;
  schema: z.ZodType<T>;
  initial: T;
  owner: 'garage' | 'car';
  /** From all of its owner's entries. */
  read(entries: readonly EntryChange[]): T;
  /** Throws if the value is refused. */
  changesFor(value: T, before: T): EntryChange[];
}

const VALUES = 'preferences';
const LIST_ORDERS = 'listOrders';

const valueIn = (entry?: EntryChange): unknown => attempt(() => JSON.parse(entry?.json ?? ''))[1];
const entryAt = (entries: readonly EntryChange[], kind: string, id: string) =>
  entries.find((entry) => entry.kind === kind && entry.id === id && entry.json !== null);

export function definePreference<T>(key: string, schema: z.ZodType<T>, initial: NoInfer<T>): Preference<T> {
  function read(entries: readonly EntryChange[]) {
    const entry = entryAt(entries, VALUES, key);
    return entry ? schema.catch(initial).parse(valueIn(entry)) : initial;
  }
  const changesFor = (value: T) => [{ kind: VALUES, id: key, json: JSON.stringify(schema.parse(value)) }];
  return { key, schema, initial, owner: 'garage', read, changesFor };
}

/** Each item is an entry, and their order another, so that two copies of the list merge item by item. */
export function defineList<T>(key: string, schema: z.ZodType<T[]>, idOf: (item: T) => string): Preference<T[]> {
  function read(entries: readonly EntryChange[]) {
    const order = z.array(z.string()).safeParse(valueIn(entryAt(entries, LIST_ORDERS, key))).data ?? [];
    const items = entries.flatMap((entry) => (entry.kind === key && schema.safeParse([valueIn(entry)]).data) || []);
    const placeOf = ({ id }: { id: string }) => (order.includes(id) ? order.indexOf(id) : order.length);
    const named = items.map((item) => ({ id: idOf(item), item }));
    return sortBy(named, [placeOf, 'id']).map(({ item }) => item);
  }

  function changesFor(items: T[], before: T[]): EntryChange[] {
    // Two copies together may pass the limit on a list's length. It can then be edited and cut, but cannot grow.
    const checked = items.length > before.length ? schema.parse(items) : items.flatMap((item) => schema.parse([item]));
    return [
      ...differenceBy(before, items, idOf).map((item) => ({ kind: key, id: idOf(item), json: null })),
      ...checked.map((item) => ({ kind: key, id: idOf(item), json: JSON.stringify(item) })),
      { kind: LIST_ORDERS, id: key, json: JSON.stringify(items.map(idOf)) },
    ];
  }

  return { key, schema, initial: [], owner: 'garage', read, changesFor };
}

export const defineCarSetting: typeof definePreference = (...parts) => ({
  ...definePreference(...parts),
  owner: 'car',
});
export const defineCarList: typeof defineList = (...parts) => ({ ...defineList(...parts), owner: 'car' });

export interface Preferences {
  /** From memory, and the same object until it changes. */
  get<T>(preference: Preference<T>): T;
  /** Takes effect at once. Rejects if it could not be stored, and is then stored with the next that can be. */
  set<T>(preference: Preference<T>, value: T): Promise<void>;
  /** Gives the key. */
  onChange: Subscribe<string>;
}

/** The garage's settings, and this car's. Without a store, as on the pit wall, choices last until the page closes. */
export async function loadPreferences(store?: { entries: Entries; carId: string }): Promise<Preferences> {
  const open = async (id = '') => ({
    id,
    stored: (await store?.entries.all(id)) ?? [],
    unsaved: new Map<string, EntryChange>(),
  });
  const owners = { garage: await open(GARAGE), car: await open(store?.carId) };
  const current = new Map<string, unknown>();
  const listeners = createListeners<string>();

  function get<T>({ key, owner, read }: Preference<T>) {
    if (!current.has(key)) current.set(key, read(owners[owner].stored));
    return current.get(key) as T;
  }

  async function set<T>(preference: Preference<T>, value: T) {
    const { id, unsaved } = owners[preference.owner];
    for (const change of preference.changesFor(value, get(preference))) unsaved.set(entryKey(change), change);
    current.set(preference.key, value);
    listeners.emit(preference.key);
    const saving = new Map(unsaved);
    await store?.entries.change(id, [...saving.values()]);
    for (const [key, change] of saving) if (unsaved.get(key) === change) unsaved.delete(key);
  }

  return { get, set, onChange: listeners.subscribe };
}
