import { expect, test } from 'vitest';
import { placeLogger } from '../../garage/loggers.ts';
import { racePreference } from '../../race/rules.ts';
import { carNameOf } from '../../sessions/cars.ts';
import { changesAnything } from '../changes.ts';
import { previewRestore, restoreBackup } from '../restore.ts';
import { backupFile, newPhone } from '../testing/phones.ts';

/** Each car has a tank of that size and one session of that name. Without a name, the first stays as the app made it. */
async function phoneWith(...given) {
  const phone = await newPhone();
  for (const [index, car] of given.entries()) await fit(phone, car, index === 0);
  return phone;
}

async function fit(
  { garage, preferences, sessions },
  { name, tankL, logger, session = `of ${name}` },
  isFirst = false,
) {
  if (isFirst && name) await garage.rename(garage.state.get().car, name);
  const carId = isFirst ? garage.carId() : await garage.add(name);
  if (tankL) await (await preferences.ofCar(carId)).set(racePreference, { ...racePreference.initial, tankL });
  if (logger) await placeLogger(preferences, logger, carId, 'suggest');
  if (session)
    await sessions.create({ name: session, carId, source: 'live', status: 'complete', startMs: 0, startedUtcMs: 1 });
}

const copy = async (from, to) => restoreBackup(await backupFile(from), to);

async function heldBy({ garage, sessions }) {
  const [listed, { cars, all }] = [await sessions.list(), await garage.settled()];
  const sessionsOf = ({ name }) => listed.filter((each) => carNameOf(each, all) === name).map((each) => each.name);
  return cars.map((car) => [car.name, garage.settingsOf(car).get(racePreference).tankL, ...sessionsOf(car).sort()]);
}

const MIATA = { name: 'Miata', tankL: 45, logger: 1 };
const BMW = { name: 'BMW', tankL: 62, logger: 2 };
const BOTH = [
  ['BMW', 62, 'of BMW'],
  ['Miata', 45, 'of Miata'],
];

test('a new phone gets both cars and no third, and a second restore changes nothing', async () => {
  const [old, fresh] = [await phoneWith(MIATA, BMW), await newPhone()];
  const told = await copy(old, fresh);
  expect(await heldBy(fresh)).toEqual(BOTH);
  expect(JSON.stringify(told)).toContain('Stints and fuel (BMW)');
  expect(changesAnything(await previewRestore(await backupFile(old), fresh))).toBe(false);
});

test('a new phone that has already recorded is known by its logger, and stays in that car', async () => {
  const fresh = await phoneWith({ logger: 2, session: 'today' });
  await copy(await phoneWith(MIATA, BMW), fresh);
  expect(await heldBy(fresh)).toEqual([['BMW', 62, 'of BMW', 'today'], BOTH[1]]);
  expect(fresh.garage.state.get().car.name).toBe('BMW');
});

test('cars that people named differently stay two, and those named alike become one', async () => {
  const laptop = await phoneWith(BMW);
  await copy(await phoneWith(MIATA), laptop);
  expect(await heldBy(laptop)).toEqual(BOTH);
  await copy(await phoneWith({ name: 'BMW', session: 'wet race' }), laptop);
  expect(await heldBy(laptop)).toEqual([['BMW', 62, 'of BMW', 'wet race'], BOTH[1]]);
});

test('a car that was matched once is still one car, both ways, after a rename and a second car', async () => {
  const [phone, laptop] = [await phoneWith({ tankL: 45, session: 'a' }), await phoneWith({ session: 'b' })];
  await copy(phone, laptop);
  await phone.garage.rename(phone.garage.state.get().car, 'Miata');
  await fit(phone, BMW);
  await copy(phone, laptop);
  await copy(laptop, phone);
  for (const device of [phone, laptop]) expect(await heldBy(device)).toEqual([BOTH[0], ['Miata', 45, 'a', 'b']]);
});

test('a car stays removed whichever backup is restored, and keeps its settings', async () => {
  const [phone, laptop] = [await phoneWith(MIATA, BMW), await newPhone()];
  await copy(phone, laptop);
  // A device goes on offering its current car, and two cars made in one millisecond have no order.
  laptop.garage.turnTo((await laptop.garage.settled()).cars[1]);
  await phone.garage.remove(phone.garage.state.get().cars[0]);
  await copy(laptop, phone);
  expect(await copy(phone, laptop)).toEqual([{ subject: 'Cars', names: { removed: ['BMW'] } }]);
  for (const device of [phone, laptop]) expect(await heldBy(device)).toEqual([BOTH[1]]);
  const spare = await newPhone();
  await copy(phone, spare);
  await spare.garage.bringBack((await spare.garage.settled()).all.find(({ isRemoved }) => isRemoved));
  expect(await heldBy(spare)).toEqual(BOTH);
});
