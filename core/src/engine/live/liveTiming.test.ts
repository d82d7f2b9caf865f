import { expect, test, vi } from 'vitest';
import { loadTiming } from '../../timing/laps/stored.ts';
import { pinnedLapPreference, referenceScopePreference } from '../../timing/preferences.ts';
import { driveThrough, lapsOf, lineAt, OVAL_LINES, ovalDrive, secondsOf } from '../../timing/testing/drives.ts';
import { listed, timedCar } from '../../timing/testing/timedCar.ts';
import { ownTracks } from '../../tracks/library.ts';
import { bareTrack } from '../../tracks/track.ts';

const OVAL = { ...bareTrack('line', OVAL_LINES), id: 'own:oval', name: 'Oval' };
const HOUR_MS = 3_600_000;

async function carAtOval(options) {
  const car = await timedCar(options);
  await car.entries.of(ownTracks).put(OVAL);
  return car;
}

const between = (rows, fromS, toS) => rows.filter(({ tMs }) => tMs >= 1000 * fromS && tMs < 1000 * toS);

test('laps are announced, stored and summarised, and a faster lap is predicted as one', async () => {
  const car = await carAtOval();
  const announced = [];
  car.timing.onLap(({ lap }) => announced.push(lap.number));
  const rows = ovalDrive([40, 36]);
  // The line is 3.1 s in, so this is half way round the second lap.
  await car.drive(between(rows, 0, 61.15));
  expect(car.gauge('delta')).toBeCloseTo(-2000, -2);
  expect(car.gauge('predicted')).toBeCloseTo(38_000, -2);
  expect(car.gauge('lapTime')).toBeCloseTo(18_000, -2);
  expect(car.gauge('sectorTime')).toBeCloseTo(6000, -2);
  expect([car.gauge('lapNumber'), car.gauge('sector')]).toEqual([2, 2]);

  await car.drive(between(rows, 61.15, 99));
  expect(announced).toEqual([1, 2]);
  expect((await loadTiming(car.documents, car.state().sessionId)).laps).toEqual(car.state().laps);
  expect(await car.sessions.list()).toMatchObject([
    { trackName: 'Oval', lapCount: 2, courses: [{ bests: [{ timeMs: expect.closeTo(36_000, -1) }] }] },
  ]);

  await car.clock.advance(3500);
  expect([car.gauge('delta'), car.gauge('lapTime')]).toEqual([NaN, NaN]);
});

test('the first flying lap after a restart of logger and app has a delta', async () => {
  const before = await carAtOval();
  await before.drive(ovalDrive([42, 40]));
  await before.recorder.end();
  await before.clock.advance(60_000);

  const car = await timedCar(before);
  await car.drive(between(ovalDrive([44]), 0, 3.4 + 22));
  expect(car.state().reference).toMatchObject({ number: 2, sessionId: before.state().sessionId });
  expect(car.gauge('delta')).toBeCloseTo(2000, -2);
});

test.each([2, 7])('a session killed after %i laps carries on with its laps, driver and reference', async (count) => {
  const rows = ovalDrive([...Array(count).fill(40), 44, 42]);
  const killedS = 3.1 + 40 * count + 10;
  const before = await carAtOval();
  await before.race.setDriver('Jo');
  await before.drive(between(rows, 0, killedS));
  before.feed.stop();

  const car = await timedCar(before);
  expect(car.state()).toMatchObject({ driver: 'Jo', laps: { length: count } });
  await car.drive(between(rows, killedS, killedS + 12));
  expect(car.gauge('delta')).toBeCloseTo(2000, -3);
  await car.drive(between(rows, killedS + 12, 999));
  expect(secondsOf(car.state().laps).map(Math.round)).toEqual([...Array(count).fill(40), 44, 42]);
  expect(await car.sessions.list()).toMatchObject([{ lapCount: count + 2 }]);
});

test('each driver gets their own reference after a swap', async () => {
  const car = await carAtOval();
  const rows = ovalDrive([100, 106, 107], { hz: 5 });
  await car.race.setDriver('Sam');
  await car.drive(between(rows, 0, 115));
  await car.race.setDriver('Kim');
  expect(car.state().reference).toBeNull();
  await car.drive(between(rows, 115, 250));
  expect(car.gauge('reference')).toBeCloseTo(106_000, -2);
  await car.race.setDriver('Sam');
  expect(car.gauge('reference')).toBeCloseTo(100_000, -2);
  expect(car.state().laps.map(({ driver }) => driver)).toEqual(['Sam', 'Kim']);
});

test('excluding the best lap moves the reference and the theoretical best, and undo restores them', async () => {
  const car = await carAtOval();
  await car.drive(ovalDrive([41, 39, 43]));
  const { sessionId, laps } = car.state();
  const shown = () => ['reference', 'theoreticalBest', 'best'].map((key) => Math.round(car.gauge(key) / 100) / 10);
  await car.editor.editLap(sessionId, laps[1], { excluded: true });
  expect(shown()).toEqual([41, 41, 41]);
  await car.editor.editLap(sessionId, laps[1], { excluded: false });
  expect(shown()).toEqual([39, 39, 39]);
});

