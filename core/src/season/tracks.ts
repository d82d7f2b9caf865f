import { groupBy, minBy } from 'es-toolkit';
import { trackNameOf } from '../analysis/sessionList.ts';
import { isUndated } from '../sessions/dating.ts';
import type { DriversPace } from '../sessions/figures.ts';
import { areRivals, bestsOf, type SessionBest } from '../sessions/rivals.ts';
import type { Session } from '../sessions/session.ts';
import { isSameCourse } from '../timing/laps/lap.ts';

/** One driver's sessions in one car and conditions, on one course. */
export interface Progress {
  personalBest: SessionBest;
  /** Newest first. */
  bests: SessionBest[];
}

export interface TrackSeason {
  name: string;
  /** The one driven last comes first. */
  progress: Progress[];
}

function amongRivals(bests: readonly SessionBest[]): Progress[] {
  const groups: SessionBest[][] = [];
  for (const best of bests) {
    const group = groups.find(([first]) => areRivals(first, best));
    if (group) group.push(best);
    else groups.push([best]);
  }
  // A time that was only equalled stays with whoever set it first.
  return groups.map((group) => ({ bests: group, personalBest: minBy([...group].reverse(), ({ timeMs }) => timeMs)! }));
}

/** From the rows of the user's own sessions, which come newest first. So do the tracks. */
export function trackSeasons(sessions: readonly Session[]): TrackSeason[] {
  const own = sessions.filter(({ whose }) => whose === 'own');
  // The space keeps a name that is a number in its place among the keys.
  return Object.values(groupBy(own.flatMap(bestsOf), ({ session }) => ` ${session.trackName}`)).map((bests) => ({
    name: trackNameOf(bests[0].session),
    progress: amongRivals(bests),
  }));
}

export type Visit = SessionBest & { pace?: DriversPace };

export const visitOf = (best: SessionBest): Visit => ({
  ...best,
  pace: best.session.paces.find((pace) => isSameCourse(pace, best.course) && pace.driverId === best.driverId),
});

/** The latest that have dates, oldest first. */
export const overTime = ({ bests }: Progress, most: number) =>
  bests
    .filter(({ session }) => !isUndated(session))
    .slice(0, most)
    .reverse()
    .map(visitOf);
