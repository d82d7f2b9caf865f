import { POWERS_OF_TEN } from '../../sessions/packing/seriesCodec.ts';

const MINUS = 45;
const POINT = 46;
const ZERO = 48;
/** Up to here, scaling a value to a whole number cannot move its last digit. */
const LARGEST_SCALED = 2 ** 50;
const LARGEST_INT32 = 2 ** 31 - 1;

/** Builds a file's bytes directly, since a string for each of millions of numbers is most of the cost of an export. */
export class TextBytes {
  private bytes = new Uint8Array(1024);
  private length = 0;

  /** ASCII only. */
  text(text: string) {
    this.reserve(text.length);
    for (let index = 0; index < text.length; index++) this.bytes[this.length++] = text.charCodeAt(index);
  }

  /** One letter, by its code. */
  letter(code: number) {
    this.reserve(1);
    this.bytes[this.length++] = code;
  }

  /** Never "-0", and nothing for a missing value. The whole part is padded with zeros to `width`. */
  number(value: number, decimals: number, width = 1) {
    if (Number.isNaN(value)) return;
    let scaled = Math.round(Math.abs(value) * POWERS_OF_TEN[decimals]);
    if (!(scaled <= LARGEST_SCALED)) return Number.isFinite(value) ? this.text(value.toFixed(decimals)) : undefined;
    if (value < 0 && scaled > 0) this.letter(MINUS);

    let digits = decimals + width;
    while (scaled >= POWERS_OF_TEN[digits]) digits++;
    this.reserve(digits + 1);
    this.length += digits + Math.sign(decimals);
    const { bytes } = this;
    const pointPlace = decimals || -1;
    let at = this.length;
    let place = 0;
    for (; scaled > LARGEST_INT32; place++) {
      if (place === pointPlace) bytes[--at] = POINT;
      const rest = Math.floor(scaled / 10);
      bytes[--at] = ZERO + (scaled - rest * 10);
      scaled = rest;
    }
    // Whole-number division is several times faster.
    for (let small = scaled | 0; place < digits; place++) {
      if (place === pointPlace) bytes[--at] = POINT;
      const rest = (small / 10) | 0;
      bytes[--at] = ZERO + small - rest * 10;
      small = rest;
    }
  }

  get isEmpty() {
    return this.length === 0;
  }

  /** What was written since the last call. */
  take(): Uint8Array {
    const taken = this.bytes.slice(0, this.length);
    this.length = 0;
    return taken;
  }

  private reserve(count: number) {
    if (this.length + count <= this.bytes.length) return;
    const larger = new Uint8Array(2 * (this.length + count));
    larger.set(this.bytes);
    this.bytes = larger;
  }
}

export const utf8 = (text: string) => new TextEncoder().encode(text);
