import type { Fix } from '../fixes/fix.ts';
import type { FixLog } from '../fixes/fixLog.ts';
import type { OpenLap } from '../timer/openLap.ts';
import { createMatcher, type Match } from './matcher.ts';
import type { ReferenceLap } from './referenceLap.ts';

export const NO_PREDICTION = { deltaMs: NaN, predictedMs: NaN };
export type Prediction = typeof NO_PREDICTION;

/** The delta at the latest fix. Given another reference in mid-lap, it matches the lap again from its start. */
export function createPredictor() {
  let following: { lap: OpenLap; reference: ReferenceLap; match(fix: Fix): Match; untilMs: number } | undefined;
  let prediction = NO_PREDICTION;

  return function predict(fixes: FixLog, lap: OpenLap | undefined, reference: ReferenceLap | undefined) {
    if (!lap || !reference) return NO_PREDICTION;
    if (following?.lap !== lap || following.reference !== reference) {
      following = { lap, reference, match: createMatcher(reference), untilMs: lap.start.tMs };
      following.match(lap.start);
      prediction = { deltaMs: 0, predictedMs: reference.timeMs };
    }
    for (let index = fixes.indexAfter(following.untilMs); index < fixes.length; index++) {
      const fix = fixes.at(index);
      const deltaMs = fix.trueMs - lap.start.trueMs - following.match(fix).referenceMs;
      prediction = { deltaMs, predictedMs: reference.timeMs + deltaMs };
      following.untilMs = fix.tMs;
    }
    return prediction;
  };
}
