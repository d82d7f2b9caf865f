import { nodeSqlite } from '@rtd/cli/nodeSqlite';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { testCar } from '../../../test/support/testCar.ts';
import { testClock } from '../../../test/support/testClock.ts';
import { restMinutesPreference } from '../recording/rest.ts';
import { carSourcesPreference } from '../sources/kinds.ts';
import { channel } from '../sources/testing/arrivals.ts';
import { driveThrough, FIELD, OVAL_LINES, ovalLap } from '../timing/testing/drives.ts';
import '../timing/testing/timedCar.ts';
import { ownTracks } from '../tracks/library.ts';
import { bareTrack } from '../tracks/track.ts';
import { playedSensors } from './testing/playedSensors.ts';

const OVAL = {
  ...bareTrack('line', OVAL_LINES),
  id: 'own:oval',
  outline: [[0, 0], ...ovalLap(40)].map(([x, y]) => FIELD.toLatLon({ x, y })),
};
const lapsOf = (count, seconds) => [[-100, 0, 20], ...range(count).flatMap(() => ovalLap(seconds)), [60, 0, 20]];
/** Due south, with a halt at some lights. */
const HOME = [
  [60, -1000, 20, 20],
  [60, -5000, 20],
];
const RPM = [channel('RPM')];

async function phoneInCar({ isKnown = true, kinds = ['phone'], obstacle = null, ...kept } = {}) {
  const { sql = nodeSqlite(), clock = testClock() } = kept;
  const { system, phoneSensors } = playedSensors(obstacle);
  const car = await testCar({ sql, clock }, { phoneSensors, locate: async () => system.place });
  if (isKnown) await car.entries.of(ownTracks).put(OVAL);
  await car.preferences.set(restMinutesPreference, 10);
  await car.preferences.set(carSourcesPreference, kinds);
  await clock.advance(10);

  async function drive(waypoints, eachSecond = () => {}) {
    for (const { lat, lon, mps } of driveThrough(waypoints, { hz: 1 })) {
      await clock.advance(1000);
      system.place = { lat, lon };
      system.onFix?.({ lat, lon, speedMps: mps, stampMs: clock.utcMs() - 300, accuracyM: system.accuracyM ?? 4 });
      eachSecond();
    }
  }

  /** How far south of the track any stored position lies. */
  async function recordedToM() {
    await car.recorder.flush();
    const names = ['Latitude', 'Latitude (phone)'];
    const traces = await Promise.all(
      (await car.sessions.list()).map(({ id }) => car.sessions.asSent.traces(id, names)),
    );
    const lat = Math.min(...traces.flat().flatMap(({ values }) => [...values]));
    return -FIELD.toPoint({ lat, lon: 0 }).y;
  }
  const [doing, isGpsOn] = [() => car.thisPhone.state.get().doing, () => system.onFix !== null];
  return { ...car, system, drive, recordedToM, doing, isGpsOn, laps: () => car.timing.state.get().laps };
}

test('it records by itself from the track’s gate to the gate, and its GPS is off for the rest of the road', async () => {
  const car = await phoneInCar();
  await car.drive([
    [-100, -6000, 20],
    [-100, -4000, 20],
  ]);
  expect([car.doing(), car.isGpsOn(), await car.sessions.list()]).toEqual(['away', false, []]);

  await car.drive([[-100, -4000, 20], ...lapsOf(2, 50), ...HOME]);
  expect(car.laps()).toMatchObject(
    Array(2).fill({ timeMs: expect.closeTo(50_000, -2), timedBy: ['phone'], isInTenths: true }),
  );
  expect(await car.recordedToM()).toBeCloseTo(290, -2);
  expect([car.doing(), car.isGpsOn(), car.system.onMotion]).toEqual(['away', false, null]);
});

test('a fix from home, which the phone had kept, does not turn it off at the track', async () => {
  const car = await phoneInCar();
  car.system.onFix({ ...FIELD.toLatLon({ x: 0, y: -50_000 }), stampMs: car.clock.utcMs() - 3_600_000, accuracyM: 90 });
  car.phoneSensors.isInView.set(false);
  await car.drive([[0, 0, 1, 3]]);
  expect(car.doing()).toBe('giving');
});

