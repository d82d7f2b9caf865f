import { elapsedAt } from '@rtd/core/analysis/alignment';
import { axisOf, cornerOnAxis } from '@rtd/core/analysis/chart/strips';
import { createPlayhead, createViewport } from '@rtd/core/analysis/chart/viewport';
import { axisPreference } from '@rtd/core/analysis/choices';
import { costliestOf, type Debrief } from '@rtd/core/analysis/debrief/debrief';
import { elapsedIn } from '@rtd/core/analysis/stretch';
import { padded, sizeOf } from '@rtd/core/channels/scale';
import { windowAt, zoomOf, type Address } from '@rtd/core/workbook/address';
import { useCallback, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { usePreference } from '../../state/preferences';
import { usePoints } from '../chart/queries';
import { onAxis, useResting, useViewport, type Scene } from '../chart/scene';
import type { Whereabouts } from '../workbook/useSheets';

/** A request to open a corner, or go to a moment of the session's clock. Each new object is acted on once. */
type Focus = { ordinal: number; zooms: boolean } | { ordinal?: undefined; tMs: number };

function focusAt({ corner, zoom, at }: Address): Focus | undefined {
  if (Number(corner) >= 1) return { ordinal: Number(corner), zooms: !zoom };
  return at && Number.isFinite(Number(at)) ? { tMs: Number(at) } : undefined;
}

function actOn({ comparison, axis, viewport, playhead }: Scene, focus: Focus) {
  if (focus.ordinal === undefined) {
    playhead.seek(elapsedIn(comparison.stretches[0], focus.tMs));
    return viewport.reveal(axis.placeOf(playhead.elapsedMs.get()) / axis.length);
  }
  const corner = comparison.corners[focus.ordinal - 1];
  if (!corner) return;
  const { from, to } = cornerOnAxis(corner, comparison, axis);
  if (focus.zooms) viewport.show(padded({ from: from / axis.length, to: to / axis.length }));
  playhead.seek(elapsedAt(comparison.aligned[0], (corner.entryM + corner.exitM) / 2));
}

interface Given extends Pick<Scene, 'reader' | 'recorded' | 'comparison' | 'channels'> {
  debrief?: Debrief;
  /** False while the comparison is still that of the last picks. */
  isCurrent: boolean;
  whereabouts: Whereabouts;
}

/** What the panels share, and a way to go to a moment once the lap that holds it has been read. */
export function useSceneOf({ reader, recorded, comparison, channels, debrief, isCurrent, whereabouts }: Given) {
  const [kind] = usePreference(axisPreference);
  const [viewport] = useState(() => createViewport(windowAt(whereabouts.address.zoom)));
  const [playhead] = useState(createPlayhead);
  const [focus, setFocus] = useState<Focus | undefined>(() => focusAt(whereabouts.address));
  const openCorner = useCallback(({ ordinal }: { ordinal: number }) => setFocus({ ordinal, zooms: true }), []);
  const axis = useMemo(() => axisOf(comparison, kind), [comparison, kind]);
  const corner = useViewport(viewport, (part) => {
    const focused = focus?.ordinal && comparison.corners[focus.ordinal - 1];
    if (!focused || sizeOf(part) >= 1) return undefined;
    const [inView, { from, to }] = [onAxis(part, axis), cornerOnAxis(focused, comparison, axis)];
    return from < inView.to && inView.from < to ? focused : undefined;
  });
  const points = usePoints(reader, comparison, corner !== undefined).data;
  const costliest = useMemo(() => (debrief ? costliestOf(debrief).map(({ corner }) => corner.ordinal) : []), [debrief]);
  const scene = useMemo((): Scene => {
    const opened = corner && { corner, points: points?.[corner.ordinal - 1] ?? [] };
    return { reader, recorded, comparison, channels, axis, viewport, playhead, costliest, opened, openCorner };
  }, [reader, recorded, comparison, channels, axis, viewport, playhead, costliest, corner, points, openCorner]);

  const shown = useRef<Focus>(undefined);
  useEffect(() => {
    if (!focus || !isCurrent || focus === shown.current) return;
    shown.current = focus;
    actOn(scene, focus);
  }, [scene, focus, isCurrent]);

  useZoomInAddress(scene, whereabouts, setFocus);
  return { scene, goToMoment: (tMs: number) => setFocus({ tMs }) };
}

/** Writes the zoom and the opened corner once they are at rest, and follows an address that changes them. */
function useZoomInAddress(
  { viewport, opened }: Scene,
  { address, change }: Whereabouts,
  onFocus: (focus?: Focus) => void,
) {
  const { zoom, corner } = address;
  const agreed = useRef({ zoom, corner });
  const resting = useResting(viewport.window);

  const write = useEffectEvent(() => {
    agreed.current = { zoom: zoomOf(viewport.window.get()), corner: opened && String(opened.corner.ordinal) };
    if (agreed.current.zoom !== zoom || agreed.current.corner !== corner) change(agreed.current);
  });
  const written = useRef(resting);
  useEffect(() => {
    if (resting !== written.current) write();
    written.current = resting;
  }, [resting]);

  useEffect(() => {
    if (agreed.current.zoom === zoom && agreed.current.corner === corner) return;
    agreed.current = { zoom, corner };
    viewport.show(windowAt(zoom));
    onFocus(focusAt({ zoom, corner }));
  }, [zoom, corner, viewport, onFocus]);
}
