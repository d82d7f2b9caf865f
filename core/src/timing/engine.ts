import { isEqual, uniq } from 'es-toolkit';
import { extendTrail, type Fix } from './fixes/fix.ts';
import { FixLog } from './fixes/fixLog.ts';
import { judgeLaps, type Judging } from './laps/judge.ts';
import type { Lap, MeasuredLap } from './laps/lap.ts';
import type { TimedTrack } from './stored.ts';
import { survey, type TrackOptions } from './survey/survey.ts';
import type { TimedSession } from './survey/wholeDrive.ts';
import { createLapTimer } from './timer/lapTimer.ts';
import type { LapTimer } from './timer/openLap.ts';

/** After this many laps the layout is beyond doubt, and the fixes need not be kept for timing them again. */
export const SETTLED_AFTER_LAPS = 5;
const SURVEY_EVERY_M = 100;
/** With no lap in sight, as on the road, only this much of the drive is kept. It holds two laps of any circuit. */
const LONGEST_SEARCH_M = 60_000;

const VERDICTS = ['isBest', 'driver', 'excluded', 'cones', 'penaltyMs', 'didNotFinish'] as const;

/** Quick enough to ask of 2,000 laps on the line. A lap that was measured again has a new `sectorMs`. */
const isUnchanged = (lap: Lap, before: Lap | undefined) =>
  lap.sectorMs === before?.sectorMs &&
  lap.tags.join() === before.tags.join() &&
  VERDICTS.every((key) => lap[key] === before[key]);

/**
 * Times a drive as it happens. It keeps surveying the path until the track is settled, and times the drive again from
 * the start whenever that changes its mind.
 */
export class TimingEngine implements TimedSession {
  readonly fixes = new FixLog();
  timedTrack: TimedTrack | null = null;
  /** A new array whenever it changes. A lap that has not changed stays the same object. */
  laps: readonly Lap[] = [];
  timer?: LapTimer;
  latestFix?: Fix;

  private options: TrackOptions;
  private judging: Judging = {};
  private measured: MeasuredLap[] = [];
  private hasNewLap = false;
  private trail: Fix[] | undefined = [];
  private surveyAtM = 0;

  /** With `settled`, it carries on from the end of that session's last lap. */
  constructor(options: TrackOptions, settled?: TimedSession) {
    this.options = options;
    if (settled) {
      this.trail = undefined;
      this.laps = settled.laps;
      this.timeOn(settled.timedTrack, settled.laps);
    } else this.timeOn(survey([], options), []);
  }

  take(fix: Fix) {
    this.fixes.push(fix);
    this.timer?.take(fix);
    if (this.trail) extendTrail(this.trail, this.latestFix, fix);
    this.latestFix = fix;
    if (this.hasNewLap || fix.odometerM >= this.surveyAtM) this.survey();
    if (this.hasNewLap) this.judge();
    if (this.measured.length >= SETTLED_AFTER_LAPS) this.trail = undefined;
  }

  /** Has no effect once the track is settled. */
  consider(options: TrackOptions) {
    this.options = options;
    this.survey();
  }

  judge(judging = this.judging) {
    this.judging = judging;
    this.hasNewLap = false;
    const judged = judgeLaps(this.measured, { ...judging, track: this.timedTrack?.track });
    const laps = judged.map((lap, index) => (isUnchanged(lap, this.laps[index]) ? this.laps[index] : lap));
    if (laps.length !== this.laps.length || laps.some((lap, index) => lap !== this.laps[index])) this.laps = laps;
  }

  /** Keeps memory level through a 24-hour race. The last lap stays, since it may become the reference. */
  forgetOldFixes() {
    const keptFromMs = this.trail ? this.trail[0]?.tMs : this.laps.at(-1)?.startMs;
    this.fixes.forgetBefore(keptFromMs ?? -Infinity);
  }

  private survey() {
    if (!this.trail) return;
    const drivenM = this.latestFix?.odometerM ?? 0;
    if (this.measured.length === 0) this.trail = this.trail.filter((fix) => drivenM - fix.odometerM < LONGEST_SEARCH_M);
    // A survey costs more as the trail grows, so it comes less often. Each lap brings one too.
    const trailM = drivenM - (this.trail[0]?.odometerM ?? 0);
    this.surveyAtM = drivenM + SURVEY_EVERY_M + trailM / (this.measured.length > 0 ? 1 : 20);
    const timedTrack = survey(this.latestFix ? uniq([...this.trail, this.latestFix]) : [], this.options);
    if (!isEqual(timedTrack, this.timedTrack)) this.timeOn(timedTrack, []);
  }

  private timeOn(timedTrack: TimedTrack | null, past: readonly MeasuredLap[]) {
    this.timedTrack = timedTrack;
    this.measured = [...past];
    const onLap = ({ lap }: { lap: MeasuredLap }) => {
      this.measured[lap.number - 1] = lap;
      this.hasNewLap = true;
    };
    this.timer = timedTrack ? createLapTimer(timedTrack, { onLap, after: past.at(-1) }) : undefined;
    for (let index = 0; index < this.fixes.length; index++) this.timer?.take(this.fixes.at(index));
    this.judge();
  }
}
