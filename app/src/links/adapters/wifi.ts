import type { Clock } from '@rtd/core/base/clock';
import { isOnNetworkOf, type JoinedWifi } from '@rtd/core/links/address';
import { sharedScan } from '@rtd/core/links/sharedScan';
import type { SearchingTransport } from '@rtd/core/links/transport';
import { memoize, noop } from 'es-toolkit';
import type UdpSockets from 'react-native-udp';
import { tcpPipe, type TcpSockets } from './tcpPipe';

export type Datagrams = Pick<typeof UdpSockets, 'createSocket'>;

/** The socket's types take `on` from Node's, which the app does not load. */
interface DatagramEvents {
  on(event: 'message', listener: (bytes: Uint8Array, sender: { address: string }) => void): void;
  on(event: 'error', listener: (error: Error) => void): void;
}

const CHECK_NETWORK_EVERY_MS = 2000;

const isWithoutWifi = (error: unknown) =>
  error instanceof Error && error.message.includes('Interface wifi unreachable');

/** A device's own network has no internet, so Android would send an unbound socket over mobile data. */
export function wifiTransport(
  sockets: TcpSockets,
  datagrams: Datagrams,
  joinedWifi: JoinedWifi,
  clock: Clock,
): SearchingTransport {
  const [bound, unbound] = [tcpPipe(sockets, { interface: 'wifi' }), tcpPipe(sockets)];
  const scanOf = memoize((port: number) =>
    sharedScan<{ bytes: Uint8Array; sender: string }>(({ onHeard, onFailure }) => {
      const socket = datagrams.createSocket({ type: 'udp4', reusePort: true });
      const events = socket as unknown as DatagramEvents;
      events.on('error', onFailure);
      events.on('message', (bytes, { address }) => onHeard({ bytes, sender: address }));
      socket.bind(port);
      return () => socket.close();
    }),
  );
  return {
    // A phone that is itself the hotspot has joined no Wi-Fi to bind to.
    open: (...link) =>
      bound.open(...link).catch((error) => (isWithoutWifi(error) ? unbound.open(...link) : Promise.reject(error))),
    async scan(onSighting, signal, { wifi }) {
      if (!wifi) return;
      const { usualAddress, usualName, beacon } = wifi;
      let isHeard = false;
      // An iPhone hears no broadcast without Apple's leave, and many Android phones filter them out.
      async function offerUsualAddress() {
        const isThere = usualName && (await isOnNetworkOf(usualAddress.host, joinedWifi).catch(noop));
        if (isThere && !isHeard && !signal.aborted) {
          onSighting({ address: usualAddress.host, name: usualName, isWanted: true, isGuess: true });
        }
        return isThere;
      }
      const isOffered = await offerUsualAddress();
      if (!beacon) return;
      const stopOffering = clock.every(CHECK_NETWORK_EVERY_MS, offerUsualAddress);
      await scanOf(beacon.port)(({ bytes, sender }) => {
        const device = beacon.read(bytes, sender);
        isHeard ||= device?.address === usualAddress.host;
        if (device) onSighting({ ...device, isWanted: true });
      }, signal)
        .catch((error) => isOffered || Promise.reject(error))
        .finally(stopOffering);
    },
  };
}
