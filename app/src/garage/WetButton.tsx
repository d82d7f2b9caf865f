import { todaysConditions } from '@rtd/core/sessions/conditions';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import { useState } from 'react';
import { useCockpit } from '../state/contexts';
import { useLive } from '../state/live';
import { sessionWithId, useStored } from '../state/stored';
import { useToasts } from '../state/toasts';
import { Button, IconButton } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

/** Says that the track is wet, or dry again. */
export function WetButton() {
  const [cockpit, { toast }] = [useCockpit(), useToasts()];
  const sessionId = useLive(({ recorder }) => recorder.session?.id ?? '');
  const hasLaps = useLive(({ timing }) => timing.sessionId === sessionId && timing.laps.length > 0);
  const [isAsking, setAsking] = useState(false);
  const today = useLive(() => todaysConditions(cockpit));
  const now = useStored(sessionWithId(sessionId)).data?.conditions ?? today;
  const next = now === 'wet' ? 'dry' : 'wet';

  async function change(reach?: 'fromNow') {
    setAsking(false);
    await cockpit.carChoice.setConditions(next, reach);
    toast(`Laps now count as ${next}, and are measured against ${next} ones.`);
  }

  return (
    <>
      <IconButton
        role="switch"
        aria-checked={now === 'wet'}
        label="Wet track"
        icon={CloudRain}
        tone={now === 'wet' ? 'accent' : 'muted'}
        onPress={() => (hasLaps ? setAsking(true) : change())}
      />
      {isAsking && (
        <Sheet
          title={`Since when is it ${next}?`}
          onClose={() => setAsking(false)}
          footer={
            <>
              <Button label="The whole session" onPress={() => change()} />
              <Button kind="filled" label="From now on" onPress={() => change('fromNow')} />
            </>
          }
        >
          <Text>{`A session is either dry or wet. “From now on” ends this one as ${now}, and the next begins as you drive.`}</Text>
        </Sheet>
      )}
    </>
  );
}
