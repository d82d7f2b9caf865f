import { isEqual, partition } from 'es-toolkit';
import type { Faults } from '../base/faults.ts';
import { defineCarSetting, type Preferences } from '../database/preferences.ts';
import { unplacedLoggerPreference } from '../garage/loggers.ts';
import { perChannelList, type Channel } from './channel.ts';
import { correctionsPreference, createCorrector, withCorrection } from './corrections.ts';
import { heardChannelSchema, renamesBetween } from './renames.ts';
import type { Sample } from './sample.ts';

/** What each source last sent, so that a rename is noticed even if it was made while the app was closed. */
export const heardChannelsPreference = defineCarSetting('heardChannels', heardChannelSchema.array(), []);

/** Gives a function that takes every sample as sent, notices renames, and gives the sample as the car corrects it. */
export function createLiveCorrections({ preferences, faults }: { preferences: Preferences; faults: Faults }) {
  let corrections = preferences.get(correctionsPreference);
  let corrector = createCorrector(corrections);

  function compareWithHeard(channels: readonly Channel[]) {
    const now = heardChannelsPreference.schema.parse(channels);
    const sources = new Set(now.map(({ source }) => source));
    const [before, silent] = partition(preferences.get(heardChannelsPreference), ({ source }) => sources.has(source));
    if (isEqual(before, now)) return;
    const known = preferences.get(correctionsPreference);
    const renames = renamesBetween(before, now, known);
    Promise.all([
      renames.length > 0 && preferences.suggest(correctionsPreference, renames.reduce(withCorrection, known)),
      preferences.set(heardChannelsPreference, [...now, ...silent]),
    ]).catch(faults.in('remembering the channels'));
  }

  let noticeRenames = perChannelList(compareWithHeard);
  preferences.carId.subscribe(() => (noticeRenames = perChannelList(compareWithHeard)));

  return function correct(sent: Sample): Sample {
    // Another car's logger would seem to have renamed this car's channels.
    if (!preferences.get(unplacedLoggerPreference)) noticeRenames(sent.channels);
    const latest = preferences.get(correctionsPreference);
    if (latest !== corrections) [corrections, corrector] = [latest, createCorrector(latest)];
    return corrector.sample(sent);
  };
}
