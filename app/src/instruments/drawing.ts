import type { Subscribe } from '@rtd/core/base/listeners';
import type { Watched } from '@rtd/core/base/watched';
import { isEqual } from 'es-toolkit';
import { use, useCallback, useLayoutEffect, useMemo, useSyncExternalStore } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { SourcesContext } from './Instruments';

/** Digits that change faster cannot be read. */
const DIGITS_HOLD_MS = 100;

/** Beats are counted from the same zero everywhere, so all digits change in one frame and share one layout. */
function held<T>(read: () => T, onFrame: Subscribe<number>, holdMs: number): Watched<T> {
  let shown = read();
  let readAtBeat: number | undefined;
  return {
    get: () => shown,
    subscribe: (notify) =>
      onFrame((nowMs) => {
        const beat = Math.floor(nowMs / holdMs);
        if (beat === readAtBeat) return;
        readAtBeat = beat;
        const next = read();
        if (!isEqual(next, shown)) notify((shown = next));
      }),
  };
}

/** For digits: renders again when the result changes, ten times a second at most. `read` must be stable. */
export function useHeld<T>(read: () => T, holdMs = DIGITS_HOLD_MS): T {
  const { onFrame } = use(SourcesContext)!;
  const { subscribe, get } = useMemo(() => held(read, onFrame, holdMs), [read, onFrame, holdMs]);
  return useSyncExternalStore(subscribe, get);
}

/** Calls `draw` now, and on each screen frame in which the result has changed. Both must be stable. */
export function useDrawn(read: () => number, draw: (value: number) => void) {
  const { onFrame } = use(SourcesContext)!;
  useLayoutEffect(() => {
    let drawn: number | undefined;
    function drawIfChanged() {
      const next = read();
      if (!Object.is(next, drawn)) draw((drawn = next));
    }
    drawIfChanged();
    return onFrame(drawIfChanged);
  }, [onFrame, read, draw]);
}

/** For needles and lights: follows every screen frame without rendering. `read` must be stable. */
export function useEveryFrame(read: () => number) {
  const shared = useSharedValue(read());
  useDrawn(
    read,
    useCallback((value) => shared.set(value), [shared]),
  );
  return shared;
}
