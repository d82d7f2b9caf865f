import { fileOf } from '@rtd/core/backup/testing/phones';
import { correctionsPreference } from '@rtd/core/channels/corrections';
import { UNIT_SYSTEMS, unitsPreference } from '@rtd/core/channels/display';
import { GARAGE } from '@rtd/core/database/entries';
import { defineEntries } from '@rtd/core/database/entry';
import { loadResults } from '@rtd/core/engine/storedRecord';
import { sameCars } from '@rtd/core/garage/cars';
import { driversPreference } from '@rtd/core/garage/drivers';
import { importLogs } from '@rtd/core/logs/importLogs';
import { mathChannelsPreference } from '@rtd/core/math/mathChannel';
import { serverAddressPreference } from '@rtd/core/ourServer/address';
import { sessionGaps } from '@rtd/core/sessions/gaps';
import { carSourcesPreference } from '@rtd/core/sources/kinds';
import { driveThrough, OVAL_LINES, ovalDrive } from '@rtd/core/timing/testing/drives';
import { ownTracks } from '@rtd/core/tracks/library';
import { bareTrack } from '@rtd/core/tracks/track';
import { parseInvitation } from '@rtd/core/wall/wire/library';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { simulate } from '../../dev/src/simulate.mjs';
import { JOIN_CODE } from '../support/testServer.ts';
import { AT_5_HZ, driveRows, unhurriedServer } from '../wall/testing/gpsCar.ts';
import { until } from '../wall/testing/networkedCar.ts';
import { carWithSignal, joinedCar, passOf, rowsOf } from '../wall/testing/team.ts';
import {
  invitedBy,
  openLibrary,
  phoneAndLaptop,
  restarted,
  stateOf,
  storeSession,
  sync,
  teamOf,
  untilSynced,
} from './testing/devices.ts';

const dampers = defineEntries('dampersOfANewerApp', z.object({ carId: z.string(), clicks: z.int() }), (d) => d.carId);
const ROAD = driveThrough(
  [
    [-1500, 0, 20],
    [-101, 0, 20],
  ],
  AT_5_HZ,
);
const fixesOf = async ({ sessions }, id) => (await sessions.traces(id, ['Latitude']))[0].values.length;
const countSent = (device, type) => device.traffic.text().split(`"type":"${type}"`).length - 1;

test('an imported race opens on the laptop as it is on the phone, with its car and drivers, and an edit comes back', async () => {
  const { phone, laptop } = await phoneAndLaptop();
  const file = { ...fileOf(Buffer.from(simulate({ laps: 3 }).csv), 100_000), name: 'race.log' };
  const { session, laps } = await importLogs(phone, [file]);
  const { id, carId } = session;
  const formula = { id: 'm', name: 'Twice', formula: 'Speed * 2', units: '', precision: 1, inputUnits: [] };
  await phone.editor.editLap(id, laps[1], { driver: 'Kim' });
  await phone.sessions.update(id, { notes: 'Sectors 31.245, 28.113' });
  await phone.preferences.set(mathChannelsPreference, mathChannelsPreference.schema.parse([formula]));
  await phone.preferences.set(correctionsPreference, [{ name: 'AccelX', units: 'G', isFlipped: true }]);
  await phone.preferences.set(carSourcesPreference, ['logger', 'phone']);
  for (const owner of [GARAGE, carId, id]) await phone.entries.of(dampers, owner).put({ carId, clicks: 3 });
  await sync(phone, laptop);

  expect(stateOf(laptop).sessions.get(id)).toMatchObject({ isWhole: true, session: { fileName: 'race.log' } });
  expect(await laptop.sessions.list()).toEqual([]);
  await teamOf(laptop).fetch(id);
  laptop.setSignal('none');
  expect(await laptop.sessions.list()).toEqual(await phone.sessions.list());
  expect(await loadResults(laptop, id)).toEqual(await loadResults(phone, id));
  expect(await rowsOf(laptop.sessions, id)).toEqual(await rowsOf(phone.sessions, id));
  expect((await laptop.sessions.settingsOf(id)).get(mathChannelsPreference)).toMatchObject([formula]);
  expect(laptop.preferences.get(driversPreference)).toEqual([{ id: 'kim', name: 'Kim' }]);
  for (const owner of [GARAGE, carId, id]) expect(await laptop.entries.of(dampers, owner).all()).toHaveLength(1);
  expect(laptop.garage.state.get().cars.map((car) => car.id)).toEqual([carId]);
  expect(laptop.preferences.get(carSourcesPreference)).toEqual([]);

  await laptop.editor.editLap(id, laps[1], { cones: 2 });
  await phone.sessions.update(id, { name: 'Sunday' });
  laptop.setSignal('good');
  const lapOn = async (device) => (await loadResults(device, id)).laps[1];
  await until(async () => ([laptop, phone].map(stateOf), (await lapOn(phone)).cones === 2));
  await sync(phone, laptop);
  expect(await lapOn(laptop)).toMatchObject({ driver: 'Kim', cones: 2 });
  expect(await laptop.sessions.list()).toEqual(await phone.sessions.list());
  expect([phone, laptop].flatMap(({ faults }) => faults.recent.get())).toEqual([]);
});

