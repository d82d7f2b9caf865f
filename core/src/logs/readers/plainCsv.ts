import { UserError } from '../../base/errors.ts';
import { indexOfMeaning } from '../../channels/meanings.ts';
import type { LogFormat } from '../format.ts';
import { parseNumber } from '../reading/cells.ts';
import { isLapClockName, isTimeName } from '../reading/clocks.ts';
import { isBlank, isBlankOrComment } from '../reading/delimited.ts';
import { columnsOf, findSheet, sheetReader, type Sheet } from '../reading/sheet.ts';
import { findTimeColumn } from '../reading/timeColumn.ts';

/** Each row begins with another lap's number, so that its time is how long that lap took. */
function isLapTable(sheet: Sheet) {
  const columns = columnsOf(sheet);
  const lap = indexOfMeaning(columns, 'currentLap');
  if (lap < 0 || lap > columns.findLastIndex(({ name }) => isTimeName(name) || isLapClockName(name))) return false;
  const { rows } = sheet.head.sheet();
  const numbers = rows.slice(sheet.headerLines).flatMap((cells) => (isBlank(cells) ? [] : cells[lap]));
  return numbers.length > 0 && new Set(numbers).size === numbers.length;
}

function isRanking({ head, headerLines, names }: Sheet) {
  const rows = head.sheet().rows.slice(headerLines, headerLines + 3);
  return /^(pos\.?|position|place|rank)$/i.test(names[0]) && rows.every(([place], row) => place === `${row + 1}`);
}

/** Prose, code and markup have commas too, but not in rows of one length that hold numbers. */
function holdsNumbers({ head, headerLines, names }: Sheet) {
  const rows = head
    .sheet()
    .rows.slice(headerLines)
    .filter((cells) => !isBlankOrComment(cells));
  const isRow = (cells: string[]) => cells.length > names.length / 2 && cells.some((cell) => parseNumber(cell));
  return 2 * rows.filter(isRow).length >= rows.length;
}

export const plainCsv: LogFormat = {
  id: 'csv',
  name: 'CSV',
  open(head) {
    const sheet = /^\s*[{<]/.test(head.text) ? undefined : findSheet(head);
    if (sheet && isRanking(sheet)) throw new UserError('It is a table of results, not a log: it holds no samples.');
    if (sheet && isLapTable(sheet)) throw new UserError('It is a table of laps, not a log: it holds no samples.');
    return sheet && holdsNumbers(sheet)
      ? sheetReader(sheet, columnsOf(sheet), { findTime: findTimeColumn })
      : undefined;
  },
};
