import { ensureString } from 'ensure-string';
import { countOf } from '../../channels/numbers.ts';
import { noteSkipped, type LogNotes, type Rows } from '../format.ts';
import { MOST_LINE_BYTES } from '../limits.ts';
import { EMPTY, excerpt, splitCells, type Reading } from './cells.ts';
import { LF, type Head } from './head.ts';
import { wholeLines } from './lines.ts';
import { RowBuffer, type Column } from './rowBuffer.ts';
import { createRowScanner, type RowSyntax } from './rowScanner.ts';

/** How the rows of one delimited file are read. */
export interface Table extends RowSyntax {
  head: Head;
  /** How many lines come before the data. */
  headerLines: number;
  /** Fewer than `cellCount` where rows end in spare separators. */
  columns: readonly Column[];
  /** The first rows of data. */
  sample: readonly string[][];
  /** With no column (−1), rows are `unitMs` apart. */
  time: { column: number; unitMs: number };
  /** Its writer puts nothing but numbers, so that anything else shows the row to be torn. */
  isStrict?: boolean;
  /** Tells a line that is no row at all, and so is not counted as skipped. */
  isAside(cells: string[], lineNumber: number): boolean;
  /** A column whose words mark a few rows, and what to note of each. */
  marks?: { column: number; note(words: string, readings: (Reading | undefined)[], notes: LogNotes): void };
}

export const isComment = (cells: readonly string[]) => /^#(?!N\/A$|[A-Z/0]+[!?]$)/.test(cells[0]);
/** Old editors end a file with a control character. */
export const isBlank = (cells: readonly string[]) => cells.every((cell) => !cell || cell === '\x1a');
export const isBlankOrComment = (cells: readonly string[]) => isBlank(cells) || isComment(cells);

export async function* readDelimited(
  table: Table,
  pieces: AsyncIterable<Uint8Array>,
  notes: LogNotes,
): AsyncIterable<Rows> {
  const { headerLines, time, marks } = table;
  const rows = new RowBuffer(table.columns);
  const unlessMarked: Table['readCell'] = (cell, column) =>
    cell && column === marks?.column ? undefined : table.readCell(cell, column);
  const scanRow = createRowScanner(marks ? { ...table, readCell: unlessMarked } : table, rows);
  const odd = { count: 0, first: '' };
  let lineNumber = 0;
  let asides = 0;

  function timeMs() {
    const count = time.column < 0 ? lineNumber - asides : rows.cells[time.column * rows.capacity + rows.count];
    return count * time.unitMs;
  }

  function readAsText(line: Uint8Array, isUnfinished = false) {
    if (line.length === 0) return void asides++;
    rows.write([]);
    if (line.length > MOST_LINE_BYTES) return noteSkipped(notes, lineNumber, `longer than ${MOST_LINE_BYTES} bytes`);
    const cells = splitCells(ensureString(line), table.separator);
    if (table.isAside(cells, lineNumber)) return void asides++;
    const readings = cells.slice(0, table.columns.length).map(table.readCell);
    const oddAt = oddCellIn(table, readings, isUnfinished);
    if (oddAt >= 0) readings[oddAt] = EMPTY;
    const fault =
      faultIn(table, cells, readings) ?? (isUnfinished && isCut(table, cells) && 'the file ends in mid-row');
    if (fault) return noteSkipped(notes, lineNumber, fault);
    if (oddAt >= 0 && ++odd.count === 1) {
      odd.first = `${excerpt(cells[oddAt])} under ${table.columns[oddAt].name} on line ${lineNumber}`;
    }
    if (marks && cells[marks.column]) marks.note(cells[marks.column], readings, notes);
    rows.write(readings);
    rows.keep(timeMs(), lineNumber);
  }

  function readLines(bytes: Uint8Array, isUnfinished = false) {
    for (let start = 0, next; start < bytes.length; start = next) {
      const isData = ++lineNumber > headerLines;
      next = isData && !isUnfinished ? scanRow(bytes, start) : -1;
      const atMs = timeMs();
      if (next >= 0 && next - start <= MOST_LINE_BYTES && isTime(atMs)) {
        rows.keep(atMs, lineNumber);
      } else {
        next = bytes.indexOf(LF, start) + 1;
        if (isData) readAsText(bytes.subarray(start, next - 1), isUnfinished);
      }
    }
  }

  for await (const { bytes, isUnfinished } of wholeLines(pieces, table.head)) {
    readLines(bytes, isUnfinished);
    yield* rows.takeFull();
  }
  if (odd.count > 0)
    notes.remarks.push(
      `${countOf(odd.count, 'cell')} left empty for holding no number: ${odd.first}${odd.count > 1 ? ' is the first' : ''}.`,
    );
  yield* rows.takeRest();
}

/** The one cell that holds no number, in a row that is otherwise whole. −1 if there is none, or there are more. */
function oddCellIn({ time, isStrict }: Table, readings: (Reading | undefined)[], isUnfinished: boolean) {
  const at = readings.indexOf(undefined);
  const mayBeCut = isUnfinished && at === readings.length - 1;
  return isStrict || mayBeCut || at === time.column || readings.lastIndexOf(undefined) !== at ? -1 : at;
}

/** Any real clock is far inside this range, and whole milliseconds are exact within it. */
const isTime = (ms: number) => ms > -1e14 && ms < 1e14;

function faultIn({ columns, cellCount, time }: Table, cells: string[], readings: (Reading | undefined)[]) {
  const isPadded = cells.length === cellCount && isBlank(cells.slice(columns.length));
  if (cells.length !== columns.length && !isPadded) {
    return `${countOf(cells.length, 'cell')} where the header has ${columns.length}`;
  }
  const unread = readings.indexOf(undefined);
  if (unread >= 0) {
    return `${excerpt(cells[unread])} under ${columns[unread].name} is not a ${unread === time.column ? 'time' : 'number'}`;
  }
  return time.column < 0 || isTime(readings[time.column]!.value * time.unitMs) ? undefined : 'no time';
}

/** A row cut inside its last cell still has every cell. It shows where that cell is shorter than the column allows. */
function isCut({ sample, columns, readCell }: Table, cells: string[]) {
  const column = columns.length - 1;
  const decimalsIn = (row: string[]) => (row[column] ? (readCell(row[column], column)?.decimals ?? 0) : -1);
  const usual = new Set(sample.slice(0, -1).map(decimalsIn));
  return /\d[.,]$/.test(cells[column]) || (sample.length > 10 && usual.size === 1 && decimalsIn(cells) < [...usual][0]);
}
