import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { fileOf } from '../../logs/testing/logs.ts';
import { BLANK_MAPPING, decode } from '../can/mapping.ts';
import { STANDARD_PIDS } from '../can/pids.ts';
import { withValue } from '../json.ts';
import { mappingSection } from '../sections/can.ts';
import { onTheBench } from '../testing/garage.ts';
import { mountingOf, settingsFor } from './mounting.ts';
import { formatPreset, readPreset, withEntries } from './presets.ts';
import { pressureInput, thermistorInput, thermistorSchema } from './sensors.ts';

/** A thermistor of 2,500 ohms at 20 °C with a beta of 3,500 K. */
const ohmsAt = (celsius) => 2500 * Math.exp(3500 * (1 / (celsius + 273.15) - 1 / 293.15));
const thermistor = (temperatures, more = {}) => ({
  units: 'C',
  pullUpOhms: 470,
  points: temperatures.map((temperature) => ({ temperature, ohms: ohmsAt(temperature) })),
  ...more,
});

test('a pressure sensor reads 0 at 0.5 V and full scale at 4.5 V', () => {
  const { scaling, offset } = pressureInput({ fullScale: 150, units: 'psi' });
  expect([0.5, 4.5].map((volts) => volts * scaling + offset)).toEqual([0, 150]);
});

test("a thermistor's table follows its curve as closely as it claims, and the logger keeps it", async () => {
  const { input, worstError } = thermistorInput(thermistorSchema.parse(thermistor([40, 90, 140])));
  const { raw, scal } = input.map;
  const errors = range(41, 140).map((celsius) => {
    const volts = (5 * ohmsAt(celsius)) / (ohmsAt(celsius) + 470);
    const next = raw.findIndex((point) => point > volts);
    const share = (volts - raw[next - 1]) / (raw[next] - raw[next - 1]);
    return Math.abs(scal[next - 1] + share * (scal[next] - scal[next - 1]) - celsius);
  });
  expect(Math.max(...errors)).toBeLessThan(1.5);
  expect(Math.abs(Math.max(...errors) - worstError)).toBeLessThan(0.1);
  await (await onTheBench()).write({ analogCfg: { 0: input } });
});

test.each([
  [thermistor([89, 90, 91]), /span under 0.5 V/],
  [thermistor([40, 40, 140]), /fit no thermistor/],
  [thermistor([], { points: [100, 500, 2000].map((ohms) => ({ temperature: ohms / 10, ohms })) }), /fit no thermistor/],
  [thermistor([40, 90, 140], { pullUpOhms: 0 }), /above 0/],
])('thermistor facts that make no sense say why: %#', (facts, message) => {
  expect(thermistorSchema.safeParse(facts).error.issues[0].message).toMatch(message);
});

test.each([
  ['metric', 0x0c, [0x3e, 0x80], 4000],
  ['metric', 0x05, [130], 90],
  ['imperial', 0x05, [130], 194],
  ['metric', 0x11, [255], 100],
  ['imperial', 0x0b, [100], 14.5],
  ['imperial', 0x0d, [100], 62.14],
  ['metric', 0x24, [0x80, 0], 1],
])('in %s units, PID %i answered with %j reads %d', (system, pid, bytes, value) => {
  const entry = STANDARD_PIDS.find((standard) => standard.pid === pid)[system];
  expect(decode(entry, [4, 0x41, pid, ...bytes]).value).toBeCloseTo(value, 2);
});

test('the logger keeps every standard PID', async () => {
  const { write } = await onTheBench();
  const entries = STANDARD_PIDS.flatMap(({ metric, imperial }) => [metric, imperial]);
  expect(entries).toHaveLength(52);
  for (const from of [0, 20, 40]) await write({ obd2Cfg: { pids: entries.slice(from, from + 20) } });
});

// The car feels 1 forward, 2 to the right and 3 down, with a yaw of 30, a pitch of 20 and a roll of 10.
test.each([
  ['Forward', false, [1, 2, 3, 30, 20, 10]],
  ['Back', false, [-1, -2, 3, 30, -20, -10]],
  ['Right', false, [2, -1, 3, 30, -10, 20]],
  ['Forward', true, [1, -2, -3, -30, -20, 10]],
  ['Left', true, [-2, -1, -3, -30, -10, -20]],
])("a logger facing %s (upside down: %s) gives the car's own axes", (facing, isUpsideDown, felt) => {
  const imu = settingsFor({ facing, isUpsideDown }).reduce((value, [path, to]) => withValue(value, path, to), {});
  expect(Object.values(imu).map(({ chan, mode }) => felt[chan] * (mode === 2 ? -1 : 1))).toEqual([1, 2, 3, 30, 20, 10]);
  expect(mountingOf(imu)).toEqual({ facing, isUpsideDown });
});

test('a shared preset comes back whole, and adds to a list without repeating a name', async () => {
  const entry = { ...BLANK_MAPPING, nm: 'ElevenChars', id: 0x360 };
  const preset = { id: 'ecu', name: 'Our ECU', section: 'canChanCfg', entries: [entry] };
  expect(await readPreset(fileOf(formatPreset(preset)))).toEqual(preset);
  expect(withEntries(mappingSection, [entry], preset.entries)).toEqual([entry, { ...entry, nm: 'ElevenChar2' }]);
  await expect(readPreset(fileOf('{"rcpCfg":{}}'))).rejects.toThrow(/not a preset/);
});
