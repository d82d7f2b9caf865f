import { compact, orderBy, uniq } from 'es-toolkit';
import type { Corner } from '../analysis/debrief/corners.ts';
import type { CornerPass } from '../analysis/debrief/pass.ts';
import type { SessionLap } from '../analysis/stretch.ts';
import { displayOf, type UnitChoice } from '../channels/display.ts';
import { formatNumber } from '../channels/numbers.ts';
import type { Coaching } from './coaching.ts';
import type { SiftedLap } from './traffic.ts';

/** One thing that the table of laps by corners can show. */
export interface Measure {
  label: string;
  shortLabel: string;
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
    note: 'From the approach to the end of the straight after',
    units: 's',
    isMoreBetter: false,
    of: ({ timeMs }) => timeMs / 1000,
  },
  {
    label: 'Brake point',
    shortLabel: 'Brake',
    note: 'How far before the apex',
    units: 'm',
    isMoreBetter: false,
    of: ({ brakeM }, { apexM }) => apexM - brakeM,
  },
  {
    label: 'Lowest speed',
    shortLabel: 'Apex',
    note: 'At the apex, or mid-bend where the car does not slow for it',
    units: 'm/s',
    isMoreBetter: true,
    of: ({ apexMps }) => apexMps,
  },
  {
    label: 'Throttle point',
    shortLabel: 'Throttle',
    note: 'How far after the apex full throttle is held from',
    units: 'm',
    isMoreBetter: false,
    of: ({ fullThrottleM }, { apexM }) => fullThrottleM - apexM,
  },
  {
    label: 'Exit speed',
    shortLabel: 'Exit',
    note: 'Where the turning ends',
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

export interface Column {
  corner: Corner;
  measure: Measure;
}

export function valueIn({ passes }: SiftedLap, { corner, measure }: Column): number {
  const pass = passes[corner.ordinal - 1];
  return pass ? measure.of(pass, corner) : NaN;
}

/** The passes that count, the quickest first. */
function ranked(laps: readonly SiftedLap[], column: Column) {
  const counted = laps.filter((lap) => lap.counts[column.corner.ordinal - 1] && !Number.isNaN(valueIn(lap, column)));
  return sortedBy(counted, (lap) => valueIn(lap, column), column.measure.isMoreBetter ? 'desc' : 'asc');
}

/** None for a pedal, since the latest braking need not be the best. */
export const bestIn = (laps: readonly SiftedLap[], column: Column) =>
  column.measure.units === 'm' ? undefined : ranked(laps, column).at(0);

/** The two laps to draw at a corner: those asked for, or else its tip's most typical, or else a middling and a quick one. */
export function lapsToShow(
  { tips, own, modelLaps }: Coaching,
  corner: Corner,
  first?: SessionLap,
  second?: SessionLap,
) {
  const tip = tips.find((each) => each.corner === corner);
  const [ours, theirs] = [own, modelLaps].map((laps) =>
    ranked(laps, { corner, measure: MEASURES[0] }).map(({ lap }) => lap),
  );
  const shown = first ?? tip?.usualLaps[0] ?? ours.at(ours.length >> 1);
  const others = [
    second,
    ...(tip?.modelLaps ?? []),
    theirs.at(theirs.length >> 1),
    ...ours,
    ...own.map(({ lap }) => lap),
  ];
  return uniq(compact([shown, ...others])).slice(0, 2);
}
