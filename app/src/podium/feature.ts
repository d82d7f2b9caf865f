import Radio from 'lucide-react-native/icons/radio';
import type { Feature } from '../navigation/feature';
import { keyRefusedPreference } from '../uplinks/refusals';
import { PodiumScreen } from './PodiumScreen';

declare module '../navigation/routes' {
  interface Routes {
    PodiumSettings: undefined;
  }
}

export const podiumFeature: Feature = {
  screens: [
    {
      name: 'PodiumSettings',
      path: 'settings/podium',
      title: 'Podium',
      component: PodiumScreen,
      inSettings: { group: 'Pit wall and Podium', icon: Radio, detail: 'Live streaming, with your device key' },
    },
  ],
  onStart({ podium, preferences, faults }, { toast, openScreen }) {
    const noteRefusal = (isRefused: boolean) =>
      preferences.set(keyRefusedPreference, isRefused).catch(faults.in('noting a refused key'));
    podium.onKeyRefused(() => noteRefusal(true));
    podium.state.subscribe(
      ({ phase }) => phase === 'live' && preferences.get(keyRefusedPreference) && noteRefusal(false),
    );
    podium.onKeyRefused(() =>
      toast('Podium refused the device key, so it is switched off. Check the key.', {
        tone: 'bad',
        action: { label: 'Open', onPress: () => openScreen('PodiumSettings') },
      }),
    );
  },
};
