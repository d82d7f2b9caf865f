import { watched } from '@rtd/core/base/watched';
import { createContext, useEffect, useId, type ReactNode } from 'react';
import { useWatched } from '../state/useWatched';

/** Alarms must show over everything, so whichever layer is on top draws the banners. */
export const BannersContext = createContext<ReactNode>(null);

const openSheets = watched<readonly string[]>([]);

export const useHasOpenSheet = () => useWatched(openSheets).length > 0;

/** Registers a sheet, and tells whether it is the uppermost. */
export function useIsTopSheet() {
  const id = useId();
  useEffect(() => {
    openSheets.set([...openSheets.get(), id]);
    return () => openSheets.set(openSheets.get().filter((other) => other !== id));
  }, [id]);
  return useWatched(openSheets).at(-1) === id;
}
