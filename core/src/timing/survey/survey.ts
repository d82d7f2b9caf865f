import { compact, maxBy, minBy, sortBy, uniqBy, without } from 'es-toolkit';
import { atOnce, mapInSteps, type Steps } from '../../base/steps.ts';
import { isSameLine, type TimedCourse } from '../../sessions/timedCourse.ts';
import { stepM, type LatLon } from '../../tracks/geo.ts';
import { routeOf, strayM } from '../../tracks/route.ts';
import type { TimedTrack } from '../../tracks/timedTrack.ts';
import { bareTrack, isLearnedTrack, isOwnTrack, type Track } from '../../tracks/track.ts';
import { standingAt, type Fix } from '../fixes/fix.ts';
import { fitTrack, passes, SAME_LAYOUT_M, type Fit } from './fitTrack.ts';
import { findLoop } from './loops.ts';

export const DETECTED_WITHIN_M = 1000;
const SIDE_BY_SIDE_M = 100;
const ON_TRACK_ABOVE_MPS = 10;
const MOST_LOOPS = 5;
/** Cone courses on one pad all lie close together, so the shorter a track, the closer a lap must fit to be of it. */
const SAME_UNLISTED = { misfitMPerKm: 1, length: 0.05 };

export interface TrackOptions {
  /** Tracks that may be the one, with their outlines. Far ones do no harm. */
  candidates: readonly Track[];
  /** Overrides detection. */
  chosen?: Track;
  /** The line that an imported file states or implies. */
  stated?: Track;
  /** The layout last driven, which is the first guess at its venue. */
  favouriteId?: string;
  /** Circuits here that are in no list, as earlier sessions timed them. The latest is first. */
  unlisted?: readonly Track[];
  /** Point-to-point courses here that earlier sessions timed, likewise. */
  coursesRun?: readonly TimedCourse[];
}

/** Settles the track, layout and direction from the path driven so far, be it one fix or a whole race. */
export function* survey(trail: readonly Fix[], options: TrackOptions): Steps<TimedTrack | null> {
  const { candidates, unlisted = [], chosen, stated } = options;
  const fit = (track: Track, rivals?: Track[]) => fitTrack(startedAsBefore(track, options), trail, rivals);
  function* fitPassed(tracks: readonly Track[]): Steps<Fit[]> {
    const fits: Fit[] = [];
    for (const track of tracks) {
      if (passes(trail, track.startFinish)) fits.push(yield* fit(track));
      yield;
    }
    return fits;
  }
  function* timedOn(fitted: Track, source: TimedTrack['source']): Steps<TimedTrack> {
    const courses = sideBySide(fitted, options);
    const fits = yield* mapInSteps(courses, (course) => fit(course, without(courses, course)));
    const [track = fitted, ...otherCourses] = fits.map((each) => each.track);
    return { track, source: source === 'chosen' && isLearnedTrack(track) ? 'learned' : source, otherCourses };
  }
  if (chosen) return yield* timedOn((yield* fit(chosen)).track, 'chosen');

  const lapped = bestLapped(yield* fitPassed(candidates), options);
  const isListed = lapped && (lapped.misfitM ?? 0) <= SAME_LAYOUT_M;
  const filed = stated && (!isListed || stated.finish) ? ifLapped(yield* fit(stated)) : undefined;
  if (filed?.track.finish) return yield* timedOn(filed.track, 'file');
  if (isListed) return yield* timedOn(lapped.track, 'detected');

  const learned = filed || lapped ? undefined : yield* learnLoop(trail);
  const tried = (yield* fitPassed(unlisted)).filter(ifLapped);
  const mostM = (filed ?? lapped ?? learned)?.timedM ?? 0;
  const recognised = tried.find((each) => isSameLayout(each) && each.timedM > mostM / 3);
  if (recognised) return yield* timedOn(recognised.track, 'recognised');
  if (filed) return yield* timedOn(filed.track, 'file');
  if (lapped) return yield* timedOn(lapped.track, 'detected');

  const untried = unlisted.filter(({ id }) => !tried.some(({ track }) => track.id === id));
  const likely = likeliest(trail, [...candidates, ...untried], options);
  // Out of the pits, the path closes its loop before the line has been crossed twice.
  const isLineDue = likely && learned?.lapCount === 1 && passes(learned.track.outline, likely.startFinish);
  if (learned && !isLineDue) return yield* timedOn(learned.track, 'learned');
  if (!likely) return null;
  return yield* timedOn((yield* fit(likely)).track, untried.includes(likely) ? 'recognised' : 'detected');
}

