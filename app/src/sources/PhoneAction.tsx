import { useCockpit, useServices } from '../state/contexts';
import { useLive } from '../state/live';
import { Button } from '../ui/Button';

/** Whatever would get the phone's own GPS going, where a tap can. */
export function PhoneAction() {
  const [{ thisPhone }, { systemSettings }] = [useCockpit(), useServices()];
  const doing = useLive((state) => state.phoneGps.doing);
  const button = (label: string, onPress?: () => Promise<void>) =>
    onPress && <Button label={label} onPress={onPress} />;
  switch (doing) {
    case 'away':
      return button('Record here', thisPhone?.recordHere);
    case 'resting':
      return button('Wake it', thisPhone?.wake);
    case 'wouldNotStart':
      return button('Try again', thisPhone?.wake);
    case 'unasked':
      return button('Allow', thisPhone?.askForLocation);
    case 'refused':
    case 'approximate':
      return button('Open settings', systemSettings.app);
    case 'switchedOff':
      return button('Open settings', systemSettings.location);
    default:
      return null;
  }
}
