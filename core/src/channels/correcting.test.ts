import { expect, test } from 'vitest';
import { checkCorrection } from './correcting.ts';
import { channelLabel } from './labels.ts';
import { channelsOf } from './testing/channelsOf.ts';

const SENT = channelsOf('Speed[kph] WheelSpeed[kph] Analog1[Units] AFR[L] Coolant[C]');
const checked = (name, said) => checkCorrection({ ...SENT.find((each) => each.name === name), ...said }, [], SENT);

test('a channel is offered the units of its meaning, and raw volts', () => {
  expect(checked('Analog1', { meaning: 'fuelFlow' }).unitsOffered).toEqual([
    'L/h',
    'L/min',
    'cc/min',
    'gal/h',
    'V',
    'mV',
  ]);
});

test.each([
  [{ meaning: 'speed' }, 'Pick the units of this speed.'],
  [{ meaning: 'speed', trueUnits: 'mph' }, undefined],
  [{ meaning: 'oilPressure', trueUnits: '°C' }, 'Oil pressure is not measured in °C.'],
  [{ meaning: 'oilPressure' }, undefined],
])('%o has the problem: %s', (said, problem) => {
  expect(checked('Analog1', said).unitsProblem).toBe(problem);
});

test('the user is told of a label that is left off, and of another channel that is used instead', () => {
  expect(checked('AFR').unitsNote).toBe('Air-fuel ratio is not measured in L, so that label is left off.');
  expect(checked('WheelSpeed').meaningNote).toBe('Speed means this too, and is the one used.');
  expect(checked('WheelSpeed', { meaning: 'speed' }).meaningNote).toBeUndefined();
});

test.each([
  ['Coolant', 'oilTemp', 'Oil temp'],
  ['Analog1', 'oilPressure', 'Oil pressure'],
  ['WheelSpeed', 'speed', 'Wheel speed'],
  ['Analog1', null, 'Analog1'],
])('%s, said to mean %s, is labelled %s', (name, meaning, label) => {
  expect(channelLabel(checked(name, { meaning }).channel)).toBe(label);
});
