import { asCarsRead } from '@rtd/core/wall/viewer/review';
import type { WatchedCar } from '@rtd/core/wall/viewer/watchedCar';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useLive } from '../../state/live';
import { followCorrection } from '../../state/stored';
import { useWall } from './context';
import { ofCar } from './wallState';

/**
 * The car's sessions on the server, with its math channels. What is on show is read again when the car corrects a
 * channel. `ownerOf` names the team's other cars, whose sessions are then read as they read them.
 */
export function useCorrectedReader(car: WatchedCar, ownerOf?: (sessionId: string) => WatchedCar | undefined) {
  const { archive } = useWall();
  const client = useQueryClient();
  const corrections = useLive(ofCar(car, ({ state }) => state.corrections));
  useEffect(() => void followCorrection(client), [client, corrections]);
  return useMemo(() => asCarsRead(archive, (sessionId) => ownerOf?.(sessionId) ?? car), [car, archive, ownerOf]);
}
