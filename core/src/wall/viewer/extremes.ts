export interface Extremes {
  min: number;
  max: number;
}

const PAGE = 120;

/** One channel's lowest and highest value in each step of time. What is older than `keptMs` is let go. */
export function createExtremes(stepMs: number, keptMs: number) {
  const pages = new Map<number, Float64Array>();
  const pagesKept = Math.ceil(keptMs / stepMs / PAGE) + 1;
  let newest = -Infinity;

  function open(index: number) {
    newest = Math.max(newest, index);
    pages.set(index, new Float64Array(2 * PAGE).fill(NaN));
    for (const held of pages.keys()) if (held <= newest - pagesKept) pages.delete(held);
    return pages.get(index);
  }

  return {
    stepMs,
    take(tMs: Float64Array, values: Float64Array) {
      for (let row = 0; row < tMs.length; row++) {
        const value = values[row];
        if (Number.isNaN(value)) continue;
        const step = Math.floor(tMs[row] / stepMs);
        const index = Math.floor(step / PAGE);
        const [page, at] = [pages.get(index) ?? open(index), 2 * (step - index * PAGE)];
        if (page && !(page[at] <= value)) page[at] = value;
        if (page && !(page[at + 1] >= value)) page[at + 1] = value;
      }
    },
    /** Of so many steps from this one. Null if they have no sample. */
    over(first: number, count: number): Extremes | null {
      let [min, max] = [Infinity, -Infinity];
      for (let step = first; step < first + count; step++) {
        const index = Math.floor(step / PAGE);
        const [page, at] = [pages.get(index), 2 * (step - index * PAGE)];
        if (page && page[at] < min) min = page[at];
        if (page && page[at + 1] > max) max = page[at + 1];
      }
      return min <= max ? { min, max } : null;
    },
  };
}
