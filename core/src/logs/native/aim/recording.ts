import { parseMoment, utcOf } from '../../../base/dates.ts';
import { isPlace } from '../../../tracks/geo.ts';
import { MOST_CHANNELS, MOST_MARKERS } from '../../limits.ts';
import { entrantIn } from '../../reading/entrant.ts';
import { textAt, viewOf } from '../bytes.ts';
import type { NativeNotes } from '../reader.ts';
import { channelOf, DEFINITION_BYTES, nameIn, type AimChannel } from './channels.ts';
import { AimGps, GPS_RECORD_BYTES } from './gps.ts';

const TEXT_TAGS = ['RCR', 'VEH', 'TMD', 'TMT'];
export const READ_TAGS = ['GPS', 'GPS1', 'CHS', 'GRP', 'LAP', 'TRK', ...TEXT_TAGS];
/** A lap that ends this near the last sample was ended by the logger stopping, not by the line. */
const AT_THE_END_MS = 1000;

/** Channels whose samples come together. */
interface Group {
  members: AimChannel[];
  size: number;
}

/** All that an AiM file's tagged messages have said so far. */
export class AimRecording {
  readonly channels: (AimChannel | undefined)[] = [];
  readonly groups: (Group | undefined)[] = [];
  /** The names of channels whose samples could not be read. */
  readonly unread = new Set<string>();
  private defined: AimChannel[] = [];
  private receivers = { GPS: new AimGps(), GPS1: new AimGps() };
  /** Two receivers lie metres apart, so only one is read: the second only if the first is absent at the start. */
  private gps?: AimGps;
  private lapEndsMs = new Map<number, number>();
  private texts = new Map<string, string>();
  private startFinish?: NativeNotes['startFinish'];

  takeGps(tag: 'GPS' | 'GPS1', view: DataView, at: number, length: number) {
    const gps = this.receivers[tag];
    if (this.gps && this.gps !== gps) return;
    for (let record = at; record + GPS_RECORD_BYTES <= at + length; record += GPS_RECORD_BYTES) gps.add(view, record);
  }

  take(tag: string, payload: Uint8Array) {
    if (tag === 'CHS' && payload.length >= DEFINITION_BYTES) this.defineChannel(payload);
    else if (tag === 'GRP' && payload.length >= 4) this.defineGroup(viewOf(payload));
    else if (tag === 'LAP' && payload.length >= 20) this.noteLap(viewOf(payload));
    else if (tag === 'TRK' && payload.length >= 44) this.noteTrack(viewOf(payload));
    else if (TEXT_TAGS.includes(tag)) this.texts.set(tag, textAt(payload, 0, 200));
  }

  takeRuns() {
    this.gps ??= Object.values(this.receivers).find(({ hasFixes }) => hasFixes);
    return [...(this.gps?.take() ?? []), ...this.defined.flatMap(({ run }) => run.take())];
  }

  /** `fromMs` and `toMs` are the times of the first and last sample. */
  fillIn(notes: NativeNotes, fromMs: number, toMs: number) {
    const { texts, unread } = this;
    const [month, day, year] = (texts.get('TMD') ?? '').split('/');
    const started = parseMoment(`${year}-${month}-${day} ${texts.get('TMT')}`);
    if (started && !this.gps?.hasDate) notes.zeroUtcMs = utcOf(started) - fromMs;
    notes.entrant = entrantIn((key) => texts.get({ Driver: 'RCR', Vehicle: 'VEH' }[key] ?? ''));
    notes.startFinish = this.startFinish;
    notes.crossingsMs = [...this.lapEndsMs.values()]
      .filter((atMs) => atMs < toMs - AT_THE_END_MS)
      .sort((a, b) => a - b);
    if (unread.size > 0) notes.remarks.push(`Left out, as their encoding is unknown: ${[...unread].join(', ')}.`);
  }

  private defineChannel(definition: Uint8Array) {
    const index = definition[0] + 256 * definition[1];
    const known = this.channels[index];
    if (known) known.run.stream.name = nameIn(definition);
    else this.defined.push((this.channels[index] = channelOf(definition)));
  }

  private defineGroup(view: DataView) {
    const count = Math.min(view.getUint16(2, true), (view.byteLength - 4) >> 1, MOST_CHANNELS);
    const group: Group = { members: [], size: 0 };
    for (let member = 0; member < count; member++) {
      const channel = this.channels[view.getUint16(4 + 2 * member, true)];
      if (!channel?.size) continue;
      group.members.push(channel);
      group.size += channel.size;
    }
    this.groups[view.getUint16(0, true)] = group;
  }

  private noteLap(view: DataView) {
    const [segment, number] = [view.getUint8(1), view.getUint16(2, true)];
    if (segment > 0 || this.lapEndsMs.has(number) || this.lapEndsMs.size >= MOST_MARKERS) return;
    this.lapEndsMs.set(number, view.getUint32(view.byteLength === 32 ? 28 : 16, true));
  }

  private noteTrack(view: DataView) {
    const [lat, lon] = [view.getInt32(36, true) / 1e7, view.getInt32(40, true) / 1e7];
    if (isPlace(lat, lon)) this.startFinish = { lat, lon };
  }
}
