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

/** A race dash is picked and edited, and then a logger connects whose coolant is in Fahrenheit. */
async function fittedAfter(edit) {
  const car = await dashCar();
  const [screen] = car.dash.readyMade('race').screens;
  const edited = { screens: [{ ...screen, gauges: edit(screen.gauges) }], rules: [] };
  await car.dash.store(edited);
  car.send([RPM, channel('WaterTemp', 'F', 0), channel('Battery', 'V', 1)], [900, 180, 13.8]);
  const gauges = () => car.get(screensPreference)[0].gauges;
  return {
    ...car,
    edited,
    gauges,
    find: (name) => gauges().find((gauge) => [gauge.type, gauge.channel].includes(name)),
  };
}

const changing = (name, fields) => (gauges) =>
  gauges.map((gauge) => ([gauge.type, gauge.channel].includes(name) ? { ...gauge, ...fields } : gauge));

test('a redline set before the logger connects is kept, and the screen is still fitted and brings its alarms', async () => {
  const { find, get } = await fittedAfter(changing('tacho', { redline: 6500 }));
  expect(find('tacho')).toMatchObject({ channel: 'EngineRPM', redline: 6500, secondChannel: null });
  expect([find('Battery')?.type, find('OilPress')]).toEqual(['digital', undefined]);
  expect(get(rulesPreference).map((rule) => rule.channel)).toEqual(['WaterTemp', 'Battery']);
});

test('a range set before the logger connects is in the units that were on show', async () => {
  const { find } = await fittedAfter(changing('Coolant', { type: 'bar', min: 50, max: 120, label: 'Water' }));
  expect(find('WaterTemp')).toMatchObject({
    type: 'bar',
    label: 'Water',
    units: 'F',
    min: expect.closeTo(122),
    max: expect.closeTo(248),
  });
});

test('gauges that were moved or removed before the logger connects stay so', async () => {
  const { gauges } = await fittedAfter((all) => all.filter(({ type }) => type !== 'shift').reverse());
  // The car has no fuel level, oil pressure or oil temperature.
  const spares = ['Battery', 'Lap time', 'Predicted lap'];
  const kept = ['WaterTemp', 'Best lap', 'Last lap', 'Lap delta', 'EngineRPM'];
  expect(gauges().map((gauge) => gauge.channel)).toEqual([...spares, ...kept]);
});

test('undoing back to before the logger connected leaves the screen fitted', async () => {
  const { dash, edited, find, get } = await fittedAfter(changing('tacho', { redline: 6500 }));
  await dash.store(edited);
  expect([find('tacho').channel, get(rulesPreference).length]).toEqual(['EngineRPM', 2]);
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
