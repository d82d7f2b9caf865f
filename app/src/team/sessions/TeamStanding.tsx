import type { Session } from '@rtd/core/sessions/session';
import { maySync } from '@rtd/core/team/sessionSync';
import { useCockpit } from '../../state/contexts';
import { useLive } from '../../state/live';
import { Button } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { DeleteForTeam } from './DeleteForTeam';

const STANDINGS = {
  none: 'Only on this device',
  waiting: 'Waiting to be sent',
  held: 'In the team’s library',
  apart: 'The team has a copy, but what you enter stays here',
  expired: 'The server no longer keeps it',
  deleted: 'Deleted for the team',
};

/** Where one of this device's sessions stands with each team, and what can be done about that. */
export function TeamStanding({ session, onDeleting }: { session: Session; onDeleting(): unknown }) {
  const { teamLibrary } = useCockpit();
  const teams = useLive((state) => state.teamLibrary.teams);
  if (!maySync(session) || session.status !== 'complete') return null;

  return teams.map(({ key, teamName, sessions }) => {
    const listed = sessions.get(session.id)?.standing ?? 'none';
    const standing = listed === 'held' && !teamLibrary.team(key).isKeptUp(session) ? 'apart' : listed;
    const send = <Button label="Send to the team" onPress={() => teamLibrary.team(key).send(session.id)} />;
    const remove = <DeleteForTeam teamKey={key} session={session} onDeleting={onDeleting} />;
    const restore = <Button label="Restore" onPress={() => teamLibrary.team(key).restore(session.id)} />;
    const deeds = { none: send, apart: send, expired: send, waiting: remove, held: remove, deleted: restore };
    return <ListRow key={key} title={teamName} detail={STANDINGS[standing]} trailing={deeds[standing]} />;
  });
}
