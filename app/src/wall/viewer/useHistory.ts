import type { WatchedCar } from '@rtd/core/wall/viewer/watchedCar';
import { noop } from 'es-toolkit';
import { useEffect } from 'react';
import { useLive } from '../../state/live';
import { stateOf } from './wallState';

/** A back-fill comes as many pieces, and is fetched once they stop. */
const SETTLE_MS = 700;

/** Fetches the minutes that the wall missed. If that fails, the traces have a gap. */
export function useHistory(car: WatchedCar) {
  const { historyVersion } = useLive(stateOf(car));
  useEffect(() => {
    const timer = setTimeout(() => car.loadHistory().catch(noop), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [car, historyVersion]);
}
