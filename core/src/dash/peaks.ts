import { perChannelList } from '../channels/channel.ts';
import type { Readings } from '../channels/readings.ts';
import type { Sample } from '../channels/sample.ts';

interface Extremes {
  units: string;
  isFlipped?: boolean;
  low: number;
  high: number;
}

/** The lowest and highest reading of every channel, from every sample, whichever page is in view. */
export interface Peaks {
  /** In the channel's own units. Not finite until there has been a reading. */
  of(name: string, side: 'low' | 'high'): number;
  /** Without a name, every channel. */
  reset(name?: string): void;
  take(sample: Sample): void;
}

const UNSEEN = { low: Infinity, high: -Infinity };

function note(extremes: Extremes, value: number) {
  if (value < extremes.low) extremes.low = value;
  if (value > extremes.high) extremes.high = value;
}

export function createPeaks(readings: Readings): Peaks {
  const byName = new Map<string, Extremes>();
  const extremesFor = (channels: Sample['channels']) =>
    channels.map(({ name, units, isFlipped }) => {
      const known = byName.get(name);
      if (known?.units !== units || known.isFlipped !== isFlipped) byName.set(name, { units, isFlipped, ...UNSEEN });
      return byName.get(name)!;
    });
  const [measuredFor, computedFor] = [perChannelList(extremesFor), perChannelList(extremesFor)];

  return {
    of: (name, side) => (byName.get(name) ?? UNSEEN)[side],
    reset(name) {
      for (const [each, extremes] of byName) if (each === (name ?? each)) Object.assign(extremes, UNSEEN);
    },
    take({ channels, values }) {
      const measured = measuredFor(channels);
      for (let column = 0; column < measured.length; column++) note(measured[column], values[column]);
      const computed = readings.computed.get();
      computedFor(computed).forEach((extremes, index) => note(extremes, readings.value(computed[index].name)));
    },
  };
}
