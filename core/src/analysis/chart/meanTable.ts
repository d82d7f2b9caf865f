import { range } from 'es-toolkit';
import { extentOf, valueAt, type Series } from '../series.ts';
import { binsFor, forEachHeld } from '../spread.ts';

/** One lap's three channels, against time. */
export type Tabled = Record<'value' | 'across' | 'down', Series>;

interface Size {
  mostBins: number;
  /** No bin is finer. */
  resolution: number;
}

/** One channel's mean over two others, weighted by time, through all of these laps. Undefined where they never meet. */
export function meanTableOf(laps: readonly Tabled[], sizes: Record<'across' | 'down', Size>) {
  const [values, heldMs, acrossValues, downValues]: number[][] = [[], [], [], []];
  for (const lap of laps) {
    forEachHeld(lap.value, (value, ms, atMs) => {
      const [across, down] = [valueAt(lap.across, atMs), valueAt(lap.down, atMs)];
      if (Number.isNaN(across + down)) return;
      values.push(value);
      heldMs.push(ms);
      acrossValues.push(across);
      downValues.push(down);
    });
  }
  if (values.length === 0) return undefined;
  const across = binsFor(extentOf(acrossValues), sizes.across.resolution, sizes.across.mostBins);
  const down = binsFor(extentOf(downValues), sizes.down.resolution, sizes.down.mostBins);
  const sums = range(down.count).map(() => range(across.count).map(() => ({ area: 0, ms: 0 })));
  values.forEach((value, index) => {
    const sum = sums[down.binOf(downValues[index])][across.binOf(acrossValues[index])];
    sum.area += value * heldMs[index];
    sum.ms += heldMs[index];
  });
  /** By row. The mean is NaN where no time was spent. */
  const cells = sums.map((row) => row.map(({ area, ms }) => ({ mean: area / ms, ms })));
  return { across, down, cells };
}

export type MeanTable = NonNullable<ReturnType<typeof meanTableOf>>;
