import { nodeSqlite } from '@rtd/cli/nodeSqlite';
import { sortBy } from 'es-toolkit';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { testClock } from '../../../test/support/testClock.ts';
import { openStorage } from '../storage/storage.ts';
import { defineEntries } from './entry.ts';
import { defineCarList } from './preferences.ts';

const tyreSchema = z.object({ id: z.string(), psi: z.number() });
const tyres = defineEntries('tyres', tyreSchema, ({ id }) => id);
const YEAR_MS = 365 * 86_400_000;

async function device(yearsOut = 0, sql = nodeSqlite()) {
  const storage = await openStorage(sql, testClock(Date.UTC(2027, 4) + yearsOut * YEAR_MS));
  const pull = async (other) => storage.entries.merge('race', await other.entries.all('race'));
  return { ...storage, sql, pull, shelf: storage.entries.of(tyres, 'race') };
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
  await car.entries.merge(car.carId, await laptop.entries.all(laptop.carId));

  const { preferences } = await device(0, car.sql);
  const merged = preferences.get(sets);
  expect(merged).toEqual(setsOf('soft', 'hard', 'old', 'spare', 'wet'));
  await expect(preferences.set(sets, [...merged, ...setsOf('new')])).rejects.toThrow();
  await preferences.set(sets, sortBy(merged.slice(1), ['id']).reverse());
  expect((await device(0, car.sql)).preferences.get(sets)).toEqual(setsOf('wet', 'spare', 'old', 'hard'));
});