test('nothing goes before the user agrees, nor ever of another car, the sample, the device or a person’s taste', async () => {
  const server = await unhurriedServer();
  const phone = await joinedCar(server);
  const otherId = await phone.garage.add('private car');
  const ours = await storeSession(phone, { name: 'Ours' });
  await storeSession(phone, { name: 'private drive', carId: otherId });
  await storeSession(phone, { name: 'private friend', whose: 'someoneElses' });
  const sample = await storeSession(phone, { name: 'private sample', source: 'simulated' });
  await phone.entries.of(dampers).put({ carId: otherId, clicks: 3 });
  await phone.preferences.set(serverAddressPreference, `${server.url}/private`);
  await phone.preferences.set(unitsPreference, UNIT_SYSTEMS.imperial);
  await phone.settle();
  expect(await server.query('SELECT FROM sessions')).toEqual([]);

  await openLibrary(phone);
  await sync(phone);
  await expect(teamOf(phone).send(sample)).rejects.toThrow('cannot go to the team');
  await phone.teamLibrary.setOn(false);
  await phone.sessions.update(ours, { notes: 'private while paused' });
  await phone.clock.advance(1000);
  expect(stateOf(phone).phase).toBe('paused');
  expect(await server.query('SELECT id FROM sessions')).toEqual([{ id: ours }]);
  expect(phone.traffic.text()).not.toMatch(new RegExp(`private|"units","json"|${otherId}`));
});

test('the road to the track stays on the phone, and a copy without it harms nothing when it is timed again', async () => {
  const { phone, laptop } = await phoneAndLaptop();
  await driveRows(phone, [...ROAD, ...ovalDrive([40, 41, 42], AT_5_HZ)]);
  const { sessionId: id } = phone.timing.state.get();
  await phone.recorder.end();
  await sync(phone, laptop);
  await teamOf(laptop).fetch(id);
  const [rows, fixes] = [await rowsOf(phone.sessions, id), await fixesOf(phone, id)];
  // Over 800 m of the road, at 4 m a fix, is more than 300 m from the oval.
  expect(await fixesOf(laptop, id)).toBeLessThan(fixes - 200);
  expect((await loadResults(laptop, id)).laps).toHaveLength(3);

  await laptop.editor.retime(id, bareTrack('line', OVAL_LINES));
  await sync(laptop);
  const latecomer = await invitedBy(laptop);
  await sync(latecomer);
  await teamOf(latecomer).fetch(id);
  await sync(phone);
  await teamOf(phone).fetch(id);
  expect(await rowsOf(phone.sessions, id)).toEqual(rows);
  for (const device of [phone, latecomer])
    expect(await loadResults(device, id)).toMatchObject({ timedTrack: { source: 'chosen' }, laps: { length: 3 } });

  const hillClimb = { ...bareTrack('line', { startFinish: ROAD[0] }), id: 'own:hill', outline: [ROAD[0], ROAD.at(-1)] };
  await phone.entries.of(ownTracks).put(hillClimb);
  await sync(phone, laptop);
  expect(await rowsOf(laptop.sessions, id)).toEqual(rows);
});

test('sending and fetching both carry on from where a lost link, Cancel or a restart left them', async () => {
  let { server, phone, laptop } = await phoneAndLaptop();
  await sync(phone);
  const id = await storeSession(phone, {}, 150_000);
  await until(() => (stateOf(phone), countSent(phone, 'fill') >= 4));
  phone = await restarted(phone);
  await sync(phone, laptop);
  // A piece has 15,000 rows.
  expect(await server.query('SELECT FROM batches')).toHaveLength(10);
  expect(countSent(phone, 'fill')).toBeLessThanOrEqual(7);

  const cancel = new AbortController();
  const stopAt = (limit, stop) => (fraction) => fraction > limit && stop();
  const job = { signal: cancel.signal, onProgress: stopAt(0.1, () => cancel.abort()) };
  await expect(teamOf(laptop).fetch(id, job)).rejects.toThrow('Cancelled');
  const onProgress = stopAt(0.5, () => laptop.setSignal('none'));
  await expect(teamOf(laptop).fetch(id, { onProgress })).rejects.toThrow('What has come so far is kept');
  expect(await laptop.sessions.list()).toEqual([]);

  laptop = await restarted(laptop);
  await sync(laptop);
  const fractions = [];
  await teamOf(laptop).fetch(id, { onProgress: (fraction) => fractions.push(fraction) });
  expect(fractions[0]).toBeGreaterThan(0.5);
  expect(await laptop.sessions.traces(id, ['OilPress'])).toEqual(await phone.sessions.traces(id, ['OilPress']));
  expect(await laptop.database.all('SELECT DISTINCT session_id AS id FROM chunks')).toEqual([{ id }]);
});

