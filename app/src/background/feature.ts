import { once } from 'es-toolkit';
import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import { AppState } from 'react-native';
import type { Feature } from '../navigation/feature';
import { BackgroundScreen } from './BackgroundScreen';
import { keepCockpitRunning } from './keepCockpitRunning';
import { frailestLinkOf } from './links';
import { warningFor } from './warnings';

declare module '../navigation/routes' {
  interface Routes {
    Background: undefined;
  }
}

export const backgroundFeature: Feature = {
  screens: [
    {
      name: 'Background',
      path: 'settings/background',
      title: 'In the background',
      component: BackgroundScreen,
      inSettings: { group: 'This device', icon: BatteryCharging, detail: 'Recording with the screen off' },
    },
  ],
  onStart(cockpit, { services: { background }, toast, openScreen }) {
    if (!background) return;
    keepCockpitRunning(cockpit, background, AppState);

    async function warn() {
      const warning = await warningFor(frailestLinkOf(cockpit.sources.state.get(), cockpit.preferences), background);
      if (warning) toast(warning.title, { action: { label: 'Fix', onPress: () => openScreen('Background') } });
    }
    const warnBeforeTheDrive = once(() => warn().catch(cockpit.faults.in('checking the phone')));
    cockpit.sources.state.subscribe((all) => all.some(({ phase }) => phase === 'connected') && warnBeforeTheDrive());
  },
};
