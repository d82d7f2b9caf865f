import { parseDate } from '../../base/dates.ts';
import type { LogFormat } from '../format.ts';
import { entrantIn } from '../reading/entrant.ts';
import type { Column } from '../reading/rowBuffer.ts';
import { columnsOf, findSheet, sheetReader } from '../reading/sheet.ts';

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

export const raceChrono: LogFormat = {
  id: 'racechrono',
  name: 'RaceChrono',
  blankMeansNoLap: true,
  open(head) {
    const isRaceChrono = /created using.{1,40}RaceChrono|fragment_id|fragment #/i.test(head.text);
    const sheet = isRaceChrono ? findSheet(head) : undefined;
    if (!sheet) return undefined;
    const read = sheetReader(sheet, withSources(columnsOf(sheet), sheet.captions[1]));
    return (pieces, notes) => {
      // Version 1 counts seconds from midnight. Later versions have a date in every row, which then wins.
      notes.zeroUtcMs = parseDate(sheet.stated('Created')[0] ?? '');
      notes.entrant = entrantIn((key) => sheet.stated(key)[0]);
      return read(pieces, notes);
    };
  },
};
