import websocket from '@fastify/websocket';
import Fastify from 'fastify';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { WebSocket } from 'ws';
import { serveTcp } from '../emulator/tcp.ts';
import { connected } from '../emulator/testing/client.ts';
import { wifiLogger } from './bridge.ts';
import { startFront } from './front.ts';

async function frontWith(options) {
  const exportDir = mkdtempSync(path.join(tmpdir(), 'front-'));
  writeFileSync(path.join(exportDir, 'index.html'), 'the app');
  const { url, close } = await startFront({ app: { exportDir }, loggers: [], ...options });
  onTestFinished(() => close().then(() => rmSync(exportDir, { recursive: true })));
  return {
    get: async (route, headers) => (await fetch(url + route, { headers })).text(),
    async open(route, headers = { origin: url }) {
      const socket = new WebSocket(url + route, { headers });
      await once(socket, 'open');
      return socket;
    },
  };
}

async function exchange(socket, text) {
  socket.send(Buffer.from(text));
  return String((await once(socket, 'message'))[0]);
}

test('a logger is listed and reached only while it is switched on', async () => {
  const { emulator } = connected({ model: 'track' });
  const { get, open } = await frontWith({ loggers: [emulator] });
  expect(JSON.parse(await get('/dev/devices'))).toEqual([{ id: 'logger-1', name: 'RaceCapture/Track' }]);
  const socket = await open('/dev/link/logger-1');
  expect(await exchange(socket, '{"getVer":null}\r\n')).toContain('"name":"RCT"');

  emulator.stop();
  await once(socket, 'close');
  expect(await get('/dev/devices')).toBe('[]');
  await expect(open('/dev/link/logger-1')).rejects.toThrow('404');
});

test.each([
  ['another site', { origin: 'http://other.example' }],
  ['a name rebound to loopback', { host: 'other.example', origin: 'http://other.example' }],
  ['a client with no origin', {}],
])('%s is refused a link', async (_, headers) => {
  const { open } = await frontWith({ loggers: [connected().emulator] });
  await expect(open('/dev/link/logger-1', headers)).rejects.toThrow('403');
});

test('a Wi-Fi logger is reached at its address, and the link ends when it hangs up', async () => {
  const logger = await serveTcp(connected().emulator);
  const { open } = await frontWith({ loggers: [wifiLogger('127.0.0.1', logger.port)] });
  const socket = await open('/dev/link/logger-1');
  expect(await exchange(socket, '{"getVer":null}\r\n')).toContain('RCP_MK3');
  await Promise.all([once(socket, 'close'), logger.close()]);
});

test("the server's and the stand-in's paths go to them, and every other page is the app", async () => {
  const server = Fastify();
  await server.register(websocket);
  const echo = (socket, { url }) => socket.on('message', (text) => socket.send(`${url} ${text}`));
  server.route({ method: 'GET', url: '*', handler: ({ url }) => `served ${url}`, wsHandler: echo });
  const serverUrl = await server.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => server.close());
  const { get, open } = await frontWith({ serverUrl, podiumUrl: serverUrl.replace('http', 'ws') });

  expect(await get('/tracks?since=3')).toBe('served /tracks?since=3');
  expect(await exchange(await open('/api/live/7?key=k'), 'hello')).toBe('/api/live/7?key=k hello');
  expect(await exchange(await open('/dev/podium'), 'hello')).toBe('/ hello');
  expect(await get('/analysis/12', { accept: 'text/html' })).toBe('the app');
});
