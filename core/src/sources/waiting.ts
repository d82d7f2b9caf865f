import { perChannelList, type Channel } from '../channels/channel.ts';
import { STALE_AFTER_MS } from '../channels/readings.ts';
import type { Frame } from './source.ts';

/** No frame waits longer for another source. */
export const LONGEST_WAIT_MS = 1000;
/** A source's next frame may be measured this much sooner than its rate says. */
const UNEVEN_MS = 50;

type Expected =
  | { kind: 'nothing' }
  | { kind: 'after'; clearMs: number }
  /** With no clock, its next frame will be placed `lagMs` before it comes. */
  | { kind: 'lagging'; lagMs: number; heardMs: number };

const NOTHING: Expected = { kind: 'nothing' };

function periodOf(channels: readonly Channel[]) {
  const fastestHz = Math.max(0, ...channels.map(({ rateHz }) => rateHz));
  return fastestHz > 0 ? 1000 / fastestHz : 0;
}

/** Tells how far the merge may go without passing a frame that is still on its way. `awakeMs` times the waits. */
export function createWaiting(sourceCount: number) {
  const sources = Array.from({ length: sourceCount }, () => ({
    expected: NOTHING,
    lastMs: -Infinity,
    periodOf: perChannelList(periodOf),
  }));
  const recent: { tMs: number; heardMs: number }[] = [];
  let overdueMs = -Infinity;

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
      const stepMs = Math.min(source.periodOf(channels), tMs - source.lastMs);
      source.expected = { kind: 'after', clearMs: tMs + Math.max(0, stepMs - UNEVEN_MS) };
    }
    source.lastMs = tMs;
  }

  return {
    /** Notes when the source's next frame is due. */
    expect,

    /** The same, for a frame that may have to wait. */
    heard(rank: number, frame: Frame, tMs: number, awakeMs: number) {
      expect(rank, frame, tMs, awakeMs);
      recent.push({ tMs, heardMs: awakeMs });
    },

    /** The source is not waited for until it is heard again. */
    giveUpOn(rank: number) {
      sources[rank].expected = NOTHING;
    },

    /** Gives up on each source that is behind a frame that has waited for long enough. */
    giveUpOnLate(presentMs: number, awakeMs: number) {
      for (; recent.length > 0 && awakeMs - recent[0].heardMs >= LONGEST_WAIT_MS; recent.shift()) {
        overdueMs = Math.max(overdueMs, recent[0].tMs);
      }
      for (const source of sources) {
        if (clearOf(source, presentMs, awakeMs) < overdueMs) source.expected = NOTHING;
      }
    },

    clearMs: (presentMs: number, awakeMs: number) =>
      Math.min(...sources.map((source) => clearOf(source, presentMs, awakeMs))),
  };
}
