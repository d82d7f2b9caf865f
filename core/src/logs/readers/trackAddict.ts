import { plainName } from '../../channels/meanings.ts';
import { isPlace } from '../../tracks/geo.ts';
import type { Line } from '../../tracks/track.ts';
import { mapRows, type LogFormat, type Rows } from '../format.ts';
import { entrantInComments } from '../reading/entrant.ts';
import { withFixesOnTime } from '../reading/lateFixes.ts';
import { columnsOf, findSheet, sheetReader } from '../reading/sheet.ts';

const FROM_GPS = /^(latitude|longitude|altitude\d?|speed\d?|heading|accuracy)$/;
const isFromGps = (name: string) => FROM_GPS.test(plainName(name));
const isDelay = (name: string) => plainName(name) === 'gpsdelay';

/** `# End Point: 50.857952, -0.752617  @ -1.00 deg`, where a negative heading is none. */
function statedPoint(text: string, which: 'Start' | 'End'): Line | undefined {
  const stated = new RegExp(`# ${which} Point:(.*)`, 'i').exec(text)?.[1] ?? '';
  const [lat, lon, headingDeg] = (stated.match(/-?\d+(\.\d+)?/g) ?? []).map(Number);
  return isPlace(lat, lon) ? { lat, lon, ...(headingDeg >= 0 && { headingDeg }) } : undefined;
}

/** Rows come far faster than fixes, and repeat the last one in between. */
function withoutRepeatedFixes(rows: Rows): Rows {
  const names = rows.channels.map(({ name }) => plainName(name));
  const isNew = rows.columns[names.indexOf('gpsupdate')];
  if (!isNew) return rows;
  const fresh = (column: Float64Array) => column.map((value, row) => (isNew[row] === 0 ? NaN : value));
  return {
    ...rows,
    columns: rows.columns.map((column, index) => (isFromGps(names[index]) ? fresh(column) : column)),
  };
}

export const trackAddict: LogFormat = {
  id: 'trackaddict',
  name: 'TrackAddict',
  open(head) {
    const sheet = /# RaceRender Data|GPS_Update\W{1,5}GPS_Delay/i.test(head.text) ? findSheet(head) : undefined;
    if (!sheet) return undefined;
    const columns = columnsOf(sheet).map((column, index) => {
      if (/^calculated$/i.test(column.units ?? '')) return { name: sheet.names[index] };
      return /^accel [xyz]$/i.test(column.name) ? { units: 'G', ...column } : column;
    });
    const read = sheetReader(sheet, columns);
    const [start, end] = [statedPoint(head.text, 'Start'), statedPoint(head.text, 'End')];
    return (pieces, notes) => {
      notes.startFinish = start ?? end;
      notes.finish = start && end;
      notes.entrant = entrantInComments(head.lines.slice(0, sheet.headerLines));
      return withFixesOnTime(mapRows(read(pieces, notes), withoutRepeatedFixes), isDelay, isFromGps);
    };
  },
};
