import { blankRule, rulesPreference } from '@rtd/core/alarms/rule';
import { isPhoneStrained } from '@rtd/core/phone/health';
import { sessionLaps } from '@rtd/core/timing/laps/stored';
import { range } from 'es-toolkit';
import { expect, onTestFinished, test } from 'vitest';
import { channel } from '../support/testCar.ts';
import { JOIN_CODE } from '../support/testServer.ts';
import { CHANNELS, until } from './testing/networkedCar.ts';
import {
  carWithSignal,
  expectServerToMatch,
  joinedCar,
  passOf,
  rowsOf,
  raceOn,
  serverFor,
  wallOf,
  wallOn,
} from './testing/team.ts';

const MINUTE_MS = 60_000;
const phaseOf = (car) => car.wall.state.get().phase;
const statusOn = (wall) => wall.car.state.get().status;

test('the pit sees the oil pressure of a parked car with no track, and nothing is stored', async () => {
  const car = await joinedCar(await serverFor());
  const wall = await wallOf(car);
  await car.driveLive(2000, { speed: 0, oil: 58 });

  await until(() => wall.car.readings.value('OilPress') === 58);
  expect(statusOn(wall)).toMatchObject({ trackName: null, gps: 'none', isLoggerHeard: true });
  expect(await wall.archive.sessions()).toEqual([]);
});

test('when the logger stops no more is sent, and the wall shows the age in place of the values', async () => {
  const server = await serverFor();
  const car = await joinedCar(server);
  const wall = await wallOf(car);
  await car.driveLive(2000);
  await car.clock.advance(800);
  await until(() => wall.car.readings.value('OilPress') === 20);
  await car.settle();
  const stored = await server.query('SELECT * FROM batches ORDER BY from_ms');

  for (const { clock } of [car, wall]) await clock.advance(3100);
  await until(() => !statusOn(wall).isLoggerHeard);
  expect(wall.car.sampleAgeMs()).toBeGreaterThanOrEqual(800 + 3100);
  expect(wall.car.readings.value('OilPress')).toBeNaN();
  expect(await server.query('SELECT * FROM batches ORDER BY from_ms')).toEqual(stored);
  expect((await wallOf(car)).car.sampleAgeMs()).toBeGreaterThan(3000);
});

test('after an hour offline and an app restart, the present comes first and then every sample once', async () => {
  const first = await joinedCar(await serverFor());
  const wall = await wallOf(first);
  await first.driveLive(3000);
  first.setSignal('none');
  await first.drive(30 * MINUTE_MS);
  expect(phaseOf(first)).toBe('buffering');
  await first.recorder.flush();
  first.kill();

  const car = await carWithSignal({ sql: first.sql, clock: first.clock, secrets: first.secrets, signal: 'none' });
  await car.drive(30 * MINUTE_MS);
  // The recording cannot be read until the wall has shown the present.
  const { blocks } = car.sessions;
  car.sessions.blocks = async function* (...read) {
    await until(() => wall.car.readings.value('OilPress') === 1234);
    yield* blocks(...read);
  };
  car.setSignal('good');
  await until(() => (car.wall.step(), phaseOf(car) === 'live'));
  await car.drive(1000, { oil: 1234 });

  expect(await expectServerToMatch(car)).toEqual([30 + 36_000 + 10]);
});

test('logger and server drop and return in every order, and no sample is lost or stored twice', async () => {
  const car = await joinedCar(await serverFor());
  let sent = 0;
  for (const order of ['LSls', 'LSsl', 'SLls', 'SLsl', 'LlSs', 'SsLl']) {
    const isUp = { l: true, s: true };
    for (const event of order) {
      const link = event.toLowerCase();
      isUp[link] = link === event;
      if (link === 's') car.setSignal(isUp.s ? 'good' : 'none');
      else car.connection.state.patch({ phase: isUp.l ? 'connected' : 'searching' });
      await (isUp.l ? car.drive(2300) : car.clock.advance(4000));
      sent += isUp.l ? 23 : 0;
      if (isUp.s) await car.settle();
    }
    expect(phaseOf(car)).toBe('live');
  }
  expect(await expectServerToMatch(car)).toEqual([sent]);
});

test('a link that dies without a word is noticed, replaced and filled in', async () => {
  const car = await joinedCar(await serverFor());
  await car.driveLive(2000);
  car.setSignal('silent');
  await car.drive(6000);
  expect(phaseOf(car)).toBe('buffering');
  await car.drive(12_000);
  car.setSignal('good');
  expect(await expectServerToMatch(car)).toEqual([200]);
});

