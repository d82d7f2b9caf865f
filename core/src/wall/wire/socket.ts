/** The first message on either kind of socket is `{version, token}`, which keeps the token out of the address. */
export const PROTOCOL_VERSION = 3;

export const CLOSE_CODES = {
  /** The server is stopping or has lost its database. Nothing is wrong with the client. */
  tryAgain: 1012,
  badMessage: 4400,
  revoked: 4401,
  overLimit: 4429,
} as const;

/** Either end says something this often, so silence means that the link is dead. */
export const PULSE_MS = 5000;
export const DEAD_AFTER_MS = 15_000;

export type OpenSocket = (url: string) => Pick<WebSocket, 'send' | 'close' | 'onopen' | 'onmessage' | 'onclose'>;

export interface Credentials {
  serverUrl: string;
  token: string;
}

export interface Closure {
  code?: number;
  reason?: string;
}

interface Listener<Incoming> {
  onMessage(message: Incoming): void;
  /** Not called after `close`. */
  onClose(closure: Closure): void;
}

export function dial<Incoming>(open: OpenSocket, credentials: Credentials, path: string, listener: Listener<Incoming>) {
  const socket = open(credentials.serverUrl.replace(/^http/, 'ws') + path);
  socket.onopen = () => socket.send(JSON.stringify({ version: PROTOCOL_VERSION, token: credentials.token }));
  socket.onmessage = ({ data }) => listener.onMessage(JSON.parse(data));
  socket.onclose = listener.onClose;
  return {
    send: (message: string | Uint8Array<ArrayBuffer>) => socket.send(message),
    close() {
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
    },
  };
}
