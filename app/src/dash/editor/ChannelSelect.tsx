import type { Channel } from '@rtd/core/channels/channel';
import { displayOf } from '@rtd/core/channels/display';
import { labelOf } from '@rtd/core/dash/labels';
import { useMemo } from 'react';
import { useCockpit, useUnits } from '../../shell/contexts';
import { useLive } from '../../shell/store';
import { Select } from '../../ui/Select';
import { useWatched } from '../../ui/useWatched';

/** The logger's channels, and then our own. */
export function useChannels() {
  const { readings } = useCockpit();
  const [measured, computed] = [useWatched(readings.measured), useWatched(readings.computed)];
  return useMemo(() => [...measured, ...computed], [measured, computed]);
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
  const choice = useUnits();
  const latest = useLive((state) => state.latest);
  const listed = useMemo(
    () =>
      channels.map((channel) => ({ name: channel.name, words: labelOf(channel.name), ...displayOf(channel, choice) })),
    [channels, choice],
  );
  const options = listed.map(({ name, words, format, units }) => ({
    value: name,
    label: name,
    detail: `${words === name ? '' : `${words} · `}${format(latest[name] ?? NaN)} ${units}`,
  }));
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
