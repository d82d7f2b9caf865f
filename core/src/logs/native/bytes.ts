export const viewOf = ({ buffer, byteOffset, length }: Uint8Array) => new DataView(buffer, byteOffset, length);

/** Latin-1, up to the first NUL. */
export function textAt(bytes: Uint8Array, at: number, longest: number) {
  let text = '';
  while (text.length < longest && bytes[at + text.length]) text += String.fromCharCode(bytes[at + text.length]);
  return text.trim();
}

/** The significant digits of a float, by its size in bytes. */
export const FLOAT_DIGITS: Record<number, number> = { 2: 4, 4: 7, 8: 15 };

const HALF_SCALES = Float64Array.from({ length: 64 }, (_, signAndExponent) => {
  const exponent = signAndExponent & 31;
  return exponent === 31 ? NaN : (signAndExponent < 32 ? 1 : -1) * 2 ** (Math.max(exponent, 1) - 25);
});

/** NaN for an infinity too. Hermes has no `getFloat16`. */
export const halfFloatOf = (bits: number) => ((bits & 1023) + (bits & 0x7c00 ? 1024 : 0)) * HALF_SCALES[bits >> 10];
