import { isOnNetworkOf, type JoinedWifi } from '@rtd/core/links/address';
import { USUAL_ADDRESS } from '@rtd/core/logger/address';
import { noop } from 'es-toolkit';
import type * as Network from 'expo-network';

export interface MobileData {
  /** While true and there is a signal, every socket that is not bound to Wi-Fi goes over mobile data. */
  prefer(isPreferred: boolean): void;
}

interface Libraries {
  network: Pick<typeof Network, 'addNetworkStateListener' | 'getNetworkStateAsync'>;
  joinedWifi: JoinedWifi;
  mobileData: MobileData;
}

/** Told to stay on the logger's Wi-Fi, Android makes it the default network, though it leads nowhere. */
export function keepInternetReachable({ network, joinedWifi, mobileData }: Libraries) {
  async function route() {
    const { type, isInternetReachable } = await network.getNetworkStateAsync();
    const isLoggers = await isOnNetworkOf(USUAL_ADDRESS, joinedWifi);
    mobileData.prefer(isLoggers && type === 'WIFI' && !isInternetReachable);
  }
  const reroute = () => void route().catch(noop);
  network.addNetworkStateListener(reroute);
  reroute();
}
