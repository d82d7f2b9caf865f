import { useEffect } from 'react';
import { useParams } from '../../navigation/routes';
import { useCockpit } from '../../state/contexts';
import { useStored } from '../../state/stored';
import { Loaded } from '../../ui/Loaded';
import { Screen } from '../../ui/Screen';
import { loadSubject } from './loadSubject';
import { TrackEditor } from './TrackEditor';

export function TrackEditorScreen() {
  const cockpit = useCockpit();
  const params = useParams<'TrackEditor'>() ?? {};
  const query = useStored({ queryKey: ['trackEditor', params], read: () => loadSubject(cockpit, params), gcTime: 0 });
  const { refetch } = query;
  // A new track may be left open during its first run, so its path is read again when the car parks.
  useEffect(() => {
    if (params.trackId !== 'new') return;
    let wasMoving = cockpit.feed.state.get().isMoving;
    return cockpit.feed.state.subscribe(({ isMoving }) => {
      if (wasMoving && !isMoving) void refetch();
      wasMoving = isMoving;
    });
  }, [cockpit, params.trackId, refetch]);
  if (query.data) return <TrackEditor {...params} subject={query.data} />;
  return (
    <Screen title="Edit track">
      <Loaded query={query} what="the track">
        {() => null}
      </Loaded>
    </Screen>
  );
}
