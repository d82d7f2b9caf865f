import type { Channel } from '../channels/channel.ts';

const count = (name: string): Channel => ({ name, units: '', min: 0, max: 0, precision: 0, rateHz: 10 });
const time = (name: string): Channel => ({ ...count(name), units: 'ms', shownAs: 'lapTime' });

/** What timing publishes to `readings`, NaN while unknown. A logger's channel names have no spaces, so none clash. */
export const TIMING_CHANNELS = {
  delta: { ...time('Lap delta'), min: -1000, max: 1000, shownAs: 'delta' },
  predicted: time('Predicted lap'),
  best: time('Best lap'),
  last: time('Last lap'),
  reference: time('Reference lap'),
  theoreticalBest: time('Theoretical best'),
  lapTime: time('Lap time'),
  /** The lap under way: 0 before the first crossing. */
  lapNumber: count('Lap number'),
  /** From 1. */
  sector: count('Current sector'),
  sectorTime: time('Sector time'),
} satisfies Record<string, Channel>;
