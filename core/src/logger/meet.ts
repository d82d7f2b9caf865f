import type { Clock } from '../base/clock.ts';
import type { Device } from '../links/device.ts';
import { inTimeToOpen } from '../links/openLink.ts';
import { LinkError } from '../links/problems.ts';
import { onAbort } from '../links/signals.ts';
import type { GattCharacteristic, Transports } from '../links/transport.ts';
import { openClient } from './client.ts';
import type { LinkCounts } from './counts.ts';
import { fingerprintOf, type KnownLogger } from './devices.ts';
import { identify, type LoggerIdentity } from './identity.ts';

/** What was last learnt of a device, even one that has gone or never answered. */
export interface LastMet {
  logger?: LoggerIdentity;
  characteristics?: GattCharacteristic[];
}

interface Meeting {
  transports: Transports;
  clock: Clock;
  counts: LinkCounts;
  lastMet: LastMet;
  device: Device;
  known: KnownLogger | undefined;
  isExpected(known: KnownLogger, fingerprint: number): boolean;
  /** The user has just asked for this device. */
  isPicked: boolean;
  /** Also closes the link, later. */
  signal: AbortSignal;
  onWaiting(): void;
}

/** Opens a link and finds out who is there. */
export async function meet({
  transports,
  clock,
  counts,
  lastMet,
  device,
  known,
  isExpected,
  isPicked,
  signal,
  onWaiting,
}: Meeting) {
  const transport = transports[device.link]!;
  const open = (opening: AbortSignal) =>
    openClient({
      transport,
      address: device.address,
      route: known?.route,
      clock,
      counts,
      signal: opening,
      onCharacteristics: (characteristics) => (lastMet.characteristics = characteristics),
      onWaiting,
    });
  const client = await inTimeToOpen(transport, clock, signal, open);
  void client.closed.then(onAbort(signal, client.close));

  const bytesBefore = counts.bytes;
  let hasSpoken = false;
  const stopListening = client.onMessage(() => (hasSpoken = true));
  try {
    const logger = (lastMet.logger = await identify(client));
    // Every logger has the same address on its own network.
    const isStranger = device.link === 'wifi' && known && !isExpected(known, fingerprintOf(logger));
    if (isStranger && !isPicked) throw new LinkError('otherLogger');
    return { client, logger };
  } catch (error) {
    await client.close();
    throw counts.bytes > bytesBefore && !hasSpoken ? new LinkError('unreadable') : error;
  } finally {
    stopListening();
  }
}
