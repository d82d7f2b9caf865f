import { countOf } from '@rtd/core/channels/numbers';
import { ownTracks } from '@rtd/core/tracks/library';
import type { Track } from '@rtd/core/tracks/track';
import { readTrackFile, trackFileOf } from '@rtd/core/tracks/trackFile';
import Download from 'lucide-react-native/icons/download';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useRouter } from '../../navigation/routes';
import { useCockpit, useServices } from '../../state/contexts';
import { useUnits } from '../../state/preferences';
import { entriesOf, useStored } from '../../state/stored';
import { useToasts } from '../../state/toasts';
import { Button, IconButton } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { Loaded } from '../../ui/Loaded';
import { Panel } from '../../ui/Panel';
import { Row } from '../../ui/stacks';
import { Text } from '../../ui/Text';
import { trackDetail } from '../library/TrackPicker';

export function OwnTracksPanel() {
  const { toast } = useToasts();
  const { openScreen } = useRouter();
  const shelf = useCockpit().entries.of(ownTracks);
  const { files } = useServices();
  const units = useUnits();
  const query = useStored(entriesOf(ownTracks));

  async function importFile() {
    const [file] = await files.pick();
    if (!file) return;
    const tracks = await readTrackFile(file);
    await shelf.put(...tracks);
    toast(`Imported ${countOf(tracks.length, 'track')}.`);
  }

  async function remove(track: Track) {
    await shelf.remove(track.id);
    toast(`Deleted ${track.name}.`, { action: { label: 'Undo', onPress: () => shelf.put(track) } });
  }

  return (
    <Panel title="Your tracks">
      <Loaded query={query} what="your tracks">
        {(tracks) => (
          <>
            {tracks.length === 0 && (
              <Text tone="muted">None yet. Library updates never touch the tracks that you make.</Text>
            )}
            {tracks.map((track) => (
              <Row key={track.id} gap={0}>
                <ListRow
                  title={track.name}
                  detail={trackDetail(track, units)}
                  style={{ flex: 1 }}
                  onPress={() => openScreen('TrackEditor', { trackId: track.id })}
                />
                <IconButton
                  label={`Export ${track.name}`}
                  icon={Share}
                  onPress={() => files.save(trackFileOf([track]))}
                />
                <IconButton label={`Delete ${track.name}`} icon={Trash} onPress={() => remove(track)} />
              </Row>
            ))}
            <Row wrap>
              <Button label="New track" icon={Plus} onPress={() => openScreen('TrackEditor', { trackId: 'new' })} />
              <Button label="Import" icon={Download} onPress={importFile} />
              {tracks.length > 1 && (
                <Button label="Export all" icon={Share} onPress={() => files.save(trackFileOf(tracks))} />
              )}
            </Row>
          </>
        )}
      </Loaded>
    </Panel>
  );
}
