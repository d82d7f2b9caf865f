import { watched, type Watched } from '@rtd/core/base/watched';
import type { Part } from '@rtd/core/dash/pace';
import type { Turns } from '@rtd/core/dash/turns';
import { use, useLayoutEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { shallowEqual } from 'react-redux';
import { SourcesContext } from './Instruments';

function held<T>(read: () => T, turns: Turns, part: Part): Watched<T> {
  let shown = read();
  return {
    get: () => shown,
    subscribe: (notify) =>
      turns.onTurn(part, () => {
        const next = read();
        if (!shallowEqual(next, shown)) notify((shown = next));
      }),
  };
}

/** For digits: renders again when the result has changed at that part's turn. `read` must be stable. */
export function useHeld<T>(read: () => T, part: Part = 'digits'): T {
  const { turns } = use(SourcesContext)!;
  const { subscribe, get } = useMemo(() => held(read, turns, part), [read, turns, part]);
  return useSyncExternalStore(subscribe, get);
}

/** Calls `draw` now, and at each of that part's turns at which the result has changed. Both must be stable. */
export function useDrawn<T>(read: () => T, draw: (value: T) => void, part: Part) {
  const { turns } = use(SourcesContext)!;
  useLayoutEffect(() => {
    let drawn = read();
    draw(drawn);
    return turns.onTurn(part, () => {
      const next = read();
      if (!Object.is(next, drawn)) draw((drawn = next));
    });
  }, [turns, part, read, draw]);
}

/** A gauge's box. While frames run late, it keeps the one before until its turn comes. */
export function useBoxInTurn<T>(wanted: T): T {
  const { turns } = use(SourcesContext)!;
  // Unlike state, a store renders within the frame that changes it, and so shares that frame's layout.
  const [{ subscribe, get, set }] = useState(() => watched(wanted));
  const box = useSyncExternalStore(subscribe, get);
  useLayoutEffect(() => {
    if (!shallowEqual(box, wanted)) return turns.askToResize(() => set(wanted));
  }, [turns, box, wanted, set]);
  return box;
}
