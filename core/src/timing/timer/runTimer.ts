import { minBy } from 'es-toolkit';
import { stepM } from '../../tracks/geo.ts';
import { misfitM, routeOf } from '../../tracks/route.ts';
import type { Track } from '../../tracks/track.ts';
import { fixBetween, isStanding, type Fix } from '../fixes/fix.ts';
import { gateOf, SURE_WITHIN_M, type Gate } from './gate.ts';
import { courseFor, OpenLap, type LapTimer, type TimerOptions } from './openLap.ts';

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

interface Ending {
  run: OpenLap;
  at: Fix;
  /** How badly the path fits this course. Infinite for a run that never reached its finish. */
  misfitM: number;
}

function crossed(gate: Gate, from: Fix, to: Fix) {
  const crossing = to.follows === 'jump' ? undefined : gate.crossing(from, to);
  const counts = crossing?.direction === 'forward' && Math.abs(crossing.offsetM) <= SURE_WITHIN_M;
  return counts ? fixBetween(from, to, crossing.share) : undefined;
}

/** The moment the car began to move, worked back from its speed soon after, at a brisk start's half a g. */
function launchOf(standing: Fix, moving: Fix): Fix {
  const sinceMs = Math.min((1000 * moving.speedMps) / 5, moving.tMs - standing.tMs + (1000 * standing.speedMps) / 5);
  return { ...standing, tMs: moving.tMs - sinceMs, trueMs: moving.trueMs - sinceMs, speedMps: 0 };
}

/** A halt just after a real launch is part of that run. Arming again there would give it a head start. */
const hasStalled = (run: OpenLap | undefined) =>
  run && isStanding(run.start) && !run.hasBeenAway && run.trail.some(({ speedMps }) => speedMps > LAUNCHED_MPS);

/** Follows the car over one course. */
function watchCourse(track: Track, onEnd: (ending: Ending) => void) {
  const course = courseFor(track, 'forward');
  const [start, finish] = [gateOf(track.startFinish), gateOf(track.finish!)];
  const watch = { run: undefined as OpenLap | undefined, isArmed: false, startMissM: 0, take };
  const route = track.outline.length > 1 ? routeOf(track.outline) : undefined;
  let hasHalted = false;
  let movedMs = 0;
  let onTheLineM = ON_THE_LINE_M;

  function begin(at: Fix) {
    watch.run = new OpenLap(course, at);
    watch.startMissM = Math.abs(start.offsetM(at));
    hasHalted = false;
  }

  function end(run: OpenLap, at: Fix) {
    const shapeM = route ? misfitM(routeOf(run.trail), route) : 0;
    watch.run = undefined;
    onTheLineM = ON_THE_LINE_M + (isStanding(run.start) ? SAME_WAY_M : -SAME_WAY_M);
    onEnd({ run, at, misfitM: 10 * shapeM + watch.startMissM + Math.abs(finish.offsetM(at)) });
  }

  const isAtStart = (fix: Fix) =>
    stepM(track.startFinish, fix) <= ARMED_WITHIN_M && !(start.beyondM(fix) > ON_THE_LINE_M && hasStalled(watch.run));

  const hasRetired = (fix: Fix) =>
    watch.run && route && fix.tMs - movedMs > RETIRED_AFTER_MS && route.nearest(fix).awayM > OFF_COURSE_M;

  function take(from: Fix, to: Fix) {
    const wasArmed = watch.isArmed;
    watch.isArmed = isStanding(to) && isAtStart(to);
    if (isStanding(to)) hasHalted = true;
    else movedMs = to.tMs;
    if (watch.isArmed || hasRetired(to)) {
      if (watch.run?.splitsMs.length) onEnd({ run: watch.run, at: watch.run.trail.at(-1)!, misfitM: Infinity });
      watch.run = undefined;
      return;
    }
    if (wasArmed && !isStanding(to) && start.beyondM(from) > -onTheLineM) begin(launchOf(from, to));

    // A course may lead through its own start again, so only a halt or a run without a split makes way for another.
    const isFree = !watch.run || hasHalted || (!isStanding(watch.run.start) && watch.run.splitsMs.length === 0);
    const started = isFree && crossed(start, from, to);
    if (started) begin(started);

    const { run } = watch;
    run?.advance(from, to);
    const finished = run && (run.hasAllSplits || !course.isGated) && crossed(finish, from, to);
    if (finished && run.hasBeenAway) end(run, finished);
  }

  return watch;
}

/** Runs from a start to a separate finish. Where courses lie side by side, each run goes to the one it fits best. */
export function createRunTimer(tracks: readonly Track[], { onLap, after }: TimerOptions): LapTimer {
  let count = after?.number ?? 0;
  let previous: Fix | undefined;
  let filed: Ending | undefined;

  function file(ending: Ending) {
    const rival = filed && ending.run.start.tMs < filed.at.tMs ? filed : undefined;
    if (rival && rival.misfitM <= ending.misfitM) return;
    filed = ending;
    const { lap, trail } = ending.run.close(rival ? count : ++count, ending.at);
    onLap({ lap: { ...lap, didNotFinish: ending.misfitM === Infinity }, trail });
  }

  const watches = tracks.map((track) => watchCourse(track, file));
  return {
    take(fix) {
      if (previous) for (const watch of watches) watch.take(previous, fix);
      previous = fix;
    },
    underWay() {
      const running = watches.filter(({ run }) => run && run.start.tMs >= (filed?.at.tMs ?? -Infinity));
      return minBy(running, ({ run, startMissM }) => startMissM - 100 * run!.splitsMs.length)?.run;
    },
    isArmed: () => watches.some(({ isArmed }) => isArmed),
  };
}
