import { screensPreference } from '@rtd/core/dash/screens';
import type { Feed } from '@rtd/core/sources/feed';
import { useDispatch } from 'react-redux';
import { useLive, type LiveState, type Store } from '../state/live';
import { defineShared } from '../state/shared';
import { isDashInView } from './routes';

const moving = defineShared('isMoving', false);
const unlocked = defineShared('isDashUnlocked', false);

/** A car whose link drops at speed is taken to be moving still. An unlock lasts until the car parks. */
export function followMotion(feed: Feed, { dispatch }: Store) {
  feed.state.subscribe(({ isFresh, isMoving }) => {
    if (!isFresh) return;
    dispatch(moving.set(isMoving));
    if (!isMoving) dispatch(unlocked.set(false));
  });
}

const isDashDriven = (state: LiveState) =>
  moving.get(state) && isDashInView(state) && state.preferences.get(screensPreference).length > 0;

/** On the dash of a moving car, the tabs hide and editing locks. */
export function useDriveLock() {
  const dispatch = useDispatch();
  return {
    isDriving: useLive(isDashDriven),
    isLocked: useLive((state) => isDashDriven(state) && !unlocked.get(state)),
    unlock: () => dispatch(unlocked.set(true)),
    lock: () => dispatch(unlocked.set(false)),
  };
}
