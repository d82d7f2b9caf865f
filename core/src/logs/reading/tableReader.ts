import { countBy, maxBy } from 'es-toolkit';
import { hhmmssToMs, unwrapping } from '../../base/dates.ts';
import { mapRows, withoutColumns, type ReadRows } from '../format.ts';
import { EMPTY, type Reading } from './cells.ts';
import { judgeNumbers } from './decimalMarks.ts';
import { isBlank, isBlankOrComment, readDelimited, type Table } from './delimited.ts';
import type { Head } from './head.ts';
import type { Column } from './rowBuffer.ts';
import type { TimeColumn } from './timeColumn.ts';

const SAMPLE_ROWS = 200;
const NO_VALUE = /^(#?n\/?a|null|none|-+|—|[+-]?(nan|inf|infinity|∞))$/i;
/** What arithmetic gives where it has no answer. */
const NO_ANSWER = /^[+-]?(nan|inf|infinity)$/i;
const SWITCHES = new Map(Object.entries({ true: 1, false: 0, on: 1, off: 0, yes: 1, no: 0 }));

/** How the rows under a header are written, judged by the first of them. */
export function syntaxBelow(head: Head, headerLines: number, columns: readonly Column[], sheet = head.sheet()) {
  const { separator, rows } = sheet;
  const fits = (cells: string[]) => cells.length >= columns.length && isBlank(cells.slice(columns.length));
  const data = rows.slice(headerLines).filter((cells) => !isBlankOrComment(cells));
  const sample = data.slice(0, SAMPLE_ROWS).filter(fits);
  const fitting = data.filter(fits);
  const counts = countBy(sample, (cells) => cells.length);
  const cellCount = maxBy(sample, (cells) => counts[cells.length])?.length ?? columns.length;
  return {
    head,
    headerLines,
    separator,
    sample,
    rows: fitting,
    cellCount,
    ...judgeNumbers(columns, sample, separator),
  };
}

export type Syntax = ReturnType<typeof syntaxBelow>;

interface TableOutline extends Syntax, Pick<Table, 'columns' | 'isAside' | 'isStrict' | 'marks'> {
  time: Table['time'] & Partial<TimeColumn>;
  /** Tells a column that its header declares to be a channel, and so holds nothing but numbers. */
  isDeclared?(column: number): boolean;
  /** Every column is a channel, whatever its first rows hold. */
  keepsColumns?: boolean;
}

/** Reads a table that people may have added to: columns of text are left out, and the usual words for a value are known. */
export function tableReader(outline: TableOutline): ReadRows {
  const { columns, sample, readNumber, time, isDeclared, keepsColumns } = outline;

  function readValue(cell: string, column: number): Reading | undefined {
    const number = readNumber(cell.endsWith('%') ? cell.slice(0, -1).trim() : cell, column);
    const value = number ? undefined : SWITCHES.get(cell.toLowerCase());
    return value === undefined ? number : { value, decimals: 0 };
  }

  const kinds = columns.map(({ name }, column) => {
    if (isDeclared?.(column) || column === time.column) return 'declared';
    if (keepsColumns) return 'numbers';
    const filled = sample.map((cells) => cells[column]).filter((cell) => cell && !NO_VALUE.test(cell));
    if (5 * filled.filter((cell) => readValue(cell, column)).length > filled.length) return 'numbers';
    return filled.length > 0 || !name ? 'text' : 'unseen';
  });

  const table: Table = {
    ...outline,
    columns: columns.map((column, index) =>
      index === time.column && time.units ? { ...column, units: time.units } : column,
    ),
    readCell(cell, column) {
      if (!cell || kinds[column] === 'text') return EMPTY;
      if (column === time.column && time.read) return time.read(cell);
      if (kinds[column] === 'declared') return readNumber(cell, column) ?? (NO_ANSWER.test(cell) ? EMPTY : undefined);
      return readValue(cell, column) ?? (kinds[column] === 'unseen' || NO_VALUE.test(cell) ? EMPTY : undefined);
    },
  };

  return (pieces, notes) => {
    notes.textColumns = columns.flatMap(({ name }, column) => (name && kinds[column] === 'text' ? name : []));
    if (Number.isFinite(time.zeroUtcMs)) notes.zeroUtcMs = time.zeroUtcMs;
    if (time.remark) notes.remarks.push(time.remark);
    const check = time.startChecking?.();
    const unwrap = time.periodMs && unwrapping(time.periodMs);
    const onClock = unwrap && time.isHhmmss ? (ms: number) => unwrap(hhmmssToMs(ms / 1000)) : unwrap;
    const withoutText = withoutColumns((column) => kinds[column] === 'text');
    return mapRows(readDelimited(table, pieces, notes), (rows) => {
      check?.(rows);
      return withoutText(onClock ? { ...rows, tMs: rows.tMs.map(onClock) } : rows);
    });
  };
}
