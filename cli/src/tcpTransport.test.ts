import { clockOf } from '@rtd/core/base/clock';
import { openClient } from '@rtd/core/logger/client';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { expect, test } from 'vitest';
import { tcpTransport } from './tcpTransport.ts';

test('the client talks over TCP, notices a hang-up, and names an address that refuses', async () => {
  const server = createServer((socket) => socket.once('data', () => socket.end('{"gpsCfg":{"sr":10}}\r\n')));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const opening = {
    transport: tcpTransport,
    address: `127.0.0.1:${server.address().port}`,
    clock: clockOf(globalThis),
  };

  const client = await openClient(opening);
  expect(await client.request('getGpsCfg')).toEqual({ sr: 10 });
  await client.closed;
  await once(server.close(), 'close');
  await expect(openClient(opening)).rejects.toThrow(`Cannot reach ${opening.address}: the connection was refused.`);
});
