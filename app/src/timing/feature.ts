import Timer from 'lucide-react-native/icons/timer';
import type { Feature } from '../navigation/feature';
import { TimingSettings } from './settings/TimingSettings';

declare module '../navigation/routes' {
  interface Routes {
    TimingSettings: undefined;
  }
}

export const timingFeature: Feature = {
  screens: [
    {
      name: 'TimingSettings',
      path: 'settings/timing',
      title: 'Lap timing',
      component: TimingSettings,
      inSettings: { group: 'Driving', icon: Timer, detail: 'Reference lap and cone penalty' },
    },
  ],
};
