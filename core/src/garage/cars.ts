import { z } from 'zod';
import { newId } from '../base/ids.ts';
import { GARAGE, type Entries } from '../database/entries.ts';
import { defineEntries, entering } from '../database/entry.ts';

const carSchema = z.object({ id: z.string().min(1), name: z.string() });

/** Owns whatever is declared with `defineCarSetting` or `defineCarList`. Every session names one. */
export type Car = z.infer<typeof carSchema>;

export const cars = defineEntries('cars', carSchema, ({ id }) => id);

/** The car that everything on this device goes to. */
export async function firstCar(entries: Entries): Promise<Car> {
  const [first] = await entries.of(cars).all();
  if (first) return first;
  const car = { id: newId(), name: 'My car' };
  await entries.change(GARAGE, [{ ...entering(cars, car), isSuggested: true }]);
  return car;
}
