import { unitsPreference } from '@rtd/core/channels/display';
import type { Preference, Preferences } from '@rtd/core/database/preferences';
import { useCallback } from 'react';
import { changed, useLive, useLiveStore, type Store } from './live';
import { toastsIn } from './toasts';

/** Preferences are held in memory and take effect at once, so screens read them as live state. */
export function mirrorPreferences(store: Store, preferences: Preferences) {
  const copy = () => store.dispatch(changed({ preferences: { ...preferences } }));
  preferences.onAnyChange(copy);
  copy();
}

/** `useLive` for one preference, with a setter that tells the user if the value could not be stored. */
export function usePreference<T>(preference: Preference<T>, way: 'set' | 'suggest' = 'set') {
  const store = useLiveStore();
  const value = useLive(({ preferences }) => preferences.get(preference));
  const set = useCallback(
    (next: T) => store.getState().preferences[way](preference, next).catch(toastsIn(store).toastFailure),
    [store, preference, way],
  );
  return [value, set] as const;
}

export const useUnits = () => useLive(({ preferences }) => preferences.get(unitsPreference));
