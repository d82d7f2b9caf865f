import { perChannelList } from '../channels/channel.ts';
import { indexOfMeaning } from '../channels/meanings.ts';
import type { Sample } from '../channels/sample.ts';
import type { Fix } from '../timing/fixes/fix.ts';

const PEDAL_DOWN = 0.1;
const SLOWING = { mps2: 1.5, overMs: 500 };

/** Whether the car is braking now: by its speed, and by its pedal as a share of the travel seen so far. */
export function createBrakingWatch() {
  const brakeIn = perChannelList((channels) => indexOfMeaning(channels, 'brake'));
  const pedal = { now: NaN, least: Infinity, most: -Infinity };
  const recent: Fix[] = [];
  return {
    take({ channels, values }: Sample) {
      const now = values[brakeIn(channels)];
      if (!Number.isFinite(now)) return;
      pedal.now = now;
      pedal.least = Math.min(pedal.least, now);
      pedal.most = Math.max(pedal.most, now);
    },
    takeFix(fix: Fix) {
      recent.push(fix);
      while (fix.tMs - recent[1]?.tMs >= SLOWING.overMs) recent.shift();
    },
    isPedalDown: () => pedal.now - pedal.least > PEDAL_DOWN * (pedal.most - pedal.least),
    isSlowing() {
      const [first, last] = [recent[0], recent[recent.length - 1]];
      return 1000 * (first.speedMps - last.speedMps) > SLOWING.mps2 * (last.tMs - first.tMs);
    },
  };
}
