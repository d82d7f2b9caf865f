import { sumBy } from 'es-toolkit';
import { sortedLastIndexBy } from 'es-toolkit/compat';
import type { Flag } from '../race/flags.ts';
import type { Heartbeat } from './records.ts';

export const MOST_FLAGS = 2000;
/** A day's race of 200 cars has about 130,000. */
export const MOST_RUN_PASSINGS = 200_000;
/** With no heartbeat for this long, a flag may have come and gone. */
export const OUTAGE_MS = 30_000;

/** What the timekeeper calls a run: one practice, qualifying session or race. It is plain data, and survives JSON. */
export interface Run {
  /** Unknown until the feed says, which a late start may not hear for minutes. */
  id?: number;
  name: string;
  trackName: string;
  classes: { id: number; name: string }[];
  heartbeat?: Heartbeat;
  /** Each change, on the official clock. While the feed was down, the flag is "none". */
  flags: { flag: Flag; fromMs: number }[];
  entrants: Entrant[];
  /** Where the official clock stood on a live feed's timeline: as it began, and after each halt. */
  marks?: { raceMs: number; atMs: number }[];
  /** On that timeline. It tells the run from others of the same number. */
  firstHeardMs?: number;
}

export interface Entrant {
  reg: string;
  number: string;
  name: string;
  classId?: number;
  /** Absent if the timekeeper has not listed the car, or has removed it. Penalties can make `laps` negative. */
  standing?: { position: number; laps?: number; totalMs?: number };
  best?: { position: number; lap?: number; timeMs?: number };
  /** In time order. */
  passings: Passing[];
  /** It has been in the pit lane since its last passing. Only a feed with pit loops can say. */
  hasPitted?: boolean;
}

/** A car at the timing line, and the lap that ended there. */
export interface Passing {
  atMs: number;
  /** The official count and positions as they stood then. */
  laps?: number;
  position?: number;
  classPosition?: number;
  /** Unknown for the first passing, and after laps that the feed missed. */
  lapMs?: number;
  /** "slowed" is a lap under a flag. A stop that straddles the line makes two laps of "stop". */
  kind: 'green' | 'slowed' | 'stop' | 'unknown';
  /** Over the car's green pace. */
  lostMs?: number;
  /** A stop that the pit loops saw. */
  isByLoops?: boolean;
}

export const emptyRun = (): Run => ({ name: '', trackName: '', classes: [], flags: [], entrants: [] });

export const classNameOf = ({ classes }: Run, { classId }: Entrant) => classes.find(({ id }) => id === classId)?.name;

/** How many of the passings came at or before this moment. */
export function countUpTo(passings: readonly Passing[], atMs: number) {
  return sortedLastIndexBy<Pick<Passing, 'atMs'>>(passings, { atMs }, (passing) => passing.atMs);
}

export const countPassings = ({ entrants }: Run) => sumBy(entrants, ({ passings }) => passings.length);

/** Adds what a heartbeat says to a list of changes. `beforeMs` is the moment of the heartbeat before it. */
export function noteFlag(flags: Run['flags'], flag: Flag, nowMs: number, beforeMs: number | undefined) {
  function wave(waved: Flag, atMs: number) {
    if (waved === (flags.at(-1)?.flag ?? 'none')) return;
    if (flags.push({ flag: waved, fromMs: atMs }) > MOST_FLAGS) flags.shift();
    // A clock that is set back takes the flags before it along.
    for (const change of flags) change.fromMs = Math.min(change.fromMs, atMs);
  }
  if (beforeMs !== undefined && (flag === 'none' || nowMs - beforeMs > OUTAGE_MS)) wave('none', beforeMs);
  if (flag !== 'none') wave(flag, nowMs);
}

/** Every flag that flew in that time. Before the feed began, it was "none". */
export function flagsBetween({ flags }: Pick<Run, 'flags'>, fromMs: number, toMs: number): Flag[] {
  const first = flags.findLast((change) => change.fromMs <= fromMs)?.flag ?? 'none';
  return [first, ...flags.filter((change) => change.fromMs > fromMs && change.fromMs < toMs).map(({ flag }) => flag)];
}

/** Whether the flag is known to have let cars race for all of that time. */
export const wasGreen = (...span: Parameters<typeof flagsBetween>) =>
  flagsBetween(...span).every((flag) => flag === 'green' || flag === 'finish');

/** Such a run is ranked by best lap. Only its name tells. */
export const isPractice = ({ name }: Run) =>
  /practi[cs]e|quali|warm.?up|hpde|time (trial|attack)|\btest(?! race)/i.test(name);
