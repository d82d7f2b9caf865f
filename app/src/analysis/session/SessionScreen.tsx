import { describeSession, titleOf } from '@rtd/core/analysis/sessionList';
import type { SessionLap } from '@rtd/core/analysis/stretch';
import type { Session } from '@rtd/core/sessions/session';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Flag from 'lucide-react-native/icons/flag';
import MapPin from 'lucide-react-native/icons/map-pin';
import { WhosePanel } from '../../garage/WhosePanel';
import { ExportButton } from '../../logs/SessionExport';
import { useParams, useRouter } from '../../navigation/routes';
import { OutingsPanel } from '../../outings/OutingsPanel';
import { MistimedNotice } from '../../sessions/MistimedNotice';
import { useSessionRoutes, WHOLE } from '../../sessions/useSession';
import { WithSession } from '../../sessions/WithSession';
import { ShareButton } from '../../sharing/ShareButton';
import { MoreNotice } from '../../team/sessions/MoreNotice';
import { ListRow } from '../../ui/ListRow';
import { Panel } from '../../ui/Panel';
import { Screen } from '../../ui/Screen';
import { Row, Stack } from '../../ui/stacks';
import { Text } from '../../ui/Text';
import { useWindowClass } from '../../ui/useWindowClass';
import { Findings } from './Findings';
import { GapsPanel } from './GapsPanel';
import { Headlines } from './Headlines';
import { HealthPanel } from './HealthPanel';
import { LapsPanel } from './LapsPanel';
import { LapTimeChart } from './LapTimeChart';
import { SessionDebrief } from './SessionDebrief';
import { SessionMenu } from './SessionMenu';
import { UntimedSession } from './UntimedSession';

export function SessionScreen() {
  const { openTab } = useRouter();
  const { sessionId } = useParams<'Session'>();
  return (
    <WithSession key={sessionId} id={sessionId}>
      {(session, laps) => {
        const heading = {
          title: titleOf(session),
          subtitle: describeSession(session, laps),
          actions: (
            <Row gap={0}>
              <ShareButton session={session} />
              <ExportButton session={session} />
              <SessionMenu session={session} onDeleted={() => openTab('Analysis')} />
            </Row>
          ),
        };
        if (laps.length === 0) return <UntimedSession key={session.status} session={session} {...heading} />;
        return (
          <Screen {...heading}>
            <TimedSession session={session} laps={laps} />
          </Screen>
        );
      }}
    </WithSession>
  );
}

function TimedSession({ session, laps }: { session: Session; laps: SessionLap[] }) {
  const { openScreen } = useRouter();
  const { openLap } = useSessionRoutes();
  const isWide = useWindowClass().size === 'wide';
  const Columns = isWide ? Row : Stack;
  const sessionId = session.id;
  return (
    <>
      <MistimedNotice sessionId={sessionId} />
      <MoreNotice sessionId={sessionId} />
      <WhosePanel session={session} />
      <Headlines laps={laps} />
      <Findings session={session} />
      {session.outings.length > 1 && <OutingsPanel session={session} laps={laps} />}
      {laps.length > 1 && <SessionDebrief session={session} laps={laps} />}
      <Columns align="stretch">
        <LapsPanel laps={laps} fill={isWide} />
        <Stack fill={isWide}>
          {laps.length > 1 && <LapTimeChart laps={laps} />}
          {session.outings.length === 1 && <OutingsPanel session={session} laps={laps} />}
          <Panel gap={0}>
            <ListRow
              icon={ChartLine}
              title="Whole session"
              detail="Every channel against time"
              onPress={() => openLap(sessionId, WHOLE)}
            />
            <ListRow
              icon={Flag}
              title="Race report"
              detail="Stints, stops, each driver’s pace and fuel"
              onPress={() => openScreen('RaceReport', { sessionId })}
            />
            <ListRow
              icon={MapPin}
              title="Track and lines"
              detail="Choose the track or move a line, and the laps are timed again"
              onPress={() => openScreen('TrackEditor', { sessionId })}
            />
          </Panel>
        </Stack>
      </Columns>
      {session.notes ? (
        <Panel title="Notes">
          <Text selectable>{session.notes}</Text>
        </Panel>
      ) : null}
      <HealthPanel session={session} laps={laps} />
      <GapsPanel session={session} />
    </>
  );
}
