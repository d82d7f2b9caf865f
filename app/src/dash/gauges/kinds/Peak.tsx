import { hasLimits } from '@rtd/core/alarms/rule';
import { use, useCallback } from 'react';
import { useHeld } from '../../../instruments/drawing';
import { SourcesContext } from '../../../instruments/Instruments';
import { Caption, useTileMetrics } from '../../../instruments/Tile';
import type { FaceProps } from './kind';

/** The highest reading so far, or the lowest for a channel that alarms only when low. */
export function Peak({ meter: { channel, rule, display, label, max }, size }: FaceProps) {
  const { peaks } = use(SourcesContext)!;
  const { zoom, side: margin } = useTileMetrics();
  const side = hasLimits(rule.low) && !hasLimits(rule.high) ? 'low' : 'high';
  const peak = useHeld(useCallback(() => peaks?.of(channel.name, side) ?? NaN, [peaks, channel, side]));
  const neededWidth = (label.length * 7.6 + display.format(max).length * 6.7 + 32) * zoom + 2 * margin;
  if (!Number.isFinite(peak) || display.isTime || neededWidth > size.width) return null;
  return <Caption>{`${side === 'low' ? 'min' : 'max'} ${display.format(peak)}`}</Caption>;
}
