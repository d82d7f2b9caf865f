import { openLogs } from '@rtd/cli/openLogs';
import { displayOf, UNIT_SYSTEMS } from '@rtd/core/channels/display';
import { deriveAgain } from '@rtd/core/engine/finishedDrive';
import { loadRecord } from '@rtd/core/engine/storedRecord';
import { exportSession } from '@rtd/core/logs/exportSession';
import { TIMING_CHANNELS } from '@rtd/core/timing/channels';
import { simulatedCar } from '@rtd/dev/car/car';
import { libraryTrack } from '@rtd/dev/car/libraryTrack';
import { dongleStandIn, SLOW_CLONE } from '@rtd/dev/standIns/dongle';
import { phoneStandIn } from '@rtd/dev/standIns/phone';
import { pick, uniq } from 'es-toolkit';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { lapWithDongle } from '../bench/sources/dongleLag.ts';
import { driveWithFailures } from '../bench/sources/failover.ts';
import { playedCar } from '../bench/sources/playedCar.ts';
import { fittedCar } from './support/fittedCar.ts';

const stepsOf = (values) => values.slice(1).map((value, before) => value - values[before]);

describe('a race in which the logger is off for three laps, and for the stop among them', () => {
  let car, truth, session;

  beforeAll(async () => {
    const driven = simulatedCar({
      track: libraryTrack('gb-brands-hatch-indy'),
      pitStops: [{ afterLap: 3, stopS: 30 }],
    });
    car = await fittedCar(['logger', (world) => phoneStandIn(world, { stampsAheadMs: 150 })], { car: driven });
    ({ truth } = driven);
    async function driveInto(lap) {
      while (truth.crossingsMs.length < lap) await car.clock.advance(1000);
      await car.clock.advance(10_000);
    }
    await driveInto(2);
    car.standIns.logger.stop();
    await driveInto(5);
    car.standIns.logger.start();
    await driveInto(7);
    await car.recorder.end();
    [session] = await car.sessions.list();
  }, 120_000);

  const expectTrueLaps = (laps) => {
    const errorsMs = stepsOf(truth.crossingsMs).map((ms, lap) => Math.abs(ms - laps[lap]?.timeMs));
    // Two of them cross the line in the pit lane, where a metre is a tenth.
    expect([laps.length, Math.max(...errorsMs) < 400, errorsMs[1] < 150, errorsMs[4] < 150]).toEqual([
      6,
      true,
      true,
      true,
    ]);
  };

  test('keeps every lap, with what timed it', () => {
    const { laps } = car.timing.state.get();
    expectTrueLaps(laps);
    expect(laps.map(({ timedBy, isInTenths, tags }) => [timedBy?.join(), isInTenths, tags.join()])).toEqual([
      [undefined, undefined, 'out'],
      ['logger,phone', true, ''],
      ['phone', true, 'in'],
      ['phone', true, 'out'],
      ['phone,logger', true, ''],
      [undefined, undefined, ''],
    ]);
  });

  test('keeps its stop', async () => {
    const [{ haltMs, leaveMs }] = truth.pitStops;
    const { stored } = await loadRecord(car, session.id);
    expect(stored.stops).toMatchObject([{ confirmed: true, lapNumber: 3 }]);
    expect(Math.abs(stored.stops[0].stationaryMs - (leaveMs - haltMs))).toBeLessThan(1500);
  });

  test('has the same laps when it is timed again', async () => {
    const { entries, stored } = await loadRecord(car, session.id);
    const facts = ({ laps }) => laps.map((lap) => pick(lap, ['endMs', 'timeMs', 'timedBy', 'isInTenths', 'tags']));
    expect(facts(await deriveAgain(car, session, entries))).toEqual(facts(stored));
  });

  test.each(['racecapture', 'gpx'])('has them all in a %s export', async (kind) => {
    const folder = await mkdtemp(path.join(tmpdir(), 'rtd-'));
    onTestFinished(() => rm(folder, { recursive: true }));
    const { stored } = await loadRecord(car, session.id);
    for await (const { name, content } of exportSession(
      { ...stored, reader: car.sessions, session, title: '' },
      { kind },
      car,
    )) {
      await writeFile(path.join(folder, name), content);
      const { laps } = await openLogs([path.join(folder, name)]);
      expectTrueLaps(laps);
      expect(laps.map(({ isInTenths }) => isInTenths)).toEqual(stored.laps.map(({ isInTenths }) => isInTenths));
    }
    expect.assertions(2);
  });
});

test('a logger that loses power, and later only its fix, costs no lap, and the delta does not leap', async () => {
  const { car, lapErrorsMs, takeoversMs, deltaStepsMs } = await driveWithFailures({ seed: 201, laps: 6 });
  expect([lapErrorsMs.length, car.faults.recent.get()]).toEqual([4, []]);
  expect(Math.max(...lapErrorsMs)).toBeLessThan(200);
  expect(Math.max(...takeoversMs)).toBeLessThan(2000);
  expect(Math.max(...deltaStepsMs)).toBeLessThan(100);
});

