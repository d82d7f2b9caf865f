import { messageOf } from '@rtd/core/base/errors';
import { serverAddressPreference, serverUrlOf } from '@rtd/core/ourServer/address';
import { deviceRequestSchema, LONGEST_DEVICE_NAME } from '@rtd/core/wall/wire/library';
import type { Credentials } from '@rtd/core/wall/wire/socket';
import { useMutation, useQuery } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { useState } from 'react';
import { useCockpit } from '../../state/contexts';
import { useLive } from '../../state/live';
import { useToasts } from '../../state/toasts';
import { Button } from '../../ui/Button';
import { Loaded } from '../../ui/Loaded';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { useWindowClass } from '../../ui/useWindowClass';
import { CarSwitches, useSessionCounts } from './CarSwitches';
import { spellServer } from './serverWords';

export function InvitationSheet({ invitation, onClose }: { invitation: Credentials; onClose(): void }) {
  const { teamLibrary } = useCockpit();
  const query = useQuery({
    queryKey: ['invitation', invitation],
    queryFn: () => teamLibrary.teamNameOf(invitation),
    staleTime: Infinity,
    gcTime: 0,
  });
  if (query.data !== undefined) return <JoinSheet pass={invitation} teamName={query.data} onClose={onClose} />;
  return (
    <Sheet title="Team library" subtitle={spellServer(invitation.serverUrl)} onClose={onClose}>
      <Loaded query={query} what="the invitation">
        {() => null}
      </Loaded>
    </Sheet>
  );
}

interface JoinSheetProps {
  /** An invitation, or the token of the car that opens the library. */
  pass: Credentials;
  teamName: string;
  onClose(): void;
}

/** Says what will be sent, and sends nothing until the user agrees. */
export function JoinSheet({ pass, teamName, onClose }: JoinSheetProps) {
  const cockpit = useCockpit();
  const { toast } = useToasts();
  const { car, cars } = useLive(({ carChoice }) => carChoice);
  const onWall = useLive(({ wall }) => wall.team);
  const carNumber = onWall?.teamName === teamName && onWall.serverUrl === pass.serverUrl && onWall.carNumber;
  const [name, setName] = useState(
    useWindowClass().size === 'wide' ? 'Laptop' : carNumber ? `Phone in ${carNumber}` : 'Phone',
  );
  const [carIds, setCarIds] = useState(carNumber ? [car.id] : []);
  const countFor = useSessionCounts();
  const offered = cars.filter((each) => each.isNamed || countFor(each) > 0 || (each.id === car.id && onWall));
  const { data: device, error } = deviceRequestSchema.safeParse({ name });

  const joining = useMutation({
    async mutationFn(deviceName: string) {
      await cockpit.teamLibrary.join(pass, { deviceName, carIds });
      onClose();
      toast(`This device is in the library of ${teamName}.`);
      // Every phone's first car is "My car", which would not tell a team's cars apart.
      if (carNumber && !car.isNamed) await cockpit.garage.rename(car, `Car ${carNumber}`).catch(noop);
      if (!serverUrlOf(cockpit)) await cockpit.preferences.set(serverAddressPreference, pass.serverUrl);
    },
  });

  return (
    <Sheet
      title={`Library of ${teamName}`}
      subtitle={spellServer(pass.serverUrl)}
      onClose={onClose}
      footer={
        <>
          <Button label="Not now" onPress={onClose} />
          <Button
            kind="filled"
            label="Agree and join"
            busy={joining.isPending}
            onPress={() => device && joining.mutate(device.name)}
          />
        </>
      }
    >
      {joining.isError && <Notice tone="bad" title="Could not join" detail={messageOf(joining.error)} />}
      <Text>
        The team’s sessions appear in Analysis, and what you enter in them goes back to the team. So do this device’s
        drivers, own tracks and presets.
      </Text>
      {offered.length > 0 && (
        <Text>
          A shared car also sends its settings, and each of its sessions with its notes and setup sheets. Position goes
          only at a track.
        </Text>
      )}
      <CarSwitches cars={offered} sharedIds={carIds} onChange={setCarIds} />
      <TextField
        label="Name of this device"
        help="For the team’s list of devices."
        maxLength={LONGEST_DEVICE_NAME}
        value={name}
        onChange={setName}
        error={error?.issues[0].message}
      />
    </Sheet>
  );
}
