import { sortBy } from 'es-toolkit';
import type { Channel } from '../../channels/channel.ts';
import { blockOf, type Sample, type SampleBlock } from '../../channels/sample.ts';
import { TREND } from './downlink.ts';

/** Thins blocks of one channel list to two rows for each step of a trend: the lowest values, then the highest. */
export function createThinner(channels: readonly Channel[]) {
  const steps = new Map<number, [lowest: Sample, highest: Sample]>();
  const blankAt = (tMs: number) => ({ tMs, channels, values: new Float64Array(channels.length).fill(NaN) });

  return {
    /** In the order of time. */
    take({ tMs, columns }: SampleBlock) {
      tMs.forEach((atMs, row) => {
        const step = Math.floor(atMs / TREND.stepMs);
        if (!steps.has(step)) steps.set(step, [blankAt(atMs), blankAt(atMs)]);
        const [lowest, highest] = steps.get(step)!;
        highest.tMs = atMs;
        for (let column = 0; column < columns.length; column++) {
          const value = columns[column][row];
          if (Number.isNaN(value)) continue;
          if (!(lowest.values[column] <= value)) lowest.values[column] = value;
          if (!(highest.values[column] >= value)) highest.values[column] = value;
        }
      });
    },
    block: () => blockOf(sortBy([...steps.values()].flat(), ['tMs'])),
  };
}
