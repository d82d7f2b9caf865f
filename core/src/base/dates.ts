import { DateTime } from 'luxon';

export const DAY_MS = 86_400_000;

const REAL_DATES = { from: Date.UTC(2000, 1), to: Date.UTC(2100, 0) };

/** Loggers give 0, or a date in 1970 or 1980, until their receiver knows better. */
export const isRealDate = (utcMs: number) => utcMs > REAL_DATES.from && utcMs < REAL_DATES.to;

const MOMENT =
  /^(?:(.{6,40}?)[T\s,@_]+)?(?:(\d{1,4}):)?(\d{1,4}):(\d\d)(?:[.,:](\d+))?\s*(?:([ap])\.?m\.?)?\s*(?:(?:utc|gmt)(?=[+-]))?(z|utc|gmt|[+-]\d\d:?(?:\d\d)?)?$/i;

/** As Java and C print one: `Sun Aug 09 15:00:00 GMT+01:00 2026`. */
const YEAR_LAST = /^[a-z]{3} ([a-z]{3} +\d\d?) ([\d:.]+) (?:(?:gmt|utc)?([+-][\d:]+)|([a-z]{3,5}))? ?(\d{4})$/i;
/** Names that stand for one zone only. */
const ZONES = new Map(
  Object.entries({
    UTC: 0,
    GMT: 0,
    BST: 1,
    CET: 1,
    CEST: 2,
    EET: 2,
    EEST: 3,
    JST: 9,
    AEST: 10,
    AEDT: 11,
    EST: -5,
    EDT: -4,
    CDT: -5,
    MST: -7,
    MDT: -6,
    PST: -8,
    PDT: -7,
  }),
);

/** How each month begins in English, Dutch, French, German, Italian, Portuguese and Spanish. */
const MONTHS = [
  'jan|ene|gen|jän',
  'f[eé][bv]',
  'm[aä]r|mrt|maa',
  'a[pbv]r',
  'ma[yig]|mei',
  'jun|juin|giu',
  'jul|juil|lug',
  'aug|ago|ao[uû]',
  'se[pt]',
  'o[cktu]t',
  'nov',
  'd[eéi][cz]',
].map((starts) => new RegExp(`^(?:${starts})`, 'i'));

const YEAR_FIRST = ['yyyy M d', 'yyyyMMdd'];
const DAY_FIRST = ['d M yyyy', 'd M yy'];
const MONTH_FIRST = ['M d yyyy', 'M d yy'];
const SPELLED = ['MMM d yyyy', 'd MMM yyyy', 'd MMM yy', 'yyyy MMM d'];

function inEnglish(word: string) {
  const month = MONTHS.findIndex((starts) => starts.test(word)) + 1;
  return month > 0 ? 'JanFebMarAprMayJunJulAugSepOctNovDec'.slice(3 * month - 3, 3 * month) : word;
}

/** Midnight UTC of a date in any usual spelling, or NaN. One that reads both ways has its day first unless told. */
export function parseDate(text: string, isMonthFirst = false): number {
  const words = text
    .replace(/^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/i, '')
    .replace(/[a-zà-ü]{3,}/i, inEnglish)
    .replace(/[\s,./-]+/g, ' ')
    .trim();
  const inOrder = isMonthFirst ? [...MONTH_FIRST, ...DAY_FIRST] : [...DAY_FIRST, ...MONTH_FIRST];
  for (const format of [...YEAR_FIRST, ...inOrder, ...SPELLED]) {
    const date = DateTime.fromFormat(words, format, { zone: 'utc', locale: 'en' });
    if (date.isValid) return date.toMillis();
  }
  return NaN;
}

export interface Moment {
  /** As written; blank for a bare clock. */
  date: string;
  /** Since midnight, or since the start for a stopwatch. */
  clockMs: number;
  /** Ahead of UTC. Undefined where no zone is written. */
  zoneMs?: number;
  isTwelveHour: boolean;
}

/** 1:02.5, 13:04:05.120, 1:34 PM, and any of those after a date. */
export function parseMoment(text: string): Moment | undefined {
  const parts = MOMENT.exec(text);
  if (!parts) return withYearLast(text);
  const [, date = '', first, second, third, fraction, half, zone] = parts;
  const lacksSeconds = first === undefined && fraction === undefined && Boolean(date || half);
  const hours = Number(lacksSeconds ? second : (first ?? 0));
  const minutes = Number(lacksSeconds ? third : second);
  const seconds = lacksSeconds ? 0 : Number(`${third}.${fraction ?? 0}`);
  const hourOfDay = half ? (hours % 12) + (/p/i.test(half) ? 12 : 0) : hours;
  const clockMs = Math.round(((hourOfDay * 60 + minutes) * 60 + seconds) * 1000);
  return { date, clockMs, zoneMs: zone === undefined ? undefined : zoneMsOf(zone), isTwelveHour: Boolean(half) };
}

function withYearLast(text: string): Moment | undefined {
  const [, day, clock, offset = '', zone = '', year] = YEAR_LAST.exec(text) ?? [];
  const moment = year ? parseMoment(`${day} ${year} ${clock}${offset}`) : undefined;
  const hours = ZONES.get(zone.toUpperCase());
  return moment && hours !== undefined ? { ...moment, zoneMs: hours * 3_600_000 } : moment;
}

function zoneMsOf(zone: string) {
  const minutes = Number(zone.slice(1, 3)) * 60 + Number(zone.slice(3).replace(':', '')) || 0;
  return (zone[0] === '-' ? -minutes : minutes) * 60_000;
}

/** Without a zone it is this device's local time. With AM or PM, a date that reads both ways has its month first. */
export function utcOf({ date, clockMs, zoneMs, isTwelveHour }: Moment): number {
  const wallMs = parseDate(date, isTwelveHour) + clockMs;
  return wallMs - (zoneMs ?? -new Date(wallMs).getTimezoneOffset() * 60_000);
}

/** Milliseconds since midnight, from a number such as 194333.68. */
export function hhmmssToMs(time: number): number {
  return Math.round(
    Math.floor(time / 10_000) * 3_600_000 + (Math.floor(time / 100) % 100) * 60_000 + (time % 100) * 1000,
  );
}

/** Carries a clock on past the end of its period, as the time of day must be at midnight. */
export function unwrapping(periodMs: number) {
  let lastMs = NaN;
  let turns = 0;
  return (clockMs: number) => {
    if (lastMs - clockMs > 0.75 * periodMs) turns++;
    else if (clockMs - lastMs > 0.75 * periodMs && turns > 0) turns--;
    lastMs = clockMs;
    return clockMs + turns * periodMs;
  };
}
