import { uniq, uniqBy } from 'es-toolkit';
import { isSameName, type Channel } from '../../channels/channel.ts';
import type { UnitChoice } from '../../channels/display.ts';
import { unheardChannel } from '../../dash/gauge.ts';
import { sentChannelsOf } from '../channelList.ts';
import type { RcpFile } from '../files/rcp.ts';
import { bringAlerts, type BroughtAlerts } from './alerts.ts';
import { vendorPrefsIn } from './prefs.ts';
import { bringDash, type BroughtDash } from './screens.ts';

export interface Belongings {
  dashes: BroughtDash[];
  alerts: BroughtAlerts[];
}

const GPS_SPEED = sentChannelsOf({ gpsCfg: { speed: 1 } });

/** The screens and alerts in a file from the vendor's app, as ours would be. Nothing is stored yet. */
export function belongingsIn({ setup, appPrefs }: RcpFile, heard: readonly Channel[], choice: UnitChoice): Belongings {
  const prefs = vendorPrefsIn(appPrefs);
  // Their numbers are in whatever units the logger had when the file was saved.
  const { lastChannels } = prefs;
  const inFile = [...(lastChannels ?? []), ...sentChannelsOf(setup)];
  const channels = uniqBy([...inFile, ...heard, ...GPS_SPEED], ({ name }) => name);
  const channelNamed = (wanted: string) =>
    channels.find(({ name }) => name === wanted) ??
    channels.find(({ name }) => isSameName(name, wanted)) ??
    unheardChannel(wanted);
  const isGone = (wanted: string) => lastChannels !== undefined && !inFile.some(({ name }) => isSameName(name, wanted));
  // Alerts stay in a file under each spelling that their channel has had.
  const names = prefs.alerts.map(({ channel }) => channelNamed(channel).name);
  const alerts = uniq(names)
    .map((name) => {
      const own = prefs.alerts.flatMap((each, at) => (names[at] === name ? each.alerts : []));
      return bringAlerts(channelNamed(name), own, isGone(name));
    })
    .filter(({ rule, shiftLights, notes }) => rule || shiftLights || notes.length > 0);
  return {
    alerts,
    dashes: prefs.dashes.map((dash) => bringDash(dash, { channels, heard, channelNamed, alerts, choice })),
  };
}
