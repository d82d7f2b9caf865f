import { setDriverOrder } from '@rtd/core/garage/drivers';
import { cautionsOf } from '@rtd/core/race/flags';
import { NO_SENSORS } from '@rtd/core/race/fuel/fuelLog';
import { raceReport } from '@rtd/core/race/report';
import { racePreference } from '@rtd/core/race/rules';
import { recordOnWall } from '@rtd/core/wall/race/foresee';
import { recordOf } from '@rtd/core/wall/viewer/archive';
import { simulatedCar } from '@rtd/dev/car/car';
import { simulatedField } from '@rtd/dev/field/field';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { GPS_LOGGER, unhurriedServer } from './testing/gpsCar.ts';
import { until } from './testing/networkedCar.ts';
import { joinedCar, passOf, raceOn, wallOf } from './testing/team.ts';
import { trackWith } from './testing/track.ts';

const MINUTE_MS = 60_000;
const RACE_MS = 67 * MINUTE_MS;
const STEP_MS = 1000;

/** Passes the feed on only up to a moment of the race, as a choked network would. */
function choked(field) {
  const held = [];
  let [untilMs, pass] = [Infinity, undefined];
  const flush = () => pass && held.splice(0, held.findLastIndex(({ atMs }) => atMs <= untilMs) + 1).forEach(pass);
  field.onLines((lines) => (held.push({ atMs: field.raceMs(), lines }), flush()));
  return {
    listing: field.listing,
    onLines: (listener) => ((pass = ({ lines }) => listener(lines)), () => (pass = undefined)),
    passUntil: (ms) => ((untilMs = ms), flush()),
    passedMs: () => Math.min(untilMs, field.raceMs()),
  };
}

async function startRace() {
  const server = await unhurriedServer({ relayOffersPerSecond: Infinity });
  const first = await joinedCar(server);
  const pass = await passOf(first, 'crew');
  const phones = [first, await joinedCar(server, { crewToken: pass.token }, '7')];
  const sources = [18, 15].map((afterLap, seed) => simulatedCar({ seed, pitStops: [{ afterLap, stopS: 70 }] }));
  const field = simulatedField(sources[0], { lengthMs: RACE_MS });
  field.enter(sources[1], '7');
  const feed = choked(field);
  await (await trackWith(feed)).addRelay(pass);
  const wall = await wallOf(first);
  let [driveMs, hasSignal] = [0, true];

  const cars = [];
  for (const [index, phone] of phones.entries()) {
    const onWall = wall.state.get().team.cars.find(({ number }) => number === ['42', '7'][index]);
    const car = { phone, onWall, source: sources[index], race: await raceOn({ car: onWall }) };
    car.source.onStep(({ driver }) => (car.driver = driver));
    await phone.tracks.near([{ lat: 38.16, lon: -122.45 }]);
    cars.push(car);
  }

  async function meet() {
    await until(() => wall.official.state.get().run?.heartbeat?.raceMs === feed.passedMs());
    if (hasSignal) await Promise.all(phones.map((phone) => phone.settle()));
  }

  /** The server is waited for every `meetMs`. */
  async function driveTo(seconds, meetMs = 2000) {
    while (driveMs < 1000 * seconds) {
      driveMs += STEP_MS;
      for (const car of cars) {
        car.source.driveTo(driveMs);
        await car.phone.clock.advance(STEP_MS);
        const { place, speedMps: mps } = car.driver;
        car.phone.send(GPS_LOGGER.channels, GPS_LOGGER.valuesOf({ tMs: driveMs, ...place, mps }));
      }
      if (driveMs % meetMs === 0) await meet();
    }
  }

  function setSignal(isGood) {
    hasSignal = isGood;
    for (const phone of phones) phone.setSignal(isGood ? 'good' : 'none');
  }
  return { cars, field, feed, wall, driveTo, setSignal };
}

async function reportOn({ archive }, { id: carId }) {
  const session = (await archive.sessions()).find((each) => each.carId === carId);
  const [pages, entries] = await Promise.all([archive.pages(session.id), archive.entries(session.id)]);
  return raceReport(session, recordOnWall(recordOf(pages), entries, false), NO_SENSORS);
}

test('the wall alone runs two cars to the report, through a late feed, a yellow and an hour without signal', async () => {
  const { cars, field, feed, wall, driveTo, setSignal } = await startRace();
  const drivers = [
    ['Alex', 'Sam'],
    ['Kim', 'Lee'],
  ];
  await driveTo(10);
  for (const [index, { phone, race }] of cars.entries()) {
    const startMs = (phone.startMs = phone.feed.nowMs() - 10_000);
    await setDriverOrder(race.settings, drivers[index]);
    await race.settings.set(racePreference, { ...racePreference.initial, stintLimitMin: 60 });
    await race.crew.setDriver(drivers[index][0]);
    await race.crew.setRaceClock({ startMs, endMs: startMs + RACE_MS });
    await race.takenBy(phone);
  }
  await driveTo(30);

  // The first lap and the yellow reach the cars a whole lap late, in words that seem fresh.
  field.throwYellow(4 * MINUTE_MS, 2 * MINUTE_MS);
  feed.passUntil(30_000);
  await driveTo(310, 10_000);
  feed.passUntil(170_000);
  await driveTo(312);
  feed.passUntil(Infinity);
  await driveTo(340);

  setSignal(false);
  await cars[0].race.settings.set(racePreference, { ...racePreference.initial, stintLimitMin: 55 });
  await driveTo(340 + 3600, 10 * MINUTE_MS);
  expect(cars[0].race.view().waiting).toBeGreaterThan(0);
  setSignal(true);
  await driveTo(340 + 3630);
  await cars[0].race.takenBy(cars[0].phone);
  expect(cars[0].phone.preferences.get(racePreference).stintLimitMin).toBe(55);
  await driveTo(RACE_MS / 1000 + 160);

  const [yellow] = field.yellows;
  for (const [index, { phone, onWall, source }] of cars.entries()) {
    const { official, stints } = await reportOn(wall, onWall);
    const cautions = cautionsOf(official.flags).map(({ startMs, endMs }) => [startMs, endMs]);
    const truly = (raceMs) => expect.closeTo(phone.startMs + raceMs, -4);
    expect(cautions).toEqual([[truly(yellow.fromMs), truly(yellow.toMs)]]);

    const { crossingsMs } = source.truth;
    const lastLap = crossingsMs.findIndex((atMs) => atMs >= RACE_MS);
    expect(official.laps.map(({ laps }) => laps)).toEqual(range(lastLap + 1));
    expect(official.laps.map(({ atMs }) => atMs)).toEqual(crossingsMs.slice(0, lastLap + 1).map(truly));
    expect(official.check).toMatchObject({ count: { official: lastLap, shortBy: 0 }, differing: [] });
    expect(stints.map(({ driver }) => driver)).toEqual(drivers[index]);
    expect(phone.faults.recent.get()).toEqual([]);
  }
}, 180_000);
