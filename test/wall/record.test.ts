import { sessionVideo } from '@rtd/core/analysis/video';
import { judgeSession } from '@rtd/core/engine/results';
import { sessionEntriesOf } from '@rtd/core/engine/sessionEntries';
import { ovalDrive } from '@rtd/core/timing/testing/drives';
import { exchangeEntries } from '@rtd/core/wall/uplink/exchangeEntries';
import { dialServer } from '@rtd/core/wall/uplink/serverLink';
import { recordOf } from '@rtd/core/wall/viewer/archive';
import { MOST_ENTRIES } from '@rtd/core/wall/wire/record';
import { CLOSE_CODES } from '@rtd/core/wall/wire/socket';
import { noop, range } from 'es-toolkit';
import * as fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { testClock } from '../support/testClock.ts';
import { JOIN_CODE } from '../support/testServer.ts';
import {
  bareSocket,
  BATCH,
  join,
  libraryTokenOf,
  newTeam,
  request,
  RUN,
  samplesAt,
  SESSION,
} from './testing/bareClient.ts';
import { AT_5_HZ, driveRows, unhurriedServer } from './testing/gpsCar.ts';
import { tappedSockets } from './testing/tappedSockets.ts';
import { expectServerToMatch, joinedCar, passOf, rowsOf, serverFor, wallOf, wallOn } from './testing/team.ts';

const dip = (atMs, litres, revision) => ({
  kind: 'fuelDips',
  id: String(atMs),
  json: litres === null ? null : JSON.stringify({ atMs, litres }),
  revision,
});

/** Three laps, with five seconds lost in the second. */
async function carAfterThreeLaps() {
  const server = await unhurriedServer();
  const car = await joinedCar(server);
  const rows = ovalDrive([40, 42, 41], AT_5_HZ);
  await driveRows(car, rows.slice(0, 300));
  await car.clock.advance(5000);
  await driveRows(car, rows.slice(325));
  const { sessionId: id, laps } = car.timing.state.get();
  return { server, car, id, laps, archive: (await wallOf(car, 'viewer')).archive };
}

/** Something that holds a copy of one session's entries, and trades them with the server. */
async function deviceOn({ url }, token) {
  const { openSocket, traffic } = tappedSockets();
  const { promise, resolve: onWelcome } = Promise.withResolvers();
  const listener = { onWelcome, onOrder: noop, onClose: noop };
  const link = dialServer({ clock: testClock(), openSocket }, { serverUrl: url, token }, listener);
  onTestFinished(link.close);
  await promise;
  async function exchange(session, ours) {
    const taken = [];
    await exchangeEntries(link, session, { ours, takeIn: async (newer) => taken.push(...newer) });
    return taken;
  }
  return { exchange, traffic };
}

test('the server has a session under the phone’s id, with its gaps, and with entries that give the same laps', async () => {
  const { car, id, laps, archive } = await carAfterThreeLaps();
  await car.editor.editLap(id, laps[0], { driver: 'Kim', excluded: true });
  await car.settle();

  expect(await archive.sessions()).toMatchObject([{ id }]);
  const { gaps, track, ...measured } = recordOf(await archive.pages(id));
  expect(gaps.map(({ fromMs, toMs }) => toMs - fromMs)).toEqual([5200]);
  const entries = sessionEntriesOf(await archive.entries(id));
  expect(entries.lapEdits).toMatchObject([{ driver: { name: 'Kim' } }, { excluded: true }]);
  expect(judgeSession({ ...measured, timedTrack: track[0] }, entries).laps).toEqual(car.timing.state.get().laps);
});

test('a session’s name, notes and video never leave the phone', async () => {
  const car = await joinedCar(await serverFor());
  await car.driveLive(1000);
  const { id } = car.recorder.state.get().session;
  for (const moment of ['running', 'ended']) {
    await car.sessions.update(id, { name: `private ${moment}`, notes: `private ${moment}` });
    await car.entries.change(id, [{ kind: sessionVideo.name, id: 'video', json: `"private ${moment}"` }]);
    await car.editor.nameStint(id, { startMs: 0 }, `Jo ${moment}`);
    await car.settle();
    await car.recorder.end();
    await car.settle();
  }
  expect(car.traffic.text()).toMatch(/Jo running[^]*Jo ended/);
  expect(car.traffic.text()).not.toContain('private');
});

test('a lap that is corrected offline after the session reaches the server for under 5,000 bytes', async () => {
  const { car, id, laps, archive } = await carAfterThreeLaps();
  await car.recorder.end();
  await car.settle();
  car.setSignal('none');
  await car.editor.editLap(id, laps[2], { cones: 2 });
  car.traffic.clear();
  car.setSignal('good');
  await car.settle();

  expect(recordOf(await archive.pages(id)).laps.map(({ cones }) => cones)).toEqual([0, 0, 2]);
  expect(car.traffic.text().match(/"kind":"\w+"/g)).toEqual(['"kind":"lapEdits"']);
  expect(car.traffic.text().length).toBeLessThan(5000);
});

test('a correction does not bring back a session that the server has deleted', async () => {
  const server = await serverFor();
  const car = await joinedCar(server);
  await car.driveLive(2000);
  const { id } = car.recorder.state.get().session;
  await car.recorder.end();
  await car.clock.advance(1000);
  await car.settle();
  await server.query('DELETE FROM sessions');
  await car.editor.nameStint(id, { startMs: 0 }, 'Jo');
  await car.settle();
  expect(await server.query('SELECT FROM sessions')).toEqual([]);
});

