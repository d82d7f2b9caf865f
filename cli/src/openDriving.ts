import { blockWithin, sliceBlock } from '@rtd/core/channels/blocks';
import { perChannelList, type Channel } from '@rtd/core/channels/channel';
import { channelThatMeans } from '@rtd/core/channels/meanings';
import type { SampleBlock, Span } from '@rtd/core/channels/sample';
import { importLogs } from '@rtd/core/logs/importLogs';
import type { ChooseTime } from '@rtd/core/logs/reading/timeChoice';
import { choosingAmongSources, createPicker } from '@rtd/core/sessions/choosingReader';
import { isSessionFile } from '@rtd/core/sharing/file/format';
import type { Storage } from '@rtd/core/storage/storage';
import { fixNamesOf } from '@rtd/core/timing/fixes/fixReader';
import { sensorNamesOf } from '@rtd/core/timing/motion/sensors';
import type { Lines } from '@rtd/core/tracks/track';
import { identity, uniq } from 'es-toolkit';
import { filesAt, scratchStorage } from './inputs.ts';
import { openLogs, type OpenedLogs } from './openLogs.ts';

const pedalNamesOf = (channels: readonly Channel[]) =>
  (['brake', 'throttle'] as const).flatMap((meaning) => channelThatMeans(channels, meaning)?.name ?? []);

/** `openLogs`, for a command that reads only how the car moved and what the pedals did. */
export async function openDriving(
  paths: readonly string[],
  lines?: Lines,
  chooseTime?: ChooseTime,
): Promise<OpenedLogs> {
  const files = await filesAt(paths);
  if ((await Promise.all(files.map(isSessionFile))).includes(true)) return openLogs(paths, lines, chooseTime);
  const storage = holdingDriving(await scratchStorage());
  return { ...storage, ...(await importLogs(storage, files, { lines, chooseTime })) };
}

/** Keeps those channels of one session in memory and drops the rest, as packing them is a quarter of an import. */
function holdingDriving(storage: Storage): Storage {
  const { sessions } = storage;
  const held: SampleBlock[] = [];
  const pickerFor = perChannelList((all) =>
    createPicker(uniq([fixNamesOf, sensorNamesOf, pedalNamesOf].flatMap((namesOf) => namesOf(all)))),
  );

  function append(sessionId: string, block: SampleBlock) {
    const { channels, tMs, columns } = pickerFor(block.channels)(block);
    held.push({ channels, tMs: tMs.slice(), columns: columns.map((column) => column.slice()) });
    // The last row tells the store the session's channels and its end.
    return sessions.append(sessionId, sliceBlock(block, -1));
  }

  async function* blocks(_sessionId: string, span: Span = {}, names?: readonly string[]) {
    const asked = names ? createPicker(names) : identity;
    for (const block of held) {
      const isBeyond = block.tMs[0] > (span.toMs ?? Infinity) || block.tMs.at(-1)! < (span.fromMs ?? -Infinity);
      if (!isBeyond) yield blockWithin(asked(block), span);
    }
  }

  const reader = choosingAmongSources({ channels: sessions.asSent.channels, blocks });
  return { ...storage, sessions: { ...sessions, ...reader, append } };
}
