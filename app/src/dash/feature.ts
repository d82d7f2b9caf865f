import Gauge from 'lucide-react-native/icons/gauge';
import type { Feature } from '../navigation/feature';
import { DashSettingsScreen } from './DashSettingsScreen';
import { openGaugeEdit } from './editor/useGaugeDraft';

declare module '../navigation/routes' {
  interface Routes {
    DashSettings: undefined;
  }
}

export const dashFeature: Feature = {
  onStart({ preferences }, { dispatch }) {
    preferences.carId.subscribe(() => dispatch(openGaugeEdit.set(null)));
  },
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
