import { UserError } from '../../base/errors.ts';

export class DamagedBlock extends UserError {
  constructor() {
    super('A block of samples is damaged.');
  }
}

/** The most bits that one step moves: with 7 left over from the last byte, they still fit a 32-bit integer. */
export const WIDEST_FIELD = 24;
const FIELD_RANGE = 2 ** WIDEST_FIELD;
/** A Rice code with this many leading zeros is followed by the whole number instead. */
const ESCAPE_ZEROS = 12;
const LENGTH_BITS = 6;

/** Bits go into each byte from its low end. */
export class BitWriter {
  private bytes = new Uint8Array(4096);
  private view = new DataView(this.bytes.buffer);
  private at = 0;

  get bitCount() {
    return this.at;
  }

  /** Takes back all but this many bits. */
  rewind(bitCount = 0) {
    this.bytes[bitCount >>> 3] &= (1 << (bitCount & 7)) - 1;
    this.bytes.fill(0, (bitCount >>> 3) + 1, (this.at >>> 3) + 8);
    this.at = bitCount;
    return this;
  }

  /** Must come before writing: no write checks for room. */
  reserve(byteCount: number) {
    const needed = (this.at >>> 3) + byteCount + 64;
    if (needed <= this.bytes.length) return;
    const larger = new Uint8Array(2 * needed);
    larger.set(this.bytes);
    this.bytes = larger;
    this.view = new DataView(larger.buffer);
  }

  field(value: number, width: number) {
    const { at } = this;
    this.view.setInt32(at >>> 3, this.bytes[at >>> 3] | (value << (at & 7)), true);
    this.at = at + width;
  }

  /** Any whole number from 0 to 2^53: its length, then its bits below the top one. */
  whole(value: number) {
    const length = value < 2 ** 32 ? 32 - Math.clz32(value) : 64 - Math.clz32(value / 2 ** 32);
    this.field(length, LENGTH_BITS);
    for (let left = length - 1, rest = value - 2 ** left; left > 0; left -= WIDEST_FIELD) {
      this.field(rest % FIELD_RANGE, Math.min(left, WIDEST_FIELD));
      rest = Math.floor(rest / FIELD_RANGE);
    }
  }

  /** Rice codes: the high part of each value in unary, then its `lowBits` as they are. */
  rice(values: readonly number[], count: number, lowBits: number) {
    for (let index = 0; (index = this.riceUntilEscape(values, index, count, lowBits)) < count; index++) {
      this.at += ESCAPE_ZEROS;
      this.whole(values[index]);
    }
  }

  /** Gathers 32 bits at a time, since a call for each value is most of an interpreter's work. Gives where it stopped. */
  private riceUntilEscape(values: readonly number[], from: number, count: number, lowBits: number) {
    let index = from;
    let byte = this.at >>> 3;
    let filled = this.at & 7;
    let word = this.bytes[byte];
    let value;
    const escapeFrom = ESCAPE_ZEROS << lowBits;
    const lowMask = (1 << lowBits) - 1;
    const width = lowBits + 1;
    const fitsBelow = 32 - width;
    for (; index < count && escapeFrom > (value = values[index]); index++) {
      filled = (value >> lowBits) + filled;
      value = ((value & lowMask) << 1) | 1;
      if (filled < fitsBelow) {
        word = (value << filled) | word;
        filled = width + filled;
        continue;
      }
      this.view.setInt32(byte, word, true);
      byte += filled >> 3;
      word = this.bytes[byte] | (value << (filled & 7));
      filled = width + (filled & 7);
    }
    this.view.setInt32(byte, word, true);
    this.at = 8 * byte + filled;
    return index;
  }

  double(value: number) {
    this.view.setFloat64(this.skipBytes(8), value, true);
  }

  /** Puts the length in front of what `write` writes, so that a reader can step over it. */
  section(write: () => void) {
    const start = this.skipBytes(4);
    write();
    this.view.setUint32(start, this.skipBytes(0) - start - 4, true);
  }

  /** Ends with a checksum of all the bytes before it. */
  finish(checksumOf: (bytes: Uint8Array) => number): Uint8Array {
    const end = this.skipBytes(4);
    this.view.setInt32(end, checksumOf(this.bytes.subarray(0, end)), true);
    return this.bytes.slice(0, end + 4);
  }

  private skipBytes(count: number) {
    const start = (this.at + 7) >>> 3;
    this.at = (start + count) * 8;
    return start;
  }
}

/** Reads what a BitWriter wrote, and throws DamagedBlock rather than pass the end. */
export class BitReader {
  private view: DataView;
  private end: number;
  private at = 0;

  constructor(bytes: Uint8Array, checksumOf?: (bytes: Uint8Array) => number) {
    const length = bytes.length - 4;
    this.view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
    this.end = length * 8;
    if (length < 0 || (checksumOf && this.view.getInt32(length, true) !== checksumOf(bytes.subarray(0, length)))) {
      throw new DamagedBlock();
    }
  }

  field(width: number) {
    const value = this.peek() & ((1 << width) - 1);
    this.moveTo(this.at + width);
    return value;
  }

  whole() {
    const length = this.field(LENGTH_BITS);
    let value = length === 0 ? 0 : 2 ** (length - 1);
    for (let left = length - 1, weight = 1; left > 0; left -= WIDEST_FIELD, weight *= FIELD_RANGE) {
      value += this.field(Math.min(left, WIDEST_FIELD)) * weight;
    }
    return value;
  }

  rice(values: Float64Array, from: number, to: number, lowBits: number) {
    for (let index = from; index < to; index++) {
      const ahead = this.peek() | (1 << ESCAPE_ZEROS);
      const zeros = 31 - Math.clz32(ahead & -ahead);
      this.moveTo(this.at + zeros);
      values[index] = zeros === ESCAPE_ZEROS ? this.whole() : (zeros << lowBits) | (this.field(lowBits + 1) >>> 1);
    }
  }

  double() {
    return this.view.getFloat64(this.skipBytes(8), true);
  }

  /** Without `read`, steps over the section. */
  section(read?: () => void) {
    const length = this.view.getUint32(this.skipBytes(4), true);
    const end = this.at + length * 8;
    read?.();
    this.moveTo(end);
  }

  // The checksum's four bytes keep this inside the buffer.
  private peek() {
    return this.view.getInt32(this.at >>> 3, true) >> (this.at & 7);
  }

  private moveTo(at: number) {
    if (at > this.end) throw new DamagedBlock();
    this.at = at;
  }

  private skipBytes(count: number) {
    const start = (this.at + 7) >>> 3;
    this.moveTo((start + count) * 8);
    return start;
  }
}
