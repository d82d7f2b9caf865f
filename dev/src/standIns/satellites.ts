import { RAD_PER_DEG } from '@rtd/core/tracks/geo';
import { noise } from '../car/noise.ts';
import type { Moment } from './world.ts';

const M_PER_DEG = 111_320;

export interface Receiver {
  /** Leaves room for the several curves that it draws. */
  seed: number;
  /** The most that its position wanders, over half a minute. A tenth of that is new in each fix. */
  driftM: number;
  speedNoiseMps: number;
}

/** Where one receiver takes the car to be. */
export function fixOf({ driver, driveMs }: Moment, { seed, driftM, speedNoiseMps }: Receiver) {
  const wander = (curve: number, periodMs: number) => noise(seed + curve, driveMs / periodMs);
  const errorDeg = (curve: number) => (driftM * (wander(curve, 30_000) + wander(curve + 2, 20) / 10)) / M_PER_DEG;
  const { lat, lon } = driver.place;
  return {
    lat: lat + errorDeg(0),
    lon: lon + errorDeg(1) / Math.cos(lat * RAD_PER_DEG),
    speedMps: Math.abs(driver.speedMps + speedNoiseMps * wander(4, 20)),
    headingDeg: (driver.headingDeg + 0.3 * wander(5, 20) + 360) % 360,
    altitudeM: 20 + 2 * wander(6, 20_000),
    satellites: Math.round(14 + 3 * wander(7, 60_000)),
    dop: 1.1 - 0.2 * wander(7, 60_000),
  };
}
