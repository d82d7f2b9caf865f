import { messageOf } from '@rtd/core/base/errors';
import { useMutation } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { useState } from 'react';
import { useCockpit } from '../state/contexts';
import { useLive } from '../state/live';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { Toggle } from '../ui/Toggle';

/** The team's data goes first, since the token that can delete it is among what this device is about to forget. */
export function DeleteAllSheet({ onConfirm, onClose }: { onConfirm(): Promise<void>; onClose(): void }) {
  const { wall } = useCockpit();
  const team = useLive((state) => state.wall.team);
  const [isTeamToo, setTeamToo] = useState(false);
  const teamDeletion = useMutation({ mutationFn: wall.deleteTeam });
  const confirm = () => (team && isTeamToo ? teamDeletion.mutateAsync().then(onConfirm, noop) : onConfirm());
  return (
    <Sheet
      title="Delete all your data?"
      onClose={teamDeletion.isPending ? noop : onClose}
      pinned={
        teamDeletion.isError && (
          <Notice
            tone="bad"
            title="The team’s data could not be deleted"
            detail={`${messageOf(teamDeletion.error)} Nothing on this device has been deleted yet.`}
          />
        )
      }
      footer={
        <>
          <Button label="Cancel" disabled={teamDeletion.isPending} onPress={onClose} />
          <Button kind="danger" label="Delete everything" busy={teamDeletion.isPending} onPress={confirm} />
        </>
      }
    >
      <Text>Every session, screen, track, Setup snapshot, setting and key on this device will be gone for good.</Text>
      {team && (
        <Toggle
          label="Delete the team’s data too"
          help={
            isTeamToo
              ? `Every car, session, message and link of ${team.teamName} is deleted from the server.`
              : `The sessions of ${team.teamName} stay on the server and its links go on working. This device will no longer be able to delete them.`
          }
          value={isTeamToo}
          disabled={teamDeletion.isPending}
          onChange={setTeamToo}
        />
      )}
    </Sheet>
  );
}
