import { noop, pick, union } from 'es-toolkit';
import { UserError } from '../base/errors.ts';
import { createListeners } from '../base/listeners.ts';
import type { Secrets } from '../base/ports.ts';
import { createTurns } from '../base/turns.ts';
import { watched } from '../base/watched.ts';
import { requireStorage } from '../database/database.ts';
import { defineSharingSwitch } from '../database/preferences.ts';
import { apiOf, type ApiPorts } from '../ourServer/api.ts';
import type { WallUplink } from '../wall/uplink/wallUplink.ts';
import { invitationLink, type LibraryRoster } from '../wall/wire/library.ts';
import type { Credentials, OpenSocket } from '../wall/wire/socket.ts';
import { openMemberships, type LibraryMembership } from './memberships.ts';
import type { CopyNeeds } from './ourCopy.ts';
import { teamCarsOf } from './sharedGarage.ts';
import type { TeamState } from './teamState.ts';
import { startTeamSync, type TeamSync } from './teamSync.ts';
import { dropUnusedCar } from './unusedCar.ts';

const libraryOnPreference = defineSharingSwitch('teamLibraryEnabled');

interface Needs extends CopyNeeds, ApiPorts {
  secrets: Secrets;
  openSocket: OpenSocket;
  wall: Pick<WallUplink, 'state' | 'isBusy'>;
}

/** What the user has agreed to. */
export interface Joining {
  deviceName: string;
  /** Those of this device's cars whose sessions go to the team. */
  carIds: string[];
}

const isSame = (one: TeamState, other?: TeamState) =>
  Object.entries(one).every(([field, value]) => value === other?.[field as keyof TeamState]);

/** The teams' libraries that this device is in. */
export async function createTeamLibrary(needs: Needs) {
  const { faults, preferences, wall } = needs;
  const memberships = await openMemberships(needs);
  const state = watched<{ teams: readonly TeamState[] }>({ teams: [] });
  const syncs = new Map<string, TeamSync>();
  const removals = createListeners<string>();
  const inTurn = createTurns();
  const waitingForWall: (() => void)[] = [];
  let isStopped = false;

  function step() {
    const isOn = preferences.get(libraryOnPreference);
    if (!wall.isBusy()) for (const carryOn of waitingForWall.splice(0)) carryOn();
    for (const sync of syncs.values()) (isOn && !isStopped ? sync.step : sync.pause)();
    const before = state.get().teams;
    const teams = [...syncs.values()].map((sync) => sync.state(isOn));
    if (teams.length !== before.length || !teams.every((team, at) => isSame(team, before[at]))) state.set({ teams });
  }

  async function onGarageTraded() {
    const sharedIds = memberships.all().flatMap(({ key }) => teamCarsOf(preferences, key).get().shared);
    if (!wall.state.get().team) await dropUnusedCar(needs, sharedIds);
  }

  async function start(membership: LibraryMembership) {
    const { key, teamName } = membership;
    syncs.get(key)?.stop();
    const sync = await startTeamSync(
      {
        ...needs,
        afterLiveData: () => (wall.isBusy() ? new Promise((carryOn) => waitingForWall.push(carryOn)) : undefined),
        onGarageTraded,
        onRevoked() {
          leave(key).catch(faults.in('leaving the team’s library'));
          removals.emit(teamName);
        },
      },
      membership,
    );
    syncs.set(key, sync);
    step();
  }

  function leave(key: string) {
    const sync = syncs.get(key);
    sync?.stop();
    syncs.delete(key);
    step();
    return inTurn(() => memberships.forget(key).then(sync?.forget));
  }

  function apiFor(key: string) {
    const membership = memberships.all().find((each) => each.key === key);
    if (!membership) throw new UserError('This device is no longer in that team’s library.');
    return { ...membership, call: apiOf(needs, membership) };
  }

  // The dash does not wait for a season's notes to be read.
  for (const each of memberships.all()) inTurn(() => start(each)).catch(faults.in('opening the team’s library'));

  return {
    state,
    step,
    networkChanged: (isOnline: boolean) => syncs.forEach((sync) => sync.networkChanged(isOnline)),
    /** Gives the name of a team that has removed this device. */
    onRemoved: removals.subscribe,
    setOn: (isOn: boolean) => preferences.set(libraryOnPreference, isOn),
    /** For what else a member may ask of each team's server. */
    credentials: () => memberships.all().map((each) => pick(each, ['teamName', 'serverUrl', 'token'])),

    /** Which team an invitation is to. Nothing of ours is sent, and it is not used up. */
    teamNameOf: async (invitation: Credentials) =>
      String((await apiOf(needs, invitation)<{ teamName: string }>('GET', 'library/invitation')).teamName),

    /** With an invitation, or with the token of the car whose team has no library yet. Gives the team's key. */
    join: (pass: Credentials, { deviceName, carIds }: Joining) =>
      inTurn(async () => {
        await requireStorage(needs.database);
        const membership = await memberships.ask(pass, deviceName);
        await memberships.keep(membership);
        const teamCars = teamCarsOf(preferences, membership.key);
        await teamCars.patch({ shared: union(teamCars.get().shared, carIds) });
        await preferences.set(libraryOnPreference, true);
        await start(membership);
        return membership.key;
      }),

    team(key: string) {
      const sync = syncs.get(key);
      if (!sync) throw new UserError('This device is no longer in that team’s library.');
      const { call, serverUrl, deviceId } = apiFor(key);
      const removeDevice = (id: string) => call('DELETE', `library/devices/${id}`);
      return {
        ...sync.actions,
        roster: () => call<LibraryRoster>('GET', 'library'),
        /** A link that lets one more device in. */
        invite: async () =>
          invitationLink(serverUrl, (await call<{ token: string }>('POST', 'library/invitations', {})).token),
        removeDevice,
        /** Works without signal too: a token that is forgotten here is known nowhere. */
        async signOut() {
          await leave(key);
          await removeDevice(deviceId).catch(noop);
        },
      };
    },

    stop() {
      isStopped = true;
      syncs.forEach((sync) => sync.stop());
    },
  };
}

export type TeamLibrary = Awaited<ReturnType<typeof createTeamLibrary>>;
