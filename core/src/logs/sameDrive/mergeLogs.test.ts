import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { DRIVE_UTC_MS, ecuLog, gpxLog, loggerLog, placeAt, speedAt } from '../testing/drive.ts';
import { importTexts } from '../testing/logs.ts';
import { fitInWords } from './fitReport.ts';

const ONE_SAMPLE_MS = 50;

async function worstMissMs({ sessions, session }, driveStartMs = 0) {
  const [{ tMs, values }] = await sessions.traces(session.id, ['Mark']);
  return values.reduce((worst, trueMs, row) => Math.max(worst, Math.abs(tMs[row] + driveStartMs - trueMs)), 0);
}

test('an ECU’s file that starts 37.3 s later is lined up by speed, and the laps stay the logger’s', async () => {
  const [alone, merged] = [await importTexts(loggerLog()), await importTexts(ecuLog(), loggerLog())];
  expect(await worstMissMs(merged)).toBeLessThan(ONE_SAMPLE_MS / 5);
  expect(merged.session).toMatchObject({ startedUtcMs: DRIVE_UTC_MS, endMs: 240_000 });
  expect(merged.channels.map(({ name }) => name)).toEqual(expect.arrayContaining(['Speed', 'Speed (file 2)', 'Mark']));
  expect(alone.laps.length).toBeGreaterThan(3);
  expect(merged.laps.map(({ timeMs }) => timeMs)).toEqual(alone.laps.map(({ timeMs }) => timeMs));
  expect(fitInWords(merged.fits[0])).toMatch(
    /^rc_0.log starts 37\.(30|29)\d s after rc_1.log. Lined up over 3:1\d by Speed, 99/,
  );
});

test('one that starts first begins the session, and dates it', async () => {
  const merged = await importTexts(loggerLog({ fromMs: 37_300 }), ecuLog({ fromMs: 0 }));
  expect(await worstMissMs(merged)).toBeLessThan(ONE_SAMPLE_MS / 5);
  expect(Math.abs(merged.session.startedUtcMs - DRIVE_UTC_MS)).toBeLessThan(ONE_SAMPLE_MS / 5);
});

test('a clock that gains 0.18 s in half an hour is followed', async () => {
  const toMs = 1_800_000;
  expect(await worstMissMs(await importTexts(loggerLog({ toMs }), ecuLog({ toMs, drift: 1e-4 })))).toBeLessThan(
    ONE_SAMPLE_MS / 2,
  );
});

test('one ECU file spans two of the logger’s, and covers the gap between them', async () => {
  const merged = await importTexts(loggerLog({ toMs: 110_000 }), loggerLog({ fromMs: 130_000 }), ecuLog());
  expect(await worstMissMs(merged)).toBeLessThan(ONE_SAMPLE_MS / 2);
  expect(merged.gaps).toEqual([]);
});

test('satellite time lines up a second receiver, and the session has one position', async () => {
  const { fits, channels } = await importTexts(gpxLog(), loggerLog());
  expect(fits).toMatchObject([{ name: 'rc_0.log', offsetMs: 37_300, by: undefined, isSameLogger: false }]);
  expect(channels.filter(({ name }) => name.startsWith('Latitude'))).toHaveLength(1);
});

test('two files of one logger fill each other, and no sample is doubled', async () => {
  const heard = loggerLog({ isHeard: (tMs) => tMs < 50_000 || tMs > 70_000 });
  const { fits, sessions, session, channels } = await importTexts(
    heard,
    loggerLog({ fromMs: 37_300, toMs: 100_000, stepMs: 20 }),
  );
  expect(fits).toMatchObject([{ isSameLogger: true }]);
  expect(channels).toHaveLength(6);
  expect(await sessions.rowCount(session.id)).toBe(373 + (62_700 / 20 + 1) + 1400);
});

test.each([
  ['another drive on the same track', ecuLog({ seed: 3 })],
  ['a car that ran two seconds behind', gpxLog({ behindMs: 2000, seed: 3 })],
  ['a steady speed', ecuLog({ speed: () => 30 })],
  ['twenty seconds', ecuLog({ toMs: 57_300 })],
])('%s is no fit, and goes after', async (_, other) => {
  const { fits, session } = await importTexts(loggerLog(), other);
  expect(fits).toEqual([]);
  expect(session.endMs).toBeGreaterThan(255_000);
});

test('laps that are all the same fit in many places, so in none', async () => {
  const speed = (tMs) => 30 + 9 * Math.sin(tMs / 2000);
  const other = ecuLog({ speed, fromMs: 0, toMs: 300_000 }).replace('Mark', 'Interval');
  expect((await importTexts(ecuLog({ speed }), other)).fits).toEqual([]);
});

test('satellites date the session, though a file on local time leads', async () => {
  const rows = range(0, 240_000, 50).map((tMs) => {
    const { lat, lon } = placeAt(tMs);
    const localTime = new Date(DRIVE_UTC_MS + 9 * 3_600_000 + tMs).toISOString().slice(0, -1);
    return [localTime, lat.toFixed(7), lon.toFixed(7), speedAt(tMs).toFixed(2), ...range(8)].join();
  });
  const merged = await importTexts(
    ['Time,Latitude,Longitude,Speed (m/s),A,B,C,D,E,F,G,H', ...rows, ''].join('\n'),
    loggerLog(),
  );
  expect(merged.fits).toMatchObject([{ name: 'rc_1.log' }]);
  expect(Math.abs(merged.session.startedUtcMs - DRIVE_UTC_MS)).toBeLessThan(ONE_SAMPLE_MS);
});
