import type { Clock } from '../../base/clock.ts';
import type { Faults } from '../../base/faults.ts';
import { watched, type Watched } from '../../base/watched.ts';
import type { Preferences } from '../../database/preferences.ts';
import { lastMidnightMs, todaysConditions } from '../../sessions/conditions.ts';
import { dateOf } from '../../sessions/dating.ts';
import type { Session } from '../../sessions/session.ts';
import type { Fix } from '../fixes/fix.ts';
import { readLapMotion } from '../motion/hindsight.ts';
import { pinnedLapPreference, referenceScopePreference } from '../preferences.ts';
import {
  findBestLap,
  findPinnedLap,
  type FoundLap,
  type ReferenceSearch,
  type TimingStorage,
} from './storedReference.ts';

/** Enough for the reference, and for the laps that show the racing line. */
const ANSWERS_KEPT = 6;

type EarlierLaps = { pinned?: FoundLap; best?: FoundLap };

/** What is on disk, for the engine, which never waits. An answer is undefined until it has been read. */
export interface History {
  /** Changes when it is worth asking again. */
  version: Watched<number>;
  /** From any session but this one. */
  earlierLaps(search: ReferenceSearch, sessionId: string | undefined): EarlierLaps | undefined;
  /** Handed over once, since a lap can be a megabyte. */
  fixesOf(sessionId: string, lap: { startMs: number; endMs: number }): Fix[] | undefined;
  /** A session has changed, or the choice of reference. */
  forgetEarlierLaps(): void;
}

type Needs = TimingStorage & { clock: Clock; faults: Faults; preferences: Preferences };

/** Laps are read back from their samples, so a reference survives restarts, and goes with its lap or its session. */
export function createHistory(needs: Needs): History {
  const { sessions, preferences, clock, faults } = needs;
  const version = watched(0);
  const announce = () => version.set(version.get() + 1);
  const searches = new Map<string, { answer?: EarlierLaps }>();
  const lapFixes = new Map<string, { answer?: Fix[] }>();

  function answerTo<T>(asked: Map<string, { answer?: T }>, question: unknown[], read: () => Promise<T>) {
    const key = JSON.stringify(question);
    if (asked.has(key)) return asked.get(key)!.answer;
    if (asked.size >= ANSWERS_KEPT) asked.delete([...asked.keys()][0]);
    const slot: { answer?: T } = {};
    asked.set(key, slot);
    read().then((answer) => {
      slot.answer = answer;
      announce();
    }, faults.in('reading earlier laps'));
    return undefined;
  }

  async function findEarlier(search: ReferenceSearch, exceptId: string | undefined): Promise<EarlierLaps> {
    const [scope, pin] = [preferences.get(referenceScopePreference), preferences.get(pinnedLapPreference)];
    const midnightMs = lastMidnightMs(clock);
    const isToday = (session: Session) =>
      (dateOf(session) ?? -Infinity) + session.endMs - session.startMs >= midnightMs;
    const isInScope = (session: Session) =>
      session.id !== exceptId && (scope === 'allTime' || (scope === 'day' && isToday(session)));
    const pinned = pin ? await findPinnedLap(needs, search, pin) : undefined;
    if (pinned) return { pinned };
    const all = await sessions.list();
    // Until a session is on disk, it is what the next recording will be.
    const next = { id: '', carId: preferences.carId.get(), conditions: todaysConditions(needs), whose: 'own' as const };
    const session = all.find(({ id }) => id === exceptId) ?? next;
    return { best: await findBestLap(needs, { ...search, session }, all.filter(isInScope)) };
  }

  return {
    version,
    earlierLaps(search, sessionId) {
      // The outline is refined over the first laps, which is no reason to search again.
      const course = { ...search.course, lengthM: Math.round((search.course.lengthM ?? 0) / 200) };
      const question = [course, search.driverId, sessionId];
      return answerTo(searches, question, () => findEarlier(search, sessionId));
    },
    fixesOf(sessionId, lap) {
      const question = [sessionId, lap.startMs, lap.endMs];
      const fixes = answerTo(lapFixes, question, () => readLapMotion(sessions, sessionId, lap, { clock }));
      if (fixes) lapFixes.delete(JSON.stringify(question));
      return fixes;
    },
    forgetEarlierLaps() {
      searches.clear();
      announce();
    },
  };
}