test('the reference is the best of the session, the day or all time, or a pinned lap', async () => {
  const car = await carAtOval();
  const driven = [];
  for (const [seconds, restHours] of [
    [38, 48],
    [40, 1],
  ]) {
    await car.drive(ovalDrive([seconds, 50]));
    driven.push(car.state());
    await car.recorder.end('rest');
    car.clock.setUtc(car.clock.utcMs() + restHours * HOUR_MS);
  }
  await car.drive(ovalDrive([42]));
  async function referenceWith(preference, value) {
    await car.preferences.set(preference, value);
    await car.clock.advance(10);
    return Math.round(car.gauge('reference') / 1000);
  }
  expect(await referenceWith(referenceScopePreference, 'session')).toBe(42);
  expect(await referenceWith(referenceScopePreference, 'day')).toBe(40);
  expect(await referenceWith(referenceScopePreference, 'allTime')).toBe(38);
  const [{ sessionId, laps }] = driven;
  expect(await referenceWith(pinnedLapPreference, { sessionId, atMs: laps[1].halfwayMs })).toBe(50);
  await car.sessions.remove(sessionId);
  expect(await referenceWith(referenceScopePreference, 'allTime')).toBe(40);
});

test('of layouts that share a line the right one is set after one lap, and is the first guess next time', async () => {
  const rows = lapsOf(listed('us-sonoma-raceway-stock-car'), 1);
  const before = await timedCar();
  await before.drive(rows.slice(0, 60));
  expect(before.state().track.id).toBe('us-sonoma-raceway-with-7a');
  await before.drive(rows.slice(60));
  expect(before.state()).toMatchObject({
    track: { layout: 'Stock Car' },
    laps: [{ isBest: true, sectorMs: { length: 3 } }],
  });
  await before.recorder.end();

  const car = await timedCar({ ...before, locate: async () => rows[0] });
  await car.clock.advance(10);
  expect(car.state()).toMatchObject({ track: { layout: 'Stock Car' }, trackSource: 'detected' });
});

test('changing track in mid-session re-times its laps and keeps their edits, and can be undone', async () => {
  const car = await carAtOval();
  await car.drive(ovalDrive([40, 44, 40, 44, 40, 44]));
  await car.editor.editLap(car.state().sessionId, car.state().laps[2], { cones: 2 });
  const atTheBend = { ...OVAL, id: 'own:other', startFinish: lineAt(280, 80, 0) };
  await car.entries.of(ownTracks).put(atTheBend);

  await car.timing.chooseTrack(atTheBend);
  expect(secondsOf(car.state().laps)).toEqual([41, 43, 41, 43, 41]);
  expect(car.state().laps.map(({ penaltyMs }) => penaltyMs)).toEqual([0, 0, 4000, 0, 0]);
  await car.timing.chooseTrack(listed('us-sonoma-raceway'));
  expect(car.state()).toMatchObject({ trackSource: 'chosen', track: { name: 'Sonoma Raceway' }, laps: [] });
  await car.timing.chooseTrack(null);
  expect(secondsOf(car.state().laps)).toEqual([40, 44, 40, 44, 40, 44]);
});

test('a finished session can be timed on another line', async () => {
  const before = await timedCar();
  await before.drive(ovalDrive([40, 44, 42]));
  expect(before.state().trackSource).toBe('learned');
  await before.recorder.end();
  const car = await timedCar(before);
  await car.editor.retime(before.state().sessionId, OVAL);
  expect(secondsOf((await loadTiming(car.documents, before.state().sessionId)).laps)).toEqual([40, 44, 42]);
});

test('arriving at another track ends the session and a choice made at the last', async () => {
  const car = await timedCar();
  await car.drive(lapsOf(listed('us-sonoma-raceway'), 1));
  await car.timing.chooseTrack(listed('us-sonoma-raceway-indy'));
  await car.drive(lapsOf(listed('us-the-ridge-motorsports-park'), 2));
  expect(await car.sessions.list()).toMatchObject([
    { trackName: 'The Ridge Motorsports Park', status: 'recording' },
    { trackName: 'Sonoma Raceway · Indy', status: 'complete', lapCount: 1 },
  ]);
});

test('a course that does not say how its clock starts keeps to one way from session to session', async () => {
  const car = await timedCar();
  const lines = { startFinish: lineAt(0, 0, 0), finish: lineAt(0, 400, 0) };
  await car.entries.of(ownTracks).put({ ...bareTrack('line', lines), id: 'own:sprint' });
  const seconds = [];
  for (const standY of [-12, -4]) {
    await car.drive(
      driveThrough([
        [0, standY, 4, 5],
        [0, 440, 10],
      ]),
    );
    seconds.push(...secondsOf(car.state().laps));
    await car.recorder.end('rest');
    await car.clock.advance(60_000);
  }
  expect(seconds).toEqual([40, 40]);
});

test('the all-time reference is found in the list of sessions, and only its own laps are read', async () => {
  const car = await carAtOval();
  await car.preferences.set(referenceScopePreference, 'allTime');
  for (const [driver, seconds] of [
    ['Jo', 40],
    ['Jo', 41],
    ['Sam', 45],
    ['Jo', 42],
    ['Kim', 50],
  ]) {
    await car.race.setDriver(driver);
    await car.drive(ovalDrive([seconds], { hz: 2 }));
    await car.recorder.end('rest');
    await car.clock.advance(60_000);
  }
  const queries = vi.spyOn(car.sql, 'all');
  async function referenceOf(driver) {
    queries.mockClear();
    await car.race.setDriver(driver);
    await car.clock.advance(10);
    return [car.state().reference?.timeMs, queries.mock.calls.filter((call) => call.includes('laps')).length];
  }
  expect(await referenceOf('Newcomer')).toEqual([undefined, 0]);
  expect(await referenceOf('Sam')).toEqual([expect.closeTo(45_000, -1), 1]);
});
