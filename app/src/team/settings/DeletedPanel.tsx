import { dayOf, titleOf } from '@rtd/core/analysis/sessionList';
import { countOf } from '@rtd/core/channels/numbers';
import type { Session } from '@rtd/core/sessions/session';
import type { TeamState } from '@rtd/core/team/teamState';
import { orderBy } from 'es-toolkit';
import { useState } from 'react';
import { useCockpit } from '../../state/contexts';
import { Button } from '../../ui/Button';
import { Confirm } from '../../ui/Confirm';
import { ListRow } from '../../ui/ListRow';
import { Panel } from '../../ui/Panel';
import { Row } from '../../ui/stacks';

export function DeletedPanel({ team: { key, sessions } }: { team: TeamState }) {
  const { teamLibrary } = useCockpit();
  const [erasing, setErasing] = useState<Session>();
  const deleted = [...sessions.values()].flatMap((each) => (each.standing === 'deleted' ? each.session : []));
  if (deleted.length === 0) return null;
  return (
    <Panel role="region" aria-label="Deleted for the team" title="Deleted for the team">
      {orderBy(deleted, ['startedUtcMs'], ['desc']).map((session) => (
        <ListRow
          key={session.id}
          title={titleOf(session)}
          detail={`${dayOf(session)} · ${countOf(session.lapCount, 'lap')}`}
          trailing={
            <Row gap={0}>
              <Button
                kind="plain"
                label="Restore"
                aria-label={`Restore ${titleOf(session)}`}
                onPress={() => teamLibrary.team(key).restore(session.id)}
              />
              <Button
                kind="plain"
                label="Erase"
                aria-label={`Erase ${titleOf(session)}`}
                onPress={() => setErasing(session)}
              />
            </Row>
          }
        />
      ))}
      {erasing && (
        <Confirm
          title={`Erase “${titleOf(erasing)}”?`}
          detail="That frees its space on the server and on this device, and cannot be undone here. Only another device that recorded or imported it can still bring it back."
          action="Erase for good"
          danger
          onConfirm={() => teamLibrary.team(key).erase(erasing.id)}
          onClose={() => setErasing(undefined)}
        />
      )}
    </Panel>
  );
}
