import { expect, test } from 'vitest';
import { testCar } from '../../../../test/support/testCar.ts';
import { opened } from '../../analysis/testing/opened.ts';
import { ovalLog } from '../../analysis/testing/ovalLog.ts';
import { restoreBackup } from '../../backup/restore.ts';
import { backupFile, newPhone } from '../../backup/testing/phones.ts';
import { correctionsPreference } from '../../channels/corrections.ts';
import { driverOrder } from '../../garage/drivers.ts';
import { racePreference } from '../../race/rules.ts';
import { rulesAt } from '../../race/sessionRules.ts';
import { loadRecord } from '../storedRecord.ts';
import { relabelSession } from './relabel.ts';

const IN_GERMAN = ovalLog([[], []]).replace('Latitude', 'Breite').replace('Longitude', 'Laenge');
const POSITION = [
  { name: 'Breite', units: 'Degrees', meaning: 'latitude' },
  { name: 'Laenge', units: 'Degrees', meaning: 'longitude' },
];

test('a session that is moved takes its new car’s meanings and tank, and is timed through them', async () => {
  const car = await testCar();
  const { id } = (await opened(IN_GERMAN, { storage: car })).session;
  const carId = await car.garage.add('Golf');
  const golf = await car.preferences.ofCar(carId);
  await golf.set(correctionsPreference, POSITION);
  await golf.set(racePreference, { ...racePreference.initial, tankL: 55 });
  expect((await car.sessions.get(id)).lapCount).toBe(0);

  await relabelSession(car, id, { whose: 'own', carId });
  const { entries, results } = await loadRecord(car, id);
  expect([results.laps.length, rulesAt(entries.rules).race.tankL]).toEqual([2, 55]);
  await car.editor.editLap(id, results.laps[0], { driver: 'Ana' });
  expect([golf, car.preferences].map((settings) => driverOrder(settings).length)).toEqual([1, 0]);
});

test('my reversed sensor is not reversed in a friend’s log, whose own corrections stay with it', async () => {
  const car = await testCar();
  await car.preferences.set(correctionsPreference, [{ name: 'Brake', units: 'bar', isFlipped: true }]);
  const { id } = (await opened(ovalLog([[]]), { storage: car })).session;
  const flippedIn = async ({ sessions }) =>
    (await sessions.channels(id)).flatMap(({ name, isFlipped }) => (isFlipped ? name : []));
  expect(await flippedIn(car)).toEqual(['Brake']);
  await relabelSession(car, id, { whose: 'someoneElses' });
  expect(await flippedIn(car)).toEqual([]);

  await (await car.sessions.settingsOf(id)).set(correctionsPreference, [{ name: 'TPS', units: '%', isFlipped: true }]);
  const laptop = await newPhone();
  await restoreBackup(await backupFile(car), laptop);
  expect([await flippedIn(laptop), laptop.preferences.get(correctionsPreference)]).toMatchObject([
    ['TPS'],
    [{ name: 'Brake' }],
  ]);
});
