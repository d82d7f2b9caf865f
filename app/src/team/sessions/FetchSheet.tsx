import { titleOf } from '@rtd/core/analysis/sessionList';
import { Cancelled, messageOf } from '@rtd/core/base/errors';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { inMegabytes } from '../../recording/storageWording';
import { useSessionRoutes } from '../../sessions/useSession';
import { useCockpit } from '../../state/contexts';
import { defineShared } from '../../state/shared';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Progress } from '../../ui/Progress';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { useJob } from '../../ui/useJob';
import type { RemoteSession } from './useTeamSessions';

export const sessionToFetch = defineShared<RemoteSession | null>('sessionToFetch', null);

/** Gives a way to fetch a team's session and then open it. */
export function useFetchAndOpen() {
  const dispatch = useDispatch();
  return (remote: RemoteSession) => void dispatch(sessionToFetch.set(remote));
}

export function FetchSheet({ teamKey, session, bytes, onClose }: RemoteSession & { onClose(): void }) {
  const { teamLibrary } = useCockpit();
  const { openSession } = useSessionRoutes();
  const { progress, run } = useJob();
  const { mutate: start, error } = useMutation({
    mutationFn: () => run((job) => teamLibrary.team(teamKey).fetch(session.id, job)),
    onSuccess() {
      onClose();
      openSession(session.id);
    },
    onError: (failure) => failure instanceof Cancelled && onClose(),
  });
  useEffect(() => start(), [start]);

  return (
    <Sheet
      title={titleOf(session)}
      subtitle={`In the team’s library · up to ${inMegabytes(bytes)}`}
      onClose={progress?.onCancel ?? onClose}
    >
      {progress && <Progress label="Fetching" {...progress} />}
      {error && (
        <Notice tone="bad" title="Could not fetch it" detail={messageOf(error)}>
          <Button label="Try again" onPress={() => start()} />
        </Notice>
      )}
      <Text kind="small">
        It then stays on this device, and opens without signal. If you stop, it carries on next time.
      </Text>
    </Sheet>
  );
}
