import { elapsedOn, shownSeriesOf } from '@rtd/core/analysis/chart/strips';
import type { Comparison, Overlay } from '@rtd/core/analysis/comparison';
import { cut, type Series } from '@rtd/core/analysis/series';
import type { Channel } from '@rtd/core/channels/channel';
import { displayOf, type UnitChoice } from '@rtd/core/channels/display';
import { channelLabel } from '@rtd/core/channels/labels';
import { sizeOf } from '@rtd/core/channels/scale';
import { useCallback } from 'react';
import { Text } from '../../ui/Text';
import { onAxis, useRestingWindow, useScene } from '../chart/scene';

/** Cuts a series of one of the laps compared to the part that is zoomed to. It changes once the zoom is at rest. */
export function useInView(comparison: Comparison) {
  const { axis } = useScene();
  const window = useRestingWindow();
  const isZoomed = sizeOf(window) < 1;
  const inView = useCallback(
    (series: Series, slot: number) => {
      // The laps that were read may for a moment be others than those of the axis.
      if (!isZoomed || (axis.kind === 'distance' && !comparison.aligned[slot])) return series;
      const { from, to } = onAxis(window, axis);
      return cut(series, { from: elapsedOn(comparison, axis, slot, from), to: elapsedOn(comparison, axis, slot, to) });
    },
    [comparison, axis, window, isZoomed],
  );
  return { inView, where: isZoomed ? ', in the part zoomed to' : '' };
}

/** Each channel's series for each lap, in the units shown. */
export const shownOf = (overlays: readonly Overlay[], units: UnitChoice) =>
  overlays.map((overlay) => shownSeriesOf(overlay, units));

export function withUnits(channel: Channel, choice: UnitChoice) {
  const [label, { units }] = [channelLabel(channel), displayOf(channel, choice)];
  return units && units.toLowerCase() !== label.toLowerCase() ? `${label} ${units}` : label;
}

export const resolutionOf = (channel: Channel, choice: UnitChoice) => 10 ** -displayOf(channel, choice).precision;

export function NothingHere() {
  const { readerKey } = useScene();
  return <Text tone="muted">{readerKey ? 'No values within the limit here.' : 'No values here.'}</Text>;
}
