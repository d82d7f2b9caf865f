import { isRealDate } from '../../base/dates.ts';
import { UserError } from '../../base/errors.ts';
import { indexOfMeaning } from '../../channels/meanings.ts';
import type { SampleBlock } from '../../channels/sample.ts';
import { noteSkipped, type LogNotes, type Rows } from '../format.ts';
import { LONGEST_PAUSE_MS, UNKNOWN_PAUSE_MS } from '../limits.ts';

/** A step back of up to this much is a clock being nudged. The row keeps its place and takes the last time. */
const JITTER_MS = 1000;
/** A first or last row this far from all the others has lost or gained a digit. */
const STRAY_AT_EDGE_MS = 3_600_000;
const MOST_RESTARTS = 1000;
export const OUT_OF_ORDER = 'Its rows are not in time order. Sort them by time, oldest first.';

/** Puts rows on a clock of whole milliseconds that starts at zero and never steps back. */
export async function* onOneClock(source: AsyncIterable<Rows>, notes: LogNotes): AsyncIterable<SampleBlock> {
  const timeline = new Timeline(notes);
  let held: Rows | undefined;
  for await (const rows of source) {
    if (held) yield* timeline.place(held, rows.tMs[0]);
    held = rows;
  }
  if (held) yield* timeline.place(held, NaN);
}

/** One row whose time fits neither neighbour, while they fit each other. NaN stands for no neighbour. */
function isStray(beforeMs: number, ownMs: number, afterMs: number) {
  if (Number.isNaN(beforeMs)) return Math.abs(afterMs - ownMs) > STRAY_AT_EDGE_MS;
  if (Number.isNaN(afterMs)) return ownMs < beforeMs - JITTER_MS || ownMs - beforeMs > STRAY_AT_EDGE_MS;
  return afterMs >= beforeMs && (ownMs < beforeMs - JITTER_MS || ownMs > afterMs + JITTER_MS);
}

class Timeline {
  private notes: LogNotes;
  private lastOwnMs = NaN;
  private lastMs = 0;
  private shiftMs = 0;
  private steps = 0;
  private stepsBack = 0;
  private endedUtcMs = NaN;

  constructor(notes: LogNotes) {
    this.notes = notes;
  }

  /** `nextMs` is the time of the row that follows these. Gives no block if every row was a stray. */
  place(rows: Rows, nextMs: number): SampleBlock[] {
    const tMs = this.timesOf(rows, nextMs);
    this.endedUtcMs = utcAt(rows, tMs.length - 1);
    this.steps += tMs.length;
    if (this.stepsBack > 1 + this.steps / 3 || this.notes.restarts.length > MOST_RESTARTS) {
      throw new UserError(OUT_OF_ORDER);
    }
    const hasStrays = tMs.includes(NaN);
    const kept = (values: Float64Array) => (hasStrays ? values.filter((_, row) => !Number.isNaN(tMs[row])) : values);
    const block = { channels: rows.channels, tMs: kept(tMs), columns: rows.columns.map(kept) };
    return block.tMs.length > 0 ? [block] : [];
  }

  /** NaN for a stray. */
  private timesOf(rows: Rows, nextMs: number) {
    const tMs = rows.tMs.slice();
    for (let row = 0, count = tMs.length; row < count; row++) {
      const ownMs = tMs[row];
      const stepMs = ownMs - this.lastOwnMs;
      if ((stepMs >= 0 && stepMs <= JITTER_MS) || this.followJump(rows, row, tMs[row + 1] ?? nextMs)) {
        const atMs = Math.round(ownMs + this.shiftMs);
        this.lastOwnMs = ownMs;
        tMs[row] = atMs > this.lastMs ? (this.lastMs = atMs) : this.lastMs;
      } else {
        tMs[row] = NaN;
      }
    }
    return tMs;
  }

  /** Tells whether the row is kept. */
  private followJump(rows: Rows, row: number, afterMs: number) {
    const { notes, lastOwnMs, lastMs } = this;
    const ownMs = rows.tMs[row];
    if (isStray(lastOwnMs, ownMs, afterMs)) {
      noteSkipped(notes, rows.lineNumbers[row], 'its time does not fit the rows around it');
      return false;
    }
    const stepMs = ownMs - lastOwnMs;
    if (stepMs < 0) this.stepsBack++;
    if (Number.isNaN(stepMs)) {
      notes.originMs = ownMs;
      this.shiftMs = -ownMs;
    } else if (stepMs < -JITTER_MS || stepMs > LONGEST_PAUSE_MS) {
      const toMs = lastMs + pauseBetween(row > 0 ? utcAt(rows, row - 1) : this.endedUtcMs, utcAt(rows, row));
      notes.restarts.push({ fromMs: lastMs, toMs, cause: 'loggerRestart' });
      this.shiftMs = toMs - ownMs;
    }
    return true;
  }
}

const utcAt = ({ channels, columns }: Rows, row: number) => columns[indexOfMeaning(channels, 'utc')]?.[row] ?? NaN;

/** The time that a logger was off, by the dates on either side where they make sense. */
export function pauseBetween(stoppedUtcMs: number, resumedUtcMs: number): number {
  const pauseMs = Math.round(resumedUtcMs - stoppedUtcMs);
  const makesSense = isRealDate(stoppedUtcMs) && pauseMs > -JITTER_MS && pauseMs <= LONGEST_PAUSE_MS;
  return makesSense ? Math.max(1, pauseMs) : UNKNOWN_PAUSE_MS;
}
