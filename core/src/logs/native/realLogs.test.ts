import { diskFile } from '@rtd/cli/diskFile';
import { zip } from 'es-toolkit';
import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { hasReferenceData, referencePath } from '../../../../test/support/referenceData.ts';
import { sessionHints } from '../../timing/survey/wholeDrive.ts';
import { fileOf, importTexts } from '../testing/logs.ts';
import { itemsIn } from './gopro/gpmf.ts';
import { readVideoGps, telemetryIn } from './gopro/telemetry.ts';
import { readMarkers } from './motec/laps.ts';

const pathOf = (name) => referencePath('native-logs', name);
const EXPECTED = hasReferenceData ? JSON.parse(readFileSync(pathOf('expected.json'), 'utf8')) : {};
const named = (pattern) => Object.keys(EXPECTED).filter((name) => pattern.test(name));
const lowest = (values) => values.reduce((a, b) => Math.min(a, b), Infinity);
const highest = (values) => values.reduce((a, b) => Math.max(a, b), -Infinity);
const expectNear = (value, wanted, within, what = '') =>
  expect(Math.abs(value - wanted), what).toBeLessThanOrEqual(within);

async function imported(name) {
  const all = await importTexts(await diskFile(pathOf(name)));
  const { sessions, session, channels, documents } = all;
  const names = channels.map((channel) => channel.name);
  const [hints] = await documents.of(sessionHints, session.id).all();
  const traces = await sessions.traces(session.id, names);
  return { ...all, hints, traces, traceOf: (wanted) => traces.find(({ channel }) => channel.name === wanted) };
}

/** To within the rounding of its precision, which must be under a thousandth of its size. */
function expectRange({ channel, values }, { min, max }) {
  const within = Math.min(0.51 * 10 ** -channel.precision, 1e-3 * Math.max(-min, max)) + 1e-7;
  expectNear(lowest(values), min, within, channel.name);
  expectNear(highest(values), max, within, channel.name);
}

const localTimeOf = (utcMs) => new Date(utcMs).toLocaleString('sv');

