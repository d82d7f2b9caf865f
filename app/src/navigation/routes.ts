import {
  createNavigationContainerRef,
  StackActions,
  useRoute,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import { use } from 'react';
import { carriedContext } from '../state/carried';
import type { LiveState } from '../state/live';
import { defineShared } from '../state/shared';
import { hasSteps } from './steps';

export type TabName = 'Dashboard' | 'Track' | 'Analysis' | 'Setup';

/**
 * Each screen's parameters, all strings, since they travel in a browser's address. A feature adds its own with
 * `declare module '../navigation/routes'`.
 */
export interface Routes {
  Tabs: NavigatorScreenParams<Record<TabName, undefined>>;
}

export type RouteList = { [Name in keyof Routes]: Routes[Name] };

/** The screen in view, and the tab or Settings that it was opened from. */
export const inView = defineShared('inView', { screen: 'Dashboard', section: 'Dashboard' });

export const isDashInView = (state: LiveState) => inView.get(state).screen === 'Dashboard';

export function createRouter() {
  const container = createNavigationContainerRef<RouteList>();

  function openScreen<Name extends keyof Routes>(
    name: Name,
    ...[params]: undefined extends Routes[Name] ? [Routes[Name]?] : [Routes[Name]]
  ) {
    container.dispatch({ type: 'NAVIGATE', payload: { name, params, pop: true } });
  }

  return {
    container,
    openScreen,
    openTab: (screen: TabName) => openScreen('Tabs', { screen }),
    /** Leaves the screen, whatever steps were taken on it. */
    goBack: () =>
      hasSteps(container.getRootState()?.routes.at(-1)) ? container.dispatch(StackActions.pop()) : container.goBack(),
  };
}

export type Router = ReturnType<typeof createRouter>;

export const RouterContext = carriedContext<Router | null>(null);

export const useRouter = () => use(RouterContext)!;

export const useParams = <Name extends keyof Routes>() => useRoute().params as Routes[Name];
