import { compact, uniq } from 'es-toolkit';
import type { Channel } from '../channels/channel.ts';
import { displayOf, type UnitChoice } from '../channels/display.ts';
import { converter } from '../channels/units.ts';
import type { SampleReader, Session } from '../sessions/session.ts';
import { isRun, type Lap } from '../timing/laps/lap.ts';
import { brokenAtGaps, cut, type Series } from './series.ts';

/** Enough for the slowest channel to have a sample on either side of a line crossing. */
const MARGIN_MS = 3000;

/** A lap, or a whole session. */
export interface Stretch {
  sessionId: string;
  /** On the session clock. */
  startMs: number;
  endMs: number;
  /** How long it truly took, since a logger's clock may run slow. */
  timeMs: number;
  isWhole?: true;
}

export type SessionLap = Lap & Stretch;

/** One channel against the milliseconds since its stretch began. */
export interface Signal extends Series {
  channel: Channel;
}

export function wholeOf({ id, startMs, endMs }: Pick<Session, 'id' | 'startMs' | 'endMs'>): Stretch {
  const timeMs = Math.max(1, endMs - startMs);
  return { sessionId: id, startMs, endMs: startMs + timeMs, timeMs, isWhole: true };
}

export const isSameStretch = (a: Stretch, b: Stretch | undefined) =>
  a.sessionId === b?.sessionId && a.startMs === b.startMs;

export const elapsedIn = ({ startMs, endMs, timeMs }: Stretch, tMs: number) =>
  ((tMs - startMs) * timeMs) / (endMs - startMs);

export const momentIn = ({ startMs, endMs, timeMs }: Stretch, elapsedMs: number) =>
  startMs + (elapsedMs * (endMs - startMs)) / timeMs;

/** One for each name, and null where the session has no such channel. */
export async function readSignals(reader: SampleReader, stretch: Stretch, names: readonly (string | undefined)[]) {
  const span = { fromMs: stretch.startMs - MARGIN_MS, toMs: stretch.endMs + MARGIN_MS };
  const wanted = uniq(compact(names));
  const traces = wanted.length ? await reader.traces(stretch.sessionId, wanted, span) : [];
  return names.map((name): Signal | null => {
    const trace = traces.find(({ channel }) => channel.name === name);
    if (!trace) return null;
    const { x, y } = cut(brokenAtGaps(trace), { from: stretch.startMs, to: stretch.endMs });
    return { channel: trace.channel, x: x.map((tMs) => elapsedIn(stretch, tMs)), y };
  });
}

/** From a channel's own units to those that `like` is shown in. */
export function toShownLike(like: Channel, channel: Channel, choice: UnitChoice) {
  const { exactUnits, isTime } = displayOf(like, choice);
  return (!isTime && converter(channel.units, exactUnits)) || displayOf(channel, choice).toShown;
}

/** A signal in those units, whatever it was recorded in. */
export const shownLike = (like: Channel, { channel, x, y }: Signal, choice: UnitChoice): Series => ({
  x,
  y: y.map(toShownLike(like, channel, choice)),
});

/** "lap 3", or at a point-to-point course, "run 3". */
export const nameOf = (lap: Lap) => `${isRun(lap) ? 'run' : 'lap'} ${lap.number}`;
