import { clockOf } from '@rtd/core/base/clock';
import { requestForegroundPermissionsAsync } from 'expo-location';
import { Linking, PermissionsAndroid, Platform } from 'react-native';
import { BleManager } from 'react-native-ble-plx';
import BluetoothClassic from 'react-native-bluetooth-classic';
import TcpSocket from 'react-native-tcp-socket';
import UdpSockets from 'react-native-udp';
import type { ConnectionServices } from '../platform/ports/connection';
import { bleTransport } from './adapters/ble';
import { classicTransport } from './adapters/classic';
import { androidBluetoothPermission } from './adapters/permission';
import { wifiTransport } from './adapters/wifi';
import { joinedWifi } from './joinedWifi';

const settingsPage = (page: string) => () => Linking.sendIntent(`android.settings.${page}_SETTINGS`);

export function connectionServices(): ConnectionServices {
  const clock = clockOf(globalThis);
  const isAndroid = Platform.OS === 'android';
  const permissionFor = (link: 'ble' | 'classic') =>
    isAndroid ? androidBluetoothPermission(PermissionsAndroid, link, Number(Platform.Version)) : undefined;
  return {
    transports: {
      ble: bleTransport(
        (options) => new BleManager(options),
        clock,
        permissionFor('ble'),
        isAndroid ? 'android' : 'ios',
      ),
      // An iPhone has no serial profile, and the library's native half is left out of its build.
      classic: isAndroid ? classicTransport(BluetoothClassic, permissionFor('classic')) : undefined,
      wifi: wifiTransport(TcpSocket, UdpSockets, joinedWifi, clock),
    },
    askForLocation: async () => (await requestForegroundPermissionsAsync()).granted,
    systemSettings: {
      app: () => Linking.openSettings(),
      ...(isAndroid && {
        bluetooth: settingsPage('BLUETOOTH'),
        wifi: settingsPage('WIFI'),
        location: settingsPage('LOCATION_SOURCE'),
      }),
    },
  };
}
