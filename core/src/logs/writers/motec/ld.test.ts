import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { withCompanions } from '../../companions.ts';
import { exportSession } from '../../exportSession.ts';
import { CIRCLE_LAP_MS, circleLog, fileOf, importTexts, importWith, placeOnCircle } from '../../testing/logs.ts';

const exported = (session, choice = {}) =>
  Array.fromAsync(
    exportSession({ ...session, carName: 'Miata' }, { kind: 'ld', ...choice }, session),
    async ({ name, content }) => fileOf(Buffer.concat(await Array.fromAsync(content)), name),
  );

const again = async (session, choice?) => importTexts(...withCompanions(await exported(session, choice)));
const tracesOf = ({ sessions, session }, ...names) => sessions.traces(session.id, names);
const timesOf = ({ laps }) => laps.map(({ timeMs }) => timeMs);
const INTERVAL = '"Interval"|"ms"|0|0|1';
const csvOf = (header, rows) => `${header}\n${rows.map((row) => row.join()).join('\n')}\n`;

test('an .ld imports again with the same values, units, rates, laps, date and car', async () => {
  const first = await importTexts(circleLog());
  const second = await again(first);
  const names = ['Latitude', 'Longitude', 'Speed', 'CurrentLap'];
  const facts = async (session) =>
    (await tracesOf(session, ...names)).map(({ channel, ...samples }) => [channel.units, channel.rateHz, samples]);
  expect(await facts(second)).toEqual(await facts(first));
  expect(timesOf(second)).toEqual([CIRCLE_LAP_MS, CIRCLE_LAP_MS, CIRCLE_LAP_MS]);
  expect(second.session).toMatchObject({ startedUtcMs: first.session.startedUtcMs, theirCar: 'Miata' });
});

test('the bytes lie where the format has them', async () => {
  const [ld] = await exported(
    await importTexts(
      csvOf(`${INTERVAL},"Water"|"°C"|0|0|2`, [
        [0, -1.5],
        [500, 85.2],
        [1000, 85.3],
      ]),
    ),
  );
  const bytes = Buffer.from(await ld.readAt(0, ld.sizeBytes));
  const record = bytes.subarray(bytes.readUInt32LE(8));
  const shorts = (from, count) => range(count).map((index) => from.readInt16LE(2 * index));
  expect([bytes.readUInt32LE(0), record.readUInt32LE(4), record.readUInt32LE(12), bytes[94]]).toEqual([64, 0, 3, 0]);
  // Kind, size, rate, shift, multiplier, divisor and decimals.
  expect(shorts(record.subarray(18), 7)).toEqual([3, 2, 2, 0, 1, 1, 1]);
  expect([record.toString('latin1', 32, 38), record.toString('latin1', 72, 74)]).toEqual(['Water\0', 'C\0']);
  expect(shorts(bytes.subarray(record.readUInt32LE(8)), 3)).toEqual([-15, 852, 853]);
});

const withoutGps = () =>
  importTexts(
    csvOf(
      'Time,Lap,Odometer (m)',
      range(2000).map((tick) => [tick / 10, Math.floor((tick + 350) / 400), 1e9 + tick]),
    ),
  );

test('laps without GPS travel in the .ldx, and a large number loses nothing', async () => {
  const second = await again(await withoutGps());
  expect(timesOf(second)).toEqual([40_000, 40_000, 40_000, 40_000]);
  expect([...(await tracesOf(second, 'Odometer'))[0].values]).toEqual(range(1e9, 1e9 + 2000));
});

test('laps that do not touch get a pair of files each', async () => {
  const files = await exported(await withoutGps(), { lapNumbers: [1, 3] });
  expect(files.map(({ name }) => name.replace(/.*undated/, ''))).toEqual(['.ld', '.ldx', '_part2.ld', '_part2.ldx']);
  expect(await (await files[3].readAt(0, 1000)).toString().match(/(?<=Time=")\d+/g)).toEqual(['3000000', '43000000']);
});

test('a long pause is not filled with made-up samples, and no part is over the limit', async () => {
  const rows = [...range(100), ...range(5000, 5100)].map((second) => [1000 * second, second]);
  const sizes = (files) => withCompanions(files).map(({ sizeBytes }) => sizeBytes);
  expect(sizes(await exported(await importTexts(csvOf(`${INTERVAL},"A"|""|0|0|1`, rows))))).toEqual([3240, 3240]);
  const parts = sizes(await exported(await importTexts(circleLog()), { mostBytes: 10_000 }));
  expect(parts.length).toBeGreaterThan(2);
  expect(Math.max(...parts)).toBeLessThanOrEqual(10_000);
});

test('a session in parts imports as one, with every lap', async () => {
  const second = await again(await importTexts(circleLog()), { mostBytes: 10_000 });
  expect(timesOf(second)).toEqual([CIRCLE_LAP_MS, CIRCLE_LAP_MS, CIRCLE_LAP_MS]);
});

test('lines that the user chose go along', async () => {
  const lineAt = (tMs) => placeOnCircle(tMs, { lat: 20, lon: -40 });
  const first = await importWith({ lines: { startFinish: lineAt(15_000), finish: lineAt(45_000) } }, circleLog());
  expect(timesOf(await again(first))).toEqual([30_000, 30_000, 30_000]);
});
