import { range } from 'es-toolkit';
import * as fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { driveThrough, lineAt } from '../timing/testing/drives.ts';
import { distanceM } from '../tracks/geo.ts';
import {
  CIRCLE_LAP_MS,
  circleLog,
  exportedFiles,
  importTexts,
  importWith,
  placeOnCircle,
  readAll,
} from './testing/logs.ts';

const quoted = (text) => `"${text.replaceAll('"', '""')}"`;
const words = fc.stringMatching(/^[A-Za-z=+@°é-][\w ,;|"()%=/-]{0,8}[\w)%]$/);
const logs = fc.integer({ min: 1, max: 80 }).chain((length) => {
  const column = (cell) => fc.array(cell, { minLength: length, maxLength: length });
  const cells = column(fc.oneof(fc.constant(''), fc.stringMatching(/^-?\d{1,8}(\.\d{1,6})?$/)));
  return fc
    .tuple(column(fc.nat(5000)), fc.array(fc.tuple(words, words, cells), { minLength: 1, maxLength: 6 }))
    .map(([steps, channels]) => {
      const header = [
        '"Interval"|"ms"|0|0|1',
        ...channels.map(([name, units]) => `${quoted(name)}|${quoted(units)}|-1.5|100|25`),
      ];
      let tMs = 0;
      return [header, ...steps.map((step, row) => [(tMs += step), ...channels.map(([, , values]) => values[row])])]
        .map((row) => `${row}\n`)
        .join('');
    });
});

test('any RaceCapture log comes back from our export with the same rows, values and channels', () =>
  fc.assert(
    fc.asyncProperty(logs, async (text) => {
      const { exportAs } = await importTexts(text);
      expect(await readAll(await exportAs('racecapture'))).toEqual(await readAll(text));
    }),
  ));

test.for(['racecapture', 'csv', 'vbo', 'gpx'])(
  'our %s export imports with the same rows, date and laps',
  async (kind) => {
    const first = await importTexts(circleLog());
    const again = await importTexts(await first.exportAs(kind));
    const onceMore = await importTexts(await again.exportAs('racecapture'));
    for (const { files, session, laps } of [again, onceMore]) {
      expect([files[0].rows, files[0].skippedRows, session.startedUtcMs]).toEqual([1300, 0, Date.UTC(2026, 5, 21, 12)]);
      expect(laps.map(({ timeMs }) => timeMs)).toEqual(Array(3).fill(CIRCLE_LAP_MS));
      expect(laps).toMatchObject(first.laps.map(({ timeMs, endMs }) => ({ timeMs, endMs: expect.closeTo(endMs, -1) })));
    }
  },
);

test.for(['racecapture', 'csv'])('lines set by hand come back from our %s export, and as no channel', async (kind) => {
  const [startFinish, split, finish] = [
    [15_000, 180],
    [20_000, 225],
    [40_000, 45],
  ].map(([tMs, headingDeg]) => ({ ...placeOnCircle(tMs, { lat: 20, lon: -40 }), headingDeg }));
  const first = await importWith({ lines: { startFinish, sectors: [split], finish } }, circleLog({ laps: 1 }));
  const { laps, channels } = await importTexts(await first.exportAs(kind));
  expect(laps).toMatchObject([{ endMs: 40_000, timeMs: 25_000, sectorMs: [5000, 20_000] }]);
  expect(channels.at(-1).name).toBe('CurrentLap');
});

test('values are written at the channel’s precision', async () => {
  const { exportAs } = await importTexts('Interval,Oil (bar),Id\n0,3,3735928559\n40,-0.05,\n80,-0.0,1\n');
  expect(await exportAs('csv')).toBe(
    '"Time (s)","Interval","Oil (bar)","Id"\n0.000,0,3.00,3735928559\n0.040,40,-0.05,\n0.080,80,0.00,1\n',
  );
});

test.for(['racecapture', 'csv'])('in %s, a name like a formula stays text and comes back as it was', async (kind) => {
  const { exportAs } = await importTexts('"Interval"|"ms"|0|0|1,"=1+1"|"x,@SUM"|0|0|1\n0,1\n');
  const exported = await exportAs(kind);
  for (const cell of exported.split('\n')[0].split(',')) expect(cell).not.toMatch(/^"?[=+@-]/);
  expect((await readAll(exported)).channels.at(-1)).toMatchObject({ name: '=1+1', units: 'x,@SUM' });
});

test.for([
  [20, 40],
  [20, -40],
  [-20, 40],
  [-20, -40],
])('another parser reads our VBO at %d, %d to 0.1 m, across midnight', async ([lat, lon]) => {
  const { exportAs } = await importTexts(
    circleLog({ laps: 1, centre: { lat, lon }, startedUtcMs: Date.UTC(2026, 11, 31, 23, 59, 50) }),
  );
  const text = await exportAs('vbo');
  const table = text.split('[column names]')[1].replace('[data]', '');
  const { data, errors } = Papa.parse(table.trim(), { delimiter: ' ', header: true, skipEmptyLines: true });
  const missesM = data.map((row, index) =>
    distanceM({ lat: row.lat / 60, lon: row.long / -60 }, placeOnCircle(index * 100, { lat, lon })),
  );
  expect([errors, data.length]).toEqual([[], 500]);
  expect(Math.max(...missesM)).toBeLessThan(0.1);
  expect([data[99].time, data[100].time]).toEqual(['235959.900', '000000.000']);
  expect(text).toMatch(/^File created on 31\/12\/2026 at 23:59:50/);
  expect((await readAll(text)).tMs.at(-1)).toBe(49_900);
});

test('chosen laps are exported with three seconds to spare, and time again as they did', async () => {
  const { exportAs } = await importTexts(circleLog({ laps: 4 }));
  const { laps, session } = await importTexts(await exportAs('racecapture', [2, 3]));
  expect(laps.map(({ timeMs }) => timeMs)).toEqual([CIRCLE_LAP_MS, CIRCLE_LAP_MS]);
  expect(session.endMs).toBeCloseTo(86_000, -3);
});

const SAMPLE_KINDS = ['racecapture', 'csv', 'vbo', 'gpx'];
const timesOf = ({ laps }) => laps.map(({ timeMs }) => timeMs);

test.for(SAMPLE_KINDS)('in %s, the hole between two chosen laps is no third lap', async (kind) => {
  const { exportAs } = await importTexts(circleLog({ laps: 6 }));
  for (const second of [4, 5]) {
    expect(timesOf(await importTexts(await exportAs(kind, [2, second])))).toEqual([CIRCLE_LAP_MS, CIRCLE_LAP_MS]);
  }
});

/** A row a second and no GPS. Lap 1 takes 61 s, and each after it a second more. */
function countedLog() {
  const endsS = [61, 123, 186, 250, 315, 381];
  const rows = range(400).map((seconds) => {
    const count = endsS.filter((endS) => endS <= seconds).length;
    return [1000 * seconds, count, count && 60 + count];
  });
  return `${['"Interval"|"ms"|0|0|1,"LapCount"|""|0|0|1,"LapTime"|"s"|0|0|1', ...rows].join('\n')}\n`;
}

test('without GPS, chosen laps come back alone, and parts with every lap', async () => {
  const first = await importTexts(countedLog());
  expect(timesOf(await importTexts(await first.exportAs('racecapture', [2, 5])))).toEqual([62_000, 65_000]);
  expect(timesOf(await importTexts(await first.exportAs('csv', [2, 4])))).toEqual([62_000, 64_000]);
  const [header, ...rows] = countedLog().split(/(?<=\n)/);
  const parts = [rows.slice(0, 184), rows.slice(184)].map((part) => header + part.join(''));
  expect(timesOf(await importTexts(...parts))).toEqual([61_000, 62_000, 63_000, 64_000, 65_000, 66_000]);
});

/** Its logger's clock runs 1% slow. */
const driftingLog = (laps) => circleLog({ laps }).replace(/^\d+/gm, (interval) => Math.round(0.99 * interval));

test.for(SAMPLE_KINDS)('%s comes in parts within the limit, which join into the same session', async (kind) => {
  const first = await importTexts(driftingLog(30));
  const whole = await first.exportAs(kind);
  const mostBytes = 0.45 * whole.length;
  const parts = await exportedFiles(first, { kind, mostBytes });
  expect(parts.length).toBeGreaterThan(2);
  expect(Math.max(...parts.map(({ sizeBytes }) => sizeBytes))).toBeLessThanOrEqual(mostBytes);
  expect(parts[1].name).toBe(parts[0].name.replace('.', '_part2.'));

  const [joined, inOne] = [await importTexts(...parts.toReversed()), await importTexts(whole)];
  expect(joined.gaps).toEqual([]);
  expect(timesOf(joined).slice(1)).toEqual(Array(29).fill(expect.closeTo(CIRCLE_LAP_MS, -1.5)));
  expect((await joined.exportAs('csv')) === (await inOne.exportAs('csv'))).toBe(true);
});

test.for(SAMPLE_KINDS)('a run that was timed from its launch is so again from our %s export', async (kind) => {
  const rows = driveThrough([
    [0, -4, 4, 5],
    [0, 440, 10],
  ]);
  const log = [
    'Interval,Latitude,Longitude,Speed (m/s)',
    ...rows.map(({ tMs, lat, lon, mps }) => [tMs, lat.toFixed(8), lon.toFixed(8), mps]),
  ];
  const lines = { startFinish: lineAt(0, 0, 0), finish: lineAt(0, 400, 0) };
  for (const [clockStart, timeMs] of Object.entries({ launch: 40_400, beam: 40_000 })) {
    const { exportAs } = await importWith({ lines: { ...lines, clockStart } }, log.join('\n'));
    expect(timesOf(await importTexts(await exportAs(kind)))).toEqual([expect.closeTo(timeMs, -2.5)]);
  }
});

test('a table of laps is refused as no log, however short, and after a spreadsheet has saved it', async () => {
  const { exportAs } = await importTexts(circleLog());
  const table = await exportAs('laps');
  for (const text of [
    table,
    await exportAs('laps', [2]),
    table.replaceAll(',', ';'),
    'Lap,Time\n1,1:02.5\n2,1:03.1\n',
  ]) {
    await expect(importTexts(text)).rejects.toThrow('It is a table of laps, not a log');
  }
  expect((await readAll('Lap,Time,RPM\n1,0.0,900\n1,0.1,950\n2,0.2,990\n')).tMs).toEqual([0, 100, 200]);
});

test('the lap table has a row for each chosen lap', async () => {
  const { exportAs } = await importTexts(circleLog());
  const { data } = Papa.parse(await exportAs('laps', [2]), { header: true, skipEmptyLines: true });
  expect(data).toMatchObject([{ Lap: '2', Time: '0:40.000', 'Time (s)': '40.000' }]);
});

test.for(['vbo', 'gpx'])('%s is refused for a session that never had a fix', async (kind) => {
  const { exportAs } = await importTexts('Time (s),Latitude,Longitude\n0,0,0\n1,0,0\n');
  await expect(exportAs(kind)).rejects.toThrow('no GPS positions');
});
