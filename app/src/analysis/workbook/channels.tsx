import { labelOf } from '@rtd/core/channels/labels';
import { channelsFor } from '@rtd/core/workbook/panelOptions';
import { useUnits } from '../../state/preferences';
import { Select } from '../../ui/Select';
import { Text, type TextProps } from '../../ui/Text';
import { channelOption } from '../chart/ChannelChoice';
import { useScene } from '../chart/scene';

/** Tells of a panel's channels that the session lacks. They stay in its options. */
export function MissingChannels({ names, style }: { names: readonly string[]; style?: TextProps['style'] }) {
  if (names.length === 0) return null;
  return (
    <Text kind="small" tone="warn" numberOfLines={2} style={style}>
      Not in this session: {names.map(labelOf).join(', ')}
    </Text>
  );
}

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
