import { range } from 'es-toolkit';
import { deflateSync } from 'node:zlib';
import { describe, expect, test } from 'vitest';
import { encodeBlock } from '../../sessions/packing/blockCodec.ts';
import { withCompanions } from '../companions.ts';
import { MOST_HELD_SAMPLES } from '../limits.ts';
import { openLog } from '../openLog.ts';
import { fileOf, freshStorage, importTexts, importWith, readAll } from '../testing/logs.ts';
import { readVideoGps } from './gopro/telemetry.ts';
import {
  aim,
  LD_RECORDS_AT,
  ldFile,
  ldxFile,
  numbers,
  smallLd,
  videoBytes,
  videoFile,
  xrkFile,
} from './testing/files.ts';

const { u16, i16, f32 } = numbers;
const NOON_MS = Date.UTC(2026, 5, 21, 12);
const present = (values) => values.filter((value) => value !== null);
const timesOf = ({ tMs, values }, name) => tMs.filter((_, row) => values[name][row] !== null);
const remarksOn = async (bytes) => (await importTexts(fileOf(bytes))).files[0].remarks.join(' ');
const xrkOf = (channels, ...messages) => Buffer.concat([aim.tagged('CNF', channels), ...messages.flat()]);

describe('AiM', () => {
  test.for([
    ['.xrk', xrkFile()],
    ['.xrz', deflateSync(xrkFile())],
  ])('an %s keeps each channel at its own rate, with laps, line, date, driver and car', async ([, bytes]) => {
    const log = await readAll(bytes);
    expect(log).toMatchObject({ format: 'xrk', startedUtcMs: NOON_MS, driver: 'Ana', car: 'Miata' });
    expect(log.hints).toMatchObject({ crossingsMs: [500, 1500], startFinish: { lat: 0.0001, lon: 0.0002 } });
    expect(log.channels.slice(-3)).toMatchObject([
      { name: 'RPM', units: 'rpm', rateHz: 20 },
      { name: 'Battery', units: 'V', rateHz: 2 },
      { name: 'Water', units: '°C', rateHz: 2 },
    ]);
    expect(present(log.values.RPM)).toEqual(range(6000, 6060));
    expect(timesOf(log, 'Battery')).toEqual(range(3, 3000, 500));
    expect(['Battery', 'Water', 'GPS Speed'].map((name) => present(log.values[name])[0])).toEqual([13.32, 84.5, 72]);
    // A degree of latitude is 110,574 m there.
    expect(present(log.values['GPS Latitude'])[1]).toBeCloseTo(10 / 110_574, 7);
  });

  test('one torn time costs only its own sample', async () => {
    const samples = [0, 10, 2e9, 30, -2e9, 50].map((atMs, index) => aim.single(atMs, 0, f32(index)));
    expect((await readAll(xrkOf(aim.channel(0, 'A'), samples))).values.A).toEqual([0, 1, 3, 5]);
  });

  test('GPS times whose upper bits are spoilt are put right by satellite time', async () => {
    const records = [0, 65_536, 65_536, -65_536, 0].map((slipMs, index) =>
      aim.gps(100_000 + 40 * index + slipMs, 40 * index),
    );
    expect((await readAll(xrkOf([], records))).tMs).toEqual([0, 40, 80, 120, 160]);
  });

  test('of two receivers only the first is read, whichever speaks first', async () => {
    const second = (atMs) => aim.tagged('GPS1', aim.gps(atMs, atMs).subarray(12, -8));
    expect((await readAll(xrkOf([], second(0), aim.gps(10, 10), second(40), aim.gps(50, 50)))).tMs).toEqual([0, 40]);
    expect((await readAll(xrkOf([], second(0), second(30)))).tMs).toEqual([0, 30]);
  });

  test('a log too long to hold is read twice, and a channel that is written late still falls in place', async () => {
    const burst = range(1000).map(u16);
    const seconds = MOST_HELD_SAMPLES / 1000 + 100;
    const channels = ['Early', 'Late'].map((name, index) =>
      aim.channel(index, name, { encoding: 1, size: 2, periodMs: 1 }),
    );
    const body = Buffer.concat(burst);
    const messages = range(seconds).flatMap((second) => [
      Buffer.concat([Buffer.from('(M'), numbers.i32(1000 * second), u16(0), u16(1000), body, Buffer.from(')')]),
      ...(second >= 400 ? [aim.single(1000 * (second - 400) + 7, 1, u16(second - 400))] : []),
    ]);
    let [rows, late, wrong] = [0, 0, 0];
    for await (const { tMs, columns } of (await openLog(fileOf(xrkOf(channels, messages)))).blocks()) {
      tMs.forEach((atMs, row) => {
        if (atMs !== rows++ || columns[0][row] !== atMs % 1000) wrong++;
        if (columns[1][row] >= 0 && atMs !== 1000 * late++ + 7) wrong++;
      });
    }
    expect({ rows, late, wrong }).toEqual({ rows: 1000 * seconds, late: seconds - 400, wrong: 0 });
  });
});

