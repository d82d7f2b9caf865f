import { fitGauge } from '@rtd/core/dash/fitting';
import type { Gauge } from '@rtd/core/dash/screens';
import { useMemo } from 'react';
import { useChannels } from '../../channels/ChannelSelect';

/** Stored gauges, in the names and units that their channels now have. */
export function useFitted(gauges?: readonly Gauge[]): Gauge[] {
  const channels = useChannels();
  return useMemo(() => gauges?.map((gauge) => fitGauge(gauge, channels).gauge) ?? [], [gauges, channels]);
}
