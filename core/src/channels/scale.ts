import { clamp, range } from 'es-toolkit';

export interface Range {
  from: number;
  to: number;
}

/** In seconds: the steps that read well on a clock. */
const CLOCK_STEPS = [10, 15, 30, 60, 120, 300, 600, 900, 1800, 3600, 7200, 10_800, 21_600, 43_200];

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
  const air = Math.max((to - from) * 0.04, (smallest - (to - from)) / 2) || 1;
  return { from: from - air, to: to + air };
}
