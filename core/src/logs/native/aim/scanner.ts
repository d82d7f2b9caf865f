import { strToU8 } from 'fflate';
import { joinBytes, MB } from '../../../base/files.ts';
import { viewOf } from '../bytes.ts';
import type { AimChannel } from './channels.ts';
import { AimRecording, READ_TAGS } from './recording.ts';

const [OPEN_TAG, CLOSE_TAG, HEADER, OPEN, CLOSE, SINGLE, GROUP, MANY, EXPANSION] = [...'<>h()SGMc'].map((letter) =>
  letter.charCodeAt(0),
);

/** By their four bytes as a number. A short tag is padded with a NUL or a space. */
const TAGS = new Map(
  ['CNF', ...READ_TAGS].flatMap((tag) =>
    ['\0', ' '].map((padding) => [viewOf(strToU8(tag + padding)).getInt32(0, true), tag] as const),
  ),
);

/** In place of a message's length. */
const NO_MESSAGE = 0;
const UNFINISHED = -1;

const SHORTEST_MESSAGE = 10;
const LONGEST_PAYLOAD = MB;
/** Samples have no checksum. One this far from the last has a torn time, unless the next agrees with it. */
const STRAY_MS = 600_000;

/** Splits an .xrk's bytes into messages. Where none begins it moves on by a byte, since loggers leave fragments. */
export class AimScanner {
  readonly recording = new AimRecording();
  /** Bytes that were looked at and belonged to no message. */
  wastedBytes = 0;
  private bytes: Uint8Array = new Uint8Array();
  private view = viewOf(this.bytes);
  private lastMs = NaN;
  private strayMs = NaN;

  /** Tells whether it ended inside a message. After the last piece, no more is waited for. */
  take(piece: Uint8Array, isLast = false) {
    const bytes = (this.bytes = joinBytes([this.bytes, piece]));
    this.view = viewOf(bytes);
    const { length } = bytes;
    let [at, lastEnd] = [0, 0];
    while (at + SHORTEST_MESSAGE <= length) {
      const size = bytes[at] === OPEN ? this.samplesAt(at) : this.taggedAt(at, length, true);
      if (size === UNFINISHED && !isLast) break;
      at += size > 0 ? size : 1;
      if (size > 0) lastEnd = at;
      else this.wastedBytes++;
    }
    this.bytes = bytes.subarray(at);
    return lastEnd < length;
  }

  private taggedAt(at: number, end: number, isOutermost: boolean): number {
    const { bytes, view } = this;
    if (bytes[at] !== OPEN_TAG || bytes[at + 1] !== HEADER) return NO_MESSAGE;
    if (at + 12 > end) return UNFINISHED;
    const code = view.getInt32(at + 2, true);
    const length = view.getUint32(at + 6, true);
    const from = at + 12;
    const to = from + length;
    if (bytes[at + 11] !== CLOSE_TAG || length > LONGEST_PAYLOAD) return NO_MESSAGE;
    if (to + 8 > end) return UNFINISHED;
    if (bytes[to] !== OPEN_TAG || view.getInt32(to + 1, true) !== code || bytes[to + 7] !== CLOSE_TAG)
      return NO_MESSAGE;
    // The checksum of a configuration covers the messages inside it.
    if (isOutermost && !this.isSound(from, to)) return NO_MESSAGE;

    const tag = TAGS.get(code);
    if (!tag) return length + 20;
    if (tag === 'GPS' || tag === 'GPS1') this.recording.takeGps(tag, view, from, length);
    else if (tag !== 'CNF') this.recording.take(tag, bytes.subarray(from, to));
    else if (isOutermost) for (let inner = from; inner < to;) inner += Math.max(1, this.taggedAt(inner, to, false));
    return length + 20;
  }

