import { uniq } from 'es-toolkit';
import { blockWithin, channelsNamed, tracesOf } from '../channels/blocks.ts';
import { perChannelList } from '../channels/channel.ts';
import { createChooser } from '../channels/choice/chooser.ts';
import { chosenChannelsFor, othersBeside, withChoice } from '../channels/choice/layout.ts';
import type { SampleBlock } from '../channels/sample.ts';
import type { SampleReader } from './session.ts';

/** Enough for a part of a session to get the choice that the whole has. */
const RUN_UP_MS = 10_000;

export function createPicker(names: readonly string[]) {
  const picksIn = perChannelList((all) => {
    const channels = channelsNamed(all, names);
    return { channels, picks: channels.map((channel) => all.indexOf(channel)) };
  });
  return (block: SampleBlock): SampleBlock => {
    const { channels, picks } = picksIn(block.channels);
    return { channels, tMs: block.tMs, columns: picks.map((column) => block.columns[column]) };
  };
}

/** Reads a session of several sources with one position and one speed, as the dash had them. */
export function choosingAmongSources(apart: Omit<SampleReader, 'traces'>): SampleReader {
  const reader: SampleReader = {
    channels: async (sessionId) => [...withChoice(await apart.channels(sessionId))],

    async *blocks(sessionId, span = {}, names = undefined) {
      const all = await apart.channels(sessionId);
      const chosen = chosenChannelsFor(all);
      if (chosen.length === 0) return yield* apart.blocks(sessionId, span, names);

      const others = othersBeside(chosen, all).filter(({ channel }) => names?.includes(channel.name));
      const choosesAny = !names || chosen.some(({ name }) => names.includes(name));
      const candidates = choosesAny ? chosen.flatMap(({ chosenFrom }) => chosenFrom!) : [];
      const needed = names && uniq([...candidates, ...others.map(({ column }) => all[column])].map(({ name }) => name));
      const fromMs = (span.fromMs ?? -Infinity) - (choosesAny ? RUN_UP_MS : 0);
      const [chooser, pick] = [createChooser(chosen), names && createPicker(names)];
      for await (const block of apart.blocks(sessionId, { ...span, fromMs }, needed)) {
        const within = blockWithin(chooser.block(block), span);
        if (within.tMs.length > 0) yield pick?.(within) ?? within;
      }
    },

    traces: async (sessionId, names, span) =>
      tracesOf(reader.blocks(sessionId, span, names), channelsNamed(await reader.channels(sessionId), names)),
  };
  return reader;
}
