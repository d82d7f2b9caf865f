import { blockWithin, channelsNamed, sliceBlock } from '@rtd/core/channels/blocks';
import { perChannelList, type Channel } from '@rtd/core/channels/channel';
import { channelThatMeans } from '@rtd/core/channels/meanings';
import type { SampleBlock, Span } from '@rtd/core/channels/sample';
import { choosingAmongSources } from '@rtd/core/sessions/choosingReader';
import type { Storage } from '@rtd/core/storage/storage';
import { fixNamesOf } from '@rtd/core/timing/fixes/fixReader';
import { sensorNamesOf } from '@rtd/core/timing/motion/sensors';
import { union } from 'es-toolkit';

const pedalNamesOf = (channels: readonly Channel[]) =>
  (['brake', 'throttle'] as const).flatMap((meaning) => channelThatMeans(channels, meaning)?.name ?? []);

/** Narrows blocks to some of their channels, sharing their memory. */
function narrowingTo(namesOf: (channels: readonly Channel[]) => readonly string[]) {
  const keptOf = perChannelList((channels) => channelsNamed(channels, namesOf(channels)));
  return ({ channels, tMs, columns }: SampleBlock): SampleBlock => {
    const kept = keptOf(channels);
    return { channels: kept, tMs, columns: kept.map((channel) => columns[channels.indexOf(channel)]) };
  };
}

/** For one imported session of which only the driving will be read. That is held in memory, as packing is a quarter of an import. */
export function holdingDriving(storage: Storage): Storage {
  const { sessions } = storage;
  const held: SampleBlock[] = [];
  const driving = narrowingTo((all) => union(union(fixNamesOf(all), sensorNamesOf(all)), pedalNamesOf(all)));

  function append(sessionId: string, block: SampleBlock) {
    const { channels, tMs, columns } = driving(block);
    held.push({ channels, tMs: tMs.slice(), columns: columns.map((column) => column.slice()) });
    // The last row tells the store the session's channels and its end.
    return sessions.append(sessionId, sliceBlock(block, -1));
  }

  async function* blocks(_sessionId: string, span: Span = {}, names?: readonly string[]) {
    const asked = narrowingTo((all) => names ?? all.map(({ name }) => name));
    for (const block of held) {
      const isBeyond = block.tMs[0] > (span.toMs ?? Infinity) || block.tMs.at(-1)! < (span.fromMs ?? -Infinity);
      if (!isBeyond) yield blockWithin(asked(block), span);
    }
  }

  const reader = choosingAmongSources({ channels: sessions.asSent.channels, blocks });
  return { ...storage, sessions: { ...sessions, ...reader, append } };
}
