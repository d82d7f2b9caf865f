import { stepM } from '../../tracks/geo.ts';
import { misfitM, routeOf, type Route } from '../../tracks/route.ts';
import type { Track } from '../../tracks/track.ts';
import { isStanding, type Fix } from '../fixes/fix.ts';
import { drivenOver, gateOf, SURE_WITHIN_M, type Gate } from '../laps/gate.ts';
import { courseFor, OpenLap, type Course } from './openLap.ts';

/** Standing this near the start line is standing on it, as far as GPS can tell: the clock starts on launch. */
const ON_THE_LINE_M = 5;
/** The two ways differ by over a second, so the limit moves this far in favour of the way the last run was timed. */
const SAME_WAY_M = 4;
/** Further back, or a little past it, the car is armed too. From behind, the clock starts at the line. */
const ARMED_WITHIN_M = 15;
/** Faster than a car creeps up a queue. */
const LAUNCHED_MPS = 5;
/** A car that stands this long, this far off the course, has gone back to the grid. */
const RETIRED_AFTER_MS = 30_000;
const OFF_COURSE_M = 30;

export interface Running {
  phase: 'running';
  run: OpenLap;
  /** How far from the middle of the start line it began. */
  startMissM: number;
  hasHalted: boolean;
}

type CourseState = { phase: 'idle' } | { phase: 'armed' } | Readonly<Running>;

/** `misfitM` is how badly the path fits this course. */
export type Ending = { run: OpenLap; at: Fix } & ({ by: 'finish'; misfitM: number } | { by: 'givingUp' });

const IDLE: CourseState = { phase: 'idle' };
const ARMED: CourseState = { phase: 'armed' };

/** The moment the car began to move, worked back from its speed soon after, at a brisk start's half a g. */
function launchOf(standing: Fix, moving: Fix): Fix {
  const sinceMs = Math.min((1000 * moving.speedMps) / 5, moving.tMs - standing.tMs + (1000 * standing.speedMps) / 5);
  return { ...standing, tMs: moving.tMs - sinceMs, trueMs: moving.trueMs - sinceMs, speedMps: 0 };
}

/** A halt just after a real launch is part of that run. Arming again there would give it a head start. */
const hasStalled = ({ run }: Running) =>
  isStanding(run.start) && !run.hasBeenAway && run.trail.some(({ speedMps }) => speedMps > LAUNCHED_MPS);

/** A course may lead through its own start again, so only a halt or a run without a split makes way for another. */
const makesWay = ({ run, hasHalted }: Running) => hasHalted || (!isStanding(run.start) && run.splitsMs.length === 0);

/** Before its first split it was no run at all. */
const givenUp = ({ run }: Running): Ending | undefined =>
  run.splitsMs.length > 0 ? { by: 'givingUp', run, at: run.trail.at(-1)! } : undefined;

/** Follows the car over one point-to-point course. */
export class CourseWatch {
  state = IDLE;
  private readonly track: Track;
  private readonly course: Course;
  private readonly start: Gate;
  private readonly finish: Gate;
  private readonly route?: Route;
  private movedMs = 0;
  private onTheLineM = ON_THE_LINE_M;

  constructor(track: Track) {
    this.track = track;
    this.course = courseFor(track, 'forward');
    this.start = gateOf(track.startFinish);
    this.finish = gateOf(track.finish!);
    this.route = track.outline.length > 1 ? routeOf(track.outline) : undefined;
  }

  /** Gives the run that ended between these fixes, if one did. */
  take(from: Fix, to: Fix): Ending | undefined {
    const before = this.state;
    if (isStanding(to)) {
      this.state = this.afterStanding(to);
      if (before.phase === 'running' && this.state.phase !== 'running') return givenUp(before);
      if (this.state.phase === 'armed') return undefined;
    } else {
      this.movedMs = to.tMs;
      if (before.phase === 'armed') this.state = this.afterLaunch(from, to);
    }

    const isFree = this.state.phase !== 'running' || makesWay(this.state);
    const started = isFree && drivenOver(this.start, from, to, SURE_WITHIN_M);
    if (started) this.state = this.runningFrom(started);
    return this.state.phase === 'running' ? this.advance(this.state, from, to) : undefined;
  }

  private afterStanding(fix: Fix): CourseState {
    const { state, route } = this;
    const isAtStart = stepM(this.track.startFinish, fix) <= ARMED_WITHIN_M;
    if (state.phase !== 'running') return isAtStart ? ARMED : IDLE;

    if (isAtStart && !(this.start.beyondM(fix) > ON_THE_LINE_M && hasStalled(state))) return ARMED;
    const hasRetired = route && fix.tMs - this.movedMs > RETIRED_AFTER_MS && route.nearest(fix).awayM > OFF_COURSE_M;
    if (hasRetired) return IDLE;
    return state.hasHalted ? state : { ...state, hasHalted: true };
  }

  private afterLaunch(standing: Fix, moving: Fix): CourseState {
    const wasOnTheLine = this.start.beyondM(standing) > -this.onTheLineM;
    return wasOnTheLine ? this.runningFrom(launchOf(standing, moving)) : IDLE;
  }

  private runningFrom(at: Fix): Running {
    const startMissM = Math.abs(this.start.offsetM(at));
    return { phase: 'running', run: new OpenLap(this.course, at), startMissM, hasHalted: false };
  }

  private advance({ run, startMissM }: Running, from: Fix, to: Fix): Ending | undefined {
    run.advance(from, to);
    const at = (run.hasAllSplits || !this.course.isGated) && drivenOver(this.finish, from, to, SURE_WITHIN_M);
    if (!at || !run.hasBeenAway) return undefined;

    this.state = IDLE;
    this.onTheLineM = ON_THE_LINE_M + (isStanding(run.start) ? SAME_WAY_M : -SAME_WAY_M);
    const shapeM = this.route ? misfitM(routeOf(run.trail), this.route) : 0;
    return { by: 'finish', run, at, misfitM: 10 * shapeM + startMissM + Math.abs(this.finish.offsetM(at)) };
  }
}
