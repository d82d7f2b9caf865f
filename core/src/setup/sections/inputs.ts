import { isEqual, mapValues } from 'es-toolkit';
import { choice, grouped, number, numbered, type Field } from '../fields.ts';
import { isObject, objectIn, type JsonObject } from '../json.ts';
import { defineSection, RESETS_LAP_COUNT, type Note, type Section } from '../section.ts';
import { changedFields, channelFields, nameOf, withRoundedRange } from './channel.ts';
import { tableField } from './table.ts';

interface Inputs extends Pick<Section, 'key' | 'title' | 'flag' | 'warnings' | 'settle'> {
  origin(index: number): string;
  fields(entry: JsonObject): Field[];
}

export const entriesOf = (value: JsonObject) =>
  Object.entries(value).filter((pair): pair is [string, JsonObject] => isObject(pair[1]));

export const withRoundedRanges = (value: JsonObject) =>
  mapValues(value, (entry) => (isObject(entry) ? withRoundedRange(entry) : entry));

function defineInputs({ origin, fields, ...section }: Inputs) {
  return defineSection({
    settle: withRoundedRanges,
    ...section,
    effects: [RESETS_LAP_COUNT],
    parts: (value, capabilities) =>
      entriesOf(value).map(([index, entry]) => ({
        path: [index],
        value: entry,
        title: nameOf(entry),
        origin: origin(Number(index)),
        fields: [...channelFields(entry, capabilities), ...fields(entry)],
      })),
    // A message holds one input.
    messages: (wanted, held) =>
      entriesOf(wanted)
        .filter(([index, entry]) => !isEqual(entry, held[index]))
        .map(([index, entry]) => ({ [index]: changedFields(entry, objectIn(held[index])) })),
  });
}

/** Says which inputs have had one of these keys edited, and yet stay off. */
const calibratedButOff =
  (...keys: string[]) =>
  (wanted: JsonObject, held: JsonObject) =>
    entriesOf(wanted).map(([index, entry]): Note | false => {
      const old = objectIn(held[index]);
      if (entry.sr || old.sr || keys.every((key) => isEqual(entry[key], old[key]))) return false;
      return { title: `${nameOf(entry)} is calibrated, but Off.`, detail: 'Give it a sample rate to see and log it.' };
    });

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
  warnings: calibratedButOff('scalMod', 'scaling', 'offset', 'map'),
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
  warnings: calibratedButOff('mode', 'ppr'),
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

const LOGS = { period: 0, duty: 1 };

export const logsPeriod = ({ logMode, sr }: JsonObject) => logMode === LOGS.period && Boolean(sr);

export const withoutPeriod = (outputs: JsonObject) =>
  mapValues(outputs, (output) => (isObject(output) && logsPeriod(output) ? { ...output, logMode: LOGS.duty } : output));

export const periodWarning = (output: JsonObject): Note => ({
  title: `${nameOf(output)} logs Duty in place of Period.`,
  detail: 'Logging the period of a PWM output crashes the firmware.',
});

export const pwmSection = defineInputs({
  key: 'pwmCfg',
  title: 'PWM outputs',
  flag: 'pwm',
  settle: (value) => withoutPeriod(withRoundedRanges(value)),
  warnings: (wanted) => entriesOf(wanted).map(([, output]) => logsPeriod(output) && periodWarning(output)),
  origin: (index) => `PWM ${index + 1}`,
  fields: () =>
    grouped(
      'Output',
      choice({ path: ['outMode'], label: 'Output', options: numbered('Analog', 'Frequency') }),
      choice({
        path: ['logMode'],
        label: 'Logs',
        help: 'Period crashes the firmware, so Duty is written while the channel is on.',
        options: numbered('Period', 'Duty', 'Volts'),
      }),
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