const ifLapped = (fit: Fit) => (fit.timedM > 0 ? fit : undefined);

const isSameLayout = ({ track, misfitM = Infinity, lengthM = 0 }: Fit) =>
  misfitM <= Math.min(SAME_LAYOUT_M, (SAME_UNLISTED.misfitMPerKm * lengthM) / 1000) &&
  Math.abs(lengthM / track.lengthM! - 1) <= SAME_UNLISTED.length;

/** A course that does not say how its clock starts keeps to the way of its last session. */
function startedAsBefore(track: Track, { coursesRun = [] }: TrackOptions): Track {
  const before = coursesRun.find(({ trackId, start }) => trackId === track.id && isSameLine(start, track.startFinish));
  return before?.clockStart && !track.clockStart ? { ...track, clockStart: before.clockStart } : track;
}

/** This course and then those that start beside it, as they were before any fitting. Empty where it is alone. */
function sideBySide({ id, startFinish, finish }: Track, { candidates, chosen }: TrackOptions) {
  const courses = uniqBy(compact([chosen, ...candidates]), (course) => course.id).filter(
    (course) => finish && course.finish && stepM(startFinish, course.startFinish) < SIDE_BY_SIDE_M,
  );
  const inOrder = sortBy(courses, [(course) => course.id !== id]);
  return inOrder.length > 1 && inOrder[0].id === id ? inOrder : [];
}

/** The track to expect before the car has moved. */
export const surveyAt = (place: LatLon | undefined, options: TrackOptions) =>
  atOnce(survey(place ? [standingAt(place)] : [], options));

/** In metres of misfit. A user's own track wins unless it plainly does not fit. */
const handicap = (track: Track, { favouriteId, unlisted }: TrackOptions) =>
  (isOwnTrack(track) ? -SAME_LAYOUT_M : unlisted?.includes(track) ? SAME_LAYOUT_M : 0) -
  (track.id === favouriteId ? 0.1 : track.primary ? 0.05 : 0);

function bestLapped(fits: Fit[], options: TrackOptions) {
  const mostM = Math.max(...fits.map(({ timedM }) => timedM));
  const lapped = fits.filter(({ timedM }) => timedM > mostM / 3);
  return minBy(lapped, ({ track, misfitM = SAME_LAYOUT_M / 2 }) => misfitM + handicap(track, options));
}

/** Before a lap is complete: the nearest line, until the car is plainly on one outline and not another. */
function likeliest(trail: readonly Fix[], tracks: Track[], options: TrackOptions) {
  const some = (fixes: readonly Fix[]) => fixes.filter((_, index) => index % Math.ceil(fixes.length / 60) === 0);
  const visited = [...some(trail), ...trail.slice(-1)];
  const atSpeed = some(trail.filter(({ speedMps }) => speedMps > ON_TRACK_ABOVE_MPS).slice(-400));
  const guesses = tracks.flatMap((track) => {
    const lineM = Math.min(...visited.map((fix) => stepM(fix, track.startFinish)));
    const isMeasured = track.outline.length > 1 && atSpeed.length > 0;
    const offM = isMeasured ? strayM(atSpeed, routeOf(track.outline)) : atSpeed.length > 0 ? 30 : 0;
    const isOnIt = isMeasured && offM <= SAME_LAYOUT_M;
    const cost = offM + lineM / 1000 + handicap(track, options);
    return isOnIt || lineM <= DETECTED_WITHIN_M ? [{ track, cost }] : [];
  });
  return minBy(guesses, ({ cost }) => cost)?.track;
}

/** The loop that most was driven on: a warm-up area may come before the course. */
function* learnLoop(trail: readonly Fix[]): Steps<Fit | undefined> {
  const fits: Fit[] = [];
  for (let rest = trail; fits.length < MOST_LOOPS;) {
    const loop = yield* findLoop(rest);
    if (!loop) break;
    const fit = yield* fitTrack({ ...bareTrack('loop', { startFinish: loop.line }), lengthM: loop.lengthM }, trail);
    fits.push(fit);
    const untilMs = Math.max(loop.closedMs, fit.untilMs);
    rest = rest.filter(({ tMs }) => tMs > untilMs);
  }
  return maxBy(
    fits.filter(({ timedM }) => timedM > 0),
    ({ timedM }) => timedM,
  );
}
