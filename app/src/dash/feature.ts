import Gauge from 'lucide-react-native/icons/gauge';
import type { Feature } from '../navigation/feature';
import { DashSettingsScreen } from './DashSettingsScreen';

declare module '../navigation/routes' {
  interface Routes {
    DashSettings: undefined;
  }
}

export const dashFeature: Feature = {
  screens: [
    {
      name: 'DashSettings',
      path: 'settings/dash',
      title: 'Dash',
      component: DashSettingsScreen,
      inSettings: { group: 'Driving', icon: Gauge, detail: 'Bottom bar, speech, hidden times, screens file' },
    },
  ],
};
