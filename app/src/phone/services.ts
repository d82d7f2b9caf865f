import type { CockpitPorts } from '@rtd/core/cockpit/cockpit';
import { requireOptionalNativeModule } from 'expo';
import * as battery from 'expo-battery';
import * as location from 'expo-location';
import * as network from 'expo-network';
import { Accelerometer, Gyroscope } from 'expo-sensors';
import * as tasks from 'expo-task-manager';
import { AppState, Platform } from 'react-native';
import TcpSocket from 'react-native-tcp-socket';
import { tcpPipe } from '../links/adapters/tcpPipe';
import { joinedWifi } from '../links/joinedWifi';
import { deviceServices, type Heat } from './deviceServices';
import { keepInternetReachable, type MobileData } from './mobileData';
import { phoneLocator } from './phoneLocator';
import { phoneSensors } from './phoneSensors';

const PODIUM_ADDRESS = 'telemetry.podium.live:8080';

export function phoneServices(): ReturnType<typeof deviceServices> &
  Pick<CockpitPorts, 'locate' | 'phoneSensors' | 'openPodium'> {
  // Only Android has it.
  const mobileData = requireOptionalNativeModule<MobileData>('MobileData');
  const callers = { fetch, openSocket: (url: string) => new WebSocket(url) };
  return {
    ...deviceServices({ battery, network, heat: requireOptionalNativeModule<Heat>('PhoneHeat') }),
    ...(mobileData && keepInternetReachable({ network, joinedWifi, mobileData }, callers)),
    locate: phoneLocator(location),
    phoneSensors: phoneSensors({
      system: Platform.OS === 'ios' ? 'ios' : 'android',
      ...{ app: AppState, location, tasks, accelerometer: Accelerometer, gyroscope: Gyroscope },
    }),
    // Not bound to Wi-Fi, which may be the logger's and lead nowhere.
    openPodium: (listener, signal) => tcpPipe(TcpSocket).open(PODIUM_ADDRESS, listener, signal),
  };
}
