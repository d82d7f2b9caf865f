import { isEqual } from 'es-toolkit';
import type { Channel } from '../../channels/channel.ts';
import type { Sample } from '../../channels/sample.ts';

/** The logger gives a PID ten tries of half a second before it drops it. */
const SILENT_AFTER_MS = 10_000;
/** After a write, old values linger for about 2 s. */
const LINGER_MS = 3000;
const REPORT_EVERY_MS = 1000;

/**
 * The logger has no "missing" value: a CAN or OBD-II channel that was never heard reads exactly 0. Reports the channels
 * that have read nothing else, or null while it is too soon to say.
 */
export function watchSilence(onChange: (names: string[] | null) => void) {
  let watch: { channels: readonly Channel[]; fromMs: number; reportMs: number; isHeard: boolean[] } | undefined;
  let silent: string[] | null = null;

  function report(names: typeof silent) {
    if (!isEqual(names, silent)) onChange((silent = names));
  }

  function take({ tMs, channels, values }: Sample) {
    if (channels !== watch?.channels)
      watch = { channels, fromMs: tMs + LINGER_MS, reportMs: tMs + SILENT_AFTER_MS, isHeard: [] };
    const { fromMs, reportMs, isHeard } = watch;
    if (tMs < fromMs) return;
    for (let column = 0; column < values.length; column++) isHeard[column] ||= Boolean(values[column]);
    if (tMs < reportMs) return;
    watch.reportMs = tMs + REPORT_EVERY_MS;
    report(channels.filter((_, column) => !isHeard[column]).map(({ name }) => name));
  }

  /** For a new connection or new settings. */
  function startAgain() {
    watch = undefined;
    report(null);
  }

  return { take, startAgain };
}
