import { nodeSqlite } from '@rtd/cli/nodeSqlite';
import { range, uniq } from 'es-toolkit';
import { expect, test } from 'vitest';
import { testClock } from '../../../test/support/testClock.ts';
import { createListeners } from '../base/listeners.ts';
import { watched } from '../base/watched.ts';
import { createReadings } from '../channels/readings.ts';
import { findInterrupted } from '../recording/interrupted.ts';
import { createRecorder } from '../recording/recorder.ts';
import { openStorage } from '../storage/storage.ts';
import { createFeed } from './feed.ts';
import { channel } from './testing/arrivals.ts';

function handFed(id, channels, clock) {
  const frames = createListeners();
  const sendAt = (clockMs, values) => frames.emit({ channels, values: Float64Array.from(values), clockMs });
  return {
    id,
    sendAt,
    state: watched({ phase: 'connected', isLogging: false }),
    onFrame: frames.subscribe,
    send: (...values) => sendAt(clock.monotonicMs(), values),
  };
}

/** Pass `sql` and `clock` again to restart the app. */
async function carWithTwoSources({ sql = nodeSqlite(), clock = testClock() } = {}) {
  const needs = { ...(await openStorage(sql, clock)), readings: createReadings(clock) };
  const receiver = handFed('receiver', [channel('Speed', { units: 'kph' }), channel('Battery')], clock);
  const ecu = handFed('ecu', [channel('RPM'), channel('Battery')], clock);
  const interrupted = await findInterrupted(needs);
  const feed = createFeed({ ...needs, sources: [receiver, ecu] }, interrupted);
  const recorder = createRecorder({ ...needs, feed }, interrupted?.session);
  feed.onSample(recorder.take);
  feed.onLateSample(recorder.takeLate);
  feed.onTick(recorder.tick);

  /** Each sends ten frames a second, in turn. */
  async function drive(seconds) {
    for (let frame = 0; frame < seconds * 10; frame++) {
      receiver.send(120, 4);
      await clock.advance(50);
      ecu.send(6000 + frame, 14);
      await clock.advance(50);
    }
  }
  async function stored(...names) {
    feed.stop();
    await recorder.flush();
    return needs.sessions.traces(recorder.state.get().session.id, names);
  }
  return { ...needs, sql, clock, receiver, ecu, feed, drive, stored };
}

test('Speed stays readable between its frames while another source speaks', async () => {
  const car = await carWithTwoSources();
  const speeds = [];
  car.feed.onSample(() => speeds.push(car.readings.value('Speed')));
  await car.drive(5);
  expect([uniq(speeds), car.readings.value('RPM')]).toEqual([[120], 6049]);
});

test('a minute of two sources is stored whole, in a chunk or two', async () => {
  const car = await carWithTwoSources();
  await car.drive(60);
  const [speed, rpm] = await car.stored('Speed', 'RPM');
  expect([[...speed.tMs], [...rpm.tMs]]).toEqual([range(0, 60_000, 100), range(50, 60_000, 100)]);
  expect([...rpm.values]).toEqual(range(6000, 6600));
  expect([speed.channel.source, rpm.channel.source]).toEqual(['receiver', 'ecu']);
  expect((await car.database.all('SELECT to_ms FROM chunks')).length).toBeOneOf([1, 2]);
});

test('what a source measured while its link stalled for three seconds is stored at its true time', async () => {
  const car = await carWithTwoSources();
  await car.drive(2);
  const [{ send }, backlog] = [car.ecu, []];
  car.ecu.send = (...values) => backlog.push([car.clock.monotonicMs(), values]);
  await car.drive(3);
  for (const [clockMs, values] of backlog) car.ecu.sendAt(clockMs, values);
  car.ecu.send = send;
  await car.drive(2);
  expect([...(await car.stored('RPM'))[0].tMs]).toEqual(range(50, 7000, 100));
});

test('after a restart each source records under the names that it had, whichever speaks first', async () => {
  const killed = await carWithTwoSources();
  await killed.drive(1);
  await killed.stored();

  const car = await carWithTwoSources(killed);
  car.ecu.send(6000, 14);
  await car.clock.advance(50);
  await car.drive(1);
  const batteries = await car.stored('Battery', 'Battery (ecu)');
  expect(batteries.map(({ values }) => [...values])).toEqual([Array(20).fill(4), Array(21).fill(14)]);
});

test('any source that says it is logging starts a session', async () => {
  const car = await carWithTwoSources();
  car.ecu.state.patch({ isLogging: true });
  car.ecu.send(900, 14);
  expect([...(await car.stored('RPM'))[0].values]).toEqual([900]);
});

test('a silent source’s channels stay listed and go stale, while the other’s stay live', async () => {
  const car = await carWithTwoSources();
  await car.drive(1);
  const listed = car.readings.measured.get();
  for (let frame = 0; frame < 40; frame++) {
    car.receiver.send(90, 4);
    await car.clock.advance(100);
  }
  expect([car.readings.value('Speed'), car.readings.value('RPM')]).toEqual([90, NaN]);
  expect(car.readings.measured.get()).toBe(listed);
});

test('a part that throws as the car moves off costs the recording nothing', async () => {
  const car = await carWithTwoSources();
  car.feed.state.subscribe(() => {
    throw new Error('broken banner');
  });
  await car.drive(1);
  expect((await car.stored('Speed'))[0].values).toHaveLength(10);
  expect(car.faults.recent.get()).toMatchObject([{ message: 'broken banner' }]);
});
