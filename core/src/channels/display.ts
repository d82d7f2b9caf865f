import { z } from 'zod';
import { definePreference } from '../database/preferences.ts';
import type { Channel } from './channel.ts';
import { isMislabelled } from './meanings.ts';
import { formatClock, formatDelta, formatLapTime, formatNumber } from './numbers.ts';
import { converter, unitOf, type Quantity } from './units.ts';

const unitChoiceSchema = z.object({
  system: z.enum(['metric', 'imperial']),
  pressure: z.enum(['bar', 'kPa', 'psi']),
  temperature: z.enum(['°C', '°F']),
});

export type UnitChoice = z.infer<typeof unitChoiceSchema>;

export const UNIT_SYSTEMS = {
  metric: { system: 'metric', pressure: 'bar', temperature: '°C' },
  imperial: { system: 'imperial', pressure: 'psi', temperature: '°F' },
} satisfies Record<string, UnitChoice>;

export const unitsPreference = definePreference('units', unitChoiceSchema, UNIT_SYSTEMS.metric);

const SHOWN_IN: Record<UnitChoice['system'], Partial<Record<Quantity, string>>> = {
  metric: { speed: 'km/h', distance: 'km', length: 'm', volume: 'L', flow: 'L/h' },
  imperial: { speed: 'mph', distance: 'mi', length: 'ft', volume: 'gal', flow: 'gal/h' },
};

/** How one channel reads on screen. Stored values are never converted. */
export interface Display {
  /** Blank for times. */
  units: string;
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

type Shown = Pick<Channel, 'units' | 'precision'> & Partial<Channel>;

export function displayOf(channel: Shown, choice: UnitChoice): Display {
  if (channel.shownAs) return timeDisplay(1, 2, TIME_FORMATS[channel.shownAs]);
  if (LOGGER_TIMES.test(channel.name ?? '') && !/^m?s$/.test(channel.units)) {
    return timeDisplay(60_000, 3, formatLapTime);
  }
  const label = isMislabelled({ name: '', ...channel }) ? '' : channel.units;
  const own = unitOf(label);
  const units = (own && { ...SHOWN_IN[choice.system], ...choice, time: own.label }[own.quantity]) ?? label;
  const toShown = converter(label, units)!;
  // A larger unit needs more decimals for the same resolution: 58 psi is 4.0 bar.
  const precision = Math.max(0, channel.precision - Math.trunc(Math.log10(toShown(1) - toShown(0))));
  return {
    units,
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