describe.skipIf(!hasReferenceData)('real native logs', () => {
  test.for(named(/\.xr[kz]$/))('%s gives every sample, its laps, line and date', async (name) => {
    const expected = EXPECTED[name];
    const { traces, traceOf, hints, laps, session } = await imported(name);
    const own = traces.filter(({ channel }) => !/^(GPS |Utc)/.test(channel.name));
    expect(own).toHaveLength(expected.channelCount);
    const originMs = 1000 * expected.channels[0].firstS - traceOf(expected.channels[0].name).tMs[0];
    const left = new Set(own);
    for (const { name: wanted, unit, samples, firstS, lastS, min, max } of expected.channels) {
      const trace = [...left].find(
        ({ channel, tMs }) =>
          [channel.name, channel.name.replace(/ \d$/, '')].includes(wanted) &&
          (min === null || Math.abs(tMs[0] + originMs - 1000 * firstS) < 0.5),
      );
      left.delete(trace);
      expect(trace?.values, wanted).toHaveLength(min === null ? 0 : samples);
      expect(trace.channel.units.replace('°', '').toLowerCase()).toBe(unit.toLowerCase());
      if (min === null) continue;
      expectNear(trace.tMs.at(-1) + originMs, 1000 * lastS, 0.5, wanted);
      expectRange(trace, { min, max });
    }

    const { firstPositionWithFix, maxSpeedMps, notIndependent, recordsWithFixZero } = expected.gps;
    expect(['GPS Latitude', 'GPS Longitude'].map((each) => traceOf(each).values[0])).toEqual(firstPositionWithFix);
    expect(traceOf('GPS Speed').values).toHaveLength(
      notIndependent.keptAfterTimeRepairBeforeFixFilter - recordsWithFixZero,
    );
    expectNear(highest(traceOf('GPS Speed').values) / 3.6, maxSpeedMps, 0.003);
    expect([hints.startFinish.lat, hints.startFinish.lon]).toEqual(expected.startFinish);
    const crossingsS = expected.lapEndsS.filter((endS) => endS < expected.durationS - 1);
    expect(hints.crossingsMs.map((atMs) => Math.round(atMs + originMs) / 1000)).toEqual(crossingsS);
    // Our timer uses the library's line, which may lie some way from the logger's.
    for (const [index, timeS] of expected.lapTimesS.slice(1, crossingsS.length).entries()) {
      const lap = laps.find(({ halfwayMs }) => halfwayMs + originMs > 1000 * crossingsS[index]);
      expectNear(lap.timeMs, 1000 * timeS, 100);
    }
    // The logger's own clock is local, and may be minutes out.
    const aheadMin = (Date.parse(`${expected.date} ${expected.time} UTC`) - session.startedUtcMs) / 60_000;
    expectNear(aheadMin, name.includes('mxm') || name.includes('tsukuba') ? 540 : 60, 2);
  });

  test.for(named(/\.ld$/))('%s gives every channel at its rate, its laps and date', async (name) => {
    const expected = EXPECTED[name];
    const { traces, laps, session, hints } = await imported(name);
    expect(traces).toHaveLength(expected.channelCount);
    expect(localTimeOf(session.startedUtcMs)).toBe(expected.start);
    expectNear(session.endMs, 1000 * expected.durationS, 20);
    for (const [trace, { name: wanted, hz, unit, samples, min, max }] of zip(traces, expected.channels)) {
      expect(trace.channel.name.slice(0, 32).trim()).toBe(wanted);
      expect(trace.channel.rateHz).toBe(hz);
      if (/^[a-z%]/i.test(unit) && !/^(undefined|no)$/.test(unit)) expect(trace.channel.units).toBe(unit);
      // The reference keeps the stretches that an M1 marks as not valid.
      if (name.includes('m1') && trace.values.length < samples) continue;
      expect(trace.values, wanted).toHaveLength(samples);
      if (typeof min === 'number') expectRange(trace, { min, max });
    }
    const beaconsS = expected.beaconsS ?? expected.beaconsSNotIndependent ?? [];
    expect(hints.crossingsMs.map((atMs) => atMs / 1000)).toEqual(beaconsS);
    const timesS = expected.lapTimesS ?? expected.loggerLapTimeChannelS ?? [];
    expect(laps).toHaveLength(timesS.length);
    laps.forEach(({ timeMs }, index) => expectNear(timeMs, 1000 * timesS[index], 15));
  });

  test.for(named(/\.ldx$/))('%s gives its beacons', async (name) => {
    const markersMs = await readMarkers(await diskFile(pathOf(name)));
    expect(markersMs.map((atMs) => atMs / 1000)).toEqual(EXPECTED[name].beaconsS);
  });

  test.for(named(/\.mp4$/))('%s gives its sensors, and positions only with a fix', async (name) => {
    const { ACCL, GYRO, GPS5 } = EXPECTED[name].streams;
    const { traces, session } = await imported(name);
    const streams = GPS5.firstFix > 0 ? [GPS5, ACCL, GYRO] : [ACCL, GYRO];
    const columns = streams.flatMap(({ samples, min, max }) =>
      min.slice(0, 4).map((low, column) => ({ samples, min: low, max: max[column] })),
    );
    expect(traces).toHaveLength(columns.length);
    for (const [trace, column] of zip(traces, columns)) {
      expect(trace.values).toHaveLength(column.samples);
      expectRange(trace, column);
    }
    const gps = await readVideoGps(await diskFile(pathOf(name)));
    expect(gps.durationMs).toBeCloseTo(1000 * EXPECTED[name].sttsTotalSNotIndependent, 0);
    expect(gps.fixes).toHaveLength(GPS5.firstFix > 0 ? GPS5.samples : 0);
    if (GPS5.firstFix === 0) return;
    expect(gps.fixes[0]).toMatchObject({ videoMs: 0, lat: GPS5.first[0], lon: GPS5.first[1] });
    expectNear(gps.zeroUtcMs, Date.parse(GPS5.firstUtc), 100);
    expect(session.startedUtcMs).toBe(gps.zeroUtcMs);
  });

  test('a HERO11’s payloads give the newer GPS rows, each with its satellite time', () => {
    const { ACCL, GPS9, GPS5 } = EXPECTED['gopro-hero11-gps9.gpmf'].streams;
    const bytes = new Uint8Array(readFileSync(pathOf('gopro-hero11-gps9.gpmf')));
    const seconds = itemsIn(bytes).map(({ data }, index) =>
      telemetryIn(
        bytes.subarray(data.byteOffset - 8, data.byteOffset + data.length),
        1000 * index,
        1000 * index + 1000,
      ),
    );
    const [fixes, accelerations] = [
      seconds.flatMap((each) => each.fixes),
      seconds.flatMap((each) => each.accelerations),
    ];
    expect([fixes.length, accelerations.length]).toEqual([GPS9.samples, ACCL.samples]);
    expect(fixes[0]).toMatchObject({ lat: GPS9.first[0], lon: GPS9.first[1], utcMs: Date.parse(GPS5.firstUtc) + 1 });
    expect(fixes.at(-1).utcMs - fixes[0].utcMs).toBe(10_900);
    ACCL.first.forEach((value, axis) => expect(accelerations[0][axis]).toBeCloseTo(value, 6));
  });

  test.for(['aim-mychron5s.xrk', 'aim-expansion-tsukuba.xrz', 'motec-adl-beacons.ld'])(
    'half of %s gives what it holds, and says so',
    async (name) => {
      const bytes = readFileSync(pathOf(name));
      const { files, session } = await importTexts(fileOf(bytes.subarray(0, bytes.length >> 1)));
      expect(files[0].remarks.join()).toContain('ends early');
      expect(session.endMs).toBeGreaterThan(400 * EXPECTED[name].durationS);
    },
  );
});
