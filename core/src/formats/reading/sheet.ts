import { countBy, dropRightWhile, maxBy } from 'es-toolkit';
import { perLayout } from '../../channels/channel.ts';
import { mapRows, type ReadRows, type Rows } from '../format.ts';
import { decimalMarkOf, parseNumber, type Reading } from './cells.ts';
import { EMPTY, isBlank, isBlankOrComment, readDelimited, type Table } from './delimited.ts';
import type { Head } from './head.ts';
import { parseMoment, unwrapping } from './moments.ts';
import type { Column } from './rowBuffer.ts';
import { findTimeColumn, isTimeName } from './timeColumn.ts';

const SAMPLE_ROWS = 200;
/** Units, sources, the names again and channel numbers. */
const MOST_CAPTION_ROWS = 4;
const NO_VALUE = /^(nan|#?n\/?a|null|none|-+|—)$/i;
const SWITCHES = new Map(Object.entries({ true: 1, false: 0, on: 1, off: 0, yes: 1, no: 0 }));

/** A table whose header names a time column, with whatever stands above and below the names. */
export interface Sheet {
  head: Head;
  names: string[];
  /** The rows of words between the names and the data. */
  captions: string[][];
  headerLines: number;
  /** The cells after this one in the preamble. */
  stated(key: string): string[];
}

export const isValue = (cell: string) => Boolean(parseNumber(cell) ?? parseMoment(cell));
export const withoutPadding = (cells: string[]) => dropRightWhile(cells, (cell) => !cell);

/** Whether most of a row's filled cells start as numbers do. */
export function looksLikeData(cells: readonly string[]) {
  const filled = cells.filter(Boolean);
  return filled.length > 0 && 2 * filled.filter((cell) => /^[+-]?[.,]?\d/.test(cell)).length >= filled.length;
}

/** `Speed (mph) *OBD` and `Speed [mph]`. The source stays in the name. */
export function columnNamed(cell: string): Column {
  const [, name, units, source = ''] = /^(.*)[([]([^()[\]]*)[)\]]( ?\*.*)?$/.exec(cell) ?? [];
  return name?.trim() ? { name: name.trim() + source, units: units.trim() } : { name: cell };
}

export function findSheet(head: Head): Sheet | undefined {
  const { rows } = head.sheet();
  const headers = rows.filter(
    (cells) => cells.length > 1 && !looksLikeData(cells) && cells.some((cell) => isTimeName(columnNamed(cell).name)),
  );
  const header = maxBy(headers, (cells) => cells.filter(Boolean).length);
  if (!header) return undefined;

  const at = rows.indexOf(header);
  const names = withoutPadding([header[0].replace(/^#\s*(?=.)/, ''), ...header.slice(1)]);
  const captions: string[][] = [];
  let headerLines = at + 1;
  for (; headerLines < rows.length && captions.length < MOST_CAPTION_ROWS; headerLines++) {
    const cells = rows[headerLines];
    const isNumbering =
      !cells[0] && captions.length > 0 && cells.filter(Boolean).every((cell, n) => cell === `${n + 1}`);
    if (isBlank(cells) || isNumbering || cells.join() === header.join()) continue;
    if (cells.some(isValue) || cells.length < names.length) break;
    captions.push(cells);
  }

  function stated(key: string) {
    const isKey = (cell: string) => cell.toLowerCase() === key.toLowerCase();
    const row = rows.slice(0, at).find((cells) => cells.some(isKey)) ?? [];
    return withoutPadding(row.slice(row.findIndex(isKey) + 1));
  }
  return { head, names, captions, headerLines, stated };
}

/** Units come from the row under the names, or else from the names themselves. */
export function columnsOf({ names, captions: [units] }: Sheet): Column[] {
  return names.map((name, index) =>
    units ? { name, units: units[index].replace(/^[([](.*)[)\]]$/, '$1') } : columnNamed(name),
  );
}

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

export function sheetReader(sheet: Sheet, columns = columnsOf(sheet)): ReadRows {
  const syntax = syntaxBelow(sheet.head, sheet.headerLines, columns.length);
  const time = findTimeColumn(columns, syntax.sample, syntax.decimalMark);

  function readValue(cell: string): Reading | undefined {
    const number = parseNumber(cell, syntax.decimalMark);
    if (number) return number;
    const value = SWITCHES.get(cell.toLowerCase());
    return value === undefined ? undefined : { value, decimals: 0 };
  }

  const kinds = columns.map(({ name }, column) => {
    const filled = syntax.sample.map((cells) => cells[column]).filter((cell) => cell && !NO_VALUE.test(cell));
    if (column === time.column || 5 * filled.filter(readValue).length > filled.length) return 'numbers';
    return filled.length > 0 || !name ? 'text' : 'unseen';
  });

  const table: Table = {
    ...syntax,
    columns: columns.map((column, index) => (index === time.column && time.read ? { ...column, units: 's' } : column)),
    time,
    isAside: (cells) => isBlankOrComment(cells) || withoutPadding(cells).join() === sheet.names.join(),
    readCell(cell, column) {
      if (!cell || kinds[column] === 'text') return EMPTY;
      if (column === time.column && time.read) return time.read(cell);
      return readValue(cell) ?? (kinds[column] === 'unseen' || NO_VALUE.test(cell) ? EMPTY : undefined);
    },
  };

  return (pieces, notes) => {
    notes.textColumns = columns.flatMap(({ name }, column) => (name && kinds[column] === 'text' ? name : []));
    if (!Number.isNaN(time.zeroUtcMs)) notes.zeroUtcMs = time.zeroUtcMs;
    const unwrap = time.periodMs && unwrapping(time.periodMs);
    const withoutText = <T>(items: readonly T[]) => items.filter((_, column) => kinds[column] !== 'text');
    const keptOf = perLayout(withoutText);
    return mapRows(readDelimited(table, pieces, notes), (rows): Rows => ({
      ...rows,
      channels: keptOf(rows.channels),
      columns: withoutText(rows.columns),
      tMs: unwrap ? rows.tMs.map(unwrap) : rows.tMs,
    }));
  };
}
