import { bestToCompare } from '@rtd/core/analysis/otherBests';
import type { Session } from '@rtd/core/sessions/session';
import { openSessionFile } from '@rtd/core/sharing/file/openFile';
import type { Visit } from '@rtd/core/sharing/link/visit';
import type { Storage } from '@rtd/core/storage/storage';
import { bestLapFor } from '@rtd/core/timing/reference/storedReference';
import { useEffect, useEffectEvent } from 'react';
import { useDispatch } from 'react-redux';
import { useOtherSessions } from '../analysis/lap/useOtherSessions';
import { useRouter } from '../navigation/routes';
import { readLaps, useSessionRoutes } from '../sessions/useSession';
import { useCockpit } from '../state/contexts';
import { useLive } from '../state/live';
import { useStored } from '../state/stored';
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

async function ownBest(storage: Storage, shared: Session) {
  const best = bestToCompare(storage, shared, await storage.sessions.list())?.chosen;
  const lap = best && bestLapFor(best, await readLaps(storage.documents, best.session.id));
  return best && lap ? { ...lap, sessionId: best.session.id } : null;
}

function BesideOwn({ visit }: { visit: Visit }) {
  const cockpit = useCockpit();
  const dispatch = useDispatch();
  const { openTab } = useRouter();
  const { openSession } = useSessionRoutes();
  const { toast, toastFailure } = useToasts();
  const { progress, run } = useJob();
  const { url, isToBeKept } = useLive(visitedLink.get);
  const sessions = useOtherSessions(visit.session.id, visit.session);
  const best = useStored({
    queryKey: ['ownBest', visit.session.id],
    gcTime: 0,
    read: (storage) => ownBest(storage, visit.session),
  });

  async function keep() {
    dispatch(visitedLink.set({ url, isToBeKept: false }));
    const { session } = await run((job) => openSessionFile(cockpit, visit.file, job));
    openTab('Analysis');
    openSession(session.id);
    toast('Kept among your sessions.');
  }
  const keepNow = useEffectEvent(() => void keep().catch(toastFailure));
  useEffect(() => (isToBeKept ? keepNow() : undefined), [isToBeKept]);

  if (best.isPending) return null;
  return (
    <VisitedLaps
      visit={visit}
      own={{ sessions, reader: cockpit.sessions, best: best.data ?? undefined }}
      actions={<Button kind="filled" label="Keep" busy={progress !== null} onPress={keep} />}
    />
  );
}
