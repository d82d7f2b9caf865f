import { Notice } from '../ui/Notice';

export function PositionNotice() {
  return (
    <Notice
      title="Position is held back"
      detail="The car is not at a track, so only its other channels are sent. At an unlisted track, position follows the first lap at speed, or you can create the track in the Track tab."
    />
  );
}
