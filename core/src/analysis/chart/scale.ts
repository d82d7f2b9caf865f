import { clamp, range } from 'es-toolkit';
import type { Range } from '../series.ts';

/** In seconds: the steps that read well on a clock. */
const CLOCK_STEPS = [10, 15, 30, 60, 120, 300, 600, 900, 1800, 3600, 7200, 10_800, 21_600, 43_200];
const DEEPEST_ZOOM = 100_000;

export const sizeOf = ({ from, to }: Range) => to - from;

/** 1, 2 or 5 times a power of ten, and no less than asked. */
export function roundStep(atLeast: number): number {
  const power = 10 ** Math.floor(Math.log10(atLeast));
  return ([1, 2, 5].find((digit) => digit * power >= atLeast) ?? 10) * power;
}

export const clockStep = (atLeastS: number) =>
  (atLeastS > 5 && CLOCK_STEPS.find((step) => step >= atLeastS)) || roundStep(atLeastS);

/** Round values within the range, and the decimals that tell them apart. */
export function ticksOf({ from, to }: Range, mostSteps: number, stepOf = roundStep) {
  const step = stepOf((to - from) / Math.max(1, mostSteps));
  const values = range(Math.ceil(from / step), Math.floor(to / step) + 1).map((index) => index * step);
  return { values, decimals: clamp(-Math.floor(Math.log10(step)), 0, 15) };
}

/** An axis that holds the extent with a little air, and has a size even where the extent has none. */
export function padded({ from, to }: Range, smallest = 0): Range {
  if (from > to) return { from: 0, to: 1 };
  const air = Math.max((to - from) * 0.06, (smallest - (to - from)) / 2) || 1;
  return { from: from - air, to: to + air };
}

/** The same size where it fits, slid inside the whole. */
export function keptWithin(window: Range, whole: Range): Range {
  const size = Math.min(sizeOf(window), sizeOf(whole));
  const from = clamp(window.from, whole.from, whole.to - size);
  return { from, to: from + size };
}

export const shifted = ({ from, to }: Range, by: number): Range => ({ from: from + by, to: to + by });

/** Above 1 zooms in. The value at `about` stays where it is on the screen. */
export function zoomed(window: Range, factor: number, about: number, whole: Range): Range {
  const size = Math.max(sizeOf(window) / factor, sizeOf(whole) / DEEPEST_ZOOM);
  const from = about - ((about - window.from) * size) / sizeOf(window);
  return keptWithin({ from, to: from + size }, whole);
}
