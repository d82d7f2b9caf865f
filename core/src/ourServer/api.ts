import type { Clock } from '../base/clock.ts';
import { UserError } from '../base/errors.ts';
import type { ServerPorts } from './address.ts';

const ANSWER_WITHIN_MS = 30_000;

export type ApiPorts = Pick<ServerPorts, 'fetch'> & { clock: Clock };

/** Calls our server. Every failure is a UserError. */
export function apiOf({ fetch, clock }: ApiPorts, { serverUrl, token }: { serverUrl: string; token?: string }) {
  return async function call<Reply>(method: 'GET' | 'POST' | 'DELETE', path: string, body?: object): Promise<Reply> {
    const timeout = new AbortController();
    const stopTimer = clock.after(ANSWER_WITHIN_MS, () => timeout.abort());
    const response = await fetch(`${serverUrl}/api/${path}`, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(body),
      signal: timeout.signal,
    })
      .catch(() => Promise.reject(new UserError(`No answer from ${serverUrl}. Check the address and your signal.`)))
      .finally(stopTimer);

    const reply = await response.json().catch(() => undefined);
    if (response.ok && reply) return reply;
    throw new UserError(reply?.message ?? `No pit wall server is running at ${serverUrl}.`);
  };
}

export type Api = ReturnType<typeof apiOf>;
