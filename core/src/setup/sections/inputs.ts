import { isEqual, mapValues, omit } from 'es-toolkit';
import { choice, grouped, number, numbered, type Field } from '../fields.ts';
import { isObject, objectIn, type JsonObject } from '../json.ts';
import { defineSection, RESETS_LAP_COUNT, type Section } from '../section.ts';
import { channelFields, nameOf, withRoundedRange } from './channel.ts';
import { tableField } from './table.ts';

interface Inputs extends Pick<Section, 'key' | 'title' | 'flag' | 'warnings'> {
  origin(index: number): string;
  fields(entry: JsonObject): Field[];
}

export const entriesOf = (value: JsonObject) =>
  Object.entries(value).filter((pair): pair is [string, JsonObject] => isObject(pair[1]));

export const withRoundedRanges = (value: JsonObject) =>
  mapValues(value, (entry) => (isObject(entry) ? withRoundedRange(entry) : entry));

function defineInputs({ origin, fields, ...section }: Inputs) {
  return defineSection({
    ...section,
    effects: [RESETS_LAP_COUNT],
    sendsChangedParts: true,
    settle: withRoundedRanges,
    parts: (value, capabilities) =>
      entriesOf(value).map(([index, entry]) => ({
        path: [index],
        value: entry,
        title: nameOf(entry),
        origin: origin(Number(index)),
        fields: [...channelFields(entry, capabilities), ...fields(entry)],
      })),
    // A message holds one input. An untouched table stays out, since the logger may hold finer values than it prints.
    messages: (wanted, held) =>
      entriesOf(wanted)
        .filter(([index, entry]) => !isEqual(entry, held[index]))
        .map(([index, entry]) => ({
          [index]: isEqual(entry.map, objectIn(held[index]).map) ? omit(entry, ['map']) : entry,
        })),
  });
}

const smoothing = number({
  path: ['alpha'],
  label: 'Smoothing',
  help: '1 is none; 0.1 averages about 10 samples.',
  min: 0.001,
  max: 1,
  decimals: 3,
});

export const SCALING = { volts: 0, linear: 1, table: 2 };

export const analogSection = defineInputs({
  key: 'analogCfg',
  title: 'Analog inputs',
  flag: 'adc',
  origin: (index) => `Analog ${index + 1}`,
  fields: ({ scalMod }) => [
    ...grouped(
      'Sensor',
      choice({ path: ['scalMod'], label: 'Scaling', options: numbered('Volts', 'Linear', 'Table') }),
      number({ path: ['scaling'], label: 'Per volt', decimals: 6, isMoot: scalMod !== SCALING.linear }),
      number({ path: ['offset'], label: 'Value at 0 V', decimals: 6, isMoot: scalMod !== SCALING.linear }),
      { ...tableField, isMoot: scalMod !== SCALING.table },
    ),
    ...grouped(
      'Signal',
      smoothing,
      number({ path: ['cal'], label: 'Voltage trim', help: 'Multiplies the volts first.', decimals: 6 }),
    ),
  ],
});

export const digitalSection = defineInputs({
  key: 'gpioCfg',
  title: 'Digital inputs',
  flag: 'gpio',
  origin: (index) => `Digital ${index + 1}`,
  fields: () => grouped('Pin', choice({ path: ['mode'], label: 'Direction', options: numbered('Input', 'Output') })),
});

export const pulseSection = defineInputs({
  key: 'timerCfg',
  title: 'Pulse and RPM',
  flag: 'timer',
  origin: (index) => `Pulse ${index + 1}`,
  fields: ({ mode }) => [
    number({ path: ['st'], label: 'Unused setting', isMoot: true }),
    ...grouped(
      'Sensor',
      choice({ path: ['mode'], label: 'Measures', options: numbered('RPM', 'Hz', 'Period in ms', 'Period in µs') }),
      number({ path: ['ppr'], label: 'Pulses per turn', min: 0.000001, decimals: 6, isMoot: mode !== 0 }),
      choice({
        path: ['edge'],
        label: 'Edge',
        options: [
          { value: 'rising', label: 'Rising' },
          { value: 'falling', label: 'Falling' },
        ],
      }),
    ),
    ...grouped(
      'Signal',
      choice({ path: ['speed'], label: 'Counter clock', options: numbered('Slow', 'Medium', 'Fast') }),
      smoothing,
      number({
        path: ['filter_period'],
        label: 'Noise filter',
        help: '0 is off. −1 works it out from Maximum, so too low a maximum hides high RPM.',
        unit: 'µs',
        min: -1,
      }),
    ),
  ],
});

export const pwmSection = defineInputs({
  key: 'pwmCfg',
  title: 'PWM outputs',
  flag: 'pwm',
  origin: (index) => `PWM ${index + 1}`,
  fields: () =>
    grouped(
      'Output',
      choice({ path: ['outMode'], label: 'Output', options: numbered('Analog', 'Frequency') }),
      choice({ path: ['logMode'], label: 'Logs', options: numbered('Period', 'Duty', 'Volts') }),
      number({ path: ['stDutyCyc'], label: 'Duty at start', unit: '%', min: 1, max: 100 }),
      number({ path: ['stPeriod'], label: 'Period at start', min: 1, max: 2000 }),
    ),
});

const IMU_AXES = ['X', 'Y', 'Z', 'Yaw', 'Pitch', 'Roll'];

export const imuSection = defineInputs({
  key: 'imuCfg',
  title: 'Motion sensor',
  flag: 'imu',
  origin: (index) => `IMU ${IMU_AXES[index] ?? index + 1}`,
  fields: () =>
    grouped(
      'Axis',
      choice({ path: ['mode'], label: 'Direction', options: numbered('Reads zero', 'Normal', 'Inverted') }),
      choice({ path: ['chan'], label: 'Sensor axis', options: numbered(...IMU_AXES) }),
      number({ path: ['zeroVal'], label: 'Zero offset', help: 'Set by calibrating.', min: -32768, max: 32767 }),
      smoothing,
    ),
  warnings: (wanted, held) => [
    entriesOf(wanted).some(([index, entry]) =>
      ['chan', 'mode'].some((key) => entry[key] !== objectIn(held[index])[key]),
    ) && {
      title: 'The axes have moved.',
      detail: 'Calibrate afterwards, with the car still and level.',
    },
  ],
});
