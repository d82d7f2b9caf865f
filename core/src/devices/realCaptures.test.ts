import { mapValues, median, omit, zip } from 'es-toolkit';
import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { hasReferenceData, referencePath } from '../../../test/support/referenceData.ts';
import { decode } from './testing/decode.ts';

const read = (name) => readFileSync(referencePath('sources', name), 'latin1');
const expectedOf = (name) => JSON.parse(read('expected.json'))[name];

const PID_NAMES = {
  ...{ '04': 'EngineLoad', '05': 'Coolant', '06': 'STFT1', '07': 'LTFT1', '0B': 'MAP', '0C': 'RPM', '0D': 'Speed' },
  ...{ '0E': 'IgnTiming', '0F': 'IAT', 10: 'MAF', 11: 'TPS', '2F': 'FuelLevel', 42: 'EcuVolts', 49: 'Pedal' },
  ...{ '5C': 'OilTemp', '5E': 'FuelRate' },
};

const differences = (row, pids) =>
  Object.entries(pids).filter(([pid, value]) => PID_NAMES[pid] && !(Math.abs(row[PID_NAMES[pid]] - value) < 1e-4));

/** The seconds between crossings of a line from one point to another. */
function lapSeconds(rows, [[lat, lon], [toLat, toLon]]) {
  const side = (row) => (toLat - lat) * (row.Longitude - lon) - (toLon - lon) * (row.Latitude - lat);
  const crossings = rows.slice(1).flatMap((row, at) => {
    const before = rows[at];
    const share = side(before) / (side(before) - side(row));
    const along = (before.Longitude + share * (row.Longitude - before.Longitude) - lon) / (toLon - lon);
    return share >= 0 && share < 1 && along >= 0 && along <= 1 ? before.Utc + share * (row.Utc - before.Utc) : [];
  });
  return crossings.slice(1).map((ms, at) => (ms - crossings[at]) / 1000);
}

describe.skipIf(!hasReferenceData)('real devices', () => {
  test.each(['kart-two-laps', 'kart-odd-values', 'rmc-only-5hz'])('the fixes of %s', (name) => {
    const { rows, passedOver } = decode('nmea', read(`nmea/${name}.nmea`));
    const expected = expectedOf(`nmea/${name}.nmea`);
    const stepsMs = rows.slice(1).map(({ Utc }, at) => Utc - rows[at].Utc);
    const fixOf = ({ Utc, Latitude: lat, Longitude: lon, Speed: kmh, Heading: course = null }) => ({
      ...{ utc: new Date(Utc).toISOString(), lat, lon, kmh, course },
    });
    expect(expected).toMatchObject({
      ...{ fixes: rows.length, badChecksums: passedOver, first: fixOf(rows[0]), last: fixOf(rows.at(-1)) },
      ...{ medianStepMs: median(stepsMs), maxStepMs: Math.max(...stepsMs) },
      maxKmh: Math.max(...rows.map(({ Speed }) => Speed)),
      emptyCourse: rows.filter((row) => !('Heading' in row)).length,
    });
    const { startFinishLatLon: line, lapSeconds: laps } = expected;
    expect(line && lapSeconds(rows, line)).toEqual(laps?.map((seconds) => expect.closeTo(seconds, 2.5)));
    expect(rows.filter(({ GPSSats }) => GPSSats > 99)).toEqual([]);
  });

  test('an XGPS’s battery sentence is sound, and no fix', () => {
    expect(decode('nmea', read('nmea/xgps160-power.nmea'))).toMatchObject({ rows: [], sound: 1, passedOver: 0 });
  });

  test('the RaceBox maker’s worked packets', () => {
    const [packets, expected] = [
      JSON.parse(read('racebox/maker-examples.json')),
      expectedOf('racebox/maker-examples.json'),
    ];
    const found = mapValues(packets, (hex) => decode('racebox', Buffer.from(hex.replaceAll(' ', ''), 'hex')));
    expect(found).toMatchObject(
      mapValues(expected, ({ id, length }) => ({ passedOver: 0, details: [{ id, length }] })),
    );
    expect(Object.values(found).flatMap(({ rows }) => rows)).toHaveLength(1);

    const { fields } = expected.data;
    expect(Object.values(omit(found.data.details[0], ['id', 'length']))).toEqual(Object.values(fields));
    expect(found.data.rows[0]).toEqual({
      ...{ Utc: Date.parse('2022-01-10T08:51:08.240Z'), Latitude: fields.latDeg, Longitude: fields.lonDeg },
      ...{ Speed: 0.126, Heading: 0, Altitude: fields.mslAltM, GPSSats: 11, GPSQual: 2, GPSDOP: 3 },
      ...{ GPSAccuracy: fields.hAccM, AccelX: fields.gX, AccelY: fields.gY, AccelZ: fields.gZ },
      ...{ Roll: fields.rollDps, Pitch: fields.pitchDps, Yaw: fields.yawDps },
    });
  });

  test('what dongles said to other apps', () => {
    const expected = expectedOf('elm327/transcripts.json');
    for (const [name, { exchanges }] of Object.entries(JSON.parse(read('elm327/transcripts.json')))) {
      const { rows, details, passedOver, sound } = decode('elm327', ...exchanges.map(({ rx }) => rx));
      const replies = Object.values(expected[name]).flat();
      expect(details).toEqual(
        replies.map(({ ecu, payload, pids }) => ({ ecu, payload, supports: pids['00']?.replace('supports ', '') })),
      );
      expect(zip(rows, replies).flatMap(([row, { pids }]) => differences(row, pids))).toEqual([]);
      expect([name, passedOver, sound > 0]).toEqual([name, 0, true]);
    }
  });

  test.each(['honda-civic', 'toyota-gr86'])('every reply of a %s', (car) => {
    const { perLine } = expectedOf(`elm327/${car}.jsonl`);
    const cases = read(`elm327/${car}.jsonl`).trim().split('\n');
    expect(cases).toHaveLength(perLine.length);
    for (const [text, replies] of zip(cases, perLine)) {
      const { rows, details } = decode('elm327', `${JSON.parse(text).lines.join('\r')}\r\r>`);
      expect(
        details.map(({ ecu }) => ecu),
        text,
      ).toEqual(replies.map(([ecu]) => ecu));
      expect(
        zip(rows, replies).flatMap(([row, [, pids]]) => differences(row, pids)),
        text,
      ).toEqual([]);
    }
  });
});
