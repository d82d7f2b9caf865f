import { perChannelList, type Channel } from '../channels/channel.ts';
import { STALE_AFTER_MS } from '../channels/readings.ts';
import type { Frame, Source } from './source.ts';

/** No frame waits longer for another source, unless that says so. */
export const LONGEST_WAIT_MS = 1000;
/** A source's next frame may be measured this much sooner than its rate says. */
const UNEVEN_MS = 50;

type Expected =
  | { kind: 'nothing' }
  | { kind: 'after'; clearMs: number; dueMs: number }
  /** With no clock, its next frame will be placed `lagMs` before it comes. */
  | { kind: 'lagging'; lagMs: number; heardMs: number };

const NOTHING: Expected = { kind: 'nothing' };

function periodOf(channels: readonly Channel[]) {
  const fastestHz = Math.max(0, ...channels.map(({ rateHz }) => rateHz));
  return fastestHz > 0 ? 1000 / fastestHz : 0;
}

export interface Habits extends Pick<Source, 'awaitedMs'> {
  /** Its frames may wait for ever. */
  isExtra?: boolean;
}

/** Tells the latest moment of the frames that were heard at least this long ago. */
function createOverdue(afterMs: number) {
  const recent: { tMs: number; heardMs: number }[] = [];
  let overdueMs = -Infinity;
  return {
    note: (tMs: number, heardMs: number) => void recent.push({ tMs, heardMs }),
    asOf(awakeMs: number) {
      for (; recent.length > 0 && awakeMs - recent[0].heardMs >= afterMs; recent.shift()) {
        overdueMs = Math.max(overdueMs, recent[0].tMs);
      }
      return overdueMs;
    },
  };
}

/**
 * Tells how far the merge may go without passing a frame that is still on its way. `awakeMs` times the waits. Up to
 * `spareUntilMs`, nothing needs a source's frames.
 */
export function createWaiting(habits: readonly Habits[], spareUntilMs: (rank: number) => number) {
  const overdue = new Map(habits.map(({ awaitedMs = LONGEST_WAIT_MS }) => [awaitedMs, createOverdue(awaitedMs)]));
  const sources = habits.map(({ awaitedMs, isExtra }, rank) => ({
    rank,
    isExtra,
    isLate: awaitedMs !== undefined,
    overdue: overdue.get(awaitedMs ?? LONGEST_WAIT_MS)!,
    expected: NOTHING,
    lastMs: -Infinity,
    /** Its next frame comes after this, whether or not that is still waited for. */
    settledMs: Infinity,
    periodOf: perChannelList(periodOf),
  }));

  /** The source has nothing more to give up to this moment. */
  function clearOf({ expected, lastMs }: (typeof sources)[number], presentMs: number, awakeMs: number) {
    switch (expected.kind) {
      case 'nothing':
        return Infinity;
      case 'after':
        return expected.clearMs;
      case 'lagging':
        return awakeMs - expected.heardMs > STALE_AFTER_MS ? Infinity : Math.max(lastMs, presentMs - expected.lagMs);
    }
  }

  function expect(rank: number, { channels, clockMs, lagMs }: Frame, tMs: number, awakeMs: number) {
    const source = sources[rank];
    if (clockMs === undefined) {
      source.expected = lagMs ? { kind: 'lagging', lagMs, heardMs: awakeMs } : NOTHING;
    } else {
      const periodMs = source.periodOf(channels);
      const stepMs = Math.min(periodMs, tMs - source.lastMs);
      const dueMs = source.isLate || periodMs === 0 ? Infinity : awakeMs + periodMs;
      source.expected = { kind: 'after', clearMs: tMs + Math.max(0, stepMs - UNEVEN_MS), dueMs };
    }
    source.lastMs = tMs;
    source.settledMs = source.expected.kind === 'after' && !source.isExtra ? source.expected.clearMs : Infinity;
  }

  return {
    /** Notes when the source's next frame is due. */
    expect,

    /** The same, for a frame that may have to wait. */
    heard(rank: number, frame: Frame, tMs: number, awakeMs: number) {
      expect(rank, frame, tMs, awakeMs);
      if (!sources[rank].isExtra) overdue.forEach(({ note }) => note(tMs, awakeMs));
    },

    /** The source is not waited for until it is heard again. */
    giveUpOn(rank: number) {
      Object.assign(sources[rank], { expected: NOTHING, settledMs: Infinity });
    },

    /** Gives up on each source that has long been due, or is behind a frame that has waited for long enough. */
    giveUpOnLate(presentMs: number, awakeMs: number) {
      for (const source of sources) {
        const isSilent = source.expected.kind === 'after' && awakeMs - source.expected.dueMs > LONGEST_WAIT_MS;
        if (clearOf(source, presentMs, awakeMs) < source.overdue.asOf(awakeMs) || isSilent) source.expected = NOTHING;
      }
    },

    clearMs(presentMs: number, awakeMs: number) {
      let clearMs = Infinity;
      for (const source of sources) {
        const ownMs = clearOf(source, presentMs, awakeMs);
        clearMs = Math.min(clearMs, source.isLate ? Math.max(ownMs, spareUntilMs(source.rank)) : ownMs);
      }
      return clearMs;
    },

    /** Nothing waited for this source's frame of that moment. */
    wasSpare: (rank: number, tMs: number) => sources[rank].isLate && tMs <= spareUntilMs(rank),

    /** Not even a spare, or a link that has stalled, has more to give up to this moment. */
    settledMs: () => Math.min(...sources.map(({ settledMs }) => settledMs)),
  };
}
