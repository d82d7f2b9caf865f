import { chunk } from 'es-toolkit';
import { COLUMNS, type Gauge } from './screens.ts';

/** By how many share four cells. None leaves a hole, in four columns or in two. */
const SPANS = [[], [4], [2, 2], [1, 1, 2], [1, 1, 1, 1]];

/** Rows of four. The last row's gauges widen to fill it. */
export const inRows = (gauges: Gauge[]): Gauge[] =>
  chunk(gauges, COLUMNS).flatMap((row) => row.map((gauge, index) => ({ ...gauge, span: SPANS[row.length][index] })));

/** A screen of equals. Up to four go two by two, where a single row would make them tall and thin. */
export const inGrid = (gauges: Gauge[]) =>
  gauges.length > COLUMNS ? inRows(gauges) : chunk(gauges, 2).flatMap(inRows);

/** One or two tall gauges on the left, four small ones beside them, and the rest below. */
export function besideTall(tall: Gauge[], small: Gauge[]): Gauge[] {
  if (tall.length === 0 || small.length < 2) return inGrid([...tall, ...small]);
  return [...tall.map((gauge) => ({ ...gauge, span: 2 / tall.length, rows: 2 })), ...inRows(small)];
}
