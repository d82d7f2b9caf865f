import type { Channel } from '@rtd/core/channels/channel';
import { displayOf } from '@rtd/core/channels/display';
import { labelOf } from '@rtd/core/channels/labels';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useCockpit, useUnits } from '../state/contexts';
import { useWatched } from '../state/useWatched';
import { Select } from '../ui/Select';

/** The logger's channels, and then our own. */
export function useChannels() {
  const { readings } = useCockpit();
  const [measured, computed] = [useWatched(readings.measured), useWatched(readings.computed)];
  return useMemo(() => [...measured, ...computed], [measured, computed]);
}

const DETAILS_EVERY_MS = 700;

/** What each channel is and reads. Every list on screen shares one slow refresh, as there may be hundreds of rows. */
function useDetails() {
  const { readings } = useCockpit();
  const channels = useChannels();
  const choice = useUnits();
  function detailOf(channel: Channel) {
    const { format, units } = displayOf(channel, choice);
    const label = labelOf(channel.name);
    return `${label === channel.name ? '' : `${label} · `}${format(readings.value(channel.name))} ${units}`;
  }
  return useQuery({
    queryKey: ['channel details'],
    queryFn: () => new Map(channels.map((channel) => [channel.name, detailOf(channel)])),
    refetchInterval: DETAILS_EVERY_MS,
  }).data;
}

interface ChannelSelectProps {
  label: string;
  value: string | null;
  /** Offers no channel, under this name. */
  none?: string;
  onChange(channel: Channel | undefined): void;
}

/** A searchable list of channels, with what each reads now. */
export function ChannelSelect({ label, value, none, onChange }: ChannelSelectProps) {
  const channels = useChannels();
  const details = useDetails();
  const options = channels.map(({ name }) => ({ value: name, label: name, detail: details?.get(name) }));
  return (
    <Select
      label={label}
      placeholder={value ?? undefined}
      options={none ? [{ value: null, label: none }, ...options] : options}
      value={value}
      onChange={(picked) => onChange(channels.find(({ name }) => name === picked))}
    />
  );
}
