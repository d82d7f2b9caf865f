import { clamp, range } from 'es-toolkit';
import type { Point } from '../../tracks/geo.ts';
import { accuracyOf, hasStrayed, STRAYED_FROM_M } from '../fixes/doubt.ts';
import type { Fix } from '../fixes/fix.ts';
import { LOGGER_ACCURACY } from '../fixes/receiver.ts';
import { Kalman } from './kalman.ts';
import { earlierBy, slopeAlong, stationAt, valueAlong, type ReferenceLap } from './referenceLap.ts';

export interface Match {
  /** Along the reference lap. */
  distanceM: number;
  /** How far into its lap the reference was there. */
  referenceMs: number;
  /** To the left of the reference's path, GPS error included. */
  offsetM: number;
  /** The car is nowhere on the reference, or going the other way. The other fields then mean nothing. */
  isLost: boolean;
}

const LOST: Match = { distanceM: NaN, referenceMs: NaN, offsetM: NaN, isLost: true };

// The filter's states. All but the first two are differences between this lap and the reference.
const [ALONG, START, SPEED_ERROR, SIDE, SIDE_SWING, DRIFT_X, DRIFT_Y, WOBBLE_X, WOBBLE_Y] = range(9);

/** How large each difference usually is with two loggers, and how long it lasts. A line that runs wide swings back. */
const USUAL = {
  side: { metres: 1.8, overM: 100, wavelengthM: 400 },
  speedErrorOverS: 2,
  drift: { metres: 1.4, overS: 150 },
  wobble: { metres: 0.5, overS: 2 },
};
/** Of positions rounded to 32 bits, in square metres. */
const ROUNDING_VARIANCE = 0.1;
/** Of the acceleration that goes unseen between two fixes. It matters only near 1 Hz. */
const ACCELERATION_VARIANCE = 0.1;
/** In a stray of either lap the match goes mostly by distance, and then comes back to position without a jump. */
const STRAY = { mostM: 10, fixesSharingError: 10, distanceDoubtMps: 0.1, fadesOverMs: 400 };
const FAR_OUT_M = 6;
const LOST_BEYOND_M = 70;
const FOUND_WITHIN_M = 25;
/** A car that was lost must follow the reference this far before it is trusted to be back. */
const FOUND_AFTER_M = 40;
/** The direction of travel is taken over this much. */
const COURSE_SPAN_M = 8;
/** Over the end of the lap the match gives way to plain position, which is what will stop the clock. */
const HAND_OVER_MS = 1000;

/**
 * Follows one lap along a reference, a fix at a time and never looking ahead. Speed carries the match forward and
 * position corrects it, so it cannot jump to the other leg of a hairpin, and the filter learns the GPS error between the
 * two laps instead of taking it for time gained.
 */
export function createMatcher(reference: ReferenceLap): (fix: Fix) => Match {
  // A receiver that has strayed once may have put any of the reference out by as much.
  const lostBeyondM = LOST_BEYOND_M + reference.strayM.reduce((worstM, each) => Math.max(worstM, each));
  let filter: Kalman | undefined;
  let previous: Fix | undefined;
  let strayM = 0;
  let trustedFromM = -Infinity;
  let course: { from: Point; odometerM: number; heading: number } | undefined;

  return (fix) => {
    const point = reference.plane.toPoint(fix);
    if (!course || fix.follows !== 'fix') course = { from: point, odometerM: fix.odometerM, heading: NaN };
    const hasNewCourse = fix.odometerM - course.odometerM >= COURSE_SPAN_M;
    if (hasNewCourse) {
      const heading = Math.atan2(point.y - course.from.y, point.x - course.from.x);
      course = { from: point, odometerM: fix.odometerM, heading };
    }

    if (!previous) filter = startFilter(reference, fix, 0, fix.speedMps > 5);
    else if (fix.follows === 'gap') filter = undefined;
    else if (filter) advance(filter, reference, previous, fix);
    else if (hasNewCourse) filter = findAgain(reference, fix, point, course.heading);
    const sinceMs = fix.trueMs - (previous ?? fix).trueMs;
    previous = fix;

    const miss = filter && missAt(reference, filter.state[ALONG], point);
    if (
      !filter ||
      !miss ||
      miss.aheadM ** 2 + miss.leftM ** 2 > lostBeyondM ** 2 ||
      (Math.cos(course.heading - miss.heading) < -0.7 && strayM < STRAYED_FROM_M)
    ) {
      filter = undefined;
      trustedFromM = fix.odometerM + FOUND_AFTER_M;
      return LOST;
    }
    strayM = Math.max(strayOf(fix, reference, filter.state[ALONG]), strayM * Math.exp(-sinceMs / STRAY.fadesOverMs));
    correct(filter, miss, strayM);
    if (fix.odometerM < trustedFromM) return LOST;
    const distanceM = distanceOf(filter, reference, point);
    return {
      distanceM,
      referenceMs: valueAlong(reference, reference.elapsedMs, distanceM),
      offsetM: miss.leftM,
      isLost: false,
    };
  };
}

/** The line is placed by GPS too, so a flying lap truly began a little before or after the reference's start. */
function startFilter(reference: ReferenceLap, fix: Fix, alongM: number, isFlyingStart: boolean) {
  const filter = new Kalman(WOBBLE_Y + 1);
  filter.state[ALONG] = alongM;
  filter.addNoise(ALONG, 25);
  if (isFlyingStart) filter.combine(START, [1, 0, 0, 0, 0, 0, 0, 0, 0]);
  fadeErrors(filter, reference, fix, Infinity, Infinity);
  return filter;
}

