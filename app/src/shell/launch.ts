import { watched, type Watched } from '@rtd/core/base/watched';
import { startCockpit, type Cockpit } from '@rtd/core/cockpit/cockpit';
import { loadPreferences, type Preferences } from '@rtd/core/database/preferences';
import { openStorage } from '@rtd/core/storage/storage';
import type { QueryClient } from '@tanstack/react-query';
import { Linking } from 'react-native';
import { followMotion } from '../navigation/driveLock';
import type { Services } from '../platform/ports/services';
import { createStore } from '../state/live';
import { createQueryClient } from '../state/stored';
import { FEATURES } from './features';

const PIT_WALL_LINK = /^https?:\/\/[^/]+\/wall\b/;

type Running = { preferences: Preferences; queries: QueryClient } & (
  { phase: 'car'; cockpit: Cockpit; store: ReturnType<typeof createStore> } | { phase: 'wall'; url: string }
);

export type Launch = { phase: 'starting' } | { phase: 'failed'; error: unknown } | Running;

export function launch(services: Services): Watched<Launch> {
  const launched = watched<Launch>({ phase: 'starting' });
  run(services).then(launched.set, (error) => launched.set({ phase: 'failed', error }));
  return launched;
}

async function run(services: Services): Promise<Running> {
  // A pit wall opens no database, so it works in any number of tabs and over plain HTTP.
  const url = await Linking.getInitialURL();
  if (url && PIT_WALL_LINK.test(url)) {
    return { phase: 'wall', url, preferences: await loadPreferences(), queries: createQueryClient() };
  }

  const storage = await openStorage(await services.openSql(), services.clock);
  const cockpit = await startCockpit(storage, services);
  followMotion(cockpit.feed);
  for (const feature of FEATURES) feature.onStart?.(cockpit, services);
  const { preferences } = storage;
  return { phase: 'car', cockpit, store: createStore(cockpit), preferences, queries: createQueryClient(storage) };
}
