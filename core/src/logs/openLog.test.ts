import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { openLog } from './openLog.ts';
import { fileOf, readAll } from './testing/logs.ts';
import { SAMPLES } from './testing/samples.ts';

const HEADER = '"Interval"|"ms"|0|0|1,"Oil"|"bar"|0|10|10,"RPM"|""|0|9000|10\n';
const eachCell = (text, change) => text.replace(/[^,\n]+/g, change);
const decimalCommas = (text, separator) => text.replaceAll(',', separator).replace(/(\d)\.(\d)/g, '$1,$2');

describe.for(['racecapture', 'csv', 'racechrono', 'racebox', 'aim'])('a resaved %s file', (id) => {
  test.for(
    Object.entries({
      'a byte order mark': (text) => `\ufeff${text}`,
      'UTF-16': (text) => Buffer.from(`\ufeff${text}`, 'utf16le'),
      'UTF-16, high byte first': (text) => Buffer.from(`\ufeff${text}`, 'utf16le').swap16(),
      CRLF: (text) => text.replaceAll('\n', '\r\n'),
      'CR alone': (text) => text.replaceAll('\n', '\r'),
      'no last line end': (text) => text.trimEnd(),
      'semicolons and decimal commas': (text) => decimalCommas(text, ';'),
      'tabs and decimal commas': (text) => decimalCommas(text, '\t'),
      'every cell quoted': (text) =>
        id === 'aim' ? text : eachCell(text, (cell) => `"${cell.replaceAll('"', '""')}"`),
      'every row in one quoted cell': (text) => text.replace(/.+/g, (row) => `"${row.replaceAll('"', '""')}"`),
      'spaces around cells': (text) => text.replaceAll(',', ' , '),
      'spare commas': (text) => text.replaceAll('\n', ',,\n'),
      'empty rows': (text) => text.replaceAll('\n', '\n\n'),
      'a title': (text) => `Sunday, second session\n\n${text}`,
      'a table for a title': (text) =>
        `Date,Time,Driver,Car,Track,Tyres,Fuel,Air,Road\n21/06/2026,12:00,Ann\n\n${text}`,
      capitals: (text) => text.toUpperCase(),
    }),
  )('with %s reads like the clean one', async ([, resave]) => {
    const essence = ({ format, tMs, values, skippedRows }) => [format, tMs, Object.values(values), skippedRows];
    expect(essence(await readAll(resave(SAMPLES[id])))).toEqual(essence(await readAll(SAMPLES[id])));
  });
});

test('a spreadsheet’s empty rows, grouped thousands and column of notes do a RaceCapture log no harm', async () => {
  const text = '"Interval|""ms""|0|0|1";"Oil|""bar""|0|10|10";Notes\n12.000;3,5;out\n;;\n12.100;3,25;\n';
  expect(await readAll(text)).toMatchObject({ tMs: [0, 100], values: { Oil: [3.5, 3.25] }, skippedRows: 0 });
});

test.for([
  ['Time (s)\tLoad\n0\t950\n1\t1,200\n', [950, 1200]],
  ['Time (s);RPM\n0;6.151\n1;6.202\n', [6151, 6202]],
  ['Time (s),RPM\n0,850.250\n1,851.750\n', [850.25, 851.75]],
  ['Time;Oil\n0,0;3,5\n0,1;3.25\n0,2;3.125\n', [3.25, 3.125]],
  ['Time,Oil\n0.0,1.234.567\n0.1,1.125\n0.2,1.250\n', [1.125, 1.25]],
  [`Time (s);Oil\n${'0;0\n'.repeat(300)}1;1,250\n`, [0, 1.25]],
  ['Time (s),RPM\n0,2.000E+03\n1,2.040E+03\n', [2000, 2040]],
  ['Time,RPM\n0.0,6100\n0.1,1.250\n', [6100, 1.25]],
  ['Time (s),TPS\n0,5%\n1,50.5 %\n', [5, 50.5]],
])('a number that reads two ways is told by its column: case %#', async ([text, lastValues]) => {
  expect(Object.values((await readAll(text)).values)[1].slice(-2)).toEqual(lastValues);
});

test.for([
  ['nmea', (text) => text.replace(/.+/g, 'NMEA,$&,1782043200000')],
  ['nmea', (text) => text.replace(/.+/g, '"$&",,')],
  ['vbo', (text) => text.replaceAll(' ', ';').replaceAll('\n', ';;\r\n')],
  ['vbo', (text) => text.replace('[data]', '[data]\n[data]').replaceAll('\n', ' \r\n')],
])('%s that went through an app or a spreadsheet reads like the clean file', async ([id, resave]) => {
  expect(await readAll(resave(SAMPLES[id]))).toEqual(await readAll(SAMPLES[id]));
});

