import { orderBy } from 'es-toolkit';
import type { Corner } from '../analysis/debrief/corners.ts';
import type { CornerPass } from '../analysis/debrief/pass.ts';
import { displayOf, type UnitChoice } from '../channels/display.ts';
import { formatNumber } from '../channels/numbers.ts';

/** One thing that the table of laps by corners can show. */
export interface Measure {
  label: string;
  shortLabel: string;
  /** Follows the units. */
  note: string;
  units: 's' | 'm' | 'm/s';
  /** Whether more is quicker. */
  isMoreBetter: boolean;
  of(pass: CornerPass, corner: Corner): number;
}

export const MEASURES: Measure[] = [
  {
    label: 'Time',
    shortLabel: 'Time',
    note: 'from the approach to the end of the straight after',
    units: 's',
    isMoreBetter: false,
    of: ({ timeMs }) => timeMs / 1000,
  },
  {
    label: 'Brake point',
    shortLabel: 'Brake',
    note: 'before the apex',
    units: 'm',
    isMoreBetter: false,
    of: ({ brakeM }, { apexM }) => apexM - brakeM,
  },
  {
    label: 'Lowest speed',
    shortLabel: 'Apex',
    note: 'at the apex',
    units: 'm/s',
    isMoreBetter: true,
    of: ({ apexMps }) => apexMps,
  },
  {
    label: 'Throttle point',
    shortLabel: 'Throttle',
    note: 'from the apex to full throttle',
    units: 'm',
    isMoreBetter: false,
    of: ({ fullThrottleM }, { apexM }) => fullThrottleM - apexM,
  },
  {
    label: 'Exit speed',
    shortLabel: 'Exit',
    note: 'where the turning ends',
    units: 'm/s',
    isMoreBetter: true,
    of: ({ exitMps }) => exitMps,
  },
];

const DECIMALS = { s: 2, m: 0, 'm/s': 1 };

export function displayOfMeasure({ units }: Measure, choice: UnitChoice) {
  const display = units === 's' ? { units, toShown: Number } : displayOf({ units, precision: 0 }, choice);
  return { units: display.units, format: (value: number) => formatNumber(display.toShown(value), DECIMALS[units]) };
}

/** Rows without a value come last either way. */
export const sortedBy = <Row extends object>(
  rows: readonly Row[],
  valueOf: (row: Row) => number,
  order: 'asc' | 'desc',
) => orderBy(rows, [(row) => Number.isNaN(valueOf(row)), (row) => valueOf(row) || 0], ['asc', order]);
