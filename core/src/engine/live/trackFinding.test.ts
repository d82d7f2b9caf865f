import { expect, test, vi } from 'vitest';
import { driveThrough, lapsOf, ovalDrive, ovalLap } from '../../timing/testing/drives.ts';
import { listed, timedCar } from '../../timing/testing/timedCar.ts';

const SONOMA = listed('us-sonoma-raceway-with-7a');
const AT_SONOMA = { trackName: 'Sonoma Raceway · With 7A' };

async function carWithSlowLibrary() {
  const [car, { promise, resolve }] = [await timedCar(), Promise.withResolvers()];
  const { near } = car.tracks;
  vi.spyOn(car.tracks, 'near').mockImplementation((places) => promise.then(() => near(places)));
  return { ...car, answer: () => (resolve(), car.clock.advance(1000)) };
}

test.each([
  ['is running', 7],
  ['has ended', 2],
  ['has ended', 0],
])('a library that answers late still names a session that %s after %i laps', async (phase, lapCount) => {
  const car = await carWithSlowLibrary();
  await car.drive(lapsOf(SONOMA, lapCount, { hz: 2 }));
  expect(await car.sessions.list()).toMatchObject([{ trackName: lapCount ? 'Unlisted track' : null }]);
  if (phase === 'has ended') await car.recorder.end();
  await car.answer();
  expect(await car.sessions.list()).toMatchObject([{ ...AT_SONOMA, lapCount }]);
});

test('a session that was killed before the library had answered is named after the restart', async () => {
  const before = await carWithSlowLibrary();
  await before.drive(lapsOf(SONOMA, 7, { hz: 2 }));
  before.feed.stop();
  const car = await timedCar(before);
  await car.clock.advance(1000);
  expect(await car.sessions.list()).toMatchObject([{ ...AT_SONOMA, lapCount: 7 }]);
});

test('a library that fails to load is asked again', async () => {
  const car = await timedCar();
  vi.spyOn(car.tracks, 'near').mockRejectedValueOnce(new Error('Failed to fetch'));
  await car.drive(lapsOf(SONOMA, 5));
  expect(await car.sessions.list()).toMatchObject([{ ...AT_SONOMA, lapCount: 5 }]);
});

test('a running session with no laps keeps its track through a restart with no logger', async () => {
  const before = await timedCar();
  await before.drive(lapsOf(SONOMA, 1).slice(0, 100));
  before.feed.stop();
  const car = await timedCar(before);
  await car.clock.advance(1000);
  expect(await car.sessions.list()).toMatchObject([{ ...AT_SONOMA, status: 'recording', lapCount: 0 }]);
  expect(car.state().track.id).toBe(SONOMA.id);
});

test('the next session at an unlisted track has the same line and a reference, unless the cones were moved', async () => {
  const car = await timedCar();
  async function session(rows) {
    await car.drive(rows);
    const state = car.state();
    await car.recorder.end('rest');
    await car.clock.advance(60_000);
    return state;
  }
  const first = await session(ovalDrive([40, 40]));
  const fromFarSide = await session(driveThrough([44, 44, 44].flatMap((seconds) => ovalLap(seconds)).slice(30)));
  expect(fromFarSide).toMatchObject({ track: first.track, reference: { sessionId: first.sessionId } });
  const wider = await session(ovalDrive([44, 44, 44], { radiusM: 95, halfStraightM: 177 }));
  expect(wider.track.id).not.toBe(first.track.id);
  expect(wider.reference.sessionId).toBe(wider.sessionId);
});
