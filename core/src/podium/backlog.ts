import type { Clock } from '../base/clock.ts';
import type { PodiumFrame } from './frames.ts';

const KEPT_MS = 10 * 60_000;

interface Kept extends PodiumFrame {
  addedMs: number;
  sentMs?: number;
  /** Given when the frame is first sent, and kept if it is sent again. */
  t?: number;
}

/** Frames that Podium has not yet confirmed, oldest first. */
export function createBacklog(clock: Clock) {
  const frames: Kept[] = [];
  let sentCount = 0;
  let nextT = 0;
  let channelList: string | undefined;

  function dropWhile(isDone: (frame: Kept) => boolean) {
    const firstKept = frames.findIndex((frame) => !isDone(frame));
    const dropped = frames.splice(0, firstKept < 0 ? frames.length : firstKept);
    sentCount = Math.max(0, sentCount - dropped.length);
  }

  /** Podium says 0 also when it holds nothing. A `t` from before the app restarted moves our count past it. */
  function confirm(lastT: number) {
    if (lastT <= 0) return;
    dropWhile(({ t = Infinity }) => t <= lastT);
    nextT = Math.max(nextT, lastT + 1);
  }

  const since = (thenMs?: number) => (thenMs === undefined ? 0 : clock.monotonicMs() - thenMs);

  return {
    confirm,
    confirmSentBefore: (agoMs: number) => dropWhile(({ sentMs }) => sentMs !== undefined && since(sentMs) >= agoMs),
    add(frame: PodiumFrame) {
      dropWhile(({ addedMs }) => since(addedMs) >= KEPT_MS);
      frames.push({ ...frame, addedMs: clock.monotonicMs() });
    },
    /** For a new link: whatever it does not confirm is sent again, after the channel list. */
    rewind() {
      for (const frame of frames) frame.sentMs = undefined;
      sentCount = 0;
      channelList = undefined;
    },
    /** The next frames as lines, which then count as sent. */
    takeLines(mostFrames: number): string[] {
      const taken = frames.slice(sentCount, sentCount + mostFrames);
      sentCount += taken.length;
      return taken.flatMap((frame) => {
        frame.t ??= nextT++;
        frame.sentMs = clock.monotonicMs();
        const line = `{"s":{"t":${frame.t},"d":${frame.data}}}`;
        return frame.channelList === channelList ? line : [(channelList = frame.channelList), line];
      });
    },
    /** How long the oldest frame has waited to be sent. */
    unsentMs: () => since(frames[sentCount]?.addedMs),
    /** How long ago the oldest unconfirmed frame was sent. */
    unconfirmedMs: () => since(frames[0]?.sentMs),
  };
}

export type Backlog = ReturnType<typeof createBacklog>;
