import type { StreamingPorts } from '@rtd/core/cockpit/streaming';
import { webSocketPipe } from './webSocketPipe';

/** Development never reaches the real Podium. */
export const podiumStandIn = (): Pick<StreamingPorts, 'openPodium'> => ({
  openPodium: (listener, signal) => webSocketPipe.open('/dev/podium', listener, signal),
});
