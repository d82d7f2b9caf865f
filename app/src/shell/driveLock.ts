import { watched } from '@rtd/core/base/watched';
import { screensPreference } from '@rtd/core/dash/screens';
import type { Feed } from '@rtd/core/recording/feed';
import { useWatched } from '../ui/useWatched';
import { usePreference } from './contexts';
import { place } from './routes';
import { useLive } from './store';

const unlocked = watched(false);

/** An unlock lasts until the car parks. */
export const relockWhenParked = (feed: Feed) =>
  feed.state.subscribe(({ isFresh, isMoving }) => isFresh && !isMoving && unlocked.set(false));

/** On the dash of a moving car, the tabs hide and editing locks. */
export function useDriveLock() {
  const isMoving = useLive((state) => state.feed.isMoving);
  const hasGauges = usePreference(screensPreference)[0].length > 0;
  const isDriving = useWatched(place).screen === 'Dashboard' && hasGauges && isMoving;
  const isLocked = !useWatched(unlocked) && isDriving;
  return { isDriving, isLocked, unlock: () => unlocked.set(true), lock: () => unlocked.set(false) };
}
