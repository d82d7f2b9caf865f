import { clamp } from 'es-toolkit';

/** A fix a second, so the next comes as this one has been reached. */
const GLIDE_MS = 1000;

/** Moves evenly to each new delta, in place of a step every second. It appears and goes at once. */
export function createGlide(nowMs: () => number) {
  const glide = { from: NaN, to: NaN, startMs: 0 };
  const read = () => glide.from + (glide.to - glide.from) * clamp((nowMs() - glide.startMs) / GLIDE_MS, 0, 1);
  return {
    read,
    towards(to: number) {
      if (Object.is(to, glide.to)) return;
      const shown = read();
      Object.assign(glide, { from: Number.isNaN(shown) ? to : shown, to, startMs: nowMs() });
    },
  };
}

/** The time since a moment. A fix that comes a little late does not set it back. */
export function createStopwatch(startMs: number, nowMs: () => number) {
  let shownMs = 0;
  return () => (shownMs = Math.max(shownMs, nowMs() - startMs));
}
