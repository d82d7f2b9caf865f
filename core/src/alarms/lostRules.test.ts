import { expect, test } from 'vitest';
import { testCar } from '../../../test/support/testCar.ts';
import { heardChannelsPreference } from '../channels/liveCorrections.ts';
import { channelsOf } from '../channels/testing/channelsOf.ts';
import { onRulesLost } from './lostRules.ts';
import { blankRule, rulesPreference } from './rule.ts';

const BEFORE = channelsOf('Coolant[C,0,150]');

test.each([
  ['Wasser[C,0,150]', []],
  ['EngineTemp[F,0,300]', []],
  ['Wasser[F,0,300]', ['Coolant']],
  ['Coolant[Volts,0,5]', ['Coolant']],
])('when Coolant becomes %s, the alarms said to be off are %j', async (after, expected) => {
  for (const isRestarted of [false, true]) {
    let car = await testCar();
    await car.preferences.set(rulesPreference, [{ ...blankRule(BEFORE[0]), high: { warn: null, alarm: 110 } }]);
    car.send(BEFORE, [90]);
    await car.clock.advance(100);
    if (isRestarted) car = await testCar(car);
    const told = [];
    onRulesLost(car, (channels) => told.push(...channels.map(({ name }) => name)));
    for (const value of [2, 3]) car.send(channelsOf(after), [value]);
    expect(told).toEqual(expected);
  }
});

test('a dongle that has yet to speak has lost no alarm', async () => {
  const car = await testCar();
  await car.preferences.set(rulesPreference, [{ ...blankRule(BEFORE[0]), high: { warn: null, alarm: 110 } }]);
  await car.preferences.set(heardChannelsPreference, [{ ...BEFORE[0], source: 'elm327' }]);
  const told = [];
  onRulesLost(car, (channels) => told.push(...channels.map(({ name }) => name)));
  for (const value of [2, 3]) car.send(channelsOf('Speed[kph,0,250]'), [value]);
  expect([car.readings.value('Speed'), told]).toEqual([3, []]);
});
