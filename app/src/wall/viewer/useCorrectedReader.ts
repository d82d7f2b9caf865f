import type { WatchedCar } from '@rtd/core/wall/viewer/watchedCar';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useLive } from '../../state/live';
import { followCorrection } from '../../state/stored';
import { useWall } from './context';
import { ofCar } from './wallState';

/** The car's sessions on the server. What is on show is read again when the car corrects a channel. */
export function useCorrectedReader(car: WatchedCar) {
  const { archive } = useWall();
  const client = useQueryClient();
  const corrections = useLive(ofCar(car, ({ state }) => state.corrections));
  useEffect(() => void followCorrection(client), [client, corrections]);
  return useMemo(() => car.corrected(archive.reader), [car, archive]);
}
