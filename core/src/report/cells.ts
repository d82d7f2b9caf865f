import { chunk, clamp, compact, groupBy, meanBy, median, memoize, orderBy, partition, uniq } from 'es-toolkit';
import { counterpartOf } from '../analysis/comparison.ts';
import { extentOf } from '../analysis/series.ts';
import { isPercentile, readFigures, STATISTICS, type Figure, type Figures } from '../analysis/statistics.ts';
import { toShownLike } from '../analysis/stretch.ts';
import type { Job } from '../base/errors.ts';
import { textCell } from '../base/spreadsheetText.ts';
import type { Channel } from '../channels/channel.ts';
import type { UnitChoice } from '../channels/display.ts';
import { sizeOf } from '../channels/scale.ts';
import { converter } from '../channels/units.ts';
import type { SampleReader } from '../sessions/session.ts';
import type { Column } from './columns.ts';
import type { ReportRow } from './rows.ts';

export interface Cell extends Figure {
  unusual?: 'high' | 'low';
}

/** A row with a cell for each column, which is null where there was nothing to count. */
export interface Line {
  row: ReportRow;
  cells: (Cell | null)[];
}

/** Another session's numbers are shown under this one's units only where they can be converted. */
function alikeIn(among: readonly Channel[], channel: Channel, beside: readonly Channel[]) {
  const found = counterpartOf(channel, among, beside);
  const isAlike = found && (!found.units || !channel.units || converter(found.units, channel.units));
  return isAlike ? found : undefined;
}

function cellOf({ channel, statistic }: Column, read: Channel, figures: Figures, choice: UnitChoice): Cell {
  const toShown = toShownLike(channel, read, choice);
  const { value, atMs } = figures[statistic];
  const shown = { level: toShown(value), difference: toShown(value) - toShown(0), seconds: value };
  return { value: shown[STATISTICS[statistic].kind], atMs };
}

/** Rows that are read together wait for storage together. */
const AT_ONCE = { rows: 20, ms: 3_600_000 };

/** The columns' channels are those of one session. The rows may be of any. */
export async function readLines(
  reader: SampleReader,
  rows: readonly ReportRow[],
  columns: readonly Column[],
  choice: UnitChoice,
  { signal, onProgress }: Job = {},
): Promise<Line[]> {
  const wanted = uniq(columns.map(({ channel }) => channel));
  const withPercentiles = columns.some(({ statistic }) => isPercentile(statistic));
  const foundIn = memoize(async (sessionId: string) => {
    const among = await reader.channels(sessionId);
    return wanted.map((channel) => alikeIn(among, channel, wanted));
  });

  async function readLine(row: ReportRow): Promise<Line> {
    const { sessionId, fromMs, toMs } = row;
    const found = await foundIn(sessionId);
    const [read, span] = [compact(found), { fromMs, toMs: Math.ceil(toMs) - 1 }];
    const figures = read.length ? await readFigures(reader, sessionId, span, read, { withPercentiles, signal }) : [];
    const cells = columns.map((column) => {
      const channel = found[wanted.indexOf(column.channel)];
      const counted = channel && figures[read.indexOf(channel)];
      return counted ? cellOf(column, channel, counted, choice) : null;
    });
    return { row, cells };
  }

  const lines: Line[] = [];
  const meanMs = meanBy(rows, ({ fromMs, toMs }) => toMs - fromMs);
  for (const some of chunk(rows, clamp(Math.round(AT_ONCE.ms / meanMs) || 1, 1, AT_ONCE.rows))) {
    onProgress?.(lines.length / rows.length);
    lines.push(...(await Promise.all(some.map(readLine))));
  }
  return withUnusual(lines, columns);
}

const FEWEST_PEERS = 5;
/** The usual rule for outliers: 3.5 standard deviations, each taken as 1.48 of the median distance from the median. */
const USUAL_WITHIN = 3.5 * 1.48;
/** Where peers hardly differ, a value must also be out by this share of their level, and by this many last digits. */
const LEAST_OUT = { share: 0.03, digits: 2.5 };

function markUnusual(cells: Cell[], { precision }: Column) {
  if (cells.length < FEWEST_PEERS) return;
  const usual = median(cells.map(({ value }) => value));
  const spread = median(cells.map(({ value }) => Math.abs(value - usual)));
  const margin = Math.max(USUAL_WITHIN * spread, LEAST_OUT.share * Math.abs(usual), LEAST_OUT.digits / 10 ** precision);
  for (const cell of cells)
    if (Math.abs(cell.value - usual) > margin) cell.unusual = cell.value > usual ? 'high' : 'low';
}

function withUnusual(lines: Line[], columns: readonly Column[]) {
  const compared = lines.filter(({ row }) => row.peers !== undefined);
  for (const peers of Object.values(groupBy(compared, ({ row }) => row.peers!))) {
    columns.forEach((column, index) => markUnusual(compact(peers.map(({ cells }) => cells[index])), column));
  }
  return lines;
}

/** Lines with no value come last, whichever way. */
export function sortedBy(lines: readonly Line[], column: number, order: 'asc' | 'desc'): Line[] {
  const [filled, empty] = partition(lines, ({ cells }) => cells[column] !== null);
  return [...orderBy(filled, [({ cells }) => cells[column]!.value], [order]), ...empty];
}

const FEWEST_FOR_SLOPE = 4;
const MOST_FOR_SLOPE = 200;

/** A column's values in the rows' order, and the straight line that most of them keep to, which no odd lap pulls. */
export function trendOf(lines: readonly Line[], column: number) {
  const points = lines.flatMap(({ row, cells }, index) => {
    const cell = cells[column];
    return cell && row.peers !== undefined ? { ...cell, place: row.ordinal ?? index + 1 } : [];
  });
  const places = extentOf(points.map(({ place }) => place));
  if (points.length < FEWEST_FOR_SLOPE || sizeOf(places) === 0) return { points, places };
  const some = points.filter((_, index) => index % Math.ceil(points.length / MOST_FOR_SLOPE) === 0);
  const slopes = some.flatMap((from) =>
    some.flatMap((to) => (to.place > from.place ? (to.value - from.value) / (to.place - from.place) : [])),
  );
  const slope = median(slopes);
  const atZero = median(points.map(({ value, place }) => value - slope * place));
  return { points, places, fit: { first: atZero + slope * places.from, last: atZero + slope * places.to } };
}

export function csvOf(lines: readonly Line[], columns: readonly Column[], limit?: string): string {
  const during = limit ? ` while ${limit}` : '';
  const header = ['', '', ...columns.map(({ title, units }) => `${title}${units && ` (${units})`}${during}`)];
  const rows = lines.map(({ row, cells }) => [
    ...[row.label, row.detail ?? ''].map(textCell),
    ...cells.map((cell, index) => cell?.value.toFixed(columns[index].precision) ?? ''),
  ]);
  return [header.map(textCell), ...rows].map((cells) => `${cells.join()}\n`).join('');
}
