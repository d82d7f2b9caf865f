import { sortBy } from 'es-toolkit';
import { z } from 'zod';
import { DEVICE, GARAGE } from '../database/entries.ts';
import { defineEntries, isUntouched, type Entry } from '../database/entry.ts';
import { itemsOf } from '../database/shelf.ts';

const carSchema = z.object({
  id: z.string().min(1),
  name: z.string(),
  /** It is offered nowhere, but keeps its name and settings for its sessions. */
  isRemoved: z.boolean().optional(),
});

/** Owns whatever is declared with `defineCarSetting` or `defineCarList`. Every session names one. */
export type Car = z.infer<typeof carSchema>;

export const cars = defineEntries('cars', carSchema, ({ id }) => id);

/** Each install makes its first car by itself, so one car may have two ids. */
export const sameCars = defineEntries('sameCars', z.tuple([z.string(), z.string()]), (ids) => [...ids].sort().join());

export const FIRST_CARS_NAME = 'My car';
export const LONGEST_CAR_NAME = 40;
export const MOST_CARS = 30;

const folded = (name: string) => name.normalize().trim().replace(/\s+/g, ' ').toLowerCase();

export const isCalled = (car: Car, name: string) => folded(car.name) === folded(name);

export interface ListedCar extends Car {
  /** Somebody gave it its name. */
  isNamed: boolean;
  /** Its own, and those that other devices gave it. */
  ids: string[];
}

/** From the garage's entries, the oldest first. An entry's key names its car, so damage to the rest hides no setting. */
export function carsIn(entries: readonly Entry[]): ListedCar[] {
  const ofKind = ({ name }: { name: string }) => entries.filter(({ kind, json }) => kind === name && json !== null);
  const pairs = itemsOf(sameCars, ofKind(sameCars));
  return sortBy(
    ofKind(cars).filter(({ id }) => id !== GARAGE && id !== DEVICE),
    ['revision', 'id'],
  ).map((entry) => {
    const ids = new Set([entry.id]);
    for (const id of ids) for (const pair of pairs) if (pair.includes(id)) pair.forEach((each) => ids.add(each));
    const [car = { name: FIRST_CARS_NAME }] = itemsOf(cars, [entry]);
    return { ...car, id: entry.id, isNamed: !isUntouched(entry), ids: [...ids] };
  });
}

/** By any of its ids. */
export const carWithId = (all: readonly ListedCar[], id: string) =>
  all.find((car) => car.id === id) ?? all.find(({ ids }) => ids.includes(id));
