import { parseInvitation } from '@rtd/core/wall/wire/library';
import { CLOSE_CODES } from '@rtd/core/wall/wire/socket';
import { summaryOf } from '@rtd/core/wall/wire/summary';
import { inviteAsKeeper } from '@rtd/server/wall/library';
import { expect, test } from 'vitest';
import { bareSocket, join, request } from '../wall/testing/bareClient.ts';
import { until } from '../wall/testing/networkedCar.ts';
import { passOf, wallOf } from '../wall/testing/team.ts';
import { phoneAndLaptop, restarted, stateOf, storeSession, sync, teamOf } from './testing/devices.ts';

const admit = (server, token) => request(server, token, 'POST /api/library/devices', { name: 'Tablet' });
const invitationFrom = async (device) => parseInvitation(await teamOf(device).invite()).token;

test('an invitation lets one device in, within a day, and is good for nothing else', async () => {
  const { server, phone } = await phoneAndLaptop();
  const [token, old] = [await invitationFrom(phone), await invitationFrom(phone)];
  expect((await request(server, token, 'GET /api/library/invitation')).body).toEqual({ teamName: 'Late Apex' });
  for (const route of ['GET /api/library', 'GET /api/sessions'])
    expect((await request(server, token, route)).status).toBe(403);
  expect((await bareSocket(server, '/api/uplink', token)).first).toBe(CLOSE_CODES.revoked);
  expect(await phone.wall.links()).toEqual([]);

  const tries = await Promise.all([admit(server, token), admit(server, token)]);
  expect(tries.map(({ status }) => status).sort()).toEqual([200, 401]);
  await server.query("UPDATE tokens SET ends_at = ends_at - interval '24 hours'");
  expect((await admit(server, old)).status).toBe(401);
});

test('a device stays in through a restart until the team removes it, and then keeps its copies', async () => {
  let { server, phone, laptop } = await phoneAndLaptop();
  const id = await storeSession(phone);
  laptop = await restarted(laptop);
  await sync(phone, laptop);
  await teamOf(laptop).fetch(id);
  const wayBack = await invitationFrom(laptop);
  const { devices } = await teamOf(phone).roster();
  expect(devices.map(({ name }) => name)).toEqual(['Phone', 'Laptop']);

  await teamOf(phone).removeDevice(devices[1].id);
  await until(async () => !stateOf(laptop) && !(await laptop.secrets.get('teamLibraries')));
  expect(await laptop.sessions.list()).toMatchObject([{ id }]);
  expect((await admit(server, wayBack)).status).toBe(401);
});

test('the keeper can let a team back in, and deleting the team leaves nothing of its library', async () => {
  const { server, phone, laptop } = await phoneAndLaptop();
  await storeSession(phone);
  await sync(phone, laptop);
  const database = { query: async (...query) => ({ rows: await server.query(...query) }) };
  await expect(inviteAsKeeper(database, 'Nobody')).rejects.toThrow('No team is called');
  expect((await admit(server, await inviteAsKeeper(database, 'Late Apex'))).status).toBe(200);

  await phone.wall.deleteTeam();
  await until(() => !stateOf(laptop) && !stateOf(phone));
  for (const table of ['tokens', 'sessions', 'batches', 'entries', 'shelves', 'shelf_entries'])
    expect(await server.query(`SELECT FROM ${table}`), table).toEqual([]);
  expect(await phone.sessions.list()).toHaveLength(1);
});

test('a pit wall link gains nothing of the library, not even by putting a car on the wall', async () => {
  const { server, phone } = await phoneAndLaptop();
  const stored = await storeSession(phone, { notes: 'secret' });
  await phone.wall.setOn(true);
  await phone.driveLive(2000);
  const { session: raced } = phone.recorder.state.get();
  await phone.sessions.update(raced.id, { notes: 'secret' });
  await phone.recorder.end();
  await sync(phone);
  const library = () => server.query('SELECT id, stored_bytes FROM sessions ORDER BY id');
  const before = await library();
  expect(await server.query("SELECT FROM entries WHERE json LIKE '%secret%'")).toHaveLength(2);

  const { token: crew } = await passOf(phone, 'crew');
  const { carToken } = (await join(server, { team: { crewToken: crew } })).body;
  const statusOf = async (...asked) => (await request(server, ...asked)).status;
  expect((await request(server, crew, 'GET /api/sessions')).body).toMatchObject([{ id: raced.id }]);
  for (const route of ['GET /api/sessions/ID/batches', 'GET /api/sessions/ID/pages', 'DELETE /api/sessions/ID'])
    expect(await statusOf(crew, route.replace('ID', stored)), route).toBe(404);
  for (const token of [crew, carToken]) expect(await statusOf(token, 'POST /api/library/invitations', {})).toBe(403);
  expect([(await admit(server, crew)).status, (await admit(server, carToken)).status]).toEqual([403, 409]);
  expect(await statusOf(carToken, 'DELETE /api/team')).toBe(409);

  const digests = (await server.query('SELECT digest FROM entries')).map(({ digest }) => digest);
  const [car, viewer] = [
    await bareSocket(server, '/api/uplink', carToken),
    await bareSocket(server, '/api/wall', crew),
  ];
  const heard = [];
  for (const { socket } of [car, viewer]) socket.on('message', (json) => heard.push(String(json)));
  const guessed = { id: stored, startMs: 0, startedUtcMs: 0 };
  for (const owner of [raced, guessed]) await car.ask({ type: 'fetchEntries', owner, digests });
  expect(await car.ask({ type: 'backfill', session: guessed, channels: [] })).toBe('declined');
  await car.ask({
    type: 'entries',
    owner: raced,
    entries: [{ kind: 'details', id: 'notes', json: null, revision: 4e12 }],
  });
  for (const sessionId of [stored, raced.id]) {
    const pages = [{ sessionId, summary: summaryOf([]) }];
    viewer.socket.send(JSON.stringify({ pages, traces: [{ sessionId, spans: [] }] }));
    await car.ask({ type: 'holdings', sessionId });
  }
  await until(() => heard.some((json) => json.includes('"traces"')));
  expect(heard.join()).toContain('"kind":"rules"');
  expect(heard.join()).not.toMatch(new RegExp(`secret|documents:|${stored}`));

  const wall = await wallOf(phone);
  await wall.deleteCar(wall.car.id);
  expect(await wall.archive.sessions()).toEqual([]);
  expect(await library()).toEqual(before);
});
