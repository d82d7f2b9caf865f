import { maxBy, median, memoize } from 'es-toolkit';
import { DAY_MS, isRealDate, parseDate, parseMoment, utcOf, type Moment } from '../../base/dates.ts';
import { UserError } from '../../base/errors.ts';
import { plainName } from '../../channels/meanings.ts';
import { converter } from '../../channels/units.ts';
import type { Reading } from './cells.ts';
import type { Column } from './rowBuffer.ts';
import type { Syntax } from './tableReader.ts';

const TIME_NAME =
  /^(?:t|(?:elapsed|session|running|run|log|rel|relative|sample|device|gps|utc|unix|local|date|iso|up)?time(?:stamp)?(?:utc|elapsed|ofday)?|elapsed|interval|utc|epoch|date|ts|zeit|temps|tempo|tiempo|tijd)?(s|secs?|seconds|ms|msec|millis|milliseconds|us|micros|microseconds|ns)?$/;
const ISO_DATE = /^\d{4}-\d\d-\d\d$/;
const SPREADSHEET_ZERO_UTC_MS = Date.UTC(1899, 11, 30);

export const isTimeName = (name: string) => !/^(s|us|ns)?$/.test(plainName(name)) && TIME_NAME.test(plainName(name));

export interface TimeColumn {
  column: number;
  unitMs: number;
  /** For times spelled as text, which it gives in seconds. */
  read?(cell: string): Reading | undefined;
  /** Set for a clock that starts again. */
  periodMs?: number;
  /** NaN where the file has no date. */
  zeroUtcMs: number;
  /** The sample's times; NaN where a row has none. */
  sampleMs: number[];
}

/** Of the columns named like a time, the one that tells the most rows apart. Another may lend it a date. */
export function findTimeColumn(columns: readonly Column[], { sample, readNumber }: Syntax) {
  const date = sample[0]?.[columns.findIndex(({ name }) => /^(utc|gps|local)?date$/.test(plainName(name)))] ?? '';
  const candidates = columns.flatMap((column, index): TimeColumn[] => {
    if (!isTimeName(column.name)) return [];
    const cells = sample.map((row) => row[index] ?? '');
    const moments = cells.flatMap((cell) => parseMoment(cell) ?? []);
    const values = cells.map((cell) => readNumber(cell, index)?.value ?? NaN);
    const isText = moments.length > values.filter(Number.isFinite).length;
    return [{ column: index, ...(isText ? spelledTime(cells, moments[0], date) : countedTime(column, values)) }];
  });
  const fineness = ({ sampleMs }: TimeColumn) => Math.round(Math.log2(new Set(sampleMs.filter(Number.isFinite)).size));
  const isPlainlyNamed = ({ column }: TimeColumn) => /^(t|time|timestamp|elapsed)$/i.test(columns[column].name);
  const time = maxBy(candidates, (candidate) => 2 * fineness(candidate) + Number(isPlainlyNamed(candidate)));
  if (!time) throw new UserError('It has no time column.');
  const row = time.sampleMs.findIndex(Number.isFinite);
  const startedUtcMs = [time, ...candidates]
    .map(({ zeroUtcMs, sampleMs }) => zeroUtcMs + sampleMs[row])
    .find(isRealDate);
  return { ...time, zeroUtcMs: (startedUtcMs ?? NaN) - time.sampleMs[row] };
}

/** Only an ISO date is trusted from row to row. Any other may read two ways, so it just dates the first. */
function spelledTime(cells: string[], first: Moment, dateBeside: string) {
  const isDated = ISO_DATE.test(first.date);
  const midnightOf = memoize((date: string) => (ISO_DATE.test(date) ? parseDate(date) : NaN));
  const msOf = ({ date, clockMs, zoneMs = 0 }: Moment) => (isDated ? midnightOf(date) + clockMs - zoneMs : clockMs);
  function read(cell: string) {
    const moment = parseMoment(cell);
    return moment && { value: msOf(moment) / 1000, decimals: 3 };
  }
  // A spreadsheet shows times that have a fraction without their hours.
  const periodMs = first.date || cells.some((cell) => /:.*:/.test(cell)) ? DAY_MS : 3_600_000;
  return {
    unitMs: 1000,
    read,
    periodMs: isDated ? undefined : periodMs,
    zeroUtcMs: utcOf({ ...first, date: first.date || dateBeside }) - msOf(first),
    sampleMs: cells.map((cell) => (read(cell)?.value ?? NaN) * 1000),
  };
}

function countedTime({ name, units = '' }: Column, values: number[]) {
  const stated = converter(units, 'ms') ?? converter(TIME_NAME.exec(plainName(name))![1] ?? '', 'ms');
  const unitMs = stated?.(1) ?? likelyUnitMs(values.filter(Number.isFinite));
  const zeroUtcMs = unitMs === DAY_MS ? SPREADSHEET_ZERO_UTC_MS : 0;
  return { unitMs, zeroUtcMs, sampleMs: values.map((value) => value * unitMs) };
}

/** A date shows its unit by its size. Otherwise whole steps of 2 or more are milliseconds: nobody logs that slowly. */
function likelyUnitMs(values: number[]) {
  const middle = median(values);
  const step = median(values.map((value, row) => value - values[row - 1]).filter((change) => change > 0));
  const ofDate = [1000, 1, 1e-3, 1e-6].find((unitMs) => isRealDate(middle * unitMs));
  if (ofDate) return ofDate;
  if (step < 1e-4 && isRealDate(SPREADSHEET_ZERO_UTC_MS + middle * DAY_MS)) return DAY_MS;
  if (!values.every(Number.isInteger) || !(step >= 2)) return 1000;
  return step > 2000 ? 1e-3 : 1;
}
