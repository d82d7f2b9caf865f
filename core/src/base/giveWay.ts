import { pause, type Clock } from './clock.ts';
import { throwIfCancelled } from './errors.ts';
import type { InputFile } from './files.ts';

/** Work gives way after this long, so that the dash and the link keep up. */
const LONGEST_TURN_MS = 12;
const SLICE_BYTES = 64 * 1024;

export interface Pacing {
  clock: Clock;
  signal?: AbortSignal;
}

/** Gives a function for long work to await often. It pauses once a turn has run long, and throws on Cancel. */
export function startTurn({ clock, signal }: Pacing) {
  let startMs = clock.monotonicMs();
  return async function giveWay() {
    if (clock.monotonicMs() - startMs > LONGEST_TURN_MS) {
      await pause(clock, 0);
      startMs = clock.monotonicMs();
    }
    throwIfCancelled(signal);
  };
}

/**
 * Hands out each of the source's items in slices, giving way between them. Waiting for the source counts as a pause,
 * so a fast computer never needs a timer, which a hidden tab would slow.
 */
export async function* paced<T>(source: AsyncIterable<T>, slicesOf: (item: T) => Iterable<T>, pacing: Pacing) {
  for await (const item of source) {
    const giveWay = startTurn(pacing);
    for (const slice of slicesOf(item)) {
      await giveWay();
      yield slice;
    }
  }
}

export function pacedFile(file: InputFile, pacing: Pacing, onBytes: (count: number) => void): InputFile {
  function* slicesOf(piece: Uint8Array) {
    for (let at = 0; at < piece.length; at += SLICE_BYTES) yield piece.subarray(at, at + SLICE_BYTES);
    onBytes(piece.length);
  }
  return { ...file, read: () => paced(file.read(), slicesOf, pacing) };
}
