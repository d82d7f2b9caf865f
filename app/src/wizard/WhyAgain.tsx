import { describeRescue } from '../recording/storageWording';
import { useLive } from '../state/live';
import { Notice } from '../ui/Notice';

/** The wizard is back whenever this device's settings cannot be read. That must not look as if all were gone. */
export function WhyAgain() {
  const storage = useLive((state) => state.storage);
  const rescue = useLive((state) => state.rescue);
  if (storage.phase === 'absent') {
    const detail = `${storage.reason} Nothing was deleted. Pick what is in the car to use the dash meanwhile.`;
    return <Notice tone="bad" title="Running without storage" detail={detail} />;
  }
  return rescue && <Notice tone="warn" {...describeRescue(rescue)} />;
}
