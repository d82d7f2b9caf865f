import { median, range } from 'es-toolkit';
import { concat } from '../channels/blocks.ts';
import type { Trace } from '../channels/sample.ts';
import type { Range } from '../channels/scale.ts';

/** A line through points whose `x` never falls. A `y` of NaN breaks it. */
export interface Series {
  x: Float64Array;
  y: Float64Array;
}

const SHORTEST_GAP_MS = 1500;
const GAP_PERIODS = 2.5;

export const seriesOf = (x: readonly number[], y: readonly number[]): Series => ({
  x: Float64Array.from(x),
  y: Float64Array.from(y),
});

/** How many of the sorted values lie below this one, where that is known to be from `low` to `high`. */
export function countBelow(sorted: Float64Array, value: number, low = 0, high = sorted.length): number {
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (sorted[middle] < value) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** NaN in a gap and beyond the ends. A caller that already knows `next` saves the search. */
export function valueAt({ x, y }: Series, at: number, next = countBelow(x, at)): number {
  if (x[next] === at) return y[next];
  if (next === 0 || next === x.length) return NaN;
  return y[next - 1] + ((y[next] - y[next - 1]) * (at - x[next - 1])) / (x[next] - x[next - 1]);
}

/** The part within the range, with a point at each end of it. */
export function cut(series: Series, { from, to }: Range): Series {
  const first = countBelow(series.x, from);
  const end = Math.max(first, countBelow(series.x, to));
  function between(start: number, all: Float64Array, finish: number) {
    const part = new Float64Array(end - first + 2);
    part[0] = start;
    part.set(all.subarray(first, end), 1);
    part[part.length - 1] = finish;
    return part;
  }
  return { x: between(from, series.x, to), y: between(valueAt(series, from), series.y, valueAt(series, to)) };
}

/** The series, with `detail` in place of the part that it covers. */
export function spliced(series: Series, detail: Series): Series {
  if (detail.x.length === 0) return series;
  const [first, end] = [detail.x[0], detail.x[detail.x.length - 1]].map((at) => countBelow(series.x, at));
  const along = (axis: keyof Series) =>
    concat([series[axis].subarray(0, first), detail[axis], series[axis].subarray(end)]);
  return { x: along('x'), y: along('y') };
}

/** The lowest and highest value. With none, `from` is above `to`. */
export function extentOf(...lists: ArrayLike<number>[]): Range {
  let from = Infinity;
  let to = -Infinity;
  for (const values of lists) {
    for (let index = 0; index < values.length; index++) {
      if (values[index] < from) from = values[index];
      if (values[index] > to) to = values[index];
    }
  }
  return { from, to };
}

/** The usual distance between neighbours, from a hundred of them. */
export function usualStep(sorted: Float64Array): number {
  const ends = range(1, sorted.length, Math.ceil(sorted.length / 100) || 1);
  return median(ends.map((index) => sorted[index] - sorted[index - 1]));
}

/** A longer silence than this is a gap. */
export const longestStepOf = (tMs: Float64Array) => Math.max(SHORTEST_GAP_MS, GAP_PERIODS * usualStep(tMs) || 0);

/** A trace against time, broken wherever the channel fell silent. */
export function brokenAtGaps({ tMs, values }: Pick<Trace, 'tMs' | 'values'>): Series {
  const longestStepMs = longestStepOf(tMs);
  const starts = [0];
  for (let index = 1; index < tMs.length; index++) if (tMs[index] - tMs[index - 1] > longestStepMs) starts.push(index);
  const x = new Float64Array(tMs.length + starts.length - 1);
  const y = new Float64Array(x.length).fill(NaN);
  starts.forEach((start, breaks) => {
    x.set(tMs.subarray(start, starts[breaks + 1]), start + breaks);
    y.set(values.subarray(start, starts[breaks + 1]), start + breaks);
    if (breaks > 0) x[start + breaks - 1] = (tMs[start - 1] + tMs[start]) / 2;
  });
  return { x, y };
}

function extremeOf({ x, y }: Series, sign: 1 | -1) {
  let best = 0;
  for (let index = 1; index < y.length; index++) {
    if (Number.isNaN(y[best]) || sign * y[index] > sign * y[best]) best = index;
  }
  return { index: best, x: x[best], y: y[best] };
}

export const highestOf = (series: Series) => extremeOf(series, 1);
export const lowestOf = (series: Series) => extremeOf(series, -1);
