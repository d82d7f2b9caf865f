import type { Steps } from '../../base/steps.ts';
import { findLeadMs, fitSum, middleOf, misfitOf, sortedOf, spreadOf } from './fitting.ts';
import type { Moments } from './moments.ts';
import { readingAt, type SensorLog } from './sensorLog.ts';

/** Of the car's changes of speed or course, how much may be left unexplained. */
const MOST_UNEXPLAINED = 0.6;
const BUSIEST_SHARE = 0.2;
/** A fit that is more timid than this has found mostly noise. */
const LEAST_SCALE = 0.4;
/** More is a blow to the sensor. */
const HARDEST_MPS2 = 60;
const HALF_A_MISFIT_MPS = 1;
/** An axis that was alive for less of the drive is left out. */
const LEAST_ALIVE = 0.8;

/** One of the car's directions, in metres a second squared: an offset for gravity, and then a weight for each axis. */
type Weights = number[];

/** How an accelerometer's axes add up to the car's changes of speed and course, however it is turned or tilted. */
export interface Accelerometer {
  axes: number[];
  forward: Weights;
  /** A motorcycle leans, and so feels none. */
  left?: Weights;
  leadMs: number;
}

/** Judged where most was felt, since a fast circuit is mostly straights, on which there is little to explain. */
function explains(misses: Float64Array, target: Float64Array) {
  const felt = target.map((value, moment) => value - misses[moment]);
  const middle = middleOf(felt);
  const sizes = felt.map((value) => Math.abs(value - middle));
  const sorted = sortedOf(sizes);
  const least = sorted[Math.floor((1 - BUSIEST_SHARE) * sorted.length)];
  const whenBusy = (values: Float64Array) => spreadOf(values.filter((_, moment) => sizes[moment] >= least));
  return whenBusy(misses) < MOST_UNEXPLAINED * whenBusy(sizes);
}

/** With it comes what each moment's gain of speed by GPS had over the accelerometer's. */
export function* learnAccelerometer(
  log: SensorLog,
  { count, read, gainsMps, turnsMps, seconds }: Moments,
  known?: Accelerometer,
): Steps<{ accelerometer: Accelerometer; missesMps: Float64Array } | undefined> {
  const axes = [...log.axes.keys()].filter(
    (axis) => sortedOf(read(log.axes[axis], 'at', 0)).length > LEAST_ALIVE * count,
  );
  if (axes.length === 0) return undefined;

  function fitTo(target: Float64Array, leadMs: number, rounds: number) {
    const felt = axes.map((axis) => {
      const [before, after] = [read(log.axes[axis], 'before', leadMs), read(log.axes[axis], 'after', leadMs)];
      return after.map((value, moment) => value - before[moment]);
    });
    return fitSum([seconds, ...felt], target, rounds);
  }

  const leadMs = yield* findLeadMs(
    (atMs) => misfitOf(fitTo(gainsMps, atMs, 1).misses, HALF_A_MISFIT_MPS),
    known?.leadMs,
  );
  yield;
  const { weights, misses } = fitTo(gainsMps, leadMs, 3);
  if (!explains(misses, gainsMps)) return undefined;

  // Vibration makes a fit timid. Turned round, it tells by how much.
  const turned = fitSum(
    [gainsMps, seconds],
    gainsMps.map((gain, moment) => gain - misses[moment]),
    3,
  );
  const [scale, offset] = turned.weights;
  if (scale < LEAST_SCALE) return undefined;
  yield;
  const turns = turnsMps();
  const sideways = fitTo(turns, leadMs, 3);
  const accelerometer: Accelerometer = {
    axes,
    forward: weights.map((weight, index) => (index === 0 ? weight - offset : weight) / scale),
    left: explains(sideways.misses, turns) ? sideways.weights : undefined,
    leadMs,
  };
  return { accelerometer, missesMps: turned.misses.map((miss) => -miss / scale) };
}

/** The speed that the car was felt to gain since the row before. NaN where that cannot be told. */
export class Felt {
  forwardMps = NaN;
  leftMps = NaN;
  private readonly integrals = [NaN, NaN, NaN];

  take(log: SensorLog, row: number, seconds: number, accelerometer: Accelerometer | undefined) {
    if (!accelerometer) return void (this.forwardMps = this.leftMps = NaN);
    const { axes, forward, left, leadMs } = accelerometer;
    const place = log.placeBefore(row, leadMs);
    let forwardMps = forward[0] * seconds;
    let leftMps = left ? left[0] * seconds : NaN;
    for (let index = 0; index < axes.length; index++) {
      const integral = readingAt(log.axes[axes[index]], place);
      const gained = integral - this.integrals[index];
      this.integrals[index] = integral;
      forwardMps += forward[index + 1] * gained;
      if (left) leftMps += left[index + 1] * gained;
    }
    const mostMps = HARDEST_MPS2 * seconds;
    this.forwardMps = Math.abs(forwardMps) < mostMps ? forwardMps : NaN;
    this.leftMps = Math.abs(leftMps) < mostMps ? leftMps : NaN;
  }
}
