import { testClock } from '../../../../test/support/testClock.ts';
import { createEmulator } from '../emulator.ts';

/** The plainest possible client, so that the emulator's tests do not rest on the app's. */
export function clientOf(emulator, link = 'wifi') {
  let text = '';
  const client = {
    closed: false,
    pipe: emulator.connect(link, {
      onBytes: (bytes) => (text += Buffer.from(bytes).toString('latin1')),
      onClosed: () => (client.closed = true),
    }),
    /** The whole lines received since the last call. */
    async lines() {
      await Promise.resolve();
      const lines = text.match(/[^\n]*\n/g) ?? [];
      text = text.slice(text.lastIndexOf('\n') + 1);
      return lines;
    },
    async messages() {
      return (await client.lines()).filter((line) => line.startsWith('{')).map((line) => JSON.parse(line));
    },
    /** The body of the reply. Anything received before it is dropped. */
    async ask(name, body = null) {
      client.pipe.write(`${JSON.stringify({ [name]: body })}\r\n`);
      return Object.values((await client.messages()).at(-1) ?? {})[0];
    },
    /** Starts a stream, and gives a function that takes the sparse frames received so far, as values by name. */
    async stream(rate = 50) {
      const names = (await client.ask('getMeta')).map(({ nm }) => nm);
      await client.ask('setTelemetry', { rate });
      return async () => (await client.messages()).filter(({ s }) => s).map(({ s }) => decoded(names, s.d));
    },
    async poll() {
      const { meta, d } = await client.ask('s', { meta: 1 });
      return Object.fromEntries(meta.map(({ nm }, index) => [nm, d[index]]));
    },
  };
  return client;
}

export function decoded(names, d) {
  const masks = d.slice(-Math.ceil(names.length / 32));
  const present = names.filter((_, index) => (masks[index >> 5] >>> index) & 1);
  return Object.fromEntries(present.map((name, index) => [name, d[index]]));
}

export function connected({ link, ...options } = {}) {
  const clock = testClock();
  const emulator = createEmulator({ clock, batchMs: 100, ...options });
  return { clock, emulator, client: clientOf(emulator, link) };
}
