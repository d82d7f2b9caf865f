import { parseAddress } from '@rtd/core/links/address';
import { CONNECT_WITHIN_MS, openLink } from '@rtd/core/links/openLink';
import { LinkError } from '@rtd/core/links/problems';
import type { Transport } from '@rtd/core/links/transport';
import { once } from 'node:events';
import { connect } from 'node:net';
import { promisify } from 'node:util';

/** TCP to `HOST:PORT`, from Node. */
export const tcpTransport: Transport = {
  open: (address, listener, signal, wanted) =>
    openLink(listener, signal, async ({ onBytes, onLost, defer }) => {
      const fail = (cause: string) => onLost(new LinkError('unreachable', `Cannot reach ${address}: ${cause}.`));
      const socket = connect({
        ...parseAddress(address, wanted?.wifi?.usualAddress),
        noDelay: true,
        timeout: CONNECT_WITHIN_MS,
      });
      defer(() => socket.destroy());
      socket.on('data', onBytes);
      socket.on('timeout', () => fail('it did not answer'));
      socket.on('error', ({ code, message }: NodeJS.ErrnoException) =>
        fail(code === 'ECONNREFUSED' ? 'the connection was refused' : message),
      );
      socket.on('close', () => onLost());
      await once(socket, 'connect');
      socket.setTimeout(0);
      return { write: promisify<Uint8Array, void>(socket.write).bind(socket) };
    }),
};
