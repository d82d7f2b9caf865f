import { clamp, range } from 'es-toolkit';
import { planeAt, type Plane, type Point } from '../../tracks/geo.ts';
import { accuracyOf } from '../fixes/doubt.ts';
import { timeShare, type Fix } from '../fixes/fix.ts';

const STATION_M = 2;
/** Direction and curvature are taken over this many stations to each side. */
const SMOOTHING = 3;

/** A lap laid out at even stations along its own odometer, for other laps to be matched to. */
export interface ReferenceLap {
  timeMs: number;
  lengthM: number;
  /** Between stations. */
  stepM: number;
  plane: Plane;
  elapsedMs: Float64Array;
  x: Float64Array;
  y: Float64Array;
  /** Radians anticlockwise from east, without wrapping. */
  heading: Float64Array;
  /** As in its fixes. */
  accuracyM: Float64Array;
  speedDoubtMps: Float64Array;
  strayM: Float64Array;
}

/** Takes a lap's fixes from line to line: at least two. */
export function referenceLapOf(fixes: readonly Fix[]): ReferenceLap {
  const [first, last] = [fixes[0], fixes[fixes.length - 1]];
  const plane = planeAt(first);
  const points = fixes.map(plane.toPoint);
  const lengthM = last.odometerM - first.odometerM;
  const steps = Math.max(1, Math.round(lengthM / STATION_M));
  const [elapsedMs, x, y, accuracyM, speedDoubtMps, strayM] = range(6).map(() => new Float64Array(steps + 1));

  /** A cubic through the fixes, since at 1 Hz a straight line between them cuts every corner by metres. */
  function curve(axis: keyof Point, index: number, share: number) {
    const spanM = fixes[index + 1].odometerM - fixes[index].odometerM;
    const chord = points[index + 1][axis] - points[index][axis];
    const bow = (at: number) => {
      const [before, after] = [Math.max(0, at - 1), Math.min(fixes.length - 1, at + 1)];
      const acrossM = fixes[after].odometerM - fixes[before].odometerM || 1;
      return ((points[after][axis] - points[before][axis]) * spanM) / acrossM - chord;
    };
    return points[index][axis] + share * (chord + (1 - share) * ((1 - share) * bow(index) - share * bow(index + 1)));
  }

  for (let station = 0, index = 0; station <= steps; station++) {
    const odometerM = first.odometerM + (lengthM * station) / steps;
    while (index < fixes.length - 2 && fixes[index + 1].odometerM < odometerM) index++;
    const [from, to] = [fixes[index], fixes[index + 1]];
    const share = Math.min(1, (odometerM - from.odometerM) / (to.odometerM - from.odometerM || 1));
    elapsedMs[station] = from.trueMs + timeShare(from, to, share) * (to.trueMs - from.trueMs) - first.trueMs;
    x[station] = curve('x', index, share);
    y[station] = curve('y', index, share);
    accuracyM[station] = accuracyOf(to);
    speedDoubtMps[station] = to.speedDoubtMps;
    strayM[station] = to.strayM;
  }
  const stepM = lengthM / steps || 1;
  const path = { plane, elapsedMs, x, y, heading: headingsOf(x, y) };
  return { timeMs: last.trueMs - first.trueMs, lengthM, stepM, ...path, accuracyM, speedDoubtMps, strayM };
}

function headingsOf(x: Float64Array, y: Float64Array) {
  let heading = 0;
  return x.map((_, station) => {
    const [before, after] = [Math.max(0, station - SMOOTHING), Math.min(x.length - 1, station + SMOOTHING)];
    const turn = Math.atan2(y[after] - y[before], x[after] - x[before]) - heading;
    return (heading += turn - 2 * Math.PI * Math.round(turn / (2 * Math.PI)));
  });
}

export const stationAt = ({ stepM, x }: ReferenceLap, distanceM: number) =>
  clamp(Math.round(distanceM / stepM), 0, x.length - 1);

/** One of a reference's columns at any distance. Past either end it runs on in a straight line. */
export function valueAlong({ stepM }: ReferenceLap, column: Float64Array, distanceM: number): number {
  const station = clamp(Math.floor(distanceM / stepM), 0, column.length - 2);
  return column[station] + (distanceM / stepM - station) * (column[station + 1] - column[station]);
}

/** How fast a column changes, per metre. Of `heading`, that is the curvature. */
export function slopeAlong(reference: ReferenceLap, column: Float64Array, distanceM: number): number {
  const spanM = SMOOTHING * reference.stepM;
  return (
    (valueAlong(reference, column, distanceM + spanM) - valueAlong(reference, column, distanceM - spanM)) / (2 * spanM)
  );
}

/** Where the reference was this long before it got to a distance. */
export function earlierBy(reference: ReferenceLap, distanceM: number, ms: number): number {
  const { elapsedMs, stepM } = reference;
  const atMs = valueAlong(reference, elapsedMs, distanceM) - ms;
  let station = Math.min(stationAt(reference, distanceM), elapsedMs.length - 2);
  while (station > 0 && elapsedMs[station] > atMs) station--;
  while (station < elapsedMs.length - 2 && elapsedMs[station + 1] < atMs) station++;
  return stepM * (station + (atMs - elapsedMs[station]) / (elapsedMs[station + 1] - elapsedMs[station]));
}
