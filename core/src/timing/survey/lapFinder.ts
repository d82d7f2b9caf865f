import { isEqual, omit, uniq } from 'es-toolkit';
import { coursesOf, type TimedTrack } from '../../tracks/timedTrack.ts';
import { extendTrail, trailOf, type Fix } from '../fixes/fix.ts';
import type { FixLog } from '../fixes/fixLog.ts';
import type { MeasuredLap } from '../laps/lap.ts';
import { createShortCutWatch } from '../laps/shortCuts.ts';
import { createLapTimer } from '../timer/lapTimer.ts';
import type { DrivenLap, LapTimer } from '../timer/openLap.ts';
import { survey, type TrackOptions } from './survey.ts';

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
export class LapFinder implements MeasuredLaps {
  timedTrack: TimedTrack | null = null;
  /** A new array whenever it or the track changes. */
  laps: readonly MeasuredLap[] = [];
  timer?: LapTimer;
  latestFix?: Fix;

  private readonly fixes: FixLog;
  /** Undefined once the track is settled. */
  private search?: { options: TrackOptions; trail: Fix[]; surveyAtM: number };
  private findShortCuts = createShortCutWatch([]);
  /** How many laps were timed before a restart, and those of them whose paths have been recalled. */
  private past = { count: 0, recalled: new Set<number>() };

  /** `fixes` holds each fix before it is taken. Given a settled track, it carries on from the end of its last lap. */
  constructor(fixes: FixLog, start: TrackOptions | MeasuredLaps) {
    this.fixes = fixes;
    if ('laps' in start) {
      this.timeOn(start.timedTrack, start.laps);
    } else {
      this.search = { options: start, trail: [], surveyAtM: 0 };
      this.timeOn(survey([], start), []);
    }
  }

  take(fix: Fix) {
    const { laps: lapsBefore, latestFix: previous, search } = this;
    this.timer?.take(fix);
    this.latestFix = fix;
    if (!search) return;
    extendTrail(search.trail, previous, fix);
    if (this.laps !== lapsBefore || fix.odometerM >= search.surveyAtM) this.consider(search.options);
    if (this.laps.length >= SETTLED_AFTER_LAPS) this.search = undefined;
  }

  /** Surveys the path again. Has no effect once the track is settled. */
  consider(options: TrackOptions) {
    if (!this.search) return;
    const drivenM = this.latestFix?.odometerM ?? 0;
    const hasLaps = this.laps.length > 0;
    const trail = this.search.trail.filter((fix) => hasLaps || drivenM - fix.odometerM < LONGEST_SEARCH_M);
    // A survey costs more as the trail grows, so it comes less often. Each lap brings one too.
    const trailM = drivenM - (trail[0]?.odometerM ?? 0);
    this.search = { options, trail, surveyAtM: drivenM + SURVEY_EVERY_M + trailM / (hasLaps ? 1 : 20) };
    const timedTrack = survey(this.latestFix ? uniq([...trail, this.latestFix]) : [], options);
    if (!isEqual(timedTrack, this.timedTrack)) this.timeOn(timedTrack, []);
  }

  /** Takes the path of a lap that was timed before a restart, to hold later laps against. */
  recall(lap: MeasuredLap, fixes: readonly Fix[]) {
    const { count, recalled } = this.past;
    const trail = lap.number <= count && !recalled.has(lap.number) ? trailOf(fixes) : [];
    if (trail.length < 2) return;
    recalled.add(lap.number);
    this.markShortCuts({ lap, trail });
  }

  /** Earlier fixes will not be timed again. The last lap counts as needed, since it may become the reference. */
  get needsFixesFromMs() {
    return (this.search ? this.search.trail[0]?.tMs : this.laps.at(-1)?.startMs) ?? -Infinity;
  }

  private timeOn(timedTrack: TimedTrack | null, past: readonly MeasuredLap[]) {
    this.timedTrack = timedTrack;
    this.laps = [...past];
    this.past = { count: past.length, recalled: new Set() };
    this.findShortCuts = createShortCutWatch(coursesOf(timedTrack));
    const onLap = (driven: DrivenLap) => {
      this.laps = [...this.laps.slice(0, driven.lap.number - 1), driven.lap];
      this.markShortCuts(driven);
    };
    this.timer = timedTrack ? createLapTimer(timedTrack, { onLap, after: past.at(-1) }) : undefined;
    const takenCount = this.latestFix ? this.fixes.indexAfter(this.latestFix.tMs) : 0;
    for (let index = 0; index < takenCount; index++) this.timer?.take(this.fixes.at(index));
  }

  private markShortCuts({ lap, trail }: DrivenLap) {
    for (const [number, hasShortCut] of this.findShortCuts(lap, trail)) {
      const before = this.laps[number - 1];
      if (number <= this.past.count || hasShortCut === Boolean(before.hasShortCut)) continue;
      const marked = hasShortCut ? { ...before, hasShortCut } : omit(before, ['hasShortCut']);
      this.laps = this.laps.map((each) => (each === before ? marked : each));
    }
  }
}
