import { clamp } from 'es-toolkit';
import type { Point } from '../../tracks/geo.ts';
import type { Fix } from '../fixes/fix.ts';
import { Kalman } from './kalman.ts';
import { slopeAlong, valueAlong, type ReferenceLap } from './referenceLap.ts';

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
const [ALONG, START, SIDE, SPEED_ERROR, DRIFT_X, DRIFT_Y, WOBBLE_X, WOBBLE_Y] = [0, 1, 2, 3, 4, 5, 6, 7];

/** How large each difference usually is, and how far or how long it lasts. */
const USUAL = {
  side: { metres: 1.8, overM: 45 },
  speedError: { mps: 0.3, overS: 2 },
  drift: { metres: 1.4, overS: 150 },
  wobble: { metres: 0.5, overS: 2 },
};
/** Of positions rounded to 32 bits, in square metres. */
const ROUNDING_VARIANCE = 0.1;
/** Of the acceleration that goes unseen between two fixes. It matters only near 1 Hz. */
const ACCELERATION_VARIANCE = 0.1;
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
  let filter: Kalman | undefined;
  let previous: Fix | undefined;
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

    if (!previous) filter = startFilter(0, fix.speedMps > 5);
    else if (fix.follows === 'gap') filter = undefined;
    else if (filter) advance(filter, reference, previous, fix);
    else if (hasNewCourse) filter = findAgain(reference, point, course.heading);
    previous = fix;

    const miss = filter && missAt(reference, filter.state[ALONG], point);
    if (
      !filter ||
      !miss ||
      Math.hypot(miss.aheadM, miss.leftM) > LOST_BEYOND_M ||
      Math.cos(course.heading - miss.heading) < -0.7
    ) {
      filter = undefined;
      trustedFromM = fix.odometerM + FOUND_AFTER_M;
      return LOST;
    }
    correct(filter, miss);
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
function startFilter(alongM: number, isFlyingStart: boolean) {
  const filter = new Kalman(8);
  filter.state[ALONG] = alongM;
  filter.addNoise(ALONG, 25);
  if (isFlyingStart) filter.combine(START, [1, 0, 0, 0, 0, 0, 0, 0]);
  fadeErrors(filter, Infinity, Infinity);
  return filter;
}

function fadeErrors(filter: Kalman, metres: number, seconds: number) {
  filter.fade(SIDE, Math.exp(-metres / USUAL.side.overM), USUAL.side.metres);
  filter.fade(SPEED_ERROR, Math.exp(-seconds / USUAL.speedError.overS), USUAL.speedError.mps);
  for (const axis of [DRIFT_X, DRIFT_Y]) filter.fade(axis, Math.exp(-seconds / USUAL.drift.overS), USUAL.drift.metres);
  for (const axis of [WOBBLE_X, WOBBLE_Y])
    filter.fade(axis, Math.exp(-seconds / USUAL.wobble.overS), USUAL.wobble.metres);
}

function advance(filter: Kalman, reference: ReferenceLap, from: Fix, to: Fix) {
  const metres = to.odometerM - from.odometerM;
  const seconds = (to.trueMs - from.trueMs) / 1000;
  const alongM = filter.state[ALONG];
  // The inside of a bend is the shorter way round: each metre inside gains a metre for each radian turned.
  const turn =
    valueAlong(reference, reference.heading, alongM + metres) - valueAlong(reference, reference.heading, alongM);
  filter.combine(ALONG, [1, 0, turn, -seconds, 0, 0, 0, 0]);
  filter.state[ALONG] += metres;
  filter.addNoise(ALONG, ACCELERATION_VARIANCE * seconds ** 4);
  fadeErrors(filter, metres, to.receiver === from.receiver ? seconds : Infinity);

  // A receiver that is far out has poor speed too, so more and more of the miss is put down to distance.
  const unusualM = Math.hypot(filter.state[DRIFT_X], filter.state[DRIFT_Y]) - FAR_OUT_M;
  if (unusualM > 0) filter.addNoise(ALONG, (unusualM * unusualM * seconds) / 500);
}

function missAt(reference: ReferenceLap, alongM: number, { x, y }: Point) {
  const heading = valueAlong(reference, reference.heading, alongM);
  const [east, north] = [Math.cos(heading), Math.sin(heading)];
  const [dx, dy] = [x - valueAlong(reference, reference.x, alongM), y - valueAlong(reference, reference.y, alongM)];
  return { heading, east, north, aheadM: dx * east + dy * north, leftM: dy * east - dx * north };
}

function correct(filter: Kalman, { east, north, aheadM, leftM }: ReturnType<typeof missAt>) {
  const measurements = [
    { weights: [1, 0, 0, 0, east, north, east, north], value: filter.state[ALONG] + aheadM },
    { weights: [0, 0, 1, 0, -north, east, -north, east], value: leftM },
  ];
  for (const { weights, value } of measurements) {
    const surprise = value - filter.sumOf(weights);
    // Far more than noise can explain: mostly the receiver has shifted, since a car cannot.
    const excess = surprise * surprise - 9 * (filter.varianceOf(weights) + ROUNDING_VARIANCE);
    if (excess > 0) {
      for (const axis of [DRIFT_X, DRIFT_Y]) filter.addNoise(axis, excess);
      filter.addNoise(ALONG, excess / 20);
    }
    filter.observe(weights, surprise, ROUNDING_VARIANCE);
  }
}

function distanceOf({ state }: Kalman, reference: ReferenceLap, point: Point) {
  const paceAt = (alongM: number) => slopeAlong(reference, reference.elapsedMs, alongM);
  const filteredM = state[ALONG] - (state[START] * paceAt(0)) / paceAt(state[ALONG]);
  const plainM = state[ALONG] + missAt(reference, state[ALONG], point).aheadM;
  const leftMs = reference.timeMs - valueAlong(reference, reference.elapsedMs, plainM);
  return filteredM + clamp(1.25 * (1 - leftMs / HAND_OVER_MS), 0, 1) * (plainM - filteredM);
}

function findAgain({ x, y, heading, stepM }: ReferenceLap, point: Point, course: number) {
  let best = { station: -1, squared: FOUND_WITHIN_M ** 2 };
  for (let station = 0; station < x.length; station++) {
    const squared = (x[station] - point.x) ** 2 + (y[station] - point.y) ** 2;
    if (squared < best.squared && Math.cos(course - heading[station]) > 0.7) best = { station, squared };
  }
  return best.station < 0 ? undefined : startFilter(best.station * stepM, false);
}
