import { compact, deburr, groupBy, without } from 'es-toolkit';
import { DateTime } from 'luxon';
import { countOf } from '../channels/numbers.ts';
import { isUndated } from '../sessions/dating.ts';
import { bestRival } from '../sessions/rivals.ts';
import type { Session } from '../sessions/session.ts';
import { bestMsOn } from '../sessions/timedCourse.ts';
import { courseOf, lapWord, type Lap } from '../timing/laps/lap.ts';

const startAs = (format: string, undated: string) => (session: Session) =>
  isUndated(session) ? undated : DateTime.fromMillis(session.startedUtcMs).toFormat(format);

export const dayOf = startAs('ccc d LLL yyyy', 'Undated');

export const shortDayOf = startAs('d LLL', 'Undated');

export const timeOfDay = startAs('HH:mm', '');

export const shortWhen = startAs('d LLL HH:mm', 'Undated');

export const minutesOf = ({ startMs, endMs }: Pick<Session, 'startMs' | 'endMs'>) =>
  `${Math.max(1, Math.round((endMs - startMs) / 60_000))} min`;

export const trackNameOf = ({ trackName }: Session) => trackName ?? 'No track';

export const titleOf = ({ name, trackName, fileName, source }: Session) =>
  `${name || trackName || fileName || 'Session'}${source === 'simulated' ? ' (simulated)' : ''}`;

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
export function groupSessions<T extends Session>(sessions: readonly T[], search: string) {
  const plain = (text: string) => deburr(text).toLowerCase();
  const words = plain(search).split(/\s+/);
  const found = sessions
    .map((session) => ({ session, day: dayOf(session), track: trackNameOf(session) }))
    .filter(({ session: { name, notes, fileName }, day, track }) => {
      const text = plain([name, notes, fileName, day, track].join(' '));
      return words.every((word) => text.includes(word));
    });
  return Object.entries(groupBy(found, ({ day, track }) => `${day} ${track}`)).map(([key, group]) => {
    const data = group.map(({ session }) => session);
    return { key, day: group[0].day, track: group[0].track, data };
  });
}

/** A session's best on each of its courses, and whether it is the user's own and has no faster rival among these. */
export function listedBests(session: Session, among: readonly Session[] = []) {
  const names = [session, ...among].flatMap(({ courses }) => courses.map(({ name }) => name));
  return session.courses.flatMap((course) => {
    const best = course.bests.find(({ timeMs }) => timeMs === bestMsOn(course));
    if (!best) return [];
    const { timeMs, driverId, isInTenths } = best;
    const needsName = course.name && names.some((name) => name && name !== course.name);
    const rivalMs = bestRival({ session, course, driverId }, among)?.timeMs ?? Infinity;
    const isFastest = session.whose === 'own' && timeMs <= rivalMs;
    return [{ key: courseOf(course), label: needsName ? course.name : 'Best', timeMs, isInTenths, isFastest }];
  });
}
