import { range } from 'es-toolkit';
import { DamagedBlock, WIDEST_FIELD, type BitReader, type BitWriter } from './bits.ts';

/** Each is exact as a double, so a whole number divided by one gives the same value as reading its digits. */
export const POWERS_OF_TEN = Float64Array.from(range(23), (power) => Number(`1e${power}`));

/** In place of a count of decimals: no such count fits, and the values follow as plain doubles. */
const AS_DOUBLES = 15;
/** Leaves room for two differences and a sign below 2^53. */
const LARGEST_SCALED = 2 ** 49;
const GROUP_SIZE = 32;

/** Each value is stored as its distance from a guess: the last value, plus nothing, the last step or the time gone. */
const STEADY = 0;
const SLOPING = 1;
const CLOCKED = 2;
/** Every value is the first. */
const CONSTANT = 3;

/** Packs `values` without loss, using them up as scratch space. `tMs` has their times, as whole numbers. */
export function writeSeries(bits: BitWriter, values: Float64Array, tMs?: Float64Array) {
  bits.reserve(10 * values.length);
  const decimals = decimalsOf(values);
  bits.field(decimals, 4);
  if (decimals === AS_DOUBLES) return values.forEach((value) => bits.double(value));

  const isConstant = scaleUp(values, POWERS_OF_TEN[decimals]);
  const guess = isConstant ? CONSTANT : bestGuess(values, tMs);
  bits.field(guess, 2);
  bits.whole(values[0] < 0 ? -2 * values[0] - 1 : 2 * values[0]);
  if (isConstant) return;

  let last = values[0];
  let step = 0;
  for (let from = 1; from < values.length; from += GROUP_SIZE) {
    const to = Math.min(from + GROUP_SIZE, values.length);
    let total = 0;
    let misses = 0;
    for (let index = from; index < to; index++) {
      const value = values[index];
      const miss = value - last - (guess === CLOCKED ? tMs![index] - tMs![index - 1] : step);
      if (guess === SLOPING) step = value - last;
      last = value;
      total += values[index] = miss < 0 ? -2 * miss - 1 : 2 * miss;
      if (miss !== 0) misses++;
    }
    // A few jumps among equal values are cheaper as escapes than as a wide code for all.
    const typical = misses * 8 <= to - from ? 0 : Math.min(total / (to - from), 2 ** (WIDEST_FIELD - 1));
    const lowBits = 31 - Math.clz32(typical | 1);
    bits.field(misses === 0 ? 0 : lowBits + 1, 5);
    if (misses > 0) bits.rice(values, from, to, lowBits);
  }
}

export function readSeries(bits: BitReader, count: number, tMs?: Float64Array): Float64Array {
  const values = new Float64Array(count);
  const decimals = bits.field(4);
  if (decimals === AS_DOUBLES) return values.map(() => bits.double());

  const scale = POWERS_OF_TEN[decimals];
  const guess = bits.field(2);
  let last = signed(bits.whole());
  if (guess === CONSTANT) return values.fill(last / scale);
  if (guess === CLOCKED && !tMs) throw new DamagedBlock();

  for (let from = 1; from < count; from += GROUP_SIZE) {
    const width = bits.field(5);
    if (width > WIDEST_FIELD) throw new DamagedBlock();
    if (width > 0) bits.rice(values, from, Math.min(from + GROUP_SIZE, count), width - 1);
  }
  values[0] = last / scale;
  for (let index = 1, step = 0; index < count; index++) {
    const change = signed(values[index]) + (guess === CLOCKED ? tMs![index] - tMs![index - 1] : step);
    if (guess === SLOPING) step = change;
    last += change;
    values[index] = last / scale;
  }
  return values;
}

const signed = (folded: number) => (folded & 1 ? -(folded + 1) / 2 : folded / 2);

/** The fewest decimals that hold every value exactly. */
function decimalsOf(values: Float64Array) {
  let decimals = 0;
  let scale = 1;
  let largest = 0;
  for (let index = 0, last = 0; index < values.length; index++) {
    const value = values[index];
    if (value === last) continue;
    last = value;
    while (Math.floor(value * scale + 0.5) / scale !== value) {
      if (++decimals === AS_DOUBLES) return AS_DOUBLES;
      scale = POWERS_OF_TEN[decimals];
    }
    if (value > largest || -value > largest) largest = Math.abs(value);
  }
  return largest * scale <= LARGEST_SCALED ? decimals : AS_DOUBLES;
}

/** Tells whether the values are all the same. */
function scaleUp(values: Float64Array, scale: number) {
  const first = values[0];
  let isConstant = true;
  for (let index = 0; index < values.length; index++) {
    if (values[index] !== first) isConstant = false;
    values[index] = Math.floor(values[index] * scale + 0.5);
  }
  return isConstant;
}

/** Tries each guess on a spread of the values. The stride is prime, so that it follows no pattern of rates. */
function bestGuess(values: Float64Array, tMs?: Float64Array) {
  const stride = values.length > 256 ? 13 : 1;
  const spareBits = [0, 0, tMs ? 0 : -Infinity];
  const spareIn = (miss: number) => Math.clz32(Math.min(Math.abs(miss), 2 ** 31));
  for (let index = 1; index < values.length; index += stride) {
    const change = values[index] - values[index - 1];
    spareBits[STEADY] += spareIn(change);
    spareBits[SLOPING] += spareIn(index > 1 ? change - values[index - 1] + values[index - 2] : change);
    if (tMs) spareBits[CLOCKED] += spareIn(change - tMs[index] + tMs[index - 1]);
  }
  return spareBits.indexOf(Math.max(...spareBits));
}
