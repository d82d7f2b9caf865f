import type { Database } from '../database/database.ts';
import { GARAGE } from '../database/entries.ts';
import { entering, type Entry } from '../database/entry.ts';
import { itemsOf } from '../database/shelf.ts';
import { cars } from '../garage/cars.ts';
import { DETAILS_KIND } from '../sessions/details.ts';
import type { Storage } from '../storage/storage.ts';

/** Each install makes a first car of its own. Where it and the backup have one car each, they are the same car. */
export async function mergeGarage({ database, entries, carId }: Storage, entriesByOwner: Map<string, Entry[]>) {
  const theirCars = (entriesByOwner.get(GARAGE) ?? []).filter(({ kind }) => kind === cars.name);
  const [theirs, ours] = [itemsOf(cars, theirCars), await entries.of(cars).all()];
  const same = theirs.length === 1 && ours.length === 1 ? theirs[0] : undefined;
  const asOurs = (entry: Entry) =>
    same && entry.kind === cars.name && entry.id === same.id
      ? { ...entry, ...entering(cars, { ...same, id: carId }) }
      : entry;

  await database.transaction(async (within) => {
    for (const [owner, rows] of entriesByOwner)
      await entries.merge(owner === same?.id ? carId : owner, rows.map(asOurs), within);
    if (same) await moveSessions(within, same.id, carId);
  });
}

const moveSessions = (within: Database, fromCarId: string, toCarId: string) =>
  within.run(
    `UPDATE entries SET json = json_quote(?) WHERE kind = '${DETAILS_KIND}' AND id = 'carId' AND json = json_quote(?)`,
    toCarId,
    fromCarId,
  );
