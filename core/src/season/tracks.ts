import { compact, groupBy, minBy } from 'es-toolkit';
import { dayOf, trackNameOf } from '../analysis/sessionList.ts';
import type { ListedCar } from '../garage/cars.ts';
import { carNameOf } from '../sessions/cars.ts';
import { isUndated } from '../sessions/dating.ts';
import { CONDITION_NAMES } from '../sessions/details.ts';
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

/** What tells it from the others at its track: "Ana · Miata · Wet". Two on different lines differ by their first day. */
export function describeProgress(progress: Progress, track: TrackSeason, cars: readonly ListedCar[]) {
  const hasCourses = track.progress.some(({ bests }) => bests[0].course.name !== progress.bests[0].course.name);
  const wordsFor = ({ bests: [{ session, course, driverId }] }: Progress) =>
    compact([
      session.drivers.find(({ id }) => id === driverId)?.name,
      cars.length > 1 && carNameOf(session, cars),
      CONDITION_NAMES[session.conditions],
      hasCourses && course.name,
    ]).join(' · ');
  const words = wordsFor(progress);
  const hasNamesake = track.progress.some((other) => other !== progress && wordsFor(other) === words);
  return hasNamesake ? `${words} · as timed on ${dayOf(progress.bests[progress.bests.length - 1].session)}` : words;
}
