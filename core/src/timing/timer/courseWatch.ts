import { stepM } from '../../tracks/geo.ts';
import { misfitM, routeOf, type Route } from '../../tracks/route.ts';
import type { Track } from '../../tracks/track.ts';
import { isStanding, type Fix } from '../fixes/fix.ts';
import { drivenOver, gateOf, SURE_WITHIN_M, type Gate } from '../laps/gate.ts';
import { courseFor, OpenLap, type Course } from './openLap.ts';

/** Standing this near the start line is standing on it, as far as GPS can tell. */
export const ON_THE_LINE_M = 5;
const ARMED_WITHIN_M = 15;
/** A car that stands no further behind the line is timed from its launch. Any other waits for the line. */
const LAUNCH_WITHIN_M = { launch: ARMED_WITHIN_M, beam: 0, unsettled: ON_THE_LINE_M };
/** A car that seems to stand this near a beam breaks it as it moves. Further past it, that moment was not seen. */
export const AT_THE_BEAM_M = 1;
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
  /** The car had stood at the start, whichever way the clock was started. */
  wasLaunched: boolean;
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
const hasStalled = ({ run, wasLaunched }: Running) =>
  wasLaunched && !run.hasBeenAway && run.trail.some(({ speedMps }) => speedMps > LAUNCHED_MPS);

/** A course may lead through its own start again, so only a halt or a run without a split makes way for another. */
const makesWay = ({ run, wasLaunched, hasHalted }: Running) => hasHalted || (!wasLaunched && run.splitsMs.length === 0);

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
  /** On the odometer. */
  private launchedAtM = -Infinity;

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
    this.launchedAtM = standing.odometerM;
    const startsClock = this.start.beyondM(standing) >= -LAUNCH_WITHIN_M[this.track.clockStart ?? 'unsettled'];
    return startsClock ? this.runningFrom(launchOf(standing, moving)) : IDLE;
  }

  private runningFrom(at: Fix): Running {
    const { clockStart } = this.track;
    const run = new OpenLap(this.course, at);
    const wasLaunched = at.odometerM - this.launchedAtM <= 2 * ARMED_WITHIN_M;
    run.isStartInDoubt =
      (clockStart === 'launch' && !wasLaunched) || (clockStart === 'beam' && this.start.beyondM(at) > AT_THE_BEAM_M);
    return { phase: 'running', run, startMissM: Math.abs(this.start.offsetM(at)), wasLaunched, hasHalted: false };
  }

  private advance({ run, startMissM }: Running, from: Fix, to: Fix): Ending | undefined {
    run.advance(from, to);
    const at = (run.hasAllSplits || !this.course.isGated) && drivenOver(this.finish, from, to, SURE_WITHIN_M);
    if (!at || !run.hasBeenAway) return undefined;

    this.state = IDLE;
    const shapeM = this.route ? misfitM(routeOf(run.trail), this.route) : 0;
    return { by: 'finish', run, at, misfitM: 10 * shapeM + startMissM + Math.abs(this.finish.offsetM(at)) };
  }
}
