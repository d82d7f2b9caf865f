import type { Steps } from '../../base/steps.ts';

/** A miss of more deviations than this has no say in a fit. */
const OUTLIER_DEVIATIONS = 2.5;
const DEVIATIONS_IN_MEDIAN = 1.4826;
/** Receivers filter their fixes, which puts them a second or more behind the car's own sensors. */
const LEAD_MS = { most: 1600, steps: [450, 150, 50] };

/** Without NaN, and in order. */
export function sortedOf(values: Float64Array) {
  const sorted = values.slice().sort();
  let count = sorted.length;
  while (count > 0 && Number.isNaN(sorted[count - 1])) count--;
  return sorted.subarray(0, count);
}

export function middleOf(values: Float64Array) {
  const sorted = sortedOf(values);
  return sorted[sorted.length >> 1] ?? NaN;
}

/** The standard deviation about zero that these would have without their outliers. */
export const spreadOf = (misses: Float64Array) => DEVIATIONS_IN_MEDIAN * middleOf(misses.map(Math.abs));

/** From 0 to 1. A miss of `half` counts as half, and a wild one as hardly more than a large one. */
export function misfitOf(misses: Float64Array, half: number) {
  let [total, count] = [0, 0];
  for (let at = misses.length - 1; at >= 0; at--) {
    const miss = Math.abs(misses[at]);
    if (!(miss < Infinity)) continue;
    total += miss / (miss + half);
    count++;
  }
  return total / count;
}

/** The weights that make a sum of the inputs most like the target, leaving out outliers and NaN. */
export function fitSum(inputs: readonly Float64Array[], target: Float64Array, rounds: number) {
  let weights = inputs.map(() => 0);
  let misses = missesOf(inputs, weights, target);
  for (let round = 0; round < rounds; round++) {
    const kept: number[] = [];
    const limit = round === 0 ? Infinity : OUTLIER_DEVIATIONS * spreadOf(misses);
    for (let at = 0; at < misses.length; at++) if (misses[at] <= limit && -misses[at] <= limit) kept.push(at);
    weights = solve(
      inputs.map((one, row) =>
        [...inputs, target].map((other, column) => (column < row ? 0 : productOf(one, other, kept))),
      ),
    );
    misses = missesOf(inputs, weights, target);
  }
  return { weights, misses };
}

function productOf(one: Float64Array, other: Float64Array, kept: readonly number[]) {
  let sum = 0;
  for (let index = kept.length - 1; index >= 0; index--) {
    const at = kept[index];
    sum += one[at] * other[at];
  }
  return sum;
}

function missesOf(inputs: readonly Float64Array[], weights: readonly number[], target: Float64Array) {
  const misses = target.slice();
  inputs.forEach((input, index) => {
    for (let at = input.length - 1, weight = weights[index]; at >= 0; at--) misses[at] -= weight * input[at];
  });
  return misses;
}

/** Takes the upper half of symmetric equations. An input that adds nothing to those before it gets no weight. */
function solve(rows: number[][]) {
  const size = rows.length;
  const least = rows.map((row, index) => 1e-9 * row[index]);
  rows.forEach((pivot, index) => {
    if (pivot[index] <= least[index]) pivot[index] = Infinity;
    for (let row = index + 1; row < size; row++) {
      for (let column = row; column <= size; column++) rows[row][column] -= (pivot[row] / pivot[index]) * pivot[column];
    }
  });
  const weights = Array<number>(size).fill(0);
  for (let row = size - 1; row >= 0; row--) {
    weights[row] =
      weights.reduce((rest, weight, at) => rest - weight * rows[row][at], rows[row][size]) / rows[row][row];
  }
  return weights;
}

/** How far a sensor runs ahead of GPS, by climbing down to the least misfit. */
export function* findLeadMs(misfitAt: (leadMs: number) => number, knownMs?: number): Steps<number> {
  const misfits = new Map<number, number>();
  let bestMs = knownMs ?? 0;
  function* isBetter(leadMs: number): Steps<boolean> {
    if (leadMs < 0 || leadMs > LEAD_MS.most || misfits.has(leadMs)) return false;
    yield;
    misfits.set(leadMs, misfitAt(leadMs));
    if (misfits.get(leadMs)! < misfits.get(bestMs)!) bestMs = leadMs;
    return bestMs === leadMs;
  }
  yield* isBetter(bestMs);
  for (const stepMs of LEAD_MS.steps)
    while ((yield* isBetter(bestMs + stepMs)) || (yield* isBetter(Math.max(0, bestMs - stepMs))));
  return bestMs;
}
