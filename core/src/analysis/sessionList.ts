import { compact, deburr, groupBy, without } from 'es-toolkit';
import { DateTime } from 'luxon';
import { countOf } from '../channels/numbers.ts';
import type { Session } from '../sessions/session.ts';
import { bestMsOn, isTimedAlike } from '../sessions/timedCourse.ts';
import { courseOf, lapWord, type Lap } from '../timing/laps/lap.ts';

const startOf = ({ startedUtcMs }: Session) => DateTime.fromMillis(startedUtcMs);

export const dayOf = (session: Session) => startOf(session).toFormat('ccc d LLL yyyy');

export const timeOfDay = (session: Session) => startOf(session).toFormat('HH:mm');

export const shortWhen = (session: Session) => startOf(session).toFormat('d LLL HH:mm');

export const titleOf = ({ name, trackName, fileName }: Session) => name || trackName || fileName || 'Session';

/** "Wed 22 Apr 2015 · 7 laps · sonoma.log", without whatever the title already says. */
export function describeSession(session: Session, laps: readonly Lap[] = []): string {
  const { status, trackName, lapCount, fileName } = session;
  const count = lapCount > 0 && countOf(lapCount, lapWord(laps[0]).toLowerCase());
  const parts = [
    status === 'recording' && 'Recording',
    trackName,
    dayOf(session),
    count,
    fileName ?? timeOfDay(session),
  ];
  return without(compact(parts), titleOf(session)).join(' · ');
}

/** One group for each day at a track, in the order given. Every word searched for must be somewhere in a session. */
export function groupSessions(sessions: readonly Session[], search: string) {
  const plain = (text: string) => deburr(text).toLowerCase();
  const words = plain(search).split(/\s+/);
  const found = sessions
    .map((session) => ({ session, day: dayOf(session), track: session.trackName ?? 'No track' }))
    .filter(({ session: { name, notes, fileName }, day, track }) => {
      const text = plain([name, notes, fileName, day, track].join(' '));
      return words.every((word) => text.includes(word));
    });
  return Object.entries(groupBy(found, ({ day, track }) => `${day} ${track}`)).map(([key, group]) => {
    const data = group.map(({ session }) => session);
    return { key, day: group[0].day, track: group[0].track, data };
  });
}

/** A session's best on each of its courses, and whether any of these sessions was faster there. */
export function listedBests({ courses }: Session, among: readonly Session[] = []) {
  const rivals = [...courses, ...among.flatMap((other) => other.courses)];
  return courses.flatMap((course) => {
    const timeMs = bestMsOn(course);
    if (timeMs === undefined) return [];
    const needsName = course.name && rivals.some(({ name }) => name && name !== course.name);
    const isFastest = !rivals.some((rival) => isTimedAlike(rival, course) && (bestMsOn(rival) ?? Infinity) < timeMs);
    return [{ key: courseOf(course), label: needsName ? course.name : 'Best', timeMs, isFastest }];
  });
}
