import { minBy } from 'es-toolkit';
import { DAY_MS, hhmmssToMs, parseMoment, unwrapping, utcOf } from '../../base/dates.ts';
import { UserError } from '../../base/errors.ts';
import { perChannelList } from '../../channels/channel.ts';
import { indexOfMeaning, plainName } from '../../channels/meanings.ts';
import { unmistakableUnitOf } from '../../channels/units.ts';
import { POWERS_OF_TEN } from '../../sessions/packing/seriesCodec.ts';
import { distanceM, isPlace, type LatLon } from '../../tracks/geo.ts';
import { mapRows, type LogFormat, type Rows } from '../format.ts';
import { refuseTooManyChannels } from '../limits.ts';
import { splitCells } from '../reading/cells.ts';
import { isBlankOrComment, readDelimited, type Table } from '../reading/delimited.ts';
import { entrantInComments } from '../reading/entrant.ts';
import type { Column } from '../reading/rowBuffer.ts';
import { syntaxBelow } from '../reading/tableReader.ts';

const ROWS_JUDGED = 50;

/** The receiver's own columns, which have no line in [channel units]. */
const STANDARD_UNITS: [name: RegExp, units: string][] = [
  [/^(sats|satellites|solutiontype|avifileindex)$/, ''],
  [/^time$/, 'hhmmss'],
  [/^(lat|latitude|long|lng|lon|longitude|heading)$/, 'deg'],
  [/^velocity(kmh|mph|knots)?$/, 'km/h'],
  [/^height$/, 'm'],
  [/^vert(vel|icalvelocity.*)$/, 'm/s'],
  [/^avi(sync)?time$/, 'ms'],
  [/^(tsample|sampleperiod)$/, 's'],
];
const USUAL_UNITS: typeof STANDARD_UNITS = [
  [/^(long|lat|vert)acc/, 'G'],
  [/gyroscope$/, 'deg/s'],
];

const sectionAt = (lines: string[], name: string) =>
  lines.findIndex((line) => line.trim().toLowerCase() === `[${name}]`);

function section(lines: string[], name: string) {
  const start = sectionAt(lines, name) + 1;
  const end = lines.findIndex((line, index) => index >= start && /^\s*\[.*\]\s*$/.test(line));
  return start === 0 ? [] : lines.slice(start, end).map((line) => line.trim());
}

function columnsOf(lines: string[]): Column[] {
  const described = section(lines, 'header').filter(Boolean);
  const short = section(lines, 'column names').join(' ').split(/\s+/).filter(Boolean);
  const names = short.length > 0 ? short : described;
  refuseTooManyChannels(names.length);
  const unitsIn = (table: typeof STANDARD_UNITS, name: string) => table.find(([is]) => is.test(plainName(name)))?.[1];

  // Units are listed for the last columns only. A blank line may be an empty unit or just the end of the section.
  const listed = section(lines, 'channel units');
  const extras = names.filter((name) => unitsIn(STANDARD_UNITS, name) === undefined).length;
  while (listed.at(-1) === '' && listed.length !== extras) listed.pop();

  return names.map((name, index) => {
    // A line of [header] may end in a unit: `velocity kmh`, `rpm-obd rpm`.
    const [firstWord, ...more] = described.length === names.length ? described[index].split(' ') : [];
    const lastWord = more.at(-1);
    const stated =
      listed[index - names.length + listed.length]?.replace('(null)', '') || (firstWord === name && lastWord);
    const units =
      unmistakableUnitOf(lastWord)?.label ?? unitsIn(STANDARD_UNITS, name) ?? (stated || unitsIn(USUAL_UNITS, name));
    return { name, units };
  });
}

/** The middle of a line in [laptiming]. Writers differ on which coordinate comes first, so the car's place decides. */
function statedLine(lines: string[], kind: 'start' | 'finish', near: LatLon): LatLon | undefined {
  const stated = section(lines, 'laptiming').find((line) => line.toLowerCase().startsWith(kind)) ?? '';
  const [a1, b1, a2, b2] = stated
    .split(/\s+/)
    .slice(1, 5)
    .map((minutes) => Number(minutes) / 60);
  const alongTrack = { lat: b1, lon: -a1 };
  const acrossTrack = { lat: (a1 + a2) / 2, lon: -(b1 + b2) / 2 };
  const places = [alongTrack, acrossTrack].filter(({ lat, lon }) => isPlace(lat, lon));
  return minBy(places, (place) => distanceM(place, near));
}

