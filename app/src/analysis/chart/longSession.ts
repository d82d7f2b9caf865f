import { readOutlines, readOverlays, withDetail, type Comparison, type Overlay } from '@rtd/core/analysis/comparison';
import { isLong, partAtCursor, partInView } from '@rtd/core/analysis/longStretch';
import type { Stretch } from '@rtd/core/analysis/stretch';
import type { Channel } from '@rtd/core/channels/channel';
import type { Range } from '@rtd/core/channels/scale';
import { keepPreviousData } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStored } from '../../state/stored';
import { OF_SAMPLES } from '../../state/storedJob';
import { useAtCursor, useScene, useViewport } from './scene';

// A long session is drawn from an outline. What is zoomed into, and what lies at the cursor, is read as it is needed.

/** Like `useOverlays`, for drawing as lines. */
export function useOutlines(wanted: Channel[]) {
  const { reader, readerKey, comparison } = useScene();
  const { stretches } = comparison;
  return useStored({
    ...OF_SAMPLES,
    queryKey: ['outlines', readerKey, stretches, wanted],
    read: async (_storage, { signal }) => ({
      comparison,
      overlays: await (isLong(stretches[0], wanted)
        ? readOutlines(reader, stretches[0], wanted, { signal })
        : readOverlays(reader, stretches, wanted)),
    }),
    placeholderData: keepPreviousData,
  });
}

export interface Overlaid {
  comparison: Comparison;
  overlays: Overlay[];
}

const channelsIn = (overlays: Overlay[]) => overlays.map(({ channel }) => channel);

function usePart(whole: Stretch, wanted: Channel[], { from, to }: Partial<Range>) {
  const { reader, readerKey } = useScene();
  const part = from === undefined || to === undefined ? undefined : { from, to };
  const { data } = useStored({
    ...OF_SAMPLES,
    queryKey: ['part', readerKey, whole, wanted, part],
    read: (_storage, { signal }) => readOutlines(reader, whole, wanted, { part, signal }),
    enabled: Boolean(part),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return part && data;
}

/** The outlines, with every sample of the part in view that there is room for. */
export function useDetailed({ comparison, overlays: outlines }: Overlaid): Overlay[] {
  const { viewport } = useScene();
  const [[whole], wanted] = [comparison.stretches, channelsIn(outlines)];
  const partFor = (window: Range) => (isLong(whole, wanted) ? partInView(whole, window) : undefined);
  const from = useViewport(viewport, (window) => partFor(window)?.from);
  const to = useViewport(viewport, (window) => partFor(window)?.to);
  const details = usePart(whole, wanted, { from, to });
  return useMemo(() => (details ? withDetail(outlines, details) : outlines), [outlines, details]);
}

const UNREAD = { x: new Float64Array(), y: new Float64Array() };

/** The same overlays, exact at the cursor. They have no value there until it has been read. */
export function useExactAtCursor({ comparison, overlays }: Overlaid): Overlay[] {
  const { playhead } = useScene();
  const [[whole], wanted] = [comparison.stretches, channelsIn(overlays)];
  const isReduced = isLong(whole, wanted);
  const from = useAtCursor(playhead, (elapsedMs) => (isReduced ? partAtCursor(elapsedMs).from : undefined));
  const to = useAtCursor(playhead, (elapsedMs) => (isReduced ? partAtCursor(elapsedMs).to : undefined));
  const near = usePart(whole, wanted, { from, to });
  return useMemo(() => {
    const blank = overlays.map(({ channel }) => ({ channel, signals: [{ channel, ...UNREAD }] }));
    return isReduced ? withDetail(blank, near ?? []) : overlays;
  }, [overlays, isReduced, near]);
}