test('a logger that goes on logging all the way home does not take the phone’s position with it', async () => {
  const car = await phoneInCar({ kinds: ['logger', 'phone'] });
  car.connection.state.patch({ isLogging: true });
  await car.drive([...lapsOf(1, 50), ...HOME], () => car.send(RPM, [3000]));
  expect([car.laps().length, car.recorder.state.get().session !== null]).toEqual([1, true]);
  expect(await car.recordedToM()).toBeLessThanOrEqual(300);
});

test.each([
  ['raced', 45],
  ['gentle', 90],
])('where it is asked it times %s laps, and still leaves out the drive home', async (_pace, seconds) => {
  const car = await phoneInCar({ isKnown: false });
  await car.drive([[-100, 0, 1, 3]]);
  expect(car.doing()).toBe('away');
  await car.thisPhone.recordHere();
  await car.drive([...lapsOf(4, seconds), ...HOME]);
  expect(car.laps().length).toBeGreaterThanOrEqual(3);
  expect(await car.recordedToM()).toBeLessThanOrEqual(300);
});

test('Record asks too. That outlasts a restart of the app, and ends with the session', async () => {
  const killed = await phoneInCar({ isKnown: false });
  killed.recorder.begin();
  await killed.drive([
    [0, 0, 20],
    [0, -1000, 20],
  ]);
  await killed.stop();

  const car = await phoneInCar({ isKnown: false, sql: killed.sql, clock: killed.clock });
  await car.drive([
    [0, -1000, 20],
    [0, -4000, 20, 5],
  ]);
  await car.recorder.end();
  await car.drive([
    [0, -4000, 20],
    [0, -5000, 20],
  ]);
  expect([await car.recordedToM(), (await car.sessions.list()).length]).toEqual([expect.closeTo(4000, 0), 1]);
});

test('a long rest turns the GPS off, and a jolt of the mount or a look at the app turns it on', async () => {
  const car = await phoneInCar();
  await car.drive([
    [-100, 0, 20],
    [0, 0, 20, 590],
  ]);
  expect(car.doing()).toBe('giving');
  await car.drive([[0, 0, 1, 20]]);
  expect([car.doing(), car.isGpsOn(), car.recorder.state.get().session]).toEqual(['resting', false, null]);

  for (const g of [0, 0.02, 0.3]) {
    expect(car.isGpsOn()).toBe(false);
    car.system.onMotion({ accelG: [0, 1, g] });
    await car.clock.advance(40);
  }
  expect(car.isGpsOn()).toBe(true);

  car.phoneSensors.isInView.set(false);
  await car.drive([[0, 0, 1, 610]]);
  expect([car.isGpsOn(), car.system.onMotion]).toEqual([false, null]);
  car.phoneSensors.isInView.set(true);
  await car.drive([[0, 0, 1, 2]]);
  expect(car.doing()).toBe('giving');
});

test('no repair in a race is long enough to turn it off', async () => {
  const car = await phoneInCar();
  await car.drive([
    [-100, 0, 20],
    [0, 0, 20],
  ]);
  await car.recorder.keepUntil(3_600_000);
  await car.drive([[0, 0, 1, 700]]);
  expect(car.doing()).toBe('giving');
});

test('it asks for location once, says what to change, and starts when that is done', async () => {
  const car = await phoneInCar({ obstacle: 'unasked' });
  const adviceWith = async (obstacle) => {
    car.system.obstacle = obstacle;
    for (const isInView of [false, true]) car.phoneSensors.isInView.set(isInView);
    await car.drive([[0, 0, 1, 3]]);
    return car.sources.state.get()[0].advice;
  };
  expect([await adviceWith('refused'), await adviceWith('approximate')]).toEqual(['Allow it.', 'Make it precise.']);
  expect([car.system.questions, car.isGpsOn()]).toEqual([1, false]);
  car.system.accuracyM = 400;
  expect([await adviceWith(null), car.feed.state.get().isFresh]).toEqual([expect.stringMatching('too rough'), false]);
  car.system.accuracyM = 5;
  expect([await adviceWith(null), car.feed.state.get().gpsSource]).toEqual([null, 'phone']);
});
