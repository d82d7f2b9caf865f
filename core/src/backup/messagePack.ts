import { decode, DecodeError } from '@msgpack/msgpack';
import { joinBytes } from '../base/files.ts';

// The library limits the length of each value, but neither how many there are nor how deep they nest. So each is
// measured before it is decoded.

export interface Limits {
  values: number;
  bytes: number;
}

/** What follows a value's first byte: a length of `width` bytes, unless it is `given`, and then so many `of` these. */
interface Form {
  of: 'bytes' | 'values' | 'pairs';
  given?: number;
  width?: number;
}

/** By the first of a range of first bytes, and how many that has. */
const FORMS: [first: number, count: number, form: (offset: number) => Form][] = [
  [0x00, 128, () => ({ of: 'bytes', given: 0 })], // small numbers
  [0x80, 16, (offset) => ({ of: 'pairs', given: offset })],
  [0x90, 16, (offset) => ({ of: 'values', given: offset })],
  [0xa0, 32, (offset) => ({ of: 'bytes', given: offset })], // short text
  [0xc0, 4, () => ({ of: 'bytes', given: 0 })], // null, false and true
  [0xc4, 3, (offset) => ({ of: 'bytes', width: 2 ** offset })],
  [0xca, 2, (offset) => ({ of: 'bytes', given: 4 * 2 ** offset })], // floats
  [0xcc, 8, (offset) => ({ of: 'bytes', given: 2 ** (offset % 4) })], // whole numbers
  [0xd9, 3, (offset) => ({ of: 'bytes', width: 2 ** offset })], // text
  [0xdc, 2, (offset) => ({ of: 'values', width: 2 * 2 ** offset })],
  [0xde, 2, (offset) => ({ of: 'pairs', width: 2 * 2 ** offset })],
  [0xe0, 32, () => ({ of: 'bytes', given: 0 })], // small negative numbers
];

function formOf(head: number): Form {
  for (const [first, count, form] of FORMS) if (head >= first && head < first + count) return form(head - first);
  throw new DecodeError('A backup holds no extension types.');
}

/** The length of the value that the bytes begin with. Where they end too soon, it is the least that it can be. */
function lengthOfFirst(bytes: Uint8Array, limits: Limits) {
  let at = 0;
  for (let read = 0, announced = 1; read < announced; read++) {
    if (at >= bytes.length) return at + 1;
    const { of, given = 0, width = 0 } = formOf(bytes[at++]);
    if (at + width > bytes.length) return at + width;
    let length = given;
    for (const end = at + width; at < end; at++) length = 256 * length + bytes[at];
    if (of === 'bytes') at += length;
    else announced += of === 'pairs' ? 2 * length : length;
    if (announced > limits.values || at > limits.bytes) throw new DecodeError('A value is too large.');
  }
  return at;
}

/** Throws DecodeError unless the bytes are one value, within the limits. */
export function decodeWithin(bytes: Uint8Array, limits: Limits): unknown {
  if (lengthOfFirst(bytes, limits) !== bytes.length) throw new DecodeError('The bytes are not one value.');
  return decode(bytes);
}

/** One value after another, from pieces that are cut anywhere. A last one that is cut short is left out. */
export async function* valuesIn(pieces: AsyncIterable<Uint8Array>, limits: Limits): AsyncIterable<unknown> {
  let waiting: Uint8Array[] = [];
  let lackingBytes = 0;
  for await (const piece of pieces) {
    waiting.push(piece);
    if ((lackingBytes -= piece.length) > 0) continue;
    let bytes = joinBytes(waiting);
    let length;
    for (; (length = lengthOfFirst(bytes, limits)) <= bytes.length; bytes = bytes.subarray(length)) {
      yield decode(bytes.subarray(0, length));
    }
    [waiting, lackingBytes] = [[bytes], length - bytes.length];
  }
}
