import { clamp, sortBy } from 'es-toolkit';
import type { Steps } from '../../base/steps.ts';
import { learnAccelerometer, type Accelerometer } from './accelerometer.ts';
import { fitSum, sortedOf, spreadOf } from './fitting.ts';
import { learnGearing, type Gearing } from './gearing.ts';
import { momentsOf } from './moments.ts';
import type { SensorLog } from './sensorLog.ts';

const FEWEST_MOMENTS = 30;
/** At one speed, anything steady would pass for a wheel. */
const LEAST_RANGE_MPS = 4;
/** With no third opinion, this much of the variance between GPS and a shaft is put down to GPS. */
const UNKNOWN_SHARE = 0.4;
const SHOWN_IN_A_SECOND = 0.85;
const USUAL_WITHIN_DEVIATIONS = 2;

/** Those of a car's sensors that have proved to follow its speed, and how. */
export interface Car {
  accelerometer?: Accelerometer;
  /** The most exact first. */
  gearings: Gearing[];
  /** One standard deviation of GPS speed while it is sound. */
  gpsSpreadMps: number;
}

/** Undefined where no sensor can be trusted. Gears that the log does not show stay as they were `known`. */
export function* learnCar(log: SensorLog, known?: Car): Steps<Car | undefined> {
  const moments = momentsOf(log);
  const speeds = sortedOf(moments.mps.at);
  if (speeds.length < FEWEST_MOMENTS || speeds[speeds.length - 1] - speeds[0] < LEAST_RANGE_MPS) return known;
  const felt = yield* learnAccelerometer(log, moments, known?.accelerometer);
  const found: { gearing: Gearing; missesMps?: Float64Array }[] = [];
  for (const shaft of log.shafts.keys()) {
    const before = known?.gearings.find((gearing) => gearing.shaft === shaft);
    const learned = (yield* learnGearing(log, moments, shaft, before)) ?? (before && { gearing: before });
    if (learned) found.push(learned);
  }
  if (!felt && found.length === 0) return undefined;
  const shafts = sortBy(found, [({ gearing }) => gearing.spreadMps]);
  const { gearing, missesMps } = shafts[0] ?? {};
  // A shaft's slow errors hardly show in a second's gain of speed, while most of the receiver's do.
  const apartMps = missesMps ? Math.min(gearing.spreadMps, spreadOf(missesMps) / SHOWN_IN_A_SECOND) : 0;
  const share = missesMps && felt ? sharedPart(missesMps, felt.missesMps) : UNKNOWN_SHARE;
  return {
    accelerometer: felt?.accelerometer,
    gearings: shafts.map((shaft) => shaft.gearing),
    // A shaft that is read as seldom as a slow dongle's may have no misses to go by.
    gpsSpreadMps: apartMps * Math.sqrt(share) || 0,
  };
}

/** What two sensors both hold against GPS is its own error. This is its share of the variance of the first. */
function sharedPart(one: Float64Array, other: Float64Array) {
  const [most, otherMost] = [one, other].map((misses) => USUAL_WITHIN_DEVIATIONS * spreadOf(misses));
  const usual = one.map((miss, at) => (Math.abs(miss) < most && Math.abs(other[at]) < 2 * otherMost ? miss : NaN));
  return clamp(fitSum([usual], other, 1).weights[0], 0, 1);
}
