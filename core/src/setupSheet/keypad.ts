import { clamp, round } from 'es-toolkit';
import { displayOf, type UnitChoice } from '../channels/display.ts';
import { CORNER_NAMES, type Corner } from '../channels/wheels.ts';
import {
  MEASURES,
  ownField,
  pressureField,
  TYRE_GAUGES,
  TYRE_KPA,
  type Field,
  type Measure,
  type Pressure,
} from './fields.ts';

/** One number as the keypad takes it. All but `toStored` and `fromStored` is in the units shown. */
export interface Dial {
  field: Field;
  title: string;
  units: string;
  precision: number;
  step: number;
  least: number;
  most: number;
  /** Where stepping starts from a blank. */
  usual: number;
  fromStored(stored: number): number;
  toStored(shown: number): number;
}

/** As somebody with a gauge walks round the car. */
const WALK: Corner[] = ['FL', 'FR', 'RR', 'RL'];
const MOST_OF_OWN = 99_999;

function measured(
  stored: { units: string; least: number; most: number; usual: number },
  choice: UnitChoice,
  step: number,
  precision: number,
) {
  const { units, toShown, fromShown } = displayOf({ units: stored.units, precision: 0 }, choice);
  const [least, most, usual] = [stored.least, stored.most, stored.usual].map((value) =>
    round(step * Math.round(toShown(value) / step), precision),
  );
  return {
    units,
    step,
    precision,
    least,
    most,
    usual,
    fromStored: toShown,
    toStored: (shown: number) => round(fromShown(shown), 3),
  };
}

export const pressureDials = (pressure: Pressure, choice: UnitChoice): Dial[] =>
  WALK.map((wheel) => {
    const { step, precision } = TYRE_GAUGES[choice.pressure];
    return {
      field: pressureField(pressure, wheel),
      title: CORNER_NAMES[wheel],
      ...measured({ ...TYRE_KPA, units: 'kPa' }, choice, step, precision),
    };
  });

export const measureDial = (field: Measure, choice: UnitChoice): Dial => ({
  field,
  title: MEASURES[field].title,
  ...measured(MEASURES[field], choice, 1, field === 'fuel' ? 1 : 0),
});

export const ownDial = (name: string, step: number): Dial => ({
  ...{ field: ownField(name), title: name, units: '', precision: 3, step },
  ...{ least: -MOST_OF_OWN, most: MOST_OF_OWN, usual: 0, fromStored: Number, toStored: Number },
});

const textOf = (shown: number, { precision, units }: Dial) =>
  units ? shown.toFixed(precision) : String(round(shown, precision));

export const textOn = (dial: Dial, stored: number | undefined) =>
  stored === undefined ? '' : textOf(dial.fromStored(stored), dial);

const decimalsIn = (text: string) => text.split('.')[1]?.length;

/** A digit that would make the number too large goes after the point: 3, 2, 5 is 32.5 psi, and 2, 1, 5 is 2.15 bar. */
export function withKey(text: string, key: string, { precision, least, most }: Dial): string {
  const decimals = decimalsIn(text);
  if (key === '-') return text.startsWith('-') ? text.slice(1) : `-${text}`;
  if (decimals !== undefined) return key !== '.' && decimals < precision ? text + key : text;
  if (key === '.') return precision > 0 ? `${text}${/\d/.test(text) ? '' : '0'}.` : text;
  const whole = (text + key).replace(/^(-?)0(?=\d)/, '$1');
  if (Math.abs(Number(whole)) <= Math.max(most, -least)) return whole;
  return precision > 0 && /\d/.test(text) ? `${text}.${key}` : whole.slice(0, String(most).length + 2);
}

/** No further digit could belong to it. */
export const isComplete = (text: string, { precision, most }: Dial) =>
  precision > 0 ? decimalsIn(text) === precision : 10 * Number(text) > most;

export const stepped = (text: string, steps: number, dial: Dial) =>
  textOf(/\d/.test(text) ? clamp(Number(text) + steps * dial.step, dial.least, dial.most) : dial.usual, dial);

export function problemWith(text: string, { least, most, units }: Dial) {
  const isFine = text === '' || (Number(text) >= least && Number(text) <= most);
  return isFine ? undefined : `Enter ${least} to ${most} ${units}`.trim() + '.';
}

/** Null for a blank. */
export const storedFrom = (text: string, dial: Dial) => (text === '' ? null : dial.toStored(Number(text)));
