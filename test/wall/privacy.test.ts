import { CLOSE_CODES } from '@rtd/core/wall/wire/socket';
import { expect, onTestFinished, test } from 'vitest';
import { fillUp } from '../support/fillUp.ts';
import { JOIN_CODE } from '../support/testServer.ts';
import { bareSocket, BATCH, join, newTeam, request, RUN, samplesAt } from './testing/bareClient.ts';
import { until } from './testing/networkedCar.ts';
import { joinedCar, passOf, serverFor, wallOf, wallOn } from './testing/team.ts';

const PIT_NOW = { kind: 'message', text: 'Pit now' };
const TABLES = ['teams', 'cars', 'tokens', 'sessions', 'channel_lists', 'batches', 'pages', 'entries', 'orders'];
const contentsOf = (server) =>
  server.query(TABLES.map((name) => `SELECT ${name}::text FROM ${name}`).join(' UNION ALL '));

test('joining needs the join code, and a server without one lets nobody join', async () => {
  const [open, closed] = await Promise.all([serverFor(), serverFor({ joinCode: undefined })]);
  expect(await join(open, { joinCode: 'guess' })).toEqual({
    status: 403,
    body: { message: 'That join code is wrong.' },
  });
  expect((await join(closed)).status).toBe(403);
  expect(await contentsOf(open)).toEqual([]);
});

test('one team can neither read, hear nor change anything of another’s', async () => {
  const server = await serverFor();
  const [ours, theirs] = [await newTeam(server), await newTeam(server)];
  const ourWall = await bareSocket(server, '/api/wall', ours.crew);
  const overheard = [];
  ourWall.socket.on('message', (json) => overheard.push(JSON.parse(json).carId));
  const { body: order } = await request(server, theirs.crew, `POST /api/cars/${theirs.carId}/orders`, PIT_NOW);
  // Both phones give their sessions the same id.
  for (const team of [theirs, ours]) {
    const car = await bareSocket(server, '/api/uplink', team.car);
    await car.ask(RUN);
    await car.ask(BATCH, samplesAt([100]));
    if (team === ours) await car.ask({ type: 'receipt', id: order.id, answer: 'NO' });
    else await car.ask({ ...RUN, session: { id: 'theirs-alone', startMs: 0, startedUtcMs: 1 } });
  }
  await until(async () => overheard.includes(ours.carId) && (await server.query('SELECT FROM batches')).length === 2);
  expect(overheard).not.toContain(theirs.carId);
  expect((await request(server, ours.crew, 'GET /api/sessions')).body).toMatchObject([{ carId: ours.carId }]);

  const before = await contentsOf(server);
  const [{ id }] = (await request(server, theirs.viewer, 'GET /api/sessions')).body;
  for (const part of ['pages', 'entries', 'channels', 'batches']) {
    const statusFor = async (token) => (await request(server, token, `GET /api/sessions/${id}/${part}`)).status;
    expect([await statusFor(theirs.viewer), await statusFor(ours.crew), await statusFor('')]).toEqual([200, 404, 401]);
  }
  await request(server, ours.crew, `POST /api/cars/${theirs.carId}/orders`, PIT_NOW);
  await request(server, ours.crew, `DELETE /api/cars/${theirs.carId}/token`);
  await request(server, ours.car, `DELETE /api/cars/${theirs.carId}`);
  expect(await contentsOf(server)).toEqual(before);
  expect(await server.query('SELECT answer FROM orders')).toEqual([{ answer: null }]);
});