test('a phone beside a sound logger delays none of its samples, times nothing, and is recorded whole', async () => {
  const car = await playedCar({ seed: 202, laps: 1, stale: 0.12 }, ['logger', 'phone']);
  const lateMs = [];
  car.feed.onSample(({ tMs }) => tMs > 3000 && lateMs.push(car.clock.monotonicMs() - tMs));
  car.playLogger();
  car.playPhone();
  await car.clock.advance(car.crossingsMs[1] + 1000);
  await car.recorder.flush();
  // Its own link takes up to 100 ms longer over some frames than others.
  expect(Math.max(...lateMs)).toBeLessThanOrEqual(100);
  expect(car.timing.state.get().laps.map(({ timedBy }) => timedBy)).toEqual([undefined]);
  const [{ tMs }] = await car.sessions.asSent.traces(car.recorder.state.get().session.id, ['Latitude (phone)']);
  expect([tMs.length > 90, uniq(stepsOf([...tMs]).map((ms) => Math.round(ms / 1000)))]).toEqual([true, [1]]);
});

test('at 1 Hz the lap clock and the delta move between fixes, and times are shown in tenths', async () => {
  const car = await playedCar({ seed: 203, laps: 2 }, ['phone']);
  car.playPhone();
  await car.clock.advance(car.crossingsMs[1] + 20_000);
  const [clockMs, deltaMs] = [[], []];
  for (let look = 0; look < 100; look++) {
    await car.clock.advance(50);
    clockMs.push(car.readings.value(TIMING_CHANNELS.lapTime.name));
    deltaMs.push(car.readings.value(TIMING_CHANNELS.delta.name));
  }
  expect([uniq(stepsOf(clockMs)), Math.abs(clockMs.at(-1) - 25_000) < 400]).toEqual([[50], true]);
  expect(uniq(deltaMs).length).toBeGreaterThan(70);
  const shown = ({ name }) =>
    displayOf(car.readings.channel(name), UNIT_SYSTEMS.metric).format(car.readings.value(name));
  const { last, best, delta, predicted, lapTime } = TIMING_CHANNELS;
  expect([last, best, delta, predicted, lapTime].map(shown)).toEqual(Array(5).fill(expect.stringMatching(/\d\.\d$/)));
});

test('a slow dongle’s lag is measured in a lap, and its speed then lies on the GPS’s', async () => {
  const { car, measuredMs, trueMs } = await lapWithDongle({ seed: 204, laps: 1 }, { gps: 'logger', model: SLOW_CLONE });
  expect(Math.abs(measuredMs - trueMs)).toBeLessThan(50);
  await car.recorder.flush();
  const { id } = car.recorder.state.get().session;
  const [gps, wheels] = await car.sessions.traces(id, ['Speed', 'WheelSpeed'], { fromMs: 60_000 });
  const apartKph = wheels.values.map((kph, row) =>
    Math.abs(kph - 1.609 * gps.values[gps.tMs.findIndex((ms) => ms >= wheels.tMs[row] - 50)] || 0),
  );
  // Under braking at 8 m/s², 390 ms is 11 km/h.
  expect(Math.max(...apartKph)).toBeLessThan(5);
});

test('beside the phone, a dongle’s gauges never wait for a fix', async () => {
  const car = await fittedCar([phoneStandIn, dongleStandIn]);
  await car.clock.advance(20_000);
  const shown = [];
  car.devices.elm327.onFrame(({ channels, values }) => {
    const rpm = values[channels.findIndex(({ name }) => name === 'RPM')];
    if (rpm > 0) shown.push(car.readings.value('RPM') === rpm);
  });
  await car.clock.advance(5000);
  expect([uniq(shown), car.feed.state.get().gpsSource]).toEqual([[true], 'phone']);
  expect(Math.hypot(...['X', 'Y', 'Z'].map((axis) => car.readings.value(`Accel${axis}`)))).toBeCloseTo(1.1, 0);
});

test('on the road, a dongle beside the phone fills the gauges and starts no session', async () => {
  const onTheRoad = ({ driveMs }) => ({ lat: 45.1 + driveMs * 2e-7, lon: -122.3 });
  const car = await fittedCar([(world) => phoneStandIn(world, { placeAt: onTheRoad }), dongleStandIn]);
  await car.clock.advance(30_000);
  expect([car.feed.state.get().isMoving, car.readings.value('RPM') > 0]).toEqual([true, true]);
  expect(await car.sessions.list()).toEqual([]);
});

test('nor does it while the phone is in a pocket and cannot tell where it is, unless Record is tapped', async () => {
  const app = { currentState: 'background', addEventListener: () => ({ remove() {} }) };
  const car = await fittedCar([phoneStandIn, dongleStandIn], { app });
  await car.clock.advance(20_000);
  expect([car.thisPhone.state.get().doing, car.feed.state.get().isMoving]).toEqual(['wouldNotStart', true]);
  expect(await car.sessions.list()).toEqual([]);

  car.recorder.begin();
  await car.clock.advance(3000);
  await car.recorder.flush();
  const [{ values }] = await car.sessions.traces(car.recorder.state.get().session.id, ['RPM']);
  expect(values.length).toBeGreaterThan(10);
});
