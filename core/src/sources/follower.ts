import { clamp } from 'es-toolkit';
import { MOST_DRIFT } from './ownClock.ts';

/** A round is long enough to hold a frame that the link did not delay. */
const ROUND_MS = 5000;
const ROUND_FRAMES = 10;
/** Or the burst that ends a silence would make a whole round of late frames. */
const LONGEST_COUNTED_SILENCE_MS = 1000;
/** The most that a correction stretches or shrinks a step. */
const MOST_SLEW = 2 * MOST_DRIFT;
/** No frame is measured after it arrives. One that seems to be, by this much, shows that its clock was set wrongly. */
const ADRIFT_MS = 250;
/** Across a longer step, drift alone can put a clock adrift. */
const LONG_STEP_MS = ADRIFT_MS / MOST_DRIFT;
const STEADY_WITHIN_MS = 100;

const newRound = (lateBeforeMs = 0) => ({ lengthMs: 0, frames: 0, leastLateMs: Infinity, lateBeforeMs });

/**
 * Keeps one source's clock in line with the session's. Its frames keep their own spacing, and arrival sets only the
 * whole clock: the least delayed frame of each round is taken to have come without delay.
 */
export function createFollower() {
  let phase: 'provisional' | 'following' | 'steady' = 'following';
  let round = newRound();
  let tMs = 0;
  let lastPresentMs = 0;
  /** The part of the last round's correction that is still to be made. */
  let owedMs = 0;

  function startFrom(atMs: number) {
    phase = 'following';
    round = newRound();
    tMs = lastPresentMs = atMs;
    owedMs = 0;
    return tMs;
  }

  function guess(presentMs: number) {
    startFrom(presentMs);
    phase = 'provisional';
    round.leastLateMs = 0;
    return tMs;
  }

  function endRound() {
    const { leastLateMs, lateBeforeMs } = round;
    round = newRound(leastLateMs);
    phase = Math.abs(leastLateMs) <= STEADY_WITHIN_MS ? 'steady' : 'following';
    if (leastLateMs <= ADRIFT_MS) owedMs += leastLateMs;
    // A backlog on the link grows or drains. A clock that is behind stays as far behind.
    else if (Math.abs(leastLateMs - lateBeforeMs) <= STEADY_WITHIN_MS) startFrom(tMs + owedMs + leastLateMs);
  }

  function follow(stepMs: number, presentMs: number, isExact = false) {
    const slewMs = clamp(owedMs, -stepMs * MOST_SLEW, stepMs * MOST_SLEW);
    owedMs -= slewMs;
    tMs += stepMs + slewMs;

    const lateMs = presentMs - (tMs + owedMs);
    round.leastLateMs = Math.min(round.leastLateMs, lateMs);
    round.frames++;
    round.lengthMs += Math.min(presentMs - lastPresentMs, LONGEST_COUNTED_SILENCE_MS);
    lastPresentMs = presentMs;

    if (phase === 'provisional') return tMs;
    if (lateMs < -ADRIFT_MS || ((isExact || stepMs > LONG_STEP_MS) && lateMs > ADRIFT_MS)) return guess(presentMs);
    if (round.lengthMs >= ROUND_MS && round.frames >= ROUND_FRAMES) endRound();
    return tMs;
  }

  function settle() {
    if (phase !== 'provisional') return 0;
    const { leastLateMs } = round;
    startFrom(tMs + leastLateMs);
    return leastLateMs;
  }

  return {
    phase: () => phase,
    /** Takes a frame to lie at this moment on the session clock. */
    startFrom,
    /** Places the first frame of a clock at the present. It and those after it are provisional until `settle`. */
    guess,
    /** Places a frame that its own clock puts `stepMs` after the last. An exact present is its own moment. */
    follow,
    /** Sets the clock by the least delayed of the provisional frames, and gives what to add to each one's time. */
    settle,
  };
}