/** Midnight UTC before the first row. The file's own date may be local, so the day nearest to it is taken. */
function midnightOf(text: string, firstMs: number) {
  const [, date, time = '12:00'] = /created on (\S+)(?:\s+(?:@|at)?\s*(\d+:[\d:]+(?: [AP]M)?))?/i.exec(text) ?? [];
  const created = parseMoment(`${date} ${time} UTC`);
  return created ? Math.round((utcOf(created) - firstMs) / DAY_MS) * DAY_MS : NaN;
}

/** Positions are in minutes of arc, with west positive. Two more decimals keep all that the minutes held. */
function inDegrees(lat: number, lon: number) {
  const finer = perChannelList((channels) =>
    channels.map((channel, index) =>
      index === lat || index === lon ? { ...channel, precision: Math.min(channel.precision + 2, 12) } : channel,
    ),
  );
  return (rows: Rows): Rows => {
    const channels = finer(rows.channels);
    const columns = rows.columns.map((column, index) => {
      if (index !== lat && index !== lon) return column;
      const scale = POWERS_OF_TEN[channels[index].precision];
      return column.map((minutes) => Math.round(((index === lon ? 0 - minutes : minutes) / 60) * scale) / scale);
    });
    return { ...rows, channels, columns };
  };
}

/** The top two bits of the count stand for a brake trigger and for DGPS. */
const withoutFlags = (satellites: number) => satellites % 64;

export const vbo: LogFormat = {
  id: 'vbo',
  name: 'VBO',
  open(head) {
    // A spreadsheet puts its own separator between the words and after them.
    const separator = /^\[data\]([,;])/im.exec(head.text)?.[1] ?? ' ';
    const lines = head.lines.map((line) => line.replaceAll(separator, ' ').replaceAll('\t', ' '));
    if (sectionAt(lines, 'header') < 0 && sectionAt(lines, 'column names') < 0) return undefined;
    const headerLines = sectionAt(lines, 'data') + 1;
    if (headerLines === 0) throw new UserError('It has a header but no [data] section.');
    const columns = columnsOf(lines);
    const time = columns.findIndex(({ name }) => plainName(name) === 'time');
    if (time < 0) throw new UserError('It has no time column.');

    const rows = head.lines.slice(0, headerLines + ROWS_JUDGED).map((line) => splitCells(line, separator));
    const syntax = syntaxBelow(head, headerLines, columns, { separator, rows });
    const table: Table = {
      ...syntax,
      columns,
      time: { column: time, unitMs: 1 },
      readCell: syntax.readNumber,
      isAside: (cells) => isBlankOrComment(cells) || cells[0] === '[data]',
    };
    const [lat, lon] = [indexOfMeaning(columns, 'latitude'), indexOfMeaning(columns, 'longitude')];
    const satellites = indexOfMeaning(columns, 'satellites');

    return (pieces, notes) => {
      const unwrap = unwrapping(DAY_MS);
      notes.entrant = entrantInComments(section(lines, 'comments'));
      let firstFix: LatLon | undefined;
      return mapRows(mapRows(readDelimited(table, pieces, notes), inDegrees(lat, lon)), (rows) => {
        const tMs = rows.tMs.map((hhmmss) => unwrap(hhmmssToMs(hhmmss)));
        notes.zeroUtcMs ??= midnightOf(lines.slice(0, headerLines).join('\n'), tMs[0]);
        if (!firstFix && (firstFix = firstPlaceIn(rows.columns[lat], rows.columns[lon]))) {
          notes.startFinish = statedLine(lines, 'start', firstFix);
          notes.finish = statedLine(lines, 'finish', firstFix);
        }
        return {
          ...rows,
          tMs,
          columns: rows.columns.map((column, index) => (index === satellites ? column.map(withoutFlags) : column)),
        };
      });
    };
  },
};

function firstPlaceIn(lats?: Float64Array, lons?: Float64Array): LatLon | undefined {
  const row = lats && lons ? lats.findIndex((lat, index) => isPlace(lat, lons[index])) : -1;
  return row < 0 ? undefined : { lat: lats![row], lon: lons![row] };
}
