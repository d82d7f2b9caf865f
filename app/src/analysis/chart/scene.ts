import type { Axis } from '@rtd/core/analysis/chart/strips';
import type { Playhead, Viewport } from '@rtd/core/analysis/chart/viewport';
import type { Comparison } from '@rtd/core/analysis/comparison';
import type { Corner } from '@rtd/core/analysis/debrief/corners';
import type { Channel } from '@rtd/core/channels/channel';
import type { Range } from '@rtd/core/channels/scale';
import type { SampleReader } from '@rtd/core/sessions/session';
import { createContext, use } from 'react';
import { useWatched } from '../../state/useWatched';

/** What every panel of the lap view shares. */
export interface Scene {
  /** With math channels, and without. */
  reader: SampleReader;
  recorded: SampleReader;
  comparison: Comparison;
  /** Those of the chosen lap's session. */
  channels: Channel[];
  axis: Axis;
  viewport: Viewport;
  playhead: Playhead;
  /** The numbers of the corners that the debrief lists. */
  costliest: number[];
  openCorner(corner: Corner): void;
}

export const SceneContext = createContext<Scene | null>(null);

export const useScene = () => use(SceneContext)!;

export const onAxis = ({ from, to }: Range, { length }: Axis): Range => ({ from: from * length, to: to * length });

/** The part of the axis in view. */
export function useAcross(): Range {
  const { viewport, axis } = useScene();
  return onAxis(useWatched(viewport.window), axis);
}

/** The cursor's place on the axis. */
export function useCursor(): number {
  const { playhead, axis } = useScene();
  return axis.placeOf(useWatched(playhead.elapsedMs));
}
