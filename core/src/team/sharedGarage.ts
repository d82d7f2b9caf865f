import { attempt, difference, intersection, omit, union } from 'es-toolkit';
import { z } from 'zod';
import { mergeGarage, planGarage } from '../backup/garage/merge.ts';
import { DEVICE, GARAGE } from '../database/entries.ts';
import type { Entry } from '../database/entry.ts';
import { defineDeviceSetting, isEntryOf, isSingleValue, type Preferences } from '../database/preferences.ts';
import { cars, carsIn, carWithId, sameCars, type ListedCar } from '../garage/cars.ts';
import { carSourcesPreference } from '../sources/kinds.ts';
import { exchangeEntries, fitToSend } from '../wall/uplink/exchangeEntries.ts';
import type { Asking } from '../wall/uplink/serverLink.ts';
import { shelfNameSchema, SHELVES } from '../wall/wire/listing.ts';
import type { Ledger } from './ledger.ts';
import type { CopyNeeds } from './ourCopy.ts';

const teamCarsSchema = z.object({
  /** Those of our cars whose sessions go to the team. */
  shared: z.array(z.string()).default([]),
  /** The ids under which the server has cars. One of ours may be there under the id that another device gave it. */
  onServer: z.array(z.string()).default([]),
});

type TeamCars = z.infer<typeof teamCarsSchema>;

export const teamCarsPreference = defineDeviceSetting('teamCars', z.record(z.string(), teamCarsSchema), {});

const NO_CARS = teamCarsSchema.parse({});

export function teamCarsOf(preferences: Preferences, teamKey: string) {
  const all = () => preferences.get(teamCarsPreference);
  const get = () => all()[teamKey] ?? NO_CARS;
  return {
    get,
    patch: (fields: Partial<TeamCars>) =>
      preferences.set(teamCarsPreference, { ...all(), [teamKey]: { ...get(), ...fields } }),
    forget: () => preferences.set(teamCarsPreference, omit(all(), [teamKey])),
  };
}

const isCar = ({ kind }: Entry) => kind === cars.name;
/** Each device has its own way to hear a car, and no other may switch its GPS on or its logger off. */
const withoutSources = (all: readonly Entry[]) => all.filter((entry) => !isEntryOf(carSourcesPreference, entry));
const canNameCar = (id: string) => id !== DEVICE && shelfNameSchema.safeParse(SHELVES.car(id)).success;

function underId(entry: Entry, id: string): Entry {
  const [, car] = attempt<object | null, Error>(() => JSON.parse(entry.json ?? 'null'));
  return id === entry.id ? entry : { ...entry, id, json: car && JSON.stringify({ ...car, id }) };
}

/**
 * What a team's sessions need of the garage: the shared cars with all their settings, and every other kind of thing in it.
 * The user's own preferences stay, and so does whatever names a car that is not shared.
 */
export function createSharedGarage(needs: CopyNeeds, teamKey: string, ledger: Ledger) {
  const { entries, garage, positionRule } = needs;
  const teamCars = teamCarsOf(needs.preferences, teamKey);

  const isShared = ({ ids }: ListedCar) => intersection(ids, teamCars.get().shared).length > 0;
  const idsOnServer = ({ ids }: ListedCar) => intersection(ids, teamCars.get().onServer);

  function travelling(all: readonly ListedCar[]) {
    const needed = new Set(ledger.all().map(({ carId }) => carId));
    return all.filter((car) => canNameCar(car.id) && (isShared(car) || needed.has(car.id)));
  }

  async function takeIn(owner: string, held: Entry[]) {
    await mergeGarage(needs, await planGarage(needs, { entriesByOwner: [[owner, held]], documents: [] }, []));
  }

  async function offer() {
    const all = await entries.all(GARAGE);
    const ourCars = carsIn(all);
    const going = travelling(ourCars);
    const staying = difference(ourCars, going).flatMap(({ ids }) => ids);
    const offered = all.flatMap((entry) => {
      const car = isCar(entry) && going.find(({ id }) => id === entry.id);
      if (isCar(entry)) return car ? idsOnServer(car).map((id) => underId(entry, id)) : [];
      return isSingleValue(entry) || staying.some((id) => `${entry.id} ${entry.json}`.includes(id)) ? [] : entry;
    });
    return fitToSend(positionRule, offered);
  }

  /** A car that we have under another id stays one car. One that is new here has come from the team, so it is shared. */
  async function takeInGarage(_newer: Entry[], held: Entry[]) {
    const things = held.filter((entry) => !isCar(entry) && !isSingleValue(entry));
    const theirCars = held.filter((entry) => isCar(entry) && entry.json !== null && canNameCar(entry.id));
    const known = [...(await entries.all(GARAGE)), ...things.filter(({ kind }) => kind === sameCars.name)];
    const [taken, added] = [[] as Entry[], [] as string[]];
    for (const entry of theirCars) {
      const ours = carWithId(carsIn(known), entry.id);
      if (!ours) {
        known.push(entry);
        added.push(entry.id);
      }
      if (!ours || added.includes(ours.id) || travelling([ours]).length > 0)
        taken.push(underId(entry, (ours ?? entry).id));
    }
    const { shared, onServer } = teamCars.get();
    const theirIds = theirCars.map(({ id }) => id);
    await teamCars.patch({ shared: union(shared, added), onServer: union(onServer, theirIds) });
    for (const id of added) await (await needs.preferences.ofCar(id)).suggest(carSourcesPreference, []);
    await takeIn(GARAGE, [...things, ...taken]);
  }

  const carsNow = async () => travelling((await garage.settled()).all);

  return {
    isShared,

    /** The server's cars are read before any of ours is added, in case it is there already. */
    async tradeGarage(link: Asking) {
      const trade = async () => exchangeEntries(link, SHELVES.garage, { ours: await offer(), takeIn: takeInGarage });
      await trade();
      const unsent = (await carsNow()).filter((car) => idsOnServer(car).length === 0).map(({ id }) => id);
      if (unsent.length === 0) return;
      await teamCars.patch({ onServer: union(teamCars.get().onServer, unsent) });
      await trade();
    },

    /** Each shelf of a car that travels, with that car's id here. */
    carShelves: async () =>
      (await carsNow()).flatMap((car) => idsOnServer(car).map((id) => ({ shelf: SHELVES.car(id), carId: car.id }))),

    async tradeCar(link: Asking, { shelf, carId }: { shelf: string; carId: string }) {
      if (!(await carsNow()).some(({ id }) => id === carId)) return;
      const ours = await fitToSend(positionRule, withoutSources(await entries.all(carId)));
      await exchangeEntries(link, shelf, { ours, takeIn: (_newer, held) => takeIn(carId, withoutSources(held)) });
    },
  };
}

export type SharedGarage = ReturnType<typeof createSharedGarage>;
