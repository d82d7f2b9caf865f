import { rememberedAfter } from '@rtd/core/analysis/choices';
import type { Channel } from '@rtd/core/channels/channel';
import { lookUpChannels } from '@rtd/core/workbook/panelOptions';
import ListPlus from 'lucide-react-native/icons/list-plus';
import SquareFunction from 'lucide-react-native/icons/square-function';
import { useState } from 'react';
import { MathSheet } from '../../math/MathSheet';
import { CONTROL } from '../../panels/PanelView';
import { Button, IconButton } from '../../ui/Button';
import { ChannelsSheet } from '../chart/ChannelChoice';
import { useScene } from '../chart/scene';
import { IN_BAR } from '../chart/tools';

interface ChannelsButtonProps {
  /** For screen readers, where a page has several. */
  label?: string;
  hasRoom?: boolean;
  chosen: Channel[];
  choose(picked: Channel[]): unknown;
}

/** For a panel's bar: picks any of the session's channels, or makes a math channel. */
export function ChannelsButton({ label = 'Channels', hasRoom, chosen, choose }: ChannelsButtonProps) {
  const { reader, recorded, comparison, channels } = useScene();
  const [sheet, setSheet] = useState<'channels' | 'math'>();
  const close = () => setSheet(undefined);
  const button = { label, icon: ListPlus, onPress: () => setSheet('channels') };
  return (
    <>
      {hasRoom ? (
        <Button kind="plain" {...button} style={IN_BAR} />
      ) : (
        <IconButton tone="text" {...button} style={CONTROL} />
      )}
      {sheet === 'channels' && (
        <ChannelsSheet
          choice={{ channels, chosen, choose }}
          sessionId={comparison.stretches[0].sessionId}
          mayBeEmpty
          onClose={close}
          action={<Button label="New math channel" icon={SquareFunction} onPress={() => setSheet('math')} />}
        />
      )}
      {sheet === 'math' && (
        <MathSheet
          sample={{ reader: recorded, lapValues: reader.lapValues, stretch: comparison.stretches[0] }}
          onSaved={(channel) => choose([...chosen, channel])}
          onClose={close}
        />
      )}
    </>
  );
}

interface ListedChannelsProps {
  /** The panel's. */
  title: string;
  names: readonly string[];
  onChange(names: string[]): unknown;
}

/** The same for a panel that stores a list of names. Those that the session lacks stay in it. */
export function ListedChannelsButton({ title, names, onChange }: ListedChannelsProps) {
  const { channels } = useScene();
  const choose = (picked: Channel[]) =>
    onChange(
      rememberedAfter(
        picked.map(({ name }) => name),
        channels,
        names,
      ),
    );
  const { found } = lookUpChannels(names, channels);
  return <ChannelsButton label={`Choose what ${title} lists`} chosen={found} choose={choose} />;
}
