import type { z } from 'zod';
import type { Faults } from '../base/faults.ts';

/** A kind of small record. Its name and schema are a stored format: new fields need defaults. */
export interface ItemKind<T> {
  name: string;
  schema: z.ZodType<T>;
  idOf(item: T): string;
}

/** The items of one kind and one owner. */
export interface Shelf<T> {
  all(): Promise<T[]>;
  get(id: string): Promise<T | undefined>;
  put(...items: T[]): Promise<void>;
  remove(id: string): Promise<void>;
  replaceAll(items: readonly T[]): Promise<void>;
}

/** Checked on the way in too, so that nothing is stored that could not be read again. */
export const jsonOf = <T>({ schema }: ItemKind<T>, item: T) => JSON.stringify(schema.parse(item));

/** One damaged record must not keep the app from starting. */
export function itemsOf<T>({ name, schema }: ItemKind<T>, rows: readonly { json: string | null }[], faults?: Faults) {
  return rows.flatMap(({ json }) => {
    try {
      return json === null ? [] : [schema.parse(JSON.parse(json))];
    } catch {
      faults?.in(`reading ${name}`)('A damaged record was passed over.');
      return [];
    }
  });
}
