import { memoize, uniq } from 'es-toolkit';
import type { InputFile } from '../../base/files.ts';
import { inSteps, type Pacing } from '../../base/giveWay.ts';
import { newId } from '../../base/ids.ts';
import { blockWithin, channelsNamed, mergeChannelLists, tracesOf } from '../../channels/blocks.ts';
import type { Channel } from '../../channels/channel.ts';
import { correctionsPreference } from '../../channels/corrections.ts';
import type { Span } from '../../channels/sample.ts';
import { resultsIn } from '../../engine/copies/sessionCopy.ts';
import { withCorrections } from '../../sessions/correctedReader.ts';
import { decodeInSteps } from '../../sessions/packing/blockCodec.ts';
import { spanOf, type PackedBlock } from '../../sessions/packing/packedBlock.ts';
import type { SampleReader } from '../../sessions/session.ts';
import { detailsIn } from '../file/openFile.ts';
import { readSessionFile } from '../file/readFile.ts';

/** A small session file, to be looked at without storing anything. It gets a new id, as this very session may be stored too. */
export async function visitFile(file: InputFile, pacing: Pacing) {
  const { samples, record: readRecord, carName, carried } = await readSessionFile(file, pacing);
  const blocks: PackedBlock[] = [];
  for await (const block of samples) blocks.push(block);
  const record = await readRecord();
  const { laps, timedTrack } = resultsIn(record);
  const corrections = correctionsPreference.read(carried);
  return {
    ...{ file, laps, timedTrack, carried },
    session: {
      ...record.session,
      ...detailsIn(record),
      id: newId(),
      whose: 'someoneElses' as const,
      theirCar: carName,
    },
    reader: withCorrections(readerOf(blocks, { clock: pacing.clock }), () => corrections),
  };
}

export type Visit = Awaited<ReturnType<typeof visitFile>>;

function readerOf(packed: readonly PackedBlock[], pacing: Pacing): SampleReader {
  const channels = mergeChannelLists(uniq(packed.map((block) => block.channels)));

  async function* blocks(_sessionId: string, span: Span = {}, names?: readonly string[]) {
    const askedOf = memoize((list: readonly Channel[]) => (names ? channelsNamed(list, names) : list));
    for (const block of packed) {
      const { fromMs, toMs } = spanOf(block);
      if (toMs < (span.fromMs ?? -Infinity) || fromMs > (span.toMs ?? Infinity)) continue;
      const within = blockWithin(await inSteps(decodeInSteps(block.bytes, block.channels, names), pacing), span);
      if (within.tMs.length > 0) yield { ...within, channels: askedOf(block.channels) };
    }
  }

  return {
    channels: async () => channels,
    blocks,
    traces: (sessionId, names, span) => tracesOf(blocks(sessionId, span, names), channelsNamed(channels, names)),
  };
}
