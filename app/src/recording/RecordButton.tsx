import Circle from 'lucide-react-native/icons/circle-dot';
import Square from 'lucide-react-native/icons/square';
import { useState } from 'react';
import { useCockpit } from '../state/contexts';
import { useLive } from '../state/live';
import { Button } from '../ui/Button';
import { Confirm } from '../ui/Confirm';

/** Starts or ends a session by hand. Absent while there is nothing to record. */
export function RecordButton() {
  const { recorder } = useCockpit();
  const isRecording = useLive((state) => state.recorder.session !== null);
  const isFresh = useLive((state) => state.feed.isFresh);
  const isMoving = useLive((state) => state.feed.isMoving);
  const [isAsking, setAsking] = useState(false);
  if (!isRecording) return isFresh && <Button label="Record" icon={Circle} onPress={recorder.begin} />;
  return (
    <>
      <Button label="End session" icon={Square} onPress={() => (isMoving ? setAsking(true) : recorder.end())} />
      {isAsking && (
        <Confirm
          title="The car is still moving"
          detail="If you end the session now, nothing is recorded until the car has stopped and moved off again, or you tap Record."
          action="End it"
          danger
          onConfirm={() => recorder.end()}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
