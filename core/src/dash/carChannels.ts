import { uniq } from 'es-toolkit';
import { sentNameOf, sourceOf, type Channel } from '../channels/channel.ts';
import { channelsApart, withChoice } from '../channels/choice/layout.ts';
import { correctChannels, correctionsPreference } from '../channels/corrections.ts';
import { heardChannelsPreference } from '../channels/liveCorrections.ts';
import type { Preferences } from '../database/preferences.ts';
import { carSourcesPreference } from '../sources/kinds.ts';
import { unheardChannel } from './gauge.ts';

/** What each of the car's sources sends or, while it is switched off, what it last sent. */
export function channelsOfCar(preferences: Preferences, measured: readonly Channel[]): readonly Channel[] {
  const remembered = correctChannels(
    preferences.get(heardChannelsPreference).map((heard) => ({ ...unheardChannel(heard.name), ...heard })),
    preferences.get(correctionsPreference),
  );
  const apart = preferences.get(carSourcesPreference).flatMap((kind) => {
    const [now, before] = [channelsApart(measured), remembered].map((channels) =>
      channels.filter((each) => sourceOf(each) === kind),
    );
    return now.length > 0 ? now : before;
  });
  return withChoice(apart);
}

export const sourcesOf = (channels: readonly Channel[]) => uniq(channels.map(sourceOf));

/** What changes as sources come and go: which they are, and the names that they must share. */
export const makeUpOf = (channels: readonly Channel[]) => [
  ...sourcesOf(channels),
  ...channels.filter((channel) => channel.name !== sentNameOf(channel)).map(({ name }) => name),
];
