import type { Picks } from '@rtd/core/analysis/picks';
import type { SessionLap } from '@rtd/core/analysis/stretch';
import type { Pacing } from '@rtd/core/base/giveWay';
import { useEffect, useRef, useState } from 'react';
import { useServices } from '../../state/contexts';

/**
 * Shows picks once they have been read, unless later ones were asked for meanwhile. Laps of another layout reject, which
 * tells the user why and leaves the view as it was.
 */
export function usePicking(
  prepare: (laps: SessionLap[], pacing: Pacing) => Promise<void>,
  show: (picks: Picks) => void,
) {
  const { clock } = useServices();
  const [coming, setComing] = useState<Picks>();
  const latest = useRef<AbortController>(undefined);
  useEffect(() => () => latest.current?.abort(), []);

  async function pick(next: Picks) {
    latest.current?.abort();
    const { signal } = (latest.current = new AbortController());
    setComing(next);
    try {
      await prepare(next.laps, { clock, signal });
      if (!signal.aborted) show(next);
    } catch (error) {
      if (!signal.aborted) throw error;
    } finally {
      if (!signal.aborted) setComing(undefined);
    }
  }

  return { pick, coming };
}