test('a phone that joins again under another number in mid-session leaves the team one session', async () => {
  const server = await serverFor();
  const car = await joinedCar(server, undefined, '24');
  await car.driveLive(2000);
  const { token: crewToken } = await passOf(car, 'crew');
  await car.wall.join(server.url, { joinCode: JOIN_CODE, carNumber: '42', team: { crewToken } });
  await car.driveLive(2000);
  const wall = await wallOf(car);
  await wall.deleteCar(wall.state.get().team.cars.find(({ number }) => number === '24').id);
  expect(await expectServerToMatch(car)).toEqual([40]);
});

test('a team that takes a session’s id first neither blocks nor reaches the other team’s', async () => {
  const server = await serverFor();
  const teams = [await newTeam(server), await newTeam(server)];
  const entries = [dip(5, 1, 2 ** 52), dip(5, 40, 1)];
  for (const [index, team] of teams.entries()) {
    const car = await bareSocket(server, '/api/uplink', team.car);
    await car.ask(RUN);
    await car.ask(
      BATCH,
      samplesAt([100], undefined, () => index),
    );
    expect(await (await deviceOn(server, team.car)).exchange(SESSION, [entries[index]])).toEqual([]);
  }
  for (const [index, team] of teams.entries()) {
    const { archive } = await wallOn({ serverUrl: server.url, token: team.viewer });
    expect(await archive.entries(SESSION.id)).toEqual([entries[index]]);
    expect(await rowsOf(archive.reader, SESSION.id)).toEqual([`100 OilPress ${Array(4).fill(index)}`]);
  }
});

test('two devices that trade entries with the server at the same time both end with the latest of each', async () => {
  const server = await unhurriedServer();
  const team = await newTeam(server);
  const { carToken } = (await join(server, { carNumber: '2', team: { crewToken: team.crew } })).body;
  const devices = [await deviceOn(server, team.car), await deviceOn(server, carToken)];
  const edit = fc.record({ by: fc.nat(1), atMs: fc.nat(40), litres: fc.option(fc.nat(60)) });
  let count = 0;
  await fc.assert(
    fc.asyncProperty(fc.array(edit, { maxLength: 60, size: 'max' }), async (edits) => {
      const session = { ...SESSION, id: `race-${count++}` };
      const [copies, latest] = [devices.map(() => new Map()), new Map()];
      edits.forEach(({ by, atMs, litres }, revision) => {
        for (const copy of [copies[by], latest]) copy.set(String(atMs), dip(atMs, litres, revision));
      });
      async function trade(copy, index) {
        for (const entry of await devices[index].exchange(session, [...copy.values()])) copy.set(entry.id, entry);
      }
      await Promise.all(copies.map(trade));
      await Promise.all(copies.map(trade));
      expect(copies).toEqual([latest, latest]);
    }),
    { numRuns: 25 },
  );
});

test('among 1,000 sessions, an edit to one with all the entries it may have is sent, or found and fetched, in under 5,000 bytes', async () => {
  const server = await unhurriedServer();
  const team = await newTeam(server);
  const device = await deviceOn(server, team.car);
  const before = range(MOST_ENTRIES).map((atMs) => dip(atMs, 10, 1.8e12));
  await device.exchange(SESSION, before);
  await server.query(
    'INSERT INTO sessions SELECT team_id, n, car_id, 0, 0, held, now(), n FROM sessions, generate_series(1, 999) AS n',
  );
  const listed = (await request(server, team.crew, 'GET /api/sessions')).body;
  const seen = Math.max(...listed.map(({ lastEdit }) => lastEdit));
  const edit = dip(77, 35, 1.9e12);

  device.traffic.clear();
  await device.exchange(SESSION, before.with(77, edit));
  expect(device.traffic.text().length).toBeLessThan(5000);

  device.traffic.clear();
  const { body: edited } = await request(server, team.crew, `GET /api/sessions?editedAfter=${seen}`);
  expect([listed.length, edited.map(({ id }) => id)]).toEqual([1000, [SESSION.id]]);
  expect(await device.exchange(SESSION, before)).toEqual([edit]);
  expect(JSON.stringify(edited).length + device.traffic.text().length).toBeLessThan(5000);
});

test('a link reads only the kinds of entry that the pit wall needs', async () => {
  const server = await serverFor();
  const team = await newTeam(server);
  const notes = { kind: 'details', id: 'notes', json: '"Softer dampers"', revision: 1 };
  await (await deviceOn(server, team.car)).exchange(SESSION, [dip(5, 40, 1)]);
  await (await deviceOn(server, await libraryTokenOf(server, team))).exchange(SESSION, [notes]);
  expect(await server.query('SELECT FROM entries')).toHaveLength(2);
  expect((await request(server, team.crew, `GET /api/sessions/${SESSION.id}/entries`)).body).toEqual([dip(5, 40, 1)]);
});

test('entries past a session’s count or size are declined whole, and the car stays on the wall', async () => {
  const server = await serverFor({ limits: { entriesPerSession: 2, entryBytesPerSession: 100 } });
  const car = await bareSocket(server, '/api/uplink', (await newTeam(server)).car);
  const send = (...entries) => car.ask({ type: 'entries', owner: SESSION, entries });
  const sized = (length) => ({ ...dip(1, 0, 9), json: '1'.repeat(length) });
  expect(await send(dip(1, 10, 1))).toBe('done');
  expect([await send(dip(2, 10, 1), dip(3, 10, 1)), await send(sized(101))]).toEqual(['declined', 'declined']);
  expect(await server.query('SELECT id, revision::int FROM entries')).toEqual([{ id: '1', revision: 1 }]);
  expect([await send(sized(100)), await send(sized(400_001))]).toEqual(['done', CLOSE_CODES.badMessage]);
});
