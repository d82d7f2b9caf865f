import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useCockpit } from '../../shell/contexts';
import { useParams } from '../../shell/routes';
import { useLive } from '../../shell/store';
import { Loaded } from '../../ui/Loaded';
import { Screen } from '../../ui/Screen';
import { loadSubject } from './loadSubject';
import { TrackEditor } from './TrackEditor';

export function TrackEditorScreen() {
  const cockpit = useCockpit();
  const params = useParams<'TrackEditor'>() ?? {};
  // A new track may be left open during its first run. Its path is read again when the car parks.
  const isMoving = useLive(({ feed }) => params.trackId === 'new' && feed.isMoving);
  const query = useQuery({
    queryKey: ['trackEditor', params, isMoving],
    placeholderData: keepPreviousData,
    queryFn: () => loadSubject(cockpit, params),
    gcTime: 0,
  });
  if (query.data) return <TrackEditor {...params} subject={query.data} />;
  return (
    <Screen title="Edit track">
      <Loaded query={query} what="the track">
        {() => null}
      </Loaded>
    </Screen>
  );
}
