import { range, round } from 'es-toolkit';
import { countOf } from '../../channels/numbers.ts';
import type { Capabilities } from '../../logger/identity.ts';
import { choice, grouped, number, text, type Choice } from '../fields.ts';
import type { JsonObject } from '../json.ts';

const RATES_HZ = [1, 5, 10, 25, 50, 100, 200, 500, 1000];
const PRECISIONS = range(10).map((value) => ({ value, label: countOf(value, 'decimal') }));

export const NAME_BYTES = 11;
export const UNITS_BYTES = 7;
export const USUAL_RATE_HZ = 10;
export const OFF: Choice = { value: 0, label: 'Off' };

/** All of them where a logger states no limit. */
export const ratesUpTo = (limitHz: number) =>
  RATES_HZ.filter((hz) => hz <= (limitHz || hz)).map((value) => ({ value, label: `${value} Hz` }));

export const isChannel = (entry: JsonObject) => 'nm' in entry && 'sr' in entry;
export const nameOf = (entry: JsonObject) => (typeof entry.nm === 'string' ? entry.nm : '');

const precisionOf = (entry: JsonObject) => PRECISIONS.find(({ value }) => value === entry.prec)?.value ?? 9;

/** What every input, lap channel and mapping starts with. */
export function channelFields(entry: JsonObject, { sampleRates }: Capabilities) {
  const decimals = precisionOf(entry);
  return grouped(
    'Channel',
    text({ path: ['nm'], label: 'Name', maxBytes: NAME_BYTES, pattern: [/\S/, 'must not be blank'] }),
    text({ path: ['ut'], label: 'Units', maxBytes: UNITS_BYTES }),
    choice({ path: ['sr'], label: 'Sample rate', options: [OFF, ...ratesUpTo(sampleRates.sensor)] }),
    choice({ path: ['prec'], label: 'Precision', options: PRECISIONS }),
    number({ path: ['min'], label: 'Minimum', decimals }),
    number({ path: ['max'], label: 'Maximum', decimals }),
  );
}

/** The logger prints the range at the channel's precision, and can misprint a value that lies half way. */
export function withRoundedRange(entry: JsonObject): JsonObject {
  const { min, max } = entry;
  if (typeof min !== 'number' || typeof max !== 'number') return entry;
  const [low, high] = [min, max].map((end) => round(end, precisionOf(entry)));
  return low === min && high === max ? entry : { ...entry, min: low, max: high };
}
