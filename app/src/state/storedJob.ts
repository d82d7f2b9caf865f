import type { Pacing } from '@rtd/core/base/giveWay';
import { useState } from 'react';
import { useServices } from './contexts';
import { useStored, type Stored } from './stored';

/** A bar that came sooner would mostly flicker. */
const SHOW_PROGRESS_AFTER_MS = 300;
/** Each draws the screen again. */
const STEPS = 20;

/** Samples never change, and are too many to compare with those of the last result. */
export const OF_SAMPLES = { staleTime: Infinity, structuralSharing: false } as const;

interface StoredJob<T> extends Omit<Stored<T>, 'read'> {
  read(pacing: Pacing): Promise<T>;
}

/** For a read that may take seconds. `Loaded` can show its progress, and leaving the screen cancels it. */
export function useStoredJob<T>({ read, ...stored }: StoredJob<T>) {
  const { clock } = useServices();
  const [progress, setProgress] = useState<number>();
  const query = useStored({
    ...stored,
    read(_storage, { signal }) {
      const showFromMs = clock.monotonicMs() + SHOW_PROGRESS_AFTER_MS;
      function onProgress(fraction: number) {
        if (clock.monotonicMs() > showFromMs) setProgress(Math.floor(fraction * STEPS) / STEPS);
      }
      return read({ clock, signal, onProgress }).finally(() => setProgress(undefined));
    },
  });
  return { ...query, progress };
}
