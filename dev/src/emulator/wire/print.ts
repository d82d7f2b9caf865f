import type { Channel } from '@rtd/core/channels/channel';

const OUT_OF_RANGE = String(0xdeadbeef);
const SCALES = Array.from({ length: 10 }, (_, decimals) => 10 ** decimals);

/** A 32-bit float as the firmware prints it, its faults included. */
export function printFloat(value: number, precision: number): string {
  const size = Math.abs(Math.fround(value));
  if (!(size <= 2 ** 31)) return OUT_OF_RANGE;
  const sign = value < 0 ? '-' : '';
  let decimals = Math.min(precision, SCALES.length - 1);
  let whole = Math.trunc(size);
  const scaled = Math.fround((size - whole) * SCALES[decimals]);
  let fraction = Math.trunc(scaled);
  const rest = scaled - fraction;
  if (decimals === 0) return sign + (whole + (rest > 0.5 || (rest === 0.5 && whole % 2) ? 1 : 0));

  if (rest > 0.5 && ++fraction === SCALES[decimals]) [whole, fraction] = [whole + 1, 0];
  // A tie rounds up with no carry, so 1.95 prints as 1.1.
  if (rest === 0.5 && (fraction === 0 || fraction % 2)) fraction++;
  if (fraction === 0) return `${sign}${whole}.0`;
  for (; fraction % 10 === 0; decimals--) fraction /= 10;
  return `${sign}${whole}.${String(fraction).padStart(decimals, '0')}`;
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

/** The two clocks are 64-bit integers; every other value is a float. */
const printValue = (value: number, { units, precision }: Channel) =>
  precision === 0 && units === 'ms' ? String(Math.round(value)) : printFloat(value, precision);

/** The values that are not NaN, then a mask for every 32 channels. */
export function sparseFrame(t: number, channels: readonly Channel[], values: Float64Array, withMeta: boolean) {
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
export function denseFrame(t: number, channels: readonly Channel[], values: Float64Array, withMeta: boolean) {
  const all = channels.map((channel, at) => (Number.isNaN(values[at]) ? 'null' : printValue(values[at], channel)));
  return `{"s":{"t":${t},"meta":${withMeta ? JSON.stringify(metaOf(channels)) : 0},"d":[${all.join()}]}}\r\n`;
}
