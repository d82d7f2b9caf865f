import { unitsPreference } from '@rtd/core/channels/display';
import { entering } from '@rtd/core/database/entry';
import { loadRecord } from '@rtd/core/engine/storedRecord';
import { driversPreference } from '@rtd/core/garage/drivers';
import { raceClock } from '@rtd/core/race/events';
import { flagChanges } from '@rtd/core/race/flags';
import { planRulesPreference, stintWishesPreference } from '@rtd/core/race/plan/wishes';
import { pitRulesPreference, racePreference } from '@rtd/core/race/rules';
import { lapEdits } from '@rtd/core/timing/laps/edits';
import { authorName, describeEdit } from '@rtd/core/wall/race/describeEdit';
import { cannedPreference } from '@rtd/core/wall/wire/orders';
import { expect, test } from 'vitest';
import { bareSocket, newTeam, request, RUN, SESSION } from './testing/bareClient.ts';
import { unhurriedServer } from './testing/gpsCar.ts';
import { until } from './testing/networkedCar.ts';
import { joinedCar, raceOn, serverFor, wallOf } from './testing/team.ts';

const HOUR_MS = 3_600_000;
const change = (settings, preference, fields) => settings.set(preference, { ...settings.get(preference), ...fields });

async function crewAndCar() {
  const server = await unhurriedServer();
  const car = await joinedCar(server);
  const wall = await wallOf(car);
  const race = await raceOn(wall);

  async function passOnWall(ms) {
    await server.query(`UPDATE cars SET reported_at = reported_at - interval '${ms} ms'`);
    await wall.clock.advance(ms);
    await until(async () => wall.state.get().phase === 'open' || void (await wall.clock.advance(10)));
  }
  return {
    ...{ server, car, wall, race, passOnWall, status: car.race.state.get },
    async hear() {
      await car.settle();
      await race.takenBy(car);
      await car.settle();
      await car.clock.advance(200);
      await car.settle();
      const { session, stop } = car.race.state.get();
      await until(
        () =>
          race.view().isLoaded &&
          race.view().state.session?.id === session?.id &&
          race.view().state.stop?.id === stop?.id,
      );
    },
    startClock: (lengthMs) => race.crew.setRaceClock({ startMs: race.nowMs(), endMs: race.nowMs() + lengthMs }),
    logged: async () =>
      (await race.log()).flatMap((edit) =>
        describeEdit(edit, { units: unitsPreference.initial, drivers: race.settings.get(driversPreference) }).map(
          (words) => `${authorName(edit.author)}: ${words}`,
        ),
      ),
  };
}

/** As if the crew had spoken that long ago. */
const backdate = (server, ms) =>
  server.query(
    `UPDATE shelf_entries SET json = regexp_replace(json, '"utcMs":\\d+', '"utcMs":' || substring(json FROM '"utcMs":(\\d+)')::bigint - ${ms})
     WHERE id LIKE 'earlyWord %'`,
  );

test('a race is set up and started with no session and no signal, and the car takes it up from its own moment', async () => {
  const { server, car, race, status, hear, startClock } = await crewAndCar();
  car.setSignal('none');
  const ordering = race.crew.setDriverOrder(['Jo', 'Kim', 'Sam']);
  expect(race.view()).toMatchObject({ sending: 1, state: { drivers: ['Jo', 'Kim', 'Sam'] } });
  await ordering;
  await race.crew.setDriver('Kim');
  await change(race.settings, racePreference, { stintLimitMin: 90 });
  await race.settings.set(stintWishesPreference, [{ number: 2, driverId: 'jo', lengthMin: null, isAdded: false }]);
  await race.crew.setFuel(40);
  await startClock(2 * HOUR_MS);
  const expected = { stints: [{ driver: 'Kim' }], plan: [{ driver: 'Jo' }], fuel: { litres: 40 } };
  expect(race.view().state).toMatchObject(expected);
  await until(() => race.view().waiting === 6);

  await backdate(server, 600_000);
  car.setSignal('good');
  await hear();
  expect(status()).toMatchObject(expected);
  expect(car.feed.nowMs() - status().race.startMs).toBeGreaterThanOrEqual(600_000);
  expect(car.feed.nowMs() - status().race.startMs).toBeLessThan(720_000);
  expect((await race.log()).every(({ isInCar }) => isInCar)).toBe(true);

  car.setSignal('none');
  await car.clock.advance(HOUR_MS);
  expect([car.recorder.state.get().session?.id, car.faults.recent.get()]).toEqual([status().session.id, []]);
});

