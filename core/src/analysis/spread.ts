import { sum } from 'es-toolkit';
import { roundStep } from '../channels/scale.ts';
import { extentOf, type Series } from './series.ts';

const MOST_BINS = 24;

/** A value lasts until the next one. The last before a gap lasts as long as the one before it did. */
function forEachHeld({ x, y }: Series, visit: (value: number, heldMs: number) => void) {
  let heldMs = 1;
  for (let index = 0; index < x.length; index++) {
    if (Number.isNaN(y[index])) continue;
    if (index + 1 < x.length && !Number.isNaN(y[index + 1])) heldMs = x[index + 1] - x[index];
    visit(y[index], heldMs);
  }
}

/** Takes a series against time in pieces. The mean is weighted by time. No figure is finite where there are no values. */
export function createSummary() {
  let [min, max, area, totalMs] = [Infinity, -Infinity, 0, 0];
  function note(value: number, heldMs: number) {
    if (value < min) min = value;
    if (value > max) max = value;
    area += value * heldMs;
    totalMs += heldMs;
  }
  return { add: (piece: Series) => forEachHeld(piece, note), figures: () => ({ min, mean: area / totalMs, max }) };
}

export function summaryOf(series: Series) {
  const summary = createSummary();
  summary.add(series);
  return summary.figures();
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
  const binSize = roundStep(Math.max(resolution, (extent.to - extent.from) / MOST_BINS));
  // 0.3 / 0.1 falls a hair short of 3.
  const binOf = (value: number) => Math.floor(value / binSize + 1e-9);
  const first = binOf(extent.from);
  const shares = all.map((series) => {
    const spentMs = new Array<number>(binOf(extent.to) - first + 1).fill(0);
    forEachHeld(series, (value, heldMs) => (spentMs[binOf(value) - first] += heldMs));
    const totalMs = sum(spentMs) || 1;
    return spentMs.map((ms) => ms / totalMs);
  });
  return { from: first * binSize, binSize, shares };
}
