/// <reference types="w3c-web-serial" />
import { openLink } from '@rtd/core/links/openLink';
import { LinkError } from '@rtd/core/links/problems';
import type { SearchingTransport, Sighting } from '@rtd/core/links/transport';
import { nullIfDismissed } from './chooser';

const LOGGER_USB = { usbVendorId: 0x16d0, usbProductId: 0x07f1 };
const SERIAL_PROFILE = { bluetoothServiceClassId: '00001101-0000-1000-8000-00805f9b34fb' };
const OPTIONS = { baudRate: 115_200, bufferSize: 1 << 16 };

/** A browser gives a port no name or number, so its place among those of its kind has to do. */
function sightingsOf(ports: SerialPort[]): (Sighting & { port: SerialPort })[] {
  const isUsb = (port: SerialPort) => port.getInfo().usbVendorId === LOGGER_USB.usbVendorId;
  return ports.map((port) => {
    const number = ports.filter((other) => isUsb(other) === isUsb(port)).indexOf(port) + 1;
    const address = `${isUsb(port) ? 'USB' : 'Bluetooth'} port ${number}`;
    return { port, address, name: isUsb(port) ? 'RaceCapture' : 'Paired device', isLogger: isUsb(port) };
  });
}

/** USB, and on a computer also a paired classic Bluetooth module. */
export function webSerialTransport(serial: Pick<Serial, 'getPorts' | 'requestPort'>): SearchingTransport {
  const allowed = async () => sightingsOf(await serial.getPorts());
  return {
    scan: async (onSighting) => (await allowed()).forEach(({ port: _, ...sighting }) => onSighting(sighting)),
    async choose() {
      const chosen = await serial.requestPort({ filters: [LOGGER_USB, SERIAL_PROFILE] }).catch(nullIfDismissed);
      return (await allowed()).find(({ port }) => port === chosen) ?? null;
    },
    open: (address, listener, signal) =>
      openLink(listener, signal, async ({ onBytes, onLost, defer }) => {
        const port = (await allowed()).find((sighting) => sighting.address === address)?.port;
        if (!port) throw new LinkError('unreachable');
        await port.open(OPTIONS);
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
