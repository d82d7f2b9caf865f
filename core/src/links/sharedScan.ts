import type { Stop } from '../base/listeners.ts';
import { onAbort } from './signals.ts';
import type { SearchingTransport, Sighting } from './transport.ts';

interface Watcher {
  onSighting(sighting: Sighting): void;
  onFailure(error: unknown): void;
}

/** A radio runs one scan at a time, and both the search and the list of devices want it. */
export function sharedScan(start: (watcher: Watcher) => Stop): SearchingTransport['scan'] {
  const watchers = new Set<Watcher>();
  let stop: Stop | undefined;
  const everyone: Watcher = {
    onSighting: (sighting) => watchers.forEach((watcher) => watcher.onSighting(sighting)),
    onFailure: (error) => watchers.forEach((watcher) => watcher.onFailure(error)),
  };

  return async (onSighting, signal) => {
    const watcher: Watcher = { onSighting, onFailure() {} };
    try {
      await new Promise<void>((resolve, reject) => {
        watcher.onFailure = reject;
        watchers.add(watcher);
        onAbort(signal, () => resolve());
        stop ??= start(everyone);
      });
    } finally {
      watchers.delete(watcher);
      if (watchers.size === 0) {
        stop?.();
        stop = undefined;
      }
    }
  };
}
