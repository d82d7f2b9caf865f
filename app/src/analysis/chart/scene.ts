import type { Axis } from '@rtd/core/analysis/chart/strips';
import { leftOf } from '@rtd/core/analysis/chart/thinning';
import type { Playhead, Viewport } from '@rtd/core/analysis/chart/viewport';
import type { Comparison } from '@rtd/core/analysis/comparison';
import type { Corner } from '@rtd/core/analysis/debrief/corners';
import type { PassPoint } from '@rtd/core/analysis/debrief/points';
import type { Watched } from '@rtd/core/base/watched';
import type { Channel } from '@rtd/core/channels/channel';
import type { Range } from '@rtd/core/channels/scale';
import type { LapAwareReader } from '@rtd/core/math/mathReader';
import type { SampleReader } from '@rtd/core/sessions/session';
import { clamp, identity } from 'es-toolkit';
import { use, useEffect, useState, useSyncExternalStore } from 'react';
import { carriedContext } from '../../state/carried';
import { onceAtRest } from './atRest';

/** What every panel of the lap view shares. */
export interface Scene {
  /** With math channels, and without. */
  reader: LapAwareReader;
  recorded: SampleReader;
  /** In the key of whatever is read through `reader`. A panel that is given a reader of its own is given its own key. */
  readerKey?: string;
  comparison: Comparison;
  /** Those of the chosen lap's session. */
  channels: Channel[];
  axis: Axis;
  viewport: Viewport;
  playhead: Playhead;
  /** The ordinals of the corners that the debrief lists. */
  costliest: number[];
  /** The corner that is zoomed to, from whose start the delta counts. */
  opened?: { corner: Corner; points: PassPoint[] };
  openCorner(corner: Corner): void;
}

export const SceneContext = carriedContext<Scene | null>(null);

export const useScene = () => use(SceneContext)!;

export const onAxis = ({ from, to }: Range, { length }: Axis): Range => ({ from: from * length, to: to * length });

// The zoom and the cursor belong to one lap view and move on every screen frame, so they stay out of the store.

/** Follows the part in view, as fractions of the axis. It renders again when the selector's result changes. */
export function useViewport<T>({ window }: Viewport, select: (part: Range) => T): T {
  return useSyncExternalStore(window.subscribe, () => select(window.get()));
}

/** Follows the cursor, as the time into the chosen lap, in the same way. */
export function useAtCursor<T>({ elapsedMs }: Playhead, select: (elapsedMs: number) => T): T {
  return useSyncExternalStore(elapsedMs.subscribe, () => select(elapsedMs.get()));
}

export const useIsPlaying = ({ isPlaying }: Playhead) => useSyncExternalStore(isPlaying.subscribe, isPlaying.get);

/** The second cursor, as the time into the chosen lap. */
export function useSecondCursor() {
  const { secondMs } = useScene().playhead;
  return useSyncExternalStore(secondMs.subscribe, secondMs.get);
}

/** The part of the axis in view. */
export function useAcross(): Range {
  const { viewport, axis } = useScene();
  return onAxis(useViewport(viewport, identity), axis);
}

/** Where a place on the axis is, in pixels from the chart's left. Out of view, it is a pixel beyond the edge. */
export function useLeftOf(place: number, width: number): number {
  const { viewport, axis } = useScene();
  return useViewport(viewport, (part) => clamp(leftOf(place, { across: onAxis(part, axis), width }), -1, width + 1));
}

/** The part in view, as fractions of the axis, once it has come to rest. For what is too slow to follow every frame. */
export function useRestingWindow(): Range {
  return useResting(useScene().viewport.window);
}

export function useResting<T>(moving: Watched<T>): T {
  const [resting, setResting] = useState(moving.get);
  useEffect(() => onceAtRest(moving, () => setResting(moving.get())), [moving]);
  return resting;
}

/** The cursor's place on the axis. */
export function useCursor(): number {
  const { playhead, axis } = useScene();
  return axis.placeOf(useAtCursor(playhead, identity));
}
