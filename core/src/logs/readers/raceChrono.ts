import { parseDate } from '../../base/dates.ts';
import { indexOfMeaning } from '../../channels/meanings.ts';
import { isPlace } from '../../tracks/geo.ts';
import type { LogFormat } from '../format.ts';
import type { Table } from '../reading/delimited.ts';
import { entrantIn } from '../reading/entrant.ts';
import type { Column } from '../reading/rowBuffer.ts';
import { columnsOf, findSheet, sheetReader } from '../reading/sheet.ts';

const MOST_TRAPS = 50;

/** Version 3 tells columns of one name apart by a row of sources. They get the suffix that version 2 writes. */
function withSources(columns: Column[], sources: string[] = []): Column[] {
  return columns.map(({ name, units }, index) => {
    const source = (sources[index] ?? '').replace(/^\d+:\s*/, '');
    const isShared = columns.some((other, otherIndex) => other.name === name && otherIndex !== index);
    return {
      name: isShared && source && !/^gps$/i.test(source) ? `${name} *${source}` : name,
      units: units?.replace(/^unix time$/i, 's').replace(/^\.(?=[CF]$)/, '°'),
    };
  });
}

/** Before version 3, a row at each crossing has the trap's name, which its owner chose. */
function notingTraps(columns: Column[]): Table['marks'] {
  const column = columns.findIndex(({ name }) => /^trap name$/i.test(name));
  const placeAt = [indexOfMeaning(columns, 'latitude'), indexOfMeaning(columns, 'longitude')];
  const note: NonNullable<Table['marks']>['note'] = (name, readings, notes) => {
    const [lat, lon] = placeAt.map((at) => readings[at]?.value ?? NaN);
    if (!isPlace(lat, lon)) return;
    const traps = (notes.traps ??= []);
    const known = traps.find((trap) => trap.name === name);
    if (known) known.passes++;
    else if (traps.length < MOST_TRAPS) traps.push({ name, line: { lat, lon }, passes: 1 });
  };
  return column < 0 ? undefined : { column, note };
}

export const raceChrono: LogFormat = {
  id: 'racechrono',
  name: 'RaceChrono',
  blankMeansNoLap: true,
  open(head) {
    const isRaceChrono = /created using.{1,40}RaceChrono|fragment_id|fragment #/i.test(head.text);
    const sheet = isRaceChrono ? findSheet(head) : undefined;
    if (!sheet) return undefined;
    const columns = withSources(columnsOf(sheet), sheet.captions[1]);
    const read = sheetReader(sheet, columns, { marks: notingTraps(columns) });
    return (pieces, notes) => {
      // Version 1 counts seconds from midnight. Later versions have a date in every row, which then wins.
      notes.zeroUtcMs = parseDate(sheet.stated('Created')[0] ?? '');
      notes.entrant = entrantIn((key) => sheet.stated(key)[0]);
      return read(pieces, notes);
    };
  },
};
