import type { Documents } from '../../database/documents.ts';
import { isUndated } from '../../sessions/dating.ts';
import { bestRival, rivalLaps, type Attempt } from '../../sessions/rivals.ts';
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
  /** Null if its file had no date. */
  utcMs: number | null;
}

export const foundIn = (session: SessionStart, lap: Lap): FoundLap => ({
  lap,
  sessionId: session.id,
  utcMs: session.startedUtcMs + lap.startMs - session.startMs,
});

const foundStored = (session: Session, lap: Lap): FoundLap => ({
  ...foundIn(session, lap),
  ...(isUndated(session) && { utcMs: null }),
});

/** The driver's best among these laps of one session. */
export const bestLapFor = ({ course, driverId }: ReferenceSearch, laps: readonly Lap[]) =>
  bestLap(rivalLaps({ ...course, driverId }, laps));

/** What that session called this course, if it timed it alike. */
const courseIn = ({ courses }: Session, course: TimedCourse) => courses.find((then) => isTimedAlike(then, course));

/** Each session states its bests, so only the one that holds the lap is read. */
export async function findBestLap({ documents }: TimingStorage, attempt: Attempt, among: Session[]) {
  const best = bestRival(attempt, among);
  const lap = best && bestLapFor(best, await documents.of(sessionLaps, best.session.id).all());
  return lap && foundStored(best.session, lap);
}

/** Anyone's, in any car and weather. */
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
  return lap && foundStored(session, lap);
}