test('a viewer can only watch, and crew cannot pass for a car', async () => {
  const server = await serverFor();
  const { carId, viewer, crew } = await newTeam(server);
  for (const [route, body] of [
    [`POST /api/cars/${carId}/orders`, PIT_NOW],
    ['POST /api/links/crew', {}],
    ['POST /api/cars', { joinCode: JOIN_CODE, carNumber: '2', team: { crewToken: viewer } }],
    ['DELETE /api/links/viewer'],
    [`DELETE /api/cars/${carId}/token`],
    [`DELETE /api/cars/${carId}`],
    ['DELETE /api/team'],
  ]) {
    expect((await request(server, viewer, route, body)).status, route).toBe(403);
  }
  expect(await (await bareSocket(server, '/api/wall', viewer)).ask(RUN)).toBe(CLOSE_CODES.badMessage);
  for (const token of [viewer, crew])
    expect((await bareSocket(server, '/api/uplink', token)).first).toBe(CLOSE_CODES.revoked);
});

test('revoking viewer links closes their open walls on every process, and spares the crew', async () => {
  const server = await serverFor();
  const twin = await server.startTwin();
  onTestFinished(twin.stop);
  const car = await joinedCar(server);
  const old = await passOf(car, 'viewer');
  expect(await passOf(car, 'viewer')).toEqual(old);
  const [crew, viewer] = [await wallOf(car), await wallOn({ ...old, serverUrl: twin.url })];

  await car.wall.revokeLinks('viewer');
  await until(() => viewer.state.get().phase === 'revoked');
  await expect(viewer.archive.sessions()).rejects.toThrow('This link has been revoked');
  expect([crew, await wallOf(car, 'viewer')].map(({ state }) => state.get().phase)).toEqual(['open', 'open']);
});

test('a phone that is replaced or cut off stops at once and forgets the team', async () => {
  const server = await serverFor();
  const lost = await joinedCar(server);
  const pass = await passOf(lost, 'crew');
  const spare = await joinedCar(server, { crewToken: pass.token });
  await until(() => !lost.wall.state.get().team);
  expect(await lost.secrets.get('pitWallTeam')).toBeNull();

  const wall = await wallOn(pass);
  expect(wall.state.get().team.cars).toHaveLength(1);
  await wall.cutOffPhone(wall.car.id);
  await until(() => !spare.wall.state.get().team);
});

test('no token is stored or logged, and deleting a team leaves no row of it', async () => {
  const logged = [];
  const server = await serverFor({ log: { write: (line) => logged.push(line) } });
  const car = await joinedCar(server, { name: "'); DROP TABLE teams; --" });
  const wall = await wallOf(car);
  await car.driveLive(2000);
  await wall.send(wall.car.id, PIT_NOW);
  await server.query('ALTER TABLE orders ADD CHECK (false) NOT VALID');
  await expect(wall.send(wall.car.id, PIT_NOW)).rejects.toThrow('cannot do that just now');

  const { carToken, links } = JSON.parse(await car.secrets.get('pitWallTeam'));
  const kept = JSON.stringify([await contentsOf(server), logged, await car.database.all('SELECT * FROM documents')]);
  expect(kept).toContain('violates check constraint');
  for (const secret of [carToken, links.crew, JOIN_CODE]) expect(kept).not.toContain(secret);

  await car.wall.deleteTeam();
  await until(() => wall.state.get().phase === 'revoked');
  expect(await contentsOf(server)).toEqual([]);
  expect(await car.sessions.list()).toHaveLength(1);
});

test('deleting the team says so if the server is down, keeps the token for another try, and needs no disk', async () => {
  const server = await serverFor();
  const car = await joinedCar(server);
  await server.restart(() => expect(car.wall.deleteTeam()).rejects.toThrow('No answer from'));
  await fillUp(car.sql);
  await car.wall.deleteTeam();
  expect([await contentsOf(server), await car.secrets.get('pitWallTeam')]).toEqual([[], null]);
});

test('sessions are deleted after the retention period, and not before', async () => {
  const server = await serverFor({ retentionDays: 30 });
  await (await joinedCar(server)).driveLive(1000);
  for (const [days, kept] of [
    [29, 1],
    [31, 0],
  ]) {
    await server.query('UPDATE sessions SET updated_at = now() - make_interval(days => $1)', [days]);
    await (await server.startTwin()).stop();
    expect(await server.query('SELECT FROM sessions')).toHaveLength(kept);
  }
});
