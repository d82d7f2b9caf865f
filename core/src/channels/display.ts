import { identity } from 'es-toolkit';
import { z } from 'zod';
import { definePreference } from '../database/preferences.ts';
import type { Channel } from './channel.ts';
import { believedUnitsOf } from './meanings.ts';
import { formatClock, formatDelta, formatFlag, formatLapTime, formatNumber } from './numbers.ts';
import { converter, differenceIn, isDifference, rateOf, shownLabelOf, unitOf, type Quantity } from './units.ts';

const unitChoiceSchema = z.object({
  system: z.enum(['metric', 'imperial']),
  pressure: z.enum(['bar', 'kPa', 'psi']),
  temperature: z.enum(['°C', '°F']),
  /** Where it is not the system's own. */
  fuel: z.enum(['L', 'gal']).optional(),
});

export type UnitChoice = z.infer<typeof unitChoiceSchema>;

export const UNIT_SYSTEMS = {
  metric: { system: 'metric', pressure: 'bar', temperature: '°C' },
  imperial: { system: 'imperial', pressure: 'psi', temperature: '°F' },
} satisfies Record<string, UnitChoice>;

export const unitsPreference = definePreference('units', unitChoiceSchema, UNIT_SYSTEMS.metric);

/** Miles a gallon would turn L/100km upside down, and with it every limit, peak and mean. */
const SHOWN_IN: Partial<Record<Quantity, Record<UnitChoice['system'], string>>> = {
  speed: { metric: 'km/h', imperial: 'mph' },
  distance: { metric: 'km', imperial: 'mi' },
  length: { metric: 'm', imperial: 'ft' },
  travel: { metric: 'mm', imperial: 'in' },
  volume: { metric: 'L', imperial: 'gal' },
  flow: { metric: 'L/h', imperial: 'gal/h' },
  consumption: { metric: 'L/100km', imperial: 'gal/100mi' },
  economy: { metric: 'km/L', imperial: 'mpg' },
  mass: { metric: 'kg', imperial: 'lb' },
  force: { metric: 'N', imperial: 'lbf' },
  torque: { metric: 'Nm', imperial: 'lb-ft' },
  power: { metric: 'kW', imperial: 'hp' },
};

export const fuelUnitOf = ({ system, fuel }: UnitChoice) => fuel ?? (system === 'metric' ? 'L' : 'gal');

const FUEL_QUANTITIES: readonly Quantity[] = ['volume', 'flow', 'consumption', 'economy'];

function systemFor(quantity: Quantity, choice: UnitChoice) {
  if (!FUEL_QUANTITIES.includes(quantity)) return choice.system;
  return fuelUnitOf(choice) === 'L' ? 'metric' : 'imperial';
}

function chosenFor(label: string, choice: UnitChoice): string {
  const [unit, rate] = [unitOf(label), rateOf(label)];
  if (!unit) return rate ? `${chosenFor(rate.amount, choice)}/${rate.per}` : label;
  const { quantity } = unit;
  if (quantity === 'pressure' || quantity === 'temperature') return choice[quantity];
  if (quantity === 'temperatureDifference') return differenceIn(choice.temperature);
  return quantity === 'time' ? unit.label : (SHOWN_IN[quantity]?.[systemFor(quantity, choice)] ?? label);
}

/** How one channel reads on screen. Stored values are never converted. */
export interface Display {
  /** Blank for times. */
  units: string;
  /** The same, spelled for `converter`: a difference of temperatures is shown in plain degrees. */
  exactUnits: string;
  precision: number;
  isTime: boolean;
  /** From the channel's own units. Times become seconds. */
  toShown(value: number): number;
  fromShown(shown: number): number;
  /** Takes a value in the channel's own units. */
  format(value: number): string;
}

const TIME_FORMATS = { lapTime: formatLapTime, delta: formatDelta, clock: formatClock };
/** The logger gives these in minutes, whatever their label says. */
const LOGGER_TIMES = /^(Lap|Pred|Sector|Split|Elapsed|Session)Time$|^BestLap$/i;

const FLAG_DISPLAY: Display = {
  units: '',
  exactUnits: '',
  precision: 0,
  isTime: false,
  toShown: identity,
  fromShown: identity,
  format: formatFlag,
};

export type Shown = Pick<Channel, 'units' | 'precision'> & Partial<Channel>;

export function displayOf(channel: Shown, choice: UnitChoice): Display {
  if (channel.shownAs === 'flag') return FLAG_DISPLAY;
  if (channel.shownAs) return timeDisplay(1, channel.shownPrecision ?? 2, TIME_FORMATS[channel.shownAs]);
  if (LOGGER_TIMES.test(channel.name ?? '') && !/^m?s$/.test(channel.units)) {
    return timeDisplay(60_000, 3, formatLapTime);
  }
  const label = believedUnitsOf({ name: '', ...channel });
  const units = chosenFor(label, choice);
  const toShown = converter(label, units)!;
  // The last digit is never worth more than two of the channel's own: 5 L is 1.3 gal, and 212 °F is 100 °C.
  const added = Math.ceil(-Math.log10(2 * (toShown(1) - toShown(0))));
  const precision = Math.max(0, (channel.shownPrecision ?? channel.precision) + added);
  return {
    units: isDifference(units) ? shownLabelOf(units) : units,
    exactUnits: units,
    precision,
    isTime: false,
    toShown,
    fromShown: converter(units, label)!,
    format: (value) => formatNumber(toShown(value), precision),
  };
}

function timeDisplay(unitMs: number, precision: number, format: (ms: number, decimals: number) => string): Display {
  return {
    units: '',
    exactUnits: '',
    precision,
    isTime: true,
    toShown: (value) => (value * unitMs) / 1000,
    fromShown: (seconds) => (seconds * 1000) / unitMs,
    format: (value) => format(value * unitMs, precision),
  };
}

/** A lone measurement with its unit: `formatMeasure(18, 'm', 0, choice)` is "18 m" or "59 ft". */
export function formatMeasure(value: number, units: string, precision: number, choice: UnitChoice): string {
  const display = displayOf({ units, precision }, choice);
  return `${display.format(value)} ${display.units}`.trim();
}
