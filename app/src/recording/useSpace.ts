import { countOf } from '@rtd/core/channels/numbers';
import { LOW_SPACE_HOURS, recordingHoursLeft } from '@rtd/core/recording/space';
import { useQuery } from '@tanstack/react-query';
import { useServices } from '../state/contexts';
import { useLive } from '../state/live';

const CHECK_EVERY_MS = 30_000;

function inWords(hours: number) {
  if (hours > 1000) return 'over 1,000 hours';
  return hours < 1 ? 'under an hour' : `about ${countOf(Math.floor(hours), 'hour')}`;
}

/** How much more can be recorded, at the rate of the channels now coming in. */
export function useSpace() {
  const { freeBytes } = useServices().disk;
  const channels = useLive((state) => state.measuredChannels);
  const free = useQuery({ queryKey: ['freeBytes'], queryFn: freeBytes, refetchInterval: CHECK_EVERY_MS });
  if (free.data === undefined) return undefined;
  const hours = recordingHoursLeft(free.data, channels);
  return { isLow: hours < LOW_SPACE_HOURS, timeLeft: inWords(hours) };
}