describe('MoTeC', () => {
  test('an .ld keeps each channel at its own rate, with its beacons, date, driver and car', async () => {
    const log = await readAll(smallLd());
    expect(log).toMatchObject({ format: 'ld', driver: 'Ana', car: 'Miata', hints: { crossingsMs: [1250] } });
    expect(log.startedUtcMs).toBe(new Date(2026, 5, 1, 12).getTime());
    expect(present(log.values.Speed).slice(0, 3)).toEqual([72, 72.1, 72.2]);
    expect(timesOf(log, 'Lambda').slice(0, 4)).toEqual([0, 333, 667, 1000]);
    expect(present(log.values.Lambda).slice(0, 3)).toEqual([0.9, 0.91, 0.92]);
  });

  test.for([
    [[-40, 1, 1, 1], -27.7],
    [[0, 5, 8, 0], 76.875],
    [[0, 1, 1, -1], 1230],
    [[0, 1, 0, 0], 123],
  ])('shift, multiplier, divisor and decimals of %j make 123 into %d', async ([scale, value]) => {
    expect((await readAll(ldFile([{ name: 'A', hz: 1, samples: [i16(123)], scale }]))).values.A).toEqual([value]);
  });

  test('the laps of an .ldx go with the .ld of its name, and one alone says what it needs', async () => {
    const picked = [fileOf(ldxFile(6.5, 1, 3.25), 'Run.LDX'), fileOf(smallLd(), 'run.ld'), fileOf(ldxFile(1), 'b.ldx')];
    const [paired, alone] = withCompanions(picked);
    expect((await importTexts(paired)).laps.map(({ timeMs }) => timeMs)).toEqual([2250, 3250]);
    await expect(importTexts(alone)).rejects.toThrow('b.ldx cannot be opened. It holds only lap markers.');
  });

  test('with no beacons, laps come from the lap number', async () => {
    const samples = range(100).map((second) => i16(Math.floor((second + 20) / 30)));
    const { laps } = await importTexts(fileOf(ldFile([{ name: 'Lap Number', hz: 1, samples }])));
    expect(laps.map(({ timeMs }) => timeMs)).toEqual([30_000, 30_000]);
  });
});

describe('a 32-bit float', () => {
  const floats = (name, units, values) => ldFile([{ name, units, hz: 100, kind: 7, samples: values.map(f32) }]);
  const wave = (middle, swing) => range(2000).map((step) => middle + swing * Math.sin(step / 40));

  test.for([
    ['Damper', 'mm', wave(20, 15), 3],
    ['RPM', 'rpm', wave(5000, 3000), 1],
    ['Run time', 's', wave(5000, 4000), 3],
    ['Odometer', 'km', wave(500, 400), 4],
    ['Water, with a spike', 'C', [3e38, ...wave(85, 2)], 4],
  ])('of %s keeps digits that suit it', async ([name, units, values, precision]) => {
    const log = await readAll(floats(name, units, values));
    expect(log.channels[0].precision).toBe(precision);
    expect(log.values[name][9]).toBeCloseTo(Math.fround(values[9]), precision);
  });

  test('takes under two bytes in storage', async () => {
    const [block] = await Array.fromAsync((await openLog(fileOf(floats('Damper', 'mm', wave(20, 15))))).blocks());
    expect(encodeBlock(block).length).toBeLessThan(2 * 2000);
  });
});

