import { sessionStops } from '@rtd/core/race/stops/stop';
import type { Session } from '@rtd/core/sessions/session';
import { useState, type ReactNode } from 'react';
import { WhoseButton } from '../../garage/WhosePanel';
import { useRouter } from '../../navigation/routes';
import { MistimedNotice } from '../../sessions/MistimedNotice';
import { useHidesTimes } from '../../sessions/useSession';
import { useCockpit } from '../../state/contexts';
import { documentsOf, useStored } from '../../state/stored';
import { MoreNotice } from '../../team/sessions/MoreNotice';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { Row } from '../../ui/stacks';
import { Text } from '../../ui/Text';
import { LapWorkspace } from '../lap/LapWorkspace';
import { useWhereabouts } from '../lap/useWhereabouts';
import { VideoPanel } from '../video/VideoPanel';
import { Findings } from './Findings';
import { GapsPanel } from './GapsPanel';
import { HealthPanel } from './HealthPanel';

const NO_LAPS: never[] = [];

interface UntimedSessionProps {
  session: Session;
  title: string;
  subtitle: string;
  actions: ReactNode;
}

/** A session with no laps to show opens whole, against time. */
export function UntimedSession({ session, ...heading }: UntimedSessionProps) {
  const { sessions, math } = useCockpit();
  return (
    <LapWorkspace
      {...heading}
      reader={sessions}
      checkpoints={math.checkpoints}
      session={session}
      laps={NO_LAPS}
      whereabouts={useWhereabouts()}
      video={<VideoPanel />}
      remark={(hasPositions) => (
        <>
          <MistimedNotice sessionId={session.id} />
          <MoreNotice sessionId={session.id} />
          <WhyUntimed session={session} hasPositions={hasPositions} />
        </>
      )}
    />
  );
}

function WhyUntimed({ session, hasPositions }: { session: Session; hasPositions: boolean }) {
  const { openScreen } = useRouter();
  const sessionId = session.id;
  const hidesTimes = useHidesTimes(session);
  const hasStops =
    useStored(documentsOf(sessionStops, sessionId)).data?.some(({ confirmed }) => confirmed) && !hidesTimes;
  const [showsHealth, setShowsHealth] = useState(false);
  const reason = hasPositions ? 'No laps were found.' : 'No GPS positions, so no laps.';
  return (
    <Row wrap style={{ rowGap: 0 }}>
      <Text kind="strong" tone="warn" style={{ flexShrink: 1 }}>
        {hidesTimes ? 'Laps are hidden until the session ends.' : reason}
      </Text>
      {hasPositions && !hidesTimes && (
        <Button kind="filled" label="Set start and finish" onPress={() => openScreen('TrackEditor', { sessionId })} />
      )}
      <Button kind="plain" label="Car health" onPress={() => setShowsHealth(true)} />
      <WhoseButton session={session} />
      {session.outings.length > 0 && (
        <Button kind="plain" label="Outings" onPress={() => openScreen('Outing', { sessionId, outing: '1' })} />
      )}
      {hasStops && <Button kind="plain" label="Race report" onPress={() => openScreen('RaceReport', { sessionId })} />}
      {showsHealth && (
        <Sheet title="Whole session" wide onClose={() => setShowsHealth(false)}>
          <Findings session={session} />
          <HealthPanel session={session} laps={[]} />
          <GapsPanel session={session} />
        </Sheet>
      )}
    </Row>
  );
}
