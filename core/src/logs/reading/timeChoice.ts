import { UserError } from '../../base/errors.ts';

/** What a column of numbers may count, by the word that a command takes. */
export const TIME_UNITS = {
  s: { name: 'seconds', ms: 1000 },
  ms: { name: 'milliseconds', ms: 1 },
  us: { name: 'microseconds', ms: 1e-3 },
  ns: { name: 'nanoseconds', ms: 1e-6 },
  tenths: { name: 'tenths of a second', ms: 100 },
  hundredths: { name: 'hundredths of a second', ms: 10 },
  min: { name: 'minutes', ms: 60_000 },
} as const;

export type TimeUnit = keyof typeof TIME_UNITS;
export const TIME_UNIT_IDS = Object.keys(TIME_UNITS) as TimeUnit[];

/** What the user says of a table. Whatever is left out is worked out from the file. */
export interface TimeChoice {
  /** Its name, or its number from 1. */
  column?: string;
  unit?: TimeUnit;
}

/** Given a key that is the same for every file with one header. */
export type ChooseTime = (header: string) => TimeChoice | undefined;

export interface UnclearTable {
  fileName: string;
  header: string;
  reason: string;
  names: string[];
  firstRows: string[][];
  /** The columns that could be meant, likeliest first. `step` is the usual rise from row to row, or NaN. */
  clocks: { column: number; step: number }[];
}

/** Refuses a table until the user has said which column is its time, and in what unit. */
export class TimeQuestion extends UserError {
  readonly table: UnclearTable;

  constructor(table: UnclearTable) {
    super(table.reason);
    this.table = table;
  }
}
