import { attempt, differenceBy, isEqual, noop, pick, sortBy } from 'es-toolkit';
import { z } from 'zod';
import { createListeners, type Subscribe } from '../base/listeners.ts';
import type { CarSlot } from '../base/ports.ts';
import { watched, type Watched } from '../base/watched.ts';
import { DEVICE, GARAGE, type Entries } from './entries.ts';
import { entryKey, type Entry, type EntryChange } from './entry.ts';

/** One stored setting, declared beside the feature that it belongs to. Key and schema are a stored format. */
export interface Preference<T> {
  key: string;
  schema: z.ZodType<T>;
  initial: T;
  owner: 'garage' | 'car' | 'device';
  /** From all of its owner's entries. */
  read(entries: readonly EntryChange[]): T;
  /** Only what differs, so that the rest keeps its revision. Throws if the value is refused. */
  changesFor(value: T, before: T): EntryChange[];
}

const VALUES = 'preferences';
export const LIST_ORDERS = 'listOrders';

const valueIn = (entry?: EntryChange): unknown => attempt(() => JSON.parse(entry?.json ?? ''))[1];
const entryAt = (entries: readonly EntryChange[], kind: string, id: string) =>
  entries.find((entry) => entry.kind === kind && entry.id === id && entry.json !== null);

export const orderIn = (entry?: EntryChange) => z.array(z.string()).safeParse(valueIn(entry)).data ?? [];

export function definePreference<T>(key: string, schema: z.ZodType<T>, initial: NoInfer<T>): Preference<T> {
  function read(entries: readonly EntryChange[]) {
    const entry = entryAt(entries, VALUES, key);
    return entry ? schema.catch(initial).parse(valueIn(entry)) : initial;
  }
  const changesFor = (value: T, before: T) =>
    isEqual(value, before) ? [] : [{ kind: VALUES, id: key, json: JSON.stringify(schema.parse(value)) }];
  return { key, schema, initial, owner: 'garage', read, changesFor };
}

/**
 * Each field that is changed becomes an entry, so that setting one says nothing of the others. Those that are checked
 * against each other must stay `together`.
 */
export function byField<T extends object>(whole: Preference<T>, together: (keyof T)[] = []): Preference<T> {
  const { key, schema } = whole;

  function read(entries: readonly EntryChange[]) {
    const base = whole.read(entries);
    const fields = entries.filter(({ kind, id }) => kind === VALUES && id.startsWith(`${key} `));
    return schema.catch(base).parse(Object.assign({}, base, ...fields.map(valueIn)));
  }

  function changesFor(value: T, before: T) {
    const checked = schema.parse(value);
    return (Object.keys(checked) as (keyof T)[])
      .filter((field) => !isEqual(checked[field], before[field]))
      .map((field) => (together.includes(field) ? together : [field]))
      .map((fields) => ({ kind: VALUES, id: `${key} ${fields}`, json: JSON.stringify(pick(checked, fields)) }));
  }

  return { ...whole, read, changesFor };
}

/** Each item is an entry, and their order another, so that two copies of the list merge item by item. */
export function defineList<T>(key: string, schema: z.ZodType<T[]>, idOf: (item: T) => string): Preference<T[]> {
  function read(entries: readonly EntryChange[]) {
    const order = orderIn(entryAt(entries, LIST_ORDERS, key));
    const items = entries.flatMap((entry) => (entry.kind === key && schema.safeParse([valueIn(entry)]).data) || []);
    const placeOf = ({ id }: { id: string }) => (order.includes(id) ? order.indexOf(id) : order.length);
    const named = items.map((item) => ({ id: idOf(item), item }));
    return sortBy(named, [placeOf, 'id']).map(({ item }) => item);
  }

  function changesFor(items: T[], before: T[]): EntryChange[] {
    // Two copies together may pass the limit on a list's length. It can then be edited and cut, but cannot grow.
    if (items.length > before.length) schema.parse(items);
    const held = new Map(before.map((item) => [idOf(item), item]));
    const edited = items.filter((item) => !isEqual(item, held.get(idOf(item)))).flatMap((item) => schema.parse([item]));
    const order = items.map(idOf);
    return [
      ...differenceBy(before, items, idOf).map((item) => ({ kind: key, id: idOf(item), json: null })),
      ...edited.map((item) => ({ kind: key, id: idOf(item), json: JSON.stringify(item) })),
      ...(isEqual(order, before.map(idOf)) ? [] : [{ kind: LIST_ORDERS, id: key, json: JSON.stringify(order) }]),
    ];
  }

  return { key, schema, initial: [], owner: 'garage', read, changesFor };
}

