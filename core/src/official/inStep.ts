import { SAME_MOMENT_MS } from './timeline.ts';

const IN_STEP_AFTER_MS = 10_000;

/**
 * A feed that was held up on the track's network seems fresh, and so puts its laps and flags too late. Only once it has
 * kept step with the session's clock for a while can those be put right.
 */
export function createStepWatch() {
  let spell: { offsetMs: number; fromMs: number } | undefined;
  /** The last heartbeat that was in step, and the last such before this spell. */
  let [trustedMs, doubtedFromMs] = [NaN, NaN];

  /** Takes a heartbeat, on the timeline and on the session's clock. Gives Infinity until they are in step. */
  return function doubtedFrom(atMs: number, sessionMs: number) {
    const offsetMs = sessionMs - atMs;
    if (!spell) trustedMs = atMs;
    if (!spell || Math.abs(offsetMs - spell.offsetMs) >= SAME_MOMENT_MS)
      [spell, doubtedFromMs] = [{ offsetMs, fromMs: atMs }, trustedMs];
    if (atMs - spell.fromMs < IN_STEP_AFTER_MS) return Infinity;
    trustedMs = atMs;
    return doubtedFromMs;
  };
}
