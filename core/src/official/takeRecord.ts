import type { FeedRecord, Heartbeat } from './records.ts';
import { countPassings, countUpTo, MOST_RUN_PASSINGS, noteFlag, type Entrant, type Passing, type Run } from './run.ts';
import { judgeLap } from './stops.ts';

/** Past these, a run takes no more. The largest real fields have about 200 cars, and a day of karting 3,000 laps. */
export const MOST_ENTRANTS = 500;
const MOST_PASSINGS = 5000;
const MOST_CLASSES = 200;
/** A passing that is stated again may differ by a few tenths. No lap is this short. */
const SAME_PASSING_MS = 5000;

export type RunRecord = Exclude<FeedRecord, { kind: 'run' | 'reset' | 'other' }>;
type Of<Kind> = Extract<FeedRecord, { kind: Kind }>;

/** Tells whether anything differed. */
function assign<Target extends object>(target: Target, fields: Partial<Target>) {
  let differs = false;
  for (const key in fields) differs ||= target[key] !== fields[key];
  if (differs) Object.assign(target, fields);
  return differs;
}

/** Changes the run by one record, and tells whether that was news. */
export function takeRecord(run: Run, record: RunRecord): boolean {
  if (record.kind === 'heartbeat') return takeHeartbeat(run, record);
  if (record.kind === 'track') return assign(run, { trackName: record.name });
  if (record.kind === 'class') return takeClass(run, record);
  if (record.kind === 'pitLoop') return takePitLoop(run, record);

  const { reg } = record;
  const known = run.entrants.find((entrant) => entrant.reg === reg);
  if (known) return takeOfEntrant(run, known, record);
  if (run.entrants.length >= MOST_ENTRANTS) return false;
  run.entrants.push({ reg, number: reg, name: '', passings: [] });
  takeOfEntrant(run, run.entrants.at(-1)!, record);
  return true;
}

function takeOfEntrant(run: Run, entrant: Entrant, record: Extract<RunRecord, { reg: string }>) {
  switch (record.kind) {
    case 'entrant':
      return assign(entrant, { number: record.number || record.reg, name: record.name, classId: record.classId });
    case 'best':
      entrant.best ??= { position: 0 };
      return assign(entrant.best, { position: record.position, lap: record.lap, timeMs: record.timeMs });
    case 'standing':
      return takeStanding(run, entrant, record);
    case 'correction':
      return entrant.standing ? takeStanding(run, entrant, { ...entrant.standing, ...record }) : false;
    case 'passing':
      return record.totalMs !== undefined && notePassing(run, entrant, record.totalMs, record.lapMs);
  }
}

function takeHeartbeat(run: Run, { flag, raceMs, timeToGoMs, lapsToGo }: Heartbeat) {
  noteFlag(run.flags, flag, raceMs, run.heartbeat?.raceMs);
  run.heartbeat = { flag, raceMs, timeToGoMs, lapsToGo };
  return true;
}

function takeClass({ classes }: Run, { id, name }: Of<'class'>) {
  const known = classes.find((each) => each.id === id);
  if (known) return assign(known, { name });
  return classes.length < MOST_CLASSES && classes.push({ id, name }) > 0;
}

function takePitLoop({ entrants }: Run, { number }: Of<'pitLoop'>) {
  const entrant = entrants.findLast((each) => each.number === number);
  return entrant !== undefined && assign(entrant, { hasPitted: true });
}

function takeStanding(run: Run, entrant: Entrant, { position, laps, totalMs }: NonNullable<Entrant['standing']>) {
  const lapsBefore = entrant.standing?.laps;
  if (!assign((entrant.standing ??= { position: 0 }), { position, laps, totalMs })) return false;
  // A time that changes by itself is a penalty, and one that goes back is a stale row.
  const isLatest = totalMs !== undefined && totalMs > (entrant.passings.at(-1)?.atMs ?? 0) - SAME_PASSING_MS;
  if (isLatest && (laps !== lapsBefore || findPassing(entrant, totalMs))) notePassing(run, entrant, totalMs);
  return true;
}

/** Takes only the lap from a record that has been overtaken by later ones. */
export function takeMissedPassing(run: Run, record: FeedRecord) {
  if ((record.kind !== 'passing' && record.kind !== 'standing') || record.totalMs === undefined) return;
  const entrant = run.entrants.find(({ reg }) => reg === record.reg);
  if (!entrant) return;
  if (record.kind === 'passing') notePassing(run, entrant, record.totalMs, record.lapMs);
  else if (findPassing(entrant, record.totalMs)) notePassing(run, entrant, record.totalMs, undefined, record);
}

function findPassing({ passings }: Entrant, atMs: number) {
  const nearest: Passing | undefined = passings[countUpTo(passings, atMs + SAME_PASSING_MS) - 1];
  return nearest && nearest.atMs > atMs - SAME_PASSING_MS ? nearest : undefined;
}

/** A lap's time and its number come in two records, in either order, and either may be missing. */
function notePassing(run: Run, entrant: Entrant, atMs: number, statedLapMs?: number, standing = entrant.standing) {
  const { passings } = entrant;
  const known = findPassing(entrant, atMs);
  if (!known && (passings.length >= MOST_PASSINGS || countPassings(run) >= MOST_RUN_PASSINGS)) return false;
  const passing = known ?? addPassing(entrant, atMs);
  const index = passings.lastIndexOf(passing);

  const isListed = standing?.totalMs !== undefined && Math.abs(standing.totalMs - atMs) < SAME_PASSING_MS;
  const laps = isListed ? (standing.laps ?? 0) : passing.laps;
  const position = passing.position ?? (isListed ? standing.position : undefined);
  const classPosition =
    passing.position === undefined && standing === entrant.standing
      ? classPositionAt(run, entrant, position)
      : passing.classPosition;
  const before: Passing | undefined = passings[index - 1];
  const isNextLap = before?.laps !== undefined && laps === before.laps + 1;
  const lapMs = statedLapMs ?? passing.lapMs ?? (isNextLap ? atMs - before.atMs : undefined);
  const isNews = assign(passing, { atMs, lapMs, laps, position, classPosition }) || !known;
  if (isNews) Object.assign(passing, judgeLap(run, entrant, index));
  return isNews;
}

/** A car that has just been passed may still be listed in the same position. */
function classPositionAt({ entrants }: Run, { classId }: Entrant, position: number | undefined) {
  if (classId === undefined || position === undefined) return undefined;
  const isAhead = ({ standing }: Entrant) => standing !== undefined && standing.position < position;
  return 1 + entrants.filter((other) => other.classId === classId && isAhead(other)).length;
}

function addPassing(entrant: Entrant, atMs: number) {
  const { passings, hasPitted } = entrant;
  const passing: Passing = { atMs, kind: 'unknown', isByLoops: hasPitted };
  entrant.hasPitted = undefined;
  passings.splice(countUpTo(passings, atMs), 0, passing);
  return passing;
}
