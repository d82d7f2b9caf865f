import { nodeSqlite } from '@rtd/cli/nodeSqlite';
import { expect, test } from 'vitest';
import { fillUp } from '../../../test/support/fillUp.ts';
import { channel, testCar } from '../../../test/support/testCar.ts';
import { sessionGaps } from '../sessions/gaps.ts';
import { recordingHoursLeft } from './space.ts';

const CHANNELS = [channel('Interval', 'ms', 0), channel('Speed', 'kph', 1)];
const MINUTE = 60_000;

/** A car whose logger sends ten frames a second. */
async function carWithLogger(restartOf = undefined) {
  const car = await testCar(restartOf);
  let poweredOnMs = -5 * MINUTE;
  return {
    ...car,
    async drive(seconds, kph) {
      for (let frame = 0; frame < seconds * 10; frame++) {
        await car.clock.advance(100);
        car.send(CHANNELS, [car.clock.monotonicMs() - poweredOnMs, kph]);
      }
    },
    async dropLink(ms, { restart = false } = {}) {
      car.connection.state.patch({ phase: 'searching' });
      await car.clock.advance(ms - 100);
      if (restart) poweredOnMs = car.clock.monotonicMs();
      car.connection.state.patch({ phase: 'connected' });
    },
    async stored() {
      await car.recorder.flush();
      const sessions = (await car.sessions.list()).reverse();
      return Promise.all(
        sessions.map(async (session) => ({
          ...session,
          speeds: [...(await car.sessions.traces(session.id, ['Speed']))[0].values],
          gaps: (await car.documents.of(sessionGaps, session.id).all()).map((gap) => [
            gap.cause,
            gap.toMs - gap.fromMs,
          ]),
        })),
      );
    },
  };
}

test('a parked car records nothing, and moving off keeps the ten seconds before', async () => {
  const car = await carWithLogger();
  await car.drive(60, 2);
  expect(await car.stored()).toEqual([]);
  await car.drive(5, 80);
  const [{ speeds }] = await car.stored();
  expect(speeds).toEqual([...Array(100).fill(2), ...Array(50).fill(80)]);
});

test('recording starts when the logger starts logging, as on a dyno', async () => {
  const car = await carWithLogger();
  car.connection.state.patch({ isLogging: true });
  await car.drive(3, 0);
  expect((await car.stored())[0].speeds).toHaveLength(30);
});

test('a session ended by hand stays ended until the car has parked and moved off', async () => {
  const car = await carWithLogger();
  await car.drive(5, 80);
  await car.recorder.end();
  await car.drive(20, 80);
  expect((await car.stored()).map(({ status }) => status)).toEqual(['complete']);
  await car.drive(5, 0);
  await car.drive(1, 60);
  expect((await car.stored()).map(({ status }) => status)).toEqual(['complete', 'recording']);
});

test('drops of 2 s, 90 s and 6 minutes, one restarting the logger, leave one session with marked gaps', async () => {
  const car = await carWithLogger();
  await car.drive(10, 120);
  for (const [ms, restart] of [
    [2000, false],
    [90_000, true],
    [6 * MINUTE, false],
  ]) {
    await car.dropLink(ms, { restart });
    await car.drive(10, 120);
  }
  const [session, ...others] = await car.stored();
  expect(others).toEqual([]);
  expect(session.speeds).toHaveLength(400);
  expect(session.gaps).toEqual([
    ['link', 2000],
    ['loggerRestart', 90_000],
    ['link', 6 * MINUTE],
  ]);
});

test('a logger that restarts twice, its clock further on the second time, still leaves the true gap', async () => {
  const car = await carWithLogger();
  car.recorder.begin();
  car.send(CHANNELS, [5000, 0]);
  await car.dropLink(200_100);
  car.send(CHANNELS, [9000, 0]);
  expect((await car.stored())[0].gaps).toEqual([['loggerRestart', 200_000]]);
});

test('frames held up by a stalled phone keep their true spacing, whatever the date does', async () => {
  const car = await carWithLogger();
  const times = [];
  car.feed.onSample(({ tMs }) => times.push(tMs));
  car.send(CHANNELS, [1000, 80]);
  await car.clock.advance(10_000);
  car.clock.setUtc(0);
  for (const intervalMs of [1100, 1200]) car.send(CHANNELS, [intervalMs, 80]);
  expect(times.map((tMs) => tMs - times[0])).toEqual([0, 100, 200]);
});

