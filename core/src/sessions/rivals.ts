import { minBy } from 'es-toolkit';
import type { Session } from './session.ts';
import { isTimedAlike, type TimedCourse } from './timedCourse.ts';

/** Who drove what, where and in which weather. */
export interface Attempt {
  session: Pick<Session, 'id' | 'carId' | 'conditions' | 'whose'>;
  course: TimedCourse;
  /** Null where nobody is named, which is how someone who always drives alone stays. */
  driverId: string | null;
}

const isSameDriver = (one: Pick<Attempt, 'driverId'>, other: Pick<Attempt, 'driverId'>) =>
  one.driverId === other.driverId;

/**
 * The one rule for which laps may share a best or an automatic reference: the same driver on a course that is timed alike,
 * and either one session, or two of the user's own in the same car and conditions.
 */
export function areRivals(one: Attempt, other: Attempt) {
  const [ours, theirs] = [one.session, other.session];
  const areBothOwn = ours.whose === 'own' && theirs.whose === 'own';
  return (
    isSameDriver(one, other) &&
    (ours.id === theirs.id || (areBothOwn && ours.carId === theirs.carId && ours.conditions === theirs.conditions)) &&
    isTimedAlike(one.course, other.course)
  );
}

/** A driver's fastest clean lap of one course in one session. */
export interface SessionBest extends Attempt {
  session: Session;
  timeMs: number;
  isInTenths?: true;
}

/** From the session's row alone. */
export const bestsOf = (session: Session): SessionBest[] =>
  session.courses.flatMap((course) => course.bests.map((best) => ({ ...best, session, course })));

/** The time to beat, among these sessions. */
export const bestRival = (attempt: Attempt, among: readonly Session[]) =>
  minBy(
    among.flatMap(bestsOf).filter((best) => areRivals(best, attempt)),
    ({ timeMs }) => timeMs,
  );

type DrivenLap = Pick<TimedCourse, 'trackId' | 'direction'> & Pick<Attempt, 'driverId'>;

/** What the rule comes to within one session, whose laps all have its car and conditions. */
export const isDrivenAlike = (one: DrivenLap, other: DrivenLap) =>
  isSameDriver(one, other) && one.trackId === other.trackId && one.direction === other.direction;

export const rivalLaps = <Lap extends DrivenLap>(like: DrivenLap, laps: readonly Lap[]) =>
  laps.filter((lap) => isDrivenAlike(lap, like));
