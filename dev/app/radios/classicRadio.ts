import type { ClassicRadio } from '@rtd/app/src/links/adapters/classic';
import { createListeners } from '@rtd/core/base/listeners';
import type { Link } from '@rtd/core/links/transport';
import { toByteArray } from 'base64-js';
import type { BluetoothDevice, BluetoothDeviceEvent, BluetoothDeviceReadEvent } from 'react-native-bluetooth-classic';
import type { Paddock } from './paddock';

/** Stands in for react-native-bluetooth-classic, with every device already paired but a RaceBox, which has only BLE. */
export function simulatedClassicRadio(paddock: Paddock): ClassicRadio {
  const links = new Map<string, Link>();
  const reads = createListeners<BluetoothDeviceReadEvent>();
  const drops = createListeners<BluetoothDeviceEvent>();
  function linkTo(address: string) {
    const link = links.get(address);
    if (!link) throw new Error(`Not connected to ${address}`);
    return link;
  }
  return {
    isBluetoothEnabled: async () => true,
    getBondedDevices: async () =>
      (await paddock.devices())
        .filter(({ id }) => id !== 'racebox')
        .map(({ id, name }) => ({ address: id, name }) as BluetoothDevice),
    async connectToDevice(address) {
      const device = { address } as BluetoothDevice;
      const event = { device } as unknown as BluetoothDeviceEvent;
      const onBytes = (bytes: Uint8Array) =>
        reads.emit({ ...event, data: Array.from(bytes, (byte) => String.fromCharCode(byte)).join('') });
      links.set(address, await paddock.open(address, onBytes, () => links.delete(address) && drops.emit(event)));
      return device;
    },
    isDeviceConnected: async (address) => links.has(address),
    async disconnectFromDevice(address) {
      await linkTo(address).close();
      return true;
    },
    async writeToDevice(address, base64) {
      await linkTo(address).write(toByteArray(String(base64)));
      return true;
    },
    onDeviceRead(address, listener) {
      // The library throws on a native thread, where no caller can catch it.
      if (!links.has(address)) void Promise.reject(new Error(`Cannot read from ${address}`));
      return { remove: reads.subscribe((read) => read.device.address === address && listener(read)) };
    },
    onDeviceDisconnected: (listener) => ({ remove: drops.subscribe(listener) }),
  };
}
