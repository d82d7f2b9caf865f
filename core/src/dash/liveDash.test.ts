import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { channel, testCar } from '../../../test/support/testCar.ts';
import { blankRule, rulesPreference } from '../alarms/rule.ts';
import { usualAlarmsPreference } from './liveDash.ts';
import { pagePreference, screensPreference } from './screens.ts';

const [RPM, WATER] = [channel('EngineRPM', '', 0), channel('WaterTemp', 'C', 0)];
const tooHot = { ...blankRule(WATER), high: { warn: null, alarm: 99 } };
const emptyScreens = (count) => range(count).map((index) => ({ id: `s${index}`, title: 'Empty', gauges: [] }));

async function dashCar() {
  const car = await testCar();
  return { ...car, push: car.pushFromLogger, get: car.preferences.get, set: car.preferences.set };
}

test("each press of the logger's button turns one page, round to the first", async () => {
  const { dash, push, get } = await dashCar();
  await dash.add({ screens: emptyScreens(3), rules: [] });
  const pages = range(3).map(() => {
    for (const state of [1, 0]) push({ name: 'button', body: { id: 0, state } });
    return get(pagePreference);
  });
  expect(pages).toEqual(['s1', 's2', 's0']);
  dash.turnPage(-1);
  expect(get(pagePreference)).toBe('s2');
});

test('a race dash picked before the logger connects is fitted to its channels, once', async () => {
  const { dash, send, get } = await dashCar();
  await dash.add(dash.readyMade('race'));
  send([RPM, WATER], [900, 80]);
  send([RPM], [900]);
  const [screen] = get(screensPreference);
  expect(screen.id).toBe(get(pagePreference));
  expect(screen.gauges.map((gauge) => gauge.channel)).toEqual(expect.arrayContaining(['EngineRPM', 'WaterTemp']));
  expect(screen.gauges.map((gauge) => gauge.channel)).not.toContain('OilPress');
  expect(get(rulesPreference)).toMatchObject([{ channel: 'WaterTemp', high: { warn: 105, alarm: 112 } }]);
});

test("added screens never replace a channel's rule, and bring none if asked not to", async () => {
  const { dash, send, get, set } = await dashCar();
  send([WATER], [80]);
  await set(usualAlarmsPreference, false);
  expect(dash.readyMade('race').rules).toEqual([]);
  await set(rulesPreference, [tooHot]);
  await dash.add({ screens: emptyScreens(1), rules: [{ ...tooHot, high: { warn: 1, alarm: 2 } }] });
  expect(get(rulesPreference)).toEqual([tooHot]);
});

test('the dash takes 100 screens, and one more changes nothing', async () => {
  const { dash, get } = await dashCar();
  await dash.add({ screens: emptyScreens(100), rules: [] });
  await expect(dash.add({ screens: emptyScreens(1), rules: [tooHot] })).rejects.toThrow('holds 100 screens');
  expect([get(screensPreference).length, get(rulesPreference)]).toEqual([100, []]);
});

test('peaks come from every sample, and start afresh on a reset or a change of units', async () => {
  const { dash, send } = await dashCar();
  const channels = [RPM, WATER];
  for (const rpm of [3000, 7450, NaN, 900, 4000]) send(channels, [rpm, 90]);
  expect([dash.peaks.of('EngineRPM', 'low'), dash.peaks.of('EngineRPM', 'high')]).toEqual([900, 7450]);
  dash.peaks.reset('EngineRPM');
  send(channels, [4100, 85]);
  expect([dash.peaks.of('EngineRPM', 'high'), dash.peaks.of('WaterTemp', 'high')]).toEqual([4100, 90]);
  send([channel('WaterTemp', 'F')], [185]);
  expect(dash.peaks.of('WaterTemp', 'low')).toBe(185);
});
