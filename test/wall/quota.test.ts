import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { bareSocket, BATCH, newTeam, request, RUN, samplesAt, SESSION } from './testing/bareClient.ts';
import { unhurriedServer } from './testing/gpsCar.ts';
import { until } from './testing/networkedCar.ts';
import { expectServerToMatch, joinedCar, rowsOf, serverFor, wallOf } from './testing/team.ts';

const QUOTA_BYTES = 60_000;

/** A car that is declined never has everything sent, so this waits for the wall instead. */
async function driveSeen(car, wall, seconds) {
  for (const oil of range(1, seconds + 1)) {
    await car.drive(1200, { oil });
    await until(() => wall.car.readings.value('OilPress') === oil);
  }
}

test('a full quota is told to car and wall, stops neither the present nor another team, and loses nothing', async () => {
  const server = await unhurriedServer({ bytesPerTeam: QUOTA_BYTES });
  const car = await joinedCar(server);
  const wall = await wallOf(car);
  await car.driveLive(80_000);
  const { id: oldId } = car.recorder.state.get().session;
  await car.recorder.end('rest');
  expect(car.wall.state.get().isFull).toBe(false);

  await driveSeen(car, wall, 80);
  const { id } = car.recorder.state.get().session;
  await until(() => car.wall.state.get().isFull && wall.state.get().team.isFull);
  expect((await wallOf(car, 'viewer')).state.get().team.isFull).toBe(true);
  expect((await rowsOf(wall.archive.reader, id)).length).toBeLessThan(900);
  await car.editor.nameStint(id, { startMs: 0 }, 'Kim');
  await until(async () => (car.wall.step(), JSON.stringify(await wall.archive.entries(id)).includes('Kim')));

  const rival = await joinedCar(server, { name: 'Rivals' });
  await rival.driveLive(2000);
  expect(await expectServerToMatch(rival)).toEqual([20]);

  await car.recorder.end();
  await car.clock.advance(1000);
  await expect(wall.archive.deleteSession(id)).rejects.toThrow('Delete an earlier one');
  await wall.archive.deleteSession(oldId);
  await until(async () => (await car.clock.advance(200), !car.wall.state.get().isFull));
  await car.settle();
  await until(() => !wall.state.get().team.isFull);
  expect(await rowsOf(wall.archive.reader, id)).toEqual(await rowsOf(car.sessions, id));
  expect([await car.sessions.rowCount(oldId), await car.sessions.rowCount(id)]).toEqual([800, 960]);
});

const noise = (index) => range(150).map((step) => Math.sin(index * 150 + step));
const sessionNumber = (index) => ({ ...SESSION, id: `race-${index}` });

test.each([
  [
    'entries',
    (index) => ({
      type: 'entries',
      owner: SESSION,
      entries: [{ kind: 'fuelDips', id: `${index}`, json: `[${noise(index)}]`, revision: 1 }],
    }),
  ],
  [
    'channel lists',
    (index) => ({ type: 'backfill', session: SESSION, channels: [{ ...RUN.channels[0], name: `${noise(index)}` }] }),
  ],
  ['empty sessions', (index) => ({ type: 'entries', owner: sessionNumber(index), entries: [] })],
])('%s count against the quota too', async (_, messageFor) => {
  const server = await unhurriedServer({ bytesPerTeam: QUOTA_BYTES, sessionsPerTeam: 20 });
  const car = await bareSocket(server, '/api/uplink', (await newTeam(server)).car);
  let taken = 0;
  while (taken < 100 && (await car.ask(messageFor(taken))) === 'done') taken++;
  // Each is about 3,000 bytes before PostgreSQL packs it.
  expect(taken).toBeGreaterThan(15);
  expect(taken).toBeLessThan(40);
});

test('only the team’s own crew deletes a session', async () => {
  const server = await serverFor();
  const [ours, theirs] = [await newTeam(server), await newTeam(server)];
  const car = await bareSocket(server, '/api/uplink', ours.car);
  await car.ask(RUN);
  await car.ask(BATCH, samplesAt([100]));
  const statusFor = async (token) => (await request(server, token, `DELETE /api/sessions/${SESSION.id}`)).status;
  expect([await statusFor(theirs.crew), await statusFor(ours.viewer), await statusFor(ours.crew)]).toEqual([
    404, 403, 200,
  ]);
  expect(await server.query('SELECT FROM batches')).toEqual([]);
});

test('only a car’s latest messages are kept', async () => {
  const server = await serverFor({ limits: { ordersPerCar: 2 } });
  const { crew, carId } = await newTeam(server);
  for (const text of ['One', 'Two', 'Three'])
    await request(server, crew, `POST /api/cars/${carId}/orders`, { kind: 'message', text });
  await (await server.startTwin()).stop();
  expect(await server.query("SELECT body ->> 'text' AS text FROM orders ORDER BY sent_at")).toEqual([
    { text: 'Two' },
    { text: 'Three' },
  ]);
});
