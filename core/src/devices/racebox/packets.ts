import type { Capture, PacketCounts } from '../linked/protocol.ts';

const SYNC = [0xb5, 0x62];
const HEAD_BYTES = 6;
const CHECKSUM_BYTES = 2;
const LONGEST_PAYLOAD_BYTES = 504;
/** The framing is u-blox's, whose own messages have other classes. */
const RACEBOX_CLASS = 0xff;

export interface Packet {
  id: number;
  payload: DataView;
}

function hasTrueChecksum(packet: Uint8Array) {
  let [a, b] = [0, 0];
  const end = packet.length - CHECKSUM_BYTES;
  for (let at = SYNC.length; at < end; at++) {
    a = (a + packet[at]) & 0xff;
    b = (b + a) & 0xff;
  }
  return packet[end] === a && packet[end + 1] === b;
}

function packetAt(bytes: Uint8Array, at: number): Uint8Array | 'noise' | 'unfinished' {
  if (bytes[at] !== SYNC[0]) return 'noise';
  if (at + HEAD_BYTES > bytes.length) return 'unfinished';
  const payloadBytes = bytes[at + 4] | (bytes[at + 5] << 8);
  if (bytes[at + 1] !== SYNC[1] || payloadBytes > LONGEST_PAYLOAD_BYTES) return 'noise';
  const end = at + HEAD_BYTES + payloadBytes + CHECKSUM_BYTES;
  if (end > bytes.length) return 'unfinished';
  const packet = bytes.subarray(at, end);
  return hasTrueChecksum(packet) ? packet : 'noise';
}

/** Finds packets in bytes that are cut and joined anywhere. A broken one costs only itself, whatever length it claims. */
export function createPacketReader(counts: PacketCounts, onPacket?: (packet: Packet) => void): Capture {
  let held = new Uint8Array(0);
  let isInNoise = false;

  function handOn(packet: Uint8Array) {
    if (packet[2] !== RACEBOX_CLASS) return void counts.passedOver++;
    counts.sound++;
    const payload = packet.slice(HEAD_BYTES, -CHECKSUM_BYTES);
    onPacket?.({ id: packet[3], payload: new DataView(payload.buffer) });
  }

  function read(more: Uint8Array, { isLast }: { isLast: boolean }) {
    const bytes = new Uint8Array(held.length + more.length);
    bytes.set(held);
    bytes.set(more, held.length);
    let at = 0;
    while (at < bytes.length) {
      const found = packetAt(bytes, at);
      if (found === 'unfinished' && !isLast) break;
      const isNoise = typeof found === 'string';
      if (!isNoise) handOn(found);
      else if (!isInNoise) counts.passedOver++;
      isInNoise = isNoise;
      at += isNoise ? 1 : found.length;
    }
    held = bytes.slice(at);
  }

  return { take: (bytes) => read(bytes, { isLast: false }), end: () => read(new Uint8Array(0), { isLast: true }) };
}
