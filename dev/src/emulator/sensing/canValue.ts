import type { Mapping } from '../settings/factory.ts';
import type { CanFrame } from './senses.ts';

const { fround } = Math;

/** Each makes two conversions, there and back: °F, psi, mph, miles, inches, gallons, pounds, lb·ft, hp. */
const TO_IMPERIAL = [
  [1.8, 32],
  [14.503774],
  [0.6213712],
  [0.6213712],
  [1 / 25.4],
  [0.264172],
  [2.2046226],
  [0.7375621],
  [1 / 745.69987],
];

function converted(value: number, filtId: number) {
  if (filtId === 0) return value;
  const [scale, offset = 0] = TO_IMPERIAL[(filtId - 1) >> 1] ?? [1];
  return filtId % 2 ? value * scale + offset : (value - offset) / scale;
}

/** At most five bytes hold a field, so doubles are exact. */
function bitsOf({ data }: CanFrame, offset: number, length: number, bigEndian: boolean) {
  const [first, last] = [offset >> 3, (offset + length - 1) >> 3];
  let span = 0;
  for (let at = 0; at <= last - first; at++) span = span * 256 + (data[bigEndian ? first + at : last - at] ?? 0);
  const spareBits = bigEndian ? -(offset + length) & 7 : offset & 7;
  return length && (Math.floor(span / (1 << spareBits)) << (32 - length)) >>> (32 - length);
}

const word = new DataView(new ArrayBuffer(4));

function numberOf(bits: number, length: number, type: number) {
  if (type === 0) return bits;
  if (type === 2) {
    word.setUint32(0, bits);
    return word.getFloat32(0);
  }
  const signBit = (1 << (length - 1)) >>> 0;
  if (bits < signBit) return bits;
  return type === 1 ? bits - 2 * signBit : signBit - bits;
}

/** Written apart from the app's preview of a mapping, so that each checks the other. */
export function canValue(mapping: Mapping, frame: CanFrame): number {
  const unitBits = mapping.bm ? 1 : 8;
  const length = mapping.len * unitBits;
  const raw = numberOf(bitsOf(frame, mapping.offset * unitBits, length, mapping.bigEndian), length, mapping.type);
  const scaled = fround(fround(fround(raw) * mapping.mult) / (mapping.div || 1));
  return fround(converted(fround(scaled + mapping.add), mapping.filtId));
}

export function matches({ bus, id, idMask, subId }: Mapping, frame: CanFrame): boolean {
  if (bus !== frame.bus) return false;
  if (id === 0) return true;
  return (idMask ? frame.id & idMask : frame.id) === id && (subId < 0 || frame.data[0] === subId);
}
