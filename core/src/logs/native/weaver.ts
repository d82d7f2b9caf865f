import { UserError } from '../../base/errors.ts';
import { POWERS_OF_TEN } from '../../sessions/packing/seriesCodec.ts';
import type { Rows } from '../format.ts';
import { MOST_HELD_SAMPLES } from '../limits.ts';
import { RowBuffer } from '../reading/rowBuffer.ts';
import type { Run, Stream } from './reader.ts';
import type { Survey } from './survey.ts';

const WINDOW_MS = 4096;

/** A column's samples that are in no row yet. The first run has been used up to `used`. */
interface Waiting {
  runs: Run[];
  used: number;
  scale: number;
}

/** Makes rows of runs: one for each millisecond in which any channel has a value, rounded to its precision. */
export class Weaver {
  private rows: RowBuffer;
  private waiting: Waiting[];
  private columnOf = new Map<Stream, number>();
  private held = 0;
  /** For each millisecond of the window, its row there. */
  private rowAt = new Int32Array(WINDOW_MS);
  private rowsMs = new Float64Array(WINDOW_MS);

  constructor(columns: Survey['columns']) {
    this.rows = new RowBuffer(columns);
    this.waiting = columns.map(({ precision }) => ({ runs: [], used: 0, scale: POWERS_OF_TEN[precision] }));
  }

  add(batch: readonly Run[]) {
    if (this.held > MOST_HELD_SAMPLES) throw new UserError('Its samples are too far out of time order.');
    for (const run of batch) {
      if (!this.columnOf.has(run.stream)) this.columnOf.set(run.stream, this.columnOf.size);
      this.waiting[this.columnOf.get(run.stream)!].runs.push(run);
      this.held += run.tMs.length;
    }
  }

  /** The blocks that fill up with the rows before this time, and nothing after each short step. */
  *weaveBefore(beforeMs: number): Iterable<Rows | undefined> {
    const { rows, rowsMs } = this;
    for (let fromMs; (fromMs = this.earliestMs()) < beforeMs;) {
      const toMs = Math.min(fromMs + WINDOW_MS, beforeMs);
      const count = this.findRows(fromMs, toMs);
      let row = 0;
      do {
        const end = Math.min(count, row + rows.capacity - rows.count);
        this.waiting.forEach((waiting, column) =>
          this.fill(waiting, column * rows.capacity + rows.count - row, fromMs, end < count ? rowsMs[end] : toMs),
        );
        for (; row < end; row++) rows.keep(rowsMs[row], 0);
        yield rows.takeFull().at(0);
      } while (row < count);
    }
  }

  takeRest() {
    return this.rows.takeRest();
  }

  private earliestMs() {
    return Math.min(...this.waiting.map(({ runs, used }) => (runs.length > 0 ? runs[0].tMs[used] : Infinity)));
  }

  private findRows(fromMs: number, toMs: number) {
    const { rowAt, rowsMs } = this;
    rowAt.fill(0);
    for (const { runs, used } of this.waiting) {
      for (let run = 0; run < runs.length && runs[run].tMs[0] < toMs; run++) {
        const { tMs, values } = runs[run];
        for (let index = run === 0 ? used : 0; index < tMs.length && tMs[index] < toMs; index++) {
          if (values[index] * 0 === 0) rowAt[(tMs[index] - fromMs) | 0] = 1;
        }
      }
    }
    let count = 0;
    for (let ms = rowAt.indexOf(1); ms >= 0 && ms < WINDOW_MS; ms++) {
      if (rowAt[ms] === 0) continue;
      rowsMs[count] = fromMs + ms;
      rowAt[ms] = count++;
    }
    return count;
  }

  private fill(waiting: Waiting, firstCell: number, fromMs: number, toMs: number) {
    const { rowAt } = this;
    const { cells } = this.rows;
    const { runs, scale } = waiting;
    while (runs.length > 0) {
      const { tMs, values } = runs[0];
      let index = waiting.used;
      for (; index < tMs.length && tMs[index] < toMs; index++) {
        const value = Math.floor(values[index] * scale + 0.5) / scale;
        if (value * 0 === 0) cells[firstCell + rowAt[(tMs[index] - fromMs) | 0]] = value;
      }
      waiting.used = index < tMs.length ? index : 0;
      if (index < tMs.length) return;
      this.held -= runs.shift()!.tMs.length;
    }
  }
}
