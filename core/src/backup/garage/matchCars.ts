import { intersection } from 'es-toolkit';
import { GARAGE } from '../../database/entries.ts';
import { entering, type Entry } from '../../database/entry.ts';
import { cars, carsIn, isCalled, sameCars, type ListedCar } from '../../garage/cars.ts';
import { loggerCarsPreference } from '../../garage/loggers.ts';
import type { Storage } from '../../storage/storage.ts';

interface Side {
  all: ListedCar[];
  loggersOf(car: ListedCar): number[];
}

function sideOf(garage: readonly Entry[]): Side {
  const placed = loggerCarsPreference.read(garage);
  return {
    all: carsIn(garage),
    loggersOf: ({ ids }) => placed.flatMap(({ carId, fingerprint }) => (ids.includes(carId) ? fingerprint : [])),
  };
}

/** For each of their cars that is one of ours, our id by theirs. `isUnused`: we have recorded and claimed nothing. */
function matchCars(ours: Side, theirs: Side, isUnused: boolean) {
  const haveOneEach = ours.all.length === 1 && theirs.all.length === 1;
  const mayBeOne = (our: ListedCar, their: ListedCar) => !our.isNamed || !their.isNamed;
  const signs: ((our: ListedCar, their: ListedCar) => boolean)[] = [
    (our, their) => our.id === their.id,
    (our, their) => intersection(our.ids, their.ids).length > 0,
    (our, their) => !mayBeOne(our, their) && isCalled(our, their.name) && !our.isRemoved && !their.isRemoved,
    (our, their) => mayBeOne(our, their) && intersection(ours.loggersOf(our), theirs.loggersOf(their)).length > 0,
    (our, their) => mayBeOne(our, their) && (haveOneEach || isCalled(our, their.name)),
    (our, their) => isUnused && !our.isNamed && !their.isRemoved,
  ];
  const matches = new Map<string, string>();
  for (const isSame of signs) {
    for (const their of theirs.all.filter(({ id }) => !matches.has(id))) {
      const taken = [...matches.values()];
      const our = ours.all.find((each) => !taken.includes(each.id) && isSame(each, their));
      if (our) matches.set(their.id, our.id);
    }
  }
  return matches;
}

/**
 * Another copy's garage and cars, each owner with its entries. A car that is one of ours goes under our id, and its two
 * ids are noted: that is how its sessions find it, and how it is known next time whatever has been renamed.
 */
export async function underOurIds(
  { entries, sessions }: Pick<Storage, 'entries' | 'sessions'>,
  entriesOf: (owner: string) => Entry[],
): Promise<[owner: string, entries: Entry[]][]> {
  const theirs = sideOf(entriesOf(GARAGE));
  const isUnused = (await sessions.list()).every(({ whose }) => whose !== 'own');
  const matches = matchCars(sideOf(await entries.all(GARAGE)), theirs, isUnused);
  const aliases = new Map([...matches].filter(([their, our]) => their !== our));

  function asOurs(entry: Entry): Entry {
    const [car, id] = [theirs.all.find((each) => each.id === entry.id), aliases.get(entry.id)];
    return entry.kind === cars.name && car && id ? { ...entry, ...entering(cars, { ...car, id }) } : entry;
  }

  const noted = [...aliases].map((ids) => ({ ...entering(sameCars, ids.sort()), revision: 0 }));
  return [
    [GARAGE, [...entriesOf(GARAGE).map(asOurs), ...noted]],
    ...theirs.all.map(({ id }): [string, Entry[]] => [matches.get(id) ?? id, entriesOf(id)]),
  ];
}
