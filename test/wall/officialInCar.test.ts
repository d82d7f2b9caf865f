import { blankRule, rulesPreference } from '@rtd/core/alarms/rule';
import { loadRecord } from '@rtd/core/engine/storedRecord';
import { positionCallsPreference } from '@rtd/core/official/calls';
import { cautionsOf } from '@rtd/core/race/flags';
import { NO_SENSORS } from '@rtd/core/race/fuel/fuelLog';
import { flagOfValue } from '@rtd/core/race/officialChannels';
import { raceReport } from '@rtd/core/race/report';
import { flagFor, setFlagByHand } from '@rtd/core/wall/viewer/officialForCar';
import { simulatedCar } from '@rtd/dev/car/car';
import { simulatedField } from '@rtd/dev/field/field';
import { expect, test } from 'vitest';
import { GPS_LOGGER, unhurriedServer } from './testing/gpsCar.ts';
import { until } from './testing/networkedCar.ts';
import { joinedCar, passOf, wallOf } from './testing/team.ts';
import { trackWith } from './testing/track.ts';

const flagOn = (car) => flagOfValue(car.readings.value('Race flag'));

/** The real cockpit in the simulated car, in the simulated field, through the real relay and server. */
async function startRace() {
  const server = await unhurriedServer({ relayOffersPerSecond: Infinity });
  const [car, source] = [await joinedCar(server), simulatedCar({ pitStops: [] })];
  const field = simulatedField(source);
  const track = await trackWith(field);
  await track.addRelay(await passOf(car, 'crew'));
  const wall = await wallOf(car);
  await car.tracks.near([{ lat: 38.16, lon: -122.45 }]);
  let [driveMs, driver] = [0, undefined];
  source.onStep((now) => (driver = now.driver));

  /** A live car waits for the feed to come round to it every two seconds. */
  async function drive(seconds, isLive = true) {
    for (const untilMs = driveMs + 1000 * seconds; driveMs < untilMs;) {
      source.driveTo((driveMs += 200));
      await car.clock.advance(200);
      car.send(GPS_LOGGER.channels, GPS_LOGGER.valuesOf({ tMs: driveMs, ...driver.place, mps: driver.speedMps }));
      if (!isLive || driveMs % 2000 > 0) continue;
      await until(() => wall.official.state.get().run?.heartbeat?.raceMs === driveMs);
      await car.settle();
    }
  }
  return { car, source, field, wall, drive, sessionMsOf: (raceMs) => car.feed.nowMs() - driveMs + raceMs };
}

test('the driver gets place, gaps and flag, and a yellow that ended out of signal is kept where it was', async () => {
  const { car, source, field, drive, sessionMsOf } = await startRace();
  await car.preferences.set(positionCallsPreference, 'laps');
  await car.preferences.set(rulesPreference, [
    { ...blankRule({ name: 'Race flag', units: '' }), high: { warn: 1, alarm: null } },
  ]);
  car.setSignal('none');
  await drive(290, false);
  car.setSignal('good');
  await drive(10);

  const ofClass = field.order().filter(({ classId }) => classId === 2);
  const place = ofClass.findIndex(({ number }) => number === '42');
  expect(car.readings.value('Class position')).toBe(place + 1);
  expect(car.readings.value('Gap ahead')).toBeCloseTo((ofClass[place].totalMs - ofClass[place - 1].totalMs) / 1000, 2);
  expect(Math.abs(car.readings.value('Gap ahead age') - (300 - ofClass[place].totalMs / 1000))).toBeLessThan(4);
  expect(flagOn(car)).toBe('green');
  expect(car.spoken.at(-1)).toMatch(new RegExp(`^P ${place + 1}\\. Gap ahead \\d`));

  // Lap 3 begins at about 280 s, and takes about 180 s at a yellow’s speed.
  field.throwYellow(200_000);
  await drive(10);
  expect(flagOn(car)).toBe('yellow');
  expect(car.spoken.slice(-2)).toEqual(['Yellow flag.', 'Warning. Yellow flag.']);

  car.setSignal('none');
  await drive(6, false);
  expect(flagOn(car)).toBe('none');
  expect(car.alarms.state.get().raised.map(({ channel }) => channel.name)).not.toContain('Race flag');
  expect(car.readings.value('Timing age')).toBeGreaterThanOrEqual(6);
  expect(car.readings.value('Class position')).toBe(place + 1);
  await drive(520, false);
  expect(car.readings.value('Class position')).toBeNaN();
  const flagged = () =>
    car.timing.state.get().laps.flatMap(({ number, tags }) => (tags.includes('flag') ? number : []));
  expect(flagged()).toEqual([3]);

  car.setSignal('good');
  await drive(6);
  expect(flagged()).toEqual([3, 4]);
  const [[yellow, ...others], [truth]] = [cautionsOf(car.race.state.get().flags), field.yellows];
  expect(others).toEqual([]);
  expect(Math.abs(yellow.startMs - sessionMsOf(truth.fromMs))).toBeLessThan(5000);
  expect(Math.abs(yellow.endMs - sessionMsOf(truth.toMs))).toBeLessThan(5000);

  const { session } = car.recorder.state.get();
  const { official } = raceReport(
    { ...session, endMs: car.feed.nowMs() },
    await loadRecord(car, session.id),
    NO_SENSORS,
  );
  const lapCount = source.truth.crossingsMs.length - 1;
  expect(official.flags.map(({ flag }) => flag)).toEqual(['green', 'yellow', 'green']);
  expect(official.laps.map(({ laps }) => laps)).toEqual([...source.truth.crossingsMs.keys()]);
  expect(official.check).toMatchObject({
    count: { official: lapCount, shortBy: 0 },
    compared: lapCount - 1,
    differing: [],
  });
  expect(car.faults.recent.get()).toEqual([]);
}, 120_000);

test('with no feed, the crew’s flag reaches the dash, and goes blank while the car cannot hear the crew', async () => {
  const car = await joinedCar(await unhurriedServer());
  const wall = await wallOf(car);
  await car.driveLive(8000);
  wall.car.race.follow();
  const wallIsUpToDate = () => car.feed.nowMs() - wall.car.nowMs() < 1000;
  await until(() => wall.car.state.get().race.isLoaded && wallIsUpToDate());
  const onWall = () => flagFor(wall.official.state.get(), wall.car, wall.clock.monotonicMs());
  expect(onWall()).toBeNull();

  await setFlagByHand([wall.car], 'yellow');
  await until(() => (car.wall.step(), car.race.state.get().flags.length > 0));
  await car.driveLive(3000);
  expect([flagOn(car), car.spoken.at(-1)]).toEqual(['yellow', 'Yellow flag.']);

  await until(wallIsUpToDate);
  car.setSignal('none');
  await car.drive(6000);
  expect(flagOn(car)).toBe('none');
  expect(onWall()).toEqual({ flag: 'yellow', by: 'crew' });
  await Promise.all([car.drive(5000), wall.clock.advance(14_000)]);
  await setFlagByHand([wall.car], 'green');
  await car.drive(20_000);

  car.setSignal('good');
  await car.driveLive(5000);
  expect(flagOn(car)).toBe('green');
  const [yellow] = cautionsOf(car.race.state.get().flags);
  expect(Math.abs(yellow.endMs - yellow.startMs - 17_000)).toBeLessThan(2000);
});
