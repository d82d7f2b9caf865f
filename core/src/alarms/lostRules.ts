import type { Stop } from '../base/listeners.ts';
import { sourceOf, type Channel } from '../channels/channel.ts';
import { correctChannels, correctionsPreference } from '../channels/corrections.ts';
import { heardChannelsPreference } from '../channels/liveCorrections.ts';
import type { Readings } from '../channels/readings.ts';
import type { Preferences } from '../database/preferences.ts';
import { fitRules } from './fitting.ts';
import { rulesPreference } from './rule.ts';

interface Needs {
  readings: Readings;
  preferences: Preferences;
}

/** Gives the channels whose rules could not follow a change on the logger, even one made while the app was closed. */
export function onRulesLost({ readings, preferences }: Needs, tell: (unwatched: Channel[]) => void): Stop {
  function lastHeard() {
    const heard = preferences.get(heardChannelsPreference).map((channel) => ({ ...channel, precision: 0, rateHz: 0 }));
    return correctChannels(heard, preferences.get(correctionsPreference));
  }

  let before = lastHeard();
  const subscriptions = [
    preferences.carId.subscribe(() => (before = lastHeard())),
    readings.measured.subscribe((listed) => {
      if (listed.length === 0) return;
      // A dongle speaks only once the ignition is on, and has lost nothing until then.
      const speaking = new Set(listed.map(sourceOf));
      const now = [...listed, ...before.filter((channel) => !speaking.has(sourceOf(channel)))];
      const [had, has] = [before, now].map((channels) => fitRules(preferences.get(rulesPreference), channels));
      const unwatched = had.flatMap(({ channel }, index) => (channel && !has[index].channel ? channel : []));
      before = now;
      if (unwatched.length > 0) tell(unwatched);
    }),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
