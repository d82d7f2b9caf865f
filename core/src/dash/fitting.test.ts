import { expect, test } from 'vitest';
import { fitRules } from '../alarms/fitting.ts';
import { correctChannels } from '../channels/corrections.ts';
import { renamesBetween } from '../channels/renames.ts';
import { channelsOf } from '../channels/testing/channelsOf.ts';
import { fitGauge } from './fitting.ts';
import { editedGauge, newGauge } from './gauge.ts';
import { FIRST_VERSION, readScreens } from './testing/screensFiles.ts';

const near = (value) => expect.closeTo(value, 1);

test("the first version's screens and rules fit a car with other names and units", async () => {
  const channels = channelsOf('EngineSpeed GearPosition WaterTemp[C] OilPressure[bar] LatAcc[g] LongAcc[g]');
  const { screens, rules } = await readScreens(FIRST_VERSION);
  const fitted = (type) =>
    fitGauge(
      screens.flatMap(({ gauges }) => gauges).find((gauge) => gauge.type === type),
      channels,
    ).gauge;
  expect(fitted('tacho')).toMatchObject({ channel: 'EngineSpeed', secondChannel: 'GearPosition', redline: 7000 });
  expect(fitted('gg')).toMatchObject({ channel: 'LatAcc', secondChannel: 'LongAcc' });
  expect(fitted('bar')).toMatchObject({ channel: 'WaterTemp', units: 'C', min: near(37.8), max: near(126.7) });
  expect(fitRules(rules, channels).map(({ rule }) => rule)).toMatchObject([
    { channel: 'OilPressure', low: { alarm: near(1.03) }, when: { channel: 'EngineSpeed', value: 2000 } },
    { channel: 'WaterTemp', high: { alarm: near(112.8) } },
  ]);
});

test('a water gauge does not show the pressure that has taken its name', () => {
  const gauge = newGauge({ label: 'Water', channel: 'Analog1', units: 'C', min: 0, max: 150 });
  expect(fitGauge(gauge, channelsOf('Analog1[psi]'))).toEqual({ gauge });
});

test('a water gauge that is given the oil loses its label, unless a new one has been typed', () => {
  const water = newGauge({ label: 'Water', channel: 'Coolant', units: 'C', min: 0, max: 150 });
  const labelAfter = (...edits) => edits.reduce((gauge, fields) => editedGauge(gauge, fields, water), water).label;
  expect(labelAfter({ channel: 'OilTemp' })).toBe('');
  expect(labelAfter({ type: 'tacho', channel: 'RPM', label: 'Water' })).toBe('');
  expect(labelAfter({ label: 'Sump' }, { channel: 'OilTemp' })).toBe('Sump');
  expect(labelAfter({ type: 'bar', max: 120 })).toBe('Water');
});

test('a g-g circle swaps its axes when the user says which is which, and never on a guess', () => {
  const sent = channelsOf('AccelX[G] AccelY[G]');
  const turned = correctChannels(sent, [
    { name: 'AccelX', units: 'G', meaning: 'lateralG' },
    { name: 'AccelY', units: 'G', meaning: 'longitudinalG' },
  ]);
  const across = (channel, secondChannel, channels) =>
    fitGauge(newGauge({ type: 'gg', channel, secondChannel, units: 'G', min: -2, max: 2 }), channels).channel.name;
  expect(across('AccelY', 'AccelX', turned)).toBe('AccelX');
  expect(across('AccelX', 'AccelY', turned)).toBe('AccelX');
  expect(across('AccelX', 'AccelY', sent)).toBe('AccelX');
});

test('a tyre follows a renamed sensor, but not one that was moved to another corner', () => {
  const [before, now] = ['TireTmpFL1[C] TireTmpFL2[C]', 'TireTmpRR1[C] PneuAvG[C]'].map(channelsOf);
  const corners = { FL: { zones: ['TireTmpFL1', 'TireTmpFL2'], pressure: null } };
  const stored = newGauge({ type: 'thermal', channel: 'TireTmpFL1', units: 'C', min: 0, max: 150, corners });
  const { gauge, channel } = fitGauge(stored, correctChannels(now, renamesBetween(before, now, [])));
  expect([gauge.corners.FL.zones, channel.name]).toEqual([['TireTmpFL1', 'PneuAvG'], 'PneuAvG']);
});
