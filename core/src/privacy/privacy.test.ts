import { openLogs } from '@rtd/cli/openLogs';
import { expect, test } from 'vitest';
import { hasReferenceData, referencePath } from '../../../test/support/referenceData.ts';
import { channel } from '../../../test/support/testCar.ts';
import { createFixReader, readLapFixes } from '../timing/fixes/fixReader.ts';
import { CHANNELS, driveThrough, FIELD, ovalLap, valuesOf } from '../timing/testing/drives.ts';
import { tellsPosition } from './positionChannels.ts';
import { wasRaced } from './racedLap.ts';
import { createSampleFilter } from './sampleFilter.ts';

function fixesOf(rows) {
  const fixes = [];
  const reader = createFixReader((fix) => fixes.push(fix));
  for (const row of rows) reader.take({ tMs: row.tMs, channels: CHANNELS, values: valuesOf(row) });
  return fixes;
}

const lapThrough = (waypoints, options) => driveThrough([[0, 0, 1], ...waypoints], options);

test.each([
  ...['Latitude 2', 'Longitude (phone)', 'GPS_Lat', 'lng', 'CAN_Lon_Raw', 'ECEF_X', 'GPS PosY', 'UTM_E', 'Northing'],
  ...['Altitude', 'GPS Heading', 'bearing'],
])('%s tells where the car is', (name) => {
  expect(tellsPosition(channel(name))).toBe(true);
});

test('so does an unknown angle or bare number with four decimals, or a position that was renamed', () => {
  const renamed = channel('North', '', 2, { otherNames: ['Latitude'] });
  expect([channel('Breite', 'deg', 4), channel('Virtual1', '', 6), renamed].map(tellsPosition)).toEqual([
    true,
    true,
    true,
  ]);
});

test.each([
  ['LatAcc', 'g', 6],
  ['Longitudinal Accel', '', 2],
  ['Long Term Fuel Trim', '%', 1],
  ['Throttle Position', '%', 1],
  ['Steering', 'deg', 6],
  ['Lambda', '', 4],
  ['Distance', 'mi', 4],
  ['GPSSats', '', 0],
])('%s does not', (...described) => {
  expect(tellsPosition(channel(...described))).toBe(false);
});

test('altitude goes by the last fix, and stays once that is stale or is no fix', () => {
  const channels = [channel('Latitude'), channel('Longitude'), channel('Altitude')];
  const rule = createSampleFilter(({ lat }) => (lat === 1 ? 'atTrack' : 'away'));
  const heldBack = (tMs, ...values) => rule({ tMs, channels, values: Float64Array.from(values) }).heldBack;
  expect(heldBack(0, NaN, NaN, 90)).toEqual([2]);
  expect(heldBack(100, 1, 5, NaN)).toEqual([]);
  expect(heldBack(200, NaN, NaN, 90)).toEqual([]);
  expect(heldBack(3200, NaN, NaN, 90)).toEqual([2]);
  expect(heldBack(3300, NaN, 5, NaN)).toEqual([1]);
  expect(heldBack(3400, 2, NaN, 90)).toEqual([0, 2]);
  expect(heldBack(3500, 0, 0, 90)).toEqual([2]);
});

test('a lap at 0.6 g was raced, but not one at 0.3 g, nor one with a halt', () => {
  // 1,303 m, with bends of 80 m radius.
  const [quick, gentle] = [ovalLap(60), ovalLap(85)];
  const halting = quick.with(15, [...quick[15], 3]);
  expect([quick, gentle, halting].map((lap) => wasRaced(fixesOf(lapThrough(lap))))).toEqual([true, false, false]);
});

test('a ring road at 100 km/h was not raced, even by a 1 Hz receiver that wanders by 2 m', () => {
  const rows = lapThrough(ovalLap(100, { radiusM: 320 }), { hz: 1 }).map((row, second) => {
    const { x, y } = FIELD.toPoint(row);
    return { ...row, ...FIELD.toLatLon({ x: x + 2 * Math.sin(second ** 2), y: y + 2 * Math.cos(second ** 3) }) };
  });
  expect(wasRaced(fixesOf(rows))).toBe(false);
});

test
  .skipIf(!hasReferenceData)
  .each([
    'racecapture/lincoln-2018-endurance-resaved.csv',
    'racecapture/transpolis-2022-57ch.log',
    'nmea/orlando-kart-transponder.nmea',
    'racebox/point-to-point.csv',
  ])('the first lap of %s was raced', async (name) => {
  const { sessions, session, laps } = await openLogs([referencePath('logs', name)]);
  expect(wasRaced(await readLapFixes(sessions, session.id, laps[0]))).toBe(true);
});
