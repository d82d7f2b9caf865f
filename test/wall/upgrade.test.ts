// The tables were filled by the first release, and the JSON is what its pit wall read from them. Neither is made again.
import { recordOf } from '@rtd/core/wall/viewer/archive';
import { CLOSE_CODES } from '@rtd/core/wall/wire/socket';
import { startServer } from '@rtd/server/server';
import { hash } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { expect, onTestFinished, test } from 'vitest';
import released from '../fixtures/server-v1.json' with { type: 'json' };
import { testSchema } from '../support/testServer.ts';
import { bareSocket, BATCH, newTeam, request, RUN, samplesAt } from './testing/bareClient.ts';
import { until } from './testing/networkedCar.ts';
import { rowsOf, serverFor, wallOn } from './testing/team.ts';

const [LATE_APEX, RIVALS] = released.teams;

async function upgradedServer(limits) {
  const database = testSchema();
  const dump = gunzipSync(readFileSync(new URL('../fixtures/server-v1.sql.gz', import.meta.url)));
  await database.query(dump.toString().replaceAll(/\breleased\b/g, database.schema));
  const server = await startServer({ ...database, limits, retentionDays: 36_500 });
  onTestFinished(() => server.stop().then(database.drop));
  return { ...database, ...server, wallOf: ({ viewer }) => wallOn({ serverUrl: server.url, token: viewer }) };
}

test('the first release’s tables open whole, through its links, with each session under the phone’s id', async () => {
  const server = await upgradedServer();
  for (const team of released.teams) {
    const { archive, state } = await server.wallOf(team);
    const sessions = await archive.sessions();
    expect([state.get().team.name, sessions.length]).toEqual([team.name, team.sessions.length]);
    for (const { id, carId, startedUtcMs, startMs, endMs } of sessions) {
      const car = state.get().team.cars.find((each) => each.id === carId);
      const rows = await rowsOf(archive.reader, id);
      const { laps, stops, track } = recordOf(await archive.pages(id));
      expect(team.sessions).toContainEqual({
        ...{
          car: car.number,
          startedUtcMs,
          startMs,
          endMs,
          rows: rows.length,
          sha256: hash('sha256', rows.join('\n')),
        },
        ...{ lapsMs: laps.map(({ timeMs }) => timeMs), stops: stops.length, track: track[0]?.track.name ?? null },
      });
      // The phone began the session as car 24, and joined again as car 42.
      expect(id === released.idOnPhone).toBe(car.number !== '24');
      expect(car.state.get()).toMatchObject({ sessionId: id, channels: await archive.reader.channels(id) });
      await until(() => car.state.get().record.laps.length === laps.length);
    }
  }
  const { orders, team } = (await server.wallOf(LATE_APEX)).state.get();
  expect(orders).toMatchObject([{ order: { text: 'Pit now' } }]);
  await until(() => team.cars[1].state.get().record.laps[0]?.driverId === null);
  expect(team.cars[1].state.get().status).toMatchObject({ lap: { number: 4 }, isPositionHeldBack: false });
});

test('the first release’s links are listed with no end, and its sessions count against the quota', async () => {
  const server = await upgradedServer({ bytesPerTeam: 50_000 });
  const { body: links } = await request(server, LATE_APEX.car, 'GET /api/links');
  expect(links.map(({ endsUtcMs }) => endsUtcMs)).toEqual([null, null]);
  expect(new Set(links.map(({ id }) => id)).size).toBe(2);
  const walls = await Promise.all(released.teams.map(server.wallOf));
  expect(walls.map(({ state }) => state.get().team.isFull)).toEqual([true, false]);
});

test('a car carries on its session after the upgrade, and its team can still be deleted whole', async () => {
  const server = await upgradedServer();
  const [{ startMs, startedUtcMs, endMs, rows }] = RIVALS.sessions;
  const car = await bareSocket(server, '/api/uplink', RIVALS.car);
  await car.ask({ ...RUN, session: { id: released.idOnPhone, startMs, startedUtcMs }, fromMs: endMs + 1 });
  await car.ask(BATCH, samplesAt([endMs + 100]));
  const { archive } = await server.wallOf(RIVALS);
  expect(await rowsOf(archive.reader, released.idOnPhone)).toHaveLength(rows + 1);

  for (const team of released.teams) await request(server, team.car, 'DELETE /api/team');
  for (const table of ['sessions', 'channel_lists', 'batches', 'pages'])
    expect(await server.query(`SELECT FROM ${table}`), table).toEqual([]);
});

test.each([
  [1, 'Update this app'],
  [99, 'The server is older'],
])('an app of protocol %i is told what to do, and is not put out of its team', async (version, advice) => {
  const server = await serverFor();
  const socket = new WebSocket(`${server.url}/api/uplink`);
  const [{ car: token }] = await Promise.all([newTeam(server), once(socket, 'open')]);
  socket.send(JSON.stringify({ version, token }));
  const [{ code, reason }] = await once(socket, 'close');
  expect([code, reason]).toEqual([CLOSE_CODES.badMessage, expect.stringContaining(advice)]);
});
