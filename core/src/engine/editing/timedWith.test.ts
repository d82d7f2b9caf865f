import { expect, test } from 'vitest';
import { testCar } from '../../../../test/support/testCar.ts';
import { opened } from '../../analysis/testing/opened.ts';
import { ovalLog } from '../../analysis/testing/ovalLog.ts';
import { correctionsPreference } from '../../channels/corrections.ts';
import { sessionLaps } from '../../timing/laps/stored.ts';
import { CHANNELS, driveThrough, valuesOf } from '../../timing/testing/drives.ts';
import { isMistimed, timeAgain } from './timedWith.ts';

const OVAL_M = 1200 + 100 * Math.PI;
const MISLABELLED = ovalLog([[], []], { columns: { '"Speed"|"kph"': ({ mps }) => (mps / 0.44704).toFixed(2) } });
const IN_MPH = { name: 'Speed', units: 'kph', trueUnits: 'mph' };

async function phoneWith(...logs) {
  const car = await testCar();
  const add = async (log) => (await opened(log, { storage: car })).session.id;
  const ids = await Array.fromAsync(logs, add);
  return {
    ...{ car, ids, add },
    correct: (...corrections) => car.preferences.set(correctionsPreference, corrections),
    mistimed: () => Array.fromAsync(ids, (id) => isMistimed(car, id)),
    laps: () => car.documents.of(sessionLaps, ids[0]).all(),
  };
}

test('a session gets its laps once the user says which channels are its position', async () => {
  const unnamed = ovalLog([[], []]).replace('Latitude', 'Breite').replace('Longitude', 'Laenge');
  const { car, correct, mistimed, laps } = await phoneWith(unnamed, ovalLog([[]]));
  expect(await laps()).toEqual([]);
  await correct(
    { name: 'Breite', units: 'Degrees', meaning: 'latitude' },
    { name: 'Laenge', units: 'Degrees', meaning: 'longitude' },
  );
  expect(await mistimed()).toEqual([true, false]);
  expect(await timeAgain(car, {})).toBe(1);
  expect([(await laps()).length, await mistimed()]).toEqual([2, [false, false]]);
});

test('laps follow a corrected speed, and are known to be wrong until they have', async () => {
  const { car, correct, mistimed, laps } = await phoneWith(MISLABELLED);
  await correct(IN_MPH);
  const cancel = new AbortController();
  await expect(timeAgain(car, { signal: cancel.signal, onProgress: () => cancel.abort() })).rejects.toThrow(
    'Cancelled',
  );
  expect(await mistimed()).toEqual([true]);
  await timeAgain(car, {});
  expect((await laps()).map(({ distanceM }) => distanceM)).toEqual(Array(2).fill(expect.closeTo(OVAL_M, -1)));
  await correct();
  expect(await mistimed()).toEqual([true]);
});

test('a correction to any other channel times nothing again', async () => {
  const { car, correct } = await phoneWith(ovalLog([[]]));
  await correct({ name: 'Brake', units: 'bar', trueUnits: 'psi' });
  expect(await timeAgain(car, {})).toBe(0);
});

test('what is imported or recorded under a correction is right until that is taken back', async () => {
  const { car, ids, add, correct, mistimed } = await phoneWith();
  const { units } = CHANNELS.find(({ name }) => name === 'Speed');
  await correct(IN_MPH, ...(units === 'kph' ? [] : [{ ...IN_MPH, units, trueUnits: 'knots' }]));
  for (const row of driveThrough([
    [0, 0, 20],
    [100, 0, 20],
  ])) {
    car.send(CHANNELS, valuesOf(row));
    await car.clock.advance(100);
  }
  ids.push(await add(MISLABELLED), car.recorder.state.get().session.id);
  expect(await mistimed()).toEqual([false, false]);
  await correct();
  expect([await timeAgain(car, {}), await mistimed()]).toEqual([2, [false, false]]);
});
