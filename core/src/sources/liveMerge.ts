import type { Sample } from '../channels/sample.ts';
import type { Gap } from '../sessions/gaps.ts';
import { createMerge, type MergeOptions } from './merge.ts';
import { createSessionClock } from './sessionClock.ts';
import type { Frame } from './source.ts';
import { createWaiting, LONGEST_WAIT_MS, type Habits } from './waiting.ts';

const SHORTEST_GAP_MS = 1500;
/** A new clock's frames are kept back for this long, since the first may be the oldest of a burst. */
const JOINING_MS = 200;
/** A frame that has just missed its place is moved by this much at most. */
const MOST_MOVED_MS = 20;
/** A stall that is any longer is taken to have lost its frames. */
const LONGEST_UNSETTLED_MS = 5000;
/** After the app has been frozen, what each source sent meanwhile must get its turn before any is given up on. */
const LONGEST_COUNTED_PAUSE_MS = LONGEST_WAIT_MS / 2;

interface Options extends MergeOptions {
  /** What the session clock reads at `startedMs`. */
  originMs: number;
  startedMs: number;
  /** Just before the sample that ends a stretch in which no source gave any. */
  onGap(gap: Gap): void;
  habits?: readonly Habits[];
  /** Up to this moment, a better source does this one's work. Handing on a sample may move it on. */
  spareUntilMs?(rank: number): number;
  /** A frame that has to wait, as it arrives. It is handed on in its turn as well. */
  onEarly?(sample: Sample): void;
  /** A frame that the others have passed. It is not handed on. */
  onLate?(sample: Sample): void;
}

interface Joining {
  sinceMs: number;
  frames: { frame: Frame; tMs: number }[];
}

/** Merges frames as they arrive. It has no timer: each call gives `nowMs`, on the phone's monotonic clock. */
export function createLiveMerge({ originMs, startedMs, onSample, onGap, onEarly, onLate, ...options }: Options) {
  const { habits = options.sourceIds.map(() => ({})), spareUntilMs = () => -Infinity } = options;
  const sourceCount = options.sourceIds.length;
  const heardRanks = new Set<number>();
  const clock = createSessionClock(sourceCount, originMs, startedMs);
  const waiting = createWaiting(habits, spareUntilMs);
  const merge = createMerge({ ...options, onSample: handOn });
  const joining = new Map<number, Joining>();
  const framesTooLate = options.sourceIds.map(() => 0);
  let lastMs: number | undefined;
  let restartedMs = -Infinity;
  let calledMs = startedMs;
  let awakeMs = 0;

  function handOn(sample: Sample) {
    if (lastMs !== undefined && sample.tMs - lastMs > SHORTEST_GAP_MS) {
      onGap({ fromMs: lastMs, toMs: sample.tMs, cause: restartedMs > lastMs ? 'loggerRestart' : 'link' });
    }
    lastMs = sample.tMs;
    onSample(sample);
  }

  function passTime(nowMs: number) {
    awakeMs += Math.min(nowMs - calledMs, LONGEST_COUNTED_PAUSE_MS);
    calledMs = nowMs;
  }

  function add(rank: number, frame: Frame, ownMs: number) {
    const tMs = Math.max(ownMs, merge.earliestMs(rank));
    const isTooLate = frame.clockMs !== undefined && tMs - ownMs > MOST_MOVED_MS;
    const { channels, values } = frame;
    if (isTooLate) onLate?.(merge.widen(rank, { tMs: ownMs, channels, values }));
    else merge.add(rank, { tMs, channels, values });
    if (isTooLate && !waiting.wasSpare(rank, ownMs)) framesTooLate[rank]++;
    waiting.heard(rank, frame, isTooLate ? ownMs : tMs, awakeMs);
  }

  function join(rank: number, { frames }: Joining) {
    const shiftMs = clock.settle(rank);
    joining.delete(rank);
    for (const { frame, tMs } of frames) add(rank, frame, tMs + shiftMs);
  }

  function release(nowMs: number) {
    let joinsAtMs = Infinity;
    for (const [rank, joiner] of joining) {
      if (awakeMs - joiner.sinceMs >= JOINING_MS) join(rank, joiner);
      else joinsAtMs = Math.min(joinsAtMs, joiner.frames[0].tMs);
    }
    const presentMs = clock.presentMs(nowMs);
    waiting.giveUpOnLate(presentMs, awakeMs);
    let beforeMs: number | undefined;
    do {
      beforeMs = lastMs;
      merge.release(Math.min(joinsAtMs - 1, waiting.clearMs(presentMs, awakeMs)));
    } while (lastMs !== beforeMs);
  }

  return {
    take(rank: number, frame: Frame, nowMs: number) {
      const { tMs, restarted, isProvisional } = clock.place(rank, frame, nowMs);
      if (restarted) restartedMs = tMs;
      // With nothing to merge, a frame is neither queued nor copied.
      if (heardRanks.add(rank).size === 1) {
        waiting.expect(rank, frame, tMs, awakeMs);
        return merge.pass(rank, { tMs, channels: frame.channels, values: frame.values });
      }

      passTime(nowMs);
      if (isProvisional && !joining.has(rank)) joining.set(rank, { sinceMs: awakeMs, frames: [] });
      const joiner = joining.get(rank);
      if (joiner) joiner.frames.push({ frame, tMs });
      else add(rank, frame, tMs);
      release(nowMs);
      const early = onEarly && merge.latestWaiting(rank);
      if (early) onEarly(early);
    },

    linkDropped(rank: number) {
      clock.linkDropped(rank);
      waiting.giveUpOn(rank);
    },

    tick(nowMs: number) {
      passTime(nowMs);
      release(nowMs);
    },

    nameAfresh: merge.nameAfresh,
    settledMs: () => Math.max(waiting.settledMs(), (lastMs ?? originMs) - LONGEST_UNSETTLED_MS),

    /** Hands on everything that is waiting. */
    flush() {
      for (const [rank, joiner] of joining) join(rank, joiner);
      merge.release(Infinity);
    },

    /** What the session clock reads. It is never behind a sample that has been handed on. */
    sessionMs: (nowMs: number) => Math.max(clock.reachedMs(nowMs), lastMs ?? originMs),

    /** For each source, the frames left out because the others had gone past their time. */
    framesTooLate: framesTooLate as readonly number[],
  };
}

export type LiveMerge = ReturnType<typeof createLiveMerge>;
