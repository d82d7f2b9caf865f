import { shortWhen, titleOf } from '@rtd/core/analysis/sessionList';
import type { Channel } from '@rtd/core/channels/channel';
import { isCorrected } from '@rtd/core/channels/correcting';
import { correctChannels, correctionFor, correctionsPreference } from '@rtd/core/channels/corrections';
import { MEANING_TITLES } from '@rtd/core/channels/labels';
import { heardChannelsPreference } from '@rtd/core/channels/liveCorrections';
import { believedUnitsOf, meaningOf } from '@rtd/core/channels/meanings';
import type { Session } from '@rtd/core/sessions/session';
import { compact } from 'es-toolkit';
import Tags from 'lucide-react-native/icons/tags';
import { useState } from 'react';
import { usePreference } from '../state/preferences';
import { allSessions, useStored } from '../state/stored';
import { Chip } from '../ui/Chip';
import { EmptyState } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { Loaded } from '../ui/Loaded';
import { Panel } from '../ui/Panel';
import { Screen } from '../ui/Screen';
import { Select } from '../ui/Select';
import { Text } from '../ui/Text';
import { ChannelSearch } from './ChannelSearch';
import { CorrectionSheet } from './CorrectionSheet';
import { InSessionsCar } from './InSessionsCar';
import { useSentChannels } from './useSentChannels';

export function ChannelsScreen() {
  return (
    <Screen title="Channel meanings" subtitle="Tap a channel to correct its meaning, units or sign." narrow>
      <Loaded query={useStored(allSessions)} what="the sessions">
        {(sessions) => <Sources sessions={sessions} />}
      </Loaded>
    </Screen>
  );
}

function Sources({ sessions }: { sessions: Session[] }) {
  const [heard] = usePreference(heardChannelsPreference);
  const [picked, setPicked] = useState<string>();
  const options = [
    ...(heard.length > 0 ? [{ value: undefined, label: 'The car' }] : []),
    ...sessions.map((session) => ({
      value: session.id,
      label: `${titleOf(session)}, ${shortWhen(session)}`,
      detail: session.fileName ?? undefined,
    })),
  ];
  if (options.length === 0) {
    return (
      <EmptyState
        icon={Tags}
        title="No channels yet"
        detail="Connect what is in the car, or import a log in Analysis."
      />
    );
  }
  const { value } = options.find((option) => option.value === picked) ?? options[0];
  return (
    <>
      <Select label="Channels of" options={options} value={value} onChange={setPicked} />
      <InSessionsCar sessionId={value}>
        <ChannelList sessionId={value} />
      </InSessionsCar>
    </>
  );
}

function detailOf(channel: Channel) {
  const meaning = meaningOf(channel);
  const parts = [meaning && MEANING_TITLES[meaning], believedUnitsOf(channel), channel.isFlipped && 'sign reversed'];
  return compact(parts).join(' · ');
}

function ChannelList({ sessionId }: { sessionId?: string }) {
  const [corrections] = usePreference(correctionsPreference);
  const [search, setSearch] = useState('');
  const [opened, setOpened] = useState<string>();
  const matches = (channel: Channel) =>
    `${channel.name} ${detailOf(channel)}`.toLowerCase().includes(search.trim().toLowerCase());
  const rowsOf = (channels: Channel[]) =>
    channels.length === 0 ? (
      <Text tone="muted">Nothing matches.</Text>
    ) : (
      channels.map((channel) => (
        <ListRow
          key={channel.name}
          title={channel.name}
          detail={detailOf(channel)}
          trailing={isCorrected(correctionFor(corrections, channel)) ? <Chip label="Corrected" /> : undefined}
          onPress={() => setOpened(channel.name)}
        />
      ))
    );
  return (
    <>
      <ChannelSearch value={search} onChange={setSearch} />
      <Loaded query={useSentChannels(sessionId)} what="the channels">
        {(sent) => <Panel gap={0}>{rowsOf(correctChannels(sent, corrections).filter(matches))}</Panel>}
      </Loaded>
      {opened && <CorrectionSheet name={opened} sessionId={sessionId} onClose={() => setOpened(undefined)} />}
    </>
  );
}
