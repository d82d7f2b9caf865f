import { z } from 'zod';
import { createListeners, type Subscribe } from '../base/listeners.ts';
import { defineCollection, type Documents } from './documents.ts';

/** One stored setting, declared beside the feature that it belongs to. Key and schema are a stored format. */
export interface Preference<T> {
  key: string;
  schema: z.ZodType<T>;
  initial: T;
  isOfCar?: boolean;
  /** Of each item, where it is a list. */
  idOf?(item: unknown): string;
}

export function definePreference<T>(key: string, schema: z.ZodType<T>, initial: NoInfer<T>): Preference<T> {
  return { key, schema, initial };
}

/** A setting that belongs to the car, and not to this device. */
export const defineCarSetting: typeof definePreference = (...definition) => ({
  ...definePreference(...definition),
  isOfCar: true,
});

/** A car's list. Each item is kept apart, so that copies merge item by item. */
export const defineCarList = <T>(key: string, schema: z.ZodType<T[]>, idOf: (item: T) => string): Preference<T[]> => ({
  ...defineCarSetting(key, schema, []),
  idOf: idOf as (item: unknown) => string,
});

export interface Preferences {
  /** From memory, and the same object until it changes. */
  get<T>(preference: Preference<T>): T;
  /** Takes effect at once. Rejects if it could not be stored. */
  set<T>(preference: Preference<T>, value: T): Promise<void>;
  /** Gives the key. */
  onChange: Subscribe<string>;
}

const storedPreferences = defineCollection(
  'preferences',
  z.object({ key: z.string(), value: z.unknown() }),
  ({ key }) => key,
);

/** Without documents, as on the pit wall, choices last until the page closes. */
export async function loadPreferences(documents?: Documents): Promise<Preferences> {
  const shelf = documents?.of(storedPreferences);
  const stored = new Map((await shelf?.all())?.map(({ key, value }) => [key, value]));
  const current = new Map<string, unknown>();
  const changes = createListeners<string>();
  return {
    get<T>({ key, schema, initial }: Preference<T>) {
      if (!current.has(key)) current.set(key, stored.has(key) ? schema.catch(initial).parse(stored.get(key)) : initial);
      return current.get(key) as T;
    },
    async set({ key, schema }, value) {
      schema.parse(value);
      current.set(key, value);
      changes.emit(key);
      await shelf?.put({ key, value });
    },
    onChange: changes.subscribe,
  };
}
