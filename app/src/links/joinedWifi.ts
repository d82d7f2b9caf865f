import NetInfo, { type NetInfoWifiState } from '@react-native-community/netinfo';
import type { JoinedWifi } from '@rtd/core/links/address';

// Left to itself, the library would ask one of Google's servers whether an iPhone is online.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** expo-network tells only of Android's default network, and a Wi-Fi with no internet is often not that. */
export const joinedWifi: JoinedWifi = async () => ((await NetInfo.fetch('wifi')) as NetInfoWifiState).details;
