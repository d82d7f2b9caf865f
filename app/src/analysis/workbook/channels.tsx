import { labelOf } from '@rtd/core/channels/labels';
import { channelsFor } from '@rtd/core/workbook/panelOptions';
import { useUnits } from '../../state/preferences';
import { Select } from '../../ui/Select';
import { channelOption } from '../chart/ChannelChoice';
import { useScene } from '../chart/scene';

interface ChannelSelectProps {
  label: string;
  name: string | undefined;
  onChange(name: string): unknown;
}

/** An option that is one channel. */
export function ChannelSelect({ label, name, onChange }: ChannelSelectProps) {
  const { channels } = useScene();
  const units = useUnits();
  return (
    <Select
      label={label}
      options={channels.map((channel) => channelOption(channel, units))}
      value={name ? channelsFor([name], channels)[0] : undefined}
      placeholder={name && `${labelOf(name)} (not in this session)`}
      onChange={(channel) => onChange(channel!.name)}
    />
  );
}

/** What colours a chart's dots: a channel, or with a blank name, their lap. */
export function ColourSelect({ name, onChange }: Omit<ChannelSelectProps, 'label'>) {
  const { channels } = useScene();
  const units = useUnits();
  const options = channels.map((channel) => ({ ...channelOption(channel, units), value: channel.name }));
  return (
    <Select
      label="Colour by"
      options={[{ value: '', label: 'Lap' }, ...options]}
      value={name ? (channelsFor([name], channels)[0]?.name ?? name) : ''}
      placeholder={name && `${labelOf(name)} (not in this session)`}
      onChange={onChange}
    />
  );
}
