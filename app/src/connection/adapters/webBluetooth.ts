/// <reference types="web-bluetooth" />
import type { Clock } from '@rtd/core/base/clock';
import { CONNECT_WITHIN_MS, openLink } from '@rtd/core/links/openLink';
import { LinkError } from '@rtd/core/links/problems';
import { hasLoggerName, type GattCharacteristic, type SearchingTransport } from '@rtd/core/links/transport';
import { findLoggerPipe, NORDIC_UART, SMALLEST_MTU, type GattDevice } from '@rtd/core/logger/gatt';
import { nullIfDismissed } from './chooser';

/** A browser shows only the services that are asked for by name. These are the serial ones of common BLE modules. */
const SERIAL_SERVICES = [
  NORDIC_UART,
  0xffe0,
  0xfff0,
  0xabf0,
  '49535343-fe7d-4ae5-8fa9-9fafd205e455',
  '2456e1b9-26e2-8f83-e744-f34f01e9d701',
];

const describe = ({ service, uuid, properties }: BluetoothRemoteGATTCharacteristic): GattCharacteristic => ({
  service: service.uuid,
  uuid,
  notifies: properties.notify || properties.indicate,
  writes: properties.write ? 'withResponse' : properties.writeWithoutResponse ? 'withoutResponse' : null,
});

async function explore(server: BluetoothRemoteGATTServer): Promise<GattDevice> {
  // Finding none is an error to a browser.
  const services = await server.getPrimaryServices().catch(() => []);
  const found = await Promise.all(services.map((service) => service.getCharacteristics()));
  const remotes = new Map(found.flat().map((remote) => [describe(remote), remote]));
  return {
    // A browser keeps the real one to itself.
    mtu: SMALLEST_MTU,
    characteristics: [...remotes.keys()],
    async listen(to, onBytes) {
      const remote = await remotes.get(to)!.startNotifications();
      const onChange = () =>
        onBytes(new Uint8Array(remote.value!.buffer, remote.value!.byteOffset, remote.value!.byteLength));
      remote.addEventListener('characteristicvaluechanged', onChange);
      return () => remote.removeEventListener('characteristicvaluechanged', onChange);
    },
    write: (to, piece) =>
      to.writes === 'withResponse'
        ? remotes.get(to)!.writeValueWithResponse(piece.slice())
        : remotes.get(to)!.writeValueWithoutResponse(piece.slice()),
  };
}

const sightingOf = ({ id, name }: BluetoothDevice) => ({
  address: id,
  name: name ?? 'Unnamed device',
  isLogger: hasLoggerName(name ?? ''),
});

export function webBluetoothTransport(bluetooth: Pick<Bluetooth, 'requestDevice'>, clock: Clock): SearchingTransport {
  // A page may reach only the devices that were chosen since it loaded.
  const chosen = new Map<string, BluetoothDevice>();
  return {
    scan: async (onSighting) => chosen.forEach((device) => onSighting(sightingOf(device))),
    async choose() {
      const device = await bluetooth
        .requestDevice({ acceptAllDevices: true, optionalServices: SERIAL_SERVICES })
        .catch(nullIfDismissed);
      if (device) chosen.set(device.id, device);
      return device && sightingOf(device);
    },
    open: (id, listener, signal, route) =>
      openLink(listener, signal, async (wiring) => {
        const server = chosen.get(id)?.gatt;
        if (!server) throw new LinkError('notChosen');
        const onLost = () => wiring.onLost();
        wiring.defer(() => server.disconnect());
        await server.connect().finally(clock.after(CONNECT_WITHIN_MS, onLost));
        server.device.addEventListener('gattserverdisconnected', onLost);
        wiring.defer(() => server.device.removeEventListener('gattserverdisconnected', onLost));
        return findLoggerPipe(await explore(server), clock, wiring, route);
      }),
  };
}
