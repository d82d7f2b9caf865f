import { UserError } from '../../base/errors.ts';
import { indexOfRole } from '../../channels/roles.ts';
import type { SampleBlock } from '../../channels/sample.ts';
import { noteSkipped, type LogNotes, type Rows } from '../format.ts';
import { LONGEST_PAUSE_MS, UNKNOWN_PAUSE_MS } from '../limits.ts';
import { isRealDate } from './moments.ts';

/** A step back of up to this much is a clock being nudged. The row keeps its place and takes the last time. */
const JITTER_MS = 1000;
/** A first or last row this far from all the others has lost or gained a digit. */
const STRAY_AT_EDGE_MS = 3_600_000;
const MOST_RESTARTS = 1000;

/** Puts rows on a clock of whole milliseconds that starts at zero and never steps back. */
export async function* onOneClock(source: AsyncIterable<Rows>, notes: LogNotes): AsyncIterable<SampleBlock> {
  const place = createTimeline(notes);
  let held: Rows | undefined;
  for await (const rows of source) {
    if (held) yield* place(held, rows.tMs[0]);
    held = rows;
  }
  if (held) yield* place(held, NaN);
}

/** One row whose time fits neither neighbour, while they fit each other. NaN stands for no neighbour. */
function isStray(beforeMs: number, ownMs: number, afterMs: number) {
  if (Number.isNaN(beforeMs)) return Math.abs(afterMs - ownMs) > STRAY_AT_EDGE_MS;
  if (Number.isNaN(afterMs)) return ownMs < beforeMs - JITTER_MS || ownMs - beforeMs > STRAY_AT_EDGE_MS;
  return afterMs >= beforeMs && (ownMs < beforeMs - JITTER_MS || ownMs > afterMs + JITTER_MS);
}

function createTimeline(notes: LogNotes) {
  let lastOwnMs = NaN;
  let lastUtcMs = NaN;
  let lastMs = 0;
  let shiftMs = 0;
  let [steps, stepsBack] = [0, 0];

  return function* place({ channels, columns, tMs: ownMs, lineNumbers }: Rows, nextMs: number) {
    const utcMs = columns[indexOfRole(channels, 'utc')];
    const tMs = new Float64Array(ownMs.length);
    let strays = 0;
    for (let row = 0, count = ownMs.length; row < count; row++) {
      const stepMs = ownMs[row] - lastOwnMs;
      if (!(stepMs >= 0 && stepMs <= JITTER_MS)) {
        if (isStray(lastOwnMs, ownMs[row], ownMs[row + 1] ?? nextMs)) {
          noteSkipped(notes, lineNumbers[row], 'its time does not fit the rows around it');
          tMs[row] = NaN;
          strays++;
          continue;
        }
        if (stepMs < 0) stepsBack++;
        if (Number.isNaN(stepMs)) {
          notes.originMs = ownMs[row];
          shiftMs = -ownMs[row];
        } else if (stepMs < -JITTER_MS || stepMs > LONGEST_PAUSE_MS) {
          const toMs = lastMs + pauseBetween(utcMs?.[row - 1] ?? lastUtcMs, utcMs?.[row] ?? NaN);
          notes.restarts.push({ fromMs: lastMs, toMs, cause: 'loggerRestart' });
          shiftMs = toMs - ownMs[row];
        }
      }
      lastOwnMs = ownMs[row];
      const atMs = Math.round(lastOwnMs + shiftMs);
      if (atMs > lastMs) lastMs = atMs;
      tMs[row] = lastMs;
    }
    lastUtcMs = utcMs?.[utcMs.length - 1] ?? NaN;
    steps += tMs.length;
    if (stepsBack > 1 + steps / 3 || notes.restarts.length > MOST_RESTARTS) {
      throw new UserError('Its rows are not in time order. Sort them by time, oldest first.');
    }
    const kept = (values: Float64Array) => (strays ? values.filter((_, row) => !Number.isNaN(tMs[row])) : values);
    if (strays < tMs.length) yield { channels, tMs: kept(tMs), columns: columns.map(kept) };
  };
}

/** The time that a logger was off, by the dates on either side where they make sense. */
export function pauseBetween(stoppedUtcMs: number, resumedUtcMs: number): number {
  const pauseMs = Math.round(resumedUtcMs - stoppedUtcMs);
  const makesSense = isRealDate(stoppedUtcMs) && pauseMs > -JITTER_MS && pauseMs <= LONGEST_PAUSE_MS;
  return makesSense ? Math.max(1, pauseMs) : UNKNOWN_PAUSE_MS;
}