test('a race that is only on the pit wall is listed, is a guest while it runs, and is sent no second time', async () => {
  const { server, phone, laptop } = await phoneAndLaptop();
  const second = await joinedCar(server, { crewToken: (await passOf(phone, 'crew')).token }, '43');
  const rows = ovalDrive([40, 41, 42], AT_5_HZ);
  await driveRows(second, rows.slice(0, 300));
  const { sessionId: id } = second.timing.state.get();
  await sync(laptop);
  await teamOf(laptop).fetch(id);
  expect(await laptop.sessions.get(id)).toMatchObject({ whose: 'someoneElses', theirCar: 'Car 43', lapCount: 1 });

  await driveRows(second, rows.slice(300));
  await second.recorder.end();
  await second.clock.advance(1000);
  await second.settle();
  await sync(laptop);
  expect(stateOf(laptop).sessions.get(id)).toMatchObject({ lacksSome: true, isWhole: false });

  second.traffic.clear();
  const carIds = [second.garage.carId()];
  await second.teamLibrary.join(parseInvitation(await teamOf(phone).invite()), { deviceName: '43', carIds });
  await sync(second, laptop);
  expect(countSent(second, 'fill')).toBe(0);
  expect(await rowsOf(laptop.sessions, id)).toEqual(await rowsOf(second.sessions, id));
  expect(await laptop.sessions.get(id)).toMatchObject({ whose: 'own', carId: carIds[0], lapCount: 3 });
  expect(await laptop.documents.of(sessionGaps, id).all()).toEqual([]);
});

test('the library sends nothing while the pit wall has anything on its way', async () => {
  const server = await unhurriedServer();
  const heldBack = [];
  let [isWallSlow, sockets] = [false, 0];
  const phone = await carWithSignal({
    // The pit wall's is the first.
    delayOf: () => (sockets++ === 0 ? (deliver) => (isWallSlow ? heldBack.push(deliver) : deliver()) : undefined),
  });
  await phone.wall.join(server.url, { joinCode: JOIN_CODE, carNumber: '1', team: { name: 'Late Apex' } });
  await phone.settle();
  await openLibrary(phone);
  await untilSynced(phone);

  isWallSlow = true;
  await phone.drive(1000, { speed: 0 });
  const id = await storeSession(phone);
  await phone.drive(2000, { speed: 0 });
  await until(() => heldBack.length >= 4);
  expect(phone.traffic.text()).not.toContain(id);
  isWallSlow = false;
  heldBack.forEach((deliver) => deliver());
  await untilSynced(phone);
  expect(await server.query('SELECT id, is_whole FROM sessions')).toEqual([{ id, is_whole: true }]);
});

test('a car that two devices know under two ids stays one car on all three', async () => {
  const { phone, laptop } = await phoneAndLaptop();
  await sync(phone);
  const spare = await carWithSignal();
  const carIds = [spare.garage.carId()];
  await spare.entries.of(sameCars).put([phone.garage.carId(), carIds[0]]);
  await spare.garage.rename(spare.garage.state.get().car, 'Miata');
  await spare.preferences.set(correctionsPreference, [{ name: 'AccelX', units: 'G', isFlipped: true }]);
  const id = await storeSession(spare);
  await spare.teamLibrary.join(parseInvitation(await teamOf(phone).invite()), { deviceName: 'Spare', carIds });
  await sync(spare, phone, laptop);
  for (const device of [phone, laptop, spare]) {
    await teamOf(device).fetch(id);
    const { cars, car } = device.garage.state.get();
    expect([cars.map(({ name }) => name), (await device.sessions.get(id)).carId]).toEqual([['Miata'], car.id]);
    expect(device.preferences.get(correctionsPreference)).toMatchObject([{ name: 'AccelX' }]);
  }
});
