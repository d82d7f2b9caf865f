import type { CockpitPorts } from '@rtd/core/cockpit/cockpit';
import { webSocketPipe } from './webSocketPipe';

/** Development never reaches the real Podium. */
export const podiumStandIn = (): Pick<CockpitPorts, 'openPodium'> => ({
  openPodium: (listener, signal) => webSocketPipe.open('/dev/podium', listener, signal),
});
