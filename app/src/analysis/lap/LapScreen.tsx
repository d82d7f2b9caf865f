import { describeSession, titleOf } from '@rtd/core/analysis/sessionList';
import { timedWith } from '@rtd/core/engine/editing/timedWith';
import { ExportButton } from '../../logs/SessionExport';
import { useParams } from '../../navigation/routes';
import { MistimedNotice } from '../../sessions/MistimedNotice';
import { useLaps } from '../../sessions/useSession';
import { WithSession } from '../../sessions/WithSession';
import { ShareButton } from '../../sharing/ShareButton';
import { useCockpit } from '../../state/contexts';
import { documentsOf, useStored } from '../../state/stored';
import { Row } from '../../ui/stacks';
import { VideoPanel } from '../video/VideoPanel';
import { LapWorkspace } from './LapWorkspace';
import { useOtherSessions } from './useOtherSessions';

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
          actions={(lapNumbers) => (
            <Row gap={0}>
              <ShareButton {...{ session, lapNumbers }} />
              <ExportButton session={session} />
            </Row>
          )}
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