test('samples that queue behind a slow link are shown with their delay, not as live', async () => {
  const car = await joinedCar(await serverFor());
  const wall = await wallOf(car);
  await car.driveLive(1000);
  car.setSignal('stalled');
  await car.drive(3000);
  await car.drive(1000, { oil: 77 });
  await until(() => wall.car.readings.value('OilPress') === 77);
  expect(wall.car.sampleAgeMs()).toBeGreaterThanOrEqual(3000);
});

test('a message that lay in the link while the phone slept is not shown when it wakes', async () => {
  const car = await joinedCar(await serverFor());
  const wall = await wallOf(car);
  car.feed.stop();
  car.setSignal('stalled');
  await wall.send(wall.car.id, { kind: 'message', text: 'Pit now' });
  await until(() => car.heldBack.length > 0);
  await car.clock.advance(2 * MINUTE_MS);
  car.setSignal('good');
  expect(car.spoken).toEqual([]);
});

test('a server restart and dropped database connections in mid-race lose nothing', async () => {
  const server = await serverFor();
  const car = await joinedCar(server);
  const wall = await wallOf(car);
  const dropConnections = () =>
    server.query('SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE application_name = $1', [
      `rtd_${server.schema}`,
    ]);

  for (const [oil, mishap] of [
    [71, () => server.restart(() => car.drive(5000))],
    [72, dropConnections],
  ]) {
    await car.drive(2000);
    await mishap();
    await until(() => wall.state.get().phase === 'lost');
    await until(async () => {
      await Promise.all([car.drive(100, { oil }), wall.clock.advance(100)]);
      return wall.car.readings.value('OilPress') === oil;
    });
  }
  const sent = car.clock.monotonicMs() / 100;
  expect(await expectServerToMatch(car)).toEqual([sent]);
});

test('shared moments, changed channel lists, a lead-in and a session that ended offline all arrive exactly', async () => {
  const car = await joinedCar(await serverFor());
  const wide = [...CHANNELS, ...range(316).map((index) => channel(`Zone\u0000${index} °`))];
  await car.driveLive(3000, { speed: 0 });
  for (const signal of ['good', 'none']) {
    car.setSignal(signal);
    for (const step of range(150)) {
      await car.clock.advance(20);
      const values = [car.clock.monotonicMs(), 0, 90, ...range(317).map((index) => Math.sin(index * step))];
      range(3).forEach(() => car.send(wide, values));
      if (signal === 'good' && step % 30 === 0) await car.settle();
    }
    await car.drive(1000);
  }
  await car.recorder.end();
  await car.drive(3000, { speed: 0 });
  await car.drive(1000);
  car.setSignal('good');
  expect(await expectServerToMatch(car)).toEqual([40, 30 + 2 * 460]);
});

test('a span is read back exactly, with only the channels asked for', async () => {
  const car = await joinedCar(await serverFor());
  await car.driveLive(5000);
  const { archive } = await wallOf(car);
  const [{ id }] = await archive.sessions();
  const [oil] = await archive.reader.traces(id, ['OilPress', 'Absent'], { fromMs: 1250.5, toMs: 1600 });
  expect([[...oil.tMs], [...oil.values]]).toEqual([
    [1300, 1400, 1500, 1600],
    [13, 14, 15, 16],
  ]);
  expect(await rowsOf(archive.reader, id, { fromMs: 9000 })).toEqual([]);
});

test('samples keep reaching the wall while the phone’s timers are stopped', async () => {
  const car = await joinedCar(await serverFor());
  const wall = await wallOf(car);
  car.feed.stop();
  await car.driveLive(20_000, { oil: 44 });
  await until(() => wall.car.readings.value('OilPress') === 44);
  await car.recorder.end();
  expect(await expectServerToMatch(car)).toEqual([200]);
});

test('sessions from before joining, and what was unsent when the pit wall was switched off, stay on the phone', async () => {
  const server = await serverFor();
  const car = await carWithSignal({ signal: 'none' });
  await car.drive(2000);
  await car.recorder.end('rest');
  await car.wall.join(server.url, { joinCode: JOIN_CODE, carNumber: '7', team: { name: 'Quiet' } });
  await car.drive(2000);
  await car.wall.setOn(false);
  await car.recorder.end();
  car.setSignal('good');
  await car.wall.setOn(true);
  await car.settle();
  expect(await car.sessions.list()).toHaveLength(2);
  expect(await server.query('SELECT FROM sessions')).toEqual([]);
});

