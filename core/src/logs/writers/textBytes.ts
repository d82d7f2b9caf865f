import { POWERS_OF_TEN } from '../../sessions/packing/seriesCodec.ts';

const POINT = 46;
const ZERO = 48;
/** Up to here, scaling a value to a whole number cannot move its last digit. */
const LARGEST_SCALED = 2 ** 50;

/** Builds a file's bytes directly, since a string for each of millions of numbers is most of the cost of an export. */
export class TextBytes {
  private bytes = new Uint8Array(1024);
  private length = 0;

  /** ASCII only. */
  text(text: string) {
    this.reserve(text.length);
    for (let index = 0; index < text.length; index++) this.bytes[this.length++] = text.charCodeAt(index);
  }

  /** Never "-0", and nothing for a missing value. The whole part is padded with zeros to `width`. */
  number(value: number, decimals: number, width = 1) {
    let scaled = Math.round(Math.abs(value) * POWERS_OF_TEN[decimals]);
    if (!(scaled <= LARGEST_SCALED)) return Number.isFinite(value) ? this.text(value.toFixed(decimals)) : undefined;
    if (value < 0 && scaled > 0) this.text('-');

    let digits = decimals + width;
    while (scaled >= POWERS_OF_TEN[digits]) digits++;
    this.reserve(digits + 1);
    this.length += digits + Math.sign(decimals);
    for (let place = 0, at = this.length; place < digits; place++) {
      if (place === decimals && place > 0) this.bytes[--at] = POINT;
      const rest = Math.floor(scaled / 10);
      this.bytes[--at] = ZERO + (scaled - rest * 10);
      scaled = rest;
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
