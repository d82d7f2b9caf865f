import { sortBy } from 'es-toolkit';
import type { Documents } from '../../database/documents.ts';
import type { Session, SessionStart, SessionStore } from '../../sessions/session.ts';
import { isSameWay, stepM } from '../../tracks/geo.ts';
import type { Line, Track } from '../../tracks/track.ts';
import { bestLap } from '../laps/bests.ts';
import { holdsMoment, isSameCourse, scoredMs, type Direction, type Lap, type OnCourse } from '../laps/lap.ts';
import { coursesOf, loadTiming, type TimedTrack } from '../laps/stored.ts';

const SAME_LINE_M = 3;
const SAME_LENGTH = 0.08;

export interface TimingStorage {
  documents: Documents;
  sessions: SessionStore;
}

export interface ReferenceSearch {
  timedTrack: TimedTrack;
  course: OnCourse;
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

const isSameLine = (one?: Line, other?: Line) => (one && other ? stepM(one, other) <= SAME_LINE_M : one === other);

/** What another session called this course and direction, if its lines were in the same places. */
function courseThen({ timedTrack, course }: ReferenceSearch, timedThen: TimedTrack | null): OnCourse | undefined {
  const [now, then] = [timedTrack, timedThen].map((timed) => coursesOf(timed).find(({ id }) => id === course.trackId));
  if (!now || !then || !isSameLine(now.startFinish, then.startFinish) || !isSameLine(now.finish, then.finish)) return;
  if (now.lengthM && then.lengthM && Math.abs(now.lengthM / then.lengthM - 1) > SAME_LENGTH) return;
  return {
    trackId: course.trackId,
    direction: isAimedAlike(now, then) ? course.direction : OPPOSITE[course.direction],
  };
}

const OPPOSITE: Record<Direction, Direction> = { forward: 'reverse', reverse: 'forward' };

const isAimedAlike = (one: Track, other: Track) =>
  isSameWay(one.startFinish.headingDeg ?? 0, other.startFinish.headingDeg ?? 0);

/** The driver's best among these sessions. Most are never read, since each states its own best. */
export async function findBestLap({ documents }: TimingStorage, search: ReferenceSearch, among: Session[]) {
  const trackIds = coursesOf(search.timedTrack).map(({ id }) => id);
  const likely = among.filter(({ trackId, bestLapMs }) => bestLapMs !== null && trackIds.includes(trackId ?? ''));
  let best: FoundLap | undefined;
  for (const session of sortBy(likely, ['bestLapMs'])) {
    if (best && session.bestLapMs! >= scoredMs(best.lap)) break;
    const { timedTrack, laps } = await loadTiming(documents, session.id);
    const course = courseThen(search, timedTrack);
    const lap =
      course &&
      bestLap(
        laps.filter(({ driverId }) => driverId === search.driverId),
        course,
      );
    if (lap && (!best || scoredMs(lap) < scoredMs(best.lap))) best = foundIn(session, lap);
  }
  return best;
}

export async function findPinnedLap(
  { documents, sessions }: TimingStorage,
  search: ReferenceSearch,
  pin: { sessionId: string; atMs: number },
) {
  const session = await sessions.get(pin.sessionId);
  const { timedTrack, laps } = await loadTiming(documents, pin.sessionId);
  const course = courseThen(search, timedTrack);
  const lap = course && laps.find((each) => holdsMoment(each, pin.atMs) && isSameCourse(each, course));
  return session && lap && foundIn(session, lap);
}
