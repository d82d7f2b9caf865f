import { attempt } from 'es-toolkit';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { createInterface } from 'node:readline';
import type { Duplex } from 'node:stream';
import { createWebSocketStream, WebSocketServer } from 'ws';

interface Line {
  cmd?: { auth?: { deviceId?: string; apiVer?: number } };
  s?: { t?: number; d?: number[]; meta?: unknown[] };
}

interface Options {
  heartbeatMs?: number;
  /** Every line after an accepted key. The stand-in itself keeps none. */
  onLine?(line: Line, key: string): void;
}

/** Stands in for the vendor's live service, on loopback. It takes any key but "bad". */
export async function startPodiumStandIn({ heartbeatMs = 5000, onLine }: Options = {}) {
  const cars = new Set<Duplex>();
  const lastFrames = new Map<string, number>();
  const lineOf = (message: object) => `${JSON.stringify(message)}\n`;

  async function serve(car: Duplex) {
    let key: string | undefined;
    const heartbeat = setInterval(
      () => key && car.write(lineOf({ hb: { lt: lastFrames.get(key) ?? 0 } })),
      heartbeatMs,
    );
    cars.add(car.on('error', () => car.destroy()));
    car.on('close', () => {
      clearInterval(heartbeat);
      cars.delete(car);
    });

    for await (const text of createInterface({ input: car })) {
      const line = attempt<Line, Error>(() => JSON.parse(text))[1] ?? {};
      if (key) {
        if (line.s?.t !== undefined) lastFrames.set(key, line.s.t);
        onLine?.(line, key);
        continue;
      }
      const { deviceId, apiVer } = line.cmd?.auth ?? {};
      if (!deviceId || deviceId === 'bad') {
        car.write(lineOf({ status: 'error', message: deviceId ? 'invalid device' : 'missing auth frame' }));
        break;
      }
      key = deviceId;
      car.write(lineOf({ status: 'ok', utc: Date.now(), lt: apiVer && (lastFrames.get(key) ?? 0) }));
    }
    car.end();
  }

  const accept = (car: Duplex) => void serve(car).catch(() => car.destroy());
  const tcp = createServer(accept).listen(0, '127.0.0.1');
  const web = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  web.on('connection', (socket) => accept(createWebSocketStream(socket)));
  await Promise.all([once(tcp, 'listening'), once(web, 'listening')]);

  return {
    tcpPort: (tcp.address() as AddressInfo).port,
    url: `ws://127.0.0.1:${(web.address() as AddressInfo).port}`,
    sendToCars: (message: object) => cars.forEach((car) => car.write(lineOf(message))),
    async stop() {
      cars.forEach((car) => car.destroy());
      await Promise.all([tcp, web].map((server) => new Promise((resolve) => server.close(resolve))));
    },
  };
}
