import type { Clock } from '../base/clock.ts';
import type { Device } from '../links/device.ts';
import { LinkError } from '../links/problems.ts';
import { within } from '../links/signals.ts';
import type { LinkKind, SearchingTransport, Sighting } from '../links/transport.ts';
import { WANTED_LOGGER } from './wantedLogger.ts';

/** Two Wi-Fi beacons, or many BLE advertisements. */
const LISTEN_MS = 2200;

/** Listens for the whole spell, since the first to be heard may be the neighbour's. */
export async function findOnlyLogger(link: LinkKind, transport: SearchingTransport, clock: Clock, signal: AbortSignal) {
  const loggers = new Map<string, Device>();
  const note = ({ address, name, isWanted }: Sighting) => isWanted && loggers.set(address, { link, address, name });
  await within(clock, LISTEN_MS, signal, (listening) => transport.scan(note, listening, WANTED_LOGGER));
  if (loggers.size > 1) throw new LinkError('several');
  if (loggers.size === 0 && transport.choose) throw new LinkError('notChosen');
  return [...loggers.values()].at(0);
}
