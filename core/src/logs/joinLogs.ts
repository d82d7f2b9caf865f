import { sortBy } from 'es-toolkit';
import { isRealDate } from '../base/dates.ts';
import { indexOfMeaning } from '../channels/meanings.ts';
import type { SampleBlock } from '../channels/sample.ts';
import type { Gap } from '../sessions/gaps.ts';
import type { TimingHints } from '../timing/survey/wholeDrive.ts';
import { blankNotes, type LogNotes } from './format.ts';
import { createLapColumns, lapsBetween, type StatedLap } from './lapColumns.ts';
import type { Log } from './openLog.ts';
import { pauseBetween } from './reading/timeline.ts';
import type { FitReport } from './sameDrive/fitReport.ts';

interface FileReport extends Pick<LogNotes, 'skippedRows' | 'firstSkipped' | 'textColumns' | 'remarks'> {
  name: string;
  format: Log['format'];
  fingerprint: string;
  /** Those kept. */
  rows: number;
  /** Where its first row lies on the session clock. */
  offsetMs?: number;
}

/** What the files held besides samples, on the session clock. */
export interface Joined {
  /** In time order. */
  files: FileReport[];
  /** The names of files left out for being the same as another. */
  copies: string[];
  /** Of those that run alongside another. */
  fits: FitReport[];
  gaps: Gap[];
  hints: TimingHints & { laps: StatedLap[]; crossingsMs: number[] };
  /** Undefined where no file has a date. */
  startedUtcMs?: number;
  /** The first that any file names. */
  driver?: string;
  car?: string;
}

/** A receiver's first dates may be wrong, so one counts only if it agrees with the last of its block. */
const DATES_AGREE_MS = 5000;
const NEXT_PART = { withinMs: 1500, datesWithinMs: 300_000 };

/** The date of the file's first row, if its format or this block's Utc channel tells. */
function startOf({ channels, tMs, columns }: SampleBlock, { zeroUtcMs = NaN, originMs }: LogNotes) {
  if (isRealDate(zeroUtcMs + originMs)) return Math.round(zeroUtcMs + originMs);
  const utcMs = columns[indexOfMeaning(channels, 'utc')] as Float64Array | undefined;
  const starts = utcMs?.map((atUtcMs, row) => atUtcMs - tMs[row]).filter(isRealDate);
  return starts?.find((start) => Math.abs(start - starts[starts.length - 1]) <= DATES_AGREE_MS);
}

/** A file's first or last row, by the date and on its own clock. Either is NaN where it is not known. */
interface Edge {
  utcMs: number;
  ownMs: number;
}

export async function findStart(log: Log): Promise<Edge> {
  const notes = blankNotes();
  for await (const block of log.blocks(notes)) {
    const utcMs = startOf(block, notes);
    if (utcMs) return { utcMs: isDateStuck(block) ? NaN : utcMs, ownMs: notes.originMs };
  }
  return { utcMs: NaN, ownMs: notes.originMs };
}

/** A spreadsheet rounds Utc to the nearest few hours, which cannot put the files of one day in order. */
function isDateStuck({ channels, tMs, columns }: SampleBlock) {
  const utcMs = columns[indexOfMeaning(channels, 'utc')] as Float64Array | undefined;
  return utcMs && isRealDate(utcMs[0]) && utcMs[0] === utcMs.at(-1) && tMs.at(-1)! - tMs[0] > DATES_AGREE_MS;
}

/** By date. A file without one keeps the place that its name gives it, with rc_9 before rc_10. */
async function inTimeOrder(logs: readonly Log[]) {
  const byName: (Edge & { log: Log })[] = [];
  for (const log of sortBy(logs, [({ file }) => file.name.replace(/\d+/g, (digits) => digits.padStart(20, '0'))])) {
    byName.push({ log, ...(logs.length > 1 ? await findStart(log) : { utcMs: NaN, ownMs: NaN }) });
  }
  const dated = sortBy(
    byName.filter(({ utcMs }) => utcMs),
    ['utcMs'],
  );
  return byName.map((entry) => (entry.utcMs ? dated.shift()! : entry));
}

/** The step to a file that is the next part of one recording. Its own clock tells that exactly, where dates drift. */
function stepToNextPart(end: Edge, start: Edge) {
  const stepMs = Math.round(start.ownMs - end.ownMs);
  const isAnotherTime = Math.abs(start.utcMs - end.utcMs) > NEXT_PART.datesWithinMs;
  return stepMs >= 0 && stepMs <= NEXT_PART.withinMs && !isAnotherTime ? stepMs : undefined;
}

