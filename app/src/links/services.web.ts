import { clockOf } from '@rtd/core/base/clock';
import { requestForegroundPermissionsAsync } from 'expo-location';
import type { ConnectionServices } from '../platform/ports/connection';
import { webBluetoothTransport } from './adapters/webBluetooth';
import { webSerialTransport } from './adapters/webSerial';

export const connectionServices = (): ConnectionServices => ({
  transports: {
    ble: 'bluetooth' in navigator ? webBluetoothTransport(navigator.bluetooth, clockOf(globalThis)) : undefined,
    serial: 'serial' in navigator ? webSerialTransport(navigator.serial) : undefined,
  },
  askForLocation: async () => (await requestForegroundPermissionsAsync()).granted,
  systemSettings: {},
});
