import { isStanding, type Fix } from '../fixes/fix.ts';
import type { FixLog } from '../fixes/fixLog.ts';
import type { OpenLap } from '../timer/openLap.ts';
import { createMatcher, type Match } from './matcher.ts';
import type { ReferenceLap } from './referenceLap.ts';

export const NO_PREDICTION = { deltaMs: NaN, predictedMs: NaN };
export type Prediction = typeof NO_PREDICTION;

/** A launch or a stalled hairpin is no halt. */
const HALTED_AFTER_MS = 2000;
/** Longer than a spin: the lap is no longer one to compare. */
const SPOILED_AFTER_MS = 10_000;
const FIXES_BETWEEN_PAUSES = 20;

interface Following {
  lap: OpenLap;
  reference: ReferenceLap;
  match(fix: Fix): Match;
  latest: Fix;
  /** In this lap so far. */
  stoodMs: number;
}

/**
 * The delta at the latest fix. Given another reference in mid-lap, it matches the lap again from its start, and gives
 * none while it has had to pause in that.
 */
export function createPredictor(mustPause?: () => boolean) {
  let following: Following | undefined;
  let prediction = NO_PREDICTION;

  return function predict(fixes: FixLog, lap: OpenLap | undefined, reference: ReferenceLap | undefined) {
    if (!lap || !reference) return NO_PREDICTION;
    if (following?.lap !== lap || following.reference !== reference) {
      following = { lap, reference, match: createMatcher(reference), latest: lap.start, stoodMs: 0 };
      following.match(lap.start);
      prediction = { deltaMs: 0, predictedMs: reference.timeMs };
    }
    for (let index = fixes.indexAfter(following.latest.tMs); index < fixes.length; index++) {
      const fix = fixes.at(index);
      const deltaMs = fix.trueMs - lap.start.trueMs - following.match(fix).referenceMs;
      if (isStanding(fix) && isStanding(following.latest)) following.stoodMs += fix.trueMs - following.latest.trueMs;
      const hasStopped = following.stoodMs > (isStanding(fix) ? HALTED_AFTER_MS : SPOILED_AFTER_MS);
      const isRacing = !hasStopped && deltaMs <= reference.timeMs;
      prediction = isRacing ? { deltaMs, predictedMs: reference.timeMs + deltaMs } : NO_PREDICTION;
      following.latest = fix;
      if (index % FIXES_BETWEEN_PAUSES === 0 && index < fixes.length - 1 && mustPause?.()) return NO_PREDICTION;
    }
    return prediction;
  };
}