describe('GoPro', () => {
  test('of a 6 GB video only the telemetry is read, and it is timed by the video’s clock', async () => {
    const file = videoFile({ pictureBytes: 6e9 });
    const gps = await readVideoGps(file);
    expect(file.bytesRead).toBeLessThan(2000);
    expect(gps).toMatchObject({ zeroUtcMs: NOON_MS, durationMs: 3000 });
    expect(gps.fixes.map(({ videoMs }) => videoMs)).toEqual(range(0, 3000, 500));
    expect(gps.fixes[5]).toMatchObject({ lat: 45.50045, lon: -73.25, speedMps: 20 });

    const progress = [];
    const { session } = await importWith({ onProgress: (fraction) => progress.push(fraction) }, file);
    expect(session).toMatchObject({ startedUtcMs: NOON_MS, endMs: 2500 });
    expect(file.bytesRead).toBeLessThan(1e6);
    expect(progress.every((fraction) => fraction >= 0 && fraction <= 1)).toBe(true);
  });

  test('axes are put in the order that the camera states', async () => {
    const { values } = await readAll(await videoBytes());
    expect(['Vertical acc', 'Lateral acc', 'Longitudinal acc'].map((name) => values[name][0])).toEqual([9.81, -2, 1]);
  });

  test('another camera’s video has no GPS, and is refused as a log', async () => {
    expect(await readVideoGps(videoFile({ handler: 'avc1' }))).toBeUndefined();
    await expect(openLog(videoFile({ handler: 'avc1' }))).rejects.toThrow('no GoPro telemetry');
  });
});

describe('bad input', () => {
  const patched = (bytes, at, value) => (bytes.writeUInt32LE(value, at), bytes);

  test('a whole file has no remarks, and a cut one gives what it holds and says so', async () => {
    for (const bytes of [xrkFile(), smallLd(), await videoBytes({ isIndexFirst: true })]) {
      expect(await remarksOn(bytes)).toBe('');
      expect(await remarksOn(bytes.subarray(0, -5))).toContain('ends early');
    }
  });

  test('a channel whose samples lie outside the file is left out, and the rest are read', async () => {
    const bytes = patched(smallLd(), LD_RECORDS_AT + 8, 4e9);
    expect(Object.keys((await readAll(bytes)).values)).toEqual(['Lambda', 'Beacon']);
    expect(await remarksOn(bytes)).toContain('Some channels are short or missing');
  });

  test('channels that loop, or that all claim the same samples, are refused', async () => {
    await expect(readAll(patched(smallLd(), LD_RECORDS_AT + 124 + 4, LD_RECORDS_AT))).rejects.toThrow('runs in a loop');
    const greedy = smallLd();
    for (const at of [0, 124]) patched(patched(greedy, LD_RECORDS_AT + at + 8, 1), LD_RECORDS_AT + at + 12, 4e9);
    await expect(readAll(greedy)).rejects.toThrow('more samples than the file holds');
  });

  test('a video with an absurd count, or no index, is refused', async () => {
    const bytes = await videoBytes();
    await expect(readAll(bytes.subarray(0, 500))).rejects.toThrow('has no index');
    for (const count of [4, 2 ** 31]) {
      bytes.writeUInt32BE(count, bytes.indexOf('stsz') + 12);
      await expect(readAll(bytes)).rejects.toThrow('index of this video is damaged');
    }
  });

  test('an .xrz that unpacks past the limit, or a file of nonsense, is refused and leaves nothing', async () => {
    const storage = await freshStorage();
    const padded = Buffer.concat([xrkFile(), Buffer.alloc(9e6)]);
    await expect(importWith({ storage }, fileOf(deflateSync(padded)))).rejects.toThrow('100 times its size');
    await expect(importWith({ storage }, fileOf(padded))).rejects.toThrow('Too much of it is damaged');
    expect(await storage.sessions.list()).toEqual([]);
  });
});
