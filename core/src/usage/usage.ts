import { noop } from 'es-toolkit';
import { z } from 'zod';
import { defineSharingSwitch, type Preferences } from '../database/preferences.ts';
import { LINK_KINDS } from '../links/transport.ts';
import type { Connection } from '../logger/connection.ts';
import { serverUrlOf, type ServerPorts } from '../ourServer/address.ts';

export const analyticsPreference = defineSharingSwitch('analyticsOptIn');

/** All that the app ever says about its use, and all that the server accepts. */
export const usageEventSchema = z.discriminatedUnion('name', [
  z.strictObject({
    name: z.literal('connected'),
    transport: z.enum(LINK_KINDS),
    model: z.string().regex(/^[ -~]{1,64}$/),
  }),
  z.strictObject({ name: z.literal('session_imported'), laps: z.int().min(0).max(100_000) }),
  z.strictObject({ name: z.literal('stream_started') }),
]);

type UsageEvent = z.infer<typeof usageEventSchema>;

type Needs = ServerPorts & { preferences: Preferences };

/** Sends nothing unless the user has opted in. A failure is dropped. */
export function reportUsage(needs: Needs, event: UsageEvent) {
  const serverUrl = serverUrlOf(needs);
  if (!serverUrl || !needs.preferences.get(analyticsPreference)) return;
  const headers = { 'content-type': 'application/json' };
  needs.fetch(`${serverUrl}/events`, { method: 'POST', headers, body: JSON.stringify(event) }).catch(noop);
}

export function reportConnections(needs: Needs & { connection: Pick<Connection, 'state'> }) {
  let reported: object | undefined;
  return needs.connection.state.subscribe(({ device, logger }) => {
    if (!device || !logger || logger === reported) return;
    reported = logger;
    reportUsage(needs, { name: 'connected', transport: device.link, model: logger.modelCode });
  });
}
