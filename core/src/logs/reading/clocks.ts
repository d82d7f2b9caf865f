import { median, memoize, orderBy } from 'es-toolkit';
import { DAY_MS, hhmmssToMs, isRealDate, parseDate, parseMoment, type Moment } from '../../base/dates.ts';
import { indexOfMeaning, meaningOf, plainName } from '../../channels/meanings.ts';
import { converter, unitOf } from '../../channels/units.ts';
import type { Reading } from './cells.ts';
import type { Column } from './rowBuffer.ts';
import type { Syntax } from './tableReader.ts';

const TIME_NAME =
  /^(?:t|(?:elapsed|session|running|run|log|rel|relative|sample|device|gps|utc|unix|local|date|iso|up)?time(?:stamp)?(?:utc|elapsed|ofday)?|elapsed|interval|utc|epoch|date|ts|zeit|temps|tempo|tiempo|tijd)?(s|secs?|seconds|ms|msec|millis|milliseconds|us|micros|microseconds|ns)?$/;
const TIME_WORD = /time|clock|stamp|elapsed|zeit|temps|tempo|tiempo|tijd/;
const UNIT_SUFFIX = /[\s_.-](s|secs?|ms|us|ns)$/i;
const ISO_DATE = /^\d{4}-\d\d-\d\d$/;
const SPREADSHEET_ZERO_UTC_MS = Date.UTC(1899, 11, 30);
const QUICK_LOOK_ROWS = 60;

export const isTimeName = (name: string) => !/^(s|us|ns)?$/.test(plainName(name)) && TIME_NAME.test(plainName(name));
export const isLapClockName = (name: string) => /^(current|cur|running)?lap(current)?(lap)?time/.test(plainName(name));

/** Logs have a row every millisecond at most, and every ten seconds at least. */
export const isUsualStep = (stepMs: number) => stepMs >= 0.9 && stepMs <= 10_000;

/** A column that may be the time, and how it behaves over the first rows. */
export interface Clock {
  column: number;
  /** One for each row; NaN where it has none. */
  ticks: number[];
  /** The usual rise from one row to the next. */
  step: number;
  hasDecimals: boolean;
  /** Set where the values themselves leave no doubt of it. */
  sureUnitMs?: number;
  /** As its header has it. */
  statedUnitMs?: number;
  /** Set for a count from a known date. */
  zeroUtcMs?: number;
  /** For times spelled as text, which it gives in seconds. */
  read?(cell: string): Reading | undefined;
  /** Its numbers are a time of day, such as 140259.9. Its ticks are seconds all the same. */
  isHhmmss?: boolean;
  /** Set for a clock that starts again. */
  periodMs?: number;
  /** The first that it spells. */
  moment?: Moment;
  /** How strongly its header or its spelling says that it is a time: 2 plainly, 1 in passing, 0 not at all. */
  claim: number;
  /** It goes up steadily, though it may start again. */
  rises: boolean;
  /** It goes down too often for any clock. */
  wanders: boolean;
  runsOn: boolean;
}

function behaviourOf(ticks: number[]) {
  const known = ticks.filter(Number.isFinite);
  const steps = known.slice(1).map((tick, row) => tick - known[row]);
  const [ups, downs] = [steps.filter((each) => each > 0), steps.filter((each) => each < 0)];
  const step = median(ups);
  const steady = ups.filter((each) => each > step / 5 && each < step * 5);
  return {
    step,
    rises: steady.length > 0.7 * ups.length && downs.length <= ups.length / 5 && ups.length >= steps.length / 100,
    wanders: downs.length > steps.length / 3,
    runsOn: !downs.some((each) => each < -5 * step),
  };
}

/** Only an ISO date is trusted from row to row. Any other may read two ways, so it just dates the first. */
function spelled(cells: string[], moment: Moment) {
  const isDated = ISO_DATE.test(moment.date);
  const midnightOf = memoize((date: string) => (ISO_DATE.test(date) ? parseDate(date) : NaN));
  const msOf = ({ date, clockMs, zoneMs = 0 }: Moment) => (isDated ? midnightOf(date) + clockMs - zoneMs : clockMs);
  function read(cell: string) {
    const own = parseMoment(cell);
    return own && { value: msOf(own) / 1000, decimals: 3 };
  }
  // A spreadsheet shows times that have a fraction without their hours.
  const periodMs = moment.date || cells.some((cell) => /:.*:/.test(cell)) ? DAY_MS : 3_600_000;
  const ticks = cells.map((cell) => read(cell)?.value ?? NaN);
  return { ticks, read, moment, sureUnitMs: 1000, periodMs: isDated ? undefined : periodMs };
}

/** A receiver's 140259.9 is followed by 140300.0. */
function isTimeOfDay({ units = '' }: Column, values: number[]) {
  const turnsMinute = (value: number, row: number) =>
    value >= 1000 && value % 100 < 2 && values[row - 1] % 100 >= 58 && value > values[row - 1];
  const isWhole = values.every((value) => !(value % 100 >= 60 || value >= 240_000));
  return /^hhmmss/i.test(units) || (isWhole && values.some(turnsMinute));
}

