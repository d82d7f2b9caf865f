import { LOGGER_PORT, sightingInBeacon } from '@rtd/core/links/address';
import { sharedScan } from '@rtd/core/links/sharedScan';
import type { SearchingTransport } from '@rtd/core/links/transport';
import type UdpSockets from 'react-native-udp';
import { tcpPipe, type TcpSockets } from './tcpPipe';

export type Datagrams = Pick<typeof UdpSockets, 'createSocket'>;

/** The socket's types take `on` from Node's, which the app does not load. */
interface DatagramEvents {
  on(event: 'message', listener: (bytes: Uint8Array, sender: { address: string }) => void): void;
  on(event: 'error', listener: (error: Error) => void): void;
}

const isWithoutWifi = (error: unknown) =>
  error instanceof Error && error.message.includes('Interface wifi unreachable');

/** The logger's network has no internet, so Android would send an unbound socket over mobile data. */
export function wifiTransport(sockets: TcpSockets, datagrams: Datagrams): SearchingTransport {
  const [bound, unbound] = [tcpPipe(sockets, { interface: 'wifi' }), tcpPipe(sockets)];
  return {
    // A phone that is itself the hotspot has joined no Wi-Fi to bind to.
    open: (...link) =>
      bound.open(...link).catch((error) => (isWithoutWifi(error) ? unbound.open(...link) : Promise.reject(error))),
    scan: sharedScan(({ onSighting, onFailure }) => {
      const socket = datagrams.createSocket({ type: 'udp4', reusePort: true });
      const events = socket as unknown as DatagramEvents;
      events.on('error', onFailure);
      events.on('message', (bytes, sender) => {
        const sighting = sightingInBeacon(bytes, sender.address);
        if (sighting) onSighting(sighting);
      });
      socket.bind(LOGGER_PORT);
      return () => socket.close();
    }),
  };
}
