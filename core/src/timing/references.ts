import { compact, minBy, pick } from 'es-toolkit';
import type { Clock } from '../base/clock.ts';
import type { Faults } from '../base/faults.ts';
import type { Preferences } from '../database/preferences.ts';
import type { RunningSession } from '../recording/recorder.ts';
import type { Session } from '../sessions/session.ts';
import { referenceLapOf, type ReferenceLap } from './delta/referenceLap.ts';
import type { Fix } from './fixes/fix.ts';
import type { FixLog } from './fixes/fixLog.ts';
import { readLapFixes } from './fixes/fixReader.ts';
import { bestLap } from './laps/bests.ts';
import { courseOf, scoredMs, type Lap } from './laps/lap.ts';
import { pinnedLapPreference, referenceScopePreference } from './preferences.ts';
import type { TimingStorage } from './saveTiming.ts';
import { findBestLap, findPinnedLap, foundIn, type FoundLap, type ReferenceSearch } from './storedReference.ts';
import type { ReferenceInfo } from './timingState.ts';

type Needs = TimingStorage & { clock: Clock; faults: Faults; preferences: Preferences };

interface Drive {
  session: RunningSession;
  laps: readonly Lap[];
  fixes: FixLog;
}

/** The answer to the latest of a series of slow questions. It is undefined until it comes. */
function latestAnswer<T>(onAnswer: () => void, onFault: (error: unknown) => void) {
  let asked: { key: unknown[]; answer?: T } | undefined;
  return (key: unknown[], ask: () => T | Promise<T>): T | undefined => {
    if (asked && key.every((part, index) => part === asked!.key[index])) return asked.answer;
    const answer = ask();
    const question = (asked = { key, answer: answer instanceof Promise ? undefined : answer });
    if (answer instanceof Promise) {
      answer.then((found) => {
        question.answer = found;
        if (question === asked) onAnswer();
      }, onFault);
    }
    return question.answer;
  };
}

/**
 * Picks the lap that the delta is measured against. Earlier laps are read back from their sessions' samples, so a
 * reference survives restarts, and goes when its lap is excluded or its session deleted.
 */
export function createReferences(needs: Needs, onFound: () => void) {
  const { sessions, preferences, clock, faults } = needs;
  const onFault = faults.in('loading the reference lap');
  const earlierLaps = latestAnswer<{ pinned?: FoundLap; best?: FoundLap }>(onFound, onFault);
  const lapPath = latestAnswer<ReferenceLap | undefined>(onFound, onFault);
  let storeVersion = 0;

  async function findEarlier(search: ReferenceSearch, runningId: string | undefined) {
    const [scope, pin] = [preferences.get(referenceScopePreference), preferences.get(pinnedLapPreference)];
    const midnightMs = new Date(clock.utcMs()).setHours(0, 0, 0, 0);
    const isInScope = ({ id, startedUtcMs, startMs, endMs }: Session) =>
      id !== runningId && (scope === 'allTime' || (scope === 'day' && startedUtcMs + endMs - startMs >= midnightMs));
    const pinned = pin ? await findPinnedLap(needs, search, pin) : undefined;
    return pinned ? { pinned } : { best: await findBestLap(needs, search, (await sessions.list()).filter(isInScope)) };
  }

  function pathOf({ sessionId, lap }: FoundLap, drive: Drive | undefined) {
    const build = (fixes: Fix[]) => (fixes.length > 1 ? referenceLapOf(fixes) : undefined);
    const isAtHand = sessionId === drive?.session.id && drive.fixes.reachesBackTo(lap.startMs);
    return isAtHand ? build(drive.fixes.ofLap(lap)) : readLapFixes(sessions, sessionId, lap).then(build);
  }

  return {
    /** Another session has changed. */
    forgetEarlier: () => void storeVersion++,

    /** The best that can be had at once. `onFound` says when to ask again. */
    choose(search: ReferenceSearch, drive?: Drive): { info: ReferenceInfo; path?: ReferenceLap } | undefined {
      const { timedTrack, course, driver } = search;
      const settings = [preferences.get(referenceScopePreference), preferences.get(pinnedLapPreference)];
      const { startFinish, finish, lengthM } = timedTrack.track;
      // The outline is refined over the first laps, which is no reason to search again.
      const layout = JSON.stringify([startFinish, finish, Math.round((lengthM ?? 0) / 200)]);
      const key = [layout, courseOf(course), driver, drive?.session.id, storeVersion, ...settings];
      const earlier = earlierLaps(key, () => findEarlier(search, drive?.session.id));

      const own =
        drive &&
        bestLap(
          drive.laps.filter((lap) => lap.driver === driver),
          course,
        );
      const bests = compact([own && foundIn(drive.session, own), earlier?.best]);
      const found = earlier?.pinned ?? minBy(bests, ({ lap }) => scoredMs(lap));
      if (!found) return undefined;
      const { lap, sessionId, utcMs } = found;
      return {
        info: {
          ...pick(lap, ['number', 'timeMs', 'sectorMs', 'driver']),
          sessionId,
          utcMs,
          isPinned: found === earlier?.pinned,
        },
        path: drive && lapPath([sessionId, lap.startMs, lap.endMs], () => pathOf(found, drive)),
      };
    },
  };
}
