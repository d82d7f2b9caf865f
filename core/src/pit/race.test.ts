import { expect, test } from 'vitest';
import { lineAt, OVAL_LINES, ovalDrive, ovalLap } from '../timing/testing/drives.ts';
import { ownTracks } from '../tracks/library.ts';
import { bareTrack } from '../tracks/track.ts';
import { lengthMs } from './stop.ts';
import { raceCar } from './testing/raceCar.ts';

// The oval's home straight runs east along y = 0, and its pit lane beside it.
const OVAL = { ...bareTrack('line', OVAL_LINES), id: 'own:oval' };
const withPitLines = (y = -20) => ({ ...OVAL, pitEntry: lineAt(-400, y, 90), pitExit: lineAt(-100, y, 90) });
const SHAPE = { halfStraightM: 1200 };
const lap = (seconds = 100) => ovalLap(seconds, SHAPE);

/** The first bend at this speed, with a wait at its apex. */
const slowLap = (mps, waitS = 0) =>
  lap().map(([x, y, usualMps], index) =>
    index > 0 && index <= 30 ? [x, y, mps, index === 15 ? waitS : 0] : [x, y, usualMps],
  );

/** 300 m of lane at 10 m/s, with a halt for each wait. */
function inLap(waitsS, { y = -20, before = lap(), mps = 10 } = {}) {
  const racingMps = before.at(-1)[2];
  const halts = waitsS.map((waitS, index) => [-250 + 100 * index, y, mps, waitS]);
  const lane = [[-480, 0, racingMps], [-400, y, Math.min(30, racingMps)], ...halts, [-100, y, mps], [-40, 0, 30]];
  return [...before.slice(0, -1), ...lane, [0, 0, 50]];
}

async function drive(laps, { track = withPitLines(), ...options } = {}) {
  const car = await raceCar(options);
  await car.documents.of(ownTracks).put(track);
  await car.timing.chooseTrack(track);
  await car.drive(ovalDrive(laps, { ...SHAPE, hz: 5 }));
  expect(car.faults.recent.get()).toEqual([]);
  return car;
}

const listOf = (car) =>
  car
    .status()
    .stops.map((stop) => [stop.confirmed, ...[lengthMs(stop), stop.stationaryMs].map((ms) => Math.round(ms / 1000))]);

test('of a hairpin, a yellow, a halt on track and a pit visit, the visit alone is confirmed', async () => {
  const withHairpin = (points) => points.map((point, index) => (index > 40 && index < 50 ? point.with(2, 9) : point));
  const laps = [lap(), lap(), slowLap(6), slowLap(25, 60), inLap([40]), lap(), lap()].map(withHairpin);
  const car = await drive(laps, { drivers: ['Jo', 'Kim'] });

  expect(listOf(car)).toEqual([
    [false, 42, 0],
    [false, 60, 60],
    [true, 70, 40],
  ]);
  expect(car.status().stops[2].lapNumber).toBe(5);
  expect(car.state().laps.map(({ driver }) => driver)).toEqual(['Jo', 'Jo', 'Jo', 'Jo', 'Jo', 'Kim', 'Kim']);
  expect(car.state().laps[4].tags).toContain('in');
});

test('a hairpin is no stop on an unknown track either, not even on the first lap', async () => {
  expect(listOf(await drive([slowLap(9), slowLap(9), slowLap(9)], { track: OVAL }))).toEqual([]);
});

test.for([
  ['two halts in one visit are one stop', inLap([20, 15], { mps: 15 }), [[true, 55, 35]]],
  ['a drive-through above the entry speed is a stop', inLap([], { mps: 15 }), [[true, 20, 0]]],
  ['a stop under a long yellow starts at pit entry', inLap([40], { before: lap(600) }), [[true, 70, 40]]],
  ['a crawl past the pits is not confirmed', inLap([], { y: -4, mps: 8 }), [[false, 38, 0]]],
  ['a red flag on the pit straight is not confirmed', inLap([90], { y: -4 }), [[false, 120, 90]]],
])('%s', async ([, visit, expected]) => {
  const [[confirmed, seconds, stoodS]] = expected;
  const found = listOf(await drive([lap(), lap(), visit, lap()]));
  expect(found).toEqual([[confirmed, expect.closeTo(seconds, -0.4), stoodS]]);
});

test('a spin into the gravel is not a pit stop', async () => {
  const spin = [...lap().slice(0, 31), [600, 160, 50], [560, 185, 20, 45], [540, 160, 8], ...lap().slice(31)];
  expect(listOf(await drive([lap(), lap(), spin, lap()], { track: OVAL }))).toMatchObject([[false, 49, 45]]);
});

test('a lane learned from the first stop makes a later drive-through a stop', async () => {
  const car = await drive([lap(), lap(), inLap([30]), lap(), inLap([], { mps: 15 }), lap()], { track: OVAL });
  expect(listOf(car)).toEqual([
    [true, 60, 30],
    [true, 20, 0],
  ]);
});

test('after a change at a stop, each driver has their own reference', async () => {
  const laps = [lap(100), lap(101), inLap([40]), lap(110), lap(106), lap(107)];
  const drivers = ['Jo', 'Kim'];
  expect((await drive(laps, { drivers })).state().reference).toMatchObject({
    driver: 'Kim',
    timeMs: expect.closeTo(106_000, -2),
  });

  const car = await drive([...laps, inLap([40]), lap(110)], { drivers });
  expect(car.state().reference).toMatchObject({ driver: 'Jo', timeMs: expect.closeTo(100_000, -2) });
  expect(car.status().stints.map(({ driver }) => driver)).toEqual(['Jo', 'Kim', 'Jo']);
});

test('a wrong proposal is corrected laps later, back to the stop', async () => {
  const car = await drive([lap(), inLap([40]), lap(), inLap([]), lap()], { drivers: ['Jo', 'Kim', 'Sam'] });
  await car.endurance.setDriver('Sam');
  expect(car.state().laps.map(({ driver }) => driver)).toEqual(['Jo', 'Jo', 'Sam', 'Sam', 'Sam']);
  await car.endurance.setDriver('Jo');
  expect(car.status().stints).toMatchObject([{ driver: 'Jo', endMs: null }]);
});

test('a stint is timed from pit exit, warned of aloud, and added to its driver’s total', async () => {
  const car = await raceCar({ drivers: ['Jo', 'Kim'], race: { stintLimitMin: 3, stintWarningMin: 1 } });
  await car.roll([100, 100], [0, 10], [100, 20], [0, 30], [100, 50], [0, 30], [100, 181]);
  expect(car.status().stints.map(({ driver }) => driver)).toEqual(['Jo', 'Kim', 'Jo']);
  expect(['stint', 'stintLeft', 'driverTotal'].map((key) => Math.round(car.pitGauge(key) / 1000))).toEqual([
    181, -1, 311,
  ]);
  expect(car.spoken).toEqual(['1 minute left in this stint', '1 minute left in this stint', 'Stint limit reached']);
});
