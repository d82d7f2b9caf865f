import { countBy, maxBy } from 'es-toolkit';
import { perLayout } from '../../channels/channel.ts';
import { mapRows, type ReadRows } from '../format.ts';
import { decimalMarkOf, parseNumber, type Reading } from './cells.ts';
import { isBlank, isBlankOrComment, readDelimited, type Table } from './delimited.ts';
import type { Head } from './head.ts';
import { unwrapping } from './moments.ts';
import type { TimeColumn } from './timeColumn.ts';

const SAMPLE_ROWS = 200;
const EMPTY: Reading = { value: NaN, decimals: 0 };
const NO_VALUE = /^(nan|#?n\/?a|null|none|-+|—)$/i;
const SWITCHES = new Map(Object.entries({ true: 1, false: 0, on: 1, off: 0, yes: 1, no: 0 }));

/** How the rows under a header are written, judged by the first of them. */
export function syntaxBelow(head: Head, headerLines: number, columnCount: number) {
  const { separator, rows } = head.sheet();
  const fits = (cells: string[]) => cells.length >= columnCount && isBlank(cells.slice(columnCount));
  const data = rows.slice(headerLines).filter((cells) => !isBlankOrComment(cells));
  const sample = data.slice(0, SAMPLE_ROWS).filter(fits);
  const counts = countBy(sample, (cells) => cells.length);
  const cellCount = maxBy(sample, (cells) => counts[cells.length])?.length ?? columnCount;
  return { head, headerLines, separator, sample, cellCount, decimalMark: decimalMarkOf(sample.flat(), separator) };
}

interface TableOutline extends Omit<Table, 'readCell' | 'time'> {
  time: Table['time'] & Partial<TimeColumn>;
  /** Tells a column that its header declares to be a channel, and so holds nothing but numbers. */
  isDeclared?(column: number): boolean;
}

/** Reads a table that people may have added to: columns of text are left out, and the usual words for a value are known. */
export function tableReader(outline: TableOutline): ReadRows {
  const { columns, sample, decimalMark, time, isDeclared } = outline;

  function readValue(cell: string): Reading | undefined {
    const number = parseNumber(cell, decimalMark);
    const value = number ? undefined : SWITCHES.get(cell.toLowerCase());
    return value === undefined ? number : { value, decimals: 0 };
  }

  const kinds = columns.map(({ name }, column) => {
    if (isDeclared?.(column) || column === time.column) return 'declared';
    const filled = sample.map((cells) => cells[column]).filter((cell) => cell && !NO_VALUE.test(cell));
    if (5 * filled.filter(readValue).length > filled.length) return 'numbers';
    return filled.length > 0 || !name ? 'text' : 'unseen';
  });

  const table: Table = {
    ...outline,
    columns: columns.map((column, index) => (index === time.column && time.read ? { ...column, units: 's' } : column)),
    readCell(cell, column) {
      if (!cell || kinds[column] === 'text') return EMPTY;
      if (column === time.column && time.read) return time.read(cell);
      if (kinds[column] === 'declared') return parseNumber(cell, decimalMark);
      return readValue(cell) ?? (kinds[column] === 'unseen' || NO_VALUE.test(cell) ? EMPTY : undefined);
    },
  };

  return (pieces, notes) => {
    notes.textColumns = columns.flatMap(({ name }, column) => (name && kinds[column] === 'text' ? name : []));
    if (Number.isFinite(time.zeroUtcMs)) notes.zeroUtcMs = time.zeroUtcMs;
    const unwrap = time.periodMs && unwrapping(time.periodMs);
    const withoutText = <T>(items: readonly T[]) => items.filter((_, column) => kinds[column] !== 'text');
    const keptOf = perLayout(withoutText);
    return mapRows(readDelimited(table, pieces, notes), (rows) => ({
      ...rows,
      channels: keptOf(rows.channels),
      columns: withoutText(rows.columns),
      tMs: unwrap ? rows.tMs.map(unwrap) : rows.tMs,
    }));
  };
}
