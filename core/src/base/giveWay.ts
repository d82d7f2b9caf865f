import type { Clock } from './clock.ts';
import { throwIfCancelled, type Job } from './errors.ts';
import type { InputFile } from './files.ts';
import type { Steps } from './steps.ts';

/** Work gives way after this long, so that the dash and the link keep up. */
const LONGEST_TURN_MS = 10;
const SLICE_BYTES = 64 * 1024;

export interface Pacing extends Job {
  clock: Clock;
}

/** All jobs share each turn of the thread, and wait for the next in line. Any real wait ends a turn. */
interface Thread {
  turnStartMs?: number;
  waiting: (() => void)[];
}

const threads = new WeakMap<Clock, Thread>();

function joinTurn(clock: Clock) {
  const thread = threads.get(clock) ?? { waiting: [] };
  if (thread.turnStartMs === undefined) {
    threads.set(clock, thread);
    thread.turnStartMs = clock.monotonicMs();
    clock.inNextTurn(() => {
      thread.turnStartMs = undefined;
      // Whatever came in during the turn is still to run.
      if (thread.waiting.length > 0) clock.inNextTurn(() => resumeNext(clock, thread));
    });
  }
  return { waiting: thread.waiting, usedMs: clock.monotonicMs() - thread.turnStartMs };
}

/** For work that cannot wait, and so must ask. */
export const isTurnOver = (clock: Clock) => joinTurn(clock).usedMs > LONGEST_TURN_MS;

/** Unless other work has used up this turn too, whose end then calls it again. */
function resumeNext(clock: Clock, { turnStartMs, waiting }: Thread) {
  if (turnStartMs !== undefined && isTurnOver(clock)) return;
  joinTurn(clock);
  waiting.shift()?.();
}

const givingWayAfter =
  (longestMs: number) =>
  async ({ clock, signal, onProgress }: Pacing, fractionDone?: number) => {
    const { waiting, usedMs } = joinTurn(clock);
    if (usedMs > longestMs) await new Promise<void>((resume) => waiting.push(resume));
    throwIfCancelled(signal);
    if (fractionDone !== undefined) onProgress?.(fractionDone);
  };

/** Long work awaits this often. It lets all else run once the turn is over, shows progress and throws on Cancel. */
export const giveWay = givingWayAfter(LONGEST_TURN_MS);

/** The same, before a step that needs most of a turn to itself. */
export const awaitFreshTurn = givingWayAfter(1);

/** Without `pacing`, as in a command, nothing is given way to. */
export async function inSteps<Result>(steps: Steps<Result>, pacing: Pacing | undefined): Promise<Result> {
  for (;;) {
    if (pacing && (isTurnOver(pacing.clock) || pacing.signal?.aborted)) await giveWay(pacing);
    const step = steps.next();
    if (step.done) return step.value;
  }
}

/** A stage of a job, whose own progress fills this much of the whole. */
export const stageOf = <Whole extends Job>(job: Whole, from: number, to: number): Whole => ({
  ...job,
  onProgress: (fraction: number) => job.onProgress?.(from + fraction * (to - from)),
});

/** Gives way before each item. */
export async function* paced<Item>(items: AsyncIterable<Item> | Iterable<Item>, pacing: Pacing) {
  for await (const item of items) {
    await giveWay(pacing);
    yield item;
  }
}

export function pacedFile(file: InputFile, pacing: Pacing, onBytes: (count: number) => void): InputFile {
  async function* slices() {
    for await (const piece of file.read()) {
      for (let at = 0; at < piece.length; at += SLICE_BYTES) yield piece.subarray(at, at + SLICE_BYTES);
      onBytes(piece.length);
    }
  }
  return { ...file, read: () => paced(slices(), pacing) };
}
