import { compact, uniq, uniqBy } from 'es-toolkit';
import { z } from 'zod';
import { defineCarSetting, defineList, type Settings } from '../database/preferences.ts';

export const driverSchema = z.object({ id: z.string(), name: z.string() });

/** A session holds both fields, so that it reads the same in a garage that has never heard of its drivers. */
export type Driver = z.infer<typeof driverSchema>;

export const MOST_DRIVERS = 20;
export const LONGEST_DRIVER_NAME = 30;

/** Everybody who has been named. */
export const driversPreference = defineList('drivers', z.array(driverSchema), ({ id }) => id);

/** Both hold ids: the driving order, and who is in the car. A new session starts with them. */
export const driverOrderPreference = defineCarSetting('driverOrder', z.array(z.string()), []);
export const seatedDriverPreference = defineCarSetting('seatedDriver', z.string().nullable(), null);

const tidied = (name: string) => name.normalize().trim().replace(/\s+/g, ' ');
const folded = (name: string) => tidied(name).toLowerCase();

const driverWithId = (preferences: Settings, id: string | null) =>
  preferences.get(driversPreference).find((driver) => driver.id === id);

/** "ana" is Ana. A newcomer's id comes from their name, so that two devices that meet them apart agree on who it is. */
export function driverNamed(preferences: Settings, name: string): Driver {
  const known = preferences.get(driversPreference).find((driver) => folded(driver.name) === folded(name));
  return known ?? { id: folded(name), name: tidied(name) };
}

export const driverOrder = (preferences: Settings): Driver[] =>
  compact(preferences.get(driverOrderPreference).map((id) => driverWithId(preferences, id)));

/** Somebody who has been taken off the order gives up the seat to the first on it. */
export const unlessDeleted = (driver: Driver | null, order: readonly Driver[]) =>
  !driver || order.some(({ id }) => id === driver.id) ? driver : (order[0] ?? null);

export const seatedDriver = (preferences: Settings): Driver | null =>
  unlessDeleted(driverWithId(preferences, preferences.get(seatedDriverPreference)) ?? null, driverOrder(preferences));

export async function setDriverOrder(preferences: Settings, names: readonly string[]) {
  const order = driverOrder(preferences);
  // Somebody who is put on the list afresh is spelled as typed, which is how a slip in a name is put right.
  const drivers = names
    .map((name) => ({ ...driverNamed(preferences, name), name: tidied(name) }))
    .map((driver) => order.find(({ id }) => id === driver.id) ?? driver);
  const everybody = uniqBy([...drivers, ...preferences.get(driversPreference)], ({ id }) => id);
  await Promise.all([
    preferences.set(driversPreference, everybody),
    preferences.set(driverOrderPreference, uniq(drivers.map(({ id }) => id)).slice(-MOST_DRIVERS)),
  ]);
}

/** Puts a newcomer at the end of the order, so that they can be picked next time. */
export async function rememberDriver(preferences: Settings, driver: Driver | null | undefined) {
  const order = driverOrder(preferences);
  if (!driver || order.some(({ id }) => id === driver.id)) return;
  await setDriverOrder(preferences, [...order.map(({ name }) => name), driver.name]);
}

/** Makes somebody's name known to the garage, without putting them in any car's driving order. */
export async function knowDriver(preferences: Settings, driver: Driver | null) {
  if (driver && !driverWithId(preferences, driver.id))
    await preferences.set(driversPreference, [...preferences.get(driversPreference), driver]);
}
