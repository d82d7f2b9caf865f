import { learnedAt, learnedLanes } from '@rtd/core/race/tracker/pitLane';
import { useRouter } from '../../navigation/routes';
import { useCockpit } from '../../state/contexts';
import { useLive } from '../../state/live';
import { documentsOf, useStored } from '../../state/stored';
import { Button } from '../../ui/Button';
import { Panel } from '../../ui/Panel';
import { Row } from '../../ui/stacks';
import { Text } from '../../ui/Text';

export function PitLanePanel() {
  const { openScreen } = useRouter();
  const lanes = useCockpit().documents.of(learnedLanes);
  const track = useLive(({ timing }) => timing.track);
  const { data = [] } = useStored(documentsOf(learnedLanes));
  if (!track || track.finish) return null;
  const learned = learnedAt(track, data);
  const unmapped = learned
    ? 'Its pit lane was learned from a stop.'
    : 'Its pit lane will be learned at the first stop.';
  return (
    <Panel title={track.name}>
      <Text>
        {track.pitEntry && track.pitExit ? 'Its pit entry and exit are on the map.' : unmapped} For a timed stop, put
        the pit lines where the officials have theirs.
      </Text>
      <Row wrap>
        <Button label="Place the pit lines" onPress={() => openScreen('TrackEditor', {})} />
        {learned && <Button label="Forget the learned lane" onPress={() => lanes.remove(learned.trackId)} />}
      </Row>
    </Panel>
  );
}
