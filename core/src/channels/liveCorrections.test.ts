import { expect, test } from 'vitest';
import { testCar } from '../../../test/support/testCar.ts';
import { blankRule, rulesPreference } from '../alarms/rule.ts';
import { mathChannelsPreference } from '../math/mathChannel.ts';
import { correctionsPreference } from './corrections.ts';
import { channelsOf } from './testing/channelsOf.ts';

const [BEFORE, RENAMED] = ['RPM Coolant[C,0,150]', 'RPM H2O_T[C,0,150]'].map(channelsOf);
const tooHot = { ...blankRule(BEFORE[1]), high: { warn: null, alarm: 112 } };
const margin = {
  ...{ id: 'a', name: 'Margin', formula: '112 - Coolant', units: '', precision: 0 },
  inputUnits: [{ name: 'Coolant', units: '°C' }],
};

async function watchedCar(options?) {
  const car = await testCar(options);
  await car.preferences.set(rulesPreference, [tooHot]);
  await car.preferences.set(mathChannelsPreference, [margin]);
  return { ...car, raised: () => car.alarms.state.get().raised.map(({ channel }) => channel.name) };
}

test('coolant renamed to H2O_T keeps its alarm and its formula, from the first sample', async () => {
  const { send, raised, readings, spoken } = await watchedCar();
  send(BEFORE, [3000, 90]);
  send(RENAMED, [3000, 120]);
  expect([raised(), readings.value('Margin'), spoken]).toEqual([['H2O_T'], -8, ['Alarm. H2O T high.']]);
});

test('a rename made while the app was closed is followed, and still is after the next restart', async () => {
  let car = await watchedCar();
  for (const [channels, raised] of [
    [BEFORE, ['Coolant']],
    [RENAMED, ['H2O_T']],
    [channelsOf('H2O_T[C,0,200]'), ['H2O_T']],
  ]) {
    car.send(channels, Array(channels.length).fill(120));
    expect(car.raised()).toEqual(raised);
    await car.clock.advance(100);
    car = await watchedCar({ sql: car.sql, clock: car.clock });
  }
});

test('an alarm that is up moves to the new name, and clears there', async () => {
  const { send, raised, clock } = await watchedCar();
  send(BEFORE, [3000, 120]);
  send(RENAMED, [3000, 120]);
  expect(raised()).toEqual(['H2O_T']);
  send(RENAMED, [3000, 90]);
  await clock.advance(2000);
  send(RENAMED, [3000, 90]);
  expect(raised()).toEqual([]);
});

test('limits in degrees are not held against the same name in ohms', async () => {
  const { send, raised, readings } = await watchedCar();
  send(channelsOf('Coolant[Ohm]'), [2500]);
  expect([raised(), readings.value('Margin')]).toEqual([[], NaN]);
});

test('a correction reaches the dash with the next sample, and never the recording', async () => {
  const { send, preferences, readings, feed, recorder, sessions, clock } = await watchedCar();
  const channels = channelsOf('Vitesse[Units] AccelX[G,-1,2]');
  send(channels, [100, 0.5]);
  expect([feed.state.get().isMoving, readings.value('AccelX')]).toEqual([false, 0.5]);
  await preferences.set(correctionsPreference, [
    { name: 'Vitesse', units: 'Units', meaning: 'speed', trueUnits: 'km/h' },
    { name: 'AccelX', units: 'G', isFlipped: true },
  ]);
  await clock.advance(100);
  send(channels, [100, 0.5]);
  expect([feed.state.get().isMoving, readings.value('AccelX')]).toEqual([true, -0.5]);

  await recorder.flush();
  await preferences.set(correctionsPreference, []);
  const { id } = recorder.state.get().session;
  expect(await sessions.channels(id)).toEqual(channels);
  expect([...(await sessions.traces(id, ['AccelX']))[0].values]).toEqual([0.5, 0.5]);
});
