/// <reference types="w3c-web-serial" />
import { openLink } from '@rtd/core/links/openLink';
import { LinkError } from '@rtd/core/links/problems';
import type { SearchingTransport, Sighting } from '@rtd/core/links/transport';
import type { Wanted } from '@rtd/core/links/wanted';
import { groupBy, omit, partition } from 'es-toolkit';
import { nullIfDismissed } from './chooser';

const SERIAL_PROFILE = { bluetoothServiceClassId: '00001101-0000-1000-8000-00805f9b34fb' };
const BUFFER_BYTES = 1 << 16;

/** A browser gives a port no name or number, so its place among those of its maker has to do. */
function sightingsOf(ports: SerialPort[], wanted: Wanted): (Sighting & { port: SerialPort })[] {
  const usb = wanted.serial?.usb;
  const [wired, paired] = partition(ports, (port) => port.getInfo().usbVendorId !== undefined);
  const likely = wired.filter((port) => !usb || port.getInfo().usbVendorId === usb.usbVendorId);
  const numbered = (kind: string, name: string, isWanted: boolean) => (port: SerialPort, index: number) => ({
    port,
    address: `${kind} port ${index + 1}`,
    name,
    isWanted,
  });
  return [
    ...Object.entries(groupBy(likely, (port) => port.getInfo().usbVendorId!.toString(16))).flatMap(([maker, own]) =>
      own.map(usb ? numbered('USB', usb.name, true) : numbered(`USB ${maker}`, 'USB device', false)),
    ),
    ...paired.map(numbered('Bluetooth', 'Paired device', false)),
  ];
}

/** USB, and on a computer also a paired classic Bluetooth module. */
export function webSerialTransport(serial: Pick<Serial, 'getPorts' | 'requestPort'>): SearchingTransport {
  const allowed = async (wanted: Wanted) => sightingsOf(await serial.getPorts(), wanted);
  return {
    scan: async (onSighting, _signal, wanted) =>
      (await allowed(wanted)).forEach(({ port: _, ...sighting }) => onSighting(sighting)),
    async choose(wanted) {
      const usb = wanted.serial?.usb;
      const filters = usb && [omit(usb, ['name']), SERIAL_PROFILE];
      const chosen = await serial.requestPort({ filters }).catch(nullIfDismissed);
      return (await allowed(wanted)).find(({ port }) => port === chosen) ?? null;
    },
    open: (address, listener, signal, wanted = {}) =>
      openLink(listener, signal, async ({ onBytes, onLost, defer }) => {
        const port = (await allowed(wanted)).find((sighting) => sighting.address === address)?.port;
        if (!port || !wanted.serial) throw new LinkError('unreachable');
        await port.open({ baudRate: wanted.serial.baudRate, bufferSize: BUFFER_BYTES });
        defer(() => port.close());
        const [reader, writer] = [port.readable!.getReader(), port.writable!.getWriter()];
        // A port stays open while either stream is locked.
        defer(() => [reader, writer].forEach((stream) => stream.releaseLock()));
        async function pump() {
          for (let read; !(read = await reader.read()).done;) onBytes(read.value);
        }
        pump().then(onLost, onLost);
        return { write: (bytes) => writer.write(bytes) };
      }),
  };
}
