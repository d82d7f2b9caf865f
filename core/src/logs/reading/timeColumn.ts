import CRC32 from 'crc-32';
import { UserError } from '../../base/errors.ts';
import type { Rows } from '../format.ts';
import { excerpt } from './cells.ts';
import { clockIn, clocksIn, isUsualStep, type Clock } from './clocks.ts';
import { createPaceFinder, fitsPace, type Pace } from './pace.ts';
import type { Column } from './rowBuffer.ts';
import { zeroByColumns, zeroByStatement } from './statedDate.ts';
import type { Syntax } from './tableReader.ts';
import { TIME_UNITS, TimeQuestion, type TimeUnit } from './timeChoice.ts';
import { OUT_OF_ORDER } from './timeline.ts';

const USUAL_UNITS: TimeUnit[] = ['s', 'ms', 'us', 'ns'];
/** A column with nothing else to say for it must keep time with the car this closely. */
const EXACT_SPREAD = 1.1;
const ROWS_SHOWN = 5;
const NO_TIME = 'It has no time column. Name one Time, Timestamp or Interval.';

export interface TimeColumn extends Pick<Clock, 'column' | 'ticks' | 'read' | 'isHhmmss' | 'periodMs'> {
  unitMs: number;
  /** NaN where the file has no date. */
  zeroUtcMs: number;
  /** Its channel's, where the header's would mislead. */
  units?: string;
  /** For the summary, where the header alone did not settle it. */
  remark?: string;
  /** Gives a function that takes each block, and throws if the drive shows the unit to be wrong. */
  startChecking?(): (rows: Rows) => void;
}

/** For a format whose maker is known: it counts seconds unless it says otherwise. */
export function knownTimeColumn(columns: readonly Column[], syntax: Syntax): TimeColumn {
  const clocks = clocksIn(columns, syntax);
  const [clock] = clocks;
  if (!clock) throw new UserError(NO_TIME);
  const unitMs = clock.sureUnitMs ?? clock.statedUnitMs ?? 1000;
  return { ...clock, unitMs, units: clock.read && 's', zeroUtcMs: zeroByColumns(clock, unitMs, clocks) };
}

/** Either what the column counts, or why that cannot be told. */
type Verdict = { unitMs: number; isByDrive?: boolean } | { doubt: string };

const msOf = (unit: TimeUnit) => TIME_UNITS[unit].ms;
const nameOfUnit = (unitMs: number) =>
  Object.values(TIME_UNITS).find(({ ms }) => Math.abs(ms / unitMs - 1) < 1e-9)?.name;

function judgeUnit(
  { sureUnitMs, statedUnitMs, claim, step, hasDecimals, ticks }: Clock,
  name: string,
  pace?: Pace,
): Verdict {
  if (sureUnitMs) return { unitMs: sureUnitMs };
  const seen = pace && USUAL_UNITS.map(msOf).find((unitMs) => fitsPace(unitMs, pace));
  if (claim === 0) {
    const keepsTime = seen && pace.isExact && fitsPace(seen, pace, EXACT_SPREAD);
    return keepsTime
      ? { unitMs: seen, isByDrive: true }
      : { doubt: 'It has no time column that its name or its values make plain.' };
  }
  // Nothing that counts whole milliseconds is logged with decimals a thousand times a second.
  const usual = USUAL_UNITS.map(msOf).filter(
    (ms) => isUsualStep(step * ms) && !(hasDecimals && step * ms < 2 && ms < 1000),
  );
  if (statedUnitMs) {
    const said = `${name} is said to be in ${nameOfUnit(statedUnitMs)}`;
    if (pace && (!seen || fitsPace(statedUnitMs, pace))) return { unitMs: statedUnitMs };
    if (seen)
      return pace.hasSpeed ? { unitMs: seen, isByDrive: true } : { doubt: `${said}, which its positions belie.` };
    if (isUsualStep(step * statedUnitMs) || usual.length === 0) return { unitMs: statedUnitMs };
    return {
      doubt: `${said}, but no log has its rows that ${step * statedUnitMs > 1 ? 'far apart' : 'close together'}.`,
    };
  }
  if (seen) return { unitMs: seen };
  if (pace?.hasSpeed) return { doubt: `${name} has no unit, and no usual one fits its speed and positions.` };
  if (usual.length === 1 || ticks.filter(Number.isFinite).length < 2) return { unitMs: usual[0] ?? 1000 };
  const readings = usual.length > 1 ? `, and could be in ${usual.map(nameOfUnit).join(' or ')}` : '';
  return { doubt: `${name} has no unit${readings}.` };
}

