import { diskFile } from '@rtd/cli/diskFile';
import { chunk } from 'es-toolkit';
import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { hasReferenceData, referencePath } from '../../../test/support/referenceData.ts';
import { compareLaps } from '../analysis/comparison.ts';
import { listedBests } from '../analysis/sessionList.ts';
import { channelThatMeans } from '../channels/meanings.ts';
import { convert } from '../channels/units.ts';
import { importTexts, importWith } from './testing/logs.ts';

const recordings = hasReferenceData ? JSON.parse(readFileSync(referencePath('logs/expected.json'), 'utf8')) : [];
const importFiles = async (...files) =>
  importTexts(...(await Promise.all(files.map((file) => diskFile(referencePath('logs', file))))));
const timesOf = ({ laps }) => laps.map(({ timeMs }) => timeMs);

describe.skipIf(!hasReferenceData)('real logs', () => {
  const readable = recordings.filter(({ file }) => !/^(dbc|gps-csv)\/|no-header/.test(file));

  test.for(readable)('$file gives its rows, length, top speed and laps', async (expected) => {
    const { files, session, sessions, channels, laps } = await importFiles(expected.file);
    expect(files).toMatchObject([
      { format: { id: expected.format }, rows: expected.rows, skippedRows: expected.malformedRows },
    ]);
    expect(session.endMs).toBe(Math.round(expected.durationS * 1000));
    if (expected.channels) expect(channels).toHaveLength(expected.channels);
    if (expected.maxSpeedKmh) {
      const [{ channel, values }] = await sessions.traces(session.id, [channelThatMeans(channels, 'speed').name]);
      expect(convert(Math.max(...values), channel.units, 'km/h')).toBeCloseTo(expected.maxSpeedKmh, 0);
    }
    expect(laps.filter(({ tags }) => tags.includes('cut'))).toEqual([]);
    if (!expected.gpsLaps) return;
    // The library's line may lie elsewhere on the lap than the reference's, which can add or drop a lap at one end,
    // and moves a few tenths from one lap to the next.
    const { timesMs } = expected.gpsLaps;
    expect(Math.abs(laps.length - timesMs.length)).toBeLessThanOrEqual(laps.length > 2 ? 1 : 0);
    expect(Math.min(...laps.map(({ timeMs }) => timeMs)) / Math.min(...timesMs)).toBeCloseTo(1, 2.3);
  });

  test('the log with no header is refused for that', async () => {
    await expect(importFiles('racecapture/no-header-torn-rows.log')).rejects.toThrow('no header');
  });

  test('five files split by restarts join with their true gaps', async () => {
    const { gaps } = await importFiles(
      ...[41, 38, 42, 40, 39].map((number) => `racecapture/varano-2019-restarts-rc_${number}.log`),
    );
    expect(gaps.map(({ fromMs, toMs }) => Math.round((toMs - fromMs) / 1000))).toEqual([17, 17, 13, 65]);
  });

  test('a day’s racing on 1 Hz GPS stays whole, and no lap of it is cut', async () => {
    const rows = readFileSync(referencePath('logs/gps-csv/thunderhill-endurance.csv'), 'utf8');
    const { laps, outings } = await importTexts(`Clock,Time,Counter,Latitude,Longitude,Speed (mph),Heading\n${rows}`);
    expect(laps.length).toBeGreaterThanOrEqual(59);
    expect(laps.filter(({ tags }) => tags.includes('cut'))).toEqual([]);
    expect(outings).toHaveLength(1);
  });

  test('Goodwood’s one lap after its out lap is its best', async () => {
    expect((await importFiles('trackaddict/goodwood-obd.csv')).laps).toMatchObject([{ tags: [], isBest: true }]);
  });

  test('Saint-Priest has a best for each direction, by name, in its laps and in the list', async () => {
    const { laps, session } = await importFiles('racecapture/saint-priest-2019-both-directions.log');
    const bests = [
      ['Anticlockwise', expect.closeTo(40_416, -1)],
      ['Clockwise', expect.closeTo(44_969, -1)],
    ];
    expect(laps.filter(({ isBest }) => isBest).map(({ courseName, timeMs }) => [courseName, timeMs])).toEqual(bests);
    expect(listedBests(session).map(({ label, timeMs }) => [label, timeMs])).toEqual(bests);
  });

  test('the halves of an endurance run at an unlisted track are timed on one line, and can be compared', async () => {
    const text = readFileSync(referencePath('logs/racecapture/lincoln-2018-endurance-resaved.csv'), 'utf8');
    const [header, ...rows] = text.split(/(?<=\n)/);
    const halves = chunk(rows, Math.ceil(rows.length / 2)).map((half) => header + half.join(''));
    const first = await importTexts(halves[0]);
    const second = await importWith({ storage: first }, halves[1]);
    expect(second.timedTrack.track).toEqual(first.timedTrack.track);
    expect(timesOf(second)).toEqual(timesOf(await importTexts(text)).slice(-3));
    const picks = [first, second].map(({ laps, session }) => ({ ...laps[1], sessionId: session.id }));
    expect((await compareLaps(first.sessions, picks, picks.slice(0, 1))).aligned).toHaveLength(2);

    // The autocross was laid out on the same pad.
    const autocross = await diskFile(referencePath('logs/racecapture/lincoln-2018-autocross.log'));
    expect(await importWith({ storage: first }, autocross)).toMatchObject({ timedTrack: null, laps: [] });
  });

  test.for(['rc_adj.log', 'transpolis-2022-57ch.log', 'lincoln-2018-endurance-resaved.csv'])(
    'every export of %s gives its own lap times again, and its table is no log',
    { timeout: 120_000 },
    async (name) => {
      const first = await importFiles(`racecapture/${name}`);
      const timesMs = timesOf(first).map((ms) => expect.closeTo(ms, -1));
      const again = async (...choice) => timesOf(await importTexts(await first.exportAs(...choice)));
      for (const kind of ['vbo', 'gpx']) expect(await again(kind)).toEqual(timesMs);
      for (const kind of ['racecapture', 'csv', 'vbo', 'gpx']) {
        for (const second of [4, 5]) expect(await again(kind, [2, second])).toEqual([timesMs[1], timesMs[second - 1]]);
      }
      await expect(again('laps')).rejects.toThrow('not a log');
    },
  );

  test.for([
    'racecapture/rc_adj.log',
    'racecapture/transpolis-2022-57ch.log',
    'aim/imola-motorcycle-rs2.csv',
    'racebox/point-to-point.csv',
    'gpx/point-to-point-racebox.gpx',
  ])('%s survives our RaceCapture export', async (file) => {
    const first = await importFiles(file);
    const exported = await first.exportAs('racecapture');
    const again = await importTexts(exported);
    expect(again.channels).toEqual(expect.arrayContaining(first.channels));
    expect(again.laps.map(({ timeMs }) => timeMs)).toEqual(first.laps.map(({ timeMs }) => expect.closeTo(timeMs, -1)));
    expect((await again.exportAs('racecapture')) === exported).toBe(true);
  });
});