/** Lets the differences between the laps change, over this far and this long, as much as their receivers allow. */
function fadeErrors(filter: Kalman, reference: ReferenceLap, fix: Fix, metres: number, seconds: number) {
  const station = stationAt(reference, filter.state[ALONG]);
  const poorness = Math.sqrt((accuracyOf(fix) + reference.accuracyM[station]) / (2 * LOGGER_ACCURACY.positionM));
  const speedMps = Math.sqrt(fix.speedDoubtMps ** 2 + reference.speedDoubtMps[station] ** 2);
  filter.fade(SPEED_ERROR, Math.exp(-seconds / USUAL.speedErrorOverS), speedMps);
  fadePair(filter, SIDE, Math.exp(-metres / USUAL.side.overM), USUAL.side.metres);
  fadePair(filter, DRIFT_X, Math.exp(-seconds / USUAL.drift.overS), poorness * USUAL.drift.metres);
  fadePair(filter, WOBBLE_X, Math.exp(-seconds / USUAL.wobble.overS), poorness * USUAL.wobble.metres);
}

function fadePair(filter: Kalman, first: number, kept: number, deviation: number) {
  filter.fade(first, kept, deviation);
  filter.fade(first + 1, kept, deviation);
}

function advance(filter: Kalman, reference: ReferenceLap, from: Fix, to: Fix) {
  const metres = to.odometerM - from.odometerM;
  const seconds = (to.trueMs - from.trueMs) / 1000;
  const alongM = filter.state[ALONG];
  // Until it showed, a stray will have been taken for the driver's line.
  if (hasStrayed(to) && !hasStrayed(from)) fadePair(filter, SIDE, 0, USUAL.side.metres);
  // The inside of a bend is the shorter way round: each metre inside gains a metre for each radian turned.
  const turn =
    valueAlong(reference, reference.heading, alongM + metres) - valueAlong(reference, reference.heading, alongM);
  filter.combine(ALONG, [1, 0, -seconds, turn, 0, 0, 0, 0, 0]);
  filter.state[ALONG] += metres;
  filter.addNoise(ALONG, ACCELERATION_VARIANCE * seconds ** 4);
  filter.addNoise(ALONG, STRAY.distanceDoubtMps * seconds * strayOf(to, reference, alongM));
  filter.swing(SIDE, SIDE_SWING, (2 * Math.PI * metres) / USUAL.side.wavelengthM);
  fadeErrors(filter, reference, to, metres, to.receiver === from.receiver ? seconds : Infinity);

  // A receiver that is far out has poor speed too, so more and more of the miss is put down to distance.
  const unusualM = Math.sqrt(filter.state[DRIFT_X] ** 2 + filter.state[DRIFT_Y] ** 2) - FAR_OUT_M;
  if (unusualM > 0) filter.addNoise(ALONG, (unusualM * unusualM * seconds) / 500);
}

const strayOf = (fix: Fix, reference: ReferenceLap, alongM: number) =>
  Math.min(STRAY.mostM, fix.strayM + reference.strayM[stationAt(reference, alongM)]);

function missAt(reference: ReferenceLap, alongM: number, { x, y }: Point) {
  const heading = valueAlong(reference, reference.heading, alongM);
  const [east, north] = [Math.cos(heading), Math.sin(heading)];
  const [dx, dy] = [x - valueAlong(reference, reference.x, alongM), y - valueAlong(reference, reference.y, alongM)];
  return { heading, east, north, aheadM: dx * east + dy * north, leftM: dy * east - dx * north };
}

function correct(filter: Kalman, { east, north, aheadM, leftM }: ReturnType<typeof missAt>, strayM: number) {
  const variance = ROUNDING_VARIANCE + STRAY.fixesSharingError * strayM * strayM;
  observe(filter, [1, 0, 0, 0, 0, east, north, east, north], filter.state[ALONG] + aheadM, variance);
  observe(filter, [0, 0, 0, 1, 0, -north, east, -north, east], leftM, variance);
}

function observe(filter: Kalman, weights: readonly number[], value: number, variance: number) {
  const surprise = value - filter.sumOf(weights);
  // Far more than noise can explain: mostly the receiver has shifted, since a car cannot.
  const unexplained = surprise * surprise - 9 * variance;
  const excess = unexplained > 0 ? unexplained - 9 * filter.varianceOf(weights) : 0;
  if (excess > 0) {
    for (const axis of [DRIFT_X, DRIFT_Y]) filter.addNoise(axis, excess);
    filter.addNoise(ALONG, excess / 20);
  }
  filter.observe(weights, surprise, variance);
}

function distanceOf({ state }: Kalman, reference: ReferenceLap, point: Point) {
  const filteredM = earlierBy(reference, state[ALONG], state[START] * slopeAlong(reference, reference.elapsedMs, 0));
  if (reference.timeMs - valueAlong(reference, reference.elapsedMs, state[ALONG] + LOST_BEYOND_M) > HAND_OVER_MS)
    return filteredM;
  const plainM = state[ALONG] + missAt(reference, state[ALONG], point).aheadM;
  const leftMs = reference.timeMs - valueAlong(reference, reference.elapsedMs, plainM);
  return filteredM + clamp(1.25 * (1 - leftMs / HAND_OVER_MS), 0, 1) * (plainM - filteredM);
}

function findAgain(reference: ReferenceLap, fix: Fix, point: Point, course: number) {
  const { x, y, heading, stepM } = reference;
  let best = { station: -1, squared: FOUND_WITHIN_M ** 2 };
  for (let station = 0; station < x.length; station++) {
    const squared = (x[station] - point.x) ** 2 + (y[station] - point.y) ** 2;
    if (squared < best.squared && Math.cos(course - heading[station]) > 0.7) best = { station, squared };
  }
  return best.station < 0 ? undefined : startFilter(reference, fix, best.station * stepM, false);
}
