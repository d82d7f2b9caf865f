import { range } from 'es-toolkit';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { importTexts, placeOnCircle, readAll } from '../testing/logs.ts';
import { TimeQuestion } from './timeChoice.ts';

const CENTRE = { lat: 20, lon: -40 };
/** That of the test circle. */
const KMH = 113.1;

/** 20 s of driving, perhaps after standing still. `clock` gives the cells that come before the position. */
function driveLog(header, clock, { stepMs = 100, parkedMs = 0, hasSpeed = true } = {}) {
  const rows = range(0, parkedMs + 20_001, stepMs).map((tMs) => {
    const { lat, lon } = placeOnCircle(Math.max(0, tMs - parkedMs), CENTRE);
    return [clock(tMs), lat.toFixed(7), lon.toFixed(7), ...(hasSpeed ? [tMs < parkedMs ? 0 : KMH] : [])];
  });
  return `${header},Latitude,Longitude${hasSpeed ? ',Speed (km/h)' : ''}\n${rows.join('\n')}\n`;
}

const benchLog = (header, clock) =>
  `${header},RPM\n${range(21)
    .map((row) => `${clock(row)},${900 + (row % 3)}\n`)
    .join('')}`;
const lengthOf = async (text, choice?) => (await readAll(text, undefined, choice)).tMs.at(-1);

test('whatever a clock counts and its header says, a drive has its true length or is asked about', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom('Time', 'Time (s)', 'Time (ms)', 'time_us', 'Counter', 'xtime [s]'),
      fc.constantFrom(1000, 1, 0.001),
      fc.constantFrom(20, 100, 1000),
      fc.boolean(),
      async (header, unitMs, stepMs, hasSpeed) => {
        const outcome = await lengthOf(driveLog(header, (tMs) => tMs / unitMs, { stepMs, hasSpeed })).catch((e) => e);
        if (hasSpeed || !(outcome instanceof TimeQuestion)) expect(outcome).toBe(20_000);
      },
    ),
    { numRuns: 50 },
  ));

test('a unit that speed and positions overrule is told of, and leaves its channel', async () => {
  const { remarks, channels } = await readAll(driveLog('Time (s)', (tMs) => tMs));
  expect(remarks).toEqual(['Time is read from "Time" in milliseconds, as its speed and positions show.']);
  expect(channels[0].units).toBe('milliseconds');
});

test('a wrong unit that shows only late in the file is asked about', async () => {
  const text = driveLog('Time (s)', (tMs) => tMs, { stepMs: 10, parkedMs: 30_000 });
  await expect(readAll(text)).rejects.toThrow('seemed to be in seconds, which its positions belie');
  expect(await lengthOf(text, { unit: 'ms' })).toBe(50_000);
});

test('of columns with no telling name, the time is the one that keeps pace with the car', async () => {
  expect(await lengthOf(driveLog('Record,Metres,x', (tMs) => [tMs / 100, (tMs * KMH) / 3600, tMs]))).toBe(20_000);
});

test.for([
  ['Time', (row) => row / 10, 2000],
  ['Time', (row) => row * 50, 1000],
  ['Time', (row) => (row * 16.667).toFixed(3), 333],
  ['Time', (row) => row.toFixed(1), 20_000],
  ['Time', (row) => 1_700_000_000 + row * 20_000, 400],
  ['Lap time (s),Time (s)', (row) => [row / 2, row / 2 + 100], 10_000],
  ['Time (s),Session time (s)', (row) => [(row % 10) / 4, row / 2], 10_000],
  ['T,Logged (ms)', (row) => [80 + (row % 2), row * 50], 1000],
])('%s needs no question: case %#', async ([header, clock, lengthMs]) => {
  expect(await lengthOf(benchLog(header, clock))).toBe(lengthMs);
});

test.for([
  ['Time', (row) => row, /seconds or milliseconds/, { unit: 'ms' }, 20],
  ['Time', (row) => row * 5000, /milliseconds or microseconds/, { unit: 'us' }, 100],
  ['Time (s)', (row) => row * 100, /said to be in seconds/, { unit: 'ms' }, 2000],
  ['Record,Ticks', (row) => [row, row * 5], /no time column/, { column: 'ticks', unit: 'hundredths' }, 1000],
])('%s is asked about, and then read as answered: case %#', async ([header, clock, reason, choice, lengthMs]) => {
  const text = benchLog(header, clock);
  const { table } = await readAll(text).catch((error) => error);
  expect([table.reason, table.firstRows.length]).toEqual([expect.stringMatching(reason), 5]);
  expect(await lengthOf(text, choice)).toBe(lengthMs);
});

