import { MOST_DRIFT } from './ownClock.ts';

/** Longer than the time between a link's bursts. */
const SPELL_MS = 2000;

/** The session clock less the phone's monotonic one, by the least delayed of the leader's recent frames. */
export function createClockOffset(firstMs: number) {
  const spell = { fromMs: -Infinity, bestMs: firstMs, bestBeforeMs: firstMs };
  let offsetMs = firstMs;

  return {
    ms: () => offsetMs,

    /** For a frame that was placed by its arrival. */
    set(seenMs: number) {
      offsetMs = spell.bestMs = spell.bestBeforeMs = seenMs;
    },

    /** For one placed by its own clock. A delay makes the offset seem less, so it falls only as fast as clocks drift. */
    take(seenMs: number, stepMs: number, measuredMs: number) {
      if (measuredMs - spell.fromMs < SPELL_MS) spell.bestMs = Math.max(spell.bestMs, seenMs);
      else Object.assign(spell, { fromMs: measuredMs, bestMs: seenMs, bestBeforeMs: spell.bestMs });
      offsetMs = Math.max(spell.bestMs, spell.bestBeforeMs, offsetMs - stepMs * MOST_DRIFT);
    },
  };
}
