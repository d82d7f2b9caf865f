import { lruMemoize } from '@reduxjs/toolkit';
import type { Channel } from '@rtd/core/channels/channel';
import type { UnitChoice } from '@rtd/core/channels/display';
import { displayOf } from '@rtd/core/channels/display';
import { channelLabel } from '@rtd/core/channels/labels';
import { useLive, useLiveEvery, type Latest } from '../state/live';
import { useUnits } from '../state/preferences';
import { Select } from '../ui/Select';

/** The logger's channels, and then our own. */
export const useChannels = () => useLive((state) => state.channels);

const DETAILS_EVERY_MS = 700;

/** What each channel is and reads. Every list on screen shares the result, as there may be hundreds of rows. */
const optionsOf = lruMemoize((channels: readonly Channel[], latest: Latest, choice: UnitChoice) =>
  channels.map((channel) => {
    const { name } = channel;
    const { format, units } = displayOf(channel, choice);
    const label = channelLabel(channel);
    const detail = `${label === name ? '' : `${label} · `}${format(latest[name] ?? NaN)} ${units}`;
    return { value: name, label: name, detail };
  }),
);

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
  const latest = useLiveEvery(DETAILS_EVERY_MS, (state) => state.latest);
  const options = optionsOf(channels, latest, useUnits());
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
