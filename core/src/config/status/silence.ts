import { isEqual } from 'es-toolkit';
import type { Feed } from '../../recording/feed.ts';

/** The logger gives a PID ten tries of half a second before it drops it. */
const SILENT_AFTER_MS = 10_000;

/** The logger has no "missing" value: a CAN or OBD-II channel that was never heard reads exactly 0. */
export function watchSilence(feed: Pick<Feed, 'onSample'>, onChange: (names: string[]) => void) {
  let zeroSinceMs = new Map<string, number>();
  let layout: unknown;
  let unheard: { column: number; name: string }[] = [];
  let silent: string[] = [];
  let checkedMs = -Infinity;

  function report(names: string[]) {
    if (!isEqual(names, silent)) onChange((silent = names));
  }

  const stop = feed.onSample(({ tMs, channels, values }) => {
    if (channels !== layout) {
      layout = channels;
      zeroSinceMs = new Map(channels.map(({ name }) => [name, zeroSinceMs.get(name) ?? tMs]));
      unheard = channels.map(({ name }, column) => ({ column, name }));
    }
    for (const { column, name } of unheard) if (values[column]) zeroSinceMs.set(name, Infinity);
    if (tMs - checkedMs < 1000) return;
    checkedMs = tMs;
    unheard = unheard.filter(({ name }) => zeroSinceMs.get(name) !== Infinity);
    report(unheard.map(({ name }) => name).filter((name) => tMs - zeroSinceMs.get(name)! >= SILENT_AFTER_MS));
  });

  /** For a new connection or new settings. */
  function startAgain() {
    [layout, zeroSinceMs] = [undefined, new Map()];
    report([]);
  }

  return { startAgain, stop };
}
