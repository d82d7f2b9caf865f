import { pause } from '@rtd/core/base/clock';
import { suggestLocalUnits } from '@rtd/core/channels/localUnits';
import { startOnDevice, type DeviceCockpit } from '@rtd/core/cockpit/startOnDevice';
import { loadPagePreferences, type PageStorage } from '@rtd/core/database/pagePreferences';
import { loadPreferences } from '@rtd/core/database/preferences';
import { createPitWall, type PitWall } from '@rtd/core/wall/viewer/pitWall';
import { parseJoinLink, parseWallLink } from '@rtd/core/wall/wire/team';
import type { QueryClient } from '@tanstack/react-query';
import { noop, once } from 'es-toolkit';
import { Linking } from 'react-native';
import { followMotion } from '../navigation/driveLock';
import { wizardDonePreference } from '../navigation/firstRun';
import { createRouter, type Router } from '../navigation/routes';
import type { Services } from '../platform/ports/services';
import { createStore, type Store } from '../state/live';
import { mirrorCockpit } from '../state/mirrorCockpit';
import { mirrorPreferences } from '../state/preferences';
import { createQueryClient, followWrites } from '../state/stored';
import { toastsIn } from '../state/toasts';
import { opening } from '../team/links/openedLink';
import { mirrorPitWall } from '../wall/viewer/wallState';
import { FEATURES } from './features';

const PIT_WALL_LINK = /^https?:\/\/[^/]+\/wall\b/;
const LAP_LINK = /^https?:\/\/[^/]+\/laps\b/;
const JOIN_LINK = /^https?:\/\/[^/]+\/(join|team)\b/;
/** A restart may be the way out of storage that hangs. */
const STOP_WITHIN_MS = 3000;

export type Launch =
  | { phase: 'starting' }
  | { phase: 'failed'; error: unknown }
  | { phase: 'car'; cockpit: DeviceCockpit }
  | { phase: 'wall'; wall: PitWall | null }
  | { phase: 'lapLink' | 'joinLink'; url: string; enterApp(): Promise<Launch> };

/** All the state of one run of the app. */
interface Base {
  services: Services;
  store: Store;
  queries: QueryClient;
  router: Router;
  /** What must end before a restart. */
  stops: (() => Promise<void>)[];
}

export interface Launching extends Base {
  launched: Promise<Launch>;
}

export function launch(services: Services): Launching {
  const stops: Base['stops'] = [];
  // Android's radio libraries keep their links through a reload, and the logger has only one Bluetooth slot.
  function restart() {
    const stopped = Promise.all(stops.map((stop) => stop())).catch(noop);
    void Promise.race([stopped, pause(services.clock, STOP_WITHIN_MS)]).then(services.restart);
  }
  const base = {
    services: { ...services, restart },
    stops,
    store: createStore(),
    queries: createQueryClient(),
    router: createRouter(),
  };
  return { ...base, launched: run(base).catch((error) => ({ phase: 'failed', error })) };
}

async function run(base: Base) {
  const url = await Linking.getInitialURL();
  if (url && LAP_LINK.test(url)) return runLapLink(base, url);
  if (url && JOIN_LINK.test(url)) return runJoinLink(base, url);
  return url && PIT_WALL_LINK.test(url) ? runPitWall(base, url) : runInCar(base);
}

/** What a link opens has no database, so it works in any number of tabs and over plain HTTP. */
async function holdPreferences({ services, store }: Base, kept?: PageStorage) {
  const preferences = await (kept ? loadPagePreferences(kept, 'pitWall') : loadPreferences());
  await suggestLocalUnits(preferences, services.locale);
  mirrorPreferences(store, preferences);
}

/** They came to look at laps, so they are not asked for a logger. */
async function runWithoutWizard(base: Base) {
  const inCar = await runInCar(base);
  const { preferences, faults } = inCar.cockpit;
  await preferences.set(wizardDonePreference, true).catch(faults.in('skipping the wizard'));
  return inCar;
}

async function runLapLink(base: Base, url: string): Promise<Launch> {
  await holdPreferences(base);
  return { phase: 'lapLink', url, enterApp: once(() => runWithoutWizard(base)) };
}

async function runJoinLink(base: Base, url: string): Promise<Launch> {
  await holdPreferences(base);
  base.store.dispatch(opening(url));
  return { phase: 'joinLink', url, enterApp: once(() => (parseJoinLink(url) ? runInCar : runWithoutWizard)(base)) };
}

async function runPitWall(base: Base, url: string): Promise<Launch> {
  const { services, store } = base;
  await holdPreferences(base, services.pageStorage);
  const credentials = parseWallLink(url);
  if (!credentials) return { phase: 'wall', wall: null };
  const wall = createPitWall(services, credentials);
  mirrorPitWall(store, wall, services);
  wall.connect();
  return { phase: 'wall', wall };
}

async function runInCar({ services, store, queries, router, stops }: Base): Promise<Launch & { phase: 'car' }> {
  await services.claimDisk?.();
  const cockpit = await startOnDevice(services);
  // Delete all stops it first, and a second stop would save again what that has erased.
  cockpit.stop = once(cockpit.stop);
  stops.push(cockpit.stop);
  if (!cockpit.preferences.get(wizardDonePreference))
    suggestLocalUnits(cockpit.preferences, services.locale).catch(cockpit.faults.in('saving the units'));
  mirrorPreferences(store, cockpit.preferences);
  mirrorCockpit(store, cockpit);
  followWrites(queries, cockpit);
  followMotion(cockpit.feed, store);
  const tools = { ...router, ...toastsIn(store), services, dispatch: store.dispatch };
  for (const feature of FEATURES) feature.onStart?.(cockpit, tools);
  return { phase: 'car', cockpit };
}
