import { chosenChannels, rememberedAfter, type ChannelChoice } from '@rtd/core/analysis/choices';
import { isMath, type Channel } from '@rtd/core/channels/channel';
import { displayOf, type UnitChoice } from '@rtd/core/channels/display';
import { labelOf } from '@rtd/core/channels/labels';
import { xor } from 'es-toolkit';
import Pencil from 'lucide-react-native/icons/pencil';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { use, useState, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { ChannelSearch } from '../../channels/ChannelSearch';
import { CorrectionSheet } from '../../channels/CorrectionSheet';
import { CockpitContext } from '../../state/contexts';
import { usePreference, useUnits } from '../../state/preferences';
import { Button, IconButton } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { Row } from '../../ui/stacks';
import { Text, type TextProps } from '../../ui/Text';

/** A remembered choice among a session's channels. */
export function useChannelChoice(choice: ChannelChoice, channels: Channel[]) {
  const [remembered, remember] = usePreference(choice);
  const chosen = chosenChannels(channels, remembered, choice);
  const choose = (picked: Channel[]) =>
    remember(
      rememberedAfter(
        picked.map(({ name }) => name),
        channels,
        remembered,
      ),
    );
  return { channels, chosen, choose };
}

export const channelOption = (channel: Channel, units: UnitChoice) => ({
  value: channel,
  label: labelOf(channel.name),
  detail: displayOf(channel, units).units,
});

/** Tells of a panel's channels that the session lacks. They stay in its options. */
export function MissingChannels({ names, style }: { names: readonly string[]; style?: TextProps['style'] }) {
  if (names.length === 0) return null;
  return (
    <Text kind="small" tone="warn" numberOfLines={2} style={style}>
      Not in this session: {names.map(labelOf).join(', ')}
    </Text>
  );
}

interface ChannelsSheetProps {
  choice: { channels: Channel[]; chosen: Channel[]; choose(picked: Channel[]): unknown };
  /** Without, the last one cannot be taken off. */
  mayBeEmpty?: boolean;
  /** Whose channels they are. */
  sessionId: string;
  /** Another button for the footer. */
  action?: ReactNode;
  onClose(): void;
}

export function ChannelsSheet({
  choice: { channels, chosen, choose },
  sessionId,
  mayBeEmpty,
  action,
  onClose,
}: ChannelsSheetProps) {
  const units = useUnits();
  const canCorrect = use(CockpitContext) !== null;
  const [corrected, setCorrected] = useState<string>();
  const [search, setSearch] = useState('');
  // The chosen ones come first, but no row moves while the sheet is open.
  const [first] = useState(() => chosen.map(({ name }) => name));
  const wanted = search.trim().toLowerCase();
  const found = channels
    .filter(({ name }) => `${name} ${labelOf(name)}`.toLowerCase().includes(wanted))
    .sort((a, b) => Number(first.includes(b.name)) - Number(first.includes(a.name)));
  const footer = (
    <>
      {action}
      <Button kind="filled" label="Done" onPress={onClose} />
    </>
  );
  return (
    <Sheet title="Channels" scroll={false} onClose={onClose} footer={footer}>
      <ChannelSearch value={search} onChange={setSearch} />
      <FlatList
        data={found}
        keyExtractor={({ name }) => name}
        initialNumToRender={16}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={<Text tone="muted">Nothing matches.</Text>}
        renderItem={({ item }) => {
          const isChosen = chosen.includes(item);
          const { label, detail } = channelOption(item, units);
          return (
            <Row gap={0}>
              <ListRow
                style={{ flex: 1 }}
                role="checkbox"
                aria-label={label}
                aria-checked={isChosen}
                title={label}
                disabled={isChosen && chosen.length === 1 && !mayBeEmpty}
                onPress={() => choose(xor(chosen, [item]))}
                trailing={
                  <Row gap="m">
                    <Text tone="muted">{detail}</Text>
                    <Icon glyph={isChosen ? SquareCheck : Square} tone={isChosen ? 'accent' : 'outline'} size={24} />
                  </Row>
                }
              />
              {canCorrect && (
                <IconButton
                  label={`Correct ${label}`}
                  icon={Pencil}
                  disabled={isMath(item)}
                  onPress={() => setCorrected(item.name)}
                />
              )}
            </Row>
          );
        }}
      />
      {corrected && <CorrectionSheet name={corrected} sessionId={sessionId} onClose={() => setCorrected(undefined)} />}
    </Sheet>
  );
}
