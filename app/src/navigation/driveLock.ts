import { watched } from '@rtd/core/base/watched';
import { screensPreference } from '@rtd/core/dash/screens';
import type { Feed } from '@rtd/core/sources/feed';
import { usePreference } from '../state/contexts';
import { useWatched } from '../state/useWatched';
import { place } from './routes';

const moving = watched(false);
const unlocked = watched(false);

/** A car whose link drops at speed is taken to be moving still. An unlock lasts until the car parks. */
export function followMotion(feed: Feed) {
  feed.state.subscribe(({ isFresh, isMoving }) => {
    if (!isFresh) return;
    moving.set(isMoving);
    if (!isMoving) unlocked.set(false);
  });
}

/** On the dash of a moving car, the tabs hide and editing locks. */
export function useDriveLock() {
  const isMoving = useWatched(moving);
  const hasGauges = usePreference(screensPreference)[0].length > 0;
  const isDriving = useWatched(place).screen === 'Dashboard' && hasGauges && isMoving;
  const isLocked = !useWatched(unlocked) && isDriving;
  return { isDriving, isLocked, unlock: () => unlocked.set(true), lock: () => unlocked.set(false) };
}
