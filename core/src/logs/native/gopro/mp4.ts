import { attempt } from 'es-toolkit';
import { UserError } from '../../../base/errors.ts';
import { MB, type InputFile } from '../../../base/files.ts';
import { MOST_FILE_MB } from '../../limits.ts';
import { textAt, viewOf } from '../bytes.ts';

/** One stretch of telemetry: where it lies in the file, and when on the video's clock. */
export interface Payload {
  at: number;
  length: number;
  fromMs: number;
  toMs: number;
}

export interface TelemetryTrack {
  payloads: Payload[];
  /** When the recording began by the camera's own clock, which has no zone. */
  wallMs?: number;
}

interface Box {
  type: string;
  /** Of its content. */
  at: number;
  end: number;
}

const MOST_BOXES = 200;
/** At one a second, over two days. */
const MOST_PAYLOADS = 200_000;
const LARGEST_PAYLOAD_BYTES = MB;
const MP4_ZERO_MS = Date.UTC(1904, 0);

export const isMp4 = (head: Uint8Array) => textAt(head, 4, 4) === 'ftyp';

const damaged = () => new UserError('The index of this video is damaged.');
const uint64At = (view: DataView, at: number) => view.getUint32(at) * 2 ** 32 + view.getUint32(at + 4);

async function boxesIn(file: InputFile, parent: Omit<Box, 'type'>) {
  const boxes: Box[] = [];
  for (let at = parent.at; at + 16 <= parent.end && boxes.length < MOST_BOXES;) {
    const head = await file.readAt(at, 16);
    const stated = viewOf(head).getUint32(0);
    const [size, headBytes] = stated === 1 ? [uint64At(viewOf(head), 8), 16] : [stated || parent.end - at, 8];
    if (size < headBytes) break;
    boxes.push({ type: textAt(head, 4, 4), at: at + headBytes, end: Math.min(at + size, parent.end) });
    at += size;
  }
  return boxes;
}

const boxOf = (boxes: Box[], wanted: string) => boxes.find(({ type }) => type === wanted);

/** Reads only the boxes on the way to the telemetry's index, and none of the picture's or the sound's. */
export async function findTelemetry(file: InputFile): Promise<TelemetryTrack | undefined> {
  const inside = async (boxes: Box[], type: string) => {
    const box = boxOf(boxes, type);
    return box ? boxesIn(file, box) : [];
  };
  const contentOf = async (boxes: Box[], type: string, mostBytes = 12 * MOST_PAYLOADS) => {
    const box = boxOf(boxes, type);
    return box ? file.readAt(box.at, Math.min(box.end - box.at, mostBytes)) : new Uint8Array();
  };

  const movie = await inside(await boxesIn(file, { at: 0, end: file.sizeBytes }), 'moov');
  if (movie.length === 0)
    throw new UserError('This video is cut short, and has no index. Copy it again, or let the camera repair it.');
  for (const track of movie.filter(({ type }) => type === 'trak').slice(0, 16)) {
    const media = await inside(await boxesIn(file, track), 'mdia');
    const tables = await inside(await inside(media, 'minf'), 'stbl');
    if (textAt(await contentOf(tables, 'stsd', 16), 12, 4) !== 'gpmd') continue;
    const header = viewOf(await contentOf(media, 'mdhd', 32));
    const index: Record<string, DataView> = {};
    for (const type of ['stts', 'stsz', 'stsc', 'stco', 'co64']) index[type] = viewOf(await contentOf(tables, type));
    // A count that leaves its table fails the read.
    const [error, found] = attempt(() => trackOf(header, index));
    if (!found) throw error instanceof RangeError ? damaged() : error;
    return found;
  }
  return undefined;
}

function trackOf(header: DataView, { stts, stsz, stsc, stco, co64 }: Record<string, DataView>): TelemetryTrack {
  const isLong = header.getUint8(0) === 1;
  const [createdS, ticksPerS] = isLong
    ? [uint64At(header, 4), header.getUint32(20)]
    : [header.getUint32(4), header.getUint32(12)];
  const count = stsz.getUint32(8);
  if (count > MOST_PAYLOADS || ticksPerS === 0) throw damaged();

  const payloads: Payload[] = [];
  const chunkAt = (chunk: number) => (stco.byteLength ? stco.getUint32(8 + 4 * chunk) : uint64At(co64, 8 + 8 * chunk));
  let [ticks, timeEntry, timesLeft, totalBytes] = [0, -1, 0, 0];
  for (let chunk = 0, chunkEntry = 0; payloads.length < count; chunk++) {
    if (chunkEntry + 1 < stsc.getUint32(4) && stsc.getUint32(20 + 12 * chunkEntry) === chunk + 1) chunkEntry++;
    let at = chunkAt(chunk);
    for (let left = stsc.getUint32(12 + 12 * chunkEntry); left > 0 && payloads.length < count; left--) {
      while (timesLeft === 0) timesLeft = stts.getUint32(8 + 8 * ++timeEntry);
      timesLeft--;
      const length = stsz.getUint32(4) || stsz.getUint32(12 + 4 * payloads.length);
      if (length > LARGEST_PAYLOAD_BYTES) throw damaged();
      const fromMs = (1000 * ticks) / ticksPerS;
      ticks += stts.getUint32(12 + 8 * timeEntry);
      payloads.push({ at, length, fromMs, toMs: (1000 * ticks) / ticksPerS });
      at += length;
      totalBytes += length;
    }
  }
  if (totalBytes > MOST_FILE_MB * MB) throw new UserError(`Its telemetry is over the limit of ${MOST_FILE_MB} MB.`);
  return { payloads, wallMs: createdS > 0 ? MP4_ZERO_MS + 1000 * createdS : undefined };
}
