import { perChannelList } from '../channels/channel.ts';
import type { SampleBlock } from '../channels/sample.ts';
import type { Gap } from '../sessions/gaps.ts';
import type { Line } from '../tracks/track.ts';
import type { Head } from './reading/head.ts';

/** One file in readers/, listed in catalogue.ts. */
export interface LogFormat {
  id: string;
  name: string;
  /** Its lap column is empty outside laps, where other formats mean "no new value". */
  blankMeansNoLap?: boolean;
  /** A height with no unit is in feet where the speed is in mph, and otherwise in metres. */
  heightFollowsSpeed?: boolean;
  /** Undefined if the file is of another format. */
  open(head: Head): ReadRows | undefined;
}

/** Reads the file from its first byte. Whatever it learns beside samples goes into `notes`. */
export type ReadRows = (pieces: AsyncIterable<Uint8Array>, notes: LogNotes) => AsyncIterable<Rows>;

/** Rows as the file has them: `tMs` is the file's own clock, which may jump. */
export interface Rows extends SampleBlock {
  lineNumbers: Uint32Array;
}

interface SkippedRow {
  line: number;
  reason: string;
}

/** Filled in as a file is read. */
export interface LogNotes {
  skippedRows: number;
  firstSkipped: SkippedRow[];
  /** Columns of words, which no channel can hold. */
  textColumns: string[];
  /** Whole sentences on what the file lacks, or what was left out of it. */
  remarks: string[];
  /** The first row's time on the file's own clock. */
  originMs: number;
  /** The date at which the file's own clock read zero. */
  zeroUtcMs?: number;
  /** Beacons, on the file's own clock. */
  crossingsMs: number[];
  /** Names, as the file gives them. */
  entrant?: { driver?: string; car?: string };
  startFinish?: Line;
  finish?: Line;
  /** Timing lines that rows name, in the order first met. The start and the finish are among them. */
  traps?: { name: string; line: Line; passes: number }[];
  /** Counted from the first row. */
  restarts: Gap[];
}

const SKIPPED_ROWS_LISTED = 10;

export function blankNotes(): LogNotes {
  return {
    skippedRows: 0,
    firstSkipped: [],
    textColumns: [],
    remarks: [],
    originMs: NaN,
    crossingsMs: [],
    restarts: [],
  };
}

export function noteSkipped(notes: LogNotes, line: number, reason: string) {
  if (++notes.skippedRows <= SKIPPED_ROWS_LISTED) notes.firstSkipped.push({ line, reason });
}

/** Gives a function that takes these columns out of each block. */
export function withoutColumns(isDropped: (column: number) => boolean) {
  const kept = <T>(items: readonly T[]) => items.filter((_, column) => !isDropped(column));
  const keptChannels = perChannelList(kept);
  return <T extends SampleBlock>(block: T): T => ({
    ...block,
    channels: keptChannels(block.channels),
    columns: kept(block.columns),
  });
}

export async function* mapRows<From, To>(source: AsyncIterable<From>, change: (rows: From) => To) {
  for await (const rows of source) yield change(rows);
}
