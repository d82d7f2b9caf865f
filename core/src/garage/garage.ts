import { isEqual, sortBy, union } from 'es-toolkit';
import { z } from 'zod';
import { UserError } from '../base/errors.ts';
import type { Faults } from '../base/faults.ts';
import { newId } from '../base/ids.ts';
import type { CarSlot } from '../base/ports.ts';
import { createTurns } from '../base/turns.ts';
import { watched, type Watched } from '../base/watched.ts';
import { DEVICE, GARAGE, type Entries } from '../database/entries.ts';
import { entering } from '../database/entry.ts';
import { defineDeviceSetting, type Preferences, type Settings } from '../database/preferences.ts';
import { cars, carsIn, carWithId, FIRST_CARS_NAME, isCalled, LONGEST_CAR_NAME, MOST_CARS, sameCars } from './cars.ts';
import type { Car, ListedCar } from './cars.ts';

/** `used` holds every car that has been current here, in the order of their slots. Both are blank until there are two. */
const carsHerePreference = defineDeviceSetting(
  'carsHere',
  z.object({ currentId: z.string(), used: z.array(z.string()) }),
  { currentId: '', used: [] },
);

export interface GarageState {
  /** The one that the dash, the settings and new recordings belong to. */
  car: ListedCar;
  /** Those that can be chosen, by name. With one, nothing asks. */
  cars: ListedCar[];
  /** Those and the removed ones, for naming a session's car. */
  all: ListedCar[];
}

/** The car that was current when the app last ran. A new install gets its first. */
export async function startingCarId(entries: Entries, faults: Faults): Promise<string> {
  const all = carsIn(await entries.all(GARAGE));
  const { currentId } = carsHerePreference.read(await entries.all(DEVICE));
  const known = carWithId(all, currentId) ?? all.find(({ isRemoved }) => !isRemoved) ?? all.at(0);
  if (known) return known.id;
  const car = { id: newId(), name: FIRST_CARS_NAME };
  await entries.change(GARAGE, [{ ...entering(cars, car), isSuggested: true }]).catch(faults.in('saving the car'));
  return car.id;
}

/** Why a car cannot be called that, if it cannot. */
export function carNameProblem(name: string, others: readonly Car[]) {
  if (!name.trim()) return 'Give the car a name.';
  if (name.trim().length > LONGEST_CAR_NAME) return `A name has ${LONGEST_CAR_NAME} letters at most.`;
  return others.some((car) => isCalled(car, name)) ? 'Another car has that name.' : undefined;
}

const slotAt = (place: number): CarSlot => (place > 0 ? `.${place}` : '');

interface Needs {
  entries: Entries;
  preferences: Preferences;
  faults: Faults;
}

/** The cars, and which is current. The cockpit's `carChoice` knows when that may change. */
export async function openGarage({ entries, preferences, faults }: Needs) {
  const inTurn = createTurns();
  const settings = new Map<string, Settings>();
  const state = watched(stateOf(await readCars()));

  /** Each car's settings are in memory before it is listed, so that a change of car takes no time. */
  async function readCars() {
    const all = carsIn(await entries.all(GARAGE));
    for (const id of [preferences.carId.get(), ...all.map((car) => car.id)])
      settings.set(id, await preferences.ofCar(id));
    return all;
  }

  function stateOf(stored: ListedCar[]): GarageState {
    const id = preferences.carId.get();
    // Without storage, the current car has no entry.
    const car = stored.find((each) => each.id === id) ?? { id, ids: [id], name: FIRST_CARS_NAME, isNamed: false };
    const all = union(stored, [car]);
    const offered = all.filter((each) => each === car || !each.isRemoved);
    return { car, all, cars: sortBy(offered, [({ name }) => name.toLowerCase()]) };
  }

  function keepCurrent(currentId: string) {
    const used = union(preferences.get(carsHerePreference).used, [preferences.carId.get(), currentId]);
    preferences.set(carsHerePreference, { currentId, used }).catch(faults.in('saving the current car'));
  }

  const refresh = () =>
    inTurn(async () => {
      const next = stateOf(await readCars());
      if (next.all.length > 1) keepCurrent(next.car.id);
      if (!isEqual(next, state.get())) state.set(next);
    });

  async function put({ id, name, isRemoved }: Car) {
    const others = state.get().cars.filter((car) => car.id !== id);
    const problem = !isRemoved && carNameProblem(name, others);
    if (problem) throw new UserError(problem);
    await entries.of(cars).put({ id, name: name.trim(), isRemoved });
    await refresh();
  }

  function refuseIfFull() {
    if (state.get().cars.length >= MOST_CARS)
      throw new UserError(`A garage holds ${MOST_CARS} cars. Remove one first.`);
  }

  entries.onChange(
    ({ kind }) => [cars.name, sameCars.name].includes(kind) && refresh().catch(faults.in('reading the cars')),
  );

  return {
    state: state as Watched<GarageState>,
    carId: preferences.carId.get,
    settingsOf: ({ id }: ListedCar) => settings.get(id)!,
    /** The one that this device began with. What is from before there were cars belongs to it. */
    firstCarId: () => preferences.get(carsHerePreference).used.at(0) ?? preferences.carId.get(),
    /** The state, once it has followed whatever has been stored so far. */
    settled: () => inTurn(async () => state.get()),
    /** Ends the names of the current car's own secrets and sharing switches. */
    slot: () => slotAt(preferences.get(carsHerePreference).used.indexOf(preferences.carId.get())),
    slots: () => union([slotAt(0)], [...preferences.get(carsHerePreference).used.keys()].map(slotAt)),

    async add(name: string) {
      refuseIfFull();
      const id = newId();
      await put({ id, name });
      return id;
    },
    rename: (car: Car, name: string) => put({ ...car, name }),
    async remove(car: Car) {
      if (car.id === preferences.carId.get()) throw new UserError('Change to another car first.');
      await put({ ...car, isRemoved: true });
    },
    async bringBack(car: Car) {
      refuseIfFull();
      await put({ ...car, isRemoved: undefined });
    },

    /** At once, and whatever is being recorded. */
    turnTo({ id }: ListedCar) {
      if (id === preferences.carId.get()) return;
      keepCurrent(id);
      preferences.turnTo(id);
      state.set(stateOf(state.get().all));
    },
  };
}

export type Garage = Awaited<ReturnType<typeof openGarage>>;
