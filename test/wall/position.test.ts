import { blankRule, rulesPreference } from '@rtd/core/alarms/rule';
import { correctionsPreference } from '@rtd/core/channels/corrections';
import { mathChannelsPreference } from '@rtd/core/math/mathChannel';
import { driveThrough, FIELD, lapsOf, OVAL_LINES, ovalDrive, ovalLap } from '@rtd/core/timing/testing/drives';
import { planeAt, stepM } from '@rtd/core/tracks/geo';
import { ownTracks } from '@rtd/core/tracks/library';
import { routeOf } from '@rtd/core/tracks/route';
import { bareTrack } from '@rtd/core/tracks/track';
import { recordOf } from '@rtd/core/wall/viewer/archive';
import { carStatusSchema } from '@rtd/core/wall/wire/status';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { channel } from '../support/testCar.ts';
import { AT_5_HZ, driveRows, GPS_LOGGER, listed } from './testing/gpsCar.ts';
import { until } from './testing/networkedCar.ts';
import { carWithSignal, expectServerToMatch, wallOf } from './testing/team.ts';
import { watchedPhone } from './testing/watchedPhone.ts';

const SONOMA = listed('us-sonoma-raceway');
const AT_SONOMA = { ...AT_5_HZ, plane: planeAt(SONOMA.outline[0]) };
const OVAL = {
  ...bareTrack('line', OVAL_LINES),
  id: 'own:oval',
  outline: [[0, 0], ...ovalLap(40)].map(([x, y]) => FIELD.toLatLon({ x, y })),
};

const parkedAt = (x, y, seconds, options = AT_5_HZ) => driveThrough([[x, y, 1, seconds]], options);
const placesOf = (rows) =>
  rows.filter((row) => 'Latitude' in row).map((row) => ({ lat: row.Latitude, lon: row.Longitude }));
const namesIn = (rows) => new Set(rows.flatMap(Object.keys));
const bothWays = (car) => [car.toWall(), car.toPodium()];
const furthestFrom = ({ outline }, places, { nearest } = routeOf(outline)) =>
  Math.max(...places.map((place) => nearest(place).awayM));

/** The field is at 45.1, −122.3. */
const expectNoPlaceInText = (car) => expect(car.traffic.text()).not.toMatch(/-122\.\d{3}/);

const loggerWith = (channels, valuesOf) => ({
  channels: [...GPS_LOGGER.channels, ...channels],
  valuesOf: (row) => [...GPS_LOGGER.valuesOf(row), ...valuesOf(row)],
});

async function finish(car) {
  await car.clock.advance(1000);
  await car.settle();
}

test('parked at home, every channel but position flows, and the car and the wall both say so', async () => {
  const car = await watchedPhone();
  const wall = await wallOf(car);
  await driveRows(car, parkedAt(0, 0, 6));

  for (const rows of bothWays(car))
    expect(namesIn(rows)).toEqual(new Set(['Interval', 'Utc', 'Speed', 'GPSQual', 'OilPress']));
  expect([car.wall, car.podium].map(({ state }) => state.get().isPositionHeldBack)).toEqual([true, true]);
  await until(() => wall.car.state.get().status.isPositionHeldBack && wall.car.readings.value('OilPress') === 58);
  expectNoPlaceInText(car);
});

test.each([
  ['live', 'good'],
  ['back-filled', 'none'],
])('of one session from home to a listed track and back, only the track is sent: %s', async (_, signal) => {
  const car = await watchedPhone();
  car.setSignal(signal);
  const road = (fromX, toX) =>
    driveThrough(
      [
        [fromX, 0, 25],
        [toX, 0, 25],
      ],
      AT_SONOMA,
    );
  const lap = lapsOf(SONOMA, 1);
  const rows = [...road(2500, 0), ...lap, ...road(0, 2500)];
  await driveRows(car, rows);
  car.setSignal('good');
  await car.clock.advance(10_000);
  await finish(car);

  for (const sent of bothWays(car)) {
    expect(furthestFrom(SONOMA, placesOf(sent))).toBeLessThanOrEqual(330);
    expect(placesOf(sent).length).toBeGreaterThan(lap.length);
  }
  const { archive } = await wallOf(car);
  const [{ id }] = await archive.sessions();
  const [oil] = await archive.reader.traces(id, ['OilPress']);
  const [ownLatitude] = await car.sessions.traces(id, ['Latitude']);
  expect([oil.tMs.length, ownLatitude.tMs.length]).toEqual([rows.length, rows.length]);
});

