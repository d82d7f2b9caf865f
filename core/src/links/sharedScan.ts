import type { Stop } from '../base/listeners.ts';
import { onAbort } from './signals.ts';

interface Watcher<Heard> {
  onHeard(heard: Heard): void;
  onFailure(error: unknown): void;
}

/** A radio runs one scan at a time, and each search and list of devices wants it. */
export function sharedScan<Heard>(start: (watcher: Watcher<Heard>) => Stop) {
  const watchers = new Set<Watcher<Heard>>();
  let stop: Stop | undefined;
  const everyone: Watcher<Heard> = {
    onHeard: (heard) => watchers.forEach((watcher) => watcher.onHeard(heard)),
    onFailure: (error) => watchers.forEach((watcher) => watcher.onFailure(error)),
  };

  return async (onHeard: (heard: Heard) => void, signal: AbortSignal) => {
    const watcher: Watcher<Heard> = { onHeard, onFailure() {} };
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
