import type { SessionLap } from '@rtd/core/analysis/stretch';
import type { Documents } from '@rtd/core/database/documents';
import type { Session } from '@rtd/core/sessions/session';
import { sessionLaps } from '@rtd/core/timing/laps/stored';
import { hideTimesPreference } from '@rtd/core/timing/preferences';
import { useRouter } from '../navigation/routes';
import { usePreference } from '../state/preferences';
import { useStored, writesToShelf } from '../state/stored';

export const WHOLE = 0;

export function useSessionRoutes() {
  const { openScreen } = useRouter();
  return {
    openSession: (sessionId: string) => openScreen('Session', { sessionId }),
    openLap: (sessionId: string, lap: number, at?: { corner: number; against: number }) =>
      openScreen('Lap', {
        sessionId,
        lap: String(lap),
        ...(at && { corner: String(at.corner), beside: String(at.against) }),
      }),
  };
}

export async function readLaps(documents: Documents, sessionId: string): Promise<SessionLap[]> {
  return (await documents.of(sessionLaps, sessionId).all()).map((lap) => ({ ...lap, sessionId }));
}

export function useLaps(sessionId: string) {
  return useStored({
    queryKey: ['laps', sessionId],
    follows: writesToShelf(sessionLaps, sessionId),
    read: ({ documents }) => readLaps(documents, sessionId),
  });
}

/** Where timing is banned, a session's times stay hidden until it has ended. */
export const useHidesTimes = (session?: Session | null) =>
  usePreference(hideTimesPreference)[0] && session?.status === 'recording';
