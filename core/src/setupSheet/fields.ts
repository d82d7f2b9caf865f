import { z } from 'zod';
import { formatMeasure, type UnitChoice } from '../channels/display.ts';
import { formatNumber, NO_VALUE } from '../channels/numbers.ts';
import { convert } from '../channels/units.ts';
import type { Corner } from '../channels/wheels.ts';
import { defineCarList, definePreference } from '../database/preferences.ts';

export const LONGEST_TEXT = 40;
export const MOST_OWN_FIELDS = 40;

/** Null is a field that has been cleared, so that no earlier value is carried into it. */
export const valueSchema = z.union([z.number(), z.string().max(LONGEST_TEXT), z.null()]);
export type Value = z.infer<typeof valueSchema>;

export const PRESSURES = { cold: 'Cold', hot: 'Hot', target: 'Hot target' };
export type Pressure = keyof typeof PRESSURES;

export const WEATHERS = ['Sunny', 'Cloudy', 'Damp', 'Rain'];
export const isWet = (weather?: Value) => weather === 'Damp' || weather === 'Rain';

/** The keys and units are a stored format. Pressures are in kPa above the atmosphere's. */
export const MEASURES = {
  fuel: { title: 'Fuel', units: 'L', least: 0, most: 1000, usual: 30 },
  air: { title: 'Air', units: '°C', least: -40, most: 60, usual: 20 },
  track: { title: 'Track', units: '°C', least: -40, most: 90, usual: 25 },
};
export const TYRE_KPA = { least: 20, most: 680, usual: 200 };

export type Measure = keyof typeof MEASURES;
export type Field = `${Pressure} ${Corner}` | Measure | 'tyreSet' | 'weather' | `own ${string}`;

export const pressureField = (pressure: Pressure, wheel: Corner): Field => `${pressure} ${wheel}`;
export const ownField = (name: string): Field => `own ${name}`;
export const ownNameOf = (field: string) => /^own (.*)/.exec(field)?.[1];

/** Hot pressures are an outcome. The weather holds for a day, and all else until it is changed. */
export function carriedForMs(field: string) {
  if (field.startsWith('hot ')) return 0;
  return ['weather', 'air', 'track'].includes(field) ? 10 * 3_600_000 : Infinity;
}

const ownFieldSchema = z.object({
  name: z.string().min(1).max(LONGEST_TEXT),
  /** What one tap changes it by. Null for a field that holds words. */
  step: z.number().positive().nullable(),
});

export type OwnField = z.infer<typeof ownFieldSchema>;

export const ownFieldsPreference = defineCarList(
  'ownFields',
  z.array(ownFieldSchema).max(MOST_OWN_FIELDS),
  ({ name }) => name,
);

/** Many who read oil pressure in bar set their tyres in psi. Null follows the other pressures. */
export const tyreUnitsPreference = definePreference('tyreUnits', z.enum(['bar', 'kPa', 'psi']).nullable(), null);

/** What a tyre gauge shows, and what one tap changes. */
export const TYRE_GAUGES = {
  bar: { precision: 2, step: 0.02 },
  kPa: { precision: 0, step: 2 },
  psi: { precision: 1, step: 0.5 },
};

export const formatTyre = (kPa: number | undefined, { pressure }: UnitChoice) =>
  formatNumber(convert(kPa ?? NaN, 'kPa', pressure), TYRE_GAUGES[pressure].precision);

/** Of any field but a pressure. */
export function formatValue(field: string, value: Value | undefined, choice: UnitChoice) {
  if (typeof value !== 'number') return value ?? NO_VALUE;
  if (!Object.hasOwn(MEASURES, field)) return String(value).replace('-', '−');
  return formatMeasure(value, MEASURES[field as Measure].units, 0, choice);
}
