import { sortBy } from 'es-toolkit';
import { z } from 'zod';
import type { Faults } from '../base/faults.ts';
import { newId } from '../base/ids.ts';
import { GARAGE, type Entries } from '../database/entries.ts';
import { defineEntries, entering } from '../database/entry.ts';

const carSchema = z.object({ id: z.string().min(1), name: z.string() });

/** Owns whatever is declared with `defineCarSetting` or `defineCarList`. Every session names one. */
export type Car = z.infer<typeof carSchema>;

export const cars = defineEntries('cars', carSchema, ({ id }) => id);

export const FIRST_CARS_NAME = 'My car';

/** The car that everything on this device goes to. Its entry's key names it, so damage to the rest hides no setting. */
export async function firstCarId(entries: Entries, faults: Faults): Promise<string> {
  const held = (await entries.all(GARAGE)).filter(({ kind, json }) => kind === cars.name && json !== null);
  if (held.length > 0) return sortBy(held, ['revision', 'id'])[0].id;
  const car = { id: newId(), name: FIRST_CARS_NAME };
  await entries.change(GARAGE, [{ ...entering(cars, car), isSuggested: true }]).catch(faults.in('saving the car'));
  return car.id;
}
