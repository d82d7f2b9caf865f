import type { Channel } from '@rtd/core/channels/channel';
import { heardChannelsPreference } from '@rtd/core/channels/liveCorrections';
import { useLive } from '../state/live';
import { usePreference } from '../state/preferences';
import { useStored, writesToSession } from '../state/stored';

/** A session's channels before any correction. Without a session, those that the logger last sent. */
export function useSentChannels(sessionId?: string) {
  const [heard] = usePreference(heardChannelsPreference);
  const live = useLive((state) => state.measuredChannels);
  const ofLogger = heard.map((channel): Channel => {
    const { precision = 0, rateHz = 0 } = live.find(({ name }) => name === channel.name) ?? {};
    return { ...channel, precision, rateHz };
  });
  return useStored({
    queryKey: ['sentChannels', sessionId ?? ofLogger],
    follows: writesToSession(sessionId),
    read: ({ sessions }) => (sessionId ? sessions.asSent.channels(sessionId) : ofLogger),
    initialData: sessionId ? undefined : ofLogger,
  });
}
