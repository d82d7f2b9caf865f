import { clamp } from 'es-toolkit';
import { expect, test } from 'vitest';
import { lineAt, ovalDrive } from '../timing/testing/drives.ts';
import { lengthMs, sessionStops } from './stops/stop.ts';
import { driveOval, inLap, lap, OVAL, slowLap, withPitLines } from './testing/oval.ts';
import { raceCar, simulatedRace } from './testing/raceCar.ts';
import { learnedLanes } from './tracker/pitLane.ts';

const listOf = (car) =>
  car
    .status()
    .stops.map((stop) => [stop.confirmed, ...[lengthMs(stop), stop.stationaryMs].map((ms) => Math.round(ms / 1000))]);

test('of a hairpin, a yellow, a halt on track and a pit visit, the visit alone is confirmed', async () => {
  const withHairpin = (points) => points.map((point, index) => (index > 40 && index < 50 ? point.with(2, 9) : point));
  const laps = [lap(), lap(), slowLap(6), slowLap(25, 60), inLap([40]), lap(), lap()].map(withHairpin);
  const car = await driveOval(laps, { drivers: ['Jo', 'Kim'] });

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
  expect(listOf(await driveOval([slowLap(9), slowLap(9), slowLap(9)], { track: OVAL }))).toEqual([]);
});

test.for([
  ['two halts in one visit are one stop', inLap([20, 15], { mps: 15 }), [[true, 55, 35]]],
  ['a drive-through above the entry speed is a stop', inLap([], { mps: 15 }), [[true, 20, 0]]],
  ['a stop under a long yellow starts at pit entry', inLap([40], { before: lap(600) }), [[true, 70, 40]]],
  ['a crawl past the pits is not confirmed', inLap([], { y: -4, mps: 8 }), [[false, 38, 0]]],
  ['a red flag on the pit straight is not confirmed', inLap([90], { y: -4 }), [[false, 120, 90]]],
])('%s', async ([, visit, expected]) => {
  const [[confirmed, seconds, stoodS]] = expected;
  const found = listOf(await driveOval([lap(), lap(), visit, lap()]));
  expect(found).toEqual([[confirmed, expect.closeTo(seconds, -0.4), stoodS]]);
});

test('a spin into the gravel is not a pit stop', async () => {
  const spin = [...lap().slice(0, 31), [600, 160, 50], [560, 185, 20, 45], [540, 160, 8], ...lap().slice(31)];
  expect(listOf(await driveOval([lap(), lap(), spin, lap()], { track: OVAL }))).toMatchObject([[false, 49, 45]]);
});

test.for([
  ['known', withPitLines()],
  ['not yet known', OVAL],
])(
  'with the pit lane %s, neither an escape road nor a spin opposite the pits changes the driver',
  async ([, track]) => {
    const escape = [...lap().slice(0, 31), [700, 160, 50], [680, 180, 12], [600, 185, 10, 45], [560, 160, 8]];
    const spin = [
      [-300, 0, 50],
      [-260, 25, 20, 45],
      [-240, 0, 8],
      [0, 0, 40],
    ];
    const laps = [lap(), lap(), [...escape, ...lap().slice(31)], [...lap().slice(0, -1), ...spin], lap()];
    const car = await driveOval(laps, { track, drivers: ['Jo', 'Kim', 'Sam'] });
    expect([listOf(car).map(([confirmed]) => confirmed), car.state().driver]).toEqual([[false, false], 'Jo']);
  },
);

test.for([
  ['known', 'opposite', withPitLines(), 20],
  ['known', 'in front of', withPitLines(), -15],
  ['not yet known', 'opposite', OVAL, 20],
])('with the pit lane %s, an escape road %s it changes no driver and teaches no lane', async ([, , track, y]) => {
  // prettier-ignore
  const escape = [[-480, 0, 50], [-300, 0, 12], [-270, y, 8], [-220, y, 8, 45], [-190, 0, 8], [0, 0, 40]];
  const car = await driveOval([lap(), lap(), [...lap().slice(0, -1), ...escape], lap()], {
    track,
    drivers: ['Jo', 'Kim'],
  });
  expect([listOf(car).map(([confirmed]) => confirmed), car.state().driver]).toEqual([[false], 'Jo']);
  expect(await car.documents.of(learnedLanes).all()).toEqual([]);
});

