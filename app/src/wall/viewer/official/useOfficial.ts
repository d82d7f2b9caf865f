import { FLAG_STALE_MS } from '@rtd/core/official/follower';
import { entrantOf, rivalsOf } from '@rtd/core/official/meeting';
import { flagFor } from '@rtd/core/wall/viewer/officialForCar';
import type { WatchedCar } from '@rtd/core/wall/viewer/watchedCar';
import { shallowEqual } from 'react-redux';
import { useLive, useLiveEvery } from '../../../state/live';
import { useFollowRace } from '../race/useFollowRace';

/** A relay that is catching up brings many seconds of news in each. */
const DRAW_EVERY_MS = 400;

export function useOfficial(car: WatchedCar) {
  const { meeting, run } = useLiveEvery(DRAW_EVERY_MS, ({ officialTiming }) => officialTiming);
  return { run, ours: run ? entrantOf(meeting, run, car) : undefined, rivals: run ? rivalsOf(meeting, run, car) : [] };
}

/** In whole seconds, and only once the feed is late. */
export const useSilenceS = () =>
  useLive(({ officialTiming: { heardMs }, monotonicMs }) =>
    heardMs !== null && monotonicMs - heardMs > FLAG_STALE_MS ? Math.floor((monotonicMs - heardMs) / 1000) : null,
  );

export function useFlag(car: WatchedCar) {
  useFollowRace(car);
  return useLive(({ officialTiming, monotonicMs }) => flagFor(officialTiming, car, monotonicMs), shallowEqual);
}

export const useIsCrew = () => useLive(({ pitWall }) => pitWall.team?.role === 'crew');
