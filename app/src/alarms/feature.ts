import Siren from 'lucide-react-native/icons/siren';
import type { Feature } from '../navigation/feature';
import { AlarmBadge } from './AlarmBadge';
import { AlarmBanner } from './AlarmBanner';
import { AlarmsScreen } from './AlarmsScreen';

declare module '../navigation/routes' {
  interface Routes {
    Alarms: undefined;
  }
}

export const alarmsFeature: Feature = {
  Banner: AlarmBanner,
  Badge: AlarmBadge,
  screens: [
    {
      name: 'Alarms',
      path: 'settings/alarms',
      title: 'Alarms',
      component: AlarmsScreen,
      inSettings: { group: 'Driving', icon: Siren, detail: 'Limits for oil, coolant and any other channel' },
    },
  ],
};
