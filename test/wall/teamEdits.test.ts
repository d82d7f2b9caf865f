import { entering } from '@rtd/core/database/entry';
import { driverOrder, setDriverOrder } from '@rtd/core/garage/drivers';
import { raceClock } from '@rtd/core/race/events';
import { racePreference } from '@rtd/core/race/rules';
import { lapEdits, type LapEdit } from '@rtd/core/timing/laps/edits';
import { sessionLaps } from '@rtd/core/timing/laps/stored';
import { ovalDrive } from '@rtd/core/timing/testing/drives';
import { recordOf } from '@rtd/core/wall/viewer/archive';
import { CLOSE_CODES } from '@rtd/core/wall/wire/socket';
import { openDatabase } from '@rtd/server/database';
import { LIMITS } from '@rtd/server/limits';
import { entryShelf } from '@rtd/server/wall/entryShelf';
import { createRelay } from '@rtd/server/wall/relay';
import { expect, onTestFinished, test } from 'vitest';
import { bareSocket, newTeam } from './testing/bareClient.ts';
import { AT_5_HZ, driveRows, unhurriedServer } from './testing/gpsCar.ts';
import { until } from './testing/networkedCar.ts';
import { carWithSignal, joinedCar, serverFor, wallOf } from './testing/team.ts';

/** Puts entries on the server as any other member's would be, from a second process. */
async function otherMemberOf(server) {
  const database = await openDatabase(server);
  onTestFinished(() => database.end());
  const [{ teamId, carId }] = await server.query('SELECT team_id AS "teamId", id AS "carId" FROM cars');
  const put = (owner, changes) =>
    entryShelf({ database, limits: LIMITS, relay: createRelay(database) }, { teamId, ...owner }).merge(
      changes.map((change) => ({ ...change, revision: 2e12 })),
    );
  return {
    editSession: (sessionId, ...changes) => put({ sessionId }, changes),
    editCar: (...changes) => put({ carId }, changes),
  };
}

const editing = ({ startMs }, fields: Partial<LapEdit>) => entering(lapEdits, { atMs: startMs + 1000, ...fields });

test('what another member enters reaches the running session unasked, and its results reach the wall', async () => {
  const server = await unhurriedServer();
  const car = await joinedCar(server);
  await driveRows(car, ovalDrive([40, 42, 41], AT_5_HZ));
  const { sessionId, laps } = car.timing.state.get();
  const race = { startMs: 1000, endMs: 3_601_000 };
  const crew = await otherMemberOf(server);
  await crew.editSession(sessionId, entering(raceClock, race), editing(laps[1], { cones: 2 }));

  await until(() => (car.wall.step(), car.timing.state.get().laps[1].cones === 2));
  await car.driveLive(1000);
  expect(car.race.state.get().race).toMatchObject(race);
  const { archive } = await wallOf(car);
  expect(recordOf(await archive.pages(sessionId)).laps.map(({ cones }) => cones)).toEqual([0, 2, 0]);
  const clocks = (await car.entries.all(sessionId)).filter(({ kind }) => kind === raceClock.name);
  expect(clocks.map(({ revision }) => revision)).toEqual([2e12]);

  await car.recorder.end();
  await car.settle();
  car.kill();
  await crew.editSession(sessionId, editing(laps[0], { cones: 1 }));
  const restarted = await carWithSignal(car);
  await restarted.settle();
  const stored = await restarted.documents.of(sessionLaps, sessionId).all();
  expect(stored.map(({ cones }) => cones)).toEqual([1, 2, 0]);
});

test('a car and its crew share its tank and drivers, even when changed apart, and none of its other settings', async () => {
  const server = await serverFor();
  const car = await joinedCar(server);
  car.setSignal('none');
  await setDriverOrder(car.preferences, ['Private Pat']);
  await setDriverOrder(car.preferences, ['Ana']);
  await car.preferences.set(racePreference, { ...racePreference.initial, tankL: 60 });
  await (
    await otherMemberOf(server)
  ).editCar(
    { kind: 'preferences', id: 'race stintLimitMin', json: '{"stintLimitMin":90}' },
    { kind: 'drivers', id: 'ben', json: '{"id":"ben","name":"Ben"}' },
    { kind: 'preferences', id: 'driverOrder', json: '["ben","ana"]' },
    { kind: 'preferences', id: 'speakAlarms', json: 'false' },
  );
  car.setSignal('good');
  await car.settle();

  expect(car.preferences.get(racePreference)).toMatchObject({ tankL: 60, stintLimitMin: 90 });
  expect(driverOrder(car.preferences).map(({ name }) => name)).toEqual(['Ben', 'Ana']);
  expect(JSON.stringify(await car.database.all('SELECT id FROM entries'))).not.toContain('speakAlarms');
  const onServer = JSON.stringify(await server.query('SELECT json FROM shelf_entries'));
  expect(onServer).toMatch(/(?=.*tankL\\":60)(?=.*Ana)/);
  expect(car.traffic.text()).not.toMatch(/private pat/i);
});

test('a car reaches none of the library’s shelves or messages', async () => {
  const server = await serverFor();
  const team = await newTeam(server);
  for (const message of [
    { type: 'fetchEntries', owner: 'garage', digests: [] },
    { type: 'entries', owner: 'deletions', entries: [] },
    { type: 'lastEdits' },
    { type: 'fetchSamples', sessionId: 'race', fromMs: 0, toMs: 1 },
  ]) {
    const car = await bareSocket(server, '/api/uplink', team.car);
    expect(await car.ask(message), message.type).toBe(CLOSE_CODES.badMessage);
  }
});
