import { expect, test } from 'vitest';
import { bestToCompare } from '../analysis/otherBests.ts';
import { usualPicks } from '../analysis/picks.ts';
import { labelsOf, relabelSession } from '../engine/editing/relabel.ts';
import { pinnedLapPreference, referenceScopePreference } from '../timing/preferences.ts';
import { OVAL_LINES, ovalDrive } from '../timing/testing/drives.ts';
import { timedCar } from '../timing/testing/timedCar.ts';
import { ownTracks } from '../tracks/library.ts';
import { bareTrack } from '../tracks/track.ts';
import { isUndated } from './dating.ts';

/** A session with a lap of 38 s has ended, and one with these laps is running. */
async function afterAFastSession(lapsS = [42]) {
  const car = await timedCar();
  await car.entries.of(ownTracks).put({ ...bareTrack('line', OVAL_LINES), id: 'own:oval', name: 'Oval' });
  await car.drive(ovalDrive([38]));
  const { sessionId: fastId, laps } = car.state();
  await car.recorder.end('rest');
  await car.drive(ovalDrive(lapsS));
  async function shownS(gauge = 'reference') {
    await car.clock.advance(10);
    return Math.round(car.gauge(gauge) / 1000);
  }
  return { ...car, fastId, fastLap: laps[0], shownS };
}

test.for([
  ['someone else’s', () => ({ whose: 'someoneElses' })],
  ['unclaimed', () => ({ whose: 'unclaimed' })],
  ['wet', () => ({ conditions: 'wet' })],
  ['another driver’s', () => ({ drivers: [{ driverId: null, name: 'Ana' }] })],
  ['another car’s', async ({ garage }) => ({ carId: await garage.add('Kart') })],
])('a lap that is %s is no reference until it is pinned', async ([, labelsFor]) => {
  const car = await afterAFastSession();
  expect(await car.shownS()).toBe(38);
  await relabelSession(car, car.fastId, await labelsFor(car));
  expect(await car.shownS()).toBe(42);
  await car.preferences.set(pinnedLapPreference, { sessionId: car.fastId, atMs: car.fastLap.halfwayMs });
  expect(await car.shownS()).toBe(38);
});

test('an undated file counts for all time, and never for today', async () => {
  const car = await afterAFastSession();
  await car.sessions.update(car.fastId, { hasDate: false });
  expect(await car.shownS()).toBe(42);
  await car.preferences.set(referenceScopePreference, 'allTime');
  expect([await car.shownS(), car.state().reference.utcMs]).toEqual([38, null]);
});

test('an earlier import that was stored two seconds after its 20 minutes began has no date', () => {
  const stored = { source: 'imported', startedUtcMs: 1e12, startMs: 0, endMs: 1_200_000 };
  const storedAfter = (ms) => isUndated({ ...stored, updatedUtcMs: 1e12 + ms });
  expect([2000, 1_260_000].map(storedAfter)).toEqual([true, false]);
});

test('rain ends the dry session, lasts for the day, and is gone tomorrow', async () => {
  const car = await afterAFastSession();
  await car.carChoice.setConditions('wet', 'fromNow');
  await car.drive(ovalDrive([50]));
  expect(await car.shownS()).toBe(50);
  await car.recorder.end('rest');
  car.clock.setUtc(car.clock.utcMs() + 86_400_000);
  await car.drive(ovalDrive([41]));
  const conditions = async () => (await car.sessions.list()).map((session) => session.conditions);
  expect((await conditions()).sort()).toEqual(['dry', 'dry', 'dry', 'wet']);
  expect((await conditions())[0]).toBe('dry');
  await car.carChoice.setConditions('wet');
  expect((await conditions())[0]).toBe('wet');
});

test('in a shared session the dash’s best and a lap’s usual reference are the driver’s own', async () => {
  const car = await afterAFastSession([40, 44, 43]);
  await car.editor.editLap(car.state().sessionId, car.state().laps[0], { driver: 'Ana' });
  const { laps } = car.state();
  expect([await car.shownS('best'), await car.shownS('theoreticalBest')]).toEqual([43, 43]);
  expect(
    laps.map((lap) => usualPicks(lap, laps)).map((picks) => [picks.laps[1]?.number, picks.usesBestPasses]),
  ).toEqual([
    [undefined, true],
    [3, false],
    [2, true],
  ]);
});

test('two drivers of a session can change places', async () => {
  const car = await afterAFastSession([40, 44]);
  const { sessionId, laps } = car.state();
  await car.race.setDriver('Ana');
  await car.editor.editLap(sessionId, laps[1], { driver: 'Ben' });
  const [ana, ben] = (await labelsOf(car, sessionId)).drivers;
  const drivers = [
    { ...ana, name: 'Ben' },
    { ...ben, name: 'Ana' },
  ];
  await relabelSession(car, sessionId, { drivers });
  expect(car.state().laps.map(({ driver }) => driver)).toEqual(['Ben', 'Ana']);
  await expect(relabelSession(car, sessionId, { whose: 'someoneElses' })).rejects.toThrow('End the session');
});

test('my lap is the chosen one, whether it is held against my personal best or a friend’s', async () => {
  const car = await afterAFastSession();
  async function offeredOn(id) {
    const pair = bestToCompare(car, await car.sessions.get(id), await car.sessions.list());
    return pair && [pair.chosen, pair.reference].map(({ timeMs }) => Math.round(timeMs / 1000));
  }
  const both = async () => [await offeredOn(car.state().sessionId), await offeredOn(car.fastId)];
  expect(await both()).toEqual([[42, 38], undefined]);
  await relabelSession(car, car.fastId, { whose: 'someoneElses' });
  expect(await both()).toEqual([undefined, [42, 38]]);
});
