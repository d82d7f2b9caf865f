import { heardChannelsPreference } from '../channels/liveCorrections.ts';
import { cars } from '../garage/cars.ts';
import { searchLinkPreference } from '../logger/devices.ts';
import { ownCarOf } from '../sessions/cars.ts';
import { carSourcesPreference } from '../sources/kinds.ts';
import type { Storage } from '../storage/storage.ts';

/** A laptop's own first car has never been used, and beside the team's would only make its user choose. */
export async function dropUnusedCar({ entries, garage, preferences, sessions }: Storage, sharedIds: readonly string[]) {
  const { car, cars: offered } = await garage.settled();
  if (car.isNamed || sharedIds.includes(car.id) || !offered.some(({ id }) => sharedIds.includes(id))) return;
  const isSetUp =
    preferences.get(searchLinkPreference) !== null ||
    preferences.get(carSourcesPreference).some((kind) => kind !== 'logger') ||
    preferences.get(heardChannelsPreference).length > 0;
  if (isSetUp || (await sessions.list()).some((session) => ownCarOf(session, [car]))) return;
  await entries.of(cars).put({ ...car, isRemoved: true });
}
