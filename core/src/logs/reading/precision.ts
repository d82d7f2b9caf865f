import { isEqual } from 'es-toolkit';
import type { Channel } from '../../channels/channel.ts';
import { meaningOf, quantityOf } from '../../channels/meanings.ts';
import type { SampleBlock } from '../../channels/sample.ts';
import { POWERS_OF_TEN } from '../../sessions/packing/seriesCodec.ts';

/** One digit to spare may be chance, or the owner's choice. */
const FEWEST_SPARE = 2;
/** Few sensors tell more than this many digits apart across their range. */
const MEASURED_DIGITS = 4;

/** What a column's values have been so far. */
interface Seen {
  decimals: number;
  low: number;
  high: number;
}

function noteDecimals(seen: Seen, values: Float64Array, written: number) {
  let scale = POWERS_OF_TEN[seen.decimals];
  for (let row = 0; row < values.length && seen.decimals <= written - FEWEST_SPARE;) {
    if (!values[row] || Math.round(values[row] * scale) / scale === values[row]) row++;
    else scale = POWERS_OF_TEN[++seen.decimals];
  }
}

function noteRange(seen: Seen, values: Float64Array) {
  for (let row = 0; row < values.length; row++) {
    if (values[row] < seen.low) seen.low = values[row];
    if (values[row] > seen.high) seen.high = values[row];
  }
}

function withoutPadding(channel: Channel, seen: Seen, values: Float64Array): Channel {
  noteDecimals(seen, values, channel.precision);
  return channel.precision - seen.decimals >= FEWEST_SPARE ? { ...channel, precision: seen.decimals } : channel;
}

const isKnownFinely = (channel: Channel) =>
  quantityOf(channel) === 'time' || meaningOf(channel) === 'latitude' || meaningOf(channel) === 'longitude';

function withShownPrecision(channel: Channel, seen: Seen, values: Float64Array): Channel {
  if (channel.precision < MEASURED_DIGITS || isKnownFinely(channel)) return channel;
  noteRange(seen, values);
  const shownPrecision = Math.max(0, MEASURED_DIGITS - 1 - Math.floor(Math.log10(seen.high - seen.low)));
  return channel.precision - shownPrecision >= FEWEST_SPARE ? { ...channel, shownPrecision } : channel;
}

/**
 * Takes each block of a file in turn. Zeros that end every value of a column are no precision, where the writer may
 * pad. Digits that its arithmetic left, as in an interpolated 7294.318264 rpm, are kept but not shown.
 */
export function findingPrecision(mayBePadded: boolean) {
  const seen: Seen[] = [];
  let channels: readonly Channel[] = [];
  return (block: SampleBlock): SampleBlock => {
    const now = block.channels.map((channel, column) => {
      const values = [
        (seen[column] ??= { decimals: 0, low: Infinity, high: -Infinity }),
        block.columns[column],
      ] as const;
      return withShownPrecision(mayBePadded ? withoutPadding(channel, ...values) : channel, ...values);
    });
    if (!isEqual(now, channels)) channels = now;
    return { ...block, channels };
  };
}