test('a clock that reaches the car only after its session has ended still marks out that race', async () => {
  const { server, car, hear, startClock } = await crewAndCar();
  car.setSignal('none');
  await startClock(HOUR_MS / 4);
  await car.drive(1000);
  await car.clock.advance(HOUR_MS / 3);
  await car.drive(1000);
  const { id } = car.recorder.state.get().session;
  await car.recorder.end();
  await backdate(server, HOUR_MS / 3);
  car.setSignal('good');
  await hear();
  expect([(await loadRecord(car, id)).entries.raceClock.length, car.recorder.state.get().session]).toEqual([1, null]);
});

test('the wall counts the fuel down while the car is out of reach', async () => {
  const { car, race, hear, startClock, passOnWall } = await crewAndCar();
  await car.driveLive(1000);
  await hear();
  await change(race.settings, racePreference, { tankL: 60, plannedPerLapL: 1 });
  await change(race.settings, planRulesPreference, { lapS: 120 });
  await startClock(4 * HOUR_MS);
  await hear();
  car.setSignal('none');
  await passOnWall(HOUR_MS / 6);
  await until(() => race.view().isLoaded && race.view().waiting === 0);
  expect(race.view().state.fuel.litres).toBeCloseTo(55, 0);
  await race.crew.setDriver('Jo');
  expect(race.view().state.fuel.litres).toBeCloseTo(55, 0);
});

test.for([
  ['a shorter stop', ({ settings }) => change(settings, pitRulesPreference, { targetStopS: 20 }), { targetMs: 20_000 }],
  ['an end to the stop', ({ crew }) => crew.endStop(), { isByHand: true }],
  ['a second start', ({ crew }) => crew.startStop(), { targetMs: 120_000 }],
  [
    'an earlier pit entry',
    ({ editor, view }) =>
      editor.correctStop(view().state.session.id, view().state.stops[0], { startMs: view().state.stop.startMs - 4000 }),
    { isByHand: true },
  ],
])('%s that arrives late leaves the countdown alone, and applies once the car has left', async ([, act, outcome]) => {
  const { car, race, status, hear } = await crewAndCar();
  await change(car.preferences, pitRulesPreference, { targetStopS: 120 });
  await car.driveLive(6000);
  await car.driveLive(8000, { speed: 0 });
  await hear();
  await until(() => race.view().state.stops[0]?.confirmed);
  const { leaveAtMs } = status().stop;

  car.setSignal('none');
  await act(race);
  await car.drive(25_000, { speed: 0 });
  car.setSignal('good');
  await car.driveLive(1000, { speed: 0 });
  await race.takenBy(car);
  expect([status().stop?.leaveAtMs, car.spoken]).toEqual([leaveAtMs, []]);

  await car.driveLive(12_000);
  expect([status().stop, status().stops]).toMatchObject([null, [outcome]]);
});

test('a crew that can see the stop may put its countdown right', async () => {
  const { car, race, status, hear } = await crewAndCar();
  await change(car.preferences, pitRulesPreference, { targetStopS: 900 });
  await car.driveLive(2000);
  await car.driveLive(8000, { speed: 0 });
  await hear();
  await change(race.settings, pitRulesPreference, { targetStopS: 90 });
  await hear();
  expect(status().stop.targetMs).toBe(90_000);
});

