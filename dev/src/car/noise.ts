export const mix = (from: number, to: number, share: number) => from + (to - from) * share;

/** Like `mix`, but level at both ends. */
export const ease = (from: number, to: number, share: number) => mix(from, to, share * share * (3 - 2 * share));

function scrambled(seed: number, knot: number) {
  let bits = Math.imul(knot, 0x27d4eb2d) ^ Math.imul(seed, 0x165667b1);
  bits = Math.imul(bits ^ (bits >>> 15), 0x2c1b3c6d);
  bits = Math.imul(bits ^ (bits >>> 12), 0x297a2d39);
  return (bits ^ (bits >>> 15)) / 2 ** 31;
}

/** Wanders smoothly between −1 and 1, taking a fresh value at each whole `x`. Each seed gives its own curve. */
export function noise(seed: number, x: number) {
  const knot = Math.floor(x);
  return ease(scrambled(seed, knot), scrambled(seed, knot + 1), x - knot);
}
