import { screensPreference } from '@rtd/core/dash/screens';
import { setInCar } from '@rtd/core/sources/kinds';
import Flag from 'lucide-react-native/icons/flag';
import MapPin from 'lucide-react-native/icons/map-pin';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useCockpit, useServices } from '../state/contexts';
import { useToasts } from '../state/toasts';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { Panel } from '../ui/Panel';
import { WizardStep, type StepProps } from './WizardStep';

export function PhoneStep({ onNext, ...page }: StepProps) {
  const { dash, preferences } = useCockpit();
  const { askForLocation } = useServices();
  const { toastFailure } = useToasts();

  // The source itself says what to change if the answer is no.
  async function start() {
    await askForLocation().catch(toastFailure);
    await Promise.all([
      setInCar(preferences, 'phone', true),
      preferences.get(screensPreference).length === 0 && dash.add(dash.readyMade('timer')),
      onNext(),
    ]);
  }

  return (
    <WizardStep
      {...page}
      isLast
      title="Ready to drive"
      detail="Your sessions stay on this device unless you choose to share them."
      actions={<Button fill kind="filled" label="Start the lap timer" onPress={start} />}
    >
      <Panel gap={0}>
        <ListRow icon={MapPin} title="Allow precise location" detail="You are asked next. Laps are timed from it." />
        <ListRow icon={Smartphone} title="Mount the phone firmly" detail="Give it a clear view of the sky." />
        <ListRow
          icon={Flag}
          title="It records only at a track"
          detail="Anywhere else it waits until you ask, so the drive home is left out."
        />
      </Panel>
    </WizardStep>
  );
}
