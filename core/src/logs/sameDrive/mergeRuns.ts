import { giveWay, type Pacing } from '../../base/giveWay.ts';
import { mergeChannelLists } from '../../channels/blocks.ts';
import { perChannelList, type Channel } from '../../channels/channel.ts';
import { blocksOf, forEachSample, type Sample, type SampleBlock } from '../../channels/sample.ts';
import { converter } from '../../channels/units.ts';
import { partsOf } from '../../sessions/packing/packedBlock.ts';
import { createChannelList } from '../../sources/channelList.ts';
import { createMerge } from '../../sources/merge.ts';

const IN_A_STEP = { cells: 30_000, rows: 1000 };
const CELLS_PER_BLOCK = 200_000;

/** A file as one source of a session: under names that clash with none of `earlier`, and on the session's clock. */
export function asSource(sourceId: string, earlier: readonly Channel[], shiftAt: (atMs: number) => number) {
  const list = createChannelList([sourceId], earlier);
  const named = (own: readonly Channel[]) => (list.take(0, own), list.channels());

  async function* place(blocks: AsyncIterable<SampleBlock>): AsyncIterable<SampleBlock> {
    let lastMs = -Infinity;
    for await (const block of blocks) {
      // A row that a leap would put before the last one has no true place.
      const tMs = block.tMs.map((ownMs) => {
        const atMs = ownMs + shiftAt(ownMs);
        return atMs < lastMs ? NaN : (lastMs = atMs);
      });
      const hasStrays = tMs.includes(NaN);
      const kept = (values: Float64Array) => (hasStrays ? values.filter((_, row) => !Number.isNaN(tMs[row])) : values);
      const placed = { channels: named(block.channels), tMs: kept(tMs), columns: block.columns.map(kept) };
      if (placed.tMs.length > 0) yield placed;
    }
  }
  return { named, place };
}

export function newSourceId(taken: readonly string[]) {
  let number = 2;
  while (taken.includes(`file ${number}`)) number++;
  return `file ${number}`;
}

/** Channels of one name become one, in which the first stands wherever it has a value. */
function createFolder() {
  const planOf = perChannelList((apart) => {
    const channels = mergeChannelLists([apart]);
    const moves = apart.map(({ name, units }) => {
      const to = channels.findIndex((channel) => channel.name === name);
      return { to, convert: units === channels[to].units ? undefined : converter(units, channels[to].units) };
    });
    return { channels, moves };
  });
  return (block: SampleBlock): SampleBlock => {
    const { channels, moves } = planOf(block.channels);
    const columns: Float64Array[] = [];
    moves.forEach(({ to, convert }, from) => {
      const values = convert ? block.columns[from].map(convert) : block.columns[from];
      columns[to] = columns[to]?.map((first, row) => (Number.isNaN(first) ? values[row] : first)) ?? values;
    });
    return { channels, tMs: block.tMs, columns };
  };
}

async function* inParts(blocks: AsyncIterable<SampleBlock>) {
  for await (const block of blocks) if (block.tMs.length > 0) yield* partsOf(block, IN_A_STEP);
}

/** One run of blocks from several that are on one clock and have their final names. The first is the best. */
export async function* mergeRuns(runs: readonly AsyncIterable<SampleBlock>[], pacing?: Pacing) {
  let samples: Sample[] = [];
  // Under one id the merge renames nothing.
  const merge = createMerge({ sourceIds: runs.map(() => 'logger'), onSample: (sample) => samples.push(sample) });
  const fold = createFolder();
  const readers = runs.map((run, rank) => ({ rank, parts: inParts(run), readToMs: -Infinity }));
  try {
    for (let isDone = false; !isDone;) {
      if (pacing) await giveWay(pacing);
      const behind = readers.reduce((least, each) => (each.readToMs < least.readToMs ? each : least));
      const { value: part } = await behind.parts.next();
      if (part) forEachSample(part, (sample) => merge.add(behind.rank, { ...sample, values: sample.values.slice() }));
      behind.readToMs = part ? part.tMs[part.tMs.length - 1] : Infinity;
      const untilMs = Math.min(...readers.map(({ readToMs }) => readToMs));
      merge.release(untilMs - 1);
      isDone = untilMs === Infinity;
      if (!isDone && samples.length * (samples.at(-1)?.values.length ?? 0) < CELLS_PER_BLOCK) continue;
      yield* blocksOf(samples).map(fold);
      samples = [];
    }
  } finally {
    for (const { parts } of readers) await parts.return();
  }
}
