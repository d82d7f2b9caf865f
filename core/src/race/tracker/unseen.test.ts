import { expect, test } from 'vitest';
import { ovalDrive } from '../../timing/testing/drives.ts';
import { ownTracks } from '../../tracks/library.ts';
import { lengthMs } from '../stops/stop.ts';
import { inLap, lap, OVAL, withPitLines } from '../testing/oval.ts';
import { raceCar } from '../testing/raceCar.ts';
import { learnedLanes } from './pitLane.ts';

const DRIVERS = ['Jo', 'Kim'];

/** The lane takes 15 s on each side of the box. The app misses a span of seconds, counted from the halt. */
async function missing(
  [fromS, toS],
  { stoodS = 40, lapsBefore = 2, isKilled = true, meanwhile, track = withPitLines() } = {},
) {
  const rows = ovalDrive([...Array(lapsBefore).fill(lap()), inLap([stoodS]), lap(), lap(), lap()], { hz: 5 });
  const haltMs = rows.find(({ mps }, index) => index > 0 && mps === 0).tMs;
  const [from, to] = [fromS, toS].map((seconds) => rows.findIndex(({ tMs }) => tMs >= haltMs + 1000 * seconds));
  let car = await raceCar({ drivers: DRIVERS });
  await car.entries.of(ownTracks).put(track);
  await car.timing.chooseTrack(track);
  await car.drive(rows.slice(0, from));
  if (isKilled) {
    await car.stop();
    await car.clock.advance(1000 * (toS - fromS - 1));
    car = await raceCar({ sql: car.sql, clock: car.clock });
    await car.clock.advance(1000);
  } else await car.clock.advance(1000 * (toS - fromS));
  if (meanwhile) await car.drive(meanwhile(rows.slice(from, to)));
  await car.drive(rows.slice(to, to + 500));
  expect(car.faults.recent.get()).toEqual([]);
  const [stop, ...others] = car.status().stops;
  expect([stop.confirmed, others]).toEqual([true, []]);
  const [seconds, stoodFor] = [lengthMs(stop) / 1000, stop.stationaryMs / 1000];
  return { car, stop, told: { accuracy: stop.accuracy, seconds, stoodFor, driver: car.state().driver } };
}

const near = (seconds) => expect.closeTo(seconds, -0.8);

test.for([
  ['the app is closed', {}],
  ['the app is closed, late in a race', { lapsBefore: 6 }],
  ['the link is down', { isKilled: false }],
])('a stop that ends while %s is worked back from where the car has got to', async ([, options]) => {
  const { car, told } = await missing([25, 75], options);
  expect(told).toEqual({ accuracy: 'about', seconds: near(70), stoodFor: near(40), driver: 'Kim' });
  expect(car.pitGauge('lastStop')).toBeNaN();
});

test('a short halt that ends unseen is not stretched into a change of driver', async () => {
  const { told } = await missing([5, 60], { stoodS: 10 });
  expect(told).toEqual({ accuracy: 'about', seconds: near(40), stoodFor: near(10), driver: 'Jo' });
});

test('a car that was never seen to halt is not taken to have stood', async () => {
  expect((await missing([-3, 75])).told).toEqual({ accuracy: 'about', seconds: near(70), stoodFor: 0, driver: 'Jo' });
});

test('where the car may have done a lap meanwhile, only the longest that it can have been is given', async () => {
  const { car, stop, told } = await missing([5, 160], { stoodS: 10 });
  expect(told).toEqual({ accuracy: 'atMost', seconds: near(140), stoodFor: near(5), driver: 'Jo' });

  await car.editor.correctStop(car.sessionId(), stop, { endMs: stop.startMs + 40_000, accuracy: 'exact' });
  expect([car.status().stops[0].accuracy, car.pitGauge('lastStop')]).toEqual(['exact', 40_000]);
});

test('a logger that comes back with no fix was switched off, so its car stood', async () => {
  const meanwhile = (rows) => rows.slice(-150).map((row) => ({ ...row, lat: 0, lon: 0, mps: 0, quality: 0 }));
  const { told } = await missing([5, 325], { stoodS: 300, isKilled: false, meanwhile });
  expect(told).toEqual({ accuracy: 'about', seconds: near(330), stoodFor: near(300), driver: 'Kim' });
});

test('a stop that began while the app was closed is at least as long as what was seen of it', async () => {
  expect((await missing([-40, 10])).told).toMatchObject({ accuracy: 'atLeast', seconds: near(45) });
});

test('a stop that is only missed in the middle is exact', async () => {
  expect((await missing([5, 35])).told).toMatchObject({ accuracy: 'exact', seconds: expect.closeTo(70, 0) });
});

test('a lane is not learned from a stop that was only partly seen', async () => {
  const { car, told } = await missing([25, 75], { track: OVAL });
  expect([told.accuracy, await car.documents.of(learnedLanes).all()]).toEqual(['about', []]);
});

test('with speed alone, a stop that ends unheard counts only the standing that was heard', async () => {
  const car = await raceCar({ drivers: DRIVERS });
  await car.roll([100, 3], [0, 10], [NaN, 60], [100, 3]);
  expect(car.status().stops).toMatchObject([{ accuracy: 'atMost', stationaryMs: expect.closeTo(10_000, -3) }]);
  expect(car.state().driver).toBe('Jo');
});
