import { CLOSE_CODES } from '@rtd/core/wall/wire/socket';
import { packUplink } from '@rtd/core/wall/wire/uplink';
import { LIMITS } from '@rtd/server/limits';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { channel } from '../support/testCar.ts';
import { bareSocket, BATCH, join, newTeam, request, RUN, samplesAt } from './testing/bareClient.ts';
import { until } from './testing/networkedCar.ts';
import { serverFor } from './testing/team.ts';

const TOO_BIG = 1009;
const CUT_OFF = 1006;

async function inTurn(count, action) {
  const results = [];
  for (const index of range(count)) results.push(await action(index));
  return results;
}

test('a message to the driver has up to 80 characters on one line, at a limited rate', async () => {
  const server = await serverFor({ limits: { ordersPerMinute: 5 } });
  const { crew, carId } = await newTeam(server);
  const texts = ['é'.repeat(80), 'é'.repeat(81), 'a\nb', ' ', 'x'.repeat(LIMITS.requestBytes), 'Pit now'];
  const send = (index) =>
    request(server, crew, `POST /api/cars/${carId}/orders`, { kind: 'message', text: texts[index] });
  expect((await inTurn(6, send)).map(({ status }) => status)).toEqual([200, 400, 400, 400, 413, 429]);
});

test('tries at the join code, cars and links are each limited', async () => {
  const server = await serverFor({ limits: { joinsPerMinute: 4, carsPerTeam: 2, linksPerTeam: 3 } });
  const { crew } = await newTeam(server);
  const joins = await inTurn(4, (index) => join(server, { carNumber: '2321'[index], team: { crewToken: crew } }));
  expect(joins.map(({ status }) => status)).toEqual([200, 409, 200, 429]);
  const links = await inTurn(2, () => request(server, crew, 'POST /api/links/viewer', {}));
  expect(links.map(({ status }) => status)).toEqual([200, 409]);
});

test.each(['sockets', 'socketsPerAddress', 'socketsPerTeam'])(
  'past %s a wall is refused, until another closes',
  async (limit) => {
    const server = await serverFor({ limits: { [limit]: 2 } });
    const { viewer } = await newTeam(server);
    const open = () => bareSocket(server, '/api/wall', viewer);
    const walls = await inTurn(3, open);
    expect(walls.map(({ first }) => first)).toEqual(['snapshot', 'snapshot', CLOSE_CODES.overLimit]);
    walls[0].socket.close();
    await until(async () => (await open()).first === 'snapshot');
  },
);

test('a socket that shows no token is closed', async () => {
  const server = await serverFor({ limits: { helloWithinMs: 10 } });
  expect((await bareSocket(server, '/api/wall')).first).toBe(CLOSE_CODES.badMessage);
});

test('a car’s message may have a megabyte and a thousand channels, and no more', async () => {
  const server = await serverFor();
  const { car } = await newTeam(server);
  const answerTo = async (bytes) => (await bareSocket(server, '/api/uplink', car)).send(bytes);
  const sized = (bytes) => packUplink(RUN, new Uint8Array(bytes - packUplink(RUN).length));
  const wide = (count) => packUplink({ ...RUN, channels: range(count).map((index) => channel(`C${index}`)) });
  const messages = [sized(LIMITS.messageBytes), sized(LIMITS.messageBytes + 1), wide(1000), wide(1001)];
  expect(await Promise.all(messages.map(answerTo))).toEqual(['done', TOO_BIG, 'done', CLOSE_CODES.badMessage]);
});

test('a channel list may take up to a quarter of a megabyte', async () => {
  const server = await serverFor();
  const car = await bareSocket(server, '/api/uplink', (await newTeam(server)).car);
  const answerTo = (letters) => car.ask({ ...RUN, channels: [channel('x'.repeat(letters))] });
  expect([await answerTo(249_000), await answerTo(250_000)]).toEqual(['done', CLOSE_CODES.badMessage]);
});

test('a car that sends on without waiting for answers is dropped', async () => {
  const server = await serverFor({ limits: { carMessagesPerSecond: 1 } });
  const car = await bareSocket(server, '/api/uplink', (await newTeam(server)).car);
  range(2 * LIMITS.carMessagesWaiting).forEach(() => car.socket.send(packUplink(RUN)));
  expect(await car.closed).toBe(CLOSE_CODES.overLimit);
});

test('a viewer who stops reading is dropped, while another gets every batch', async () => {
  const server = await serverFor({ limits: { viewerBytesWaiting: 500_000, carBytesPerSecond: Infinity } });
  const team = await newTeam(server);
  const car = await bareSocket(server, '/api/uplink', team.car);
  const [slow, quick] = await inTurn(2, () => bareSocket(server, '/api/wall', team.viewer));
  let batches = 0;
  quick.socket.on('message', (json) => JSON.parse(json).type === 'batch' && batches++);
  slow.socket.pause();

  // About 13 MB, which is more than the system's own buffers take.
  await car.ask({ ...RUN, session: null });
  for (const index of range(30)) {
    await car.ask(BATCH, samplesAt(range(index * 10_000, (index + 1) * 10_000), RUN.channels, Math.sin));
    await until(() => batches > index);
  }
  slow.socket.resume();
  expect(await slow.closed).toBe(CUT_OFF);
});
