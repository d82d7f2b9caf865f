import type { Preference } from '@rtd/core/database/preferences';
import { useSyncExternalStore } from 'react';
import { useCockpit } from '../state/contexts';
import { useLive } from '../state/live';
import { useStored } from '../state/stored';

export function useCars() {
  const { state } = useCockpit().garage;
  return useSyncExternalStore(state.subscribe, state.get);
}

/** `usePreference` for a car that need not be the current one. The setter rejects if the value could not be stored. */
export function useCarSetting<T>(carId: string, preference: Preference<T>) {
  const { preferences } = useCockpit();
  const { data: settings } = useStored({
    queryKey: ['carSettings', carId],
    read: () => preferences.ofCar(carId),
    staleTime: Infinity,
  });
  const value = useLive(() => (settings ? settings.get(preference) : preference.initial));
  return [value, async (next: T) => (await preferences.ofCar(carId)).set(preference, next)] as const;
}
