import { titleOf } from '@rtd/core/analysis/sessionList';
import type { Session } from '@rtd/core/sessions/session';
import { DELETED_DAYS } from '@rtd/core/wall/wire/listing';
import { useCockpit } from '../../state/contexts';
import { useToasts } from '../../state/toasts';
import { ConfirmButton } from '../../ui/ConfirmButton';

interface DeleteForTeamProps {
  teamKey: string;
  session: Session;
  /** Called before the session leaves the lists. */
  onDeleting(): unknown;
}

export function DeleteForTeam({ teamKey, session, onDeleting }: DeleteForTeamProps) {
  const { teamLibrary } = useCockpit();
  const { toast } = useToasts();

  async function remove() {
    const team = teamLibrary.team(teamKey);
    await onDeleting();
    await team.deleteForTeam(session.id);
    const action = { label: 'Undo', onPress: () => team.restore(session.id) };
    toast(`${titleOf(session)} deleted for the team.`, { action });
  }

  return (
    <ConfirmButton
      label="Delete for the team"
      title="Delete it for the whole team?"
      detail={`It leaves every device of the team, and the pit wall. For ${DELETED_DAYS} days, anyone in the team can bring it back under Settings › Team library.`}
      action="Delete everywhere"
      onConfirm={remove}
    />
  );
}
