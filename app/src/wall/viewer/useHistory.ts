import type { WatchedCar } from '@rtd/core/wall/viewer/watchedCar';
import { useEffect } from 'react';
import { useWall } from './context';

/** Has the server fill in the minutes of this car's traces that the wall missed. */
export function useHistory(car: WatchedCar) {
  const { trace } = useWall();
  useEffect(() => trace(car), [trace, car]);
}
