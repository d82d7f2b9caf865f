const GET_VERSION = '{"getVer":null}\r\n';

/** A paddock with one device, which answers `getVer` and otherwise only keeps what it is sent. */
export function barePaddock() {
  const clients = new Set();
  const paddock = {
    isOn: true,
    /** Opening waits for this. */
    ready: Promise.resolve(),
    tries: 0,
    clients,
    received: Buffer.alloc(0),
    send: (bytes) => clients.forEach(({ onBytes }) => onBytes(bytes)),
    cutPower: () => clients.forEach(({ close }) => close()),
    devices: async () => [{ id: 'one', name: 'RaceCapture' }],
    async open(_id, onBytes, onClosed) {
      paddock.tries++;
      await paddock.ready;
      if (!paddock.isOn) throw new Error('No answer');
      const client = {
        onBytes,
        close: async () => void (clients.delete(client) && onClosed()),
        async write(bytes) {
          paddock.received = Buffer.concat([paddock.received, bytes]);
          if (String(paddock.received) !== GET_VERSION) return;
          paddock.received = Buffer.alloc(0);
          onBytes(Buffer.from('{"ver":{}}\r\n'));
        },
      };
      clients.add(client);
      return client;
    },
  };
  return paddock;
}
