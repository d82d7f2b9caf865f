import { unitsPreference } from '@rtd/core/channels/display';
import type { Preference, Preferences, Settings } from '@rtd/core/database/preferences';
import { use, useCallback } from 'react';
import { carriedContext } from './carried';
import { changed, useLive, useLiveStore, type Store } from './live';
import { toastsIn } from './toasts';

/** Preferences are held in memory and take effect at once, so screens read them as live state. */
export function mirrorPreferences(store: Store, preferences: Preferences) {
  const copy = () => store.dispatch(changed({ preferences: { ...preferences } }));
  preferences.onAnyChange(copy);
  copy();
}

/** Within it, a car's settings are those of a session's own car, and not the current one's. */
export const SettingsContext = carriedContext<Settings | null>(null);

export function useSettings(): Settings {
  const store = useLiveStore();
  return use(SettingsContext) ?? store.getState().preferences;
}

/** `useLive` for one preference, with a setter that tells the user if the value could not be stored. */
export function usePreference<T>(preference: Preference<T>, way: 'set' | 'suggest' = 'set') {
  const store = useLiveStore();
  const { get, [way]: put } = useSettings();
  const value = useLive(() => get(preference));
  const set = useCallback(
    (next: T) => put(preference, next).catch(toastsIn(store).toastFailure),
    [store, preference, put],
  );
  return [value, set] as const;
}

export const useUnits = () => useLive(({ preferences }) => preferences.get(unitsPreference));
