import { describeSession, titleOf } from '@rtd/core/analysis/sessionList';
import { timedWith } from '@rtd/core/engine/editing/timedWith';
import { ExportButton } from '../../logs/SessionExport';
import { useParams } from '../../navigation/routes';
import { MistimedNotice } from '../../sessions/MistimedNotice';
import { WithSession } from '../../sessions/WithSession';
import { ShareButton } from '../../sharing/ShareButton';
import { useCockpit } from '../../state/contexts';
import { documentsOf, useStored } from '../../state/stored';
import { Row } from '../../ui/stacks';
import { VideoPanel } from '../video/VideoPanel';
import { LapWorkspace } from './LapWorkspace';
import { useOtherSessions } from './useOtherSessions';
import { useWhereabouts } from './useWhereabouts';

export function LapScreen() {
  const { sessionId } = useParams<'Lap'>();
  const whereabouts = useWhereabouts();
  const { sessions, math } = useCockpit();
  const otherSessions = useOtherSessions(sessionId);
  // The laps that were picked are gone once a correction has had the session timed again.
  const timing = useStored(documentsOf(timedWith, sessionId));
  if (timing.isPending) return null;
  return (
    <WithSession id={sessionId}>
      {(session, laps) => (
        <LapWorkspace
          key={[sessionId, laps.length > 0, timing.data].join()}
          {...{ session, laps, otherSessions, whereabouts }}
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
          video={<VideoPanel />}
          remark={() => <MistimedNotice sessionId={sessionId} />}
        />
      )}
    </WithSession>
  );
}
