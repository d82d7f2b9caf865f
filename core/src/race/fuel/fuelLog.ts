import type { Job } from '../../base/errors.ts';
import { perChannelList, type Channel } from '../../channels/channel.ts';
import { indexOfMeaning, quantityOf } from '../../channels/meanings.ts';
import { forEachSample, type Sample, type Span } from '../../channels/sample.ts';
import { converter } from '../../channels/units.ts';
import { blocksAsJob } from '../../sessions/blocksAsJob.ts';
import type { SampleReader } from '../../sessions/session.ts';

const STEP_MS = 2000;
/** A week. Logs that were joined may lie years apart. */
const MOST_STEPS = 302_400;

/** One channel's average over each step of a session. A day of it is a third of a megabyte. */
function createAverages(startMs: number) {
  let cells = new Float32Array(4096);
  const stepAt = (tMs: number) => Math.min(Math.max(0, Math.floor((tMs - startMs) / STEP_MS)), MOST_STEPS);
  return {
    add(tMs: number, value: number) {
      const at = 2 * stepAt(tMs);
      if (at >= cells.length) {
        const before = cells;
        cells = new Float32Array(2 * at);
        cells.set(before);
      }
      cells[at] += value;
      cells[at + 1]++;
    },
    /** `mean` is NaN where nothing was heard. */
    over(fromMs: number, toMs: number) {
      const [first, last] = [stepAt(fromMs), stepAt(toMs)];
      let [sum, heard] = [0, 0];
      for (let step = first; step <= last && step < MOST_STEPS; step++) {
        if (!cells[2 * step + 1]) continue;
        sum += cells[2 * step] / cells[2 * step + 1];
        heard++;
      }
      return { mean: sum / heard, heardShare: heard / (last - first + 1) };
    },
  };
}

function columnsOf(channels: readonly Channel[]) {
  const [level, flow] = [indexOfMeaning(channels, 'fuelLevel'), indexOfMeaning(channels, 'fuelFlow')];
  const isPercent = level >= 0 && quantityOf(channels[level]) === 'share';
  return {
    level,
    flow,
    isPercent,
    toLevel: isPercent ? Number : converter(channels[level]?.units ?? '', 'L'),
    toLitresPerHour: converter(channels[flow]?.units ?? '', 'L/h'),
  };
}

/** What a session's fuel sensors said. Samples may come in any order. */
export function createFuelLog(startMs: number) {
  const columnsIn = perChannelList(columnsOf);
  const log = {
    /** In litres, or with `isPercent` in hundredths of a tank. */
    level: createAverages(startMs),
    isPercent: false,
    litresPerHour: createAverages(startMs),

    take({ tMs, channels, values }: Sample) {
      const { level, flow, isPercent, toLevel, toLitresPerHour } = columnsIn(channels);
      if (toLitresPerHour && values[flow] >= 0) log.litresPerHour.add(tMs, toLitresPerHour(values[flow]));
      if (toLevel && values[level] >= 0) {
        log.level.add(tMs, toLevel(values[level]));
        log.isPercent = isPercent;
      }
    },

    async read(reader: SampleReader, sessionId: string, span?: Span, job?: Job) {
      const channels = await reader.channels(sessionId);
      const { level, flow } = columnsOf(channels);
      const names = [level, flow].flatMap((column) => channels[column]?.name ?? []);
      if (names.length === 0) return;
      for await (const block of blocksAsJob(reader.blocks(sessionId, {}, names), span, job))
        forEachSample(block, log.take);
    },
  };
  return log;
}

export type FuelLog = ReturnType<typeof createFuelLog>;

export const NO_SENSORS = createFuelLog(0);