  private isSound(from: number, to: number) {
    const { bytes, view } = this;
    if (this.isHopeless) return false;
    let sum = 0;
    let at = from;
    // Four bytes at a time, since most of a kart logger's file is tagged messages.
    for (; at + 4 <= to; at += 4) {
      const four = view.getInt32(at, true);
      const pairs = (four & 0xff00ff) + ((four >>> 8) & 0xff00ff);
      sum += (pairs & 0xffff) + (pairs >>> 16);
    }
    for (; at < to; at++) sum += bytes[at];
    if ((sum & 0xffff) === view.getUint16(to + 5, true)) return true;
    this.wastedBytes += to - from;
    return false;
  }

  /** So much has been wasted that the rest is not worth searching. */
  get isHopeless() {
    return this.wastedBytes > 8 * MB;
  }

  private samplesAt(at: number): number {
    const { bytes, view, recording } = this;
    const kind = bytes[at + 1];
    if (kind === EXPANSION) return this.expansionAt(at);
    const index = view.getUint16(at + 6, true);
    const group = kind === GROUP ? recording.groups[index] : undefined;
    const channel = kind === SINGLE || kind === MANY ? recording.channels[index] : undefined;
    if (!group && !channel) return NO_MESSAGE;
    const count = kind === MANY ? view.getUint16(at + 8, true) : 1;
    let from = at + (kind === MANY ? 10 : 8);
    const to = from + count * (group ?? channel!).size;
    if (to >= bytes.length) return to - from > LONGEST_PAYLOAD ? NO_MESSAGE : UNFINISHED;
    const atMs = view.getInt32(at + 2, true);
    if (bytes[to] !== CLOSE || to === from || this.isStray(atMs)) return NO_MESSAGE;

    for (let sample = 0; from < to; sample++) {
      const own = channel ?? group!.members[sample];
      own.run.add(channel ? atMs + sample * own.periodMs : atMs, this.valueAt(own, from));
      from += own.size;
    }
    return to + 1 - at;
  }

  private expansionAt(at: number): number {
    const { bytes, view } = this;
    const field = view.getUint16(at + 3, true);
    const kind = bytes[at + 6];
    const channel = this.recording.channels[(field & 4095) >> 3];
    if (!channel || bytes[at + 5] !== 0x84) return NO_MESSAGE;
    const isKnown = kind === 6 || ((kind === 8 || kind === 2) && channel.size === 2);
    const to = at + (kind === 6 ? 11 + channel.size : kind === 8 ? 15 : 9);
    if (isKnown && to >= bytes.length) return UNFINISHED;
    if (!isKnown || bytes[to] !== CLOSE) return NO_MESSAGE;
    const atMs = kind === 2 ? this.lastMs : view.getInt32(at + 7, true);
    if (this.isStray(atMs)) return NO_MESSAGE;

    const { run, held, periodMs } = channel;
    if (kind === 6) run.add(atMs, this.valueAt(channel, at + 11));
    else if (kind === 2) held.middle ??= this.valueAt(channel, at + 7);
    else if (held.atMs === undefined) {
      held.atMs = atMs;
      held.last = this.valueAt(channel, at + 11);
      held.first = this.valueAt(channel, at + 13);
    }
    if (kind !== 6 && field & 4 && held.atMs !== undefined) {
      run.add(held.atMs, held.first!);
      if (held.middle !== undefined) run.add((held.atMs += periodMs), held.middle);
      run.add(held.atMs + periodMs, held.last!);
      held.atMs = held.middle = undefined;
    }
    return to + 1 - at;
  }

  private valueAt({ decode, run }: AimChannel, at: number) {
    if (decode) return decode(this.view, at);
    this.recording.unread.add(run.stream.name);
    return NaN;
  }

  private isStray(atMs: number) {
    if (Math.abs(atMs - this.lastMs) > STRAY_MS && !(Math.abs(atMs - this.strayMs) <= STRAY_MS)) {
      this.strayMs = atMs;
      return true;
    }
    this.lastMs = atMs;
    return false;
  }
}
