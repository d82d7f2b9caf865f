import { useEffect, useEffectEvent } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { useLiveStore } from '../state/live';
import { defineShared } from '../state/shared';
import { coverSpot } from './coverSpot';
import { touch } from './tokens';

/** A tap this soon after another, and within a square of this side around it, is the second half of a double tap. */
export const DOUBLE_TAP = {
  finger: { withinMs: 400, side: touch.finger },
  glove: { withinMs: 800, side: touch.glove },
};

type Guard = (typeof DOUBLE_TAP)['finger'];

const lastTap = defineShared<{ x: number; y: number; atMs: number; guard?: Guard } | null>('lastTap', null);

/**
 * Tells whether a tap counts. The second half of a double tap does not, whatever has come under the finger by then.
 * Without a `guard`, the next tap counts however soon it comes.
 */
export function useTakeTap() {
  const store = useLiveStore();
  return ({ nativeEvent, timeStamp }: GestureResponderEvent, guard?: Guard) => {
    // The finger's own time, since the first tap may keep the app busy for longer than the guard lasts.
    const tap = { x: nativeEvent?.pageX, y: nativeEvent?.pageY, atMs: nativeEvent?.timestamp ?? timeStamp };
    // A key or a screen reader presses at no place, and in a browser a key's event has no `nativeEvent`.
    const isByFinger = Boolean(tap.x || tap.y);
    const last = lastTap.get(store.getState());
    if (isByFinger && last?.guard) {
      const apart = Math.max(Math.abs(tap.x - last.x), Math.abs(tap.y - last.y));
      if (tap.atMs - last.atMs < last.guard.withinMs && apart < last.guard.side / 2) return false;
    }
    store.dispatch(lastTap.set({ ...tap, guard: isByFinger ? guard : undefined }));
    if (isByFinger && guard) coverSpot?.({ ...tap, ...guard });
    return true;
  };
}

/** Called for each tap that counts, before its control acts. */
export function useOnTap(listener: () => void) {
  const store = useLiveStore();
  const onTap = useEffectEvent(listener);
  useEffect(() => {
    let seen = lastTap.get(store.getState());
    return store.subscribe(() => {
      const [before, now] = [seen, lastTap.get(store.getState())];
      seen = now;
      if (now !== before) onTap();
    });
  }, [store]);
}
