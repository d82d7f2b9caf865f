import { use } from 'react';
import { RouterContext } from '../../navigation/routes';
import { readLaps, WHOLE } from '../../sessions/useSession';
import { CockpitContext } from '../../state/contexts';

/** Opens a stored session's workbook with the cursor on a moment. */
export function useGoToMoment() {
  const [router, cockpit] = [use(RouterContext), use(CockpitContext)];
  return async (sessionId: string, atMs: number, sheet?: string) => {
    if (!router || !cockpit) return;
    const laps = await readLaps(cockpit.documents, sessionId);
    const lap = laps.find(({ startMs, endMs }) => startMs <= atMs && atMs < endMs)?.number ?? WHOLE;
    router.openScreen('Lap', { sessionId, lap: String(lap), at: String(Math.round(atMs)), sheet });
  };
}
