import { createNavigationContainerRef, useRoute, type NavigatorScreenParams } from '@react-navigation/native';
import { watched } from '@rtd/core/base/watched';

export type TabName = 'Dashboard' | 'Track' | 'Analysis' | 'Setup';

/**
 * Each screen's parameters, all strings, since they travel in a browser's address. A feature adds its own with
 * `declare module '../navigation/routes'`.
 */
export interface Routes {
  Tabs: NavigatorScreenParams<Record<TabName, undefined>>;
}

export type RouteList = { [Name in keyof Routes]: Routes[Name] };

export const navigation = createNavigationContainerRef<RouteList>();

/** The screen in view, and the tab or Settings that it was opened from. */
export const place = watched({ screen: 'Dashboard', section: 'Dashboard' });

export function openScreen<Name extends keyof Routes>(
  name: Name,
  ...[params]: undefined extends Routes[Name] ? [Routes[Name]?] : [Routes[Name]]
) {
  navigation.dispatch({ type: 'NAVIGATE', payload: { name, params, pop: true } });
}

export const openTab = (screen: TabName) => openScreen('Tabs', { screen });

export const goBack = () => navigation.goBack();

export const useParams = <Name extends keyof Routes>() => useRoute().params as Routes[Name];
