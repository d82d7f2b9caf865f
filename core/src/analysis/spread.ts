import { sum } from 'es-toolkit';
import { roundStep, sizeOf, type Range } from '../channels/scale.ts';
import { extentOf, usualStep, type Series } from './series.ts';

const MOST_BINS = 24;

/** A value lasts until the next one. The last before a gap lasts as long as the one before it did, or the usual step. */
export function forEachHeld({ x, y }: Series, visit: (value: number, heldMs: number, atMs: number) => void) {
  let heldMs = usualStep(x) || 1;
  for (let index = 0; index < x.length; index++) {
    if (Number.isNaN(y[index])) continue;
    if (index + 1 < x.length && !Number.isNaN(y[index + 1])) heldMs = x[index + 1] - x[index];
    visit(y[index], heldMs, x[index]);
  }
}

/** Round bins that hold the extent, and are never finer than `resolution`. `from` is the lower edge of the first. */
export function binsFor(extent: Range, resolution: number, mostBins: number) {
  const binSize = roundStep(Math.max(resolution, sizeOf(extent) / mostBins));
  // 0.3 / 0.1 falls a hair short of 3.
  const stepsTo = (value: number) => Math.floor(value / binSize + 1e-9);
  const first = stepsTo(extent.from);
  const binOf = (value: number) => stepsTo(value) - first;
  return { from: first * binSize, binSize, count: binOf(extent.to) + 1, binOf };
}

export interface Histogram {
  /** The lower edge of the first bin. */
  from: number;
  binSize: number;
  /** For each series, the share of its time spent in each bin. */
  shares: number[][];
}

/** Several series against time, in the same round bins, which are never finer than `resolution`. */
export function histogramOf(all: readonly Series[], resolution: number): Histogram | undefined {
  const extent = extentOf(...all.map(({ y }) => y));
  if (extent.from > extent.to) return undefined;
  const { from, binSize, count, binOf } = binsFor(extent, resolution, MOST_BINS);
  const shares = all.map((series) => {
    const spentMs = new Array<number>(count).fill(0);
    forEachHeld(series, (value, heldMs) => (spentMs[binOf(value)] += heldMs));
    const totalMs = sum(spentMs) || 1;
    return spentMs.map((ms) => ms / totalMs);
  });
  return { from, binSize, shares };
}
