import { sessionsToOffer } from '@rtd/core/analysis/otherBests';
import { describeSession, listedBests, shortWhen, titleOf } from '@rtd/core/analysis/sessionList';
import { formatLapTime } from '@rtd/core/channels/numbers';
import { timedWith } from '@rtd/core/engine/editing/timedWith';
import { storedMath } from '@rtd/core/math/mathReader';
import { entrantOf } from '@rtd/core/sessions/cars';
import { hideTimesPreference } from '@rtd/core/timing/preferences';
import { compact, union } from 'es-toolkit';
import { useMemo } from 'react';
import { useGarage } from '../../garage/useGarage';
import { ExportButton } from '../../logs/SessionExport';
import { useParams } from '../../navigation/routes';
import { MistimedNotice } from '../../sessions/MistimedNotice';
import { readLaps, useLaps } from '../../sessions/useSession';
import { WithSession } from '../../sessions/WithSession';
import { useCockpit } from '../../state/contexts';
import { usePreference } from '../../state/preferences';
import { allSessions, documentsOf, useStored } from '../../state/stored';
import { VideoPanel } from '../video/VideoPanel';
import type { OtherSessions } from './LapPickSheet';
import { LapWorkspace } from './LapWorkspace';
import type { SessionOption } from './SessionStrip';

export function LapScreen() {
  const { sessionId, lap, corner, against, againstIn = sessionId } = useParams<'Lap'>();
  const { sessions, math } = useCockpit();
  const otherSessions = useOtherSessions(sessionId);
  // The laps that were picked are gone once a correction has had the session timed again.
  const timing = useStored(documentsOf(timedWith, sessionId));
  const references = useLaps(againstIn);
  if (timing.isPending || references.isPending) return null;
  return (
    <WithSession id={sessionId}>
      {(session, laps) => (
        <LapWorkspace
          key={[sessionId, lap, against, againstIn, corner, laps.length > 0, timing.data].join()}
          {...{ session, laps, otherSessions }}
          reader={sessions}
          checkpoints={math.checkpoints}
          title={titleOf(session)}
          subtitle={describeSession(session, laps)}
          actions={<ExportButton session={session} />}
          initialLap={Number(lap)}
          initialReference={
            laps.length > 0 ? references.data?.find(({ number }) => number === Number(against)) : undefined
          }
          initialCorner={corner ? { ordinal: Number(corner) } : undefined}
          video={<VideoPanel />}
          remark={() => <MistimedNotice sessionId={sessionId} />}
        />
      )}
    </WithSession>
  );
}

const MOST_IN_STRIP = 12;

/** Those at the same track first. The rest are offered too, since one layout can be filed under two names. */
function useOtherSessions(sessionId: string): OtherSessions {
  const { documents, sessions } = useCockpit();
  const [hidesTimes] = usePreference(hideTimesPreference);
  const [all, cars] = [useStored(allSessions).data, useGarage().all];
  const mathOf = useMemo(() => storedMath(sessions), [sessions]);
  return useMemo(() => {
    const timed = (all ?? []).filter(({ lapCount, status }) => lapCount > 0 && !(hidesTimes && status === 'recording'));
    const open = timed.find(({ id }) => id === sessionId);
    const offered = open ? sessionsToOffer(open, timed) : [];
    const options = union(offered, timed).map((session, place): SessionOption => {
      const [when, entrant] = [shortWhen(session), entrantOf(session, cars)];
      const who = session === open ? 'This session' : open && entrant !== entrantOf(open, cars) ? entrant : '';
      const bestMs = listedBests(session).at(-1)?.timeMs;
      return {
        ...{ value: session.id, when, who },
        label: `${titleOf(session)}, ${when}`,
        detail: compact([entrant, describeSession(session)]).join(' · '),
        caption:
          place < Math.min(offered.length, MOST_IN_STRIP)
            ? compact([bestMs && formatLapTime(bestMs), who && when]).join(' · ')
            : undefined,
      };
    });
    return { options, mathOf, lapsOf: (id) => readLaps(documents, id) };
  }, [all, cars, sessionId, hidesTimes, documents, mathOf]);
}
