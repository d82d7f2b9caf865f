import type { Channel } from '@rtd/core/channels/channel';
import { asSent, type Source } from './source.ts';
import { ticker, type Probe } from './ticker.ts';

interface ScriptedChannel extends Partial<Channel> {
  name: string;
  /** A constant, or a function of the time since a client first streamed. NaN leaves the value out. */
  value?: number | ((driveMs: number) => number);
}

/**
 * Streams exactly these channels, whatever the settings say. They default to 10 Hz, 0 to 100 and one decimal.
 * `Interval` and `Utc` need only their names.
 */
export function scripted(channels: ScriptedChannel[]): Source {
  return {
    attach(logger) {
      const clock = { units: 'ms', max: 0, precision: 0, rateHz: 1, inEveryFrame: true };
      const clocks: Record<string, Partial<Probe>> = {
        Interval: { ...clock, read: () => logger.uptimeMs },
        Utc: { ...clock, read: () => logger.utcMs },
      };
      const probes = channels.map(({ value = 0, ...channel }): Probe => {
        const read = () => (typeof value === 'number' ? value : value(logger.driveMs));
        return asSent({
          units: '',
          min: 0,
          max: 100,
          precision: 1,
          rateHz: 10,
          read,
          ...clocks[channel.name],
          ...channel,
        });
      });
      return ticker(probes, { startMs: logger.uptimeMs, ignoresStreamRate: true });
    },
  };
}