test('a home within a kilometre of the line gives away neither position nor the track’s name, but the paddock does', async () => {
  const car = await watchedPhone();
  await driveRows(
    car,
    driveThrough(
      [
        [800, 0, 10, 2],
        [750, 0, 10],
      ],
      AT_SONOMA,
    ),
  );
  expect(car.timing.state.get().track.name).toBe('Sonoma Raceway');
  expect(bothWays(car).flatMap(placesOf)).toEqual([]);
  expect(car.traffic.text()).not.toContain('Sonoma');

  await driveRows(car, parkedAt(100, 0, 4, AT_SONOMA));
  for (const rows of bothWays(car)) expect(placesOf(rows)).not.toEqual([]);
  expect(car.traffic.text()).toMatch(/"trackName":"Sonoma/);
  expect(car.traffic.text()).toContain('"outline"');
  expect(car.wall.state.get().isPositionHeldBack).toBe(false);
});

test('choosing a track does not make home a track', async () => {
  const car = await watchedPhone();
  await car.timing.chooseTrack(SONOMA);
  await driveRows(
    car,
    driveThrough(
      [
        [0, 0, 15],
        [300, 0, 15],
      ],
      AT_5_HZ,
    ),
  );
  await finish(car);
  expect(car.timing.state.get().trackSource).toBe('chosen');
  expect(bothWays(car).flatMap(placesOf)).toEqual([]);
  expect(car.traffic.text()).not.toMatch(/"lat":45/);
});

test('position flows at the user’s own track from when it is made until it is deleted', async () => {
  const car = await watchedPhone();
  const flows = async () => {
    await driveRows(car, parkedAt(0, -100, 4));
    return bothWays(car).map((rows) => 'Latitude' in rows.at(-1));
  };
  expect(await flows()).toEqual([false, false]);
  await car.entries.of(ownTracks).put(OVAL);
  expect(await flows()).toEqual([true, true]);
  await car.entries.of(ownTracks).remove(OVAL.id);
  expect(await flows()).toEqual([false, false]);
});

test('laps round the block are timed, but neither their path, their line nor their track’s id is sent', async () => {
  const car = await watchedPhone();
  const corners = [
    [150, 0],
    [150, 100],
    [0, 100],
    [0, 0],
  ].map(([x, y]) => [x, y, 9]);
  await driveRows(car, driveThrough([[0, 0, 9], ...range(3).flatMap(() => corners)], AT_5_HZ));
  const { sessionId, laps, track } = car.timing.state.get();
  await car.editor.retime(sessionId, bareTrack('line', { startFinish: track.startFinish }));
  await car.recorder.end();
  await finish(car);

  expect(laps).toHaveLength(2);
  expect(bothWays(car).flatMap(placesOf)).toEqual([]);
  expectNoPlaceInText(car);
  const { archive } = await wallOf(car);
  expect(recordOf(await archive.pages(sessionId))).toMatchObject({ track: [], laps: [{ number: 1 }, { number: 2 }] });
});

test('at an unlisted track, the first lap reaches the wall whole once it has closed, and next time there is no wait', async () => {
  const car = await watchedPhone();
  const wall = await wallOf(car);
  const rows = ovalDrive([40, 40], AT_5_HZ);
  await driveRows(car, rows.slice(0, 190));
  expect(bothWays(car).flatMap(placesOf)).toEqual([]);

  await driveRows(car, rows.slice(190, 300));
  expect(car.timing.state.get().laps).toHaveLength(1);
  expect(await expectServerToMatch(car)).toEqual([300]);
  await until(() => wall.car.state.get().record.track[0]?.track.outline.length > 1);
  expect(car.toPodium().at(-1)).toHaveProperty('Latitude');
  expect(await car.server.query('SELECT without_position FROM sessions')).toEqual([{ without_position: '{}' }]);

  await car.recorder.end();
  car.kill();
  const nextDay = await carWithSignal({ sql: car.sql, clock: car.clock, secrets: car.secrets });
  await nextDay.settle();
  await driveRows(nextDay, parkedAt(0, -100, 4));
  await until(() => wall.car.readings.value('Latitude') === FIELD.toLatLon({ x: 0, y: -100 }).lat);
});

test('the first lap still gets there if it closes with no signal and the app restarts, and the road to the track does not', async () => {
  const first = await watchedPhone();
  const road = driveThrough(
    [
      [-1500, 0, 20],
      [-101, 0, 20],
    ],
    AT_5_HZ,
  );
  const laps = ovalDrive([40, 40], AT_5_HZ);
  await driveRows(first, [...road, ...laps.slice(0, 150)]);
  first.setSignal('none');
  await driveRows(first, laps.slice(150));
  await first.recorder.end();
  first.kill();

  const car = await carWithSignal({ sql: first.sql, clock: first.clock, secrets: first.secrets });
  await car.settle();
  const { archive } = await wallOf(car);
  const [{ id }] = await archive.sessions();
  const [lat, lon] = await archive.reader.traces(id, ['Latitude', 'Longitude']);
  const places = [...lat.values].map((value, row) => ({ lat: value, lon: lon.values[row] }));
  expect(places.slice(-laps.length)).toEqual(laps.map((row) => ({ lat: row.lat, lon: row.lon })));
  expect(furthestFrom(OVAL, places)).toBeLessThanOrEqual(300);
});

test('a trip home between two passes of the line makes a lap, but not a track', async () => {
  const car = await watchedPhone();
  await car.entries.of(ownTracks).put({ ...OVAL, outline: [] });
  const trip = [
    [-100, 0],
    [200, 0],
    [200, -2000],
    [-200, -2000],
    [-200, 0],
    [200, 0],
  ].map(([x, y]) => [x, y, 20]);
  await driveRows(car, driveThrough(trip, AT_5_HZ));
  await finish(car);

  const { laps, track } = car.timing.state.get();
  const reach = (places) => Math.max(...places.map((place) => stepM(OVAL.startFinish, place)));
  expect([laps.length, reach(track.outline) > 2000]).toEqual([1, true]);
  const inText = [...car.traffic.text().matchAll(/"lat":([\d.]+),"lon":([-\d.]+)/g)].map(([, lat, lon]) => ({
    lat,
    lon,
  }));
  expect(reach([...bothWays(car).flatMap(placesOf), ...inText])).toBeLessThanOrEqual(1000);
});

test.each(['good', 'none'])(
  'position under other names stays at home too, and flows at a track: signal %s',
  async (signal) => {
    const car = await watchedPhone();
    await car.entries.of(ownTracks).put(OVAL);
    const others = [
      channel('GPS_Lat2'),
      channel('GPS_Lon2'),
      channel('Breite', '', 6),
      channel('Altitude', 'ft'),
      channel('Heading', 'deg'),
    ];
    const logger = loggerWith([...others, channel('LatAcc', 'g')], ({ lat, lon }) => [lat, lon, lat, 300, 90, 0.2]);
    async function driveFrom(y) {
      car.setSignal(signal);
      await driveRows(
        car,
        driveThrough(
          [
            [0, y, 15],
            [60, y, 15],
          ],
          AT_5_HZ,
        ),
        logger,
      );
      car.setSignal('good');
      await finish(car);
      return bothWays(car).map((rows) => [...others, { name: 'LatAcc' }].map(({ name }) => namesIn(rows).has(name)));
    }
    expect(await driveFrom(5000)).toEqual(Array(2).fill([false, false, false, false, false, true]));
    expect(await driveFrom(0)).toEqual(Array(2).fill(Array(6).fill(true)));
  },
);

test.each(['good', 'none'])(
  'channels are judged as corrected, and no correction frees one: signal %s',
  async (signal) => {
    const car = await watchedPhone();
    await car.entries.of(ownTracks).put(OVAL);
    await car.preferences.set(correctionsPreference, [
      { name: 'Aux1', units: 'x', meaning: 'latitude' },
      { name: 'Aux2', units: 'x', meaning: 'longitude', isFlipped: true },
      ...['Latitude', 'Longitude'].map((name) => ({ name, units: 'Degrees', meaning: null })),
    ]);
    // The logger's own receiver has frozen at home.
    const home = FIELD.toLatLon({ x: 0, y: 1200 });
    const logger = {
      channels: [...GPS_LOGGER.channels, channel('Aux1', 'x', 8), channel('Aux2', 'x', 8)],
      valuesOf: (row) => [...GPS_LOGGER.valuesOf({ ...row, ...home }), row.lat, -row.lon],
    };
    car.setSignal(signal);
    await driveRows(
      car,
      driveThrough(
        [
          [0, 1200, 40],
          [0, 160, 40],
        ],
        AT_5_HZ,
      ),
      logger,
    );
    car.setSignal('good');
    await car.clock.advance(2000);
    await finish(car);

    for (const rows of bothWays(car)) {
      const places = rows.filter(({ Aux1 }) => Aux1).map(({ Aux1, Aux2 }) => ({ lat: Aux1, lon: -Aux2 }));
      expect(placesOf(rows)).toEqual([]);
      expect(furthestFrom(OVAL, places)).toBeGreaterThan(280);
      expect(furthestFrom(OVAL, places)).toBeLessThanOrEqual(300);
    }
  },
);

test('a receiver that froze at the track does not free another that is driven home', async () => {
  const car = await watchedPhone();
  await car.entries.of(ownTracks).put(OVAL);
  const logger = {
    channels: [...GPS_LOGGER.channels, channel('GPS Latitude'), channel('GPS Longitude'), channel('Heading', 'deg')],
    valuesOf: (row) => [...GPS_LOGGER.valuesOf({ ...row, ...OVAL.startFinish }), row.lat, row.lon, 90],
  };
  await driveRows(
    car,
    driveThrough(
      [
        [0, 5000, 15],
        [100, 5000, 15],
      ],
      AT_5_HZ,
    ),
    logger,
  );
  await finish(car);
  for (const rows of bothWays(car))
    expect(['Latitude', 'GPS Latitude', 'Heading'].map((name) => namesIn(rows).has(name))).toEqual([
      true,
      false,
      false,
    ]);
});

test('the status has no field for a place, and no alarm on position or on a formula that reads it', async () => {
  const fields = JSON.stringify(z.toJSONSchema(carStatusSchema, { unrepresentable: 'any' }));
  expect([fields.includes('"trackName"'), /"(lat|lon|trackId)"/.test(fields)]).toEqual([true, false]);

  const car = await watchedPhone();
  const wall = await wallOf(car);
  const west = { id: 'west', name: 'West', formula: '0 - Longitude', inputUnits: [], units: '', precision: 1 };
  await car.preferences.set(mathChannelsPreference, [west]);
  const watched = [channel('Latitude', 'Degrees'), channel('West'), channel('OilPress', 'psi')];
  await car.preferences.set(
    rulesPreference,
    watched.map((each) => ({ ...blankRule(each), when: null, high: { warn: null, alarm: 10 } })),
  );
  await driveRows(car, parkedAt(0, 0, 6));

  expect(car.alarms.state.get().raised).toHaveLength(3);
  await until(() => wall.car.state.get().status.alarms.length > 0);
  expect(car.traffic.text()).not.toMatch(/45\.1|122\.3|West/);
});