/** A setting's value, where other entries are things: a car, a driver, an item of a list. */
export const isSingleValue = ({ kind }: EntryChange) => kind === VALUES;

/** Whether it is one of the entries that the setting is kept in. */
export const isEntryOf = ({ key }: Preference<unknown>, { kind, id }: EntryChange) =>
  kind === key || ((kind === VALUES || kind === LIST_ORDERS) && id.split(' ')[0] === key);

/** Whether the setting can be read with this entry of its own. One field that cannot would cost it all the others. */
export function isReadable({ key, schema, initial }: Preference<unknown>, entry: EntryChange) {
  const value = valueIn(entry);
  if (entry.json === null) return true;
  if (entry.kind === LIST_ORDERS) return z.array(z.string()).safeParse(value).success;
  if (entry.kind === key) return schema.safeParse([value]).success;
  return schema.safeParse(entry.id === key ? value : value instanceof Object && { ...(initial as object), ...value })
    .success;
}

const ownedBy = <T>(owner: Preference<T>['owner'], preference: Preference<T>) => ({ ...preference, owner });

export const defineCarSetting: typeof definePreference = (...parts) => ownedBy('car', definePreference(...parts));
export const defineCarList: typeof defineList = (...parts) => ownedBy('car', defineList(...parts));

/** For whatever makes the app contact something, and for what is true only of this device. */
export const defineDeviceSetting: typeof definePreference = (...parts) => ownedBy('device', definePreference(...parts));
export const defineDeviceList: typeof defineList = (...parts) => ownedBy('device', defineList(...parts));

const SHARING_SWITCHES = ['streamingEnabled', 'pitWallEnabled', 'teamLibraryEnabled', 'analyticsOptIn'] as const;
export const isSharingSwitch = (kind: unknown, id: unknown) =>
  kind === VALUES && SHARING_SWITCHES.some((key) => key === String(id).split('.')[0]);

/** Once it is off, neither a full disk nor a rescue turns it on again. */
export const defineSharingSwitch = (key: `${(typeof SHARING_SWITCHES)[number]}${CarSlot}`) =>
  defineDeviceSetting(key, z.boolean(), false);

/** The garage's settings, this device's and one car's. */
export interface Settings {
  /** From memory, and the same object until it changes. */
  get<T>(preference: Preference<T>): T;
  /** Takes effect at once. Rejects if it could not be stored, and is then stored with the next that can be. */
  set<T>(preference: Preference<T>, value: T): Promise<void>;
  /** The same, for what the app made by itself. In a merge that gives way to whatever a person made. */
  suggest<T>(preference: Preference<T>, value: T): Promise<void>;
}

/** The settings, with those of whichever car is current. */
export interface Preferences extends Settings {
  /** Its followers hear of another car before any hears of that car's settings. */
  carId: Watched<string>;
  /** The settings with this car's, whether or not it is current. */
  ofCar(carId: string): Promise<Settings>;
  /** For the garage, once `ofCar` has read that car. */
  turnTo(carId: string): void;
  /** Lets go of an owner whose entries have been erased. */
  forget(ownerId: string): void;
  /** Stores whatever is held here and not there: after damage, or a time without storage. */
  storeAgain(): Promise<void>;
  /** Gives the key, also when another copy's entries or a change of car change it. */
  onChange: Subscribe<string>;
  /** The same, and for the cars that are not current too. */
  onAnyChange: Subscribe<string>;
}

interface Store {
  entries: Pick<Entries, 'change' | 'onMerge'> & { all(owner: string): Promise<EntryChange[]> };
  carId: string;
  makingRoom(save: () => Promise<void>): Promise<void>;
}

