import { dayOf, titleOf } from '@rtd/core/analysis/sessionList';
import { countOf } from '@rtd/core/channels/numbers';
import type { Session } from '@rtd/core/sessions/session';
import { compact, without } from 'es-toolkit';
import { useState } from 'react';
import { useSessionRoutes } from '../sessions/useSession';
import { useCockpit } from '../state/contexts';
import { Button } from '../ui/Button';
import { Confirm } from '../ui/Confirm';
import { ListRow } from '../ui/ListRow';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';

const MOST_LISTED = 5;

/** Imports of which nobody has said whose they are. */
export function UnclaimedPanel({ sessions }: { sessions: Session[] }) {
  const cockpit = useCockpit();
  const { openSession } = useSessionRoutes();
  const [isAsking, setAsking] = useState(false);
  if (sessions.length === 0) return null;

  async function claimAll() {
    for (const { id } of sessions) await cockpit.sessions.update(id, { whose: 'own' });
  }

  return (
    <Panel title={countOf(sessions.length, 'unclaimed import')} gap="xs">
      <Text tone="muted">An import counts towards your bests only once you say that it is yours.</Text>
      {sessions.slice(0, MOST_LISTED).map((session) => (
        <ListRow
          key={session.id}
          title={titleOf(session)}
          detail={without(compact([dayOf(session), session.fileName]), titleOf(session)).join(' · ')}
          onPress={() => openSession(session.id)}
        />
      ))}
      {sessions.length > MOST_LISTED && <Text kind="small">{`And ${sessions.length - MOST_LISTED} more.`}</Text>}
      {sessions.length > 1 && <Button label="They are all mine" onPress={() => setAsking(true)} />}
      {isAsking && (
        <Confirm
          title={`Claim ${countOf(sessions.length, 'import')}?`}
          detail="Their laps then count towards your bests. If any is a friend’s, open it and say so first."
          action="Claim them"
          onConfirm={claimAll}
          onClose={() => setAsking(false)}
        />
      )}
    </Panel>
  );
}
