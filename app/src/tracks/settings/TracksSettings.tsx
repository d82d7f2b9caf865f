import { countOf } from '@rtd/core/channels/numbers';
import { LIBRARY_CREDIT } from '@rtd/core/tracks/track';
import { useCockpit } from '../../state/contexts';
import { useStored } from '../../state/stored';
import { Button } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { Loaded } from '../../ui/Loaded';
import { Panel } from '../../ui/Panel';
import { Progress } from '../../ui/Progress';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { LIBRARY_QUERY, useLibraryUpdate } from '../library/useLibraryUpdate';
import { OwnTracksPanel } from './OwnTracksPanel';
import { TilesPanel } from './TilesPanel';

export function TracksSettings() {
  const { edition } = useCockpit().tracks;
  const query = useStored({ queryKey: LIBRARY_QUERY, read: edition, structuralSharing: false });
  const { update, isUpdating, progress } = useLibraryUpdate();
  return (
    <Screen title="Tracks and maps" narrow>
      <Panel title="Track library">
        <Loaded query={query} what="the library">
          {({ version, tracks }) => (
            <ListRow
              title={countOf(tracks.length, 'layout')}
              detail={`Version ${version}`}
              trailing={<Button label="Update" busy={isUpdating} onPress={update} />}
            />
          )}
        </Loaded>
        {progress && <Progress label="Updating the library" {...progress} />}
        <Text kind="small">{LIBRARY_CREDIT}</Text>
      </Panel>
      <OwnTracksPanel />
      <TilesPanel />
    </Screen>
  );
}
