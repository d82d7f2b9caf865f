import { expect, test } from 'vitest';
import { until } from '../wall/testing/networkedCar.ts';
import { rowsOf, wallOf } from '../wall/testing/team.ts';
import { phoneAndLaptop, restarted, standingOf, stateOf, storeSession, sync, teamOf } from './testing/devices.ts';

const idsOn = async ({ sessions }) => (await sessions.list()).map(({ id }) => id);
const chunksOn = async ({ database }) => (await database.all('SELECT 1 FROM chunks')).length;
const sweep = async (server) => (await server.startTwin()).stop();

async function sessionOnBoth() {
  const { server, phone, laptop } = await phoneAndLaptop();
  const id = await storeSession(phone);
  await sync(phone, laptop, phone);
  await teamOf(laptop).fetch(id);
  await sync(laptop);
  return { server, phone, laptop, id };
}

test('a session that is deleted here stays with the team, with what was entered in it, and comes back only when opened', async () => {
  let { phone, laptop, id } = await sessionOnBoth();
  laptop.setSignal('none');
  await laptop.sessions.update(id, { notes: 'Last words' });
  await laptop.sessions.remove(id);
  await laptop.sessions.purge(id);
  await phone.sessions.update(id, { name: 'Sunday' });
  laptop = await restarted(laptop);
  await sync(phone, laptop, phone);
  expect([await idsOn(laptop), standingOf(laptop, id)]).toEqual([[], 'held']);
  expect(await phone.sessions.get(id)).toMatchObject({ name: 'Sunday', notes: 'Last words' });
  await teamOf(laptop).fetch(id);
  expect(await laptop.sessions.list()).toEqual(await phone.sessions.list());
});

test('deleting for the team takes it from every list, and any device can undo that, even once the server has erased it', async () => {
  let { server, phone, laptop, id } = await sessionOnBoth();
  const rows = await rowsOf(phone.sessions, id);
  // Opening it again just after deleting it here leaves it the original.
  await phone.sessions.remove(id);
  await teamOf(phone).fetch(id);
  await teamOf(laptop).deleteForTeam(id);
  await sync(laptop, phone);
  phone = await restarted(phone);
  expect([await idsOn(phone), await idsOn(laptop), standingOf(phone, id)]).toEqual([[], [], 'deleted']);
  await teamOf(phone).restore(id);
  await sync(phone, laptop);
  expect([await idsOn(phone), await idsOn(laptop)]).toEqual([[id], [id]]);

  await teamOf(laptop).deleteForTeam(id);
  await teamOf(laptop).erase(id);
  await sync(laptop, phone);
  expect([await server.query('SELECT FROM batches'), await chunksOn(laptop)]).toEqual([[], 0]);
  expect([standingOf(laptop, id), standingOf(phone, id)]).toEqual([undefined, 'deleted']);
  await teamOf(phone).restore(id);
  await sync(phone, laptop);
  await teamOf(laptop).fetch(id);
  expect(await rowsOf(laptop.sessions, id)).toEqual(rows);
});

test('the server keeps a deleted session for 30 days, and signing out brings back what was set aside', async () => {
  const { server, phone, id } = await sessionOnBoth();
  await teamOf(phone).deleteForTeam(id);
  await sync(phone);
  for (const [days, kept] of [
    [29, 1],
    [31, 0],
  ]) {
    await server.query('UPDATE sessions SET deleted_at = now() - make_interval(days => $1)', [days]);
    await sweep(server);
    expect(await server.query('SELECT FROM sessions')).toHaveLength(kept);
  }
  await teamOf(phone).signOut();
  expect([await idsOn(phone), await phone.secrets.get('teamLibraries')]).toEqual([[id], null]);
});

test('retention deletes no device’s copy, and neither a restart nor an edit sends it again unasked', async () => {
  let { server, phone, laptop, id } = await sessionOnBoth();
  await server.query("UPDATE sessions SET updated_at = now() - interval '91 days'");
  await sweep(server);
  await until(() => standingOf(laptop, id) === 'expired');
  phone = await restarted(phone);
  await phone.sessions.update(id, { notes: 'Later' });
  await sync(phone, laptop);
  expect([await idsOn(phone), await idsOn(laptop), standingOf(phone, id)]).toEqual([[id], [id], 'expired']);
  expect(await server.query('SELECT FROM sessions')).toEqual([]);

  await teamOf(laptop).send(id);
  await sync(laptop, phone, laptop);
  expect([standingOf(phone, id), (await laptop.sessions.get(id)).notes]).toEqual(['held', 'Later']);
});

test('a server that is restored from a backup gets back the edits that it has lost', async () => {
  const { server, phone, id } = await sessionOnBoth();
  await phone.sessions.update(id, { notes: 'After the backup' });
  await sync(phone, phone);
  await server.query(
    "DELETE FROM entries WHERE id = 'notes'; UPDATE sessions SET last_edit = 5; UPDATE teams SET last_edit = 5",
  );
  await sync(phone);
  expect(await server.query("SELECT json FROM entries WHERE id = 'notes'")).toEqual([{ json: '"After the backup"' }]);
});

test('a full quota is said, leaves room for edits and the pit wall, and loses nothing', async () => {
  const { server, phone, laptop } = await phoneAndLaptop({ bytesPerTeam: 1_000_000 });
  const old = await storeSession(phone, {}, 250_000);
  await sync(phone);
  const cut = await storeSession(phone, {}, 250_000);
  await sync(phone);
  const late = await storeSession(phone);
  await phone.sessions.update(old, { name: 'Renamed when full' });
  await sync(phone, laptop);
  expect([phone, laptop].map((device) => stateOf(device).isFull)).toEqual([true, true]);
  expect([cut, late].map((id) => standingOf(phone, id))).toEqual(['waiting', 'waiting']);
  expect(stateOf(laptop).sessions.get(old).session.name).toBe('Renamed when full');
  await teamOf(laptop).fetch(cut);
  expect(await laptop.sessions.rowCount(cut)).toBeLessThan(250_000);

  await phone.wall.setOn(true);
  await phone.driveLive(2000);
  const { archive } = await wallOf(phone);
  expect((await rowsOf(archive.reader, phone.recorder.state.get().session.id)).length).toBeGreaterThan(10);

  await teamOf(laptop).deleteForTeam(old);
  await teamOf(laptop).erase(old);
  await sync(laptop);
  await until(() => (phone.wall.step(), [cut, late].every((id) => stateOf(phone).sessions.get(id).isWhole)));
  await sync(laptop);
  expect([await laptop.sessions.rowCount(cut), stateOf(phone).problem]).toEqual([250_000, null]);
  expect(await server.query('SELECT FROM sessions WHERE is_whole')).toHaveLength(2);
});
