import type { Stop } from '@rtd/core/base/listeners';
import type { Channel } from '@rtd/core/channels/channel';
import { upperFirst } from 'es-toolkit';
import { RC } from './commands/command.ts';

const GPS_CHANNEL = /^(Latitude|Longitude|Speed|Altitude|GPSSats|GPSQual|GPSDOP)$/;

/** What a test has made go wrong. Faults outlast a power cycle. */
export class Faults {
  /** A result code by command name, or null for no answer at all. */
  readonly refusals = new Map<string, number | null>();
  /** By channel name. NaN silences the channel. */
  readonly overrides = new Map<string, number>();
  readonly unansweredPids = new Set<number>();
  gpsFrozen = false;
  hasNoCard = false;
  wifiBytesPerMs = Infinity;

  /** Changes a row in place. `held` is the last value that each channel had. */
  distort(channels: readonly Channel[], values: Float64Array, held: Float64Array) {
    if (!this.gpsFrozen && this.overrides.size === 0) return;
    channels.forEach(({ name }, index) => {
      if (Number.isNaN(values[index])) return;
      if (this.gpsFrozen && GPS_CHANNEL.test(name)) values[index] = held[index];
      const override = this.overrides.get(name);
      if (override !== undefined) values[index] = held[index] = override;
    });
  }
}

/** The command that writes a section, given its reply key. Any other name is taken as a command's own. */
function commandFor(name: string) {
  if (name === 'trackDb') return 'addTrackDb';
  return /^(?!get|set|flash).+Cfg$/.test(name) ? `set${upperFirst(name)}` : name;
}

/** Each control returns the function that ends its fault. */
export function faultControls(faults: Faults) {
  function enter<V>(map: Map<string, V>, key: string, value: V): Stop {
    map.set(key, value);
    return () => void map.delete(key);
  }
  return {
    /** Takes a section's reply key, such as `analogCfg`, or a command's name, such as `flashCfg`. */
    refuse: (name: string, rc = RC.badParameter) => enter(faults.refusals, commandFor(name), rc),
    /** Like `refuse`, but with no answer. */
    ignore: (name: string) => enter(faults.refusals, commandFor(name), null),
    override: (channelName: string, value: number) => enter(faults.overrides, channelName, value),
    silence: (channelName: string) => enter(faults.overrides, channelName, NaN),
    /** As a lost fix looks: every GPS channel keeps its last value. */
    freezeGps(): Stop {
      faults.gpsFrozen = true;
      return () => void (faults.gpsFrozen = false);
    },
    /** A frame that falls due while the module is still sending is dropped. */
    throttleWifi(bytesPerMs: number): Stop {
      faults.wifiBytesPerMs = bytesPerMs;
      return () => void (faults.wifiBytesPerMs = Infinity);
    },
    removeCard(): Stop {
      faults.hasNoCard = true;
      return () => void (faults.hasNoCard = false);
    },
    leavePidUnanswered(pid: number): Stop {
      faults.unansweredPids.add(pid);
      return () => void faults.unansweredPids.delete(pid);
    },
  };
}
