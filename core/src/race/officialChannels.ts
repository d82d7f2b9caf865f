import type { Channel } from '../channels/channel.ts';
import { FLAG_WORDS } from '../channels/numbers.ts';
import { FLAGS, type Flag } from './flags.ts';

const channel = (name: string, units = '', precision = 0, max = 99): Channel => ({
  name,
  units,
  precision,
  min: 0,
  max,
  rateHz: 5,
});

/** What official timing publishes to `readings`, NaN while unknown. */
export const OFFICIAL_CHANNELS = {
  // A logger may have a channel called Flag.
  flag: { ...channel('Race flag', '', 0, FLAG_WORDS.length - 1), shownAs: 'flag' },
  classPosition: channel('Class position'),
  position: channel('Overall position'),
  ahead: channel('Gap ahead', 's', 1),
  behind: channel('Gap behind', 's', 1),
  /** Since the feed's last word. */
  age: channel('Timing age', 's'),
  /** Since each was measured at the line. */
  aheadAge: channel('Gap ahead age', 's'),
  behindAge: channel('Gap behind age', 's'),
} satisfies Record<string, Channel>;

export function valueOfFlag(flag: Flag) {
  const value = FLAG_WORDS.findIndex((word) => word.toLowerCase() === flag);
  return value < 0 ? NaN : value;
}

export const flagOfValue = (value: number) => FLAGS.find((flag) => valueOfFlag(flag) === value) ?? 'none';
