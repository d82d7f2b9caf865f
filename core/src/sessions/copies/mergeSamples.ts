import { isEqual, sortBy } from 'es-toolkit';
import { inSteps, type Pacing } from '../../base/giveWay.ts';
import { mapInSteps, type Steps } from '../../base/steps.ts';
import { columnFor, joinBlocks, mergeChannelLists, sliceBlock } from '../../channels/blocks.ts';
import type { SampleBlock } from '../../channels/sample.ts';
import { packInChunks, spanOf, unpackInSteps, type PackedBlock } from '../packing/packedBlock.ts';
import { isUnnamed } from '../store/mending.ts';
import type { BlockRun } from './runs.ts';

// Two copies of a session's samples merge by one rule: each millisecond is taken from the copy that holds more in it.
// Values whose channel has lost its name to damage do not count.

const ROWS_PER_STEP = 128;
/** For each block. Copies that take more turns than this interleave, as where one has gained a file's samples. */
const MOST_TURNS = 4;

const unpackAll = (blocks: PackedBlock[]) => mapInSteps(blocks, unpackInSteps);

function* heldByMoment(blocks: readonly SampleBlock[]): Steps<Map<number, number>> {
  const held = new Map<number, number>();
  for (const { channels, tMs, columns } of blocks) {
    const named = columns.filter((_, index) => !isUnnamed(channels[index], index));
    for (let row = 0; row < tMs.length; row++) {
      const cells = named.reduce((count, column) => (Number.isNaN(column[row]) ? count : count + 1), 1);
      held.set(tMs[row], (held.get(tMs[row]) ?? 0) + cells);
      if (row % ROWS_PER_STEP === 0) yield;
    }
  }
  return held;
}

function* momentsLacking(ours: readonly SampleBlock[], theirs: readonly SampleBlock[]): Steps<Set<number>> {
  const [held, offered] = [yield* heldByMoment(ours), yield* heldByMoment(theirs)];
  return new Set([...offered].flatMap(([atMs, cells]) => (cells > (held.get(atMs) ?? 0) ? atMs : [])));
}

/** A block ends with its checksum. */
const fingerprintOf = (block: PackedBlock) => [
  spanOf(block),
  block.channels.filter(isUnnamed).length,
  block.bytes.length,
  ...block.bytes.subarray(-4),
];

function* lacksSome(ours: PackedBlock[], theirs: PackedBlock[]): Steps<boolean> {
  if (isEqual(ours.map(fingerprintOf), theirs.map(fingerprintOf))) return false;
  return ours.length === 0 || (yield* momentsLacking(yield* unpackAll(ours), yield* unpackAll(theirs))).size > 0;
}

/** Those of their runs that hold anything that our blocks do not. */
export async function* runsLacking(ours: AsyncIterable<PackedBlock>, theirs: AsyncIterable<BlockRun>, pacing: Pacing) {
  const unread = ours[Symbol.asyncIterator]();
  let next = await unread.next();
  let beside: PackedBlock[] = [];
  for await (const run of theirs) {
    const reachesRun = (block: PackedBlock) => spanOf(block).toMs >= run.fromMs;
    beside = beside.filter(reachesRun);
    for (; !next.done && next.value.tMs[0] <= run.toMs; next = await unread.next()) {
      if (reachesRun(next.value)) beside.push(next.value);
    }
    if (await inSteps(lacksSome(beside, run.blocks), pacing)) yield run;
  }
}

/** Takes a run of theirs, and all our blocks that touch its time. */
export function* mergeBlocks(ourBlocks: PackedBlock[], theirBlocks: PackedBlock[]): Steps<PackedBlock[]> {
  if (ourBlocks.length === 0) return theirBlocks;
  const [ours, theirs] = [yield* unpackAll(ourBlocks), yield* unpackAll(theirBlocks)];
  const lacking = yield* momentsLacking(ours, theirs);
  yield;
  const rowsOf = (block: SampleBlock) => Array.from(block.tMs, (tMs, row) => ({ block, row, tMs }));
  const rows = [
    ...ours.flatMap(rowsOf).filter(({ tMs }) => !lacking.has(tMs)),
    ...theirs.flatMap(rowsOf).filter(({ tMs }) => lacking.has(tMs)),
  ];
  yield;
  const inOrder = sortBy(rows, ['tMs']);
  const groups = groupNeighbours(inOrder, (one, next) => one.block === next.block && one.row + 1 === next.row);
  if (groups.length > MOST_TURNS * (ours.length + theirs.length))
    return yield* packInChunks(yield* underOneList(inOrder, [...theirs, ...ours]));
  const slices = groups.map((group) => sliceBlock(group[0].block, group[0].row, group[0].row + group.length));
  const merged = groupNeighbours(slices, (one, next) => isEqual(one.channels, next.channels)).map(joinBlocks);
  return (yield* mapInSteps(merged, packInChunks)).flat();
}

/** Or each change of channel list would start a chunk. */
function* underOneList(
  rows: { block: SampleBlock; row: number; tMs: number }[],
  blocks: SampleBlock[],
): Steps<SampleBlock> {
  const channels = mergeChannelLists(blocks.map((block) => block.channels));
  const columns: Float64Array[] = [];
  for (const channel of channels) {
    const own = new Map(blocks.map((block) => [block, columnFor(block, channel)]));
    columns.push(Float64Array.from(rows, ({ block, row }) => own.get(block)?.[row] ?? NaN));
    yield;
  }
  return { channels, tMs: Float64Array.from(rows, ({ tMs }) => tMs), columns };
}

function groupNeighbours<T>(items: readonly T[], belongTogether: (one: T, next: T) => boolean) {
  const groups: T[][] = [];
  items.forEach((item, index) => {
    if (index > 0 && belongTogether(items[index - 1], item)) groups[groups.length - 1].push(item);
    else groups.push([item]);
  });
  return groups;
}
