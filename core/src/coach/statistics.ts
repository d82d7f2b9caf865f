import { mean, median, sum } from 'es-toolkit';
import { MEDIAN_DEVIATIONS } from '../analysis/debrief/resolution.ts';

/** A miss counts as no more than this many standard deviations, so that one wild lap decides nothing. */
const WILDEST = 2.5;

/** Of those that are known. NaN if none is. */
export const middleOf = (values: readonly number[]) => median(values.filter(Number.isFinite));

/** The standard deviation of values around the middles of their own groups. */
export function scatterOf(...groups: (readonly number[])[]): number {
  const misses = groups.flatMap((values) => {
    const middle = median(values);
    // Each middle uses up one value.
    return values
      .map((value) => Math.abs(value - middle))
      .sort((a, b) => a - b)
      .slice(1);
  });
  const most = (WILDEST * median(misses)) / MEDIAN_DEVIATIONS;
  return Math.sqrt(sum(misses.map((miss) => Math.min(miss, most) ** 2)) / misses.length);
}

/** The chance that Student's t is this high or higher, by its series for whole degrees of freedom. */
export function chanceOfT(t: number, degrees: number): number {
  const angle = Math.atan(t / Math.sqrt(degrees));
  const [sin, cos] = [Math.sin(angle), Math.cos(angle)];
  let total = 0;
  for (let power = degrees % 2, term = cos ** power; power <= degrees - 2; power += 2) {
    total += term;
    term *= (cos * cos * (power + 1)) / (power + 2);
  }
  return (1 - (degrees % 2 ? (2 / Math.PI) * (angle + sin * total) : sin * total)) / 2;
}

/**
 * The chance that `higher` would lie this far above `lower` if both were driven alike. No scatter is taken to be under
 * the `error` of measuring. A lone value stands for itself, with only that error.
 */
export function chanceOfGap(higher: readonly number[], lower: readonly number[], error: number): number {
  const scatter = Math.max(scatterOf(higher, lower), error);
  const doubt = Math.hypot(...[higher, lower].map(({ length }) => (length > 1 ? scatter / Math.sqrt(length) : error)));
  return chanceOfT((median(higher) - median(lower)) / doubt, higher.length + lower.length - 2);
}

/** The same for means, which also show a change in how often something is done. */
export function chanceOfShift(higher: readonly number[], lower: readonly number[], error: number): number {
  const degrees = higher.length + lower.length - 2;
  const squares = [higher, lower].flatMap((values) => values.map((value) => (value - mean(values)) ** 2));
  const doubt = Math.max(Math.sqrt(sum(squares) / degrees), error) * Math.sqrt(1 / higher.length + 1 / lower.length);
  return chanceOfT((mean(higher) - mean(lower)) / doubt, degrees);
}

/** The chance that two figures of the same passes would rise together this closely, if neither had to do with the other. */
export function chanceOfTrend(ones: readonly number[], others: readonly number[]): number {
  const [x, y] = [ones, others].map((values) => values.map((value) => value - mean(values)));
  const correlation = sum(x.map((value, at) => value * y[at])) / (Math.hypot(...x) * Math.hypot(...y)) || 0;
  const degrees = x.length - 2;
  return chanceOfT(correlation * Math.sqrt(degrees / Math.max(1 - correlation ** 2, Number.EPSILON)), degrees);
}
