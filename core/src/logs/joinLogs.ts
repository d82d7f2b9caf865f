import { difference, sortBy, uniqBy } from 'es-toolkit';
import { isRealDate } from '../base/dates.ts';
import { indexOfMeaning } from '../channels/meanings.ts';
import type { SampleBlock } from '../channels/sample.ts';
import type { Gap } from '../sessions/gaps.ts';
import type { TimingHints } from '../timing/survey/wholeDrive.ts';
import { blankNotes, type LogFormat, type LogNotes } from './format.ts';
import { createLapColumns, lapsBetween, type StatedLap } from './lapColumns.ts';
import type { Log } from './openLog.ts';
import { pauseBetween } from './reading/timeline.ts';

interface FileReport extends Pick<LogNotes, 'skippedRows' | 'firstSkipped' | 'textColumns'> {
  name: string;
  format: LogFormat;
  fingerprint: string;
  /** Those kept. */
  rows: number;
}

/** What the files held besides samples, on the session clock. */
export interface Joined {
  /** In time order. */
  files: FileReport[];
  /** The names of files left out for being the same as another. */
  copies: string[];
  gaps: Gap[];
  hints: TimingHints & { laps: StatedLap[]; crossingsMs: number[] };
  /** Undefined where no file has a date. */
  startedUtcMs?: number;
}

/** A receiver's first dates may be wrong, so one counts only if it agrees with the last of its block. */
const DATES_AGREE_MS = 5000;

/** The date of the file's first row, if its format or this block's Utc channel tells. */
function startOf({ channels, tMs, columns }: SampleBlock, { zeroUtcMs = NaN, originMs }: LogNotes) {
  if (isRealDate(zeroUtcMs + originMs)) return Math.round(zeroUtcMs + originMs);
  const utcMs = columns[indexOfMeaning(channels, 'utc')] as Float64Array | undefined;
  const starts = utcMs?.map((atUtcMs, row) => atUtcMs - tMs[row]).filter(isRealDate);
  return starts?.find((start) => Math.abs(start - starts[starts.length - 1]) <= DATES_AGREE_MS);
}

async function findStart(log: Log) {
  const notes = blankNotes();
  for await (const block of log.blocks(notes)) {
    const startedUtcMs = startOf(block, notes);
    if (startedUtcMs) return startedUtcMs;
  }
  return undefined;
}

/** By date. A file without one keeps the place that its name gives it, with rc_9 before rc_10. */
async function inTimeOrder(logs: readonly Log[]) {
  const byName: { log: Log; startedUtcMs?: number }[] = [];
  for (const log of sortBy(logs, [({ file }) => file.name.replace(/\d+/g, (digits) => digits.padStart(20, '0'))])) {
    byName.push({ log, startedUtcMs: logs.length > 1 ? await findStart(log) : undefined });
  }
  const dated = sortBy(
    byName.filter(({ startedUtcMs }) => startedUtcMs),
    ['startedUtcMs'],
  );
  return byName.map((entry) => (entry.startedUtcMs ? dated.shift()! : entry));
}

async function readLog(log: Log, offsetMs: number, onBlock: (block: SampleBlock) => Promise<void>) {
  const notes = blankNotes();
  const lapColumns = createLapColumns(log.format.blankMeansNoLap);
  let startedUtcMs: number | undefined;
  let [rows, durationMs] = [0, 0];
  for await (const block of log.blocks(notes)) {
    startedUtcMs ??= startOf(block, notes);
    lapColumns.add(block);
    rows += block.tMs.length;
    durationMs = block.tMs[block.tMs.length - 1];
    await onBlock(offsetMs === 0 ? block : { ...block, tMs: block.tMs.map((atMs) => atMs + offsetMs) });
  }
  const beaconsMs = notes.crossingsMs
    .map((atMs) => Math.round(atMs - notes.originMs))
    .filter((atMs) => atMs >= 0 && atMs <= durationMs);
  const stated = beaconsMs.length > 0 ? { laps: lapsBetween(beaconsMs), crossingsMs: beaconsMs } : lapColumns.stated();
  return { notes, rows, durationMs, startedUtcMs, ...stated };
}

/** Reads the logs one after another onto one clock that starts at 0. */
export async function joinLogs(logs: readonly Log[], onBlock: (block: SampleBlock) => Promise<void>): Promise<Joined> {
  const distinct = uniqBy(logs, ({ fingerprint }) => fingerprint);
  const copies = difference(logs, distinct).map(({ file }) => file.name);
  const joined: Joined = { files: [], copies, gaps: [], hints: { laps: [], crossingsMs: [] } };
  const { files, gaps, hints } = joined;
  let [endMs, endedUtcMs] = [0, NaN];

  for (const { log, startedUtcMs = NaN } of await inTimeOrder(distinct)) {
    const offsetMs = files.length === 0 ? 0 : endMs + pauseBetween(endedUtcMs, startedUtcMs);
    if (files.length > 0) gaps.push({ fromMs: endMs, toMs: offsetMs, cause: 'betweenFiles' });
    const { notes, ...read } = await readLog(log, offsetMs, onBlock);
    const later = (atMs: number) => atMs + offsetMs;

    const { skippedRows, firstSkipped, textColumns } = notes;
    const { file, format, fingerprint } = log;
    files.push({
      name: file.name,
      format,
      fingerprint,
      rows: read.rows,
      skippedRows,
      firstSkipped: sortBy(firstSkipped, ['line']),
      textColumns,
    });
    gaps.push(...notes.restarts.map((gap) => ({ ...gap, fromMs: later(gap.fromMs), toMs: later(gap.toMs) })));
    hints.laps.push(...read.laps.map((lap) => ({ startMs: later(lap.startMs), endMs: later(lap.endMs) })));
    hints.crossingsMs.push(...read.crossingsMs.map(later));
    hints.startFinish ??= notes.startFinish;
    hints.finish ??= notes.finish;
    joined.startedUtcMs ??= read.startedUtcMs && read.startedUtcMs - offsetMs;
    [endMs, endedUtcMs] = [later(read.durationMs), (read.startedUtcMs ?? NaN) + read.durationMs];
  }
  return joined;
}
