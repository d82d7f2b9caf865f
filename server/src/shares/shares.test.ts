import { newPhone } from '@rtd/core/backup/testing/phones';
import { clockOf } from '@rtd/core/base/clock';
import { apiOf } from '@rtd/core/ourServer/api';
import { openSessionFile } from '@rtd/core/sharing/file/openFile';
import { NO_EXTRAS } from '@rtd/core/sharing/file/outsiders';
import { fetchLinkedFile, lapLinksOf } from '@rtd/core/sharing/link/lapLinks';
import { visitFile } from '@rtd/core/sharing/link/visit';
import { parseLapLink } from '@rtd/core/sharing/link/wire';
import { bytesOf, racedCar } from '@rtd/core/sharing/testing/race';
import { expect, onTestFinished, test, vi } from 'vitest';
import { JOIN_CODE, testServer } from '../../../test/support/testServer.ts';

const ports = { fetch, clock: clockOf(globalThis) };
const car = await racedCar();
const session = await car.sessions.get(car.id);
const CHOICE = { lapNumbers: [5, 2], extras: NO_EXTRAS };
const open = (url) => fetchLinkedFile(ports, parseLapLink(url));

async function teamOn(server) {
  const request = { joinCode: JOIN_CODE, carNumber: '7', team: { name: 'Late Apex' } };
  const { carToken: token } = await apiOf(ports, { serverUrl: server.url })('POST', 'cars', request);
  const member = { serverUrl: server.url, token };
  return { ...lapLinksOf({ ...car, fetch }, member), call: apiOf(ports, member) };
}

async function started(limits = {}) {
  const server = await testServer({ limits });
  onTestFinished(server.stop);
  return { server, team: await teamOn(server) };
}

test('a link shows its laps to anyone, can be kept, and is gone once revoked', async () => {
  const { server, team } = await started();
  const link = await team.make(session, CHOICE);
  expect(await team.list()).toMatchObject([
    { title: 'Sunday: laps 2, 5', endsUtcMs: link.madeUtcMs + 90 * 86_400_000 },
  ]);
  expect(JSON.stringify(await server.query('SELECT id, hash, title FROM shares'))).not.toContain(
    parseLapLink(link.url).token,
  );

  const visit = await visitFile(await open(link.url), ports);
  expect(visit.session).toMatchObject({ name: 'Sunday', notes: '', theirCar: 'Miata' });
  expect(visit.laps).toMatchObject([
    { number: 2, driver: 'Ana' },
    { number: 5, driver: 'Ben' },
  ]);
  const asked = [car.id, ['Speed', 'Latitude'], { fromMs: visit.laps[1].startMs, toMs: visit.laps[1].endMs }];
  expect(await visit.reader.traces(...asked)).toEqual(await car.sessions.traces(...asked));
  expect(await openSessionFile(await newPhone(), visit.file)).toMatchObject({
    session: { lapCount: 2, whose: 'someoneElses' },
  });

  await team.revoke(link);
  await expect(open(link.url)).rejects.toThrow('has been revoked');
  expect([await team.list(), await server.query('SELECT FROM shares')]).toEqual([[], []]);
});

test('its token opens nothing else, and nobody but its team can list, make or revoke links', async () => {
  const { server, team } = await started();
  const [link, rival] = [await team.make(session, CHOICE), await teamOn(server)];
  const crew = apiOf(ports, { serverUrl: server.url, token: (await team.call('POST', 'links/crew', {})).token });
  const visitor = apiOf(ports, parseLapLink(link.url));
  for (const path of ['sessions', `sessions/${car.id}/entries`, 'links'])
    await expect(visitor('GET', path)).rejects.toThrow('revoked');
  for (const [call, refusal] of [
    [visitor, 'revoked'],
    [crew, 'does not allow'],
  ]) {
    await expect(call('GET', 'shares')).rejects.toThrow(refusal);
    await expect(call('POST', 'shares', { title: 'Mine', file: '' })).rejects.toThrow(refusal);
    await expect(call('DELETE', `shares/${link.id}`)).rejects.toThrow(refusal);
  }
  await expect(crew('GET', 'shared')).rejects.toThrow('revoked');
  await rival.revoke(link);
  expect([await rival.list(), await team.list()]).toMatchObject([[], [{ id: link.id }]]);
});

test('links count towards the team’s space, also when made at once, and revoking one makes room', async () => {
  const { length } = await bytesOf(car, car.id, { audience: NO_EXTRAS, lapNumbers: CHOICE.lapNumbers });
  const { team } = await started({ bytesPerTeam: 3 * length });
  const tries = await Promise.allSettled([1, 2, 3, 4].map(() => team.make(session, CHOICE)));
  expect(tries.flatMap(({ reason }) => reason?.message ?? [])).toEqual(
    Array(2).fill(expect.stringContaining('is full')),
  );
  await team.revoke((await team.list())[0]);
  await team.make(session, CHOICE);
  expect(await team.list()).toHaveLength(2);
});

test('the server keeps only sound session files, and none for longer than it keeps sessions or their team', async () => {
  const { server, team } = await started();
  const upload = (bytes) => team.call('POST', 'shares', { title: 'Laps', file: bytes.toString('base64') });
  await expect(upload(Buffer.from('<html>'))).rejects.toThrow('is not a session file');
  await expect(upload((await bytesOf(car, car.id)).subarray(0, -1))).rejects.toThrow('cut short');

  const [old] = [await team.make(session, CHOICE), await team.make(session, CHOICE)];
  await server.query(`UPDATE shares SET made_at = now() - interval '91 days' WHERE id = $1`, [old.id]);
  await expect(open(old.url)).rejects.toThrow('has ended');
  await server.restart();
  await vi.waitFor(async () => expect(await server.query('SELECT FROM shares')).toHaveLength(1), 20_000);
  await team.call('DELETE', 'team');
  expect(await server.query('SELECT FROM shares')).toEqual([]);
});
