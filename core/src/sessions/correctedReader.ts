import { union } from 'es-toolkit';
import { perChannelList } from '../channels/channel.ts';
import { correctChannels, createCorrector, type Correction } from '../channels/corrections.ts';
import type { SampleBlock } from '../channels/sample.ts';
import { choosingAmongSources } from './choosingReader.ts';
import type { SampleReader } from './session.ts';

/** Cuts blocks down to these names. A channel that was renamed in mid-session answers to either name throughout. */
function createPicker(names: readonly string[]) {
  const picksIn = perChannelList((channels) => {
    const picks = names.flatMap((name) => {
      const column = channels.findIndex((channel) => channel.name === name || channel.otherNames?.includes(name));
      return column >= 0 ? { name, column } : [];
    });
    const picked = picks.map(({ name, column }) => {
      const channel = channels[column];
      return channel.name === name ? channel : { ...channel, name, otherNames: [channel.name] };
    });
    return { picks, picked };
  });
  return ({ channels, tMs, columns }: SampleBlock): SampleBlock => {
    const { picks, picked } = picksIn(channels);
    return { channels: picked, tMs, columns: picks.map(({ column }) => columns[column]) };
  };
}

/** Reads sessions as their car corrects them, with one position. Whatever copies a session must read from `sent` instead. */
export function withCorrections(
  sent: SampleReader,
  correctionsOf: (sessionId: string) => readonly Correction[] | Promise<readonly Correction[]>,
): SampleReader {
  return choosingAmongSources({
    channels: async (sessionId) => [...correctChannels(await sent.channels(sessionId), await correctionsOf(sessionId))],

    async *blocks(sessionId, span, names) {
      const corrections = await correctionsOf(sessionId);
      const histories = corrections.map(({ name, formerNames = [] }) => [name, ...formerNames]);
      const needed = names && union(names, histories.filter((all) => all.some((name) => names.includes(name))).flat());
      const [correct, pick] = [createCorrector(corrections).block, names && createPicker(names)];
      for await (const block of sent.blocks(sessionId, span, needed)) yield pick?.(correct(block)) ?? correct(block);
    },
  });
}
