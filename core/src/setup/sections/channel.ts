import { clamp, isEqual, pickBy, range, round } from 'es-toolkit';
import { countOf } from '../../channels/numbers.ts';
import type { Capabilities } from '../../logger/identity.ts';
import { choice, grouped, isByte, isHoldableText, LARGEST, number, text, unless, type Choice } from '../fields.ts';
import type { Json, JsonObject } from '../json.ts';
import { bytesOf } from '../wire.ts';

const RATES_HZ = [1, 5, 10, 25, 50, 100, 200, 500, 1000];
const PRECISIONS = range(10).map((value) => ({ value, label: countOf(value, 'decimal') }));

export const NAME_BYTES = 11;
export const UNITS_BYTES = 7;
export const USUAL_RATE_HZ = 10;
export const OFF: Choice = { value: 0, label: 'Off' };

/** All of them where a logger states no limit. */
export const ratesUpTo = (limitHz: number) =>
  RATES_HZ.filter((hz) => hz <= (limitHz || hz)).map((value) => ({ value, label: `${value} Hz` }));

/** The next one up, so that no sample is lost, or else the highest. */
export const nearestRateOf = (rates: { value: number }[]) => (hz: Json) =>
  Number(hz) > 0 ? (rates.find(({ value }) => value >= Number(hz)) ?? rates.at(-1))?.value : undefined;

export const isChannel = (entry: JsonObject) => 'nm' in entry && 'sr' in entry;
export const nameOf = (entry: JsonObject) => (typeof entry.nm === 'string' ? entry.nm : '');

const precisionOf = (entry: JsonObject) => PRECISIONS.find(({ value }) => value === entry.prec)?.value ?? 9;

/** A name of 12 bytes has no end mark, so it reads on into the units. */
const isHoldableName = (name: Json, units: Json) =>
  isHoldableText(name, NAME_BYTES) ||
  (isHoldableText(name, Infinity) && bytesOf(String(name)).slice(NAME_BYTES + 1) === bytesOf(String(units)));

const nearestEnd = (end: Json) => clamp(Number(end), -LARGEST, LARGEST);

/** What every input, lap channel and mapping starts with. */
export function channelFields(entry: JsonObject, { sampleRates }: Capabilities) {
  const { ut, min, max } = entry;
  const rates = ratesUpTo(sampleRates.sensor);
  const end = { decimals: precisionOf(entry), nearest: nearestEnd };
  return grouped(
    'Channel',
    text({
      path: ['nm'],
      label: 'Name',
      maxBytes: NAME_BYTES,
      pattern: [/\S/, 'must not be blank'],
      isHoldable: (name) => isHoldableName(name, ut),
    }),
    text({
      path: ['ut'],
      label: 'Units',
      maxBytes: UNITS_BYTES,
      isHoldable: (units) => isHoldableText(units, UNITS_BYTES + 1),
    }),
    choice({ path: ['sr'], label: 'Sample rate', options: [OFF, ...rates], nearest: nearestRateOf(rates) }),
    choice({ path: ['prec'], label: 'Precision', options: PRECISIONS, isHoldable: isByte }),
    number({ path: ['min'], label: 'Minimum', ...end }),
    unless(
      number({ path: ['max'], label: 'Maximum', ...end }),
      typeof min === 'number' && typeof max === 'number' && min > max && `must not be below the minimum, ${min}`,
      min,
    ),
  );
}

/** The logger prints the range at the channel's precision, and can misprint a value that lies half way. */
export function withRoundedRange(entry: JsonObject): JsonObject {
  const { min, max } = entry;
  if (typeof min !== 'number' || typeof max !== 'number') return entry;
  const [low, high] = [min, max].map((end) => round(end, precisionOf(entry)));
  return low === min && high === max ? entry : { ...entry, min: low, max: high };
}

/** For the sections where an omitted field keeps its value, which may be finer than the logger prints it. */
export function changedFields(entry: JsonObject, held: JsonObject): JsonObject {
  const changed = Object.keys(entry).filter((key) => !isEqual(entry[key], held[key]));
  // A new precision would bring hidden decimals of the range to light, and a name that fills its cell erases the units.
  if (changed.includes('prec')) changed.push('min', 'max');
  if (changed.includes('nm')) changed.push('ut');
  return pickBy(entry, (_, key) => changed.includes(String(key))) as JsonObject;
}
