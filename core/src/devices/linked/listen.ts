import type { Clock } from '../../base/clock.ts';
import { LinkError } from '../../links/problems.ts';
import { onAbort } from '../../links/signals.ts';
import { silence, type Capture, type Line, type PacketCounts } from './protocol.ts';

const CHECK_EVERY_MS = 500;
/** Checks, not time: after the app itself has been frozen, the bytes that are waiting must get their turn. */
const CHECKS_TO_GIVE_UP = 7;

/** Follows a device that speaks unasked, and writes nothing to it. Rejects after 3 s without a sound packet. */
export function listen(line: Line, reader: Pick<Capture, 'take'>, counts: PacketCounts, clock: Clock) {
  return new Promise<void>((resolve, reject) => {
    let quietChecks = 0;
    let hasHeardNoise = false;
    line.onBytes((bytes) => {
      const soundBefore = counts.sound;
      reader.take(bytes);
      hasHeardNoise = counts.sound === soundBefore && quietChecks > 1;
      if (counts.sound === soundBefore) return;
      quietChecks = 0;
      line.onRecognised();
    });
    const stopChecking = clock.every(CHECK_EVERY_MS, () => {
      if (++quietChecks >= CHECKS_TO_GIVE_UP) reject(hasHeardNoise ? new LinkError('unreadable') : silence());
    });
    onAbort(line.signal, () => {
      stopChecking();
      resolve();
    });
  });
}
