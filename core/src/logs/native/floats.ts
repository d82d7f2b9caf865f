import { clamp } from 'es-toolkit';
import { meaningOf } from '../../channels/meanings.ts';
import { convert, unitOf } from '../../channels/units.ts';
import type { Stream } from './reader.ts';

/** Across a channel's usual range. That is as fine as a 16-bit converter, or up to six times coarser. */
const KEPT_DIGITS = 5;
const MOST_DECIMALS = 9;
/** About a centimetre. */
export const POSITION_DECIMALS = 7;
const WITHOUT_EVIDENCE = 4;
const MOST_KEPT = 256;
/** At each end, so that a spike or a sensor's "no reading" costs the true values no digits. */
const UNUSUAL_SHARE = 0.05;

/** An even spread of a channel's values, without its zeros and repeats, however many it has. */
export class Spread {
  private kept: number[] = [];
  private stride = 1;
  private next = 0;

  add(values: Float64Array) {
    let { next } = this;
    for (let last = this.kept.at(-1); next < values.length; next += this.stride) {
      const value = values[next];
      if (value === 0 || value === last || !Number.isFinite(value)) continue;
      if (this.kept.push((last = value)) < MOST_KEPT) continue;
      this.kept = this.kept.filter((_, index) => index % 2 === 0);
      this.stride *= 2;
    }
    this.next = next - values.length;
  }

  /** The digits beyond these are the float's own rounding, or noise, and would triple its size in storage. */
  decimalsFor(stream: Stream): number {
    const meaning = meaningOf({ ...stream });
    if (meaning === 'latitude' || meaning === 'longitude') return POSITION_DECIMALS;
    if (this.kept.length === 0) return WITHOUT_EVIDENCE;
    const sorted = Float64Array.from(this.kept).sort();
    const unusual = Math.floor(sorted.length * UNUSUAL_SHARE);
    const [low, high] = [sorted[unusual], sorted[sorted.length - 1 - unusual]];
    const decimalsOf = (size: number, digits: number) => digits - 1 - Math.floor(Math.log10(size));
    const held = decimalsOf(Math.max(-low, high), stream.floatDigits!);
    const useful = Math.max(decimalsOf(high - low, KEPT_DIGITS), leastDecimalsIn(stream.units ?? ''));
    return clamp(Math.min(held, useful), 0, MOST_DECIMALS);
  }
}

/** A clock or an odometer has a long range, and is still read to the millisecond or the decimetre. */
function leastDecimalsIn(units: string) {
  const quantity = unitOf(units)?.quantity;
  if (quantity === 'time') return Math.ceil(Math.log10(convert(1, units, 'ms')));
  return quantity === 'distance' || quantity === 'length' ? Math.ceil(Math.log10(10 * convert(1, units, 'm'))) : 0;
}
