import { DAY_MS, isRealDate, parseDate, parseMoment, utcOf, type Moment } from '../../base/dates.ts';
import type { Clock } from './clocks.ts';
import type { Column } from './rowBuffer.ts';
import type { Syntax } from './tableReader.ts';

const DATE =
  /\b(?:\d{4}([-/.])\d\d?\1\d\d?|\d\d?([-/.])\d\d?\2\d{4}|\d\d?\/\d\d?\/\d\d|20\d{6}(?=[ T_]\d\d:)|[a-zà-ü]{3,9}\.? \d\d? \d{4}|\d\d?\.?[ -][a-zà-ü]{3,9}\.?[ -]\d{4})(?![\d.]\d|\d)/gi;
const CLOCK = String.raw`\d\d?:\d\d(?::\d\d(?:\.\d+)?)?(?: ?[ap]m\b)?(?: ?(?:z\b|(?:utc|gmt)?[+-]\d\d:?\d\d|utc|gmt))?`;
const CLOCK_NEXT = new RegExp(String.raw`^(?:T|\W+(?:at |time\W+)?)(${CLOCK})`, 'i');
const CLOCK_LINE = new RegExp(String.raw`^\W*(?:start|log|session)?\W?time\W+(${CLOCK})`, 'i');
const OF_SOMETHING_ELSE = /version|build|firmware|export|download|generated|printed|copyright|calibrat/i;
const IN_NAME = /(20\d\d)-?(\d\d)-?(\d\d)[-_ T](\d\d)[-_.:]?(\d\d)[-_.:]?(\d\d)(?!\d)/;
const LONGEST_TITLE = 500;
/** A clock that begins under this is a stopwatch, and no time of day. */
const STOPWATCH_MS = 60_000;

/** A date, with its time of day if that is stated too. */
type Stated = { date: string; moment?: Moment };

function statedAbove(preamble: readonly string[]): Stated | undefined {
  const lines = preamble
    .filter((line) => line.length <= LONGEST_TITLE && !OF_SOMETHING_ELSE.test(line))
    .map((line) => line.replace(/[\s",;]+/g, ' '));
  const clockApart = lines.map((line) => CLOCK_LINE.exec(line)?.[1]).find(Boolean);
  for (const line of lines) {
    const found = [...line.matchAll(DATE)].find(([date]) => isRealDate(parseDate(date)));
    if (!found) continue;
    const clock = CLOCK_NEXT.exec(line.slice(found.index + found[0].length))?.[1] ?? clockApart;
    return { date: found[0], moment: clock ? parseMoment(`${found[0]} ${clock}`) : undefined };
  }
  return undefined;
}

function statedInName(name: string): Stated | undefined {
  const parts = IN_NAME.exec(name);
  if (!parts) return undefined;
  const date = parts.slice(1, 4).join('-');
  return { date, moment: parseMoment(`${date} ${parts.slice(4).join(':')}`) };
}

/** The date at which the time column read zero, from a column that has a date in every row. One in UTC comes first. */
export function zeroByColumns(time: Clock, unitMs: number, clocks: readonly Clock[]): number {
  const hasZone = ({ zeroUtcMs, moment }: Clock) => zeroUtcMs !== undefined || moment?.zoneMs !== undefined;
  const lenders = [time, ...clocks].filter((clock) => clock === time || clock.claim > 0);
  for (const { ticks, zeroUtcMs, sureUnitMs = NaN, moment } of [...lenders.filter(hasZone), ...lenders]) {
    const firstMs = ticks.find(Number.isFinite)! * sureUnitMs;
    const zeroMs = zeroUtcMs ?? (moment?.date ? utcOf(moment) - firstMs : NaN);
    const row = ticks.findIndex(
      (tick, at) => isRealDate(zeroMs + tick * sureUnitMs) && Number.isFinite(time.ticks[at]),
    );
    if (row >= 0) return zeroMs + ticks[row] * sureUnitMs - time.ticks[row] * unitMs;
  }
  return NaN;
}

/** The same from a date that is stated once: in a column of its own, above the header, or in the file's name. */
export function zeroByStatement(
  time: Clock,
  unitMs: number,
  clocks: readonly Clock[],
  columns: readonly Column[],
  { head, headerLines, sample }: Syntax,
): number {
  const isDateName = (column: number) => /dat[aeu]|fecha/i.test(columns[column]?.name ?? '');
  const date = sample[0]?.find((cell, column) => isDateName(column) && isRealDate(parseDate(cell)));
  const stated: Stated | undefined = date
    ? { date }
    : (statedAbove(head.lines.slice(0, headerLines)) ?? statedInName(head.name));
  if (!stated) return NaN;

  const firstMs = time.ticks.find(Number.isFinite)! * unitMs;
  const ofDay = [time, ...clocks].find(
    ({ moment, periodMs }) => moment && periodMs === DAY_MS && (moment.clockMs >= STOPWATCH_MS || !stated.moment),
  )?.moment;
  const moment = ofDay ? { ...ofDay, zoneMs: ofDay.zoneMs ?? stated.moment?.zoneMs } : stated.moment;
  const isTwelveHour = Boolean(moment?.isTwelveHour || stated.moment?.isTwelveHour);
  return utcOf({ clockMs: time.periodMs ? firstMs : 0, ...moment, date: stated.date, isTwelveHour }) - firstMs;
}
