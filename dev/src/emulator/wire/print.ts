import type { Channel } from '@rtd/core/channels/channel';
import { range } from 'es-toolkit';

const OUT_OF_RANGE = String(0xdeadbeef);
const SCALES = range(10).map((decimals) => 10 ** decimals);

function printFraction(digits: number, decimals: number): string {
  if (digits === 0) return '.0';
  return digits % 10 ? `.${String(digits).padStart(decimals, '0')}` : printFraction(digits / 10, decimals - 1);
}

/** Printing is most of the cost of a long run. */
const SHORT_FRACTIONS = SCALES.map((scale, decimals) =>
  range(Math.min(scale, 100)).map((digits) => printFraction(digits, decimals)),
);

/** A 32-bit float as the firmware prints it, its faults included. */
export function printFloat(value: number, precision: number): string {
  const size = Math.abs(Math.fround(value));
  if (!(size <= 2 ** 31)) return OUT_OF_RANGE;
  const sign = value < 0 ? '-' : '';
  const decimals = Math.min(precision, SCALES.length - 1);
  let whole = Math.trunc(size);
  const scaled = Math.fround((size - whole) * SCALES[decimals]);
  let fraction = Math.trunc(scaled);
  const rest = scaled - fraction;
  if (decimals === 0) return sign + (whole + (rest > 0.5 || (rest === 0.5 && whole % 2) ? 1 : 0));

  if (rest > 0.5 && ++fraction === SCALES[decimals]) [whole, fraction] = [whole + 1, 0];
  // A tie rounds up with no carry, so 1.95 prints as 1.1.
  if (rest === 0.5 && (fraction === 0 || fraction % 2)) fraction++;
  return sign + whole + (SHORT_FRACTIONS[decimals]?.[fraction] ?? printFraction(fraction, decimals));
}

const { rawJSON } = JSON as JSON & { rawJSON(text: string): object };

/** Keeps the firmware's spelling of a number through `JSON.stringify`. */
export const float = (value: number, precision: number) => rawJSON(printFloat(value, precision));

export const lineOf = (message: object) => `${JSON.stringify(message)}\r\n`;

export const metaOf = (channels: readonly Channel[]) =>
  channels.map(({ name, units, min, max, precision, rateHz }) => ({
    nm: name,
    ut: units,
    min: float(min, precision),
    max: float(max, precision),
    prec: precision,
    sr: rateHz,
  }));

export interface SentChannel extends Channel {
  /** Does not pass through a 32-bit float. */
  exact?: boolean;
}

const printValue = (value: number, { exact, precision }: SentChannel) =>
  exact ? value.toFixed(precision) : printFloat(value, precision);

/** The values that are not NaN, then a mask for every 32 channels. */
export function sparseFrame(t: number, channels: readonly SentChannel[], values: Float64Array, withMeta: boolean) {
  let present = '';
  const masks = new Uint32Array(Math.ceil(channels.length / 32));
  for (let index = 0; index < channels.length; index++) {
    if (Number.isNaN(values[index])) continue;
    present += `${printValue(values[index], channels[index])},`;
    masks[index >> 5] |= 1 << index;
  }
  const meta = withMeta ? `"meta":${JSON.stringify(metaOf(channels))},` : '';
  return `{"s":{"t":${t},${meta}"d":[${present}${masks.join()}]}}\r\n`;
}

/** A dense frame cannot leave a channel out, so a silenced one is null. */
export function denseFrame(t: number, channels: readonly SentChannel[], values: Float64Array, withMeta: boolean) {
  const all = channels.map((channel, at) => (Number.isNaN(values[at]) ? 'null' : printValue(values[at], channel)));
  return `{"s":{"t":${t},"meta":${withMeta ? JSON.stringify(metaOf(channels)) : 0},"d":[${all.join()}]}}\r\n`;
}