test('a late viewer sees every lap, and laps that are timed again replace them', async () => {
  const car = await joinedCar(await serverFor());
  await car.driveLive(1000);
  const lapOf = (number, timeMs) => ({
    ...{
      number,
      timeMs,
      startMs: 0,
      endMs: 0,
      halfwayMs: 0,
      distanceM: 0,
      cones: 0,
      penaltyMs: 0,
      sectorMs: [],
      tags: [],
    },
    ...{ trackId: 't', direction: 'forward', driver: '<b>Jo</b>', driverId: 'jo', valid: true },
    ...{ hasGap: false, didNotFinish: false, isBest: false, excluded: false },
  });
  const stored = car.documents.of(sessionLaps, car.recorder.state.get().session.id);
  let wall;
  for (const laps of [range(1, 51).map((lap) => lapOf(lap, 90_000)), range(1, 6).map((lap) => lapOf(lap, 900_000))]) {
    await stored.replaceAll(laps);
    await car.settle();
    wall ??= await wallOf(car, 'viewer');
    await expect.poll(() => wall.car.state.get().record.laps, { timeout: 60_000 }).toEqual(laps);
  }
});

test('a low battery and heat reach the pit and slow the drawing, but not the recording', async () => {
  const car = await joinedCar(await serverFor());
  const wall = await wallOf(car);
  const strains = (phone) => (car.phoneHealth.set(phone), isPhoneStrained(car.parts.phoneHealth.state.get()));
  expect(strains({ batteryPct: 15, isCharging: true, isHot: false })).toBe(false);
  expect(strains({ batteryPct: 15, isCharging: false, isHot: false })).toBe(true);
  expect(strains({ batteryPct: 15, isCharging: true, isHot: true })).toBe(true);
  await car.driveLive(2000);
  await until(() => statusOn(wall).phone.isHot);
  expect(statusOn(wall).phone.batteryPct).toBe(15);
  expect(await expectServerToMatch(car)).toEqual([20]);
});

test('an alarm that came and went out of reach is still told to the pit', async () => {
  const car = await joinedCar(await serverFor());
  const wall = await wallOf(car);
  await car.preferences.set(rulesPreference, [{ ...blankRule(CHANNELS[3]), low: { warn: null, alarm: 10 } }]);
  car.setSignal('none');
  await car.drive(1000, { oil: 8 });
  await car.drive(4000, { oil: 60 });
  car.setSignal('good');
  await until(() => statusOn(wall).pastAlarms.length > 0);
  expect(statusOn(wall)).toMatchObject({ alarms: [], pastAlarms: [{ level: 'alarm', side: 'low', worst: 8 }] });
});

test('two cars on two server processes share one wall, and a message reaches only its own car', async () => {
  const server = await serverFor();
  const twin = await server.startTwin();
  onTestFinished(twin.stop);
  const one = await joinedCar(server);
  const pass = await passOf(one, 'crew');
  const wall = await wallOn(pass);
  const other = await joinedCar(twin, { crewToken: pass.token }, '43');
  const cars = await until(() => wall.state.get().team.cars.length === 2 && wall.state.get().team.cars);
  await one.driveLive(1000, { oil: 42 });
  await other.driveLive(1000, { oil: 43 });
  await until(() => cars.every(({ number, readings }) => readings.value('OilPress') === Number(number)));

  await wall.send(cars[1].id, { kind: 'message', text: 'Fuel OK? ⛽?' });
  const shown = await until(() => other.message.state.get());
  expect([one.spoken, other.spoken, shown.answers]).toEqual([[], ['Fuel OK? ⛽?'], ['YES', 'NO']]);
  await other.settle();
  await until(() => wall.state.get().orders[0]?.isDisplayed);

  other.setSignal('none');
  other.message.answer(shown.id, 'NO');
  other.setSignal('good');
  await until(() => wall.state.get().orders[0].answer === 'NO');
  expect(other.spoken).toHaveLength(1);
});

test('the crew corrects driver and fuel, and sees the car take them', async () => {
  const car = await joinedCar(await serverFor());
  const wall = await wallOf(car);
  await car.driveLive(1000);
  const race = await raceOn(wall);
  await race.crew.setDriver('Kim');
  await race.crew.setFuel(35);
  await race.takenBy(car);
  await wall.clock.advance(1000);
  await car.driveLive(1000);
  car.phoneHealth.patch({ isHot: true });
  await car.driveLive(1000);
  await until(() => statusOn(wall).phone.isHot);
  expect(statusOn(wall)).toMatchObject({ driver: 'Kim', fuel: { litres: 35 } });
});

test('a message waits a minute for a car that is out of reach, and is then never shown', async () => {
  const server = await serverFor();
  const car = await joinedCar(server);
  const wall = await wallOf(car);
  car.setSignal('none');
  for (const text of ['Pit now', 'Stay out']) {
    await wall.send(wall.car.id, { kind: 'message', text });
    await server.query("UPDATE orders SET sent_at = sent_at - interval '31 s'");
  }
  car.setSignal('good');
  await until(() => car.spoken.length > 0);
  await car.driveLive(10_000);
  expect(car.spoken).toEqual(['Stay out']);
  await until(() => wall.state.get().orders.some(({ isDisplayed }) => isDisplayed));
});
