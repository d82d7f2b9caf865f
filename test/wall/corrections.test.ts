import { correctionsPreference } from '@rtd/core/channels/corrections';
import { asCarsRead } from '@rtd/core/wall/viewer/review';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { until } from './testing/networkedCar.ts';
import { joinedCar, serverFor, wallOf } from './testing/team.ts';

const SAID = { name: 'OilPress', units: 'psi', trueUnits: 'kPa', isFlipped: true, meaning: 'fuelPressure' };
const oilOn = ({ car }) => car.state.get().channels.find(({ name }) => name === 'OilPress');

test('the wall shows what the car shows from the moment of a correction: values, traces and earlier laps', async () => {
  const car = await joinedCar(await serverFor());
  const wall = await wallOf(car);
  wall.trace(wall.car);
  await car.driveLive(3000, { oil: 58 });
  await until(() => wall.car.readings.value('OilPress') === 58);

  await car.preferences.set(correctionsPreference, [SAID]);
  await car.driveLive(3000, { oil: 41 });
  await until(() => wall.car.readings.value('OilPress') === -41);
  expect(oilOn(wall)).toEqual(car.readings.channel('OilPress'));
  const recent = () => wall.car.history.trace(oilOn(wall), wall.car.nowMs(), 60_000, 30);
  await until(() => recent().min === -58);
  expect(recent().max).toBe(-41);

  const late = await wallOf(car, 'viewer');
  const [{ id }] = await late.archive.sessions();
  const [{ channel, values }] = await asCarsRead(late.archive, () => late.car).traces(id, ['OilPress']);
  expect([oilOn(late).units, channel.units, new Set(values)]).toEqual(['kPa', 'kPa', new Set([-58, -41])]);
});

test('a sensor that the car finds stuck has no value on the wall either', async () => {
  const car = await joinedCar(await serverFor());
  const wall = await wallOf(car);
  for (const corner of range(18)) await car.drive(4000, { speed: corner % 2 ? 80 : 140, oil: 58 });
  await car.driveLive(2000, { speed: 99, oil: 58 });
  await until(() => wall.car.readings.value('Speed') === 99 && wall.car.state.get().status?.alarms.length);
  expect([wall.car.state.get().status.alarms[0].side, wall.car.readings.value('OilPress')]).toEqual(['stuck', NaN]);
});

test('the most corrections that a car can hold never cost it the wall, and its own channels come first', async () => {
  const car = await joinedCar(await serverFor());
  const formerNames = range(100).map((index) => `Former name ${index}`);
  const others = range(999).map((index) => ({ name: `Old ${index}`, units: '', formerNames }));
  await car.preferences.set(correctionsPreference, [SAID, ...others]);
  await car.driveLive(2000, { oil: 58 });
  expect(oilOn(await wallOf(car)).units).toBe('kPa');
});
