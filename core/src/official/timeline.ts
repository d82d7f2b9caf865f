/** The official clock halts, and starts again with each run. The timeline follows the feed's time of day, which does neither. */
import type { Beat } from './records.ts';
import { noteFlag, type Run } from './run.ts';

const DAY_MS = 86_400_000;
/** Heartbeats step back by a few seconds. A clock that goes back by more has been set, or is the next morning's. */
const LONGEST_STEP_BACK_MS = 60_000;
/** Both clocks are given in whole seconds. */
export const SAME_MOMENT_MS = 3000;
const MOST_MARKS = 500;

export interface Timeline {
  /** At the last heartbeat. */
  nowMs: number;
  /** The last heartbeat at which the time of day moved. */
  anchor?: Pick<Beat, 'dayMs' | 'raceMs'> & { atMs: number };
  /** Of every run. */
  flags: Run['flags'];
}

/** Forwards, by up to 22 hours, or else backwards. */
function daySpanMs(fromDayMs: number, toDayMs: number) {
  const forwardsMs = (((toDayMs - fromDayMs) % DAY_MS) + DAY_MS) % DAY_MS;
  return forwardsMs > (22 / 24) * DAY_MS ? forwardsMs - DAY_MS : forwardsMs;
}

/** How long after the timeline's last heartbeat this one came, within half a day either way. */
export function msAfter({ anchor }: Timeline, { dayMs }: Beat) {
  if (!anchor) return Infinity;
  const spanMs = daySpanMs(anchor.dayMs, dayMs);
  return spanMs > DAY_MS / 2 ? spanMs - DAY_MS : spanMs;
}

export function advance(timeline: Timeline, run: Run, { dayMs, raceMs, flag }: Beat) {
  const { anchor, nowMs: beforeMs } = timeline;
  // Where the time of day stands still, or is not given, the official clock stands in.
  const isStill = anchor?.dayMs === dayMs;
  const reckonedMs = anchor ? anchor.atMs + (isStill ? raceMs - anchor.raceMs : daySpanMs(anchor.dayMs, dayMs)) : dayMs;
  const wasSetBack = reckonedMs < beforeMs - LONGEST_STEP_BACK_MS;
  if (!isStill || wasSetBack) timeline.anchor = { dayMs, raceMs, atMs: wasSetBack ? beforeMs : reckonedMs };
  timeline.nowMs = Math.max(beforeMs, reckonedMs);
  noteFlag(timeline.flags, flag, timeline.nowMs, anchor && beforeMs);
  if (flag !== 'none') mark(run, raceMs, wasSetBack ? beforeMs : reckonedMs);
}

function mark(run: Run, raceMs: number, atMs: number) {
  run.firstHeardMs ??= atMs;
  const marks = (run.marks ??= []);
  const last = marks.at(-1);
  if (last && Math.abs(atMs - raceMs - (last.atMs - last.raceMs)) < SAME_MOMENT_MS) return;
  while (marks.length > 0 && marks[marks.length - 1].raceMs >= raceMs) marks.pop();
  if (marks.length < MOST_MARKS) marks.push({ raceMs, atMs });
}

/** A moment of the official clock, on the timeline. Unknown for a run that was never heard under a flag. */
export function onTimeline({ marks = [] }: Run, raceMs: number) {
  const nearest = marks.findLast((each) => each.raceMs <= raceMs) ?? marks.at(0);
  return nearest && nearest.atMs + raceMs - nearest.raceMs;
}
