import { describeSession, shortWhen, titleOf } from '@rtd/core/analysis/sessionList';
import { timedWith } from '@rtd/core/engine/editing/timedWith';
import type { Session } from '@rtd/core/sessions/session';
import { hideTimesPreference } from '@rtd/core/timing/preferences';
import { partition } from 'es-toolkit';
import { useMemo } from 'react';
import { ExportButton } from '../../logs/SessionExport';
import { useParams } from '../../navigation/routes';
import { MistimedNotice } from '../../sessions/MistimedNotice';
import { readLaps } from '../../sessions/useSession';
import { WithSession } from '../../sessions/WithSession';
import { useCockpit } from '../../state/contexts';
import { usePreference } from '../../state/preferences';
import { allSessions, documentsOf, useStored } from '../../state/stored';
import { VideoPanel } from '../video/VideoPanel';
import type { OtherSessions } from './LapPickSheet';
import { LapWorkspace } from './LapWorkspace';

export function LapScreen() {
  const { sessionId, lap, corner, against } = useParams<'Lap'>();
  const { sessions, math } = useCockpit();
  const otherSessions = useOtherSessions(sessionId);
  // The laps that were picked are gone once a correction has had the session timed again.
  const timing = useStored(documentsOf(timedWith, sessionId));
  if (timing.isPending) return null;
  return (
    <WithSession id={sessionId}>
      {(session, laps) => (
        <LapWorkspace
          key={[sessionId, lap, against, corner, laps.length > 0, timing.data].join()}
          {...{ session, laps, otherSessions }}
          reader={sessions}
          checkpoints={math.checkpoints}
          title={titleOf(session)}
          subtitle={describeSession(session, laps)}
          actions={<ExportButton session={session} />}
          initialLap={Number(lap)}
          initialReference={Number(against)}
          initialCorner={corner ? { ordinal: Number(corner) } : undefined}
          video={<VideoPanel />}
          remark={() => <MistimedNotice sessionId={sessionId} />}
        />
      )}
    </WithSession>
  );
}

/** Those at the same track first. The rest are offered too, since one layout can be filed under two names. */
function useOtherSessions(sessionId: string): OtherSessions {
  const { documents } = useCockpit();
  const [hidesTimes] = usePreference(hideTimesPreference);
  const all = useStored(allSessions).data;
  return useMemo(() => {
    const trackId = all?.find(({ id }) => id === sessionId)?.trackId;
    const timed = (all ?? []).filter(({ lapCount, status }) => lapCount > 0 && !(hidesTimes && status === 'recording'));
    const options = partition(timed, (session) => session.trackId === trackId)
      .flat()
      .map(optionOf);
    return { options, lapsOf: (id) => readLaps(documents, id) };
  }, [all, sessionId, hidesTimes, documents]);
}

function optionOf(session: Session) {
  const when = shortWhen(session);
  return { value: session.id, when, label: `${titleOf(session)}, ${when}`, detail: describeSession(session) };
}
