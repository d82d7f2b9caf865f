import { arcPath } from '@rtd/core/dash/shapes';
import { clamp, range } from 'es-toolkit';
import type { Meter } from './meter';

export const HALF_SWEEP_DEG = 125;
/** With its limit bands, as a multiple of its radius. */
export const DIAL_REACH = 1.12;
export const INNER = 0.85;

export const degreesAt = (fraction: number) => (2 * fraction - 1) * HALF_SWEEP_DEG;

export interface DialProps {
  meter: Meter;
  centre: { x: number; y: number };
  radius: number;
}

export function ringOf(radius: number) {
  const perHalf = clamp(Math.round(radius / 5), 10, 22);
  const pitchDeg = HALF_SWEEP_DEG / perHalf;
  const segment = (index: number) => {
    const fromDeg = index * pitchDeg - HALF_SWEEP_DEG;
    return arcPath(radius * INNER, radius, fromDeg + pitchDeg * 0.1, fromDeg + pitchDeg * 0.9);
  };
  return { perHalf, pitchDeg, path: (from: number, to: number) => range(from, to).map(segment).join('') };
}

export const reachOf = (radius: number) => Math.ceil(radius * DIAL_REACH);

/** `fromCentre` is to the needle tip's middle. */
export const tipOf = (radius: number) => ({
  width: Math.max(3, radius * 0.04),
  height: radius * 0.25,
  fromCentre: radius * 0.915,
});
