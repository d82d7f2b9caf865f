import type { WebSocket } from '@fastify/websocket';
import { messageOf, UserError } from '@rtd/core/base/errors';
import { CLOSE_CODES, DEAD_AFTER_MS, PROTOCOL_VERSION } from '@rtd/core/wall/wire/socket';
import { tokenSchema, type Role } from '@rtd/core/wall/wire/team';
import { attempt } from 'es-toolkit';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { Refusal } from '../refusal.ts';
import { hashOf, requireToken, type Access } from './access.ts';
import type { Wall } from './context.ts';

const helloSchema = z.object({ version: z.int(), token: tokenSchema });
const APP_IS_OLDER = 'The server has been updated. Update this app, or reload this page. Nothing is lost meanwhile.';
const SERVER_IS_OLDER = 'The server is older than this app. Ask whoever runs it to update it.';
/** A peer that does not answer our closing is cut off. */
const CLOSE_WITHIN_MS = 1000;
const CODES: Record<number, number> = {
  401: CLOSE_CODES.revoked,
  403: CLOSE_CODES.revoked,
  429: CLOSE_CODES.overLimit,
};

/** A socket that has shown a good token. */
export interface Guest extends Access {
  socket: WebSocket;
  /** Until the socket closes. */
  follow(topic: string, listener: (json: string) => void): void;
  /** Closes the socket, with the reason if it is one for the user. */
  fail(error: unknown): void;
}

/** Lets sockets in within the limits, and puts them out when their token is revoked or they fall silent. */
export function createGate(wall: Wall) {
  const { relay, limits, log } = wall;
  const sockets = new Set<WebSocket>();
  const counts = new Map<string, number>();

  function close(socket: WebSocket, code: number, reason = '') {
    socket.close(code, reason.replace(/[^ -~]/g, '?').slice(0, 120));
    setTimeout(() => socket.terminate(), CLOSE_WITHIN_MS).unref();
  }
  const closeAll = () => sockets.forEach((socket) => close(socket, CLOSE_CODES.tryAgain));
  // A socket that stayed could have missed events, its own revocation among them.
  relay.onLost(closeAll);

  function onClose(socket: WebSocket, action: () => void) {
    if (socket.readyState === socket.CLOSED) action();
    else socket.once('close', action);
  }

  function count(socket: WebSocket, group: string, most: number) {
    const before = counts.get(group) ?? 0;
    if (before >= most) throw new Refusal(429, 'Too many connections. Close a pit wall that nobody is watching.');
    counts.set(group, before + 1);
    onClose(socket, () => (counts.get(group) === 1 ? counts.delete(group) : counts.set(group, counts.get(group)! - 1)));
  }

  function dropWhenSilent(socket: WebSocket) {
    let isHeard = true;
    const hear = () => (isHeard = true);
    socket.on('pong', hear).on('message', hear);
    const pings = setInterval(() => {
      if (!isHeard) return socket.terminate();
      isHeard = false;
      socket.ping();
    }, DEAD_AFTER_MS);
    onClose(socket, () => clearInterval(pings));
  }

  function admit(roles: Role[], serve: (wall: Wall, guest: Guest) => Promise<void>) {
    return (socket: WebSocket, { ip }: FastifyRequest) => {
      const follow: Guest['follow'] = (topic, listener) => onClose(socket, relay.subscribe(topic, listener));
      function fail(error: unknown) {
        if (error instanceof Refusal) return close(socket, CODES[error.statusCode], error.message);
        if (error instanceof UserError) return close(socket, CLOSE_CODES.badMessage, error.message);
        if (socket.readyState === socket.OPEN) log.error(messageOf(error));
        close(socket, CLOSE_CODES.tryAgain);
      }
      async function enter() {
        count(socket, 'all', limits.sockets);
        count(socket, ip, limits.socketsPerAddress);
        const token = await tokenFrom(socket, limits.helloWithinMs);
        await relay.ready();
        // Followed before it is checked, so that no revocation falls between the two.
        follow(hashOf(token), () => close(socket, CLOSE_CODES.revoked));
        const access = await requireToken(wall, token, roles);
        count(socket, `${access.teamId} ${access.role}`, limits.socketsPerTeam);
        dropWhenSilent(socket);
        await serve(wall, { ...access, socket, follow, fail });
      }
      sockets.add(socket.setMaxListeners(0));
      onClose(socket, () => sockets.delete(socket));
      enter().catch(fail);
    };
  }

  return { admit, closeAll };
}

function tokenFrom(socket: WebSocket, withinMs: number) {
  return new Promise<string>((resolve, reject) => {
    setTimeout(() => reject(new UserError('No token was sent.')), withinMs).unref();
    socket.once('message', (bytes) => {
      const { data } = helloSchema.safeParse(attempt(() => JSON.parse(String(bytes)))[1]);
      if (data?.version === PROTOCOL_VERSION) resolve(data.token);
      else reject(new UserError(data && data.version < PROTOCOL_VERSION ? APP_IS_OLDER : SERVER_IS_OLDER));
    });
  });
}
