import { messageOf } from '@rtd/core/base/errors';
import type { TeamState } from '@rtd/core/team/teamState';
import { INVITATION_HOURS, type LibraryDevice } from '@rtd/core/wall/wire/library';
import { useQuery } from '@tanstack/react-query';
import QrCode from 'lucide-react-native/icons/qr-code';
import { DateTime } from 'luxon';
import { useState } from 'react';
import { inMegabytes } from '../../recording/storageWording';
import { useCockpit } from '../../state/contexts';
import { Button } from '../../ui/Button';
import { Confirm } from '../../ui/Confirm';
import { Loading } from '../../ui/EmptyState';
import { Handovers, LinkCode } from '../../ui/LinkCode';
import { ListRow } from '../../ui/ListRow';
import { Loaded } from '../../ui/Loaded';
import { Panel } from '../../ui/Panel';
import { Sheet } from '../../ui/Sheet';
import { Row } from '../../ui/stacks';
import { Text } from '../../ui/Text';

const READ_EVERY_MS = 10_000;

export function DevicesPanel({ team: { key, deviceId } }: { team: TeamState }) {
  const { teamLibrary } = useCockpit();
  const { data, error, refetch } = useQuery({
    queryKey: ['libraryRoster', key],
    queryFn: () => teamLibrary.team(key).roster(),
    refetchInterval: READ_EVERY_MS,
    gcTime: 0,
  });
  const [isInviting, setInviting] = useState(false);
  const [removing, setRemoving] = useState<LibraryDevice>();

  function endInviting() {
    setInviting(false);
    void refetch();
  }

  return (
    <Panel role="region" aria-label="Devices" title="Devices">
      {error ? <Text tone="warn">{messageOf(error)}</Text> : !data && <Loading label="Loading the devices" />}
      {data?.devices.map((device) => (
        <ListRow
          key={device.id}
          title={device.name}
          detail={
            device.id === deviceId
              ? 'This device'
              : `Joined ${DateTime.fromMillis(device.joinedUtcMs).toFormat('d LLL yyyy, HH:mm')}`
          }
          trailing={
            device.id !== deviceId && (
              <Button
                kind="plain"
                label="Remove"
                aria-label={`Remove ${device.name}`}
                onPress={() => setRemoving(device)}
              />
            )
          }
        />
      ))}
      <Row>
        <Button kind="filled" icon={QrCode} label="Add a device" onPress={() => setInviting(true)} />
      </Row>
      {data && (
        <Text kind="small">
          The team uses {inMegabytes(data.usedBytes)} of {inMegabytes(data.quotaBytes)} on the server.
        </Text>
      )}
      {isInviting && <InviteSheet teamKey={key} onClose={endInviting} />}
      {removing && (
        <Confirm
          title={`Remove “${removing.name}”?`}
          detail="It is cut off at once, and keeps only the sessions that it already has. Links that nobody has used yet stop working too."
          action="Remove this device"
          danger
          onConfirm={() => teamLibrary.team(key).removeDevice(removing.id).finally(refetch)}
          onClose={() => setRemoving(undefined)}
        />
      )}
    </Panel>
  );
}

function InviteSheet({ teamKey, onClose }: { teamKey: string; onClose(): void }) {
  const { teamLibrary } = useCockpit();
  const query = useQuery({
    queryKey: ['libraryInvitation', teamKey],
    queryFn: () => teamLibrary.team(teamKey).invite(),
    staleTime: Infinity,
    gcTime: 0,
  });
  return (
    <Sheet
      title="Add a device"
      subtitle="It can read, edit and delete all of the team’s sessions"
      onClose={onClose}
      footer={query.data && <Handovers link={query.data} />}
    >
      <Loaded query={query} what="the link">
        {(url) => (
          <LinkCode
            url={url}
            note={`Open it on the laptop or phone. It works once, within ${INVITATION_HOURS} hours.`}
          />
        )}
      </Loaded>
    </Sheet>
  );
}
