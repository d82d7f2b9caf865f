import { useQuery } from '@tanstack/react-query';
import { useCockpit } from '../../shell/contexts';
import { useParams } from '../../shell/routes';
import { Loaded } from '../../ui/Loaded';
import { Screen } from '../../ui/Screen';
import { loadSubject } from './loadSubject';
import { TrackEditor } from './TrackEditor';

export function TrackEditorScreen() {
  const cockpit = useCockpit();
  const params = useParams<'TrackEditor'>() ?? {};
  const query = useQuery({ queryKey: ['trackEditor', params], queryFn: () => loadSubject(cockpit, params), gcTime: 0 });
  if (query.data) return <TrackEditor {...params} {...query.data} />;
  return (
    <Screen title="Edit track">
      <Loaded query={query} what="the track">
        {() => null}
      </Loaded>
    </Screen>
  );
}
