import { parseAddress } from '@rtd/core/links/address';
import { CONNECT_WITHIN_MS, openLink } from '@rtd/core/links/openLink';
import type { Transport } from '@rtd/core/links/transport';
import type TcpSocket from 'react-native-tcp-socket';

export type TcpSockets = Pick<typeof TcpSocket, 'createConnection'>;

/** Addresses are `HOST:PORT`. Unless bound to Wi-Fi, it goes the way the phone reaches the internet. */
export function tcpPipe(sockets: TcpSockets, binding?: { interface: 'wifi' }): Transport {
  return {
    open: (address, listener, signal, wanted) =>
      openLink(
        listener,
        signal,
        ({ onBytes, onLost, defer }) =>
          new Promise((resolve) => {
            const options = {
              ...parseAddress(address, wanted?.wifi?.usualAddress),
              ...binding,
              connectTimeout: CONNECT_WITHIN_MS,
            };
            const socket = sockets.createConnection(options, () => resolve({ write }));
            const write = (bytes: Uint8Array) =>
              new Promise<void>((written, failed) => {
                socket.write(bytes, undefined, (error) => (error ? failed(error) : written()));
              });
            socket.on('data', (data) => onBytes(data as Uint8Array));
            socket.on('error', onLost);
            // A write after the far end has finished would throw in Android's native code.
            socket.on('end', () => onLost());
            socket.on('close', () => onLost());
            defer(() => socket.destroy());
          }),
      ),
  };
}
