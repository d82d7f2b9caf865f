import { BLANK_DRAFT, ownTrackOf } from '@rtd/core/tracks/draft';
import type { Track } from '@rtd/core/tracks/track';
import Flag from 'lucide-react-native/icons/flag';
import Satellite from 'lucide-react-native/icons/satellite';
import { DateTime } from 'luxon';
import { useCockpit } from '../../shell/contexts';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { useCarPlace } from '../useCarPlace';

export function NoTrack({ onChooseTrack, onSave }: { onChooseTrack(): void; onSave(track: Track): unknown }) {
  const { clock } = useCockpit();
  const place = useCarPlace();
  const choose = <Button label="Choose a track" onPress={onChooseTrack} />;
  if (!place) {
    return (
      <EmptyState
        icon={Satellite}
        title="Waiting for a position"
        detail="The track is found by itself once the logger has a GPS fix, or the phone knows where it is."
      >
        {choose}
      </EmptyState>
    );
  }
  function save() {
    const name = `My track, ${DateTime.fromMillis(clock.utcMs()).toFormat('d LLL')}`;
    return onSave(ownTrackOf({ ...BLANK_DRAFT, name, startFinish: place }));
  }
  return (
    <EmptyState
      icon={Flag}
      title="No listed track here"
      detail="The session is still recorded, and laps are timed as soon as your path closes a loop."
    >
      <Button kind="filled" label="Save this position as start/finish" onPress={save} />
      {choose}
    </EmptyState>
  );
}
