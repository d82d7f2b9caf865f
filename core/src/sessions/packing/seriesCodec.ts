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

/** Misses that add up to less cannot take a group far beyond the values at its ends. */
const MODEST_TOTAL = 2 ** 30;
/** Of one group. It begins empty, not as numbers: an interpreter then keeps small ones unboxed, even after a large one. */
const foldedMisses = Array.from<number>({ length: GROUP_SIZE });

/** A long series is judged by a spread of its values. The stride is prime, so that it follows no pattern of rates. */
const strideOf = ({ length }: Float64Array) => (length > 256 ? 13 : 1);

/** Packs `values` without loss. `tMs` has their times, as whole numbers. */
export function writeSeries(bits: BitWriter, values: Float64Array, tMs?: Float64Array) {
  bits.reserve(10 * values.length);
  const start = bits.bitCount;
  // A few values nearly always tell the decimals of all.
  if (writeWithDecimals(bits, values, decimalsOf(values, Math.ceil(Math.sqrt(values.length))), tMs)) return;
  if (writeWithDecimals(bits.rewind(start), values, decimalsOf(values, 1), tMs)) return;
  bits.rewind(start).field(AS_DOUBLES, 4);
  values.forEach((value) => bits.double(value));
}

/** Tells whether they held every value. One loop scales, checks and guesses, as each costs an interpreter dearly. */
function writeWithDecimals(bits: BitWriter, values: Float64Array, decimals: number, tMs?: Float64Array) {
  if (decimals === AS_DOUBLES) return false;
  let value, whole, miss, count, total, hits;
  const scale = POWERS_OF_TEN[decimals];
  const { round } = Math;
  let last = round(values[0] * scale);
  let step = 0;
  let index = 1;
  const folded = foldedMisses;
  const guess = isConstant(values) ? CONSTANT : bestGuess(values, scale, tMs);
  const isSteady = guess === STEADY;
  bits.field(decimals, 4);
  bits.field(guess, 2);
  bits.whole(last < 0 ? -2 * last - 1 : 2 * last);
  if (guess === CONSTANT) return true;

  while (index < values.length) {
    const size = Math.min(GROUP_SIZE, values.length - index);
    for (count = total = hits = 0; count < size; count++) {
      value = values[index + count];
      whole = round(value * scale);
      if (value !== whole / scale) return false;
      miss = whole - last;
      if (!isSteady) {
        miss -= guess === SLOPING ? step : tMs![index + count] - tMs![index + count - 1];
        step = whole - last;
      }
      last = whole;
      if (!miss) hits++;
      total += folded[count] = miss < 0 ? miss * -2 - 1 : miss * 2;
    }
    index += size;
    const mayBeTooLarge = !(total < MODEST_TOTAL) || Math.abs(last) > LARGEST_SCALED;
    if (mayBeTooLarge && !fitsScale(values.subarray(index - size, index), scale)) return false;
    writeGroup(bits, size, size - hits, total);
  }
  return true;
}

function writeGroup(bits: BitWriter, size: number, misses: number, total: number) {
  if (misses === 0) return bits.field(0, 5);
  // A few jumps among equal values are cheaper as escapes than as a wide code for all.
  const typical = misses * 8 <= size ? 0 : Math.min(total / size, 2 ** (WIDEST_FIELD - 1));
  const lowBits = 31 - Math.clz32(typical | 1);
  bits.field(lowBits + 1, 5);
  bits.rice(foldedMisses, size, lowBits);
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

/** The fewest decimals that hold exactly the values at this stride. */
function decimalsOf(values: Float64Array, stride: number) {
  let decimals = 0;
  let scale = 1;
  let largest = 0;
  for (let index = 0, last = 0; index < values.length; index += stride) {
    const value = values[index];
    if (value === last) continue;
    last = value;
    while (Math.round(value * scale) / scale !== value) {
      if (++decimals === AS_DOUBLES) return AS_DOUBLES;
      scale = POWERS_OF_TEN[decimals];
    }
    if (value > largest || -value > largest) largest = Math.abs(value);
  }
  return largest * scale <= LARGEST_SCALED ? decimals : AS_DOUBLES;
}

const fitsScale = (values: Float64Array, scale: number) =>
  values.every((value) => Math.abs(value) * scale <= LARGEST_SCALED);

function isConstant(values: Float64Array) {
  const first = values[0];
  for (let index = values.length - 1; index > 0; index--) if (first !== values[index]) return false;
  return true;
}

function bestGuess(values: Float64Array, scale: number, tMs?: Float64Array) {
  let steady = 0;
  let sloping = 0;
  let clocked = tMs ? 0 : -1;
  const { round } = Math;
  for (let index = 1, stride = strideOf(values), count = values.length; index < count; index += stride) {
    const before = values[index - 1];
    const change = round((values[index] - before) * scale);
    steady += spareBitsIn(change);
    sloping += spareBitsIn(index > 1 ? change - round((before - values[index - 2]) * scale) : change);
    if (tMs) clocked += spareBitsIn(change - round(tMs[index] - tMs[index - 1]));
  }
  return steady >= sloping && steady >= clocked ? STEADY : sloping >= clocked ? SLOPING : CLOCKED;
}

const spareBitsIn = (miss: number) => (miss === (miss | 0) ? Math.clz32(miss < 0 ? -miss : miss) : 0);
