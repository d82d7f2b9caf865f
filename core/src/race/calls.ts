import { countOf } from '../channels/numbers.ts';
import type { RaceStatus } from './raceStatus.ts';
import type { RaceSettings } from './rules.ts';
import { stintUnderWay } from './stints.ts';

interface Call {
  atMs: number;
  words: string;
}

/** What the driver is to be told, and when. */
export function callsOf({ stop, stints, stintLimitMs }: RaceStatus, { stintWarningMin }: RaceSettings): Call[] {
  if (stop?.confirmed) {
    const atMs = stop.leaveAtMs ?? Infinity;
    return [
      { atMs: atMs - 30_000, words: 'Thirty seconds' },
      { atMs: atMs - 10_000, words: 'Ten seconds' },
      { atMs, words: 'Leave now' },
    ];
  }
  const atMs = (stintUnderWay(stints)?.startMs ?? Infinity) + (stintLimitMs ?? Infinity);
  return [
    { atMs: atMs - stintWarningMin * 60_000, words: `${countOf(stintWarningMin, 'minute')} left in this stint` },
    { atMs, words: 'Stint limit reached' },
  ];
}
