import { isEqual, omitBy } from 'es-toolkit';
import type { Channel } from './channel.ts';
import { correctChannels, withCorrection, type Correction } from './corrections.ts';
import { KNOWN_MEANINGS } from './knownMeanings.ts';
import { MEANING_TITLES } from './labels.ts';
import { channelThatMeans, isMislabelled, meaningOf } from './meanings.ts';
import { converter, UNITS } from './units.ts';

/** The user's part of a correction. */
export const saidIn = ({ meaning, trueUnits, isFlipped }: Correction) =>
  omitBy({ meaning, trueUnits, isFlipped }, (value) => value === undefined || value === false);

export const NOTHING_SAID = { meaning: undefined, trueUnits: undefined, isFlipped: undefined };

export const isCorrected = (correction: Correction) => !isEqual(saidIn(correction), {});

/** Those that suit what the user says it means, or else all, with those that suit the guess first. */
function unitsOffered(channel: Channel): string[] {
  const meaning = meaningOf(channel);
  const suiting = UNITS.filter(({ quantity }) => meaning && KNOWN_MEANINGS[meaning].quantities.includes(quantity));
  const others = UNITS.filter((unit) => !suiting.includes(unit) && (!channel.meaning || unit.quantity === 'voltage'));
  return [...suiting, ...others].map(({ label }) => label);
}

/** What a correction that is being edited would make of its channel, among the others that were `sent` with it. */
export function checkCorrection(draft: Correction, saved: readonly Correction[], sent: readonly Channel[]) {
  const channels = correctChannels(sent, withCorrection(saved, draft));
  const channel = channels.find(({ name }) => name === draft.name)!;
  const meaning = meaningOf(channel);
  const title = meaning && MEANING_TITLES[meaning];
  const speaker = meaning && channelThatMeans(channels, meaning);
  const isUnusable = channel.meaning === 'speed' && !converter(channel.units, 'm/s');
  const isAtOdds = isMislabelled(channel) && `${title} is not measured in ${channel.units}`;
  return {
    channel,
    unitsOffered: unitsOffered(channel),
    meaningNote: speaker && speaker !== channel ? `${speaker.name} means this too, and is the one used.` : undefined,
    unitsNote: isAtOdds ? `${isAtOdds}, so that label is left off.` : undefined,
    /** It cannot be saved with one. */
    unitsProblem: isUnusable
      ? 'Pick the units of this speed.'
      : isAtOdds && draft.trueUnits
        ? `${isAtOdds}.`
        : undefined,
  };
}
