import { noop } from 'es-toolkit';
import type { Clock } from '../base/clock.ts';
import type { Requester } from './client.ts';
import type { LinkCounts } from './counts.ts';
import type { Frame } from './frame.ts';
import { createFrameReader, frameBodyOf, FRAMES_TO_SEE_ALL, isWriteReply, type FrameBody } from './frameReader.ts';
import type { Message } from './lines.ts';

/** So that a run of writes is followed by one request, not one each. */
const WRITES_OVER_MS = 100;
/** Over Bluetooth, frames are lost while a list is sent. Asking in vain therefore stops for a while. */
const MOST_ASKS_IN_VAIN = 3;
const ASK_AGAIN_AFTER_MS = 30_000;
const LONGEST_BACKLOG = 3000;

interface Needs extends Requester {
  clock: Clock;
  counts: LinkCounts;
  onFrame(frame: Frame): void;
}

/**
 * The logger changes its channels without notice. At each sign of that, this asks for the list and keeps frames back
 * until it comes. If the list is the same, no frame is lost.
 */
export function createLayoutKeeper({ request, clock, counts, onFrame }: Needs) {
  const reader = createFrameReader(onFrame, counts);
  let backlog: FrameBody[] | undefined;
  let lastTick = -Infinity;
  let partialFrames = 0;
  let asksMs: number[] = [];
  let cancelAsk = noop;

  function endBacklog(fate: 'read' | 'drop') {
    const waiting = backlog ?? [];
    backlog = undefined;
    cancelAsk();
    if (fate === 'read') waiting.forEach(reader.takeFrame);
    else counts.unmatchedFrames += waiting.length;
  }

  function takeList(meta: unknown) {
    const hasChanged = reader.takeList(meta);
    if (hasChanged) asksMs = [];
    endBacklog(hasChanged ? 'drop' : 'read');
  }

  function askAfter(delayMs: number) {
    backlog ??= [];
    cancelAsk();
    cancelAsk = delayMs > 0 ? clock.after(delayMs, () => askAfter(0)) : noop;
    if (delayMs > 0) return;
    request('getMeta').catch(() => {
      reader.suspectChange();
      endBacklog('read');
    });
  }

  function askUnlessInVain() {
    const nowMs = clock.monotonicMs();
    asksMs = asksMs.filter((askMs) => nowMs - askMs < ASK_AGAIN_AFTER_MS);
    if (asksMs.length >= MOST_ASKS_IN_VAIN) return;
    asksMs.push(nowMs);
    askAfter(0);
  }

  function takeFrame(body: FrameBody) {
    const tick = Number(typeof body.t === 'number' && body.t);
    if (Array.isArray(body.meta)) takeList(body.meta);
    else if (tick < lastTick && !backlog) askUnlessInVain();
    lastTick = tick;

    if (backlog) {
      if (backlog.length < LONGEST_BACKLOG) backlog.push(body);
      else counts.unmatchedFrames++;
      return;
    }
    const fit = reader.takeFrame(body);
    partialFrames = fit === 'partial' ? partialFrames + 1 : 0;
    // When a channel is taken away every frame still fits, but none reaches the end of the list.
    if (fit === 'unmatched' || partialFrames === FRAMES_TO_SEE_ALL) askUnlessInVain();
  }

  return {
    take(message: Message) {
      const frame = frameBodyOf(message);
      if (frame) takeFrame(frame);
      else if (message.name === 'meta') takeList(message.body);
      else if (isWriteReply(message)) askAfter(WRITES_OVER_MS);
    },
    /** The first list. Frames that come before it are dropped. */
    async start() {
      backlog = [];
      await request('getMeta');
    },
    isWaiting: () => backlog !== undefined,
    stop: () => cancelAsk(),
  };
}
