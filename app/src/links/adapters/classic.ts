import { openLink } from '@rtd/core/links/openLink';
import { LinkError } from '@rtd/core/links/problems';
import { sightingByName, type SearchingTransport } from '@rtd/core/links/transport';
import { fromByteArray } from 'base64-js';
import type BluetoothClassic from 'react-native-bluetooth-classic';
import { requirePermission, type LinkPermission } from './permission';

export type ClassicRadio = Pick<
  typeof BluetoothClassic,
  | 'isBluetoothEnabled'
  | 'getBondedDevices'
  | 'connectToDevice'
  | 'isDeviceConnected'
  | 'disconnectFromDevice'
  | 'onDeviceRead'
  | 'onDeviceDisconnected'
  | 'writeToDevice'
>;

// One character for each byte, as it comes. The library's binary mode overflows if 1 KB arrives before we listen.
const RAW_BYTES = { delimiter: '', charset: 'ISO-8859-1' };

/** The serial profile, to a module that was paired in Android's settings. */
export function classicTransport(radio: ClassicRadio, permission?: LinkPermission): SearchingTransport {
  // The library lets Android's SecurityException end the app, so the permission is checked first.
  async function requireRadio() {
    await requirePermission(permission);
    if (!(await radio.isBluetoothEnabled())) throw new LinkError('off');
  }

  return {
    askPermission: permission?.ask,
    async scan(onSighting, _signal, wanted) {
      await requireRadio();
      for (const { address, name } of await radio.getBondedDevices()) {
        onSighting(sightingByName(address, name, wanted));
      }
    },
    open: (address, listener, signal) =>
      openLink(listener, signal, async ({ onBytes, onLost, defer }) => {
        await requireRadio();
        await radio.connectToDevice(address, RAW_BYTES);
        defer(() => radio.disconnectFromDevice(address));
        // Listening to a link that has just dropped would end the app. Our patch covers the instant after this check.
        if (!(await radio.isDeviceConnected(address))) throw new LinkError('lost');
        const watches = [
          radio.onDeviceRead(address, ({ data }) => onBytes(Uint8Array.from(data, (byte) => byte.charCodeAt(0)))),
          // In the background the library reports no drop, and only the silence shows it.
          radio.onDeviceDisconnected(({ device }) => device.address === address && onLost()),
        ];
        defer(() => watches.forEach((watch) => watch.remove()));
        return { write: async (bytes) => void (await radio.writeToDevice(address, fromByteArray(bytes), 'base64')) };
      }),
  };
}
