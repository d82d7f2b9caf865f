import { range } from 'es-toolkit';
import { UserError } from '../../base/errors.ts';
import { paced } from '../../base/giveWay.ts';
import { textCell } from '../../base/spreadsheetText.ts';
import { decimalsOf, formatTimeOf, type Lap } from '../../timing/laps/lap.ts';
import { mapRows } from '../format.ts';
import { utf8 } from './textBytes.ts';
import type { ExportFormat } from './writer.ts';

const seconds = (ms?: number, decimals = 3) => (ms === undefined ? '' : (ms / 1000).toFixed(decimals));

const notesOn = ({ isBest, tags, excluded, didNotFinish }: Lap) =>
  [isBest && 'best', ...tags, excluded && 'excluded', didNotFinish && 'DNF'].filter(Boolean).join(' ');

const lineOf = (cells: unknown[]) => utf8(`${cells.join()}\n`);

export const lapTableWriter: ExportFormat = {
  ending: ' laps.csv',
  mimeType: 'text/csv',
  write({ laps, zeroUtcMs, pacing }) {
    if (laps.length === 0) throw new UserError('This session has no laps.');
    const sectors = range(Math.max(...laps.map(({ sectorMs }) => sectorMs.length)));
    const header = [
      'Lap',
      'Time',
      'Time (s)',
      ...sectors.map((index) => `Sector ${index + 1} (s)`),
      'Penalty (s)',
      'Driver',
      'Started (UTC)',
      'Notes',
      ...(laps[0].courseName ? ['Course'] : []),
    ];
    const cellsOf = (lap: Lap) => [
      lap.number,
      formatTimeOf(lap, lap.timeMs),
      seconds(lap.timeMs, decimalsOf([lap])),
      ...sectors.map((index) => seconds(lap.sectorMs[index], decimalsOf([lap]))),
      seconds(lap.penaltyMs),
      textCell(lap.driver ?? ''),
      zeroUtcMs === null ? '' : new Date(zeroUtcMs + lap.startMs).toISOString(),
      notesOn(lap),
      ...(lap.courseName ? [textCell(lap.courseName)] : []),
    ];
    return { opening: () => lineOf(header), rows: mapRows(paced(laps, pacing), (lap) => lineOf(cellsOf(lap))) };
  },
};
