import { range } from 'es-toolkit';
import { expect, test, vi } from 'vitest';
import { Cancelled } from '../base/errors.ts';
import { formatLapTime } from '../channels/numbers.ts';
import { findImported, importLogs } from './importLogs.ts';
import { ldxFile, smallLd, videoBytes } from './native/testing/files.ts';
import { refuseNonLog } from './openLog.ts';
import { ecuLog, loggerLog } from './testing/drive.ts';
import {
  CIRCLE_LAP_MS,
  circleLog,
  fileOf,
  freshStorage,
  importTexts,
  importWith,
  placeOnCircle,
} from './testing/logs.ts';

const logOf = (names, rows) =>
  `${names.map((name) => `"${name}"|""|0|0|1`)}\n${rows.map((cells) => `${cells}\n`).join('')}`;
const timesOf = (laps) => laps.map(({ timeMs }) => timeMs);

async function rowsLeftIn({ database }) {
  const tables = ['sessions', 'channel_lists', "entries WHERE kind != 'cars'", 'chunks', 'tail_chunks', 'documents'];
  return (await Promise.all(tables.map((table) => database.all(`SELECT 1 FROM ${table}`)))).flat();
}

test('away from any listed track, laps are timed at the line that the lap column implies', async () => {
  const { laps, timedTrack, sessions } = await importTexts(circleLog());
  expect(timedTrack.source).toBe('file');
  expect(laps.map(({ endMs }) => endMs)).toEqual([45_000, 85_000, 125_000].map((ms) => expect.closeTo(ms, -1)));
  expect(await sessions.list()).toMatchObject([
    {
      fileName: 'rc_0.log',
      lapCount: 3,
      courses: [{ bests: [{ timeMs: CIRCLE_LAP_MS }] }],
      startedUtcMs: Date.UTC(2026, 5, 21, 12),
    },
  ]);
});

test('without GPS, a sparse log whose lap columns are blank for a minute shows every lap and skips no row', async () => {
  const rows = range(0, 340_000, 200).map((tMs) => {
    const count = Math.floor(tMs / 106_800);
    const hasLapCells = tMs > 60_000 && tMs % 1000 === 0;
    return [tMs, tMs % 5000 ? '' : 90, ...(hasLapCells ? [count, count && 1.78] : ['', ''])];
  });
  const { laps, files } = await importTexts(logOf(['Interval', 'Coolant', 'LapCount', 'LapTime'], rows));
  expect(timesOf(laps).map((ms) => formatLapTime(ms))).toEqual(['1:46.800', '1:46.800', '1:46.800']);
  expect(files[0]).toMatchObject({ rows: 1700, skippedRows: 0 });
});

test.for([
  ['a file cut at the line has whole first and last laps', [60, 62, 59], 1, [60_000, 62_000, 58_000]],
  ['a short first or last stretch is no lap', [20, 62, 61, 30], 1, [62_000, 61_000]],
  ['lap 0 is the way out', [60, 62, 30], 0, [62_000]],
])('by a Lap column, %s', async ([, seconds, firstLap, expected]) => {
  const rows = seconds
    .flatMap((length, index) => Array(length).fill(firstLap + index))
    .map((lap, row) => `${row},${lap}\n`);
  expect(timesOf((await importTexts(`Time (s),Lap\n${rows.join('')}`)).laps)).toEqual(expected);
});

test('a log at 0,0 opens with no track and no laps', async () => {
  const { session } = await importTexts(
    logOf(
      ['Interval', 'Latitude', 'Longitude'],
      range(50).map((row) => [row * 100, 0, 0]),
    ),
  );
  expect(session).toMatchObject({ trackName: null, lapCount: 0, endMs: 4900 });
});

test('logs with other channels and restarted clocks join by date, and absent values stay empty', async () => {
  const noon = Date.UTC(2026, 5, 21, 12);
  const part = (name, afterMs) =>
    logOf(
      ['Interval', 'Utc', name],
      [
        [50, 0, 1],
        [150, noon + afterMs + 100, 2],
      ],
    );
  const { sessions, session, gaps, files, copies, exportAs } = await importTexts(
    part('Fuel', 90_000),
    part('RPM', 0),
    part('Oil', 20_000),
    part('RPM', 0),
  );
  const traces = await sessions.traces(session.id, ['RPM', 'Oil', 'Fuel']);
  expect(traces.map(({ tMs }) => [...tMs])).toEqual([
    [0, 100],
    [20_000, 20_100],
    [90_000, 90_100],
  ]);
  expect(files.map(({ name }) => name)).toEqual(['rc_1.log', 'rc_2.log', 'rc_0.log']);
  expect(copies).toEqual(['rc_3.log']);
  expect(gaps[1]).toEqual({ fromMs: 20_100, toMs: 90_000, cause: 'betweenFiles' });
  expect((await exportAs('racecapture')).split('\n')[3]).toBe('20050,0,,1,');
});

test('logs with no date join in the order of their numbers', async () => {
  const part = (number) => fileOf(logOf(['Interval', 'Part'], [[0, number]]), `rc_${number}.log`);
  const { sessions, session } = await importTexts(part(10), part(9));
  expect([...(await sessions.traces(session.id, ['Part']))[0].values]).toEqual([9, 10]);
});

