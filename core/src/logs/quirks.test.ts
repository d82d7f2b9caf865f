import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { channelThatMeans } from '../channels/meanings.ts';
import { fileOf, importTexts, readAll } from './testing/logs.ts';

// Each file has the shape and the quirk of a log that a racer published, with invented values.
const bytesOf = (name) => readFileSync(new URL(`testing/quirks/${name}`, import.meta.url));
const imported = (name, change = undefined) => importTexts(fileOf(change?.(`${bytesOf(name)}`) ?? bytesOf(name), name));
const near = (...timesMs) => timesMs.map((ms) => expect.closeTo(ms, -2));
const timesOf = ({ laps }) => laps.map(({ timeMs }) => timeMs);

test.for([
  ['as it is', (text) => text],
  ['with no column of laps', (text) => text.replace(/^[^,]*,/gm, '')],
  ['with no positions', (text) => text.replace(/,[^,]*,[^,]*,[^,]*$/gm, '')],
])('a clock that restarts each lap runs on, %s', async ([, change]) => {
  const tesla = await imported('tesla-clock-restarts-each-lap.csv', change);
  expect([tesla.session.endMs, tesla.gaps, timesOf(tesla)]).toEqual([105_000, [], near(31_000, 30_000, 32_000)]);
});

test('an out lap in which the clock stands at zero is skipped, and costs no lap', async () => {
  const tesla = await imported('tesla-clock-restarts-each-lap.csv', (text) => text.replace(/^0,\d+,/gm, '0,0,'));
  expect([tesla.files[0].skippedRows, timesOf(tesla)]).toEqual([29, near(31_000, 30_000, 32_000)]);
});

test('a column that times the lap under way tells where laps begin', async () => {
  const porsche = await imported('porsche-laptime-only.csv');
  expect([porsche.laps[0].startMs, ...timesOf(porsche)]).toEqual(near(6000, 31_000, 30_000));
});

test('RaceBox’s heights are in feet beside speeds in mph', async () => {
  const { exportAs } = await imported('racebox-feet.csv');
  expect(Number(/<ele>(.*?)</.exec(await exportAs('gpx'))[1])).toBeCloseTo(700, 1);
});

test('a phone’s position that lags and catches up, far from the line, spoils no lap', async () => {
  const { laps } = await imported('trackaddict-phone-catch-up.csv');
  expect(laps[1]).toMatchObject({ timeMs: 40_000, isBest: true, tags: [] });
});

test('the same leap with no lag before it leaves the lap estimated', async () => {
  const withoutLag = (text) => text.replace(/^(6[0-4]\.000,.*),56\.5$/gm, '$1,31.0');
  expect((await imported('trackaddict-phone-catch-up.csv', withoutLag)).laps[1].tags).toEqual(['estimated']);
});

test('a run is timed from its start trap to its finish trap', async () => {
  expect(timesOf(await imported('racechrono-autocross-run.csv'))).toEqual([30_935]);
});

test.for(['torque-infinity.csv', 'torque-portuguese-month.csv'])('%s is whole, and dated in UTC', async (name) => {
  const { files, laps, session } = await imported(name);
  expect([files[0].rows, laps[1].isBest, session.startedUtcMs]).toEqual([106, true, Date.UTC(2026, 7, 9, 14)]);
});

test('the top bits of a VBO’s satellites are flags', async () => {
  expect(new Set((await readAll(bytesOf('vbo-satellite-flag-bits.vbo'))).values.sats)).toEqual(new Set([12]));
});

test.for(['bosch-windarab-xtime.txt', 'obd-utf16.csv', 'haltech-nsp.csv'])('%s gives 10 s of revs', async (name) => {
  const { tMs, channels, values } = await readAll(bytesOf(name), 33);
  const rpm = values[channelThatMeans(channels, 'rpm').name];
  expect([tMs.length, tMs.at(-1), rpm[0], rpm.at(-1)]).toEqual([101, 10_000, 2000, 6000]);
});
