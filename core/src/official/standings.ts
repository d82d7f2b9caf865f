import { orderBy } from 'es-toolkit';
import { classNameOf, countUpTo, isPractice, type Entrant, type Passing, type Run } from './run.ts';

export interface Standing {
  entrant: Entrant;
  /** As the timekeeper gives it, so two cars may share one. */
  position: number;
  classPosition: number;
  className?: string;
}

/** In the race's order, or by best lap, as practice and qualifying are ranked. */
export function standingsOf(run: Run, by: 'race' | 'bestLap' = 'race'): Standing[] {
  const listed = run.entrants.flatMap((entrant) => {
    const position = (by === 'race' ? entrant.standing : entrant.best)?.position;
    return position === undefined ? [] : { entrant, position, className: classNameOf(run, entrant) };
  });
  const counted = new Map<number | undefined, number>();
  return orderBy(listed, ['position', ({ entrant }) => entrant.standing?.laps ?? 0], ['asc', 'desc']).map((row) => {
    const classPosition = (counted.get(row.entrant.classId) ?? 0) + 1;
    counted.set(row.entrant.classId, classPosition);
    return { ...row, classPosition };
  });
}

/** Whole laps, and the time beyond them. */
export interface RaceGap {
  laps: number;
  ms: number;
}

/** As it was when the car behind last crossed the line. Unknown if it was ahead then. */
export function gapBetween(ahead: Entrant, behind: Entrant, passing = behind.passings.at(-1)): RaceGap | undefined {
  const theirs = passing && ahead.passings[countUpTo(ahead.passings, passing.atMs) - 1];
  if (theirs?.laps === undefined || passing?.laps === undefined || theirs.laps < passing.laps) return undefined;
  return { laps: theirs.laps - passing.laps, ms: passing.atMs - theirs.atMs };
}

export const rankingOf = (run: Run) => standingsOf(run, isPractice(run) ? 'bestLap' : 'race');

/** How long before this passing the other car had done as many laps. Negative if it did so later. */
export function timeBehind({ passings }: Entrant, { laps, atMs }: Passing) {
  const theirs = laps === undefined ? undefined : passings.findLast((passing) => passing.laps === laps);
  return theirs && atMs - theirs.atMs;
}

/** As a time, however many laps that is: at the line in a race, and between best laps in a practice. */
export function marginBetween(run: Run, ahead: Entrant, behind: Entrant): { ms: number; atMs?: number } | undefined {
  const passing = behind.passings.at(-1);
  const margin = isPractice(run)
    ? { ms: (behind.best?.timeMs ?? NaN) - (ahead.best?.timeMs ?? NaN) }
    : { ms: (passing && timeBehind(ahead, passing)) ?? NaN, atMs: passing?.atMs };
  return margin.ms >= 0 ? margin : undefined;
}