test.for([
  ['empty', '', /empty/],
  ['binary', Uint8Array.from(range(4000), (at) => (at * 89) % 256), /binary/],
  ['binary with words in it', Buffer.from(`${'\x01\x02\x03 data'.repeat(50)}\nTime,RPM\n0.1,900\n0.2,901\n`), /binary/],
  ['a letter', 'Dear Ann,\nTime, as you know, is short.\nCome at 9, or at 10.\nYours, as ever, Bo\n', /not a log/],
  ['a table of results', 'Pos,Name,Time\n1,Ann,1:02.5\n2,Bo,1:03.1\n3,Cy,1:03.9\n', /not a log/],
  ['JSON', '{"a":1,"time":2,"b":3}', /not a log/],
  ['a list of events', 'Time,Event\n10:00:00,Briefing\n10:30:00,Practice\n', /not a log/],
  ['of mixed points', `${HEADER}12.020,3.5,900\n`, /thousands \("12.020" under Interval\) and decimals \("3.5"/],
  ['header-only', HEADER, /header but no data/],
  ['headerless', '100,3.5,900\n200,3.5,900\n', /no header/],
  ['timeless', 'Oil,RPM\n3.5,900\n3.5,900\n', /no time column/],
  ['timeless by its row of units', 'Time [lap],RPM\ns,rpm\n0,900\n', /no time column/],
  ['wholly malformed', `${HEADER}1,2\n`, /line 2: 2 cells where the header has 3/],
  [
    'newest-first',
    `Time,RPM\n${range(9, 0, -1)
      .map((tenth) => `0.${tenth},900\n`)
      .join('')}`,
    /not in time order/,
  ],
  ['twice-headed', `${HEADER}0,1,2\n${HEADER.replace('Oil', 'Fuel')}0,1,2\n`, /Line 3 starts another log/],
])('a file that is %s is refused with its reason', async ([, content, reason]) => {
  await expect(readAll(content)).rejects.toThrow(reason);
});

test('a malformed row is skipped whole, with its line and reason, and leaves no digit behind', async () => {
  const { values, firstSkipped, channels } = await readAll(
    `${HEADER}0,3.5,900\n100,9.999,abc\n200,,901\n4,902\n,3.5,903\n300,1,2,\n`,
  );
  expect(values).toEqual({ Interval: [0, 200], Oil: [3.5, null], RPM: [900, 901] });
  expect(channels[1].precision).toBe(1);
  expect(firstSkipped).toEqual([
    { line: 3, reason: '"abc" under RPM is not a number' },
    { line: 5, reason: '2 cells where the header has 3' },
    { line: 6, reason: 'no time' },
    { line: 7, reason: '4 cells where the header has 3' },
  ]);
});

test('a file cut anywhere in its last row imports with that row skipped', async () => {
  const whole =
    HEADER +
    range(20)
      .map((row) => `${row}00,3.5,900.25\n`)
      .join('');
  for (const cut of range(2, '1900,3.5,900.25\n'.length)) {
    const { tMs, skippedRows } = await readAll(whole.slice(0, -cut));
    expect([cut, tMs.length, skippedRows]).toEqual([cut, 19, 1]);
  }
});

test.for([
  ['lost its first digits', [66_000, 66_100, 200, 66_300], [0, 100, 300], 1],
  ['gained digits', [66_000, 66_100, 6_666_200, 66_300], [0, 100, 300], 1],
  ['is nudged back', [66_000, 66_100, 66_090, 66_300], [0, 100, 100, 300], 0],
  ['starts again', [66_000, 66_100, 50, 150], [0, 100, 5100, 5200], 0],
])('time only rises when a clock %s', async ([, intervals, expectedMs, skippedRows]) => {
  expect(await readAll(HEADER + intervals.map((ms) => `${ms},1,2\n`).join(''))).toMatchObject({
    tMs: expectedMs,
    skippedRows,
  });
});

describe('limits', () => {
  test('200 MB opens, and a byte more is refused unread', async () => {
    await openLog({ ...fileOf(SAMPLES.racecapture), sizeBytes: 200_000_000 });
    await expect(
      openLog({ readAt: fileOf('Time,RPM').readAt, name: 'big.log', sizeBytes: 200_000_001 }),
    ).rejects.toThrow('big.log is over the limit of 200 MB.');
  });

  test('1,000 channels are read, and 1,001 refused', async () => {
    const withChannels = (count) => readAll(`Time,${range(1, count).map((index) => `c${index}`)}\n${range(count)}\n`);
    expect((await withChannels(1000)).values.c999).toEqual([999]);
    await expect(withChannels(1001)).rejects.toThrow('1001 channels, and the limit is 1000');
  });

  test('a line of 100,000 bytes is read, and a longer one skipped', async () => {
    const withLine = (bytes) => readAll(`${HEADER}0,1,2\n${'100,1,2'.padStart(bytes)}\n200,1,2\n`);
    expect((await withLine(100_000)).tMs).toEqual([0, 100, 200]);
    expect((await withLine(100_001)).firstSkipped).toEqual([{ line: 3, reason: 'longer than 100000 bytes' }]);
    expect((await withLine(3_000_000)).tMs).toEqual([0, 200]);
  });

  test('XML may nest 32 deep, and no deeper', async () => {
    const nested = (depth) => readAll(SAMPLES.gpx.replace('</gpx>', '<a>'.repeat(depth - 1)));
    expect((await nested(32)).tMs).toHaveLength(3);
    await expect(nested(33)).rejects.toThrow('more than 32 deep');
  });
});
