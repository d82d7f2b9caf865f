import { clamp } from 'es-toolkit';

/** A fix a second, so the next comes as this one has been reached. */
const GLIDE_MS = 1000;

/** Follows the delta, but spreads a step over the next second where asked. It appears and goes at once. */
export function createGlide(nowMs: () => number) {
  const step = { leftMs: 0, atMs: 0 };
  let latestMs = NaN;
  const read = () => latestMs + (step.leftMs && step.leftMs * clamp(1 - (nowMs() - step.atMs) / GLIDE_MS, 0, 1));
  return {
    read,
    follow(deltaMs: number, isSpread: boolean) {
      if (Object.is(deltaMs, latestMs)) return;
      if (isSpread) Object.assign(step, { leftMs: read() - deltaMs || 0, atMs: nowMs() });
      latestMs = deltaMs;
    },
  };
}

/** The time since a moment. A fix that comes a little late does not set it back. */
export function createStopwatch(startMs: number, nowMs: () => number) {
  let shownMs = 0;
  return () => (shownMs = Math.max(shownMs, nowMs() - startMs));
}
