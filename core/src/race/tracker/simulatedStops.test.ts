import { expect, test } from 'vitest';
import { lengthMs } from '../stops/stop.ts';
import { raceCar, SENSORS, simulatedRace } from '../testing/raceCar.ts';

const TARGET_S = 120;

/** The driver waits in the box until told to go. Gives how late the car reached pit exit at each stop. */
async function obeyCountdown({ limitKmh, setKmh = limitKmh, ...options }) {
  const car = await raceCar({ rules: { targetStopS: TARGET_S, laneLimitKmh: setKmh } });
  const stops = [2, 3].map((afterLap) => ({ afterLap, stopS: 2 * TARGET_S }));
  const race = simulatedRace({ ...options, limitKmh, stops });
  await race.driveUntil(car, () => {
    if (car.pitGauge('leaveIn') === 0) race.driver.leaveBox();
    return race.truth.crossingsMs.length > 4;
  });

  const truths = race.truth.pitStops;
  expect(car.status().stops.map((stop) => [stop.confirmed, lengthMs(stop) / 1000])).toEqual(
    truths.map(({ entryMs, exitMs }) => [true, expect.closeTo((exitMs - entryMs) / 1000, 0)]),
  );
  truths.forEach(({ haltMs, leaveMs }, index) => {
    expect(Math.abs(car.status().stops[index].stationaryMs - (leaveMs - haltMs))).toBeLessThan(1000);
  });
  return truths.map(({ entryMs, exitMs }) => (exitMs - entryMs) / 1000 - TARGET_S);
}

const isOnTime = (lateS) => lateS >= 0 && lateS <= 3;

test.for([
  { trackId: 'us-sonoma-raceway-with-7a', limitKmh: 35 },
  { trackId: 'us-thunderhill-raceway-park-east', limitKmh: 60, seed: 7 },
])('at $limitKmh km/h in a mapped lane, lane time is within 0.5 s and "leave now" is on time', async (options) => {
  for (const lateS of await obeyCountdown(options)) expect(lateS).toSatisfy(isOnTime);
});

test.for([
  { trackId: 'gb-goodwood-circuit', limitKmh: 35, lane: 'an unknown lane' },
  { trackId: 'jp-fuji-speedway', limitKmh: 60, seed: 3, lane: 'an unknown lane' },
  { trackId: 'gb-thruxton-circuit', limitKmh: 60, seed: 2, lane: 'a lane that begins with a chicane' },
  { trackId: 'us-summit-point-motorsports-park', limitKmh: 35, lane: 'a box beyond the mapped exit' },
])('at $limitKmh km/h in $lane, the first stop errs late and teaches the next', async (options) => {
  const [firstS, secondS] = await obeyCountdown(options);
  expect(firstS).toBeGreaterThan(0);
  expect(secondS).toSatisfy(isOnTime);
});

test('a limit that was set too low does not send the car out early', async () => {
  const lateS = await obeyCountdown({ trackId: 'us-thunderhill-raceway-park-east', limitKmh: 60, setKmh: 25 });
  expect(Math.min(...lateS)).toBeGreaterThan(0);
});

test('an app that is killed in the box still sends the car out on time, and ends the stop at pit exit', async () => {
  const before = await raceCar({ rules: { targetStopS: TARGET_S, laneLimitKmh: 35 } });
  const race = simulatedRace({ stops: [{ afterLap: 5, stopS: 2 * TARGET_S }], sensor: SENSORS.flow });
  await race.driveUntil(before, () => before.pitGauge('stationary') > 20_000);
  const { perLapL } = before.status().fuel;
  await before.recorder.stop();
  before.feed.stop();

  const car = await raceCar(before);
  await race.driveUntil(car, () => car.pitGauge('leaveIn') === 0);
  race.driver.leaveBox();
  await race.driveLaps(car, 5);
  const [{ entryMs, exitMs }] = race.truth.pitStops;
  expect((exitMs - entryMs) / 1000 - TARGET_S).toSatisfy(isOnTime);
  expect(car.status().stops.map((stop) => lengthMs(stop))).toEqual([expect.closeTo(exitMs - entryMs, -3)]);
  expect(car.status().fuel.perLapL / perLapL).toBeCloseTo(1, 1);
});