/** One owner's entries, in memory. */
async function openOwner(id: string, store: Store | undefined, announce: (key: string) => void) {
  const held = new Map<string, EntryChange>((await store?.entries.all(id))?.map((entry) => [entryKey(entry), entry]));
  const unsaved = new Set<EntryChange>();
  const inUse = new Map<string, { preference: Preference<unknown>; value: unknown }>();
  const read = <T>(preference: Preference<T>) => preference.read([...held.values()]);

  function get<T>(preference: Preference<T>) {
    if (!inUse.has(preference.key)) inUse.set(preference.key, { preference, value: read(preference) });
    return inUse.get(preference.key)!.value as T;
  }

  async function change<T>(preference: Preference<T>, value: T, isSuggested: boolean) {
    for (const each of preference.changesFor(value, get(preference)).map((made) => ({ ...made, isSuggested }))) {
      held.set(entryKey(each), each);
      unsaved.add(each);
    }
    inUse.set(preference.key, { preference, value });
    announce(preference.key);
    await (store && isSharingSwitch(VALUES, preference.key) ? store.makingRoom(() => save()) : save());
  }

  async function save(lost: EntryChange[] = []) {
    const saving = [...lost, ...unsaved];
    await store?.entries.change(id, saving);
    for (const each of saving) unsaved.delete(each);
  }

  function takeIn(taken: readonly Entry[]) {
    // What is yet to be saved will be given a later revision.
    const pending = [...unsaved].map(entryKey);
    for (const entry of taken) if (!pending.includes(entryKey(entry))) held.set(entryKey(entry), entry);
    const changed = [...inUse.values()].filter(({ preference, value }) => !isEqual(value, read(preference)));
    for (const each of changed) each.value = read(each.preference);
    for (const { preference } of changed) announce(preference.key);
  }

  return {
    ...{ id, get, change, takeIn },
    inUse: () => [...inUse.values()].map(({ preference }) => preference),
    storeAgain: async () => save(differenceBy([...held.values()], (await store?.entries.all(id)) ?? [], entryKey)),
  };
}

type Owner = Awaited<ReturnType<typeof openOwner>>;

/** Without a store, they last until the page closes. */
export async function loadPreferences(store?: Store): Promise<Preferences> {
  const carId = watched(store?.carId ?? 'car');
  const [changes, anyChanges] = [createListeners<string>(), createListeners<string>()];
  const opening = new Map<string, Promise<Owner>>();
  const owners = new Map<string, Owner>();

  async function read(id: string) {
    function announce(key: string) {
      if ([GARAGE, DEVICE, carId.get()].includes(id)) changes.emit(key);
      anyChanges.emit(key);
    }
    try {
      return owners.set(id, await openOwner(id, store, announce)).get(id)!;
    } finally {
      opening.delete(id);
    }
  }

  async function open(id: string) {
    if (!owners.has(id) && !opening.has(id)) opening.set(id, read(id));
    return owners.get(id) ?? opening.get(id)!;
  }

  const shared = { garage: await open(GARAGE), device: await open(DEVICE) };
  let car = await open(carId.get());

  function settingsWith(carOwner: () => Owner): Settings {
    const ownerOf = ({ owner }: Preference<unknown>) => (owner === 'car' ? carOwner() : shared[owner]);
    return {
      get: (preference) => ownerOf(preference).get(preference),
      set: (preference, value) => ownerOf(preference).change(preference, value, false),
      suggest: (preference, value) => ownerOf(preference).change(preference, value, true),
    };
  }

  function turnTo(id: string) {
    if (id === car.id) return;
    const followed = car.inUse();
    car = owners.get(id)!;
    // Reading one puts it in use, so that a merge will tell of it.
    followed.forEach(car.get);
    carId.set(id);
    for (const { key } of followed) [changes, anyChanges].forEach(({ emit }) => emit(key));
  }

  store?.entries.onMerge(({ owner: id, taken }) => {
    owners.get(id)?.takeIn(taken);
    // It may have been read just before the merge.
    opening.get(id)?.then((owner) => owner.takeIn(taken), noop);
  });
  return {
    ...settingsWith(() => car),
    carId,
    ofCar: (id) => open(id).then((owner) => settingsWith(() => owner)),
    turnTo,
    forget: (id) => void owners.delete(id),
    async storeAgain() {
      for (const owner of owners.values()) await owner.storeAgain();
    },
    onChange: changes.subscribe,
    onAnyChange: anyChanges.subscribe,
  };
}
