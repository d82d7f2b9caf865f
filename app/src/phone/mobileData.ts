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

function isOnLoggersNetwork(url: string) {
  const [, host = ''] = /^\w+:\/\/([\d.]+)(?:[:/]|$)/.exec(url) ?? [];
  return networkOf(host) === networkOf(USUAL_ADDRESS);
}

/**
 * Told to stay on the logger's Wi-Fi, Android makes it the default network, though it leads nowhere. The callers that
 * this gives back still reach a server on that Wi-Fi.
 */
export function keepInternetReachable({ network, joinedWifi, mobileData }: Libraries, callers: Callers): Callers {
  let localDials = 0;
  const steer = () => mobileData.prefer(localDials === 0);

  async function route() {
    const { type, isInternetReachable } = await network.getNetworkStateAsync();
    const isLoggers = await isOnNetworkOf(USUAL_ADDRESS, joinedWifi);
    mobileData.hold(isLoggers && type === 'WIFI' && !isInternetReachable);
    steer();
  }
  const reroute = () => void route().catch(noop);
  network.addNetworkStateListener(reroute);
  reroute();

  /** A socket stays on the network that it was made on, so mobile data need stand aside only for the dialling. */
  function startDialling(url: string) {
    if (!isOnLoggersNetwork(url)) return noop;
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
