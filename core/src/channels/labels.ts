import { upperFirst } from 'es-toolkit';

const IN_FULL = new Map([
  ['press', 'pressure'],
  ['pres', 'pressure'],
  ['prs', 'pressure'],
  ['tmp', 'temp'],
  ['tire', 'tyre'],
  ['pred', 'predicted'],
  ['qual', 'quality'],
]);

/** A logger's names have room for 11 letters. `OilPress` reads, and is spoken, as "Oil pressure". */
export function labelOf(channelName: string): string {
  const words = channelName
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replace(/([A-Z])([A-Z][a-z])/g, '$1 $2')
    .split(/[\s_]+/)
    .map((word) => (/^[A-Z][a-z]+$/.test(word) ? word.toLowerCase() : word));
  return upperFirst(words.map((word) => IN_FULL.get(word) ?? word).join(' '));
}

/** Why a gauge or rule finds nothing under this name. */
export const absenceOf = (channelName: string, channels: readonly { name: string }[]) =>
  channels.some(({ name }) => name === channelName) ? 'is now in other units' : 'is no longer sent';
