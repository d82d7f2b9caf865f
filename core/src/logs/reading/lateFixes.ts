import type { Rows } from '../format.ts';

/** A fix that is said to be older than this is stale, and stays in its row. */
const LATEST_MS = 5000;

type IsColumn = (name: string) => boolean;

const isLate = (seconds: number) => seconds >= 0.0005 && 1000 * seconds <= LATEST_MS;

interface Row {
  tMs: number;
  line: number;
  cells: number[];
}

const rowsOf = ({ tMs, lineNumbers, columns }: Rows): Row[] =>
  Array.from(tMs, (atMs, row) => ({ tMs: atMs, line: lineNumbers[row], cells: columns.map((column) => column[row]) }));

const blockOf = (rows: Row[], channels: Rows['channels']): Rows => ({
  channels,
  tMs: Float64Array.from(rows, ({ tMs }) => tMs),
  lineNumbers: Uint32Array.from(rows, ({ line }) => line),
  columns: channels.map((_, column) => Float64Array.from(rows, ({ cells }) => cells[column])),
});

/** Moves each fix back by its row's delay, in seconds, to the row of that moment or to a new one. */
export async function* withFixesOnTime(source: AsyncIterable<Rows>, isDelay: IsColumn, isOfFix: IsColumn) {
  /** The block before is held back, since a fix may belong in it. */
  let held: Rows | undefined;
  for await (const block of source) {
    const delay = block.channels.findIndex(({ name }) => isDelay(name));
    if (block.columns[delay]?.some(isLate)) {
      const fixColumns = block.channels.flatMap(({ name }, column) => (isOfFix(name) ? column : []));
      const rows = held ? rowsOf(held) : [];
      for (const row of rowsOf(block)) {
        rows.push(row);
        if (isLate(row.cells[delay])) moveFix(rows, row.tMs - 1000 * row.cells[delay], fixColumns);
      }
      const earlier = rows.splice(0, Math.max(0, rows.length - block.tMs.length));
      if (earlier.length > 0) yield blockOf(earlier, block.channels);
      held = blockOf(rows, block.channels);
    } else {
      if (held) yield held;
      held = block;
    }
  }
  if (held) yield held;
}

/** Takes it from the last row. One from before the first row is dropped. */
function moveFix(rows: Row[], toMs: number, fixColumns: number[]) {
  const from = rows[rows.length - 1];
  if (fixColumns.every((column) => Number.isNaN(from.cells[column]))) return;
  let at = rows.length - 1;
  while (at >= 0 && rows[at].tMs > toMs + 0.5) at--;
  const to = at >= 0 && rows[at].tMs > toMs - 0.5 ? rows[at] : { ...from, tMs: toMs, cells: from.cells.map(() => NaN) };
  if (to === from) return;
  if (at >= 0 && to !== rows[at]) rows.splice(at + 1, 0, to);
  for (const column of fixColumns) [to.cells[column], from.cells[column]] = [from.cells[column], NaN];
}
