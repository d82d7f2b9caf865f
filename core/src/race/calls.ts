import { countOf } from '../channels/numbers.ts';
import type { RaceStatus } from './raceStatus.ts';
import { stintUnderWay } from './stints.ts';

interface Call {
  atMs: number;
  words: string;
}

/** What the driver is to be told, and when. */
export function callsOf({ stop, stints, stintLimitMs, stintWarningMs }: RaceStatus): Call[] {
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
    { atMs: atMs - stintWarningMs, words: `${countOf(stintWarningMs / 60_000, 'minute')} left in this stint` },
    { atMs, words: 'Stint limit reached' },
  ];
}
