import type { Clock } from '../base/clock.ts';
import { perChannelList, type Channel } from '../channels/channel.ts';
import type { Frame } from '../sources/source.ts';
import { watchBeat } from './beat.ts';
import type { Requester } from './client.ts';
import type { LinkCounts } from './counts.ts';
import { rateLeaders } from './frame.ts';
import { createFrameReader, frameBodyOf, isWriteReply, type FrameBody } from './frameReader.ts';
import type { Message } from './lines.ts';
import { createWriteGuard } from './writeGuard.ts';

/** So that a run of writes is followed by one request, not one each. */
const WRITES_OVER_MS = 100;
/** Over Bluetooth, frames are lost while a list is sent. Asking in vain therefore stops for a while. */
const MOST_ASKS_IN_VAIN = 3;
const ASK_AGAIN_AFTER_MS = 30_000;
const LONGEST_BACKLOG = 3000;
/** Each costs a few seconds of CAN values, so a logger that stumbles by itself is soon no longer believed. */
const MOST_BEAT_SIGNS_IN_VAIN = 10;

const isListWrite = ({ name }: Message) => name === 'setCanChanCfg' || name === 'setObd2Cfg';
/** Over Bluetooth, a write wipes the samples that were waiting, and leaves only their masks. */
const isWiped = ({ meta, d }: FrameBody) => meta !== 0 && Array.isArray(d) && d.every((entry) => entry === 0);

interface Needs extends Requester {
  clock: Clock;
  counts: LinkCounts;
  hasGps: boolean;
  onFrame(frame: Frame): void;
}

/**
 * The logger changes its channels without notice. At each sign of that, this asks for the list and keeps frames back
 * until it comes. If the list is the same, no frame is lost.
 */
export function createChannelListKeeper(needs: Needs) {
  const { request, clock, counts } = needs;
  const guard = createWriteGuard(needs);
  const reader = createFrameReader(passOn, counts);
  const leadersOf = perChannelList(rateLeaders);
  const outOfStep: Frame[] = [];
  let askedAbout: readonly Channel[] | undefined;
  let backlog: FrameBody[] | undefined;
  let lastTick = NaN;
  let asksMs: number[] = [];
  let askAtMs = Infinity;
  /** Since the backlog began. Another client's write may have been to anything. */
  let hasListBeenWritten = false;
  let beat: ReturnType<typeof watchBeat> | undefined;
  let beatSigns = 0;

  // Once channels have shifted along, those of one rate no longer come together. That is asked about once for a list.
  function passOn(frame: Frame) {
    const { channels, values } = frame;
    if (beat?.take(frame) && ++beatSigns <= MOST_BEAT_SIGNS_IN_VAIN) {
      guard.doubtTheBus();
      askAfterAnothersWrite();
    }
    const isWithLeader = (leader: number, index: number) =>
      Number.isNaN(values[leader]) === Number.isNaN(values[index]);
    if (outOfStep.length === 0 && (askedAbout === channels || leadersOf(channels).every(isWithLeader)))
      return guard.take(frame);
    askedAbout = channels;
    if (outOfStep.push(frame) === 1) ask();
  }

  function endBacklog(fate: 'read' | 'drop') {
    const [decoded, waiting] = [outOfStep.splice(0), backlog ?? []];
    backlog = undefined;
    askAtMs = Infinity;
    if (hasListBeenWritten) guard.doubtTheBus();
    hasListBeenWritten = false;
    if (fate === 'drop') {
      counts.unmatchedFrames += decoded.length + waiting.length;
    } else {
      decoded.forEach(guard.take);
      waiting.forEach(reader.takeFrame);
    }
  }

  function takeList(meta: unknown) {
    if (!reader.takeList(meta)) {
      guard.confirmList();
      return endBacklog('read');
    }
    [asksMs, beatSigns] = [[], 0];
    // Even the logger's own list has to be borne out by its frames.
    reader.suspectChange();
    endBacklog('drop');
  }

  function ask() {
    backlog ??= [];
    askAtMs = Infinity;
    request('getMeta').catch(() => {
      reader.suspectChange();
      endBacklog('read');
    });
  }

  // The next frames make the request, since a phone may stop timers in the background.
  function askAfterWrites(reply: Message) {
    hasListBeenWritten ||= isListWrite(reply);
    lastTick = NaN;
    beat?.startAgain();
    backlog ??= [];
    askAtMs = clock.monotonicMs() + WRITES_OVER_MS;
  }

  function askAfterAnothersWrite() {
    hasListBeenWritten = true;
    ask();
  }

  function askUnlessInVain() {
    const nowMs = clock.monotonicMs();
    asksMs = asksMs.filter((askMs) => nowMs - askMs < ASK_AGAIN_AFTER_MS);
    if (asksMs.length >= MOST_ASKS_IN_VAIN) return;
    asksMs.push(nowMs);
    ask();
  }

  function takeFrame(body: FrameBody) {
    const tick = typeof body.t === 'number' ? body.t : NaN;
    if (Array.isArray(body.meta)) takeList(body.meta);
    else if (backlog && clock.monotonicMs() >= askAtMs) ask();
    else if (!backlog && (tick < lastTick || isWiped(body))) askAfterAnothersWrite();
    lastTick = tick;

    if (backlog) {
      if (backlog.length < LONGEST_BACKLOG) backlog.push(body);
      else counts.unmatchedFrames++;
      return;
    }
    const fit = reader.takeFrame(body);
    if (fit === 'fallShort') ask();
    if (fit === 'unmatched') askUnlessInVain();
  }

  return {
    take(message: Message) {
      const frame = frameBodyOf(message);
      if (frame) takeFrame(frame);
      else if (message.name === 'meta') takeList(message.body);
      else if (isWriteReply(message)) askAfterWrites(message);
    },
    /** Before each start of the stream. Frames that come ahead of a new list are dropped. */
    async start() {
      backlog ??= [];
      await request('getMeta');
    },
    /** For a link on which `t` counts frames, and so does not restart at a write. */
    followTheBeat: () => void (beat = watchBeat()),
    isHoldingFrames: () => Boolean(backlog?.length),
  };
}
