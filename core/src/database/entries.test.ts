import { nodeSqlite } from '@rtd/cli/nodeSqlite';
import { sortBy } from 'es-toolkit';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { testClock } from '../../../test/support/testClock.ts';
import { openStorage } from '../storage/storage.ts';
import { DEVICE } from './entries.ts';
import { defineEntries } from './entry.ts';
import { byField, defineCarList, defineCarSetting, defineDeviceSetting } from './preferences.ts';

const tyreSchema = z.object({ id: z.string(), psi: z.number() });
const tyres = defineEntries('tyres', tyreSchema, ({ id }) => id);
const YEAR_MS = 365 * 86_400_000;

async function device(yearsOut = 0, sql = nodeSqlite()) {
  const storage = await openStorage(sql, testClock(Date.UTC(2027, 4) + yearsOut * YEAR_MS));
  const pull = async (other) => storage.entries.merge('race', await other.entries.all('race'));
  const pullCar = async (other) =>
    storage.entries.merge(storage.garage.carId(), await other.entries.all(other.garage.carId()));
  return { ...storage, sql, pull, pullCar, shelf: storage.entries.of(tyres, 'race') };
}

test('a correction wins over what it corrects, even from a device whose date is years behind', async () => {
  const [car, laptop] = [await device(3), await device(-5)];
  await car.shelf.put({ id: 'FL', psi: 30 }, { id: 'FR', psi: 31 });
  await laptop.pull(car);
  await laptop.shelf.put({ id: 'FL', psi: 28 });
  await laptop.shelf.remove('FR');
  await laptop.pull(car);
  await car.pull(laptop);
  for (const { shelf } of [car, laptop]) expect(await shelf.all()).toEqual([{ id: 'FL', psi: 28 }]);
});

test('of two edits made apart the later stands, and saying the same again does not make an old one new', async () => {
  const [car, laptop] = [await device(), await device()];
  await car.shelf.put({ id: 'FL', psi: 30 });
  await laptop.clock.advance(1000);
  await laptop.shelf.put({ id: 'FL', psi: 28 });
  await car.clock.advance(2000);
  await car.shelf.replaceAll([{ id: 'FL', psi: 30 }]);
  await car.pull(laptop);
  expect(await car.shelf.all()).toEqual([{ id: 'FL', psi: 28 }]);
});

test('three devices with wrong dates agree, in any order, on edits that nobody had replaced', () => {
  const step = fc.record({
    by: fc.nat(2),
    from: fc.option(fc.nat(2), { freq: 2 }),
    id: fc.constantFrom('FL', 'FR'),
    isDeletion: fc.boolean(),
  });
  const yearsOut = fc.array(fc.integer({ min: -1, max: 1 }), { minLength: 3, maxLength: 3 });
  return fc.assert(
    fc.asyncProperty(yearsOut, fc.array(step, { minLength: 4, maxLength: 14 }), async (years, steps) => {
      const devices = await Promise.all(years.map((out) => device(out)));
      const replaced = new Set();
      for (const [psi, { by, from, id, isDeletion }] of steps.entries()) {
        const { shelf, pull } = devices[by];
        if (from !== null) await pull(devices[from]);
        replaced.add((await shelf.get(id))?.psi);
        await (isDeletion ? shelf.remove(id) : shelf.put({ id, psi }));
      }
      for (const [to, from] of ['01', '02', '10', '21']) await devices[to].pull(devices[from]);

      const [first, ...others] = await Promise.all(devices.map(({ shelf }) => shelf.all()));
      expect(others).toEqual([first, first]);
      expect(first.filter(({ psi }) => replaced.has(psi))).toEqual([]);
      const neverDeleted = steps.filter(({ id }) => !steps.some((other) => other.id === id && other.isDeletion));
      expect(first.map(({ id }) => id)).toEqual(expect.arrayContaining(neverDeleted.map(({ id }) => id)));
    }),
  );
});

test('a list merges item by item, and one that has outgrown its limit that way can be cut but not grown', async () => {
  const sets = defineCarList('tyreSets', z.array(tyreSchema).max(3), ({ id }) => id);
  const setsOf = (...ids) => ids.map((id) => ({ id, psi: 30 }));
  const [car, laptop] = [await device(), await device(1)];
  await car.preferences.set(sets, setsOf('wet', 'old', 'spare'));
  await laptop.preferences.set(sets, setsOf('soft', 'hard'));
  await car.entries.merge(car.garage.carId(), await laptop.entries.all(laptop.garage.carId()));

  const { preferences } = await device(0, car.sql);
  const merged = preferences.get(sets);
  expect(merged).toEqual(setsOf('soft', 'hard', 'old', 'spare', 'wet'));
  await expect(preferences.set(sets, [...merged, ...setsOf('new')])).rejects.toThrow();
  await preferences.set(sets, sortBy(merged.slice(1), ['id']).reverse());
  expect((await device(0, car.sql)).preferences.get(sets)).toEqual(setsOf('wet', 'spare', 'old', 'hard'));
});

