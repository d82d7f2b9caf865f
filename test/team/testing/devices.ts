import { oilBlock } from '@rtd/core/backup/testing/phones';
import { parseInvitation } from '@rtd/core/wall/wire/library';
import { range } from 'es-toolkit';
import { unhurriedServer } from '../../wall/testing/gpsCar.ts';
import { until } from '../../wall/testing/networkedCar.ts';
import { carWithSignal, joinedCar } from '../../wall/testing/team.ts';

export const stateOf = (device) => (device.teamLibrary.step(), device.teamLibrary.state.get().teams[0]);
export const teamOf = (device) => device.teamLibrary.team(stateOf(device).key);
export const standingOf = (device, id) => stateOf(device).sessions.get(id)?.standing;

export const openLibrary = (phone, carIds = [phone.garage.carId()]) =>
  phone.teamLibrary.join(phone.wall.credentials(), { deviceName: 'Phone', carIds });

export async function invitedBy(member, { sharesItsCar = false } = {}) {
  const device = await carWithSignal();
  const carIds = sharesItsCar ? [device.garage.carId()] : [];
  await device.teamLibrary.join(parseInvitation(await teamOf(member).invite()), { deviceName: 'Laptop', carIds });
  return device;
}

/** A phone that has opened its team's library, with the pit wall switched off, and a laptop. */
export async function phoneAndLaptop(limits) {
  const server = await unhurriedServer(limits);
  const phone = await joinedCar(server);
  await phone.wall.setOn(false);
  await openLibrary(phone);
  return { server, phone, laptop: await invitedBy(phone) };
}

export const untilSynced = (device) => until(() => (device.wall.step(), stateOf(device)?.phase === 'upToDate'));

/** Each in turn dials afresh, so that no word of a change can still be on its way to it. */
export async function sync(...devices) {
  for (const device of devices) {
    device.teamLibrary.networkChanged(false);
    device.teamLibrary.networkChanged(true);
    await untilSynced(device);
  }
}

export async function restarted(device, options) {
  device.kill();
  const { sql, clock, secrets } = device;
  const next = await carWithSignal({ sql, clock, secrets, ...options });
  await until(() => stateOf(next));
  return next;
}

/** Its values are noise, and take about two bytes a row. */
export async function storeSession({ sessions }, fields = {}, rows = 20) {
  const { id } = await sessions.create({
    source: 'live',
    status: 'importing',
    startMs: 0,
    startedUtcMs: 1e12,
    ...fields,
  });
  const tMs = range(0, 100 * rows, 100);
  const noiseAt = (atMs) => Math.round(30_000 * Math.sin(atMs * atMs)) / 10;
  await sessions.append(id, oilBlock(tMs, tMs.map(noiseAt)));
  await sessions.update(id, { status: 'complete' });
  return id;
}
