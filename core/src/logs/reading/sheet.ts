import { dropRightWhile, maxBy, takeRightWhile } from 'es-toolkit';
import { parseMoment } from '../../base/dates.ts';
import { unitOf, unmistakableUnitOf } from '../../channels/units.ts';
import { mapRows, type ReadRows } from '../format.ts';
import { refuseTooManyChannels } from '../limits.ts';
import { parseNumber } from './cells.ts';
import { isLapClockName, isTimeName } from './clocks.ts';
import { isBlank, isBlankOrComment, type Table } from './delimited.ts';
import type { Head } from './head.ts';
import { acrossLaps, fromClockStart, notingLapStarts } from './lapClocks.ts';
import type { Column } from './rowBuffer.ts';
import { syntaxBelow, tableReader } from './tableReader.ts';
import { knownTimeColumn } from './timeColumn.ts';

/** Units, sources and the like. */
const MOST_CAPTION_ROWS = 4;

/** A table under a row of names, with whatever stands above and below the names. */
export interface Sheet {
  head: Head;
  names: string[];
  /** The rows of words between the names and the data. */
  captions: string[][];
  headerLines: number;
  /** The cells after this one in the preamble. */
  stated(key: string): string[];
}

const isValue = (cell: string) => Boolean(parseNumber(cell) ?? parseMoment(cell));
const filledIn = (cells: string[]) => cells.filter(Boolean).length;
export const withoutPadding = (cells: string[]) => dropRightWhile(cells, (cell) => !cell);

/** Whether most of a row's filled cells start as numbers do. */
function looksLikeData(cells: readonly string[]) {
  const filled = cells.filter(Boolean);
  return filled.length > 0 && 2 * filled.filter((cell) => /^[+-]?[.,]?\d/.test(cell)).length >= filled.length;
}

/** `Speed (mph) *OBD` and `Speed [mph]`. The source stays in the name. */
export function columnNamed(cell: string): Column {
  const [, name, units, source = ''] =
    /^(.*)[([]([^()[\]]*)[)\]]( ?\*.*)?$/.exec(cell.replace('（', '(').replace('）', ')')) ?? [];
  return name?.trim() ? { name: name.trim() + source, units: units.trim() } : { name: cell };
}

function headerNamingTime(rows: string[][]) {
  const namesTime = (cells: string[]) =>
    cells.length > 1 && !looksLikeData(cells) && cells.some((cell) => isTimeName(columnNamed(cell).name));
  const last = rows.filter((cells) => namesTime(cells) && !cells.some(isValue)).at(-1) ?? [];
  const lastAt = rows.indexOf(last);
  /** Such as Date, Time, Driver, with one row of values, above the log itself. */
  function headsTitleBlock(cells: string[], at: number) {
    if (at > lastAt || cells.join() === last.join()) return false;
    const [values, next] = rows.slice(at + 1, at + 10).filter((below) => !isBlank(below));
    return next && values.some(isValue) && !looksLikeData(next);
  }
  const headers = rows.filter((cells, at) => namesTime(cells) && !headsTitleBlock(cells, at));
  // A preamble may have a row called Time too, but it is shorter, and holds values.
  return maxBy(headers, (cells) => cells.filter(Boolean).length - 2 * cells.filter(isValue).length);
}

/** The fullest of the rows of words that stand right above the first run of numbers. */
function headerAboveData(rows: string[][]) {
  const filled = rows.filter((cells) => !isBlank(cells));
  const width =
    filled.findLast((cells, at) => looksLikeData(cells) && filled[at - 1]?.length === cells.length)?.length ?? 0;
  const isData = (cells?: string[]) =>
    !cells || (cells.length === width && looksLikeData(cells) && filledIn(cells) > 1);
  const first = filled.findIndex((_, at) => [0, 1, 2].every((below) => isData(filled[at + below])));
  const above = takeRightWhile(
    filled.slice(0, Math.max(0, first)).slice(-MOST_CAPTION_ROWS),
    (cells) => cells.length >= width - 1 && !cells.some(isValue),
  );
  const header = maxBy(above, filledIn);
  return header && filledIn(header) > 1 ? header : undefined;
}

function findHeader(rows: string[][]) {
  const [named, placed] = [headerNamingTime(rows), headerAboveData(rows)];
  if (!named || !placed) return named ?? placed;
  const isOfUnits = named.every((cell) => !isTimeName(cell) || unitOf(cell)) && named.some(unitOf);
  const isBetter = rows.indexOf(placed) > rows.indexOf(named) ? filledIn(placed) > filledIn(named) : isOfUnits;
  return isBetter ? placed : named;
}

export function findSheet(head: Head): Sheet | undefined {
  const { rows } = head.sheet();
  const header = findHeader(rows);
  if (!header) return undefined;

  const at = rows.indexOf(header);
  const names = withoutPadding([header[0].replace(/^#\s*(?=.)/, ''), ...header.slice(1)]);
  refuseTooManyChannels(names.length);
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

/** Units come from the names themselves, or else from the row under them. */
export function columnsOf({ names, captions: [unitsRow] }: Sheet): Column[] {
  return names.map((name, index) => {
    const named = columnNamed(name);
    const units = unitsRow?.[index].replace(/^[([](.*)[)\]]$/, '$1').replace(/^(#|-+)$/, '');
    // Beside other units, what a name has in brackets is part of the name: `Damper (front)` in mm.
    return !units || units === named.units || unmistakableUnitOf(named.units) ? named : { name, units };
  });
}

export function sheetReader(
  sheet: Sheet,
  columns: Column[],
  { findTime = knownTimeColumn, restartsEachLap = false, marks = undefined as Table['marks'] } = {},
): ReadRows {
  const syntax = syntaxBelow(sheet.head, sheet.headerLines, columns);
  const header = sheet.names.join();
  const time = findTime(columns, syntax);
  const timeName = columns[time.column].name;
  const read = tableReader({
    ...syntax,
    columns,
    time,
    marks,
    isAside: (cells) => isBlankOrComment(cells) || withoutPadding(cells).join() === header,
  });
  return (pieces, notes) => {
    const running = acrossLaps(notes, restartsEachLap || isLapClockName(timeName));
    return mapRows(mapRows(fromClockStart(read(pieces, notes), notes), running), notingLapStarts(notes, timeName));
  };
}