/** A date shows its unit by its size. */
function datedBySize(values: number[]) {
  const [middle, { step }] = [median(values.filter(Number.isFinite)), behaviourOf(values)];
  const isDate = (zeroUtcMs: number, unitMs: number) =>
    isRealDate(zeroUtcMs + middle * unitMs) && !(step * unitMs > 600_000);
  const sureUnitMs = [1000, 1, 1e-3, 1e-6].find((unitMs) => isDate(0, unitMs));
  if (sureUnitMs) return { sureUnitMs, zeroUtcMs: 0 };
  const isDayNumber = step < 1e-4 && isDate(SPREADSHEET_ZERO_UTC_MS, DAY_MS);
  return isDayNumber ? { sureUnitMs: DAY_MS, zeroUtcMs: SPREADSHEET_ZERO_UTC_MS } : undefined;
}

function statedUnitMs({ name, units = '' }: Column) {
  const suffix = TIME_NAME.exec(plainName(name))?.[1] ?? UNIT_SUFFIX.exec(name)?.[1] ?? '';
  const ofName = plainName(name) === 'interval' ? 'ms' : suffix;
  return (converter(units, 'ms') ?? converter(ofName, 'ms'))?.(1);
}

export function clockIn(columns: readonly Column[], column: number, rows: readonly string[][], syntax: Syntax): Clock {
  const cells = rows.map((row) => row[column] ?? '');
  const readings = cells.map((cell) => (cell ? syntax.readNumber(cell, column) : undefined));
  const values = readings.map((reading) => reading?.value ?? NaN);
  const moments = cells.flatMap((cell, row) => (!readings[row] && parseMoment(cell)) || []);
  const own: Pick<Clock, 'ticks'> & Partial<Clock> =
    moments.length > values.filter(Number.isFinite).length
      ? spelled(cells, moments[0])
      : isTimeOfDay(columns[column], values)
        ? {
            ticks: values.map((value) => hhmmssToMs(value) / 1000),
            isHhmmss: true,
            sureUnitMs: 1000,
            periodMs: DAY_MS,
          }
        : { ticks: values, statedUnitMs: statedUnitMs(columns[column]), ...datedBySize(values) };

  const { name, units } = columns[column];
  const behaviour = behaviourOf(own.ticks);
  const isHinted =
    behaviour.rises && (own.statedUnitMs || own.sureUnitMs || (TIME_WORD.test(plainName(name)) && !units));
  const isPlain = isTimeName(name) || (behaviour.rises && own.moment);
  const hasDecimals = readings.some((reading) => reading && reading.decimals > 0);
  return { column, hasDecimals, ...own, ...behaviour, claim: isPlain ? 2 : isHinted ? 1 : 0 };
}

/** Every column that is named like a time or behaves like one, the likeliest first. */
export function clocksIn(columns: readonly Column[], syntax: Syntax): Clock[] {
  const { sample, rows } = syntax;
  const isNamed = (column: number) => isTimeName(columns[column].name);
  const hasLaps = indexOfMeaning(columns, 'currentLap') >= 0;
  const clocks = columns
    .map((_, column) => column)
    .filter((column) => isNamed(column) || mayRise(columns, column, sample, syntax))
    .map((column) => clockIn(columns, column, rows, syntax))
    .filter(({ column, rises }) => rises || isNamed(column));
  const nameOf = ({ column }: Clock) => columns[column].name;
  const fineness = ({ ticks }: Clock) => Math.round(Math.log2(1 + new Set(ticks.filter(Number.isFinite)).size));
  // A clock may start again only after the rows that are judged here. These never do, but UTC may be set at any time.
  const outlastsLaps = (clock: Clock) =>
    hasLaps &&
    !/utc/i.test(nameOf(clock)) &&
    (clock.zeroUtcMs !== undefined || Boolean(clock.moment?.date) || /session|total/i.test(nameOf(clock)));
  const criteria: ((clock: Clock) => number | boolean)[] = [
    ({ claim, wanders, ticks }) => claim > 0 && !wanders && ticks.some(Number.isFinite),
    ({ rises }) => rises,
    (clock) => !isLapClockName(nameOf(clock)),
    ({ claim }) => claim,
    fineness,
    ({ runsOn }) => runsOn,
    outlastsLaps,
    (clock) => /^(t|time|timestamp|elapsed)$/i.test(nameOf(clock)),
  ];
  const ranked = orderBy(
    clocks,
    criteria.map((criterion) => (clock: Clock) => Number(criterion(clock))),
    ['desc'],
  );
  const [best] = ranked;
  const steadier = ranked.find(
    (clock) => clock.claim && clock.rises && clock.runsOn && fineness(clock) >= fineness(best),
  );
  return steadier && !best.runsOn ? [steadier, ...ranked.filter((clock) => clock !== steadier)] : ranked;
}

/** A quick look, which spares most of a wide table a close one. */
function mayRise(columns: readonly Column[], column: number, sample: readonly string[][], syntax: Syntax) {
  const { units = '' } = columns[column];
  const isOtherQuantity = unitOf(units) && !converter(units, 'ms');
  const meaning = meaningOf(columns[column]);
  if (isOtherQuantity || (meaning && !/^(lapTime|utc|interval)$/.test(meaning))) return false;
  return clockIn(columns, column, sample.slice(0, QUICK_LOOK_ROWS), syntax).rises;
}
