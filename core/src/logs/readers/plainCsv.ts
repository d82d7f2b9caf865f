import { UserError } from '../../base/errors.ts';
import { indexOfMeaning } from '../../channels/meanings.ts';
import type { LogFormat } from '../format.ts';
import { isBlank } from '../reading/delimited.ts';
import { columnsOf, findSheet, sheetReader, type Sheet } from '../reading/sheet.ts';
import { isTimeName } from '../reading/timeColumn.ts';

/** Each row begins with another lap's number, so that its time is how long that lap took. */
function isLapTable(sheet: Sheet) {
  const columns = columnsOf(sheet);
  const lap = indexOfMeaning(columns, 'currentLap');
  if (lap < 0 || lap > columns.findLastIndex(({ name }) => isTimeName(name))) return false;
  const { rows } = sheet.head.sheet();
  const numbers = rows.slice(sheet.headerLines).flatMap((cells) => (isBlank(cells) ? [] : cells[lap]));
  return numbers.length > 0 && new Set(numbers).size === numbers.length;
}

export const plainCsv: LogFormat = {
  id: 'csv',
  name: 'CSV',
  open(head) {
    const sheet = findSheet(head);
    if (sheet && isLapTable(sheet)) throw new UserError('It is a table of laps, not a log: it holds no samples.');
    return sheet && sheetReader(sheet);
  },
};
