import { openLink } from '@rtd/core/links/openLink';
import type { Transport } from '@rtd/core/links/transport';

/** Raw bytes over a WebSocket, as a browser has no TCP. The address is a path on the page's own origin. */
export const webSocketPipe: Transport = {
  open: (path, listener, signal) =>
    openLink(listener, signal, async ({ onBytes, onLost, defer }) => {
      const socket = new WebSocket(location.origin.replace(/^http/, 'ws') + path);
      defer(() => socket.close());
      socket.binaryType = 'arraybuffer';
      socket.onmessage = ({ data }) =>
        onBytes(typeof data === 'string' ? new TextEncoder().encode(data) : new Uint8Array(data));
      socket.onclose = () => onLost();
      await new Promise((resolve) => (socket.onopen = resolve));
      return { write: async (bytes) => socket.send(bytes.slice()) };
    }),
};
