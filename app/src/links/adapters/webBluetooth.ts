/// <reference types="web-bluetooth" />
import type { Clock } from '@rtd/core/base/clock';
import { findPipe, SMALLEST_MTU, type GattDevice } from '@rtd/core/links/gatt';
import { CONNECT_WITHIN_MS, openLink } from '@rtd/core/links/openLink';
import { LinkError } from '@rtd/core/links/problems';
import { sightingByName, type GattCharacteristic, type SearchingTransport } from '@rtd/core/links/transport';
import type { Wanted } from '@rtd/core/links/wanted';
import { nullIfDismissed } from './chooser';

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

const sightingOf = ({ id, name }: BluetoothDevice, wanted: Wanted) =>
  sightingByName(id, name ?? 'Unnamed device', wanted);

export function webBluetoothTransport(bluetooth: Pick<Bluetooth, 'requestDevice'>, clock: Clock): SearchingTransport {
  // A page may reach only the devices that were chosen since it loaded.
  const chosen = new Map<string, BluetoothDevice>();
  return {
    scan: async (onSighting, _signal, wanted) => chosen.forEach((device) => onSighting(sightingOf(device, wanted))),
    async choose(wanted) {
      // A browser shows only the services that are asked for by name.
      const optionalServices = [...(wanted.ble?.services ?? [])];
      const device = await bluetooth.requestDevice({ acceptAllDevices: true, optionalServices }).catch(nullIfDismissed);
      if (device) chosen.set(device.id, device);
      return device && sightingOf(device, wanted);
    },
    open: (id, listener, signal, { ble: wanted } = {}, lastRoute) =>
      openLink(listener, signal, async (wiring) => {
        if (!wanted) throw new LinkError('unreachable');
        const server = chosen.get(id)?.gatt;
        if (!server) throw new LinkError('notChosen');
        const onLost = () => wiring.onLost();
        wiring.defer(() => server.disconnect());
        await server.connect().finally(clock.after(CONNECT_WITHIN_MS, onLost));
        server.device.addEventListener('gattserverdisconnected', onLost);
        wiring.defer(() => server.device.removeEventListener('gattserverdisconnected', onLost));
        return findPipe(await explore(server), { clock, wiring, wanted, lastRoute });
      }),
  };
}