test('a unit alone does not choose between two counters, and a column must exist', async () => {
  const text = benchLog('Record,Ticks', (row) => [row, row * 5]);
  await expect(lengthOf(text, { unit: 'ms' })).rejects.toThrow('Several of its columns');
  await expect(lengthOf(text, { column: 'Clock' })).rejects.toThrow('no column "Clock"');
});

const AT_TWO = new Date(2026, 7, 9, 14).getTime();
const elapsed = benchLog('Time (s)', (row) => row);

test.for([
  ['a title', `Logged on Aug 9, 2026 at 2:00 PM\n${elapsed}`, AT_TWO],
  ['a title split into cells', `"9 août";"2026";"14:00"\n${elapsed.replaceAll(',', ';')}`, AT_TWO],
  ['two lines', `Version,1.10.2020\nDate,09.08.2026\nTime,14:00:00\n\n${elapsed}`, AT_TWO],
  ['a comment with a zone', `# Start: 2026-08-09T16:00:00+02:00\n${elapsed}`, Date.UTC(2026, 7, 9, 14)],
  ['a title and a clock', `2026-08-09\n${benchLog('Time', (row) => `14:00:${10 + row}`)}`, AT_TWO + 10_000],
  ['two columns', benchLog('Time (s),Datum,Uhr', (row) => [row, '09.08.2026', `14:00:${10 + row}`]), AT_TWO + 10_000],
  ['each row', benchLog('Time', (row) => `09-dez.-2026 14:00:${10 + row}`), new Date(2026, 11, 9, 14, 0, 10).getTime()],
  ['Java’s way', benchLog('At', (row) => `Sun Aug 09 10:00:${10 + row} EDT 2026`), Date.UTC(2026, 7, 9, 14, 0, 10)],
  ['only a note of its export', `Exported 2026-08-09\n${elapsed}`, undefined],
])('a date in %s', async ([, text, startedUtcMs]) => {
  expect(await readAll(text)).toMatchObject({ startedUtcMs, skippedRows: 0 });
});

test('a logger that restarts in the paddock still leaves a gap', async () => {
  const text = driveLog('Lap,Time (s)', (tMs) => [0, (tMs % 30_000) / 1000], { parkedMs: 35_000 });
  expect((await readAll(text)).gaps).toMatchObject([{ cause: 'loggerRestart' }]);
});

test('one odd cell is empty and told of, and a row with two is skipped', async () => {
  const { values, remarks, firstSkipped } = await readAll('Time (s),A,B\n0,1,2\n1,err,3\n2,∞,-inf\n3,x,y\n4,5,6\n');
  expect(values).toMatchObject({ A: [1, null, null, 5], B: [2, 3, null, 6] });
  expect(remarks).toEqual(['1 cell left empty for holding no number: "err" under A on line 3.']);
  expect(firstSkipped).toMatchObject([{ line: 5 }]);
});

test('TrackAddict’s fixes are timed from before their delay', async () => {
  const rows = range(0, 130_001, 100).map((tMs) => {
    const delayMs = tMs < 60_000 ? 200 : 650;
    const { lat, lon } = placeOnCircle(tMs - delayMs, CENTRE);
    return [tMs / 1000, Number(tMs % 1000 === 0), delayMs / 1000, lat.toFixed(7), lon.toFixed(7), KMH];
  });
  const { lat, lon } = placeOnCircle(5000, CENTRE);
  const header = `# End Point: ${lat}, ${lon}  @ 90.00 deg\nTime,GPS_Update,GPS_Delay,Latitude,Longitude,Speed (Km/h)`;
  const { laps } = await importTexts(`${header}\n${rows.join('\n')}\n`);
  expect(laps.map(({ endMs }) => endMs)).toEqual([45_000, 85_000, 125_000].map((ms) => expect.closeTo(ms, -1)));
});
