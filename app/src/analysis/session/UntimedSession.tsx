import { channelInRole } from '@rtd/core/channels/roles';
import { sessionStops } from '@rtd/core/pit/stop';
import type { Session } from '@rtd/core/recording/session';
import { useState, type ReactNode } from 'react';
import { useCockpit } from '../../shell/contexts';
import { openScreen } from '../../shell/routes';
import { useDocuments } from '../../shell/stored';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/layout';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { space } from '../../ui/tokens';
import { LapWorkspace } from '../lap/LapWorkspace';
import { useChannels } from '../lap/queries';
import { VideoPanel } from '../video/VideoPanel';
import { GapsPanel } from './GapsPanel';
import { HealthPanel } from './HealthPanel';
import { useHidesTimes } from './useSession';

interface UntimedSessionProps {
  session: Session;
  title: string;
  subtitle: string;
  actions: ReactNode;
}

/** A session with no laps to show opens whole, against time. */
export function UntimedSession({ session, ...heading }: UntimedSessionProps) {
  const { sessions, math } = useCockpit();
  const hidesTimes = useHidesTimes(session);
  const hasGps = channelInRole(useChannels(math.reader, session.id).data ?? [], 'latitude');
  const hasStops = Boolean(useDocuments(sessionStops, session.id).data?.length) && !hidesTimes;
  const [showsHealth, setShowsHealth] = useState(false);
  return (
    <LapWorkspace {...heading} reader={sessions} session={session} laps={[]} video={<VideoPanel />}>
      <Row wrap style={{ marginVertical: -space.s, rowGap: 0 }}>
        <Text kind="strong" tone="warn" style={{ flexShrink: 1 }}>
          {hidesTimes ? 'Laps are hidden until the session ends.' : 'No laps.'}
        </Text>
        {hasGps && !hidesTimes && (
          <Button
            kind="plain"
            label="Set track or line"
            onPress={() => openScreen('TrackEditor', { sessionId: session.id })}
          />
        )}
        <Button kind="plain" label="Health and gaps" onPress={() => setShowsHealth(true)} />
        {hasStops && (
          <Button
            kind="plain"
            label="Race report"
            onPress={() => openScreen('RaceReport', { sessionId: session.id })}
          />
        )}
      </Row>
      {showsHealth && (
        <Sheet title="Health and gaps" wide onClose={() => setShowsHealth(false)}>
          <HealthPanel session={session} laps={[]} />
          <GapsPanel session={session} />
        </Sheet>
      )}
    </LapWorkspace>
  );
}
