import { pause, type Clock } from '../base/clock.ts';
import { throwIfCancelled } from '../base/errors.ts';
import type { InputFile } from '../base/files.ts';

/** Work gives way after this long, so that the dash and the link keep up. */
const LONGEST_TURN_MS = 12;
const SLICE_BYTES = 64 * 1024;

export interface Pacing {
  clock: Clock;
  signal?: AbortSignal;
}

/**
 * Hands out each of the source's items in slices, pausing between them when a turn has run long, and stopping on
 * Cancel. Waiting for the source counts as a pause, so a fast computer never needs a timer, which a hidden tab slows.
 */
export async function* paced<T>(
  source: AsyncIterable<T>,
  slicesOf: (item: T) => Iterable<T>,
  { clock, signal }: Pacing,
) {
  for await (const item of source) {
    let turnStartMs = clock.monotonicMs();
    for (const slice of slicesOf(item)) {
      if (clock.monotonicMs() - turnStartMs > LONGEST_TURN_MS) {
        await pause(clock, 0);
        turnStartMs = clock.monotonicMs();
      }
      throwIfCancelled(signal);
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
