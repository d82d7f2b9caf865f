import { minBy } from 'es-toolkit';
import type { Documents } from '../../database/documents.ts';
import type { Session, SessionStart, SessionStore } from '../../sessions/session.ts';
import { isTimedAlike, type TimedCourse } from '../../sessions/timedCourse.ts';
import { bestLap } from '../laps/bests.ts';
import { holdsMoment, isSameCourse, type Lap } from '../laps/lap.ts';
import { sessionLaps } from '../laps/stored.ts';

export interface TimingStorage {
  documents: Documents;
  sessions: SessionStore;
}

export interface ReferenceSearch {
  course: TimedCourse;
  driverId: string | null;
}

export interface FoundLap {
  lap: Lap;
  sessionId: string;
  utcMs: number;
}

export const foundIn = (session: SessionStart, lap: Lap): FoundLap => ({
  lap,
  sessionId: session.id,
  utcMs: session.startedUtcMs + lap.startMs - session.startMs,
});

/** The driver's best among these laps. */
export function bestLapFor({ course, driverId }: ReferenceSearch, laps: readonly Lap[]) {
  const driven = laps.filter((lap) => lap.driverId === driverId);
  return bestLap(driven, course);
}

/** What that session called this course, if it timed it alike. */
const courseIn = ({ courses }: Session, course: TimedCourse) => courses.find((then) => isTimedAlike(then, course));

/** The driver's best among these sessions. Each states its bests, so only the one that holds it is read. */
export async function findBestLap({ documents }: TimingStorage, search: ReferenceSearch, among: Session[]) {
  const stated = among.flatMap((session) => {
    const course = courseIn(session, search.course);
    const best = course?.bests.find(({ driverId }) => driverId === search.driverId);
    return course && best ? [{ ...best, session, course }] : [];
  });
  const best = minBy(stated, ({ timeMs }) => timeMs);
  const lap = best && bestLapFor(best, await documents.of(sessionLaps, best.session.id).all());
  return lap && foundIn(best.session, lap);
}

export async function findPinnedLap(
  { documents, sessions }: TimingStorage,
  search: ReferenceSearch,
  pin: { sessionId: string; atMs: number },
) {
  const session = await sessions.get(pin.sessionId);
  const course = session && courseIn(session, search.course);
  if (!course) return undefined;
  const laps = await documents.of(sessionLaps, session.id).all();
  const lap = laps.find((each) => holdsMoment(each, pin.atMs) && isSameCourse(each, course));
  return lap && foundIn(session, lap);
}
