import { diskFile } from '@rtd/cli/diskFile';
import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { hasReferenceData, referencePath } from '../../../test/support/referenceData.ts';
import { channelThatMeans } from '../channels/meanings.ts';
import { convert } from '../channels/units.ts';
import { importTexts } from './testing/logs.ts';

const recordings = hasReferenceData ? JSON.parse(readFileSync(referencePath('logs/expected.json'), 'utf8')) : [];
const importFiles = async (...files) =>
  importTexts(...(await Promise.all(files.map((file) => diskFile(referencePath('logs', file))))));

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