test('a rule that arrives late holds for the stop that was made meanwhile', async () => {
  const { car, race, status, hear } = await crewAndCar();
  await car.driveLive(2000);
  await hear();
  car.setSignal('none');
  await change(race.settings, pitRulesPreference, { targetStopS: 60 });
  await car.drive(10_000, { speed: 0 });
  await car.drive(12_000);
  car.setSignal('good');
  await hear();
  expect(status().stops).toMatchObject([{ targetMs: 60_000, endMs: expect.any(Number) }]);
});

test('the log says who changed what, every wall follows, and undo puts back only what still stands', async () => {
  const { car, wall, race, status, hear, logged } = await crewAndCar();
  const other = await raceOn(await wallOf(car, 'viewer'));
  await change(car.preferences, racePreference, { stintLimitMin: 120 });
  await car.driveLive(2000);
  await hear();
  await until(() => race.settings.get(racePreference).stintLimitMin === 120);
  wall.crewName.set('Pat');
  await change(race.settings, racePreference, { stintLimitMin: 90 });
  await race.settings.set(cannedPreference, ['Box']);
  await hear();
  await until(() => other.settings.get(cannedPreference).join() === 'Box');
  expect(await logged()).toEqual([
    'Pat: Ready-made messages: Box',
    'Pat: Stint limit: 90 min, was 120 min',
    'The car’s phone: Stint limit: 120 min',
  ]);

  const log = await race.log();
  await expect(race.undo(log.at(-1))).rejects.toThrow('changed again');
  await race.undo(log[1]);
  await hear();
  expect(status().stintLimitMs).toBe(2 * HOUR_MS);
  expect((await race.log()).filter(({ isUndone }) => isUndone)).toMatchObject([{ id: log[1].id }]);

  await expect(other.crew.setDriverOrder(['Mallory'])).rejects.toThrow('viewer link does not allow');
  expect(other.view()).toMatchObject({ sending: 0, state: { drivers: [] } });
});

test('a crew link writes only readable entries of its own team’s race', async () => {
  const server = await serverFor();
  const [team, rivals] = [await newTeam(server), await newTeam(server)];
  await (await bareSocket(server, '/api/uplink', team.car)).ask(RUN);
  const clock = entering(raceClock, { startMs: 0, endMs: 1 });
  const tank = (json) => ({ settings: [{ kind: 'preferences', id: 'race tankL', json }] });
  const post = async (token, fields) =>
    (
      await request(server, token, `POST /api/cars/${team.carId}/edits`, {
        sessionId: SESSION.id,
        settings: [],
        entries: [clock],
        ...fields,
      })
    ).status;

  for (const [status, token, fields] of [
    [403, team.viewer, {}],
    [404, rivals.crew, {}],
    [404, team.crew, { ...tank('{"tankL":60}'), sessionId: 'other' }],
    [403, team.crew, { entries: [entering(lapEdits, { atMs: 1, excluded: true })] }],
    [403, team.crew, { entries: [entering(flagChanges, { atMs: 1, flag: 'red', by: 'feed' })] }],
    [403, team.crew, { entries: [{ kind: 'details', id: 'name', json: '"x"' }] }],
    [403, team.crew, { entries: [{ ...clock, json: '{"startMs":"soon"}' }] }],
    [403, team.crew, { settings: [{ kind: 'preferences', id: 'speakAlarms', json: 'false' }] }],
    [403, team.crew, tank('{"tankL":-1}')],
    [400, team.crew, tank(' '.repeat(5000))],
    [413, team.crew, tank(' '.repeat(50_000))],
  ]) {
    expect(await post(token, fields), JSON.stringify(fields).slice(0, 100)).toBe(status);
  }
  expect(
    await server.query('SELECT FROM entries UNION SELECT FROM shelf_entries UNION SELECT FROM race_edits'),
  ).toEqual([]);
  expect(await post(team.crew, tank('{"tankL":60}'))).toBe(200);
  expect((await request(server, team.viewer, `GET /api/cars/${team.carId}/edits`)).status).toBe(403);

  await server.query('UPDATE sessions SET car_id = NULL, in_library = true');
  expect([
    await post(team.crew, {}),
    (await request(server, team.crew, `GET /api/cars/${team.carId}/edits`)).body,
  ]).toEqual([404, []]);
});
