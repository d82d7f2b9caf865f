import { channelThatMeans } from '@rtd/core/channels/meanings';
import { isPlace, type LatLon } from '@rtd/core/tracks/geo';
import { useMemo } from 'react';
import { useLive } from '../../state/live';

/** Where the car is, five times a second. Undefined without a fix. */
export function useCarPlace(): LatLon | undefined {
  const channels = useLive((state) => state.measuredChannels);
  const [latitude, longitude] = useMemo(
    () => (['latitude', 'longitude'] as const).map((meaning) => channelThatMeans(channels, meaning)?.name ?? ''),
    [channels],
  );
  const hasFix = useLive(({ feed }) => feed.gps !== 'none');
  const lat = useLive(({ latest }) => latest[latitude] ?? 0);
  const lon = useLive(({ latest }) => latest[longitude] ?? 0);
  return hasFix && isPlace(lat, lon) ? { lat, lon } : undefined;
}
