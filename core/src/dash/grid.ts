import { partition, range, sum } from 'es-toolkit';
import type { Box } from '../base/boxes.ts';
import type { Gauge } from './screens.ts';

export interface Page {
  width: number;
  height: number;
  columns: number;
  gap: number;
}

/** A strip's height, as a share of a row's. */
export const STRIP_SHARE = 0.28;

export type Sized = Pick<Gauge, 'span' | 'rows'>;

function cellsOf(gauges: readonly Sized[], columns: number) {
  const taken = new Set<number>();
  return gauges.map((gauge) => {
    const isStrip = gauge.rows === 0;
    const span = isStrip ? columns : Math.min(gauge.span, columns);
    const rows = gauge.rows || 1;
    const covered = (first: number) =>
      range(rows).flatMap((row) => range(span).map((column) => first + row * columns + column));
    let first = 0;
    while ((first % columns) + span > columns || covered(first).some((cell) => taken.has(cell))) first++;
    for (const cell of covered(first)) taken.add(cell);
    return { row: Math.floor(first / columns), column: first % columns, span, rows, isStrip };
  });
}

type Cell = ReturnType<typeof cellsOf>[number];

function rowWeightsOf(cells: Cell[]) {
  const rowCount = Math.max(0, ...cells.map(({ row, rows }) => row + rows));
  return range(rowCount).map((at) => (cells.some(({ row, isStrip }) => isStrip && row === at) ? STRIP_SHARE : 1));
}

/** Where tracks of the given weights start and how long a run of them is, in whole pixels. */
function tracks(weights: number[], length: number, gap: number) {
  const unit = (length - gap * (weights.length - 1)) / sum(weights);
  const start = (index: number) => Math.round(sum(weights.slice(0, index)) * unit + index * gap);
  return (first: number, count: number) => [start(first), start(first + count) - start(first) - gap];
}

/** A box for each gauge. Each takes the first free place that fits it, and the rows share the page, so none scrolls. */
export function placeOnGrid(gauges: readonly Sized[], page: Page): Box[] {
  const cells = cellsOf(gauges, page.columns);
  return boxesOf(cells, rowWeightsOf(cells), page);
}

/** The same with no row or strip lower than `lowest`, so the last may lie below the page. */
export function placeForFingers(gauges: readonly Sized[], page: Page, lowest: number): Box[] {
  const cells = cellsOf(gauges, page.columns);
  const weights = rowWeightsOf(cells);
  const gaps = page.gap * (weights.length - 1);
  const [strips, rows] = partition(weights, (weight) => weight === STRIP_SHARE);
  const stripHeight = Math.max(lowest, ((page.height - gaps) * STRIP_SHARE) / sum(weights));
  const rowHeight = Math.max(lowest, (page.height - gaps - strips.length * stripHeight) / rows.length);
  const heights = weights.map((weight) => (weight === STRIP_SHARE ? stripHeight : rowHeight));
  return boxesOf(cells, heights, { ...page, height: sum(heights) + gaps });
}

function boxesOf(cells: Cell[], weights: number[], { width, height, columns, gap }: Page): Box[] {
  const across = tracks(Array<number>(columns).fill(1), width, gap);
  const down = tracks(weights, height, gap);
  return cells.map(({ row, column, span, rows }) => {
    const [[left, width], [top, height]] = [across(column, span), down(row, rows)];
    return { left, top, width, height };
  });
}
