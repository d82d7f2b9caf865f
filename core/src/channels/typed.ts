import { compact, round, sumBy, uniq } from 'es-toolkit';

/** What a field knows of its value. It settles text that can be read in two ways, and refuses nothing. */
export interface Expected {
  /** It may be typed after the number. A field in `s` or `min` also takes times: "5:00", "1 h 30 min". */
  unit?: string;
  /** Nobody means a value further from zero than this. */
  largest?: number;
  isWhole?: boolean;
}

const LONGEST_TEXT = 40;
const SECONDS_IN = new Map([
  ['s', 1],
  ['min', 60],
]);

export const takesTimes = (unit = '') => SECONDS_IN.has(unit);

/** Thousands are parted by one sign throughout, and India parts lakhs too: 1,00,000. */
const grouped = (sign: string) => String.raw`[1-9]\d{0,2}([${sign}' ])(?:\d{3}\2|\d\d\2)*\d{3}`;
const notation = (thousands: string, decimal: string) =>
  new RegExp(String.raw`^(?=.*\d)(\d*|${grouped(thousands)})(?:[${decimal}](\d*))?$`);
const WITH_POINT = notation(',', '.');
const WITH_COMMA = notation('.', ',');

/** Smallest first: "2,000" is 2 or 2000. */
function amountsIn(text: string, notations = [WITH_POINT, WITH_COMMA]) {
  const amounts = notations.flatMap((pattern) => {
    const [match, whole, , fraction = ''] = pattern.exec(text) ?? [];
    return match ? Number(`0${whole.replace(/\D/g, '')}.${fraction}`) : [];
  });
  return uniq(amounts).sort((one, other) => one - other);
}

/** Where the field's range and its precision disagree, or neither tells, both readings stand. */
function likelyAmounts(text: string, { unit, largest = Infinity, isWhole }: Expected) {
  // Racers write seconds to the thousandth.
  if (unit === 's' && /^\d+\.\d+$/.test(text)) return amountsIn(text, [WITH_POINT]);
  const amounts = amountsIn(text);
  const [asDecimals, asThousands] = amounts;
  if (amounts.length < 2) return amounts;
  if (asThousands > largest) return isWhole ? amounts : [asDecimals];
  return isWhole ? [asThousands] : amounts;
}

const AMOUNT = String.raw`(\d+(?:[.,]\d{1,2})?) ?`;
const CLOCK = /^(?:(\d+):(?=[0-5]?\d:))?(\d*):([0-5]\d(?:[.,]\d*)?)$/;
const IN_WORDS = new RegExp(
  `^(?=.)(?:${AMOUNT}h(?:ours?|rs?)? ?)?(?:${AMOUNT}m(?:in(?:ute)?s?)? ?)?(?:${AMOUNT}s(?:ec(?:ond)?s?)?)?$`,
);

/** In a field of minutes, "1:30" may be an hour and a half, or a minute and a half. */
function timesIn(text: string, { unit = '', largest = Infinity }: Expected) {
  const unitS = SECONDS_IN.get(unit);
  const clock = CLOCK.exec(text);
  const parts = (clock ?? IN_WORDS.exec(text))?.slice(1);
  if (!unitS || !parts) return [];
  const time =
    round(
      sumBy(parts, (part = '', at) => Number(part.replace(',', '.')) * 60 ** (2 - at)),
      6,
    ) / unitS;
  const withHours = round(60 * time, 6);
  return unitS === 60 && /^\d+:\d\d$/.test(text) && withHours <= largest ? uniq([time, withHours]) : [time];
}

/** What typed text may mean, in the field's unit: one value, two that the user must choose between, or none. */
export function readTyped(typed: string, expected: Expected = {}): number[] {
  const plain = (text = '') => text.normalize('NFKC').toLowerCase().replaceAll('’', "'").replace(/\s+/g, ' ').trim();
  const [, sign, text] = /^([+\-−–]?) ?(.*)$/.exec(plain(typed))!;
  if (text.length > LONGEST_TEXT) return [];
  const unit = plain(expected.unit);
  const amounts = likelyAmounts(unit && text.endsWith(unit) ? text.slice(0, -unit.length).trim() : text, expected);
  const values = amounts.length > 0 ? amounts : timesIn(text, expected);
  return values.map((value) => (sign && sign !== '+' ? 0 - value : value));
}

/** For where nobody can be asked: NaN unless the text has one meaning. */
export function parseTyped(typed: string, expected?: Expected): number {
  const values = readTyped(typed, expected);
  return values.length === 1 ? values[0] : NaN;
}

/** Plain digits, without the dust that a unit conversion leaves. */
export const digitsToType = (value: number) =>
  value.toLocaleString('en', { useGrouping: false, maximumSignificantDigits: 12 });

/** A value in words that have one meaning: "2000 rpm", "1 h 30 min". */
export function spellOut(value: number, unit = ''): string {
  const seconds = round(value * (SECONDS_IN.get(unit) ?? 0), 3);
  if (seconds < 60) return `${digitsToType(value)} ${unit}`.trim();
  const parts = { h: Math.floor(seconds / 3600), min: Math.floor(seconds / 60) % 60, s: round(seconds % 60, 3) };
  return compact(Object.entries(parts).map(([name, count]) => count && `${count} ${name}`)).join(' ');
}