test('a long rest ends the session, and a shorter one does not', async () => {
  const car = await carWithLogger();
  for (const restMinutes of [29, 31, 0]) {
    await car.drive(5, 80);
    await car.dropLink(restMinutes * MINUTE + 100, { restart: true });
  }
  expect((await car.stored()).map(({ status, speeds }) => [status, speeds.length])).toEqual([
    ['complete', 100],
    ['recording', 50],
  ]);
});

test('a two-hour repair in a race splits nothing, even if the phone dies during it', async () => {
  const before = await carWithLogger();
  await before.drive(5, 80);
  await before.recorder.keepUntil(8 * 60 * MINUTE);
  await before.dropLink(60 * MINUTE);
  before.feed.stop();
  await before.clock.advance(60 * MINUTE);
  const car = await carWithLogger(before);
  await car.drive(5, 80);
  expect(await car.stored()).toMatchObject([{ status: 'recording', speeds: Array(100).fill(80) }]);
});

test('after a kill the app carries on in the same session, having lost under a second', async () => {
  const killed = await carWithLogger();
  await killed.drive(20, 80);
  killed.feed.stop();
  await killed.clock.advance(45_000);

  const car = await carWithLogger(killed);
  await car.drive(10, 90);
  const [{ speeds, gaps }, ...others] = await car.stored();
  expect(others).toEqual([]);
  expect(speeds.length).toBeGreaterThan(290);
  expect(gaps).toEqual([['appRestart', expect.closeTo(45_400, -3)]]);
});

test('a session that a kill left open yesterday is closed, with all that it held', async () => {
  const killed = await carWithLogger();
  await killed.drive(20, 80);
  await killed.recorder.flush();
  killed.feed.stop();
  await killed.clock.advance(20 * 60 * MINUTE);

  const car = await carWithLogger(killed);
  expect(car.recorder.state.get().session).toBeNull();
  expect(await car.stored()).toMatchObject([{ status: 'complete', speeds: Array(200).fill(80) }]);
});

test('a part that throws on every sample costs the recording nothing', async () => {
  const car = await carWithLogger();
  car.feed.onSample(() => {
    throw new Error('broken gauge');
  });
  await car.drive(5, 80);
  expect((await car.stored())[0].speeds).toHaveLength(50);
  expect(car.faults.recent.get()).toMatchObject([{ message: 'broken gauge' }]);
});

test('on a full disk the dash goes on, and recording resumes by itself with the last two minutes', async () => {
  const sql = nodeSqlite();
  const car = await carWithLogger({ sql });
  await car.drive(10, 80);
  await car.recorder.flush();

  const makeRoom = await fillUp(sql);
  await car.drive(300, 90);
  expect(car.recorder.state.get().isBlocked).toBe(true);
  expect(car.readings.value('Speed')).toBe(90);
  await car.recorder.flush();

  await makeRoom();
  await car.drive(10, 100);
  expect(car.recorder.state.get().isBlocked).toBe(false);
  const [{ speeds, gaps }] = await car.stored();
  expect(speeds).toEqual([...Array(100).fill(80), ...Array(1201).fill(90), ...Array(100).fill(100)]);
  expect(gaps).toEqual([['storage', 179_900]]);
});

test('however many sessions end while the disk refuses, only the last waits in memory', async () => {
  const car = await carWithLogger();
  const makeRoom = await fillUp(car.sql);
  for (const kph of [60, 70, 80]) {
    await car.drive(30, kph);
    await car.recorder.end('rest');
  }
  await car.clock.advance(2000);
  await makeRoom();
  await car.clock.advance(2000);
  expect(await car.stored()).toMatchObject([{ status: 'complete', gaps: [], speeds: Array(300).fill(80) }]);
});

test('the hours left follow from the free space and the channels coming in', () => {
  const channels = Array(100).fill(channel('Damper', 'mm', 1, { rateHz: 50 }));
  // 5,000 values a second at 1.5 bytes is 27 MB an hour, and the last 50 MB are not counted on.
  expect(recordingHoursLeft(320e6, channels)).toBe(10);
  expect(recordingHoursLeft(20e6, channels)).toBe(0);
});
