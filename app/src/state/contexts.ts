import { unitsPreference } from '@rtd/core/channels/display';
import type { Cockpit } from '@rtd/core/cockpit/cockpit';
import type { Preference, Preferences } from '@rtd/core/database/preferences';
import { createContext, use, useCallback, useSyncExternalStore } from 'react';
import type { Services } from '../platform/ports/services';
import { toastFailure } from './toasts';

export const ServicesContext = createContext<Services | null>(null);
export const PreferencesContext = createContext<Preferences | null>(null);
/** Null on the pit wall, which has services and preferences only. */
export const CockpitContext = createContext<Cockpit | null>(null);

export const useServices = () => use(ServicesContext)!;
export const useCockpit = () => use(CockpitContext)!;

/** The setter tells the user if the value could not be stored. */
export function usePreference<T>(preference: Preference<T>) {
  const preferences = use(PreferencesContext)!;
  const value = useSyncExternalStore(preferences.onChange, () => preferences.get(preference));
  const set = useCallback(
    (next: T) => preferences.set(preference, next).catch(toastFailure),
    [preferences, preference],
  );
  return [value, set] as const;
}

export const useUnits = () => usePreference(unitsPreference)[0];
