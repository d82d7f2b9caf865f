import { standingsOf, type Rank } from '@rtd/core/timing/laps/standings';
import type { WatchedCar } from '@rtd/core/wall/viewer/watchedCar';
import { useMemo } from 'react';
import { useLive } from '../../state/live';
import { stateOf } from './wallState';

/** Of the sectors completed in the lap under way. */
export function useSectorRanks(car: WatchedCar): Rank[] {
  const { status, record } = useLive(stateOf(car));
  const standings = useMemo(() => standingsOf(record.laps), [record.laps]);
  const last = record.laps.at(-1);
  return useMemo(() => {
    if (!status?.lap) return [];
    const { sectorMs } = status.lap;
    return last ? standings.sectorRanks({ ...last, sectorMs, driver: status.driver }) : sectorMs.map(() => 'plain');
  }, [standings, last, status]);
}
