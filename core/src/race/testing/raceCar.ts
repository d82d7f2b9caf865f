import { courseOf } from '../../../../dev/src/car/course.ts';
import { Driver } from '../../../../dev/src/car/driver.ts';
import { stepMechanics, warmCar } from '../../../../dev/src/car/mechanics.ts';
import { noise } from '../../../../dev/src/car/noise.ts';
import { channel } from '../../../../test/support/testCar.ts';
import { CHANNELS, valuesOf } from '../../timing/testing/drives.ts';
import { listed, timedCar } from '../../timing/testing/timedCar.ts';
import { PIT_CHANNELS } from '../channels.ts';
import { pitRulesPreference, racePreference } from '../rules.ts';

const SPEED_ONLY = [channel('Interval', 'ms', 0), channel('Speed', 'kph')];

/** A test car set up for a race. Pass an earlier one to restart the app on its storage. */
export async function raceCar({ sql, clock, rules, race, drivers } = {}) {
  const car = await timedCar({ sql, clock });
  if (rules) await car.preferences.set(pitRulesPreference, { ...pitRulesPreference.initial, ...rules });
  if (race) await car.preferences.set(racePreference, { ...racePreference.initial, ...race });
  if (drivers) {
    await car.race.setDriverOrder(drivers);
    await car.race.setDriver(drivers[0]);
  }

  /** In real time, from a logger without GPS: each leg is `[km/h, seconds]`. */
  async function roll(...legs) {
    for (const [kmh, seconds] of legs) {
      for (let step = 0; step < seconds * 5; step++) {
        car.send(SPEED_ONLY, [car.clock.monotonicMs(), kmh]);
        await car.clock.advance(200);
      }
    }
  }

  return {
    ...car,
    roll,
    status: car.race.state.get,
    sessionId: () => car.recorder.state.get().session.id,
    pitGauge: (key) => car.readings.value(PIT_CHANNELS[key].name),
  };
}

export const SENSORS = {
  level: [channel('FuelLevel', 'L', 1), (car) => car.fuelGaugeL],
  percent: [channel('FuelLevel', '%', 0), (car) => Math.round(car.fuelGaugeL / 0.6)],
  flow: [channel('FuelRate', 'gph'), (car) => car.fuelLPerH / 3.785411784],
};

/** The simulated car, with 1 m of GPS drift, feeding whichever test car it is given. */
export function simulatedRace({ trackId = 'us-sonoma-raceway-with-7a', stops, limitKmh = 35, seed = 1, sensor }) {
  const driver = new Driver(courseOf(listed(trackId)), { seed, stops: stops.values(), pitLimitMps: limitKmh / 3.6 });
  const mechanics = warmCar();
  const channels = sensor ? [...CHANNELS, sensor[0]] : CHANNELS;

  function nextValues() {
    do {
      driver.step();
      stepMechanics(mechanics, driver);
    } while (driver.timeMs % 200);
    const { timeMs: tMs, place, speedMps: mps } = driver;
    const [lat, lon] = [place.lat, place.lon].map((degrees, axis) => degrees + 9e-6 * noise(seed + axis, tMs / 30_000));
    return [...valuesOf({ tMs, lat, lon, mps }), ...(sensor ? [sensor[1](mechanics)] : [])];
  }

  async function driveUntil(car, isDone) {
    for (let sent = 1; !isDone(); sent++) {
      car.send(channels, nextValues());
      if (sent % 100 === 0) await car.clock.advance(0);
    }
    await car.clock.advance(0);
  }

  return {
    driver,
    mechanics,
    truth: driver.truth,
    driveUntil,
    /** To a few seconds into the lap after this one. */
    driveLaps: (car, count) => driveUntil(car, () => driver.timeMs > driver.truth.crossingsMs[count] + 20_000),
  };
}
