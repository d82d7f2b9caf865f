import { carSourcesPreference } from '@rtd/core/sources/kinds';
import { playedSensors } from '@rtd/core/thisPhone/testing/playedSensors';
import { driveThrough, lapsOf } from '@rtd/core/timing/testing/drives';
import { stepM } from '@rtd/core/tracks/geo';
import { asCarsRead } from '@rtd/core/wall/viewer/review';
import { chunk } from 'es-toolkit';
import { expect, test } from 'vitest';
import { AT_5_HZ, GPS_LOGGER, listed } from './testing/gpsCar.ts';
import { until } from './testing/networkedCar.ts';
import { wallOf } from './testing/team.ts';
import { watchedPhone } from './testing/watchedPhone.ts';

const AT_SONOMA = lapsOf(listed('us-sonoma-raceway'), 1);

async function carWithBoth() {
  const { system, phoneSensors } = playedSensors();
  const car = await watchedPhone({ phoneSensors });
  await car.preferences.set(carSourcesPreference, ['logger', 'phone']);

  /** The phone has every fifth row, 400 ms late. The logger has whatever `ofLogger` makes of each. */
  async function drive(rows, ofLogger = (row) => row) {
    for (const second of chunk(rows, 5)) {
      for (const row of second) {
        await car.clock.advance(200);
        const logged = ofLogger(row);
        if (logged) car.send(GPS_LOGGER.channels, GPS_LOGGER.valuesOf({ ...logged, tMs: car.clock.monotonicMs() }));
        const { lat, lon, mps } = second[0];
        const fix = { lat, lon, speedMps: mps, accuracyM: 4, headingDeg: 77, altitudeM: 88 };
        if (row === second[2]) system.onFix?.({ ...fix, stampMs: car.clock.utcMs() - 400 });
      }
      await car.settle();
    }
  }
  return { ...car, drive };
}

test('when the logger dies, the wall and Podium go on with the phone’s position under the same names', async () => {
  const car = await carWithBoth();
  const wall = await wallOf(car);
  await car.drive(AT_SONOMA.slice(0, 50));
  await until(() => wall.car.state.get().status.gpsSource === 'logger');
  await car.drive(AT_SONOMA.slice(50, 100), () => undefined);
  await car.clock.advance(1000);
  await car.settle();

  const isAtLastFix = (lat, lon) => stepM({ lat, lon }, AT_SONOMA[95]) < 0.1;
  await until(() => isAtLastFix(wall.car.readings.value('Latitude'), wall.car.readings.value('Longitude')));
  expect(wall.car.state.get().status).toMatchObject({ gps: '3d', gpsSource: 'phone', isDeltaInTenths: true });
  const toPodium = car.toPodium();
  const { Latitude, Longitude, Speed, Utc } = toPodium.at(-1);
  expect([isAtLastFix(Latitude, Longitude), Speed, Utc - toPodium[0].Utc]).toEqual([true, 35, 19_000]);

  await car.recorder.flush();
  const read = (reader) => reader.traces(car.recorder.state.get().session.id, ['Latitude', 'Speed']);
  const [onWall, onPhone] = [await read(asCarsRead(wall.archive, () => wall.car)), await read(car.sessions)];
  expect([onPhone[0].tMs.length, onWall]).toEqual([59, onPhone]);
});

test('a phone that is asked to record on the road shares no position, though the logger is frozen at a track', async () => {
  const car = await carWithBoth();
  await car.thisPhone.recordHere();
  const road = driveThrough(
    [
      [0, 0, 20],
      [400, 0, 20],
    ],
    AT_5_HZ,
  );
  await car.drive(road.slice(0, 50), () => ({ ...AT_SONOMA[0], mps: 0 }));
  car.setSignal('none');
  car.setSignal('good');
  await car.drive(road.slice(50), () => undefined);
  await car.clock.advance(1000);
  await car.settle();

  await car.recorder.flush();
  const [recorded] = await car.sessions.traces(car.recorder.state.get().session.id, ['Latitude']);
  expect(recorded.values.at(-1)).toBeCloseTo(45.1);
  const sent = [...car.toWall(), ...car.toPodium()].flatMap(Object.values);
  expect([sent.includes(72), sent.filter((value) => [45, 77, 88].includes(Math.round(value)))]).toEqual([true, []]);
});
