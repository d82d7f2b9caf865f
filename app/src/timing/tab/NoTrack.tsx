import { BLANK_DRAFT, datedName, ownTrackOf } from '@rtd/core/tracks/draft';
import type { Track } from '@rtd/core/tracks/track';
import Flag from 'lucide-react-native/icons/flag';
import Satellite from 'lucide-react-native/icons/satellite';
import { useRouter } from '../../navigation/routes';
import { useCockpit } from '../../state/contexts';
import { useCarPlace } from '../../tracks/outline/useCarPlace';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';

export function NoTrack({ onChooseTrack, onSave }: { onChooseTrack(): void; onSave(track: Track): unknown }) {
  const { openScreen } = useRouter();
  const { clock } = useCockpit();
  const place = useCarPlace();
  const choose = <Button label="Choose a track" onPress={onChooseTrack} />;
  if (!place) {
    return (
      <EmptyState
        icon={Satellite}
        title="Waiting for a position"
        detail="The track is found by itself once there is a GPS fix, or the phone knows where it is."
      >
        {choose}
      </EmptyState>
    );
  }
  function save() {
    const name = datedName('circuit', clock.utcMs());
    return onSave(ownTrackOf({ ...BLANK_DRAFT, name, startFinish: place }));
  }
  return (
    <EmptyState
      icon={Flag}
      title="No listed track here"
      detail="Just drive: laps are timed once your path closes a loop. For autocross, make the course after your first run, and that run counts too."
    >
      <Button kind="filled" label="Save this position as start/finish" onPress={save} />
      <Button label="Make a course" onPress={() => openScreen('TrackEditor', { trackId: 'new', kind: 'course' })} />
      {choose}
    </EmptyState>
  );
}
