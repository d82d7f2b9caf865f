import { openSessionFile } from '@rtd/core/sharing/file/openFile';
import type { Visit } from '@rtd/core/sharing/link/visit';
import { useEffect, useEffectEvent } from 'react';
import { useDispatch } from 'react-redux';
import { useOtherSessions } from '../analysis/lap/useOtherSessions';
import { useRouter } from '../navigation/routes';
import { useSessionRoutes } from '../sessions/useSession';
import { useCockpit } from '../state/contexts';
import { useLive } from '../state/live';
import { useToasts } from '../state/toasts';
import { Button } from '../ui/Button';
import { useJob } from '../ui/useJob';
import { VisitedLaps } from './VisitedLaps';
import { visitedLink, WithVisit } from './WithVisit';

/** A link's laps within the app, where the user's own can be laid over them. */
export function SharedLapsScreen() {
  const { url } = useLive(visitedLink.get);
  return <WithVisit url={url}>{(visit) => <BesideOwn key={url} visit={visit} />}</WithVisit>;
}

function BesideOwn({ visit }: { visit: Visit }) {
  const cockpit = useCockpit();
  const dispatch = useDispatch();
  const { openTab } = useRouter();
  const { openSession } = useSessionRoutes();
  const { toast, toastFailure } = useToasts();
  const { progress, run } = useJob();
  const { url, isToBeKept } = useLive(visitedLink.get);
  const own = useOtherSessions(visit.session.trackId);

  async function keep() {
    dispatch(visitedLink.set({ url, isToBeKept: false }));
    const { session } = await run((job) => openSessionFile(cockpit, visit.file, job));
    openTab('Analysis');
    openSession(session.id);
    toast('Kept among your sessions.');
  }
  const keepNow = useEffectEvent(() => void keep().catch(toastFailure));
  useEffect(() => (isToBeKept ? keepNow() : undefined), [isToBeKept]);

  return (
    <VisitedLaps
      visit={visit}
      own={{ ...own, reader: cockpit.sessions }}
      actions={<Button kind="filled" label="Keep" busy={progress !== null} onPress={keep} />}
    />
  );
}
