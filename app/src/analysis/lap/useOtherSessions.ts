import { sessionsToOffer } from '@rtd/core/analysis/otherBests';
import { describeSession, listedBests, shortWhen, titleOf } from '@rtd/core/analysis/sessionList';
import { storedMath } from '@rtd/core/math/mathReader';
import { entrantOf } from '@rtd/core/sessions/cars';
import type { Session } from '@rtd/core/sessions/session';
import { formatTimeOf } from '@rtd/core/timing/laps/lap';
import { hideTimesPreference } from '@rtd/core/timing/preferences';
import { compact, union } from 'es-toolkit';
import { useMemo } from 'react';
import { useGarage } from '../../garage/useGarage';
import { readLaps } from '../../sessions/useSession';
import { useCockpit } from '../../state/contexts';
import { usePreference } from '../../state/preferences';
import { allSessions, useStored } from '../../state/stored';
import type { OtherSessions } from './LapPickSheet';
import type { SessionOption } from './SessionStrip';

const MOST_IN_STRIP = 12;

/** Those at the same track first. The rest are offered too, since one layout can be filed under two names. */
export function useOtherSessions(sessionId: string, unstored?: Session): OtherSessions {
  const { documents, sessions } = useCockpit();
  const [hidesTimes] = usePreference(hideTimesPreference);
  const [all, cars] = [useStored(allSessions).data, useGarage().all];
  const mathOf = useMemo(() => storedMath(sessions), [sessions]);
  return useMemo(() => {
    const timed = (all ?? []).filter(({ lapCount, status }) => lapCount > 0 && !(hidesTimes && status === 'recording'));
    const open = unstored ?? timed.find(({ id }) => id === sessionId);
    const offered = open ? sessionsToOffer(open, timed) : [];
    const options = union(offered, timed).map((session, place): SessionOption => {
      const [when, entrant] = [shortWhen(session), entrantOf(session, cars)];
      const who = session === open ? 'This session' : open && entrant !== entrantOf(open, cars) ? entrant : '';
      const best = listedBests(session).at(-1);
      return {
        ...{ value: session.id, when, who },
        label: `${titleOf(session)}, ${when}`,
        detail: compact([entrant, describeSession(session)]).join(' · '),
        caption:
          place < Math.min(offered.length, MOST_IN_STRIP)
            ? compact([best && formatTimeOf(best, best.timeMs), who && when]).join(' · ')
            : undefined,
      };
    });
    return { options, mathOf, lapsOf: (id) => readLaps(documents, id) };
  }, [all, cars, sessionId, unstored, hidesTimes, documents, mathOf]);
}
