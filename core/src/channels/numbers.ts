import { Duration } from 'luxon';

export const NO_VALUE = '—';
const MINUS = '−';

/** For screens: a true minus sign, and never "−0". */
export function formatNumber(value: number, precision: number): string {
  if (!Number.isFinite(value)) return NO_VALUE;
  const digits = Math.abs(value).toFixed(precision);
  return value < 0 && Number(digits) !== 0 ? MINUS + digits : digits;
}

/** 1:46.800 */
export function formatLapTime(ms: number, decimals = 3): string {
  if (!Number.isFinite(ms)) return NO_VALUE;
  const stepMs = 10 ** (3 - decimals);
  const roundedMs = Math.round(Math.abs(ms) / stepMs) * stepMs;
  const text = digitsOf(roundedMs, '.SSS');
  return (ms < 0 ? MINUS : '') + text.slice(0, text.length - (decimals ? 3 - decimals : 4));
}

/** 43.55, or a lap time from a minute up. */
export const formatSplit = (ms: number, decimals = 2) => formatLapTime(ms, decimals).replace(/^0:0?/, '');

/** Seconds, always signed: +0.43, −0.42. */
export function formatDelta(ms: number, decimals = 2): string {
  const text = formatNumber(ms / 1000, decimals);
  return text === NO_VALUE || text.startsWith(MINUS) ? text : `+${text}`;
}

/** Whole seconds gone: 5:03, 1:12:05. */
export function formatClock(ms: number): string {
  return Number.isFinite(ms) ? (ms <= -1000 ? MINUS : '') + digitsOf(Math.abs(ms), '') : NO_VALUE;
}

/** By a flag channel's value, which rises with the need for care. */
export const FLAG_WORDS = ['Finish', 'Green', 'Yellow', 'Red'];

export const formatFlag = (value: number) => FLAG_WORDS[Math.floor(value)] ?? NO_VALUE;

function digitsOf(ms: number, fraction: string) {
  return Duration.fromMillis(ms, { locale: 'en' }).toFormat((ms < 3_600_000 ? 'm:ss' : 'h:mm:ss') + fraction);
}

/** "1 lap", "7 laps". */
export const countOf = (count: number, noun: string) => `${count} ${noun}${count === 1 ? '' : 's'}`;