test('a 4 MB import shows progress, and cancelling it leaves nothing behind', async () => {
  const [storage, controller, shown] = [await freshStorage(), new AbortController(), []];
  function onProgress(fraction) {
    shown.push(fraction);
    if (fraction > 0.5) controller.abort();
  }
  const importing = importLogs(storage, [fileOf(circleLog({ laps: 190 }))], { signal: controller.signal, onProgress });
  await expect(importing).rejects.toThrow(Cancelled);
  expect(new Set(shown).size).toBeGreaterThan(4);
  expect(shown).toEqual(shown.toSorted());
  expect(await rowsLeftIn(storage)).toEqual([]);
});

test('a join that fails on its last file leaves nothing behind', async () => {
  const storage = await freshStorage();
  await expect(importLogs(storage, [fileOf(circleLog()), fileOf('', 'rc_2.log')])).rejects.toThrow(/rc_2.log.*empty/);
  expect(await rowsLeftIn(storage)).toEqual([]);
});

test('nor does an import that fails far into its file, once samples have been stored', async () => {
  const storage = await freshStorage();
  const append = vi.spyOn(storage.sessions, 'append');
  const twoLogsInOne =
    circleLog({ laps: 100, startedUtcMs: Date.UTC(2026, 5, 21, 13) }) + circleLog().replace('Speed', 'Oil');
  const importing = importLogs(storage, [fileOf(twoLogsInOne)]);
  await expect(importing).rejects.toThrow('starts another log');
  expect(append).toHaveResolved();
  expect(await rowsLeftIn(storage)).toEqual([]);
});

test('a file is known again under another name, until its session is deleted', async () => {
  const storage = await importTexts(circleLog());
  const renamed = fileOf(circleLog(), 'copy.csv');
  expect((await findImported(storage, renamed)).id).toBe(storage.session.id);
  expect(await findImported(storage, fileOf(circleLog({ laps: 4 })))).toBeUndefined();
  await storage.sessions.remove(storage.session.id);
  expect(await findImported(storage, renamed)).toBeUndefined();
});

test('every value of a log of many blocks is stored, though its precision grows midway', async () => {
  const oil = range(40_000).map((row) => (row % 3 === 0 ? '' : row < 20_000 ? row : row / 8));
  const { sessions, session } = await importTexts(
    logOf(
      ['Interval', 'Oil'],
      oil.map((value, row) => [row, value]),
    ),
  );
  const [{ channel, values }] = await sessions.traces(session.id, ['Oil']);
  expect(values.join()).toBe(oil.filter((value) => value !== '').join());
  expect(channel.precision).toBe(3);
});

test('a MoTeC log that came alone is new once it brings its .ldx', async () => {
  const alone = fileOf(smallLd(), 'run.ld');
  const paired = { ...alone, companion: fileOf(ldxFile(1, 2), 'run.ldx') };
  const storage = await importTexts(alone);
  expect(await findImported(storage, paired)).toBeUndefined();
  const { session } = await importWith({ storage }, paired);
  for (const file of [paired, alone]) expect((await findImported(storage, file)).id).toBe(session.id);
});

test('a join shows progress while it lines the files up, and never goes back', async () => {
  const storage = await freshStorage();
  const append = vi.spyOn(storage.sessions, 'append');
  const [all, early] = [[], []];
  const onProgress = (fraction) =>
    [all, append.mock.calls.length === 0 ? early : []].map((list) => list.push(fraction));
  await importWith({ storage, onProgress }, loggerLog(), ecuLog());
  expect(early.filter((fraction) => fraction > 0 && fraction < 0.3).length).toBeGreaterThan(1);
  expect(all).toEqual(all.toSorted((a, b) => a - b));
});

test('a quick look refuses what is no log, and lets an unclear table through to its question', async () => {
  const refused = [
    ['Bring fuel, and tyres.', 'not a log'],
    [ldxFile(1, 2), 'only lap markers'],
    [await videoBytes({ handler: 'avc1' }), 'no GoPro telemetry'],
  ];
  for (const [content, words] of refused) await expect(refuseNonLog(fileOf(content))).rejects.toThrow(words);
  const unclear = `Time,RPM\n${range(500)
    .map((row) => `${10 * row},${900 + row}\n`)
    .join('')}`;
  for (const content of [unclear, circleLog(), smallLd(), await videoBytes()])
    await expect(refuseNonLog(fileOf(content))).resolves.toBeUndefined();
});

test('RaceChrono’s split traps are the sectors, whatever they are called and wherever the log begins', async () => {
  const traps = { 5000: 'Línea', 13_000: 'Hairpin', 35_000: 'Bridge' };
  const rows = range(20_000, 170_000, 100).map((tMs) => {
    const { lat, lon } = placeOnCircle(tMs, { lat: 20, lon: -40 });
    const lap = Math.floor((tMs - 5000) / CIRCLE_LAP_MS) || '';
    const trap = tMs === 60_000 ? 'Met once' : (traps[tMs % CIRCLE_LAP_MS] ?? '');
    return [1782043200 + tMs / 1000, 0, lap, trap, 31.416, lat.toFixed(7), lon.toFixed(7)].join();
  });
  const header = 'Time (s),Session fragment #,Lap #,Trap name,Speed (m/s),Latitude (deg),Longitude (deg)';
  const { laps } = await importTexts([header, ...rows, ''].join('\n'));
  expect(laps.map(({ sectorMs }) => sectorMs)).toEqual(
    range(3).map(() => [8000, 22_000, 10_000].map((ms) => expect.closeTo(ms, -2))),
  );
});
