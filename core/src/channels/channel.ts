import { z } from 'zod';
import type { Meaning } from './knownMeanings.ts';

export const channelSchema = z.object({
  /** Unique within a list of channels: see `withUniqueNames`. */
  name: z.string(),
  /** As the source spelled them. Values are never stored in any other. */
  units: z.string(),
  /** Display hints, not limits. Equal values mean no range. */
  min: z.number(),
  max: z.number(),
  /** Decimals. */
  precision: z.number().int().min(0).max(15),
  /** Fewer decimals for the screen, where a file's last digits are arithmetic and not measurement. */
  shownPrecision: z.number().int().min(0).max(15).optional(),
  rateHz: z.number().min(0),
  /** Marks one of our own values, in ms, that is shown as a time, or one that is shown as a flag's name. */
  shownAs: z.enum(['lapTime', 'delta', 'clock', 'flag']).optional(),
  /** The id of the source that sent it. Absent for a logger's and a log's: see `sourceOf`. */
  source: z.string().optional(),
});

/** What is laid over a channel as it is read, and never stored with its samples: see `corrections.ts`. */
interface Corrected {
  /** Null for none. Ask `meaningOf`, which also guesses. */
  meaning?: Meaning | null;
  /** The source's label, where `units` has replaced it. */
  sentUnits?: string;
  /** Its values have the opposite sign to those sent. */
  isFlipped?: boolean;
  /** What it was called before a rename, or has been since. */
  otherNames?: readonly string[];
  /** Names missing from its list that the car knows to share its meaning, or not to, whatever they suggest. */
  alike?: readonly string[];
  unlike?: readonly string[];
  /** Of one that stands for several sources' channels: see `choice/`. */
  chosenFrom?: readonly Channel[];
  /** Of a math channel: it changes with anything that changes its values. */
  recipe?: number;
}

export type Channel = z.infer<typeof channelSchema> & Corrected;

export const isMath = ({ recipe }: Channel) => recipe !== undefined;

export const sourceOf = ({ source = 'logger' }: Pick<Channel, 'source'>) => source;
export const sourceFieldFor = (sourceId: string) => (sourceId === 'logger' ? undefined : sourceId);

/** Without what the merge adds where another source had the name first. */
export const sentNameOf = (channel: Pick<Channel, 'name' | 'source'>) =>
  channel.name.replaceAll(` (${sourceOf(channel)})`, '');

export const isSameName = (a: string, b: string) => a.toLowerCase() === b.toLowerCase();

export const isCalled = ({ name: own, otherNames = [] }: Pick<Channel, 'name' | 'otherNames'>, name: string) =>
  isSameName(own, name) || otherNames.some((other) => isSameName(other, name));

/** Sources may repeat a name. The second `RPM` becomes `RPM 2`. */
export function withUniqueNames<T extends { name: string }>(channels: readonly T[]): T[] {
  const taken = new Set(channels.map(({ name }) => name));
  const lastNumber = new Map<string, number>();
  return channels.map((channel) => {
    let number = (lastNumber.get(channel.name) ?? 0) + 1;
    while (number > 1 && taken.has(`${channel.name} ${number}`)) number++;
    lastNumber.set(channel.name, number);
    return number === 1 ? channel : { ...channel, name: `${channel.name} ${number}` };
  });
}

/** Works something out from a channel list, and again only when a sample brings another list. */
export function perChannelList<T>(derive: (channels: readonly Channel[]) => T) {
  let known: { channels: readonly Channel[]; derived: T } | undefined;
  return (channels: readonly Channel[]): T => {
    if (known?.channels !== channels) known = { channels, derived: derive(channels) };
    return known.derived;
  };
}
