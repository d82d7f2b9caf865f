import { GARAGE } from '@rtd/core/database/entries';
import { driversPreference } from '@rtd/core/garage/drivers';
import { fuelDips } from '@rtd/core/race/events';
import { maxBy, range, sortBy } from 'es-toolkit';
import * as fc from 'fast-check';
import { expect, inject, test } from 'vitest';
import { newTeam } from '../wall/testing/bareClient.ts';
import { unhurriedServer } from '../wall/testing/gpsCar.ts';
import { carWithSignal, rowsOf } from '../wall/testing/team.ts';
import { invitedBy, restarted, standingOf, stateOf, storeSession, sync, teamOf } from './testing/devices.ts';

const YEAR_MS = 365 * 86_400_000;
const DATES = [0, 1.8e12 - 5 * YEAR_MS, 1.8e12, 1.8e12 + 20 * YEAR_MS];

/** Three devices, each with a car and a session of its own, and a copy of the first one's session. */
async function threeDevices(server) {
  const first = await carWithSignal();
  const pass = { serverUrl: server.url, token: (await newTeam(server)).car };
  await first.teamLibrary.join(pass, { deviceName: 'Phone', carIds: [first.garage.carId()] });
  const devices = [first, ...(await Promise.all(range(2).map(() => invitedBy(first, { sharesItsCar: true }))))];
  const ids = await Promise.all(devices.map((device) => storeSession(device)));
  await sync(...devices);
  await Promise.all(devices.slice(1).map((device) => teamOf(device).fetch(ids[0])));
  return { devices, ids };
}

/** Notes each thing that anybody says, with the revision that their own device gave it. */
function createWitness() {
  const said = new Map();
  const keyOf = (owner, { kind, id }) => `${owner} ${kind} ${id}`;
  const find = async (device, owner, { kind, id }) =>
    (await device.entries.all(owner)).find((entry) => entry.kind === kind && entry.id === id);
  return {
    async say(device, owner, change) {
      // In one transaction, so that no merge comes between.
      const [entry] = await device.database.transaction(async (within) => {
        await device.entries.change(owner, [change], within);
        const query = 'SELECT kind, id, json, revision FROM entries WHERE owner = ? AND kind = ? AND id = ?';
        return within.all(query, owner, change.kind, change.id);
      });
      if (entry) said.set(keyOf(owner, entry), [...(said.get(keyOf(owner, entry)) ?? []), { owner, ...entry }]);
    },
    /** Of all that was said of each thing, the device has one with the highest revision. */
    async expectNoneLost(device, owners) {
      for (const all of [...said.values()].filter(([{ owner }]) => owners.includes(owner))) {
        const { owner, revision } = maxBy(all, (entry) => entry.revision);
        const last = all.filter((entry) => entry.revision === revision);
        expect(last).toContainEqual({ owner, ...(await find(device, owner, all[0])) });
      }
    },
  };
}

const jsonOf = (value, item) => (value === null ? null : JSON.stringify(item));
const EDITS = {
  notes: ({ value }) => ({ kind: 'details', id: 'notes', json: jsonOf(value, `Note ${value}`) }),
  fuel: ({ value, slot }) => ({
    kind: fuelDips.name,
    id: `${slot}`,
    json: jsonOf(value, { atMs: slot, litres: value }),
  }),
  driver: ({ value, slot }) => ({
    ...{ kind: driversPreference.key, id: `${slot}` },
    json: jsonOf(value, { id: `${slot}`, name: `Driver ${value}` }),
  }),
};
const DEEDS = [
  ...['notes', 'notes', 'fuel', 'fuel', 'driver', 'sync', 'sync', 'sync', 'offline', 'start', 'restart', 'date'],
  ...['fetch', 'deleteHere', 'deleteForTeam', 'restore', 'restore'],
];

const steps = fc.record({
  deed: fc.constantFrom(...DEEDS),
  by: fc.nat(2),
  on: fc.constantFrom(0, 0, 1, 2),
  slot: fc.nat(3),
  value: fc.option(fc.nat(60)),
});

async function play({ devices, ids }, witness, step) {
  const [device, id] = [devices[step.by], ids[step.on]];
  const isHere = Boolean(await device.sessions.get(id));
  const online = () => (device.setSignal('good'), sync(device));
  const edit = (owner) => witness.say(device, owner, EDITS[step.deed](step));
  const deeds = {
    notes: () => isHere && edit(id),
    fuel: () => isHere && edit(id),
    driver: () => edit(GARAGE),
    sync: online,
    offline: () => device.setSignal('none'),
    // Whatever comes next meets a sync that is under way.
    start: () => (device.setSignal('good'), stateOf(device)),
    restart: async () => (devices[step.by] = await restarted(device, { signal: 'none' })),
    date: () => device.clock.setUtc(DATES[step.slot]),
    fetch: () => online().then(() => standingOf(device, id) === 'held' && teamOf(device).fetch(id)),
    deleteHere: () => isHere && device.sessions.remove(id).then(() => device.sessions.purge(id)),
    deleteForTeam: () => standingOf(device, id) === 'held' && teamOf(device).deleteForTeam(id),
    restore: () => standingOf(device, id) === 'deleted' && teamOf(device).restore(id),
  };
  await deeds[step.deed]();
}

test('three devices that edit, delete, go offline and sync in any order, with wrong dates, agree and lose no entry', async () => {
  const server = await unhurriedServer({ joinsPerMinute: Number.MAX_SAFE_INTEGER });
  const dates = fc.array(fc.constantFrom(...DATES), { minLength: 3, maxLength: 3 });
  const story = fc.array(steps, { minLength: 10, maxLength: 60, size: 'max' });
  await fc.assert(
    fc.asyncProperty(dates, story, async (startDates, allSteps) => {
      const [team, witness] = [await threeDevices(server), createWitness()];
      const { devices, ids } = team;
      const rows = await rowsOf(devices[0].sessions, ids[0]);
      await sync(...devices);
      devices.forEach(({ clock }, index) => clock.setUtc(startDates[index]));
      for (const step of allSteps) await play(team, witness, step);

      for (const device of devices) device.setSignal('good');
      await sync(...devices, ...devices);
      for (const id of ids) {
        const standing = standingOf(devices[0], id);
        expect(devices.map((device) => standingOf(device, id))).toEqual([standing, standing, standing]);
        if (standing === 'held') continue;
        for (const { sessions } of devices) expect(await sessions.get(id)).toBeUndefined();
        await teamOf(devices[0]).restore(id);
      }
      await sync(...devices, ...devices);

      const copies = [];
      for (const device of devices) {
        for (const id of ids) if (!(await device.sessions.get(id))) await teamOf(device).fetch(id);
        await witness.expectNoneLost(device, [GARAGE, ...ids]);
        for (const id of ids) expect(await rowsOf(device.sessions, id)).toEqual(rows);
        const all = await Promise.all([GARAGE, ...ids].map(device.entries.all));
        copies.push(all.map((entries) => sortBy(entries, ['kind', 'id'])));
        expect(device.faults.recent.get()).toEqual([]);
      }
      expect(copies).toEqual([copies[0], copies[0], copies[0]]);
      for (const device of devices) device.kill();
    }),
    { numRuns: inject('longRun') ? 300 : 8, endOnFailure: true },
  );
});
