import { elapsedAt } from '@rtd/core/analysis/alignment';
import { axisOf, cornerOnAxis } from '@rtd/core/analysis/chart/strips';
import { createPlayhead, createViewport } from '@rtd/core/analysis/chart/viewport';
import { axisPreference } from '@rtd/core/analysis/choices';
import { costliestOf, type Debrief } from '@rtd/core/analysis/debrief/debrief';
import { padded, sizeOf } from '@rtd/core/channels/scale';
import { useEffect, useMemo, useRef, useState } from 'react';
import { usePreference } from '../../state/preferences';
import { usePoints } from '../chart/queries';
import { onAxis, useViewport, type Scene } from '../chart/scene';

/** A request to zoom to a corner. Each new object is acted on once. */
export interface Focus {
  ordinal: number;
}

function zoomToCorner({ comparison, axis, viewport, playhead }: Scene, { ordinal }: Focus) {
  const corner = comparison.corners[ordinal - 1];
  if (!corner) return;
  const { from, to } = cornerOnAxis(corner, comparison, axis);
  viewport.show(padded({ from: from / axis.length, to: to / axis.length }));
  playhead.seek(elapsedAt(comparison.aligned[0], (corner.entryM + corner.exitM) / 2));
}

type Given = Pick<Scene, 'reader' | 'recorded' | 'comparison' | 'channels' | 'openCorner'>;

export function useSceneOf(
  { reader, recorded, comparison, channels, openCorner }: Given,
  debrief?: Debrief,
  focus?: Focus,
): Scene {
  const [kind] = usePreference(axisPreference);
  const [viewport] = useState(createViewport);
  const [playhead] = useState(createPlayhead);
  const axis = useMemo(() => axisOf(comparison, kind), [comparison, kind]);
  const corner = useViewport(viewport, (part) => {
    const focused = focus && comparison.corners.at(focus.ordinal - 1);
    if (!focused || sizeOf(part) >= 1) return undefined;
    const [inView, { from, to }] = [onAxis(part, axis), cornerOnAxis(focused, comparison, axis)];
    return from < inView.to && inView.from < to ? focused : undefined;
  });
  const points = usePoints(reader, comparison, corner !== undefined).data;
  const scene = useMemo(() => {
    const costliest = debrief ? costliestOf(debrief).map(({ corner }) => corner.ordinal) : [];
    const opened = corner && { corner, points: points?.[corner.ordinal - 1] ?? [] };
    return { reader, recorded, comparison, channels, axis, viewport, playhead, costliest, opened, openCorner };
  }, [reader, recorded, comparison, channels, axis, viewport, playhead, debrief, corner, points, openCorner]);

  const shown = useRef<Focus>(undefined);
  useEffect(() => {
    if (!focus || focus === shown.current) return;
    shown.current = focus;
    zoomToCorner(scene, focus);
  }, [scene, focus]);
  return scene;
}
