import { MAX_CHANNELS, type Logger } from '../logger.ts';
import { probesOf } from '../sensing/probes.ts';
import type { Fix, Senses } from '../sensing/senses.ts';
import type { Source } from './source.ts';
import { ticker, type Probe } from './ticker.ts';

interface Vehicle {
  /** Time never goes back. It stays at 0 until a client first streams. */
  sense(driveMs: number): Senses;
  /** Further channels, given how many the settings make. */
  scriptChannels?(configuredCount: number): Probe[];
}

function listen(logger: Logger, senses: Senses) {
  const { bus, uptimeMs, device } = logger;
  logger.senses = senses;
  for (const frame of senses.canFrames ?? []) bus.hear(frame, uptimeMs);
  bus.poll((mode, pid) => (device.faults.unansweredPids.has(pid) ? undefined : senses.answer?.(mode, pid)), uptimeMs);
}

/** Takes one fix in each of the receiver's periods. Channels that run faster repeat it. */
function gpsReceiver(logger: Logger) {
  let lastPeriod = 0;
  return (fix: Fix | undefined) => {
    const period = Math.floor((logger.tick * logger.receiverHz) / 1000);
    if (period === lastPeriod) return;
    lastPeriod = period;
    if (!fix || logger.device.faults.gpsFrozen) return;
    logger.fix = { ...fix, lat: Math.fround(fix.lat), lon: Math.fround(fix.lon) };
    logger.laps.follow(logger.fix, logger.uptimeMs);
  };
}

/** A logger wired into a vehicle: its settings decide which channels there are and how each is worked out. */
export function wiredTo(vehicle: Vehicle): Source {
  return {
    attach(logger) {
      const extras = vehicle.scriptChannels?.(probesOf(logger, []).length) ?? [];
      const receive = gpsReceiver(logger);
      return ticker(probesOf(logger, extras).slice(0, MAX_CHANNELS), {
        startMs: logger.uptimeMs,
        sense() {
          listen(logger, vehicle.sense(logger.driveMs));
          receive(logger.senses.fix);
        },
      });
    },
  };
}
