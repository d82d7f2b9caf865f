import type { TeamState } from '@rtd/core/team/teamState';
import { useCockpit } from '../../state/contexts';
import { useLive } from '../../state/live';
import { Chip } from '../../ui/Chip';
import { ConfirmButton } from '../../ui/ConfirmButton';
import { Notice } from '../../ui/Notice';
import { Panel } from '../../ui/Panel';
import { Row, Stack } from '../../ui/stacks';
import { Text } from '../../ui/Text';
import { CarSwitches } from '../links/CarSwitches';
import { spellServer } from '../links/serverWords';
import { DeletedPanel } from './DeletedPanel';
import { DevicesPanel } from './DevicesPanel';
import { SessionCounts } from './SessionCounts';

const PHASES = {
  paused: { label: 'Paused', tone: 'muted' },
  offline: { label: 'Offline', tone: 'warn' },
  syncing: { label: 'Syncing', tone: 'accent' },
  upToDate: { label: 'Up to date', tone: 'good' },
  heldUp: { label: 'Held up', tone: 'warn' },
} as const;

export function TeamPanels({ team }: { team: TeamState }) {
  const { teamLibrary } = useCockpit();
  const cars = useLive(({ carChoice }) => carChoice.cars);
  const { key, teamName, serverUrl, phase, problem, isFull, sharedCarIds } = team;
  return (
    <>
      <Panel role="region" aria-label={teamName}>
        <Stack gap={0}>
          <Text kind="heading">{teamName}</Text>
          <Text kind="small">{spellServer(serverUrl)}</Text>
        </Stack>
        <Row>
          <Chip {...PHASES[phase === 'upToDate' && (isFull || problem) ? 'heldUp' : phase]} />
        </Row>
        <SessionCounts team={team} />
        <CarSwitches cars={cars} sharedIds={sharedCarIds} onChange={(ids) => teamLibrary.team(key).shareCars(ids)} />
      </Panel>
      {isFull ? (
        <Notice
          tone="warn"
          title="The team’s space on the server is full"
          detail="Nothing is lost: new sessions wait on their devices, and go once there is room. Delete old sessions for the team and erase them below, or ask whoever runs the server for more."
        />
      ) : (
        problem && (
          <Notice tone="warn" title="Not everything has synced" detail={`${problem} It is tried again by itself.`} />
        )
      )}
      <DevicesPanel team={team} />
      <DeletedPanel team={team} />
      <Row>
        <ConfirmButton
          label="Sign out"
          title={`Sign out of ${teamName}?`}
          detail="This device stops syncing, and what it has not yet sent stays here. It keeps the sessions that it has, and so does the team. Coming back takes a link from another of its devices, or from whoever runs the server."
          action="Sign out of the library"
          onConfirm={() => teamLibrary.team(key).signOut()}
        />
      </Row>
    </>
  );
}