function columnCalled(columns: readonly Column[], wanted: string) {
  const isCalled = (text: string) => text.toLowerCase() === wanted.trim().toLowerCase();
  const named = columns.findIndex(({ name, units }) => isCalled(name) || isCalled(`${name} (${units})`));
  const column = /^\d+$/.test(wanted) ? Number(wanted) - 1 : named;
  if (!columns[column]) throw new UserError(`It has no column ${excerpt(wanted)}.`);
  return column;
}

/** For anyone's table. What its header and its values leave in doubt is asked, with a TimeQuestion. */
export function findTimeColumn(columns: readonly Column[], syntax: Syntax): TimeColumn {
  const { head, rows, sample, readNumber } = syntax;
  const names = columns.map(({ name, units }) => (units ? `${name} (${units})` : name));
  const header = `${columns.length}-${CRC32.str(names.join().toLowerCase()) >>> 0}`;
  const choice = head.chooseTime?.(header) ?? {};
  const clocks = clocksIn(columns, syntax);
  const paceOf = ({ ticks }: Clock) =>
    createPaceFinder(columns)(ticks, (column) => rows.map((cells) => readNumber(cells[column], column)?.value ?? NaN));

  function judged(clock: Clock) {
    const pace = clock.sureUnitMs ? undefined : paceOf(clock);
    const verdict: Verdict =
      choice.unit && !clock.read && !clock.isHhmmss
        ? { unitMs: msOf(choice.unit) }
        : judgeUnit(clock, excerpt(columns[clock.column].name), pace);
    return { clock, pace, verdict };
  }

  function question(reason: string) {
    const offered = clocks.filter((clock) => !clock.read).map(({ column, step }) => ({ column, step }));
    const firstRows = sample.slice(0, ROWS_SHOWN).map((cells) => cells.slice(0, names.length));
    return new TimeQuestion({ fileName: head.name, header, reason, names, firstRows, clocks: offered });
  }

  const chosen = choice.column && clockIn(columns, columnCalled(columns, choice.column), rows, syntax);
  const [best] = chosen ? [{ ...chosen, claim: 2 }] : clocks;
  if (!best) throw new UserError(NO_TIME);
  if (best.wanders && !(best.step > 0)) throw new UserError(OUT_OF_ORDER);
  const unnamed = best.claim === 0 ? clocks.filter(({ claim }) => claim === 0).map(judged) : [];
  const keepingTime = unnamed.filter(({ verdict }) => 'unitMs' in verdict);
  if (choice.unit && keepingTime.length > 1) throw question('Several of its columns could be the time.');
  const { clock, pace, verdict } = keepingTime[0] ?? judged(best);
  if ('doubt' in verdict) throw question(verdict.doubt);

  const { unitMs, isByDrive } = verdict;
  const { name } = columns[clock.column];
  const isChosen = Boolean(choice.column ?? choice.unit);
  const reading = `Time is read from ${excerpt(name)}${clock.sureUnitMs ? '' : ` in ${nameOfUnit(unitMs)}`}`;
  const byColumns = zeroByColumns(clock, unitMs, clocks);

  function startChecking() {
    let findPace: ReturnType<typeof createPaceFinder> | undefined = createPaceFinder(columns);
    return (block: Rows) => {
      const shown = findPace?.(block.columns[clock.column], (column) => block.columns[column]);
      if (!shown) return;
      findPace = undefined;
      const isBelied = !fitsPace(unitMs, shown) && USUAL_UNITS.some((unit) => fitsPace(msOf(unit), shown));
      if (isBelied)
        throw question(`${excerpt(name)} seemed to be in ${nameOfUnit(unitMs)}, which its positions belie.`);
    };
  }

  return {
    ...clock,
    unitMs,
    zeroUtcMs: Number.isNaN(byColumns) ? zeroByStatement(clock, unitMs, clocks, columns, syntax) : byColumns,
    units: clock.read ? 's' : clock.statedUnitMs && clock.statedUnitMs !== unitMs ? nameOfUnit(unitMs) : undefined,
    remark: isChosen
      ? `${reading}, as was chosen.`
      : isByDrive
        ? `${reading}, as its speed and positions show.`
        : undefined,
    startChecking: pace || clock.sureUnitMs || choice.unit ? undefined : startChecking,
  };
}
