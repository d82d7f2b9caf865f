import { isEqual, omitBy, uniq } from 'es-toolkit';
import { z } from 'zod';
import { defineCarList } from '../database/preferences.ts';
import { perChannelList, type Channel } from './channel.ts';
import { meaningOf, meaningSchema } from './meanings.ts';
import type { Sample, SampleBlock } from './sample.ts';
import { converter } from './units.ts';

export const MOST_CORRECTIONS = 1000;
export const MOST_FORMER_NAMES = 100;

const correctionSchema = z.object({
  /** These three say which channel, as its source sends it. */
  source: z.string().optional(),
  name: z.string(),
  units: z.string(),
  meaning: meaningSchema,
  /** What its numbers are really in. They are not converted. */
  trueUnits: z.string().optional(),
  /** Its sign is the wrong way round. */
  isFlipped: z.boolean().optional(),
  formerNames: z.array(z.string()).max(MOST_FORMER_NAMES).optional(),
});

/** What the car knows of a channel beyond what its source says. What is left out stays as guessed or sent. */
export type Correction = z.infer<typeof correctionSchema>;

const idOf = ({ source = '', name, units }: Correction) => JSON.stringify([source, name, units]);

export const correctionsPreference = defineCarList(
  'channelCorrections',
  z.array(correctionSchema).max(MOST_CORRECTIONS),
  idOf,
);

/**
 * The correction of a channel, as sent or as corrected, or a blank one. It outlasts a change to other units of the same
 * quantity, but a name that comes back as another quantity is another sensor.
 */
export function correctionFor(
  corrections: readonly Correction[],
  channel: Pick<Channel, 'source' | 'name' | 'units' | 'sentUnits'>,
): Correction {
  const { source, name, sentUnits: units = channel.units } = channel;
  const named = corrections.filter((each) => each.name === name && each.source === source);
  const inOtherUnits = named.find((each) => converter(each.trueUnits ?? each.units, units));
  return named.find((each) => each.units === units) ?? { ...inOtherUnits, source, name, units, trueUnits: undefined };
}

export const correctedMeaningOf = ({ name, units, trueUnits = units, meaning, formerNames }: Correction) =>
  meaningOf({ name, units: trueUnits, meaning, otherNames: formerNames });

/** Replaces the channel's correction. */
export const withCorrection = (corrections: readonly Correction[], correction: Correction): Correction[] => [
  ...corrections.filter((each) => idOf(each) !== idOf(correction)),
  correction,
];

/** Never gives −0. */
const flip = (value: number) => 0 - value;

export function flippedChannel(channel: Channel): Channel {
  return { ...channel, isFlipped: !channel.isFlipped, min: flip(channel.max), max: flip(channel.min) };
}

/** Changes the sign of each flipped channel's values: from as sent to as corrected, or back. */
export function withFlips({ channels, tMs, columns }: SampleBlock): SampleBlock {
  return { channels, tMs, columns: columns.map((values, at) => (channels[at].isFlipped ? values.map(flip) : values)) };
}

/** The same channel where nothing is said. */
function laidOver(channel: Channel, fields: Partial<Channel>): Channel {
  const said = omitBy(fields, (value) => value === undefined || isEqual(value, []));
  return Object.keys(said).length > 0 ? { ...channel, ...said } : channel;
}

/** The same list where no correction touches it. */
export function correctChannels(sent: readonly Channel[], corrections: readonly Correction[]): readonly Channel[] {
  if (corrections.length === 0) return sent;
  const present = new Set(sent.map(({ name }) => name));
  const renamed = corrections.filter(({ formerNames }) => formerNames);
  const absent = corrections
    .filter(({ name }) => !present.has(name))
    .map((each) => ({ name: each.name, guessed: meaningOf({ name: each.name }), meaning: correctedMeaningOf(each) }))
    .filter(({ guessed, meaning }) => guessed !== meaning);

  function otherNamesOf({ source, name, units }: Channel) {
    const histories = renamed
      .filter((each) => each.source === source && (each.name === name || converter(each.units, units)))
      .map((each) => [each.name, ...each.formerNames!]);
    return uniq(histories.filter((names) => names.includes(name)).flat()).filter((other) => !present.has(other));
  }

  function withAbsentNames(channel: Channel) {
    const own = meaningOf(channel);
    const namesWhere = (field: 'meaning' | 'guessed') =>
      absent.filter((each) => own && each[field] === own).map(({ name }) => name);
    return laidOver(channel, { alike: namesWhere('meaning'), unlike: namesWhere('guessed') });
  }

  const channels = sent.map((channel) => {
    const { meaning, trueUnits, isFlipped } = correctionFor(corrections, channel);
    const relabelled = trueUnits !== undefined && { units: trueUnits, sentUnits: channel.units };
    const signed = isFlipped ? flippedChannel(channel) : channel;
    return withAbsentNames(laidOver(signed, { meaning, otherNames: otherNamesOf(channel), ...relabelled }));
  });
  return channels.every((channel, index) => channel === sent[index]) ? sent : channels;
}

/** Lays corrections over samples or blocks, which are left as they are. One list as sent gives one corrected list. */
export function createCorrector(corrections: readonly Correction[]) {
  const planFor = perChannelList((sent) => {
    const channels = correctChannels(sent, corrections);
    return { channels, flipped: [...channels.keys()].filter((column) => channels[column].isFlipped) };
  });
  return {
    sample(sent: Sample): Sample {
      const { channels, flipped } = planFor(sent.channels);
      if (channels === sent.channels) return sent;
      const values = flipped.length > 0 ? sent.values.slice() : sent.values;
      for (const column of flipped) values[column] = flip(values[column]);
      return { ...sent, channels, values, sent };
    },
    block: (sent: SampleBlock) => withFlips({ ...sent, channels: planFor(sent.channels).channels }),
  };
}
