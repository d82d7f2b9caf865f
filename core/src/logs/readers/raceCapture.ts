import { UserError } from '../../base/errors.ts';
import { indexOfMeaning } from '../../channels/meanings.ts';
import { converter } from '../../channels/units.ts';
import { noteSkipped, type LogFormat } from '../format.ts';
import { LONGEST_NAME, refuseTooManyChannels } from '../limits.ts';
import { parseNumber, splitCells, type DecimalMark } from '../reading/cells.ts';
import { clockIn, isTimeName } from '../reading/clocks.ts';
import { isBlank, isComment, type Table } from '../reading/delimited.ts';
import type { Column } from '../reading/rowBuffer.ts';
import { withoutPadding } from '../reading/sheet.ts';
import { syntaxBelow, tableReader, type Syntax } from '../reading/tableReader.ts';
import { findTimeColumn } from '../reading/timeColumn.ts';

const isDescribed = (cell: string) =>
  cell.length <= 3 * LONGEST_NAME && /\|[^|]*\|[\s"]*[-+\d][\d.,e+\-|\s"]*$/i.test(cell);

function isHeader(cells: string[]) {
  const described = cells.filter((cell) => isDescribed(cell) && /[^\d\s|.,+-]/.test(cell)).length;
  return described > 0 && 2 * described >= cells.filter(Boolean).length;
}

/** `"Speed"|"mph"|0|150|50`, or from the first firmware, `"Speed"|"mph"|50`. */
function columnOf(cell: string, mark: DecimalMark): Column {
  const [name, units = '', ...rest] = splitCells(cell.replace(/^#\s*(?=")/, ''), '|');
  const numbers = rest.map((field) => parseNumber(field, mark)?.value ?? 0);
  const [min = 0, max = 0, rateHz = 0] = numbers.length === 1 ? [0, 0, numbers[0]] : numbers;
  return { name, units, min, max, rateHz: Math.max(0, rateHz) };
}

/** The first firmware wrote no clock, only a row for each tick of its fastest channel. Its `Time` is GPS hhmmss. */
function timeOf(columns: Column[], syntax: Syntax): Table['time'] {
  const interval = indexOfMeaning(columns, 'interval');
  if (interval >= 0) return { column: interval, unitMs: converter(columns[interval].units ?? '', 'ms')?.(1) ?? 1 };
  const clocks = columns.map((column) => (/^(time|utc)$/i.test(column.units ?? '') ? { name: '' } : column));
  const { sample } = syntax;
  const isInMostRows = (column: number) =>
    clockIn(clocks, column, sample, syntax).ticks.filter(Number.isFinite).length >= 0.75 * sample.length;
  if (clocks.some(({ name }, column) => isTimeName(name) && isInMostRows(column)))
    return findTimeColumn(clocks, syntax);
  const rateHz = Math.max(...columns.map((column) => column.rateHz ?? 0));
  if (rateHz < 0.01) throw new UserError('It has no Interval column and no sample rates, so its rows have no time.');
  return { column: -1, unitMs: 1000 / rateHz };
}

export const raceCapture: LogFormat = {
  id: 'racecapture',
  name: 'RaceCapture',
  open(head) {
    if (!head.text.includes('|')) return undefined;
    const { rows } = head.sheet();
    const at = rows.findIndex(isHeader);
    if (at < 0) return undefined;

    const header = withoutPadding(rows[at]);
    refuseTooManyChannels(header.length);
    const columnsWith = (mark: DecimalMark) => header.map((cell) => columnOf(cell, mark));
    const syntax = syntaxBelow(head, at + 1, columnsWith('.'));
    const columns = columnsWith(syntax.decimalMark);
    // From the logger, a row of bare commas is a sample that it failed to write. From a spreadsheet it is an empty row.
    const isAsLogged = /^"[^"|]*"\|/.test(head.lines[at]) && syntax.separator === ',';
    const read = tableReader({
      ...syntax,
      columns,
      time: timeOf(columns, syntax),
      isStrict: true,
      isDeclared: (column) => isDescribed(header[column]),
      isAside(cells, lineNumber) {
        if (isBlank(cells)) return cells.length === 1 || !isAsLogged;
        if (!isHeader(cells)) return isComment(cells);
        if (withoutPadding(cells).join() === header.join()) return true;
        if (cells[0] !== header[0] || !cells.every(isDescribed)) return false;
        throw new UserError(`Line ${lineNumber} starts another log with other channels. Split the file there.`);
      },
    });

    return (pieces, notes) => {
      rows.slice(0, at).forEach((cells, index) => {
        const numbers = cells.filter((cell) => parseNumber(cell)).length;
        if (2 * numbers > cells.filter(Boolean).length) noteSkipped(notes, index + 1, 'it comes before the header');
      });
      return read(pieces, notes);
    };
  },
};
