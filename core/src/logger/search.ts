import type { Clock } from '../base/clock.ts';
import type { Stop } from '../base/listeners.ts';
import { LinkError } from '../links/problems.ts';
import { untilAborted, within } from '../links/signals.ts';
import type { LinkKind, SearchingTransport, Sighting } from '../links/transport.ts';
import type { Device } from './devices.ts';
import { WANTED_LOGGER } from './wantedLogger.ts';

const QUICK_RETRY_MS = 5000;
const QUICK_FOR_MS = 60_000;
const SLOW_RETRY_MS = 30_000;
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

/** Tries begin every 5 s for a minute, then every 30 s. */
export function createRetrySchedule(clock: Clock) {
  const holds = new Set<symbol>();
  let quickUntilMs = 0;
  const restart = () => void (quickUntilMs = clock.monotonicMs() + QUICK_FOR_MS);
  return {
    restart,
    holdQuick(): Stop {
      const hold = Symbol();
      holds.add(hold);
      return () => holds.delete(hold) && restart();
    },
    /** iOS suspends the app about 10 s after it was last woken, and only a try that has begun can wake it again. */
    async waitAfter(triedMs: number, { waitsForDevice }: SearchingTransport, signal: AbortSignal) {
      for (let dueMs = triedMs + QUICK_RETRY_MS; !signal.aborted; dueMs += QUICK_RETRY_MS) {
        if (dueMs > clock.monotonicMs()) await within(clock, dueMs - clock.monotonicMs(), signal, untilAborted);
        if (waitsForDevice || holds.size > 0) return;
        if (dueMs <= quickUntilMs || Math.round(dueMs - triedMs) >= SLOW_RETRY_MS) return;
      }
    },
  };
}
