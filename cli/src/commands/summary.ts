import { columnFor } from '@rtd/core/channels/blocks';
import { countOf, formatClock, formatNumber, formatSplit } from '@rtd/core/channels/numbers';
import { fitInWords, followingIn, placedInWords } from '@rtd/core/logs/sameDrive/fitReport';
import { isoDateOf } from '@rtd/core/sessions/dating';
import { decimalsOf, formatTimeOf } from '@rtd/core/timing/laps/lap';
import { namedTrack } from '@rtd/core/tracks/timedTrack';
import { trackTitle } from '@rtd/core/tracks/track';
import { compact, pick, sumBy, uniq } from 'es-toolkit';
import { parseArgs } from 'node:util';
import { LINE_OPTIONS, LINE_USAGE, linesOf } from '../lineOptions.ts';
import { openLogs, type OpenedLogs } from '../openLogs.ts';
import { report, table } from '../terminal.ts';
import { TIME_OPTIONS, TIME_USAGE, timeOf } from '../timeOptions.ts';

export const usage = `summary FILE… ${LINE_USAGE} ${TIME_USAGE} [--json]`;

export async function run(args: string[]) {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: { ...LINE_OPTIONS, ...TIME_OPTIONS, json: { type: 'boolean' } },
  });
  const summary = await summarise(await openLogs(positionals, linesOf(values), timeOf(values)));
  await report(values.json, summary, forPeople(summary));
}

async function summarise(opened: OpenedLogs) {
  const { session, files, copies, timedTrack } = opened;
  // A recording's clock does not begin at 0.
  const sinceStart = (atMs: number) => atMs - session.startMs;
  const fromStart = <T extends { startMs: number; endMs: number | null }>(all: readonly T[]) =>
    all.map((each) => ({ ...each, startMs: sinceStart(each.startMs), endMs: sinceStart(each.endMs ?? NaN) }));
  const [laps, stops, outings] = [fromStart(opened.laps), fromStart(opened.stops), fromStart(opened.outings)];
  return {
    format: uniq(files.map(({ format }) => format.id)).join('+'),
    rows: sumBy(files, ({ rows }) => rows),
    skippedRows: sumBy(files, ({ skippedRows }) => skippedRows),
    firstSkipped: files.flatMap(({ name, firstSkipped }) => firstSkipped.map((row) => ({ file: name, ...row }))),
    textColumns: uniq(files.flatMap(({ textColumns }) => textColumns)),
    remarks: files.flatMap(({ name, remarks }) => remarks.map((remark) => `${name}: ${remark}`)),
    copies,
    fits: opened.fits,
    endToEnd: followingIn(opened),
    startedUtc: isoDateOf(session),
    durationMs: sinceStart(session.endMs),
    gaps: opened.gaps.map((gap) => ({ ...gap, fromMs: sinceStart(gap.fromMs), toMs: sinceStart(gap.toMs) })),
    track: namedTrack(timedTrack),
    channels: await valuesSeen(opened),
    laps: laps.map((lap) =>
      pick(lap, [
        'number',
        'startMs',
        'endMs',
        'timeMs',
        'sectorMs',
        'valid',
        'isBest',
        'driver',
        'tags',
        'courseName',
        'timedBy',
        'isInTenths',
      ]),
    ),
    outings: outings.map((outing) => pick(outing, ['startMs', 'endMs', 'distanceM', 'engineMs'])),
    pitStops: stops.map((stop) =>
      pick(stop, ['startMs', 'endMs', 'confirmed', 'stationaryMs', 'lapNumber', 'accuracy']),
    ),
  };
}

async function valuesSeen({ sessions, session, channels }: OpenedLogs) {
  const seen = channels.map(() => ({ count: 0, min: Infinity, max: -Infinity }));
  for await (const block of sessions.blocks(session.id)) {
    channels.forEach((channel, index) => {
      const values = columnFor(block, channel) ?? [];
      let { count, min, max } = seen[index];
      for (let row = 0; row < values.length; row++) {
        if (values[row] < min) min = values[row];
        if (values[row] > max) max = values[row];
        if (!Number.isNaN(values[row])) count++;
      }
      seen[index] = { count, min, max };
    });
  }
  return channels.map((channel, index) => ({
    ...pick(channel, ['name', 'units', 'precision', 'rateHz']),
    ...seen[index],
  }));
}

function forPeople(summary: Awaited<ReturnType<typeof summarise>>) {
  const { format, rows, skippedRows, firstSkipped, textColumns, durationMs, track, channels, laps, pitStops } = summary;
  return [
    `${track ? trackTitle(track) : 'No listed track'}, ${formatClock(durationMs)}, ${countOf(laps.length, 'lap')}`,
    `${format}: ${countOf(channels.length, 'channel')}, ${countOf(rows, 'row')} kept, ${countOf(skippedRows, 'row')} skipped`,
    summary.startedUtc ? `Started ${summary.startedUtc}` : 'Undated',
    ...firstSkipped.map(({ file, line, reason }) => `  ${file}, line ${line}: ${reason}`),
    ...summary.fits.map((fit) => `  ${fitInWords(fit)}`),
    ...(summary.endToEnd.length > 0 ? [`  ${placedInWords(summary.endToEnd)}`] : []),
    ...summary.copies.map((name) => `  ${name} is a copy of another file, and is left out`),
    ...summary.remarks.map((remark) => `  ${remark}`),
    ...textColumns.map((name) => `  ${name} holds text, and is left out`),
    ...table(
      ['Lap', 'Time', 'Sectors', 'Notes'],
      laps.map(({ number, timeMs, sectorMs, isBest, driver, tags, courseName, ...lap }) => [
        `${number}`,
        formatTimeOf(lap, timeMs),
        sectorMs.map((ms) => formatSplit(ms, decimalsOf([lap], 2))).join('  '),
        compact([isBest ? 'best' : tags.join(' '), courseName, driver]).join(', '),
      ]),
    ),
    ...table(
      ['Outing', 'From', 'To', 'km'],
      summary.outings.map(({ startMs, endMs, distanceM }, index) => [
        `${index + 1}`,
        formatClock(startMs),
        formatClock(endMs),
        formatNumber(distanceM / 1000, 1),
      ]),
    ),
    ...table(
      ['Pit stop', 'From', 'To'],
      pitStops.map(({ startMs, endMs, confirmed, accuracy }) => [
        (confirmed ? 'confirmed' : 'unconfirmed') + (accuracy === 'exact' ? '' : ', partly unseen'),
        formatClock(startMs),
        formatClock(endMs),
      ]),
    ),
    ...table(
      ['Channel', 'Units', 'Values', 'Min', 'Max'],
      channels.map(({ name, units, precision, count, min, max }) => [
        name,
        units,
        `${count}`,
        formatNumber(min, precision),
        formatNumber(max, precision),
      ]),
    ),
  ];
}
