/** The field and our rivals, as a pit wall lists them. */
import { median, takeRightWhile, windowed } from 'es-toolkit';
import { dueToStop, isOverdue, type Outlook } from './outlook.ts';
import { isPractice, wasGreen, type Entrant, type Passing, type Run } from './run.ts';
import { gapBetween, marginBetween, rankingOf, type RaceGap, type Standing } from './standings.ts';
import { greenPaceMs, stopsOf, type RivalStop } from './stops.ts';

const TREND_LAPS = 5;
const FEWEST_TREND_LAPS = 2;

export interface FieldRow extends Standing {
  /** To the first of the list, and to the one before it. */
  gap?: RaceGap;
  interval?: RaceGap;
  lastLap?: Passing;
  stops: RivalStop[];
}

/** Between best laps in a practice. */
function gapIn(run: Run, ahead: Entrant, behind: Entrant): RaceGap | undefined {
  if (!isPractice(run)) return gapBetween(ahead, behind);
  const margin = marginBetween(run, ahead, behind);
  return margin && { laps: 0, ms: margin.ms };
}

/** With an entrant, only its class. */
export function fieldOf(run: Run, classOf?: Entrant): FieldRow[] {
  const rows = rankingOf(run).filter(({ entrant }) => !classOf || entrant.classId === classOf.classId);
  return rows.map((row, index) => {
    const { entrant } = row;
    const [gap, interval] =
      index === 0 ? [] : [rows[0], rows[index - 1]].map((other) => gapIn(run, other.entrant, entrant));
    return { ...row, gap, interval, lastLap: entrant.passings.at(-1), stops: stopsOf(run, entrant) };
  });
}

export interface Rivalry {
  isAhead: boolean;
  gap?: RaceGap;
  /** The median of its last five green laps, and how much slower than ours that is. */
  paceMs?: number;
  slowerByMs?: number;
  /** How fast the gap grows in a lap, since the last stop or flag. Negative is closing. */
  trendMs?: number;
  stops: RivalStop[];
  /** How long until it is due to stop. Negative is past due. */
  due?: { inMs: number; by: 'lastStint' | 'class' };
  /** Under green, it is too late at the line to be still lapping. */
  isLate: boolean;
}

/** Each of our passings with the rival's of the same lap, or of as many laps more or less as now lie between us. */
function sideBySide(ours: Entrant, rival: Entrant, lapsAhead: number) {
  return ours.passings.slice(-TREND_LAPS - 2).flatMap((own) => {
    const theirs = rival.passings.findLast(({ laps }) => laps === own.laps! + lapsAhead);
    const isRacing = (car: Entrant, passing: Passing) =>
      passing.kind === 'green' && car.passings[car.passings.lastIndexOf(passing) - 1]?.kind !== 'stop';
    return theirs
      ? { laps: own.laps!, leadMs: own.atMs - theirs.atMs, isRacing: isRacing(ours, own) && isRacing(rival, theirs) }
      : [];
  });
}

export function rivalryOf(run: Run, field: readonly Outlook[], rival: Entrant, ours: Entrant | undefined): Rivalry {
  const order = rankingOf(run).map(({ entrant }) => entrant);
  const isAhead = !ours || order.indexOf(rival) < order.indexOf(ours);
  const gap = ours && (isAhead ? gapIn(run, rival, ours) : gapIn(run, ours, rival));
  const [paceMs, ourPaceMs] = [rival, ours].map((car) => car && greenPaceMs(car, TREND_LAPS));
  const known = {
    isAhead,
    gap,
    paceMs,
    slowerByMs: paceMs && ourPaceMs && paceMs - ourPaceMs,
    stops: stopsOf(run, rival),
  };
  const outlook = field.find(({ entrant }) => entrant === rival);
  const { flag = 'none', raceMs = 0 } = run.heartbeat ?? {};
  if (isPractice(run) || !outlook) return { ...known, isLate: false };

  const side = isAhead ? 1 : -1;
  const pairs = ours ? sideBySide(ours, rival, side * (gap?.laps ?? 0)) : [];
  const racing = takeRightWhile(
    windowed(pairs, 2),
    ([before, after]) => after.isRacing && after.laps === before.laps + 1,
  );
  const changesMs = racing.slice(-TREND_LAPS).map(([before, after]) => after.leadMs - before.leadMs);
  const due = flag !== 'none' && flag !== 'finish' ? dueToStop(outlook, field) : undefined;
  return {
    ...known,
    trendMs: changesMs.length >= FEWEST_TREND_LAPS ? side * median(changesMs) : undefined,
    due: due && { inMs: due.atMs - raceMs, by: due.by },
    isLate: flag === 'green' && isOverdue(outlook) && wasGreen(run, rival.passings.at(-1)!.atMs, raceMs),
  };
}
