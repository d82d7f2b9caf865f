import { minBy, sortBy, union, uniqBy } from 'es-toolkit';
import { seatedDriver } from '../garage/drivers.ts';
import { bestRival, bestsOf, type SessionBest } from '../sessions/rivals.ts';
import type { Session } from '../sessions/session.ts';
import { isTimedAlike } from '../sessions/timedCourse.ts';
import type { Storage } from '../storage/storage.ts';
import { hideTimesPreference } from '../timing/preferences.ts';

const fastestOf = (bests: SessionBest[]) => minBy(bests, ({ timeMs }) => timeMs);

/**
 * The one comparison across sessions that is worth offering, with the user's own lap as the chosen one. Their own session
 * is held against a personal best that beats it. Anyone else's is held against their best there, in the current car if
 * they have one in it.
 */
export function bestToCompare(
  { preferences }: Pick<Storage, 'preferences'>,
  session: Session,
  all: readonly Session[],
) {
  const best = fastestOf(bestsOf(session).filter(({ course }) => course === session.courses.at(-1)));
  if (!best) return undefined;
  const isHidden = ({ status }: Session) => status === 'recording' && preferences.get(hideTimesPreference);
  const own = all.filter((each) => each.whose === 'own' && each.id !== session.id && !isHidden(each));
  if (session.whose === 'own') {
    const reference = bestRival(best, own);
    return reference && reference.timeMs < best.timeMs ? { chosen: best, reference } : undefined;
  }
  const asNow = {
    course: best.course,
    driverId: seatedDriver(preferences)?.id ?? null,
    session: { id: '', whose: 'own' as const, carId: preferences.carId.get(), conditions: session.conditions },
  };
  const chosen =
    bestRival(asNow, own) ?? fastestOf(own.flatMap(bestsOf).filter(({ course }) => isTimedAlike(course, best.course)));
  return chosen && { chosen, reference: best };
}

/**
 * The sessions at this one's track, as a lap picker offers them: itself, then the fastest of each driver, car and weather,
 * so that nobody's best is hidden behind another's many sessions, and then the rest in the order given.
 */
export function sessionsToOffer(session: Session, all: readonly Session[]): Session[] {
  const isOnItsCourse = ({ course }: Pick<SessionBest, 'course'>) =>
    session.courses.some((own) => isTimedAlike(own, course));
  const there = all.filter(
    ({ id, trackId, courses }) =>
      id !== session.id && (trackId === session.trackId || courses.some((course) => isOnItsCourse({ course }))),
  );
  const entrant = ({ driverId, session: { whose, carId, theirCar, conditions } }: SessionBest) =>
    JSON.stringify([driverId, whose, whose === 'own' ? carId : theirCar, conditions]);
  const fastest = uniqBy(sortBy(there.flatMap(bestsOf).filter(isOnItsCourse), ['timeMs']), entrant);
  return union([session, ...fastest.map((best) => best.session)], there);
}
