import { PROTOCOLS } from '@rtd/core/devices/devices';
import { isOnNetworkOf, networkOf, type JoinedWifi } from '@rtd/core/links/address';
import { USUAL_ADDRESS } from '@rtd/core/logger/address';
import type { ServerPorts } from '@rtd/core/ourServer/address';
import { noop, once } from 'es-toolkit';
import type * as Network from 'expo-network';

export interface MobileData {
  /** Keeps mobile data up beside Wi-Fi. */
  hold(isHeld: boolean): void;
  /** While it is held and there is a signal, every new socket that is not bound to Wi-Fi goes over it. */
  prefer(isPreferred: boolean): void;
}

interface Libraries {
  network: Pick<typeof Network, 'addNetworkStateListener' | 'getNetworkStateAsync'>;
  joinedWifi: JoinedWifi;
  mobileData: MobileData;
}

interface Callers extends Pick<ServerPorts, 'fetch'> {
  openSocket(url: string): WebSocket;
}

/** Of a logger, a receiver and a dongle, each on a network of its own. */
const DEVICE_HOSTS = [
  USUAL_ADDRESS,
  ...Object.values(PROTOCOLS).flatMap(({ wanted }) => wanted.wifi?.usualAddress.host ?? []),
];

function isOnDevicesNetwork(url: string) {
  const [, host = ''] = /^\w+:\/\/([\d.]+)(?:[:/]|$)/.exec(url) ?? [];
  return DEVICE_HOSTS.map(networkOf).includes(networkOf(host));
}

/**
 * Told to stay on a device's Wi-Fi, Android makes it the default network, though it leads nowhere. The callers that
 * this gives back still reach a server on that Wi-Fi.
 */
export function keepInternetReachable({ network, joinedWifi, mobileData }: Libraries, callers: Callers): Callers {
  let localDials = 0;
  const steer = () => mobileData.prefer(localDials === 0);

  async function route() {
    const { type, isInternetReachable } = await network.getNetworkStateAsync();
    const isDevices = (await Promise.all(DEVICE_HOSTS.map((host) => isOnNetworkOf(host, joinedWifi)))).includes(true);
    mobileData.hold(isDevices && type === 'WIFI' && !isInternetReachable);
    steer();
  }
  const reroute = () => void route().catch(noop);
  network.addNetworkStateListener(reroute);
  reroute();

  /** A socket stays on the network that it was made on, so mobile data need stand aside only for the dialling. */
  function startDialling(url: string) {
    if (!isOnDevicesNetwork(url)) return noop;
    localDials++;
    steer();
    return once(() => {
      localDials--;
      steer();
    });
  }

  return {
    fetch(url, init) {
      const onDialled = startDialling(url);
      return callers.fetch(url, init).finally(onDialled);
    },
    openSocket(url) {
      const onDialled = startDialling(url);
      const socket = callers.openSocket(url);
      socket.addEventListener('open', onDialled);
      socket.addEventListener('close', onDialled);
      return socket;
    },
  };
}
