import { sessionGaps } from '@rtd/core/sessions/gaps';
import { CLOSE_CODES } from '@rtd/core/wall/wire/socket';
import { LIMITS } from '@rtd/server/limits';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { JOIN_CODE } from '../support/testServer.ts';
import { bareSocket, BATCH, newTeam, request, RUN, samplesAt, SESSION } from './testing/bareClient.ts';
import { unhurriedServer } from './testing/gpsCar.ts';
import { CHANNELS, until } from './testing/networkedCar.ts';
import { carWithSignal, joinedCar, passOf, serverFor, wallOf, wallOn } from './testing/team.ts';

const gapAt = (fromMs) => ({ fromMs, toMs: fromMs + 1, cause: 'link' });
const addGaps = (car, moments) =>
  car.documents.of(sessionGaps, car.recorder.state.get().session.id).put(...moments.map(gapAt));

/** The test car's oil pressure counts tenths of a second. */
function hasWholeTrace({ history }, seconds) {
  const { steps } = history.trace(CHANNELS[3], 1000 * seconds - 1, 1000 * seconds, seconds);
  return steps.every((step, second) => step?.max === 10 * second + 9);
}

test('after a server restart, a wall gets only what it missed of every car, for one message and no other request', async () => {
  const server = await unhurriedServer();
  const cars = [await joinedCar(server)];
  const pass = await passOf(cars[0], 'crew');
  for (const number of ['2', '3']) cars.push(await joinedCar(server, { crewToken: pass.token }, number));
  for (const car of cars) {
    await car.driveLive(20_000);
    await addGaps(car, range(400));
    await car.settle();
  }
  const wall = await wallOn(pass);
  const haveGaps = (count) => wall.state.get().team.cars.every(({ state }) => state.get().record.gaps.length === count);
  wall.trace(wall.car);
  await until(() => haveGaps(400) && hasWholeTrace(wall.car, 19));

  await server.restart(() => Promise.all(cars.map((car) => car.drive(5000).then(() => addGaps(car, [400])))));
  for (const car of cars) {
    car.setSignal('good');
    await car.driveLive(1000);
  }
  await until(() => wall.state.get().phase === 'lost');
  wall.traffic.clear();
  wall.traffic.sent.length = 0;
  await wall.clock.advance(1000);
  await until(() => haveGaps(401) && hasWholeTrace(wall.car, 25));

  expect([wall.fetched, wall.traffic.sent.map((json) => Object.keys(JSON.parse(json)))]).toEqual([
    [],
    [
      ['version', 'token'],
      ['pages', 'traces'],
    ],
  ]);
  // Each car has 101 pages in 32 buckets, and the traced one about 45 batches.
  expect(wall.traffic.text().match(/"name":"gaps"/g).length).toBeLessThan(3 * 10);
  expect(wall.traffic.text().match(/"data":/g).length).toBeLessThan(10);
});

test('what a car back-fills reaches an open wall’s traces unasked', async () => {
  const car = await joinedCar(await serverFor());
  const wall = await wallOf(car);
  wall.trace(wall.car);
  await car.driveLive(3000);
  await until(() => hasWholeTrace(wall.car, 2));
  const asked = wall.traffic.sent.length;
  car.setSignal('none');
  await car.drive(30_000);
  car.setSignal('good');
  await car.driveLive(2000);
  await until(() => hasWholeTrace(wall.car, 34));
  expect([wall.fetched, wall.traffic.sent.length]).toEqual([[], asked]);
});

test('a wall that opens before a car’s first live batch gets the traces from before it joined', async () => {
  const [server, car] = [await serverFor(), await carWithSignal()];
  await car.drive(10_000);
  await car.wall.join(server.url, { joinCode: JOIN_CODE, carNumber: '42', team: { name: 'Late Apex' } });
  await car.settle();
  const wall = await wallOf(car);
  wall.trace(wall.car);
  await car.driveLive(2000);
  await until(() => hasWholeTrace(wall.car, 11));
});

test('a wall opens when its address has used up its other requests', async () => {
  const server = await serverFor({ limits: { requestsPerMinute: 2 } });
  const { viewer } = await newTeam(server);
  expect((await request(server, viewer, 'GET /api/sessions')).status).toBe(429);
  expect((await bareSocket(server, '/api/wall', viewer)).first).toBe('snapshot');
});

test('a wall that names another team’s session gets nothing of it', async () => {
  const server = await serverFor();
  const [ours, theirs] = [await newTeam(server), await newTeam(server)];
  for (const [team, id] of [
    [theirs, 'theirs'],
    [ours, 'ours'],
  ]) {
    const car = await bareSocket(server, '/api/uplink', team.car);
    const session = { ...SESSION, id };
    await car.ask({ ...RUN, session });
    await car.ask(BATCH, samplesAt([100]));
    await car.ask({ type: 'page', session, page: { name: 'gaps', index: 0, digest: 1, items: [gapAt(0)] } });
  }
  const wall = await bareSocket(server, '/api/wall', ours.viewer);
  const heard = [];
  wall.socket.on('message', (json) => heard.push(JSON.parse(json)));
  const pagesOf = (sessionId) => ({ sessionId, summary: Array(32).fill(0) });
  wall.socket.send(JSON.stringify({ pages: [pagesOf('theirs')], traces: [{ sessionId: 'theirs', spans: [] }] }));
  wall.socket.send(JSON.stringify({ pages: [pagesOf('ours')] }));
  await until(() => heard.some(({ sessionId }) => sessionId === 'ours'));
  expect(JSON.stringify(heard)).not.toContain('theirs');
});

test('a wall that asks on without waiting is dropped', async () => {
  const server = await serverFor({ limits: { viewerAsksPerSecond: 1 } });
  const wall = await bareSocket(server, '/api/wall', (await newTeam(server)).viewer);
  range(2 * LIMITS.viewerAsksWaiting).forEach(() => wall.socket.send('{"pages":[]}'));
  expect(await wall.closed).toBe(CLOSE_CODES.overLimit);
});
