import { extentOf } from '@rtd/core/analysis/series';
import type { Channel } from '@rtd/core/channels/channel';
import { displayOf } from '@rtd/core/channels/display';
import { channelLabel } from '@rtd/core/channels/labels';
import type { Storage } from '@rtd/core/storage/storage';
import { uniq } from 'es-toolkit';
import { useLive } from '../state/live';
import { useUnits } from '../state/preferences';
import { useStored } from '../state/stored';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';

const EITHER_SIDE_MS = 150_000;

async function midSessionExtent({ sessions }: Storage, sessionId: string, name: string) {
  const { startMs = 0, endMs = 0 } = (await sessions.get(sessionId)) ?? {};
  const middleMs = Math.round((startMs + endMs) / 2);
  const span = { fromMs: middleMs - EITHER_SIDE_MS, toMs: middleMs + EITHER_SIDE_MS };
  const { from, to } = extentOf(...(await sessions.asSent.traces(sessionId, [name], span)).map(({ values }) => values));
  return [from, to];
}

const signOf = (channel?: Channel) => (channel?.isFlipped ? -1 : 1);

/** How a channel would read with a correction that is not yet saved. */
export function CorrectedReading({ channel, sessionId }: { channel: Channel; sessionId?: string }) {
  const { name } = channel;
  const { format, units } = displayOf(channel, useUnits());
  const sentNow = useLive(
    ({ latest, measuredChannels }) =>
      signOf(measuredChannels.find((each) => each.name === name)) * (latest[name] ?? NaN),
  );
  const { data: sentThen = [NaN] } = useStored({
    queryKey: ['sentExtent', sessionId, name],
    read: (storage) => midSessionExtent(storage, sessionId!, name),
    enabled: Boolean(sessionId),
  });
  const values = (sessionId ? sentThen : [sentNow]).map((value) => signOf(channel) * value).sort((a, b) => a - b);
  return (
    <Panel
      raised
      gap={0}
      title={channelLabel(channel)}
      aside={<Text kind="small">{sessionId ? 'In mid-session' : 'Now'}</Text>}
    >
      <Text kind="title">{`${uniq(values.map(format)).join(' to ')} ${units}`}</Text>
    </Panel>
  );
}
