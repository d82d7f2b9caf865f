import { createLineSplitter } from '../base/textLines.ts';
import { splitCells } from '../logs/reading/cells.ts';
import { FLAGS, type Flag } from '../race/flags.ts';

export const LONGEST_RECORD_CHARS = 1000;
export const LONGEST_NAME_CHARS = 80;
/** The protocol's spellings of "no value". */
const NO_LAPS = 9999;
const NO_TIME_MS = 3_599_999;

export interface Heartbeat {
  flag: Flag;
  /** On the official clock, which may be negative before a start. Between runs it means nothing. */
  raceMs: number;
  timeToGoMs?: number;
  lapsToGo?: number;
}

/** One line of an RMonitor feed. `reg` is the timekeeper's key for a car, and may differ from its number. */
export type FeedRecord =
  | ({ kind: 'heartbeat'; dayMs: number } & Heartbeat)
  | { kind: 'run'; id: number; name: string }
  | { kind: 'reset' }
  | { kind: 'track'; name: string }
  | { kind: 'class'; id: number; name: string }
  | { kind: 'entrant'; reg: string; number: string; name: string; classId?: number }
  | { kind: 'standing'; reg: string; position: number; laps?: number; totalMs?: number }
  | { kind: 'best'; reg: string; position: number; lap?: number; timeMs?: number }
  | { kind: 'passing'; reg: string; lapMs?: number; totalMs?: number }
  | { kind: 'correction'; reg: string; laps?: number; totalMs?: number }
  | { kind: 'pitLoop'; number: string }
  | { kind: 'other' };

export type Beat = Extract<FeedRecord, { kind: 'heartbeat' }>;

const OTHER: FeedRecord = { kind: 'other' };
/** At the pit entry, and where the line crosses the lane. */
const PIT_LOOPS = ['PIP', 'SFP'];

// Each of these gives NaN for a garbled field, which spoils its record.
const wholeIn = (field: string) => (/^-?\d{1,9}$/.test(field) ? Number(field) : NaN);
const countIn = (field: string) => (field === '' || wholeIn(field) === NO_LAPS ? undefined : wholeIn(field));

function clockIn(field: string) {
  const [, hours = 0, minutes, seconds] = /^(?:-?(\d{1,3}):)?-?(\d\d?):-?(\d\d?(?:\.\d+)?)$/.exec(field) ?? [];
  return Math.round(
    ((Number(hours) * 60 + Number(minutes)) * 60 + Number(seconds)) * (field.includes('-') ? -1e3 : 1e3),
  );
}

function timeIn(field: string) {
  const ms = field === '' ? 0 : clockIn(field);
  return ms <= 0 || ms === NO_TIME_MS ? undefined : ms;
}

const textIn = (...fields: string[]) =>
  fields
    .join(' ')
    .replace(/[\s\p{Cc}\p{Cf}]+/gu, ' ')
    .trim()
    .slice(0, LONGEST_NAME_CHARS);

const entrant = (reg: string, number: string, classId: string, ...names: string[]): FeedRecord => ({
  kind: 'entrant',
  reg: textIn(reg),
  number: textIn(number),
  name: textIn(...names),
  classId: countIn(classId),
});

/** A reader's parameters are the fields that its record must have. Any more are ignored. */
const READERS: Record<string, (...fields: string[]) => FeedRecord> = {
  $F: (lapsToGo, timeToGo, timeOfDay, raceTime, flag) => ({
    kind: 'heartbeat',
    flag: FLAGS.find((known) => known === flag.toLowerCase()) ?? 'none',
    dayMs: timeOfDay === '' ? 0 : clockIn(timeOfDay),
    raceMs: clockIn(raceTime),
    timeToGoMs: timeIn(timeToGo),
    lapsToGo: countIn(lapsToGo),
  }),
  $B: (id, name) => ({ kind: 'run', id: wholeIn(id), name: textIn(name) }),
  $I: () => ({ kind: 'reset' }),
  $E: (setting, value) => (setting === 'TRACKNAME' ? { kind: 'track', name: textIn(value) } : OTHER),
  $C: (id, name) => ({ kind: 'class', id: wholeIn(id), name: textIn(name) }),
  $A: (reg, number, _transponder, first, last, _nationality, classId) => entrant(reg, number, classId, first, last),
  $COMP: (reg, number, classId, first, last, _nationality) => entrant(reg, number, classId, first, last),
  $G: (position, reg, laps, total) => ({
    kind: 'standing',
    reg: textIn(reg),
    position: wholeIn(position),
    laps: countIn(laps),
    totalMs: timeIn(total),
  }),
  $H: (position, reg, lap, time) => ({
    kind: 'best',
    reg: textIn(reg),
    position: wholeIn(position),
    lap: countIn(lap),
    timeMs: timeIn(time),
  }),
  $J: (reg, lap, total) => ({ kind: 'passing', reg: textIn(reg), lapMs: timeIn(lap), totalMs: timeIn(total) }),
  $COR: (reg, _number, laps, total, _by) => ({
    kind: 'correction',
    reg: textIn(reg),
    laps: countIn(laps),
    totalMs: timeIn(total),
  }),
  $L: (number, _id, name) => (PIT_LOOPS.includes(name) ? { kind: 'pitLoop', number: textIn(number) } : OTHER),
};

/** Undefined for a line that is cut, spliced or garbled. */
export function parseRecord(line: string): FeedRecord | undefined {
  if (!/^\$[A-Z]+,/.test(line) || line.length > LONGEST_RECORD_CHARS) return undefined;
  const [name, ...fields] = splitCells(line, ',');
  const read = READERS[name];
  if (!read) return OTHER;
  if (fields.length < read.length || line.split('"').length % 2 === 0) return undefined;
  const record = read(...fields);
  return Object.values(record).includes(NaN) || ('reg' in record && !record.reg) ? undefined : record;
}

export const recordsIn = (text: string) => text.split('\n').flatMap((line) => parseRecord(line) ?? []);

/** Some feeds list everything again every few seconds, so nearly all their lines have been read before. */
const MOST_REMEMBERED_LINES = 10_000;

/** Reads a feed's bytes, cut anywhere. What a recorder put before a record, or between records, is passed over. */
export function createRecordReader(onRecord: (record: FeedRecord, line: string) => void) {
  const counts = { records: 0, damaged: 0 };
  const remembered = new Map<string, FeedRecord>();

  const { take, endLine } = createLineSplitter(2 * LONGEST_RECORD_CHARS, (whole) => {
    const start = whole.indexOf('$');
    if (start < 0) return;
    const line = whole.slice(start).trimEnd();
    const record = remembered.get(line) ?? parseRecord(line);
    if (!record) return void counts.damaged++;
    if (remembered.size >= MOST_REMEMBERED_LINES) remembered.clear();
    remembered.set(line, record);
    if (record.kind === 'other') return;
    counts.records++;
    onRecord(record, line);
  });
  return { take, endLine, counts };
}
