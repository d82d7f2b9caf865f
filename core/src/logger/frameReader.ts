import { isEqual } from 'es-toolkit';
import type { Channel } from '../channels/channel.ts';
import type { Frame } from '../sources/source.ts';
import type { LinkCounts } from './counts.ts';
import { decodeDense, decodeSparse, parseChannelList, STREAM_HZ } from './frame.ts';
import type { Message } from './lines.ts';

/** Every channel is due at least once a second, and this many frames take longer than that. */
function framesToSeeAll(channels: readonly Channel[] = []) {
  const fastestHz = Math.max(0, ...channels.map(({ rateHz }) => rateHz));
  return 2 * Math.min(fastestHz || STREAM_HZ, STREAM_HZ);
}

export interface FrameBody {
  t?: unknown;
  meta?: unknown;
  d?: unknown;
}

export const frameBodyOf = ({ name, body }: Message) => (name === 's' && body ? (body as FrameBody) : undefined);

/** The reply to a command after which the logger may have other channels. */
export const isWriteReply = ({ name }: Message) => /^(set(?!Telemetry|LogfileLevel)|runScript)/.test(name);

function decode({ meta, d }: FrameBody, channelCount: number) {
  if (!Array.isArray(d)) return 'malformed';
  if (meta === 0) return decodeDense(d, channelCount);
  const sparse = decodeSparse(d, channelCount);
  // A frame that brings its own list does not say which dialect it is in.
  return typeof sparse === 'string' && Array.isArray(meta) ? decodeDense(d, channelCount) : sparse;
}

/**
 * Names the values in frames of either dialect. After a channel is added, frames with only the early channels still
 * seem to fit the old list. So at any sign of a change, frames are held until one ends exactly on the last channel.
 */
export function createFrameReader(onFrame: (frame: Frame) => void, counts: LinkCounts) {
  let channels: readonly Channel[] | undefined;
  let fullRound = 0;
  let partialRun = 0;
  let signsOfChange = 0;
  const held: Frame[] = [];

  function release() {
    signsOfChange = 0;
    counts.frames += held.length;
    for (const frame of held.splice(0)) onFrame(frame);
  }

  function discard() {
    counts.unmatchedFrames += held.splice(0).length;
  }

  /** Tells whether the list differs from the last. One that cannot be read still ends the last. */
  function takeList(meta: unknown) {
    const listed = parseChannelList(meta);
    if (isEqual(listed, channels)) return false;
    discard();
    signsOfChange = partialRun = 0;
    channels = listed;
    fullRound = framesToSeeAll(listed);
    return true;
  }

  /** When a channel is taken away every frame still fits, but they all `fallShort` of the last channel. */
  function takeFrame(body: FrameBody): 'fits' | 'fallShort' | 'unmatched' {
    if (Array.isArray(body.meta)) takeList(body.meta);
    const values = channels && decode(body, channels.length);
    if (values === 'tooWide') {
      discard();
      signsOfChange++;
      partialRun = 0;
    }
    if (!channels || typeof values !== 'object') {
      counts.unmatchedFrames++;
      return 'unmatched';
    }
    partialRun = Number.isNaN(values[values.length - 1]) ? partialRun + 1 : 0;
    held.push({ channels, values });
    if (signsOfChange === 0 || partialRun === 0 || held.length >= fullRound) release();
    return partialRun === fullRound ? 'fallShort' : 'fits';
  }

  return {
    takeList,
    takeFrame,
    suspectChange: () => void (signsOfChange ||= 1),
    /** At the end of a capture, a single sign that nothing bore out is taken for noise. */
    end: () => (signsOfChange > 1 ? discard() : release()),
  };
}
