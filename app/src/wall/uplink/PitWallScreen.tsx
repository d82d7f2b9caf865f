import type { WallUplinkState } from '@rtd/core/wall/uplink/wallUplink';
import { linkRoleSchema, type LinkRole } from '@rtd/core/wall/wire/team';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useState } from 'react';
import { useCockpit } from '../../state/contexts';
import { useLive } from '../../state/live';
import { useToasts } from '../../state/toasts';
import { Button } from '../../ui/Button';
import { ConfirmButton } from '../../ui/ConfirmButton';
import { Notice } from '../../ui/Notice';
import { Panel } from '../../ui/Panel';
import { Screen } from '../../ui/Screen';
import { Row, Stack } from '../../ui/stacks';
import { Text } from '../../ui/Text';
import { Toggle } from '../../ui/Toggle';
import { UplinkChip } from '../../uplinks/UplinkBadge';
import { CarPlate } from '../team/CarPlate';
import { LINK_ROLES, LinkSheet } from '../team/LinkSheet';
import { JoinForm } from './JoinForm';

const UNENCRYPTED = /^http:\/\/(?!(localhost|127\.0\.0\.1)(:|$))/;

const HELP = {
  off: 'Would send position, channels, laps and alarms, and all of the running session.',
  live: 'Sending position, channels, laps and alarms, and all of the running session.',
  buffering: 'Waiting for the server. What it misses is filled in later, from the recording.',
};

export function PitWallScreen() {
  const { phase, team, problem } = useLive((state) => state.wall);
  return (
    <Screen title="Pit wall" subtitle="A private live page for your crew" chip={<UplinkChip phase={phase} />} narrow>
      {team ? <Team {...team} isOn={phase !== 'off'} help={problem ?? HELP[phase]} /> : <JoinForm />}
    </Screen>
  );
}

function Team({
  teamName,
  carNumber,
  serverUrl,
  isOn,
  help,
}: NonNullable<WallUplinkState['team']> & { isOn: boolean; help: string }) {
  const { toast } = useToasts();
  const { wall, secrets } = useCockpit();
  const [shared, setShared] = useState<LinkRole>();
  return (
    <>
      <Panel>
        <Row gap="m">
          <CarPlate number={carNumber} />
          <Stack gap={0} fill>
            <Text kind="heading">{teamName}</Text>
            <Text kind="small">{UNENCRYPTED.test(serverUrl) ? `${serverUrl} · not encrypted` : serverUrl}</Text>
          </Stack>
        </Row>
        <Toggle label="Send to the pit wall" help={help} value={isOn} onChange={wall.setOn} />
      </Panel>
      {linkRoleSchema.options.map((role) => (
        <Panel key={role} title={LINK_ROLES[role].title}>
          <Text>{LINK_ROLES[role].detail}.</Text>
          <Row wrap>
            <Button
              kind={role === 'crew' ? 'filled' : 'outlined'}
              icon={QrCode}
              label={`Show ${role} link`}
              onPress={() => setShared(role)}
            />
            <ConfirmButton
              label="Revoke"
              title={`Revoke every ${role} link?`}
              detail="Whoever is using one is cut off at once. You can then share a new one."
              action={`Revoke ${role} links`}
              onConfirm={() => wall.revokeLinks(role).then(() => toast(`The old ${role} links no longer work.`))}
            />
          </Row>
        </Panel>
      ))}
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
          detail="Every car, session, message and link of this team is deleted from the server, for good. Sessions on this phone stay."
          action="Delete from the server"
          onConfirm={() => wall.deleteTeam().then(() => toast('The team’s data is deleted.'))}
        />
      </Row>
      {shared && <LinkSheet role={shared} getLink={() => wall.linkFor(shared)} onClose={() => setShared(undefined)} />}
    </>
  );
}