test('drift that sets in at pit entry, under a red flag, changes no driver and teaches no lane', async () => {
  const laps = [lap(), lap(), inLap([45], { y: 0 }), lap(), lap()];
  const slowMs = ovalDrive(laps, { halfStraightM: 1200, hz: 5 }).find(({ mps }) => mps < 11).tMs;
  // A degree of latitude is 111 km, so this is 18 m towards the pits.
  const distort = (row) => ({ ...row, lat: row.lat - 1.62e-4 * clamp((row.tMs - slowMs) / 6000, 0, 1) });
  const car = await driveOval(laps, { distort, drivers: ['Jo', 'Kim'] });
  expect([listOf(car).map(([confirmed]) => confirmed), car.state().driver]).toEqual([[false], 'Jo']);
  expect(await car.documents.of(learnedLanes).all()).toEqual([]);
});

test.for(['running', 'stored'])('halts in a %s session are dropped once it is timed on a course', async (kind) => {
  const car = await driveOval([lap(), slowLap(25, 60)], { track: OVAL });
  const id = car.sessionId();
  const stored = () => car.documents.of(sessionStops, id).all();
  if (kind === 'stored') await car.recorder.end();
  expect(await stored()).toHaveLength(1);
  const course = { ...OVAL, id: 'own:course', finish: lineAt(-100, 0, 90) };
  await (kind === 'stored' ? car.editor.retime(id, course) : car.raceOn(course));
  await expect.poll(stored, { timeout: 10_000 }).toEqual([]);
});

test('a lane learned from the first stop makes a later drive-through a stop', async () => {
  const car = await driveOval([lap(), lap(), inLap([30]), lap(), inLap([], { mps: 15 }), lap()], { track: OVAL });
  expect(listOf(car)).toEqual([
    [true, 60, 30],
    [true, 20, 0],
  ]);
});

test('after a change at a stop, each driver has their own reference', async () => {
  const laps = [lap(100), lap(101), inLap([40]), lap(110), lap(106), lap(107)];
  const drivers = ['Jo', 'Kim'];
  expect((await driveOval(laps, { drivers })).state().reference).toMatchObject({
    driver: 'Kim',
    timeMs: expect.closeTo(106_000, -2),
  });

  const car = await driveOval([...laps, inLap([40]), lap(110)], { drivers });
  expect(car.state().reference).toMatchObject({ driver: 'Jo', timeMs: expect.closeTo(100_000, -2) });
  expect(car.status().stints.map(({ driver }) => driver)).toEqual(['Jo', 'Kim', 'Jo']);
});

test('a wrong proposal is corrected laps later, back to the stop', async () => {
  const car = await driveOval([lap(), inLap([40]), lap(), inLap([]), lap()], { drivers: ['Jo', 'Kim', 'Sam'] });
  await car.race.setDriver('Sam');
  expect(car.state().laps.map(({ driver }) => driver)).toEqual(['Jo', 'Jo', 'Sam', 'Sam', 'Sam']);
  await car.race.setDriver('Jo');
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

test.for([
  [
    'in a slow bend starts no stop',
    [slowLap(9), slowLap(9), slowLap(9)],
    (row) => row.tMs > 150_000 && row.mps === 9,
    [],
  ],
  ['in the pit lane ends no stop', [lap(), inLap([90], { mps: 16 }), lap()], (row) => row.mps === 16, [[true, 109]]],
])('a receiver that freezes for 40 s %s', async ([, laps, isWhereItFreezes, expected]) => {
  let frozen;
  function distort(row) {
    frozen ??= isWhereItFreezes(row) ? row : undefined;
    return frozen && row.tMs < frozen.tMs + 40_000 ? { ...frozen, tMs: row.tMs } : row;
  }
  expect(listOf(await driveOval(laps, { distort })).map((stop) => stop.slice(0, 2))).toEqual(expected);
});

test('a stop is confirmed even while the disk takes no samples', async () => {
  const car = await raceCar();
  car.sessions.append = () => new Promise(() => {});
  const race = simulatedRace({ stops: [{ afterLap: 2, stopS: 30 }] });
  await race.driveLaps(car, 2);
  expect(car.status().stops).toMatchObject([{ confirmed: true }]);
});
