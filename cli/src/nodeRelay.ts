import { startRelay } from '@rtd/core/wall/relay/relay';
import type { Credentials } from '@rtd/core/wall/wire/socket';
import { nodeClock } from './nodeClock.ts';
import { tcpTransport } from './tcpTransport.ts';

export const relayFromNode = (address: string, credentials: Credentials) =>
  startRelay(
    { clock: nodeClock(), transport: tcpTransport, openSocket: (url) => new WebSocket(url) },
    address,
    credentials,
  );
