import { isEqual, uniq } from 'es-toolkit';
import type { Steps } from '../../base/steps.ts';
import type { TimedTrack } from '../../tracks/timedTrack.ts';
import { extendTrail, FIXES_PER_STEP, type Fix } from '../fixes/fix.ts';
import type { FixLog } from '../fixes/fixLog.ts';
import type { MeasuredLap } from '../laps/lap.ts';
import { LapsOnTrack } from './lapsOnTrack.ts';
import { survey, surveyAt, type TrackOptions } from './survey.ts';

/** After this many laps the layout is beyond doubt, and the fixes need not be kept for timing them again. */
export const SETTLED_AFTER_LAPS = 5;
const SURVEY_EVERY_M = 100;
/** With no lap in sight, as on the road, only this much of the drive is kept. It holds two laps of any circuit. */
const LONGEST_SEARCH_M = 60_000;

export interface MeasuredLaps {
  timedTrack: TimedTrack | null;
  laps: readonly MeasuredLap[];
}

/**
 * Runs the lap timer over a drive. It keeps surveying the path until the track is settled, and times the drive again
 * from the start whenever that changes its mind.
 */
export class LapFinder {
  /** Replaced only once the drive has been timed on another track up to the latest fix. */
  found: LapsOnTrack;
  latestFix?: Fix;

  private readonly fixes: FixLog;
  /** Undefined once the track is settled. */
  private search?: { options: TrackOptions; trail: Fix[]; surveyAtM: number; survey?: Steps };
  private isOutdated = false;

  /** `fixes` holds each fix before it is taken. Given a settled track, it carries on from the end of its last lap. */
  constructor(fixes: FixLog, start: TrackOptions | MeasuredLaps) {
    this.fixes = fixes;
    if ('laps' in start) {
      this.found = new LapsOnTrack(start.timedTrack, start.laps);
    } else {
      this.search = { options: start, trail: [], surveyAtM: 0 };
      this.found = new LapsOnTrack(surveyAt(undefined, start));
    }
  }

  /** No fix may be taken until `stepSurvey` has seen it through. */
  get isSurveying() {
    return this.search?.survey !== undefined;
  }

  stepSurvey() {
    const { search } = this;
    if (!search?.survey?.next().done) return;
    const [drivenM, lapCount] = [this.latestFix?.odometerM ?? 0, this.found.laps.length];
    // A survey costs more as the trail grows, so it comes less often. Each lap brings one too.
    const trailM = drivenM - (search.trail[0]?.odometerM ?? 0);
    const surveyAtM = drivenM + SURVEY_EVERY_M + trailM / (lapCount > 0 ? 1 : 20);
    this.search = lapCount < SETTLED_AFTER_LAPS ? { ...search, surveyAtM, survey: undefined } : undefined;
  }

  /** Tells whether that was light work, with no lap ended and no survey due. */
  take(fix: Fix) {
    const { found, latestFix: previous, search } = this;
    const lapsBefore = found.laps;
    found.timer?.take(fix);
    this.latestFix = fix;
    if (!search) return found.laps === lapsBefore;
    extendTrail(search.trail, previous, fix);
    if (found.laps !== lapsBefore || fix.odometerM >= search.surveyAtM) this.consider(search.options);
    return !this.isSurveying;
  }

  /** Begins to survey the path again. Has no effect once the track is settled. */
  consider(options: TrackOptions) {
    if (!this.search) return;
    const drivenM = this.latestFix?.odometerM ?? 0;
    const hasLaps = this.found.laps.length > 0;
    const trail = this.search.trail.filter((fix) => hasLaps || drivenM - fix.odometerM < LONGEST_SEARCH_M);
    this.search = { ...this.search, options, trail, survey: this.surveyAndTimeAgain(trail, options) };
  }

  /** Fixes that it has taken have been revised. Has no effect once the track is settled. */
  timeAgain() {
    if (!this.search) return;
    this.isOutdated = true;
    this.consider(this.search.options);
  }

  /** Earlier fixes will not be timed again. The last lap counts as needed, since it may become the reference. */
  get needsFixesFromMs() {
    return (this.search ? this.search.trail[0]?.tMs : this.found.laps.at(-1)?.startMs) ?? -Infinity;
  }

  private *surveyAndTimeAgain(trail: readonly Fix[], options: TrackOptions): Steps {
    const { fixes, latestFix } = this;
    const timedTrack = yield* survey(latestFix ? uniq([...trail, latestFix]) : [], options);
    if (!this.isOutdated && isEqual(timedTrack, this.found.timedTrack)) return;
    const next = new LapsOnTrack(timedTrack);
    const takenCount = latestFix ? fixes.indexAfter(latestFix.tMs) : 0;
    for (let index = 0; index < takenCount; index++) {
      if (index % FIXES_PER_STEP === 0) yield;
      next.timer?.take(fixes.at(index));
    }
    this.found = next;
    this.isOutdated = false;
  }
}
