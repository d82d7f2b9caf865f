import type { WallUplinkState } from '@rtd/core/wall/uplink/wallUplink';
import { useCockpit } from '../../state/contexts';
import { useLive } from '../../state/live';
import { useToasts } from '../../state/toasts';
import { spellServer } from '../../team/links/serverWords';
import { ConfirmButton } from '../../ui/ConfirmButton';
import { Notice } from '../../ui/Notice';
import { Panel } from '../../ui/Panel';
import { Screen } from '../../ui/Screen';
import { Row, Stack } from '../../ui/stacks';
import { Text } from '../../ui/Text';
import { Toggle } from '../../ui/Toggle';
import { PositionNotice } from '../../uplinks/PositionNotice';
import { UplinkChip } from '../../uplinks/UplinkBadge';
import { CarPlate } from '../team/CarPlate';
import { JoinForm } from './JoinForm';
import { LinksPanel } from './LinksPanel';

const HELP = {
  off: 'Would send channels, laps and alarms, and all of the running session. Position goes only at a track.',
  live: 'Sending channels, laps and alarms, and all of the running session. Position goes only at a track.',
  buffering: 'Waiting for the server. What it misses is filled in later, from the recording.',
};

export function PitWallScreen() {
  const { phase, team } = useLive((state) => state.wall);
  return (
    <Screen title="Pit wall" subtitle="A private live page for your crew" chip={<UplinkChip phase={phase} />} narrow>
      {team ? <Team {...team} /> : <JoinForm />}
    </Screen>
  );
}

function Team({ teamName, carNumber, serverUrl }: NonNullable<WallUplinkState['team']>) {
  const { toast } = useToasts();
  const { wall, secrets } = useCockpit();
  const { phase, problem, isFull, isPositionHeldBack } = useLive((state) => state.wall);
  return (
    <>
      <Panel>
        <Row gap="m">
          <CarPlate number={carNumber} />
          <Stack gap={0} fill>
            <Text kind="heading">{teamName}</Text>
            <Text kind="small">{spellServer(serverUrl)}</Text>
          </Stack>
        </Row>
        <Toggle
          label="Send to the pit wall"
          help={problem ?? HELP[phase]}
          value={phase !== 'off'}
          onChange={wall.setOn}
        />
      </Panel>
      {isFull && (
        <Notice
          tone="warn"
          title="The team’s space on the server is full"
          detail="The pit still sees the car live, but the server stores no more samples. This phone keeps them all, and sends them once there is room. Delete old sessions from the wall’s Analysis page, or ask whoever runs the server for more."
        />
      )}
      {isPositionHeldBack && <PositionNotice />}
      <LinksPanel />
      {!secrets.survivesRestart && (
        <Notice
          title="Keep the crew link"
          detail="A browser forgets its team when the page closes. With the crew link you can join again as the same car."
        />
      )}
      <Row wrap>
        <ConfirmButton
          label="Leave the team"
          title="Leave the team?"
          detail="This phone stops sending. The team keeps what it has, and its links go on working."
          action="Leave"
          onConfirm={wall.leave}
        />
        <ConfirmButton
          label="Delete the team’s data"
          title="Delete the team’s data?"
          detail="Every car, session, message and link of this team is deleted from the server for good, and so is its library. Sessions on its devices stay."
          action="Delete from the server"
          onConfirm={() => wall.deleteTeam().then(() => toast('The team’s data is deleted.'))}
        />
      </Row>
    </>
  );
}
