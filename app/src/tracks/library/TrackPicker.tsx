import { formatMeasure, type UnitChoice } from '@rtd/core/channels/display';
import { ownTracks } from '@rtd/core/tracks/library';
import { listTracks, searchTracks, type Listing } from '@rtd/core/tracks/search';
import { isOwnTrack, type Track } from '@rtd/core/tracks/track';
import { compact } from 'es-toolkit';
import Check from 'lucide-react-native/icons/check';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { useCockpit } from '../../state/contexts';
import { useUnits } from '../../state/preferences';
import { useStored, writesToShelf } from '../../state/stored';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Loaded } from '../../ui/Loaded';
import { Sheet } from '../../ui/Sheet';
import { Divider, Row } from '../../ui/stacks';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';

interface TrackPickerProps {
  /** The track comes with its outline. */
  onPick(track: Track): unknown;
  onClose(): void;
  currentId?: string;
  footer?: ReactNode;
}

/** "Indy · 4.07 km · US" */
export const trackDetail = (track: Track, units: UnitChoice) =>
  compact([
    isOwnTrack(track) ? `Your ${track.finish ? 'course' : 'track'}` : track.finish && 'Point to point',
    track.layout,
    track.lengthM && formatMeasure(track.lengthM / 1000, 'km', 2, units),
    track.country,
    track.unconfirmed && 'Line unconfirmed',
  ]).join(' · ');

export function TrackPicker({ onPick, onClose, currentId, footer }: TrackPickerProps) {
  const { tracks, timing } = useCockpit();
  const { place } = timing;
  const units = useUnits();
  const [search, setSearch] = useState('');
  const query = useStored({
    queryKey: ['trackListings'],
    follows: writesToShelf(ownTracks),
    read: async () => listTracks(await tracks.list(), place()),
    structuralSharing: false,
    gcTime: 0,
  });

  const renderItem = ({ item: { track, awayM } }: { item: Listing }) => (
    <ListRow
      title={track.name}
      detail={trackDetail(track, units)}
      trailing={
        <Row>
          {track.id === currentId && <Icon glyph={Check} tone="accent" />}
          {awayM !== undefined && (
            <Text tone="muted">{awayM < 2000 ? 'Here' : formatMeasure(awayM / 1000, 'km', 0, units)}</Text>
          )}
        </Row>
      }
      onPress={async () => {
        const whole = await tracks.withOutline(track);
        onClose();
        return onPick(whole);
      }}
    />
  );

  return (
    <Sheet title="Choose a track" scroll={false} onClose={onClose} footer={footer}>
      <TextField
        label="Search tracks"
        hideLabel
        placeholder="Search by name"
        icon={Search}
        value={search}
        onChange={setSearch}
      />
      <Loaded query={query} what="the tracks">
        {(listings) => (
          <FlatList
            data={searchTracks(listings, search)}
            keyboardShouldPersistTaps="handled"
            windowSize={5}
            keyExtractor={({ track }) => track.id}
            renderItem={renderItem}
            ItemSeparatorComponent={Divider}
            ListEmptyComponent={<Text tone="muted">No track matches. Try fewer words, or make your own.</Text>}
          />
        )}
      </Loaded>
    </Sheet>
  );
}