const pressures = defineCarList('pressures', z.array(tyreSchema), ({ id }) => id);
const frontLeft = (psi) => [{ id: 'FL', psi }];

test("a suggestion, or its deletion, gives way to a person's edit, even one made in 1970", async () => {
  const [old, accepting, dismissing] = [await device(), await device(1), await device(1)];
  old.clock.setUtc(5);
  await old.preferences.set(pressures, frontLeft(27));
  for (const { preferences } of [accepting, dismissing]) await preferences.suggest(pressures, frontLeft(30));
  await dismissing.preferences.set(pressures, []);
  for (const phone of [accepting, dismissing]) {
    await phone.pullCar(old);
    expect(phone.preferences.get(pressures)).toEqual(frontLeft(27));
  }
});

test("an edit that the app adjusts before it is saved is still a person's", async () => {
  const [old, { preferences, pullCar }] = [await device(), await device(1)];
  await old.preferences.set(pressures, frontLeft(27));
  preferences.onChange(
    () => preferences.get(pressures)[0].psi === 30.4 && preferences.suggest(pressures, frontLeft(30)),
  );
  await preferences.set(pressures, frontLeft(30.4));
  await pullCar(old);
  expect(preferences.get(pressures)).toEqual(frontLeft(30));
});

test('editing one item of a list leaves the others as old as they were, even where a field has since been added', async () => {
  const [car, laptop] = [await device(), await device(1)];
  await car.preferences.set(pressures, frontLeft(30));
  await laptop.preferences.set(pressures, frontLeft(27));
  const withWear = defineCarList(
    'pressures',
    z.array(tyreSchema.extend({ wear: z.number().default(0) })),
    ({ id }) => id,
  );
  const updated = await device(2, car.sql);
  await updated.preferences.set(withWear, [...updated.preferences.get(withWear), { id: 'FR', psi: 31, wear: 0 }]);
  await updated.pullCar(laptop);
  expect(updated.preferences.get(withWear).map(({ psi }) => psi)).toEqual([27, 31]);
});

test('fields that were set apart both stand, unless they are checked against each other', async () => {
  const schema = z
    .object({ tank: z.number(), low: z.number(), high: z.number() })
    .refine(({ low, high }) => low < high);
  const fuel = byField(defineCarSetting('fuel', schema, { tank: 0, low: 4, high: 5 }), ['low', 'high']);
  const [car, laptop] = [await device(), await device(1)];
  await car.preferences.set(fuel, { tank: 60, low: 7, high: 8 });
  await laptop.preferences.set(fuel, { tank: 0, low: 4, high: 6 });
  await laptop.pullCar(car);
  expect(laptop.preferences.get(fuel)).toEqual({ tank: 60, low: 4, high: 6 });
});

test('a merge is announced only for what it changed, and an edit that is still being saved outlasts it', async () => {
  const tank = defineCarSetting('tank', z.number(), 0);
  const [car, laptop] = [await device(), await device(1)];
  await Promise.all([laptop.preferences.set(tank, 60), laptop.preferences.set(pressures, frontLeft(27))]);
  const [theirs, told] = [await laptop.entries.all(laptop.garage.carId()), []];
  expect(car.preferences.get(pressures)).toEqual([]);
  const both = [car.entries.merge(car.garage.carId(), theirs), car.preferences.set(tank, 45)];
  car.preferences.onChange((key) => told.push(key));
  await Promise.all(both);
  expect(told).toEqual(['pressures']);
  for (const { preferences } of [car, await device(0, car.sql)]) expect(preferences.get(tank)).toBe(45);
});

test("no merge reaches a device's own settings", async () => {
  const sharing = defineDeviceSetting('sharing', z.boolean(), false);
  const [car, laptop] = [await device(), await device()];
  await car.preferences.set(sharing, true);
  for (const owner of [DEVICE, '', laptop.garage.carId()])
    await laptop.entries.merge(owner, await car.entries.all(DEVICE));
  expect((await device(0, car.sql)).preferences.get(sharing)).toBe(true);
  expect((await device(0, laptop.sql)).preferences.get(sharing)).toBe(false);
});
