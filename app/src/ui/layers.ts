import { createContext, useEffect, useId, type ReactNode } from 'react';
import { useLive, useLiveStore } from '../state/live';
import { defineShared } from '../state/shared';

/** Alarms must show over everything, so whichever layer is on top draws the banners. */
export const BannersContext = createContext<ReactNode>(null);

const openSheets = defineShared<readonly string[]>('openSheets', []);

export const useHasOpenSheet = () => useLive((state) => openSheets.get(state).length > 0);

/** Registers a sheet, and tells whether it is the uppermost. */
export function useIsTopSheet() {
  const id = useId();
  const store = useLiveStore();
  useEffect(() => {
    const others = () => openSheets.get(store.getState()).filter((other) => other !== id);
    store.dispatch(openSheets.set([...others(), id]));
    return () => void store.dispatch(openSheets.set(others()));
  }, [store, id]);
  return useLive((state) => openSheets.get(state).at(-1) === id);
}
