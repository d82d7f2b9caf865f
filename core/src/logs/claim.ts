import { groupBy } from 'es-toolkit';
import { heardChannelsPreference } from '../channels/liveCorrections.ts';
import type { Labels } from '../engine/editing/relabel.ts';
import { carWithId, isCalled, type ListedCar } from '../garage/cars.ts';
import { driversPreference, seatedDriver } from '../garage/drivers.ts';
import { lastMidnightMs, todaysConditions } from '../sessions/conditions.ts';
import { dateOf } from '../sessions/dating.ts';
import type { Session } from '../sessions/session.ts';
import type { Storage } from '../storage/storage.ts';
import type { Imported } from './importLogs.ts';

/** The likeliest answer to "whose laps are these?", for sessions whose files say the same. Nothing counts until it is given. */
export interface Claim {
  sessions: Session[];
  labels: Labels;
}

type Stated = Pick<Imported, 'session' | 'channels' | 'changes'>;

/** The one car whose logger last sent exactly these channels. */
function carThatSends({ garage }: Storage, { channels }: Stated) {
  const sorted = (all: readonly { name: string }[]) => JSON.stringify(all.map(({ name }) => name).sort());
  const heardIn = (car: ListedCar) => garage.settingsOf(car).get(heardChannelsPreference);
  const senders = garage.state
    .get()
    .cars.filter((car) => sorted(heardIn(car).filter(({ source }) => !source)) === sorted(channels));
  return senders.length === 1 ? senders[0] : undefined;
}

function claimFor(storage: Storage, alike: Stated[], earlier: readonly Session[]): Claim {
  const { clock, garage, preferences } = storage;
  const [{ session, changes }] = alike;
  const [{ theirCar }, driver] = [session, changes.at(0)?.driver];
  const { car: current, cars } = garage.state.get();
  const precedent = earlier.find(
    (other) =>
      other.whose !== 'unclaimed' &&
      other.theirCar === theirCar &&
      (driver ? other.drivers.some(({ id }) => id === driver.id) : theirCar !== ''),
  );
  const named = cars.find((each) => isCalled(each, theirCar));
  const car = named ?? carWithId(cars, precedent?.carId ?? '') ?? carThatSends(storage, alike[0]) ?? current;
  const known = preferences.get(driversPreference);
  const isStranger = driver && !named && known.length > 0 && !known.some(({ id }) => id === driver.id);
  const whose = precedent?.whose ?? (isStranger ? 'someoneElses' : 'own');
  const likeliest = driver ?? (whose === 'own' ? seatedDriver(garage.settingsOf(car)) : null);
  const conditions = (dateOf(session) ?? 0) >= lastMidnightMs(clock) ? todaysConditions(storage) : 'dry';
  const drivers = [{ driverId: driver?.id ?? null, name: likeliest?.name ?? '' }];
  return {
    sessions: alike.map((each) => each.session),
    labels: { whose, theirCar, carId: car.id, conditions, drivers },
  };
}

/** One for each driver and car that the files name. An answer that was given for the same two before is offered again. */
export async function claimsFor(storage: Storage, imported: readonly Stated[]): Promise<Claim[]> {
  const earlier = await storage.sessions.list();
  const unclaimed = imported.filter(({ session }) => session.whose === 'unclaimed');
  const groups = groupBy(unclaimed, ({ session, changes }) => JSON.stringify([session.theirCar, changes[0]?.driver]));
  return Object.values(groups).map((alike) => claimFor(storage, alike, earlier));
}