/** One file, or the parts that a long one was cut into. Its laps are on a clock that starts at `offsetMs`. */
interface Recording {
  offsetMs: number;
  lapColumns: ReturnType<typeof createLapColumns>;
  beaconsMs: number[];
}

const delayed = (block: SampleBlock, byMs: number) =>
  byMs === 0 ? block : { ...block, tMs: block.tMs.map((atMs) => atMs + byMs) };

async function* readLog(log: Log, offsetMs: number, recording: Recording) {
  const notes = blankNotes();
  const intoMs = offsetMs - recording.offsetMs;
  let startedUtcMs: number | undefined;
  let [rows, durationMs] = [0, 0];
  for await (const block of log.blocks(notes)) {
    startedUtcMs ??= startOf(block, notes);
    recording.lapColumns.add(delayed(block, intoMs));
    rows += block.tMs.length;
    durationMs = block.tMs[block.tMs.length - 1];
    yield delayed(block, offsetMs);
  }
  const beaconsMs = notes.crossingsMs
    .map((atMs) => Math.round(atMs - notes.originMs))
    .filter((atMs) => atMs >= 0 && atMs <= durationMs);
  recording.beaconsMs.push(...beaconsMs.map((atMs) => atMs + intoMs));
  return { notes, rows, durationMs, startedUtcMs };
}

function addStatedLaps(hints: Joined['hints'], { offsetMs, lapColumns, beaconsMs }: Recording) {
  const { laps, crossingsMs } =
    beaconsMs.length > 0 ? { laps: lapsBetween(beaconsMs), crossingsMs: beaconsMs } : lapColumns.stated();
  hints.laps.push(...laps.map(({ startMs, endMs }) => ({ startMs: startMs + offsetMs, endMs: endMs + offsetMs })));
  hints.crossingsMs.push(...crossingsMs.map((atMs) => atMs + offsetMs));
}

/** One that few laps passed, as in a pit lane, cannot part a lap. */
function usualTraps({ traps }: LogNotes) {
  const mostPasses = Math.max(...(traps ?? []).map(({ passes }) => passes));
  return traps?.flatMap(({ line, passes }) => (2 * passes >= mostPasses ? line : []));
}

export const nothingJoined = (): Joined => ({
  files: [],
  copies: [],
  fits: [],
  gaps: [],
  hints: { laps: [], crossingsMs: [] },
});

/** Reads the logs one after another onto one clock that starts at 0. */
export async function joinLogs(logs: readonly Log[], onBlock: (block: SampleBlock) => Promise<void>): Promise<Joined> {
  const joined = nothingJoined();
  for await (const block of endToEnd(logs, joined)) await onBlock(block);
  return joined;
}

/** The same, which fills in `joined` as it goes. */
export async function* endToEnd(logs: readonly Log[], joined: Joined) {
  const { files, gaps, hints } = joined;
  const recordings: Recording[] = [];
  let end = { atMs: 0, utcMs: NaN, ownMs: NaN };

  for (const { log, ...start } of await inTimeOrder(logs)) {
    const stepMs = stepToNextPart(end, start);
    const offsetMs = files.length === 0 ? 0 : end.atMs + (stepMs ?? pauseBetween(end.utcMs, start.utcMs));
    if (stepMs === undefined) {
      if (files.length > 0) gaps.push({ fromMs: end.atMs, toMs: offsetMs, cause: 'betweenFiles' });
      recordings.push({ offsetMs, lapColumns: createLapColumns(log.format.blankMeansNoLap), beaconsMs: [] });
    }
    const { notes, rows, durationMs, startedUtcMs } = yield* readLog(log, offsetMs, recordings.at(-1)!);

    const { skippedRows, firstSkipped, textColumns, remarks } = notes;
    const { file, format, fingerprint } = log;
    files.push({
      name: file.name,
      format,
      fingerprint,
      rows,
      offsetMs,
      skippedRows,
      firstSkipped: sortBy(firstSkipped, ['line']),
      textColumns,
      remarks,
    });
    gaps.push(...notes.restarts.map((gap) => ({ ...gap, fromMs: gap.fromMs + offsetMs, toMs: gap.toMs + offsetMs })));
    hints.startFinish ??= notes.startFinish;
    hints.finish ??= notes.finish;
    hints.traps ??= usualTraps(notes);
    joined.driver ??= notes.entrant?.driver;
    joined.car ??= notes.entrant?.car;
    joined.startedUtcMs ??= startedUtcMs && startedUtcMs - offsetMs;
    end = {
      atMs: offsetMs + durationMs,
      utcMs: (startedUtcMs ?? NaN) + durationMs,
      ownMs: notes.originMs + durationMs,
    };
  }
  for (const recording of recordings) addStatedLaps(hints, recording);
}
